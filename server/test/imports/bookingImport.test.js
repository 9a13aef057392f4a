import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { countSiteRows, getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import { postImportFile } from '../support/importFixtures.js';
import { test } from '../support/siteTest.js';
import {
  createBooking,
  createWalkIn,
  eraseVisitor,
  listVisitorNames,
} from '../support/visitFixtures.js';

const HEADER = 'Name,Host,Purpose,Destination,Date,Time,Phone,Booking code,Plate,Vehicle type';
const NOEMI_ROW = 'Noemí Díaz,Priya Nair,Audit,Level 4,2027-03-04,09:30';
const JONAS_ROW = 'Jonas Berg,Priya Nair,Delivery,Lobby,2027-03-04,10:00';

function uploadRows(user, lines, fields) {
  return postImportFile(user, 'bookings', [HEADER, ...lines], fields);
}

function importRows(user, lines, fields) {
  return getSuccessBody(uploadRows(user, lines, fields));
}

async function listVisits(user) {
  const { items } = await getSuccessBody(user.get('/visits', { siteId: user.siteIds[0] }));
  return items;
}

function buildNumberedRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => `${index} ${JONAS_ROW}`);
}

describe('POST /visits/import', () => {
  test('creates a booking at the site-local time', async ({ guard }) => {
    await importRows(guard, [`${NOEMI_ROW},012-555 0142,,wxy 4821,Van`]);

    expect(await listVisits(guard)).toMatchObject([
      {
        status: 'expected',
        visitor: { fullName: 'Noemí Díaz', phone: '012-555 0142' },
        scheduledAt: '2027-03-04T01:30:00.000Z',
        vehicle: { plate: 'WXY 4821', type: 'van' },
        bookingCode: expect.stringMatching(/^[A-Z2-9]{6}$/),
      },
    ]);
  });

  test.for(['diaz', 'conf7', 'wxy4821'])(
    'makes the booking searchable by %s',
    async (q, { guard }) => {
      await importRows(guard, [`${NOEMI_ROW},,CONF-7,WXY 4821,car`]);

      expect(await listVisitorNames(guard, { q })).toEqual(['Noemí Díaz']);
    }
  );

  test('imports the valid rows of a file that has an invalid row', async ({ guard }) => {
    const result = await importRows(guard, [NOEMI_ROW.replace('Priya Nair', ''), JONAS_ROW]);

    expect(result.rows[0]).toMatchObject({ line: 2, status: 'invalid', message: 'Enter the host' });
    expect(await listVisitorNames(guard)).toEqual(['Jonas Berg']);
  });

  test('writes no rows when dryRun is true', async ({ guard, site }) => {
    const result = await importRows(guard, [NOEMI_ROW], { dryRun: 'true' });

    expect(result.newCount).toBe(1);
    expect(await countSiteRows('visitors', site)).toBe(0);
  });

  test('writes audit rows of the same shape as POST /visits', async ({ guard }) => {
    await importRows(guard, [`${NOEMI_ROW},012-555 0142,,WXY 4821,car`]);
    const [importedVisit] = await listVisits(guard);
    const singleVisit = await createBooking(guard, {
      visitor: { fullName: 'Jonas Berg', phone: null, email: null, company: null },
      vehicle: importedVisit.vehicle,
    });
    const getAuditShapes = async (visit) =>
      [...(await selectAuditEntries(visit.id)), ...(await selectAuditEntries(visit.visitorId))].map(
        (entry) => ({ ...entry, newValues: Object.keys(entry.newValues) })
      );

    expect(await getAuditShapes(importedVisit)).toEqual(await getAuditShapes(singleVisit));
  });

  test('imports 5,000 rows', async ({ guard, site }) => {
    await importRows(guard, buildNumberedRows(5000));

    expect(await countSiteRows('visits', site)).toBe(5000);
  });

  test.for([
    ['5,000 bookings', buildNumberedRows(5001)],
    ['2 MB', ['x'.repeat(2 * 1024 * 1024)]],
  ])('returns 413 for more than %s', async ([limit, lines], { guard }) => {
    const response = await uploadRows(guard, lines);

    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining(limit) },
    });
  });

  test('returns 400 on dateOrder for an ambiguous date', async ({ guard }) => {
    const response = await uploadRows(guard, [NOEMI_ROW.replace('2027-03-04', '04/03/2027')]);

    expect(response).toMatchObject({ status: 400, body: { field: 'dateOrder' } });
  });

  test('returns 400 without a file', async ({ guard, site }) => {
    const response = await guard.post('/visits/import').field({ siteId: site.id });

    expect(response).toMatchObject({ status: 400, body: { field: 'file' } });
  });

  test('returns 403 for another site', async ({ guard, otherSite }) => {
    const response = await uploadRows(guard, [NOEMI_ROW], { siteId: otherSite.id });

    expect(response.status).toBe(403);
  });
});

