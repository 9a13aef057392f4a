/** Caches `compute(record)` by object identity. Records are never mutated. */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return function getResult(record) {
    if (!results.has(record)) results.set(record, compute(record));
    return results.get(record);
  };
}
