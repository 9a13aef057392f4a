import { groupByKey } from '@gatebook/domain/grouping';
import { DateTime } from 'luxon';
import { randomUUID } from 'node:crypto';

import { recordCreationAudits } from '../../audit/recordAudit.js';
import { generateBookingCode } from '../../visits/bookingCodes.js';
import { addRowWarning, listNewRecords, mapNewRows } from '../rows.js';
import { addOriginalValues, buildNameAndHostKey, saveVisitors } from '../visitors.js';
import { markDuplicateRows } from './duplicates.js';
import * as queries from './queries.js';
import { recordBookingImport } from './undoService.js';

async function loadRelatedVisits(db, bookings, { site, hostDirectory }) {
  const visits = await queries.selectRelatedBookings(db, site.id, bookings);
  return (await addOriginalValues(db, visits)).map((visit) => ({
    ...visit,
    // An earlier import saved the email of a host whom the site has added since.
    hostName: hostDirectory.findHost({ email: visit.hostName })?.fullName ?? visit.hostName,
  }));
}

/** A corrected file would otherwise book everyone a second time, at another time. */
async function warnOfOtherBookings(db, site, { rows, matchedVisits }) {
  const fullNames = listNewRecords(rows).map(({ visitor }) => visitor.fullName);
  const openVisits = await queries.selectOpenImportedBookings(db, site.id, fullNames);
  const matchedIds = new Set(matchedVisits.map((visit) => visit.id));
  const visitsByKey = groupByKey(
    openVisits.filter((visit) => !matchedIds.has(visit.id)),
    buildNameAndHostKey
  );
  return mapNewRows(rows, (row) => {
    const [visit] = visitsByKey.get(buildNameAndHostKey(row.record)) ?? [];
    if (!visit) return row;
    const time = DateTime.fromJSDate(visit.scheduledAt, { zone: site.timezone });
    return addRowWarning(
      row,
      `An earlier import also booked this visitor and host for ${time.toFormat('d MMM yyyy, HH:mm', { locale: 'en-US' })}`
    );
  });
}

export async function classifyBookingRows(db, rows, context) {
  const storedVisits = await loadRelatedVisits(db, listNewRecords(rows), context);
  return warnOfOtherBookings(db, context.site, markDuplicateRows(rows, storedVisits));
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

export async function saveBookings(db, user, siteId, newBookings) {
  const codes = await generateMissingCodes(db, siteId, newBookings);
  const bookings = newBookings.map((booking) => ({
    ...booking,
    bookingCode: booking.bookingCode ?? codes.pop(),
  }));
  const fileVisitors = bookings.map((booking) => booking.visitor);
  const visitors = await saveVisitors(db, user, siteId, fileVisitors);
  const visits = bookings.map((booking, index) => ({
    ...booking,
    id: randomUUID(),
    siteId,
    status: 'expected',
    visitorId: visitors[index].id,
    visitor: visitors[index],
  }));
  await queries.insertBookings(db, visits);
  const auditedVisits = visits.map(({ visitor, ...visit }) => visit);
  await recordCreationAudits(db, user, 'visit', auditedVisits);
  return { records: bookings, importId: await recordBookingImport(db, user, siteId, visits) };
}
