import {
  applyEnd,
  applyScan,
  applyScanRemoval,
  buildPatrolSession,
  canReadPatrolSession,
  endOlderSession,
  findCheckpointByHash,
  findScan,
  getCompletionStatus,
  getPatrolOutcome,
  isAfterPatrolEnd,
  isDuringPatrol,
  isPatrolTooFast,
  isRepeatedScan,
} from '@gatebook/domain/patrols';
import { hasRole } from '@gatebook/domain/roles';
import { assessDeviceTime } from '@gatebook/domain/time';

import { checkDeletion } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges, logUserChange } from '../changeLog/writeTransaction.js';
import { hashQrValue } from '../checkpoints/qrValues.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { reasonSchema } from '../http/schemas.js';
import { parseInput } from '../http/validation.js';
import { resolveOverdueAlerts } from '../overduePatrols/overdueAlert.js';
import { resolveRouteVersion } from '../patrolRoutes/service.js';
import { flagRecord } from '../review/service.js';
import { resolveDateRange } from '../sites/dateRange.js';
import * as queries from './queries.js';

const recordType = 'patrol_session';

const EVENTS_BY_STATUS = {
  in_progress: 'this patrol is still in progress',
  completed_on_time: 'this patrol has been completed on time',
  completed_late: 'this patrol has been completed late',
  incomplete: 'this patrol has ended incomplete',
};

/** Another guard's session gets the same 404 as a missing one. */
function requireReadableSession(user, session) {
  if (canReadPatrolSession(user, requireSiteRecord(user, session))) return session;
  throw new ApiError('not_found');
}

async function lockReadableSession(db, user, id) {
  return requireReadableSession(user, await queries.lockPatrolSession(db, id));
}

function requireRouteCheckpoint(session, checkpointId) {
  const checkpoint = session.checkpoints.find(({ id }) => id === checkpointId);
  if (!checkpoint) throw new ApiError('checkpoint_not_on_route', { field: 'checkpointId' });
  return checkpoint;
}

/**
 * Returns `{checkpoint, replacedAt}` when `qrValue` is in the session's route version, or is a later
 * value of one of its checkpoints. Otherwise returns null.
 */
async function findScannedLabel(db, session, qrValue) {
  const qrHash = hashQrValue(qrValue);
  const versions = await queries.selectCheckpointVersions(db, session);
  const checkpoint = findCheckpointByHash(session, qrHash, versions);
  const hashes = versions.map((version) => version.qrHash);
  const index = hashes.lastIndexOf(qrHash);
  if (!checkpoint || index < hashes.indexOf(checkpoint.qrHash)) return null;
  return { checkpoint, replacedAt: versions[index]?.replacedAt };
}

/** Omits the checkpoints, which the immutable route version keeps. */
function getSessionAuditValues({ checkpoints, ...session }) {
  return session;
}

function getScanAuditValues(session, checkpoint) {
  const { id, siteId, routeName, status } = session;
  const { scannedAt } = findScan(session, checkpoint.id);
  return { id, siteId, routeName, checkpointName: checkpoint.name, scannedAt, status };
}

async function recordSessionAudit(db, user, session, change) {
  await recordAudit(db, user, { recordType, ...change });
  logUserChange(db, session.guardId);
}

/** The feed has only a summary of the session, which most scans do not change. */
function logSummaryChange(db, { id, siteId }) {
  logRecordChanges(db, siteId, 'patrol-sessions', [id]);
}

async function saveOutcome(db, session, changedSession) {
  if (getPatrolOutcome(changedSession) === getPatrolOutcome(session)) return;
  await queries.updatePatrolSessionRow(db, changedSession);
  logSummaryChange(db, session);
  await resolveOverdueAlerts(db, [session]);
}

/** After `clock_skew`, the scans have their times of receipt, so their intervals are unknown. */
async function flagIfTooFast(db, user, session) {
  if (session.flags.includes('clock_skew') || !isPatrolTooFast(session)) return;
  await flagRecord(db, user, recordType, session.id, { flags: ['too_fast'] });
}

async function saveEnd(db, user, session, endedSession, reason) {
  if (endedSession === session) return;
  const { endedAt, status } = endedSession;
  await queries.updatePatrolSessionRow(db, endedSession);
  await recordSessionAudit(db, user, session, {
    action: 'end',
    oldValues: session,
    newValues: { endedAt, status },
    reason,
  });
  logSummaryChange(db, session);
  await flagIfTooFast(db, user, endedSession);
}

/** Returns the session with the scan. */
async function saveScan(db, user, session, { checkpoint, scannedAt, addedBy, reason }) {
  const scannedSession = applyScan(session, { checkpointId: checkpoint.id, scannedAt, addedBy });
  if (scannedSession === session) return session;
  await queries.upsertScan(db, session.id, findScan(scannedSession, checkpoint.id));
  await recordSessionAudit(db, user, session, {
    action: addedBy ? 'add_scan' : 'scan',
    newValues: getScanAuditValues(scannedSession, checkpoint),
    reason,
  });
  await saveOutcome(db, session, scannedSession);
  return scannedSession;
}

