import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import * as queries from './queries.js';

const recordType = 'parking_rule';

export async function getParkingRule(db, user, id) {
  return requireSiteRecord(user, await queries.findParkingRule(db, id));
}

/**
 * Returns the rule that prices `visit`, or null.
 *
 * @param versionId The version that the device quoted. Without one, the current version applies.
 */
export async function resolveParkingRule(db, visit, versionId) {
  if (!visit.vehicle) return null;
  if (versionId) {
    const version = await queries.findParkingRuleVersion(db, visit.siteId, versionId);
    if (!version) throw new ApiError('parking_rule_unknown');
    // The types differ when the vehicle was corrected while the device was offline.
    if (version.vehicleType === visit.vehicle.type) return version;
  }
  return (await queries.findCurrentParkingRule(db, visit.siteId, visit.vehicle.type)) ?? null;
}

export async function createParkingRule(db, user, id, fields) {
  const rule = { ...fields, id };
  await queries.insertParkingRule(db, rule);
  await recordAudit(db, user, { recordType, action: 'create', newValues: rule });
}

export async function updateParkingRule(db, user, id, edit) {
  const rule = requireSiteRecord(user, await queries.lockParkingRule(db, id));
  const changes = await checkEdit(db, rule, edit);
  await queries.updateParkingRuleRow(db, { ...rule, ...changes });
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: rule,
    newValues: changes,
  });
}

export async function deleteParkingRule(db, user, id) {
  const rule = requireSiteRecord(user, await queries.lockParkingRule(db, id));
  await queries.deleteParkingRuleRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: rule });
}
