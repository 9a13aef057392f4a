import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { buildFeeCollection, createFeeCollection } from '../support/feeCollectionFixtures.js';
import { expectFeedToFollow } from '../support/feedAssertions.js';
import { getSuccessBody } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import {
  buildDelayedCheckIn,
  cancelBooking,
  createBooking,
  createCompletedVisit,
  createParkingRule,
  createWalkIn,
  eraseVisitor,
  listReviewCauses,
} from '../support/visitFixtures.js';

const WAIVER = { method: 'waived', waiverReason: 'Mr Berg is a guest of the director' };

function setFeeSetting(supervisor, guardsCollectFees) {
  return getSuccessBody(supervisor.patch(`/sites/${supervisor.siteIds[0]}`, { guardsCollectFees }));
}

/** `visit` is on site and owes MYR 60.00, at a site whose guards collect fees. */
const test = siteTest.extend('visit', async ({ guard, supervisor }) => {
  await setFeeSetting(supervisor, true);
  await createParkingRule(supervisor);
  return createWalkIn(guard, {
    vehicle: { plate: 'WXY 4821', type: 'car' },
    checkInAt: new Date(Date.now() - 130 * 60_000),
  });
});

function checkOutVisit(guard, visit) {
  return getSuccessBody(guard.post(`/visits/${visit.id}/check-out`, { isDelayed: true }));
}

async function collectAndCheckOut(guard, visit, fields) {
  const feeCollection = await createFeeCollection(guard, visit, fields);
  await checkOutVisit(guard, visit);
  return feeCollection;
}

function correctFee(supervisor, visit, fixedFeeMinor) {
  const correction = { fixedFeeMinor, reason: 'Agreed rate' };
  return getSuccessBody(supervisor.post(`/visits/${visit.id}/correct`, correction));
}

async function listReviewItems(supervisor) {
  return (await getSuccessBody(supervisor.get('/review-items'))).items;
}

async function listTotals(supervisor, range) {
  const query = { siteId: supervisor.siteIds[0], ...range };
  return (await getSuccessBody(supervisor.get('/collected-fee-totals', query))).items;
}

test('guardsCollectFees is false for a new site', async ({ guard, site }) => {
  expect((await guard.get(`/sites/${site.id}`)).body.guardsCollectFees).toBe(false);
});

test('a payment of the fee adds no review item', async ({ guard, supervisor, visit }) => {
  await collectAndCheckOut(guard, visit);

  expect(await listReviewItems(supervisor)).toEqual([]);
});

test('a waiver without a reason returns 400', async ({ guard, visit }) => {
  const body = buildFeeCollection(visit, { method: 'waived', waiverReason: ' ' });

  const response = await guard.post('/fee-collections', body);

  expect(response).toMatchObject({ status: 400, body: { field: 'waiverReason' } });
});

describe('a payment keeps its amount', () => {
  test('after the setting is turned off', async ({ guard, supervisor, visit }) => {
    await setFeeSetting(supervisor, false);

    await collectAndCheckOut(guard, visit);

    expect(await listTotals(supervisor)).toMatchObject([{ amountMinor: 6000 }]);
  });

  test.for([{ amountMinor: 4000 }, { amountMinor: 8000 }, { currency: 'SGD' }])(
    'and is reviewed when %o differs from the fee',
    async (fields, { guard, supervisor, visit }) => {
      const payment = await collectAndCheckOut(guard, visit, fields);

      expect(await listTotals(supervisor)).toMatchObject([fields]);
      expect(await listReviewCauses(supervisor, payment)).toEqual(['payment_mismatch']);
    }
  );

  test('and is reviewed after a second gate took the fee', async ({
    guard,
    otherGuard,
    supervisor,
    visit,
  }) => {
    await collectAndCheckOut(guard, visit);

    const payment = await collectAndCheckOut(otherGuard, visit, { method: 'card' });

    expect(await listTotals(supervisor)).toMatchObject([
      { guardId: guard.id, method: 'cash', amountMinor: 6000 },
      { guardId: otherGuard.id, method: 'card', amountMinor: 6000 },
    ]);
    expect(await listReviewCauses(supervisor, payment)).toEqual(['payment_mismatch']);
  });

  test('and is reviewed after a correction of the fee', async ({ guard, supervisor, visit }) => {
    const payment = await collectAndCheckOut(guard, visit);

    await correctFee(supervisor, visit, 1000);

    expect(await listTotals(supervisor)).toMatchObject([{ amountMinor: 6000 }]);
    expect(await listReviewCauses(supervisor, payment)).toEqual(['payment_mismatch']);
  });

  test('and is reviewed after its visit is deleted', async ({ guard, supervisor, visit }) => {
    const payment = await collectAndCheckOut(guard, visit);

    await supervisor.delete(`/visits/${visit.id}`).expect(204);

    expect(await listTotals(supervisor)).toMatchObject([{ amountMinor: 6000 }]);
    expect(await listReviewCauses(supervisor, payment)).toEqual(['visit_missing']);
  });

  test('and is reviewed when it arrives after that', async ({ guard, supervisor, visit }) => {
    await checkOutVisit(supervisor, visit);
    await supervisor.delete(`/visits/${visit.id}`).expect(204);

    const payment = await createFeeCollection(guard, visit);

    expect(payment).toMatchObject({ amountMinor: 6000, flags: ['visit_missing'] });
  });
});

