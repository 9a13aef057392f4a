import { expandAccentedLetters, romanizeLetters } from './characters.js';
import { normalizeSearchText } from './search.js';

/**
 * @typedef {object} NameWord
 * @property {'name' | 'initial' | 'connector'} type
 * @property {string[]} spellings Normalized, and then any transliterations.
 */

export const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]+/u;

// Bounds the number of word pairs of a name.
const MAX_WORD_COUNT = 10;
const INTRAWORD_PATTERN = /['’`\p{Cf}]/gu;
// Malaysian and Indian "son of", "daughter of" and "wife of".
const RELATION_PATTERN = /\b(a\/[lpk]|[sdw]\/o)\b/g;
const TWO_WORD_TITLE_PATTERN = /^(tan|puan|dato|datuk|datin) se?ri /;
const ARABIC_ARTICLE_PATTERN = /^\u0627\u0644(?=.{3})/;

function createWordSet(text) {
  return new Set(text.split(/\s+/).map((word) => listSpellings(word)[0]));
}

// A title that is also a common name, such as Tuan, Sri or Sheikh, is not listed.
const TITLES = createWordSet(
  `mr mrs ms miss mx mister madam mdm sir dame dr doctor prof professor rev capt col sgt lt eng engr
   ing ir jr sr snr ii iii phd esq herr frau mme mlle monsieur madame sra srta señor señora dra dott
   encik puan cik datuk dato datin haji hajah hj hjh shri smt bapak ibu السيد السيدة الدكتور`
);

const CONNECTORS = createWordSet(
  `bin binti binte bte bt bint ibn ben anak ap al el de del della da das dos di du la las los von zu
   van le do der den ter بن بنت ابن`
);

// Beside one of these, "Van", "Le" and "Do" are names.
const VIETNAMESE_FAMILY_NAMES = createWordSet(
  `nguyen tran le pham hoang huynh phan vu vo dang bui do ho ngo duong ly dinh truong dao doan luong
   mai trinh`
);

function listSpellings(word) {
  const spelling = normalizeSearchText(word);
  const spellings = new Set([
    spelling,
    spelling.replace(ARABIC_ARTICLE_PATTERN, ''),
    romanizeLetters(normalizeSearchText(expandAccentedLetters(word))),
  ]);
  // NFC makes a Korean syllable one character again.
  return [...spellings].filter(Boolean).map((text) => text.normalize('NFC'));
}

function getWordType(spelling, canBeConnector) {
  if (spelling.length === 1 && spelling !== spelling.toUpperCase()) return 'initial';
  return canBeConnector && CONNECTORS.has(spelling) ? 'connector' : 'name';
}

/** @returns {NameWord[]} The words of `fullName`, without its titles. */
export function parseNameWords(fullName) {
  const words = fullName
    .normalize('NFKC')
    .toLowerCase()
    .replace(INTRAWORD_PATTERN, '')
    .replace(TWO_WORD_TITLE_PATTERN, '')
    .replace(RELATION_PATTERN, ' ')
    .split(WORD_SEPARATOR_PATTERN)
    .map(listSpellings)
    .filter(([spelling]) => spelling && !TITLES.has(spelling))
    .slice(0, MAX_WORD_COUNT);
  // At either end of a name, a connector's spelling is a name: "Li Bin", "Ben Smith".
  const isInterior = (index) => index > 0 && index < words.length - 1;
  const isVietnamese = words.some(
    ([spelling], index) => !isInterior(index) && VIETNAMESE_FAMILY_NAMES.has(spelling)
  );
  return words.map((spellings, index) => ({
    type: getWordType(spellings[0], isInterior(index) && !isVietnamese),
    spellings,
  }));
}
