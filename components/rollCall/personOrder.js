import { normalizeSearchText } from '@gatebook/domain/search';

import { compareAscending } from '../../utils/comparators';
import { memoizeByIdentity } from '../../utils/memoize';

export const getSearchName = memoizeByIdentity((person) => normalizeSearchText(person.fullName));

export function sortByName(people) {
  return [...people].sort(compareAscending(getSearchName));
}

export function sortPeopleMissingFirst(people) {
  return [
    ...sortByName(people.filter((person) => !person.safeAt)),
    ...sortByName(people.filter((person) => person.safeAt)),
  ];
}
