import { isDeepStrictEqual } from 'node:util';

const COLUMNS = 'site_id, actor_id, record_type, record_id, action, reason, old_values, new_values';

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

/**
 * A create passes `newValues`, a delete `oldValues`, and an update the record as `oldValues` and the
 * changes as `newValues`. The record's `id` and `siteId` are read from those values.
 */
export function buildAuditRow(actor, { recordType, action, oldValues, newValues, reason }) {
  const record = oldValues ?? newValues;
  const values = oldValues && newValues ? diffValues(oldValues, newValues) : [oldValues, newValues];
  return {
    site_id: record.siteId,
    actor_id: actor.id,
    record_type: recordType,
    record_id: record.id,
    action,
    reason,
    old_values: values[0],
    new_values: values[1],
  };
}

/**
 * A frequent write puts this SQL in its own statement's WITH clause, which saves a round trip.
 *
 * @param {string} parameter The placeholder of a JSON array of `buildAuditRow` results.
 */
export function buildAuditInsert(parameter) {
  return `INSERT INTO audit_entries (${COLUMNS})
    SELECT ${COLUMNS} FROM jsonb_populate_recordset(NULL::audit_entries, ${parameter})`;
}

async function insertAuditRows(db, auditRows) {
  await db.query({
    name: 'insert_audit_rows',
    text: buildAuditInsert('$1'),
    values: [JSON.stringify(auditRows)],
  });
}

/** Inserts `buildAuditRow(actor, change)`. Call it in the transaction of the change. */
export function recordAudit(db, actor, change) {
  return insertAuditRows(db, [buildAuditRow(actor, change)]);
}

export function recordCreationAudits(db, actor, recordType, records) {
  const buildRow = (newValues) => buildAuditRow(actor, { recordType, action: 'create', newValues });
  return insertAuditRows(db, records.map(buildRow));
}
