/**
 * SQL for the instant `midnight`, or the end of the guard's shift that spans it. A shift ends at
 * its maximum here, so a shift without a clock-out excludes the activity of later dates.
 */
function buildBoundarySql(midnight) {
  return `greatest(${midnight}::timestamptz, (
    SELECT CASE WHEN is_open OR is_over_maximum
      THEN started_at + max_minutes * interval '1 minute' ELSE ended_at END
    FROM shifts
    WHERE site_id = $1 AND user_id = $2 AND started_at < ${midnight}
    ORDER BY started_at DESC
    LIMIT 1))`;
}

/**
 * Counts a guard's work on the date `[startAt, endAt)`. A shift belongs to the date of its start,
 * and so does the work done during it: a night shift's report covers the hours after midnight.
 */
export async function countDailyActivity(db, { siteId, guardId, startAt, endAt }) {
  const { rows } = await db.query({
    name: 'count_daily_activity',
    text: `WITH period AS MATERIALIZED (
             SELECT ${buildBoundarySql('$3')} AS start_at, ${buildBoundarySql('$4')} AS end_at
           ), date_shifts AS (
             SELECT started_at, worked_minutes, is_open, max_minutes FROM shifts
             WHERE site_id = $1 AND user_id = $2 AND started_at >= $3 AND started_at < $4
           )
           SELECT
             (SELECT count(*) FROM visits WHERE site_id = $1 AND check_in_by = $2
                AND check_in_at >= start_at AND check_in_at < end_at) AS "checkInCount",
             (SELECT count(*) FROM patrol_sessions WHERE site_id = $1 AND guard_id = $2
                AND started_at >= start_at AND started_at < end_at) AS "patrolCount",
             (SELECT count(*) FROM incidents WHERE site_id = $1 AND reporter_id = $2
                AND created_at >= start_at AND created_at < end_at) AS "incidentCount",
             (SELECT coalesce(sum(worked_minutes), 0) FROM date_shifts) AS "workedMinutes",
             (SELECT started_at FROM date_shifts WHERE is_open) AS "openShiftStartedAt",
             (SELECT max_minutes FROM date_shifts WHERE is_open) AS "openShiftMaxMinutes"
           FROM period`,
    values: [siteId, guardId, startAt, endAt],
  });
  return rows[0];
}
