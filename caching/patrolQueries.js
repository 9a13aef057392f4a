import { MAX_PAGE_SIZE } from '@gatebook/domain/limits';

import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import { getCheckpoint, listCheckpoints } from '../api/checkpoints';
import { fetchAllPages } from '../api/pagination';
import { getPatrolSession, listPatrolSessions } from '../api/patrolSessions';
import { compareDescending } from '../utils/comparators';
import { createDateRangeFilter } from '../utils/dates';

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Sorts "Door 2" before "Door 10". The server does not, so use it only with every page loaded. */
function compareNames(first, second) {
  return nameCollator.compare(first.name, second.name);
}

export const checkpointCollection = { name: 'checkpoints' };

export const patrolRouteCollection = defineFeedCollection('routes');

export const patrolSessionCollection = { name: 'patrolSessions' };

/** Loads every page, since the label sheet and the route editor need all checkpoints. */
export function createCheckpointsQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: checkpointCollection,
    fetchPage: (client) =>
      fetchAllPages((page) => listCheckpoints(client, { siteId: site.id, ...page })),
    matchesRecord: () => true,
    compareRecords: compareNames,
  };
}

export function createCheckpointQuery(site, checkpointId) {
  return createRecordQuery(site, checkpointCollection, checkpointId, getCheckpoint);
}

export function createPatrolRoutesQuery(site) {
  return {
    siteId: site.id,
    collection: patrolRouteCollection,
    matchesRecord: () => true,
    compareRecords: compareNames,
  };
}

function createSessionListQuery(site, filter, matchesRecord) {
  return {
    key: JSON.stringify(filter),
    siteId: site.id,
    collection: patrolSessionCollection,
    fetchPage: (client, page) =>
      listPatrolSessions(client, { siteId: site.id, ...filter, ...page }),
    matchesRecord,
    compareRecords: compareDescending((session) => session.startedAt),
  };
}

/** A guard's own open patrol session, or everyone's for a supervisor. */
export function createOpenPatrolSessionsQuery(site) {
  const isOpen = (session) => !session.endedAt;
  return createSessionListQuery(site, { status: 'in_progress', limit: MAX_PAGE_SIZE }, isOpen);
}

export function createPatrolHistoryQuery(site, { from, to }) {
  const isInDateRange = createDateRangeFilter({ from, to }, site.timezone);
  return createSessionListQuery(site, { from, to }, (session) => isInDateRange(session.startedAt));
}

export function createPatrolSessionQuery(site, patrolSessionId) {
  return createRecordQuery(site, patrolSessionCollection, patrolSessionId, getPatrolSession);
}
