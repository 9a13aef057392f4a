import { pullChanges } from '../../api/sync';
import { selectFeedPosition } from '../../caching/cacheStore';

function isErasure({ collection, record }) {
  return collection === 'visitors' && Boolean(record?.erasedAt);
}

function listRedactedIds({ changes }) {
  return changes.filter(({ collection }) => collection === 'redacted-records').map(({ id }) => id);
}

/** Keeps the working sets current, and ends the replay of the actions that they include. */
export function createChangeFeed({ cache, acknowledged, clock }) {
  /** Resolves with the site's next ChangePage, for `applyPage`. */
  async function fetchPage(client, params, requestOptions) {
    const earlierActions = new Set(acknowledged.getStoredActions());
    const previousCursor = selectFeedPosition(cache.getState(), params.siteId)?.cursor;
    const page = await pullChanges(client, { ...params, cursor: previousCursor }, requestOptions);
    return { ...page, siteId: params.siteId, earlierActions };
  }

  async function applyPage({ siteId, earlierActions, ...page }) {
    const isIncluded = (action) =>
      action.siteId === siteId &&
      (earlierActions.has(action) || action.siteVersion <= page.siteVersion);

    // Its write to storage precedes that of the cursor.
    if (page.isSnapshot || page.changes.some(isErasure)) {
      cache.evictSiteHistory(siteId, clock.getTimestamp(), listRedactedIds(page));
    }
    cache.applyChangePage(siteId, page, clock.getTimestamp());
    acknowledged.stopReplay(isIncluded);
    if (await cache.saveWorkingSet(siteId)) await acknowledged.removeActions(isIncluded);
  }

  return { fetchPage, applyPage };
}
