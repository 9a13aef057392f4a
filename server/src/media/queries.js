export async function findMedia(db, id) {
  const { rows } = await db.query({
    name: 'find_media',
    text: `SELECT site_id AS "siteId", incident_id AS "incidentId", path,
             (SELECT user_id FROM time_entries WHERE id = time_entry_id) AS "selfieUserId"
           FROM media WHERE id = $1`,
    values: [id],
  });
  return rows[0];
}

export async function findJpeg(db, id, { isThumbnail }) {
  const { rows } = await db.query({
    name: 'find_media_jpeg',
    text: `SELECT CASE WHEN $2 THEN thumbnail ELSE content END AS jpeg FROM media WHERE id = $1`,
    values: [id, isThumbnail],
  });
  return rows[0]?.jpeg;
}

export async function insertMedia(db, { id, siteId, incidentId, timeEntryId, content, thumbnail }) {
  await db.query(
    `INSERT INTO media (id, site_id, incident_id, time_entry_id, content, thumbnail)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, siteId, incidentId, timeEntryId, content, thumbnail]
  );
}

export async function deleteMediaRow(db, id) {
  await db.query(`DELETE FROM media WHERE id = $1`, [id]);
}
