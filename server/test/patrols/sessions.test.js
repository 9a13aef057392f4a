import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import {
  createCheckpoint,
  fetchSession,
  getPatrolTime,
  postPatrolEnd,
  postScan,
  scanCheckpoints,
  startPatrol,
  test,
} from '../support/patrolFixtures.js';

describe('POST /patrol-sessions/:id/scans', () => {
  test('returns 400 and stores no scan for an unknown qrValue', async ({ guard, session }) => {
    const response = await postScan(guard, session, { qrValue: 'unknown' }, '10:05');

    expect(response.status).toBe(400);
    expect(response.body).toMatchObject({
      field: 'qrValue',
      message: 'Checkpoint not on this route',
    });
    expect(await fetchSession(guard, session)).toEqual(session);
  });

  test('returns the unchanged session for an unknown qrValue with isUnverified', async ({
    guard,
    session,
  }) => {
    const body = { qrValue: session.checkpoints[0].qrHash, isUnverified: true };

    const response = await guard.post(`/patrol-sessions/${session.id}/scans`, body);

    expect(response.body).toEqual(session);
  });

  test('rejects a checkpoint that is not on the route', async ({ guard, supervisor, session }) => {
    const response = await postScan(guard, session, await createCheckpoint(supervisor), '10:05');

    expect(response.body.code).toBe('checkpoint_not_on_route');
  });

  test("rejects a checkpoint's qrHash as qrValue", async ({ guard, session }) => {
    const response = await postScan(
      guard,
      session,
      { qrValue: session.checkpoints[0].qrHash },
      '10:05'
    );

    expect(response.body.code).toBe('checkpoint_not_on_route');
  });

  test("replaces a checkpoint's scan with one that has an earlier scannedAt", async ({
    guard,
    checkpoints,
    session,
  }) => {
    await postScan(guard, session, checkpoints[0], '10:40');

    const response = await postScan(guard, session, checkpoints[0], '10:05');

    expect(response.body.scans).toMatchObject([{ scannedAt: getPatrolTime('10:05') }]);
  });

  test('clamps a scannedAt that precedes startedAt', async ({ guard, checkpoints, session }) => {
    const response = await postScan(guard, session, checkpoints[0], '09:00');

    expect(response.body.scans).toMatchObject([{ scannedAt: getPatrolTime('10:00') }]);
  });

  test("recomputes the status when scannedAt precedes a supervisor's endedAt", async ({
    guard,
    supervisor,
    checkpoints,
    session,
  }) => {
    await getSuccessBody(postPatrolEnd(supervisor, session, '11:00', 'No answer on the radio'));

    await scanCheckpoints(guard, session, checkpoints, '10:20');

    expect(await fetchSession(guard, session)).toMatchObject({ status: 'completed_on_time' });
  });

  test("recomputes the status when scannedAt precedes the guard's next session", async ({
    guard,
    checkpoints,
    route,
    session,
  }) => {
    await startPatrol(guard, route, '11:00');

    await scanCheckpoints(guard, session, checkpoints, '10:40');

    expect(await fetchSession(guard, session)).toMatchObject({ status: 'completed_late' });
  });

  test('returns 409 when scannedAt is after endedAt', async ({ guard, checkpoints, session }) => {
    await postPatrolEnd(guard, session, '10:10');

    const response = await postScan(guard, session, checkpoints[0], '10:10:01');

    expect(response.status).toBe(409);
    expect(response.body.message).toBe('This patrol had already ended');
  });

  test('stores and flags a delayed scan that is after endedAt', async ({
    guard,
    checkpoints,
    session,
  }) => {
    await postPatrolEnd(guard, session, '10:10');
    const scannedAt = getPatrolTime('10:15');

    const response = await guard.post(`/patrol-sessions/${session.id}/scans`, {
      qrValue: checkpoints[0].qrValue,
      scannedAt,
      isDelayed: true,
    });

    expect(response.body).toMatchObject({
      endedAt: getPatrolTime('10:10'),
      scans: [{ scannedAt }],
      flags: ['scan_after_end'],
    });
  });

  test('counts a scan that is concurrent with the end request', async ({
    guard,
    checkpoints,
    session,
  }) => {
    await Promise.all([
      postPatrolEnd(guard, session, '10:25'),
      ...checkpoints.map((checkpoint) => postScan(guard, session, checkpoint, '10:20')),
    ]);

    expect(await fetchSession(guard, session)).toMatchObject({ status: 'completed_on_time' });
  });
});

