import { MINUTES_PER_DAY } from '@gatebook/domain/time';
import { parseTimeOfDay } from '@gatebook/domain/timeOfDay';
import { DateTime } from 'luxon';

import { normalizeDateWords } from './dateWords.js';

const PARSE_OPTIONS = { locale: 'en-US', zone: 'utc' };
const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const MAX_CELL_LENGTH = 60;
const SERIAL_DATE_EPOCH = DateTime.utc(1899, 12, 30);

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /;
const TIME_ONLY_PATTERN = /^\d\d?([:h]\d\d(:\d\d)?( ?[ap]\.?m\.?)?| ?[ap]\.?m\.?)$/i;
const TRAILING_TIME_PATTERN = /^(.*?\d),?(?: at | - | |T)(\d{1,2}(?:[:.h]\d\d.*| ?[ap]\.?m\b.*))$/i;
const TIME_RANGE_PATTERN = /^(.+?)(?: ?[\p{Pd}~] ?| (?:to|till|until|bis|à|a) )(.+)$/iu;
// An offset needs a "T" or seconds before it, since "09:00-10:00" is a time range.
const OFFSET_PATTERN =
  /(?<=T\d\d:\d\d|\d:\d\d:\d\d(?:\.\d+)?) ?(?:Z|([+-](?:0\d|1[0-4])):?([0-5]\d)?)$| ?(?:UTC|GMT)$/;

/** Returns a function that parses text with the first of `formats` that fits, or returns null. */
function createParser(formats) {
  const formatParsers = formats.map((format) => DateTime.buildFormatParser(format, PARSE_OPTIONS));
  return function parseText(text) {
    for (const formatParser of formatParsers) {
      const dateTime = DateTime.fromFormatParser(text, formatParser, PARSE_OPTIONS);
      if (dateTime.year >= MIN_YEAR && dateTime.year <= MAX_YEAR) return dateTime;
    }
    return null;
  };
}

// The token `yy` reads both 2-digit and 4-digit years.
const parseUnambiguousDate = createParser([
  'yyyy M d',
  'yyyyMMdd',
  'yyyy MMM d',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yy',
  'MMMM d yy',
]);
const parseDayFirstDate = createParser(['d M yy']);
const parseMonthFirstDate = createParser(['M d yy']);

/** Rewrites a spreadsheet's serial date, such as 46450.375, as ISO text. Other text is unchanged. */
function expandSerialDate(text) {
  const [, days, fraction] = text.match(/^([45]\d{4})(?:[.,](\d+))?$/) ?? [];
  const minutes = Number(`0.${fraction ?? 0}`) * MINUTES_PER_DAY;
  // A fraction that was rounded to a few digits no longer gives the minute.
  const isRounded = fraction?.length < 4 && minutes % 15 !== 0;
  if (!days || isRounded) return text;
  const dateTime = SERIAL_DATE_EPOCH.plus({ days: Number(days), minutes: Math.round(minutes) });
  return dateTime.toFormat(minutes > 0 ? 'yyyy-MM-dd HH:mm' : 'yyyy-MM-dd');
}

/** "14:30 -0500" and "10:00-03:30" can be a time with its offset from UTC. */
function isPossiblyOffset(text, startTime, endTime) {
  const [suffix] = text.match(/ ?-(0\d|1[0-2]):?[03]0$/) ?? [];
  return Boolean(suffix) && (suffix.startsWith(' ') || endTime <= startTime);
}

/** Returns the start of a range such as "2-3 pm", with the am or pm that its end implies, or null. */
function parseRangeStart(text) {
  const [, startText = '', endText = ''] = text.match(TIME_RANGE_PATTERN) ?? [];
  const [startTime, endTime] = [startText, endText].map((part) => parseTimeCell(part)?.time);
  if (!endTime || isPossiblyOffset(text, startTime, endTime)) return null;

  const candidates = [`${startText} pm`, `${startText} am`].filter(parseTimeOfDay);
  const sharesMeridiem = candidates.length > 0 && /m\.?$/i.test(endText);
  if (!sharesMeridiem) return startTime ? startText : null;
  return candidates.find((candidate) => parseTimeOfDay(candidate).time < endTime) ?? null;
}

/**
 * Splits "4 Mar 2027, 9:30" into its date and time, either of which can be empty. A time range
 * gives its start.
 *
 * @returns {{dateText: string, timeText: string, offsetZone: ?string}}
 */
export function splitDateAndTime(cell) {
  const text = expandSerialDate(cell.slice(0, MAX_CELL_LENGTH));
  const [offsetText, offsetHours = '+0', offsetMinutes = '00'] = text.match(OFFSET_PATTERN) ?? [];
  const offsetZone = offsetText ? `UTC${offsetHours}:${offsetMinutes}` : null;
  const localText = text.replace(OFFSET_PATTERN, '');
  if (TIME_ONLY_PATTERN.test(localText)) return { dateText: '', timeText: localText, offsetZone };
  const rangeStart = parseRangeStart(localText);
  if (rangeStart) return { dateText: '', timeText: rangeStart, offsetZone };

  const [, dateText = localText, timeText = ''] = localText.match(TRAILING_TIME_PATTERN) ?? [];
  return { dateText, timeText: parseRangeStart(timeText) ?? timeText, offsetZone };
}

/**
 * Returns the date that `text` means in each date order, or null where it means none. A weekday
 * must agree with the date.
 *
 * @returns {{dmy: ?DateTime, mdy: ?DateTime}}
 */
export function parseDateCandidates(text) {
  const words = normalizeDateWords(text);
  const weekday = words.match(WEEKDAY_PATTERN)?.[1];
  const dateText = words.replace(WEEKDAY_PATTERN, '');
  const checkWeekday = (date) =>
    !weekday || date?.toFormat('ccc').toLowerCase() === weekday ? date : null;

  const unambiguousDate = parseUnambiguousDate(dateText);
  return {
    dmy: checkWeekday(unambiguousDate ?? parseDayFirstDate(dateText)),
    mdy: checkWeekday(unambiguousDate ?? parseMonthFirstDate(dateText)),
  };
}

/** Returns "am" or "pm" for text such as "PM" or "p.m.", or else null. */
export function parseMeridiem(text) {
  return /^[ap]\.? ?m\.?$/i.test(text) ? `${text[0].toLowerCase()}m` : null;
}

/** A spreadsheet stores 09:00 as 0.375. With fewer digits, 0.25 can be 06:00 or 00:25. */
function parseSerialTime(text) {
  const minutes = Number(text.replace(',', '.')) * MINUTES_PER_DAY;
  const isWholeMinute = Math.abs(minutes - Math.round(minutes)) < 0.1;
  if (!/^0[.,]\d{3,}$/.test(text) || !isWholeMinute) return null;
  return parseTimeOfDay(SERIAL_DATE_EPOCH.plus({ minutes: Math.round(minutes) }).toFormat('H:mm'));
}

/** @returns {?import('@gatebook/domain/timeOfDay').TimeOfDay} */
export function parseTimeCell(text) {
  // In a file, a bare number can also be a duration or the number of a slot.
  if (/^\d\d?$/.test(text)) return null;
  if (/^0[.,]/.test(text)) return parseSerialTime(text);
  if (/^(12 ?)?(noon|midday)$/i.test(text)) return parseTimeOfDay('12:00');
  return parseTimeOfDay(text.replace(/uhr$/i, ''));
}
