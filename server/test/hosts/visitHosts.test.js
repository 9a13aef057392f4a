import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { createHost } from '../support/hostFixtures.js';
import { createPass, createPassEntry } from '../support/recurringPassFixtures.js';
import { test } from '../support/siteTest.js';
import {
  buildDelayedCheckIn,
  cancelBooking,
  createBooking,
  createCompletedVisit,
  createWalkIn,
  eraseVisitor,
  listReviewCauses,
} from '../support/visitFixtures.js';

function postDelayedCheckIn(guard, booking) {
  return getSuccessBody(guard.post('/visits/delayed-check-ins', buildDelayedCheckIn(booking, {})));
}

describe('hostId', () => {
  test('a walk-in accepts the ID of a deleted host', async ({ guard, supervisor }) => {
    const host = await createHost(supervisor);
    await supervisor.delete(`/hosts/${host.id}`).expect(204);

    const visit = await createWalkIn(guard, { hostId: host.id, hostName: 'Lena Fischer' });

    expect(visit).toMatchObject({ hostId: host.id, hostName: 'Lena Fischer' });
  });

  test('is cleared by an edit of hostName alone', async ({ guard }) => {
    const visit = await createWalkIn(guard, { hostId: randomUUID() });

    const response = await guard.patch(`/visits/${visit.id}`, { hostName: 'Omar Haddad' });

    expect(response.body.hostId).toBeNull();
  });

  test('is replaced by an edit that names another host', async ({ guard, supervisor }) => {
    const visit = await createWalkIn(guard, { hostId: randomUUID() });
    const { id: hostId, fullName: hostName } = await createHost(supervisor);

    const response = await guard.patch(`/visits/${visit.id}`, { hostId, hostName });

    expect(response.body.hostId).toBe(hostId);
  });

  test('is kept by an edit of another field', async ({ guard }) => {
    const hostId = randomUUID();
    const visit = await createWalkIn(guard, { hostId });

    const response = await guard.patch(`/visits/${visit.id}`, { purpose: 'Audit' });

    expect(response.body.hostId).toBe(hostId);
  });
});

describe('gateNote', () => {
  const gateNote = 'Mr Berg uses a wheelchair';

  async function createDeletedBooking(user) {
    const booking = await createBooking(user, { gateNote });
    await getSuccessBody(user.delete(`/visits/${booking.id}`));
    return booking;
  }

  test('is copied to the arrival on a cancelled booking', async ({ guard }) => {
    const booking = await cancelBooking(guard, await createBooking(guard, { gateNote }));

    const arrival = await postDelayedCheckIn(guard, booking);

    expect(arrival.gateNote).toBe('Mr Berg uses a wheelchair');
  });

  test('is copied to the arrival on a deleted booking', async ({ guard }) => {
    const arrival = await postDelayedCheckIn(guard, await createDeletedBooking(guard));

    expect(arrival.gateNote).toBe('Mr Berg uses a wheelchair');
  });

  test('is copied to the entry on a deleted multi-day pass', async ({ guard }) => {
    const pass = await createPass(guard, { gateNote });
    await getSuccessBody(guard.delete(`/recurring-passes/${pass.id}`));

    const visit = await createPassEntry(guard, pass, { isDelayed: true });

    expect(visit.gateNote).toBe('Mr Berg uses a wheelchair');
  });

  test("is not copied from another site's deleted booking", async ({ guard, otherSiteAdmin }) => {
    const { id } = await createDeletedBooking(otherSiteAdmin);

    const arrival = await postDelayedCheckIn(guard, { ...(await createBooking(guard)), id });

    expect(arrival.gateNote).toBeNull();
  });

  test("is not copied from an erased visitor's deleted booking", async ({ admin }) => {
    const booking = await createDeletedBooking(admin);
    await eraseVisitor(admin, booking.visitorId);

    const arrival = await postDelayedCheckIn(admin, booking);

    expect(arrival.gateNote).toBeNull();
  });

  test('is removed from the visit and the audit log by an erasure', async ({ admin, site }) => {
    const booking = await createBooking(admin, { gateNote });

    await eraseVisitor(admin, booking.visitorId);

    expect((await admin.get(`/visits/${booking.id}`)).body.gateNote).toBeNull();
    const auditPage = await getSuccessBody(admin.get('/audit-entries', { siteId: site.id }));
    expect(JSON.stringify(auditPage)).not.toContain('wheelchair');
  });
});

describe('contact attempts', () => {
  function postAttempt(guard, visit, attempt) {
    return getSuccessBody(guard.post(`/visits/${visit.id}/host-contact-attempts`, attempt));
  }

  test('are listed by device time, not by arrival', async ({ guard, otherGuard }) => {
    const visit = await createWalkIn(guard);
    const attemptedAt = new Date(Date.now() - 60_000).toISOString();
    await postAttempt(otherGuard, visit, { outcome: 'told' });

    const updatedVisit = await postAttempt(guard, visit, { outcome: 'no_answer', attemptedAt });

    expect(updatedVisit.hostContactAttempts).toMatchObject([
      { outcome: 'no_answer', attemptedAt, guardName: 'Amir Rahman' },
      { outcome: 'told', guardId: otherGuard.id },
    ]);
  });

  test('are accepted after the check-out', async ({ guard }) => {
    const visit = await postAttempt(guard, await createCompletedVisit(guard), { outcome: 'told' });

    expect(visit.hostContactAttempts).toHaveLength(1);
  });

  test('on a merged walk-in are added to the visit that remains', async ({ guard }) => {
    const { id } = await createWalkIn(guard);
    const duplicate = { id: randomUUID(), mergesDuplicates: true };
    await createWalkIn(guard, duplicate);

    const visit = await postAttempt(guard, duplicate, { outcome: 'told' });

    expect(visit).toMatchObject({ id, hostContactAttempts: [{ outcome: 'told' }] });
  });

  test('flag the visit when dated in the future', async ({ guard, supervisor }) => {
    const visit = await createWalkIn(guard);

    await postAttempt(guard, visit, { outcome: 'told', attemptedAt: '2999-01-01T00:00:00Z' });

    expect(await listReviewCauses(supervisor, visit)).toEqual(['clock_skew']);
  });
});
