import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import { getWatchlistMatch, listWatchlistMatches } from '../api/watchlist';
import { compareDescending } from '../utils/comparators';

export const watchlistEntryCollection = defineFeedCollection('watchlist-entries');

export const watchlistMatchCollection = { name: 'watchlistMatches', isSharedWithSite: true };

export function createWatchlistEntriesQuery(site) {
  return {
    siteId: site.id,
    collection: watchlistEntryCollection,
    matchesRecord: () => true,
    compareRecords: compareDescending((entry) => entry.createdAt),
  };
}

export function createWatchlistMatchListQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: watchlistMatchCollection,
    fetchPage: (client, page) => listWatchlistMatches(client, { siteId: site.id, ...page }),
    matchesRecord: (match) => match.siteId === site.id,
    compareRecords: compareDescending((match) => match.occurredAt),
  };
}

export function createWatchlistMatchQuery(site, matchId) {
  return createRecordQuery(site, watchlistMatchCollection, matchId, getWatchlistMatch);
}
