import { expect } from 'vitest';

import { REPORT_DEFINITIONS } from '../../src/reports/definitions/index.js';
import {
  insertNumberedVisits,
  MARCH_TIMESTAMP,
  readWorkbookRows,
  readWorksheet,
  requestReport,
} from '../support/reportFiles.js';
import { test } from '../support/siteTest.js';
import { createShift } from '../support/timeEntryFixtures.js';
import { createWalkIn } from '../support/visitFixtures.js';

test.for(Object.keys(REPORT_DEFINITIONS))(
  'the %s workbook has the columns of the CSV',
  async (type, { supervisor }) => {
    const { text } = await requestReport(supervisor, { type });

    expect(await readWorksheet(supervisor, { type })).toEqual([text.trim().split(',')]);
  }
);

test('stores text that resembles a number, a date or a formula as text', async ({ supervisor }) => {
  await createWalkIn(supervisor, {
    visitor: { fullName: '=1+1', phone: '+1-555-0142', company: '007' },
    destination: '2.10',
    vehicle: { plate: 'MAR 12', type: 'car' },
    checkInAt: MARCH_TIMESTAMP,
  });

  expect(await readWorkbookRows(supervisor)).toMatchObject([
    { Visitor: '=1+1', Phone: '+1-555-0142', Company: '007', Destination: '2.10', Plate: 'MAR 12' },
  ]);
});

test('stores site-local dates and numbers with their types', async ({ guard, supervisor }) => {
  await createShift(guard, MARCH_TIMESTAMP, '2026-03-02T17:20:00+08:00');

  expect(await readWorkbookRows(supervisor, { type: 'timesheet' })).toMatchObject([
    {
      Date: new Date('2026-03-02T00:00Z'),
      'First clock-in': new Date('2026-03-02T09:00Z'),
      Minutes: 500,
      Hours: 8.33,
    },
  ]);
});

test('returns 422 with the row limit for 25,001 rows', async ({ supervisor }) => {
  await insertNumberedVisits(supervisor, 25_001);

  const response = await requestReport(supervisor, { format: 'xlsx' });

  expect(response).toMatchObject({
    status: 422,
    body: {
      code: 'xlsx_too_large',
      message:
        'An Excel file holds at most 25,000 rows and 8 MB of text. Choose fewer days or CSV.',
    },
  });
});
