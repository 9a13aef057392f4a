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

function listVisits(tables, visitor) {
  return [...tables.visits.values()].filter((visit) => visit.visitorId === visitor.id);
}

export function buildVisitorProfile(tables, visitor) {
  const visits = listVisits(tables, visitor);
  return {
    ...visitor,
    lastUsedAt: findLatestRecord([visitor, ...visits], 'createdAt').createdAt,
    lastVisit: findLatestRecord(visits, 'checkInAt') ?? null,
  };
}

export function addVisitorRoutes(app, tables) {
  const buildProfile = (visitor) => buildVisitorProfile(tables, visitor);
  const getLastUsedAt = (visitor) => buildProfile(visitor).lastUsedAt;

  addCollectionRoutes(app, '/visitors', tables.visitors, {
    matchesQuery: (visitor, { q }) =>
      !q || matchesVisitorSearch(buildVisitorSearchText(visitor), buildVisitorSearchTerms(q)),
    compareRecords: (first, second) =>
      getLastUsedAt(second).localeCompare(getLastUsedAt(first)) ||
      second.id.localeCompare(first.id),
    buildRecord: ({ body }) => ({ ...body, createdAt: new Date().toISOString() }),
    checkDelete(visitor) {
      if (listVisits(tables, visitor).length > 0)
        throwApiError(409, 'visitor_has_visits', "Delete this visitor's visits first");
    },
    presentRecord: buildProfile,
  });
}
