import { MAX_SYNC_TIMEOUT_SECONDS } from '@gatebook/domain/limits';

import { createChangeFeed } from './changeFeed';
import { REQUEST_TIMEOUT_MS } from '../../api/client';
import { selectLastUpdatedAt } from '../../caching/cacheStore';
import { createPersonalQueries } from '../../caching/personalQueries';
import { ignoreError } from '../../utils/async';
import { compareDescending } from '../../utils/comparators';
import { getLocalDate } from '../../utils/dates';

const MAX_OTHER_SITE_COUNT = 5;
const LONG_TIMEOUT_MS = MAX_SYNC_TIMEOUT_SECONDS * 1000 + REQUEST_TIMEOUT_MS;

/** Pulls the records that the signed-in user needs offline: their sites' and their own. */
export function createSitePuller(stores) {
  const { session, cache, acknowledged, clock, loadQuery, onUserChange } = stores;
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
    const { siteId } = session.getState();
    const client = session.getClient();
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

  /** Pulls the user's most recently pulled other sites, and removes the rest from the device. */
  async function pullOtherSites(signal) {
    const { user, sites, siteId: selectedSiteId } = session.getState();
    if (!user) return;
    const otherSiteIds = sites
      .filter((site) => site.id !== selectedSiteId)
      .sort(compareDescending((site) => selectLastUpdatedAt(cache.getState(), site.id) ?? ''))
      .slice(0, MAX_OTHER_SITE_COUNT)
      .map((site) => site.id);
    await cache.pruneCache({ siteIds: [selectedSiteId, ...otherSiteIds], userId: user.id });
    // Oldest first, which preserves their order.
    for (const siteId of otherSiteIds.reverse()) {
      const requestOptions = { signal, timeout: LONG_TIMEOUT_MS };
      const page = await changeFeed.fetchPage(session.getClient(), { siteId }, requestOptions);
      if (!signal.aborted) await changeFeed.applyPage(page);
    }
  }

  return {
    pullSelectedSite,
    pullOtherSites,

    /** Call it when the user or the selected site changes. */
    resetUserVersion() {
      loadedUserVersion = undefined;
      pinPersonalQueries();
    },
  };
}
