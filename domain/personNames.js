import { parseNameWords, WORD_SEPARATOR_PATTERN } from './nameWords.js';
import { normalizeSearchText } from './search.js';

const MIN_MISSPELLED_LETTER_COUNT = 5;
// A Chinese character or a Korean syllable is a whole part of a name, and so is not counted.
const LETTER_PATTERN = /(?![\u3400-\u9fff\uac00-\ud7a3])\p{L}/gu;
const AFFIX_LENGTH = 2;

function hasCommonItem(firstItems, secondItems) {
  return firstItems.some((item) => secondItems.includes(item));
}

function isNameWord(word) {
  return word.type === 'name';
}

/**
 * The sorted words match any word order. The rotations match a family name at either end when the
 * words are also divided differently, as in "Tan Wei Ming" and "Weiming Tan".
 */
function buildExactKeys(fullName) {
  const words = fullName.split(WORD_SEPARATOR_PATTERN).map(normalizeSearchText).filter(Boolean);
  const rotations = words.map((_word, index) => [...words.slice(index), ...words.slice(0, index)]);
  const orderings = [[...words].sort(), ...rotations];
  return orderings.map((orderedWords) => orderedWords.join('')).filter(Boolean);
}

/** An edit replaces, adds or removes a character, or swaps two adjacent ones. */
function isWithinOneEdit(first, second) {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const isRestEqual = (firstOffset, secondOffset) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isSwapped = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    isRestEqual(1, 1) || isRestEqual(1, 0) || isRestEqual(0, 1) || (isSwapped && isRestEqual(2, 2))
  );
}

function isSameSpelling(first, second) {
  return first === second;
}

function isMisspelling(first, second) {
  const isLongWord = (word) => word.match(LETTER_PATTERN)?.length >= MIN_MISSPELLED_LETTER_COUNT;
  return (
    isWithinOneEdit(first, second) && [first, second].some(isLongWord) && !/\d/.test(first + second)
  );
}

/** Each word, and then each two adjacent words written as one, as in "Abdulrahman". */
function listSegments(allWords) {
  const words = allWords.filter((word) => word.type !== 'initial');
  const joinedSegments = words.slice(1).map((word, index) => ({
    words: [words[index], word],
    spellings: words[index].spellings.flatMap((start) => word.spellings.map((end) => start + end)),
  }));
  return [
    ...words.map((word) => ({ words: [word], spellings: word.spellings })),
    ...joinedSegments,
  ];
}

/** Returns the words of both names that correspond, in one array per pair. Equal words pair first. */
function pairWords(firstWords, secondWords) {
  const [firstSegments, secondSegments] = [firstWords, secondWords].map(listSegments);
  const pairs = [];
  const isUnpaired = (segment) => !pairs.some((pair) => hasCommonItem(pair, segment.words));

  for (const isMatch of [isSameSpelling, isMisspelling]) {
    for (const segment of firstSegments) {
      if (!isUnpaired(segment)) continue;
      const counterpart = secondSegments.find(
        (other) =>
          (segment.words.length === 1 || other.words.length === 1) &&
          segment.spellings.some((first) =>
            other.spellings.some((second) => isMatch(first, second))
          ) &&
          isUnpaired(other)
      );
      if (counterpart) pairs.push([...segment.words, ...counterpart.words]);
    }
  }
  return pairs;
}

/** Whether the other name has all of these `words`, which are at least two. */
function isContainedName(words, pairs) {
  const nameWords = words.filter(isNameWord);
  const pairCount = pairs.filter((pair) => hasCommonItem(pair, nameWords)).length;
  return pairCount >= 2 && nameWords.every((word) => pairs.some((pair) => pair.includes(word)));
}

/** Each word with the initial of the first other word: "Viktor Petrov" has "petrov.v". */
function buildInitialKeys(words) {
  return words.filter(isNameWord).flatMap((word) => {
    const otherWord = words.find((other) => other !== word && other.type !== 'connector');
    const initial = otherWord && [...otherWord.spellings.at(-1)][0];
    return initial ? word.spellings.map((spelling) => `${spelling}.${initial}`) : [];
  });
}

/** True for "V Petrov" and "Petrov, V.", and false for "Viktor P", which is still being typed. */
function isAbbreviatedName(fullName, words) {
  return (
    words.filter(isNameWord).length === 1 && (words[0].type === 'initial' || /[.,]/.test(fullName))
  );
}

/** One wrong letter leaves either the start or the end of a word unchanged. */
function listAffixes({ spellings }) {
  const affixes = spellings.flatMap(([...characters]) => [
    `${characters.slice(0, AFFIX_LENGTH).join('')}-`,
    `-${characters.slice(-AFFIX_LENGTH).join('')}`,
  ]);
  return [...new Set(affixes)];
}

/** A key combines two words, so that a common first name alone selects no entry. */
function buildAffixKeys(words) {
  const affixLists = words.map(listAffixes);
  return affixLists.flatMap((affixes, index) => {
    const laterAffixes = affixLists.slice(index + 1).flat();
    return affixes.flatMap((first) =>
      laterAffixes.map((second) => (first < second ? first + second : second + first))
    );
  });
}

/** Two names that are the same or similar have a key in common. */
export function buildPersonNameKeys(fullName) {
  const words = parseNameWords(fullName);
  return [...buildExactKeys(fullName), ...buildInitialKeys(words), ...buildAffixKeys(words)];
}

/** Ignores case, accents, punctuation and word order. */
export function isSamePersonName(firstName, secondName) {
  return hasCommonItem(buildExactKeys(firstName), buildExactKeys(secondName));
}

/**
 * Whether one name has every word of the other, which has at least two, or abbreviates it with an
 * initial. Ignores titles, initials, connectors, transliteration and one wrong letter in a long word.
 * Two names that each have a word of their own, such as those of siblings, are not similar.
 */
export function isSimilarPersonName(firstName, secondName) {
  const [firstWords, secondWords] = [firstName, secondName].map(parseNameWords);
  if (isAbbreviatedName(firstName, firstWords) || isAbbreviatedName(secondName, secondWords)) {
    return hasCommonItem(buildInitialKeys(firstWords), buildInitialKeys(secondWords));
  }
  const pairs = pairWords(firstWords, secondWords);
  return isContainedName(firstWords, pairs) || isContainedName(secondWords, pairs);
}

/** Whether the names share no word, even misspelled, so that neither is a correction of the other. */
export function isWhollyDifferentName(firstName, secondName) {
  if (isSamePersonName(firstName, secondName)) return false;
  // A Chinese, Japanese or Korean name is often written as one word.
  if (isWithinOneEdit(normalizeSearchText(firstName), normalizeSearchText(secondName)))
    return false;
  const pairs = pairWords(parseNameWords(firstName), parseNameWords(secondName));
  return !pairs.some((pair) => pair.some(isNameWord));
}
