import { buildNotThisPersonAdmission } from '@gatebook/domain/watchlist';
import { describe, expect } from 'vitest';

import { countSiteRows, getSuccessBody } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import {
  buildVisitor,
  createWalkIn,
  eraseVisitor,
  listReviewCauses,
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
