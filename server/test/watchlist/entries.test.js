import { expect } from 'vitest';

import { selectAuditEntries } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { buildWatchlistEntry, createWatchlistEntry } from '../support/watchlistFixtures.js';

test("lists only the site's entries", async ({ supervisor, otherSiteAdmin, guard, site }) => {
  const entry = await createWatchlistEntry(supervisor);
  await createWatchlistEntry(otherSiteAdmin);

  const response = await guard.get('/watchlist-entries', { siteId: site.id });

  expect(response.body.items).toEqual([entry]);
});

test('returns the next page for nextCursor', async ({ supervisor, site }) => {
  await Promise.all(['AB 1', 'AB 2'].map((plate) => createWatchlistEntry(supervisor, { plate })));
  const query = { siteId: site.id, limit: 1 };
  const { body: firstPage } = await supervisor.get('/watchlist-entries', query);

  const { body: secondPage } = await supervisor.get('/watchlist-entries', {
    ...query,
    cursor: firstPage.nextCursor,
  });

  const plates = [...firstPage.items, ...secondPage.items].map((entry) => entry.plate);
  expect(plates.sort()).toEqual(['AB 1', 'AB 2']);
});

test('returns 403 when a guard creates an entry', async ({ guard }) => {
  const response = await guard.post('/watchlist-entries', buildWatchlistEntry(guard));

  expect(response.status).toBe(403);
});

test('accepts an entry with only a plate, and normalizes it', async ({ supervisor }) => {
  const entry = await createWatchlistEntry(supervisor, { fullName: '', plate: ' mü-ab 12 ' });

  expect(entry).toMatchObject({ fullName: null, plate: 'MÜ-AB 12' });
});

test.for([
  ['fullName', ' '],
  ['fullName', '???'],
  ['phone', 'none'],
  ['email', 'noemi'],
  ['plate', '!'],
  ['reason', ' '],
  ['expiresAt', 'tomorrow'],
])('returns 400 for %s "%s"', async ([field, value], { supervisor }) => {
  const body = buildWatchlistEntry(supervisor, { [field]: value });

  const response = await supervisor.post('/watchlist-entries', body);

  expect(response).toMatchObject({ status: 400, body: { field } });
});

test('rejects an update that clears the last identifying field', async ({ supervisor }) => {
  const entry = await createWatchlistEntry(supervisor);

  const response = await supervisor.patch(`/watchlist-entries/${entry.id}`, { fullName: null });

  expect(response.body.message).toBe('Enter a name, phone number, email or plate');
});

test('stores a 200-character name that expands under normalization', async ({ supervisor }) => {
  const fullName = '\ufdfa'.repeat(200);

  const entry = await createWatchlistEntry(supervisor, { fullName });

  expect(entry.fullName).toBe(fullName);
});

test.for(['get', 'patch', 'delete'])(
  "returns 404 for %s by another site's admin",
  async (method, { supervisor, otherSiteAdmin }) => {
    const entry = await createWatchlistEntry(supervisor);

    const response = await otherSiteAdmin[method](`/watchlist-entries/${entry.id}`);

    expect(response.status).toBe(404);
  }
);

test('writes an audit row for a create, an update and a delete', async ({ supervisor }) => {
  const entry = await createWatchlistEntry(supervisor);
  await supervisor.patch(`/watchlist-entries/${entry.id}`, { reason: 'Theft' });
  await supervisor.delete(`/watchlist-entries/${entry.id}`);

  const auditEntries = await selectAuditEntries(entry.id);

  expect(auditEntries.map(({ action }) => action)).toEqual(['create', 'update', 'delete']);
});
