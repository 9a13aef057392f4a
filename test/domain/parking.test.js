import { calculateParkingFee, calculateStayMinutes } from '@gatebook/domain/parking';

const RULE = { graceMinutes: 15, ratePerHourMinor: 2000, dailyCapMinor: 10000 };
const CHECK_IN_AT = '2026-03-01T00:00:00Z';

function calculateFee(rule, checkInAt, checkOutAt) {
  return calculateParkingFee(rule, calculateStayMinutes(checkInAt, checkOutAt)).feeMinor;
}

test.each([
  ['10 min', '2026-03-01T00:10:00Z', 0],
  ['15 min 0 s', '2026-03-01T00:15:00Z', 0],
  ['15 min 1 s', '2026-03-01T00:15:01Z', 2000],
  ['60 min', '2026-03-01T01:00:00Z', 2000],
  ['2 h 10 min', '2026-03-01T02:10:00Z', 6000],
  ['24 h', '2026-03-02T00:00:00Z', 10000],
  ['25 h', '2026-03-02T01:00:00Z', 20000],
])('feeMinor for a stay of %s that ends at %s is %i', (_duration, checkOutAt, expectedFee) => {
  expect(calculateFee(RULE, CHECK_IN_AT, checkOutAt)).toBe(expectedFee);
});

test('feeMinor for 25 h is 50000 when dailyCapMinor is null', () => {
  expect(calculateFee({ ...RULE, dailyCapMinor: null }, CHECK_IN_AT, '2026-03-02T01:00:00Z')).toBe(
    50000
  );
});

test('a stay across a daylight saving change is charged by absolute time', () => {
  expect(calculateFee(RULE, '2026-03-29T01:49:00+01:00', '2026-03-29T03:15:00+02:00')).toBe(2000);
});

test('feeMinor for 2 h 10 min is 900 when ratePerHourMinor is 300', () => {
  expect(
    calculateFee({ ...RULE, ratePerHourMinor: 300 }, CHECK_IN_AT, '2026-03-01T02:10:00Z')
  ).toBe(900);
});

test('feeMinor is 0 when the rule is null', () => {
  expect(calculateFee(null, CHECK_IN_AT, '2026-03-01T02:10:00Z')).toBe(0);
});
