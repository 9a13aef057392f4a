import { normalizeSearchText } from '@gatebook/domain/search';

import { compareAscending } from '../../utils/comparators';

function buildSearchName({ fullName }) {
  return normalizeSearchText(fullName);
}

/** Caches `buildSearchName` by ID, because each mark replaces every person of an evacuation. */
export function createSearchNameCache() {
  const entriesById = new Map();
  return function getSearchName(person) {
    const { id, fullName } = person;
    if (entriesById.get(id)?.fullName !== fullName)
      entriesById.set(id, { fullName, searchName: buildSearchName(person) });
    return entriesById.get(id).searchName;
  };
}

export function sortByName(people, getSearchName = buildSearchName) {
  return people
    .map((person) => ({ id: person.id, searchName: getSearchName(person), person }))
    .sort(compareAscending(({ searchName }) => searchName))
    .map(({ person }) => person);
}

export function sortPeopleMissingFirst(people) {
  return [
    ...sortByName(people.filter((person) => !person.safeAt)),
    ...sortByName(people.filter((person) => person.safeAt)),
  ];
}
