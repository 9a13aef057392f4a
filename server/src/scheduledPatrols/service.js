import { MAX_REPORT_DAY_COUNT } from '@gatebook/domain/limits';
import { MAX_PATROL_INTERVAL_MIN } from '@gatebook/domain/patrolSchedules';
import {
  buildScheduledPatrols,
  EARLY_START_MS,
  getMaxIntervalMs,
  hasOverduePatrol,
  RESULT_STATUSES,
} from '@gatebook/domain/scheduledPatrols';
import { addMinutes, DAY_MS } from '@gatebook/domain/time';
import { DateTime } from 'luxon';

import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { selectScheduleVersions } from '../patrolSchedules/queries.js';
import { getSiteTimezone, requireOrderedDates } from '../sites/dateRange.js';
import { getZonedTime } from '../sites/zonedTime.js';
import { selectPatrolSummaries } from './patrolQueries.js';
import { selectReasons } from './reasonQueries.js';

// The scope of one date, which is the most common request.
const FIRST_INTERVAL_MS = 2 * DAY_MS;

/**
 * Returns the scheduled patrols of `siteIds` that are due in `[startAt, endAt)`, earliest first, in
 * at most three queries. The caller authorizes the sites.
 *
 * @param {{siteIds: string[], startAt: Date, endAt: Date, now?: Date}} scope
 * @returns {Promise<import('@gatebook/domain/scheduledPatrols').ScheduledPatrol[]>}
 */
export async function loadScheduledPatrols(db, { siteIds, startAt, endAt, now = new Date() }) {
  const schedules = await selectScheduleVersions(db, {
    siteIds,
    startAt: addMinutes(startAt, -MAX_PATROL_INTERVAL_MIN),
  });
  if (schedules.length === 0) return [];
  const patrols = await selectPatrolSummaries(db, {
    siteIds,
    startAt: new Date(startAt.getTime() - EARLY_START_MS),
    endAt: new Date(endAt.getTime() + getMaxIntervalMs(schedules)),
  });
  const reasons = await selectReasons(db, { siteIds, startAt, endAt });
  const records = { schedules, patrols, reasons };
  return buildScheduledPatrols(records, { startAt, endAt, now }, getZonedTime);
}

/**
 * Returns the scope of the scheduled patrols whose windows start on the inclusive site dates `from`
 * to `to`. `to` defaults to today, or to a later `from`, and `from` defaults to `to`.
 */
async function resolveDateScope(db, { siteId, ...dates }) {
  const zone = await getSiteTimezone(db, siteId);
  const today = getZonedTime(Date.now(), zone).toISODate();
  const to = dates.to ?? (dates.from > today ? dates.from : today);
  const from = dates.from ?? to;
  requireOrderedDates({ from, to });
  const [firstDay, lastDay] = [from, to].map((date) => DateTime.fromISO(date, { zone }));
  if (lastDay.diff(firstDay, 'days').days >= MAX_REPORT_DAY_COUNT) {
    const message = `Choose at most ${MAX_REPORT_DAY_COUNT} days`;
    throw new ApiError('invalid_input', { field: 'to', message });
  }
  // The last window can end on the next date.
  const endAt = lastDay.plus({ days: 2 }).toJSDate();
  return { siteIds: [siteId], from, to, startAt: firstDay.toJSDate(), endAt };
}

async function loadScheduledPatrolsByDate(db, { from, to, ...scope }) {
  const scheduledPatrols = await loadScheduledPatrols(db, scope);
  return scheduledPatrols.filter(({ date }) => date >= from && date <= to);
}

/**
 * Returns the `date` and `status` of each scheduled patrol of a SiteRange that is over. One that is
 * in progress after its deadline is incomplete, since its session may never be ended.
 */
export async function loadPatrolResults(db, { id: siteId, from, to }) {
  const scope = await resolveDateScope(db, { siteId, from, to });
  const scheduledPatrols = await loadScheduledPatrolsByDate(db, scope);
  const now = new Date();
  return scheduledPatrols
    .map((scheduledPatrol) => ({
      date: scheduledPatrol.date,
      status: hasOverduePatrol(scheduledPatrol, now) ? 'incomplete' : scheduledPatrol.status,
    }))
    .filter(({ status }) => RESULT_STATUSES.includes(status));
}

/** @param {import('../sites/dateRange.js').SiteRange} site */
export async function hasPatrolSchedule(db, { id, startAt, endAt }) {
  const schedules = await selectScheduleVersions(db, { siteIds: [id], startAt });
  return schedules.some(({ validFrom }) => validFrom < endAt);
}

/** Derives consecutive intervals of doubling length until the page is full. */
export async function listScheduledPatrols(db, { cursor, limit, ...filter }) {
  const scope = await resolveDateScope(db, filter);
  let rows = [];
  let startAt = cursor?.dueAt > scope.startAt ? cursor.dueAt : scope.startAt;
  let intervalMs = FIRST_INTERVAL_MS;
  while (startAt < scope.endAt && rows.length <= limit) {
    const endAt = new Date(Math.min(startAt.getTime() + intervalMs, scope.endAt));
    const scheduledPatrols = await loadScheduledPatrolsByDate(db, { ...scope, startAt, endAt });
    rows = rows.concat(scheduledPatrols.filter(({ id }) => !cursor || id > cursor.id));
    startAt = endAt;
    intervalMs *= 2;
  }
  return buildPage(rows, limit, ({ id, dueAt }) => ({ id, dueAt }));
}
