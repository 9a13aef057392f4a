import { listChangedPaths } from '@gatebook/domain/edits';
import { hasWatchlistIdentity } from '@gatebook/domain/watchlistFields';
import { randomUUID } from 'node:crypto';

import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit, recordCreationAudits } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { lockSite } from '../sites/queries.js';
import * as queries from './entryQueries.js';
import { screenPeopleOnSite } from './rescreening.js';

const recordType = 'watchlist_entry';

function requireIdentity(entry) {
  if (!hasWatchlistIdentity(entry)) throw new ApiError('watchlist_identity_required');
  return entry;
}

export async function getEntry(db, user, id) {
  return requireSiteRecord(user, await queries.findEntry(db, id));
}

/** Screens the people on site once for all the new entries. */
export async function createEntries(db, user, siteId, fieldSets) {
  const entries = fieldSets.map((fields) =>
    requireIdentity({ id: randomUUID(), ...fields, siteId })
  );
  for (const entry of entries) await queries.insertEntry(db, entry);
  await recordCreationAudits(db, user, recordType, entries);
  await screenPeopleOnSite(db, user, siteId, entries);
}

export function createEntry(db, user, id, fields) {
  return createEntries(db, user, fields.siteId, [{ ...fields, id }]);
}

export async function updateEntry(db, user, id, edit) {
  const { siteId } = await getEntry(db, user, id);
  // An erasure locks a visitor and then entries, and this does the reverse. Both lock the site first.
  await lockSite(db, siteId);
  const entry = requireSiteRecord(user, await queries.lockEntry(db, id));
  const changes = await checkEdit(db, entry, edit);
  // An update ends the entry's dismissals.
  if (listChangedPaths(entry, changes).length === 0) return;
  const updatedEntry = requireIdentity({ ...entry, ...changes });
  await queries.updateEntryRow(db, updatedEntry);
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: entry,
    newValues: changes,
  });
  await screenPeopleOnSite(db, user, siteId, [updatedEntry]);
}

export async function deleteEntry(db, user, id) {
  const entry = requireSiteRecord(user, await queries.lockEntry(db, id));
  await queries.deleteEntryRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: entry });
}
