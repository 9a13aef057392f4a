import { createStore } from 'zustand/vanilla';

import { createCacheStorage } from './cacheStorage';
import { memoizeByIdentity } from '../utils/memoize';

/**
 * A kind of cached record.
 *
 * @typedef {object} Collection
 * @property {string} name
 * @property {(record: object) => object} getCachePriority See cachePriority.js.
 * @property {boolean} [isSharedWithSite] Every member of the site may read every record, so one
 *   user's pending actions show to the next user of the device.
 * @property {boolean} [spansSites] Every site shows the same records.
 * @property {boolean} [isMemoryOnly] Its records are never persisted, so it has no `getCachePriority`.
 */

const NO_RECORDS = new Map();
const serializeRecord = memoizeByIdentity(JSON.stringify);

function getCollectionKey(siteId, collection) {
  return `${collection.spansSites ? 'allSites' : siteId}/${collection.name}`;
}

function isSameRecord(first, second) {
  if (!first || !second) return !first && !second;
  return serializeRecord(first) === serializeRecord(second);
}

/** Returns a Map of records by ID. */
export function selectRecords(cacheState, siteId, collection) {
  return cacheState.collections[getCollectionKey(siteId, collection)] ?? NO_RECORDS;
}

/** The server's records as the signed-in user last saw them. Pending actions never change it. */
export function createCacheStore({ storage, clock }) {
  const store = createStore(() => ({ collections: {} }));
  const cacheStorage = createCacheStorage(storage, clock);
  let ownerId = null;
  // `version` counts acknowledged writes and resets, which orders them against reads in flight.
  let version = 0;
  let resetVersion = 0;
  const writeVersionById = new Map();

  function resetState(userId, collections) {
    ownerId = userId;
    version += 1;
    resetVersion = version;
    writeVersionById.clear();
    store.setState({ collections });
  }

  /** @param {[string, object | null][]} changes Pairs of ID and record; null removes the record. */
  async function applyChanges(siteId, collection, changes) {
    const currentRecords = selectRecords(store.getState(), siteId, collection);
    const effectiveChanges = changes.filter(
      ([id, record]) => !isSameRecord(currentRecords.get(id), record)
    );
    if (effectiveChanges.length === 0) return;

    const collectionKey = getCollectionKey(siteId, collection);
    const records = new Map(currentRecords);
    for (const [id, record] of effectiveChanges) {
      if (record) records.set(id, record);
      else records.delete(id);
    }
    store.setState(({ collections }) => ({
      collections: { ...collections, [collectionKey]: records },
    }));
    if (collection.isMemoryOnly) return;
    await cacheStorage.saveEntries(
      ownerId,
      effectiveChanges.map(([id, record]) => ({
        collectionKey,
        id,
        record,
        priority: record && collection.getCachePriority(record),
      }))
    );
  }

  return {
    ...store,

    async openCache(userId) {
      const collections = {};
      for (const { collectionKey, record } of await cacheStorage.loadEntries(userId)) {
        collections[collectionKey] ??= new Map();
        collections[collectionKey].set(record.id, record);
      }
      resetState(userId, collections);
    },

    clearCache() {
      resetState(ownerId, {});
      return cacheStorage.clearEntries();
    },

    isRecordPersisted(siteId, collection, id) {
      return cacheStorage.hasEntry(ownerId, getCollectionKey(siteId, collection), id);
    },

    removeRecords(siteId, collection, ids) {
      const changes = ids.map((id) => [id, null]);
      return applyChanges(siteId, collection, changes);
    },

    /** Stores the response of an acknowledged write; `record` is null after a delete. */
    saveWriteResult(siteId, collection, id, record) {
      version += 1;
      writeVersionById.set(id, version);
      return applyChanges(siteId, collection, [[id, record]]);
    },

    /**
     * Call before a read is sent. The returned function stores its changes, except those that a
     * write acknowledged since then has made obsolete.
     */
    beginRead(siteId, collection) {
      const readVersion = version;
      return async function saveReadResult(changes) {
        if (resetVersion > readVersion) return;
        const isCurrent = ([id]) => (writeVersionById.get(id) ?? 0) <= readVersion;
        await applyChanges(siteId, collection, changes.filter(isCurrent));
      };
    },
  };
}
