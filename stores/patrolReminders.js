import { MAX_PATROL_INTERVAL_MIN } from '@gatebook/domain/patrolSchedules';
import { getOnTimeStartLimit, isAwaitingPatrol } from '@gatebook/domain/scheduledPatrols';
import { addMinutes } from '@gatebook/domain/time';
import { getMaxShiftMinutes } from '@gatebook/domain/timeEntries';

import { isDeviceMuted } from './sos';
import { selectRecords } from '../caching/cacheStore';
import { siteStaffCollection } from '../caching/rollCallQueries';
import { patrolScheduleCollection } from '../caching/scheduledPatrolQueries';
import { getOfflineState } from '../offline/applyPendingActions';
import { listOpenShiftEntries } from '../offline/peopleOnSite';
import { selectScheduledPatrols } from '../offline/scheduledPatrols';
import { createMutex, ignoreError } from '../utils/async';
import { compareAscending } from '../utils/comparators';
import { formatTime } from '../utils/dates';

// iOS keeps no more scheduled notifications than this.
const MAX_REMINDER_COUNT = 64;

/** Null unless one of `userIds` is on shift at `site`. An unclosed shift ends at the maximum. */
function getLatestShiftEnd({ cacheState, acknowledgedActions, actions }, site, userIds) {
  const staff = [...selectRecords(cacheState, site.id, siteStaffCollection).values()];
  const entries = listOpenShiftEntries({
    siteId: site.id,
    staffOnShift: staff.filter((member) => member.shiftStartedAt),
    actions: [...acknowledgedActions, ...actions],
  }).filter((entry) => userIds.includes(entry.userId));
  if (entries.length === 0) return null;
  // A pending clock-in has no `maxShiftMinutes`.
  const endTimes = entries.map(({ at, maxShiftMinutes = getMaxShiftMinutes(site) }) =>
    addMinutes(at, maxShiftMinutes)
  );
  return new Date(Math.max(...endTimes));
}

/** The unstarted scheduled patrols in the shifts of the signed-in users, each with its `site`. */
function listShiftPatrols(stores) {
  const offlineState = getOfflineState(stores);
  const sessions = stores.session.listSessions();
  const userIds = sessions.map(({ user }) => user.id);
  const sites = sessions.flatMap((session) => session.sites);

  return Object.keys(offlineState.cacheState.workingSets).flatMap((siteId) => {
    if (selectRecords(offlineState.cacheState, siteId, patrolScheduleCollection).size === 0)
      return [];
    const site = sites.find(({ id }) => id === siteId);
    const endAt = site && getLatestShiftEnd(offlineState, site, userIds);
    if (!endAt) return [];
    const now = stores.clock.getTimestamp();
    const startAt = addMinutes(now, -MAX_PATROL_INTERVAL_MIN);
    return selectScheduledPatrols(offlineState, site, { startAt, endAt, now })
      .filter(isAwaitingPatrol)
      .map((scheduledPatrol) => ({ ...scheduledPatrol, site }));
  });
}

function buildDueReminder(scheduledPatrol) {
  const { id, routeName, dueAt, site } = scheduledPatrol;
  const startByTime = formatTime(getOnTimeStartLimit(scheduledPatrol), site.timezone);
  const body = `Start it by ${startByTime} at ${site.name}.`;
  return { id: `${id}_due`, at: dueAt, title: `Round due: ${routeName}`, body };
}

function buildOverdueReminder({ id, routeName, dueAt, graceEndsAt, site }) {
  const body = `It was due at ${formatTime(dueAt, site.timezone)} at ${site.name}. Start it now.`;
  return { id: `${id}_overdue`, at: graceEndsAt, title: `Round overdue: ${routeName}`, body };
}

/** Over the limit, the due reminders take precedence, so that they last longest without the app. */
function listReminders(stores) {
  const scheduledPatrols = listShiftPatrols(stores);
  const alertState = stores.alerts.getState();
  const compareTimes = compareAscending((reminder) => reminder.at);
  const dueReminders = scheduledPatrols.map(buildDueReminder);
  const overdueReminders = scheduledPatrols
    .filter(({ dueAt, graceEndsAt, closesAt }) => graceEndsAt > dueAt && graceEndsAt < closesAt)
    .map(buildOverdueReminder);
  return [...dueReminders.sort(compareTimes), ...overdueReminders.sort(compareTimes)]
    .filter(({ at }) => !isDeviceMuted(alertState.openAlerts, alertState, at))
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ at, ...reminder }) => ({ ...reminder, deviceTime: stores.clock.getDeviceTimeAt(at) }));
}

/**
 * Keeps the device's local notifications equal to the reminders of its users' shifts. They are
 * scheduled in advance, because a locked phone runs no JavaScript. Returns the function that stops it.
 */
export function startPatrolReminders({ notifications, appLifecycle }, stores) {
  const runExclusively = createMutex();
  let scheduledJson = null;

  async function scheduleReminders() {
    const reminders = listReminders(stores);
    const json = JSON.stringify(reminders);
    if (json === scheduledJson) return;
    // A failure can leave any mix of old and new notifications, so the next update repeats the call.
    scheduledJson = null;
    await notifications.replaceNotifications(reminders);
    scheduledJson = json;
  }

  function updateReminders() {
    runExclusively(scheduleReminders).catch(ignoreError);
  }

  /** The user can have granted a permission meanwhile. */
  function handleForeground() {
    scheduledJson = null;
    updateReminders();
  }

  const unsubscribeFunctions = [
    stores.changeNotifier.subscribe(updateReminders),
    stores.session.subscribe(updateReminders),
    stores.alerts.subscribe(updateReminders),
    // It changes at least once a minute.
    stores.sync.subscribe(updateReminders),
    appLifecycle.subscribeToForeground(handleForeground),
  ];
  updateReminders();

  return function stopPatrolReminders() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
