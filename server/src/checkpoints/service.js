import { isNameTaken } from '@gatebook/domain/names';
import { hasRole } from '@gatebook/domain/roles';

import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { selectRoutesWithCheckpoint } from '../patrolRoutes/queries.js';
import { lockPatrolSetting, saveRouteVersion } from '../patrolRoutes/service.js';
import { lockSite } from '../sites/queries.js';
import { generateQrValue, hashQrValue } from './qrValues.js';
import * as queries from './queries.js';

const recordType = 'checkpoint';

const listFormat = new Intl.ListFormat('en');

function omitQrValue({ qrValue, ...publicFields }) {
  return publicFields;
}

/** A guard who had the QR value could record a scan without walking to the label. */
function redactCheckpoint(user, checkpoint) {
  return hasRole(user, 'supervisor') ? checkpoint : omitQrValue(checkpoint);
}

function addQrHash(checkpoint) {
  return { ...checkpoint, qrHash: hashQrValue(checkpoint.qrValue) };
}

/** The caller has locked the site. */
async function requireUniqueName(db, checkpoint) {
  if (isNameTaken(checkpoint, await queries.selectCheckpointNames(db, checkpoint.siteId))) {
    throw new ApiError('checkpoint_name_in_use');
  }
}

export async function getCheckpoint(db, user, id) {
  return redactCheckpoint(user, requireSiteRecord(user, await queries.findCheckpoint(db, id)));
}

export async function listCheckpoints(db, user, query) {
  const rows = await queries.selectCheckpoints(db, query);
  const checkpoints = rows.map((checkpoint) => redactCheckpoint(user, checkpoint));
  return buildPage(checkpoints, query.limit, ({ name, id }) => ({ name, id }));
}

export async function createCheckpoint(db, user, id, fields) {
  const checkpoint = addQrHash({ ...fields, id, qrValue: fields.qrValue ?? generateQrValue() });
  await lockSite(db, checkpoint.siteId);
  await requireUniqueName(db, checkpoint);
  await queries.insertCheckpoint(db, checkpoint);
  await recordAudit(db, user, { recordType, action: 'create', newValues: omitQrValue(checkpoint) });
}

export async function updateCheckpoint(db, user, id, edit) {
  const checkpoint = await lockPatrolSetting(db, user, id, queries.findCheckpoint);
  const changes = await checkEdit(db, checkpoint, edit);
  const updatedCheckpoint = addQrHash({ ...checkpoint, ...changes });
  await requireUniqueName(db, updatedCheckpoint);
  await queries.updateCheckpointRow(db, updatedCheckpoint);
  for (const route of await selectRoutesWithCheckpoint(db, checkpoint)) {
    await saveRouteVersion(db, route);
    logRecordChanges(db, route.siteId, 'routes', [route.id]);
  }
  await recordAudit(db, user, {
    recordType,
    action: updatedCheckpoint.qrValue === checkpoint.qrValue ? 'update' : 'replace_qr_value',
    oldValues: checkpoint,
    newValues: omitQrValue(updatedCheckpoint),
  });
}

export async function regenerateQrValue(db, user, id) {
  await updateCheckpoint(db, user, id, { qrValue: generateQrValue() });
}

export async function deleteCheckpoint(db, user, id) {
  const checkpoint = await lockPatrolSetting(db, user, id, queries.findCheckpoint);
  const routes = await selectRoutesWithCheckpoint(db, checkpoint);
  if (routes.length > 0) {
    const routeNames = listFormat.format(routes.map((route) => `"${route.name}"`));
    throw new ApiError('checkpoint_on_route', {
      message: `Remove this checkpoint from ${routeNames} first`,
    });
  }
  await queries.deleteCheckpointRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: omitQrValue(checkpoint) });
}
