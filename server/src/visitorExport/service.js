import { pickFields } from '@gatebook/domain/edits';

import { recordAudit } from '../audit/recordAudit.js';
import { loadVisitorSubject, searchSelectedMentions } from '../erasure/mentions.js';
import { loadVisitorHistories } from '../erasure/visitorHistory.js';
import { listSelectedEntries } from '../erasure/watchlistEntries.js';
import { selectFeeCollectionsByIds } from '../feeCollections/queries.js';
import { selectPassesByIds } from '../recurringPasses/queries.js';
import { listRollCallEntries } from '../rollCalls/erasure.js';
import { findSite } from '../sites/queries.js';
import { selectVisitsByIds } from '../visits/queries.js';
import { selectVisitorMatches } from '../watchlist/matchQueries.js';

function sortByTime(records, field) {
  return records.toSorted((first, second) => first[field] - second[field]);
}

function buildAuditEntry({ id, siteId, actorId, changeReason, ...fields }) {
  return { ...fields, reason: changeReason };
}

/** @param {import('../erasure/visitorHistory.js').VisitorHistory} history */
async function loadVisitorRecord(db, history) {
  const { lastVisit, lastUsedAt, ...visitor } = history.visitor;
  const selectRecords = (selectByIds) => selectByIds(db, visitor.siteId, history.recordIds);
  const matches = await selectVisitorMatches(db, visitor.id);
  return {
    site: pickFields(await findSite(db, visitor.siteId), ['id', 'name', 'timezone']),
    visitor,
    mergedVisitors: history.aliases,
    visits: sortByTime(await selectRecords(selectVisitsByIds), 'createdAt'),
    recurringPasses: sortByTime(await selectRecords(selectPassesByIds), 'createdAt'),
    feeCollections: sortByTime(await selectRecords(selectFeeCollectionsByIds), 'collectedAt'),
    // The reasons can be those of another person's entry.
    watchlistMatches: matches.map(({ entryReasons, ...match }) => match),
    rollCallEntries: await listRollCallEntries(db, history),
    auditEntries: sortByTime(history.ownAuditRows, 'receivedAt').map(buildAuditEntry),
  };
}

/** Returns what `eraseVisitor` would change for the same `selection`. */
export async function exportVisitor(db, user, id, selection) {
  const { otherVisitorIds = [], watchlistEntryIds = [] } = selection;
  const histories = await loadVisitorHistories(db, user, [id, ...otherVisitorIds]);
  const visitorRecords = [];
  for (const history of histories) {
    visitorRecords.push(await loadVisitorRecord(db, history));
    const newValues = pickFields(history.visitor, ['id', 'siteId']);
    await recordAudit(db, user, { recordType: 'visitor', action: 'export', newValues });
  }
  const subject = await loadVisitorSubject(db, histories);
  const { mentions } = await searchSelectedMentions(db, user, subject, selection);
  return {
    exportedAt: new Date(),
    visitorRecords,
    watchlistEntries: await listSelectedEntries(db, histories, watchlistEntryIds),
    mentions,
  };
}
