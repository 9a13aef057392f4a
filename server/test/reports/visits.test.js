import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { MARCH_TIMESTAMP, readCsvRows, readPdfText } from '../support/reportFiles.js';
import { test } from '../support/siteTest.js';
import {
  buildVisitor,
  createBooking,
  createParkingRule,
  createWalkIn,
} from '../support/visitFixtures.js';

/** The stay is 2 h 10 min. */
async function createParkedVisit(guard, vehicleType = 'car', quote = {}) {
  const visit = await createWalkIn(guard, {
    visitor: { fullName: 'Noemí Díaz', company: 'Brightline', email: 'noemi@example.com' },
    vehicle: { plate: 'WXY 4821', type: vehicleType, colour: 'White' },
    checkInAt: MARCH_TIMESTAMP,
  });
  const checkOutAt = '2026-03-02T11:10:00+08:00';
  return getSuccessBody(guard.post(`/visits/${visit.id}/check-out`, { checkOutAt, ...quote }));
}

/** Jonas Berg visits twice in March and once in April. Ana Costa has only a booking. */
async function createVisitorHistory(guard) {
  const { visitorId } = await createWalkIn(guard, {
    visitor: buildVisitor('Jonas Berg'),
    checkInAt: MARCH_TIMESTAMP,
  });
  for (const checkInAt of ['2026-03-20T14:30:00+08:00', '2026-04-02T09:00:00+08:00']) {
    await createWalkIn(guard, { visitor: undefined, visitorId, checkInAt });
  }
  await createBooking(guard, { visitor: { fullName: 'Ana Costa' }, scheduledAt: MARCH_TIMESTAMP });
}

test('the visit CSV has names, local times, the duration and the fee', async ({
  guard,
  supervisor,
}) => {
  await createParkingRule(supervisor);
  await createParkedVisit(guard);

  expect(await readCsvRows(supervisor)).toEqual([
    {
      Site: 'Harbour Tower',
      Visitor: 'Noemí Díaz',
      Company: 'Brightline',
      Phone: '',
      Email: 'noemi@example.com',
      Host: 'Priya Nair',
      Purpose: 'Delivery',
      Destination: 'Lobby',
      Status: 'Left',
      'Booking code': '',
      Scheduled: '',
      'Checked in': '2026-03-02 09:00',
      'Checked in by': 'Amir Rahman',
      'Checked out': '2026-03-02 11:10',
      'Checked out by': 'Amir Rahman',
      Plate: 'WXY 4821',
      'Vehicle type': 'Car',
      'Vehicle colour': 'White',
      'Duration (min)': '130',
      'Parking fee': '60.00',
      Currency: 'MYR',
      Timezone: 'Asia/Kuala_Lumpur',
      'Quoted fee': '',
      'Quoted currency': '',
      'Corrected by': '',
    },
  ]);
});

test('the visit CSV has the stored fee beside a quote of no fee', async ({ supervisor }) => {
  await createParkingRule(supervisor);
  await createParkedVisit(supervisor, 'car', { quotedFeeMinor: 0 });

  expect(await readCsvRows(supervisor)).toMatchObject([
    { 'Parking fee': '60.00', 'Quoted fee': '0.00', 'Quoted currency': 'MYR' },
  ]);
});

test("the visit CSV shows a quote in its own rule's currency", async ({ supervisor }) => {
  await createParkingRule(supervisor);
  const vanRule = await createParkingRule(supervisor, { vehicleType: 'van', currency: 'JPY' });
  const quote = { quotedFeeMinor: 900, parkingRuleVersionId: vanRule.versionId };
  await createParkedVisit(supervisor, 'car', quote);

  expect(await readCsvRows(supervisor)).toMatchObject([
    { 'Quoted fee': '900', 'Quoted currency': 'JPY' },
  ]);
});

test("the visit CSV keeps the released columns' indexes", async ({ supervisor }) => {
  await createParkedVisit(supervisor);

  const [row] = await readCsvRows(supervisor);

  expect(Object.keys(row).slice(20, 23)).toEqual(['Currency', 'Timezone', 'Quoted fee']);
});

