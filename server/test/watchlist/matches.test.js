import { describe, expect } from 'vitest';

import { countSiteRows, getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import {
  buildVisitor,
  buildWalkIn,
  createBooking,
  createWalkIn,
} from '../support/visitFixtures.js';
import { buildNameHit, createDenial, createWatchlistEntry } from '../support/watchlistFixtures.js';

const test = siteTest.extend('entry', ({ supervisor }) => createWatchlistEntry(supervisor));

const visitor = buildVisitor('noemi diaz');

function buildAdmission(entry) {
  return { watchlistAdmission: { reason: 'Escorted by the host', hits: [buildNameHit(entry)] } };
}

function getVisitMatch(user, visit) {
  return getSuccessBody(user.get(`/watchlist-matches/${visit.watchlistMatch.id}`));
}

describe('an admission with watchlistAdmission', () => {
  test('is recorded with a walk-in', async ({ guard, entry }) => {
    const visit = await createWalkIn(guard, { visitor, ...buildAdmission(entry) });

    expect(await getVisitMatch(guard, visit)).toMatchObject({
      outcome: 'admitted',
      isFlagged: false,
      admissionReason: 'Escorted by the host',
      entryReasons: ['Trespass notice'],
      matchedFields: ['fullName'],
      guardName: 'Amir Rahman',
      occurredAt: visit.checkInAt,
    });
  });

  test('is recorded with a check-in', async ({ guard, entry }) => {
    const booking = await createBooking(guard, { visitor });

    const response = await guard.post(`/visits/${booking.id}/check-in`, buildAdmission(entry));

    expect(response.body.watchlistMatch).toMatchObject({ outcome: 'admitted', isFlagged: false });
  });

  test('is not recorded when its check-in is rejected', async ({ guard, site, entry }) => {
    const booking = await createBooking(guard, { visitor });
    await getSuccessBody(guard.post(`/visits/${booking.id}/cancel`));

    await guard.post(`/visits/${booking.id}/check-in`, buildAdmission(entry)).expect(422);

    expect(await countSiteRows('watchlist_matches', site)).toBe(0);
  });

  test('returns 400 for a blank reason', async ({ guard, entry }) => {
    const watchlistAdmission = { reason: ' ', hits: [buildNameHit(entry)] };

    const response = await guard.post('/visits', buildWalkIn(guard, { watchlistAdmission }));

    expect(response).toMatchObject({ status: 400, body: { field: 'watchlistAdmission.reason' } });
  });

  test('is recorded when its entry no longer exists', async ({ supervisor, entry }) => {
    await getSuccessBody(supervisor.delete(`/watchlist-entries/${entry.id}`));

    const visit = await createWalkIn(supervisor, { visitor, ...buildAdmission(entry) });

    expect((await getVisitMatch(supervisor, visit)).entryReasons).toEqual(['Trespass notice']);
  });

  test('is flagged when an unreported entry also matches', async ({ supervisor, entry }) => {
    await createWatchlistEntry(supervisor, { fullName: null, phone: visitor.phone });

    const visit = await createWalkIn(supervisor, { visitor, ...buildAdmission(entry) });

    expect(visit.watchlistMatch.isFlagged).toBe(true);
  });

  test("writes no personal value to the match's audit row", async ({ supervisor, entry }) => {
    await createWatchlistEntry(supervisor, { plate: 'WXY 4821' });
    const vehicle = { plate: 'WXY 4821', type: 'car' };
    const visit = await createWalkIn(supervisor, { visitor, vehicle, ...buildAdmission(entry) });

    const auditEntries = await selectAuditEntries(visit.watchlistMatch.id);

    expect(auditEntries).toHaveLength(1);
    expect(JSON.stringify(auditEntries)).not.toMatch(/noemi|WXY|Escorted|Trespass/);
  });

  test("writes no reason to the visit's audit row", async ({ guard, entry }) => {
    const visit = await createWalkIn(guard, { visitor, ...buildAdmission(entry) });

    expect(JSON.stringify(await selectAuditEntries(visit.id))).not.toMatch(/Escorted|Trespass/);
  });
});

describe('an admission without watchlistAdmission', () => {
  test('succeeds and is flagged', async ({ guard, entry }) => {
    const visit = await createWalkIn(guard, { visitor });

    expect(await getVisitMatch(guard, visit)).toMatchObject({
      outcome: 'admitted',
      isFlagged: true,
      admissionReason: null,
      entryIds: [entry.id],
    });
  });

  test.for(['Noemi Lund', 'Ana Diaz'])('has no match for %s', async (name, { supervisor }) => {
    await createWatchlistEntry(supervisor, { fullName: 'Díaz, Noemí' });

    const visit = await createWalkIn(supervisor, { visitor: buildVisitor(name) });

    expect(visit.watchlistMatch).toBeNull();
  });

  test.for([
    ['012 555 0142', true],
    ['+44 12 555 0142', false],
  ])('matches +60 12-555 0142 to the entry %s: %s', async ([phone, expected], { supervisor }) => {
    await createWatchlistEntry(supervisor, { phone });

    const visit = await createWalkIn(supervisor, {
      visitor: { fullName: 'Jonas Berg', phone: '+60 12-555 0142' },
    });

    expect(visit.watchlistMatch !== null).toBe(expected);
  });

  test('matches the plate that is entered at check-in', async ({ supervisor }) => {
    await createWatchlistEntry(supervisor, { plate: 'WXY4821' });
    const booking = await createBooking(supervisor);

    const { body: visit } = await supervisor.post(`/visits/${booking.id}/check-in`, {
      vehicle: { plate: 'wxy 4821', type: 'car' },
    });

    expect(await getVisitMatch(supervisor, visit)).toMatchObject({
      matchedFields: ['plate'],
      plate: 'WXY 4821',
    });
  });

  test('matches the edited values of an entry', async ({ supervisor, entry }) => {
    await getSuccessBody(
      supervisor.patch(`/watchlist-entries/${entry.id}`, { fullName: 'Berg, Jonas' })
    );

    const visit = await createWalkIn(supervisor, { visitor: buildVisitor('Jonas Berg') });

    expect(visit.watchlistMatch.isFlagged).toBe(true);
  });

  test.for([
    ['2026-03-01T09:59:00Z', true],
    ['2026-03-01T10:01:00Z', false],
  ])(
    'at %s matches an entry that expired at 10:00: %s',
    async ([checkInAt, expected], { supervisor }) => {
      await createWatchlistEntry(supervisor, { expiresAt: '2026-03-01T10:00:00Z' });

      const visit = await createWalkIn(supervisor, { visitor, checkInAt });

      expect(visit.watchlistMatch !== null).toBe(expected);
    }
  );

  test("does not match another site's entry", async ({ guard, otherSiteAdmin }) => {
    await createWatchlistEntry(otherSiteAdmin);

    const visit = await createWalkIn(guard, { visitor });

    expect(visit.watchlistMatch).toBeNull();
  });
});

describe('a match', () => {
  test.for(['patch', 'delete'])(
    'is unchanged by a %s of its entry',
    async (method, { supervisor, entry }) => {
      const match = await createDenial(supervisor, entry);

      await getSuccessBody(
        supervisor[method](`/watchlist-entries/${entry.id}`, { reason: 'Theft' })
      );

      expect((await supervisor.get(`/watchlist-matches/${match.id}`)).body).toEqual(match);
    }
  );

  test('remains after its visit is deleted', async ({ supervisor, entry }) => {
    const visit = await createWalkIn(supervisor, { visitor, ...buildAdmission(entry) });
    await getSuccessBody(supervisor.post(`/visits/${visit.id}/check-out`));

    await getSuccessBody(supervisor.delete(`/visits/${visit.id}`));

    expect((await getVisitMatch(supervisor, visit)).visitId).toBeNull();
  });

  test('makes DELETE /visitors/:id return 409', async ({ guard, entry }) => {
    const match = await createDenial(guard, entry);

    const response = await guard.delete(`/visitors/${match.visitorId}`);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'visitor_has_watchlist_matches' },
    });
  });

  test('is listed newest first, across pages', async ({ supervisor, site, entry }) => {
    const olderMatch = await createDenial(supervisor, entry, {
      occurredAt: '2026-03-01T09:00:00Z',
    });
    const newerMatch = await createDenial(supervisor, entry, {
      occurredAt: '2026-03-01T10:00:00Z',
    });
    const query = { siteId: site.id, limit: 1 };

    const { body: firstPage } = await supervisor.get('/watchlist-matches', query);
    const { body: secondPage } = await supervisor.get('/watchlist-matches', {
      ...query,
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...secondPage.items]).toEqual([newerMatch, olderMatch]);
  });

  test('list request returns 403 for a guard', async ({ guard, site }) => {
    const response = await guard.get('/watchlist-matches', { siteId: site.id });

    expect(response.status).toBe(403);
  });
});
