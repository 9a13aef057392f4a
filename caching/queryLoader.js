import { selectRecords } from './cacheStore';
import { ignoreError } from '../utils/async';

/**
 * A list of records. The server and the device both evaluate it: `matchesRecord` and
 * `compareRecords` must agree with the filter and the order of `fetchPage`.
 *
 * @typedef {object} Query
 * @property {string} [key] Distinguishes the query within its site and collection.
 * @property {string} siteId
 * @property {import('./collections').Collection} collection
 * @property {(client, page: {cursor?: string, limit?: number}) => Promise<object>} [fetchPage]
 *   Absent, like `key`, when the working set holds every matching record.
 * @property {(record: object) => boolean} matchesRecord
 * @property {(first: object, second: object) => number} compareRecords
 */

export function getQueryId({ siteId, collection, key }) {
  return `${siteId}/${collection.name}/${key}`;
}

/**
 * Returns `loadQuery(client, query, {cursor, needsNewRequest})`, which fetches a page into the
 * cache. Without `needsNewRequest` it shares a request in flight, which can precede a known change.
 */
export function createQueryLoader(cache) {
  const requestsInFlight = new Map();

  /** Cached records that the first page should hold, and does not, were deleted or changed. */
  function findObsoleteRecords(query, { items, nextCursor }) {
    const receivedIds = new Set(items.map((item) => item.id));
    const isWithinPage = (record) => !nextCursor || query.compareRecords(record, items.at(-1)) < 0;
    return [...selectRecords(cache.getState(), query.siteId, query.collection).values()].filter(
      (record) => !receivedIds.has(record.id) && query.matchesRecord(record) && isWithinPage(record)
    );
  }

  async function fetchIntoCache(client, query, cursor) {
    const saveReadResult = cache.beginRead(query.siteId, query.collection);
    const page = await query.fetchPage(client, { cursor });
    const obsoleteRecords = cursor ? [] : findObsoleteRecords(query, page);
    await saveReadResult([
      ...page.items.map((item) => [item.id, item]),
      ...obsoleteRecords.map((record) => [record.id, null]),
    ]);
    return page;
  }

  return async function loadQuery(client, query, { cursor, needsNewRequest } = {}) {
    const requestId = `${getQueryId(query)}/${cursor}/${cache.getState().evictionCount}`;
    const resetVersion = cache.getResetVersion();
    if (needsNewRequest) await requestsInFlight.get(requestId)?.promise.catch(ignoreError);
    // The history can now belong to another user than `client` does.
    if (cache.getResetVersion() !== resetVersion) {
      throw new Error(`The history was unloaded before request "${requestId}"`);
    }
    const requestInFlight = requestsInFlight.get(requestId);
    if (requestInFlight?.client === client) return requestInFlight.promise;

    const promise = fetchIntoCache(client, query, cursor).finally(() =>
      requestsInFlight.delete(requestId)
    );
    requestsInFlight.set(requestId, { client, promise });
    return promise;
  };
}
