const MAX_READABLE_BYTES = 2_000_000;

/** AsyncStorage with Android's limit on the size of a value. Set `isWritable` to fail writes. */
export function createMemoryStorage(values = new Map()) {
  function readValue(key) {
    const value = values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error(`The value of "${key}" exceeds ${MAX_READABLE_BYTES} bytes`);
    }
    return value;
  }

  function writeValue([key, value]) {
    if (!storage.isWritable) throw new Error(`Write failed for key "${key}"`);
    values.set(key, value);
  }

  const storage = {
    values,
    isWritable: true,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: async (key, value) => writeValue([key, value]),
    multiSet: async (pairs) => pairs.forEach(writeValue),
    removeItem: async (key) => values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}
