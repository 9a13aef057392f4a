import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import * as queries from '../staffingRules/queries.js';
import { resolveAlertIfStaffed } from './understaffedAlert.js';

const recordType = 'staffing_rule';

export async function getStaffingRule(db, user, id) {
  return requireSiteRecord(user, await queries.findStaffingRule(db, id));
}

export async function createStaffingRule(db, user, id, { validFrom = new Date(), ...fields }) {
  const rule = { ...fields, id, validFrom };
  await queries.insertStaffingRule(db, rule);
  await recordAudit(db, user, { recordType, action: 'create', newValues: rule });
}

export async function updateStaffingRule(db, user, id, edit) {
  const rule = requireSiteRecord(user, await queries.lockStaffingRule(db, id));
  const changes = await checkEdit(db, rule, edit);
  await queries.archiveStaffingRules(db, [id]);
  await queries.updateStaffingRuleRow(db, { ...rule, ...changes });
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: rule,
    newValues: changes,
  });
  await resolveAlertIfStaffed(db, rule.siteId);
}

export async function deleteStaffingRule(db, user, id) {
  const rule = requireSiteRecord(user, await queries.lockStaffingRule(db, id));
  await queries.archiveStaffingRules(db, [id]);
  await queries.deleteStaffingRuleRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: rule });
  await resolveAlertIfStaffed(db, rule.siteId);
}
