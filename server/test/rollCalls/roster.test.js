import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createShift, createTimeEntry } from '../support/timeEntryFixtures.js';
import { createBooking, createCompletedVisit, createWalkIn } from '../support/visitFixtures.js';

function getRoster(user, query) {
  return getSuccessBody(user.get('/roster', { siteId: user.siteIds[0], ...query }));
}

test('lists a visitor on site with their phone number and destination', async ({ guard }) => {
  const { id, visitorId } = await createWalkIn(guard);

  const { items } = await getRoster(guard);

  expect(items).toMatchObject([
    { id, personId: visitorId, kind: 'visitor', phone: '+60 12-555 0142', destination: 'Lobby' },
  ]);
});

test('lists another user who is clocked in', async ({ guard, supervisor }) => {
  await createTimeEntry(supervisor, 'in');

  const { items } = await getRoster(guard);

  expect(items).toMatchObject([
    { personId: supervisor.id, kind: 'staff', fullName: 'Test supervisor', phone: null },
  ]);
});

test('omits bookings, completed visits and ended shifts', async ({ guard }) => {
  await createBooking(guard);
  await createCompletedVisit(guard);
  await createShift(guard, '2026-03-01T01:00:00Z', '2026-03-01T09:00:00Z');

  expect(await getRoster(guard)).toEqual({ items: [], nextCursor: null });
});

test("omits another site's people", async ({ guard, otherSiteAdmin }) => {
  await createWalkIn(otherSiteAdmin);
  await createTimeEntry(otherSiteAdmin, 'in');

  expect(await getRoster(guard)).toEqual({ items: [], nextCursor: null });
});

test('paginates across visitors and staff', async ({ guard }) => {
  await createWalkIn(guard);
  await createTimeEntry(guard, 'in');
  await createWalkIn(guard);

  const firstPage = await getRoster(guard, { limit: 2 });
  const secondPage = await getRoster(guard, { cursor: firstPage.nextCursor });

  const kinds = [...firstPage.items, ...secondPage.items].map((entry) => entry.kind);
  expect(kinds.sort()).toEqual(['staff', 'visitor', 'visitor']);
});
