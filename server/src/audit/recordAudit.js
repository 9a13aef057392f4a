import { isDeepStrictEqual } from 'node:util';

import { logRecordChanges } from '../changeLog/writeTransaction.js';

/** The record types that are in the change feed. */
const COLLECTIONS_BY_RECORD_TYPE = {
  fee_collection: 'fee-collections',
  host: 'hosts',
  incident: 'incidents',
  missed_patrol_reason: 'missed-patrol-reasons',
  parking_rule: 'parking-rules',
  patrol_route: 'routes',
  recurring_pass: 'recurring-passes',
  patrol_schedule: 'patrol-schedules',
  roll_call: 'roll-calls',
  site_note: 'site-notes',
  user: 'staff',
  visit: 'visits',
  visitor: 'visitors',
  watchlist_entry: 'watchlist-entries',
};

/** The actor of a change that no user made, such as a job's. */
export const SYSTEM_ACTOR = { id: null, displayName: 'Gatebook' };

function pickValues(values, keys) {
  return Object.fromEntries(keys.map((key) => [key, values[key] ?? null]));
}

/** Reduces an update to the fields of `newValues` that differ from `oldValues`. */
function diffValues(oldValues, newValues) {
  const changedKeys = Object.keys(newValues).filter(
    (key) => !isDeepStrictEqual(oldValues[key] ?? null, newValues[key] ?? null)
  );
  return [pickValues(oldValues, changedKeys), pickValues(newValues, changedKeys)];
}

function buildAuditRow(actor, { recordType, action, oldValues, newValues, reason }) {
  const record = oldValues ?? newValues;
  const values = oldValues && newValues ? diffValues(oldValues, newValues) : [oldValues, newValues];
  return {
    site_id: record.siteId,
    actor_id: actor.id,
    delegate_id: actor.delegateId,
    record_type: recordType,
    record_id: record.id,
    action,
    reason,
    old_values: values[0],
    new_values: values[1],
  };
}

function isEmptyUpdate({ action, reason, new_values: newValues }) {
  return action === 'update' && !reason && isDeepStrictEqual(newValues, {});
}

async function insertAuditRows(db, auditRows) {
  for (const row of auditRows) {
    const collection = COLLECTIONS_BY_RECORD_TYPE[row.record_type];
    if (collection && row.site_id) logRecordChanges(db, row.site_id, collection, [row.record_id]);
  }
  const storedRows = auditRows.filter((row) => !isEmptyUpdate(row));
  await db.query({
    name: 'insert_audit_rows',
    text: `INSERT INTO audit_entries
             (site_id, actor_id, delegate_id, record_type, record_id, action, reason, old_values,
              new_values)
           SELECT site_id, actor_id, delegate_id, record_type, record_id, action, reason, old_values,
             new_values
           FROM jsonb_populate_recordset(NULL::audit_entries, $1)`,
    values: [JSON.stringify(storedRows)],
  });
}

/**
 * Writes a change to the audit log and the change feed. Call it in `runWriteTransaction`.
 *
 * A create passes `newValues`, a delete `oldValues`, and an update the record as `oldValues` and
 * the changes as `newValues`. The record's `id` and `siteId` are read from those values. An
 * `update` with neither a changed value nor a `reason` gets no audit row.
 *
 * @param {{recordType, action, oldValues?, newValues?, reason?}} change
 */
export function recordAudit(db, actor, change) {
  return insertAuditRows(db, [buildAuditRow(actor, change)]);
}

/** `recordAudit` for many `changes`, in one statement. */
export function recordAudits(db, actor, changes) {
  const auditRows = changes.map((change) => buildAuditRow(actor, change));
  return insertAuditRows(db, auditRows);
}

export function recordCreationAudits(db, actor, recordType, records) {
  const buildRow = (newValues) => buildAuditRow(actor, { recordType, action: 'create', newValues });
  return insertAuditRows(db, records.map(buildRow));
}

export function recordDeletionAudits(db, actor, recordType, records, reason) {
  const buildRow = (oldValues) =>
    buildAuditRow(actor, { recordType, action: 'delete', oldValues, reason });
  return insertAuditRows(db, records.map(buildRow));
}
