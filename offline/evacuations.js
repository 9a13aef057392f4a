import {
  countRollCallPeople,
  getLatestTime,
  groupIntoEvacuations,
  isRollCallOpen,
  isWithinJoinWindow,
  mergeEntries,
} from '@gatebook/domain/rollCalls';
import { MINUTE_MS } from '@gatebook/domain/time';

const STALE_TIMEOUT_MS = 30 * MINUTE_MS;

function getLastProgressAt({ startedAt, rollCalls }) {
  return getLatestTime(startedAt, ...rollCalls.map(({ lastMarkedAt }) => lastMarkedAt));
}

/**
 * Whether the marks may belong to an earlier emergency.
 *
 * @param {string} [confirmedAt] When the user last chose to keep them.
 */
export function isEvacuationStale(evacuation, now, confirmedAt) {
  const currentAt = getLatestTime(getLastProgressAt(evacuation), confirmedAt);
  return Date.parse(now) - Date.parse(currentAt) > STALE_TIMEOUT_MS;
}

/** The latest evacuation has replaced the earlier ones, except one that has had a mark since. */
function findEvacuationToJoin(evacuations, ownEvacuation, now) {
  const latest = evacuations.at(-1);
  if (!latest || latest === ownEvacuation) return undefined;
  if (!latest.endedAt) return latest;
  if (ownEvacuation) return undefined;
  const continuedEvacuation = evacuations.findLast(
    (evacuation) => !evacuation.endedAt && getLastProgressAt(evacuation) > latest.startedAt
  );
  // The server would add a new roll call to one that has just ended, so the user is asked first.
  return continuedEvacuation ?? (isWithinJoinWindow(latest, now) ? latest : undefined);
}

/**
 * Returns `{evacuations, ownRollCall, ownEvacuation, evacuationToJoin, isStale}`. `ownRollCall` is
 * the open one that the user started on this device. `isStale` means that the user could continue or
 * join an evacuation, but only a stale one.
 *
 * @param {Map<string, object>} options.rollCalls With the device's actions applied.
 * @param {string[]} options.startedIds The roll calls that were started on this device.
 */
export function getEvacuationState({ rollCalls, startedIds, userId, now }) {
  const evacuations = groupIntoEvacuations(rollCalls.values(), now);
  const ownRollCall = startedIds
    .map((id) => rollCalls.get(id))
    .find((rollCall) => rollCall?.guardId === userId && isRollCallOpen(rollCall, now));
  const ownEvacuation = evacuations.find(({ id }) => id === ownRollCall?.evacuationId);
  const evacuationToJoin = findEvacuationToJoin(evacuations, ownEvacuation, now);
  const candidates = [ownEvacuation, evacuationToJoin].filter(Boolean);
  const isStale = candidates.length > 0 && candidates.every((item) => isEvacuationStale(item, now));
  return { evacuations, ownRollCall, ownEvacuation, evacuationToJoin, isStale };
}

/** The roll call's RollCallEntries from the change feed, then those of the device's actions. */
export function listRollCallEntries({ id: rollCallId, people = [] }, feedEntries) {
  return [
    ...[...feedEntries.values()].filter((entry) => entry.rollCallId === rollCallId),
    ...people.map((person) => ({ ...person, personId: person.id, rollCallId })),
  ];
}

/** The check-ins and check-outs up to `endedAt` that the device knows, including unsent ones. */
function listPresenceEntries({ siteId, endedAt }, { visits, timeEntries }) {
  const isBeforeEnd = (time) => Boolean(time) && (!endedAt || time <= endedAt);
  const stays = visits.filter(({ checkInAt }) => isBeforeEnd(checkInAt));
  const insideIds = new Set(
    stays.filter(({ checkOutAt }) => !isBeforeEnd(checkOutAt)).map(({ visitor }) => visitor.id)
  );
  return [
    ...stays.map(({ visitor, checkInAt, checkOutAt }) => ({
      personId: visitor.id,
      checkedInAt: checkInAt,
      checkedOutAt: insideIds.has(visitor.id) ? null : checkOutAt,
    })),
    ...timeEntries
      .filter((entry) => entry.siteId === siteId && isBeforeEnd(entry.at))
      .map(({ userId, kind, at }) => ({
        personId: userId,
        [kind === 'in' ? 'checkedInAt' : 'checkedOutAt']: at,
      })),
  ];
}

/**
 * The device's equivalent of `GET /evacuations/:id`. `hasAllEntries` is false for an evacuation
 * that is older than the working set.
 *
 * @param {{feedEntries: Map, peopleOnSite: object[], visits: object[], timeEntries: object[]}} records
 */
export function buildEvacuationResult(evacuation, records) {
  const { rollCalls, endedAt } = evacuation;
  const entryLists = rollCalls.map((rollCall) =>
    listRollCallEntries(rollCall, records.feedEntries)
  );
  const peopleOnSite = endedAt ? [] : records.peopleOnSite;
  const entries = [
    ...peopleOnSite.map((person) => ({ ...person, personId: person.id })),
    ...entryLists.flat(),
  ];
  const personIds = new Set(entries.map(({ personId }) => personId));
  const presenceEntries = listPresenceEntries(evacuation, records).filter(({ personId }) =>
    personIds.has(personId)
  );
  const people = mergeEntries([...entries, ...presenceEntries]);
  return {
    ...evacuation,
    ...countRollCallPeople(people),
    people,
    isPending: rollCalls.some(({ isPending }) => isPending),
    hasAllEntries: rollCalls.every(
      ({ personCount = 0 }, index) => entryLists[index].length >= personCount
    ),
  };
}
