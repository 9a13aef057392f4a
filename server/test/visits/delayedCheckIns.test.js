import { describe, expect } from 'vitest';

import { expectFeedToFollow } from '../support/feedAssertions.js';
import { countSiteRows, getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import {
  buildDelayedCheckIn,
  cancelBooking,
  createBooking,
  createWalkIn,
  eraseVisitor,
  listReviewCauses,
} from '../support/visitFixtures.js';

const CAR = { plate: 'WW 77', type: 'car', colour: null };
const NOW_MS = Date.now();

function getPastTimestamp(minuteCount) {
  return new Date(NOW_MS - minuteCount * 60_000).toISOString();
}

function postCheckIn(user, booking, minuteCount) {
  return getSuccessBody(
    user.post(`/visits/${booking.id}/check-in`, { checkInAt: getPastTimestamp(minuteCount) })
  );
}

function postDelayedCheckIn(user, booking, minuteCount, fields) {
  const body = buildDelayedCheckIn(booking, {
    checkInAt: getPastTimestamp(minuteCount),
    ...fields,
  });
  return getSuccessBody(user.post('/visits/delayed-check-ins', body));
}

function postCheckOut(user, visit, minuteCount, fields) {
  return getSuccessBody(
    user.post(`/visits/${visit.id}/check-out`, {
      checkOutAt: getPastTimestamp(minuteCount),
      ...fields,
    })
  );
}

async function listStays(user) {
  const { items } = await getSuccessBody(user.get('/visits', { siteId: user.siteIds[0] }));
  return items.reverse().map(({ checkInAt, checkOutAt }) => [checkInAt, checkOutAt]);
}

describe('a delayed check-in of a cancelled booking', () => {
  test("creates a visit with the device's time and the booking's current details", async ({
    guard,
  }) => {
    const booking = await createBooking(guard, { visitor: { fullName: 'Kofi Mensah' } });
    await getSuccessBody(guard.patch(`/visits/${booking.id}`, { destination: 'Level 9' }));
    await cancelBooking(guard, booking);

    const visit = await postDelayedCheckIn(guard, booking, 30);

    expect(visit).toMatchObject({
      status: 'on_site',
      bookingId: booking.id,
      visitorId: booking.visitorId,
      destination: 'Level 9',
      checkInAt: getPastTimestamp(30),
    });
  });

  test('is named by the booking', async ({ guard }) => {
    const booking = await cancelBooking(guard, await createBooking(guard));

    const visit = await postDelayedCheckIn(guard, booking, 30);

    const response = await guard.get(`/visits/${booking.id}`);
    expect(response.body).toMatchObject({ status: 'cancelled', arrivalVisitId: visit.id });
  });

  test('is on the review list', async ({ guard, supervisor }) => {
    const booking = await cancelBooking(guard, await createBooking(guard));

    const visit = await postDelayedCheckIn(guard, booking, 30);

    expect(await listReviewCauses(supervisor, visit)).toEqual(['booking_cancelled']);
  });

  test('from two gates creates one visit', async ({ guard, otherGuard, site }) => {
    const booking = await cancelBooking(guard, await createBooking(guard));

    await Promise.all([
      postDelayedCheckIn(guard, booking, 30),
      postDelayedCheckIn(otherGuard, booking, 29),
    ]);

    expect(await countSiteRows('visits', site)).toBe(2);
  });

  test.for([
    ['10 minutes later', 20, 2],
    ['two days earlier', 2 * 24 * 60, 3],
  ])(
    "counts the visitor's walk-in from %s as the same stay only within 12 hours",
    async ([, minuteCount, visitCount], { guard, site }) => {
      const booking = await cancelBooking(guard, await createBooking(guard));
      const { visitorId } = booking;
      const checkInAt = getPastTimestamp(minuteCount);
      await createWalkIn(guard, { visitor: undefined, visitorId, checkInAt });

      await postDelayedCheckIn(guard, booking, 30);

      expect(await countSiteRows('visits', site)).toBe(visitCount);
    }
  );

  test("does not replace a colleague's value with one that the guard left as it was", async ({
    guard,
  }) => {
    const booking = await createBooking(guard);
    await getSuccessBody(guard.patch(`/visits/${booking.id}`, { vehicle: CAR }));
    await cancelBooking(guard, booking);

    const visit = await postDelayedCheckIn(guard, booking, 30, { vehicle: null });

    expect(visit.vehicle).toEqual(CAR);
  });

  test('keeps an erased visitor erased', async ({ guard, admin }) => {
    const booking = await cancelBooking(guard, await createBooking(guard));
    await eraseVisitor(admin, booking.visitorId);

    const visit = await postDelayedCheckIn(guard, booking, 30, { vehicle: CAR });

    expect(visit).toMatchObject({
      visitor: { fullName: 'Erased visitor' },
      vehicle: { plate: 'ERASED' },
    });
  });
});

test('a delayed check-in restores a deleted booking and visitor from the request', async ({
  guard,
}) => {
  const booking = await createBooking(guard);
  await getSuccessBody(guard.delete(`/visits/${booking.id}`));
  await getSuccessBody(guard.delete(`/visitors/${booking.visitorId}`));

  const visit = await postDelayedCheckIn(guard, booking, 30);

  expect(visit).toMatchObject({
    status: 'on_site',
    hostName: 'Priya Nair',
    visitor: { fullName: 'Jonas Berg' },
    flags: ['booking_deleted'],
  });
});

describe('after another gate has checked the booking in', () => {
  const bookingTest = test.extend('booking', async ({ otherGuard }) =>
    postCheckIn(otherGuard, await createBooking(otherGuard), 120)
  );

  bookingTest('a delayed check-in adds its plate to that visit', async ({ guard, booking }) => {
    const visit = await postDelayedCheckIn(guard, booking, 118, { vehicle: CAR });

    expect(visit).toMatchObject({ id: booking.id, checkInAt: booking.checkInAt, vehicle: CAR });
  });

  describe('a delayed check-in with a second plate', () => {
    const plateTest = bookingTest.extend('visit', async ({ guard, booking }) => {
      await postDelayedCheckIn(guard, booking, 119, { vehicle: CAR });
      return postDelayedCheckIn(guard, booking, 118, { vehicle: { ...CAR, plate: 'WW 78' } });
    });

    plateTest('keeps the first plate, and is flagged', ({ visit }) => {
      expect(visit).toMatchObject({ vehicle: CAR, flags: ['check_in_mismatch'] });
    });

    plateTest('has that plate in the audit log', async ({ supervisor, visit }) => {
      const response = await supervisor.get('/audit-entries', { siteId: visit.siteId });

      expect(response.body.items[0].newValues.observedDetails.vehicle.plate).toBe('WW 78');
    });
  });

  bookingTest(
    'a delayed check-in from before the check-out adds no visit',
    async ({ guard, booking }) => {
      await postCheckOut(guard, booking, 60);

      await postDelayedCheckIn(guard, booking, 118);

      expect(await listStays(guard)).toEqual([[getPastTimestamp(120), getPastTimestamp(60)]]);
    }
  );

  bookingTest(
    'a delayed check-in from after the check-out is a new visit',
    async ({ guard, booking }) => {
      await postCheckOut(guard, booking, 60);

      await postDelayedCheckIn(guard, booking, 30);

      expect(await listStays(guard)).toEqual([
        [getPastTimestamp(120), getPastTimestamp(60)],
        [getPastTimestamp(30), null],
      ]);
    }
  );

  bookingTest(
    'a check-out from before a merged check-in leaves the later stay open',
    async ({ guard, booking }) => {
      await postDelayedCheckIn(guard, booking, 30);

      await postCheckOut(guard, booking, 60);

      expect(await listStays(guard)).toEqual([
        [getPastTimestamp(120), getPastTimestamp(60)],
        [getPastTimestamp(30), null],
      ]);
    }
  );

  bookingTest(
    'a check-out dated before every check-in leaves the later stay open',
    async ({ guard, booking }) => {
      await postDelayedCheckIn(guard, booking, 30);

      await postCheckOut(guard, booking, 600);

      expect(await listStays(guard)).toEqual([
        [getPastTimestamp(120), getPastTimestamp(120)],
        [getPastTimestamp(30), null],
      ]);
    }
  );

  bookingTest('a whole earlier stay leaves the later one open', async ({ guard, booking }) => {
    await postDelayedCheckIn(guard, booking, 240);

    await postCheckOut(guard, booking, 180);

    expect(await listStays(guard)).toEqual([
      [getPastTimestamp(240), getPastTimestamp(180)],
      [getPastTimestamp(120), null],
    ]);
  });

  bookingTest(
    'the change feed follows a split into two stays',
    async ({ guard, booking, site }) => {
      await postDelayedCheckIn(guard, booking, 30);

      await expectFeedToFollow(site, () => postCheckOut(guard, booking, 60));
    }
  );

  bookingTest('a delayed check-out ends the later stay', async ({ guard, booking }) => {
    await postCheckOut(guard, booking, 60);
    const laterVisit = await postDelayedCheckIn(guard, booking, 30);

    const visit = await postCheckOut(guard, booking, 10, { isDelayed: true });

    expect(visit).toMatchObject({ id: laterVisit.id, checkOutAt: getPastTimestamp(10) });
  });

  bookingTest(
    'a check-out that arrives before its check-in ends the later stay',
    async ({ guard, otherGuard, booking }) => {
      await postCheckOut(guard, booking, 60);
      await postCheckOut(otherGuard, booking, 10, { isDelayed: true });

      const visit = await postDelayedCheckIn(guard, booking, 30);

      expect(visit).toMatchObject({
        checkInAt: getPastTimestamp(30),
        checkOutAt: getPastTimestamp(10),
        checkOutBy: otherGuard.id,
      });
    }
  );

  bookingTest.for([
    [58, []],
    [10, ['check_out_mismatch']],
  ])(
    'a second check-out from %i minutes ago keeps the first time, with flags %j',
    async ([minuteCount, flags], { guard, booking }) => {
      await postCheckOut(guard, booking, 60);

      const visit = await postCheckOut(guard, booking, minuteCount, { isDelayed: true });

      expect(visit).toMatchObject({ checkOutAt: getPastTimestamp(60), flags });
    }
  );
});
