import { buildNotThisPersonAdmission } from '@gatebook/domain/watchlist';
import { describe, expect } from 'vitest';

import { expectFeedToFollow } from '../support/feedAssertions.js';
import { countSiteRows, getSuccessBody } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import {
  buildVisitor,
  createVisitor,
  createWalkIn,
  eraseVisitor,
  listReviewCauses,
  mergeVisitors,
} from '../support/visitFixtures.js';
import {
  buildPossibleHit,
  createDenial,
  createWatchlistEntry,
} from '../support/watchlistFixtures.js';

const test = siteTest.extend('entry', ({ supervisor }) => createWatchlistEntry(supervisor));

const visitor = buildVisitor('Noemí María Díaz');

function createDismissedWalkIn(guard, entry) {
  const watchlistAdmission = buildNotThisPersonAdmission([buildPossibleHit(entry)]);
  return createWalkIn(guard, { visitor, watchlistAdmission });
}

describe('an admission with isNotThisPerson', () => {
  test('is recorded with its guard', async ({ guard, supervisor, site, entry }) => {
    await createDismissedWalkIn(guard, entry);

    const page = await getSuccessBody(supervisor.get('/watchlist-matches', { siteId: site.id }));

    expect(page.items).toMatchObject([
      { kind: 'not_this_person', isFlagged: false, isNameInexact: true, guardId: guard.id },
    ]);
  });

  test('raises no alert', async ({ guard, site, entry }) => {
    await createDismissedWalkIn(guard, entry);

    expect(await countSiteRows('alerts', site)).toBe(0);
  });

  test('is not on the review list', async ({ supervisor, entry }) => {
    const { watchlistMatch } = await createDismissedWalkIn(supervisor, entry);

    expect(await listReviewCauses(supervisor, watchlistMatch)).toEqual([]);
  });

  test('is flagged when the entry now matches exactly', async ({ supervisor, entry }) => {
    const changes = { phone: visitor.phone };
    await getSuccessBody(supervisor.patch(`/watchlist-entries/${entry.id}`, changes));

    const { watchlistMatch } = await createDismissedWalkIn(supervisor, entry);

    expect(watchlistMatch).toMatchObject({ kind: 'arrival', isFlagged: true });
  });

  test('is flagged when an unreported entry also matches', async ({ supervisor, entry }) => {
    await createWatchlistEntry(supervisor, { fullName: 'Maria Diaz' });

    const { watchlistMatch } = await createDismissedWalkIn(supervisor, entry);

    expect(watchlistMatch).toMatchObject({ kind: 'arrival', isFlagged: true });
  });
});

describe("a dismissed visitor's next visit", () => {
  async function screenNextVisit(user, visitorId, fields) {
    return (await createWalkIn(user, { visitorId, visitor: undefined, ...fields })).watchlistMatch;
  }

  test('has no match', async ({ guard, entry }) => {
    const { visitorId } = await createDismissedWalkIn(guard, entry);

    expect(await screenNextVisit(guard, visitorId)).toBeNull();
  });

  test('matches with the listed plate', async ({ supervisor }) => {
    const entry = await createWatchlistEntry(supervisor, { plate: 'WXY 4821' });
    const { visitorId } = await createDismissedWalkIn(supervisor, entry);
    const vehicle = { plate: 'WXY 4821', type: 'car' };

    expect(await screenNextVisit(supervisor, visitorId, { vehicle })).toMatchObject({
      isFlagged: true,
    });
  });

  test('matches after an edit of the entry', async ({ supervisor, entry }) => {
    const { visitorId } = await createDismissedWalkIn(supervisor, entry);

    await supervisor.patch(`/watchlist-entries/${entry.id}`, { fullName: 'Maria Diaz' });

    expect(await screenNextVisit(supervisor, visitorId)).toMatchObject({ isFlagged: true });
  });

  test('has no match after a save of the unchanged entry', async ({ supervisor, entry }) => {
    const { visitorId } = await createDismissedWalkIn(supervisor, entry);

    await supervisor.patch(`/watchlist-entries/${entry.id}`, { reason: entry.reason }).expect(200);

    expect(await screenNextVisit(supervisor, visitorId)).toBeNull();
  });

  test('matches after a denial', async ({ guard, site, entry }) => {
    const { visitorId } = await createDismissedWalkIn(guard, entry);
    const denial = { visitor: { ...visitor, id: visitorId }, hits: [buildPossibleHit(entry)] };

    await expectFeedToFollow(site, () => createDenial(guard, entry, denial));

    expect(await screenNextVisit(guard, visitorId)).toMatchObject({ isFlagged: true });
  });

  test('has no match after a merge', async ({ supervisor, site, entry }) => {
    const { visitorId } = await createDismissedWalkIn(supervisor, entry);
    const { id: keptId } = await createVisitor(supervisor, visitor);

    await expectFeedToFollow(site, () => mergeVisitors(supervisor, keptId, visitorId));

    expect(await screenNextVisit(supervisor, keptId)).toBeNull();
  });
});

test('a dismissal does not cover another visitor of that name', async ({ guard, entry }) => {
  await createDismissedWalkIn(guard, entry);

  const { watchlistMatch } = await createWalkIn(guard, { visitor });

  expect(watchlistMatch).toMatchObject({ isFlagged: true });
});

test('flags a possible match that the device did not report', async ({ supervisor }) => {
  await createWatchlistEntry(supervisor);

  expect(await createWalkIn(supervisor, { visitor })).toMatchObject({
    status: 'on_site',
    watchlistMatch: { isFlagged: true, isNameInexact: true },
  });
});

test('records that the name of a denied visitor was inexact', async ({ guard, entry }) => {
  const match = await createDenial(guard, entry, { visitor, hits: [buildPossibleHit(entry)] });

  expect(match).toMatchObject({ outcome: 'turned_away', isNameInexact: true });
});

test('an erasure keeps an entry that is only a possible match', async ({ admin, site, entry }) => {
  const { visitorId } = await createDismissedWalkIn(admin, entry);

  await eraseVisitor(admin, visitorId);

  expect(await countSiteRows('watchlist_entries', site)).toBe(1);
});
