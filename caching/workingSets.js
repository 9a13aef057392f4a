import { getSitePrefix } from './cacheStorage';
import { memoizeLastCall } from '../utils/memoize';

/**
 * A site's last snapshot and the changes since. It belongs to the device, and only the change feed
 * writes it.
 *
 * @typedef {object} WorkingSet
 * @property {Record<string, Map<string, ?object>>} collections A deleted record is null.
 * @property {?{cursor: string, siteVersion: number, updatedAt: string}} position Null when the
 *   records are incomplete.
 */

// Android cannot read a value over 2 MB, and iOS rewrites all values under 1 kB with each write. So
// records are stored in shards, by ID. Any mix of older and newer shards is a complete set.
const SHARD_COUNT = 64;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);

function getShardIndex(id) {
  return parseInt(id.slice(-2), 16) % SHARD_COUNT;
}

function getShardKey(siteId, shardIndex) {
  return `${getSitePrefix(siteId)}${shardIndex}`;
}

function getPositionKey(siteId) {
  return `${getSitePrefix(siteId)}position`;
}

/** Copies only the Maps that change. */
function applyChanges(collections, changes) {
  const changedCollections = {};
  for (const { collection, id, record } of changes) {
    changedCollections[collection] ??= new Map(collections[collection]);
    changedCollections[collection].set(id, record);
  }
  return { ...collections, ...changedCollections };
}

/** Returns the changes that rebuild `collections`, by shard index. */
function splitIntoShards(collections) {
  const shards = SHARD_INDEXES.map(() => []);
  for (const [collection, records] of Object.entries(collections)) {
    records.forEach((record, id) => shards[getShardIndex(id)].push({ collection, id, record }));
  }
  return shards;
}

/** The methods of the cache store that manage `state.workingSets`, by site ID. */
export function createWorkingSets(store, cacheStorage) {
  function setWorkingSet(siteId, workingSet) {
    store.setState(({ workingSets }) => ({
      workingSets: { ...workingSets, [siteId]: workingSet },
    }));
  }

  /** The position is last, so that a stored cursor is never ahead of the stored records. */
  function listStorageEntries(siteId) {
    const { collections, position } = store.getState().workingSets[siteId] ?? {};
    if (!position) return [];
    const getShards = memoizeLastCall(splitIntoShards);
    const getShardJson = (shardIndex) => JSON.stringify(getShards(collections)[shardIndex]);
    return [
      ...SHARD_INDEXES.map((index) => [getShardKey(siteId, index), () => getShardJson(index)]),
      [getPositionKey(siteId), () => JSON.stringify(position)],
    ];
  }

  return {
    async loadWorkingSet(siteId) {
      const position = await cacheStorage.readEntry(getPositionKey(siteId));
      if (!position) return;
      const shards = await Promise.all(
        SHARD_INDEXES.map((index) => cacheStorage.readEntry(getShardKey(siteId, index)))
      );
      setWorkingSet(siteId, {
        collections: applyChanges({}, shards.filter(Boolean).flat()),
        position: shards.includes(null) ? null : position,
      });
    },

    /** @param {import('../api/schema').ChangePage} page */
    applyChangePage(siteId, { cursor, siteVersion, isSnapshot, changes }, updatedAt) {
      const shardIndexes = isSnapshot ? SHARD_INDEXES : changes.map(({ id }) => getShardIndex(id));
      shardIndexes.forEach((index) => cacheStorage.invalidateKey(getShardKey(siteId, index)));
      cacheStorage.invalidateKey(getPositionKey(siteId));
      const collections = isSnapshot ? {} : store.getState().workingSets[siteId].collections;
      setWorkingSet(siteId, {
        collections: applyChanges(collections, changes),
        position: { cursor, siteVersion, updatedAt },
      });
    },

    /** Resolves with whether the whole working set is stored. */
    saveWorkingSet: (siteId) => cacheStorage.saveEntries(() => listStorageEntries(siteId)),
  };
}
