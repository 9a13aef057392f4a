import { buildNotThisPersonAdmission } from '@gatebook/domain/watchlist';
import { describe, expect } from 'vitest';

import { repeatedScreeningJob } from '../../src/watchlist/rescreening.js';
import { getSuccessBody } from '../support/fixtures.js';
import { sendRequestsDuringRowLock } from '../support/rowLocks.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import {
  buildVisitor,
  buildWalkIn,
  createBooking,
  createCompletedVisit,
  createWalkIn,
  listReviewCauses,
} from '../support/visitFixtures.js';
import {
  buildPossibleHit,
  buildWatchlistEntry,
  createWatchlistEntry,
} from '../support/watchlistFixtures.js';

const LISTED_NAME = { fullName: 'Noemi Diaz' };
const LISTED_VISITOR = buildVisitor('Noemi Diaz');
const LISTED_VEHICLE = { plate: 'WXY 4821', type: 'car' };

async function listItems(supervisor, path) {
  return (await getSuccessBody(supervisor.get(path, { siteId: supervisor.siteIds[0] }))).items;
}

function listMatches(supervisor) {
  return listItems(supervisor, '/watchlist-matches');
}

function editVisit(user, visit, changes) {
  return getSuccessBody(user.patch(`/visits/${visit.id}`, changes));
}

describe('an edit', () => {
  test('to a listed name and plate records one match', async ({ guard, supervisor }) => {
    await createWatchlistEntry(supervisor, { plate: 'WXY 4821' });
    const visit = await createWalkIn(guard);

    await editVisit(guard, visit, { visitor: LISTED_NAME, vehicle: LISTED_VEHICLE });

    expect(await listMatches(supervisor)).toMatchObject([
      { kind: 'matched_after_edit', visitId: visit.id, matchedFields: ['fullName', 'plate'] },
    ]);
  });

  test('of a visit on site raises an alert', async ({ supervisor }) => {
    await createWatchlistEntry(supervisor);
    const visit = await createWalkIn(supervisor);

    const { watchlistMatch } = await editVisit(supervisor, visit, { visitor: LISTED_NAME });

    expect(await listItems(supervisor, '/alerts')).toMatchObject([
      { type: 'watchlist_on_site', causeId: watchlistMatch.id },
    ]);
  });

  test('of a completed visit raises no alert', async ({ supervisor }) => {
    await createWatchlistEntry(supervisor);

    await editVisit(supervisor, await createCompletedVisit(supervisor), { visitor: LISTED_NAME });

    expect(await listItems(supervisor, '/alerts')).toEqual([]);
  });

  test("by a correction of a completed visit's plate is reviewed", async ({ supervisor }) => {
    await createWatchlistEntry(supervisor, { plate: 'WXY 4821' });
    const { id } = await createCompletedVisit(supervisor);

    const { watchlistMatch } = await getSuccessBody(
      supervisor.post(`/visits/${id}/correct`, { vehicle: LISTED_VEHICLE, reason: 'From CCTV' })
    );

    expect(await listReviewCauses(supervisor, watchlistMatch)).toEqual(['matched_after_edit']);
  });

  test("of a visitor's phone screens their visit on site", async ({ supervisor }) => {
    await createWatchlistEntry(supervisor, { phone: '+44 20 7946 0958' });
    const { id, visitorId } = await createWalkIn(supervisor);

    await getSuccessBody(supervisor.patch(`/visitors/${visitorId}`, { phone: '020 7946 0958' }));

    expect(await listMatches(supervisor)).toMatchObject([
      { visitId: id, matchedFields: ['phone'] },
    ]);
  });

  test('of a visitor by a new booking screens their visit on site', async ({ supervisor }) => {
    await createWatchlistEntry(supervisor);
    const { id, visitorId } = await createWalkIn(supervisor);

    await createBooking(supervisor, { visitor: { id: visitorId, ...LISTED_VISITOR } });

    expect(await listMatches(supervisor)).toMatchObject([{ visitId: id }]);
  });

  test('of a booking records nothing before its check-in', async ({ supervisor }) => {
    await createWatchlistEntry(supervisor);

    await editVisit(supervisor, await createBooking(supervisor), { visitor: LISTED_NAME });

    expect(await listMatches(supervisor)).toEqual([]);
  });

  test('of another field than the listed one records nothing', async ({ supervisor }) => {
    const visit = await createCompletedVisit(supervisor, { visitor: LISTED_VISITOR });
    await createWatchlistEntry(supervisor);

    await editVisit(supervisor, visit, { vehicle: LISTED_VEHICLE });

    expect(await listMatches(supervisor)).toEqual([]);
  });

  test.for([
    ['Noemi Marie Diaz', 'not_this_person'],
    ['Noemi Diaz', 'matched_after_edit'],
  ])('of a dismissed match to %s leaves the kind %s', async ([fullName, kind], { supervisor }) => {
    const entry = await createWatchlistEntry(supervisor);
    const visit = await createWalkIn(supervisor, {
      visitor: buildVisitor('Noemi Maria Diaz'),
      watchlistAdmission: buildNotThisPersonAdmission([buildPossibleHit(entry)]),
    });

    const { watchlistMatch } = await editVisit(supervisor, visit, { visitor: { fullName } });

    expect(watchlistMatch.kind).toBe(kind);
  });
});

