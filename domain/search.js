import { replaceLookAlikeLetters, simplifyText, unifyCharacterForms } from './characters.js';
import { isOpenVisit } from './visits.js';

const ASCII_PATTERN = /^[ -~]*$/;
const QUERY_SEPARATOR_PATTERN = /[\s,;，、・\u060c]+/;
// A digit, and no run of letters that is longer than those of a plate.
const PLATE_QUERY_PATTERN = /^(?!.*\p{L}{4}).*\p{Nd}/u;
// A query can omit the country code or the leading 0, so only the trailing digits are compared.
const COMPARED_DIGIT_COUNT = 8;

/** In a visit's search text, precedes the host, company and phone number. */
export const DETAILS_SEPARATOR = '|';

/** Two texts that differ only in case, accents, punctuation or keyboard have the same result. */
export function normalizeSearchText(text) {
  // Most text is ASCII, for which this branch is several times faster.
  if (ASCII_PATTERN.test(text)) return text.toLowerCase().replace(/[^a-z0-9]/g, '');
  return unifyCharacterForms(simplifyText(text));
}

/** Spaces separate the `texts`, so that a word cannot match across two. Any of them can be null. */
export function buildSearchText(...texts) {
  return texts.map((text) => normalizeSearchText(text ?? '')).join(' ');
}

/** Returns the distinct normalized words of `query`. */
export function splitSearchWords(query) {
  const words = query.split(QUERY_SEPARATOR_PATTERN).map(normalizeSearchText);
  return [...new Set(words)].filter(Boolean);
}

/** Whether `searchText` contains each of `words`, in any order. True when `words` is empty. */
export function matchesSearchWords(searchText, words) {
  return words.every((word) => searchText.includes(word));
}

/** Returns the digits that a matching phone number contains, or null if `query` has a letter. */
export function getPhoneSearchDigits(query) {
  const digits = normalizeSearchText(query);
  if (!/^\d+$/.test(digits)) return null;
  return digits.replace(/^0+(?=.{3})/, '').slice(-COMPARED_DIGIT_COUNT);
}

/** Is the same for one plate on any keyboard, and empty without a `vehicle`. */
export function getPlateSearchText(vehicle) {
  return replaceLookAlikeLetters(buildSearchText(vehicle?.plate));
}

/** A plate or booking code with Cyrillic or Greek letters also gets its Latin look-alike. */
function buildCodeSearchText(code) {
  const text = buildSearchText(code);
  const latinText = replaceLookAlikeLetters(text);
  return latinText === text ? text : `${text}/${latinText}`;
}

/**
 * Returns `"name code plate"`. A booking or a visit on site continues with
 * `"|host company #phone"`.
 */
export function buildVisitSearchText({ visitor, bookingCode, vehicle, status, hostName }) {
  const codeTexts = [bookingCode, vehicle?.plate].map(buildCodeSearchText);
  const primaryText = [buildSearchText(visitor.fullName), ...codeTexts].join(' ');
  if (!isOpenVisit({ status })) return primaryText;
  const detailText = `${buildSearchText(hostName, visitor.company)} #${buildSearchText(visitor.phone)}`;
  return primaryText + DETAILS_SEPARATOR + detailText;
}

/** @returns {{words: string[], phoneDigits: ?string}} */
export function parseVisitQuery(query) {
  const words = splitSearchWords(query);
  return {
    words: PLATE_QUERY_PATTERN.test(query) ? words.map(replaceLookAlikeLetters) : words,
    phoneDigits: getPhoneSearchDigits(query),
  };
}

/** @param visitQuery The result of parseVisitQuery. */
export function matchesVisitQuery(searchText, { words, phoneDigits }) {
  if (words.length === 0) return false;
  if (matchesSearchWords(searchText, words)) return true;
  return phoneDigits !== null && Boolean(searchText.split('#')[1]?.includes(phoneDigits));
}

/** Whether the name, booking code and plate match on their own. Such visits are listed first. */
export function isPrimaryMatch(searchText, { words }) {
  return matchesSearchWords(searchText.split(DETAILS_SEPARATOR)[0], words);
}
