import { buildReportFileName, findReportRangeError } from '@gatebook/domain/reports';

const QUERY = { type: 'time_clock', from: '2026-02-01', to: '2026-02-28', format: 'pdf' };

test.each([
  ['2028-01-01', null],
  ['2028-12-31', null],
  ['2029-01-01', 'Choose at most 366 days'],
  ['2027-12-31', 'The end date is before the start date'],
])('the error for a range from 2028-01-01 to %s is %s', (to, expectedMessage) => {
  expect(findReportRangeError({ from: '2028-01-01', to })).toBe(expectedMessage);
});

test.each([
  ['Süd / Tor 2', 'gatebook-time-clock-report-sud-tor-2-2026-02-01-to-2026-02-28.pdf'],
  ['../..', 'gatebook-time-clock-report-2026-02-01-to-2026-02-28.pdf'],
])('builds the file name for the siteName "%s"', (siteName, expectedFileName) => {
  expect(buildReportFileName(QUERY, siteName)).toBe(expectedFileName);
});

test('keeps the file name of a long site name within 255 bytes', () => {
  expect(Buffer.byteLength(buildReportFileName(QUERY, '𠮷'.repeat(100)))).toBeLessThan(256);
});
