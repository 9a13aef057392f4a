import { countRollCallPeople } from '@gatebook/domain/rollCalls';
import { compareTimeEntries } from '@gatebook/domain/timeEntries';

import { addCollectionRoutes } from './collection.js';
import { requireSiteMember } from './errors.js';

function listVisitorsOnSite(tables, siteId) {
  return [...tables.visits.values()]
    .filter((visit) => visit.siteId === siteId && visit.status === 'on_site')
    .map(({ id, visitor, destination, checkInAt }) => ({
      id,
      personId: visitor.id,
      kind: 'visitor',
      fullName: visitor.fullName,
      destination,
      phone: visitor.phone ?? null,
      arrivedAt: checkInAt,
    }));
}

function listStaffOnShift(tables, siteId) {
  const entries = [...tables.timeEntries.values()].sort(compareTimeEntries);
  const latestEntries = new Map(entries.map((entry) => [entry.userId, entry]));
  return [...latestEntries.values()]
    .filter((entry) => entry.siteId === siteId && entry.kind === 'in')
    .map(({ id, userId, userName, at }) => ({
      id,
      personId: userId,
      kind: 'staff',
      fullName: userName,
      destination: null,
      phone: null,
      arrivedAt: at,
    }));
}

export function addRollCallRoutes(app, tables) {
  tables.rollCalls = new Map();

  app.get('/roster', ({ query: { siteId }, user }, response) => {
    requireSiteMember(user, siteId);
    const items = [...listVisitorsOnSite(tables, siteId), ...listStaffOnShift(tables, siteId)];
    response.json({ items, nextCursor: null });
  });

  const addAction = addCollectionRoutes(app, '/roll-calls', tables.rollCalls, {
    compareRecords: (first, second) => second.startedAt.localeCompare(first.startedAt),
    buildRecord: ({ body, user }) => ({
      startedAt: new Date().toISOString(),
      people: [],
      ...body,
      guardId: user.id,
      guardName: user.displayName,
    }),
  });
  addAction('people', (rollCall, { body }) => ({ people: [...rollCall.people, ...body.people] }));
  addAction('finish', (rollCall, { body }) => ({
    finishedAt: new Date().toISOString(),
    ...body,
    ...countRollCallPeople(rollCall.people),
  }));
}
