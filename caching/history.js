import { addDays } from '@gatebook/domain/dateRanges';

import { getUserPrefix } from './cacheStorage';
import { getCollectionKey } from './collections';
import { getLocalDate } from '../utils/dates';
import { memoizeByIdentity } from '../utils/memoize';

const MAX_RECORD_COUNT = 20_000;
// At 3 bytes a character, this is below the 2 MB that Android can read.
const MAX_STORED_LENGTH = 600_000;

const serializeValue = memoizeByIdentity(JSON.stringify);

/** Such a record can show values that the change feed has since replaced, such as an erased name. */
function dependsOnFeed(collection) {
  return Boolean(collection.isSharedWithSite || collection.isMemoryOnly);
}

/** A user's own records since `earliestDate` are needed offline, so only a redaction evicts them. */
function canHoldErasedValues(
  { collection: { ownerField, dateField }, record },
  userId,
  { earliestDate, redactedIds }
) {
  if (redactedIds.includes(record.id)) return true;
  return Boolean(ownerField) && (record[ownerField] !== userId || record[dateField] < earliestDate);
}

function getStorageKey(userId) {
  return `${getUserPrefix(userId)}history`;
}

function haveSameRecords(first, second) {
  return (
    first.size === second?.size && [...first].every(([id, record]) => second.get(id) === record)
  );
}

/**
 * The methods of the cache store that manage `state.history`: the records that the active user's
 * own requests returned, by collection key. The least recently used are evicted first. The history
 * of a locked user is only in storage.
 */
