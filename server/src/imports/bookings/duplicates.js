import { groupByKey } from '@gatebook/domain/grouping';
import { normalizeSearchText } from '@gatebook/domain/search';

import { mapNewRows, markRow } from '../rows.js';
import { buildNameAndHostKey, buildVisitorKey, isPossiblySameVisitor } from '../visitors.js';

// Bounds the pairwise comparison when thousands of rows have one name, host and time.
const MAX_COMPARISON_COUNT = 20;

function normalizeCode({ bookingCode }) {
  return bookingCode?.toUpperCase();
}

function buildAppointmentKey(booking) {
  return JSON.stringify([buildNameAndHostKey(booking), booking.scheduledAt]);
}

function buildOriginalAppointmentKey(booking) {
  return buildAppointmentKey(booking.original ?? booking);
}

function buildDetailKey(booking) {
  const plate = normalizeSearchText(booking.vehicle?.plate ?? '');
  return buildAppointmentKey(booking) + buildVisitorKey(booking.visitor) + plate;
}

function markAsBooked(row, visit) {
  const state = visit.status === 'cancelled' ? 'Booked and then cancelled' : 'Already booked';
  return markRow(row, 'duplicate', `${state}, with code ${visit.bookingCode}`);
}

function markRepeatedRows(rows) {
  const linesByDetails = new Map();
  const linesByCode = new Map();
  return mapNewRows(rows, (row) => {
    const code = normalizeCode(row.record);
    const key = `${buildDetailKey(row.record)} ${code}`;
    if (linesByDetails.has(key)) {
      return markRow(row, 'duplicate', `Same as row ${linesByDetails.get(key)}`);
    }
    if (code && linesByCode.has(code)) {
      return markRow(row, 'invalid', `Row ${linesByCode.get(code)} has the same booking code`);
    }
    linesByDetails.set(key, row.line);
    linesByCode.set(code, row.line);
    return row;
  });
}

function matchByCode(rows, unmatchedVisits) {
  const visitsByCode = groupByKey(unmatchedVisits, normalizeCode);
  return mapNewRows(rows, (row) => {
    const [visit] = visitsByCode.get(normalizeCode(row.record)) ?? [];
    if (!visit) return row;
    const visitKeys = [visit, visit.original].map(buildAppointmentKey);
    if (!visitKeys.includes(buildAppointmentKey(row.record))) {
      const message = `The code ${visit.bookingCode} belongs to a booking with another name, host or time`;
      return markRow(row, 'invalid', message);
    }
    unmatchedVisits.delete(visit);
    return markAsBooked(row, visit);
  });
}

function matchByKey(rows, unmatchedVisits, buildKey, isMatch = () => true) {
  const visitsByKey = groupByKey(unmatchedVisits, buildKey);
  return mapNewRows(rows, (row) => {
    const visits = visitsByKey.get(buildKey(row.record)) ?? [];
    const index = visits
      .slice(0, MAX_COMPARISON_COUNT)
      .findIndex((visit) => isMatch(row.record, visit));
    if (index === -1) return row;
    const [visit] = visits.splice(index, 1);
    unmatchedVisits.delete(visit);
    return markAsBooked(row, visit);
  });
}

/**
 * Marks the rows that repeat an earlier row or a stored booking. A stored booking matches at most
 * one row, and the stricter comparisons run first.
 *
 * @param storedVisits Each has its values before any edit as `original`.
 */
export function markDuplicateRows(parsedRows, storedVisits) {
  const unmatchedVisits = new Set(storedVisits);
  let rows = markRepeatedRows(parsedRows);
  rows = matchByCode(rows, unmatchedVisits);
  rows = matchByKey(rows, unmatchedVisits, buildDetailKey);
  rows = matchByKey(rows, unmatchedVisits, buildAppointmentKey, isPossiblySameVisitor);
  rows = matchByKey(rows, unmatchedVisits, buildOriginalAppointmentKey, (booking, visit) =>
    isPossiblySameVisitor(booking, visit.original)
  );
  return { rows, matchedVisits: storedVisits.filter((visit) => !unmatchedVisits.has(visit)) };
}
