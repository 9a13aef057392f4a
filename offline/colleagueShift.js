import { buildShifts, compareTimeEntries } from '@gatebook/domain/timeEntries';

import { isActionReplayed } from './actionSelectors';
import { replayActions } from './applyPendingActions';
import { createLatestTimeEntriesQuery } from '../caching/timeEntryQueries';

/** Resolves with the entries that it has cached for a locked user, or null without a response. */
async function pullLatestEntries({ cache, connection, credentials, session }, userId, query) {
  const client = credentials.getClient(userId);
  if (!client || !connection.getState().isOnline) return null;
  const saveRecords = cache.beginStoredRead(userId, query);
  const page = await query.fetchPage(client).catch(() => null);
  if (!page || !session.findSession(userId)) return null;
  await saveRecords(page.items);
  return page.items;
}

/** Keeps each locked user's shift state current, since they can clock in on another device. */
export async function pullColleagueShifts(stores) {
  for (const { user, siteId } of stores.session.getState().lockedSessions) {
    await pullLatestEntries(stores, user.id, createLatestTimeEntriesQuery({ id: siteId }));
  }
}

/** Resolves with the open or latest shift of the locked user `userId`, or null. Works offline. */
export async function loadColleagueShift(stores, userId, site) {
  // Read first, so that an entry which is sent meanwhile is in at least one of the two lists.
  const actions = stores.queue
    .getState()
    .actions.filter((action) => action.type === 'timeEntry.create' && action.userId === userId)
    .filter(isActionReplayed);
  const query = createLatestTimeEntriesQuery(site);
  const entries =
    (await pullLatestEntries(stores, userId, query)) ??
    (await stores.cache.readStoredRecords(userId, query));
  const entriesById = replayActions(new Map(entries.map((entry) => [entry.id, entry])), actions);
  return buildShifts([...entriesById.values()].sort(compareTimeEntries), [site]).at(-1) ?? null;
}
