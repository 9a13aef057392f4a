import { VALID_TOKENS } from '../accounts/tokenQueries.js';

const SELECT_LOG_HEADS = `
  SELECT timezone, coalesce(latest.version, 0) AS "siteVersion", latest.id AS "changeId"
  FROM sites LEFT JOIN LATERAL (
    SELECT id, version FROM site_changes WHERE site_id = sites.id
    ORDER BY version DESC LIMIT 1) AS latest ON true`;

/**
 * Returns the site's new version. The counter's row stays locked until the commit, so versions
 * commit in order. With a sequence, a reader could skip a slower transaction.
 */
export async function appendSiteChange(db, siteId, { recordIds, requiresSnapshot }) {
  const { rows } = await db.query({
    name: 'append_site_change',
    text: `WITH counter AS (
             INSERT INTO site_versions (site_id, version) VALUES ($1, 1)
             ON CONFLICT (site_id) DO UPDATE SET version = site_versions.version + 1
             RETURNING version)
           INSERT INTO site_changes (site_id, version, record_ids, requires_snapshot)
           SELECT $1, version, $2, $3 FROM counter
           RETURNING version`,
    values: [siteId, recordIds, requiresSnapshot],
  });
  return rows[0].version;
}

export async function incrementUserVersions(db, userIds) {
  await db.query({
    name: 'increment_user_versions',
    text: `INSERT INTO user_versions (user_id, version)
           SELECT user_id, 1 FROM unnest($1::uuid[]) AS user_id ORDER BY user_id
           ON CONFLICT (user_id) DO UPDATE SET version = user_versions.version + 1`,
    values: [userIds],
  });
}

/** Returns the site's latest change and timezone. */
export async function findLogHead(db, siteId) {
  const { rows } = await db.query({
    name: 'find_log_head',
    text: `${SELECT_LOG_HEADS} WHERE sites.id = $1`,
    values: [siteId],
  });
  return rows[0];
}

/**
 * Returns a log head and a `userVersion` for each `{tokenHash, siteId}`, in order. `userVersion` is
 * null when the token is invalid, and `siteVersion` when its user is not a member of the site.
 */
export async function selectRequestHeads(db, requests) {
  // PostgreSQL would plan each execution again if it saw the arrays' lengths, which the subqueries
  // hide. `LIMIT 1` keeps it from choosing a hash join that reads a whole table.
  const { rows } = await db.query({
    name: 'select_request_heads',
    text: `SELECT head.*, account.version AS "userVersion"
           FROM unnest((SELECT $1::bytea[]), (SELECT $2::uuid[]))
             WITH ORDINALITY AS requests (token_hash, site_id, position)
           LEFT JOIN LATERAL (
             SELECT users.id, coalesce(version, 0) AS version
             FROM ${VALID_TOKENS} LEFT JOIN user_versions ON user_versions.user_id = users.id
             WHERE token_hash = requests.token_hash LIMIT 1) AS account ON true
           LEFT JOIN LATERAL (
             ${SELECT_LOG_HEADS} JOIN site_memberships ON site_id = sites.id
             WHERE sites.id = requests.site_id AND user_id = account.id LIMIT 1) AS head ON true
           ORDER BY position`,
    values: [requests.map(({ tokenHash }) => tokenHash), requests.map(({ siteId }) => siteId)],
  });
  return rows;
}

/** Starts with the change that has `version`, unless it was pruned. */
export async function selectSiteChanges(db, siteId, version) {
  const { rows } = await db.query({
    name: 'select_site_changes',
    text: `SELECT id, record_ids AS "recordIds", requires_snapshot AS "requiresSnapshot"
           FROM site_changes WHERE site_id = $1 AND version >= $2
           ORDER BY version`,
    values: [siteId, version],
  });
  return rows;
}

/** Keeps the latest change of each existing site, which current cursors name. */
export async function deleteOldSiteChanges(db, maxAge) {
  await db.query(
    `DELETE FROM site_changes
     WHERE created_at < now() - $1::interval AND (site_id, version) NOT IN (
       SELECT site_id, version FROM site_versions JOIN sites ON sites.id = site_id)`,
    [maxAge]
  );
}
