import { redactErasedPlate } from '@gatebook/domain/erasure';
import { hasContact } from '@gatebook/domain/visitFields';
import {
  calculateCheckOut,
  canDeleteVisit,
  canEditVisit,
  canTransitionVisit,
  getVisitTimestamp,
} from '@gatebook/domain/visits';
import { randomUUID } from 'node:crypto';

import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { resolveParkingRule } from '../parkingRules/service.js';
import { resolveDateRange } from '../sites/dateRange.js';
import { reuseVisitor, updateVisitor, upsertVisitor } from '../visitors/service.js';
import { recordAdmission } from '../watchlist/matchService.js';
import { enqueueAccessEvent } from './accessEvents.js';
import { generateUnusedBookingCode } from './bookingCodes.js';
import * as queries from './queries.js';
import { searchVisits } from './searchQuery.js';

/** The error for a rejected transition, by the visit's current status. */
const TRANSITION_ERROR_CODES = {
  expected: 'visit_not_checked_in',
  on_site: 'already_on_site',
  completed: 'visit_completed',
  cancelled: 'visit_cancelled',
};

async function lockVisitForTransition(db, user, id, nextStatus) {
  const visit = requireSiteRecord(user, await queries.lockVisit(db, id));
  if (canTransitionVisit(visit, nextStatus)) return visit;
  // A 409 from a check-in always means "Already on site".
  const status = nextStatus === 'on_site' && visit.status !== 'on_site' ? 422 : 409;
  throw new ApiError(TRANSITION_ERROR_CODES[visit.status], { status });
}

async function lockVisitForEdit(db, user, id) {
  const visit = requireSiteRecord(user, await queries.lockVisit(db, id));
  if (canEditVisit(user, visit)) return visit;
  throw new ApiError('role_not_allowed', {
    message: 'Only a supervisor can change a completed visit',
  });
}

async function recordVisitAudit(db, user, change) {
  await recordAudit(db, user, { recordType: 'visit', ...change });
  // A visitor's profile shows their last visit.
  const { siteId, visitorId } = change.oldValues ?? change.newValues;
  logRecordChanges(db, siteId, 'visitors', [visitorId]);
}

/** Returns the visit with `changes`. */
async function saveVisitChanges(db, user, { action, visit, changes }) {
  const newValues = redactErasedPlate(visit.visitor, changes);
  const updatedVisit = { ...visit, ...newValues };
  if (changes.status === 'on_site' || changes.status === 'completed') {
    updatedVisit.accessControlStatus = await enqueueAccessEvent(db, updatedVisit);
  }
  await queries.updateVisitRow(db, updatedVisit);
  await recordVisitAudit(db, user, { action, oldValues: visit, newValues });
  return updatedVisit;
}

async function saveNewVisit(db, user, { visitor, ...visit }) {
  const accessControlStatus =
    visit.status === 'on_site' ? await enqueueAccessEvent(db, visit) : 'not_configured';
  await queries.insertVisit(db, { ...visit, visitor, accessControlStatus });
  await recordVisitAudit(db, user, { action: 'create', newValues: visit });
}

async function resolveVisitor(db, user, { siteId, visitor, visitorId }) {
  if (visitorId) return reuseVisitor(db, siteId, visitorId);
  return upsertVisitor(db, user, { id: randomUUID(), ...visitor, siteId });
}

export async function getVisit(db, user, id) {
  return requireSiteRecord(user, await queries.findVisit(db, id));
}

export async function listVisits(db, query) {
  // Search order depends on the current time, so later pages reuse that of the first page.
  const firstPageAt = query.q ? (query.cursor?.firstPageAt ?? new Date()) : undefined;
  const filter = { ...query, ...(await resolveDateRange(db, query)), firstPageAt };
  const rows = query.q ? await searchVisits(db, filter) : await queries.selectVisits(db, filter);
  return buildPage(rows, query.limit, (visit) => ({
    timestamp: getVisitTimestamp(visit),
    id: visit.id,
    status: visit.status,
    firstPageAt,
  }));
}

export async function createVisit(db, user, id, body) {
  const { visitor: visitorFields, watchlistAdmission, ...fields } = body;
  const visitor = await resolveVisitor(db, user, { ...fields, visitor: visitorFields });
  const visit = { ...fields, id, visitor, visitorId: visitor.id };
  if (visit.status === 'on_site') {
    if (!hasContact(visitor)) throw new ApiError('contact_required');
    visit.checkInAt ??= new Date();
    visit.checkInBy = user.id;
  } else {
    visit.bookingCode ??= await generateUnusedBookingCode(db, visit.siteId);
  }
  await saveNewVisit(db, user, visit);
  if (visit.status === 'on_site') await recordAdmission(db, user, visit, watchlistAdmission);
}

export async function updateVisit(db, user, id, { visitor: visitorChanges, ...changes }) {
  const visit = await lockVisitForEdit(db, user, id);
  if (changes.bookingCode === null && visit.bookingCode) {
    throw new ApiError('invalid_input', {
      field: 'bookingCode',
      message: 'Enter the booking code',
    });
  }
  if (visitorChanges) await updateVisitor(db, user, visit.visitorId, visitorChanges);
  const visitor = { ...visit.visitor, ...visitorChanges };
  await saveVisitChanges(db, user, { action: 'update', visit: { ...visit, visitor }, changes });
}

export async function checkInVisit(db, user, id, { watchlistAdmission, ...fields }) {
  const visit = await lockVisitForTransition(db, user, id, 'on_site');
  const changes = { checkInAt: new Date(), ...fields, status: 'on_site', checkInBy: user.id };
  const onSiteVisit = await saveVisitChanges(db, user, { action: 'check_in', visit, changes });
  await recordAdmission(db, user, onSiteVisit, watchlistAdmission);
}

export async function checkOutVisit(
  db,
  user,
  id,
  { checkOutAt = new Date(), parkingRuleVersionId }
) {
  const visit = await lockVisitForTransition(db, user, id, 'completed');
  const parkingRule = await resolveParkingRule(db, visit, parkingRuleVersionId);
  const changes = {
    ...calculateCheckOut(visit, checkOutAt, parkingRule),
    status: 'completed',
    checkOutBy: user.id,
  };
  await saveVisitChanges(db, user, { action: 'check_out', visit, changes });
}

export async function cancelVisit(db, user, id) {
  const visit = await lockVisitForTransition(db, user, id, 'cancelled');
  await saveVisitChanges(db, user, { action: 'cancel', visit, changes: { status: 'cancelled' } });
}

export async function deleteVisit(db, user, id) {
  const { visitor, ...visit } = await lockVisitForEdit(db, user, id);
  if (!canDeleteVisit(user, visit)) throw new ApiError('visit_on_site');
  await queries.deleteVisitRow(db, id);
  await recordVisitAudit(db, user, { action: 'delete', oldValues: visit });
}