describe('a new entry', () => {
  test('records a match for the listed visitor on site only', async ({ supervisor }) => {
    const { id } = await createWalkIn(supervisor, { visitor: buildVisitor('Noemí María Díaz') });
    await createWalkIn(supervisor);
    await createBooking(supervisor, { visitor: LISTED_VISITOR });
    await createCompletedVisit(supervisor, { visitor: LISTED_VISITOR });

    await createWatchlistEntry(supervisor);

    expect(await listMatches(supervisor)).toMatchObject([{ kind: 'listed_on_site', visitId: id }]);
  });

  test('raises an alert', async ({ supervisor }) => {
    await createWalkIn(supervisor, { visitor: LISTED_VISITOR });

    await createWatchlistEntry(supervisor);

    expect(await listItems(supervisor, '/alerts')).toMatchObject([{ type: 'watchlist_on_site' }]);
  });

  test('records nothing when it has expired', async ({ supervisor }) => {
    await createWalkIn(supervisor, { visitor: LISTED_VISITOR });

    await createWatchlistEntry(supervisor, { expiresAt: '2020-01-01T00:00:00Z' });

    expect(await listMatches(supervisor)).toEqual([]);
  });
});

describe('an edited entry', () => {
  test('is matched against people on site', async ({ supervisor }) => {
    const { id } = await createWatchlistEntry(supervisor);
    await createWalkIn(supervisor, { vehicle: LISTED_VEHICLE });

    await getSuccessBody(supervisor.patch(`/watchlist-entries/${id}`, { plate: 'WXY4821' }));

    expect(await listMatches(supervisor)).toMatchObject([{ matchedFields: ['plate'] }]);
  });

  test('does not repeat its match', async ({ supervisor }) => {
    const { id } = await createWatchlistEntry(supervisor);
    await createWalkIn(supervisor, { visitor: LISTED_VISITOR });

    await getSuccessBody(supervisor.patch(`/watchlist-entries/${id}`, { reason: 'Theft' }));

    expect(await listMatches(supervisor)).toHaveLength(1);
  });

  test('does not deadlock with an erasure', async ({ admin }) => {
    const { id } = await createWatchlistEntry(admin);
    const { visitorId } = await createWalkIn(admin, { visitor: LISTED_VISITOR });

    const statuses = await sendRequestsDuringRowLock('watchlist_entries', id, [
      admin.patch(`/watchlist-entries/${id}`, { reason: 'Theft' }),
      admin.post(`/visitors/${visitorId}/erase`),
    ]);

    expect(statuses).toEqual([200, 200]);
  });
});

describe('the repeated screening', () => {
  async function runScreeningJob(site) {
    const { rows: jobs } = await db.query(
      `DELETE FROM pgboss.job WHERE name = $1 AND data ->> 'siteId' = $2 RETURNING data`,
      [repeatedScreeningJob.name, site.id]
    );
    for (const job of jobs) await repeatedScreeningJob.runJob({ db }, job);
  }

  test('finds a walk-in that overlapped the new entry', async ({ guard, supervisor, site }) => {
    await createWalkIn(guard);
    // Each write locks the site's version after its screening, and before its commit.
    await sendRequestsDuringRowLock(
      'site_versions',
      site.id,
      [
        guard.post('/visits', buildWalkIn(guard, { visitor: LISTED_VISITOR })),
        supervisor.post('/watchlist-entries', buildWatchlistEntry(supervisor)),
      ],
      'site_id'
    );

    await runScreeningJob(site);

    expect(await listMatches(supervisor)).toMatchObject([{ kind: 'listed_on_site' }]);
  });

  test('does not record a match again', async ({ supervisor, site }) => {
    await createWalkIn(supervisor, { visitor: LISTED_VISITOR });
    await createWatchlistEntry(supervisor);

    await runScreeningJob(site);

    expect(await listMatches(supervisor)).toHaveLength(1);
  });
});
