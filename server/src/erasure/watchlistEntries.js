import { createWatchlistIndex, isPossibleMatch } from '@gatebook/domain/watchlist';

import { lockEntry, selectSiteEntries } from '../watchlist/entryQueries.js';
import { deleteEntry } from '../watchlist/entryService.js';
import { findWatchlistHits } from '../watchlist/matchService.js';
import { AUDIT_PLACEHOLDERS, listAuditedIdentities, redactAuditRows } from './auditRows.js';
import * as queries from './queries.js';

const EMPTY_ENTRY = { fullName: null, phone: null, email: null, plate: null, reason: null };

/**
 * Returns a Map of the matched fields by entry ID. Expired entries match too. A possible match is
 * left out, because its entry is probably about someone else.
 */
function findMatchedFields(entries, identities) {
  const { findCandidates } = createWatchlistIndex(entries.map(({ expiresAt, ...entry }) => entry));
  const hits = identities
    .flatMap((identity) => findWatchlistHits(findCandidates(identity), identity))
    .filter((hit) => !isPossibleMatch(hit));
  const fieldsById = new Map();
  for (const { entryId, matchedFields } of hits) {
    fieldsById.set(entryId, [...new Set([...(fieldsById.get(entryId) ?? []), ...matchedFields])]);
  }
  return fieldsById;
}

async function listSiteEntries(db, siteId, identities) {
  const entries = await selectSiteEntries(db, { siteId });
  const auditRows = await queries.selectWatchlistAuditRows(db, siteId);
  const currentMatches = findMatchedFields(entries, identities);
  const pastMatches = findMatchedFields(listAuditedIdentities(auditRows), identities);

  return [...new Map([...pastMatches, ...currentMatches])].map(([id, matchedFields]) => {
    const entry = entries.find((candidate) => candidate.id === id);
    const deletion = auditRows.find((row) => row.recordId === id && row.action === 'delete');
    const values = { ...EMPTY_ENTRY, ...(entry ?? deletion?.oldValues) };
    const { fullName, phone, email, plate, reason } = values;
    const pastStatus = entry ? 'edited' : 'deleted';
    const status = currentMatches.has(id) ? 'listed' : pastStatus;
    return { id, siteId, fullName, phone, email, plate, reason, matchedFields, status };
  });
}

/** The entries at the sites of `histories` that have one of the visitors' values, or once had. */
export async function listMatchingEntries(db, histories) {
  const identities = histories.flatMap((history) => history.identities);
  const entries = [];
  for (const siteId of new Set(histories.map(({ visitor }) => visitor.siteId))) {
    entries.push(...(await listSiteEntries(db, siteId, identities)));
  }
  return entries;
}

/** Ignores an ID that does not match, since another admin can have erased its entry. */
export async function listSelectedEntries(db, histories, entryIds) {
  if (entryIds.length === 0) return [];
  return (await listMatchingEntries(db, histories)).filter(({ id }) => entryIds.includes(id));
}

/** Redacts the entry's history, and deletes it unless it has been edited to name someone else. */
export async function eraseEntry(db, user, { id, siteId, status }) {
  // A supervisor can delete the entry while this waits for the lock.
  const entry = await lockEntry(db, id);
  if (entry && status === 'listed') await deleteEntry(db, user, id);
  const auditRows = await queries.selectRecordAuditRows(db, siteId, [id]);
  await redactAuditRows(db, auditRows, (field, text) => AUDIT_PLACEHOLDERS.get(field) ?? text);
  await queries.eraseCopiedEntryReasons(db, siteId, id);
}
