import { createTextFields } from './textFields.js';

/**
 * Returns the zod shape of a host, for the app's form and the server's requests.
 *
 * @param z The caller's zod module.
 */
export function createHostShape(z) {
  const text = createTextFields(z);
  return {
    fullName: text.requireLine("Enter the host's name"),
    destination: text.optionalLine,
    phone: text.optionalPhone,
    email: text.optionalEmail,
  };
}
