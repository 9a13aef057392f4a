/**
 * AsyncStorage for the data that the server cannot send again, such as the queue. A write that
 * fails is repeated once, after the cache has released its space.
 */
export function createPriorityStorage(storage, cache) {
  async function writeWithRetry(write) {
    try {
      await write();
    } catch {
      await cache.releaseStorage();
      await write();
    }
  }

  return Object.assign(Object.create(storage), {
    setItem: (key, value) => writeWithRetry(() => storage.setItem(key, value)),
    multiSet: (pairs) => writeWithRetry(() => storage.multiSet(pairs)),
  });
}
