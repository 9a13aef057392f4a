import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { getPatrolTime, postPatrolEnd, scanCheckpoints, test } from '../support/patrolFixtures.js';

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
