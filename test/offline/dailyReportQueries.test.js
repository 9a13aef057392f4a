import { createDailyReportListQuery } from '../../caching/dailyReportQueries';

const SITE = { id: 'site-1', timezone: 'America/Los_Angeles' };
// It is 8 January in Los Angeles, and 9 January in Auckland.
const CLOCK = { getTimestamp: () => '2027-01-08T20:00:00.000Z' };

test.each([
  ['Pacific/Auckland', '2027-01-09', true],
  ['Pacific/Auckland', '2027-01-02', false],
  ['America/Los_Angeles', '2027-01-02', true],
])('last_7_days matches a report in %s on %s: %s', (siteTimezone, date, expected) => {
  const filter = { preset: 'last_7_days', from: '2027-01-02', to: '2027-01-08' };

  const query = createDailyReportListQuery(SITE, filter, CLOCK);

  expect(Boolean(query.matchesRecord({ siteTimezone, date }))).toBe(expected);
});
