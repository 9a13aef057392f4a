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

/** After a change of role or the loss of a site, the history can hold what `user` may not read. */
function isAccessChanged(previousUser, user) {
  return (
    previousUser.role !== user.role ||
    previousUser.siteIds.some((siteId) => !user.siteIds.includes(siteId))
  );
}

function listSiteIds(users) {
  return [...new Set(users.flatMap((user) => user.siteIds))];
}

/** The server's records as the device last saw them. Pending actions never change it. */
export function createCacheStore(storage) {
  const store = createStore(() => ({ workingSets: {}, history: {}, evictionCount: 0 }));
  const cacheStorage = createCacheStorage(storage);
  const { loadWorkingSet, ...workingSets } = createWorkingSets(store, cacheStorage);
  const { loadHistory, unloadHistory, saveHistory, ...history } = createHistory(
    store,
    cacheStorage
  );
  let signedInUsers = [];
  let activeUserId;

  /** Removes all but the working sets of `siteIds` and the histories of `users`. */
  function pruneCache(siteIds, users = signedInUsers) {
    const keptEntries = Object.entries(store.getState().workingSets).filter(([siteId]) =>
      siteIds.includes(siteId)
    );
    store.setState({ workingSets: Object.fromEntries(keptEntries) });
    const userPrefixes = users.map((user) => getUserPrefix(user.id));
    return cacheStorage.removeEntriesExcept([...siteIds.map(getSitePrefix), ...userPrefixes]);
  }

  function hasValidHistory(user) {
    const previousUser = signedInUsers.find(({ id }) => id === user.id);
    return !previousUser || !isAccessChanged(previousUser, user);
  }

  return {
    ...store,
    ...workingSets,
    ...history,
    pruneCache,

    /**
     * Call it whenever a signed-in user changes. It keeps only what these users may read, and only
     * the history of `activeUser`, which can be null, is in memory.
     */
    async openCache(activeUser, lockedUsers = []) {
      const users = activeUser ? [activeUser, ...lockedUsers] : lockedUsers;
      const historyUsers = users.filter(hasValidHistory);
      const isHistoryReplaced =
        activeUser?.id !== activeUserId || (activeUser && !hasValidHistory(activeUser));
      const siteIds = listSiteIds(users);
      const previousSiteIds = listSiteIds(signedInUsers);
      signedInUsers = users;
      activeUserId = activeUser?.id;

      if (isHistoryReplaced) unloadHistory();
      await Promise.all([
        pruneCache(siteIds, historyUsers),
        isHistoryReplaced && activeUser && loadHistory(activeUser.id),
        ...siteIds.filter((siteId) => !previousSiteIds.includes(siteId)).map(loadWorkingSet),
      ]);
    },

    evictSiteHistory(siteId, timestamp, redactedIds) {
      const userIds = signedInUsers.map((user) => user.id);
      return history.evictSiteHistory(siteId, userIds, timestamp, redactedIds);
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
