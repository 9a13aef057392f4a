import { REDACTED_TEXT } from '@gatebook/domain/erasure';
import { getDialString } from '@gatebook/domain/phoneNumbers';
import {
  getPhoneSearchDigits,
  normalizeSearchText,
  splitSearchWords,
} from '@gatebook/domain/search';

// These scripts put no space around a name, so each of their characters is a token.
const UNSPACED_CHARACTER = `[${['Han', 'Hira', 'Kana', 'Hang', 'Thai', 'Laoo', 'Khmr', 'Mymr']
  .map((script) => `\\p{sc=${script}}`)
  .join('')}]`;
const TOKEN_PATTERN = new RegExp(
  `${UNSPACED_CHARACTER}|(?:(?!${UNSPACED_CHARACTER})[\\p{L}\\p{N}\\p{M}])+`,
  'gu'
);
const PHONE_PATTERN = /[+(]*\p{Nd}[\p{Nd} ().\p{Pd}]*\p{Nd}/gu;
const WORD_SEPARATOR_PATTERN = /^[\s,\p{Pd}]*$/u;
const LOWER_CASE_START_PATTERN = /^\p{Ll}/u;

const MIN_NAME_WORD_LENGTH = 3;
const MIN_PLATE_LENGTH = 4;
const MIN_PHONE_DIGIT_COUNT = 6;

/**
 * @typedef {object} Mention
 * @property {number} start The index in the text.
 * @property {number} end
 * @property {boolean} isPartial It is one word of a longer name, and so can mean someone else.
 */

function listDistinctValues(identities, field, normalizeValue) {
  const values = identities.map((identity) => identity[field]).filter(Boolean);
  return [...new Set(values.flatMap((value) => normalizeValue(value)))].filter(Boolean);
}

function splitTokens(text) {
  return [...text.matchAll(TOKEN_PATTERN)]
    .map(({ 0: token, index }) => ({
      term: normalizeSearchText(token),
      start: index,
      end: index + token.length,
    }))
    .filter(({ term }) => term);
}

/** The runs of whole tokens that spell `term`, so "WXY 4821" matches "wxy4821". */
function findTermRanges(tokens, term) {
  return tokens.flatMap(({ start }, startIndex) => {
    let spelledText = '';
    for (let index = startIndex; index < tokens.length && term.startsWith(spelledText); index++) {
      spelledText += tokens[index].term;
      if (spelledText === term) return [{ start, end: tokens[index].end }];
    }
    return [];
  });
}

function findPhoneRanges(text, digits) {
  return [...text.matchAll(PHONE_PATTERN)]
    .filter(([phone]) => normalizeSearchText(phone).includes(digits))
    .map(({ 0: phone, index }) => ({ start: index, end: index + phone.length }));
}

/** Two adjacent words of a name, in any order, are no longer partial. */
function mergeAdjacentMentions(text, mentions) {
  const mergedMentions = [];
  for (const mention of mentions.toSorted((first, second) => first.start - second.start)) {
    const previous = mergedMentions.at(-1);
    if (previous && WORD_SEPARATOR_PATTERN.test(text.slice(previous.end, mention.start))) {
      previous.end = Math.max(previous.end, mention.end);
      previous.isPartial = false;
    } else {
      mergedMentions.push({ ...mention });
    }
  }
  return mergedMentions;
}

/** Excludes "will" and "van" in a sentence, and initials. */
function isWrittenAsName(word) {
  return word.length >= MIN_NAME_WORD_LENGTH && !LOWER_CASE_START_PATTERN.test(word);
}

/**
 * Finds the names, contacts and plates of `identities` in free text, whatever their case, accents
 * and punctuation. The normalized form of a text with a mention contains one of `terms`.
 */
export function createMentionFinder(identities) {
  const nameWords = listDistinctValues(identities, 'fullName', (fullName) =>
    splitSearchWords(fullName.replaceAll('-', ' '))
  );
  const wholeValues = [
    ...listDistinctValues(identities, 'fullName', normalizeSearchText),
    ...listDistinctValues(identities, 'email', normalizeSearchText),
    ...listDistinctValues(identities, 'plate', normalizeSearchText).filter(
      (plate) => plate.length >= MIN_PLATE_LENGTH
    ),
  ];
  const phoneDigits = listDistinctValues(identities, 'phone', (phone) =>
    getPhoneSearchDigits(getDialString(phone))
  ).filter((digits) => digits.length >= MIN_PHONE_DIGIT_COUNT);
  const terms = [...nameWords, ...wholeValues, ...phoneDigits];

  /** @returns {Mention[]} In the order of `text`. */
  function findMentions(text) {
    const normalizedText = normalizeSearchText(text);
    if (!terms.some((term) => normalizedText.includes(term))) return [];

    const tokens = splitTokens(text);
    const wholeRanges = [
      ...wholeValues.flatMap((value) => findTermRanges(tokens, value)),
      ...phoneDigits.flatMap((digits) => findPhoneRanges(text, digits)),
    ];
    const wordRanges = nameWords.flatMap((word) => findTermRanges(tokens, word));
    return mergeAdjacentMentions(text, [
      ...wholeRanges.map((range) => ({ ...range, isPartial: false })),
      ...wordRanges.map((range) => ({ ...range, isPartial: true })),
    ]).filter(({ start, end, isPartial }) => !isPartial || isWrittenAsName(text.slice(start, end)));
  }

  function redactText(text) {
    return findMentions(text).reduceRight(
      (result, { start, end }) => result.slice(0, start) + REDACTED_TEXT + result.slice(end),
      text
    );
  }

  return { terms, findMentions, redactText };
}