export function createHistory(store, cacheStorage) {
  // `{collectionKey, collection, record}` by entry key, least recently used first.
  const entries = new Map();
  let storageKey = null;
  let pinnedQueries = [];
  let storedUpdateCount = 0;
  // `version` counts acknowledged writes and resets, which orders them against reads in flight.
  let version = 0;
  let resetVersion = 0;
  const writeVersionById = new Map();

  /** Makes `entry` the most recently used one, or removes it when its `record` is null. */
  function putEntry(id, entry) {
    const key = `${entry.collectionKey}/${id}`;
    entries.delete(key);
    if (entry.record) entries.set(key, entry);
    if (entries.size > MAX_RECORD_COUNT) entries.delete(entries.keys().next().value);
  }

  /** An unchanged collection keeps its Map, so that its screens do not render again. */
  function publishEntries() {
    const previousHistory = store.getState().history;
    const history = {};
    for (const { collectionKey, record } of entries.values()) {
      history[collectionKey] ??= new Map();
      history[collectionKey].set(record.id, record);
    }
    for (const [key, records] of Object.entries(history)) {
      if (haveSameRecords(records, previousHistory[key])) history[key] = previousHistory[key];
    }
    cacheStorage.invalidateKey(storageKey);
    store.setState({ history });
  }

  function isPinned({ collectionKey, record }) {
    return pinnedQueries.some(
      ({ siteId, collection, matchesRecord }) =>
        getCollectionKey(siteId, collection) === collectionKey && matchesRecord(record)
    );
  }

  function serializeEntries() {
    const texts = [];
    let totalLength = 0;
    for (const entry of [...entries.values()].reverse()) {
      const text = entry.collection.isMemoryOnly ? '' : serializeValue(entry);
      if (!text || totalLength + text.length > MAX_STORED_LENGTH) continue;
      totalLength += text.length;
      texts.push(text);
    }
    return `[${texts.reverse().join()}]`;
  }

  function saveHistory() {
    return cacheStorage.saveEntries(() => (storageKey ? [[storageKey, serializeEntries]] : []));
  }

  /** @param {[id: string, record: ?object][]} changes A null record is removed. */
  async function applyChanges(siteId, collection, changes) {
    const collectionKey = getCollectionKey(siteId, collection);
    const records = store.getState().history[collectionKey];
    let isChanged = false;
    for (const [id, fields] of changes) {
      const cachedRecord = records?.get(id) ?? null;
      // A list can return fewer fields than the record's own request did.
      const record = fields && { ...cachedRecord, ...fields };
      const isSame = JSON.stringify(record) === JSON.stringify(cachedRecord);
      putEntry(id, { collectionKey, collection, record: isSame ? cachedRecord : record });
      isChanged ||= !isSame;
    }
    for (const entry of [...entries.values()].filter(isPinned)) putEntry(entry.record.id, entry);
    if (!isChanged) return;
    publishEntries();
    await saveHistory();
  }

  function isLoaded(userId) {
    return storageKey === getStorageKey(userId);
  }

  function updateStoredEntries(userId, updateEntries) {
    storedUpdateCount += 1;
    return cacheStorage.updateEntry(getStorageKey(userId), (stored) => updateEntries(stored ?? []));
  }

  /** Reads again when `updateStoredEntries` was called during the read. */
  async function readStoredEntries(userId) {
    const initialUpdateCount = storedUpdateCount;
    const storedEntries = (await cacheStorage.readEntry(getStorageKey(userId))) ?? [];
    return storedUpdateCount === initialUpdateCount ? storedEntries : readStoredEntries(userId);
  }

  /** Stores the response of an acknowledged write; `record` is null after a delete. */
  function saveWriteResult(siteId, collection, id, record) {
    version += 1;
    writeVersionById.set(id, version);
    return applyChanges(siteId, collection, [[id, record]]);
  }

  return {
    saveHistory,
    saveWriteResult,

    /** Stores the history and removes it from memory. Reads in flight are then discarded. */
    unloadHistory() {
      if (storageKey) {
        const json = serializeEntries();
        const storageEntry = [storageKey, () => json];
        cacheStorage.saveEntries(() => [storageEntry]);
      }
      version += 1;
      resetVersion = version;
      writeVersionById.clear();
      entries.clear();
      storageKey = null;
      publishEntries();
    },

    /** Call it after `unloadHistory`. */
    async loadHistory(userId) {
      const loadVersion = version;
      const storedEntries = await readStoredEntries(userId);
      if (resetVersion > loadVersion) return;
      for (const entry of storedEntries) putEntry(entry.record.id, entry);
      storageKey = getStorageKey(userId);
      publishEntries();
    },

    /** It changes with each `unloadHistory`. */
    getResetVersion: () => resetVersion,

    /** Resolves with the records of `collection` in the history of a locked user. */
    async readStoredRecords(userId, { siteId, collection }) {
      return (await readStoredEntries(userId))
        .filter((entry) => entry.collectionKey === getCollectionKey(siteId, collection))
        .map((entry) => entry.record);
    },

    /** The records of `queries` are never evicted. */
    pinQueries(queries) {
      pinnedQueries = queries;
    },

    /**
     * Evicts the site's records that the change feed cannot update, from the history of each of
     * `userIds`. Open screens reload them.
     */
    evictSiteHistory(siteId, userIds, timestamp, redactedIds) {
      // Includes yesterday in every timezone.
      const earliestDate = addDays(getLocalDate(timestamp, 'UTC'), -2);
      // A daily report is cached under the selected site, which can differ from its own.
      const isKept = (entry, userId) =>
        (!canHoldErasedValues(entry, userId, { earliestDate, redactedIds }) ||
          (isLoaded(userId) && isPinned(entry))) &&
        !(entry.collectionKey.startsWith(siteId) && dependsOnFeed(entry.collection));
      const storedUpdates = userIds
        .filter((userId) => !isLoaded(userId))
        .map((userId) =>
          updateStoredEntries(userId, (stored) => stored.filter((entry) => isKept(entry, userId)))
        );
      const loadedUserId = userIds.find(isLoaded);
      for (const [key, entry] of entries) {
        if (!isKept(entry, loadedUserId)) entries.delete(key);
      }
      store.setState(({ evictionCount }) => ({ evictionCount: evictionCount + 1 }));
      publishEntries();
      return Promise.all([saveHistory(), ...storedUpdates]);
    },

    /** `saveWriteResult` for the history of `userId`, who can be locked. */
    saveUserWriteResult(userId, { siteId, collection, id, record }) {
      if (isLoaded(userId)) return saveWriteResult(siteId, collection, id, record);
      version += 1;
      const collectionKey = getCollectionKey(siteId, collection);
      const isReplaced = (entry) => entry.collectionKey === collectionKey && entry.record.id === id;
      return updateStoredEntries(userId, (stored) => {
        const otherEntries = stored.filter((entry) => !isReplaced(entry));
        if (!record || collection.isMemoryOnly) return otherEntries;
        const mergedRecord = { ...stored.find(isReplaced)?.record, ...record };
        return [...otherEntries, { collectionKey, collection, record: mergedRecord }];
      });
    },

    /**
     * `beginRead` for a locked user. The returned function replaces all their records of
     * `collection`, unless there has been a write or a switch of user since.
     */
    beginStoredRead(userId, { siteId, collection }) {
      const readVersion = version;
      const collectionKey = getCollectionKey(siteId, collection);
      return async function saveRecords(records) {
        if (version !== readVersion || isLoaded(userId)) return;
        await updateStoredEntries(userId, (stored) => [
          ...stored.filter((entry) => entry.collectionKey !== collectionKey),
          ...records.map((record) => ({ collectionKey, collection, record })),
        ]);
      };
    },

    /**
     * Call before a read is sent. The returned function stores its changes, except those that a
     * write or an eviction has made obsolete since.
     */
    beginRead(siteId, collection) {
      const readVersion = version;
      const { evictionCount } = store.getState();
      return async function saveReadResult(changes) {
        const isEvicted =
          dependsOnFeed(collection) && store.getState().evictionCount > evictionCount;
        if (isEvicted || resetVersion > readVersion) return;
        const isCurrent = ([id]) => (writeVersionById.get(id) ?? 0) <= readVersion;
        await applyChanges(siteId, collection, changes.filter(isCurrent));
      };
    },
  };
}
