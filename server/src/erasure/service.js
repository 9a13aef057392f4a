import { ERASED_NAME, ERASED_PLATE } from '@gatebook/domain/erasure';
import { createWatchlistIndex, isPossibleMatch } from '@gatebook/domain/watchlist';

import { recordAudit } from '../audit/recordAudit.js';
import { eraseWaiverReasons } from '../feeCollections/service.js';
import { requireSiteRecord } from '../http/authorization.js';
import { deleteVisitorPasses } from '../recurringPasses/service.js';
import { eraseRollCallPeople } from '../rollCalls/erasure.js';
import { lockSite } from '../sites/queries.js';
import { selectAliases } from '../visitors/mergeQueries.js';
import { findVisitorProfile, insertVisitor, lockVisitor } from '../visitors/queries.js';
import { logVisitChanges } from '../visitors/service.js';
import { deleteEntry } from '../watchlist/entryService.js';
import { findWatchlistHits } from '../watchlist/matchService.js';
import * as queries from './queries.js';

/** What replaces a value of an audit row, by field name, at any depth. */
const AUDIT_PLACEHOLDERS = new Map([
  ['fullName', ERASED_NAME],
  ['plate', ERASED_PLATE],
  ['phone', 'Erased'],
  ['email', 'Erased'],
  ['company', 'Erased'],
  ['reason', 'Erased'],
  ['gateNote', 'Erased'],
]);

function redactAuditRows(db, auditRows) {
  const replaceValue = (key, value) => (value && AUDIT_PLACEHOLDERS.get(key)) ?? value;
  return queries.updateAuditValues(db, JSON.parse(JSON.stringify(auditRows, replaceValue)));
}

/** The names, contacts and plates in `auditRows`. Each identity has the `id` of its record. */
function listAuditedIdentities(auditRows) {
  return auditRows.flatMap(({ recordId, oldValues, newValues }) =>
    [oldValues, newValues].filter(Boolean).map(({ fullName, phone, email, plate, vehicle }) => ({
      id: recordId,
      fullName,
      phone,
      email,
      plate: plate ?? vehicle?.plate,
    }))
  );
}

/** A visit's rows up to its last change of visitor have another person's name and plate. */
function omitEarlierVisitorRows(auditRows) {
  const replacements = auditRows.filter((row) => row.action === 'replace_visitor');
  return auditRows.filter((row) =>
    replacements.every(
      ({ recordId, receivedAt }) => row.recordId !== recordId || row.receivedAt > receivedAt
    )
  );
}

/**
 * Returns `visitorRows`, which are the visitor and their merged duplicates, their `auditRows`, and
 * their `identities`: the current and earlier names, contacts and plates.
 */
async function loadVisitorHistory(db, visitor) {
  const visitorRows = [visitor, ...(await selectAliases(db, visitor.id))];
  const auditRows = [];
  for (const row of visitorRows) auditRows.push(...(await queries.selectVisitorAuditRows(db, row)));
  const plates = await queries.selectVisitorPlates(db, visitor.id);
  const identities = [
    ...visitorRows,
    ...plates,
    ...listAuditedIdentities(omitEarlierVisitorRows(auditRows)),
  ];
  return { visitorRows, auditRows, identities };
}

/**
 * `entries` have no `expiresAt`, so expired ones match too. A possible match is left out, because
 * its entry can be about someone else.
 */
function findMatchingEntryIds(entries, identities) {
  const { findCandidates } = createWatchlistIndex(entries);
  const hits = identities
    .flatMap((identity) => findWatchlistHits(findCandidates(identity), identity))
    .filter((hit) => !isPossibleMatch(hit));
  return [...new Set(hits.map((hit) => hit.entryId))];
}

async function selectMatchingEntryIds(db, siteId, identities) {
  return findMatchingEntryIds(await queries.selectWatchlistIdentities(db, siteId), identities);
}

/** Deletes the entries that match, and redacts the history of every entry that ever matched. */
async function eraseWatchlistEntries(db, user, siteId, identities) {
  for (const entryId of await selectMatchingEntryIds(db, siteId, identities)) {
    await deleteEntry(db, user, entryId);
  }
  const auditRows = await queries.selectWatchlistAuditRows(db, siteId);
  const entryIds = findMatchingEntryIds(listAuditedIdentities(auditRows), identities);
  if (entryIds.length === 0) return;

  const matchingAuditRows = auditRows.filter((row) => entryIds.includes(row.recordId));
  await redactAuditRows(db, matchingAuditRows);
  await queries.eraseCopiedEntryReasons(db, siteId, entryIds);
}

/** A deleted visitor can be erased too, since the audit log still holds their values. */
async function getErasableVisitor(db, user, id) {
  const visitor = (await findVisitorProfile(db, id)) ?? (await queries.findDeletedVisitor(db, id));
  return requireSiteRecord(user, visitor);
}

export async function previewErasure(db, user, id) {
  const visitor = await getErasableVisitor(db, user, id);
  const { identities } = await loadVisitorHistory(db, visitor);
  const entryIds = await selectMatchingEntryIds(db, visitor.siteId, identities);
  return { watchlistEntryCount: entryIds.length };
}

/** Every write that stores a visitor's values locks the visitor first, so none can overlap this. */
export async function eraseVisitor(db, user, requestedId) {
  const erasableVisitor = await getErasableVisitor(db, user, requestedId);
  // Serializes a site's erasures, which can share watchlist entries and matches.
  await lockSite(db, erasableVisitor.siteId);
  // Restores a deleted visitor's row, which makes later writes for this ID fail.
  await insertVisitor(db, erasableVisitor);
  const visitor = requireSiteRecord(user, await lockVisitor(db, requestedId));
  if (visitor.erasedAt) return;
  const { id, siteId } = visitor;
  const erasedAt = new Date();
  // This comes first, so that `auditRows` include the rows of these deletions.
  await deleteVisitorPasses(db, user, id);
  const { visitorRows, auditRows, identities } = await loadVisitorHistory(db, visitor);

  for (const row of visitorRows) {
    await queries.eraseVisitorRow(db, row.id, erasedAt);
    await eraseRollCallPeople(db, row, identities);
    await redactAuditRows(db, await queries.selectRemovedVisitAuditRows(db, row.id));
  }
  await queries.eraseVisitRows(db, id);
  await queries.eraseMergedWalkInPlates(db, id);
  await logVisitChanges(db, visitor);
  await eraseWaiverReasons(
    db,
    siteId,
    auditRows.map((row) => row.recordId)
  );
  await queries.eraseWatchlistMatchRows(db, id);
  await eraseWatchlistEntries(db, user, siteId, identities);
  await redactAuditRows(db, auditRows);
  await recordAudit(db, user, {
    recordType: 'visitor',
    action: 'erase',
    newValues: { id, siteId, erasedAt },
  });
}
