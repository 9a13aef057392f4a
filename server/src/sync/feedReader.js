import DataLoader from 'dataloader';

import { findLogHead, selectRequestHeads, selectSiteChanges } from '../changeLog/queries.js';
import { runOnSnapshot } from '../db/pool.js';
import { rejectToken } from '../http/authentication.js';
import { ApiError } from '../http/errors.js';
import { resolveDateRange } from '../sites/dateRange.js';
import { FEED_COLLECTIONS } from './collections.js';
import { buildCursor, getSiteDate, getWorkingSetDates, parseCursor } from './cursors.js';
import { encodeSharedFields } from './sharedBody.js';

/** A cursor that is behind by more transactions or records than this gets a snapshot. */
const MAX_CHANGE_COUNT = 2000;

async function groupIdsByCollection(db, siteId, siteChanges) {
  const loggedIds = {};
  for (const collection of Object.keys(FEED_COLLECTIONS)) {
    loggedIds[collection] = siteChanges.flatMap(({ recordIds }) => recordIds[collection] ?? []);
  }
  const groups = [];
  for (const [collection, { selectDependentIds }] of Object.entries(FEED_COLLECTIONS)) {
    const dependentIds = (await selectDependentIds?.(db, siteId, loggedIds)) ?? [];
    groups.push({ collection, ids: [...new Set([...loggedIds[collection], ...dependentIds])] });
  }
  return groups.filter(({ ids }) => ids.length > 0);
}

/** Returns `[{collection, ids}]`, or null when the client needs a snapshot. */
async function findChangedIds(db, siteId, head, cursor) {
  const position = parseCursor(cursor);
  if (position?.siteDate !== getSiteDate(head.timezone)) return null;
  if (head.siteVersion - position.siteVersion > MAX_CHANGE_COUNT) return null;

  const [cursorChange, ...siteChanges] = await selectSiteChanges(db, siteId, position.siteVersion);
  if (cursorChange?.id !== position.changeId) return null;
  if (siteChanges.some((siteChange) => siteChange.requiresSnapshot)) return null;

  const changedIds = await groupIdsByCollection(db, siteId, siteChanges);
  return changedIds.flatMap(({ ids }) => ids).length > MAX_CHANGE_COUNT ? null : changedIds;
}

async function selectChangedRecords(db, siteId, changedIds) {
  const changeLists = [];
  for (const { collection, ids } of changedIds) {
    const records = await FEED_COLLECTIONS[collection].selectByIds(db, siteId, ids);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    changeLists.push(ids.map((id) => ({ collection, id, record: recordsById.get(id) ?? null })));
  }
  return changeLists.flat();
}

async function selectSnapshot(db, siteId, timezone) {
  const dates = getWorkingSetDates(timezone);
  const scope = { siteId, ...(await resolveDateRange(db, { siteId, ...dates })) };
  const changeLists = [];
  for (const [collection, { selectWorkingSet }] of Object.entries(FEED_COLLECTIONS)) {
    const records = await selectWorkingSet(db, scope);
    changeLists.push(records.map((record) => ({ collection, id: record.id, record })));
  }
  return changeLists.flat();
}

async function selectPage(db, siteId, clientCursor) {
  const head = await findLogHead(db, siteId);
  if (!head) throw new ApiError('site_not_allowed');
  const changedIds = await findChangedIds(db, siteId, head, clientCursor);
  const changes = changedIds
    ? await selectChangedRecords(db, siteId, changedIds)
    : await selectSnapshot(db, siteId, head.timezone);
  const { siteVersion } = head;
  return { cursor: buildCursor(head), siteVersion, isSnapshot: !changedIds, changes };
}

/** One change wakes all of a site's waiting requests, so concurrent calls share their work. */
export function createFeedReader(pool) {
  const headLoader = new DataLoader((requests) => selectRequestHeads(pool, requests), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  const readsInProgress = new Map();

  /** Throws unless the token is still valid and its user is still a member of the site. */
  async function readHead(tokenHash, siteId) {
    const head = await headLoader.load({ tokenHash, siteId });
    const { siteVersion, userVersion } = head;
    if (userVersion === null) await rejectToken(pool, tokenHash);
    if (siteVersion === null) throw new ApiError('site_not_allowed');
    return { cursor: buildCursor(head), siteVersion, userVersion };
  }

  /** Returns the result of `encodeSharedFields`, which is never older than `headCursor`. */
  function readPage(siteId, clientCursor, headCursor) {
    const key = `${siteId} ${headCursor} ${clientCursor}`;
    if (!readsInProgress.has(key)) {
      const read = runOnSnapshot(pool, (db) => selectPage(db, siteId, clientCursor))
        .then(encodeSharedFields)
        .finally(() => readsInProgress.delete(key));
      readsInProgress.set(key, read);
    }
    return readsInProgress.get(key);
  }

  return { readHead, readPage };
}
