import { MAX_INCIDENT_PHOTO_COUNT } from './limits.js';
import { hasRole } from './roles.js';
import { createTextFields } from './textFields.js';
import { clampEndTime } from './time.js';

export const INCIDENT_CATEGORY_LABELS = {
  security: 'Security',
  safety: 'Safety',
  property: 'Property',
  other: 'Other',
};
export const INCIDENT_SEVERITY_LABELS = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};
export const INCIDENT_STATUS_LABELS = { open: 'Open', closed: 'Closed' };

export const INCIDENT_CATEGORIES = Object.keys(INCIDENT_CATEGORY_LABELS);
export const INCIDENT_SEVERITIES = Object.keys(INCIDENT_SEVERITY_LABELS);
export const INCIDENT_STATUSES = Object.keys(INCIDENT_STATUS_LABELS);

export const PHOTO_LIMIT_MESSAGE = `An incident can have at most ${MAX_INCIDENT_PHOTO_COUNT} photos`;

export function isReporterOrSupervisor(user, incident) {
  return incident.reporterId === user.id || hasRole(user, 'supervisor');
}

export function canEditIncident(user, incident) {
  return incident.status === 'open' && isReporterOrSupervisor(user, incident);
}

export function canCloseIncident(user, incident) {
  return incident.status === 'open' && hasRole(user, 'supervisor');
}

export function canDeleteIncident(user, incident) {
  return hasRole(user, 'supervisor') || canEditIncident(user, incident);
}

/** Returns the fields that closing an incident sets. */
export function buildIncidentClosure(incident, closedBy, requestedClosedAt) {
  const closedAt = clampEndTime(incident.createdAt, requestedClosedAt);
  return { status: 'closed', closedBy, closedAt };
}

/**
 * Returns the zod shape of an incident, for the app's form and the server's requests.
 *
 * @param z The caller's zod module.
 */
export function createIncidentShape(z) {
  const text = createTextFields(z);
  return {
    category: z.enum(INCIDENT_CATEGORIES, 'Choose a category'),
    severity: z.enum(INCIDENT_SEVERITIES, 'Choose a severity'),
    locationText: text.optionalLine,
    description: text.requireText('Describe what happened'),
  };
}
