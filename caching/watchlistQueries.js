import { getHighPriority, getHistoryPriority } from './cachePriority';
import { createRecordQuery } from './recordQuery';
import { getWatchlistMatch, listWatchlistEntries, listWatchlistMatches } from '../api/watchlist';
import { compareDescending } from '../utils/comparators';

export const watchlistEntryCollection = {
  name: 'watchlistEntries',
  getCachePriority: getHighPriority,
};

export const watchlistMatchCollection = {
  name: 'watchlistMatches',
  isSharedWithSite: true,
  getCachePriority: (match) => getHistoryPriority(match.occurredAt),
};

export function createWatchlistEntriesQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: watchlistEntryCollection,
    isWorkingSet: true,
    fetchPage: (client, page) => listWatchlistEntries(client, { siteId: site.id, ...page }),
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

export function createWatchlistWorkingSet({ site }) {
  return [createWatchlistEntriesQuery(site)];
}
