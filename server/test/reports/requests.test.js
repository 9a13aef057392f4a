import { beforeAll, describe, expect } from 'vitest';

import { createSite, createUser, getSuccessBody } from '../support/fixtures.js';
import {
  buildReportQuery,
  insertNumberedVisits,
  MARCH_TIMESTAMP,
  readCsvRows,
  readPdfText,
  requestReport,
} from '../support/reportFiles.js';
import { test } from '../support/siteTest.js';
import { createClient } from '../support/testServer.js';
import { buildVisitor, createWalkIn } from '../support/visitFixtures.js';

function createVisitAt(user, fullName, checkInAt) {
  return createWalkIn(user, { visitor: buildVisitor(fullName), checkInAt });
}

test('returns 401 without a token', async ({ supervisor }) => {
  const response = await createClient().get('/reports', buildReportQuery(supervisor));

  expect(response.status).toBe(401);
});

test('returns 403 for a guard', async ({ guard }) => {
  const response = await requestReport(guard);

  expect(response).toMatchObject({ status: 403, body: { code: 'role_not_allowed' } });
});

test('returns 403 when a supervisor with no site requests one site', async ({ site }) => {
  const supervisor = await createUser('supervisor', []);

  const response = await requestReport(supervisor, { siteId: site.id });

  expect(response.status).toBe(403);
});

test('returns 403 when a supervisor with no site requests all sites', async () => {
  const supervisor = await createUser('supervisor', []);

  const response = await requestReport(supervisor, { siteId: undefined });

  expect(response.status).toBe(403);
});

test('returns 404 for an unknown site', async ({ supervisor }) => {
  const response = await requestReport(supervisor, { siteId: supervisor.id });

  expect(response.status).toBe(404);
});

test("returns only the rows of a siteId outside the supervisor's siteIds", async ({
  supervisor,
  otherSite,
  otherSiteAdmin,
}) => {
  await createVisitAt(supervisor, 'Own visitor', MARCH_TIMESTAMP);
  await createVisitAt(otherSiteAdmin, 'Other visitor', MARCH_TIMESTAMP);

  const rows = await readCsvRows(supervisor, { siteId: otherSite.id });

  expect(rows).toMatchObject([{ Site: 'North Depot', Visitor: 'Other visitor' }]);
});

test.for([
  [{ type: 'payroll' }, 'type', 'Choose a report type'],
  [{ format: 'docx' }, 'format', 'Choose CSV, Excel or PDF'],
  [{ type: 'site_summary' }, 'format', 'A site summary is a PDF'],
  [
    { type: 'site_summary', format: 'pdf', siteId: undefined },
    'siteId',
    'Choose one site for a site summary',
  ],
  [{ preset: 'yesterday' }, 'preset', 'Choose a preset'],
  [{ from: undefined }, 'from', 'Enter a date as YYYY-MM-DD'],
  [{ to: '2026-02-30' }, 'to', 'Enter a date as YYYY-MM-DD'],
  [{ to: '2026-02-28' }, 'to', 'The end date is before the start date'],
  [{ to: '2027-03-02' }, 'to', 'Choose at most 366 days'],
  [{ siteId: 'all' }, 'siteId', 'This is not a valid ID'],
])('returns 400 for %o', async ([fields, field, message], { supervisor }) => {
  const response = await requestReport(supervisor, fields);

  expect(response).toMatchObject({ status: 400, body: { field, message } });
});

test('audits an export with its type, site and range', async ({ site, supervisor }) => {
  await requestReport(supervisor);

  const { items } = await getSuccessBody(supervisor.get('/audit-entries', { siteId: site.id }));

  expect(items[0]).toMatchObject({
    actorId: supervisor.id,
    recordType: 'report',
    recordName: 'Visit report',
    action: 'export',
    newValues: {
      type: 'visit',
      format: 'csv',
      sites: 'Harbour Tower',
      from: '2026-03-01',
      to: '2026-03-31',
    },
  });
});

test('audits an export of all sites at each site', async ({
  supervisor,
  otherSite,
  otherSiteAdmin,
}) => {
  await requestReport(supervisor, { siteId: undefined, from: '2020-01-01', to: '2020-01-01' });

  const { items } = await getSuccessBody(
    otherSiteAdmin.get('/audit-entries', { siteId: otherSite.id })
  );

  expect(items[0]).toMatchObject({ actorId: supervisor.id, newValues: { sites: 'All sites' } });
});

