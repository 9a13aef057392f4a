-- Up Migration

CREATE TABLE checkpoints (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  name text NOT NULL,
  qr_value text NOT NULL CONSTRAINT checkpoints_qr_value_unique UNIQUE,
  qr_hash text NOT NULL
);
CREATE INDEX checkpoints_list_index ON checkpoints (site_id, name, id);

-- Immutable. A version outlives its route, since a patrol session or an offline device may name it.
CREATE TABLE patrol_route_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  route_id uuid NOT NULL,
  name text NOT NULL,
  max_duration_min integer NOT NULL CHECK (max_duration_min > 0),
  UNIQUE (site_id, id)
);

-- Immutable copies of a version's checkpoints. checkpoint_id has no foreign key, because a copy
-- outlives its checkpoint.
CREATE TABLE patrol_route_checkpoints (
  route_version_id uuid NOT NULL REFERENCES patrol_route_versions ON DELETE CASCADE,
  position integer NOT NULL CHECK (position >= 1),
  checkpoint_id uuid NOT NULL,
  name text NOT NULL,
  qr_hash text NOT NULL,
  PRIMARY KEY (route_version_id, position),
  UNIQUE (route_version_id, checkpoint_id)
);

CREATE TABLE patrol_routes (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  version_id uuid NOT NULL,
  FOREIGN KEY (site_id, version_id) REFERENCES patrol_route_versions (site_id, id) ON DELETE CASCADE
);
CREATE INDEX patrol_routes_site_index ON patrol_routes (site_id);

CREATE TABLE patrol_sessions (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites,
  route_version_id uuid NOT NULL,
  guard_id uuid NOT NULL REFERENCES users,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  -- Null while in progress, and when the guard's next start ended the session.
  ended_by uuid REFERENCES users,
  status text NOT NULL
    CHECK (status IN ('in_progress', 'completed_on_time', 'completed_late', 'incomplete')),
  FOREIGN KEY (site_id, route_version_id) REFERENCES patrol_route_versions (site_id, id),
  CHECK ((status = 'in_progress') = (ended_at IS NULL)),
  CHECK (ended_at >= started_at)
);
-- With guard_id as its only column, the planner would expect one row per guard in the whole table.
CREATE UNIQUE INDEX patrol_sessions_open_unique ON patrol_sessions (guard_id, status)
  WHERE status = 'in_progress';
CREATE INDEX patrol_sessions_list_index ON patrol_sessions (site_id, started_at DESC, id DESC);
CREATE INDEX patrol_sessions_guard_index
  ON patrol_sessions (guard_id, site_id, started_at DESC, id DESC);
CREATE INDEX patrol_sessions_status_index
  ON patrol_sessions (site_id, status, started_at DESC, id DESC);

CREATE TABLE patrol_scans (
  patrol_session_id uuid NOT NULL REFERENCES patrol_sessions ON DELETE CASCADE,
  checkpoint_id uuid NOT NULL,
  scanned_at timestamptz(3) NOT NULL,
  -- The supervisor who added the scan as a correction. Null when the guard scanned the label.
  added_by uuid REFERENCES users,
  PRIMARY KEY (patrol_session_id, checkpoint_id)
);
