import { DateTime } from 'luxon';
import { isDeepStrictEqual } from 'node:util';

import { ApiError } from '../http/errors.js';
import {
  expandSerialDate,
  parseDateCandidates,
  parseTime,
  splitDateAndTime,
} from './dateSpellings.js';
import { RowError } from './RowError.js';

const DATE_ORDER_LABELS = { dmy: 'day first', mdy: 'month first' };
const MIDNIGHT = { hour: 0, minute: 0 };
const MAX_CELL_LENGTH = 60;
// An offset needs a "T" or seconds before it, since "09:00-10:00" is a time range.
const OFFSET_PATTERN =
  /(?<=T\d\d:\d\d|\d:\d\d:\d\d(?:\.\d+)?) ?(?:Z|UTC|([+-](?:0\d|1[0-4])):?([0-5]\d)?)$/;

/** Parses what needs neither the date order nor the timezone. */
export function parseSchedule(values) {
  const [date, time, dateTime] = [values.date, values.time, values.dateTime].map((cell = '') =>
    cell.slice(0, MAX_CELL_LENGTH)
  );
  const text = expandSerialDate(date && (time || !dateTime) ? date : dateTime);
  const [offsetText, offsetHours = '+0', offsetMinutes = '00'] = text.match(OFFSET_PATTERN) ?? [];
  const { dateText, timeText } = splitDateAndTime(text.replace(OFFSET_PATTERN, ''));
  return {
    dateText,
    dateCandidates: parseDateCandidates(dateText),
    timeText: time || timeText,
    dateCellTimeText: timeText,
    offsetZone: offsetText && !time ? `UTC${offsetHours}:${offsetMinutes}` : null,
  };
}

/**
 * Returns the order that the file's dates prove, or null when it makes no difference. Throws when
 * it makes one and the dates prove neither order, or both.
 *
 * @param {{line: number, schedule: object}[]} rows
 */
export function inferDateOrder(rows) {
  const candidates = rows.map((row) => row.schedule.dateCandidates);
  const hasDayFirstDate = candidates.some(({ dmy, mdy }) => dmy && !mdy);
  const hasMonthFirstDate = candidates.some(({ dmy, mdy }) => mdy && !dmy);
  if (hasDayFirstDate !== hasMonthFirstDate) return hasDayFirstDate ? 'dmy' : 'mdy';

  const ambiguousIndex = candidates.findIndex(({ dmy, mdy }) => dmy && mdy && !dmy.equals(mdy));
  if (ambiguousIndex === -1) return null;
  const { line, schedule } = rows[ambiguousIndex];
  const { dmy, mdy } = schedule.dateCandidates;
  throw new ApiError('date_order_required', {
    message: `Line ${line} has the date ${schedule.dateText}. Is that ${dmy.toFormat('d MMMM')} (day first) or ${mdy.toFormat('MMMM d')} (month first)?`,
  });
}

/** In 2027, "27/03/15" is more likely 15 March 2027 than a booking for 2015. */
function isPossiblyYearFirst(dateText, date) {
  const currentYear = DateTime.utc().year;
  const isUpcomingYear = (year) => year === currentYear || year === currentYear + 1;
  const leadingYear = 2000 + Number(dateText.match(/^(\d\d)\D\d\d?\D\d\d$/)?.[1]);
  return isUpcomingYear(leadingYear) && date.year < currentYear;
}

function resolveDate({ dateText, dateCandidates }, dateOrder) {
  if (!dateText) throw new RowError('Enter the date');
  const anyDate = dateCandidates.dmy ?? dateCandidates.mdy;
  if (!anyDate) throw new RowError(`"${dateText}" is not a date. Write it as YYYY-MM-DD.`);
  const date = dateOrder ? dateCandidates[dateOrder] : anyDate;
  if (!date) {
    throw new RowError(`"${dateText}" is not a date with the ${DATE_ORDER_LABELS[dateOrder]}`);
  }
  if (isPossiblyYearFirst(dateText, date)) {
    throw new RowError(`Write the year of "${dateText}" with 4 digits`);
  }
  return date;
}

function resolveTime({ timeText, dateCellTimeText }) {
  if (!timeText) throw new RowError('Enter the time');
  const time = parseTime(timeText);
  if (!time) throw new RowError(`"${timeText}" is not a time. Write it as 14:30 or 2:30 pm.`);
  // Spreadsheets export a plain date with the time 00:00.
  const dateCellTime = dateCellTimeText ? parseTime(dateCellTimeText) : MIDNIGHT;
  if (!isDeepStrictEqual(dateCellTime, MIDNIGHT) && !isDeepStrictEqual(dateCellTime, time)) {
    throw new RowError(`This row has two times, ${dateCellTimeText} and ${timeText}. Remove one.`);
  }
  return time;
}

/** Returns the Date of a parsed schedule, or throws a RowError. */
export function resolveScheduledAt(schedule, { dateOrder, timezone }) {
  const { year, month, day } = resolveDate(schedule, dateOrder);
  const { hour, minute } = resolveTime(schedule);
  const zone = schedule.offsetZone ?? timezone;
  const dateTime = DateTime.fromObject({ year, month, day, hour, minute }, { zone });
  if (dateTime.hour !== hour || dateTime.minute !== minute) {
    throw new RowError(
      `${schedule.timeText} does not exist on this date, as the clocks go forward`
    );
  }
  if (dateTime.getPossibleOffsets().length > 1) {
    throw new RowError(
      `${schedule.timeText} occurs twice on this date, as the clocks go back. Choose another time.`
    );
  }
  return dateTime.toJSDate();
}
