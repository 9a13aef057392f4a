import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import {
  finishJobs,
  getDeliveryStatus,
  makeJobsDue,
  selectJobs,
  test,
} from '../support/linkedSiteTest.js';
import { buildVisitor, createWalkIn } from '../support/visitFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

function checkInVisitor(user) {
  return createWalkIn(user, { visitor: buildVisitor(randomUUID()) });
}

/** Returns the last visit, and leaves `receiver` in mode "ok". */
async function failCheckIns(receiver, user, visitCount) {
  receiver.mode = 'error';
  let visit;
  for (let index = 0; index < visitCount; index += 1) visit = await checkInVisitor(user);
  receiver.mode = 'ok';
  return visit;
}

async function listReviewItems(supervisor) {
  return (await getSuccessBody(supervisor.get('/review-items'))).items;
}

function sendTestEvent(supervisor) {
  return getSuccessBody(supervisor.post(`/sites/${supervisor.siteIds[0]}/access-control/test`));
}

test('a check-in awaits the link after two failures', async ({ guard, receiver }) => {
  await failCheckIns(receiver, guard, 2);

  expect(await checkInVisitor(guard)).toMatchObject({ accessControlStatus: 'notified' });
});

test('after three failures, a job delivers the event instead of the request', async ({
  guard,
  receiver,
}) => {
  await failCheckIns(receiver, guard, 3);

  const visit = await checkInVisitor(guard);

  expect(visit.accessControlStatus).toBe('failed');
  await waitUntil(async () => (await getDeliveryStatus(guard, visit)) === 'notified');
});

test('a check-in awaits the link again after a delivered retry', async ({ guard, receiver }) => {
  await finishJobs(await failCheckIns(receiver, guard, 3));

  expect(await checkInVisitor(guard)).toMatchObject({ accessControlStatus: 'notified' });
});

test('a check-in awaits the link again after its URL is changed', async ({
  site,
  supervisor,
  receiver,
}) => {
  await failCheckIns(receiver, supervisor, 3);

  const accessControlRef = `${receiver.url}?version=2`;
  await getSuccessBody(supervisor.patch(`/sites/${site.id}`, { accessControlRef }));

  expect(await checkInVisitor(supervisor)).toMatchObject({ accessControlStatus: 'notified' });
});

test('a link that is down is the only review item', async ({ supervisor, receiver }) => {
  receiver.mode = 'error';

  await Promise.all(Array.from({ length: 6 }, () => checkInVisitor(supervisor)));
  await checkInVisitor(supervisor);

  expect(await listReviewItems(supervisor)).toMatchObject([
    { recordType: 'access_link', title: 'Access system is down', causes: ['link_down'] },
  ]);
});

test('the review item stays after the outage', async ({ supervisor, receiver }) => {
  await failCheckIns(receiver, supervisor, 3);

  await sendTestEvent(supervisor);

  expect(await listReviewItems(supervisor)).toMatchObject([{ title: 'Access system was down' }]);
});

test('a reviewed link is listed again in its next outage', async ({ supervisor, receiver }) => {
  await failCheckIns(receiver, supervisor, 3);
  const [{ id }] = await listReviewItems(supervisor);
  await getSuccessBody(supervisor.post('/review-items/review', { cause: 'link_down', ids: [id] }));
  await sendTestEvent(supervisor);
  expect(await listReviewItems(supervisor)).toEqual([]);

  await failCheckIns(receiver, supervisor, 3);

  expect(await listReviewItems(supervisor)).toMatchObject([{ id }]);
});

test("another site's retry finishes during a hanging attempt", async ({
  guard,
  otherSite,
  otherSiteAdmin,
  receiver,
}) => {
  await getSuccessBody(
    otherSiteAdmin.patch(`/sites/${otherSite.id}`, { accessControlRef: receiver.url })
  );
  const hangingVisit = await failCheckIns(receiver, guard, 1);
  const otherSiteVisit = await failCheckIns(receiver, otherSiteAdmin, 1);
  receiver.mode = 'hang';
  await makeJobsDue(hangingVisit);
  await waitUntil(() => receiver.requests.length === 3);
  receiver.mode = 'ok';

  await finishJobs(otherSiteVisit);

  expect(await selectJobs(hangingVisit)).toMatchObject([{ state: 'active' }]);
});
