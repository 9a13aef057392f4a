import { describe, expect } from 'vitest';

import { countSiteRows, getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import {
  buildWalkIn,
  createBooking,
  createCompletedVisit,
  createParkingRule,
  createVisitor,
  createWalkIn,
  eraseVisitor,
  listVisitorNames,
} from '../support/visitFixtures.js';

const CAR = { plate: 'WXY 4821', type: 'car', colour: 'White' };
const CHECK_IN_AT = '2026-03-02T08:00:00.000Z';
const CHECK_OUT_AT = '2026-03-02T10:10:00.000Z';

describe('POST /visitors/:id/erase', () => {
  test('returns the visitor without personal values', async ({ admin }) => {
    const { visitorId } = await createWalkIn(admin);

    expect(await eraseVisitor(admin, visitorId)).toMatchObject({
      fullName: 'Erased visitor',
      phone: null,
      email: null,
      company: null,
      erasedAt: expect.any(String),
    });
  });

  test('keeps the times, vehicle type and fee', async ({ admin }) => {
    await createParkingRule(admin);
    const { id, visitorId } = await createWalkIn(admin, { vehicle: CAR, checkInAt: CHECK_IN_AT });
    await admin.post(`/visits/${id}/check-out`, { checkOutAt: CHECK_OUT_AT });

    await eraseVisitor(admin, visitorId);

    expect(await getSuccessBody(admin.get(`/visits/${id}`))).toMatchObject({
      checkInAt: CHECK_IN_AT,
      checkOutAt: CHECK_OUT_AT,
      vehicle: { plate: 'ERASED', type: 'car' },
      parkingFeeMinor: 6000,
    });
  });

  test('leaves a visitor with the same name unchanged', async ({ admin }) => {
    await createCompletedVisit(admin);
    const { visitorId } = await createWalkIn(admin);

    await eraseVisitor(admin, visitorId);

    expect(await listVisitorNames(admin)).toEqual(['Erased visitor', 'Jonas Berg']);
  });

  test('keeps the booking code searchable', async ({ admin }) => {
    const { visitorId } = await createBooking(admin, { bookingCode: 'K7M2QD' });

    await eraseVisitor(admin, visitorId);

    expect(await listVisitorNames(admin, { q: 'k7m2' })).toEqual(['Erased visitor']);
  });

  test('writes one audit row for two erasures', async ({ admin }) => {
    const { visitorId } = await createWalkIn(admin);
    await eraseVisitor(admin, visitorId);

    await eraseVisitor(admin, visitorId);

    expect(await selectAuditEntries(visitorId)).toMatchObject([
      { action: 'create', oldValues: null, newValues: { fullName: 'Erased visitor' } },
      { action: 'erase', actorId: admin.id },
    ]);
  });

  test("redacts a deleted visitor's audit rows", async ({ admin }) => {
    const { id } = await createVisitor(admin, { fullName: 'Jonas Berg' });
    await getSuccessBody(admin.delete(`/visitors/${id}`));

    await eraseVisitor(admin, id);

    expect(JSON.stringify(await selectAuditEntries(id))).not.toContain('Jonas');
  });

  test('returns 403 for a supervisor', async ({ supervisor }) => {
    const { visitorId } = await createWalkIn(supervisor);

    const response = await supervisor.post(`/visitors/${visitorId}/erase`);

    expect(response.status).toBe(403);
  });

  test("returns 404 for another site's admin", async ({ guard, otherSiteAdmin }) => {
    const { visitorId } = await createWalkIn(guard);

    const response = await otherSiteAdmin.post(`/visitors/${visitorId}/erase`);

    expect(response.status).toBe(404);
  });
});

describe('after an erasure', () => {
  test('check-out still calculates the parking fee', async ({ admin }) => {
    await createParkingRule(admin);
    const { id, visitorId } = await createWalkIn(admin, { vehicle: CAR, checkInAt: CHECK_IN_AT });
    await eraseVisitor(admin, visitorId);

    const response = await admin.post(`/visits/${id}/check-out`, { checkOutAt: CHECK_OUT_AT });

    expect(response.body.parkingFeeMinor).toBe(6000);
  });

  test('an open booking is cancelled, and cannot be checked in', async ({ admin }) => {
    const { id, visitorId } = await createBooking(admin);
    await eraseVisitor(admin, visitorId);

    const response = await admin.post(`/visits/${id}/check-in`);

    expect(response.body.code).toBe('visit_cancelled');
  });

  test('the visit report keeps the row, with placeholders', async ({ admin, site }) => {
    const { visitorId } = await createWalkIn(admin, { vehicle: CAR, checkInAt: CHECK_IN_AT });
    await eraseVisitor(admin, visitorId);
    const range = { from: '2026-03-02', to: '2026-03-02' };

    const response = await admin.get('/reports', {
      siteId: site.id,
      type: 'visit',
      format: 'csv',
      ...range,
    });

    expect(response.text).toMatch(/Erased visitor,.*,ERASED,Car,/);
  });

  test('PATCH /visitors/:id returns 409', async ({ admin }) => {
    const { visitorId } = await createWalkIn(admin);
    await eraseVisitor(admin, visitorId);

    const response = await admin.patch(`/visitors/${visitorId}`, { company: 'Nordfrakt' });

    expect(response).toMatchObject({ status: 409, body: { code: 'visitor_erased' } });
  });

  test('DELETE /visitors/:id returns 409', async ({ admin }) => {
    const { id, visitorId } = await createBooking(admin);
    await getSuccessBody(admin.delete(`/visits/${id}`));
    await eraseVisitor(admin, visitorId);

    const response = await admin.delete(`/visitors/${visitorId}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'visitor_erased' } });
  });

  test('POST /visits returns 409 for the erased visitorId', async ({ admin }) => {
    const { visitorId } = await createWalkIn(admin);
    await eraseVisitor(admin, visitorId);

    const response = await admin.post(
      '/visits',
      buildWalkIn(admin, { visitor: undefined, visitorId })
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'visitor_erased' } });
  });

  test.for(['jonas', 'erased'])('a search for %s returns no items', async (q, { admin, site }) => {
    const { visitorId } = await createWalkIn(admin);
    await eraseVisitor(admin, visitorId);

    const response = await admin.get('/visitors', { siteId: site.id, q });

    expect(response.body.items).toEqual([]);
  });
});

describe('the idempotency key of an erased walk-in', () => {
  const sendWithKey = (request) => request.set('Idempotency-Key', 'key-1');

  test('still identifies a repeated request', async ({ admin, site }) => {
    const postWalkIn = () => getSuccessBody(sendWithKey(admin.post('/visits', buildWalkIn(admin))));
    const { id, visitorId } = await postWalkIn();
    await eraseVisitor(admin, visitorId);

    expect(await postWalkIn()).toMatchObject({ id, visitor: { fullName: 'Erased visitor' } });
    expect(await countSiteRows('visitors', site)).toBe(1);
  });

  test('is rejected for another operation', async ({ admin, site }) => {
    const walkIn = await getSuccessBody(sendWithKey(admin.post('/visits', buildWalkIn(admin))));
    await eraseVisitor(admin, walkIn.visitorId);

    const response = await sendWithKey(
      admin.post('/visitors', { siteId: site.id, fullName: 'Ana' })
    );

    expect(response.body.code).toBe('idempotency_key_reused');
  });
});
