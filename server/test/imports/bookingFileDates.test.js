import { afterEach, describe, expect, test, vi } from 'vitest';

import { parseBookingRows } from '../support/importFixtures.js';

async function parseSchedules(schedules, { headers = 'Date;Time', ...options } = {}) {
  const lines = schedules.map((schedule) => `Jonas Berg;Priya Nair;Audit;Lobby;${schedule}`);
  const content = [`Name;Host;Purpose;Destination;${headers}`, ...lines].join('\n');
  const rows = await parseBookingRows(content, { site: { timezone: 'Europe/Berlin' }, ...options });
  return rows.map((row) => row.record?.scheduledAt.toISOString().slice(0, 16) ?? row.messages[0]);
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
  'Sonntag, 14. März 2027',
  '14. Mrz 27',
  'dim. 14 mars 2027',
  '14 de marzo de 2027',
  'Mar 14 2027',
])('parses the date %s', async (date) => {
  expect(await parseSchedules([`${date};14:30`])).toEqual(['2027-03-14T13:30']);
});

test.for([
  '14:30:00',
  '14.30',
  '1430',
  '14h30',
  '1430 hrs',
  '0.604166667',
  '2:30 PM',
  '2.30p.m.',
  '14:30 Uhr',
  '14:30-15:30',
  '1430 – 1530 hrs',
  '2:30 - 3:00 PM',
  '2:30pm to 4pm',
  '14h30 à 16h',
  '12/30/1899 14:30:00',
  '14/03/2027 14:30',
  '2:30:00\u202fpm',
])('parses the time %s', async (time) => {
  expect(await parseSchedules([`2027-03-14;${time}`])).toEqual(['2027-03-14T13:30']);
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
  '2027-03-14 14:30-15:30',
  '14 March 2027 2:30 - 4 pm',
  '14 March 2027 - 2:30 pm',
])('parses the date and time %s', async (dateTime) => {
  expect(await parseSchedules([dateTime])).toEqual(['2027-03-14T13:30']);
});

test('parses the start of a range across noon as am', async () => {
  expect(await parseSchedules(['2027-03-14;11-1pm'])).toEqual(['2027-03-14T10:00']);
});

test('rejects the midnight start of an all-day event', async () => {
  const headers = 'Date;Time;All day event';

  expect(await parseSchedules(['2027-03-14;12:00:00 AM;True'], { headers })).toEqual([
    'This is an all-day event. Enter the time of arrival.',
  ]);
});

test('parses 12 am as 00:00 and 12 pm as 12:00', async () => {
  expect(await parseSchedules(['2027-03-14;12 am', '2027-03-14;12 pm'])).toEqual([
    '2027-03-13T23:00',
    '2027-03-14T11:00',
  ]);
});

test.for(['2027-02-30', '14 March', '46460.6', 'Monday 14 March 2027', '14/03/202'])(
  'rejects the date %s',
  async (date) => {
    expect(await parseSchedules([`${date};14:30`])).toEqual([
      `"${date}" is not a date. Write it as YYYY-MM-DD.`,
    ]);
  }
);

test.for(['2', '9.3', '0.25', '13:30 am', '9-10', '14:30 -0500', '09:00 EST'])(
  'rejects the time %s',
  async (time) => {
    expect(await parseSchedules([`2027-03-14;${time}`])).toEqual([
      `"${time}" is not a time. Write it as 14:30 or 2:30 pm.`,
    ]);
  }
);

test.for([
  [';14:30', 'Enter the date'],
  ['2027-03-14;', 'Enter the time'],
  ['2027-03-14 00:00:00;', 'Enter the time'],
  ['2027-03-14;2:30', '"2:30" can be 02:30 or 14:30'],
  ['2027-03-14;2 Uhr', '"2 Uhr" can be 02:00 or 14:00'],
  ['2027-03-14 2:30;', '"2:30" can be 02:30 or 14:30'],
  ['14/03/2570;14:30', 'more than 5 years ahead'],
  ['1970-01-01;14:30', 'more than 5 years ago'],
  ['2027-03-14 10:00-03:30', '"10:00-03:30" is not a time'],
  ['3/14/2027 9:30:00 AM -10:00', 'is not a time'],
  ['2027-03-14;9:00, 10:00', 'Write one time on 2027-03-14'],
  ['2027-03-14;2027-01-05 09:12', 'Write one time on 2027-03-14'],
  ['2027-03-14 09:00;14:30', 'This row has two times'],
  ['2027-03-28;02:30', '02:30 does not exist on this date'],
  ['2027-10-31;02:30', '02:30 occurs twice on this date'],
])('rejects %s with "%s"', async ([schedule, message]) => {
  const [result] = await parseSchedules([schedule]);

  expect(result).toContain(message);
});

