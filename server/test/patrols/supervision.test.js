import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { getSuccessBody, selectLastAuditEntry } from '../support/fixtures.js';
import {
  getPatrolTime,
  postPatrolEnd,
  postScan,
  scanCheckpoints,
  startPatrol,
  test,
} from '../support/patrolFixtures.js';

const REASON = 'Confirmed on CCTV';

async function listStartTimes(user, query) {
  const request = user.get('/patrol-sessions', { siteId: user.siteIds[0], ...query });
  const { items } = await getSuccessBody(request);
  return items.map((session) => session.startedAt.slice(11, 16));
}

function postCorrection(user, session, action, fields) {
  return user.post(`/patrol-sessions/${session.id}/${action}`, {
    checkpointId: session.checkpoints[0].id,
    scannedAt: getPatrolTime('10:05'),
    reason: REASON,
    ...fields,
  });
}

describe('GET /patrol-sessions', () => {
  test("returns only a guard's own sessions", async ({ guard, supervisor, route }) => {
    await startPatrol(guard, route, '10:00');
    await startPatrol(supervisor, route, '11:00');

    expect(await listStartTimes(guard)).toEqual(['10:00']);
  });

  test("returns all users' sessions to a supervisor, newest first", async ({
    guard,
    supervisor,
    route,
  }) => {
    await startPatrol(guard, route, '10:00');
    await startPatrol(supervisor, route, '11:00');

    expect(await listStartTimes(supervisor)).toEqual(['11:00', '10:00']);
  });

  test('filters by site-local dates, which start at 16:00 UTC', async ({ guard, route }) => {
    await startPatrol(guard, route, '15:59');
    await startPatrol(guard, route, '16:00');

    expect(await listStartTimes(guard, { from: '2026-03-02', to: '2026-03-02' })).toEqual([
      '16:00',
    ]);
  });

  test('returns the next page for nextCursor', async ({ site, guard, route }) => {
    for (const time of ['10:00', '11:00', '12:00']) await startPatrol(guard, route, time);

    const { body } = await guard.get('/patrol-sessions', { siteId: site.id, limit: 2 });

    expect(await listStartTimes(guard, { cursor: body.nextCursor })).toEqual(['10:00']);
  });
});

describe.for([
  ['get', ''],
  ['post', '/end'],
])('%s /patrol-sessions/:id%s', ([method, suffix]) => {
  test('returns 404 to another guard', async ({ otherGuard, session }) => {
    const response = await otherGuard[method](`/patrol-sessions/${session.id}${suffix}`);

    expect(response.status).toBe(404);
  });

  test("returns 404 to another site's admin", async ({ session, otherSiteAdmin }) => {
    const response = await otherSiteAdmin[method](`/patrol-sessions/${session.id}${suffix}`);

    expect(response.status).toBe(404);
  });
});

test("returns 403 when a supervisor posts a scan to a guard's session", async ({
  supervisor,
  checkpoints,
  session,
}) => {
  const response = await postScan(supervisor, session, checkpoints[0], '10:05');

  expect(response.status).toBe(403);
});

describe('an end request from a supervisor', () => {
  test('is rejected without a reason', async ({ supervisor, session }) => {
    const response = await postPatrolEnd(supervisor, session, '11:00');

    expect(response.body).toMatchObject({ field: 'reason', message: 'Enter the reason' });
  });

  test('requires no reason for their own session', async ({ supervisor, route }) => {
    const session = await startPatrol(supervisor, route, '10:00');

    const response = await postPatrolEnd(supervisor, session, '10:10');

    expect(response.body.status).toBe('incomplete');
  });

  test('is audited with its reason', async ({ supervisor, session }) => {
    await postPatrolEnd(supervisor, session, '11:00', REASON);

    expect(await selectLastAuditEntry(session.id)).toMatchObject({
      actorId: supervisor.id,
      action: 'end',
      reason: REASON,
      newValues: { status: 'incomplete' },
    });
  });
});

describe.for(['add-scan', 'remove-scan'])('%s', (action) => {
  test('returns 403 to the guard', async ({ guard, session }) => {
    const response = await postCorrection(guard, session, action);

    expect(response.status).toBe(403);
  });

  test.for([
    ['reason', ' '],
    ['checkpointId', randomUUID()],
  ])('returns 400 for an invalid %s', async ([field, value], { supervisor, session }) => {
    const response = await postCorrection(supervisor, session, action, { [field]: value });

    expect(response.status).toBe(400);
    expect(response.body.field).toBe(field);
  });
});

