// NFKD does not decompose these letters.
const LETTER_REPLACEMENTS = {
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the Arabic tatweel, and
// modifier apostrophes. Other marks stay: Thai and Devanagari write vowels with them.
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u0640\u02b9-\u02bf]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]/gu;

/** Reduces text to lower-case letters and digits, without accents, spaces or punctuation. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(SEPARATOR_PATTERN, '');
}

/** Spaces separate the three parts, so that a normalized query cannot match across two of them. */
export function buildVisitSearchText({ visitor, bookingCode, vehicle }) {
  return [visitor.fullName, bookingCode ?? '', vehicle?.plate ?? '']
    .map(normalizeSearchText)
    .join(' ');
}
