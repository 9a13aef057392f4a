import { DateTime } from 'luxon';

const CURSOR_PATTERN = /^(?<siteDate>[\d-]{10})_(?<siteVersion>\d{1,15})_(?<changeId>[\w-]+)$/;

const daysByTimezone = new Map();

/** Cached, because a timezone conversion is slow, and each long poll needs the date twice. */
export function getSiteDate(timezone) {
  const now = DateTime.utc();
  if (!daysByTimezone.get(timezone)?.contains(now)) {
    const localTime = now.setZone(timezone);
    daysByTimezone.set(timezone, localTime.startOf('day').until(localTime.endOf('day')));
  }
  return daysByTimezone.get(timezone).start.toISODate();
}

/** The inclusive site dates `from` and `to` of the working set. */
export function getWorkingSetDates(timezone) {
  const now = DateTime.local({ zone: timezone });
  return { from: now.minus({ days: 1 }).toISODate(), to: now.plus({ days: 1 }).toISODate() };
}

/** @param head The result of `findLogHead`. */
export function buildCursor({ timezone, siteVersion, changeId }) {
  return `${getSiteDate(timezone)}_${siteVersion}_${changeId}`;
}

/** Returns `{siteDate, siteVersion, changeId}`, or undefined for a missing or malformed cursor. */
export function parseCursor(cursor) {
  return cursor?.match(CURSOR_PATTERN)?.groups;
}
