import {
  applyIncidentChanges,
  buildIncidentClosure,
  canCloseIncident,
  canDeleteIncident,
  canEditIncident,
  isIncidentProtected,
  isOccurrenceAfterReport,
  isReporterOrSupervisor,
} from '@gatebook/domain/incidents';
import { assessDeviceTime } from '@gatebook/domain/time';

import { raiseAlert, resolveAlertByCause } from '../alerts/service.js';
import { checkDeletion, checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { lockReviewedRecord } from '../review/queries.js';
import { flagRecord, unflagRecord } from '../review/service.js';
import { resolveDateRange } from '../sites/dateRange.js';
import * as queries from './queries.js';

const recordType = 'incident';

const EVENTS_BY_STATUS = {
  open: 'this incident is still open',
  closed: 'this incident has been closed',
};

function getAlertCause(incident) {
  return { type: 'critical_incident', causeId: incident.id };
}

function raiseIncidentAlert(db, user, incident, raisedAt) {
  return raiseAlert(db, user, { ...getAlertCause(incident), siteId: incident.siteId, raisedAt });
}

function checkOccurrenceTime(occurredAt, createdAt) {
  if (occurredAt && isOccurrenceAfterReport(occurredAt, createdAt)) {
    throw new ApiError('occurrence_after_report');
  }
}

/** Locks an incident, open or closed, for its reporter or a supervisor. */
export async function lockIncidentForWrite(db, user, id) {
  const incident = requireSiteRecord(user, await queries.lockIncident(db, id));
  if (isReporterOrSupervisor(user, incident)) return incident;
  throw new ApiError('role_not_allowed', {
    message: 'Only the reporter or a supervisor can change this incident',
  });
}

export async function lockIncidentForEdit(db, user, id) {
  const incident = await lockIncidentForWrite(db, user, id);
  if (!canEditIncident(user, incident)) throw new ApiError('incident_closed');
  return incident;
}

export async function saveIncidentChanges(db, user, { action, incident, changes }) {
  await queries.updateIncidentRow(db, applyIncidentChanges(incident, changes, user.id));
  await recordAudit(db, user, { recordType, action, oldValues: incident, newValues: changes });
}

/** Puts an incident on the review list, also when an earlier addition has been reviewed. */
export async function flagLateAddition(db, user, id) {
  const flag = 'added_after_closure';
  const { reviewedCauses } = await lockReviewedRecord(db, recordType, id);
  if (reviewedCauses.includes(flag)) await unflagRecord(db, user, recordType, id, [flag]);
  await flagRecord(db, user, recordType, id, { flags: [flag] });
}

export async function getIncident(db, user, id) {
  return requireSiteRecord(user, await queries.findIncident(db, id));
}

export async function listIncidents(db, query) {
  const filter = { ...query, ...(await resolveDateRange(db, query)) };
  const rows = await queries.selectIncidents(db, filter);
  return buildPage(rows, query.limit, ({ createdAt, id }) => ({ timestamp: createdAt, id }));
}

export async function createIncident(db, user, id, fields) {
  const creationTime = assessDeviceTime(fields.createdAt);
  const createdAt = creationTime.at;
  // Both times come from the device's clock, which can be ahead of `createdAt`.
  checkOccurrenceTime(fields.occurredAt, fields.createdAt ?? createdAt);
  const occurredAt = fields.occurredAt < createdAt ? fields.occurredAt : createdAt;
  const incident = { ...fields, id, reporterId: user.id, createdAt, occurredAt };
  const isProtected = isIncidentProtected(incident);
  const referenceNumber = await queries.insertIncident(db, { ...incident, isProtected });
  const newValues = { ...incident, referenceNumber };
  await recordAudit(db, user, { recordType, action: 'create', newValues });
  await flagRecord(db, user, recordType, id, creationTime);
  if (fields.severity === 'critical') await raiseIncidentAlert(db, user, incident, creationTime.at);
}

export async function updateIncident(db, user, id, { status, closedAt, ...edit }) {
  const incident = await lockIncidentForEdit(db, user, id);
  const fields = await checkEdit(db, incident, edit);
  checkOccurrenceTime(fields.occurredAt, incident.createdAt);
  if (fields.occurredAt > incident.createdAt) fields.occurredAt = incident.createdAt;
  if (status !== 'closed') {
    await saveIncidentChanges(db, user, { action: 'update', incident, changes: fields });
    if (fields.severity === 'critical' && incident.severity !== 'critical') {
      await raiseIncidentAlert(db, user, incident, new Date());
    }
    return;
  }
  if (!canCloseIncident(user, incident)) {
    throw new ApiError('role_not_allowed', { message: 'Only a supervisor can close an incident' });
  }
  const closingTime = assessDeviceTime(closedAt);
  const changes = { ...fields, ...buildIncidentClosure(incident, user.id, closingTime.at) };
  await saveIncidentChanges(db, user, { action: 'close', incident, changes });
  await flagRecord(db, user, recordType, id, closingTime);
  await resolveAlertByCause(db, user, getAlertCause(incident));
}

export async function deleteIncident(db, user, id, query) {
  // Each comment has its own audit row.
  const { comments, ...incident } = await lockIncidentForWrite(db, user, id);
  await checkDeletion(db, incident, query, EVENTS_BY_STATUS);
  if (!canDeleteIncident(user, incident)) {
    throw new ApiError('role_not_allowed', {
      message:
        incident.status === 'closed'
          ? 'Only a supervisor can delete a closed incident'
          : 'Only a supervisor can delete an incident that has been critical or that someone else has added to',
    });
  }
  const { reason } = query;
  if (isIncidentProtected(incident) && !reason) throw new ApiError('deletion_reason_required');
  await queries.deleteIncidentRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: incident, reason });
}
