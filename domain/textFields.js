import {
  MAX_LINE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_TEXT_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits.js';
import { cleanPhoneNumber, isValidPhoneNumber } from './phoneNumbers.js';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** PostgreSQL can store neither NUL nor an unpaired surrogate. */
function isStorableText(text) {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/**
 * Returns the zod text schemas of the app's forms and the server's requests. Text is trimmed, and a
 * blank optional field parses to null.
 *
 * @param z The caller's zod module, since this package has no dependencies.
 */
export function createTextFields(z) {
  function createText(maxLength, typeMessage = 'Enter text') {
    return z
      .string(typeMessage)
      .trim()
      .max(maxLength, {
        error: `Use at most ${maxLength.toLocaleString('en')} characters`,
        abort: true,
      })
      .refine(isStorableText, 'Remove the character that cannot be saved');
  }

  function makeOptional(schema) {
    return schema.transform((text) => text || null).nullish();
  }

  function requireLine(message) {
    return createText(MAX_LINE_LENGTH, message).min(1, message);
  }

  function requireText(message) {
    return createText(MAX_TEXT_LENGTH, message).min(1, message);
  }

  function refineEmail(schema) {
    return schema.refine((email) => !email || EMAIL_PATTERN.test(email), 'Enter a valid email');
  }

  function refinePhone(schema) {
    return schema
      .overwrite(cleanPhoneNumber)
      .refine((phone) => !phone || isValidPhoneNumber(phone), 'Enter a valid phone number');
  }

  const line = createText(MAX_LINE_LENGTH);
  const passwordMessage = `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`;

  return {
    createText,
    makeOptional,
    requireLine,
    requireText,
    line,
    optionalLine: makeOptional(line),
    optionalText: makeOptional(createText(MAX_TEXT_LENGTH)),
    optionalEmail: makeOptional(refineEmail(line)),
    optionalPhone: makeOptional(refinePhone(line)),
    phone: refinePhone(requireLine('Enter a phone number')),
    reason: requireLine('Enter the reason'),
    accountEmail: refineEmail(requireLine('Enter an email').toLowerCase()),
    newPassword: z
      .string(passwordMessage)
      .min(MIN_PASSWORD_LENGTH, passwordMessage)
      .max(MAX_PASSWORD_LENGTH, passwordMessage),
  };
}
