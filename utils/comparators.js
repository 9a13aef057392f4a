function compareValues(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Orders records by `getKey`, then by ID, as the server's keyset pagination does. */
export function compareAscending(getKey) {
  return (first, second) =>
    compareValues(getKey(first), getKey(second)) || compareValues(first.id, second.id);
}

export function compareDescending(getKey) {
  const compareRecords = compareAscending(getKey);
  return (first, second) => compareRecords(second, first);
}
