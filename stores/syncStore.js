import { MINUTE_MS } from '@gatebook/domain/time';
import { createStore } from 'zustand/vanilla';

import { hasSendableAction } from '../offline/actionSelectors';
import { pullColleagueShifts } from '../offline/colleagueShift';
import { createPullScheduler } from '../offline/feed/pullScheduler';
import { createSitePuller } from '../offline/feed/sitePuller';
import { ignoreError } from '../utils/async';

const PIN_CONFIRMATION_INTERVAL_MS = 5 * MINUTE_MS;
// While only some requests fail, each other response counts as a reconnection. Repeating the failed
// ones each time would be a loop without a backoff.
const MIN_RECONNECTION_INTERVAL_MS = 15_000;

/**
 * Decides when the queue is sent and the change feed is pulled. An increment of `refreshCount`
 * makes the focused screen reload its own queries. `pullCount` increases at least once a minute.
 */
export function createSyncStore(stores) {
  const { services, connection, session, credentials, queue, acknowledged, outbox, cache } = stores;
  const store = createStore(() => ({ refreshCount: 0, pullCount: 0 }));
  const puller = createSitePuller({ ...stores, getViewedSiteId, onUserChange: refreshScreens });
  const isInForeground = () => services.appLifecycle.isInForeground();
  const scheduler = createPullScheduler({
    hasOpenRollCall: () => puller.hasOpenRollCall(session.getLastSession().siteId),
    runPull,
    isInForeground,
  });
  const viewedSiteScheduler = createPullScheduler({
    hasOpenRollCall: () => puller.hasOpenRollCall(viewedSiteId),
    runPull: puller.pullViewedSite,
    isInForeground,
  });
  let viewedSiteId = null;
  let otherSitesController;
  let lastReconnectionTime = -Infinity;

  function refreshScreens() {
    store.setState(({ refreshCount }) => ({ refreshCount: refreshCount + 1 }));
  }

  async function runPull(options) {
    const { siteId } = session.getLastSession();
    // Only a response ends the offline state, and a long poll can have none for 45 s.
    const isLongPoll = options.isLongPoll && connection.getState().isOnline;
    try {
      if (!siteId) throw new Error('No site is selected');
      await puller.pullSelectedSite({ ...options, isLongPoll });
      if (options.isRetry) refreshPinUsers();
    } catch (error) {
      // No feed reports the user's changes, so each retry reloads their sites.
      if (!siteId || error.status === 403) await session.refreshSession();
      throw error;
    } finally {
      store.setState(({ pullCount }) => ({ pullCount: pullCount + 1 }));
      revokeUnneededTokens();
      // Repeats the cache writes that have failed, also while offline.
      await cache.saveCache();
    }
  }

  function getViewedSiteId() {
    return viewedSiteId;
  }

  /** Follows the feed of the focused screen's site too. `siteId` is null for the selected site. */
  function setViewedSiteId(siteId) {
    if (siteId === viewedSiteId) return;
    viewedSiteId = siteId;
    viewedSiteScheduler.stopScheduler();
    if (!siteId || siteId === session.getState().siteId) return;
    viewedSiteScheduler.startScheduler();
    viewedSiteScheduler.pullNow();
    // A page in flight must not be applied to a working set that is pruned next.
    otherSitesController?.abort();
    puller.pruneWorkingSets().catch(ignoreError);
  }

  async function pullChanges() {
    await Promise.all([scheduler.pullNow(), viewedSiteScheduler.pullNow()]);
  }

  /** A failed pull needs no handling here: the API client reports it to the offline banner. */
  async function pullAllSites() {
    otherSitesController?.abort();
    otherSitesController = new AbortController();
    const { signal } = otherSitesController;
    await pullChanges();
    if (!signal.aborted) puller.pullOtherSites(signal).catch(ignoreError);
  }

  /** The feed reports the personal changes of only one user. */
  async function refreshPinUsers() {
    await Promise.all([session.confirmPinUsers(), pullColleagueShifts(stores)]);
  }

  function revokeUnneededTokens() {
    return credentials.revokeSignedOutTokens((userId) =>
      hasSendableAction(queue.getState().actions, userId)
    );
  }

  async function syncWithServer() {
    refreshScreens();
    await Promise.all([
      outbox.processQueue().then(revokeUnneededTokens),
      pullAllSites(),
      refreshPinUsers(),
    ]);
  }

  function handleConnectivity(isConnected) {
    if (isConnected) syncWithServer();
    else connection.reportDisconnection();
  }

  function handleReachability({ isOnline }, previousState) {
    if (isOnline === previousState.isOnline) return;
    scheduler.handleReachability(isOnline);
    if (!isOnline || performance.now() - lastReconnectionTime < MIN_RECONNECTION_INTERVAL_MS)
      return;
    lastReconnectionTime = performance.now();
    outbox.processQueue();
    refreshScreens();
  }

  function handleSessionChange() {
    acknowledged.removeActions((action) => !session.hasSiteMember(action.siteId));
    puller.resetUserVersion();
    syncWithServer();
  }

  /** Every screen remounts when the user or the selected site changes. */
  function resetViewedSite({ user, siteId }, previousState) {
    if (user?.id !== previousState.user?.id || siteId !== previousState.siteId)
      setViewedSiteId(null);
  }

  /** Returns the function that stops all background work. */
  function startSync() {
    outbox.startProcessors();
    scheduler.startScheduler();
    const confirmationTimer = setInterval(refreshPinUsers, PIN_CONFIRMATION_INTERVAL_MS);
    const unsubscribeFunctions = [
      stores.idleLock.startMonitor(),
      services.connectivity.subscribeToConnection(handleConnectivity),
      services.appLifecycle.subscribeToForeground(syncWithServer),
      // The response to the pull measures the clock's offset again.
      stores.clock.startMonitor(scheduler.pullNow),
      connection.subscribe(handleReachability),
      session.subscribe(resetViewedSite),
      session.subscribe(handleSessionChange),
      queue.subscribe(revokeUnneededTokens),
    ];
    handleSessionChange();

    return function stopSync() {
      outbox.stopProcessors();
      scheduler.stopScheduler();
      setViewedSiteId(null);
      otherSitesController.abort();
      clearInterval(confirmationTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { ...store, startSync, syncWithServer, pullChanges, getViewedSiteId, setViewedSiteId };
}
