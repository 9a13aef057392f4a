import { describe, expect } from 'vitest';

import { expectFeedToFollow } from '../support/feedAssertions.js';
import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { addMinutesToNow } from '../support/time.js';
import {
  buildDelayedCheckIn,
  buildGateFields,
  cancelBooking,
  checkOutVisit,
  createBooking,
  createParkingRule,
  createWalkIn,
  listVisits,
} from '../support/visitFixtures.js';

const VEHICLE = { plate: 'WXY 4821', type: 'van', colour: null };

test("a booking's check-in takes over that person's walk-in", async ({
  guard,
  otherGuard,
  site,
}) => {
  const booking = await createBooking(guard);
  const walkIn = await createWalkIn(otherGuard, buildGateFields(-5));

  await expectFeedToFollow(site, () =>
    getSuccessBody(guard.post(`/visits/${booking.id}/check-in`, { mergesDuplicates: true }))
  );

  expect(await listVisits(guard)).toMatchObject([{ id: booking.id, aliasIds: [walkIn.id] }]);
});

test("a check-in without mergesDuplicates takes over its visitor's walk-in", async ({ guard }) => {
  const { id, visitorId } = await createBooking(guard);
  await createWalkIn(guard, { visitorId, visitor: undefined, mergesDuplicates: undefined });

  await getSuccessBody(guard.post(`/visits/${id}/check-in`));

  expect(await listVisits(guard)).toMatchObject([{ id, status: 'on_site' }]);
});

test('a check-in 13 hours after a walk-in without a check-out is flagged', async ({ guard }) => {
  const { id } = await createBooking(guard);
  await createWalkIn(guard, buildGateFields(-780));

  const response = await guard.post(`/visits/${id}/check-in`, { mergesDuplicates: true });

  expect(response.body).toMatchObject({ aliasIds: [], flags: ['possible_duplicate'] });
});

test("a cancelled booking's delayed check-in takes over that person's walk-in", async ({
  guard,
  otherGuard,
}) => {
  const booking = await cancelBooking(guard, await createBooking(guard));
  const walkIn = await createWalkIn(otherGuard, buildGateFields(-5));

  await guard.post(
    '/visits/delayed-check-ins',
    buildDelayedCheckIn(booking, { mergesDuplicates: true })
  );

  expect(await listVisits(guard, { status: 'on_site' })).toMatchObject([{ aliasIds: [walkIn.id] }]);
});

describe("a booking's check-in that arrives after that person's walk-in has ended", () => {
  async function checkInAfterWalkIn({ guard, otherGuard, site }, minuteOffset) {
    const booking = await createBooking(guard);
    const fields = buildGateFields(-60, { vehicle: VEHICLE });
    const walkIn = await checkOutVisit(otherGuard, await createWalkIn(otherGuard, fields), -5);
    const checkIn = { checkInAt: addMinutesToNow(minuteOffset), mergesDuplicates: true };
    await expectFeedToFollow(site, () =>
      getSuccessBody(guard.post(`/visits/${booking.id}/check-in`, checkIn))
    );
    return { booking, walkIn, checkIn };
  }

  test("takes over the walk-in's times and fee", async ({
    guard,
    otherGuard,
    supervisor,
    site,
  }) => {
    await createParkingRule(supervisor, { vehicleType: 'van' });

    const { booking, walkIn } = await checkInAfterWalkIn({ guard, otherGuard, site }, -58);

    const { id, checkInAt, checkOutAt } = walkIn;
    expect(await listVisits(guard)).toMatchObject([
      { id: booking.id, aliasIds: [id], checkInAt, checkOutAt, parkingFeeMinor: 2000 },
    ]);
  });

  test('is a separate stay if it ended before the walk-in', async ({ guard, otherGuard, site }) => {
    const { booking, walkIn, checkIn } = await checkInAfterWalkIn(
      { guard, otherGuard, site },
      -180
    );

    await checkOutVisit(guard, booking, -120);

    expect(await listVisits(guard, { status: 'completed' })).toMatchObject([
      { checkInAt: walkIn.checkInAt },
      { checkInAt: checkIn.checkInAt, checkInBy: guard.id },
    ]);
  });
});

test('does not merge two booked visitors with the same name and phone', async ({ guard }) => {
  const bookings = [await createBooking(guard), await createBooking(guard)];

  for (const { id } of bookings)
    await guard.post(`/visits/${id}/check-in`, { mergesDuplicates: true });

  const visits = await listVisits(guard, { status: 'on_site' });
  expect(new Set(visits.map((visit) => visit.visitorId)).size).toBe(2);
});
