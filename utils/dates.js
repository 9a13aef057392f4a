import { addDays } from '@gatebook/domain/dateRanges';
import { getFirstOccurrence, listTimeOccurrences } from '@gatebook/domain/timeOfDay';
import { DateTime } from 'luxon';

import { getCachedZone } from './cachedZone';

// A "timestamp" is an ISO instant in UTC, so timestamps compare as strings. A "date" is a
// site-local YYYY-MM-DD.

const LOCALE = 'en-US';

function parseTimestamp(timestamp, timezone) {
  const zone = getCachedZone(timezone);
  return DateTime.fromMillis(Date.parse(timestamp), { zone, locale: LOCALE });
}

function parseDate(date, zone = 'utc') {
  return DateTime.fromISO(date, { zone, locale: LOCALE });
}

export function getLocalDate(timestamp, timezone) {
  return parseTimestamp(timestamp, timezone).toISODate();
}

export function getLocalHour(timestamp, timezone) {
  return parseTimestamp(timestamp, timezone).hour;
}

export function combineDateAndTime(date, time, timezone) {
  const dateTime = parseDate(`${date}T${time}`, getCachedZone(timezone));
  return getFirstOccurrence(dateTime).toUTC().toISO();
}

/** The first date on which the HH:mm `time` is later than `timestamp`. */
export function getNextDateAtTime(timestamp, time, timezone) {
  const date = getLocalDate(timestamp, timezone);
  return combineDateAndTime(date, time, timezone) > timestamp ? date : addDays(date, 1);
}

/** Returns a predicate: whether a timestamp is within the inclusive, optional `from` and `to`. */
export function createDateRangeFilter({ from, to }, timezone) {
  const startAt = from && combineDateAndTime(from, '00:00', timezone);
  const endAt = to && combineDateAndTime(addDays(to, 1), '00:00', timezone);
  return (timestamp) => (!from || timestamp >= startAt) && (!to || timestamp < endAt);
}

/** Whether a clock change skips `time` on `date`. */
export function isSkippedTime(date, time, timezone) {
  return listTimeOccurrences(parseDate(date, getCachedZone(timezone)), time).length === 0;
}

export function formatTime(timestamp, timezone) {
  return parseTimestamp(timestamp, timezone).toFormat('HH:mm');
}

/** Returns "Fri 8 Jan 2027". */
export function formatFullDate(date) {
  return parseDate(date).toFormat('ccc d LLL yyyy');
}

/** Returns "Fri 8 Jan", with the year when it differs from that of `today`. */
export function formatDate(date, today) {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? parseDate(date).toFormat('ccc d LLL') : formatFullDate(date);
}

/** Returns "07:50" when `timestamp` is on `today`, and otherwise "Thu 7 Jan, 07:50". */
export function formatTimestamp(timestamp, timezone, today) {
  const date = getLocalDate(timestamp, timezone);
  const time = formatTime(timestamp, timezone);
  return date === today ? time : `${formatDate(date, today)}, ${time}`;
}

/** Returns "Fri 8 Jan 2027, 07:50", which does not depend on the current date. */
export function formatFullTimestamp(timestamp, timezone) {
  return parseTimestamp(timestamp, timezone).toFormat('ccc d LLL yyyy, HH:mm');
}

export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
