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

/** Creates a visit while the receiver fails, then leaves the receiver working and empty. */
async function createUndeliveredVisit(receiver, createVisit) {
  receiver.mode = 'error';
  const visit = await createVisit();
  Object.assign(receiver, { mode: 'ok', requests: [] });
  return visit;
}

test('the job holds only IDs and starts after 15 s', async ({ guard, receiver }) => {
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
  'a receiver that recovers from mode %s gets the event with the same ID',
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

test('a failed retry is retried again', async ({ guard, receiver }) => {
  receiver.mode = 'error';
  const visit = await createWalkIn(guard);
  await makeJobsDue(visit);
  await waitUntil(async () => (await selectJobs(visit))[0].state === 'retry');

  receiver.mode = 'ok';
  await finishJobs(visit);

  expect(receiver.requests).toHaveLength(3);
});

test('a delivered event is not sent again', async ({ guard, receiver }) => {
  const visit = await createWalkIn(guard);

  await finishJobs(visit);

  expect(receiver.requests).toHaveLength(1);
});

test('a check-in is not retried once the visitor has left', async ({ guard, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createCompletedVisit(guard));

  await finishJobs(visit);

  expect(getEventTypes(receiver)).toEqual(['visit.checked_out']);
});

test('a check-in is not retried once it is an hour old', async ({ guard, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createWalkIn(guard));
  await db.query(`UPDATE visits SET check_in_at = now() - interval '1 hour' WHERE id = $1`, [
    visit.id,
  ]);

  await finishJobs(visit);

  expect(receiver.requests).toEqual([]);
});

test('retries end an hour after the first attempt', async ({ guard, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createCompletedVisit(guard));
  await db.query(
    `UPDATE pgboss.job SET created_on = now() - interval '1 hour' WHERE data->>'visitId' = $1`,
    [visit.id]
  );

  await finishJobs(visit);

  expect(receiver.requests).toEqual([]);
  expect(await getDeliveryStatus(guard, visit)).toBe('failed');
});

test('retries end when the link is removed', async ({ supervisor, site, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createWalkIn(supervisor));
  await getSuccessBody(supervisor.patch(`/sites/${site.id}`, { accessControlRef: null }));

  await finishJobs(visit);

  expect(receiver.requests).toEqual([]);
});

test('retries end when the visit is deleted', async ({ supervisor, receiver }) => {
  const visit = await createUndeliveredVisit(receiver, () => createCompletedVisit(supervisor));
  await getSuccessBody(supervisor.delete(`/visits/${visit.id}`));

  await finishJobs(visit);

  expect(receiver.requests).toEqual([]);
});

test("a check-in's late success does not hide a failed check-out", async ({ guard, receiver }) => {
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
