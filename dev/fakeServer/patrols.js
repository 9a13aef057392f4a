import {
  applyEnd,
  applyScan,
  buildPatrolSession,
  canReadPatrolSession,
  endOlderSession,
  findCheckpointByHash,
  findScan,
  isAfterPatrolEnd,
  NOT_ON_ROUTE_MESSAGE,
} from '@gatebook/domain/patrols';
import { hasRole, isSiteMember } from '@gatebook/domain/roles';
import { createHash, randomUUID } from 'node:crypto';

import { addCollectionRoutes, isInDateRange } from './collection.js';
import { requireRole, throwApiError, throwNotFoundError } from './errors.js';

function hashQrValue(qrValue) {
  return createHash('sha256').update(qrValue).digest('hex');
}

function addRouteVersion(tables, route) {
  const checkpoints = route.checkpointIds.map((id) => {
    const { name, qrHash } = tables.checkpoints.get(id);
    return { id, name, qrHash };
  });
  const version = { ...route, checkpoints, versionId: randomUUID() };
  tables.patrolRouteVersions.set(version.versionId, version);
  return { ...version };
}

function findRoutesWithCheckpoint(tables, { id }) {
  return [...tables.patrolRoutes.values()].filter((route) => route.checkpointIds.includes(id));
}

function updateCheckpoint(tables, checkpoint, changes) {
  Object.assign(checkpoint, changes);
  checkpoint.qrValue ||= randomUUID();
  checkpoint.qrHash = hashQrValue(checkpoint.qrValue);
  for (const route of findRoutesWithCheckpoint(tables, checkpoint)) {
    Object.assign(route, addRouteVersion(tables, route));
  }
  return checkpoint;
}

function addSettingRoutes(app, tables) {
  addCollectionRoutes(app, '/checkpoints', tables.checkpoints, {
    writeRole: 'supervisor',
    buildRecord: ({ body }) => updateCheckpoint(tables, {}, body),
    buildChanges: (checkpoint, { body }) => updateCheckpoint(tables, checkpoint, body),
    presentRecord: (checkpoint, user) =>
      hasRole(user, 'supervisor') ? checkpoint : { ...checkpoint, qrValue: undefined },
    checkDelete(checkpoint) {
      const [route] = findRoutesWithCheckpoint(tables, checkpoint);
      if (!route) return;
      throwApiError(
        409,
        'checkpoint_on_route',
        `Remove this checkpoint from "${route.name}" first`
      );
    },
  });

  addCollectionRoutes(app, '/routes', tables.patrolRoutes, {
    writeRole: 'supervisor',
    buildRecord: ({ body }) => addRouteVersion(tables, body),
    buildChanges: (route, { body }) => addRouteVersion(tables, { ...route, ...body }),
  });
}

function startSession(tables, { body, user }) {
  const { id, routeId, routeVersionId, startedAt = new Date().toISOString() } = body;
  const route = tables.patrolRouteVersions.get(routeVersionId) ?? tables.patrolRoutes.get(routeId);
  if (!route) throwNotFoundError();
  const guard = { guardId: user.id, guardName: user.displayName };
  const session = buildPatrolSession(route, { id, ...guard, startedAt });

  const openSession = [...tables.patrolSessions.values()].find(
    ({ guardId, endedAt }) => guardId === user.id && !endedAt
  );
  if (!openSession) return session;
  const [storedSession, newSession] = endOlderSession(openSession, session);
  Object.assign(openSession, storedSession);
  return newSession;
}

function scanCheckpoint(tables, session, { body }) {
  const { qrValue, scannedAt = new Date().toISOString(), isUnverified } = body;
  const checkpoint = findCheckpointByHash(
    session,
    hashQrValue(qrValue),
    tables.checkpoints.values()
  );
  if (!checkpoint && isUnverified) return session;
  if (!checkpoint) throwApiError(400, 'checkpoint_not_on_route', NOT_ON_ROUTE_MESSAGE, 'qrValue');
  if (!findScan(session, checkpoint.id) && isAfterPatrolEnd(session, scannedAt)) {
    throwApiError(409, 'patrol_ended', 'This patrol had already ended');
  }
  return applyScan(session, { checkpointId: checkpoint.id, scannedAt });
}

function addSessionRoutes(app, tables) {
  const addAction = addCollectionRoutes(app, '/patrol-sessions', tables.patrolSessions, {
    canRead: (session, user) =>
      isSiteMember(user, session.siteId) && canReadPatrolSession(user, session),
    matchesQuery: (session, query) =>
      (!query.status || session.status === query.status) &&
      isInDateRange(session.startedAt, query, tables.sites.get(session.siteId)),
    compareRecords: (first, second) => second.startedAt.localeCompare(first.startedAt),
    buildRecord: (request) => startSession(tables, request),
    checkDelete: (_session, { user }) => requireRole(user, 'supervisor'),
  });
  addAction('scans', (session, request) => scanCheckpoint(tables, session, request));
  addAction('end', (session, { body: { endedAt = new Date().toISOString() } = {}, user }) =>
    applyEnd(session, { endedAt, endedBy: user.id, endedByName: user.displayName })
  );
}

export function addPatrolRoutes(app, tables) {
  Object.assign(tables, {
    checkpoints: new Map(),
    patrolRoutes: new Map(),
    patrolRouteVersions: new Map(),
    patrolSessions: new Map(),
  });
  addSettingRoutes(app, tables);
  addSessionRoutes(app, tables);
}
