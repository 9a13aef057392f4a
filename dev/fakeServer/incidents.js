import {
  buildIncidentClosure,
  canDeleteIncident,
  createIncidentShape,
  isReporterOrSupervisor,
} from '@gatebook/domain/incidents';
import { z } from 'zod';

import { addCollectionRoutes } from './collection.js';
import { parseBody, requireRole, throwApiError } from './errors.js';

const incidentSchema = z.looseObject(createIncidentShape(z));

export function throwIncidentClosedError() {
  throwApiError(409, 'incident_closed', 'This incident is closed and can no longer be changed');
}

export function requireReporterOrSupervisor(user, incident) {
  if (!isReporterOrSupervisor(user, incident)) requireRole(user, 'supervisor');
}

export function requireEditableIncident(user, incident) {
  requireReporterOrSupervisor(user, incident);
  if (incident.status === 'closed') throwIncidentClosedError();
}

function buildChanges(incident, { body, user }) {
  const changes = parseBody(incidentSchema.partial(), body);
  requireEditableIncident(user, incident);
  if (changes.status !== 'closed') return changes;
  requireRole(user, 'supervisor');
  return {
    ...buildIncidentClosure(incident, user.id, changes.closedAt ?? new Date().toISOString()),
    closedByName: user.displayName,
  };
}

export function addIncidentRoutes(app, tables) {
  tables.incidents = new Map();

  addCollectionRoutes(app, '/incidents', tables.incidents, {
    matchesQuery: (incident, { status, severity }) =>
      (!status || incident.status === status) && (!severity || incident.severity === severity),
    compareRecords: (first, second) =>
      second.createdAt.localeCompare(first.createdAt) || second.id.localeCompare(first.id),
    buildRecord: ({ body, user }) => ({
      createdAt: new Date().toISOString(),
      ...parseBody(incidentSchema, body),
      reporterId: user.id,
      reporterName: user.displayName,
      status: 'open',
      photoPaths: [],
    }),
    buildChanges,
    checkDelete(incident, { user }) {
      if (!canDeleteIncident(user, incident)) requireRole(user, 'supervisor');
    },
  });
}
