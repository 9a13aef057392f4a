import { describe, expect } from 'vitest';

import { countSiteRows, getSuccessBody } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import { buildVisitor, createBooking, eraseVisitor } from '../support/visitFixtures.js';
import {
  buildDenial,
  buildNameHit,
  createDenial,
  createWatchlistEntry,
} from '../support/watchlistFixtures.js';

const test = siteTest.extend('entry', ({ supervisor }) => createWatchlistEntry(supervisor));

const visitor = buildVisitor('noemi diaz');

describe('an entry denial', () => {
  test('stores a walk-in as a visitor without a visit', async ({ guard, site, entry }) => {
    const match = await createDenial(guard, entry);

    const response = await guard.get(`/visitors/${match.visitorId}`);

    expect(match).toMatchObject({ outcome: 'turned_away', visitId: null });
    expect(response.body.fullName).toBe('noemi diaz');
    expect(await countSiteRows('visits', site)).toBe(0);
  });

  test("sets the booking's watchlistMatch and keeps its status", async ({ guard, entry }) => {
    const booking = await createBooking(guard, { visitor });
    await createDenial(guard, entry, { visitor: booking.visitor, visitId: booking.id });

    const response = await guard.get(`/visits/${booking.id}`);

    expect(response.body).toMatchObject({
      status: 'expected',
      watchlistMatch: { outcome: 'turned_away' },
    });
  });

  test('is recorded when its booking no longer exists', async ({ guard, entry }) => {
    const booking = await createBooking(guard, { visitor });
    await getSuccessBody(guard.delete(`/visits/${booking.id}`));

    const match = await createDenial(guard, entry, {
      visitor: booking.visitor,
      visitId: booking.id,
    });

    expect(match).toMatchObject({ visitorId: booking.visitorId, visitId: null });
  });

  test('stores no personal value of an erased visitor', async ({ guard, admin, entry }) => {
    const booking = await createBooking(guard, { visitor });
    await eraseVisitor(admin, booking.visitorId);

    const match = await createDenial(guard, entry, {
      visitor: booking.visitor,
      plate: 'WXY 4821',
      hits: [{ ...buildNameHit(entry), matchedFields: ['plate'] }],
    });

    expect(match).toMatchObject({ visitorName: 'Erased visitor', plate: null, entryReasons: [] });
  });

  test("returns 404 for another site's visitor", async ({ guard, otherSiteAdmin, entry }) => {
    const booking = await createBooking(otherSiteAdmin);

    const response = await guard.post(
      '/watchlist-matches',
      buildDenial(entry, { visitor: booking.visitor })
    );

    expect(response.status).toBe(404);
  });
});
