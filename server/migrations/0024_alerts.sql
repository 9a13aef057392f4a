-- Up Migration

ALTER TABLE sites
  ADD COLUMN emergency_numbers jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN access_control_events text[] NOT NULL DEFAULT '{visit.checked_in,visit.checked_out}';

-- An alert holds IDs and no names, so an erasure has nothing to remove from it.
CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites,
  type text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  -- The record that caused the alert, in a table that depends on the type. Null for an SOS.
  cause_id uuid,
  raised_by uuid REFERENCES users,
  raised_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL DEFAULT now(),
  is_from_locked_device boolean NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision CHECK (accuracy_m >= 0),
  checkpoint_id uuid REFERENCES checkpoints ON DELETE SET NULL,
  checkpoint_scanned_at timestamptz(3),
  safe_at timestamptz(3),
  -- The first acknowledgement by a supervisor.
  acknowledged_at timestamptz(3),
  acknowledged_by uuid REFERENCES users,
  resolved_at timestamptz(3),
  resolved_by uuid REFERENCES users,
  UNIQUE (type, cause_id),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK ((acknowledged_at IS NULL) = (acknowledged_by IS NULL))
);
CREATE INDEX alerts_list_index ON alerts (site_id, (resolved_at IS NULL), raised_at DESC, id DESC);
CREATE INDEX alerts_checkpoint_index ON alerts (checkpoint_id);
CREATE INDEX alerts_raised_by_index ON alerts (raised_by);
CREATE INDEX alerts_acknowledged_by_index ON alerts (acknowledged_by);
CREATE INDEX alerts_resolved_by_index ON alerts (resolved_by);

CREATE TABLE alert_acknowledgements (
  alert_id uuid NOT NULL REFERENCES alerts,
  user_id uuid NOT NULL REFERENCES users,
  acknowledged_at timestamptz(3) NOT NULL,
  PRIMARY KEY (alert_id, user_id)
);
CREATE INDEX alert_acknowledgements_user_index ON alert_acknowledgements (user_id);
