import { describe, expect } from 'vitest';

import { getSuccessBody, PASSWORD } from '../support/fixtures.js';
import { openApiDocument } from '../support/openApiAssertions.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import { createBooking, createParkingRule, createWalkIn } from '../support/visitFixtures.js';

function getPage(user, query) {
  return getSuccessBody(user.get('/audit-entries', { siteId: user.siteIds[0], ...query }));
}

async function listEntries(user, query) {
  return (await getPage(user, query)).items;
}

describe('an edit that changes no value', () => {
  test('of a visit writes no audit entry', async ({ supervisor }) => {
    const { id, destination, scheduledAt, visitor } = await createBooking(supervisor);
    const entries = await listEntries(supervisor);
    const edit = { destination, scheduledAt, visitor: { fullName: visitor.fullName } };

    await getSuccessBody(supervisor.patch(`/visits/${id}`, edit));

    expect(await listEntries(supervisor)).toEqual(entries);
  });

  test('of a site writes no audit entry', async ({ admin, site }) => {
    const entries = await listEntries(admin);

    await getSuccessBody(admin.patch(`/sites/${site.id}`, { name: site.name }));

    expect(await listEntries(admin)).toEqual(entries);
  });

  test('of an account writes no audit entry', async ({ admin, guard, site }) => {
    const entries = await listEntries(admin);

    await getSuccessBody(admin.patch(`/users/${guard.id}`, { role: 'guard', siteIds: [site.id] }));

    expect(await listEntries(admin)).toEqual(entries);
  });
});

describe('GET /audit-entries', () => {
  test('returns the actor, the record and the changed values', async ({ guard, supervisor }) => {
    const visit = await createWalkIn(guard);
    await guard.patch(`/visits/${visit.id}`, { destination: 'Dock 2' });

    const [entry] = await listEntries(supervisor);

    expect(entry).toMatchObject({
      actorName: 'Amir Rahman',
      action: 'update',
      recordType: 'visit',
      recordName: 'Jonas Berg',
      oldValues: { destination: 'Lobby' },
      newValues: { destination: 'Dock 2' },
    });
  });

  test('resolves site IDs in namesById', async ({ admin, guard, site }) => {
    await admin.patch(`/users/${guard.id}`, { siteIds: [] });

    const [entry] = await listEntries(admin);

    expect(entry.namesById).toEqual({ [site.id]: 'Harbour Tower' });
  });

  test("returns the parking rule's currency at the time of each entry", async ({ supervisor }) => {
    const rule = await createParkingRule(supervisor);
    await supervisor.patch(`/parking-rules/${rule.id}`, { ratePerHourMinor: 2500 });
    await supervisor.patch(`/parking-rules/${rule.id}`, { currency: 'JPY' });

    const entries = await listEntries(supervisor);

    expect(entries.map((entry) => entry.currency)).toEqual(['JPY', 'MYR', 'MYR']);
  });

  test('filters by record type', async ({ supervisor }) => {
    await createWalkIn(supervisor);

    expect(await listEntries(supervisor, { recordType: 'visitor' })).toMatchObject([
      { recordType: 'visitor' },
    ]);
  });

  test.for([
    ['2026-03-04', 0],
    ['2026-03-05', 1],
  ])('for the site-local date %s returns %i entries', async ([date, count], { supervisor }) => {
    const rule = await createParkingRule(supervisor);
    await db.query(
      `UPDATE audit_entries SET received_at = '2026-03-04T16:00Z' WHERE record_id = $1`,
      [rule.id]
    );

    expect(await listEntries(supervisor, { from: date, to: date })).toHaveLength(count);
  });

  test('paginates entries with the same timestamp', async ({ supervisor, site }) => {
    await createWalkIn(supervisor);
    await db.query(`UPDATE audit_entries SET received_at = now() WHERE site_id = $1`, [site.id]);

    const firstPage = await getPage(supervisor, { limit: 1 });
    const secondPage = await getPage(supervisor, { limit: 1, cursor: firstPage.nextCursor });

    const entries = [...firstPage.items, ...secondPage.items];
    expect(entries.map((entry) => entry.recordType).sort()).toEqual(['visit', 'visitor']);
  });

  test("omits another site's entries", async ({ supervisor, otherSiteAdmin }) => {
    await createWalkIn(otherSiteAdmin);

    expect(await listEntries(supervisor, { recordType: 'visit' })).toEqual([]);
  });

  test('returns 403 for a guard', async ({ guard, site }) => {
    const response = await guard.get('/audit-entries', { siteId: site.id });

    expect(response.status).toBe(403);
  });
});

