import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { getPatrolTime, postPatrolEnd, scanCheckpoints, test } from '../support/patrolFixtures.js';
import { addMinutesToNow } from '../support/time.js';

async function listCauses(supervisor) {
  const { items } = await getSuccessBody(supervisor.get('/review-items'));
  return items.flatMap((item) => item.causes);
}

test.for([
  ['10:05', 9, ['too_fast']],
  ['10:05', 10, []],
  ['10:40', 60, ['completed_late']],
])(
  'an open patrol that is fully scanned from %s at intervals of %i s has the causes %j',
  async ([time, intervalSeconds, expectedCauses], { guard, supervisor, session, checkpoints }) => {
    await scanCheckpoints(guard, session, checkpoints, time, intervalSeconds);

    expect(await listCauses(supervisor)).toEqual(expectedCauses);
  }
);

test.for([
  [3, 'completed_on_time', ['too_fast']],
  [2, 'incomplete', ['too_fast']],
  [1, 'incomplete', []],
])(
  'a patrol with %i scans 2 s apart ends as %s with the flags %j',
  async ([scanCount, status, flags], { guard, session, checkpoints }) => {
    await scanCheckpoints(guard, session, checkpoints.slice(0, scanCount), '10:05', 2);

    const { body } = await postPatrolEnd(guard, session, '10:20');

    expect(body).toMatchObject({ status, flags });
  }
);

test('one short interval does not set too_fast', async ({
  guard,
  supervisor,
  session,
  checkpoints,
}) => {
  await scanCheckpoints(guard, session, checkpoints.slice(0, 2), '10:05', 2);
  await scanCheckpoints(guard, session, checkpoints.slice(2), '10:10');

  expect(await listCauses(supervisor)).toEqual([]);
});

test("a supervisor's added scans do not set too_fast", async ({ guard, supervisor, session }) => {
  for (const { id: checkpointId } of session.checkpoints) {
    const body = { checkpointId, scannedAt: getPatrolTime('10:05'), reason: 'Camera broken' };
    await getSuccessBody(supervisor.post(`/patrol-sessions/${session.id}/add-scan`, body));
  }

  const { body } = await postPatrolEnd(guard, session, '10:20');

  expect(body.flags).toEqual([]);
});

describe('with the route version from before a QR value was replaced', () => {
  const replacementTest = test.extend('qrValues', async ({ supervisor, route }) => {
    const path = `/checkpoints/${route.checkpointIds[0]}`;
    const oldCheckpoint = await getSuccessBody(supervisor.get(path));
    const newCheckpoint = await getSuccessBody(supervisor.post(`${path}/regenerate-qr-value`));
    return { old: oldCheckpoint.qrValue, new: newCheckpoint.qrValue };
  });

  replacementTest.for([
    ['old', 1, ['replaced_label']],
    ['old', -1, []],
    ['new', 1, []],
  ])(
    'the %s value in a patrol that starts %i minutes after the replacement has the causes %j',
    async ([age, minuteCount, expectedCauses], { guard, supervisor, route, qrValues }) => {
      const { id } = await getSuccessBody(
        guard.post('/patrol-sessions', {
          routeId: route.id,
          routeVersionId: route.versionId,
          startedAt: addMinutesToNow(minuteCount),
        })
      );

      await getSuccessBody(guard.post(`/patrol-sessions/${id}/scans`, { qrValue: qrValues[age] }));

      expect(await listCauses(supervisor)).toEqual(expectedCauses);
    }
  );
});