test('the visit CSV names the supervisor who corrected a fee', async ({ supervisor }) => {
  await createParkingRule(supervisor);
  const { id } = await createParkedVisit(supervisor);
  await supervisor.post(`/visits/${id}/correct`, { fixedFeeMinor: 500, reason: 'Contractor' });

  expect(await readCsvRows(supervisor)).toMatchObject([
    { 'Parking fee': '5.00', 'Corrected by': 'Test supervisor' },
  ]);
});

test('the visit PDF has the stored and the quoted fee', async ({ supervisor }) => {
  await createParkingRule(supervisor);
  await createParkedVisit(supervisor, 'car', { quotedFeeMinor: 4000 });

  expect(await readPdfText(supervisor)).toContain('130 60.00 MYR 40.00 MYR');
});

test('the visit CSV lists a booking on its scheduled date', async ({ supervisor }) => {
  await createBooking(supervisor, { scheduledAt: MARCH_TIMESTAMP, bookingCode: 'K7M2QD' });

  expect(await readCsvRows(supervisor)).toMatchObject([
    {
      Status: 'Expected',
      'Booking code': 'K7M2QD',
      Scheduled: '2026-03-02 09:00',
      'Duration (min)': '',
      'Parking fee': '',
    },
  ]);
});

test.for([
  ['JPY', '900'],
  ['IDR', '9.00'],
  ['KWD', '0.900'],
])('the visit CSV shows 900 minor units of %s as %s', async ([currency, fee], { supervisor }) => {
  await createParkingRule(supervisor, { currency, ratePerHourMinor: 300 });
  await createParkedVisit(supervisor);

  expect(await readCsvRows(supervisor)).toMatchObject([{ 'Parking fee': fee, Currency: currency }]);
});

test('the visit PDF has the values of the CSV', async ({ guard, supervisor }) => {
  await createParkingRule(supervisor);
  await createParkedVisit(guard);

  expect(await readPdfText(supervisor)).toContain(
    'Noemí Díaz Brightline noemi@example.com Priya Nair Delivery Lobby Left 2026-03-02 09:00 ' +
      'Amir Rahman 2026-03-02 11:10 Amir Rahman WXY 4821 Car White 130 60.00 MYR'
  );
});

test('the visit PDF totals the fees of each currency', async ({ supervisor }) => {
  await createParkingRule(supervisor);
  await createParkingRule(supervisor, { vehicleType: 'van', currency: 'JPY' });
  for (const vehicleType of ['car', 'car', 'van']) await createParkedVisit(supervisor, vehicleType);

  expect(await readPdfText(supervisor)).toContain(
    'Currency Charged visits Total JPY 1 6,000 MYR 2 120.00'
  );
});

test('the visitor CSV has one row per visitor, with the visits in the range', async ({
  supervisor,
}) => {
  await createVisitorHistory(supervisor);

  expect(await readCsvRows(supervisor, { type: 'visitor' })).toMatchObject([
    { Visitor: 'Ana Costa', Visits: '0', 'Unused bookings': '1', 'Last visit': '' },
    {
      Visitor: 'Jonas Berg',
      Visits: '2',
      'First visit': '2026-03-02 09:00',
      'Last visit': '2026-03-20 14:30',
    },
  ]);
});

test('the visitor PDF has the totals', async ({ supervisor }) => {
  await createVisitorHistory(supervisor);

  const text = await readPdfText(supervisor, { type: 'visitor' });

  expect(text).toContain('2 Visitors 2 Visits 1 Came more than once 1 Booked only');
});

test("the visitor PDF has a row with a visitor's first and last visit", async ({ supervisor }) => {
  await createVisitorHistory(supervisor);

  const text = await readPdfText(supervisor, { type: 'visitor' });

  expect(text).toContain('Jonas Berg 555 0100 2026-03-02 09:00 2026-03-20 14:30 2 0');
});
