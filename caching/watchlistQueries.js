import { createRecordQuery } from './recordQuery';
import { retainAsEssential, retainAsHistory } from './retention';
import { getWatchlistMatch, listWatchlistEntries, listWatchlistMatches } from '../api/watchlist';
import { compareDescending } from '../utils/comparators';

export const watchlistEntryCollection = {
  name: 'watchlistEntries',
  getRetention: retainAsEssential,
};

export const watchlistMatchCollection = {
  name: 'watchlistMatches',
  isSharedWithSite: true,
  getRetention: (match) => retainAsHistory(match.occurredAt),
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
