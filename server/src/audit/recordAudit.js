import { isDeepStrictEqual } from 'node:util';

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
 * Inserts an audit row; call it in the transaction of the change. A create passes `newValues`, a
 * delete `oldValues`, and an update the record as `oldValues` and the changes as `newValues`. The
 * record's `id` and `siteId` are read from those values.
 */
export async function recordAudit(db, actor, { recordType, action, oldValues, newValues, reason }) {
  const record = oldValues ?? newValues;
  const values = oldValues && newValues ? diffValues(oldValues, newValues) : [oldValues, newValues];
  await db.query({
    name: 'insert_audit_entry',
    text: `INSERT INTO audit_entries
             (site_id, actor_id, record_type, record_id, action, reason, old_values, new_values)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    values: [record.siteId, actor.id, recordType, record.id, action, reason, ...values],
  });
}
