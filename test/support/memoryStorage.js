const MAX_READABLE_BYTES = 2_000_000;
const IOS_MAX_INLINE_LENGTH = 1024;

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

/**
 * AsyncStorage as RNCAsyncStorage.mm implements it on iOS. A short value is part of a manifest, which
 * changes in memory and is then written whole. A longer one has its own file, and null in the
 * manifest. A call continues after a failed file write, and rejects at its end.
 *
 * Assign `canWriteFile` to fail file writes. `values` is what a new launch would read, and
 * `diskStates` has that map as of each change on disk.
 */
export function createIosMemoryStorage() {
  const manifest = new Map();
  const files = new Map();
  let savedManifest = new Map();
  let failedWriteCount = 0;

  function readValue(sourceManifest, key) {
    if (!sourceManifest.has(key)) return null;
    return sourceManifest.get(key) ?? files.get(key) ?? null;
  }

  function changeDisk(applyChange) {
    applyChange();
    const keys = [...savedManifest.keys()];
    storage.values = new Map(keys.map((key) => [key, readValue(savedManifest, key)]));
    storage.diskStates.push(storage.values);
  }

  /** Returns whether the write succeeded. */
  function writeFile(applyChange) {
    const isWritable = storage.canWriteFile();
    if (isWritable) changeDisk(applyChange);
    else failedWriteCount += 1;
    return isWritable;
  }

  function deleteFile(key) {
    if (manifest.get(key) === null) changeDisk(() => files.delete(key));
  }

  /** Like removeEntry, it returns whether the manifest changed. */
  function writeEntry([key, value]) {
    if (value.length <= IOS_MAX_INLINE_LENGTH) {
      deleteFile(key);
      manifest.set(key, value);
      return true;
    }
    if (!writeFile(() => files.set(key, value)) || manifest.get(key) === null) return false;
    manifest.set(key, null);
    return true;
  }

  function removeEntry(key) {
    deleteFile(key);
    return manifest.delete(key);
  }

  async function changeEntries(items, changeEntry) {
    failedWriteCount = 0;
    const isManifestChanged = items.map(changeEntry).includes(true);
    if (isManifestChanged) writeFile(() => (savedManifest = new Map(manifest)));
    if (failedWriteCount > 0) throw new Error(`${failedWriteCount} file writes failed`);
  }

  const storage = {
    values: new Map(),
    diskStates: [],
    canWriteFile: () => true,
    getAllKeys: async () => [...manifest.keys()],
    getItem: async (key) => readValue(manifest, key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(manifest, key)]),
    setItem: (key, value) => changeEntries([[key, value]], writeEntry),
    multiSet: (pairs) => changeEntries(pairs, writeEntry),
    removeItem: (key) => changeEntries([key], removeEntry),
    multiRemove: (keys) => changeEntries(keys, removeEntry),
  };
  return storage;
}
