import { MAX_LINE_LENGTH } from '@gatebook/domain/limits';
import { normalizeName } from '@gatebook/domain/names';

const MAX_NAME_COUNT = 100;
const LIST_MARKER_PATTERN = /^\s*(\d+[.)]|[-•*])/;
// One comma can be part of a name, as in "Díaz, Noemí".
const SEVERAL_NAMES_PATTERN = /;|,.*,/;

/** Returns the non-blank lines of `text`, without the numbers or bullets of a pasted list. */
export function parseNameList(text) {
  return text
    .split('\n')
    .map((line) => line.replace(LIST_MARKER_PATTERN, '').replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/**
 * Returns the error message for `names`, or null when they are valid.
 *
 * @param {string[]} memberNames The people whom the group has apart from `names`.
 */
export function findNameListError(names, memberNames) {
  if (names.length > MAX_NAME_COUNT) return `Import a list of more than ${MAX_NAME_COUNT} people`;
  if (names.some((name) => name.length > MAX_LINE_LENGTH || SEVERAL_NAMES_PATTERN.test(name))) {
    return 'Put each name on its own line';
  }
  const nameKeys = new Set(memberNames.map(normalizeName));
  for (const name of names) {
    if (nameKeys.has(normalizeName(name))) return `${name} is already in this group`;
    nameKeys.add(normalizeName(name));
  }
  return null;
}
