import { isAcknowledgementOutdated, listReadableAlertTypes } from '@gatebook/domain/alerts';
import { hasRole } from '@gatebook/domain/roles';
import { assessDeviceTime, clampEndTime } from '@gatebook/domain/time';
import { randomUUID } from 'node:crypto';

import { recordAudit } from '../audit/recordAudit.js';
import { logUserChange } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { enqueueAlertEvent } from './alertEvents.js';
import * as queries from './queries.js';

const recordType = 'alert';

function canReadAlert(user, alert) {
  return listReadableAlertTypes(user).includes(alert.type);
}

function requireReadableAlert(user, alert) {
  requireSiteRecord(user, alert);
  if (!canReadAlert(user, alert)) throw new ApiError('not_found');
  return alert;
}

async function lockReadableAlert(db, user, id) {
  return requireReadableAlert(user, await queries.lockAlert(db, id));
}

async function lockOwnSos(db, user, id) {
  const alert = await lockReadableAlert(db, user, id);
  if (alert.type !== 'sos' || alert.raisedBy !== user.id) throw new ApiError('sos_not_own');
  return alert;
}

/** Alerts are not in the site's feed, which holds only what every guard may read. */
async function logRecipientChanges(db, alert) {
  for (const member of await queries.selectSiteMembers(db, alert.siteId)) {
    if (canReadAlert(member, alert)) logUserChange(db, member.id);
  }
}

async function saveAlertChanges(db, actor, { action, alert, changes }) {
  await queries.updateAlertRow(db, { ...alert, ...changes });
  await recordAudit(db, actor, { recordType, action, oldValues: alert, newValues: changes });
  await logRecipientChanges(db, alert);
}

/** Nobody can respond to an alert before the server has it, whatever their device's clock says. */
function getResponseTime(alert, deviceAt) {
  return clampEndTime(alert.receivedAt, assessDeviceTime(deviceAt).at);
}

async function saveResolution(db, actor, alert, deviceAt) {
  if (alert.resolvedAt) return;
  const changes = { resolvedAt: getResponseTime(alert, deviceAt), resolvedBy: actor.id };
  await saveAlertChanges(db, actor, { action: 'resolve', alert, changes });
  await enqueueAlertEvent(db, alert, 'resolved');
}

export async function getAlert(db, user, id) {
  return requireReadableAlert(user, await queries.findAlert(db, id));
}

export async function listAlerts(db, user, query) {
  const rows = await queries.selectAlerts(db, {
    ...query,
    siteIds: query.siteId ? [query.siteId] : user.siteIds,
    types: listReadableAlertTypes(user),
  });
  return buildPage(rows, query.limit, ({ raisedAt, id }) => ({ timestamp: raisedAt, id }));
}

/**
 * Does nothing when `causeId` already has an alert of `type`, whether open or resolved.
 *
 * @param actor The user whose write caused the alert, or `SYSTEM_ACTOR`.
 * @param {{siteId: string, type: string, causeId?: string, raisedAt?: Date}} fields `type` is a key
 *   of `ALERT_TYPES`.
 */
export async function raiseAlert(db, actor, { raisedAt = new Date(), ...fields }) {
  const alert = { id: randomUUID(), ...fields, raisedAt, raisedBy: actor.id };
  const isInserted = await queries.insertAlert(db, alert);
  if (!isInserted) return;
  await recordAudit(db, actor, { recordType, action: 'raise', newValues: alert });
  await logRecipientChanges(db, alert);
  await enqueueAlertEvent(db, alert, 'raised');
}

/**
 * Does nothing when the cause has no open alert. The caller checks the role of `actor`.
 *
 * @param {{type: string, causeId: string}} cause
 */
export async function resolveAlertByCause(db, actor, cause) {
  const alert = await queries.lockAlertByCause(db, cause);
  if (alert) await saveResolution(db, actor, alert);
}

/** The caller checks the role of `actor`. */
export async function resolveAlertById(db, actor, id) {
  await saveResolution(db, actor, await queries.lockAlert(db, id));
}

/** Clears the acknowledgements of an open alert that has a further cause. */
export async function renewAlert(db, actor, id) {
  const alert = await queries.lockAlert(db, id);
  await queries.deleteAcknowledgements(db, id);
  const renewalCount = alert.renewalCount + 1;
  const changes = { renewalCount, acknowledgedAt: null, acknowledgedBy: null };
  await saveAlertChanges(db, actor, { action: 'renew', alert, changes });
}

export async function raiseSos(db, user, id, fields) {
  const { at: raisedAt, deviceAt, flags } = assessDeviceTime(fields.raisedAt);
  // The audit row keeps a device time that was replaced.
  await raiseAlert(db, user, { ...fields, id, raisedAt, ...(flags.length > 0 && { deviceAt }) });
}

export async function addSosLocation(db, user, id, { position, lastScan }) {
  const alert = await lockOwnSos(db, user, id);
  const changes = { ...position };
  // The checkpoint may have been deleted while the device was offline.
  if (lastScan && (await queries.lockSiteCheckpoint(db, alert.siteId, lastScan.checkpointId))) {
    changes.checkpointId = lastScan.checkpointId;
    changes.checkpointScannedAt = assessDeviceTime(lastScan.scannedAt).at;
  }
  if (Object.keys(changes).length === 0) return;
  await saveAlertChanges(db, user, { action: 'add_location', alert, changes });
}

export async function reportSafe(db, user, id, { safeAt }) {
  const alert = await lockOwnSos(db, user, id);
  if (alert.safeAt) return;
  const changes = { safeAt: clampEndTime(alert.raisedAt, assessDeviceTime(safeAt).at) };
  await saveAlertChanges(db, user, { action: 'report_safe', alert, changes });
}

/** Records that the user has seen the alert. The first supervisor acknowledges it for everyone. */
export async function acknowledgeAlert(db, user, id, fields) {
  const alert = await lockReadableAlert(db, user, id);
  if (isAcknowledgementOutdated(alert, fields)) return;
  const acknowledgedAt = getResponseTime(alert, fields.acknowledgedAt);
  const isInserted = await queries.insertAcknowledgement(db, id, user.id, acknowledgedAt);
  const isFirstSupervisor = hasRole(user, 'supervisor') && !alert.acknowledgedAt;
  if (!isInserted && !isFirstSupervisor) return;
  const changes = isFirstSupervisor ? { acknowledgedAt, acknowledgedBy: user.id } : {};
  await saveAlertChanges(db, user, { action: 'acknowledge', alert, changes });
}

export async function resolveAlert(db, user, id, { resolvedAt }) {
  await saveResolution(db, user, await lockReadableAlert(db, user, id), resolvedAt);
}
