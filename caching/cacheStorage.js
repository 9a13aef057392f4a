import { createMutex } from '../utils/async';

const CACHE_PREFIX = 'cache/';
// Increment when a cached record's shape changes. Entries of other versions are removed on load.
const FORMAT_VERSION = 2;

export function getSitePrefix(siteId) {
  return `${CACHE_PREFIX}${FORMAT_VERSION}/site/${siteId}/`;
}

export function getUserPrefix(userId) {
  return `${CACHE_PREFIX}${FORMAT_VERSION}/user/${userId}/`;
}

/** The cache's part of AsyncStorage. Its operations run in call order, and never throw. */
export function createCacheStorage(storage) {
  const runExclusively = createMutex();
  // The keys whose stored value is current. A failed write leaves its key out, so it is repeated.
  const savedKeys = new Set();

  function runTask(task) {
    return runExclusively(task).then(
      () => true,
      () => false
    );
  }

  async function writeUnsavedEntries(entries) {
    const unsavedEntries = entries.filter(([key]) => !savedKeys.has(key));
    // Marked first, so that a key which is invalidated during these writes stays unsaved.
    unsavedEntries.forEach(([key]) => savedKeys.add(key));
    try {
      for (const [key, getJson] of unsavedEntries) await storage.setItem(key, getJson());
    } catch (error) {
      unsavedEntries.forEach(([key]) => savedKeys.delete(key));
      throw error;
    }
  }

  async function readEntry(key) {
    const value = JSON.parse(await storage.getItem(key));
    if (value) savedKeys.add(key);
    return value;
  }

  async function updateEntry(key, updateValue) {
    try {
      const json = await storage.getItem(key);
      const updatedJson = JSON.stringify(updateValue(JSON.parse(json)));
      if (updatedJson !== json) await storage.setItem(key, updatedJson);
    } catch {
      await storage.removeItem(key);
    }
  }

  return {
    invalidateKey: (key) => savedKeys.delete(key),

    /** Resolves with null for a missing or unreadable entry. */
    readEntry: (key) => runExclusively(() => readEntry(key)).catch(() => null),

    /**
     * Writes the entries that are not current, in order, and stops at the first failure.
     *
     * @param {() => [key: string, getJson: () => string][]} listEntries
     * @returns {Promise<boolean>} Whether all are stored.
     */
    saveEntries: (listEntries) => runTask(() => writeUnsavedEntries(listEntries())),

    /** For an entry that is not in memory. It is removed if the update fails, as none repeats it. */
    updateEntry: (key, updateValue) => runTask(() => updateEntry(key, updateValue)),

    removeEntriesExcept: (keptPrefixes) =>
      runTask(async () => {
        const isKept = (key) => keptPrefixes.some((prefix) => key.startsWith(prefix));
        const allKeys = await storage.getAllKeys();
        const keys = allKeys.filter((key) => key.startsWith(CACHE_PREFIX) && !isKept(key));
        keys.forEach((key) => savedKeys.delete(key));
        if (keys.length > 0) await storage.multiRemove(keys);
      }),
  };
}
