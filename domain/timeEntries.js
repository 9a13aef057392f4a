import { calculateDistanceM, isInsideGeofence, MAX_ACCURACY_M } from './geofence.js';
import { DEFAULT_MAX_SHIFT_HOURS } from './limits.js';
import { hasRole } from './roles.js';
import { CLOCK_FLAG_LABELS, MAX_CLOCK_DIFFERENCE_MS, MINUTE_MS } from './time.js';

export const TIME_ENTRY_KIND_LABELS = { in: 'Clock in', out: 'Clock out' };
export const TIME_ENTRY_KINDS = Object.keys(TIME_ENTRY_KIND_LABELS);

export const SHIFT_STATE_LABELS = {
  open: 'On shift',
  missing_out: 'Missing clock-out',
  over_maximum: 'Too long, not confirmed',
  ended: 'Ended',
};

export const TIME_ENTRY_FLAG_LABELS = {
  outside_zone: 'Outside zone',
  low_accuracy: 'Approximate location',
  mock_location: 'Simulated location',
  no_position: 'No location',
  out_of_sequence: 'Out of sequence',
  ...CLOCK_FLAG_LABELS,
  delayed_sync: 'Sent late',
  own_change: 'Changed own hours',
};
export const TIME_ENTRY_FLAGS = Object.keys(TIME_ENTRY_FLAG_LABELS);

/** Whether `user` may read the entries, shifts and selfies of `userId`, given site membership. */
export function canReadTimeEntries(user, userId) {
  return userId === user.id || hasRole(user, 'supervisor');
}

/** Whether `user` may approve the hours of `userId`. An admin may have nobody else to ask. */
export function canReviewHours(user, userId) {
  return hasRole(user, userId === user.id ? 'admin' : 'supervisor');
}

function listTrueKeys(conditions) {
  return Object.keys(conditions).filter((key) => conditions[key]);
}

/**
 * Returns `{distanceM, flags}`. An entry requires `overrideReason` when `flags` is not empty.
 *
 * @param {{lat: ?number, lng: ?number, accuracyM: ?number, isMockLocation?: boolean}} position
 */
export function assessPosition(site, position) {
  if (position.lat === null) return { distanceM: null, flags: ['no_position'] };
  return {
    distanceM: calculateDistanceM(site, position),
    flags: listTrueKeys({
      outside_zone: !isInsideGeofence(site, position),
      low_accuracy: position.accuracyM > MAX_ACCURACY_M,
      mock_location: position.isMockLocation,
    }),
  };
}

/** Returns `{at, flags}`, where `at` is the earlier of `deviceAt` and `receivedAt`. */
export function assessTiming(deviceAt, receivedAt) {
  const delayMs = new Date(receivedAt) - new Date(deviceAt);
  return {
    at: delayMs < 0 ? receivedAt : deviceAt,
    flags: listTrueKeys({
      clock_skew: delayMs < -MAX_CLOCK_DIFFERENCE_MS,
      delayed_sync: delayMs > MAX_CLOCK_DIFFERENCE_MS,
    }),
  };
}

/** Orders by `at`, then `sequenceNumber`. A pending entry has none, and sorts last in a tie. */
export function compareTimeEntries(first, second) {
  const getSequenceNumber = (entry) => entry.sequenceNumber ?? Number.MAX_SAFE_INTEGER;
  return (
    new Date(first.at) - new Date(second.at) || getSequenceNumber(first) - getSequenceNumber(second)
  );
}

/** Returns the default without `site`, and for a site that was cached before an upgrade. */
export function getMaxShiftMinutes(site) {
  return (site?.maxShiftHours ?? DEFAULT_MAX_SHIFT_HOURS) * 60;
}

/**
 * The offline equivalent of the database's `shifts` view.
 *
 * @param {object[]} entries Consecutive entries of one user, oldest first.
 * @param {object[]} [sites] They give the maximum for a clock-in that the server has not stored.
 */
export function buildShifts(entries, sites = []) {
  return entries.flatMap((entry, index) => {
    if (entry.kind !== 'in') return [];
    const nextEntry = entries[index + 1];
    const outEntry = nextEntry?.kind === 'out' ? nextEntry : null;
    const site = sites.find(({ id }) => id === entry.siteId);
    return {
      id: entry.id,
      siteId: entry.siteId,
      userId: entry.userId,
      startedAt: entry.at,
      endedAt: outEntry?.at ?? null,
      outEntryId: outEntry?.id ?? null,
      outSiteId: outEntry?.siteId ?? null,
      isOpen: !nextEntry,
      maxMinutes: entry.maxShiftMinutes ?? getMaxShiftMinutes(site),
    };
  });
}

/** Truncates both times to the minute, as the `shifts` view does. Returns 0 without `endedAt`. */
export function calculateShiftMinutes({ startedAt, endedAt }) {
  const getEpochMinute = (timestamp) => Math.floor(new Date(timestamp) / MINUTE_MS);
  return endedAt ? getEpochMinute(endedAt) - getEpochMinute(startedAt) : 0;
}

/** Such a shift counts no hours and no staffing. `now` is needed only for an open shift. */
export function isShiftOverMaximum(shift, now) {
  // A record that was cached before an upgrade has no `maxMinutes`.
  const { startedAt, maxMinutes = getMaxShiftMinutes() } = shift;
  const endedAt = shift.isOpen ? now : shift.endedAt;
  return calculateShiftMinutes({ startedAt, endedAt }) > maxMinutes;
}

export function summarizeShifts(shifts, now) {
  const countedShifts = shifts.filter((shift) => !isShiftOverMaximum(shift, now));
  return {
    shiftCount: shifts.length,
    missingOutCount: shifts.filter((shift) => !shift.endedAt && !shift.isOpen).length,
    overMaximumCount: shifts.length - countedShifts.length,
    hasOpenShift: shifts.some((shift) => shift.isOpen),
    workedMinutes: countedShifts.reduce((total, shift) => total + calculateShiftMinutes(shift), 0),
  };
}
