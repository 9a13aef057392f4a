import { MAX_SYNC_TIMEOUT_SECONDS } from '@gatebook/domain/limits';
import { isSiteMember } from '@gatebook/domain/roles';
import { isRollCallOpen } from '@gatebook/domain/rollCalls';

import { createChangeFeed } from './changeFeed';
import { REQUEST_TIMEOUT_MS } from '../../api/client';
import { selectLastUpdatedAt, selectRecords } from '../../caching/cacheStore';
import { createPersonalQueries } from '../../caching/personalQueries';
import { rollCallCollection } from '../../caching/rollCallQueries';
import { ignoreError } from '../../utils/async';
import { compareDescending } from '../../utils/comparators';
import { getLocalDate } from '../../utils/dates';

const MAX_OTHER_SITE_COUNT = 5;
const LONG_TIMEOUT_MS = MAX_SYNC_TIMEOUT_SECONDS * 1000 + REQUEST_TIMEOUT_MS;

/**
 * Pulls the records that users need offline: their sites', and the active user's own. A locked
 * device follows the site of its last user, with that user's token.
 */
export function createSitePuller(stores) {
  const { session, credentials, cache, acknowledged, clock, loadQuery } = stores;
  const { getViewedSiteId, onUserChange } = stores;
  const changeFeed = createChangeFeed({ cache, acknowledged, clock });
  let loadedUserVersion;

  function pinPersonalQueries() {
    const { user } = session.getState();
    const site = session.getSite();
    if (!site) return [];
    const today = getLocalDate(clock.getTimestamp(), site.timezone);
    const queries = createPersonalQueries({ user, site, today });
    cache.pinQueries(queries);
    return queries;
  }

  async function loadPersonalRecords(client) {
    // The first request, because a device opens only a few connections at a time.
    const alertLoad = stores.alerts.refreshAlerts();
    const loads = pinPersonalQueries().map((query) =>
      loadQuery(client, query, { needsNewRequest: true })
    );
    await Promise.all([alertLoad, session.refreshSession(), ...loads]);
  }

  async function pullSelectedSite({ isLongPoll, isRetry, signal }) {
    const { user, siteId } = session.getLastSession();
    const client = credentials.getClient(user.id);
    // Only a pull that is requested after it ends the replay of an action without a site version.
    const hasUnversionedAction = acknowledged
      .getState()
      .actions.some((action) => action.siteId === siteId && !action.siteVersion);
    const timeoutSeconds = isLongPoll && !hasUnversionedAction ? MAX_SYNC_TIMEOUT_SECONDS : 0;
    // A retry has time for a large snapshot on a slow connection.
    const timeout = timeoutSeconds || isRetry ? LONG_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const params = { siteId, userVersion: loadedUserVersion, timeoutSeconds };
    const page = await changeFeed.fetchPage(client, params, { signal, timeout });

    const isUserChanged = page.isSnapshot || page.userVersion !== loadedUserVersion;
    const personalLoad = isUserChanged ? loadPersonalRecords(client) : Promise.resolve();
    const personalLoadEnd = personalLoad.catch(ignoreError);
    // A site that shows as loaded also has the user's shift state.
    if (page.isSnapshot) await personalLoadEnd;
    if (signal.aborted) return;
    await changeFeed.applyPage(page);
    await personalLoad;
    if (signal.aborted) return;
    if (isLongPoll && isUserChanged) onUserChange();
    loadedUserVersion = page.userVersion;
  }

  /** Pulls a site of the active user that a screen shows instead of the selected one. */
  async function pullViewedSite({ isLongPoll, signal }) {
    const timeoutSeconds = isLongPoll ? MAX_SYNC_TIMEOUT_SECONDS : 0;
    const params = { siteId: getViewedSiteId(), timeoutSeconds };
    const requestOptions = { signal, timeout: LONG_TIMEOUT_MS };
    const page = await changeFeed.fetchPage(session.getClient(), params, requestOptions);
    if (!signal.aborted) await changeFeed.applyPage(page);
  }

  function hasOpenRollCall(siteId) {
    const rollCalls = selectRecords(cache.getState(), siteId, rollCallCollection);
    return [...rollCalls.values()].some((rollCall) =>
      isRollCallOpen(rollCall, clock.getTimestamp())
    );
  }

  function findMember(siteId, sessions) {
    return sessions.find(({ user }) => isSiteMember(user, siteId))?.user;
  }

  /** The last user's most recently pulled other sites, and the stored sites of the other users. */
  function listOtherSiteIds() {
    const { sites, siteId: selectedSiteId } = session.getLastSession();
    const otherSiteIds = sites
      .filter((site) => site.id !== selectedSiteId)
      .sort(compareDescending((site) => selectLastUpdatedAt(cache.getState(), site.id) ?? ''))
      .slice(0, MAX_OTHER_SITE_COUNT)
      .map((site) => site.id);
    const sessions = session.listSessions();
    const lockedSiteIds = Object.keys(cache.getState().workingSets).filter(
      (siteId) => siteId !== selectedSiteId && findMember(siteId, sessions.slice(1))
    );
    return [...new Set([...otherSiteIds, ...lockedSiteIds])];
  }

  /** Removes the working set of each site that is not pulled. */
  function pruneWorkingSets() {
    const { siteId } = session.getLastSession();
    return cache.pruneCache([siteId, getViewedSiteId(), ...listOtherSiteIds()]);
  }

  async function pullOtherSites(signal) {
    const sessions = session.listSessions();
    if (sessions.length === 0) return;
    // Oldest first, which preserves their order.
    const pulledSiteIds = listOtherSiteIds().reverse();
    await pruneWorkingSets();
    for (const siteId of pulledSiteIds) {
      const client = credentials.getClient(findMember(siteId, sessions).id);
      const requestOptions = { signal, timeout: LONG_TIMEOUT_MS };
      const page = await changeFeed.fetchPage(client, { siteId }, requestOptions);
      // `pullViewedSite` can have applied a later page.
      if (!signal.aborted && siteId !== getViewedSiteId()) await changeFeed.applyPage(page);
    }
  }

  return {
    pullSelectedSite,
    pullViewedSite,
    pullOtherSites,
    pruneWorkingSets,
    hasOpenRollCall,

    /** Call it when the user or the selected site changes. */
    resetUserVersion() {
      loadedUserVersion = undefined;
      pinPersonalQueries();
    },
  };
}
