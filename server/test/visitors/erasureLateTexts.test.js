import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { retentionJob } from '../../src/retention/retentionJob.js';
import { submitReport } from '../support/dailyReportFixtures.js';
import { createFeeCollection } from '../support/feeCollectionFixtures.js';
import { getSuccessBody } from '../support/fixtures.js';
import { addComment, createIncident } from '../support/incidentFixtures.js';
import { createRollCall } from '../support/rollCallFixtures.js';
import { createNote } from '../support/siteLogFixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import {
  createBooking,
  createCompletedVisit,
  createVisitor,
  createWalkIn,
  eraseVisitor,
} from '../support/visitFixtures.js';

const NAME = 'Noemí Díaz';

/** Returns `user` with the headers of a write that a device queued at `queuedAt`. */
function addQueueHeaders(user, queuedAt) {
  const addHeaders = (request) =>
    request.set({ 'Queued-At': queuedAt, 'Idempotency-Key': randomUUID() });
  return {
    ...user,
    post: (path, body) => addHeaders(user.post(path, body)),
    patch: (path, body) => addHeaders(user.patch(path, body)),
  };
}

async function eraseNewVisitor(admin) {
  await eraseVisitor(admin, (await createVisitor(admin, { fullName: NAME })).id);
}

async function listErasureItems(user) {
  const { items } = await getSuccessBody(user.get('/review-items', { recordType: 'site_erasure' }));
  return items;
}

async function listLateTexts(user) {
  const { items } = await getSuccessBody(user.get('/late-texts', { siteId: user.siteIds[0] }));
  return items.flatMap(({ texts }) => texts);
}

async function postReview(user) {
  const [{ id, recordType, causes }] = await listErasureItems(user);
  return user.post(`/review-items/${id}/review`, { recordType, causes });
}

const test = siteTest.extend('offlineGuard', ({ guard }) =>
  addQueueHeaders(guard, addMinutesToNow(-30))
);

describe("after an admin's erasure", () => {
  test.beforeEach(({ admin }) => eraseNewVisitor(admin));

  test.for([
    ['incident', (sender) => createIncident(sender, { description: NAME })],
    [
      'incident edit',
      async (sender, guard) =>
        sender.patch(`/incidents/${(await createIncident(guard)).id}`, { description: NAME }),
    ],
    [
      'comment',
      async (sender, guard) => addComment(sender, await createIncident(guard), { text: NAME }),
    ],
    ['site note', (sender) => createNote(sender, { text: NAME })],
    ['daily report', (sender) => submitReport(sender, { summary: NAME })],
    ['gate note', (sender) => createBooking(sender, { gateNote: NAME })],
    [
      'new visitor',
      (sender) => createWalkIn(sender, { visitor: { fullName: NAME, phone: '0125550177' } }),
    ],
    [
      'waiver reason',
      async (sender, guard) =>
        createFeeCollection(sender, await createCompletedVisit(guard), {
          method: 'waived',
          waiverReason: NAME,
        }),
    ],
    [
      'unlisted person',
      (sender) =>
        createRollCall(sender, {
          people: [{ id: randomUUID(), kind: 'unlisted', fullName: NAME }],
        }),
    ],
  ])('a late %s is listed', async ([, sendText], { offlineGuard, guard, admin }) => {
    await sendText(offlineGuard, guard);

    expect(await listLateTexts(admin)).toContain(NAME);
  });

  test('createdAt is the default of Queued-At', async ({ guard, admin }) => {
    await createNote(guard, { text: NAME, createdAt: addMinutesToNow(-30) });

    expect(await listLateTexts(admin)).toEqual([NAME]);
  });

  test("a site's late texts are one review item", async ({ offlineGuard, admin }) => {
    await createNote(offlineGuard);
    await createWalkIn(offlineGuard);

    expect(await listErasureItems(admin)).toMatchObject([{ causes: ['sent_after_erasure'] }]);
  });

  test('a text that arrives within seconds is not listed', async ({ guard, admin }) => {
    await createNote(addQueueHeaders(guard, new Date(Date.now() - 2000).toISOString()));

    expect(await listErasureItems(admin)).toEqual([]);
  });

  test('a text queued after the erasure is not listed', async ({ offlineGuard, admin, site }) => {
    await db.query(`UPDATE site_erasures SET erased_at = $2 WHERE site_id = $1`, [
      site.id,
      addMinutesToNow(-31),
    ]);

    await createNote(offlineGuard);

    expect(await listErasureItems(admin)).toEqual([]);
  });

  test('a late write without text is not listed', async ({ offlineGuard, guard, admin }) => {
    const { id } = await createIncident(guard);

    await getSuccessBody(offlineGuard.patch(`/incidents/${id}`, { severity: 'low' }));

    expect(await listErasureItems(admin)).toEqual([]);
  });

  test("another site's late text is not listed", async ({ otherSiteAdmin }) => {
    await createNote(otherSiteAdmin, { createdAt: addMinutesToNow(-30) });

    expect(await listErasureItems(otherSiteAdmin)).toEqual([]);
  });

  test('the list has no copy of a redacted text', async ({ offlineGuard, admin }) => {
    const { id } = await createNote(offlineGuard, { text: NAME });

    await getSuccessBody(admin.post('/mentions/erase', { q: NAME, mentionIds: [id] }));

    expect(await listLateTexts(admin)).toEqual(['[erased]']);
  });

  test("a supervisor's review returns 403", async ({ offlineGuard, supervisor }) => {
    await createNote(offlineGuard);

    expect((await postReview(supervisor)).status).toBe(403);
  });

  test('a late text that follows a review is listed alone', async ({ offlineGuard, admin }) => {
    await createNote(offlineGuard);
    await getSuccessBody(postReview(admin));

    await createNote(offlineGuard, { text: NAME });

    expect(await listErasureItems(admin)).toHaveLength(1);
    expect(await listLateTexts(admin)).toEqual([NAME]);
  });
});

test('an erasure by the retention job lists no late text', async ({
  offlineGuard,
  admin,
  site,
}) => {
  const { id } = await createVisitor(admin, { fullName: NAME });
  await db.query(`UPDATE visitors SET last_used_at = '2020-01-01' WHERE id = $1`, [id]);
  await getSuccessBody(admin.patch(`/sites/${site.id}/retention`, { visitorRetentionDays: 30 }));
  await retentionJob.runJob({ db });
  expect((await admin.get(`/visitors/${id}`)).body.fullName).toBe('Erased visitor');

  await createNote(offlineGuard);

  expect(await listErasureItems(admin)).toEqual([]);
});

test('a comment that becomes a site note leaves no request hash', async ({
  offlineGuard,
  guard,
}) => {
  const incident = await createIncident(guard);
  await getSuccessBody(guard.delete(`/incidents/${incident.id}`));

  await addComment(offlineGuard, incident);

  const { rows } = await db.query(`SELECT request_hash FROM idempotency_keys WHERE user_id = $1`, [
    guard.id,
  ]);
  expect(rows).toEqual([{ request_hash: null }]);
});
