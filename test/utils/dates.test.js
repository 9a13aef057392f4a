import { combineDateAndTime, createDateRangeFilter, formatTimestamp } from '../../utils/dates';

test('combineDateAndTime reads 24:00 as the end of the date', () => {
  expect(combineDateAndTime('2027-03-28', '24:00', 'Europe/Berlin')).toBe(
    '2027-03-28T22:00:00.000Z'
  );
});

// Luxon's result depends on the current season, so there is one case for each hemisphere.
test.each([
  ['Europe/Berlin', '2026-10-25', '2026-10-25T00:30:00.000Z'],
  ['Australia/Sydney', '2026-04-05', '2026-04-04T15:30:00.000Z'],
])('combineDateAndTime returns the first 02:30 in %s on %s', (timezone, date, expectedAt) => {
  expect(combineDateAndTime(date, '02:30', timezone)).toBe(expectedAt);
});

test.each([
  ['2027-01-07T23:50:00.000Z', '07:50'],
  ['2027-01-07T15:59:00.000Z', 'Thu 7 Jan, 23:59'],
  ['2026-12-31T01:00:00.000Z', 'Thu 31 Dec 2026, 09:00'],
])('formatTimestamp formats %s in Kuala Lumpur as %s', (timestamp, expectedText) => {
  expect(formatTimestamp(timestamp, 'Asia/Kuala_Lumpur', '2027-01-08')).toBe(expectedText);
});

test.each([
  ['2026-03-28T22:59:59.999Z', false],
  ['2026-03-28T23:00:00.000Z', true],
  ['2026-03-29T21:59:59.999Z', true],
  ['2026-03-29T22:00:00.000Z', false],
])("%s is within Berlin's 23-hour day: %s", (timestamp, expectedResult) => {
  const isInRange = createDateRangeFilter(
    { from: '2026-03-29', to: '2026-03-29' },
    'Europe/Berlin'
  );

  expect(isInRange(timestamp)).toBe(expectedResult);
});
