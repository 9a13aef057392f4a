import { listChangedPaths, pickFields } from '@gatebook/domain/edits';
import { assessDeviceTime } from '@gatebook/domain/time';
import { BOOKING_CODE_REQUIRED_MESSAGE, hasContact } from '@gatebook/domain/visitFields';
import { canDeleteVisit, canEditVisit, getVisitTimestamp } from '@gatebook/domain/visits';
import { randomUUID } from 'node:crypto';

import { checkDeletion, checkEdit } from '../audit/editConflicts.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { resolveDateRange } from '../sites/dateRange.js';
import { applyVisitorChanges, createVisitorIfAbsent, reuseVisitor } from '../visitors/service.js';
import { screenEditedVisit } from '../watchlist/rescreening.js';
import { generateUnusedBookingCode } from './bookingCodes.js';
import { saveWalkIn } from './checkInService.js';
import { lockVisitorName } from './duplicateQueries.js';
import { reconcileFee, selectVisitFeeCollections } from './feeReconciliation.js';
import { recordPassEntry } from './passEntryService.js';
import * as queries from './queries.js';
import { isDetailMatch, searchVisits } from './searchQuery.js';
import { replaceVisitor } from './visitorReplacement.js';
import {
  flagReplacedEdit,
  lockSiteVisit,
  recordVisitAudit,
  requireTransition,
  saveNewVisit,
  saveVisitChanges,
} from './writeSteps.js';

const EVENTS_BY_STATUS = {
  expected: 'this visitor is still expected',
  on_site: 'this visitor has checked in and is on site',
  completed: 'this visitor has come and left',
  cancelled: 'this booking has been cancelled',
};

function requireEditableVisit(user, visit) {
  if (canEditVisit(user, visit)) return visit;
  throw new ApiError('role_not_allowed', {
    message: 'Only a supervisor can change a completed visit',
  });
}

/**
 * Creates the visitor of a new visit, or updates the existing one. With `expectedValues`, only the
 * fields that it lists are updated. Returns `{visitor, flags}`.
 */
export async function saveVisitor(
  db,
  user,
  { siteId, visitor: fields, visitorId, expectedValues }
) {
  if (visitorId) return { visitor: await reuseVisitor(db, siteId, visitorId), flags: [] };
  const newVisitor = { id: randomUUID(), ...fields, siteId };
  if (await createVisitorIfAbsent(db, user, newVisitor)) return { visitor: newVisitor, flags: [] };

  const visitor = await reuseVisitor(db, siteId, newVisitor.id);
  // The values of an alias do not replace those that its merge kept.
  const isEdited = (name) =>
    expectedValues ? expectedValues.visitor?.[name] !== undefined : visitor.id === fields.id;
  const changes = pickFields(
    fields,
    Object.keys(fields).filter((name) => name !== 'id' && isEdited(name))
  );
  await applyVisitorChanges(db, user, visitor, changes);
  if (listChangedPaths(visitor, changes).length > 0) await screenEditedVisit(db, user, { visitor });
  return {
    visitor: { ...visitor, ...changes },
    flags: flagReplacedEdit({ visitor }, { visitor: changes, expectedValues }),
  };
}

/** `id` can be an alias, so the result can have another ID. */
export async function getVisit(db, user, id) {
  const visit = await queries.findVisit(db, id);
  if (visit) return requireSiteRecord(user, visit);
  return requireSiteRecord(
    user,
    await queries.findVisit(db, await queries.findCurrentVisitId(db, id))
  );
}

export async function listVisits(db, query) {
  if (query.q && query.order) {
    throw new ApiError('invalid_input', { field: 'order', message: 'A search has its own order' });
  }
  // Search order depends on the current time, so later pages reuse that of the first page.
  const firstPageAt = query.q ? (query.cursor?.firstPageAt ?? new Date()) : undefined;
  const filter = { ...query, ...(await resolveDateRange(db, query)), firstPageAt };
  const rows = query.q ? await searchVisits(db, filter) : await queries.selectVisits(db, filter);
  return buildPage(rows, query.limit, (visit) => ({
    timestamp: query.order === 'departure' ? visit.checkOutAt : getVisitTimestamp(visit),
    id: visit.id,
    status: visit.status,
    firstPageAt,
    isDetailMatch: query.q && isDetailMatch(visit, query.q),
  }));
}

export async function createVisit(db, user, id, body) {
  if (body.recurringPassId) return recordPassEntry(db, user, id, body);
  const { watchlistAdmission, mergesDuplicates, expectedValues, ...fields } = body;
  if (mergesDuplicates && body.visitor)
    await lockVisitorName(db, body.siteId, body.visitor.fullName);
  const { visitor, flags } = await saveVisitor(db, user, body);
  const visit = { ...fields, id, visitor, visitorId: visitor.id };
  if (visit.status === 'expected') {
    visit.bookingCode ??= await generateUnusedBookingCode(db, visit.siteId);
    await saveNewVisit(db, user, visit, flags);
    return;
  }

  // The guard's form can show a contact that a colleague has removed since.
  if (!hasContact(visitor) && !hasContact(body.visitor ?? {}))
    throw new ApiError('contact_required');
  const checkInTime = assessDeviceTime(visit.checkInAt);
  const walkIn = { ...visit, checkInAt: checkInTime.at, checkInBy: user.id };
  await saveWalkIn(db, user, walkIn, {
    watchlistAdmission,
    mergesDuplicates,
    flags: [...flags, ...checkInTime.flags],
  });
}

export async function updateVisit(db, user, id, edit) {
  const visit = requireEditableVisit(user, await lockSiteVisit(db, user, id));
  const { visitorId, visitor: visitorChanges, ...changes } = await checkEdit(db, visit, edit);
  if (changes.bookingCode === null && visit.bookingCode) {
    throw new ApiError('invalid_input', {
      field: 'bookingCode',
      message: BOOKING_CODE_REQUIRED_MESSAGE,
    });
  }
  if (changes.hostName && changes.hostName !== visit.hostName) changes.hostId ??= null;
  if (visitorId && visitorId !== visit.visitorId) {
    await replaceVisitor(db, user, visit, {
      ...changes,
      visitor: { ...visitorChanges, id: visitorId },
    });
  } else {
    if (visitorChanges) await applyVisitorChanges(db, user, visit.visitor, visitorChanges);
    const visitor = { ...visit.visitor, ...visitorChanges };
    await saveVisitChanges(db, user, { action: 'update', visit: { ...visit, visitor }, changes });
  }
  await screenEditedVisit(db, user, visit);
}

export async function cancelVisit(db, user, id) {
  const visit = await lockSiteVisit(db, user, id);
  requireTransition(visit, 'cancelled');
  await saveVisitChanges(db, user, { action: 'cancel', visit, changes: { status: 'cancelled' } });
}

export async function deleteVisit(db, user, id, query) {
  const { visitor, ...visit } = await lockSiteVisit(db, user, id);
  await checkDeletion(db, visit, query, EVENTS_BY_STATUS);
  requireEditableVisit(user, visit);
  if (!canDeleteVisit(user, visit)) throw new ApiError('visit_on_site');
  await queries.deleteVisitRow(db, visit.id);
  await recordVisitAudit(db, user, { action: 'delete', oldValues: visit });
  const feeCollections = await selectVisitFeeCollections(db, visit.siteId, visit.id);
  await reconcileFee(db, user, undefined, feeCollections);
}
