// Keeps each statement within its timeout.
const BATCH_SIZE = 2000;

/**
 * Erases the values in a deleted site's audit rows, which no erasure could reach later. The rows
 * then have no site, so a new site with the same ID does not inherit them.
 */
export async function detachSiteAuditRows(db, siteId) {
  const selectBatch = () =>
    db.query(`SELECT id FROM audit_entries WHERE site_id = $1 LIMIT $2`, [siteId, BATCH_SIZE]);
  for (let batch = await selectBatch(); batch.rowCount > 0; batch = await selectBatch()) {
    await db.query(`SELECT detach_audit_entries($1)`, [batch.rows.map((row) => row.id)]);
  }
}
