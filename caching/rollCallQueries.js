import { getHighestPriority, getHistoryPriority } from './cachePriority';
import { createRecordQuery } from './recordQuery';
import { getRollCall, listRollCalls, listRoster } from '../api/rollCalls';
import { compareAscending, compareDescending } from '../utils/comparators';

/** It repeats the visitors on site in a short form, because 2,000 whole visits exceed the cache. */
export const rosterCollection = { name: 'roster', getCachePriority: getHighestPriority };

/** A record has `people` unless the list loaded it last. */
export const rollCallCollection = {
  name: 'rollCalls',
  isSharedWithSite: true,
  getCachePriority: (rollCall) => getHistoryPriority(rollCall.startedAt),
};

export function createRosterQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: rosterCollection,
    isWorkingSet: true,
    fetchPage: (client, page) => listRoster(client, { siteId: site.id, ...page }),
    matchesRecord: () => true,
    compareRecords: compareAscending((entry) => entry.arrivedAt),
  };
}

export function createRollCallListQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: rollCallCollection,
    fetchPage: (client, page) => listRollCalls(client, { siteId: site.id, ...page }),
    matchesRecord: () => true,
    compareRecords: compareDescending((rollCall) => rollCall.startedAt),
  };
}

export function createRollCallQuery(site, rollCallId) {
  return {
    ...createRecordQuery(site, rollCallCollection, rollCallId, getRollCall),
    matchesRecord: (rollCall) => rollCall.id === rollCallId && Boolean(rollCall.people),
  };
}

export function createRollCallWorkingSet({ site }) {
  return [createRosterQuery(site)];
}
