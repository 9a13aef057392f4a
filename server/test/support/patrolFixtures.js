import { DateTime } from 'luxon';

import { checkOverduePatrols } from '../../src/overduePatrols/overdueCheck.js';
import { getSuccessBody } from './fixtures.js';
import { test as siteTest } from './siteTest.js';
import { db } from './testServer.js';

/** Returns the ISO timestamp of `time` (HH:mm or HH:mm:ss, in UTC) on 2026-03-01. */
export function getPatrolTime(time) {
  return new Date(`2026-03-01T${time}Z`).toISOString();
}

export function createCheckpoint(supervisor, fields) {
  const body = { siteId: supervisor.siteIds[0], name: 'Main gate', ...fields };
  return getSuccessBody(supervisor.post('/checkpoints', body));
}

export function buildRoute(checkpoints, fields) {
  return {
    siteId: checkpoints[0].siteId,
    name: 'Night perimeter',
    maxDurationMin: 30,
    checkpointIds: checkpoints.map((checkpoint) => checkpoint.id),
    ...fields,
  };
}

export function createRoute(supervisor, checkpoints, fields) {
  return getSuccessBody(supervisor.post('/routes', buildRoute(checkpoints, fields)));
}

export function startPatrol(user, route, time, fields) {
  const body = { routeId: route.id, startedAt: getPatrolTime(time), ...fields };
  return getSuccessBody(user.post('/patrol-sessions', body));
}

export function postScan(user, session, { qrValue }, time) {
  const body = { qrValue, scannedAt: getPatrolTime(time) };
  return user.post(`/patrol-sessions/${session.id}/scans`, body);
}

/** The first scan is at `time`, and each further one `intervalSeconds` later. */
export async function scanCheckpoints(user, session, checkpoints, time, intervalSeconds = 0) {
  for (const [index, { qrValue }] of checkpoints.entries()) {
    const scannedAt = new Date(Date.parse(getPatrolTime(time)) + index * intervalSeconds * 1000);
    await getSuccessBody(user.post(`/patrol-sessions/${session.id}/scans`, { qrValue, scannedAt }));
  }
}

export function postPatrolEnd(user, session, time, reason) {
  return user.post(`/patrol-sessions/${session.id}/end`, { endedAt: getPatrolTime(time), reason });
}

export function fetchSession(user, session) {
  return getSuccessBody(user.get(`/patrol-sessions/${session.id}`));
}

/** Hourly on every day. It begins in 2999, so that the server's own job raises no alert. */
export function buildSchedule(route, fields) {
  return {
    siteId: route.siteId,
    routeId: route.id,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTime: '00:00',
    endTime: '00:00',
    intervalMin: 60,
    validFrom: '2999-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function createPatrolSchedule(supervisor, route, fields) {
  return getSuccessBody(supervisor.post('/patrol-schedules', buildSchedule(route, fields)));
}

/** A reason, an overdue alert, a patrol and a past schedule, all from the last 3 hours. */
export async function createRecentPatrolRecords(supervisor) {
  const route = await createRoute(supervisor, [await createCheckpoint(supervisor)]);
  const dueAt = DateTime.utc().startOf('hour').minus({ hours: 2 }).toISO();
  const { id, siteId, routeId } = await createPatrolSchedule(supervisor, route, {
    validFrom: dueAt,
  });
  const reasonBody = { siteId, routeId, dueAt, reason: 'Fire drill' };
  await getSuccessBody(supervisor.post('/missed-patrol-reasons', reasonBody));
  await checkOverduePatrols(db);
  await getSuccessBody(supervisor.post('/patrol-sessions', { routeId }));
  await getSuccessBody(supervisor.patch(`/patrol-schedules/${id}`, { graceMin: 5 }));
}

/** Adds the checkpoints A, B and C, their 30-minute route, and the guard's session from 10:00. */
export const test = siteTest
  .extend('checkpoints', ({ supervisor }) =>
    Promise.all(['A', 'B', 'C'].map((name) => createCheckpoint(supervisor, { name })))
  )
  .extend('route', ({ supervisor, checkpoints }) => createRoute(supervisor, checkpoints))
  .extend('session', ({ guard, route }) => startPatrol(guard, route, '10:00'));
