import { createTextFields } from './textFields.js';

/** @param z The caller's zod module. */
export function createOrganisationShape(z) {
  return { name: createTextFields(z).optionalLine };
}
