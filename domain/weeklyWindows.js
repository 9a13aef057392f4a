import { createNumberRange } from './numberFields.js';
import { getEpochMs } from './time.js';

/** By ISO weekday number. */
export const WEEKDAY_NAMES = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};
export const ALL_WEEKDAYS = Object.keys(WEEKDAY_NAMES).map(Number);

const WEEKDAYS_MESSAGE = 'Choose at least one day';
const TIME_MESSAGE = 'Enter a time, such as 09:30';

/**
 * Its output is sorted and has no duplicates.
 *
 * @param z The caller's zod module.
 */
export function createWeekdaysSchema(z) {
  return z
    .array(createNumberRange(z.int, 1, 7, 'A day is 1 (Monday) to 7 (Sunday)'), WEEKDAYS_MESSAGE)
    .min(1, WEEKDAYS_MESSAGE)
    .overwrite((weekdays) => ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)));
}

/** @param z The caller's zod module. */
export function createTimeSchema(z) {
  return z.string(TIME_MESSAGE).regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE);
}

/** @param z The caller's zod module. */
export function createWeeklyWindowShape(z) {
  const time = createTimeSchema(z);
  return { weekdays: createWeekdaysSchema(z), startTime: time, endTime: time };
}

/** Starting from `dayStart` selects the first occurrence of a time that a clock change repeats. */
function getTimeMs(dayStart, time) {
  const [hour, minute] = time.split(':').map(Number);
  return dayStart.set({ hour, minute }).toMillis();
}

/**
 * Returns each whole occurrence of a weekly window that overlaps `[rangeStart, rangeEnd)`.
 *
 * A window excludes its end, and belongs to the date on which it starts. It ends on the next date
 * unless `endTime` is after `startTime`.
 *
 * @param {import('luxon').DateTime} rangeStart In the site's timezone.
 * @param {import('luxon').DateTime} rangeEnd
 * @returns {{date: string, startMs: number, endMs: number}[]}
 */
export function listWeeklyWindows({ weekdays, startTime, endTime }, rangeStart, rangeEnd) {
  const windows = [];
  let day = rangeStart.minus({ days: 1 }).startOf('day');
  while (day < rangeEnd) {
    const nextDay = day.plus({ days: 1 }).startOf('day');
    if (weekdays.includes(day.weekday)) {
      windows.push({
        date: day.toISODate(),
        startMs: getTimeMs(day, startTime),
        endMs: getTimeMs(endTime > startTime ? day : nextDay, endTime),
      });
    }
    day = nextDay;
  }
  return windows.filter(({ startMs, endMs }) => endMs > rangeStart && startMs < rangeEnd);
}

/**
 * Returns the interval `[startMs, endMs)` in which one version of a patrol schedule or a staffing
 * rule applies. The current version has no `validTo`.
 */
export function getValidityInterval({ validFrom, validTo }) {
  return { startMs: getEpochMs(validFrom), endMs: validTo ? getEpochMs(validTo) : Infinity };
}

/** Returns "Every day", "Mon to Fri" or a list such as "Mon, Wed". `weekdays` must be sorted. */
export function formatWeekdays(weekdays) {
  if (weekdays.length === ALL_WEEKDAYS.length) return 'Every day';
  const names = weekdays.map((weekday) => WEEKDAY_NAMES[weekday].slice(0, 3));
  const isConsecutive = weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isConsecutive && names.length > 2 ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}

export function formatWeeklyWindow({ weekdays, startTime, endTime }) {
  const hours = startTime === endTime ? `24 hours from ${startTime}` : `${startTime} to ${endTime}`;
  return `${formatWeekdays(weekdays)} · ${hours}`;
}
