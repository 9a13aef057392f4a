import { listConflictPaths } from '@gatebook/domain/edits';
import { redactErasedFields, redactErasedPurpose } from '@gatebook/domain/erasure';
import { canTransitionVisit } from '@gatebook/domain/visits';

import { findDeletedRecord } from '../audit/deletedRecords.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { clearRequestHashes } from '../http/idempotency.js';
import { enqueueAccessEvent } from './accessEvents.js';
import { insertVisit, lockVisit, updateVisitRow } from './queries.js';

/** The error for a rejected transition, by the visit's current status. */
const TRANSITION_ERROR_CODES = {
  expected: 'visit_not_checked_in',
  on_site: 'already_on_site',
  completed: 'visit_completed',
  cancelled: 'visit_cancelled',
};

export async function lockSiteVisit(db, user, id) {
  return requireSiteRecord(user, await lockVisit(db, id));
}

export function requireTransition(visit, nextStatus) {
  if (canTransitionVisit(visit, nextStatus)) return;
  // A 409 from a check-in always means "Already on site".
  const status = nextStatus === 'on_site' && visit.status !== 'on_site' ? 422 : 409;
  throw new ApiError(TRANSITION_ERROR_CODES[visit.status], { status });
}

/** What a guard sees at the gate replaces a colleague's edit, and a supervisor reviews that. */
export function flagReplacedEdit(visit, edit) {
  return listConflictPaths(visit, edit).length > 0 ? ['replaced_edit'] : [];
}

export async function recordVisitAudit(db, user, change) {
  await recordAudit(db, user, { recordType: 'visit', ...change });
  // A visitor's profile shows their last visit, and a booking shows its `arrivalVisitId`.
  const { siteId, visitorId, bookingId } = change.oldValues ?? change.newValues;
  logRecordChanges(db, siteId, 'visitors', [visitorId]);
  if (bookingId) logRecordChanges(db, siteId, 'visits', [bookingId]);
}

/** Returns the saved visit. */
export async function saveNewVisit(db, user, { visitor, ...fields }, flags = []) {
  const newValues = { ...redactErasedFields(visitor, fields), ...(flags.length > 0 && { flags }) };
  const visit = { ...newValues, visitor, accessControlStatus: 'not_configured' };
  if (visit.status === 'on_site') visit.accessControlStatus = await enqueueAccessEvent(db, visit);
  await insertVisit(db, visit);
  if (visitor.erasedAt) await clearRequestHashes(db, [visit.id]);
  await recordVisitAudit(db, user, { action: 'create', newValues });
  return visit;
}

/** Returns the saved visit. `flags` are added to `changes.flags`, or else to those that it has. */
export async function saveVisitChanges(db, user, { action, visit, changes, flags = [], reason }) {
  const newValues = {
    ...redactErasedFields(visit.visitor, redactErasedPurpose(visit.visitor, changes, visit)),
    flags: [...new Set([...(changes.flags ?? visit.flags), ...flags])],
  };
  const updatedVisit = { ...visit, ...newValues };
  if (changes.status === 'on_site' || changes.status === 'completed') {
    updatedVisit.accessControlStatus = await enqueueAccessEvent(db, updatedVisit);
  }
  await updateVisitRow(db, updatedVisit);
  if (visit.visitor.erasedAt) await clearRequestHashes(db, [visit.id, ...(visit.aliasIds ?? [])]);
  await recordVisitAudit(db, user, { action, oldValues: visit, newValues, reason });
  return updatedVisit;
}

/** The `gateNote` of a deleted booking or multi-day pass, if it belonged to one of `visitorIds`. */
export async function findDeletedGateNote(db, recordType, id, visitorIds) {
  const record = await findDeletedRecord(db, recordType, id);
  return record && visitorIds.includes(record.visitorId) ? record.gateNote : undefined;
}

/** A new on-site visit with the details of `booking`, which cannot itself record the stay. */
export function buildBookingArrival(booking, { id, checkInAt, checkInBy }) {
  const { siteId, visitor, hostName, purpose, destination, vehicle } = booking;
  return {
    id,
    siteId,
    bookingId: booking.recurringPassId ? undefined : (booking.bookingId ?? booking.id),
    recurringPassId: booking.recurringPassId,
    visitor,
    visitorId: visitor.id,
    hostId: booking.hostId,
    gateNote: booking.gateNote,
    hostName,
    purpose,
    destination,
    vehicle,
    status: 'on_site',
    checkInAt,
    checkInBy,
  };
}
