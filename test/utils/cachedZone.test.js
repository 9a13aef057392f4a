import { getCachedZone } from '../../utils/cachedZone';

test.each([
  ['Europe/Berlin', '2027-03-27T12:00:00.000Z', 60],
  ['Europe/Berlin', '2027-03-28T00:59:59.999Z', 60],
  ['Europe/Berlin', '2027-03-28T01:00:00.000Z', 120],
  ['Europe/Berlin', '2027-03-29T00:00:00.000Z', 120],
  ['Australia/Lord_Howe', '2024-04-06T14:59:59.999Z', 660],
  ['Australia/Lord_Howe', '2024-04-06T15:00:00.000Z', 630],
  // This transition is exactly at midnight UTC, the boundary of a cached day.
  ['Asia/Jerusalem', '2024-03-28T23:59:59.999Z', 120],
  ['Asia/Jerusalem', '2024-03-29T00:00:00.000Z', 180],
  ['Asia/Kathmandu', '2027-01-08T08:00:00.000Z', 345],
  ['UTC', '2027-01-08T08:00:00.000Z', 0],
])('the offset of %s at %s is %i minutes', (timezone, timestamp, expectedOffset) => {
  expect(getCachedZone(timezone).offset(Date.parse(timestamp))).toBe(expectedOffset);
});
