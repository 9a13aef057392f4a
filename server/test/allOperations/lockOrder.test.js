import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { sendRequestsDuringRowLock } from '../support/rowLocks.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import {
  buildVisitor,
  buildWalkIn,
  createVisitor,
  createWalkIn,
  postBookingFile,
} from '../support/visitFixtures.js';
import { createDenial, createWatchlistEntry } from '../support/watchlistFixtures.js';

test("a visitor update and that visitor's check-out do not deadlock", async ({ guard }) => {
  const { id, visitorId } = await createWalkIn(guard);

  const statuses = await sendRequestsDuringRowLock('visitors', visitorId, [
    guard.patch(`/visitors/${visitorId}`, { fullName: 'Jonas Lund' }),
    guard.post(`/visits/${id}/check-out`),
  ]);

  expect(statuses).toEqual([200, 200]);
});

test('an import and a roll call with shared visitors do not deadlock', async ({ guard, site }) => {
  const ids = [randomUUID(), randomUUID(), randomUUID()].sort();
  const people = ids.map((id, index) => ({
    id,
    kind: 'visitor',
    ...buildVisitor(`Guest ${index}`),
  }));
  for (const [index, person] of people.entries()) {
    await createVisitor(guard, person);
    // The order of last use is the reverse of both the ID order and the insertion order.
    await db.query(
      `UPDATE visitors SET last_used_at = now() - $2 * interval '1 day' WHERE id = $1`,
      [person.id, index]
    );
  }
  const rows = people.map(
    ({ fullName, phone }) => `${fullName},${phone},Priya,Audit,Lobby,2026-03-04,09:30`
  );
  const csvText = ['Name,Phone,Host,Purpose,Destination,Date,Time', ...rows].join('\n');

  const statuses = await sendRequestsDuringRowLock('visitors', ids[1], [
    postBookingFile(guard, csvText),
    guard.post('/roll-calls', { siteId: site.id, people }),
  ]);

  expect(statuses).toEqual([200, 201]);
});

test('two erasures that match one watchlist entry do not deadlock', async ({ admin }) => {
  const entry = await createWatchlistEntry(admin);
  const matches = [await createDenial(admin, entry), await createDenial(admin, entry)];

  const statuses = await sendRequestsDuringRowLock(
    'watchlist_entries',
    entry.id,
    matches.map(({ visitorId }) =>
      admin.post(`/visitors/${visitorId}/erase`, { watchlistEntryIds: [entry.id] })
    )
  );

  expect(statuses).toEqual([200, 200]);
});

test('a member update and a site deletion do not deadlock', async ({ admin, guard, site }) => {
  const statuses = await sendRequestsDuringRowLock('users', guard.id, [
    admin.patch(`/users/${guard.id}`, { displayName: 'Amir bin Rahman' }),
    admin.delete(`/sites/${site.id}`),
  ]);

  expect(statuses).toEqual([200, 204]);
});

test('a walk-in and a site deletion do not deadlock', async ({ admin, guard, site }) => {
  const { id, fullName, phone } = await createVisitor(guard, buildVisitor('Jonas Berg'));

  const statuses = await sendRequestsDuringRowLock('visitors', id, [
    guard.post('/visits', buildWalkIn(guard, { visitor: { id, fullName, phone } })),
    admin.delete(`/sites/${site.id}`),
  ]);

  expect(statuses).toEqual([201, 409]);
});
