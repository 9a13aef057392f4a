/** Returns `runExclusively(task)`, which runs tasks one at a time in call order. */
export function createMutex() {
  let previousTask = Promise.resolve();
  return function runExclusively(task) {
    const result = previousTask.then(task);
    previousTask = result.catch(ignoreError);
    return result;
  };
}

/** A no-op `catch` handler, for a promise whose failure needs no handling. */
export function ignoreError() {}

export function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
