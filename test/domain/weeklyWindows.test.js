import {
  ALL_WEEKDAYS,
  createWeekdaysSchema,
  formatWeekdays,
  listWeeklyWindows,
} from '@gatebook/domain/weeklyWindows';
import { DateTime } from 'luxon';
import { z } from 'zod';

const HOUR_MS = 3_600_000;
const NIGHTS = { weekdays: ALL_WEEKDAYS, startTime: '19:00', endTime: '07:00' };

function listBerlinWindows(weeklyWindow, rangeStart, rangeEnd) {
  const parseTime = (text) => DateTime.fromISO(text, { zone: 'Europe/Berlin' });
  return listWeeklyWindows(weeklyWindow, parseTime(rangeStart), parseTime(rangeEnd)).map(
    ({ date, startMs, endMs }) => ({ date, hourCount: (endMs - startMs) / HOUR_MS })
  );
}

test.each([
  ['2027-01-08', 12],
  ['2027-03-27', 11],
  ['2027-10-30', 13],
])('the night window of %s lasts %i hours', (date, hourCount) => {
  expect(listBerlinWindows(NIGHTS, `${date}T12:00`, `${date}T23:00`)).toEqual([
    { date, hourCount },
  ]);
});

test('a window belongs to the weekday on which it starts', () => {
  const fridays = { ...NIGHTS, weekdays: [5] };

  expect(listBerlinWindows(fridays, '2027-01-09T03:00', '2027-01-11T00:00')).toEqual([
    { date: '2027-01-08', hourCount: 12 },
  ]);
});

test('a window and a range each exclude their end', () => {
  expect(listBerlinWindows(NIGHTS, '2027-01-08T07:00', '2027-01-08T19:00')).toEqual([]);
});

test('equal start and end times give a whole day', () => {
  const allDay = { ...NIGHTS, startTime: '00:00', endTime: '00:00' };

  expect(listBerlinWindows(allDay, '2027-01-08T00:00', '2027-01-09T00:00')).toEqual([
    { date: '2027-01-08', hourCount: 24 },
  ]);
});

test('the weekdays schema sorts and removes duplicates', () => {
  expect(createWeekdaysSchema(z).parse([7, 1, 7])).toEqual([1, 7]);
});

test.each([[[]], [[0]], [[1, 8]]])('the weekdays schema rejects %j', (weekdays) => {
  expect(createWeekdaysSchema(z).safeParse(weekdays).success).toBe(false);
});

test.each([
  [ALL_WEEKDAYS, 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon to Fri'],
  [[6, 7], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('formatWeekdays(%j) is %j', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});
