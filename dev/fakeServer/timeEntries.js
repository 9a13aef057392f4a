import { isSiteMember } from '@gatebook/domain/roles';
import {
  assessPosition,
  assessTiming,
  canReadTimeEntries,
  compareTimeEntries,
} from '@gatebook/domain/timeEntries';
import { randomUUID } from 'node:crypto';

import { addCollectionRoutes, isInDateRange } from './collection.js';
import { requireSiteMember, throwApiError } from './errors.js';

function listUserEntries(tables, userId) {
  return [...tables.timeEntries.values()]
    .filter((entry) => entry.userId === userId)
    .sort(compareTimeEntries);
}

function insertEntry(tables, fields) {
  const lastEntry = [...tables.timeEntries.values()].at(-1);
  const entry = {
    id: randomUUID(),
    sequenceNumber: (lastEntry?.sequenceNumber ?? 0) + 1,
    receivedAt: new Date().toISOString(),
    deviceAt: null,
    distanceM: null,
    flags: [],
    photoPath: null,
    ...fields,
  };
  tables.timeEntries.set(entry.id, entry);
  return entry;
}

function buildEntry(tables, { body, user }) {
  const receivedAt = new Date().toISOString();
  const deviceAt = body.at ?? receivedAt;
  const timing = assessTiming(deviceAt, receivedAt);
  const { distanceM, flags } = assessPosition(tables.sites.get(body.siteId), body);
  if (flags.length > 0 && !body.overrideReason?.trim()) {
    const message = 'Your location is not confirmed inside the site zone. Enter a reason.';
    throwApiError(400, 'override_reason_required', message, 'overrideReason');
  }
  const latestKind = listUserEntries(tables, user.id).at(-1)?.kind ?? 'out';
  if (body.kind === latestKind) {
    if (timing.flags.includes('delayed_sync')) timing.flags.push('out_of_sequence');
    else if (body.kind === 'in')
      throwApiError(409, 'already_clocked_in', 'You are already clocked in');
    else throwApiError(409, 'not_clocked_in', 'You are not clocked in');
  }
  return {
    ...body,
    userId: user.id,
    userName: user.displayName,
    at: timing.at,
    deviceAt,
    distanceM,
    outsideZone: flags.includes('outside_zone'),
    flags: [...flags, ...timing.flags],
  };
}

function buildCorrection({ body, user }) {
  return { at: body.at, correctedByName: user.displayName, correctionReason: body.reason };
}

export function addTimeEntryRoutes(app, tables) {
  tables.timeEntries = new Map();

  app.get('/time-entries/latest', ({ user }, response) =>
    response.json({ items: listUserEntries(tables, user.id).slice(-2).reverse(), nextCursor: null })
  );

  // Precedes the collection's create route, which would require `writeRole`.
  app.post('/time-entries', (request, response) => {
    requireSiteMember(request.user, request.body.siteId);
    response.sendRecord(201, insertEntry(tables, buildEntry(tables, request)));
  });

  addCollectionRoutes(app, '/time-entries', tables.timeEntries, {
    writeRole: 'supervisor',
    canRead: (entry, user) =>
      isSiteMember(user, entry.siteId) && canReadTimeEntries(user, entry.userId),
    matchesQuery: (entry, query) =>
      (!query.isFlagged || entry.flags.length > 0) &&
      isInDateRange(entry.at, query, tables.sites.get(entry.siteId)),
    compareRecords: (first, second) => compareTimeEntries(second, first),
    buildChanges: (_entry, request) => buildCorrection(request),
  });
}