test("audits a device's export of a roll call", async ({ site, guard, supervisor }) => {
  const times = { startedAt: '2026-03-02T01:00:00.000Z', exportedAt: '2026-03-02T01:20:00.000Z' };
  await guard.post('/roll-call-exports', { siteId: site.id, ...times }).expect(204);

  const { items } = await getSuccessBody(supervisor.get('/audit-entries', { siteId: site.id }));

  expect(items[0]).toMatchObject({
    actorId: guard.id,
    recordName: 'Roll call',
    action: 'export',
    newValues: times,
  });
});

test('accepts a range of 366 days', async ({ supervisor }) => {
  const response = await requestReport(supervisor, { to: '2027-03-01' });

  expect(response.status).toBe(200);
});

test('returns 422 with the row limit for a PDF of 20,001 rows', async ({ supervisor }) => {
  await insertNumberedVisits(supervisor, 20_001);

  const response = await requestReport(supervisor, { format: 'pdf' });

  expect(response).toMatchObject({
    status: 422,
    body: {
      message: 'A PDF holds at most 20,000 rows and 8 MB of text. Choose fewer days or CSV.',
    },
  });
  expect(response.headers['content-disposition']).toBeUndefined();
});

test.for([
  ['csv', 'text/csv; charset=utf-8'],
  ['pdf', 'application/pdf'],
])('sets Content-Type and file name for %s', async ([format, contentType], { supervisor }) => {
  const { headers } = await requestReport(supervisor, { format });

  expect(headers['content-type']).toBe(contentType);
  expect(headers['content-disposition']).toContain(
    `gatebook-visit-report-harbour-tower-2026-03-01-to-2026-03-31.${format}`
  );
});

test("encodes a site's name in the file name", async () => {
  const supervisor = await createUser('supervisor', [
    await createSite({ name: '港 "A"/../\r\nB' }),
  ]);

  const { headers } = await requestReport(supervisor);

  expect(headers['content-disposition']).toContain('report-%E6%B8%AF-a-b-2026-03-01');
});

test("treats from and to as inclusive dates in the site's timezone", async ({ supervisor }) => {
  await createVisitAt(supervisor, 'Before', '2026-02-28T23:59:59+08:00');
  await createVisitAt(supervisor, 'First', '2026-03-01T00:00:00+08:00');
  await createVisitAt(supervisor, 'Last', '2026-03-31T23:59:59+08:00');
  await createVisitAt(supervisor, 'After', '2026-04-01T00:00:00+08:00');

  const rows = await readCsvRows(supervisor);

  expect(rows.map((row) => row.Visitor)).toEqual(['First', 'Last']);
});

describe('a report of all sites', () => {
  const query = { siteId: undefined, from: '2025-07-01', to: '2025-07-01' };

  beforeAll(async () => {
    const kualaLumpurGuard = await createUser('guard', [await createSite()]);
    const berlinSite = await createSite({ name: 'Berlin Yard', timezone: 'Europe/Berlin' });
    const berlinGuard = await createUser('guard', [berlinSite]);
    await createVisitAt(kualaLumpurGuard, 'July in Kuala Lumpur', '2025-06-30T20:00:00Z');
    await createVisitAt(berlinGuard, 'June in Berlin', '2025-06-30T20:00:00Z');
    await createVisitAt(berlinGuard, 'July in Berlin', '2025-07-01T20:00:00Z');
  });

  test("uses each site's timezone in a CSV", async ({ supervisor }) => {
    expect(await readCsvRows(supervisor, query)).toMatchObject([
      { Visitor: 'July in Berlin', 'Checked in': '2025-07-01 22:00', Timezone: 'Europe/Berlin' },
      { Visitor: 'July in Kuala Lumpur', 'Checked in': '2025-07-01 04:00' },
    ]);
  });

  test("uses each site's timezone in a PDF", async ({ supervisor }) => {
    expect(await readPdfText(supervisor, query)).toMatch(
      /Berlin Yard \(Europe\/Berlin\).+ 22:00 .+Harbour Tower \(Asia\/Kuala_Lumpur\).+ 04:00 /
    );
  });
});

test('applies daylight saving time to a timezone whose name is also an abbreviation', async () => {
  const supervisor = await createUser('supervisor', [await createSite({ timezone: 'CET' })]);
  await createVisitAt(supervisor, 'Jonas Berg', '2026-03-30T10:00:00Z');

  const [row] = await readCsvRows(supervisor);

  expect(row['Checked in']).toBe('2026-03-30 12:00');
});
