import { createStore } from 'zustand/vanilla';

import { createCacheStorage, getSitePrefix, getUserPrefix } from './cacheStorage';
import { getCollectionKey } from './collections';
import { createHistory } from './history';
import { createWorkingSets } from './workingSets';
import { memoizeByIdentity } from '../utils/memoize';

const NO_RECORDS = new Map();

/** The feed's record, or its null, replaces that of the history. Equal inputs give the same Map. */
const mergeRecords = memoizeByIdentity((historyRecords) =>
  memoizeByIdentity((feedRecords) => {
    const records = new Map(historyRecords);
    feedRecords.forEach((record, id) => (record ? records.set(id, record) : records.delete(id)));
    return records;
  })
);

/** Returns a Map of records by ID. */
export function selectRecords({ history, workingSets }, siteId, collection) {
  const historyRecords = history[getCollectionKey(siteId, collection)] ?? NO_RECORDS;
  const feedRecords = collection.isInFeed && workingSets[siteId]?.collections[collection.name];
  return feedRecords ? mergeRecords(historyRecords)(feedRecords) : historyRecords;
}

/** Null unless the device has the site's whole working set. */
export function selectFeedPosition(cacheState, siteId) {
  return cacheState.workingSets[siteId]?.position ?? null;
}

export function selectLastUpdatedAt(cacheState, siteId) {
  return selectFeedPosition(cacheState, siteId)?.updatedAt ?? null;
}

/** The server's records as the device last saw them. Pending actions never change it. */
export function createCacheStore(storage) {
  const store = createStore(() => ({ workingSets: {}, history: {}, evictionCount: 0 }));
  const cacheStorage = createCacheStorage(storage);
  const { loadWorkingSet, ...workingSets } = createWorkingSets(store, cacheStorage);
  const { loadHistory, saveHistory, ...history } = createHistory(store, cacheStorage);

  /** Removes all but the working sets of `siteIds`, and the history of `userId` if it is given. */
  function pruneCache({ siteIds, userId }) {
    const keptEntries = Object.entries(store.getState().workingSets).filter(([siteId]) =>
      siteIds.includes(siteId)
    );
    store.setState({ workingSets: Object.fromEntries(keptEntries) });
    const userPrefixes = userId ? [getUserPrefix(userId)] : [];
    return cacheStorage.removeEntriesExcept([...siteIds.map(getSitePrefix), ...userPrefixes]);
  }

  return {
    ...store,
    ...workingSets,
    ...history,
    pruneCache,

    /** A stored site opens only for its members. */
    async openCache({ id: userId, siteIds }) {
      await pruneCache({ siteIds, userId });
      await Promise.all([loadHistory(userId), ...siteIds.map(loadWorkingSet)]);
    },

    /** Removes what `user` may no longer read after a change of role or the loss of a site. */
    async restrictCache({ id: userId, siteIds }) {
      await Promise.all([pruneCache({ siteIds }), loadHistory(userId)]);
    },

    async clearCache() {
      await Promise.all([pruneCache({ siteIds: [] }), loadHistory(null)]);
    },

    /** Writes whatever is not stored yet. */
    async saveCache() {
      const siteIds = Object.keys(store.getState().workingSets);
      await Promise.all([saveHistory(), ...siteIds.map(workingSets.saveWorkingSet)]);
    },

    /** Frees the cache's storage. The records stay in memory, and the next save stores them again. */
    releaseStorage: () => cacheStorage.removeEntriesExcept([]),
  };
}
