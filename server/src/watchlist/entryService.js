import { hasWatchlistIdentity } from '@gatebook/domain/watchlistFields';

import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import * as queries from './entryQueries.js';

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
}

export async function updateEntry(db, user, id, edit) {
  const entry = requireSiteRecord(user, await queries.lockEntry(db, id));
  const changes = await checkEdit(db, entry, edit);
  await queries.updateEntryRow(db, requireIdentity({ ...entry, ...changes }));
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: entry,
    newValues: changes,
  });
}

export async function deleteEntry(db, user, id) {
  const entry = requireSiteRecord(user, await queries.lockEntry(db, id));
  await queries.deleteEntryRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: entry });
}
