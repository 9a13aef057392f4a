import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { expectFeedToFollow } from '../support/feedAssertions.js';
import { getSuccessBody } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import {
  buildVisitor,
  createBooking,
  createCompletedVisit,
  createWalkIn,
  eraseVisitor,
  listReviewCauses,
  listVisitorNames,
} from '../support/visitFixtures.js';
import { createWatchlistEntry } from '../support/watchlistFixtures.js';

const test = siteTest
  .extend('completedVisit', ({ guard }) =>
    createCompletedVisit(guard, { visitor: buildVisitor('Peter Novak') })
  )
  .extend('booking', ({ guard, completedVisit }) =>
    createBooking(guard, {
      visitor: completedVisit.visitor,
      vehicle: { plate: 'PN 4410', type: 'car' },
    })
  );

function replaceVisitor(user, { id }, visitorFields) {
  const visitor = { fullName: 'Sandra Weiss', ...visitorFields };
  return user.patch(`/visits/${id}`, { visitorId: randomUUID(), visitor, vehicle: null });
}

function renameVisitor(user, { id }, fullName) {
  return getSuccessBody(user.patch(`/visits/${id}`, { visitor: { fullName } }));
}

describe('an edit with a new visitorId', () => {
  test('leaves the earlier visitor their other visits', async ({ guard, site, booking }) => {
    await expectFeedToFollow(site, () => getSuccessBody(replaceVisitor(guard, booking)));

    expect(await listVisitorNames(guard)).toEqual(['Sandra Weiss', 'Peter Novak']);
  });

  test('makes the visit match the new name', async ({ guard, booking }) => {
    await replaceVisitor(guard, booking);

    expect(await listVisitorNames(guard, { q: 'weiss' })).toEqual(['Sandra Weiss']);
  });

  test('requires a contact for a walk-in', async ({ guard }) => {
    const response = await replaceVisitor(guard, await createWalkIn(guard));

    expect(response).toMatchObject({ status: 400, body: { code: 'contact_required' } });
  });

  test('screens the new visitor of a visit on site', async ({ guard, supervisor }) => {
    await createWatchlistEntry(supervisor, { fullName: 'Sandra Weiss' });

    const response = await replaceVisitor(guard, await createWalkIn(guard), { phone: '555 0177' });

    expect(response.body.watchlistMatch).toMatchObject({ isFlagged: true });
  });

  test('flags the check-in of a gate that saw the earlier visitor', async ({ guard, booking }) => {
    await replaceVisitor(guard, booking);

    const response = await guard.post(`/visits/${booking.id}/check-in`, {
      expectedValues: { visitorId: booking.visitorId },
    });

    expect(response.body.flags).toEqual(['visitor_replaced']);
  });

  test("does not keep the earlier visitor's values from erasure", async ({
    admin,
    site,
    booking,
  }) => {
    await replaceVisitor(admin, booking);

    await eraseVisitor(admin, booking.visitorId);

    const auditLog = await getSuccessBody(admin.get('/audit-entries', { siteId: site.id }));
    expect(JSON.stringify(auditLog)).not.toMatch(/Novak|PN 4410/);
  });

  test("keeps the earlier visitor's watchlist entry out of the new one's erasure", async ({
    admin,
    booking,
  }) => {
    await createWatchlistEntry(admin, { fullName: 'Peter Novak', plate: 'PN 4410' });
    const { visitorId } = await getSuccessBody(replaceVisitor(admin, booking));

    const response = await admin.get(`/visitors/${visitorId}/erasure-preview`);

    expect(response.body.watchlistEntries).toEqual([]);
  });
});

describe("a guard's change of a name with completed visits", () => {
  test.for([
    [['Sandra Weiss'], ['visitor_renamed']],
    [['Peter Weiss', 'Sandra Weiss'], ['visitor_renamed']],
    [['Petr Novák'], []],
  ])(
    'to %j has the review causes %j',
    async ([names, expectedCauses], { guard, supervisor, booking, completedVisit }) => {
      for (const name of names) await renameVisitor(guard, booking, name);

      expect(await listReviewCauses(supervisor, completedVisit)).toEqual(expectedCauses);
    }
  );

  test('is reviewed when it is an edit of the visitor', async ({
    guard,
    supervisor,
    completedVisit,
  }) => {
    await guard.patch(`/visitors/${completedVisit.visitorId}`, { fullName: 'Sandra Weiss' });

    expect(await listReviewCauses(supervisor, completedVisit)).toEqual(['visitor_renamed']);
  });

  test('is listed again after the review of an earlier one', async ({
    guard,
    supervisor,
    booking,
    completedVisit,
  }) => {
    await renameVisitor(guard, booking, 'Sandra Weiss');
    const review = { recordType: 'visit', causes: ['visitor_renamed'] };
    await getSuccessBody(supervisor.post(`/review-items/${completedVisit.id}/review`, review));

    await renameVisitor(guard, booking, 'Kofi Mensah');

    expect(await listReviewCauses(supervisor, completedVisit)).toEqual(['visitor_renamed']);
  });
});

test("a supervisor's change of a name is not reviewed", async ({
  supervisor,
  booking,
  completedVisit,
}) => {
  await renameVisitor(supervisor, booking, 'Sandra Weiss');

  expect(await listReviewCauses(supervisor, completedVisit)).toEqual([]);
});
