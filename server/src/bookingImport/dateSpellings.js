import { DateTime } from 'luxon';

const PARSE_OPTIONS = { locale: 'en-US', zone: 'utc' };
const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const MINUTES_PER_DAY = 1440;
const SERIAL_DATE_EPOCH = DateTime.utc(1899, 12, 30);

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /;
const TRAILING_TIME_PATTERN = /^(.*?\d),?(?: at | - | |T)(\d{1,2}(?:[:.h]\d\d.*| ?[ap]\.?m\.?))$/i;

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
const parse24HourTime = createParser(['H:mm', 'H:mm:ss', 'H:mm:ss:u', 'HHmm', 'Hmm']);
const parse12HourTime = createParser(['h:mma', 'h:mm:ssa', 'ha']);

/** Rewrites a spreadsheet's serial date, such as 46450.375, as ISO text. Other text is unchanged. */
export function expandSerialDate(text) {
  const [, days, fraction] = text.match(/^([45]\d{4})(?:[.,](\d+))?$/) ?? [];
  const minutes = Number(`0.${fraction ?? 0}`) * MINUTES_PER_DAY;
  // A fraction that was rounded to a few digits no longer gives the minute.
  const isRounded = fraction?.length < 4 && minutes % 15 !== 0;
  if (!days || isRounded) return text;
  const dateTime = SERIAL_DATE_EPOCH.plus({ days: Number(days), minutes: Math.round(minutes) });
  return dateTime.toFormat(minutes > 0 ? 'yyyy-MM-dd HH:mm' : 'yyyy-MM-dd');
}

/** Splits "4 Mar 2027, 9:30" into its date and time. `timeText` is empty when there is no time. */
export function splitDateAndTime(text) {
  const [, dateText = text, timeText = ''] = text.match(TRAILING_TIME_PATTERN) ?? [];
  return { dateText, timeText };
}

/**
 * Returns the date that `text` means in each date order, or null where it means none. A weekday
 * must agree with the date.
 *
 * @returns {{dmy: ?DateTime, mdy: ?DateTime}}
 */
export function parseDateCandidates(text) {
  const words = text
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th)\b( of)?/, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./\p{Pd}]+/gu, ' ')
    .trim();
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

/** Returns `{hour, minute}` for text such as 9:30, 09.30, 9h30, 0930 or 2 p.m., or else null. */
export function parseTime(text) {
  // A spreadsheet stores 06:00 as the fraction 0.25, which is not 00:25.
  if (text.startsWith('0.')) return null;
  const timeText = text
    .toLowerCase()
    .replaceAll(' ', '')
    .replace(/([ap])\.?m\.?$/, '$1m')
    .replace(/(hrs|h)$/, '')
    .replace(/[.h]/g, ':');
  // Luxon accepts any hour before "am" or "pm".
  const is12HourTime = /^(0?[1-9]|1[0-2])(:.*)?[ap]m$/.test(timeText);
  const time = is12HourTime ? parse12HourTime(timeText) : parse24HourTime(timeText);
  // Luxon reads 24:00 as 00:00, which would move the booking back by a day.
  return time && !/^24:?00/.test(timeText) ? { hour: time.hour, minute: time.minute } : null;
}
