import { hasContact } from '@gatebook/domain/visitFields';
import { isDeepStrictEqual } from 'node:util';

import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { screenEditedVisit } from '../watchlist/rescreening.js';
import * as queries from './queries.js';
import { flagRename } from './renameReview.js';
import { searchVisitorProfiles } from './searchQuery.js';

const recordType = 'visitor';

/** Returns false when a visitor already has this ID. */
export async function createVisitorIfAbsent(db, user, visitor) {
  const isCreated = await queries.insertVisitor(db, visitor);
  if (isCreated) await recordAudit(db, user, { recordType, action: 'create', newValues: visitor });
  return isCreated;
}

/** Each visit and multi-day pass embeds its visitor, so it changes with them. */
export async function logVisitChanges(db, visitor) {
  logRecordChanges(db, visitor.siteId, 'visits', await queries.selectVisitIds(db, visitor.id));
  const passIds = await queries.selectPassIds(db, visitor.id);
  logRecordChanges(db, visitor.siteId, 'recurring-passes', passIds);
}

export async function applyVisitorChanges(db, user, visitor, changes) {
  if (visitor.erasedAt && Object.keys(changes).length > 0) throw new ApiError('visitor_erased');
  const updatedVisitor = { ...visitor, ...changes };
  if (isDeepStrictEqual(updatedVisitor, visitor)) return;
  if (!hasContact(updatedVisitor)) {
    const { walkInCount } = await queries.countVisitorVisits(db, visitor.id);
    if (walkInCount > 0) throw new ApiError('contact_required');
  }
  await flagRename(db, user, visitor, updatedVisitor.fullName);
  await queries.updateVisitorRow(db, updatedVisitor);
  await logVisitChanges(db, visitor);
  await queries.updateVisitSearchTexts(db, updatedVisitor);
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: visitor,
    newValues: changes,
  });
}

export async function getVisitor(db, user, id) {
  return requireSiteRecord(user, await queries.findVisitorProfile(db, id));
}

export async function listVisitors(db, query) {
  const rows = query.q
    ? await searchVisitorProfiles(db, query)
    : await queries.selectVisitorProfiles(db, query);
  return buildPage(rows, query.limit, ({ lastUsedAt, id }) => ({ timestamp: lastUsedAt, id }));
}

export async function lockSiteVisitor(db, siteId, id) {
  const visitor = await queries.lockVisitor(db, id);
  if (visitor?.siteId !== siteId) throw new ApiError('not_found', { field: 'visitorId' });
  return visitor;
}

/** Never changes a stored visitor, whose record can be newer than a device's copy in `visitor`. */
export async function lockOrCreateVisitor(db, user, visitor) {
  await createVisitorIfAbsent(db, user, visitor);
  return lockSiteVisitor(db, visitor.siteId, visitor.id);
}

/** Locks and returns an existing visitor for a new visit. */
export async function reuseVisitor(db, siteId, id) {
  const visitor = await lockSiteVisitor(db, siteId, id);
  if (visitor.erasedAt) {
    throw new ApiError('visitor_erased', {
      message: "This visitor's earlier record was erased. Register them as a new visitor.",
    });
  }
  await queries.updateLastUsedAt(db, visitor.id);
  return visitor;
}

export async function createVisitor(db, user, id, fields) {
  const isCreated = await createVisitorIfAbsent(db, user, { ...fields, id });
  if (!isCreated) throw new ApiError('duplicate_id');
}

export async function updateVisitor(db, user, id, edit) {
  const visitor = requireSiteRecord(user, await queries.lockVisitor(db, id));
  const changes = await checkEdit(db, visitor, edit);
  await applyVisitorChanges(db, user, visitor, changes);
  await screenEditedVisit(db, user, { visitor });
}

export async function deleteVisitor(db, user, id) {
  const visitor = requireSiteRecord(user, await queries.lockVisitor(db, id));
  // Without the erased row, a queued walk-in would create this visitor again.
  if (visitor.erasedAt) throw new ApiError('visitor_erased');
  const { visitCount } = await queries.countVisitorVisits(db, visitor.id);
  if (visitCount > 0) throw new ApiError('visitor_has_visits');
  await queries.deleteVisitorRow(db, visitor.id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: visitor });
}
