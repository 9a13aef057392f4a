import { convertDigitsToAscii } from './characters.js';

export const END_OF_DAY = '24:00';

// A visit at 1:00 to 6:59 is more often in the afternoon than at night.
const MAX_AMBIGUOUS_HOUR = 6;

const SUFFIX_PATTERN = /([ap])\.?m\.?$|(?:hrs|h)$/;
const SEPARATED_PATTERN = /^(\d\d?)(?:[:.h]([0-5]\d)(?:[:.]([0-5]\d)(?:[:.]\d+)?)?)?$/;
const UNSEPARATED_PATTERN = /^(\d\d?)([0-5]\d)$/;

/**
 * @typedef {object} TimeOfDay
 * @property {string} time HH:mm, from 00:00 to END_OF_DAY.
 * @property {?string} pmTime The time 12 hours later, when the text can also be on a 12-hour clock.
 * @property {boolean} isAmbiguous Whether `pmTime` is at least as likely as `time`.
 */

function joinTimeParts(hour, minuteText) {
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/**
 * Parses text such as 9, 9:30, 09.30, 9h30, 0930, 09:30:00 or 2 p.m. Seconds are dropped.
 *
 * @returns {?TimeOfDay} Null when `text` is not a time, such as 13am or 24:30.
 */
export function parseTimeOfDay(text) {
  const compactText = convertDigitsToAscii(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]/gu, '');
  const meridiem = compactText.match(SUFFIX_PATTERN)?.[1];
  const digits = compactText.replace(SUFFIX_PATTERN, '');
  const [, hourText, minuteText = '00', secondText = '00'] =
    digits.match(SEPARATED_PATTERN) ?? digits.match(UNSEPARATED_PATTERN) ?? [];
  if (!hourText) return null;
  const hour = Number(hourText);

  if (meridiem) {
    if (hour < 1 || hour > 12) return null;
    const time = joinTimeParts((hour % 12) + (meridiem === 'p' ? 12 : 0), minuteText);
    return { time, pmTime: null, isAmbiguous: false };
  }

  const time = joinTimeParts(hour, minuteText);
  if (`${time}:${secondText}` > `${END_OF_DAY}:00`) return null;
  const is24HourClock = hour >= 12 || hourText.startsWith('0') || compactText.includes('h');
  return {
    time,
    pmTime: is24HourClock ? null : joinTimeParts(hour + 12, minuteText),
    isAmbiguous: !is24HourClock && hour <= MAX_AMBIGUOUS_HOUR,
  };
}

/** The instants that have the local time of `dateTime`, in order. */
function listInstants(dateTime) {
  return dateTime.getPossibleOffsets().sort((first, second) => first - second);
}

/**
 * Returns the instants at which the clock shows `time` on the date of `day`, in order: none when a
 * clock change skips it, and two when one repeats it. END_OF_DAY is the start of the next date.
 *
 * @param {import('luxon').DateTime} day In the site's timezone.
 * @param {string} time HH:mm.
 * @returns {import('luxon').DateTime[]}
 */
export function listTimeOccurrences(day, time) {
  if (time === END_OF_DAY) return [day.plus({ days: 1 }).startOf('day')];
  const [hour, minute] = time.split(':').map(Number);
  const dateTime = day.startOf('day').set({ hour, minute });
  if (dateTime.hour !== hour || dateTime.minute !== minute) return [];
  return listInstants(dateTime);
}

/** Luxon parses a repeated time with the zone's current offset, so its result varies by season. */
export function getFirstOccurrence(dateTime) {
  return listInstants(dateTime)[0];
}
