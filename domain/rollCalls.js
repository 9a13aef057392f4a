import { groupByKey } from './grouping.js';
import { HOUR_MS, MINUTE_MS } from './time.js';

export const PERSON_KINDS = ['visitor', 'staff', 'unlisted'];

export const MAX_ROLL_CALL_BATCH_SIZE = 50;

/** A roll call that names no evacuation joins one that began at most this long before or after it. */
export const JOIN_WINDOW_MS = 5 * MINUTE_MS;

/** An unfinished roll call is no longer open this long after its last mark. */
export const IDLE_TIMEOUT_MS = 4 * HOUR_MS;

// The times of one call are all Dates, on the server, or all ISO strings in UTC, on a device.

/**
 * What one roll call has observed of one person. Each time only increases, so observations merge to
 * the same result in any order.
 *
 * @typedef {object} RollCallEntry
 * @property {string} personId
 * @property {string} [rollCallId]
 * @property [safeAt] The latest mark.
 * @property [withdrawnAt] The latest withdrawal, which cancels the earlier marks of every roll call.
 * @property [checkedInAt] The person's latest check-in or clock-in.
 * @property [checkedOutAt]
 */

const OBSERVED_TIMES = ['safeAt', 'withdrawnAt', 'checkedInAt', 'checkedOutAt'];

function getLaterTime(latest, time) {
  return time && (!latest || time > latest) ? time : latest;
}

/** Returns null when every time is absent. */
export function getLatestTime(...times) {
  return times.reduce(getLaterTime, null);
}

/** Returns `safeAt` if the mark counts, and otherwise null. A tie means missing. */
function getValidSafeAt({ safeAt, withdrawnAt, checkedInAt }) {
  const cancelledAt = getLatestTime(withdrawnAt, checkedInAt);
  return safeAt && (!cancelledAt || safeAt > cancelledAt) ? safeAt : null;
}

export function countRollCallPeople(people) {
  return { personCount: people.length, safeCount: people.filter(getValidSafeAt).length };
}

/** The fields that identify a person in a saved roll call. A phone number is not saved. */
export function pickPersonDetails(person) {
  const { kind, fullName, destination = null, company = null, hostName = null } = person;
  return { kind, fullName, destination, company, hostName };
}

/**
 * Returns each person of an evacuation once, with the details of their first entry. `safeAt` and
 * `markRollCallId` are null unless a mark counts.
 *
 * @param {RollCallEntry[]} entries
 */
export function mergeEntries(entries) {
  const peopleById = new Map();
  for (const entry of entries) {
    const id = entry.personId;
    const person = peopleById.get(id) ?? { id, ...pickPersonDetails(entry) };
    for (const field of OBSERVED_TIMES)
      person[field] = getLaterTime(person[field] ?? null, entry[field]);
    if (entry.safeAt === person.safeAt) person.markRollCallId = entry.rollCallId;
    peopleById.set(id, person);
  }
  for (const person of peopleById.values()) {
    person.safeAt = getValidSafeAt(person);
    if (!person.safeAt) person.markRollCallId = null;
    const hasReturned = person.checkedOutAt && person.checkedInAt > person.checkedOutAt;
    if (hasReturned) person.checkedOutAt = null;
  }
  return [...peopleById.values()];
}

export function getLastActivityAt({ startedAt, lastMarkedAt, finishedAt }) {
  return getLatestTime(startedAt, lastMarkedAt, finishedAt);
}

/** The time of the latest mark or withdrawal among `people`, or null. */
export function getLastMarkedAt(people) {
  return getLatestTime(...people.flatMap(({ safeAt, withdrawnAt }) => [safeAt, withdrawnAt]));
}

export function isRollCallOpen(rollCall, now) {
  const idleMs = new Date(now) - new Date(getLastActivityAt(rollCall));
  return !rollCall.finishedAt && idleMs < IDLE_TIMEOUT_MS;
}

/**
 * Returns the evacuations of `rollCalls`, oldest first. `endedAt` is null while one of an
 * evacuation's roll calls is open.
 */
export function groupIntoEvacuations(rollCalls, now) {
  const compareStarts = (first, second) => new Date(first.startedAt) - new Date(second.startedAt);
  const groups = groupByKey([...rollCalls].sort(compareStarts), ({ evacuationId }) => evacuationId);
  return [...groups].map(([id, group]) => ({
    id,
    siteId: group[0].siteId,
    startedAt: group[0].startedAt,
    endedAt: group.some((rollCall) => isRollCallOpen(rollCall, now))
      ? null
      : getLatestTime(...group.map(getLastActivityAt)),
    rollCalls: group,
  }));
}

export function isWithinJoinWindow(evacuation, startedAt) {
  return Math.abs(new Date(startedAt) - new Date(evacuation.startedAt)) <= JOIN_WINDOW_MS;
}
