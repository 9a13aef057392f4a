import { expect } from 'vitest';

import { submitReport } from '../support/dailyReportFixtures.js';
import { createSite, createUser } from '../support/fixtures.js';
import { MARCH_TIMESTAMP, readCsvRows, readPdfText } from '../support/reportFiles.js';
import { test } from '../support/siteTest.js';
import { createShift, createTimeEntry } from '../support/timeEntryFixtures.js';

const QUERY = { type: 'timesheet' };

test("sums a person's shifts of one day in one row", async ({ site, supervisor }) => {
  const guard = await createUser('guard', [site], { employeeNumber: 'G-0417' });
  await createShift(guard, MARCH_TIMESTAMP, '2026-03-02T13:00:00+08:00');
  await createShift(guard, '2026-03-02T22:00:00+08:00', '2026-03-03T02:20:00+08:00');

  expect(await readCsvRows(supervisor, QUERY)).toEqual([
    {
      Site: 'Harbour Tower',
      Date: '2026-03-02',
      Guard: 'Test guard',
      'Employee number': 'G-0417',
      'First clock-in': '2026-03-02 09:00',
      'Last clock-out': '2026-03-03 02:20',
      Shifts: '2',
      Minutes: '500',
      Hours: '8.33',
      'Unconfirmed shifts': '0',
      'Unconfirmed minutes': '0',
      Timezone: 'Asia/Kuala_Lumpur',
    },
  ]);
});

test('lists a shift over its maximum as unconfirmed', async ({ guard, supervisor }) => {
  await createShift(guard, MARCH_TIMESTAMP, '2026-03-03T07:13:00+08:00');

  expect(await readCsvRows(supervisor, QUERY)).toMatchObject([
    { Shifts: '0', Minutes: '0', 'Unconfirmed shifts': '1', 'Unconfirmed minutes': '1333' },
  ]);
});

test('lists a shift without a clock-out as unconfirmed', async ({ guard, supervisor }) => {
  await createTimeEntry(guard, 'in', { at: MARCH_TIMESTAMP });

  expect(await readCsvRows(supervisor, QUERY)).toMatchObject([
    { Minutes: '0', 'Unconfirmed shifts': '1', 'Unconfirmed minutes': '0' },
  ]);
});

test('counts elapsed minutes across a clock change', async () => {
  const site = await createSite({ timezone: 'Europe/Berlin' });
  const supervisor = await createUser('supervisor', [site]);
  await createShift(supervisor, '2026-03-29T00:30:00+01:00', '2026-03-29T08:30:00+02:00');

  expect(await readCsvRows(supervisor, QUERY)).toMatchObject([
    { Date: '2026-03-29', Minutes: '420' },
  ]);
});

test('the PDF totals the minutes of each person', async ({ guard, supervisor }) => {
  for (const date of ['2026-03-02', '2026-03-03', '2026-03-04']) {
    await createShift(guard, `${date}T09:00:00+08:00`, `${date}T17:20:00+08:00`);
  }

  expect(await readPdfText(supervisor, QUERY)).toContain('Amir Rahman 3 1,500 25.00 0');
});

test('the daily report CSV has the reports of the range', async ({ guard, supervisor }) => {
  for (const date of ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01']) {
    await submitReport(guard, { date, notes: 'Gate 2 sticks' });
  }

  expect(await readCsvRows(supervisor, { type: 'daily_report' })).toMatchObject([
    { Date: '2026-03-01', Guard: 'Amir Rahman', Summary: 'Quiet shift', Notes: 'Gate 2 sticks' },
    { Date: '2026-03-31' },
  ]);
});
