const DIGIT_PATTERN = /\p{Nd}/u;
const EXTENSION_PATTERN = /(x|ext|#).*$/i;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];
const MIN_NATIONAL_DIGIT_COUNT = 7;

/** Unicode encodes the digits of each script as a contiguous range from 0 to 9. */
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

function removeLeadingZeros(digits) {
  return digits.replace(/^0+/, '');
}

/**
 * Returns every way to split `phone` into a country code and a national number without its trunk
 * prefix. `countryCode` is null where the text may have none.
 *
 * @returns {{countryCode: ?string, nationalNumber: string}[]}
 */
export function parsePhoneCandidates(phone) {
  const dialString = phone
    .replace(EXTENSION_PATTERN, '')
    .replace(/\p{Nd}/gu, getDigitValue)
    .replace(/[^\d+]/g, '');
  const digits = removeLeadingZeros(dialString.replace(/\+/g, ''));
  const nationalCandidate = { countryCode: null, nationalNumber: digits };
  const internationalCandidates = COUNTRY_CODE_LENGTHS.map((length) => ({
    countryCode: digits.slice(0, length),
    nationalNumber: removeLeadingZeros(digits.slice(length)),
  })).filter(({ nationalNumber }) => nationalNumber.length >= MIN_NATIONAL_DIGIT_COUNT);

  const hasCountryCode = /^(\+|00)/.test(dialString) && internationalCandidates.length > 0;
  if (hasCountryCode) return internationalCandidates;
  if (dialString.startsWith('0')) return [nationalCandidate];
  return [nationalCandidate, ...internationalCandidates];
}

/** A number without a country code equals that national number in any country. */
export function isSamePhoneNumber(firstPhone, secondPhone) {
  const secondCandidates = parsePhoneCandidates(secondPhone);
  return parsePhoneCandidates(firstPhone).some((first) =>
    secondCandidates.some(
      (second) =>
        first.nationalNumber === second.nationalNumber &&
        (!first.countryCode || !second.countryCode || first.countryCode === second.countryCode)
    )
  );
}
