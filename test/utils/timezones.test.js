import {
  findSupportedTimezone,
  listTimezoneOptions,
  searchTimezoneOptions,
} from '../../utils/timezones';

test.each([
  ['india', 'Asia/Kolkata'],
  ['Calcutta', 'Asia/Kolkata'],
  ['são paulo', 'America/Sao_Paulo'],
  ['kuala', 'Asia/Kuala_Lumpur'],
])('the first result for "%s" is %s', (searchText, timezone) => {
  const [option] = searchTimezoneOptions(listTimezoneOptions(), searchText);

  expect(findSupportedTimezone(option)).toBe(timezone);
});

test('falls back to the next zone name when Intl does not support the first', () => {
  expect(findSupportedTimezone({ names: ['Europe/Renamed', 'Europe/Kiev'] })).toBe('Europe/Kiev');
});
