import { createStore } from 'zustand/vanilla';

import { selectSite } from './sessionStore';
import { createWorkingSetQueries, syncStateCollection } from '../caching/workingSet';
import { selectUnblockedActions } from '../offline/actionSelectors';
import { ignoreError } from '../utils/async';
import { getLocalDate } from '../utils/dates';

const REFRESH_INTERVAL_MS = 15_000;

/**
 * Decides when the queue is sent and the cache is refreshed. `refreshCount` increases with each
 * refresh, which makes the focused screen reload its own queries.
 */
export function createSyncStore({
  services,
  connection,
  session,
  credentials,
  queue,
  outbox,
  cache,
  loadQuery,
  memoryTrimmer,
  clock,
}) {
  const store = createStore(() => ({ refreshCount: 0 }));

  async function refreshWorkingSet() {
    const { user } = session.getState();
    const site = selectSite(session.getState());
    if (!site) return;
    const saveSyncState = cache.beginRead(site.id, syncStateCollection);
    const today = getLocalDate(clock.getTimestamp(), site.timezone);
    const queries = createWorkingSetQueries({ user, site, today });
    await Promise.all(queries.map((query) => loadQuery(session.getClient(), query)));
    await saveSyncState([[site.id, { id: site.id, updatedAt: clock.getTimestamp() }]]);
    for (const collection of new Set(queries.map((query) => query.collection))) {
      await memoryTrimmer.trimCollection(site.id, collection);
    }
  }

  function revokeUnneededTokens() {
    return credentials.revokeSignedOutTokens((userId) =>
      selectUnblockedActions(queue.getState().actions).some((action) => action.userId === userId)
    );
  }

  /** A failed read needs no handling here: the API client reports it to the offline banner. */
  async function refreshAllData() {
    store.setState(({ refreshCount }) => ({ refreshCount: refreshCount + 1 }));
    await Promise.allSettled([
      session.refreshSession(),
      refreshWorkingSet(),
      revokeUnneededTokens(),
    ]);
  }

  async function syncWithServer() {
    await Promise.all([outbox.processQueue().then(revokeUnneededTokens), refreshAllData()]);
  }

  function handleConnectivity(isConnected) {
    if (isConnected) syncWithServer();
    else connection.reportDisconnection();
  }

  function handleReachability({ isOnline }, previousState) {
    if (isOnline && !previousState.isOnline) outbox.processQueue();
  }

  function handleSessionChange() {
    outbox.processQueue();
    revokeUnneededTokens();
    refreshWorkingSet().catch(ignoreError);
  }

  function handleInterval() {
    if (services.appLifecycle.isInForeground()) refreshAllData();
  }

  /** Returns the function that stops all background work. */
  function startSync() {
    outbox.startProcessor();
    const intervalTimer = setInterval(handleInterval, REFRESH_INTERVAL_MS);
    const unsubscribeFunctions = [
      services.connectivity.subscribeToConnection(handleConnectivity),
      services.appLifecycle.subscribeToForeground(syncWithServer),
      connection.subscribe(handleReachability),
      session.subscribe(handleSessionChange),
      queue.subscribe(revokeUnneededTokens),
    ];
    syncWithServer();

    return function stopSync() {
      outbox.stopProcessor();
      clearInterval(intervalTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { ...store, startSync, syncWithServer };
}