describe('the session status', () => {
  test.for([
    ['completed_on_time', '10:30:00'],
    ['completed_late', '10:30:01'],
  ])(
    'is %s when the last scan is at %s and the end at 12:00',
    async ([expectedStatus, time], { guard, checkpoints, session }) => {
      await scanCheckpoints(guard, session, checkpoints.slice(0, 2), '10:10');
      await postScan(guard, session, checkpoints[2], time);

      const response = await postPatrolEnd(guard, session, '12:00');

      expect(response.body.status).toBe(expectedStatus);
    }
  );

  test('ignores the order of scans and their due windows', async ({
    guard,
    checkpoints,
    session,
  }) => {
    await postScan(guard, session, checkpoints[2], '10:01');
    await postScan(guard, session, checkpoints[1], '10:02');
    await postScan(guard, session, checkpoints[0], '10:29');

    const response = await postPatrolEnd(guard, session, '10:29');

    expect(response.body.status).toBe('completed_on_time');
  });

  test('ignores a duplicate scan after the deadline', async ({ guard, checkpoints, session }) => {
    await scanCheckpoints(guard, session, checkpoints, '10:20');
    await getSuccessBody(postScan(guard, session, checkpoints[2], '10:45'));

    const response = await postPatrolEnd(guard, session, '10:46');

    expect(response.body.status).toBe('completed_on_time');
  });

  test('is incomplete for the scans A, A, B, and only the first A is stored', async ({
    guard,
    checkpoints,
    session,
  }) => {
    await postScan(guard, session, checkpoints[0], '10:01');
    await postScan(guard, session, checkpoints[0], '10:02');
    await postScan(guard, session, checkpoints[1], '10:03');

    const response = await postPatrolEnd(guard, session, '10:04');

    expect(response.body.status).toBe('incomplete');
    expect(response.body.scans).toEqual([
      { checkpointId: checkpoints[0].id, scannedAt: getPatrolTime('10:01') },
      { checkpointId: checkpoints[1].id, scannedAt: getPatrolTime('10:03') },
    ]);
  });
});

describe('POST /patrol-sessions/:id/end', () => {
  test.for(['10:05', '10:15'])(
    'returns an ended session unchanged for endedAt %s',
    async (time, { guard, session }) => {
      const endedSession = await getSuccessBody(postPatrolEnd(guard, session, '10:10'));

      const response = await postPatrolEnd(guard, session, time);

      expect(response.body).toEqual(endedSession);
    }
  );

  test('clamps an endedAt that precedes startedAt', async ({ guard, session }) => {
    const response = await postPatrolEnd(guard, session, '09:00');

    expect(response.body.endedAt).toBe(getPatrolTime('10:00'));
  });

  test.for([
    ['10:21', '10:21', 'Amir Rahman'],
    ['11:30', '11:00', 'Test supervisor'],
  ])(
    "with the guard's endedAt %s after a supervisor's 11:00 stores %s",
    async ([time, expectedTime, endedByName], { guard, supervisor, session }) => {
      await postPatrolEnd(supervisor, session, '11:00', 'No answer on the radio');

      const response = await postPatrolEnd(guard, session, time);

      expect(response.body).toMatchObject({ endedAt: getPatrolTime(expectedTime), endedByName });
    }
  );
});
