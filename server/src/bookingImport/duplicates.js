import { normalizeSearchText } from '@gatebook/domain/search';

import { isSamePhoneNumber } from '../phoneNumbers.js';

// Bounds the pairwise comparison when thousands of rows have one name, host and time.
const MAX_COMPARISON_COUNT = 20;

/** Ignores case, accents, punctuation and word order. */
function normalizeName(name) {
  return name
    .split(/[\s,-]+/)
    .map(normalizeSearchText)
    .sort()
    .join('');
}

function normalizeCode({ bookingCode }) {
  return bookingCode?.toUpperCase();
}

/** A spreadsheet drops the leading zeros and the plus sign of a phone number. */
export function buildVisitorKey({ fullName, phone, email, company }) {
  return JSON.stringify([
    normalizeName(fullName),
    phone && normalizeSearchText(phone).replace(/^0+/, ''),
    email?.toLowerCase(),
    company && normalizeSearchText(company),
  ]);
}

function buildAppointmentKey({ visitor, hostName, scheduledAt }) {
  return JSON.stringify([normalizeName(visitor.fullName), normalizeName(hostName), scheduledAt]);
}

function buildOriginalAppointmentKey(booking) {
  return buildAppointmentKey(booking.original ?? booking);
}

function buildDetailKey(booking) {
  const plate = normalizeSearchText(booking.vehicle?.plate ?? '');
  return buildAppointmentKey(booking) + buildVisitorKey(booking.visitor) + plate;
}

/** Two people can share a name. A detail that both bookings have, and that differs, shows it. */
function isPossiblySameVisitor(booking, visit) {
  const isSameText = (first, second) => normalizeSearchText(first) === normalizeSearchText(second);
  const isCompatible = (first, second, isEqual) => !first || !second || isEqual(first, second);
  return (
    isCompatible(booking.visitor.phone, visit.visitor.phone, isSamePhoneNumber) &&
    isCompatible(booking.visitor.email, visit.visitor.email, isSameText) &&
    isCompatible(booking.visitor.company, visit.visitor.company, isSameText)
  );
}

function groupByKey(visits, buildKey) {
  const groups = new Map();
  for (const visit of visits) {
    const key = buildKey(visit);
    if (groups.has(key)) groups.get(key).push(visit);
    else groups.set(key, [visit]);
  }
  return groups;
}

function markRow(row, status, message) {
  return { ...row, status, message };
}

function markAsBooked(row, visit) {
  const state = visit.status === 'cancelled' ? 'Booked and then cancelled' : 'Already booked';
  return markRow(row, 'duplicate', `${state}, with code ${visit.bookingCode}`);
}

function mapNewRows(rows, mapRow) {
  return rows.map((row) => (row.status === 'new' ? mapRow(row) : row));
}

function markRepeatedRows(rows) {
  const linesByDetails = new Map();
  const linesByCode = new Map();
  return mapNewRows(rows, (row) => {
    const code = normalizeCode(row.booking);
    const key = `${buildDetailKey(row.booking)} ${code}`;
    if (linesByDetails.has(key)) {
      return markRow(row, 'duplicate', `Same as line ${linesByDetails.get(key)}`);
    }
    if (code && linesByCode.has(code)) {
      return markRow(row, 'invalid', `Line ${linesByCode.get(code)} has the same booking code`);
    }
    linesByDetails.set(key, row.line);
    linesByCode.set(code, row.line);
    return row;
  });
}

function matchByCode(rows, unmatchedVisits) {
  const visitsByCode = groupByKey(unmatchedVisits, normalizeCode);
  return mapNewRows(rows, (row) => {
    const [visit] = visitsByCode.get(normalizeCode(row.booking)) ?? [];
    if (!visit) return row;
    const visitKeys = [visit, visit.original].map(buildAppointmentKey);
    if (!visitKeys.includes(buildAppointmentKey(row.booking))) {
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
    const visits = visitsByKey.get(buildKey(row.booking)) ?? [];
    const index = visits
      .slice(0, MAX_COMPARISON_COUNT)
      .findIndex((visit) => isMatch(row.booking, visit));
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
  return matchByKey(rows, unmatchedVisits, buildOriginalAppointmentKey, (booking, visit) =>
    isPossiblySameVisitor(booking, visit.original)
  );
}
