import { MAX_IMPORT_YEAR_DISTANCE } from '@gatebook/domain/limits';
import { DateTime } from 'luxon';

import { ApiError } from '../../http/errors.js';
import { parseDateCandidates, splitDateAndTime } from './dateSpellings.js';

const DATE_ORDER_LABELS = { dmy: 'day first', mdy: 'month first' };
// This many different dates are not all typing errors.
const CONCLUSIVE_DATE_COUNT = 3;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

function isAmbiguous({ dmy, mdy }) {
  return Boolean(dmy && mdy) && !dmy.equals(mdy);
}

/** Returns the only order in which the date exists, or null. */
function getOnlyOrder({ dmy, mdy }) {
  if (dmy && !mdy) return 'dmy';
  return mdy && !dmy ? 'mdy' : null;
}

function isConclusive(evidence, ambiguousDates) {
  const distinctCount = new Set(evidence.map(({ text }) => text)).size;
  return distinctCount >= CONCLUSIVE_DATE_COUNT || evidence.length >= ambiguousDates.length;
}

/**
 * Returns the order that the dates prove, or null when it makes no difference. Throws when it makes
 * one and the dates prove neither order, or both.
 */
function inferDateOrder(dates) {
  const evidence = dates.filter(getOnlyOrder);
  const ambiguousDates = dates.filter(isAmbiguous);
  const orders = [...new Set(evidence.map(getOnlyOrder))];
  if (orders.length === 1 && isConclusive(evidence, ambiguousDates)) return orders[0];
  if (ambiguousDates.length === 0) return null;

  const [{ line, text, dmy, mdy }] = ambiguousDates;
  throw new ApiError('date_order_required', {
    message: `Row ${line} has the date ${text}. Is that ${dmy.toFormat('d MMMM')} (day first) or ${mdy.toFormat('MMMM d')} (month first)?`,
  });
}

/**
 * A spreadsheet that expects the other order turns 2/4/2027 into a date cell with day and month
 * swapped, and leaves 25/3/2027 as text. Returns such a text if the workbook has that pattern.
 */
function findUnconvertedDate(dates) {
  const dateCells = dates.filter(({ text, dmy }) => dmy && ISO_DATE_PATTERN.test(text));
  if (dates.some(isAmbiguous) || dateCells.some(({ dmy }) => dmy.day > 12)) return undefined;
  return dates.find(getOnlyOrder)?.text;
}

/** In 2027, "27/03/15" is more likely 15 March 2027 than a date in 2015. */
function isPossiblyYearFirst(text, date, currentYear) {
  const leadingYear = 2000 + Number(text.match(/^(\d\d)\D\d\d?\D\d\d$/)?.[1]);
  return [currentYear, currentYear + 1].includes(leadingYear) && date.year < currentYear;
}

/** Returns `{date}` as YYYY-MM-DD, or `{error}`. */
function resolveDate(text, candidates, { dateOrder, unconvertedDate, now }) {
  const anyDate = candidates.dmy ?? candidates.mdy;
  if (!anyDate) return { error: `"${text}" is not a date. Write it as YYYY-MM-DD.` };
  const date = dateOrder ? candidates[dateOrder] : anyDate;
  if (!date) return { error: `"${text}" is not a date with the ${DATE_ORDER_LABELS[dateOrder]}` };
  if (isPossiblyYearFirst(text, date, now.year)) {
    return { error: `Write the year of "${text}" with 4 digits` };
  }
  const years = MAX_IMPORT_YEAR_DISTANCE;
  if (date > now.plus({ years }) || date < now.minus({ years })) {
    const direction = date > now ? 'ahead' : 'ago';
    return { error: `"${text}" is more than ${years} years ${direction}. Check the year.` };
  }
  if (unconvertedDate && ISO_DATE_PATTERN.test(text) && date.day !== date.month) {
    return {
      error: `The spreadsheet may have swapped day and month in ${date.toFormat('d MMMM yyyy')}, since it did not read "${unconvertedDate}" as a date. Type the dates again as YYYY-MM-DD.`,
    };
  }
  return { date: date.toISODate() };
}

/**
 * Resolves all the dates of a file together, since they share one order. `readDate(reader, field,
 * text)` returns YYYY-MM-DD for one of them, or adds an error to `reader` and returns null.
 *
 * @param {{line: number, text: string}[]} dateCells
 * @param {{dateOrder?: 'dmy' | 'mdy', isWorkbook: boolean}} options
 */
export function createDateReader(dateCells, { dateOrder: knownOrder, isWorkbook }) {
  const texts = [...new Set(dateCells.map(({ text }) => text))];
  const candidatesByText = new Map(texts.map((text) => [text, parseDateCandidates(text)]));
  const dates = dateCells.map((cell) => ({ ...cell, ...candidatesByText.get(cell.text) }));
  const options = {
    dateOrder: knownOrder ?? inferDateOrder(dates),
    unconvertedDate: isWorkbook && findUnconvertedDate(dates),
    now: DateTime.utc(),
  };
  const resultsByText = new Map(
    texts.map((text) => [text, resolveDate(text, candidatesByText.get(text), options)])
  );

  function readDate(reader, field, text) {
    const { date = null, error } = resultsByText.get(text);
    if (error) reader.addError(field, error);
    return date;
  }

  return { dateOrder: options.dateOrder, readDate };
}

/** The date in a field that needs no time. */
export function getDateText(reader, field) {
  const text = reader.getOptionalText(field);
  return splitDateAndTime(text).dateText || text;
}

/** Reads `lastDate`, and rejects a day on which the record would already have expired. */
export function readLastDate(reader, { readDate, today }) {
  const date = readDate(reader, 'lastDate', getDateText(reader, 'lastDate'));
  return date && date < today ? reader.rejectValue('lastDate', 'This day has passed') : date;
}
