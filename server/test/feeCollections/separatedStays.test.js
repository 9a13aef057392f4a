import { expect } from 'vitest';

import { createFeeCollection } from '../support/feeCollectionFixtures.js';
import { expectFeedToFollow } from '../support/feedAssertions.js';
import { test } from '../support/siteTest.js';
import { addMinutesToNow } from '../support/time.js';
import {
  buildGateFields,
  checkOutVisit,
  createParkingRule,
  createWalkIn,
  listVisits,
} from '../support/visitFixtures.js';

// One person stays twice, and owes MYR 60.00 each time. The server receives the earlier check-in
// last, and merges it with the later one.
const EARLIER_START_MINUTES = -400;
const LATER_START_MINUTES = -140;
const STAY_MINUTES = 130;

test.beforeEach(async ({ supervisor, site }) => {
  await supervisor.patch(`/sites/${site.id}`, { guardsCollectFees: true }).expect(200);
  await createParkingRule(supervisor);
});

/** Returns the ID that the gate's device has for the stay, and the requests that end it. */
async function startStay(guard, startMinutes) {
  const fields = buildGateFields(startMinutes, { vehicle: { plate: 'WXY 4821', type: 'car' } });
  const { siteId } = await createWalkIn(guard, fields);
  const visit = { id: fields.id, siteId };
  const endMinutes = startMinutes + STAY_MINUTES;
  const collectedAt = addMinutesToNow(endMinutes);
  return {
    id: visit.id,
    collectFee: () => createFeeCollection(guard, visit, { collectedAt }),
    sendCheckOut: () => checkOutVisit(guard, visit, endMinutes),
  };
}

test('a payment without a check-out leaves the visitor on site once', async ({
  guard,
  otherGuard,
}) => {
  const laterStay = await startStay(guard, LATER_START_MINUTES);
  const earlierStay = await startStay(otherGuard, EARLIER_START_MINUTES);

  await earlierStay.collectFee();

  expect(await listVisits(guard)).toMatchObject([{ id: laterStay.id, status: 'on_site' }]);
});

test("the earlier stay's check-out moves its payment to that stay", async ({
  guard,
  otherGuard,
  site,
}) => {
  await startStay(guard, LATER_START_MINUTES);
  const earlierStay = await startStay(otherGuard, EARLIER_START_MINUTES);
  const { id } = await earlierStay.collectFee();

  await expectFeedToFollow(site, earlierStay.sendCheckOut);

  const response = await guard.get(`/fee-collections/${id}`);
  expect(response.body).toMatchObject({ visitId: earlierStay.id, flags: [] });
});

test('two paid stays leave nothing to review', async ({ guard, supervisor }) => {
  for (const startMinutes of [LATER_START_MINUTES, EARLIER_START_MINUTES]) {
    const stay = await startStay(guard, startMinutes);
    await stay.collectFee();
    await stay.sendCheckOut();
  }

  expect((await supervisor.get('/review-items')).body.items).toEqual([]);
});

test("the earlier stay's payment does not settle the later stay's fee", async ({
  guard,
  otherGuard,
}) => {
  const laterStay = await startStay(guard, LATER_START_MINUTES);
  await laterStay.sendCheckOut();
  const earlierStay = await startStay(otherGuard, EARLIER_START_MINUTES);

  await earlierStay.collectFee();
  await earlierStay.sendCheckOut();

  expect((await guard.get(`/visits/${laterStay.id}`)).body.flags).toEqual(['fee_not_collected']);
});
