import { describe, expect } from 'vitest';

import { createPool } from '../../src/db/pool.js';
import { retentionJob } from '../../src/retention/retentionJob.js';
import { countSiteRows, getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import { postMedia } from '../support/incidentFixtures.js';
import { createPass, revokePass } from '../support/recurringPassFixtures.js';
import { buildPerson, createRollCall } from '../support/rollCallFixtures.js';
import { sendRequestsDuringRowLock } from '../support/rowLocks.js';
import { test as siteTest } from '../support/siteTest.js';
import { database, db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { createShift, createTimeEntry, listShifts } from '../support/timeEntryFixtures.js';
import {
  buildWalkIn,
  createBooking,
  createVisitor,
  createWalkIn,
} from '../support/visitFixtures.js';
import { createDenial, createWatchlistEntry } from '../support/watchlistFixtures.js';

const logger = {
  warn({ err }) {
    throw err;
  },
};

function subtractDays(dayCount) {
  return addMinutesToNow(-dayCount * 24 * 60);
}

async function createPastVisit(guard, dayCount) {
  const { id } = await createWalkIn(guard, { checkInAt: subtractDays(dayCount + 0.1) });
  return getSuccessBody(
    guard.post(`/visits/${id}/check-out`, { checkOutAt: subtractDays(dayCount) })
  );
}

function savePolicy(admin, policy) {
  return getSuccessBody(admin.patch(`/sites/${admin.siteIds[0]}/retention`, policy));
}

async function applyPolicy(admin, policy) {
  await savePolicy(admin, policy);
  await retentionJob.runJob({ db, logger });
}

async function getVisitorName(admin, id) {
  return (await getSuccessBody(admin.get(`/visitors/${id}`))).fullName;
}

const test = siteTest
  .extend('visitor', async ({ guard }) => {
    const { id, fullName, phone } = (await createPastVisit(guard, 40)).visitor;
    return { id, fullName, phone };
  })
  .extend('shift', async ({ guard }) => {
    const shift = await createShift(guard, subtractDays(40.25), subtractDays(40));
    await getSuccessBody(postMedia(guard, { timeEntryId: shift.inEntry.id }));
    return shift;
  });

test('nothing is erased by default', async ({ admin, visitor, shift }) => {
  await retentionJob.runJob({ db, logger });

  expect(await getVisitorName(admin, visitor.id)).toBe('Jonas Berg');
  expect((await admin.get(`/time-entries/${shift.inEntry.id}`)).body.lat).toBe(0);
});

test('the preview counts the expired records', async ({ admin, guard, site }) => {
  await createPastVisit(guard, 40);
  await createPastVisit(guard, 20);
  await createShift(guard, subtractDays(40.25), subtractDays(40));
  const policy = { visitorRetentionDays: 30, selfieRetentionDays: 30 };

  const response = await admin.get(`/sites/${site.id}/retention-preview`, policy);

  expect(response.body).toEqual({ visitorCount: 1, timeEntryCount: 2 });
});

describe('visitorRetentionDays', () => {
  const POLICY = { visitorRetentionDays: 30 };

  test.for([
    [29, 'Jonas Berg'],
    [32, 'Erased visitor'],
  ])(
    'gives a visitor of %i days ago the name "%s"',
    async ([dayCount, expectedName], { admin }) => {
      const { visitorId } = await createPastVisit(admin, dayCount);

      await applyPolicy(admin, POLICY);

      expect(await getVisitorName(admin, visitorId)).toBe(expectedName);
    }
  );

  test.for([
    ['is booked', createBooking],
    [
      'is on site',
      (admin, fields) => createWalkIn(admin, { ...fields, checkInAt: subtractDays(35) }),
    ],
    ['holds a pass', createPass],
    [
      'was denied entry',
      async (admin, fields) => createDenial(admin, await createWatchlistEntry(admin), fields),
    ],
  ])('keeps a visitor who %s', async ([, createRecord], { admin, visitor }) => {
    await createRecord(admin, { visitor });

    await applyPolicy(admin, POLICY);

    expect(await getVisitorName(admin, visitor.id)).toBe('Jonas Berg');
  });

  test.for([
    ['a revoked pass', async (admin, fields) => revokePass(admin, await createPass(admin, fields))],
    [
      'a lapsed booking',
      (admin, fields) => createBooking(admin, { ...fields, scheduledAt: subtractDays(35) }),
    ],
  ])('erases a visitor with %s', async ([, createRecord], { admin, visitor }) => {
    await createRecord(admin, { visitor });

    await applyPolicy(admin, POLICY);

    expect(await getVisitorName(admin, visitor.id)).toBe('Erased visitor');
  });

  test('keeps a visitor who returns during the run', async ({ admin, visitor, onTestFinished }) => {
    const jobPool = createPool(database.url, logger, { max: 1 });
    onTestFinished(() => jobPool.end());
    await savePolicy(admin, POLICY);
    // Like a request, it starts when it is awaited.
    const jobRun = { then: () => retentionJob.runJob({ db: jobPool, logger }) };

    await sendRequestsDuringRowLock('visitors', visitor.id, [
      admin.post('/visits', buildWalkIn(admin, { visitor })),
      jobRun,
    ]);

    expect(await getVisitorName(admin, visitor.id)).toBe('Jonas Berg');
  });

  test("keeps the visitor's watchlist entry", async ({ admin, visitor }) => {
    const entry = await createWatchlistEntry(admin, { fullName: visitor.fullName });

    await applyPolicy(admin, POLICY);

    expect((await admin.get(`/watchlist-entries/${entry.id}`)).body).toEqual(entry);
  });

  test('keeps a person of the same name in a recent roll call', async ({ admin, visitor }) => {
    const people = [buildPerson({ kind: 'unlisted', fullName: visitor.fullName })];
    const { id } = await createRollCall(admin, { people });

    await applyPolicy(admin, POLICY);

    expect(await getVisitorName(admin, visitor.id)).toBe('Erased visitor');
    expect((await admin.get(`/roll-calls/${id}`)).body.people).toMatchObject([
      { fullName: 'Jonas Berg' },
    ]);
  });

  test("keeps another site's visitors", async ({ admin, otherSiteAdmin, visitor }) => {
    await applyPolicy(otherSiteAdmin, POLICY);

    expect(await getVisitorName(admin, visitor.id)).toBe('Jonas Berg');
  });

  test("erases a deleted visitor's audit rows", async ({ admin }) => {
    const { id } = await createVisitor(admin, { fullName: 'Jonas Berg' });
    await getSuccessBody(admin.delete(`/visitors/${id}`));
    await db.query(`UPDATE audit_entries SET received_at = $2 WHERE record_id = $1`, [
      id,
      subtractDays(40),
    ]);

    await applyPolicy(admin, POLICY);

    expect(JSON.stringify(await selectAuditEntries(id))).not.toContain('Jonas');
  });
});

describe('selfieRetentionDays', () => {
  const POLICY = { selfieRetentionDays: 30 };

  test('erases the selfie and the position', async ({ admin, site, shift }) => {
    await applyPolicy(admin, POLICY);

    expect((await admin.get(`/time-entries/${shift.inEntry.id}`)).body).toMatchObject({
      lat: null,
      distanceM: null,
      erasedAt: expect.any(String),
    });
    expect(await countSiteRows('media', site)).toBe(0);
  });

  test('erases the audited positions, also of a deleted entry', async ({ admin, shift }) => {
    const { inEntry, outEntry } = shift;
    await getSuccessBody(admin.delete(`/time-entries/${outEntry.id}`).query({ reason: 'Mistake' }));

    await applyPolicy(admin, POLICY);

    const auditEntries = [
      await selectAuditEntries(inEntry.id),
      await selectAuditEntries(outEntry.id),
    ];
    expect(JSON.stringify(auditEntries)).not.toMatch(/"(lat|lng|distanceM)"/);
  });

  test('keeps the hours', async ({ admin, shift }) => {
    const [expectedShift] = await listShifts(admin);

    await applyPolicy(admin, POLICY);

    expect(await listShifts(admin)).toEqual([{ ...expectedShift, id: shift.inEntry.id }]);
  });

  test('keeps a recent position', async ({ admin }) => {
    const { id } = await createTimeEntry(admin, 'in');

    await applyPolicy(admin, POLICY);

    expect((await admin.get(`/time-entries/${id}`)).body.lat).toBe(0);
  });

  test('accepts and discards a late selfie', async ({ admin, guard, site, shift }) => {
    await applyPolicy(admin, POLICY);

    await getSuccessBody(postMedia(guard, { timeEntryId: shift.outEntry.id }));

    expect(await countSiteRows('media', site)).toBe(0);
  });
});
