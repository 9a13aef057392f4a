import { recordAudit } from '../audit/recordAudit.js';
import { eraseWaiverReasons } from '../feeCollections/service.js';
import { clearRequestHashes } from '../http/idempotency.js';
import { deleteVisitorPasses } from '../recurringPasses/service.js';
import { eraseRollCallEntries } from '../rollCalls/erasure.js';
import { lockSite } from '../sites/queries.js';
import { lockVisitor, updateLastUsedAt } from '../visitors/queries.js';
import { logVisitChanges } from '../visitors/service.js';
import { cancelVisit } from '../visits/service.js';
import { AUDIT_PLACEHOLDERS, redactAuditRows } from './auditRows.js';
import { saveErasureTime } from './lateTextQueries.js';
import { createMentionFinder } from './mentionFinder.js';
import { redactMentions } from './mentionRedaction.js';
import { buildQuerySubject, loadVisitorSubject } from './mentions.js';
import * as queries from './queries.js';
import { getStoredVisitors, loadVisitorHistory } from './visitorHistory.js';
import { eraseEntry, listSelectedEntries } from './watchlistEntries.js';

/** The free text of a visitor's own records that stays, without its mentions of them. */
const REDACTED_FIELDS = ['purpose', 'correctionReason', 'changeReason'];

/**
 * Every write that stores a visitor's values locks the visitor first, so none can overlap an
 * erasure. A deleted visitor's row is restored, which makes later writes for its ID fail.
 */
export async function lockOrRestoreVisitor(db, id) {
  const visitor = await lockVisitor(db, id);
  if (visitor) return visitor;
  await queries.restoreDeletedVisitor(db, id);
  return lockVisitor(db, id);
}

/** A change of visitor names two people, each beside their `visitorId`. */
function isOtherVisitorName(text, { action, oldValues, newValues }, visitorIds) {
  const namesOtherVisitor = ({ fullName, visitorId }) =>
    fullName === text && !visitorIds.includes(visitorId);
  return action === 'replace_visitor' && [oldValues, newValues].some(namesOtherVisitor);
}

async function redactOwnRecords(db, { visitor, visitorIds, identities, auditRows }) {
  const { redactText } = createMentionFinder(identities);
  for (const text of await queries.selectVisitTexts(db, visitor.id)) {
    const redactedText = redactText(text);
    if (redactedText !== text) await queries.replaceVisitText(db, visitor.id, text, redactedText);
  }
  await redactAuditRows(db, auditRows, (field, text, auditRow) => {
    if (REDACTED_FIELDS.includes(field)) return redactText(text);
    if (isOtherVisitorName(text, auditRow, visitorIds)) return text;
    return AUDIT_PLACEHOLDERS.get(field) ?? text;
  });
}

/**
 * Erases a visitor from their own records, and returns their VisitorHistory from before. The caller
 * has locked the site, which serializes erasures that share rows, and then `visitor`.
 *
 * @param {Date} [cutoffAt] That of the retention policy which causes the erasure.
 */
export async function eraseVisitorRecords(db, actor, visitor, cutoffAt) {
  const { id, siteId } = visitor;
  const erasedAt = new Date();
  // These come first, so that the history includes their audit rows.
  await deleteVisitorPasses(db, actor, id);
  for (const bookingId of await queries.selectOpenBookingIds(db, id)) {
    await cancelVisit(db, actor, bookingId);
  }
  const history = await loadVisitorHistory(db, visitor);

  await queries.eraseVisitorRows(db, history.visitorIds, erasedAt);
  await queries.eraseVisitRows(db, id);
  await queries.eraseMergedWalkInPlates(db, id);
  await queries.eraseWatchlistMatchRows(db, id);
  await eraseRollCallEntries(db, history, cutoffAt);
  await eraseWaiverReasons(db, siteId, history.recordIds);
  await redactOwnRecords(db, history);
  await clearRequestHashes(db, history.recordIds);
  await logVisitChanges(db, visitor);
  await recordAudit(db, actor, {
    recordType: 'visitor',
    action: 'erase',
    newValues: { id, siteId, erasedAt },
  });
  return history;
}

/** Erases the visitor `id`, and the records of the preview that the admin has selected. */
export async function eraseVisitor(db, user, id, selection = {}) {
  const { otherVisitorIds = [], watchlistEntryIds = [] } = selection;
  const visitors = await getStoredVisitors(db, user, [id, ...otherVisitorIds]);
  for (const siteId of visitors.map((visitor) => visitor.siteId).sort()) await lockSite(db, siteId);

  const histories = [];
  for (const visitorId of visitors.map((visitor) => visitor.id).sort()) {
    const visitor = await lockOrRestoreVisitor(db, visitorId);
    // The visitor is missing when their site has just been deleted.
    if (!visitor || visitor.erasedAt) continue;
    histories.push(await eraseVisitorRecords(db, user, visitor));
    // A client that copies visitors by this time then replaces its copy.
    await updateLastUsedAt(db, visitor.id);
  }
  for (const entry of await listSelectedEntries(db, histories, watchlistEntryIds)) {
    await eraseEntry(db, user, entry);
  }
  const subject = await loadVisitorSubject(db, histories);
  const redactedRecords = await redactMentions(db, user, subject, selection);
  await saveErasureTime(db, [...histories.map(({ visitor }) => visitor), ...redactedRecords]);
}

/** Erases the selected mentions of the name, phone number or email `q`, which no visitor needs to have. */
export async function eraseMentions(db, user, _id, { q, ...selection }) {
  await saveErasureTime(db, await redactMentions(db, user, buildQuerySubject(q), selection));
}
