-- Up Migration

ALTER TABLE patrol_routes ADD UNIQUE (site_id, id);
DROP INDEX patrol_routes_site_index;

CREATE TABLE patrol_schedules (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  route_id uuid NOT NULL,
  weekdays integer[] NOT NULL CHECK (weekdays <> '{}' AND weekdays <@ '{1,2,3,4,5,6,7}'),
  start_time time NOT NULL,
  end_time time NOT NULL,
  interval_min integer NOT NULL CHECK (interval_min > 0),
  grace_min integer NOT NULL CHECK (grace_min >= 0),
  valid_from timestamptz(3) NOT NULL,
  CONSTRAINT patrol_schedules_route_key
    FOREIGN KEY (site_id, route_id) REFERENCES patrol_routes (site_id, id)
);
CREATE INDEX patrol_schedules_route_index ON patrol_schedules (site_id, route_id);

-- Immutable. What a schedule was until its edit, its deletion or a change of the site's timezone.
CREATE TABLE past_patrol_schedules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  route_id uuid NOT NULL,
  route_name text NOT NULL,
  timezone text NOT NULL,
  weekdays integer[] NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL,
  interval_min integer NOT NULL,
  grace_min integer NOT NULL,
  valid_from timestamptz(3) NOT NULL,
  valid_to timestamptz(3) NOT NULL CHECK (valid_to > valid_from)
);
CREATE INDEX past_patrol_schedules_site_index ON past_patrol_schedules (site_id, valid_to);

CREATE VIEW patrol_schedule_versions AS
SELECT schedules.id, schedules.site_id, schedules.route_id, route_versions.name AS route_name,
  timezone, weekdays, start_time, end_time, interval_min, grace_min, valid_from,
  NULL::timestamptz(3) AS valid_to
FROM patrol_schedules AS schedules
JOIN sites ON sites.id = schedules.site_id
JOIN patrol_routes AS routes ON routes.id = schedules.route_id
JOIN patrol_route_versions AS route_versions ON route_versions.id = routes.version_id
UNION ALL
SELECT id, site_id, route_id, route_name, timezone, weekdays, start_time, end_time, interval_min,
  grace_min, valid_from, valid_to
FROM past_patrol_schedules;

CREATE TABLE missed_patrol_reasons (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  route_id uuid NOT NULL,
  route_name text NOT NULL,
  due_at timestamptz(3) NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL
);
CREATE INDEX missed_patrol_reasons_site_index ON missed_patrol_reasons (site_id, due_at);
CREATE INDEX missed_patrol_reasons_author_index ON missed_patrol_reasons (author_id);

ALTER TABLE alerts
  -- How often a further cause has cleared the acknowledgement.
  ADD COLUMN renewal_count integer NOT NULL DEFAULT 0,
  -- [{deviceId, lastContactAt}], as of the raising or the last renewal.
  ADD COLUMN device_contacts jsonb NOT NULL DEFAULT '[]';

-- What a patrol_overdue alert covers: an unstarted scheduled patrol, which has opens_at, or an
-- unfinished patrol, whose due_at is its deadline. A row outlives its route and its patrol.
CREATE TABLE overdue_patrols (
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
  route_id uuid NOT NULL,
  route_version_id uuid NOT NULL,
  due_at timestamptz(3) NOT NULL,
  opens_at timestamptz(3),
  patrol_session_id uuid UNIQUE,
  CHECK ((opens_at IS NULL) <> (patrol_session_id IS NULL))
);
CREATE INDEX overdue_patrols_alert_index ON overdue_patrols (alert_id, due_at);
CREATE UNIQUE INDEX overdue_patrols_unstarted_unique ON overdue_patrols (route_id, due_at)
  WHERE patrol_session_id IS NULL;

-- Every scheduled patrol of the site whose grace ends before next_check_at has been checked.
CREATE TABLE overdue_patrol_checks (
  site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
  next_check_at timestamptz(3) NOT NULL,
  -- Increases with each change to the site's schedules.
  version integer NOT NULL DEFAULT 1
);

ALTER TABLE patrol_sessions
  -- Set once every checkpoint is scanned, so it precedes the status that End gives.
  ADD COLUMN completion_status text,
  -- Such a patrol raises no alert. Only this migration sets it.
  ADD COLUMN was_overdue_at_upgrade boolean NOT NULL DEFAULT false;

UPDATE patrol_sessions SET was_overdue_at_upgrade = true
FROM patrol_route_versions AS versions
WHERE versions.id = route_version_id AND status = 'in_progress'
  AND started_at + max_duration_min * interval '1 minute' < now();

UPDATE patrol_sessions AS sessions
SET completion_status = (
  SELECT CASE WHEN max(scanned_at) > started_at + versions.max_duration_min * interval '1 minute'
    THEN 'completed_late' ELSE 'completed_on_time' END
  FROM patrol_scans WHERE patrol_session_id = sessions.id
  HAVING count(*) =
    (SELECT count(*) FROM patrol_route_checkpoints WHERE route_version_id = versions.id))
FROM patrol_route_versions AS versions
WHERE versions.id = sessions.route_version_id AND status = 'in_progress';

-- The result is stored because the planner cannot estimate the expression, and would read a site's
-- whole history for its review list.
ALTER TABLE patrol_sessions ADD COLUMN is_review_candidate boolean NOT NULL GENERATED ALWAYS AS (
  NOT flags <@ reviewed_causes
    OR (status <> 'completed_on_time'
      AND replace(status, 'in_progress', 'overdue') <> ALL (reviewed_causes))
) STORED;

DROP INDEX patrol_sessions_review_index;
CREATE INDEX patrol_sessions_review_index ON patrol_sessions (site_id, started_at DESC, id DESC)
WHERE is_review_candidate;

CREATE OR REPLACE VIEW unreviewed_patrol_sessions AS
SELECT id, site_id, started_at AS occurred_at,
  (SELECT name FROM patrol_route_versions WHERE id = route_version_id) AS title,
  guard_id AS staff_id, causes
FROM patrol_sessions,
  get_unreviewed_causes(CASE
    WHEN status IN ('completed_late', 'incomplete') THEN status
    WHEN completion_status IS NOT NULL THEN nullif(completion_status, 'completed_on_time')
    WHEN status = 'in_progress' AND now() > started_at + interval '1 minute' *
      (SELECT max_duration_min FROM patrol_route_versions WHERE id = route_version_id) THEN 'overdue'
  END || flags, reviewed_causes) AS causes
WHERE causes <> '{}' AND is_review_candidate;

ANALYZE patrol_sessions;
