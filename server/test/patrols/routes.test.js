import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import {
  buildRoute,
  createCheckpoint,
  createRoute,
  fetchSession,
  postPatrolEnd,
  postScan,
  scanCheckpoints,
  startPatrol,
  test,
} from '../support/patrolFixtures.js';

const DUPLICATE_ID = randomUUID();

test('POST /routes preserves the order of checkpointIds', async ({ supervisor, checkpoints }) => {
  const route = await createRoute(supervisor, [checkpoints[2], checkpoints[0], checkpoints[1]]);

  expect(route.checkpoints.map(({ name }) => name)).toEqual(['C', 'A', 'B']);
});

test.for([
  ['Add at least one checkpoint', { checkpointIds: [] }],
  ['Add each checkpoint only once', { checkpointIds: [DUPLICATE_ID, DUPLICATE_ID.toUpperCase()] }],
  [
    'Use at most 200 checkpoints',
    { checkpointIds: Array.from({ length: 201 }, () => randomUUID()) },
  ],
  ['One of these checkpoints no longer exists at this site', { checkpointIds: [randomUUID()] }],
  ['Enter 1 to 1440 minutes', { maxDurationMin: 0 }],
  ['Enter 1 to 1440 minutes', { maxDurationMin: 1441 }],
  ['Enter the route name', { name: ' ' }],
])('POST /routes returns 400 with "%s"', async ([message, fields], { supervisor, checkpoints }) => {
  const response = await supervisor.post('/routes', buildRoute(checkpoints, fields));

  expect(response.status).toBe(400);
  expect(response.body).toMatchObject({ field: Object.keys(fields)[0], message });
});

test("PATCH /routes/:id returns checkpoint_unknown for another site's checkpoint", async ({
  supervisor,
  route,
  otherSiteAdmin,
}) => {
  const { id } = await createCheckpoint(otherSiteAdmin);

  const response = await supervisor.patch(`/routes/${route.id}`, { checkpointIds: [id] });

  expect(response.body.code).toBe('checkpoint_unknown');
});

test('POST /routes returns 403 for a guard', async ({ guard, checkpoints }) => {
  const response = await guard.post('/routes', buildRoute(checkpoints));

  expect(response.status).toBe(403);
});

test.for(['get', 'patch', 'delete'])(
  "%s /routes/:id returns 404 for another site's route",
  async (method, { route, otherSiteAdmin }) => {
    const response = await otherSiteAdmin[method](`/routes/${route.id}`);

    expect(response.status).toBe(404);
  }
);

test('GET /routes paginates by name', async ({ site, supervisor, checkpoints, route }) => {
  await createRoute(supervisor, checkpoints, { name: 'Lobby round' });
  const query = { siteId: site.id, limit: 1 };
  const { nextCursor } = await getSuccessBody(supervisor.get('/routes', query));

  const response = await supervisor.get('/routes', { ...query, cursor: nextCursor });

  expect(response.body).toEqual({ items: [route], nextCursor: null });
});

const SETTING_CHANGES = {
  'editing the route': (supervisor, route) =>
    supervisor.patch(`/routes/${route.id}`, {
      name: 'Short round',
      maxDurationMin: 5,
      checkpointIds: route.checkpointIds.slice(1),
    }),
  'deleting the route': (supervisor, route) => supervisor.delete(`/routes/${route.id}`),
  'renaming a checkpoint': (supervisor, route) =>
    supervisor.patch(`/checkpoints/${route.checkpointIds[0]}`, { name: 'Dock' }),
  'replacing a QR value': (supervisor, route) =>
    supervisor.post(`/checkpoints/${route.checkpointIds[0]}/regenerate-qr-value`),
  async 'deleting the route and a checkpoint'(supervisor, route) {
    await supervisor.delete(`/routes/${route.id}`);
    return supervisor.delete(`/checkpoints/${route.checkpointIds[0]}`);
  },
};

