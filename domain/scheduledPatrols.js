import { groupByKey } from './grouping.js';
import { listDueTimes } from './patrolSchedules.js';
import { PATROL_STATUS_LABELS } from './patrols.js';
import { hasRole } from './roles.js';
import { getEpochMs, MINUTE_MS } from './time.js';
import { getValidityInterval } from './weeklyWindows.js';

/**
 * One due time of a route. It is derived and never stored, so a late patrol corrects it.
 *
 * @typedef {object} ScheduledPatrol
 * @property {string} id
 * @property {string} siteId
 * @property {string} routeId
 * @property {string} routeName
 * @property {string} date The site date on which its schedule's window starts.
 * @property {string} dueAt
 * @property {string} graceEndsAt
 * @property {string} opensAt A patrol that starts in `[opensAt, closesAt)` counts for it.
 * @property {string} closesAt
 * @property {string} status
 * @property {?string} patrolSessionId Its best patrol.
 * @property {?string} startedAt
 * @property {?string} deadlineAt When that patrol's `maxDurationMin` ends.
 * @property {object[]} reasons
 */

export const EARLY_START_MS = 10 * MINUTE_MS;

const SCHEDULED_PATROL_STATUS_LABELS = {
  ...PATROL_STATUS_LABELS,
  upcoming: 'Upcoming',
  due: 'Due',
  missed: 'Missed',
};
export const SCHEDULED_PATROL_STATUSES = Object.keys(SCHEDULED_PATROL_STATUS_LABELS);
export const DISPLAY_STATUS_LABELS = { ...SCHEDULED_PATROL_STATUS_LABELS, overdue: 'Overdue' };
/** The statuses of one that is over. Reports count only these as due. */
export const RESULT_STATUSES = ['completed_on_time', 'completed_late', 'incomplete', 'missed'];

// Best first. A patrol that has not ended can still be completed.
const STATUS_RANKING = [
  'completed_on_time',
  'completed_late',
  'in_progress',
  'overdue',
  'incomplete',
];

function formatIso(time) {
  return new Date(time).toISOString();
}

export function groupByRouteId(records) {
  return groupByKey(records, (record) => record.routeId);
}

export function getScheduledPatrolId({ routeId, dueAt }) {
  return `${formatIso(dueAt)}_${routeId}`;
}

/** Orders by `dueAt`, and then by `routeId`. */
function compareScheduledPatrols(first, second) {
  return Number(first.id > second.id) - Number(first.id < second.id);
}

export function getMaxIntervalMs(schedules) {
  return Math.max(0, ...schedules.map(({ intervalMin }) => intervalMin)) * MINUTE_MS;
}

/** A slot is a due time with the interval `[openMs, closeMs)` in which its patrol can start. */
function listScheduleSlots(schedule, startMs, endMs, getZonedTime) {
  const { startMs: validFromMs, endMs: validToMs } = getValidityInterval(schedule);
  // A slot that had opened by `validTo` has closed the one before it, although it never became due.
  const dueTimes = listDueTimes(
    schedule,
    getZonedTime(Math.max(startMs, validFromMs), schedule.timezone),
    getZonedTime(Math.min(endMs, validToMs) + EARLY_START_MS, schedule.timezone)
  );
  return dueTimes
    .map(({ date, dueMs }, index) => {
      const nextOpenMs = (dueTimes[index + 1]?.dueMs ?? Infinity) - EARLY_START_MS;
      const closeMs = Math.min(dueMs + schedule.intervalMin * MINUTE_MS, nextOpenMs);
      const graceEndMs = dueMs + schedule.graceMin * MINUTE_MS;
      return { schedule, date, dueMs, graceEndMs, openMs: dueMs - EARLY_START_MS, closeMs };
    })
    .filter(({ dueMs }) => dueMs < validToMs);
}

/** Of two slots with one due time, the stricter is first. */
function compareSlots(first, second) {
  return (
    first.dueMs - second.dueMs ||
    first.graceEndMs - second.graceEndMs ||
    first.closeMs - second.closeMs
  );
}

/** Merges the slots of one route's schedules, so that none overlap. */
function listRouteSlots(schedules, startMs, endMs, getZonedTime) {
  const marginMs = getMaxIntervalMs(schedules);
  const slots = schedules
    .flatMap((schedule) =>
      listScheduleSlots(schedule, startMs - marginMs, endMs + marginMs, getZonedTime)
    )
    .sort(compareSlots)
    .filter((slot, index, sortedSlots) => slot.dueMs !== sortedSlots[index - 1]?.dueMs);

  for (let index = 1; index < slots.length; index += 1) {
    const [previousSlot, slot] = [slots[index - 1], slots[index]];
    // A patrol that started before an edit keeps the slot that it had.
    const boundaryMs = Math.max(slot.openMs, getEpochMs(slot.schedule.validFrom));
    previousSlot.closeMs = Math.min(previousSlot.closeMs, boundaryMs);
    slot.openMs = Math.max(slot.openMs, previousSlot.closeMs);
  }
  return slots.filter(({ dueMs }) => dueMs >= startMs && dueMs < endMs);
}

/** Returns a Map from each slot to its patrols, earliest first. `slots` must be sorted. */
function groupPatrolsBySlot(patrols, slots) {
  const sortedPatrols = patrols
    .map((patrol) => ({ ...patrol, startMs: getEpochMs(patrol.startedAt) }))
    .sort((first, second) => first.startMs - second.startMs);
  let slotIndex = 0;
  return groupByKey(sortedPatrols, ({ startMs }) => {
    while (slots[slotIndex]?.closeMs <= startMs) slotIndex += 1;
    return slots[slotIndex]?.openMs <= startMs ? slots[slotIndex] : null;
  });
}

