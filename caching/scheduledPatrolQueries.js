import { defineFeedCollection } from './collections';
import { fetchAllPages } from '../api/pagination';
import { listScheduledPatrols } from '../api/scheduledPatrols';
import { compareAscending, compareDescending } from '../utils/comparators';

export const patrolScheduleCollection = defineFeedCollection('patrol-schedules');

export const pastPatrolScheduleCollection = defineFeedCollection('past-patrol-schedules');

/** Everyone's recent patrols, without guard or scans. */
export const patrolSummaryCollection = defineFeedCollection('patrol-sessions');

export const missedPatrolReasonCollection = defineFeedCollection('missed-patrol-reasons');

// A status changes with time, so a stored one would be wrong.
const scheduledPatrolCollection = { name: 'scheduledPatrols', isMemoryOnly: true };

export function createPatrolSchedulesQuery(site) {
  return {
    siteId: site.id,
    collection: patrolScheduleCollection,
    matchesRecord: () => true,
    compareRecords: compareAscending((schedule) => schedule.startTime),
  };
}

export function createScheduledPatrolsQuery(site, { from, to }) {
  return {
    key: `${from}/${to}`,
    siteId: site.id,
    collection: scheduledPatrolCollection,
    fetchPage: (client) =>
      fetchAllPages((page) => listScheduledPatrols(client, { siteId: site.id, from, to, ...page })),
    matchesRecord: ({ date }) => date >= from && date <= to,
    compareRecords: compareDescending((scheduledPatrol) => scheduledPatrol.dueAt),
  };
}
