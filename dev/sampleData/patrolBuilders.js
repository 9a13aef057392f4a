import { ALL_WEEKDAYS } from '@gatebook/domain/weeklyWindows';
import { DateTime } from 'luxon';

import { addMinutesToNow } from './time.js';
import { listSiteItems } from '../localServer/apiSession.js';

/**
 * Creates a route and its missing checkpoints through the API. The result also has `qrValues`, in
 * the order of the route.
 */
export async function createRouteWithCheckpoints({ site, supervisor }, options = {}) {
  const {
    name = 'Night perimeter',
    maxDurationMin = 30,
    checkpointNames = ['Main gate', 'Loading dock', 'Roof door'],
  } = options;
  const siteCheckpoints = await listSiteItems(supervisor, '/checkpoints', { siteId: site.id });
  const checkpoints = await Promise.all(
    checkpointNames.map(
      (checkpointName) =>
        siteCheckpoints.find((checkpoint) => checkpoint.name === checkpointName) ??
        supervisor.post('/checkpoints', { siteId: site.id, name: checkpointName })
    )
  );
  const route = await supervisor.post('/routes', {
    siteId: site.id,
    name,
    maxDurationMin,
    checkpointIds: checkpoints.map((checkpoint) => checkpoint.id),
  });
  return { ...route, qrValues: checkpoints.map((checkpoint) => checkpoint.qrValue) };
}

/**
 * Records a patrol session through the API, and returns it.
 *
 * @param route The result of createRouteWithCheckpoints.
 * @param {number} times.startedMinutesAgo
 * @param {number[]} [times.scanMinutes] Minutes after the start, for the first checkpoints.
 * @param {number} [times.endMinute] Minutes after the start. Without it, the session stays open.
 */
export async function recordPatrol(guard, route, times) {
  const { startedMinutesAgo, scanMinutes = [], endMinute } = times;
  const startedAt = addMinutesToNow(-startedMinutesAgo);
  const getTimestamp = (minute) => new Date(Date.parse(startedAt) + minute * 60_000).toISOString();
  const { id } = await guard.post('/patrol-sessions', { routeId: route.id, startedAt });
  const path = `/patrol-sessions/${id}`;
  for (const [index, minute] of scanMinutes.entries()) {
    const qrValue = route.qrValues[index];
    await guard.post(`${path}/scans`, { qrValue, scannedAt: getTimestamp(minute) });
  }
  if (endMinute) await guard.post(`${path}/end`, { endedAt: getTimestamp(endMinute) });
  return guard.get(path);
}

/**
 * Schedules `route` hourly for 24 hours a day. The result's `validFrom` is its first due time.
 *
 * @param {number} firstDueMinute Minutes from now. It is truncated to a whole minute of the clock.
 */
export function scheduleRoute({ site, supervisor }, route, firstDueMinute, fields) {
  const firstDueTime = DateTime.fromISO(addMinutesToNow(firstDueMinute), {
    zone: site.timezone,
  }).startOf('minute');
  const startTime = firstDueTime.toFormat('HH:mm');
  return supervisor.post('/patrol-schedules', {
    siteId: site.id,
    routeId: route.id,
    weekdays: ALL_WEEKDAYS,
    startTime,
    endTime: startTime,
    intervalMin: 60,
    validFrom: firstDueTime.toISO(),
    ...fields,
  });
}

/** Those of yesterday and today, earliest first. */
export function fetchScheduledPatrols(user, site) {
  const from = DateTime.now().setZone(site.timezone).minus({ days: 1 }).toISODate();
  return listSiteItems(user, '/scheduled-patrols', { siteId: site.id, from });
}

export function fetchPatrolSessions(user) {
  return listSiteItems(user, '/patrol-sessions');
}
