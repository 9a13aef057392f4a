import { isSameValue, pickFields } from './edits.js';
import { canReadAllSites, hasRole, isSiteMember } from './roles.js';
import { createTextFields } from './textFields.js';
import { HOUR_MS } from './time.js';
import { isShiftOverMaximum } from './timeEntries.js';

const RECENT_SHIFT_MS = 4 * HOUR_MS;
const TEXT_FIELDS = ['summary', 'notes'];

/** @param z The caller's zod module. */
export function createDailyReportShape(z) {
  const text = createTextFields(z);
  return { summary: text.requireText('Enter a summary'), notes: text.optionalText };
}

export function pickReportText(report) {
  return pickFields(report, TEXT_FIELDS);
}

export function hasSameReportText(first, second) {
  return isSameValue(pickReportText(first), pickReportText(second));
}

/** A submission has both texts, but edits only those that its `expectedValues` lists. */
export function getReportEdit({ expectedValues, ...submission }) {
  const editedFields = TEXT_FIELDS.filter((name) => name in expectedValues);
  return { ...pickFields(submission, editedFields), expectedValues };
}

export function canEditDailyReport(user, { siteId, guardId }) {
  return guardId === user.id && isSiteMember(user, siteId);
}

export function canReadDailyReport(user, report) {
  return canEditDailyReport(user, report) || canReadAllSites(user);
}

export function canDeleteDailyReport(user, { siteId, guardId }) {
  return (guardId === user.id || hasRole(user, 'supervisor')) && isSiteMember(user, siteId);
}

/** Returns a report's natural key. Two devices can assign different IDs to the same report. */
export function getDailyReportKey({ siteId, guardId, date }) {
  return `${siteId}:${guardId}:${date}`;
}

/**
 * The instant whose date a new report defaults to: the start of a shift that is open or ended in
 * the last 4 hours, or else `now`. A shift over its maximum is ignored.
 *
 * @param {?object} latestShift An item of `buildShifts`.
 */
export function getDefaultReportTimestamp(latestShift, now) {
  if (!latestShift || isShiftOverMaximum(latestShift, now)) return now;
  const elapsedMs = Date.parse(now) - Date.parse(latestShift.endedAt ?? now);
  return elapsedMs <= RECENT_SHIFT_MS ? latestShift.startedAt : now;
}

/**
 * The instant whose date the work at `timestamp` counts on: the start of its shift, or `timestamp`
 * itself outside `shifts` and after a shift's maximum.
 */
export function getActivityTimestamp(shifts, timestamp) {
  const enclosingShift = shifts.find(
    (shift) =>
      shift.startedAt <= timestamp &&
      (shift.isOpen || timestamp < shift.endedAt) &&
      !isShiftOverMaximum({ ...shift, endedAt: timestamp }, timestamp)
  );
  return enclosingShift?.startedAt ?? timestamp;
}
