import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import {
  fetchSession,
  getPatrolTime,
  postPatrolEnd,
  scanCheckpoints,
  startPatrol,
  test,
} from '../support/patrolFixtures.js';

describe('POST /patrol-sessions', () => {
  test('opens a session for the signed-in guard', async ({ guard, route }) => {
    const response = await guard.post('/patrol-sessions', { routeId: route.id });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      routeId: route.id,
      guardId: guard.id,
      status: 'in_progress',
      endedAt: null,
      scans: [],
    });
  });

  test("ends the guard's older session", async ({ guard, route, session }) => {
    await startPatrol(guard, route, '11:00');

    expect(await fetchSession(guard, session)).toMatchObject({
      status: 'incomplete',
      endedAt: getPatrolTime('11:00'),
    });
  });

  test("leaves another guard's session open", async ({ supervisor, route, session }) => {
    await startPatrol(supervisor, route, '11:00');

    expect(await fetchSession(supervisor, session)).toEqual(session);
  });

  test('leaves a session with a later startedAt open', async ({ guard, route, session }) => {
    await startPatrol(guard, route, '09:00');

    expect(await fetchSession(guard, session)).toEqual(session);
  });

  test('ends a delayed session at the next startedAt', async ({ guard, route, session }) => {
    const delayedSession = await startPatrol(guard, route, '09:00');

    expect(delayedSession).toMatchObject({ status: 'incomplete', endedAt: session.startedAt });
  });

  test('creates a delayed session that accepts scans and an end request', async ({
    guard,
    checkpoints,
    route,
  }) => {
    await startPatrol(guard, route, '10:00');
    const delayedSession = await startPatrol(guard, route, '09:00');

    await scanCheckpoints(guard, delayedSession, checkpoints, '09:20');
    const response = await postPatrolEnd(guard, delayedSession, '09:21');

    expect(response.body).toMatchObject({
      status: 'completed_on_time',
      endedAt: getPatrolTime('09:21'),
    });
  });

  test('leaves one session open after five concurrent requests', async ({ site, guard, route }) => {
    const times = ['10:03', '10:01', '10:05', '10:02', '10:04'];
    await Promise.all(times.map((time) => startPatrol(guard, route, time)));

    const response = await guard.get('/patrol-sessions', {
      siteId: site.id,
      status: 'in_progress',
    });

    expect(response.body.items).toMatchObject([{ startedAt: getPatrolTime('10:05') }]);
  });

  test('returns the same open session to a retry', async ({ guard, route }) => {
    const key = randomUUID();
    const postPatrolStart = () =>
      guard.post('/patrol-sessions', { routeId: route.id }).set('Idempotency-Key', key);
    const session = await getSuccessBody(postPatrolStart());

    const response = await postPatrolStart();

    expect(response.body).toEqual(session);
  });

  test("returns 409 for an open session's ID and leaves it open", async ({
    guard,
    route,
    session,
  }) => {
    const response = await guard.post('/patrol-sessions', { id: session.id, routeId: route.id });

    expect(response.status).toBe(409);
    expect(await fetchSession(guard, session)).toEqual(session);
  });

  test("returns 404 for another site's route version", async ({ route, otherSiteAdmin }) => {
    const body = { routeId: route.id, routeVersionId: route.versionId };

    const response = await otherSiteAdmin.post('/patrol-sessions', body);

    expect(response.status).toBe(404);
  });
});
