import { runInTransaction } from '../db/pool.js';
import { notifyListeners } from './notifier.js';
import { appendSiteChange, incrementUserVersions } from './queries.js';

function getSiteChange(db, siteId) {
  if (!db.siteChanges.has(siteId)) {
    db.siteChanges.set(siteId, { recordIds: {}, requiresSnapshot: false });
  }
  return db.siteChanges.get(siteId);
}

/**
 * Puts records in the site's change feed. `recordAudit` calls it for the audited record, so a
 * service calls it only for other records that show the changed values.
 */
export function logRecordChanges(db, siteId, collection, ids) {
  const { recordIds } = getSiteChange(db, siteId);
  recordIds[collection] ??= [];
  recordIds[collection].push(...ids);
}

/** Makes the site's devices load a snapshot, for a change that shows in too many records to list. */
export function logSiteWideChange(db, siteId) {
  getSiteChange(db, siteId).requiresSnapshot = true;
}

/** Makes the user's devices reload their account, sites and personal records. */
export function logUserChange(db, userId) {
  db.changedUserIds.add(userId);
}

/** Every transaction locks the counters last and in this order, so they cause no deadlock. */
async function saveChanges(db) {
  const versionBySiteId = {};
  for (const siteId of [...db.siteChanges.keys()].sort()) {
    versionBySiteId[siteId] = await appendSiteChange(db, siteId, db.siteChanges.get(siteId));
  }
  if (db.changedUserIds.size > 0) await incrementUserVersions(db, [...db.changedUserIds]);
  return versionBySiteId;
}

/**
 * Runs `write(db)` in a transaction that also commits the changes which it logs.
 *
 * @returns {Promise<{result: unknown, versionBySiteId: Record<string, number>}>}
 */
export async function runWriteTransaction(pool, write) {
  const siteChanges = new Map();
  const changedUserIds = new Set();
  const commit = await runInTransaction(pool, async (client) => {
    const db = { query: client.query.bind(client), siteChanges, changedUserIds };
    const result = await write(db);
    return { result, versionBySiteId: await saveChanges(db) };
  });
  notifyListeners(pool, [...siteChanges.keys(), ...changedUserIds]);
  return commit;
}
