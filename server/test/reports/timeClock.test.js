import { expect } from 'vitest';

import { createUser, getSuccessBody } from '../support/fixtures.js';
import { MARCH_TIMESTAMP, readCsvRows, readPdfText } from '../support/reportFiles.js';
import { test } from '../support/siteTest.js';
import { createShift, createTimeEntry } from '../support/timeEntryFixtures.js';

const MARCH_QUERY = { type: 'time_clock' };
const FEBRUARY_QUERY = { type: 'time_clock', from: '2026-02-01', to: '2026-02-28' };

test("a shift from 28 February 23:30 to 01:00 is in February's report only", async ({
  guard,
  supervisor,
}) => {
  await createShift(guard, '2026-02-28T23:30:00+08:00', '2026-03-01T01:00:00+08:00');

  expect(await readCsvRows(supervisor, FEBRUARY_QUERY)).toMatchObject([
    {
      Guard: 'Amir Rahman',
      'Clocked in': '2026-02-28 23:30',
      'Clocked out': '2026-03-01 01:00',
      Hours: '1.50',
    },
  ]);
  expect(await readCsvRows(supervisor, MARCH_QUERY)).toEqual([]);
});

test('the last column of the time clock CSV has exact minutes', async ({ guard, supervisor }) => {
  await createShift(guard, MARCH_TIMESTAMP, '2026-03-02T17:20:00+08:00');

  const [row] = await readCsvRows(supervisor, MARCH_QUERY);

  expect(Object.entries(row).at(-1)).toEqual(['Minutes', '500']);
});

test('a shift without a clock-out has no end and no hours', async ({ guard, supervisor }) => {
  await createTimeEntry(guard, 'in', { at: MARCH_TIMESTAMP });
  await createTimeEntry(guard, 'in', { at: '2026-03-03T09:00:00+08:00' });

  expect(await readCsvRows(supervisor, MARCH_QUERY)).toMatchObject([
    { Status: 'Missing clock-out', 'Clocked out': '', Hours: '' },
    { Status: 'On shift', 'Clocked out': '', Hours: '' },
  ]);
});

test('a shift over its maximum has no hours', async ({ guard, supervisor }) => {
  await createShift(guard, MARCH_TIMESTAMP, '2026-03-03T07:13:00+08:00');

  expect(await readCsvRows(supervisor, MARCH_QUERY)).toMatchObject([
    { Status: 'Too long, not confirmed', 'Clocked out': '2026-03-03 07:13', Hours: '' },
  ]);
});

test('the time clock CSV has the flags and the override reason', async ({ guard, supervisor }) => {
  await createTimeEntry(guard, 'in', {
    at: MARCH_TIMESTAMP,
    lat: 1,
    overrideReason: 'Escort duty',
  });

  expect(await readCsvRows(supervisor, MARCH_QUERY)).toMatchObject([
    { 'Clock-in flags': 'Outside zone, Sent late', 'Clock-in reason': 'Escort duty' },
  ]);
});

test("the time clock CSV has a correction's author and reason", async ({ guard, supervisor }) => {
  const { outEntry } = await createShift(guard, MARCH_TIMESTAMP, '2026-03-02T23:00:00+08:00');
  const correction = { at: '2026-03-02T17:00:00+08:00', reason: 'Left at five' };
  await getSuccessBody(supervisor.patch(`/time-entries/${outEntry.id}`, correction));

  expect(await readCsvRows(supervisor, MARCH_QUERY)).toMatchObject([
    { Hours: '8.00', 'Clock-out correction': 'Corrected by Test supervisor: Left at five' },
  ]);
});

test('the time clock PDF totals three shifts of 20 minutes as one hour', async ({
  guard,
  supervisor,
}) => {
  for (const date of ['2026-03-02', '2026-03-03', '2026-03-04']) {
    await createShift(guard, `${date}T09:00:00+08:00`, `${date}T09:20:00+08:00`);
  }

  const text = await readPdfText(supervisor, MARCH_QUERY);

  expect(text).toContain('Guard Shifts Not clocked out Hours Minutes Amir Rahman 3 0 1.00 60');
});

test('the time clock PDF has a row for each shift', async ({ guard, supervisor }) => {
  await createShift(guard, MARCH_TIMESTAMP, '2026-03-02T09:20:00+08:00');

  const text = await readPdfText(supervisor, MARCH_QUERY);

  expect(text).toContain('Amir Rahman 2026-03-02 09:00 2026-03-02 09:20 Ended');
});

test('the time clock PDF totals two guards with the same displayName separately', async ({
  site,
  guard,
  supervisor,
}) => {
  const otherGuard = await createUser('guard', [site], { displayName: guard.displayName });
  await createShift(guard, MARCH_TIMESTAMP, '2026-03-02T17:00:00+08:00');
  await createShift(otherGuard, '2026-03-03T09:00:00+08:00', '2026-03-03T13:00:00+08:00');

  expect(await readPdfText(supervisor, MARCH_QUERY)).toContain(
    'Amir Rahman 1 0 8.00 480 Amir Rahman 1 0 4.00 240'
  );
});
