import { MAX_LINE_LENGTH } from './limits.js';
import {
  getPhoneSearchDigits,
  matchesSearchWords,
  normalizeSearchText,
  splitSearchWords,
} from './search.js';

// Chinese and Korean names have no spaces, so each of their characters starts a word.
const WORD_BOUNDARY_PATTERN = /[\s\p{P}]+|(?=[\u3400-\u9fff\uac00-\ud7a3])/u;
const MAX_WORD_LENGTH = 20;
const TRIGRAM_LENGTH = 3;

/** The form in which a search text has a normalized name, or a suffix of one. */
export function buildNameTerm(normalizedText) {
  if (normalizedText.length <= MAX_WORD_LENGTH) return normalizedText;
  return [...normalizedText].slice(0, MAX_WORD_LENGTH).join('');
}

/** The leading space marks the start of a word. */
function buildWordTerm(normalizedText) {
  return ` ${buildNameTerm(normalizedText)}`;
}

/**
 * Returns each suffix of `fullName` that starts at a word, then the digits of `phone`. "Tan Wei
 * Ming" with "555-0142" gives `" tanweiming weiming ming #5550142"`, which both "wei ming" and
 * "weiming" match.
 */
export function buildVisitorSearchText({ fullName, phone, erasedAt }) {
  if (erasedAt) return '';
  const words = fullName.split(WORD_BOUNDARY_PATTERN).map(normalizeSearchText).filter(Boolean);
  const wordTerms = words.map((_, index) => buildWordTerm(words.slice(index).join('')));
  return `${wordTerms.join('')} #${normalizeSearchText(phone ?? '')}`;
}

function splitQuery(query) {
  const phoneDigits = getPhoneSearchDigits(query);
  return phoneDigits ? [phoneDigits] : splitSearchWords(query).map(buildWordTerm);
}

/**
 * The substrings that a matching visitor's search text contains: the starts of words of the name, in
 * any order, or a part of the phone number. Empty when `query` has under 2 letters or 3 digits.
 */
export function buildVisitorSearchTerms(query) {
  const terms = splitQuery(query);
  return terms.some((term) => [...term].length >= TRIGRAM_LENGTH) ? terms : [];
}

/** Whether `text` is long enough, and short enough, to search for. */
export function isVisitorQuery(text) {
  return text.length <= MAX_LINE_LENGTH && buildVisitorSearchTerms(text).length > 0;
}

export function matchesVisitorSearch(searchText, terms) {
  return terms.length > 0 && matchesSearchWords(searchText, terms);
}
