import { DateTime } from 'luxon';

import { getCachedZone } from './cachedZone';

// A "timestamp" is an ISO instant in UTC, so timestamps compare as strings. A "date" is a
// site-local YYYY-MM-DD.

const LOCALE = 'en-US';
const TIME_FORMATS = ['H:mm', 'H.mm', 'HHmm', 'Hmm', 'H', 'h:mma', 'h.mma', 'ha'];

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

export function addDays(date, dayCount) {
  return parseDate(date).plus({ days: dayCount }).toISODate();
}

export function combineDateAndTime(date, time, timezone) {
  return parseDate(`${date}T${time}`, getCachedZone(timezone)).toUTC().toISO();
}

/** Returns a predicate: whether a timestamp is on one of the inclusive dates `from` to `to`. */
export function createDateRangeFilter({ from, to }, timezone) {
  const startAt = combineDateAndTime(from, '00:00', timezone);
  const endAt = combineDateAndTime(addDays(to, 1), '00:00', timezone);
  return (timestamp) => timestamp >= startAt && timestamp < endAt;
}

/** Returns HH:mm for input such as 9:30, 0930 or 2pm, and null for anything else. */
export function parseTimeOfDay(text) {
  const compactText = text.replace(/\s/g, '');
  const candidates = TIME_FORMATS.map((format) =>
    DateTime.fromFormat(compactText, format, { zone: 'utc', locale: LOCALE })
  );
  return candidates.find((time) => time.isValid)?.toFormat('HH:mm') ?? null;
}

export function formatTime(timestamp, timezone) {
  return parseTimestamp(timestamp, timezone).toFormat('HH:mm');
}

/** Returns "Fri 8 Jan", with the year when it differs from that of `today`. */
export function formatDate(date, today) {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return parseDate(date).toFormat(isCurrentYear ? 'ccc d LLL' : 'ccc d LLL yyyy');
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
