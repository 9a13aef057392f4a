import { listTimeOccurrences, parseTimeOfDay } from '@gatebook/domain/timeOfDay';
import { DateTime } from 'luxon';

test.each([
  ['9:30', '09:30'],
  ['0930', '09:30'],
  ['930', '09:30'],
  ['14.05', '14:05'],
  ['9', '09:00'],
  ['9h30', '09:30'],
  ['1430 hrs', '14:30'],
  ['09:30:15.250', '09:30'],
  ['2 pm', '14:00'],
  ['2:30\u202fP.M.', '14:30'],
  ['12am', '00:00'],
  ['12:15 pm', '12:15'],
  ['１４：３０', '14:30'],
  ['١٤:٣٠', '14:30'],
  ['24:00', '24:00'],
  ['2400', '24:00'],
])('parses %j as %s', (text, expectedTime) => {
  expect(parseTimeOfDay(text).time).toBe(expectedTime);
});

test.each(['', 'noon', '13am', '13pm', '0am', '25:00', '24:01', '24:00:30', '9:60', '9:5', '9-10'])(
  'returns null for %j',
  (text) => {
    expect(parseTimeOfDay(text)).toBeNull();
  }
);

test.each([
  ['2:30', '14:30', true],
  ['6', '18:00', true],
  ['9:30', '21:30', false],
  ['02:30', null, false],
  ['2h30', null, false],
  ['2:30am', null, false],
  ['12:30', null, false],
])('%j has pmTime %j and isAmbiguous %j', (text, pmTime, isAmbiguous) => {
  expect(parseTimeOfDay(text)).toMatchObject({ pmTime, isAmbiguous });
});

test.each([
  ['Europe/Berlin', '2027-01-08', '09:30', ['2027-01-08T08:30:00.000Z']],
  ['Europe/Berlin', '2027-01-08', '24:00', ['2027-01-08T23:00:00.000Z']],
  ['Europe/Berlin', '2027-03-28', '02:30', []],
  [
    'Europe/Berlin',
    '2027-10-31',
    '02:30',
    ['2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z'],
  ],
  ['America/Santiago', '2027-09-04', '24:00', ['2027-09-05T04:00:00.000Z']],
])('in %s on %s, %s occurs at %j', (zone, date, time, expectedTimestamps) => {
  const occurrences = listTimeOccurrences(DateTime.fromISO(date, { zone }), time);

  expect(occurrences.map((dateTime) => dateTime.toUTC().toISO())).toEqual(expectedTimestamps);
});
