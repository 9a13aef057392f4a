-- Up Migration

CREATE TABLE roll_calls (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites,
  guard_id uuid NOT NULL REFERENCES users,
  started_at timestamptz(3) NOT NULL,
  finished_at timestamptz(3) CHECK (finished_at >= started_at),
  -- When the device last loaded the people on site.
  list_updated_at timestamptz(3),
  -- Stored, so that a list page does not count every roll call's people.
  person_count integer NOT NULL DEFAULT 0,
  safe_count integer NOT NULL DEFAULT 0 CHECK (safe_count BETWEEN 0 AND person_count)
);
CREATE INDEX roll_calls_list_index ON roll_calls (site_id, started_at DESC, id DESC);

CREATE TABLE roll_call_people (
  roll_call_id uuid NOT NULL REFERENCES roll_calls ON DELETE CASCADE,
  -- A visitor's or a user's ID. It has no foreign key: a walk-in may never reach the server.
  person_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('visitor', 'staff')),
  visitor_id uuid GENERATED ALWAYS AS (CASE WHEN kind = 'visitor' THEN person_id END) STORED,
  full_name text NOT NULL,
  destination text,
  safe_at timestamptz(3),
  PRIMARY KEY (roll_call_id, person_id)
);
CREATE INDEX roll_call_people_visitor_index ON roll_call_people (visitor_id)
  WHERE visitor_id IS NOT NULL;
