import { expect } from 'vitest';

import { alertEventJob } from '../../src/alerts/alertEvents.js';
import { createLogger } from '../../src/logger.js';
import { postAlertStep, raiseSos } from '../support/alertFixtures.js';
import { getSuccessBody } from '../support/fixtures.js';
import { finishJobs, getEventTypes, selectJobs, test } from '../support/linkedSiteTest.js';
import { listReviewItems } from '../support/reviewFixtures.js';
import { db } from '../support/testServer.js';
import { createWalkIn } from '../support/visitFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

function subscribeToEvents(supervisor, accessControlEvents) {
  return getSuccessBody(
    supervisor.patch(`/sites/${supervisor.siteIds[0]}`, { accessControlEvents })
  );
}

/** Runs one failing attempt of an SOS's event for each of `retryCounts`. Returns the review items. */
async function failAlertEvent(supervisor, receiver, retryCounts) {
  const data = { alertId: (await raiseSos(supervisor)).id, eventName: 'raised' };
  await subscribeToEvents(supervisor, ['alert.raised']);
  receiver.mode = 'error';
  const config = { accessControlAllowLoopback: true };
  for (const retryCount of retryCounts) {
    await alertEventJob.runJob(
      { config, db, logger: createLogger('silent') },
      { data, retryCount }
    );
  }
  return listReviewItems(supervisor);
}

test('sends no alert event to a link with the default events', async ({ guard, receiver }) => {
  await finishJobs(await raiseSos(guard));

  expect(receiver.requests).toEqual([]);
});

test('sends the subscribed alert events', async ({ guard, supervisor, receiver }) => {
  await subscribeToEvents(supervisor, ['alert.raised', 'alert.resolved']);

  await finishJobs(await postAlertStep(supervisor, await raiseSos(guard), 'resolve'));

  expect(getEventTypes(receiver).sort()).toEqual(['alert.raised', 'alert.resolved']);
});

test('retries alert.raised with the same webhook-id', async ({ guard, supervisor, receiver }) => {
  await subscribeToEvents(supervisor, ['alert.raised']);
  receiver.mode = 'error';
  const sos = await raiseSos(guard);
  await waitUntil(async () => (await selectJobs(sos))[0].state === 'retry');

  receiver.mode = 'ok';
  await finishJobs(sos);

  const expectedRequest = {
    headers: { 'webhook-id': `${sos.id}_raised` },
    event: { type: 'alert.raised', timestamp: sos.raisedAt, data: sos },
  };
  expect(receiver.requests).toMatchObject([expectedRequest, expectedRequest]);
});

test('lists the link for review after three failed attempts', async ({ supervisor, receiver }) => {
  const reviewItems = await failAlertEvent(supervisor, receiver, [0, 1, 2]);

  expect(reviewItems).toMatchObject([{ recordType: 'access_link', causes: ['link_down'] }]);
});

test("does not count an event's later attempts", async ({ supervisor, receiver }) => {
  expect(await failAlertEvent(supervisor, receiver, [3, 4, 5])).toEqual([]);
});

test('sends no visit event to a link with only alert events', async ({
  guard,
  supervisor,
  receiver,
}) => {
  await subscribeToEvents(supervisor, ['alert.raised']);

  const visit = await createWalkIn(guard);

  expect(visit.accessControlStatus).toBe('not_configured');
  expect(receiver.requests).toEqual([]);
});
