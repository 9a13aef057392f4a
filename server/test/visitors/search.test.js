import { describe, expect } from 'vitest';

import { RECENT_VISITOR_COUNT } from '../../src/visitors/searchQuery.js';
import { countSiteRows, getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import {
  createBooking,
  createCompletedVisit,
  createVisitor,
  createWalkIn,
} from '../support/visitFixtures.js';

const VISITORS = [
  { fullName: 'Noemí Díaz', phone: '+60 12-555 0142' },
  { fullName: 'Tan Wei Ming', phone: '019-777 3310' },
  { fullName: "Siobhán O'Brien" },
  { fullName: 'Дмитрий Орлов' },
  { fullName: '王小明' },
  { fullName: 'محمد الأحمد' },
];

const SEARCH_CASES = [
  ['no', ['Noemí Díaz']],
  ['DI', ['Noemí Díaz']],
  ['diaz, noemi', ['Noemí Díaz']],
  ['noemi d', ['Noemí Díaz']],
  ['weiming', ['Tan Wei Ming']],
  ['obrien', ["Siobhán O'Brien"]],
  ['ор', ['Дмитрий Орлов']],
  ['小明', ['王小明']],
  ['مح', ['محمد الأحمد']],
  ['0142', ['Noemí Díaz']],
  ['012 555 0142', ['Noemí Díaz']],
  ['+60197773310', ['Tan Wei Ming']],
  ['az', []],
  ['n', []],
  ['noemi tan', []],
  ['%_', []],
];

async function createVisitors(user, visitors) {
  for (const visitor of visitors) await createVisitor(user, visitor);
}

function listVisitors(user, query) {
  return getSuccessBody(user.get('/visitors', { siteId: user.siteIds[0], ...query }));
}

async function searchNames(user, q) {
  const { items } = await listVisitors(user, { q });
  return items.map((visitor) => visitor.fullName);
}

describe('search', () => {
  test.for(SEARCH_CASES)('%s returns %j', async ([q, expectedNames], { guard }) => {
    await createVisitors(guard, VISITORS);

    expect(await searchNames(guard, q)).toEqual(expectedNames);
  });

  test('finds a visitor beyond the latest RECENT_VISITOR_COUNT', async ({ guard, site }) => {
    await createVisitors(guard, [{ fullName: 'Noemí Díaz' }]);
    await db.query(
      `INSERT INTO visitors (id, site_id, full_name, search_text)
       SELECT gen_random_uuid(), $1, 'Ana', ' ana #' FROM generate_series(1, $2)`,
      [site.id, RECENT_VISITOR_COUNT]
    );

    expect(await searchNames(guard, 'no')).toEqual(['Noemí Díaz']);
  });

  test("omits another site's visitors", async ({ guard, otherSiteAdmin }) => {
    await createVisitors(otherSiteAdmin, [{ fullName: 'Noemí Díaz' }]);

    expect(await searchNames(guard, 'no')).toEqual([]);
  });

  test('finds a renamed visitor by the new name', async ({ guard }) => {
    const { visitorId } = await createWalkIn(guard);

    await guard.patch(`/visitors/${visitorId}`, { fullName: 'Jonas Lund' });

    expect(await searchNames(guard, 'lu')).toEqual(['Jonas Lund']);
  });

  test('sorts the visitor with the newest visit first', async ({ guard }) => {
    const { visitor } = await createCompletedVisit(guard);
    await createVisitors(guard, [{ fullName: 'Joy Tan' }]);

    await createWalkIn(guard, { visitor });

    expect(await searchNames(guard, 'jo')).toEqual(['Jonas Berg', 'Joy Tan']);
  });

  test('returns the next page for nextCursor', async ({ guard }) => {
    await createVisitors(guard, [{ fullName: 'Ana' }, { fullName: 'Anil' }, { fullName: 'Anya' }]);
    const { nextCursor } = await listVisitors(guard, { q: 'an', limit: 2 });

    const page = await listVisitors(guard, { q: 'an', limit: 2, cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ fullName: 'Ana' }], nextCursor: null });
  });

  test('accepts a name and a query of 200 characters', async ({ guard }) => {
    const fullName = '王明'.repeat(100);
    await createVisitors(guard, [{ fullName }]);

    expect(await searchNames(guard, fullName)).toEqual([fullName]);
  });
});

describe('lastVisit', () => {
  test('is the latest check-in, not a later booking', async ({ guard }) => {
    const vehicle = { plate: 'WXY 4821', type: 'van', colour: null };
    const { visitor } = await createCompletedVisit(guard, { checkInAt: '2026-03-01T08:00:00Z' });
    await createWalkIn(guard, { visitor, vehicle, checkInAt: '2026-03-02T08:00:00Z' });
    await createBooking(guard, { visitor, hostName: 'Omar Haddad' });

    const { items } = await listVisitors(guard);

    expect(items.map((item) => item.lastVisit)).toEqual([
      {
        checkInAt: '2026-03-02T08:00:00.000Z',
        hostName: 'Priya Nair',
        purpose: 'Delivery',
        destination: 'Lobby',
        vehicle,
      },
    ]);
  });

  test('is null before the first check-in', async ({ guard }) => {
    const { visitorId } = await createBooking(guard);

    const response = await guard.get(`/visitors/${visitorId}`);

    expect(response.body.lastVisit).toBeNull();
  });
});

test('two walk-ins with the same name and no visitor ID create two visitors', async ({
  guard,
  site,
}) => {
  await createWalkIn(guard);

  await createWalkIn(guard);

  expect(await countSiteRows('visitors', site)).toBe(2);
});
