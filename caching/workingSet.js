import { getHighPriority } from './cachePriority';
import { selectRecords } from './cacheStore';
import { createDailyReportWorkingSet } from './dailyReportQueries';
import { createParkingRulesQuery } from './parkingRuleQueries';
import { createPatrolWorkingSet } from './patrolQueries';
import { createRollCallWorkingSet } from './rollCallQueries';
import { createTimeEntryWorkingSet } from './timeEntryQueries';
import { createCurrentBookingsQuery, createOnSiteVisitsQuery } from './visitQueries';
import { createVisitSuggestionWorkingSet } from './visitSuggestionQueries';
import { createWatchlistWorkingSet } from './watchlistQueries';

/** Holds one record per site: `{id: siteId, updatedAt}`, the time of the last complete refresh. */
export const syncStateCollection = { name: 'syncState', getCachePriority: getHighPriority };

export function selectLastUpdatedAt(cacheState, siteId) {
  return selectRecords(cacheState, siteId, syncStateCollection).get(siteId)?.updatedAt ?? null;
}

/**
 * The queries that are prefetched, so that field work needs no connection.
 *
 * @param {{user: object, site: object, today: string}} scope
 */
export function createWorkingSetQueries(scope) {
  const { site, today } = scope;
  return [
    createOnSiteVisitsQuery(site),
    createCurrentBookingsQuery(site, today),
    createParkingRulesQuery(site),
    ...createPatrolWorkingSet(scope),
    ...createTimeEntryWorkingSet(scope),
    ...createDailyReportWorkingSet(scope),
    ...createWatchlistWorkingSet(scope),
    ...createRollCallWorkingSet(scope),
    ...createVisitSuggestionWorkingSet(scope),
  ];
}
