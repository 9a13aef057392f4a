import { selectRecords } from './cacheStore';
import { createParkingRulesQuery } from './parkingRuleQueries';
import { retainAsEssential } from './retention';
import { createCurrentBookingsQuery, createOnSiteVisitsQuery } from './visitQueries';

/** Holds one record per site: `{id: siteId, updatedAt}`, the time of the last complete refresh. */
export const syncStateCollection = { name: 'syncState', getRetention: retainAsEssential };

export function selectLastUpdatedAt(cacheState, siteId) {
  return selectRecords(cacheState, siteId, syncStateCollection).get(siteId)?.updatedAt ?? null;
}

/** The queries that are prefetched, so that field work needs no connection. */
export function createWorkingSetQueries({ site, today }) {
  return [
    createOnSiteVisitsQuery(site),
    createCurrentBookingsQuery(site, today),
    createParkingRulesQuery(site),
  ];
}
