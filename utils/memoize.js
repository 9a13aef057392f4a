/** Caches `compute(record)` by object identity. Records are never mutated. */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return function getResult(record) {
    let result = results.get(record);
    if (result === undefined) {
      result = compute(record);
      results.set(record, result);
    }
    return result;
  };
}

/** Calls `compute` again only when an argument is not identical to that of the previous call. */
export function memoizeLastCall(compute) {
  let lastCall = null;
  return function getResult(...parameters) {
    if (!lastCall?.parameters.every((parameter, index) => parameter === parameters[index])) {
      lastCall = { parameters, result: compute(...parameters) };
    }
    return lastCall.result;
  };
}
