import { expect } from 'vitest';

import { countSiteRows } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createVisitor, createWalkIn, listVisitorNames } from '../support/visitFixtures.js';

test.for([
  ['lund', ['Jonas Lund']],
  ['berg', []],
  ['ab12', ['Jonas Lund']],
])(
  'after a rename from Berg to Lund, a search for %s returns %j',
  async ([q, expectedNames], { guard }) => {
    const { visitorId } = await createWalkIn(guard, { vehicle: { plate: 'AB 12', type: 'car' } });

    await guard.patch(`/visitors/${visitorId}`, { fullName: 'Jonas Lund' });

    expect(await listVisitorNames(guard, { q })).toEqual(expectedNames);
  }
);

test("returns 400 for removing a walk-in visitor's last contact", async ({ guard }) => {
  const { visitorId } = await createWalkIn(guard);

  const response = await guard.patch(`/visitors/${visitorId}`, { phone: '' });

  expect(response).toMatchObject({ status: 400, body: { field: 'contact' } });
});

test('returns 409 for deleting a visitor who has a visit', async ({ guard }) => {
  const { visitorId } = await createWalkIn(guard);

  const response = await guard.delete(`/visitors/${visitorId}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'visitor_has_visits' } });
});

test('deletes a visitor who has no visits', async ({ guard, site }) => {
  const visitor = await createVisitor(guard, { fullName: 'Ana' });

  await guard.delete(`/visitors/${visitor.id}`);

  expect(await countSiteRows('visitors', site)).toBe(0);
});
