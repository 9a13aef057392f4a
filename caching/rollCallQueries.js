import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import { getEvacuation, listEvacuations } from '../api/evacuations';
import { getRollCall } from '../api/rollCalls';
import { compareAscending, compareDescending } from '../utils/comparators';

/**
 * `{id, displayName, phone, shiftStartedAt, maxShiftMinutes}` of the site's members and of anyone on
 * shift there.
 */
export const siteStaffCollection = defineFeedCollection('staff');

/** `people` is set only by the device's actions, and holds what those send. */
export const rollCallCollection = defineFeedCollection('roll-calls');

/** One RollCallEntry for each person of each roll call, so that a mark changes one small record. */
export const rollCallEntryCollection = defineFeedCollection('roll-call-entries');

/** The server's results. A record that only the list has loaded has no `people`. */
const evacuationCollection = { name: 'evacuations', isSharedWithSite: true };

// The server derives each result from all of its people.
const EVACUATION_PAGE_SIZE = 10;

export function createStaffOnShiftQuery(site) {
  return {
    siteId: site.id,
    collection: siteStaffCollection,
    matchesRecord: (staffMember) => Boolean(staffMember.shiftStartedAt),
    compareRecords: compareAscending((staffMember) => staffMember.shiftStartedAt),
  };
}

export function hasRollCall(evacuation, rollCallId) {
  return evacuation.rollCalls.some(({ id }) => id === rollCallId);
}

export function createEvacuationListQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: evacuationCollection,
    fetchPage: (client, page) =>
      listEvacuations(client, { siteId: site.id, limit: EVACUATION_PAGE_SIZE, ...page }),
    matchesRecord: () => true,
    compareRecords: compareDescending((evacuation) => evacuation.startedAt),
  };
}

async function getRollCallEvacuation(client, rollCallId) {
  const { evacuationId } = await getRollCall(client, rollCallId);
  return getEvacuation(client, evacuationId);
}

/** The evacuation that the roll call `rollCallId` belongs to. */
export function createEvacuationQuery(site, rollCallId) {
  return {
    ...createRecordQuery(site, evacuationCollection, rollCallId, getRollCallEvacuation),
    matchesRecord: (evacuation) =>
      hasRollCall(evacuation, rollCallId) && Boolean(evacuation.people),
  };
}