test("another site's visit counts as missing", async ({ supervisor, site, otherSiteAdmin }) => {
  const visit = await createWalkIn(otherSiteAdmin);

  await createFeeCollection(supervisor, visit, { siteId: site.id });

  expect(await listReviewItems(supervisor)).toMatchObject([
    { title: 'Parking fee', causes: ['visit_missing'] },
  ]);
});

test('a payment on a cancelled booking belongs to the arrival', async ({ guard }) => {
  const booking = await cancelBooking(guard, await createBooking(guard));
  const arrival = await getSuccessBody(
    guard.post('/visits/delayed-check-ins', buildDelayedCheckIn(booking, {}))
  );

  expect((await createFeeCollection(guard, booking)).visitId).toBe(arrival.id);
});

test('a payment on a merged walk-in belongs to the visit that remains', async ({
  guard,
  visit,
}) => {
  const id = randomUUID();
  await createWalkIn(guard, { id, mergesDuplicates: true });

  expect((await createFeeCollection(guard, { ...visit, id })).visitId).toBe(visit.id);
});

describe('a difference leaves the review list', () => {
  test('after a correction to the paid amount', async ({ guard, supervisor, visit }) => {
    await collectAndCheckOut(guard, visit, { amountMinor: 4000 });

    await correctFee(supervisor, visit, 4000);

    expect(await listReviewItems(supervisor)).toEqual([]);
  });

  test('after the second payment is deleted', async ({ guard, supervisor, visit }) => {
    await collectAndCheckOut(guard, visit);
    const { id } = await createFeeCollection(guard, visit);

    await supervisor.delete(`/fee-collections/${id}`, { reason: 'Refunded' }).expect(204);

    expect(await listReviewItems(supervisor)).toEqual([]);
  });
});

describe('fee_not_collected', () => {
  test('flags a check-out with a fee and no collection', async ({ guard, visit }) => {
    expect((await checkOutVisit(guard, visit)).flags).toEqual(['fee_not_collected']);
  });

  test('is not set while the setting is off', async ({ guard, supervisor, visit }) => {
    await setFeeSetting(supervisor, false);

    expect((await checkOutVisit(guard, visit)).flags).toEqual([]);
  });

  test('is not set without a fee', async ({ guard, supervisor }) => {
    await setFeeSetting(supervisor, true);

    expect((await createCompletedVisit(guard)).flags).toEqual([]);
  });

  test.for([
    [0, []],
    [500, ['fee_not_collected']],
  ])(
    'after a correction of the fee to %i leaves the flags %j',
    async ([fixedFeeMinor, expectedFlags], { guard, supervisor, visit }) => {
      await checkOutVisit(guard, visit);

      expect((await correctFee(supervisor, visit, fixedFeeMinor)).flags).toEqual(expectedFlags);
    }
  );

  test('is removed by a delayed payment', async ({ guard, otherGuard, supervisor, visit }) => {
    await checkOutVisit(otherGuard, visit);

    await createFeeCollection(guard, visit);

    expect(await listReviewItems(supervisor)).toEqual([]);
  });
});

test('the correction of a waiver returns 409', async ({ guard, supervisor, visit }) => {
  const { id } = await createFeeCollection(guard, visit, WAIVER);

  const response = await supervisor.post(`/fee-collections/${id}/correct`, {
    method: 'cash',
    reason: 'Wrong button',
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'fee_waived' } });
});

describe('erasure', () => {
  test("replaces a waiver's reason in the feed", async ({ guard, admin, site, visit }) => {
    const { id } = await collectAndCheckOut(guard, visit, WAIVER);

    const records = await expectFeedToFollow(site, () => eraseVisitor(admin, visit.visitorId));

    expect(records[`fee-collections/${id}`].waiverReason).toBe('Erased');
  });

  test("replaces a delayed waiver's reason", async ({ guard, admin, visit }) => {
    await eraseVisitor(admin, visit.visitorId);

    expect((await createFeeCollection(guard, visit, WAIVER)).waiverReason).toBe('Erased');
  });
});

describe('totals', () => {
  test('are separate for each method and currency', async ({ guard, supervisor, visit }) => {
    for (const fields of [{}, { amountMinor: 500 }, { currency: 'SGD' }, WAIVER]) {
      await createFeeCollection(guard, visit, fields);
    }

    expect(await listTotals(supervisor)).toMatchObject([
      { method: 'cash', currency: 'MYR', collectionCount: 2, amountMinor: 6500 },
      { method: 'cash', currency: 'SGD', collectionCount: 1, amountMinor: 6000 },
      { method: 'waived', currency: 'MYR', collectionCount: 1, amountMinor: 6000 },
    ]);
  });

  test("end at the site's midnight", async ({ guard, supervisor, visit }) => {
    await createFeeCollection(guard, visit, { collectedAt: '2026-03-01T23:59:59+08:00' });
    await createFeeCollection(guard, visit, { collectedAt: '2026-03-02T00:00:00+08:00' });

    const totals = await listTotals(supervisor, { from: '2026-03-01', to: '2026-03-01' });

    expect(totals).toMatchObject([{ collectionCount: 1 }]);
  });
});
