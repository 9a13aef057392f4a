import { convertDigitsToAscii } from './characters.js';

const PHONE_PATTERN = /^[\p{Nd}\s+()./\p{Pd}]+((x|ext\.?|#) ?\p{Nd}+)?$/iu;
const EXTENSION_PATTERN = /(x|ext|#).*$/i;
const MIN_DIGIT_COUNT = 3;
// The length of the shortest national numbers, which no country code or trunk prefix changes.
const KEY_DIGIT_COUNT = 6;

/** Removes invisible characters, such as direction marks, and narrows full-width punctuation. */
export function cleanPhoneNumber(phone) {
  return phone
    .replace(/\p{Cf}/gu, '')
    .replace(/[＋（）．／＃]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u2212\u30fc]/g, '-')
    .trim();
}

export function isValidPhoneNumber(cleanedPhone) {
  const digitCount = cleanedPhone.match(/\p{Nd}/gu)?.length ?? 0;
  return PHONE_PATTERN.test(cleanedPhone) && digitCount >= MIN_DIGIT_COUNT;
}

/** Returns the ASCII digits and the plus sign of `phone`, without its extension. */
export function getDialString(phone) {
  return convertDigitsToAscii(cleanPhoneNumber(phone))
    .replace(EXTENSION_PATTERN, '')
    .replace(/[^\d+]/g, '');
}

/** A spreadsheet drops the plus sign and the leading zeros. */
function getSignificantDigits(phone) {
  return getDialString(phone).replace(/\+/g, '').replace(/^0+/, '');
}

/** Two numbers that are the same have the same key. It is empty when `phone` has only zeros. */
export function buildPhoneKey(phone) {
  return getSignificantDigits(phone).slice(-KEY_DIGIT_COUNT);
}

/**
 * Returns `isSamePhoneNumber(firstPhone, secondPhone)`. A site has no country, so two numbers are
 * the same if they reach one line when both are dialled from any one country.
 *
 * @param phoneLibrary The caller's libphonenumber-js functions.
 */
export function createPhoneComparator({ getCountries, parsePhoneNumberFromString: parseNumber }) {
  /** The result does not depend on the order, but a number's own country is the likeliest. */
  function listDialOrigins(dialStrings) {
    const callingCodes = dialStrings.map((text) => parseNumber(text)?.countryCallingCode);
    return [
      ...callingCodes.filter(Boolean).map((defaultCallingCode) => ({ defaultCallingCode })),
      ...getCountries().map((defaultCountry) => ({ defaultCountry })),
    ];
  }

  return function isSamePhoneNumber(firstPhone, secondPhone) {
    const key = buildPhoneKey(firstPhone);
    if (key === '' || key !== buildPhoneKey(secondPhone)) return false;
    if (getSignificantDigits(firstPhone) === getSignificantDigits(secondPhone)) return true;

    const dialStrings = [firstPhone, secondPhone].map(getDialString);
    const isInternational = dialStrings.every((text) => text.startsWith('+'));
    return (isInternational ? [{}] : listDialOrigins(dialStrings)).some((origin) => {
      const [first, second] = dialStrings.map((text) => parseNumber(text, origin)?.number);
      return first !== undefined && first === second;
    });
  };
}
