import { getPresetRange, listDates } from '@gatebook/domain/dateRanges';

test.each([
  ['today', '2027-01-03', '2027-01-03'],
  ['last_7_days', '2026-12-28', '2027-01-03'],
  ['this_month', '2027-01-01', '2027-01-03'],
  ['last_month', '2026-12-01', '2026-12-31'],
])('the preset %s on 3 January is %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2027-01-03')).toEqual({ from, to });
});

test('listDates includes both ends and a leap day', () => {
  expect(listDates({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});
