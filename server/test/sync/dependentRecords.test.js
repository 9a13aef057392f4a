import { DateTime } from 'luxon';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { expectFeedToFollow } from '../support/feedAssertions.js';
import { createFeedClient } from '../support/feedClient.js';
import { createUser, getSuccessBody } from '../support/fixtures.js';
import { createIncident } from '../support/incidentFixtures.js';
import { test } from '../support/linkedSiteTest.js';
import { createCheckpoint, createRoute } from '../support/patrolFixtures.js';
import { createRollCall } from '../support/rollCallFixtures.js';
import { addMinutesToNow, getStartOfToday } from '../support/time.js';
import { createTimeEntry, postTimeEntry } from '../support/timeEntryFixtures.js';
import {
  buildVisitor,
  buildWalkIn,
  createBooking,
  createCompletedVisit,
  createWalkIn,
  postBookingFile,
} from '../support/visitFixtures.js';
import { buildDenial, createWatchlistEntry } from '../support/watchlistFixtures.js';

/** supertest sends `request` only when it is awaited, which is after the first snapshot. */
function followRequest(site, request) {
  return expectFeedToFollow(site, () => getSuccessBody(request));
}

describe('visitors and visits', () => {
  test('a visitor edit updates their open and completed visits', async ({ site, guard }) => {
    const { id, visitorId } = await createCompletedVisit(guard);
    const booking = await createBooking(guard, { visitorId, visitor: undefined });

    const request = guard.patch(`/visitors/${visitorId}`, { company: 'Nordfrakt' });
    const records = await followRequest(site, request);

    expect(records[`visits/${id}`].visitor.company).toBe('Nordfrakt');
    expect(records[`visits/${booking.id}`].visitor.company).toBe('Nordfrakt');
  });

  test("a walk-in with new details updates the visitor's past visit", async ({ site, guard }) => {
    const { id, visitorId } = await createCompletedVisit(guard);
    const walkIn = buildWalkIn(guard, { visitor: { id: visitorId, ...buildVisitor('Jon Berg') } });

    const records = await followRequest(site, guard.post('/visits', walkIn));

    expect(records[`visits/${id}`].visitor.fullName).toBe('Jon Berg');
  });

  test("a visit's deletion clears its visitor's lastVisit", async ({ site, supervisor }) => {
    const { id, visitorId } = await createCompletedVisit(supervisor);

    const records = await followRequest(site, supervisor.delete(`/visits/${id}`));

    expect(records[`visitors/${visitorId}`].lastVisit).toBeNull();
  });

  test('an erasure updates visits, roll calls and watchlist entries', async ({ site, admin }) => {
    const { visitorId } = await createCompletedVisit(admin);
    await createBooking(admin, { visitorId, visitor: undefined });
    const entry = await createWatchlistEntry(admin, { fullName: 'Jonas Berg' });
    const people = [{ id: visitorId, kind: 'visitor', fullName: 'Jonas Berg' }];
    await createRollCall(admin, { people });
    await createRollCall(admin, { people, startedAt: '2024-03-01T10:00:00Z' });

    const records = await followRequest(
      site,
      admin.post(`/visitors/${visitorId}/erase`, { watchlistEntryIds: [entry.id] })
    );

    expect(JSON.stringify(records)).not.toContain('Jonas');
  });

  test('a denial updates its booking', async ({ site, guard, supervisor }) => {
    const entry = await createWatchlistEntry(supervisor);
    const visitor = buildVisitor('Noemi Diaz');
    const { id, visitorId } = await createBooking(guard, { visitor });
    const denial = buildDenial(entry, { visitId: id, visitor: { ...visitor, id: visitorId } });

    const records = await followRequest(site, guard.post('/watchlist-matches', denial));

    expect(records[`visits/${id}`].watchlistMatch.outcome).toBe('turned_away');
  });

  test('an import updates lastUsedAt of a returning visitor', async ({ site, guard }) => {
    const visit = await createCompletedVisit(guard, { visitor: buildVisitor('Jonas Berg') });
    const csvText = `Name,Phone,Host,Purpose,Destination,Date,Time
      Jonas Berg,555 0100,Priya Nair,Delivery,Lobby,${DateTime.now().toISODate()},10:00`;

    const records = await followRequest(site, postBookingFile(guard, csvText));

    const { lastUsedAt } = records[`visitors/${visit.visitorId}`];
    expect(Date.parse(lastUsedAt)).toBeGreaterThan(Date.parse(visit.createdAt));
  });

  test('the first access-control attempt updates its visit', async ({ site, guard, receiver }) => {
    const client = await createFeedClient(guard, site);
    // The client passes the walk-in's own change while the visit is still pending.
    receiver.beforeResponse = () => client.pullChanges();
    receiver.mode = 'error';
    const { id } = await createWalkIn(guard);

    await client.pullChanges();

    expect(client.records[`visits/${id}`].accessControlStatus).toBe('failed');
  });
});

