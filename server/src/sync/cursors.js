import { DateTime } from 'luxon';

const CURSOR_PATTERN = /^(?<siteDate>[\d-]{10})_(?<siteVersion>\d{1,15})_(?<changeId>[\w-]+)$/;

export function getSiteDate(timezone, dayOffset = 0) {
  const now = DateTime.local({ zone: timezone });
  return (dayOffset === 0 ? now : now.plus({ days: dayOffset })).toISODate();
}

/** @param head The result of `findLogHead`. */
export function buildCursor({ timezone, siteVersion, changeId }) {
  return `${getSiteDate(timezone)}_${siteVersion}_${changeId}`;
}

/** Returns `{siteDate, siteVersion, changeId}`, or undefined for a missing or malformed cursor. */
export function parseCursor(cursor) {
  return cursor?.match(CURSOR_PATTERN)?.groups;
}