test('rejects a date that may start with a 2-digit year', async () => {
  vi.setSystemTime('2027-03-01');

  expect(await parseSchedules(['27/03/15;14:30'])).toEqual([
    'Write the year of "27/03/15" with 4 digits',
  ]);
});

test('accepts a date up to 5 years ahead', async () => {
  vi.setSystemTime('2027-03-01');

  expect(await parseSchedules(['2032-03-01;14:30', '2032-03-02;14:30'])).toEqual([
    '2032-03-01T13:30',
    '"2032-03-02" is more than 5 years ahead. Check the year.',
  ]);
});

test('parses 24:00 as the end of the day', async () => {
  expect(await parseSchedules(['2027-03-14;24:00'])).toEqual(['2027-03-14T23:00']);
});

test.for([
  ['Date;Time;AM/PM', '2027-03-14;2:30;PM'],
  ['Date;Time;AM/PM', '2027-03-14;02:30;p.m.'],
  ['Date;Time;AM/PM', '2027-03-14;14:30;PM'],
  ['Date;Time;', '2027-03-14;2:30;PM'],
  ['Date;From;To', '2027-03-14;14:30;16:00'],
  ['Start time', '2027-03-14 14:30'],
  ['Date;Time (UTC)', '2027-03-14;13:30'],
  ['Date;Time;Time zone', '2027-03-14;21:30;Asia/Singapore'],
])('parses the columns %s with %s', async ([headers, schedule]) => {
  expect(await parseSchedules([schedule], { headers })).toEqual(['2027-03-14T13:30']);
});

test('rejects an AM/PM cell that contradicts the time', async () => {
  expect(await parseSchedules(['2027-03-14;14:30;AM'], { headers: 'Date;Time;AM/PM' })).toEqual([
    'AM/PM "AM": This contradicts the time 14:30',
  ]);
});

test('applies meridiem only to ambiguous times', async () => {
  expect(await parseSchedules(['2027-03-14;2:30', '2027-03-14;9:30'], { meridiem: 'pm' })).toEqual([
    '2027-03-14T13:30',
    '2027-03-14T08:30',
  ]);
});

describe('dateOrder', () => {
  test('is required when one row would settle it for many', async () => {
    const schedules = [...Array(29).fill('2/4/2027;09:00'), '22/4/2027;09:00'];

    await expect(parseSchedules(schedules)).rejects.toThrow('Row 2 has the date 2/4/2027');
  });

  test('is inferred from three different dates', async () => {
    const provingSchedules = ['13/4/2027;09:00', '14/4/2027;09:00', '22/4/2027;09:00'];

    const [scheduledAt] = await parseSchedules([
      ...Array(29).fill('2/4/2027;09:00'),
      ...provingSchedules,
    ]);

    expect(scheduledAt).toBe('2027-04-02T07:00');
  });

  test.for([
    ['Date (dd/mm/yyyy)', '2027-04-02T07:00'],
    ['visit_date_dd_mm_yyyy', '2027-04-02T07:00'],
    ['Date MM/DD/YY', '2027-02-04T08:00'],
  ])('is taken from the header %s', async ([header, scheduledAt]) => {
    expect(await parseSchedules(['2/4/2027;09:00'], { headers: `${header};Time` })).toEqual([
      scheduledAt,
    ]);
  });

  test.for([
    ['13/03/2027', '2027-03-02T08:00'],
    ['03/13/2027', '2027-02-03T08:00'],
  ])('is inferred from a later row with %s', async ([date, scheduledAt]) => {
    const [result] = await parseSchedules(['02/03/2027;09:00', `${date};09:00`]);

    expect(result).toBe(scheduledAt);
  });

  test('is required when every date is ambiguous', async () => {
    await expect(parseSchedules(['02/03/2027;09:00'])).rejects.toThrow(
      'Row 2 has the date 02/03/2027. Is that 2 March (day first) or February 3 (month first)?'
    );
  });

  test('is required when rows imply different orders', async () => {
    const schedules = ['13/03/2027;09:00', '03/13/2027;09:00', '02/03/2027;09:00'];

    await expect(parseSchedules(schedules)).rejects.toThrow('Row 4 has the date');
  });

  test('is not required when day and month are equal', async () => {
    expect(await parseSchedules(['03/03/2027;09:00'])).toEqual(['2027-03-03T08:00']);
  });

  test('"mdy" marks a day-first row invalid', async () => {
    expect(await parseSchedules(['13/03/2027;09:00'], { dateOrder: 'mdy' })).toEqual([
      '"13/03/2027" is not a date with the month first',
    ]);
  });
});
