import { MINUTE_MS, MINUTES_PER_DAY } from './time.js';

/** Rounds up to a whole minute. Returns 0 when `checkOutAt` precedes `checkInAt`. */
export function calculateStayMinutes(checkInAt, checkOutAt) {
  return Math.max(0, Math.ceil((new Date(checkOutAt) - new Date(checkInAt)) / MINUTE_MS));
}

/**
 * Returns `feeMinor`, with the `basis` and the operands of its calculation.
 *
 * @param {{graceMinutes: number, ratePerHourMinor: number, dailyCapMinor: ?number} | null} rule
 * @param {number} stayMinutes
 * @returns {{basis: 'no_rule' | 'grace' | 'hourly' | 'daily_cap', feeMinor: number,
 *   hourCount?: number, dayCount?: number}}
 */
export function calculateParkingFee(rule, stayMinutes) {
  if (!rule) return { basis: 'no_rule', feeMinor: 0 };
  if (stayMinutes <= rule.graceMinutes) return { basis: 'grace', feeMinor: 0 };

  const hourCount = Math.ceil(stayMinutes / 60);
  const dayCount = Math.ceil(stayMinutes / MINUTES_PER_DAY);
  const hourlyFeeMinor = hourCount * rule.ratePerHourMinor;
  const capMinor = dayCount * (rule.dailyCapMinor ?? Infinity);
  return hourlyFeeMinor <= capMinor
    ? { basis: 'hourly', hourCount, feeMinor: hourlyFeeMinor }
    : { basis: 'daily_cap', dayCount, feeMinor: capMinor };
}
