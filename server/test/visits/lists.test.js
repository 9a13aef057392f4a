import { describe, expect } from 'vitest';

import { test } from '../support/siteTest.js';
import { addMinutesToNow } from '../support/time.js';
import {
  buildVisitor,
  createBooking,
  createCompletedVisit,
  createWalkIn,
  listVisitorNames,
} from '../support/visitFixtures.js';

async function createVisitsAt(createVisit, user, checkInTimesByName) {
  for (const [name, checkInAt] of Object.entries(checkInTimesByName)) {
    await createVisit(user, { visitor: buildVisitor(name), checkInAt });
  }
}

describe('GET /visits', () => {
  const CHECK_IN_TIMES = {
    Second: '2026-03-01T09:00:00Z',
    First: '2026-03-01T08:00:00Z',
    Third: '2026-03-01T10:00:00Z',
  };

  test('paginates on-site visits by ascending checkInAt', async ({ guard }) => {
    await createVisitsAt(createWalkIn, guard, CHECK_IN_TIMES);

    const names = await listVisitorNames(guard, { status: 'on_site', limit: 2 });

    expect(names).toEqual(['First', 'Second', 'Third']);
  });

  test('paginates completed visits by descending checkInAt', async ({ guard }) => {
    await createVisitsAt(createCompletedVisit, guard, CHECK_IN_TIMES);

    const names = await listVisitorNames(guard, { status: 'completed', limit: 2 });

    expect(names).toEqual(['Third', 'Second', 'First']);
  });

  describe('in departure order', () => {
    async function createStays(guard) {
      const stays = [
        ['Long stay', '2026-02-10T04:00:00Z', '2026-03-01T06:00:00Z'],
        ['Earlier', '2026-02-27T04:00:00Z', '2026-02-27T05:00:00Z'],
        ['Short stay', '2026-03-01T04:00:00Z', '2026-03-01T05:00:00Z'],
        ['Later', '2026-03-03T04:00:00Z', '2026-03-03T05:00:00Z'],
      ];
      for (const [name, checkInAt, checkOutAt] of stays) {
        const { id } = await createWalkIn(guard, { visitor: buildVisitor(name), checkInAt });
        await guard.post(`/visits/${id}/check-out`, { checkOutAt });
      }
    }

    test('paginates by descending checkOutAt', async ({ guard }) => {
      await createStays(guard);

      const names = await listVisitorNames(guard, { order: 'departure', limit: 2 });

      expect(names).toEqual(['Later', 'Long stay', 'Short stay', 'Earlier']);
    });

    test('includes a stay that began before the range', async ({ guard }) => {
      await createStays(guard);

      const query = { order: 'departure', from: '2026-03-01', to: '2026-03-01' };

      expect(await listVisitorNames(guard, query)).toEqual(['Long stay', 'Short stay']);
    });
  });

  test('paginates bookings by descending scheduledAt in newest order', async ({ guard }) => {
    for (const [name, scheduledAt] of Object.entries(CHECK_IN_TIMES)) {
      await createBooking(guard, { visitor: buildVisitor(name), scheduledAt });
    }

    const names = await listVisitorNames(guard, { status: 'expected', order: 'newest', limit: 2 });

    expect(names).toEqual(['Third', 'Second', 'First']);
  });

  test("interprets from and to as dates in the site's timezone", async ({ guard }) => {
    await createVisitsAt(createWalkIn, guard, {
      Before: '2026-02-28T23:59:59+08:00',
      Start: '2026-03-01T00:00:00+08:00',
      End: '2026-03-01T23:59:59+08:00',
      After: '2026-03-02T00:00:00+08:00',
    });

    const names = await listVisitorNames(guard, { from: '2026-03-01', to: '2026-03-01' });

    expect(names).toEqual(['End', 'Start']);
  });

  test('returns 304 when If-None-Match equals the ETag', async ({ guard, site }) => {
    const { headers } = await guard.get('/visits', { siteId: site.id });

    const response = await guard
      .get('/visits', { siteId: site.id })
      .set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  test.for([
    ['limit', { limit: 501 }],
    ['cursor', { cursor: 'invalid' }],
    ['q', { q: 'a' }],
    ['to', { from: '2026-03-02', to: '2026-03-01' }],
  ])('returns 400 for an invalid %s', async ([field, query], { guard, site }) => {
    const response = await guard.get('/visits', { siteId: site.id, ...query });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });
});

describe.for([
  ['an open visit', createWalkIn],
  ['a completed visit', createCompletedVisit],
])('a search for %s', ([, createVisit]) => {
  const VISIT_FIELDS = {
    visitor: buildVisitor('Noemí Díaz 王小明'),
    bookingCode: 'K7M2QD',
    vehicle: { plate: 'WXY 4821', type: 'car' },
  };

  test.for(['diaz', 'NOEMI DIAZ', 'az', 'z.', 'wxy4821', 'xy-48', 'k7m2qd', '小明', '王小明'])(
    'matches %s',
    async (q, { guard }) => {
      await createVisit(guard, VISIT_FIELDS);

      expect(await listVisitorNames(guard, { q })).toEqual(['Noemí Díaz 王小明']);
    }
  );

  test.for(['%%', 'd_az', '--', 'qdwxy', 'berg', 'moemi diaz 王小明'])(
    'does not match %s',
    async (q, { guard }) => {
      await createVisit(guard, VISIT_FIELDS);

      expect(await listVisitorNames(guard, { q })).toEqual([]);
    }
  );
});

test.for([1, 50])(
  'sorts search results as on site, expected, then completed when limit is %i',
  async (limit, { guard }) => {
    await createVisitsAt(createCompletedVisit, guard, {
      'Lee older': addMinutesToNow(-540),
      'Lee newer': addMinutesToNow(-120),
    });
    await createBooking(guard, {
      visitor: buildVisitor('Lee distant'),
      scheduledAt: addMinutesToNow(-300),
    });
    await createBooking(guard, {
      visitor: buildVisitor('Lee near'),
      scheduledAt: addMinutesToNow(60),
    });
    await createVisitsAt(createWalkIn, guard, { 'Lee on site': addMinutesToNow(-1800) });

    const names = await listVisitorNames(guard, { q: 'lee', limit });

    expect(names).toEqual(['Lee on site', 'Lee near', 'Lee distant', 'Lee newer', 'Lee older']);
  }
);

describe('a search of several years of history', () => {
  const CHECK_IN_TIMES = {
    'Lee 1999': '1999-12-31T09:00:00Z',
    'Lee February': '2026-02-10T09:00:00Z',
    'Berg April': '2026-04-01T09:00:00Z',
    'Lee June, 09:00': '2026-06-01T09:00:00Z',
    'Lee June, 10:00': '2026-06-01T10:00:00Z',
  };

  test.for([1, 3, 50])('paginates newest first when limit is %i', async (limit, { guard }) => {
    await createVisitsAt(createCompletedVisit, guard, CHECK_IN_TIMES);

    const names = await listVisitorNames(guard, { q: 'lee', limit });

    expect(names).toEqual(['Lee June, 10:00', 'Lee June, 09:00', 'Lee February', 'Lee 1999']);
  });

  test('filters the results by from and to', async ({ guard }) => {
    await createVisitsAt(createCompletedVisit, guard, CHECK_IN_TIMES);

    const names = await listVisitorNames(guard, { q: 'lee', from: '2026-02-10', to: '2026-05-31' });

    expect(names).toEqual(['Lee February']);
  });
});
