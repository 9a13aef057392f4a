import { beforeAll, describe, expect } from 'vitest';

import { FEED_COLLECTIONS } from '../../src/sync/collections.js';
import { COLLECTIONS_WITHOUT_ROUTE } from '../support/feedAssertions.js';
import { createFeedClient } from '../support/feedClient.js';
import { createSite, createUser, getSuccessBody, PASSWORD } from '../support/fixtures.js';
import { startLongPoll } from '../support/longPolls.js';
import { createRecentPatrolRecords } from '../support/patrolFixtures.js';
import { buildPerson, createRollCall } from '../support/rollCallFixtures.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import { populateSite } from '../support/validRequests/index.js';
import { createWalkIn } from '../support/visitFixtures.js';

// A redaction would turn the page of changes into a snapshot.
const COLLECTION_NAMES = Object.keys(FEED_COLLECTIONS).filter(
  (name) => name !== 'redacted-records'
);

describe('a site with every record type', () => {
  let site, guard, admin;
  const cursorsByPageType = { snapshot: undefined };

  beforeAll(async () => {
    site = await createSite();
    guard = await createUser('guard', [site]);
    admin = await createUser('admin', [site]);
    cursorsByPageType.changes = (await createFeedClient(guard, site)).cursor;
    await populateSite(site);
    await createRecentPatrolRecords(admin);
    await createRollCall(admin, { people: [buildPerson()] });
  });

  function pullPage(user, pageType) {
    const query = { siteId: site.id, cursor: cursorsByPageType[pageType] };
    return getSuccessBody(user.get('/sync', query));
  }

  describe.for(['snapshot', 'changes'])('%s', (pageType) => {
    test('has records of every collection', async () => {
      const { isSnapshot, changes } = await pullPage(admin, pageType);

      expect(isSnapshot).toBe(pageType === 'snapshot');
      const collections = new Set(changes.map((change) => change.collection));
      expect(collections).toEqual(new Set(COLLECTION_NAMES));
    });

    test('is identical for a guard and an admin', async () => {
      const { cursor, changes } = await pullPage(admin, pageType);

      const guardPage = await pullPage(guard, pageType);

      expect([guardPage.cursor, guardPage.changes]).toEqual([cursor, changes]);
    });

    test("has each record as a guard's GET returns it", async () => {
      const { changes } = await pullPage(admin, pageType);

      for (const { collection, id, record } of changes) {
        if (collection === 'staff' || COLLECTIONS_WITHOUT_ROUTE.includes(collection)) continue;
        const { status, body } = await guard.get(`/${collection}/${id}`);
        // The feed deletes a merged record. Its GET returns 404, or the record that replaced it.
        const isMerged = status === 404 || (status === 200 && body.id !== id);
        expect(record).toEqual(isMerged ? null : body);
      }
    });

    test("has a roll call and its entries as parts of a guard's GET", async () => {
      const { changes } = await pullPage(admin, pageType);
      const entryChange = changes.find(({ collection }) => collection === 'roll-call-entries');
      const { id, rollCallId, personId, ...person } = entryChange.record;

      const { people, ...rollCall } = await getSuccessBody(guard.get(`/roll-calls/${rollCallId}`));

      expect(changes.find((change) => change.id === rollCallId).record).toEqual(rollCall);
      expect(people).toMatchObject([{ ...person, id: personId }]);
    });

    test('has only the name and shift start of staff, who have no GET', async () => {
      const { changes } = await pullPage(admin, pageType);

      const staffChanges = changes.filter((change) => change.collection === 'staff');
      const fields = new Set(staffChanges.flatMap(({ record }) => Object.keys(record)));
      expect(fields).toEqual(
        new Set(['id', 'displayName', 'phone', 'shiftStartedAt', 'maxShiftMinutes'])
      );
    });
  });

  test("omits its records from another site's snapshot", async ({ otherSite, otherSiteAdmin }) => {
    const { records } = await createFeedClient(otherSiteAdmin, otherSite);

    expect(Object.keys(records)).toEqual([`staff/${otherSiteAdmin.id}`]);
  });

  test.for(COLLECTION_NAMES)(
    'selectByIds of %s returns none of its records for another site',
    async (collection, { otherSite }) => {
      const ids = (await pullPage(admin, 'snapshot')).changes.map((change) => change.id);

      expect(await FEED_COLLECTIONS[collection].selectByIds(db, otherSite.id, ids)).toEqual([]);
    }
  );
});

describe('loss of access during a wait', () => {
  function expectErrorOnly(response, status, code) {
    expect(response.status).toBe(status);
    expect(response.body.code).toBe(code);
    expect(response.body).not.toHaveProperty('changes');
  }

  test.for([
    ['a deactivation', 401, 'account_deactivated', { isActive: false }],
    ['a password reset', 401, 'not_signed_in', { password: `new ${PASSWORD}` }],
    ['a membership removal', 403, 'site_not_allowed', { siteIds: [] }],
  ])('%s ends the wait with %i', async ([, status, code, changes], { site, guard, admin }) => {
    const { responsePromise } = await startLongPoll(guard, site);

    await getSuccessBody(admin.patch(`/users/${guard.id}`, changes));

    expectErrorOnly(await responsePromise, status, code);
  });

  test("the site's deletion ends the wait with 403", async ({ site, guard, admin }) => {
    const { responsePromise } = await startLongPoll(guard, site);

    await getSuccessBody(admin.delete(`/sites/${site.id}`));

    expectErrorOnly(await responsePromise, 403, 'site_not_allowed');
  });

  test('of two waits that one change ends, only the signed-out one gets 401', async ({
    site,
    guard,
    otherGuard,
  }) => {
    const signedOutPoll = await startLongPoll(guard, site);
    const signedInPoll = await startLongPoll(otherGuard, site);
    await getSuccessBody(guard.post('/auth/logout'));

    const visit = await createWalkIn(otherGuard);

    expectErrorOnly(await signedOutPoll.responsePromise, 401, 'not_signed_in');
    expect((await signedInPoll.responsePromise).body.changes[0].record).toEqual(visit);
  });
});
