import { REDACTED_TEXT } from '@gatebook/domain/erasure';
import { getDialString } from '@gatebook/domain/phoneNumbers';
import {
  getPhoneSearchDigits,
  normalizeSearchText,
  splitSearchWords,
} from '@gatebook/domain/search';

import { buildToken, findPatternRanges, omitOverlaps, replaceRanges } from '../textRanges.js';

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
const FOLLOWING_NAME_PATTERN = /^[ -]\p{Lu}\p{Ll}/u;

/** English words and name particles. In lower case, one of these alone is not a mention. */
const COMMON_WORDS = new Set(
  `and are bell bill bin binti black brown can case cook day del den der don fan for green grey guy
  had hall has her hill him his hope lane law light lock long low man mark may men min not page park
  post put said see short small son soon sun the ten too van von wall white will wood young`.split(
    /\s+/
  )
);

const MIN_NAME_WORD_LENGTH = 3;
const MIN_PLATE_LENGTH = 4;
const MIN_PHONE_DIGIT_COUNT = 6;

/**
 * @typedef {object} Mention
 * @property {number} start The index in the text.
 * @property {number} end
 * @property {boolean} isPossible It can refer to someone else: a part of the name, the start of a
 *   longer name, or a plate.
 */

function listDistinctValues(identities, field, normalizeValue) {
  const values = identities.map((identity) => identity[field]).filter(Boolean);
  return [...new Set(values.flatMap((value) => normalizeValue(value)))].filter(Boolean);
}

function splitTokens(text) {
  return findPatternRanges(text, TOKEN_PATTERN)
    .map((range) => buildToken(text, range))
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
  return findPatternRanges(text, PHONE_PATTERN).filter((range) =>
    buildToken(text, range).term.includes(digits)
  );
}

/** Merges the sorted ranges that have `words` and are adjacent in `text`. */
function mergeAdjacentWords(text, ranges) {
  const mergedRanges = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    const areWords = previous?.words && range.words;
    if (areWords && WORD_SEPARATOR_PATTERN.test(text.slice(previous.end, range.start))) {
      previous.end = range.end;
      previous.words = [...previous.words, ...range.words];
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/** A word contains no space, so "am at" does not match "Amat". */
function findWordRanges(text, tokens, word) {
  return findTermRanges(tokens, word)
    .filter(({ start, end }) => !/\s/.test(text.slice(start, end)))
    .map((range) => ({ ...range, words: [word] }));
}

function canBeName(text) {
  return text.length >= MIN_NAME_WORD_LENGTH && !COMMON_WORDS.has(text);
}

/** The normalized values of `identities`. A name of one word is only in `wordLists`. */
function buildSearchValues(identities) {
  const names = listDistinctValues(identities, 'fullName', (fullName) => fullName);
  return {
    wordLists: names.map((name) => splitSearchWords(name.replaceAll('-', ' '))),
    fullNames: names
      .filter((name) => splitTokens(name).length > 1)
      .map(normalizeSearchText)
      .sort((first, second) => second.length - first.length),
    emails: listDistinctValues(identities, 'email', normalizeSearchText),
    plates: listDistinctValues(identities, 'plate', normalizeSearchText).filter(
      (plate) => plate.length >= MIN_PLATE_LENGTH
    ),
    phones: listDistinctValues(identities, 'phone', (phone) =>
      getPhoneSearchDigits(getDialString(phone))
    ).filter((digits) => digits.length >= MIN_PHONE_DIGIT_COUNT),
  };
}

/** `mentions` are in the order of `text`. */
export function replaceMentions(text, mentions) {
  return replaceRanges(text, mentions, () => REDACTED_TEXT);
}

/**
 * Finds the names, contacts and plates of `identities` in free text, whatever their case, accents
 * and punctuation. The normalized form of a text with a mention contains one of `terms`.
 */
export function createMentionFinder(identities) {
  const { wordLists, fullNames, emails, plates, phones } = buildSearchValues(identities);
  const nameWords = [...new Set(wordLists.flat())];
  const terms = [...nameWords, ...fullNames, ...emails, ...plates, ...phones];
  const isFullName = (words) =>
    wordLists.some((list) => list.length > 1 && list.every((word) => words.includes(word)));

  /** @returns {Mention[]} In the order of `text`. */
  function findMentions(text) {
    const normalizedText = normalizeSearchText(text);
    if (!terms.some((term) => normalizedText.includes(term))) return [];

    const tokens = splitTokens(text);
    const findRanges = (values, fields) =>
      values
        .flatMap((value) => findTermRanges(tokens, value))
        .map((range) => ({ ...range, ...fields }));
    const ranges = omitOverlaps([
      ...findRanges(emails, { isPossible: false }),
      ...phones
        .flatMap((digits) => findPhoneRanges(text, digits))
        .map((range) => ({ ...range, isPossible: false })),
      ...findRanges(plates, { isPossible: true }),
      ...findRanges(fullNames),
      ...nameWords.flatMap((word) => findWordRanges(text, tokens, word)),
    ]);
    return mergeAdjacentWords(text, ranges).flatMap(({ start, end, words, isPossible }) => {
      if (words && !isFullName(words)) {
        return canBeName(text.slice(start, end)) ? { start, end, isPossible: true } : [];
      }
      return { start, end, isPossible: isPossible ?? FOLLOWING_NAME_PATTERN.test(text.slice(end)) };
    });
  }

  return { terms, findMentions, redactText: (text) => replaceMentions(text, findMentions(text)) };
}
