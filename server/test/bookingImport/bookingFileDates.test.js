import { afterEach, describe, expect, test, vi } from 'vitest';

import { parseBookingFile } from '../../src/bookingImport/bookingRows.js';

function parseSchedules(schedules, dateOrder) {
  const lines = schedules.map((schedule) => `Jonas Berg;Priya Nair;Audit;Lobby;${schedule}`);
  const content = ['Name;Host;Purpose;Destination;Date;Time', ...lines].join('\n');
  return parseBookingFile(Buffer.from(content), { timezone: 'Europe/Berlin', dateOrder }).rows.map(
    (row) => row.booking?.scheduledAt.toISOString().slice(0, 16) ?? row.message
  );
}

afterEach(() => vi.useRealTimers());

test.for([
  '2027-03-14',
  '2027/3/14',
  '20270314',
  '46460',
  '14/03/2027',
  '3/14/27',
  '14.03.2027',
  '14-Mar-27',
  '14 MARCH 2027',
  '14th of March 2027',
  'Sunday, March 14, 2027',
  '2027-03-14 00:00:00',
])('parses the date %s', (date) => {
  expect(parseSchedules([`${date};14:30`])).toEqual(['2027-03-14T13:30']);
});

test.for([
  '14:30:00',
  '14.30',
  '1430',
  '14h30',
  '1430 hrs',
  '2:30 PM',
  '2.30p.m.',
  '2:30:00\u202fpm',
])('parses the time %s', (time) => {
  expect(parseSchedules([`2027-03-14;${time}`])).toEqual(['2027-03-14T13:30']);
});

test.for([
  '2027-03-14T14:30',
  '46460.60417',
  '14.03.2027 14.30',
  '3/14/2027 2:30 PM',
  'March 14, 2027 at 2:30pm',
  '2027-03-14T13:30:00.000Z',
  '2027-03-14 21:30:00+08:00',
  '2027-03-14T10:00-03:30',
])('parses the date and time %s', (dateTime) => {
  expect(parseSchedules([dateTime])).toEqual(['2027-03-14T13:30']);
});

test('parses 12 am as 00:00 and 12 pm as 12:00', () => {
  expect(parseSchedules(['2027-03-14;12 am', '2027-03-14;12 pm'])).toEqual([
    '2027-03-13T23:00',
    '2027-03-14T11:00',
  ]);
});

test.for(['2027-02-30', '14 March', '46460.6', 'Monday 14 March 2027', '14/03/202'])(
  'rejects the date %s',
  (date) => {
    expect(parseSchedules([`${date};14:30`])).toEqual([
      `"${date}" is not a date. Write it as YYYY-MM-DD.`,
    ]);
  }
);

test.for(['2', '9.3', '0.25', '24:00', '13:30 am', '09:00-10:00', '09:00 EST'])(
  'rejects the time %s',
  (time) => {
    expect(parseSchedules([`2027-03-14;${time}`])).toEqual([
      `"${time}" is not a time. Write it as 14:30 or 2:30 pm.`,
    ]);
  }
);

test.for([
  [';14:30', 'Enter the date'],
  ['2027-03-14;', 'Enter the time'],
  ['2027-03-14 09:00-10:00', '"09:00-10:00" is not a time'],
  ['2027-03-14 09:00;14:30', 'This row has two times'],
  ['2027-03-28;02:30', '02:30 does not exist on this date'],
  ['2027-10-31;02:30', '02:30 occurs twice on this date'],
])('rejects %s with "%s"', ([schedule, message]) => {
  expect(parseSchedules([schedule])[0]).toContain(message);
});

test('rejects a date that may start with a 2-digit year', () => {
  vi.setSystemTime('2027-03-01');

  expect(parseSchedules(['27/03/15;14:30'])).toEqual([
    'Write the year of "27/03/15" with 4 digits',
  ]);
});

describe('dateOrder', () => {
  test.for([
    ['13/03/2027', '2027-03-02T08:00'],
    ['03/13/2027', '2027-02-03T08:00'],
  ])('is inferred from a later row with %s', ([date, scheduledAt]) => {
    expect(parseSchedules(['02/03/2027;09:00', `${date};09:00`])[0]).toBe(scheduledAt);
  });

  test('is required when every date is ambiguous', () => {
    expect(() => parseSchedules(['02/03/2027;09:00'])).toThrow(
      'Line 2 has the date 02/03/2027. Is that 2 March (day first) or February 3 (month first)?'
    );
  });

  test('is required when rows imply different orders', () => {
    const schedules = ['13/03/2027;09:00', '03/13/2027;09:00', '02/03/2027;09:00'];

    expect(() => parseSchedules(schedules)).toThrow('Line 4 has the date');
  });

  test('is not required when day and month are equal', () => {
    expect(parseSchedules(['03/03/2027;09:00'])).toEqual(['2027-03-03T08:00']);
  });

  test('"mdy" marks a day-first row invalid', () => {
    expect(parseSchedules(['13/03/2027;09:00'], 'mdy')).toEqual([
      '"13/03/2027" is not a date with the month first',
    ]);
  });
});
