import {
  buildVisitorSearchTerms,
  buildVisitorSearchText,
  matchesVisitorSearch,
} from '@gatebook/domain/visitorSearch';

import { addCollectionRoutes } from './collection.js';
import { throwApiError } from './errors.js';

function findLatestRecord(records, fieldName) {
  return records
    .filter((record) => record[fieldName])
    .sort((first, second) => second[fieldName].localeCompare(first[fieldName]))[0];
}

export function addVisitorRoutes(app, tables) {
  const listVisits = (visitor) =>
    [...tables.visits.values()].filter((visit) => visit.visitorId === visitor.id);
  const getLastUsedAt = (visitor) =>
    findLatestRecord([visitor, ...listVisits(visitor)], 'createdAt').createdAt;
  const buildProfile = (visitor) => ({
    ...visitor,
    lastUsedAt: getLastUsedAt(visitor),
    lastVisit: findLatestRecord(listVisits(visitor), 'checkInAt') ?? null,
  });

  addCollectionRoutes(app, '/visitors', tables.visitors, {
    matchesQuery: (visitor, { q }) =>
      !q || matchesVisitorSearch(buildVisitorSearchText(visitor), buildVisitorSearchTerms(q)),
    compareRecords: (first, second) =>
      getLastUsedAt(second).localeCompare(getLastUsedAt(first)) ||
      second.id.localeCompare(first.id),
    buildRecord: ({ body }) => ({ ...body, createdAt: new Date().toISOString() }),
    checkDelete(visitor) {
      if (listVisits(visitor).length > 0)
        throwApiError(409, 'visitor_has_visits', "Delete this visitor's visits first");
    },
    presentRecord: buildProfile,
  });
}
