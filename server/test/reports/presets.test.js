import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { listSummaries, submitReport } from '../support/dailyReportFixtures.js';
import { createSite, createUser } from '../support/fixtures.js';
import { readCsvRows, readPdfText } from '../support/reportFiles.js';
import { createWalkIn } from '../support/visitFixtures.js';

// As a device in Los Angeles sends it.
const QUERY = { siteId: undefined, preset: 'last_7_days', from: '2026-01-02', to: '2026-01-08' };

let supervisor;

async function createRecords(siteFields, utcOffset, dates) {
  const user = await createUser('supervisor', [await createSite(siteFields)]);
  for (const date of dates) {
    await createWalkIn(user, { checkInAt: `${date}T08:00:00${utcOffset}` });
    await submitReport(user, { date, summary: `${siteFields.name} ${date}` });
  }
  return user;
}

beforeAll(async () => {
  // It is 8 January in Los Angeles, and 9 January in Auckland.
  vi.setSystemTime('2026-01-08T20:00:00Z');
  await createRecords({ name: 'Auckland', timezone: 'Pacific/Auckland' }, '+13:00', [
    '2026-01-02',
    '2026-01-09',
  ]);
  const siteFields = { name: 'Los Angeles', timezone: 'America/Los_Angeles' };
  supervisor = await createRecords(siteFields, '-08:00', ['2026-01-02']);
});

afterAll(() => vi.useRealTimers());

test("a report's preset selects each site's own days", async () => {
  expect(await readCsvRows(supervisor, QUERY)).toMatchObject([
    { Site: 'Auckland', 'Checked in': '2026-01-09 08:00' },
    { Site: 'Los Angeles', 'Checked in': '2026-01-02 08:00' },
  ]);
});

test("a PDF states each site's range when they differ", async () => {
  expect(await readPdfText(supervisor, QUERY)).toContain(
    'Visits at Auckland (Pacific/Auckland), 3 January 2026 – 9 January 2026'
  );
});

test("the daily report list's preset selects each site's own days", async () => {
  expect(await listSummaries(supervisor, QUERY)).toEqual([
    'Auckland 2026-01-09',
    'Los Angeles 2026-01-02',
  ]);
});
