/** Keeps the first item of each `getKey(item)`. */
export function removeDuplicates(items, getKey) {
  const keys = items.map(getKey);
  return items.filter((_item, index) => keys.indexOf(keys[index]) === index);
}
