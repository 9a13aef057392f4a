import { isUnderstaffed, listShortfalls, UNDERSTAFFED_GRACE_MIN } from '@gatebook/domain/staffing';
import { DAY_MS, MINUTE_MS } from '@gatebook/domain/time';
import { randomUUID } from 'node:crypto';

import { raiseAlert, resolveAlertByCause } from '../alerts/service.js';
import { SYSTEM_ACTOR } from '../audit/recordAudit.js';
import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { processEach } from '../jobs/processEach.js';
import { PER_MINUTE_SCHEDULE } from '../jobs/queue.js';
import { hasShiftOverMaximum } from './coverageQueries.js';
import { getCurrentStaffing, loadStaffingPeriods } from './coverageService.js';
import * as queries from './shortfallQueries.js';

const type = 'understaffed';
const GRACE_MS = UNDERSTAFFED_GRACE_MIN * MINUTE_MS;
// Bounds the search for a shortfall that a downtime or a delayed time entry has hidden.
const LOOKBACK_MS = DAY_MS;

async function isSiteUnderstaffed(db, siteId) {
  return isUnderstaffed((await getCurrentStaffing(db, [siteId])).get(siteId));
}

async function reportCurrentShortfall(db, siteId) {
  // A clock-in can have committed since the job's batched read.
  if (!(await isSiteUnderstaffed(db, siteId))) return;
  const shortfall = { id: randomUUID(), siteId, detectedAt: new Date(), hasEnded: false };
  const isNew = await queries.upsertShortfall(db, shortfall);
  if (isNew) await raiseAlert(db, SYSTEM_ACTOR, { siteId, type, causeId: shortfall.id });
}

/** The alert is dated at the end of the shortfall's grace. */
async function reportPastShortfall(db, siteId, { startMs, endMs }) {
  const [id, detectedAt] = [randomUUID(), new Date(startMs + GRACE_MS)];
  const isNew = await queries.upsertShortfall(db, { id, siteId, detectedAt, hasEnded: true });
  // A forgotten clock-out removes a whole shift from the past, and is already on the review list.
  const interval = { startAt: new Date(startMs), endAt: new Date(endMs) };
  if (!isNew || (await hasShiftOverMaximum(db, siteId, interval))) return;
  await raiseAlert(db, SYSTEM_ACTOR, { siteId, type, causeId: id, raisedAt: detectedAt });
}

async function resolveShortfall(db, id) {
  await queries.markShortfallEnded(db, id);
  await resolveAlertByCause(db, SYSTEM_ACTOR, { type, causeId: id });
}

/** Call it after a write that can add a guard to the site or lower its requirement. */
export async function resolveAlertIfStaffed(db, siteId) {
  const shortfall = await queries.lockCurrentShortfall(db, siteId);
  if (shortfall && !(await isSiteUnderstaffed(db, siteId))) {
    await resolveShortfall(db, shortfall.id);
  }
}

/**
 * A shortfall that was stored as current is resolved by its end. One that was stored after its end
 * is resolved only by later time entries that cover `detectedAt`.
 */
function needsResolution({ shortfallId, detectedAt, hasEnded, isAlertOpen }, shortfalls, lookback) {
  if (!shortfallId) return false;
  const match = shortfalls.find(
    ({ startMs, endMs }) => startMs <= detectedAt && detectedAt <= endMs
  );
  if (!hasEnded) return match?.endMs !== Infinity;
  return isAlertOpen && !match && detectedAt >= lookback.startAt;
}

/** @param site A row of `selectMonitoredSites`. */
async function checkSite(pool, site, shortfalls, lookback) {
  const { siteId, shortfallId, detectedAt, hasEnded } = site;
  if (needsResolution(site, shortfalls, lookback)) {
    await runWriteTransaction(pool, (db) => resolveShortfall(db, shortfallId));
  } else if (shortfallId && !hasEnded) {
    return;
  }

  const latestShortfall = shortfalls.findLast(
    ({ startMs, endMs }) => Math.min(endMs, lookback.endAt) - startMs >= GRACE_MS
  );
  if (!latestShortfall) return;
  if (latestShortfall.endMs === Infinity) {
    await runWriteTransaction(pool, (db) => reportCurrentShortfall(db, siteId));
  } else if (latestShortfall.startMs > (detectedAt ?? lookback.startAt)) {
    await runWriteTransaction(pool, (db) => reportPastShortfall(db, siteId, latestShortfall));
  }
}

/** Reads all sites at once, and opens a transaction only for a site whose alert changes. */
async function checkStaffing({ db: pool }) {
  const sites = await queries.selectMonitoredSites(pool);
  if (sites.length === 0) return;
  const endAt = new Date();
  const lookback = { startAt: new Date(endAt - LOOKBACK_MS), endAt };
  const siteIds = sites.map(({ siteId }) => siteId);
  const periodsBySiteId = await loadStaffingPeriods(pool, siteIds, lookback);
  await processEach(sites, (site) =>
    checkSite(pool, site, listShortfalls(periodsBySiteId.get(site.siteId)), lookback)
  );
}

/** @type {import('../jobs/queue.js').JobType} */
export const staffingCheckJob = {
  name: 'check_staffing',
  ...PER_MINUTE_SCHEDULE,
  runJob: checkStaffing,
};
