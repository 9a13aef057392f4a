import { canUndoImport } from '@gatebook/domain/imports';
import { randomUUID } from 'node:crypto';

import { recordAudit, recordDeletionAudits } from '../../audit/recordAudit.js';
import { requireSiteRecord } from '../../http/authorization.js';
import { ApiError } from '../../http/errors.js';
import * as queries from './undoQueries.js';

const recordType = 'booking_import';

/** Returns the ID with which the import of `visits` can be undone. */
export async function recordBookingImport(db, user, siteId, visits) {
  const newValues = { id: randomUUID(), siteId, bookingCount: visits.length };
  const visitIds = visits.map((visit) => visit.id);
  await queries.insertImport(db, { ...newValues, createdBy: user.id });
  await queries.insertImportedBookings(db, newValues.id, visitIds);
  await recordAudit(db, user, { recordType, action: 'create', newValues });
  return newValues.id;
}

export async function getBookingImport(db, user, id) {
  return requireSiteRecord(user, await queries.findImport(db, id));
}

async function selectDeletableBookings(db, bookingImport) {
  await queries.lockImportedVisitors(db, bookingImport.id);
  const visits = await queries.selectUneditedBookings(db, bookingImport);
  // A denial of entry and a separate arrival are audited as records of their own.
  return visits
    .filter((visit) => !visit.watchlistMatch && !visit.arrivalVisitId)
    .map(({ visitor, ...visit }) => visit);
}

/**
 * Deletes the unmodified bookings of an import; a second undo changes nothing. Their visitors stay,
 * since a check-in that an offline device has made is recorded against its visitor.
 */
export async function undoBookingImport(db, user, id) {
  const bookingImport = requireSiteRecord(user, await queries.lockImport(db, id));
  if (!canUndoImport(user, bookingImport)) throw new ApiError('import_not_own');
  if (bookingImport.removedCount !== null) return;

  const visits = await selectDeletableBookings(db, bookingImport);
  const visitIds = visits.map((visit) => visit.id);
  await queries.deleteVisitRows(db, visitIds);
  await recordDeletionAudits(db, user, 'visit', visits, 'Import undone');
  await queries.updateRemovedCount(db, id, visits.length);
  await recordAudit(db, user, {
    recordType,
    action: 'undo',
    oldValues: bookingImport,
    newValues: { removedCount: visits.length },
  });
}
