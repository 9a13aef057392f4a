-- Up Migration

-- A record is on the review list while it has a cause that is not in its reviewed_causes. Each view
-- repeats the predicate of its partial index, which holds no reviewed record, so the list's cost
-- does not depend on history. A cause that depends on now() cannot be indexed: the index holds the
-- open records, and the view checks their age.

CREATE FUNCTION get_unreviewed_causes(causes text[], reviewed_causes text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(
  SELECT cause FROM unnest(causes) AS cause
  WHERE cause IS NOT NULL AND cause <> ALL (reviewed_causes)
);

ALTER TABLE incidents ADD COLUMN reviewed_causes text[] NOT NULL DEFAULT '{}';

CREATE INDEX incidents_review_index ON incidents (site_id, created_at DESC, id DESC)
WHERE status = 'open' AND severity IN ('high', 'critical') AND severity <> ALL (reviewed_causes);

CREATE VIEW unreviewed_incidents AS
SELECT id, site_id, created_at AS occurred_at, left(description, 200) AS title,
  reporter_id AS staff_id, ARRAY[severity] AS causes
FROM incidents
WHERE status = 'open' AND severity IN ('high', 'critical') AND severity <> ALL (reviewed_causes);

ALTER TABLE patrol_sessions ADD COLUMN reviewed_causes text[] NOT NULL DEFAULT '{}';

CREATE INDEX patrol_sessions_review_index ON patrol_sessions (site_id, started_at DESC, id DESC)
WHERE status <> 'completed_on_time'
  AND replace(status, 'in_progress', 'overdue') <> ALL (reviewed_causes);

CREATE VIEW unreviewed_patrol_sessions AS
SELECT id, site_id, started_at AS occurred_at,
  (SELECT name FROM patrol_route_versions WHERE id = route_version_id) AS title,
  guard_id AS staff_id, ARRAY[replace(status, 'in_progress', 'overdue')] AS causes
FROM patrol_sessions
WHERE status <> 'completed_on_time'
  AND replace(status, 'in_progress', 'overdue') <> ALL (reviewed_causes)
  AND (status <> 'in_progress' OR now() > started_at + interval '1 minute' *
    (SELECT max_duration_min FROM patrol_route_versions WHERE id = route_version_id));

ALTER TABLE time_entries ADD COLUMN reviewed_causes text[] NOT NULL DEFAULT '{}';

CREATE INDEX time_entries_review_index ON time_entries (site_id, at DESC, id DESC)
WHERE NOT flags <@ reviewed_causes
  OR (is_latest AND kind = 'in' AND 'long_shift' <> ALL (reviewed_causes));

CREATE VIEW unreviewed_time_entries AS
SELECT id, site_id, at AS occurred_at,
  (SELECT display_name FROM users WHERE id = user_id) AS title, NULL::uuid AS staff_id,
  get_unreviewed_causes(flags || CASE WHEN is_long THEN 'long_shift' END, reviewed_causes) AS causes
FROM time_entries,
  LATERAL (SELECT is_latest AND kind = 'in' AND at < now() - interval '16 hours' AS is_long) AS shift
WHERE NOT flags <@ reviewed_causes
  OR (is_long AND 'long_shift' <> ALL (reviewed_causes));

ALTER TABLE visits ADD COLUMN reviewed_causes text[] NOT NULL DEFAULT '{}';

-- A failed notification's cause names the visit's status, so a failed check-out is a new cause.
CREATE INDEX visits_review_index ON visits (site_id, sort_timestamp DESC, id DESC)
WHERE (access_control_status = 'failed' AND status || '_not_notified' <> ALL (reviewed_causes))
  OR (status = 'on_site' AND 'long_visit' <> ALL (reviewed_causes));

CREATE VIEW unreviewed_visits AS
SELECT id, site_id, sort_timestamp AS occurred_at,
  (SELECT full_name FROM visitors WHERE id = visitor_id) AS title, check_in_by AS staff_id,
  get_unreviewed_causes(ARRAY[
    CASE WHEN access_control_status = 'failed' THEN status || '_not_notified' END,
    CASE WHEN is_long THEN 'long_visit' END
  ], reviewed_causes) AS causes
FROM visits,
  LATERAL (SELECT status = 'on_site' AND check_in_at < now() - interval '12 hours' AS is_long) AS stay
WHERE (access_control_status = 'failed' AND status || '_not_notified' <> ALL (reviewed_causes))
  OR (is_long AND 'long_visit' <> ALL (reviewed_causes));

ALTER TABLE watchlist_matches ADD COLUMN reviewed_causes text[] NOT NULL DEFAULT '{}';

CREATE INDEX watchlist_matches_review_index ON watchlist_matches (site_id, occurred_at DESC, id DESC)
WHERE CASE WHEN is_flagged THEN 'admitted_unchecked' ELSE outcome END <> ALL (reviewed_causes);

CREATE VIEW unreviewed_watchlist_matches AS
SELECT id, site_id, occurred_at,
  (SELECT full_name FROM visitors WHERE id = visitor_id) AS title, guard_id AS staff_id,
  ARRAY[CASE WHEN is_flagged THEN 'admitted_unchecked' ELSE outcome END] AS causes
FROM watchlist_matches
WHERE CASE WHEN is_flagged THEN 'admitted_unchecked' ELSE outcome END <> ALL (reviewed_causes);
