import { expect } from 'vitest';

import { test } from './support/siteTest.js';
import { buildWalkIn, createBooking } from './support/visitFixtures.js';

test.for(['/visits', '/visitors', '/parking-rules'])(
  'GET %s returns 403 for another site',
  async (path, { guard, otherSite }) => {
    const response = await guard.get(path, { siteId: otherSite.id });

    expect(response.status).toBe(403);
  }
);

test('POST /visits returns 403 for another site', async ({ guard, otherSite }) => {
  const response = await guard.post('/visits', buildWalkIn(guard, { siteId: otherSite.id }));

  expect(response.status).toBe(403);
});

test.for([
  ['get', ''],
  ['patch', ''],
  ['delete', ''],
  ['post', '/check-in'],
  ['post', '/check-out'],
  ['post', '/cancel'],
])(
  "%s /visits/:id%s returns 404 for another site's visit",
  async ([method, suffix], { guard, otherSiteAdmin }) => {
    const booking = await createBooking(otherSiteAdmin);

    const response = await guard[method](`/visits/${booking.id}${suffix}`);

    expect(response.status).toBe(404);
  }
);

test("a visit cannot refer to another site's visitor", async ({ guard, otherSiteAdmin }) => {
  const { visitorId } = await createBooking(otherSiteAdmin);

  const response = await guard.post(
    '/visits',
    buildWalkIn(guard, { visitor: undefined, visitorId })
  );

  expect(response.status).toBe(404);
});

test("a visit cannot overwrite another site's visitor", async ({ guard, otherSiteAdmin }) => {
  const { visitorId } = await createBooking(otherSiteAdmin);
  const visitor = { id: visitorId, fullName: 'Overwritten', phone: '555' };

  const response = await guard.post('/visits', buildWalkIn(guard, { visitor }));

  expect(response.status).toBe(404);
});
