/** `url` is null for a site without a link. No other query reads the secret. */
export async function findLink(db, siteId) {
  const { rows } = await db.query({
    name: 'find_access_control_link',
    text: `SELECT id AS "siteId", access_control_ref AS url, access_control_events AS "eventTypes",
             'whsec_' || encode(access_control_secret, 'base64') AS secret
           FROM sites WHERE id = $1`,
    values: [siteId],
  });
  return rows[0];
}

/** The column's default is a new random value. */
export async function regenerateSecret(db, siteId) {
  await db.query(`UPDATE sites SET access_control_secret = DEFAULT WHERE id = $1`, [siteId]);
}
