import { MAX_HOST_COUNT } from '@gatebook/domain/limits';
import { randomUUID } from 'node:crypto';

import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit, recordCreationAudits } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { lockSite } from '../sites/queries.js';
import * as queries from './queries.js';

const recordType = 'host';

export async function getHost(db, user, id) {
  return requireSiteRecord(user, await queries.findHost(db, id));
}

/**
 * Creates a host from each of `fieldSets`, or throws `host_limit_reached` and creates none.
 *
 * @param {{id?, fullName, destination?, phone?, email?}[]} fieldSets
 */
export async function createHosts(db, user, siteId, fieldSets) {
  // Serializes the site's creates, so that two cannot pass the limit together.
  await lockSite(db, siteId);
  const hostCount = await queries.countSiteHosts(db, siteId);
  if (hostCount + fieldSets.length > MAX_HOST_COUNT) throw new ApiError('host_limit_reached');

  const hosts = fieldSets.map((fields) => ({ id: randomUUID(), ...fields, siteId }));
  await queries.insertHosts(db, hosts);
  await recordCreationAudits(db, user, recordType, hosts);
}

export function createHost(db, user, id, fields) {
  return createHosts(db, user, fields.siteId, [{ ...fields, id }]);
}

export async function updateHost(db, user, id, edit) {
  const host = requireSiteRecord(user, await queries.lockHost(db, id));
  const changes = await checkEdit(db, host, edit);
  await queries.updateHostRow(db, { ...host, ...changes });
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: host,
    newValues: changes,
  });
}

export async function deleteHost(db, user, id) {
  const host = requireSiteRecord(user, await queries.lockHost(db, id));
  await queries.deleteHostRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: host });
}
