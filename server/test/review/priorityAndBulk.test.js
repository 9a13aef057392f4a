import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { createUser, getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import { createIncident } from '../support/incidentFixtures.js';
import { listReviewItems } from '../support/reviewFixtures.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { createTimeEntry } from '../support/timeEntryFixtures.js';
import { buildVisitor, createWalkIn } from '../support/visitFixtures.js';

const NOT_NOTIFIED = 'on_site_not_notified';
const FUTURE_TIME = '2999-01-01T00:00:00Z';

async function createUnnotifiedVisit(user, fields) {
  const visit = await createWalkIn(user, { visitor: buildVisitor(randomUUID()), ...fields });
  await db.query(`UPDATE visits SET access_control_status = 'failed' WHERE id = $1`, [visit.id]);
  return visit;
}

function postCauseReview(user, cause, records) {
  return user.post('/review-items/review', { cause, ids: records.map(({ id }) => id) });
}

describe('GET /review-items?order=priority', () => {
  test('returns an older critical incident before a page of failed notifications', async ({
    supervisor,
  }) => {
    const createdAt = addMinutesToNow(-600);
    const { id } = await createIncident(supervisor, { severity: 'critical', createdAt });
    await createUnnotifiedVisit(supervisor);

    const items = await listReviewItems(supervisor, { order: 'priority', limit: 1 });

    expect(items).toMatchObject([{ id, priority: 'critical' }]);
  });

  test('paginates by priority, and then newest first', async ({ supervisor }) => {
    const expectedRecords = [
      await createIncident(supervisor, { severity: 'critical', createdAt: addMinutesToNow(-900) }),
      await createIncident(supervisor, { createdAt: addMinutesToNow(-10) }),
      await createIncident(supervisor, { createdAt: addMinutesToNow(-800) }),
      await createWalkIn(supervisor, { checkInAt: addMinutesToNow(-730) }),
      await createUnnotifiedVisit(supervisor),
    ];

    const ids = [];
    let cursor;
    do {
      const query = { order: 'priority', limit: 1, cursor };
      const page = await getSuccessBody(supervisor.get('/review-items', query));
      ids.push(page.items[0].id);
      cursor = page.nextCursor;
    } while (cursor);

    expect(ids).toEqual(expectedRecords.map(({ id }) => id));
  });

  test('ranks a cause without a listed priority above a low one', async ({ supervisor }) => {
    await createUnnotifiedVisit(supervisor, { checkInAt: addMinutesToNow(-730) });

    expect(await listReviewItems(supervisor, { order: 'priority' })).toMatchObject([
      { causes: [NOT_NOTIFIED, 'long_visit'], priority: 'normal' },
    ]);
  });
});

describe.for(['newest', 'priority'])('GET /review-items?order=%s', (order) => {
  test.for([{ recordType: 'visit' }, { cause: NOT_NOTIFIED }])(
    'filters by %j',
    async (filter, { supervisor }) => {
      await createIncident(supervisor);
      const { id } = await createUnnotifiedVisit(supervisor);

      expect(await listReviewItems(supervisor, { ...filter, order })).toMatchObject([{ id }]);
    }
  );
});

describe('GET /review-counts', () => {
  test('groups by record type and causes, most serious first', async ({ supervisor }) => {
    await createUnnotifiedVisit(supervisor);
    await createUnnotifiedVisit(supervisor);
    await createIncident(supervisor);

    const { items } = await getSuccessBody(supervisor.get('/review-counts'));

    expect(items).toEqual([
      { recordType: 'incident', causes: ['high'], itemCount: 1 },
      { recordType: 'visit', causes: [NOT_NOTIFIED], itemCount: 2 },
    ]);
  });

  test('filters by siteId', async ({ site, otherSite, otherSiteAdmin }) => {
    const supervisor = await createUser('supervisor', [site, otherSite]);
    await createIncident(otherSiteAdmin);

    const { items } = await getSuccessBody(supervisor.get('/review-counts', { siteId: site.id }));

    expect(items).toEqual([]);
  });
});

describe('POST /review-items/review', () => {
  test('marks only the listed IDs', async ({ supervisor }) => {
    const visits = [
      await createUnnotifiedVisit(supervisor),
      await createUnnotifiedVisit(supervisor),
    ];
    const laterVisit = await createUnnotifiedVisit(supervisor);

    await getSuccessBody(postCauseReview(supervisor, NOT_NOTIFIED, visits));

    expect(await listReviewItems(supervisor)).toMatchObject([{ id: laterVisit.id }]);
  });

  test('marks records of several types and sites', async ({
    site,
    otherSite,
    guard,
    otherSiteAdmin,
  }) => {
    const supervisor = await createUser('supervisor', [site, otherSite]);
    await createIncident(guard, { severity: 'low', createdAt: FUTURE_TIME });
    await createWalkIn(otherSiteAdmin, { checkInAt: FUTURE_TIME });
    const items = await listReviewItems(supervisor);
    expect(items).toHaveLength(2);

    await getSuccessBody(postCauseReview(supervisor, 'clock_skew', items));

    expect(await listReviewItems(supervisor)).toEqual([]);
  });

  test("keeps a record's other causes", async ({ supervisor }) => {
    const visit = await createUnnotifiedVisit(supervisor, { checkInAt: addMinutesToNow(-730) });

    await getSuccessBody(postCauseReview(supervisor, NOT_NOTIFIED, [visit]));

    expect(await listReviewItems(supervisor)).toMatchObject([{ causes: ['long_visit'] }]);
  });

  test('does not suppress a cause that arises later', async ({ supervisor }) => {
    const incident = await createIncident(supervisor);
    await getSuccessBody(postCauseReview(supervisor, 'critical', [incident]));

    await supervisor.patch(`/incidents/${incident.id}`, { severity: 'critical' });

    expect(await listReviewItems(supervisor)).toMatchObject([{ causes: ['critical'] }]);
  });

  test('writes one audit row for two concurrent requests', async ({ supervisor }) => {
    const incident = await createIncident(supervisor);

    await Promise.all([
      postCauseReview(supervisor, 'high', [incident]),
      postCauseReview(supervisor, 'high', [incident]),
    ]);

    expect(await selectAuditEntries(incident.id)).toMatchObject([
      { action: 'create' },
      { action: 'review', actorId: supervisor.id, newValues: { reviewedCauses: ['high'] } },
    ]);
  });

  test("skips another site's record", async ({ supervisor, otherSiteAdmin }) => {
    const incident = await createIncident(supervisor);

    await getSuccessBody(postCauseReview(otherSiteAdmin, 'high', [incident]));

    expect(await listReviewItems(supervisor)).toMatchObject([{ id: incident.id }]);
  });

  test.for(['long_shift', 'own_change'])('returns 400 for %s', async (cause, { supervisor }) => {
    const entry = await createTimeEntry(supervisor, 'in', { at: addMinutesToNow(-961) });

    const response = await postCauseReview(supervisor, cause, [entry]);

    expect(response).toMatchObject({ status: 400, body: { field: 'cause' } });
  });
});
