import { describe, expect } from 'vitest';

import { createUser, getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import { closeIncident, createIncident } from '../support/incidentFixtures.js';
import { postPatrolEnd, scanCheckpoints, test } from '../support/patrolFixtures.js';
import { listReviewItems } from '../support/reviewFixtures.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { createShift, createTimeEntry } from '../support/timeEntryFixtures.js';
import { buildVisitor, createWalkIn } from '../support/visitFixtures.js';
import { createDenial, createWatchlistEntry } from '../support/watchlistFixtures.js';

async function listCauses(user) {
  return (await listReviewItems(user)).flatMap((item) => item.causes);
}

function postReview(user, { id, recordType, causes }) {
  return user.post(`/review-items/${id}/review`, { recordType, causes });
}

async function markAllReviewed(user) {
  for (const item of await listReviewItems(user)) await getSuccessBody(postReview(user, item));
}

function setAccessControlStatus({ id }, status) {
  return db.query(`UPDATE visits SET access_control_status = $2 WHERE id = $1`, [id, status]);
}

describe('review causes', () => {
  test.for([
    ['medium', []],
    ['high', ['high']],
    ['critical', ['critical']],
  ])('for an open %s incident are %j', async ([severity, expectedCauses], { supervisor }) => {
    await createIncident(supervisor, { severity });

    expect(await listCauses(supervisor)).toEqual(expectedCauses);
  });

  test('are empty for a closed incident', async ({ supervisor }) => {
    await closeIncident(supervisor, await createIncident(supervisor));

    expect(await listCauses(supervisor)).toEqual([]);
  });

  test.for([
    [3, '10:20', []],
    [3, '10:40', ['completed_late']],
    [2, '10:20', ['incomplete']],
  ])(
    'for a patrol that ends with %i scans at %s are %j',
    async ([scanCount, time, expectedCauses], { guard, supervisor, session, checkpoints }) => {
      await scanCheckpoints(guard, session, checkpoints.slice(0, scanCount), time, 60);
      await getSuccessBody(postPatrolEnd(guard, session, '10:45'));

      expect(await listCauses(supervisor)).toEqual(expectedCauses);
    }
  );

  test.for([
    [20, []],
    [31, ['overdue']],
  ])(
    'for a 30-minute patrol open for %i minutes are %j',
    async ([minuteCount, expectedCauses], { supervisor, route }) => {
      const startedAt = addMinutesToNow(-minuteCount);
      await getSuccessBody(supervisor.post('/patrol-sessions', { routeId: route.id, startedAt }));

      expect(await listCauses(supervisor)).toEqual(expectedCauses);
    }
  );

  test.for([
    [0, []],
    [950, []],
    [961, ['delayed_sync', 'long_shift']],
  ])(
    'for a clock-in %i minutes ago are %j',
    async ([minuteCount, expectedCauses], { supervisor }) => {
      await createTimeEntry(supervisor, 'in', { at: addMinutesToNow(-minuteCount) });

      expect(await listCauses(supervisor)).toEqual(expectedCauses);
    }
  );

  test.for([
    [1439, []],
    [1441, ['delayed_sync']],
  ])(
    'for a shift whose clock-in is sent %i minutes late are %j',
    async ([minuteCount, expectedCauses], { supervisor }) => {
      await createShift(supervisor, addMinutesToNow(-minuteCount), addMinutesToNow(-1000));

      expect(await listCauses(supervisor)).toEqual(expectedCauses);
    }
  );

  test.for([
    [710, []],
    [721, ['long_visit']],
  ])(
    'for a visit on site for %i minutes are %j',
    async ([minuteCount, expectedCauses], { supervisor }) => {
      await createWalkIn(supervisor, { checkInAt: addMinutesToNow(-minuteCount) });

      expect(await listCauses(supervisor)).toEqual(expectedCauses);
    }
  );

  test('exclude long_visit after the check-out', async ({ supervisor }) => {
    const { id } = await createWalkIn(supervisor, { checkInAt: addMinutesToNow(-721) });

    await supervisor.post(`/visits/${id}/check-out`);

    expect(await listCauses(supervisor)).toEqual([]);
  });

  test.for([
    ['failed', ['on_site_not_notified']],
    ['notified', []],
  ])(
    'for a visit with accessControlStatus %s are %j',
    async ([status, expectedCauses], { supervisor }) => {
      await setAccessControlStatus(await createWalkIn(supervisor), status);

      expect(await listCauses(supervisor)).toEqual(expectedCauses);
    }
  );

  test('contain the outcome of a watchlist match', async ({ guard, supervisor }) => {
    const { id } = await createDenial(guard, await createWatchlistEntry(supervisor));

    expect(await listReviewItems(supervisor)).toMatchObject([
      {
        id,
        recordType: 'watchlist_match',
        title: 'noemi diaz',
        staffName: 'Amir Rahman',
        causes: ['turned_away'],
      },
    ]);
  });

  test('contain admitted_unchecked for an unreported match', async ({ supervisor }) => {
    await createWatchlistEntry(supervisor);

    await createWalkIn(supervisor, { visitor: buildVisitor('noemi diaz') });

    expect(await listCauses(supervisor)).toEqual(['admitted_unchecked']);
  });
});

describe('GET /review-items', () => {
  test("paginates across the supervisor's sites, newest first", async ({
    site,
    otherSite,
    guard,
    otherSiteAdmin,
  }) => {
    const supervisor = await createUser('supervisor', [site, otherSite]);
    const oldestIncident = await createIncident(guard, { createdAt: '2026-03-01T01:00:00Z' });
    const visit = await createWalkIn(otherSiteAdmin, { checkInAt: '2026-03-01T02:00:00Z' });
    await createIncident(guard, { createdAt: '2026-03-01T03:00:00Z' });

    const { nextCursor } = await getSuccessBody(supervisor.get('/review-items', { limit: 1 }));

    expect(await listReviewItems(supervisor, { cursor: nextCursor })).toMatchObject([
      { id: visit.id },
      { id: oldestIncident.id },
    ]);
  });

  test("omits a site outside the supervisor's siteIds", async ({ supervisor, otherSiteAdmin }) => {
    await createIncident(otherSiteAdmin);

    expect(await listReviewItems(supervisor)).toEqual([]);
  });

  test('returns 403 for a guard', async ({ guard }) => {
    const response = await guard.get('/review-items');

    expect(response.status).toBe(403);
  });
});

describe('POST /review-items/:id/review', () => {
  test('removes an item of each record type', async ({ guard, supervisor, session }) => {
    await postPatrolEnd(guard, session, '10:20');
    await createIncident(guard);
    await createTimeEntry(guard, 'in', { lat: 1, overrideReason: 'Escort duty' });
    await createWalkIn(guard, { checkInAt: addMinutesToNow(-721) });
    await createDenial(guard, await createWatchlistEntry(supervisor));
    expect(await listReviewItems(supervisor)).toHaveLength(5);

    await markAllReviewed(supervisor);

    expect(await listReviewItems(supervisor)).toEqual([]);
  });

  test('writes one audit row for two concurrent requests', async ({ guard, supervisor }) => {
    await createIncident(guard);
    const [item] = await listReviewItems(supervisor);

    await Promise.all([postReview(supervisor, item), postReview(supervisor, item)]);

    expect(await selectAuditEntries(item.id)).toMatchObject([
      { action: 'create' },
      { action: 'review', actorId: supervisor.id, newValues: { reviewedCauses: ['high'] } },
    ]);
  });

  test('does not suppress an incident that becomes critical', async ({ supervisor }) => {
    const { id } = await createIncident(supervisor);
    await markAllReviewed(supervisor);

    await supervisor.patch(`/incidents/${id}`, { severity: 'critical' });

    expect(await listCauses(supervisor)).toEqual(['critical']);
  });

  test('does not suppress an overdue patrol that ends incomplete', async ({
    guard,
    supervisor,
    session,
  }) => {
    await markAllReviewed(supervisor);

    await postPatrolEnd(guard, session, '11:00');

    expect(await listCauses(supervisor)).toEqual(['incomplete']);
  });

  test('does not suppress a visit whose check-out event fails later', async ({ supervisor }) => {
    const visit = await createWalkIn(supervisor);
    await setAccessControlStatus(visit, 'failed');
    await markAllReviewed(supervisor);

    await supervisor.post(`/visits/${visit.id}/check-out`);
    await setAccessControlStatus(visit, 'failed');

    expect(await listCauses(supervisor)).toEqual(['completed_not_notified']);
  });

  test('does not suppress a cause that the request omits', async ({ supervisor }) => {
    const { id } = await createIncident(supervisor);
    const [item] = await listReviewItems(supervisor);
    await supervisor.patch(`/incidents/${id}`, { severity: 'critical' });

    await getSuccessBody(postReview(supervisor, item));

    expect(await listCauses(supervisor)).toEqual(['critical']);
  });

  test("returns 404 for another site's record", async ({ supervisor, otherSiteAdmin }) => {
    await createIncident(supervisor);
    const [item] = await listReviewItems(supervisor);

    const response = await postReview(otherSiteAdmin, item);

    expect(response.status).toBe(404);
  });

  test('returns 400 for an unknown record type', async ({ supervisor }) => {
    const response = await postReview(supervisor, {
      id: supervisor.id,
      recordType: 'user',
      causes: ['high'],
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'recordType' } });
  });
});
