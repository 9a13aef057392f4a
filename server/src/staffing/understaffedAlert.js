import { isUnderstaffed, UNDERSTAFFED_GRACE_MIN } from '@gatebook/domain/staffing';
import { randomUUID } from 'node:crypto';

import { raiseAlert, resolveAlertByCause } from '../alerts/service.js';
import { SYSTEM_ACTOR } from '../audit/recordAudit.js';
import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { processEach } from '../jobs/processEach.js';
import { PER_MINUTE_SCHEDULE } from '../jobs/queue.js';
import { getCurrentStaffing, loadStaffingPeriods } from './coverageService.js';
import * as queries from './shortfallQueries.js';

const type = 'understaffed';
const GRACE_MS = UNDERSTAFFED_GRACE_MIN * 60_000;
// After a downtime, this distinguishes a new shortfall from the one that already has an alert.
const LOOKBACK_MS = 24 * 60 * 60_000;

async function isSiteUnderstaffed(db, siteId) {
  return isUnderstaffed((await getCurrentStaffing(db, [siteId])).get(siteId));
}

async function startShortfall(db, siteId) {
  // A clock-in can have committed since the job's batched read.
  if (!(await isSiteUnderstaffed(db, siteId))) return;
  const shortfall = { id: randomUUID(), siteId, detectedAt: new Date() };
  const isInserted = await queries.insertShortfall(db, shortfall);
  if (isInserted) await raiseAlert(db, SYSTEM_ACTOR, { siteId, type, causeId: shortfall.id });
}

async function endShortfall(db, id) {
  await queries.deleteShortfall(db, id);
  await resolveAlertByCause(db, SYSTEM_ACTOR, { type, causeId: id });
}

/** Call it after a write that can add a guard to the site or lower its requirement. */
export async function resolveAlertIfStaffed(db, siteId) {
  const shortfall = await queries.lockShortfall(db, siteId);
  if (shortfall && !(await isSiteUnderstaffed(db, siteId))) await endShortfall(db, shortfall.id);
}

/** Returns the time from which `periods` are understaffed without interruption to their end. */
function getShortfallStartMs(periods) {
  return periods.findLast((period) => !isUnderstaffed(period))?.endMs ?? -Infinity;
}

/** Reads all sites at once, and opens a transaction only for a site whose alert changes. */
async function checkStaffing({ db: pool }) {
  const sites = await queries.selectMonitoredSites(pool);
  if (sites.length === 0) return;
  const nowMs = Date.now();
  const periodsBySiteId = await loadStaffingPeriods(
    pool,
    sites.map(({ siteId }) => siteId),
    { startAt: new Date(nowMs - LOOKBACK_MS), endAt: new Date(nowMs) }
  );

  await processEach(sites, async ({ siteId, shortfallId, detectedAt }) => {
    const startMs = getShortfallStartMs(periodsBySiteId.get(siteId));
    const isSameShortfall = shortfallId && startMs <= detectedAt.getTime();
    if (isSameShortfall) return;
    if (shortfallId) await runWriteTransaction(pool, (db) => endShortfall(db, shortfallId));
    if (nowMs - startMs >= GRACE_MS) {
      await runWriteTransaction(pool, (db) => startShortfall(db, siteId));
    }
  });
}

/** @type {import('../jobs/queue.js').JobType} */
export const staffingCheckJob = {
  name: 'check_staffing',
  ...PER_MINUTE_SCHEDULE,
  runJob: checkStaffing,
};