describe('staff', () => {
  test('a rename updates the records that show the name', async ({ site, guard, admin }) => {
    const { id } = await createWalkIn(guard);
    await createIncident(guard);
    await createRollCall(guard);

    const request = admin.patch(`/users/${guard.id}`, { displayName: 'Amir Yusof' });
    const records = await followRequest(site, request);

    expect(records[`visits/${id}`].checkInByName).toBe('Amir Yusof');
  });

  test('a rename updates a site that the user has left', async ({ site, otherSite, guard }) => {
    const admin = await createUser('admin', [site, otherSite]);
    const { id } = await createWalkIn(guard);
    await getSuccessBody(admin.patch(`/users/${guard.id}`, { siteIds: [otherSite.id] }));

    const request = admin.patch(`/users/${guard.id}`, { displayName: 'Amir Yusof' });
    const records = await followRequest(site, request);

    expect(records[`visits/${id}`].checkInByName).toBe('Amir Yusof');
  });

  test('a deactivation deletes the staff record', async ({ site, guard, admin }) => {
    const request = admin.patch(`/users/${guard.id}`, { isActive: false });

    expect(await followRequest(site, request)).not.toHaveProperty([`staff/${guard.id}`]);
  });

  test('a deactivation keeps a user who is on shift', async ({ site, guard, admin }) => {
    const { at } = await createTimeEntry(guard, 'in');

    const request = admin.patch(`/users/${guard.id}`, { isActive: false });
    const records = await followRequest(site, request);

    expect(records[`staff/${guard.id}`].shiftStartedAt).toBe(at);
  });

  test('a clock-out at another site ends the shift', async ({ site, otherSite }) => {
    const guard = await createUser('guard', [site, otherSite]);
    await createTimeEntry(guard, 'in');

    const request = postTimeEntry(guard, 'out', { siteId: otherSite.id });
    const records = await followRequest(site, request);

    expect(records[`staff/${guard.id}`].shiftStartedAt).toBeNull();
  });

  test("deleting another site's clock-out reopens the shift", async ({ site, otherSite }) => {
    const user = await createUser('supervisor', [site, otherSite]);
    const { at } = await createTimeEntry(user, 'in', { at: addMinutesToNow(-1) });
    const { id } = await createTimeEntry(user, 'out', { siteId: otherSite.id });

    const request = user.delete(`/time-entries/${id}`, { reason: 'Clocked out by mistake' });
    const records = await followRequest(site, request);

    expect(records[`staff/${user.id}`].shiftStartedAt).toBe(at);
  });
});

describe('settings', () => {
  test('a checkpoint edit updates its route', async ({ site, supervisor }) => {
    const checkpoint = await createCheckpoint(supervisor);
    const route = await createRoute(supervisor, [checkpoint]);

    const request = supervisor.patch(`/checkpoints/${checkpoint.id}`, { name: 'East gate' });
    const records = await followRequest(site, request);

    expect(records[`routes/${route.id}`].checkpoints).toMatchObject([{ name: 'East gate' }]);
  });

  test('a timezone change adds the bookings of the new interval', async ({ site, admin }) => {
    const midnight = getStartOfToday(site);
    vi.setSystemTime(midnight.plus({ hours: 12 }).toJSDate());
    onTestFinished(() => vi.useRealTimers());
    // Tomorrow in Bangkok, and a day later in the site's old timezone.
    const scheduledAt = midnight.plus({ days: 2, minutes: 30 }).toISO();
    const { id } = await createBooking(admin, { scheduledAt });

    const request = admin.patch(`/sites/${site.id}`, { timezone: 'Asia/Bangkok' });

    expect(await followRequest(site, request)).toHaveProperty([`visits/${id}`]);
  });
});
