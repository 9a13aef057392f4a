import { describe, expect } from 'vitest';

import { selectAuditEntries } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createBooking, createCompletedVisit, createWalkIn } from '../support/visitFixtures.js';

describe('POST /visits/:id/check-in', () => {
  test('records the guard, destination and vehicle', async ({ guard }) => {
    const booking = await createBooking(guard);
    const vehicle = { plate: 'WXY 4821', type: 'van', colour: 'White' };

    const response = await guard.post(`/visits/${booking.id}/check-in`, {
      destination: 'Dock 2',
      vehicle,
    });

    expect(response.body).toMatchObject({
      status: 'on_site',
      checkInBy: guard.id,
      destination: 'Dock 2',
      vehicle,
    });
  });

  test('returns 200 to 1 of 20 concurrent requests and 409 to the others', async ({ guard }) => {
    const booking = await createBooking(guard);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => guard.post(`/visits/${booking.id}/check-in`))
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(responses.filter(({ status }) => status === 409)).toHaveLength(19);
  });

  test('returns 409 when the visit is already on site', async ({ guard }) => {
    const visit = await createWalkIn(guard);

    const response = await guard.post(`/visits/${visit.id}/check-in`);

    expect(response).toMatchObject({ status: 409, body: { message: 'Already on site' } });
  });

  test('returns 422 for a cancelled booking', async ({ guard }) => {
    const booking = await createBooking(guard);
    await guard.post(`/visits/${booking.id}/cancel`);

    const response = await guard.post(`/visits/${booking.id}/check-in`);

    expect(response).toMatchObject({
      status: 422,
      body: { message: 'This booking was cancelled' },
    });
  });

  test('returns 422 for a completed visit', async ({ guard }) => {
    const visit = await createCompletedVisit(guard);

    const response = await guard.post(`/visits/${visit.id}/check-in`);

    expect(response).toMatchObject({
      status: 422,
      body: { message: 'This visitor has already left' },
    });
  });
});

describe('POST /visits/:id/check-out', () => {
  test('clamps a checkOutAt that precedes checkInAt', async ({ guard }) => {
    const visit = await createWalkIn(guard, { checkInAt: '2026-03-01T08:00:00Z' });

    const response = await guard.post(`/visits/${visit.id}/check-out`, {
      checkOutAt: '2026-03-01T07:00:00Z',
    });

    expect(response.body).toMatchObject({
      status: 'completed',
      checkOutAt: '2026-03-01T08:00:00.000Z',
    });
  });

  test('returns 409 for a booking that is not checked in', async ({ guard }) => {
    const booking = await createBooking(guard);

    const response = await guard.post(`/visits/${booking.id}/check-out`);

    expect(response.status).toBe(409);
  });
});

describe('POST /visits/:id/cancel', () => {
  test('returns 409 for a visit that is on site', async ({ guard }) => {
    const visit = await createWalkIn(guard);

    const response = await guard.post(`/visits/${visit.id}/cancel`);

    expect(response.status).toBe(409);
  });
});

describe('PATCH /visits/:id', () => {
  test('updates only the fields in the request body', async ({ guard }) => {
    const visit = await createBooking(guard, { vehicle: { plate: 'AB 12', type: 'car' } });

    const response = await guard.patch(`/visits/${visit.id}`, { hostName: 'Omar Haddad' });

    expect(response.body).toEqual({ ...visit, hostName: 'Omar Haddad' });
  });

  test('audits the old and new values', async ({ guard }) => {
    const visit = await createWalkIn(guard);
    await guard.patch(`/visits/${visit.id}`, { hostName: 'Omar Haddad', purpose: visit.purpose });

    const [, entry] = await selectAuditEntries(visit.id);

    expect(entry).toEqual({
      actorId: guard.id,
      action: 'update',
      reason: null,
      oldValues: { hostName: 'Priya Nair' },
      newValues: { hostName: 'Omar Haddad' },
    });
  });

  test.for([
    ['status', 'completed'],
    ['checkInAt', '2026-03-01T08:00:00Z'],
    ['parkingFeeMinor', 0],
  ])('returns 400 for a change of %s', async ([field, value], { supervisor }) => {
    const visit = await createWalkIn(supervisor);

    const response = await supervisor.patch(`/visits/${visit.id}`, { [field]: value });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  test('returns 403 to a guard for a completed visit', async ({ guard }) => {
    const visit = await createCompletedVisit(guard);

    const response = await guard.patch(`/visits/${visit.id}`, { purpose: 'Meeting' });

    expect(response.status).toBe(403);
  });
});

describe('DELETE /visits/:id', () => {
  test('returns 409 for a visit that is on site', async ({ supervisor }) => {
    const visit = await createWalkIn(supervisor);

    const response = await supervisor.delete(`/visits/${visit.id}`);

    expect(response.status).toBe(409);
  });

  test('deletes a completed visit for a supervisor', async ({ supervisor }) => {
    const visit = await createCompletedVisit(supervisor);
    await supervisor.delete(`/visits/${visit.id}`);

    const response = await supervisor.get(`/visits/${visit.id}`);

    expect(response.status).toBe(404);
  });
});