describe('POST /patrol-sessions/:id/add-scan', () => {
  test('recomputes the status', async ({ guard, supervisor, checkpoints, session }) => {
    await scanCheckpoints(guard, session, checkpoints.slice(1), '10:20');
    await postPatrolEnd(guard, session, '10:21');

    const response = await postCorrection(supervisor, session, 'add-scan');

    expect(response.body.status).toBe('completed_on_time');
  });

  test('sets addedByName to the supervisor', async ({ supervisor, session }) => {
    const response = await postCorrection(supervisor, session, 'add-scan');

    expect(response.body.scans).toMatchObject([{ addedByName: 'Test supervisor' }]);
  });

  test('is audited with its reason', async ({ supervisor, session }) => {
    await postCorrection(supervisor, session, 'add-scan');

    expect(await selectLastAuditEntry(session.id)).toMatchObject({
      action: 'add_scan',
      reason: REASON,
      newValues: { checkpointName: 'A', scannedAt: getPatrolTime('10:05') },
    });
  });

  test.for(['09:59', '10:22'])(
    'returns scan_outside_patrol for scannedAt %s',
    async (time, { guard, supervisor, session }) => {
      await postPatrolEnd(guard, session, '10:21');

      const response = await postCorrection(supervisor, session, 'add-scan', {
        scannedAt: getPatrolTime(time),
      });

      expect(response.body).toMatchObject({ code: 'scan_outside_patrol', field: 'scannedAt' });
    }
  );

  test('returns 409 for a scanned checkpoint', async ({
    guard,
    supervisor,
    checkpoints,
    session,
  }) => {
    await postScan(guard, session, checkpoints[0], '10:40');

    const response = await postCorrection(supervisor, session, 'add-scan');

    expect(response.status).toBe(409);
  });
});

describe('POST /patrol-sessions/:id/remove-scan', () => {
  test('recomputes the status', async ({ guard, supervisor, checkpoints, session }) => {
    await scanCheckpoints(guard, session, checkpoints, '10:20');
    await postPatrolEnd(guard, session, '10:21');

    const response = await postCorrection(supervisor, session, 'remove-scan');

    expect(response.body.status).toBe('incomplete');
  });

  test('audits the removed scan', async ({ guard, supervisor, checkpoints, session }) => {
    await postScan(guard, session, checkpoints[0], '10:20');

    await postCorrection(supervisor, session, 'remove-scan');

    expect(await selectLastAuditEntry(session.id)).toMatchObject({
      action: 'remove_scan',
      reason: REASON,
      oldValues: { checkpointName: 'A', scannedAt: getPatrolTime('10:20') },
    });
  });

  test('returns 409 for a checkpoint without a scan', async ({ supervisor, session }) => {
    const response = await postCorrection(supervisor, session, 'remove-scan');

    expect(response.status).toBe(409);
  });
});

describe('DELETE /patrol-sessions/:id', () => {
  test('returns 403 to its guard', async ({ guard, session }) => {
    const response = await guard.delete(`/patrol-sessions/${session.id}`, { reason: REASON });

    expect(response.status).toBe(403);
  });

  test('rejects a request without a reason', async ({ supervisor, session }) => {
    const response = await supervisor.delete(`/patrol-sessions/${session.id}`);

    expect(response.body).toMatchObject({ field: 'reason', message: 'Enter the reason' });
  });

  test('removes the session from the list', async ({ supervisor, session }) => {
    await supervisor.delete(`/patrol-sessions/${session.id}`, { reason: REASON });

    expect(await listStartTimes(supervisor)).toEqual([]);
  });

  test('audits the deleted scans', async ({ guard, supervisor, checkpoints, session }) => {
    await postScan(guard, session, checkpoints[0], '10:20');

    await supervisor.delete(`/patrol-sessions/${session.id}`, { reason: REASON });

    expect(await selectLastAuditEntry(session.id)).toMatchObject({
      action: 'delete',
      reason: REASON,
      oldValues: { scans: [{ scannedAt: getPatrolTime('10:20') }] },
    });
  });
});
