import { normalizeSearchText } from '@gatebook/domain/search';
import { Info } from 'luxon';

const LOCALES = ['de', 'fr', 'es'];

/** @param {typeof Info.months} listNames */
function mapToEnglishNames(listNames) {
  const englishNames = listNames('short', { locale: 'en-US' }).map(normalizeSearchText);
  const nameLists = LOCALES.flatMap((locale) => [
    listNames('long', { locale }),
    listNames('short', { locale }),
  ]);
  return new Map(
    nameLists.flatMap((names) =>
      names.map((name, index) => [normalizeSearchText(name), englishNames[index]])
    )
  );
}

const ENGLISH_WEEKDAYS = mapToEnglishNames(Info.weekdays);
// German Excel has its own abbreviation of March.
const ENGLISH_MONTHS = mapToEnglishNames(Info.months).set('mrz', 'mar');

/** Rewrites "Jeudi, 1er avril 2027" as "thu 1 apr 2027". */
export function normalizeDateWords(text) {
  const words = text
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th|er)\b( of)?/, '')
    .split(/ de |[\s,./\p{Pd}]+/u)
    .filter(Boolean);
  // Only its position determines whether "mar" is a Tuesday or March.
  const weekdayIndex = words.length === 4 ? 0 : -1;
  const translateWord = (word, index) =>
    (index === weekdayIndex ? ENGLISH_WEEKDAYS : ENGLISH_MONTHS).get(normalizeSearchText(word));
  return words.map((word, index) => translateWord(word, index) ?? word).join(' ');
}
