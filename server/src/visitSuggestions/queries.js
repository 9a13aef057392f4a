export const RECENT_VISIT_COUNT = 500;
const MAX_VALUE_COUNT = 30;

/** Values that differ only in case count as one, in their most common spelling. */
function buildFrequentValuesSql(columnName) {
  return `ARRAY(
    SELECT mode() WITHIN GROUP (ORDER BY ${columnName}) FROM recent_visits
    GROUP BY lower(${columnName})
    ORDER BY count(*) DESC, lower(${columnName})
    LIMIT ${MAX_VALUE_COUNT})`;
}

export async function selectVisitSuggestions(db, siteId) {
  const { rows } = await db.query({
    name: 'select_visit_suggestions',
    text: `WITH recent_visits AS (
             SELECT host_name, purpose, destination FROM visits
             WHERE site_id = $1 AND sort_timestamp <= now()
             ORDER BY sort_timestamp DESC
             LIMIT ${RECENT_VISIT_COUNT})
           SELECT ${buildFrequentValuesSql('host_name')} AS "hostNames",
             ${buildFrequentValuesSql('purpose')} AS purposes,
             ${buildFrequentValuesSql('destination')} AS destinations`,
    values: [siteId],
  });
  return rows[0];
}
