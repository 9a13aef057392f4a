import { createTextFields } from './textFields.js';

/**
 * Returns the zod shape of a device's editable fields, for the app's form and the server's request.
 *
 * @param z The caller's zod module.
 */
export function createDeviceShape(z) {
  return { name: createTextFields(z).requireLine('Enter the device name') };
}
