import { MAX_PATROL_GRACE_MIN, MAX_PATROL_INTERVAL_MIN } from '@gatebook/domain/patrolSchedules';
import {
  acceptsPatrolStart,
  groupByRouteId,
  isScheduledPatrolOverdue,
} from '@gatebook/domain/scheduledPatrols';
import { addMinutes } from '@gatebook/domain/time';

import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { processEach } from '../jobs/processEach.js';
import { PER_MINUTE_SCHEDULE } from '../jobs/queue.js';
import { loadScheduledPatrols } from '../scheduledPatrols/service.js';
import { reportOverduePatrols } from './overdueAlert.js';
import { selectDueChecks, selectUnfinishedPatrols, updateChecks } from './queries.js';

// Limits the work after a downtime, or for a schedule with an old `validFrom`.
const MAX_LOOKBACK_MIN = 7 * 24 * 60;
const LOOKAHEAD_MIN = 120;

/** Returns the scheduled patrols whose grace ends at or after their site's `nextCheckAt`. */
async function loadUncheckedPatrols(db, checks, now) {
  if (checks.length === 0) return [];
  const checkTimeBySiteId = new Map(checks.map((check) => [check.siteId, check.nextCheckAt]));
  const earliestCheckMs = Math.max(checks[0].nextCheckAt, addMinutes(now, -MAX_LOOKBACK_MIN));
  const scheduledPatrols = await loadScheduledPatrols(db, {
    siteIds: [...checkTimeBySiteId.keys()],
    startAt: addMinutes(earliestCheckMs, -MAX_PATROL_GRACE_MIN),
    endAt: addMinutes(now, LOOKAHEAD_MIN),
    now,
  });
  return scheduledPatrols.filter(
    ({ siteId, graceEndsAt }) => new Date(graceEndsAt) >= checkTimeBySiteId.get(siteId)
  );
}

/** Defers each site's check until its next grace ends. */
async function deferChecks(db, checks, scheduledPatrols, now) {
  if (checks.length === 0) return;
  const nextCheckAt = addMinutes(now, LOOKAHEAD_MIN);
  const checkBySiteId = new Map(checks.map((check) => [check.siteId, { ...check, nextCheckAt }]));
  for (const { siteId, graceEndsAt } of scheduledPatrols) {
    const check = checkBySiteId.get(siteId);
    const graceEnd = new Date(graceEndsAt);
    if (graceEnd >= now && graceEnd < check.nextCheckAt) check.nextCheckAt = graceEnd;
  }
  await updateChecks(db, [...checkBySiteId.values()]);
}

/** A patrol that counts for a scheduled patrol has its grace, which can exceed the shortest. */
async function loadUnfinishedPatrols(db, now) {
  const startAt = addMinutes(now, -MAX_LOOKBACK_MIN);
  const patrols = await selectUnfinishedPatrols(db, { startAt, now });
  if (patrols.length === 0) return [];
  const earliestStartMs = Math.min(...patrols.map((patrol) => patrol.startedAt));
  const scheduledPatrols = await loadScheduledPatrols(db, {
    siteIds: patrols.map((patrol) => patrol.siteId),
    startAt: addMinutes(earliestStartMs, -MAX_PATROL_INTERVAL_MIN),
    endAt: addMinutes(now, LOOKAHEAD_MIN),
  });
  return patrols.filter(({ routeId, startedAt, dueAt }) => {
    const match = scheduledPatrols.find(
      (candidate) => candidate.routeId === routeId && acceptsPatrolStart(candidate, startedAt)
    );
    return !match || now - dueAt > Date.parse(match.graceEndsAt) - Date.parse(match.dueAt);
  });
}

/**
 * Raises or renews the `patrol_overdue` alerts of all sites. It runs two queries when no grace has
 * ended since the last check. Concurrent and repeated calls report each overdue patrol once.
 */
export async function checkOverduePatrols(pool, now = new Date()) {
  const checks = await selectDueChecks(pool, now);
  const scheduledPatrols = await loadUncheckedPatrols(pool, checks, now);
  const overduePatrols = [
    ...scheduledPatrols.filter((scheduledPatrol) => isScheduledPatrolOverdue(scheduledPatrol, now)),
    ...(await loadUnfinishedPatrols(pool, now)),
  ];
  await processEach(groupByRouteId(overduePatrols), async ([routeId, candidates]) => {
    const route = { siteId: candidates[0].siteId, routeId };
    await runWriteTransaction(pool, (db) => reportOverduePatrols(db, route, candidates));
  });
  await deferChecks(pool, checks, scheduledPatrols, now);
}

/** @type {import('../jobs/queue.js').JobType} */
export const overduePatrolJob = {
  name: 'check_overdue_patrols',
  ...PER_MINUTE_SCHEDULE,
  runJob: ({ db }) => checkOverduePatrols(db),
};
