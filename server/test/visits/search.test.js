import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import {
  buildVisitor,
  createBooking,
  createCompletedVisit,
  createWalkIn,
  listVisitorNames,
} from '../support/visitFixtures.js';

const visitor = { fullName: 'Noemí María Díaz', company: 'Lotus Audit', phone: '+44 20 7946 0958' };
const DETAIL_QUERIES = ['audit lotus', 'nair', 'diaz priya', '020 7946 0958'];

test.for(['Noemi Diaz', 'Díaz, Noemí', 'd noemi', ...DETAIL_QUERIES])(
  'finds a booking by %j',
  async (q, { guard }) => {
    await createBooking(guard, { visitor });

    expect(await listVisitorNames(guard, { q })).toEqual(['Noemí María Díaz']);
  }
);

test.for(['Noemi Diaz', 'Díaz, Noemí', 'd noemi', 'A123BC', 'А123ВС', 'diaz ١٢٣'])(
  'finds a completed visit by %j',
  async (q, { guard }) => {
    await createCompletedVisit(guard, { visitor, vehicle: { plate: 'А123ВС77', type: 'car' } });

    expect(await listVisitorNames(guard, { q })).toEqual(['Noemí María Díaz']);
  }
);

test.for(['Noemi Ruiz', ...DETAIL_QUERIES])(
  'does not find a completed visit by %j',
  async (q, { guard }) => {
    await createCompletedVisit(guard, { visitor });

    expect(await listVisitorNames(guard, { q })).toEqual([]);
  }
);

test.for([1, 2, 10])('lists name matches first, with %i a page', async (limit, { guard }) => {
  await createWalkIn(guard, { visitor: buildVisitor('Guest on site') });
  await createBooking(guard, { visitor: buildVisitor('Guest expected') });
  await createCompletedVisit(guard, { visitor: buildVisitor('Priya completed') });
  await createBooking(guard, { visitor: buildVisitor('Priya expected') });

  expect(await listVisitorNames(guard, { q: 'priya', limit })).toEqual([
    'Priya expected',
    'Priya completed',
    'Guest on site',
    'Guest expected',
  ]);
});

test("finds a booking by its visitor's edited company", async ({ guard }) => {
  const { visitorId } = await createBooking(guard, { visitor });

  await getSuccessBody(guard.patch(`/visitors/${visitorId}`, { company: 'Nordfrakt' }));

  expect(await listVisitorNames(guard, { q: 'nordfrakt' })).toEqual(['Noemí María Díaz']);
});
