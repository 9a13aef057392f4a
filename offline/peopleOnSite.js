import { getActionType } from './actionTypes';
import { selectRecords } from '../caching/cacheStore';
import { rosterCollection } from '../caching/rollCallQueries';
import { latestTimeEntryCollection } from '../caching/timeEntryQueries';
import { visitCollection } from '../caching/visitQueries';
import { selectLastUpdatedAt } from '../caching/workingSet';

function buildPerson({ personId, kind, fullName, destination = null, phone = null }) {
  return { id: personId, kind, fullName, destination, phone };
}

/** Unlike applyPendingActions, it includes rejected actions: the visitor did enter or leave. */
function applyVisitActions(cachedVisits, actions, lastUpdatedAt) {
  const visits = new Map(cachedVisits);
  for (const action of actions) {
    const { collection, applyAction } = getActionType(action.type);
    const isKnownToServer =
      action.lastError?.code === 'already_on_site' && action.createdAt < lastUpdatedAt;
    if (collection !== visitCollection || isKnownToServer) continue;

    // A rejected arrival is built from the action alone, since its cached booking may be cancelled.
    const rejectedArrival =
      action.status === 'rejected' ? applyAction(undefined, action) : undefined;
    const visit = rejectedArrival ?? applyAction(visits.get(action.recordId), action);
    if (visit) visits.set(action.recordId, visit);
  }
  return visits;
}

function listVisitors(roster, visits) {
  const rosterEntries = roster.filter(
    ({ id, kind }) => kind === 'visitor' && visits.get(id)?.status !== 'completed'
  );
  const visitEntries = [...visits.values()]
    .filter((visit) => visit.status === 'on_site')
    .map(({ visitor, destination }) => ({
      ...visitor,
      personId: visitor.id,
      kind: 'visitor',
      destination,
    }));
  return [...rosterEntries, ...visitEntries].map(buildPerson);
}

/** @param {{userId, userName, siteId, kind, at}[]} timeEntries Each user's latest one decides. */
function listStaff(timeEntries, siteId) {
  const latestEntries = new Map();
  for (const entry of timeEntries) {
    const latestEntry = latestEntries.get(entry.userId);
    if (!latestEntry || entry.at >= latestEntry.at) latestEntries.set(entry.userId, entry);
  }
  return [...latestEntries.values()]
    .filter((entry) => entry.kind === 'in' && entry.siteId === siteId)
    .map(({ userId, userName }) =>
      buildPerson({ personId: userId, kind: 'staff', fullName: userName })
    );
}

/**
 * Everyone who is inside as far as this device knows: the server's last roster, writes acknowledged
 * since, and the unsent actions of all the device's users. A visitor with two visits is listed once.
 */
export function listPeopleOnSite(cacheState, actions, { user, siteId }) {
  const listCachedRecords = (collection) => [
    ...selectRecords(cacheState, siteId, collection).values(),
  ];
  const roster = listCachedRecords(rosterCollection);
  const visits = applyVisitActions(
    selectRecords(cacheState, siteId, visitCollection),
    actions.filter((action) => action.siteId === siteId),
    selectLastUpdatedAt(cacheState, siteId)
  );
  const timeEntries = [
    ...roster
      .filter((entry) => entry.kind === 'staff')
      .map(({ personId, fullName, arrivedAt }) => ({
        userId: personId,
        userName: fullName,
        siteId,
        kind: 'in',
        at: arrivedAt,
      })),
    ...listCachedRecords(latestTimeEntryCollection).map((entry) => ({
      ...entry,
      userName: user.displayName,
    })),
    ...actions
      .filter((action) => action.type === 'timeEntry.create')
      .map((action) => ({ ...action, ...action.payload.body })),
  ];

  const people = [...listVisitors(roster, visits), ...listStaff(timeEntries, siteId)];
  return [...new Map(people.map((person) => [person.id, person])).values()];
}
