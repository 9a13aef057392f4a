import { describe, expect } from 'vitest';

import { getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import {
  buildRoute,
  createCheckpoint,
  createRoute,
  postPatrolEnd,
  postScan,
  test,
} from '../support/patrolFixtures.js';

describe('qrValue', () => {
  test.for([undefined, null, ' '])(
    'is generated when the request has %j',
    async (qrValue, { supervisor }) => {
      const checkpoint = await createCheckpoint(supervisor, { qrValue });

      expect(checkpoint.qrValue).toMatch(/^CP-[0-9A-F]{32}$/);
    }
  );

  test('is trimmed and stored when the request has one', async ({ supervisor }) => {
    const checkpoint = await createCheckpoint(supervisor, { qrValue: ' LEGACY-0042\n' });

    expect(checkpoint.qrValue).toBe('LEGACY-0042');
  });

  test('returns 409 when another checkpoint has it', async ({ site, supervisor }) => {
    const { qrValue } = await createCheckpoint(supervisor);

    const response = await supervisor.post('/checkpoints', { siteId: site.id, name: 'B', qrValue });

    expect(response.status).toBe(409);
    expect(response.body.field).toBe('qrValue');
  });

  test('can be replaced with a given value', async ({ supervisor }) => {
    const { id } = await createCheckpoint(supervisor);

    const response = await supervisor.patch(`/checkpoints/${id}`, { qrValue: 'LEGACY-0043' });

    expect(response.body.qrValue).toBe('LEGACY-0043');
  });

  test('cannot be replaced with a blank value', async ({ supervisor }) => {
    const { id } = await createCheckpoint(supervisor);

    const response = await supervisor.patch(`/checkpoints/${id}`, { qrValue: ' ' });

    expect(response.body).toMatchObject({ field: 'qrValue', message: 'Enter the QR value' });
  });

  test('can be replaced with a random value', async ({ supervisor }) => {
    const { id, qrValue } = await createCheckpoint(supervisor);

    const response = await supervisor.post(`/checkpoints/${id}/regenerate-qr-value`);

    expect(response.body.qrValue).toMatch(/^CP-/);
    expect(response.body.qrValue).not.toBe(qrValue);
  });

  test('is unchanged when the checkpoint is renamed', async ({ supervisor }) => {
    const { id, qrValue } = await createCheckpoint(supervisor);

    const response = await supervisor.patch(`/checkpoints/${id}`, { name: 'North gate' });

    expect(response.body).toMatchObject({ name: 'North gate', qrValue });
  });

  test('is returned to a guard only as its SHA-256 hash', async ({ site, guard, supervisor }) => {
    const { id } = await createCheckpoint(supervisor, { qrValue: 'abc' });

    const response = await guard.get(`/checkpoints/${id}`);

    expect(response.body).toEqual({
      id,
      siteId: site.id,
      name: 'Main gate',
      qrHash: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    });
  });

  test('is absent from every response to a guard', async ({
    site,
    guard,
    checkpoints,
    route,
    session,
  }) => {
    const query = { siteId: site.id };
    const requests = [
      guard.get('/checkpoints', query),
      guard.get(`/checkpoints/${checkpoints[0].id}`),
      guard.get('/routes', query),
      guard.get(`/routes/${route.id}`),
      postScan(guard, session, checkpoints[0], '10:05'),
      postPatrolEnd(guard, session, '10:10'),
      guard.get('/patrol-sessions', query),
      guard.get(`/patrol-sessions/${session.id}`),
      guard.post('/patrol-sessions', { routeId: route.id }),
    ];

    const bodies = await Promise.all(requests.map(getSuccessBody));

    expect(JSON.stringify(bodies)).not.toMatch(/qrValue|CP-/);
  });

  test('is absent from every audit entry', async ({ supervisor }) => {
    const { id } = await createCheckpoint(supervisor);
    await supervisor.post(`/checkpoints/${id}/regenerate-qr-value`);
    await supervisor.delete(`/checkpoints/${id}`);

    const entries = await selectAuditEntries(id);

    expect(entries.map((entry) => entry.action)).toEqual(['create', 'replace_qr_value', 'delete']);
    expect(JSON.stringify(entries)).not.toMatch(/qrValue|CP-/);
  });
});

test('GET /checkpoints paginates by name', async ({ site, guard, checkpoints }) => {
  const query = { siteId: site.id, limit: 2 };
  const { nextCursor } = await getSuccessBody(guard.get('/checkpoints', query));

  const response = await guard.get('/checkpoints', { ...query, cursor: nextCursor });

  expect(response.body).toMatchObject({ items: [{ id: checkpoints[2].id }], nextCursor: null });
});

test("a rename updates the checkpoint's routes", async ({ supervisor, checkpoints, route }) => {
  await supervisor.patch(`/checkpoints/${checkpoints[1].id}`, { name: 'Dock' });

  const response = await supervisor.get(`/routes/${route.id}`);

  expect(response.body.checkpoints.map(({ name }) => name)).toEqual(['A', 'Dock', 'C']);
});

describe('deleting a checkpoint', () => {
  test('returns 409 with the names of its routes', async ({ supervisor, checkpoints }) => {
    await createRoute(supervisor, checkpoints);
    await createRoute(supervisor, checkpoints, { name: 'Lobby round' });

    const response = await supervisor.delete(`/checkpoints/${checkpoints[0].id}`);

    expect(response.status).toBe(409);
    expect(response.body.message).toBe(
      'Remove this checkpoint from "Lobby round" and "Night perimeter" first'
    );
  });

  test('returns 204 when no route references it', async ({ supervisor, checkpoints, route }) => {
    await supervisor.patch(`/routes/${route.id}`, { checkpointIds: [checkpoints[1].id] });

    const response = await supervisor.delete(`/checkpoints/${checkpoints[0].id}`);

    expect(response.status).toBe(204);
  });

  test('conflicts with a concurrent route creation that uses it', async ({ supervisor }) => {
    const checkpoint = await createCheckpoint(supervisor);

    const responses = await Promise.all([
      supervisor.delete(`/checkpoints/${checkpoint.id}`),
      supervisor.post('/routes', buildRoute([checkpoint])),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });
});

describe.for([
  ['patch', ''],
  ['delete', ''],
  ['post', '/regenerate-qr-value'],
])('%s /checkpoints/:id%s', ([method, suffix]) => {
  test('returns 403 to a guard', async ({ guard, supervisor }) => {
    const { id } = await createCheckpoint(supervisor);

    const response = await guard[method](`/checkpoints/${id}${suffix}`);

    expect(response.status).toBe(403);
  });

  test("returns 404 for another site's checkpoint", async ({ supervisor, otherSiteAdmin }) => {
    const { id } = await createCheckpoint(otherSiteAdmin);

    const response = await supervisor[method](`/checkpoints/${id}${suffix}`);

    expect(response.status).toBe(404);
  });
});
