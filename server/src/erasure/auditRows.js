import { ERASED_NAME, ERASED_PLATE } from '@gatebook/domain/erasure';

import { clearRequestHashes } from '../http/idempotency.js';

export const SELECT_AUDIT_ROWS = `
  SELECT id, site_id AS "siteId", actor_id AS "actorId", record_type AS "recordType",
    record_id AS "recordId", action, reason AS "changeReason", received_at AS "receivedAt",
    old_values AS "oldValues", new_values AS "newValues"
  FROM audit_entries`;

/** What replaces a personal value of an audit row, by field name. */
export const AUDIT_PLACEHOLDERS = new Map([
  ['fullName', ERASED_NAME],
  ['plate', ERASED_PLATE],
  ['phone', 'Erased'],
  ['email', 'Erased'],
  ['company', 'Erased'],
  ['reason', 'Erased'],
  ['gateNote', 'Erased'],
  ['groupName', 'Erased'],
]);

/**
 * Replaces each string of `auditRows`, at any depth, and clears the hashes of the requests that
 * wrote their records.
 *
 * @param {(field: string, text: string, auditRow: object) => string} replaceText
 */
export async function redactAuditRows(db, auditRows, replaceText) {
  const serializeRow = (row) =>
    JSON.stringify(row, (field, value) =>
      typeof value === 'string' ? replaceText(field, value, row) : value
    );
  await db.query(
    `UPDATE audit_entries
     SET old_values = "oldValues", new_values = "newValues", reason = "changeReason"
     FROM jsonb_to_recordset($1)
       AS changes(id uuid, "oldValues" jsonb, "newValues" jsonb, "changeReason" text)
     WHERE audit_entries.id = changes.id AND (old_values, new_values, reason)
       IS DISTINCT FROM ("oldValues", "newValues", "changeReason")`,
    [`[${auditRows.map(serializeRow).join()}]`]
  );
  const recordIds = auditRows.map((row) => row.recordId);
  await clearRequestHashes(db, recordIds);
}

function omitPlaceholders(values) {
  const entries = Object.entries(values);
  return Object.fromEntries(
    entries.filter(([field, value]) => value && value !== AUDIT_PLACEHOLDERS.get(field))
  );
}

/** The names, contacts and plates in `auditRows`. Each identity has the `id` of its record. */
export function listAuditedIdentities(auditRows) {
  return auditRows.flatMap(({ recordId, oldValues, newValues }) =>
    [oldValues, newValues].filter(Boolean).map(({ fullName, phone, email, plate, vehicle }) => ({
      id: recordId,
      ...omitPlaceholders({ fullName, phone, email, plate: plate ?? vehicle?.plate }),
    }))
  );
}
