import { selectRedactedRecords } from '../erasure/mentionQueries.js';
import { selectRollCallsInPeriod } from '../evacuations/queries.js';
import { loadEntriesByIds, loadEntriesInPeriod } from '../evacuations/resultService.js';
import {
  selectFeeCollectionsByIds,
  selectRecentFeeCollections,
} from '../feeCollections/queries.js';
import { selectHostsByIds, selectSiteHosts } from '../hosts/queries.js';
import { selectIncidentsByIds, selectOpenIncidents } from '../incidents/queries.js';
import { selectParkingRulesByIds, selectSiteParkingRules } from '../parkingRules/queries.js';
import { selectRoutesByIds, selectSiteRoutes } from '../patrolRoutes/queries.js';
import { selectPassesByIds, selectRecentPasses } from '../recurringPasses/queries.js';
import {
  selectPastSchedulesByIds,
  selectRecentPastSchedules,
  selectPatrolSchedulesByIds,
  selectSiteSchedules,
} from '../patrolSchedules/queries.js';
import { selectDependentEntryIds, selectRollCallsByIds } from '../rollCalls/queries.js';
import {
  selectPatrolSummariesByIds,
  selectSitePatrolSummaries,
} from '../scheduledPatrols/patrolQueries.js';
import { selectReasonsByIds, selectSiteReasons } from '../scheduledPatrols/reasonQueries.js';
import {
  selectMarkersByIds,
  selectNotesByIds,
  selectRecentAndPinnedNotes,
  selectSiteMarkers,
} from '../siteLog/queries.js';
import { selectSiteStaff, selectStaffByIds } from '../users/staffQueries.js';
import { selectRecentVisitors, selectVisitorsByIds } from '../visitors/queries.js';
import { selectOpenVisits, selectVisitsByIds } from '../visits/queries.js';
import { selectEntriesByIds, selectSiteEntries } from '../watchlist/entryQueries.js';

/**
 * Every member of a site gets the same feed, so a record holds only what a guard may read.
 *
 * @typedef {object} FeedCollection
 * @property {(db, scope: {siteId, startAt, endAt}) => Promise<object[]>} selectWorkingSet The
 *   interval covers the site dates from yesterday to tomorrow.
 * @property {(db, siteId, ids) => Promise<object[]>} [selectByIds] Omits deleted records. Absent when
 *   only a snapshot has the collection.
 * @property {(db, siteId, idsByCollection) => Promise<string[]>} [selectDependentIds] The records
 *   that show values of other changed records, when the writer of those does not log them.
 */

/** @type {Record<string, FeedCollection>} */
export const FEED_COLLECTIONS = {
  visits: { selectWorkingSet: selectOpenVisits, selectByIds: selectVisitsByIds },
  visitors: { selectWorkingSet: selectRecentVisitors, selectByIds: selectVisitorsByIds },
  hosts: { selectWorkingSet: selectSiteHosts, selectByIds: selectHostsByIds },
  'recurring-passes': { selectWorkingSet: selectRecentPasses, selectByIds: selectPassesByIds },
  staff: { selectWorkingSet: selectSiteStaff, selectByIds: selectStaffByIds },
  'parking-rules': {
    selectWorkingSet: selectSiteParkingRules,
    selectByIds: selectParkingRulesByIds,
  },
  'fee-collections': {
    selectWorkingSet: selectRecentFeeCollections,
    selectByIds: selectFeeCollectionsByIds,
  },
  routes: { selectWorkingSet: selectSiteRoutes, selectByIds: selectRoutesByIds },
  'patrol-schedules': {
    selectWorkingSet: selectSiteSchedules,
    selectByIds: selectPatrolSchedulesByIds,
  },
  'past-patrol-schedules': {
    selectWorkingSet: selectRecentPastSchedules,
    selectByIds: selectPastSchedulesByIds,
  },
  'patrol-sessions': {
    selectWorkingSet: selectSitePatrolSummaries,
    selectByIds: selectPatrolSummariesByIds,
  },
  'missed-patrol-reasons': { selectWorkingSet: selectSiteReasons, selectByIds: selectReasonsByIds },
  'watchlist-entries': { selectWorkingSet: selectSiteEntries, selectByIds: selectEntriesByIds },
  incidents: { selectWorkingSet: selectOpenIncidents, selectByIds: selectIncidentsByIds },
  'site-notes': { selectWorkingSet: selectRecentAndPinnedNotes, selectByIds: selectNotesByIds },
  'site-log-markers': { selectWorkingSet: selectSiteMarkers, selectByIds: selectMarkersByIds },
  // A redaction causes a snapshot, so no change names one of these.
  'redacted-records': { selectWorkingSet: selectRedactedRecords },
  'roll-calls': { selectWorkingSet: selectRollCallsInPeriod, selectByIds: selectRollCallsByIds },
  'roll-call-entries': {
    selectWorkingSet: loadEntriesInPeriod,
    selectByIds: loadEntriesByIds,
    selectDependentIds: selectDependentEntryIds,
  },
};