function getStatusWithPatrol(slot, { outcome, startMs }) {
  return outcome === 'completed_on_time' && startMs > slot.graceEndMs ? 'completed_late' : outcome;
}

function getStatusWithoutPatrol({ dueMs, closeMs }, nowMs) {
  if (nowMs < dueMs) return 'upcoming';
  return nowMs < closeMs ? 'due' : 'missed';
}

function selectBestPatrol(slot, patrols, nowMs) {
  function getRank(patrol) {
    const status = getStatusWithPatrol(slot, patrol);
    return STATUS_RANKING.indexOf(
      hasOverduePatrol({ ...patrol, status }, nowMs) ? 'overdue' : status
    );
  }
  return [...patrols].sort((first, second) => getRank(first) - getRank(second))[0];
}

function buildScheduledPatrol(slot, patrol, reasonsById, nowMs) {
  const { siteId, routeId, routeName } = slot.schedule;
  const id = getScheduledPatrolId({ routeId, dueAt: slot.dueMs });
  return {
    id,
    siteId,
    routeId,
    routeName,
    date: slot.date,
    dueAt: formatIso(slot.dueMs),
    graceEndsAt: formatIso(slot.graceEndMs),
    opensAt: formatIso(slot.openMs),
    closesAt: formatIso(slot.closeMs),
    status: patrol ? getStatusWithPatrol(slot, patrol) : getStatusWithoutPatrol(slot, nowMs),
    patrolSessionId: patrol?.id ?? null,
    startedAt: patrol ? formatIso(patrol.startMs) : null,
    deadlineAt: patrol?.deadlineAt ? formatIso(patrol.deadlineAt) : null,
    reasons: reasonsById.get(id) ?? [],
  };
}

/**
 * Returns the scheduled patrols that are due in `[startAt, endAt)`, earliest first.
 *
 * @param {object[]} records.schedules Each version, with `routeName`, `timezone` and `validTo`.
 * @param {{id, routeId, startedAt, deadlineAt, outcome}[]} records.patrols See `getPatrolOutcome`.
 * @param {{routeId, dueAt}[]} records.reasons
 * @param {(timeMs: number, timezone: string) => import('luxon').DateTime} getZonedTime
 * @returns {ScheduledPatrol[]}
 */
export function buildScheduledPatrols(records, { startAt, endAt, now }, getZonedTime) {
  const [startMs, endMs, nowMs] = [startAt, endAt, now].map(getEpochMs);
  const patrolsByRouteId = groupByRouteId(records.patrols);
  const reasonsById = groupByKey(records.reasons, getScheduledPatrolId);
  return [...groupByRouteId(records.schedules)]
    .flatMap(([routeId, schedules]) => {
      const slots = listRouteSlots(schedules, startMs, endMs, getZonedTime);
      const patrolsBySlot = groupPatrolsBySlot(patrolsByRouteId.get(routeId) ?? [], slots);
      return slots.map((slot) => {
        const patrol = selectBestPatrol(slot, patrolsBySlot.get(slot) ?? [], nowMs);
        return buildScheduledPatrol(slot, patrol, reasonsById, nowMs);
      });
    })
    .sort(compareScheduledPatrols);
}

/** Whether it has no patrol, and one can still start for it. */
export function isAwaitingPatrol({ status }) {
  return status === 'upcoming' || status === 'due';
}

/** Whether it awaits a patrol, or a new one would replace its incomplete patrol. */
export function needsPatrolStart(scheduledPatrol, now) {
  if (scheduledPatrol.status === 'incomplete') return acceptsPatrolStart(scheduledPatrol, now);
  return isAwaitingPatrol(scheduledPatrol);
}

/** With a short interval, the next scheduled patrol opens before the grace ends. */
export function getOnTimeStartLimit({ graceEndsAt, closesAt }) {
  return graceEndsAt < closesAt ? graceEndsAt : closesAt;
}

/** Whether its grace has passed without a patrol. */
export function isScheduledPatrolOverdue({ patrolSessionId, graceEndsAt }, now) {
  return !patrolSessionId && getEpochMs(now) > getEpochMs(graceEndsAt);
}

/** Whether its patrol is still unfinished after `deadlineAt`. */
export function hasOverduePatrol({ status, deadlineAt }, now) {
  return (
    status === 'in_progress' && Boolean(deadlineAt) && getEpochMs(now) > getEpochMs(deadlineAt)
  );
}

/** Returns `status`, or `overdue` when its patrol should have started or finished by `now`. */
export function getDisplayStatus(scheduledPatrol, now) {
  const { status } = scheduledPatrol;
  const isStartOverdue = status === 'due' && isScheduledPatrolOverdue(scheduledPatrol, now);
  return isStartOverdue || hasOverduePatrol(scheduledPatrol, now) ? 'overdue' : status;
}

/** Whether a patrol of its route that starts at `time` counts for it. */
export function acceptsPatrolStart({ opensAt, closesAt }, time) {
  return getEpochMs(time) >= getEpochMs(opensAt) && getEpochMs(time) < getEpochMs(closesAt);
}

export function canChangeMissedPatrolReason(user, { authorId }) {
  return authorId === user.id || hasRole(user, 'supervisor');
}
