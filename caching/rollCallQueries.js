import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import { getRollCall, listRollCalls } from '../api/rollCalls';
import { compareAscending, compareDescending } from '../utils/comparators';

/** `{id, displayName, phone, shiftStartedAt}` of the site's members and of anyone on shift there. */
export const siteStaffCollection = defineFeedCollection('staff');

/** A record that only the list has loaded has no `people`. */
export const rollCallCollection = defineFeedCollection('roll-calls');

export function createStaffOnShiftQuery(site) {
  return {
    siteId: site.id,
    collection: siteStaffCollection,
    matchesRecord: (staffMember) => Boolean(staffMember.shiftStartedAt),
    compareRecords: compareAscending((staffMember) => staffMember.shiftStartedAt),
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
