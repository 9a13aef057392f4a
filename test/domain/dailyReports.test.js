import { getActivityTimestamp, getDefaultReportTimestamp } from '@gatebook/domain/dailyReports';

const STARTED_AT = '2026-03-02T22:00:00.000Z';
const NOW = '2026-03-03T10:00:00.000Z';

test.each([
  ['no shift', null, NOW],
  ['an open shift', { startedAt: STARTED_AT, endedAt: null, isOpen: true }, STARTED_AT],
  [
    'an open shift over its maximum',
    { startedAt: STARTED_AT, endedAt: null, isOpen: true, maxMinutes: 600 },
    NOW,
  ],
  [
    'an ended shift over its maximum',
    { startedAt: STARTED_AT, endedAt: NOW, maxMinutes: 600 },
    NOW,
  ],
  [
    'a shift that ended 4 h ago',
    { startedAt: STARTED_AT, endedAt: '2026-03-03T06:00:00Z' },
    STARTED_AT,
  ],
  [
    'a shift that ended 4 h 1 s ago',
    { startedAt: STARTED_AT, endedAt: '2026-03-03T05:59:59Z' },
    NOW,
  ],
])(
  'getDefaultReportTimestamp returns the expected timestamp for %s',
  (_name, latestShift, expectedTimestamp) => {
    expect(getDefaultReportTimestamp(latestShift, NOW)).toBe(expectedTimestamp);
  }
);

test.each([
  ['during an open shift', { isOpen: true }, STARTED_AT],
  ["after an open shift's maximum", { isOpen: true, maxMinutes: 600 }, NOW],
  ['during an ended shift', { endedAt: '2026-03-03T11:00:00.000Z' }, STARTED_AT],
  ['after an ended shift', { endedAt: '2026-03-03T06:00:00.000Z' }, NOW],
])('getActivityTimestamp returns the expected timestamp %s', (_name, shift, expectedTimestamp) => {
  expect(getActivityTimestamp([{ startedAt: STARTED_AT, ...shift }], NOW)).toBe(expectedTimestamp);
});
