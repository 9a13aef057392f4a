import { normalizeSearchText } from '@gatebook/domain/search';

import { buildToken, findPatternRanges, omitOverlaps, replaceRanges } from '../../textRanges.js';

const NAME_PLACEHOLDER = '[visitor]';
const PLATE_PLACEHOLDER = '[plate]';
const MAX_PHRASE_WORD_COUNT = 6;
// A shorter part of a name is an initial.
const MIN_NAME_PART_LENGTH = 2;

const EMAIL_PATTERN = /[\p{L}\p{N}._%+-]{1,64}@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+/gu;
// The first group matches a date or a range of times, which is kept. A phone has 7 digits or more.
const PHONE_PATTERN =
  /\b(\d{4}-\d\d-\d\d|\d\d-\d\d-\d{4}|[0-2]\d[0-5]\d-[0-2]\d[0-5]\d|\d\d?:\d\d)\b(?!-\d{3})|[+(]?\d(?:[ ()-]{0,2}\d){6,}/g;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const REPEATED_NAME_PATTERN = /\[visitor\]([ -]?\[visitor\])+/g;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** The segmenter finds the words of scripts that have no spaces. */
function splitWords(text) {
  return findPatternRanges(text, WORD_PATTERN).flatMap(({ start, end }) => {
    const letters = text.slice(start, end);
    const isAscii = /^\w+$/.test(letters);
    const segments = isAscii ? [{ segment: letters, index: 0 }] : wordSegmenter.segment(letters);
    return Array.from(segments, ({ segment, index }) =>
      buildToken(text, { start: start + index, end: start + index + segment.length })
    );
  });
}

/** Returns each run of consecutive words, by its start and then longest first. */
export function listPhrases(text) {
  const words = splitWords(text);
  return words.flatMap(({ start }, firstIndex) => {
    let term = '';
    return words
      .slice(firstIndex, firstIndex + MAX_PHRASE_WORD_COUNT)
      .map((word, index) => {
        term += word.term;
        return { term, start, end: word.end, wordCount: index + 1 };
      })
      .reverse();
  });
}

/**
 * Returns a Map from each normalized name and plate to its placeholder.
 *
 * @param {{fullName: ?string, plate?: ?string}[]} identities
 */
export function indexIdentities(identities) {
  const entries = identities.flatMap(({ fullName, plate }) => [
    [normalizeSearchText(fullName ?? ''), NAME_PLACEHOLDER],
    [normalizeSearchText(plate ?? ''), PLATE_PLACEHOLDER],
  ]);
  return new Map(entries.filter(([term]) => term));
}

/** `indexIdentities` for each word of the names, such as a surname. */
export function indexNameParts(identities) {
  const words = identities.flatMap(({ fullName }) => splitWords(fullName ?? ''));
  const nameParts = words.filter(({ term }) => term.length >= MIN_NAME_PART_LENGTH);
  return new Map(nameParts.map(({ term }) => [term, NAME_PLACEHOLDER]));
}

function replacePhrases(text, indexes) {
  const findPlaceholder = ({ term }) => indexes.find((index) => index.has(term))?.get(term);
  // Many names are also ordinary words, such as "park" and "will".
  const isOrdinaryWord = (phrase) =>
    findPlaceholder(phrase) === NAME_PLACEHOLDER &&
    phrase.wordCount === 1 &&
    /[a-z\d]/.test(text[phrase.start]);
  const phrases = listPhrases(text).filter(
    (phrase) => findPlaceholder(phrase) && !isOrdinaryWord(phrase)
  );
  return replaceRanges(text, omitOverlaps(phrases), findPlaceholder);
}

/**
 * Replaces emails, phone numbers and the phrases of `indexes` with placeholders.
 *
 * @param {Map<string, string>[]} indexes Results of `indexIdentities` and `indexNameParts`.
 */
export function redactText(text, indexes) {
  return replacePhrases(text.replace(EMAIL_PATTERN, '[email]'), indexes)
    .replace(REPEATED_NAME_PATTERN, NAME_PLACEHOLDER)
    .replace(PHONE_PATTERN, (_match, dateOrTime) => dateOrTime ?? '[number]');
}
