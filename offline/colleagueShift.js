import { buildShifts, compareTimeEntries } from '@gatebook/domain/timeEntries';

import { isActionReplayed } from './actionSelectors';
import { replayActions } from './applyPendingActions';
import { createLatestTimeEntriesQuery } from '../caching/timeEntryQueries';

/** The response is not cached, since the history in memory is the active user's. */
async function loadLatestEntries({ cache, connection, credentials }, userId, query) {
  const page = connection.getState().isOnline
    ? await query.fetchPage(credentials.getClient(userId)).catch(() => null)
    : null;
  return page?.items ?? cache.readStoredRecords(userId, query);
}

/** Resolves with the open or latest shift of the locked user `userId`, or null. Works offline. */
export async function loadColleagueShift(stores, userId, site) {
  // Read first, so that an entry which is sent meanwhile is in at least one of the two lists.
  const actions = stores.queue
    .getState()
    .actions.filter((action) => action.type === 'timeEntry.create' && action.userId === userId)
    .filter(isActionReplayed);
  const entries = await loadLatestEntries(stores, userId, createLatestTimeEntriesQuery(site));
  const entriesById = replayActions(new Map(entries.map((entry) => [entry.id, entry])), actions);
  return buildShifts([...entriesById.values()].sort(compareTimeEntries)).at(-1) ?? null;
}