describe.for(Object.entries(SETTING_CHANGES))('%s', ([, changeSetting]) => {
  test('preserves an open session', async ({ guard, supervisor, checkpoints, route, session }) => {
    await getSuccessBody(changeSetting(supervisor, route));

    const response = await postScan(guard, session, checkpoints[0], '10:20');

    expect(response.body).toMatchObject({
      ...session,
      scans: [{ checkpointId: checkpoints[0].id }],
    });
  });

  test('preserves an ended session', async ({ guard, supervisor, checkpoints, route, session }) => {
    await scanCheckpoints(guard, session, checkpoints, '10:20');
    const endedSession = await getSuccessBody(postPatrolEnd(guard, session, '10:21'));

    await getSuccessBody(changeSetting(supervisor, route));

    expect(await fetchSession(guard, session)).toEqual(endedSession);
  });

  test('preserves the old route version', async ({ guard, supervisor, checkpoints, route }) => {
    await getSuccessBody(changeSetting(supervisor, route));

    const session = await startPatrol(guard, route, '10:00', { routeVersionId: route.versionId });
    await scanCheckpoints(guard, session, checkpoints, '10:20');
    const response = await postPatrolEnd(guard, session, '10:21');

    expect(response.body).toMatchObject({
      routeName: 'Night perimeter',
      checkpoints: route.checkpoints,
      status: 'completed_on_time',
    });
  });
});

test('POST /patrol-sessions defaults to the current route version', async ({
  guard,
  supervisor,
  route,
}) => {
  await supervisor.patch(`/routes/${route.id}`, { maxDurationMin: 45 });

  const session = await startPatrol(guard, route, '10:00');

  expect(session.maxDurationMin).toBe(45);
});

test.for([1, 2])(
  'an open session accepts the first of %i replacements of a QR value',
  async (replacementCount, { guard, supervisor, checkpoints, session }) => {
    const [checkpoint] = checkpoints;
    const path = `/checkpoints/${checkpoint.id}/regenerate-qr-value`;
    const newCheckpoint = await getSuccessBody(supervisor.post(path));
    if (replacementCount > 1) await getSuccessBody(supervisor.post(path));

    const response = await postScan(guard, session, newCheckpoint, '10:05');

    expect(response.body.scans).toMatchObject([{ checkpointId: checkpoint.id }]);
  }
);

test('a delayed session accepts a QR value that was replaced again before its start was sent', async ({
  guard,
  supervisor,
  checkpoints,
  route,
}) => {
  const path = `/checkpoints/${checkpoints[0].id}/regenerate-qr-value`;
  const newCheckpoint = await getSuccessBody(supervisor.post(path));
  await getSuccessBody(supervisor.post(path));
  const session = await startPatrol(guard, route, '10:00', { routeVersionId: route.versionId });

  const response = await postScan(guard, session, newCheckpoint, '10:05');

  expect(response.body.scans).toMatchObject([{ checkpointId: newCheckpoint.id }]);
});

test('a new session accepts only the new QR value', async ({
  guard,
  supervisor,
  checkpoints,
  route,
}) => {
  const [oldCheckpoint] = checkpoints;
  const newCheckpoint = await getSuccessBody(
    supervisor.post(`/checkpoints/${oldCheckpoint.id}/regenerate-qr-value`)
  );
  const session = await startPatrol(guard, route, '10:00');

  const oldResponse = await postScan(guard, session, oldCheckpoint, '10:05');
  const newResponse = await postScan(guard, session, newCheckpoint, '10:05');

  expect([oldResponse.status, newResponse.status]).toEqual([400, 200]);
});

test("POST /patrol-sessions returns 400 for another route's routeVersionId", async ({
  guard,
  supervisor,
  checkpoints,
  route,
}) => {
  const { versionId } = await createRoute(supervisor, checkpoints, { maxDurationMin: 600 });

  const response = await guard.post('/patrol-sessions', {
    routeId: route.id,
    routeVersionId: versionId,
  });

  expect(response.status).toBe(400);
  expect(response.body.field).toBe('routeVersionId');
});

test('DELETE /sites/:id returns 204 for a site with only routes and checkpoints', async ({
  admin,
  route,
}) => {
  const response = await admin.delete(`/sites/${route.siteId}`);

  expect(response.status).toBe(204);
});

test('DELETE /sites/:id rejects a site with a patrol session', async ({ admin, session }) => {
  const response = await admin.delete(`/sites/${session.siteId}`);

  expect(response.body.code).toBe('site_has_records');
});
