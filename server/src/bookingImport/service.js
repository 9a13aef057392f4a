import { hasContact } from '@gatebook/domain/visitFields';
import { randomUUID } from 'node:crypto';

import { recordCreationAudits } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { lockSite } from '../sites/queries.js';
import { getSite } from '../sites/service.js';
import { generateBookingCode } from '../visits/bookingCodes.js';
import { parseBookingFile } from './bookingRows.js';
import { buildVisitorKey, markDuplicateRows } from './duplicates.js';
import * as queries from './queries.js';

function filterRows(rows, status) {
  return rows.filter((row) => row.status === status);
}

function getNewBookings(rows) {
  return filterRows(rows, 'new').map((row) => row.booking);
}

async function classifyRows(db, siteId, rows) {
  const storedVisits = await queries.selectRelatedBookings(db, siteId, getNewBookings(rows));
  const recordIds = storedVisits.flatMap((visit) => [visit.id, visit.visitorId]);
  const originalValues = await queries.selectOriginalValues(db, recordIds);
  const addOriginal = (visit) => ({
    ...visit,
    original: {
      ...(originalValues.get(visit.id) ?? visit),
      visitor: originalValues.get(visit.visitorId) ?? visit.visitor,
    },
  });
  return markDuplicateRows(rows, storedVisits.map(addOriginal));
}

/** Returns one unused code for each of `bookings` that has none. */
async function generateMissingCodes(db, siteId, bookings) {
  const fileCodes = new Set(bookings.map((booking) => booking.bookingCode?.toUpperCase()));
  const missingCount = bookings.filter((booking) => !booking.bookingCode).length;
  const codes = new Set();
  while (codes.size < missingCount) {
    const candidates = Array.from({ length: missingCount - codes.size }, generateBookingCode);
    for (const code of await queries.selectUnusedCodes(db, siteId, candidates)) {
      if (!fileCodes.has(code)) codes.add(code);
    }
  }
  return [...codes];
}

async function assignBookingCodes(db, siteId, rows) {
  const codes = await generateMissingCodes(db, siteId, getNewBookings(rows));
  return rows.map((row) =>
    row.status === 'new' && !row.booking.bookingCode
      ? { ...row, booking: { ...row.booking, bookingCode: codes.pop() } }
      : row
  );
}

/**
 * Returns the saved visitor for each of `fileVisitors`. A visitor is reused only when they have a
 * contact and their name, phone, email and company all match.
 */
async function saveVisitors(db, user, siteId, fileVisitors) {
  const similarVisitors = await queries.lockSimilarVisitors(
    db,
    siteId,
    fileVisitors.filter(hasContact)
  );
  const visitorsByKey = new Map(
    similarVisitors.map((visitor) => [buildVisitorKey(visitor), visitor])
  );
  const newVisitors = [];
  const reusedIds = [];

  const visitors = fileVisitors.map((fields) => {
    const key = buildVisitorKey(fields);
    if (hasContact(fields) && visitorsByKey.has(key)) {
      reusedIds.push(visitorsByKey.get(key).id);
    } else {
      visitorsByKey.set(key, { ...fields, id: randomUUID(), siteId });
      newVisitors.push(visitorsByKey.get(key));
    }
    return visitorsByKey.get(key);
  });

  await queries.updateVisitorsLastUsedAt(db, reusedIds);
  logRecordChanges(db, siteId, 'visitors', reusedIds);
  await queries.insertVisitors(db, newVisitors);
  await recordCreationAudits(db, user, 'visitor', newVisitors);
  return visitors;
}

async function saveBookings(db, user, siteId, bookings) {
  const visitors = await saveVisitors(
    db,
    user,
    siteId,
    bookings.map((booking) => booking.visitor)
  );
  const visits = bookings.map((booking, index) => ({
    ...booking,
    id: randomUUID(),
    siteId,
    status: 'expected',
    visitorId: visitors[index].id,
    visitor: visitors[index],
  }));
  await queries.insertBookings(db, visits);
  await recordCreationAudits(
    db,
    user,
    'visit',
    visits.map(({ visitor, ...visit }) => visit)
  );
}

async function saveRows(db, user, siteId, parsedRows) {
  // Serializes a site's imports, so that each one sees the bookings of the previous one.
  await lockSite(db, siteId);
  const rows = await assignBookingCodes(db, siteId, await classifyRows(db, siteId, parsedRows));
  await saveBookings(db, user, siteId, getNewBookings(rows));
  return rows;
}

export async function parseUpload({ db, user, file, body: { siteId, dateOrder, dryRun } }) {
  const { timezone } = await getSite(db, user, siteId);
  return { siteId, dryRun, parsedFile: parseBookingFile(file, { timezone, dateOrder }) };
}

export async function importBookings(db, user, _id, { siteId, dryRun, parsedFile }) {
  const rows = dryRun
    ? await classifyRows(db, siteId, parsedFile.rows)
    : await saveRows(db, user, siteId, parsedFile.rows);
  return {
    newCount: filterRows(rows, 'new').length,
    duplicateCount: filterRows(rows, 'duplicate').length,
    invalidCount: filterRows(rows, 'invalid').length,
    ...parsedFile,
    rows,
  };
}
