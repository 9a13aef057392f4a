import { createTextFields } from './textFields.js';
import { isValidPlate, normalizePlate } from './vehicles.js';
import { buildWatchlistKeys } from './watchlist.js';

export const IDENTITY_REQUIRED_MESSAGE = 'Enter a name, phone number, email or plate';

/** False also when the values of `entry` normalize to no key, such as a `fullName` of "???". */
export function hasWatchlistIdentity(entry) {
  return buildWatchlistKeys(entry).length > 0;
}

/**
 * Returns the zod shape of a watchlist entry, for the app's form and the server's requests.
 *
 * @param z The caller's zod module.
 */
export function createWatchlistEntryShape(z) {
  const text = createTextFields(z);
  return {
    fullName: text.optionalLine,
    phone: text.optionalPhone,
    email: text.optionalEmail,
    plate: text.makeOptional(
      text.line
        .overwrite(normalizePlate)
        .refine(
          (plate) => !plate || isValidPlate(plate),
          'Use 2 to 10 letters, digits, spaces or hyphens'
        )
    ),
    reason: text.reason,
  };
}
