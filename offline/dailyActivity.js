import { getActivityTimestamp } from '@gatebook/domain/dailyReports';
import { summarizeShifts } from '@gatebook/domain/timeEntries';

import { isActionReplayed } from './actionSelectors';
import { getActionType } from './actionTypes';
import { applyPendingActions, replayActions } from './applyPendingActions';
import { incidentCollection } from '../caching/incidentQueries';
import { patrolSessionCollection } from '../caching/patrolQueries';
import { visitCollection } from '../caching/visitQueries';
import { getLocalDate } from '../utils/dates';

const SOURCES_BY_COUNT_NAME = {
  checkInCount: { collection: visitCollection, authorField: 'checkInBy', timeField: 'checkInAt' },
  patrolCount: {
    collection: patrolSessionCollection,
    authorField: 'guardId',
    timeField: 'startedAt',
  },
  incidentCount: {
    collection: incidentCollection,
    authorField: 'reporterId',
    timeField: 'createdAt',
  },
};

/** Without cached records, only an action that records new work replays to a record. */
function getUnsentRecords({ actions }, { user, siteId, collection }) {
  const ownActions = actions
    .filter((action) => action.userId === user.id && action.siteId === siteId)
    .filter((action) => getActionType(action.type).collection === collection)
    .filter(isActionReplayed);
  return replayActions(new Map(), ownActions);
}

function mergeHours(serverActivity, dateShifts, isStale) {
  const unsentShifts = dateShifts.filter((shift) => shift.isPending);
  const deviceShifts = isStale ? dateShifts : unsentShifts;
  if (serverActivity && deviceShifts.length === 0) return serverActivity;
  const openShift = deviceShifts.find((shift) => shift.isOpen);
  return {
    workedMinutes: Math.max(
      (serverActivity?.workedMinutes ?? 0) + summarizeShifts(unsentShifts).workedMinutes,
      summarizeShifts(deviceShifts).workedMinutes
    ),
    openShiftStartedAt: openShift?.startedAt ?? null,
    openShiftMaxMinutes: openShift?.maxMinutes ?? null,
  };
}

/**
 * Adds the user's unsent work on `date` to the server's last counts.
 *
 * @param {import('../api/schema').DailyActivity} [serverActivity]
 * @param offlineState The result of `getOfflineState`.
 * @param {object[]} scope.shifts The user's recent shifts, with `isPending`.
 * @param {boolean} scope.isStale Whether the last request for `serverActivity` failed.
 */
export function addDeviceActivity(
  serverActivity,
  offlineState,
  { user, site, date, shifts, isStale }
) {
  const siteShifts = shifts.filter((shift) => shift.siteId === site.id);
  const isOnDate = (timestamp) =>
    getLocalDate(getActivityTimestamp(siteShifts, timestamp), site.timezone) === date;
  const dateShifts = siteShifts.filter((shift) => isOnDate(shift.startedAt));
  const activity = { ...mergeHours(serverActivity, dateShifts, isStale) };

  for (const [countName, source] of Object.entries(SOURCES_BY_COUNT_NAME)) {
    const scope = { user, siteId: site.id, collection: source.collection };
    const countOwnRecords = (records) =>
      [...records.values()].filter(
        (record) => record[source.authorField] === user.id && isOnDate(record[source.timeField])
      ).length;
    const unsentCount = countOwnRecords(getUnsentRecords(offlineState, scope));
    // The cache can hold work that was sent after a stale count.
    const cachedCount = isStale ? countOwnRecords(applyPendingActions(offlineState, scope)) : 0;
    activity[countName] = Math.max((serverActivity?.[countName] ?? 0) + unsentCount, cachedCount);
  }
  return activity;
}
