import { describe, expect } from 'vitest';

import { countSiteRows } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { buildWalkIn, createBooking, createWalkIn } from '../support/visitFixtures.js';
import { createWatchlistEntry } from '../support/watchlistFixtures.js';

describe('POST /visits with status on_site', () => {
  test('returns 201 with the signed-in guard as checkInBy', async ({ guard }) => {
    const response = await guard.post('/visits', buildWalkIn(guard));

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'on_site',
      checkInBy: guard.id,
      checkInByName: 'Amir Rahman',
      visitor: { fullName: 'Jonas Berg' },
    });
  });

  test("stores the request's checkInAt", async ({ guard }) => {
    const visit = await createWalkIn(guard, { checkInAt: '2026-03-01T08:00:00+08:00' });

    expect(visit.checkInAt).toBe('2026-03-01T00:00:00.000Z');
  });

  test('normalizes the plate', async ({ guard }) => {
    const visit = await createWalkIn(guard, { vehicle: { plate: ' mü-ab 12 ', type: 'car' } });

    expect(visit.vehicle.plate).toBe('MÜ-AB 12');
  });

  test('trims text and stores a blank optional field as null', async ({ guard }) => {
    const visit = await createWalkIn(guard, {
      visitor: { fullName: ' Ana ', phone: '555', company: ' ' },
    });

    expect(visit.visitor).toMatchObject({ fullName: 'Ana', company: null });
  });

  test('stores SQL syntax as literal text', async ({ guard }) => {
    const visit = await createWalkIn(guard, { hostName: "O'Brien'); DROP TABLE visits; --" });

    expect(visit.hostName).toBe("O'Brien'); DROP TABLE visits; --");
  });

  test('reuses the visitor referenced by visitorId', async ({ guard, site }) => {
    const { visitorId } = await createWalkIn(guard);

    await createWalkIn(guard, { visitor: undefined, visitorId });

    expect(await countSiteRows('visitors', site)).toBe(1);
  });

  test('updates the visitor referenced by visitor.id', async ({ guard }) => {
    const { visitorId } = await createWalkIn(guard);

    const visit = await createWalkIn(guard, {
      visitor: { id: visitorId, fullName: 'Jonas Berg', phone: '555 0199' },
    });

    expect(visit.visitor).toMatchObject({ id: visitorId, phone: '555 0199' });
  });

  test.for([
    ['contact', { visitor: { fullName: 'Ana', phone: ' ', email: '' } }],
    ['visitor.fullName', { visitor: { fullName: ' ', phone: '555' } }],
    ['visitor.email', { visitor: { fullName: 'Ana', email: 'ana@' } }],
    ['visitor.phone', { visitor: { fullName: 'Ana', phone: 'none' } }],
    ['visitor', { visitor: undefined }],
    ['hostName', { hostName: 'x'.repeat(201) }],
    ['purpose', { purpose: 'NUL \0' }],
    ['destination', { destination: 'Unpaired surrogate \ud800' }],
    ['vehicle.plate', { vehicle: { plate: 'A', type: 'car' } }],
    ['vehicle.type', { vehicle: { plate: 'AB 1', type: 'tank' } }],
    ['checkInAt', { checkInAt: '2026-02-30T08:00:00Z' }],
    ['status', { status: 'completed' }],
  ])(
    'returns 400 and writes no rows for an invalid %s',
    async ([field, fields], { guard, site }) => {
      const response = await guard.post('/visits', buildWalkIn(guard, fields));

      expect(response).toMatchObject({ status: 400, body: { field } });
      expect(await countSiteRows('visitors', site)).toBe(0);
      expect(await countSiteRows('audit_entries', site)).toBe(0);
    }
  );
});

describe('POST /visits with status expected', () => {
  test('accepts a visitor without a phone or email', async ({ guard }) => {
    const booking = await createBooking(guard, { visitor: { fullName: 'Ana' } });

    expect(booking.status).toBe('expected');
  });

  test('generates a 6-character bookingCode without ambiguous characters', async ({ guard }) => {
    const booking = await createBooking(guard);

    expect(booking.bookingCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  });

  test('returns 409 for a bookingCode that differs only in case', async ({ guard }) => {
    await createBooking(guard, { bookingCode: 'K7M2QD' });

    const response = await guard.post(
      '/visits',
      buildWalkIn(guard, { status: 'expected', bookingCode: 'k7m2qd' })
    );

    expect(response).toMatchObject({ status: 409, body: { field: 'bookingCode' } });
  });

  test('accepts a bookingCode that another site uses', async ({ guard, otherSiteAdmin }) => {
    await createBooking(otherSiteAdmin, { bookingCode: 'K7M2QD' });

    const booking = await createBooking(guard, { bookingCode: 'K7M2QD' });

    expect(booking.bookingCode).toBe('K7M2QD');
  });
});

describe("a walk-in that omits a returning visitor's stored phone", () => {
  test('passes contact validation with the stored phone', async ({ guard }) => {
    const { visitorId: id } = await createBooking(guard);
    const visitor = { id, fullName: 'Jonas Berg' };

    const response = await guard.post('/visits', buildWalkIn(guard, { visitor }));

    expect(response.status).toBe(201);
  });

  test('matches the stored phone against the watchlist', async ({ guard, supervisor }) => {
    const { id, phone } = (await createBooking(guard)).visitor;
    await createWatchlistEntry(supervisor, { fullName: null, phone });
    const visitor = { id, fullName: 'Jonas Berg', email: 'jb@example.com' };

    const visit = await createWalkIn(guard, { visitor });

    expect(visit.watchlistMatch).toMatchObject({ isFlagged: true });
  });
});
