import { hasContact } from '@gatebook/domain/visitFields';
import { isWalkIn } from '@gatebook/domain/visits';

import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { ApiError } from '../http/errors.js';
import { selectAliases } from '../visitors/mergeQueries.js';
import { createVisitorIfAbsent, reuseVisitor } from '../visitors/service.js';
import { detachDenials } from '../watchlist/matchQueries.js';
import { updateVisitorId } from './queries.js';
import { saveVisitChanges } from './writeSteps.js';

/** `fields` create the visitor, and never change one who exists. */
async function reuseOrCreateVisitor(db, user, siteId, fields) {
  if (fields.fullName) await createVisitorIfAbsent(db, user, { ...fields, siteId });
  return reuseVisitor(db, siteId, fields.id);
}

/**
 * Saves an edit that gives the locked `visit` to a different person. Its earlier visitor keeps their
 * values and their other visits.
 */
export async function replaceVisitor(db, user, visit, { visitor: fields, ...changes }) {
  const visitor = await reuseOrCreateVisitor(db, user, visit.siteId, fields);
  if (isWalkIn(visit) && !hasContact(visitor)) throw new ApiError('contact_required');

  await updateVisitorId(db, visit.id, visitor.id);
  await detachDenials(db, visit.id);
  logRecordChanges(db, visit.siteId, 'visitors', [visitor.id]);
  await saveVisitChanges(db, user, {
    action: 'replace_visitor',
    // The audit log shows `fullName`, and not `visitorId`.
    visit: { ...visit, visitor, fullName: visit.visitor.fullName },
    changes: { ...changes, visitorId: visitor.id, fullName: visitor.fullName },
  });
  // The erasure of the earlier visitor finds the visit's audit rows through this one.
  await recordAudit(db, user, {
    recordType: 'visitor',
    action: 'remove_visit',
    oldValues: visit.visitor,
    newValues: { visitId: visit.id, hostName: visit.hostName, bookingCode: visit.bookingCode },
  });
  return visitor;
}

/** An offline gate can check in a booking that has since been given to another person. */
export async function flagReplacedVisitor(db, visit, seenVisitorId = visit.visitorId) {
  if (seenVisitorId === visit.visitorId) return [];
  const aliases = await selectAliases(db, visit.visitorId);
  return aliases.some(({ id }) => id === seenVisitorId) ? [] : ['visitor_replaced'];
}
