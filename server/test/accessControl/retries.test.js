import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import {
  finishJobs,
  getDeliveryStatus,
  getEventTypes,
  makeJobsDue,
  selectJobs,
  test,
} from '../support/linkedSiteTest.js';
import { db } from '../support/testServer.js';
import { createCompletedVisit, createWalkIn } from '../support/visitFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

/** Calls `createVisit` in receiver mode "error", then resets `mode` and `requests`. */
async function createUndeliveredVisit(receiver, createVisit) {
  receiver.mode = 'error';
  const visit = await createVisit();
  Object.assign(receiver, { mode: 'ok', requests: [] });
  return visit;
}

test('queues a job with only IDs and a delay of 15 s', async ({ guard, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createWalkIn(guard));

  expect(await selectJobs(visit)).toEqual([
    {
      data: { visitId: visit.id, eventId: `${visit.id}_checked_in` },
      state: 'created',
      delaySeconds: 15,
    },
  ]);
});

test.for(['reset', 'hang', 'redirect', 'error'])(
  'retries with the same webhook-id after a failure in receiver mode %s',
  async (mode, { guard, receiver }) => {
    receiver.mode = mode;
    const visit = await createWalkIn(guard);
    expect(visit).toMatchObject({ status: 'on_site', accessControlStatus: 'failed' });

    receiver.mode = 'ok';
    await finishJobs(visit);

    const eventIds = receiver.requests.map(({ headers }) => headers['webhook-id']);
    expect(eventIds).toEqual([`${visit.id}_checked_in`, `${visit.id}_checked_in`]);
    expect(await getDeliveryStatus(guard, visit)).toBe('notified');
  }
);

test('makes a third attempt after the first retry fails', async ({ guard, receiver }) => {
  receiver.mode = 'error';
  const visit = await createWalkIn(guard);
  await makeJobsDue(visit);
  await waitUntil(async () => (await selectJobs(visit))[0].state === 'retry');

  receiver.mode = 'ok';
  await finishJobs(visit);

  expect(receiver.requests).toHaveLength(3);
});

test('does not resend a delivered event', async ({ guard, receiver }) => {
  const visit = await createWalkIn(guard);

  await finishJobs(visit);

  expect(receiver.requests).toHaveLength(1);
});

test('does not retry visit.checked_in after check-out', async ({ guard, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createCompletedVisit(guard));

  await finishJobs(visit);

  expect(getEventTypes(receiver)).toEqual(['visit.checked_out']);
});

test('does not retry visit.checked_in when checkInAt is an hour old', async ({
  guard,
  receiver,
}) => {
  const visit = await createUndeliveredVisit(receiver, () => createWalkIn(guard));
  await db.query(`UPDATE visits SET check_in_at = now() - interval '1 hour' WHERE id = $1`, [
    visit.id,
  ]);

  await finishJobs(visit);

  expect(receiver.requests).toEqual([]);
});

test('stops retrying an hour after the first attempt', async ({ guard, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createCompletedVisit(guard));
  await db.query(
    `UPDATE pgboss.job SET created_on = now() - interval '1 hour' WHERE data->>'visitId' = $1`,
    [visit.id]
  );

  await finishJobs(visit);

  expect(receiver.requests).toEqual([]);
  expect(await getDeliveryStatus(guard, visit)).toBe('failed');
});

test('stops retrying when accessControlRef is null', async ({ supervisor, site, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createWalkIn(supervisor));
  await getSuccessBody(supervisor.patch(`/sites/${site.id}`, { accessControlRef: null }));

  await finishJobs(visit);

  expect(receiver.requests).toEqual([]);
});

test('stops retrying when the visit is deleted', async ({ supervisor, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createCompletedVisit(supervisor));
  await getSuccessBody(supervisor.delete(`/visits/${visit.id}`));

  await finishJobs(visit);

  expect(receiver.requests).toEqual([]);
});

test("a retried check-in does not overwrite a check-out's failure", async ({ guard, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createWalkIn(guard));
  receiver.beforeResponse = () => {
    Object.assign(receiver, { mode: 'error', beforeResponse: null });
    return guard.post(`/visits/${visit.id}/check-out`);
  };

  await makeJobsDue(visit);
  await waitUntil(async () =>
    (await selectJobs(visit)).every(({ data }) => data.eventId.endsWith('checked_out'))
  );

  expect(await getDeliveryStatus(guard, visit)).toBe('failed');
});
