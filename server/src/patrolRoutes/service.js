import { randomUUID } from 'node:crypto';

import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { lockSite } from '../sites/queries.js';
import * as queries from './queries.js';

const recordType = 'patrol_route';

/**
 * Returns a route or checkpoint with its site locked. One lock covers both kinds of record, so that
 * no route version copies a checkpoint that is being edited or deleted.
 */
export async function lockPatrolSetting(db, user, id, findRecord) {
  const { siteId } = requireSiteRecord(user, await findRecord(db, id));
  await lockSite(db, siteId);
  return requireSiteRecord(user, await findRecord(db, id));
}

async function createRouteVersion(db, route) {
  const versionId = randomUUID();
  const checkpointCount = await queries.insertRouteVersion(db, versionId, route);
  if (checkpointCount < route.checkpointIds.length) throw new ApiError('checkpoint_unknown');
  return versionId;
}

/** Makes `route`, with its checkpoints as they are now, the current version. */
export async function saveRouteVersion(db, route) {
  await queries.updateRouteVersionId(db, route.id, await createRouteVersion(db, route));
}

export async function getRoute(db, user, id) {
  return requireSiteRecord(user, await queries.findRoute(db, id));
}

/** @param versionId The version that the device used. Without one, the current version applies. */
export async function resolveRouteVersion(db, user, routeId, versionId) {
  if (!versionId) return getRoute(db, user, routeId);
  const route = await queries.findRouteVersion(db, routeId, versionId);
  if (!route) throw new ApiError('route_version_unknown');
  return requireSiteRecord(user, route);
}

export async function listRoutes(db, query) {
  const rows = await queries.selectRoutes(db, query);
  return buildPage(rows, query.limit, ({ name, id }) => ({ name, id }));
}

/** Checkpoints are listed by name, which stays readable after one is deleted. */
function getAuditValues({ id, siteId, name, maxDurationMin, checkpoints }) {
  const checkpointNames = checkpoints.map((checkpoint) => checkpoint.name);
  return { id, siteId, name, maxDurationMin, checkpointNames };
}

export async function createRoute(db, user, id, fields) {
  const route = { ...fields, id };
  await lockSite(db, route.siteId);
  await queries.insertRoute(db, route, await createRouteVersion(db, route));
  const newValues = getAuditValues(await queries.findRoute(db, id));
  await recordAudit(db, user, { recordType, action: 'create', newValues });
}

export async function updateRoute(db, user, id, edit) {
  const route = await lockPatrolSetting(db, user, id, queries.findRoute);
  const changes = await checkEdit(db, route, edit);
  await saveRouteVersion(db, { ...route, ...changes });
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: getAuditValues(route),
    newValues: getAuditValues(await queries.findRoute(db, id)),
  });
}

export async function deleteRoute(db, user, id) {
  const route = await lockPatrolSetting(db, user, id, queries.findRoute);
  await queries.deleteRouteRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: getAuditValues(route) });
}
