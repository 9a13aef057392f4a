import { randomUUID } from 'node:crypto';

import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit, recordCreationAudits } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { buildPage } from '../http/pagination.js';
import { selectPassIds } from '../visitors/queries.js';
import { applyVisitorChanges } from '../visitors/service.js';
import { saveVisitor } from '../visits/service.js';
import { screenEditedVisit } from '../watchlist/rescreening.js';
import * as queries from './queries.js';

const recordType = 'recurring_pass';

async function lockSitePass(db, user, id) {
  return requireSiteRecord(user, await queries.lockPass(db, id));
}

async function savePassChanges(db, user, { action, pass, changes }) {
  await queries.updatePassRow(db, { ...pass, ...changes });
  await recordAudit(db, user, { recordType, action, oldValues: pass, newValues: changes });
}

export async function getRecurringPass(db, user, id) {
  return requireSiteRecord(user, await queries.findPass(db, id));
}

export async function listRecurringPasses(db, query) {
  const rows = await queries.selectPasses(db, query);
  return buildPage(rows, query.limit, ({ lastDate, id }) => ({ lastDate, id }));
}

/**
 * Saves any number of passes with two statements.
 *
 * @param fieldSets Each has `siteId`, the `visitorId` of a visitor whom the caller has created or
 *   locked, the fields of `createRecurringPassShape`, and optionally `id`.
 */
export async function createRecurringPasses(db, user, fieldSets) {
  const passes = fieldSets.map((fields) => ({ id: randomUUID(), ...fields }));
  await queries.insertPasses(db, passes);
  await recordCreationAudits(db, user, recordType, passes);
}

export async function createRecurringPass(db, user, id, body) {
  const { visitor: visitorFields, expectedValues, ...fields } = body;
  const { visitor } = await saveVisitor(db, user, body);
  // The profile of an earlier visitor has a new `lastUsedAt`.
  logRecordChanges(db, body.siteId, 'visitors', [visitor.id]);
  await createRecurringPasses(db, user, [{ ...fields, id, visitorId: visitor.id }]);
}

export async function updateRecurringPass(db, user, id, edit) {
  const pass = await lockSitePass(db, user, id);
  const { visitor: visitorChanges, ...changes } = await checkEdit(db, pass, edit);
  if (visitorChanges) {
    await applyVisitorChanges(db, user, pass.visitor, visitorChanges);
    await screenEditedVisit(db, user, { visitor: pass.visitor });
  }
  if (changes.hostName && changes.hostName !== pass.hostName) changes.hostId ??= null;
  await savePassChanges(db, user, { action: 'update', pass, changes });
}

/** A second revocation changes nothing, so that neither of two devices has a rejection to resolve. */
export async function revokeRecurringPass(db, user, id) {
  const pass = await lockSitePass(db, user, id);
  if (pass.revokedAt) return;
  await savePassChanges(db, user, { action: 'revoke', pass, changes: { revokedAt: new Date() } });
}

export async function deleteRecurringPass(db, user, id) {
  const { visitor, ...pass } = await lockSitePass(db, user, id);
  await queries.deletePassRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: pass });
}

export async function deleteVisitorPasses(db, user, visitorId) {
  for (const id of await selectPassIds(db, visitorId)) await deleteRecurringPass(db, user, id);
}