describe('duplicate detection', () => {
  test('skips a row that differs only in formatting', async ({ guard }) => {
    await importRows(guard, [`${NOEMI_ROW},+60 12-555 0142`]);

    const result = await importRows(
      guard,
      ['"DIAZ, NOEMI",priya nair,Audit,Level 4,3/4/27,9:30 AM,125550142'],
      { dateOrder: 'mdy' }
    );

    expect(result).toMatchObject({ newCount: 0, duplicateCount: 1 });
  });

  test('creates each booking once in concurrent imports', async ({ guard, supervisor, site }) => {
    const lines = buildNumberedRows(200);

    await Promise.all([guard, supervisor, guard].map((user) => importRows(user, lines)));

    expect(await countSiteRows('visits', site)).toBe(200);
  });

  test.for([
    ['check-in', { vehicle: { plate: 'ABC 1', type: 'van' } }],
    ['cancel', undefined],
  ])('skips the row of a booking after a %s request', async ([action, body], { guard }) => {
    const lines = [`${NOEMI_ROW},,,WXY 4821,car`];
    await importRows(guard, lines);
    const [visit] = await listVisits(guard);
    await getSuccessBody(guard.post(`/visits/${visit.id}/${action}`, body));

    expect(await importRows(guard, lines)).toMatchObject({ newCount: 0, duplicateCount: 1 });
  });

  test.for([
    { scheduledAt: '2027-03-09T02:00:00Z' },
    { hostName: 'Omar Haddad' },
    { visitor: { fullName: 'Noemí Lund', phone: '555 0199' } },
  ])('skips the row of a booking after the update %j', async (changes, { guard }) => {
    const lines = [`${NOEMI_ROW},555 0100`, `${JONAS_ROW},,CONF-7`];
    await importRows(guard, lines);
    for (const visit of await listVisits(guard)) {
      await getSuccessBody(guard.patch(`/visits/${visit.id}`, changes));
    }

    expect(await importRows(guard, lines)).toMatchObject({ newCount: 0, duplicateCount: 2 });
  });

  test('skips the row of a booking whose visitor was replaced', async ({ guard }) => {
    await importRows(guard, [NOEMI_ROW]);
    const [visit] = await listVisits(guard);
    const changes = { visitorId: randomUUID(), visitor: { fullName: 'Sandra Weiss' } };
    await getSuccessBody(guard.patch(`/visits/${visit.id}`, changes));

    expect(await importRows(guard, [NOEMI_ROW])).toMatchObject({ newCount: 0, duplicateCount: 1 });
  });

  test('reports the first row number of a row that the file repeats', async ({ guard }) => {
    const { rows } = await importRows(guard, [NOEMI_ROW, JONAS_ROW, NOEMI_ROW]);

    expect(rows[2]).toMatchObject({ status: 'duplicate', message: 'Same as row 2' });
  });

  test('imports a row with the same name and a different phone', async ({ guard }) => {
    await importRows(guard, [`${JONAS_ROW},555 0100`]);

    const { rows } = await importRows(guard, [`${JONAS_ROW},555 0199`, `${JONAS_ROW},555 0100`]);

    expect(rows.map((row) => row.status)).toEqual(['new', 'duplicate']);
  });

  test("ignores another site's bookings", async ({ guard, otherSiteAdmin }) => {
    await importRows(otherSiteAdmin, [`${NOEMI_ROW},,CONF-7`]);

    expect(await importRows(guard, [`${NOEMI_ROW},,CONF-7`])).toMatchObject({ newCount: 1 });
  });
});

describe('a booking code conflict', () => {
  test('with a stored booking marks the row invalid', async ({ guard }) => {
    await createBooking(guard, { bookingCode: 'CONF-7' });

    const { rows } = await importRows(guard, [`${NOEMI_ROW},,conf-7`]);

    expect(rows[0].message).toBe(
      'The code CONF-7 belongs to a booking with another name, host or time'
    );
  });

  test('with an earlier row marks the row invalid', async ({ guard }) => {
    const { rows } = await importRows(guard, [`${NOEMI_ROW},,CONF-7`, `${JONAS_ROW},,conf-7`]);

    expect(rows[1]).toMatchObject({
      status: 'invalid',
      message: 'Row 2 has the same booking code',
    });
  });
});

describe('imported visitors', () => {
  const nextDayRow = JONAS_ROW.replace('03-04', '03-05');

  test('are separate for rows that match only by name', async ({ guard, site }) => {
    await importRows(guard, [JONAS_ROW, nextDayRow]);

    expect(await countSiteRows('visitors', site)).toBe(2);
  });

  test('are merged for rows with the same name and contact', async ({ guard, site }) => {
    await importRows(guard, [`${JONAS_ROW},555 0100`, `${nextDayRow},555-0100`]);

    expect(await countSiteRows('visitors', site)).toBe(1);
  });

  test('have no personal value in the audit log after an erasure', async ({ admin, site }) => {
    await importRows(admin, [`${JONAS_ROW},555 0100,,WXY 4821,car`]);
    const [visit] = await listVisits(admin);

    await eraseVisitor(admin, visit.visitorId);

    const auditLog = await getSuccessBody(admin.get('/audit-entries', { siteId: site.id }));
    expect(JSON.stringify(auditLog)).not.toMatch(/Jonas|555 0100|WXY 4821/);
  });

  test('reuse a stored visitor with the same name and contact', async ({ guard, site }) => {
    await createWalkIn(guard, { visitor: { fullName: 'Jonas Berg', phone: '555 0100' } });

    const result = await importRows(guard, [`${JONAS_ROW},555 0100`]);

    expect(result.newCount).toBe(1);
    expect(await countSiteRows('visitors', site)).toBe(1);
  });
});
