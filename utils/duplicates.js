/** Keeps the first item of each `getKey(item)`. */
export function removeDuplicates(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** Returns the distinct `values`, most frequent first. */
export function sortByFrequency(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts.keys()].sort((first, second) => counts.get(second) - counts.get(first));
}
