import { DateTime } from 'luxon';

/**
 * The start of today at a test's site. Keep a fake system time near it: pg-boss adds a backward
 * jump of the clock to a timer's delay, which overflows at 25 days.
 */
export function getStartOfToday({ timezone }) {
  return DateTime.now().setZone(timezone).startOf('day');
}

export function addMinutesToNow(minuteCount) {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}
