-- Up Migration

-- Every record that holds a device's time gets `flags`, each of which is a cause on the review list.

ALTER TABLE incidents ADD COLUMN flags text[] NOT NULL DEFAULT '{}';

DROP INDEX incidents_review_index;
CREATE INDEX incidents_review_index ON incidents (site_id, created_at DESC, id DESC)
WHERE NOT flags <@ reviewed_causes
  OR (status = 'open' AND severity IN ('high', 'critical') AND severity <> ALL (reviewed_causes));

CREATE OR REPLACE VIEW unreviewed_incidents AS
SELECT id, site_id, created_at AS occurred_at, left(description, 200) AS title,
  reporter_id AS staff_id,
  get_unreviewed_causes(CASE WHEN is_serious THEN severity END || flags, reviewed_causes) AS causes
FROM incidents,
  LATERAL (SELECT status = 'open' AND severity IN ('high', 'critical') AS is_serious) AS incident
WHERE NOT flags <@ reviewed_causes OR (is_serious AND severity <> ALL (reviewed_causes));

ALTER TABLE patrol_sessions ADD COLUMN flags text[] NOT NULL DEFAULT '{}';

DROP INDEX patrol_sessions_review_index;
CREATE INDEX patrol_sessions_review_index ON patrol_sessions (site_id, started_at DESC, id DESC)
WHERE NOT flags <@ reviewed_causes
  OR (status <> 'completed_on_time'
    AND replace(status, 'in_progress', 'overdue') <> ALL (reviewed_causes));

CREATE OR REPLACE VIEW unreviewed_patrol_sessions AS
SELECT id, site_id, started_at AS occurred_at,
  (SELECT name FROM patrol_route_versions WHERE id = route_version_id) AS title,
  guard_id AS staff_id, causes
FROM patrol_sessions,
  get_unreviewed_causes(CASE
    WHEN status IN ('completed_late', 'incomplete') THEN status
    WHEN status = 'in_progress' AND now() > started_at + interval '1 minute' *
      (SELECT max_duration_min FROM patrol_route_versions WHERE id = route_version_id) THEN 'overdue'
  END || flags, reviewed_causes) AS causes
WHERE causes <> '{}'
  AND (NOT flags <@ reviewed_causes
    OR (status <> 'completed_on_time'
      AND replace(status, 'in_progress', 'overdue') <> ALL (reviewed_causes)));

ALTER TABLE watchlist_matches ADD COLUMN flags text[] NOT NULL DEFAULT '{}';

DROP INDEX watchlist_matches_review_index;
CREATE INDEX watchlist_matches_review_index ON watchlist_matches (site_id, occurred_at DESC, id DESC)
WHERE NOT (CASE WHEN is_flagged THEN 'admitted_unchecked' ELSE outcome END || flags) <@ reviewed_causes;

CREATE OR REPLACE VIEW unreviewed_watchlist_matches AS
SELECT id, site_id, occurred_at,
  (SELECT full_name FROM visitors WHERE id = visitor_id) AS title, guard_id AS staff_id,
  get_unreviewed_causes(all_causes, reviewed_causes) AS causes
FROM watchlist_matches,
  LATERAL (
    SELECT CASE WHEN is_flagged THEN 'admitted_unchecked' ELSE outcome END || flags AS all_causes
  ) AS match
WHERE NOT all_causes <@ reviewed_causes;

ALTER TABLE roll_calls
  ADD COLUMN flags text[] NOT NULL DEFAULT '{}',
  ADD COLUMN reviewed_causes text[] NOT NULL DEFAULT '{}';

CREATE INDEX roll_calls_review_index ON roll_calls (site_id, started_at DESC, id DESC)
WHERE NOT flags <@ reviewed_causes;

CREATE VIEW unreviewed_roll_calls AS
SELECT id, site_id, started_at AS occurred_at,
  (SELECT display_name FROM users WHERE id = guard_id) AS title, NULL::uuid AS staff_id,
  get_unreviewed_causes(flags, reviewed_causes) AS causes
FROM roll_calls
WHERE NOT flags <@ reviewed_causes;

ALTER TABLE daily_reports
  ADD COLUMN flags text[] NOT NULL DEFAULT '{}',
  ADD COLUMN reviewed_causes text[] NOT NULL DEFAULT '{}';

CREATE INDEX daily_reports_review_index ON daily_reports (site_id, submitted_at DESC, id DESC)
WHERE NOT flags <@ reviewed_causes;

CREATE VIEW unreviewed_daily_reports AS
SELECT id, site_id, submitted_at AS occurred_at,
  (SELECT display_name FROM users WHERE id = guard_id) AS title, NULL::uuid AS staff_id,
  get_unreviewed_causes(flags, reviewed_causes) AS causes
FROM daily_reports
WHERE NOT flags <@ reviewed_causes;
