import { expect } from 'vitest';

import { RECENT_VISIT_COUNT } from '../../src/visitSuggestions/queries.js';
import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import { createBooking, createWalkIn } from '../support/visitFixtures.js';

function getSuggestions(user) {
  return getSuccessBody(user.get('/visit-suggestions', { siteId: user.siteIds[0] }));
}

test('orders each field by frequency', async ({ guard }) => {
  await createWalkIn(guard, { hostName: 'Lena Fischer', purpose: 'Audit', destination: 'Dock 2' });
  await createWalkIn(guard);
  await createWalkIn(guard);

  expect(await getSuggestions(guard)).toEqual({
    hostNames: ['Priya Nair', 'Lena Fischer'],
    purposes: ['Delivery', 'Audit'],
    destinations: ['Lobby', 'Dock 2'],
  });
});

test('merges case variants into the most frequent spelling', async ({ guard }) => {
  for (const destination of ['lobby', 'Lobby', 'Lobby']) await createWalkIn(guard, { destination });

  expect((await getSuggestions(guard)).destinations).toEqual(['Lobby']);
});

test("omits another site's values", async ({ guard, otherSiteAdmin }) => {
  await createWalkIn(otherSiteAdmin);

  expect(await getSuggestions(guard)).toEqual({ hostNames: [], purposes: [], destinations: [] });
});

test('omits future bookings', async ({ guard }) => {
  await createBooking(guard, { scheduledAt: '2999-01-01T09:00:00Z' });

  expect((await getSuggestions(guard)).hostNames).toEqual([]);
});

test('counts only the latest RECENT_VISIT_COUNT visits', async ({ guard, site }) => {
  const { visitorId } = await createWalkIn(guard, { checkInAt: '2026-03-01T08:00:00Z' });
  await db.query(
    `INSERT INTO visits
       (id, site_id, visitor_id, host_name, purpose, destination, status, scheduled_at, search_text)
     SELECT gen_random_uuid(), $1, $2, 'Omar Haddad', 'Audit', 'Roof', 'expected', '2026-03-05', ''
     FROM generate_series(1, $3)`,
    [site.id, visitorId, RECENT_VISIT_COUNT]
  );

  expect((await getSuggestions(guard)).hostNames).toEqual(['Omar Haddad']);
});
