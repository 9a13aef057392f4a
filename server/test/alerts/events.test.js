import { expect } from 'vitest';

import { postAlertStep, raiseSos } from '../support/alertFixtures.js';
import { getSuccessBody } from '../support/fixtures.js';
import { finishJobs, getEventTypes, selectJobs, test } from '../support/linkedSiteTest.js';
import { createWalkIn } from '../support/visitFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

function chooseEvents(supervisor, accessControlEvents) {
  return getSuccessBody(
    supervisor.patch(`/sites/${supervisor.siteIds[0]}`, { accessControlEvents })
  );
}

test('sends no alert event to a link with the default events', async ({ guard, receiver }) => {
  await finishJobs(await raiseSos(guard));

  expect(receiver.requests).toEqual([]);
});

test('sends the chosen alert events', async ({ guard, supervisor, receiver }) => {
  await chooseEvents(supervisor, ['alert.raised', 'alert.resolved']);

  await finishJobs(await postAlertStep(supervisor, await raiseSos(guard), 'resolve'));

  expect(getEventTypes(receiver).sort()).toEqual(['alert.raised', 'alert.resolved']);
});

test('retries alert.raised with the same webhook-id', async ({ guard, supervisor, receiver }) => {
  await chooseEvents(supervisor, ['alert.raised']);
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

test('sends no visit event to a link with only alert events', async ({
  guard,
  supervisor,
  receiver,
}) => {
  await chooseEvents(supervisor, ['alert.raised']);

  const visit = await createWalkIn(guard);

  expect(visit.accessControlStatus).toBe('not_configured');
  expect(receiver.requests).toEqual([]);
});
