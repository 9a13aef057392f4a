/** Returns `runExclusively(task)`, which runs tasks one at a time in call order. */
export function createMutex() {
  let previousTask = Promise.resolve();
  return function runExclusively(task) {
    const result = previousTask.then(task);
    previousTask = result.catch(ignoreError);
    return result;
  };
}

/** The rejection handler of best-effort work. */
export function ignoreError() {}
