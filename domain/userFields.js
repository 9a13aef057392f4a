import { MAX_PASSWORD_LENGTH } from './limits.js';
import { ROLES } from './roles.js';
import { createTextFields } from './textFields.js';

const CURRENT_PASSWORD_MESSAGE = 'Enter your current password';

/**
 * Returns the zod schemas of an account, for the app's forms and the server's requests.
 *
 * @param z The caller's zod module.
 */
export function createUserFields(z) {
  const text = createTextFields(z);

  return {
    userShape: {
      displayName: text.requireLine('Enter a name'),
      email: text.accountEmail,
      role: z.enum(ROLES, 'Choose a role'),
      password: text.newPassword,
      phone: text.optionalPhone,
      employeeNumber: text.optionalLine,
    },
    passwordChangeShape: {
      currentPassword: z
        .string(CURRENT_PASSWORD_MESSAGE)
        .min(1, CURRENT_PASSWORD_MESSAGE)
        .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters`),
      newPassword: text.newPassword,
    },
  };
}
