import { hasWatchlistIdentity } from '@gatebook/domain/watchlistFields';

import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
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

export async function createEntry(db, user, id, fields) {
  const entry = requireIdentity({ ...fields, id });
  await queries.insertEntry(db, entry);
  await recordAudit(db, user, { recordType, action: 'create', newValues: entry });
  await screenPeopleOnSite(db, user, entry.siteId, [entry]);
}

export async function updateEntry(db, user, id, edit) {
  const { siteId } = await getEntry(db, user, id);
  // An erasure locks a visitor and then entries, and this does the reverse. Both lock the site first.
  await lockSite(db, siteId);
  const entry = requireSiteRecord(user, await queries.lockEntry(db, id));
  const changes = await checkEdit(db, entry, edit);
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