export async function getPatrolSession(db, user, id) {
  return requireReadableSession(user, await queries.findPatrolSession(db, id));
}

export async function listPatrolSessions(db, user, query) {
  const guardId = hasRole(user, 'supervisor') ? null : user.id;
  const filter = { ...query, ...(await resolveDateRange(db, query)), guardId };
  const rows = await queries.selectPatrolSessions(db, filter);
  return buildPage(rows, query.limit, ({ startedAt, id }) => ({ timestamp: startedAt, id }));
}

export async function startPatrol(db, user, id, { routeId, routeVersionId, startedAt }) {
  const startTime = assessDeviceTime(startedAt);
  const route = await resolveRouteVersion(db, user, routeId, routeVersionId);
  const guard = { guardId: user.id, guardName: user.displayName };
  let session = buildPatrolSession(route, { id, ...guard, startedAt: startTime.at });

  const openSession = await queries.lockOpenPatrolSession(db, user.id);
  if (openSession) {
    const [storedSession, newSession] = endOlderSession(openSession, session);
    await saveEnd(db, user, openSession, storedSession, 'Another patrol was started');
    session = newSession;
  }
  await queries.insertPatrolSession(db, session);
  await recordSessionAudit(db, user, session, {
    action: 'start',
    newValues: getSessionAuditValues(session),
  });
  await flagRecord(db, user, recordType, id, startTime);
  logSummaryChange(db, session);
  await resolveOverdueAlerts(db, openSession ? [openSession, session] : [session]);
}

export async function scanCheckpoint(db, user, id, fields) {
  const { qrValue, scannedAt, isDelayed, isUnverified } = fields;
  const session = await lockReadableSession(db, user, id);
  if (session.guardId !== user.id) {
    throw new ApiError('role_not_allowed', { message: 'Only the guard on this patrol can scan' });
  }
  const label = await findScannedLabel(db, session, qrValue);
  if (!label && isUnverified) return;
  if (!label) throw new ApiError('checkpoint_not_on_route');

  const { checkpoint, replacedAt } = label;
  const scanTime = assessDeviceTime(scannedAt);
  if (isRepeatedScan(session, { checkpointId: checkpoint.id, scannedAt: scanTime.at })) return;
  if (isAfterPatrolEnd(session, scanTime.at)) {
    if (!isDelayed) throw new ApiError('patrol_ended');
    await flagRecord(db, user, recordType, id, { flags: ['scan_after_end'] });
  }
  const scannedSession = await saveScan(db, user, session, { checkpoint, scannedAt: scanTime.at });
  await flagRecord(db, user, recordType, id, scanTime);
  if (replacedAt && replacedAt < session.startedAt) {
    await flagRecord(db, user, recordType, id, { flags: ['replaced_label'] });
  }
  if (getCompletionStatus(scannedSession)) await flagIfTooFast(db, user, scannedSession);
}

export async function endPatrol(db, user, id, { endedAt, reason }) {
  const session = await lockReadableSession(db, user, id);
  if (session.guardId !== user.id && !session.endedAt) parseInput(reasonSchema, { reason });
  const endTime = assessDeviceTime(endedAt);
  const endedSession = applyEnd(session, { endedAt: endTime.at, endedBy: user.id });
  if (endedSession === session) return;
  await saveEnd(db, user, session, endedSession, reason);
  await flagRecord(db, user, recordType, id, endTime);
  await resolveOverdueAlerts(db, [session]);
}

export async function addScan(db, user, id, { checkpointId, scannedAt, reason }) {
  const session = await lockReadableSession(db, user, id);
  const checkpoint = requireRouteCheckpoint(session, checkpointId);
  if (findScan(session, checkpointId)) throw new ApiError('checkpoint_scanned');
  if (!isDuringPatrol(session, scannedAt, new Date())) throw new ApiError('scan_outside_patrol');
  await saveScan(db, user, session, { checkpoint, scannedAt, addedBy: user.id, reason });
}

export async function removeScan(db, user, id, { checkpointId, reason }) {
  const session = await lockReadableSession(db, user, id);
  const checkpoint = requireRouteCheckpoint(session, checkpointId);
  if (!findScan(session, checkpointId)) throw new ApiError('checkpoint_not_scanned');
  await queries.deleteScanRow(db, id, checkpointId);
  await saveOutcome(db, session, applyScanRemoval(session, checkpointId));
  const oldValues = getScanAuditValues(session, checkpoint);
  await recordSessionAudit(db, user, session, { action: 'remove_scan', oldValues, reason });
}

export async function deletePatrolSession(db, user, id, { reason, ...query }) {
  const session = await lockReadableSession(db, user, id);
  await checkDeletion(db, session, query, EVENTS_BY_STATUS);
  const oldValues = getSessionAuditValues(session);
  await queries.deletePatrolSessionRow(db, id);
  await recordSessionAudit(db, user, session, { action: 'delete', oldValues, reason });
  logSummaryChange(db, session);
  await resolveOverdueAlerts(db, [session]);
}
