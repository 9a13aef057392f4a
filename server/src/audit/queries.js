/** Inserts, in one statement, the row that `recordAudit` writes for the creation of each record. */
export async function recordCreationAudits(db, actor, recordType, records) {
  await db.query(
    `INSERT INTO audit_entries (site_id, actor_id, record_type, record_id, action, new_values)
     SELECT (record->>'siteId')::uuid, $1, $2, (record->>'id')::uuid, 'create', record
     FROM jsonb_array_elements($3) AS record`,
    [actor.id, recordType, JSON.stringify(records)]
  );
}
