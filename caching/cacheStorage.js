import { sortByEvictionOrder } from './cachePriority';
import { createMutex, ignoreError } from '../utils/async';

const KEY_PREFIX = 'cache/';
// Increment when a cached record's shape changes. Entries of other versions are removed on load.
const FORMAT_VERSION = 1;
const MAX_CACHE_BYTES = 2_000_000;
// An eviction sorts every entry, so it frees enough for the next 20 or so records.
const EVICTION_TARGET_BYTES = MAX_CACHE_BYTES - 20_000;

const textEncoder = new TextEncoder();

function getUserPrefix(userId) {
  return `${KEY_PREFIX}${FORMAT_VERSION}/${userId}/`;
}

function getEntryKey(userId, collectionKey, id) {
  return `${getUserPrefix(userId)}${collectionKey}/${id}`;
}

/**
 * Persists cached records, one per key, within MAX_CACHE_BYTES. Every failure is ignored: the
 * server can send the records again.
 */
export function createCacheStorage(storage, clock) {
  const runExclusively = createMutex();
  const entryInfoByKey = new Map();
  let totalBytes = 0;

  function untrackEntry(key) {
    totalBytes -= entryInfoByKey.get(key)?.byteCount ?? 0;
    entryInfoByKey.delete(key);
  }

  function trackEntry(key, json, priority) {
    const byteCount = key.length + textEncoder.encode(json).length;
    untrackEntry(key);
    entryInfoByKey.set(key, { key, byteCount, priority });
    totalBytes += byteCount;
  }

  /** Untracks entries until the rest fit, and returns their keys. */
  function evictEntries() {
    if (totalBytes <= MAX_CACHE_BYTES) return [];
    const nowMs = Date.parse(clock.getTimestamp());
    const evictedKeys = [];
    for (const { key } of sortByEvictionOrder([...entryInfoByKey.values()], nowMs)) {
      if (totalBytes <= EVICTION_TARGET_BYTES) break;
      untrackEntry(key);
      evictedKeys.push(key);
    }
    return evictedKeys;
  }

  async function removeKeys(keys) {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  async function getCacheKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function readEntries(userId) {
    const prefix = getUserPrefix(userId);
    const keys = await getCacheKeys();
    await removeKeys(keys.filter((key) => !key.startsWith(prefix)));
    const pairs = await storage.multiGet(keys.filter((key) => key.startsWith(prefix)));
    return pairs.map(([key, json]) => {
      const { record, retention: priority } = JSON.parse(json);
      trackEntry(key, json, priority);
      return { collectionKey: key.slice(prefix.length, key.lastIndexOf('/')), record };
    });
  }

  async function writeEntries(userId, entries) {
    const removedKeys = [];
    const pairs = [];
    for (const { collectionKey, id, record, priority } of entries) {
      const key = getEntryKey(userId, collectionKey, id);
      if (record) {
        const json = JSON.stringify({ record, retention: priority });
        trackEntry(key, json, priority);
        pairs.push([key, json]);
      } else {
        untrackEntry(key);
        removedKeys.push(key);
      }
    }
    await removeKeys([...removedKeys, ...evictEntries()]);
    const remainingPairs = pairs.filter(([key]) => entryInfoByKey.has(key));
    if (remainingPairs.length > 0) await storage.multiSet(remainingPairs);
  }

  async function removeAllEntries() {
    entryInfoByKey.clear();
    totalBytes = 0;
    await removeKeys(await getCacheKeys());
  }

  function clearEntries() {
    return runExclusively(removeAllEntries).catch(ignoreError);
  }

  return {
    clearEntries,

    hasEntry(userId, collectionKey, id) {
      return entryInfoByKey.has(getEntryKey(userId, collectionKey, id));
    },

    /** Returns the entries of `userId`, and removes those of any other user. */
    async loadEntries(userId) {
      try {
        return await runExclusively(() => readEntries(userId));
      } catch {
        await clearEntries();
        return [];
      }
    },

    /** An entry whose `record` is null is removed. */
    saveEntries(userId, entries) {
      return runExclusively(() => writeEntries(userId, entries)).catch(ignoreError);
    },
  };
}
