import { randomInt } from 'node:crypto';

import { isBookingCodeInUse } from './queries.js';

// Without the look-alike characters 0, O, 1, I and L.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;

export function generateBookingCode() {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

export async function generateUnusedBookingCode(db, siteId) {
  let bookingCode;
  do {
    bookingCode = generateBookingCode();
  } while (await isBookingCodeInUse(db, siteId, bookingCode));
  return bookingCode;
}
