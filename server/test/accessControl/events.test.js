import { Webhook } from 'standardwebhooks';
import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import {
  finishJobs,
  getDeliveryStatus,
  getEventTypes,
  selectJobs,
  test,
} from '../support/linkedSiteTest.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import {
  buildWalkIn,
  createBooking,
  createCompletedVisit,
  createWalkIn,
} from '../support/visitFixtures.js';

test('returns not_configured and queues no job without accessControlRef', async ({ guard }) => {
  const visit = await createWalkIn(guard);

  expect(visit.accessControlStatus).toBe('not_configured');
  expect(await selectJobs(visit)).toEqual([]);
});

test('a walk-in sends visit.checked_in with the visit', async ({ guard, receiver }) => {
  const visit = await createWalkIn(guard);

  expect(visit.accessControlStatus).toBe('notified');
  expect(receiver.requests[0].event).toEqual({
    type: 'visit.checked_in',
    timestamp: visit.checkInAt,
    data: { ...visit, accessControlStatus: 'pending' },
  });
});

test('the signature passes Webhook.verify', async ({ supervisor, site, receiver }) => {
  const { secret } = await getSuccessBody(
    supervisor.get(`/sites/${site.id}/access-control/secret`)
  );
  await createWalkIn(supervisor, { hostName: 'Noemí Díaz' });
  const [{ body, headers }] = receiver.requests;

  const event = new Webhook(secret).verify(body, headers);

  expect(event.data.hostName).toBe('Noemí Díaz');
});

test('a booking sends its first event at check-in', async ({ guard, receiver }) => {
  const booking = await createBooking(guard);

  const response = await guard.post(`/visits/${booking.id}/check-in`);

  expect(response.body.accessControlStatus).toBe('notified');
  expect(getEventTypes(receiver)).toEqual(['visit.checked_in']);
});

test('a cancelled booking sends no event', async ({ guard, receiver }) => {
  const booking = await createBooking(guard);

  const response = await guard.post(`/visits/${booking.id}/cancel`);

  expect(response.body.accessControlStatus).toBe('not_configured');
  expect(receiver.requests).toEqual([]);
});

test('a check-out sends visit.checked_out with a new webhook-id', async ({ guard, receiver }) => {
  const visit = await createCompletedVisit(guard);

  expect(receiver.requests[1]).toMatchObject({
    headers: { 'webhook-id': `${visit.id}_checked_out` },
    event: { type: 'visit.checked_out', timestamp: visit.checkOutAt },
  });
});

test('an update keeps accessControlStatus and sends no event', async ({ guard, receiver }) => {
  const visit = await createWalkIn(guard);

  const response = await guard.patch(`/visits/${visit.id}`, { destination: 'Dock 2' });

  expect(response.body.accessControlStatus).toBe('notified');
  expect(receiver.requests).toHaveLength(1);
});

test('the visit is committed and pending during the first attempt', async ({ guard, receiver }) => {
  const booking = await createBooking(guard);
  let statusPromise;
  receiver.beforeResponse = () => (statusPromise = getDeliveryStatus(guard, booking));

  await guard.post(`/visits/${booking.id}/check-in`);

  expect(await statusPromise).toBe('pending');
});

test('no transaction is open during the first attempt', async ({ guard, receiver }) => {
  let queryPromise;
  receiver.beforeResponse = () =>
    (queryPromise = db.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND state = 'idle in transaction'`
    ));

  await createWalkIn(guard);

  expect((await queryPromise).rowCount).toBe(0);
});

test('does not follow a redirect', async ({ guard, receiver }) => {
  receiver.mode = 'redirect';

  await createWalkIn(guard);

  expect(receiver.requests.map(({ path }) => path)).toEqual(['/events']);
});

test.for(['ok', 'error'])(
  'a retried request sends no second event to a receiver in mode %s',
  async (mode, { guard, receiver }) => {
    receiver.mode = mode;
    const sendWalkIn = () => guard.post('/visits', buildWalkIn(guard)).set('Idempotency-Key', 'k');
    await sendWalkIn();

    const { body: visit } = await sendWalkIn();

    expect(receiver.requests).toHaveLength(1);
    expect(await selectJobs(visit)).toHaveLength(1);
  }
);

test('a request retried during delivery sends no second event', async ({ guard, receiver }) => {
  const sendWalkIn = () =>
    getSuccessBody(guard.post('/visits', buildWalkIn(guard)).set('Idempotency-Key', 'k'));
  let retryPromise;
  receiver.beforeResponse = () => (retryPromise ??= sendWalkIn());

  await sendWalkIn();
  await retryPromise;

  expect(receiver.requests).toHaveLength(1);
});

test('sends visit.checked_in when checkInAt is 59 minutes old', async ({ guard, receiver }) => {
  await createWalkIn(guard, { checkInAt: addMinutesToNow(-59) });

  expect(getEventTypes(receiver)).toEqual(['visit.checked_in']);
});

test('fails without a request when checkInAt is 60 minutes old', async ({ guard, receiver }) => {
  const visit = await createWalkIn(guard, { checkInAt: addMinutesToNow(-60) });

  expect(visit.accessControlStatus).toBe('failed');
  expect(receiver.requests).toEqual([]);
});

test('sends visit.checked_out when checkOutAt is over an hour old', async ({ guard, receiver }) => {
  const visit = await createWalkIn(guard, { checkInAt: addMinutesToNow(-300) });

  await guard.post(`/visits/${visit.id}/check-out`, { checkOutAt: addMinutesToNow(-200) });

  expect(getEventTypes(receiver)).toEqual(['visit.checked_out']);
});

test('a walk-in that was merged after its check-in gets a check-out', async ({
  guard,
  receiver,
}) => {
  const booking = await createBooking(guard);
  const walkIn = await createWalkIn(guard);
  await getSuccessBody(guard.post(`/visits/${booking.id}/check-in`, { mergesDuplicates: true }));

  await getSuccessBody(guard.post(`/visits/${booking.id}/check-out`));
  await finishJobs(booking);

  expect(receiver.requests.map(({ event }) => [event.type, event.data.id])).toEqual([
    ['visit.checked_in', walkIn.id],
    ['visit.checked_in', booking.id],
    ['visit.checked_out', booking.id],
    ['visit.checked_out', walkIn.id],
  ]);
});

test('a walk-in that was merged after a failed check-out gets its retry', async ({
  guard,
  receiver,
}) => {
  const booking = await createBooking(guard);
  const checkInAt = addMinutesToNow(-10);
  const walkIn = await createWalkIn(guard, { checkInAt });
  receiver.mode = 'error';
  await getSuccessBody(guard.post(`/visits/${walkIn.id}/check-out`));
  Object.assign(receiver, { mode: 'ok', requests: [] });

  await guard.post(`/visits/${booking.id}/check-in`, { checkInAt, mergesDuplicates: true });
  await finishJobs(booking);

  const eventIds = receiver.requests.map(({ headers }) => headers['webhook-id']);
  expect(eventIds).toContain(`${walkIn.id}_checked_out`);
});
