import { listTimeOccurrences, parseTimeOfDay } from '@gatebook/domain/timeOfDay';
import { DateTime, Info } from 'luxon';

import {
  parseDateCandidates,
  parseMeridiem,
  parseTimeCell,
  splitDateAndTime,
} from './dateSpellings.js';
import { isFlagSet } from './status.js';

const MIDNIGHT = '00:00';
const NOON = '12:00';
// An abbreviation is not accepted: IST and CST each name several zones.
const TIMEZONE_PATTERN = /^(UTC([+-]\d\d?(:\d\d)?)?|\w+\/[\w/-]+)$/i;
// Programs export a plain time with the first date of their calendar.
const EPOCH_YEAR_PATTERN = /\b(1899|1900|1904|1970)\b/;

function splitTimeCell(cell) {
  const parts = splitDateAndTime(cell);
  return parts.timeText ? parts : { ...parts, dateText: '', timeText: cell };
}

/**
 * Collects the date and time of a row, which can be in one, two or three columns.
 * `secondTimeText` is the time in the date's cell, when another cell has one too, and
 * `secondDateText` is the date in the time's cell.
 */
export function getScheduleTexts(reader) {
  const [date, time, dateTime] = ['date', 'time', 'dateTime'].map((field) => reader.getText(field));
  const dateParts = splitDateAndTime(date || dateTime);
  const timeParts = splitTimeCell(time || (date && dateTime));
  // Programs export a plain date with the time 00:00.
  const isPlainDate = parseTimeCell(dateParts.timeText)?.time === MIDNIGHT;
  if (!timeParts.timeText) {
    return isPlainDate && !dateParts.offsetZone ? { ...dateParts, timeText: '' } : dateParts;
  }
  // "Date" beside a whole "Arrival" can be the day on which the booking was made.
  const dateCells = time ? [dateParts, timeParts] : [timeParts, dateParts];
  return {
    ...timeParts,
    dateText: dateCells[0].dateText || dateCells[1].dateText,
    secondDateText: time && dateParts.dateText ? timeParts.dateText : '',
    secondTimeText: time && !isPlainDate ? dateParts.timeText : '',
  };
}

/** Applies the AM/PM column. A time that needs none, such as 14:30, must agree with it. */
function readTimeWithMeridiem(reader, text) {
  const meridiem = parseMeridiem(reader.getText('meridiem'));
  if (!meridiem) return reader.rejectValue('meridiem', 'Write AM or PM');
  const { time } = parseTimeCell(text) ?? parseTimeOfDay(text);
  const twelveHourTime = parseTimeOfDay(`${time} ${meridiem}`)?.time;
  if (twelveHourTime && !/m\.?$/i.test(text)) return twelveHourTime;
  const actualMeridiem = time < NOON ? 'am' : 'pm';
  if (actualMeridiem === meridiem) return time;
  return reader.rejectValue('meridiem', `This contradicts the time ${text}`);
}

/** Returns HH:mm, or null. `meridiem` is the user's answer for the times that have two readings. */
function readTime(reader, field, text, meridiem) {
  if (!text) return reader.rejectValue(field, 'Enter the time', '');
  const timeOfDay = parseTimeCell(text);
  const isBareHour = /^(0?[1-9]|1[0-2])$/.test(text);
  if (reader.getOptionalText('meridiem') && (timeOfDay || isBareHour)) {
    return readTimeWithMeridiem(reader, text);
  }
  if (!timeOfDay) {
    reader.addError(field, `"${text}" is not a time. Write it as 14:30 or 2:30 pm.`);
    return null;
  }
  const { time, pmTime, isAmbiguous } = timeOfDay;
  if (!isAmbiguous) return time;
  reader.ambiguousTime = text;
  if (meridiem) return meridiem === 'am' ? time : pmTime;
  reader.addError(field, `"${text}" can be ${time} or ${pmTime}. Choose am or pm.`);
  return null;
}

/** Returns HH:mm, or null for an empty cell and after adding an error. */
export function readOptionalTime(reader, field, { meridiem }) {
  const { timeText } = splitTimeCell(reader.getOptionalText(field));
  return timeText ? readTime(reader, field, timeText, meridiem) : null;
}

function readTimezone(reader, siteTimezone) {
  const text = reader.getOptionalText('timezone');
  if (!text) return siteTimezone;
  const timezone = text.replaceAll(' ', '').replace(/^GMT/i, 'UTC');
  if (TIMEZONE_PATTERN.test(timezone) && Info.normalizeZone(timezone).isValid) return timezone;
  return reader.rejectValue('timezone', 'Write it like Europe/Berlin or UTC+8, or remove it');
}

/** A timezone's offset is slow to compute, and the rows of a file share few times. */
function listOccurrences({ date, time, zone }, cache) {
  const key = `${date} ${time} ${zone}`;
  if (!cache.has(key)) cache.set(key, listTimeOccurrences(DateTime.fromISO(date, { zone }), time));
  return cache.get(key);
}

function isSameDate(text, date) {
  const candidates = Object.values(parseDateCandidates(text));
  return candidates.some((candidate) => candidate?.toISODate() === date);
}

/** Adds an error when another cell of the row contradicts `date` or `time`. */
function checkConsistency(reader, { timeText, secondDateText, secondTimeText }, { date, time }) {
  if (secondTimeText && parseTimeCell(secondTimeText)?.time !== time) {
    reader.addError(
      'time',
      `This row has two times, ${secondTimeText} and ${timeText}. Remove one.`
    );
  }
  const hasSecondDate = secondDateText && !EPOCH_YEAR_PATTERN.test(secondDateText);
  if (date && hasSecondDate && !isSameDate(secondDateText, date)) {
    reader.rejectValue('time', `Write one time on ${date}, such as 14:30`);
  }
  if (time === MIDNIGHT && isFlagSet(reader, 'isAllDay')) {
    reader.addError('time', 'This is an all-day event. Enter the time of arrival.');
  }
}

/** Returns the Date of a booking, or null after adding the errors of its date and time. */
export function readScheduledAt(reader, { site, readDate, meridiem, occurrenceCache }) {
  const texts = getScheduleTexts(reader);
  const { dateText, timeText, offsetZone } = texts;
  const date = dateText
    ? readDate(reader, 'date', dateText)
    : reader.rejectValue('date', 'Enter the date', '');
  const time = readTime(reader, 'time', timeText, meridiem);
  const zone = offsetZone ?? readTimezone(reader, site.timezone);
  if (time) checkConsistency(reader, texts, { date, time });
  if (!date || !time || !zone) return null;

  const occurrences = listOccurrences({ date, time, zone }, occurrenceCache);
  if (occurrences.length === 1) return occurrences[0].toJSDate();
  reader.addError(
    'time',
    occurrences.length === 0
      ? `${timeText} does not exist on this date, as the clocks go forward`
      : `${timeText} occurs twice on this date, as the clocks go back. Choose another time.`
  );
  return null;
}
