const cleanupFunctions = [];

/** Registers `cleanup` to run after the current test, in reverse order of registration. */
export function addCleanup(cleanup) {
  cleanupFunctions.push(cleanup);
}

export async function runCleanups() {
  while (cleanupFunctions.length > 0) await cleanupFunctions.pop()();
}

afterEach(runCleanups);
