import { getNameText } from './cells/names.js';

const HEADING_NAME_PATTERNS = [
  // Only capitals, and only one word.
  /^(?=.*\p{Lu})\P{Ll}+$/u,
  /^\S+$/,
  // "Finance:", "Level 4", "Sales (12)" and "-- Sales --".
  /:$|\d|^[-=*#]/,
  /\b(department|dept|division|section|team|group|crew|shift|staff|office|floor|building)\b/i,
  /\b(finance|sales|marketing|resources|operations|engineering|facilities|legal|management)\b/i,
];
const MIN_HEADING_TRAIT_COUNT = 2;

function hasOneValue({ cells }) {
  return cells.filter(Boolean).length === 1;
}

const HEADING_TRAITS = [
  hasOneValue,
  ...HEADING_NAME_PATTERNS.map((pattern) => (row) => pattern.test(getNameText(row.reader))),
];

/**
 * Rejects a name that is alone in its row and resembles a heading, such as "FINANCE". A trait that
 * most of `rows` have does not count, so a list of names in capitals has no headings.
 */
export function checkSectionHeadings(rows) {
  const candidates = rows.filter((row) => hasOneValue(row) && getNameText(row.reader));
  if (candidates.length === 0) return;
  const rareTraits = HEADING_TRAITS.filter(
    (hasTrait) => rows.filter(hasTrait).length <= rows.length / 2
  );
  for (const row of candidates) {
    const traits = rareTraits.filter((hasTrait) => hasTrait(row));
    if (traits.length >= MIN_HEADING_TRAIT_COUNT) {
      const cause = 'This may be a heading. If it is a name, fill in another cell of its row.';
      row.reader.rejectValue('fullName', cause, getNameText(row.reader));
    } else if (traits.includes(hasOneValue)) {
      row.reader.addWarning('This row has only a name. Check that it is not a heading.');
    }
  }
}
