import { MAX_INCIDENT_PHOTO_COUNT } from './limits.js';
import { hasRole } from './roles.js';
import { createTextFields } from './textFields.js';
import { addMinutes, clampEndTime, getEpochMs, MAX_CLOCK_DIFFERENCE_MS } from './time.js';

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
export const INCIDENT_FLAG_LABELS = { added_after_closure: 'Added to after closing' };

export const INCIDENT_CATEGORIES = Object.keys(INCIDENT_CATEGORY_LABELS);
export const INCIDENT_SEVERITIES = Object.keys(INCIDENT_SEVERITY_LABELS);
export const INCIDENT_STATUSES = Object.keys(INCIDENT_STATUS_LABELS);
export const INCIDENT_FLAGS = Object.keys(INCIDENT_FLAG_LABELS);

export const PHOTO_LIMIT_MESSAGE = `An incident can have at most ${MAX_INCIDENT_PHOTO_COUNT} photos`;
export const LATE_OCCURRENCE_MESSAGE = 'Choose a time before the incident was reported';

export function formatReferenceNumber(referenceNumber) {
  return String(referenceNumber).padStart(4, '0');
}

/** Returns "Incident 0142", or "Incident" until the server has assigned `referenceNumber`. */
export function formatIncidentReference({ referenceNumber }) {
  return referenceNumber ? `Incident ${formatReferenceNumber(referenceNumber)}` : 'Incident';
}

/** The form has no seconds, so a time in the report's own minute is not earlier. */
export function hasEarlierOccurrence({ occurredAt, createdAt }) {
  return Boolean(occurredAt) && addMinutes(occurredAt, 1) <= new Date(createdAt);
}

export function isOccurrenceAfterReport(occurredAt, createdAt) {
  return getEpochMs(occurredAt) - getEpochMs(createdAt) > MAX_CLOCK_DIFFERENCE_MS;
}

/**
 * Only a supervisor deletes a protected incident, with a reason. `isProtected` is absent from one
 * that has not been sent.
 */
export function isIncidentProtected(incident) {
  return Boolean(incident.isProtected) || incident.severity === 'critical';
}

/** Returns `incident` with the `changes` that the user `userId` made. Protection is never removed. */
export function applyIncidentChanges(incident, changes, userId) {
  const isOnlyClosure = changes.status === 'closed' && !changes.closingNote;
  const isColleagueAddition = userId !== incident.reporterId && !isOnlyClosure;
  const isProtected =
    isIncidentProtected(incident) || isIncidentProtected(changes) || isColleagueAddition;
  return { ...incident, ...changes, isProtected };
}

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
  if (hasRole(user, 'supervisor')) return true;
  return canEditIncident(user, incident) && !isIncidentProtected(incident);
}

/** The photos of a protected incident are evidence, like the incident itself. */
export function canRemoveIncidentPhoto(user, incident) {
  return canEditIncident(user, incident) && canDeleteIncident(user, incident);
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

/** @param z The caller's zod module. */
export function createCommentShape(z) {
  return { text: createTextFields(z).requireText('Write the comment') };
}