describe('recordName', () => {
  const records = [
    [
      '/parking-rules',
      'Van',
      { vehicleType: 'van', graceMinutes: 0, ratePerHourMinor: 1, currency: 'MYR' },
    ],
    ['/visitors', 'Ana Lund', { fullName: 'Ana Lund' }],
    ['/checkpoints', 'Roof door', { name: 'Roof door' }],
    [
      '/incidents',
      'Broken lock',
      { category: 'property', severity: 'low', description: 'Broken lock' },
    ],
    ['/time-entries', 'Test admin', { kind: 'in', lat: 0, lng: 0, accuracyM: 5 }],
    ['/daily-reports', 'Test admin', { date: '2026-03-04', summary: 'Quiet' }],
    ['/watchlist-entries', 'WXY 4821', { plate: 'WXY 4821', reason: 'Trespass' }],
    [
      '/videos',
      'Fire drill',
      { title: 'Fire drill', durationSec: 30, videoPath: 'https://example.com/a.mp4' },
    ],
  ];

  async function listRecordNames(admin, recordId) {
    const entries = await listEntries(admin);
    return entries.filter((entry) => entry.recordId === recordId).map((entry) => entry.recordName);
  }

  test.for(records)('of %s is "%s"', async ([path, name, fields], { admin, site }) => {
    const { id } = await getSuccessBody(admin.post(path, { siteId: site.id, ...fields }));

    expect(await listRecordNames(admin, id)).toEqual([name]);
  });

  test.for(records)(
    'of %s is still "%s" after a delete',
    async ([path, name, fields], { admin, site }) => {
      const { id } = await getSuccessBody(admin.post(path, { siteId: site.id, ...fields }));

      await getSuccessBody(admin.delete(`${path}/${id}`, { reason: 'Entered twice' }));

      expect(await listRecordNames(admin, id)).toEqual([name, name]);
    }
  );

  test("of a deleted visit follows the visitor's current name", async ({ admin }) => {
    const visit = await createBooking(admin);
    await admin.delete(`/visits/${visit.id}`);

    await admin.patch(`/visitors/${visit.visitorId}`, { fullName: 'Jonas Lund' });

    expect(await listRecordNames(admin, visit.id)).toEqual(['Jonas Lund', 'Jonas Lund']);
  });
});

test('audit_entries contains no password, hash, token or signing secret', async ({
  admin,
  guard,
  site,
}) => {
  const password = 'a replacement password';
  const account = { displayName: 'Kofi', email: 'kofi@example.com', role: 'guard', siteIds: [] };
  await getSuccessBody(admin.post('/users', { ...account, password }));
  await getSuccessBody(
    guard.post('/auth/password', { currentPassword: PASSWORD, newPassword: password })
  );
  await getSuccessBody(admin.patch(`/users/${guard.id}`, { password }));
  await getSuccessBody(
    admin.patch(`/sites/${site.id}`, { accessControlRef: 'https://example.com/?key=url-secret' })
  );
  const { secret } = await getSuccessBody(admin.post(`/sites/${site.id}/access-control/secret`));

  const { rows } = await db.query(`SELECT * FROM audit_entries`);

  const secrets = [password, PASSWORD, '$argon2', admin.token, guard.token, secret, 'url-secret'];
  expect(secrets.filter((value) => JSON.stringify(rows).includes(value))).toEqual([]);
});

test('the API has no operation that writes an audit entry', () => {
  const auditPaths = Object.entries(openApiDocument.paths).filter(([path]) => /audit/.test(path));

  expect(auditPaths.flatMap(([, operations]) => Object.keys(operations))).toEqual(['get']);
});

test.for(['patch', 'delete'])(
  'a %s request leaves an audit entry unchanged',
  async (method, { admin }) => {
    await createBooking(admin);
    const [entry] = await listEntries(admin, { recordType: 'visit' });

    await admin[method](`/audit-entries/${entry.id}`, { action: 'update' }).expect(404);

    expect(await listEntries(admin, { recordType: 'visit' })).toEqual([entry]);
  }
);

test("an update and a delete leave a record's earlier audit entry unchanged", async ({ admin }) => {
  const visit = await createBooking(admin);
  const [entry] = await listEntries(admin, { recordType: 'visit' });

  await getSuccessBody(admin.patch(`/visits/${visit.id}`, { destination: 'Dock 2' }));
  await getSuccessBody(admin.delete(`/visits/${visit.id}`));

  expect(await listEntries(admin, { recordType: 'visit' })).toContainEqual(entry);
});
