-- Up Migration

CREATE TABLE staffing_rules (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  weekdays integer[] NOT NULL CHECK (weekdays <> '{}' AND weekdays <@ '{1,2,3,4,5,6,7}'),
  start_time time NOT NULL,
  end_time time NOT NULL,
  guard_count integer NOT NULL CHECK (guard_count > 0),
  valid_from timestamptz(3) NOT NULL
);
CREATE INDEX staffing_rules_site_index ON staffing_rules (site_id);

-- The values that a rule had until an edit, a delete or a change of the site's timezone.
CREATE TABLE staffing_rule_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  weekdays integer[] NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL,
  guard_count integer NOT NULL,
  timezone text NOT NULL,
  valid_from timestamptz(3) NOT NULL,
  valid_until timestamptz(3) NOT NULL CHECK (valid_until > valid_from)
);
CREATE INDEX staffing_rule_history_site_index ON staffing_rule_history (site_id, valid_until);

-- A site's current shortfall, which is the cause of its alert. The row outlives an alert that a
-- supervisor resolves, so the same shortfall raises no second one.
CREATE TABLE staffing_shortfalls (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL UNIQUE REFERENCES sites ON DELETE CASCADE,
  detected_at timestamptz(3) NOT NULL
);

ALTER TABLE sites ADD COLUMN max_shift_hours integer NOT NULL DEFAULT 16 CHECK (max_shift_hours > 0);

ALTER TABLE time_entries
  -- The site's maximum when the entry was stored. A confirmation raises it to the shift's duration.
  ADD COLUMN max_shift_minutes integer NOT NULL DEFAULT 960,
  -- True for a clock-in whose next entry is over max_shift_minutes later. Written only by
  -- mark_long_gaps.
  ADD COLUMN has_long_gap boolean NOT NULL DEFAULT false,
  -- When the user says that they left, on a clock-out that ends a shift over its maximum.
  ADD COLUMN left_at timestamptz(3),
  -- delayed_sync alone, within a day, is normal offline work. The result is stored because the
  -- planner cannot estimate the expression, and would scan the table for the review list.
  ADD COLUMN has_unreviewed_flag boolean NOT NULL GENERATED ALWAYS AS (
    NOT CASE WHEN received_at - device_at > interval '24 hours' THEN flags
      ELSE array_remove(flags, 'delayed_sync') END <@ reviewed_causes
  ) STORED,
  DROP CONSTRAINT time_entries_flags_check,
  ADD CONSTRAINT time_entries_flags_check CHECK (flags <@ ARRAY[
    'outside_zone', 'low_accuracy', 'mock_location', 'no_position',
    'out_of_sequence', 'clock_skew', 'delayed_sync', 'own_change'
  ]);

-- Both times are truncated to the minute, so the duration agrees with the times that are shown.
CREATE FUNCTION count_shift_minutes(started_at timestamptz, ended_at timestamptz) RETURNS integer
LANGUAGE sql STABLE PARALLEL SAFE
RETURN (floor(extract(epoch FROM ended_at) / 60) - floor(extract(epoch FROM started_at) / 60))::int;

-- worked_minutes is null for a shift that has no end or is over its maximum.
CREATE OR REPLACE VIEW shifts AS
SELECT
  in_entry.id,
  in_entry.site_id,
  in_entry.user_id,
  in_entry.at AS started_at,
  next_entry.id AS out_entry_id,
  next_entry.at AS ended_at,
  CASE WHEN duration_minutes <= in_entry.max_shift_minutes THEN duration_minutes END
    AS worked_minutes,
  in_entry.is_latest AS is_open,
  duration_minutes,
  in_entry.max_shift_minutes AS max_minutes,
  CASE WHEN in_entry.is_latest THEN count_shift_minutes(in_entry.at, now())
    ELSE coalesce(duration_minutes, 0) END > in_entry.max_shift_minutes AS is_over_maximum
FROM time_entries in_entry
LEFT JOIN LATERAL (
  SELECT id, kind, at, count_shift_minutes(in_entry.at, at) AS duration_minutes FROM time_entries
  WHERE user_id = in_entry.user_id
    AND (at, sequence_number) > (in_entry.at, in_entry.sequence_number)
  ORDER BY at, sequence_number
  LIMIT 1
) next_entry ON next_entry.kind = 'out'
WHERE in_entry.kind = 'in';

-- A shift that has already ended may have been paid, so it keeps its hours.
UPDATE time_entries SET max_shift_minutes = shifts.duration_minutes
FROM shifts WHERE shifts.id = time_entries.id AND shifts.duration_minutes > shifts.max_minutes;

-- The distance to the next entry cannot be indexed, so it is stored for the review list. A write
-- affects the entry itself, and the entries before its old and its new position.
CREATE FUNCTION mark_long_gaps() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE time_entries AS entry SET has_long_gap = NOT has_long_gap
  WHERE kind = 'in'
    AND id = ANY (ARRAY[
      NEW.id,
      (SELECT id FROM time_entries
       WHERE user_id = OLD.user_id AND (at, sequence_number) < (OLD.at, OLD.sequence_number)
       ORDER BY at DESC, sequence_number DESC LIMIT 1),
      (SELECT id FROM time_entries
       WHERE user_id = NEW.user_id AND (at, sequence_number) < (NEW.at, NEW.sequence_number)
       ORDER BY at DESC, sequence_number DESC LIMIT 1)
    ])
    AND has_long_gap <> coalesce((
      SELECT count_shift_minutes(entry.at, at) > entry.max_shift_minutes FROM time_entries
      WHERE user_id = entry.user_id AND (at, sequence_number) > (entry.at, entry.sequence_number)
      ORDER BY at, sequence_number LIMIT 1
    ), false);
  RETURN NULL;
END;
$$;

CREATE TRIGGER time_entries_long_gap_trigger
AFTER INSERT OR DELETE OR UPDATE OF at, max_shift_minutes ON time_entries
FOR EACH ROW EXECUTE FUNCTION mark_long_gaps();

-- A count calls this for every review item, and nearly all of them have no reviewed cause.
CREATE OR REPLACE FUNCTION get_unreviewed_causes(causes text[], reviewed_causes text[]) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
  IF reviewed_causes = '{}' THEN
    RETURN array_remove(causes, NULL);
  END IF;
  RETURN ARRAY(SELECT cause FROM unnest(causes) AS cause WHERE cause <> ALL (reviewed_causes));
END;
$$;

DROP INDEX time_entries_review_index;
CREATE INDEX time_entries_review_index ON time_entries (site_id, at DESC, id DESC)
WHERE has_unreviewed_flag OR has_long_gap OR (is_latest AND kind = 'in');

-- long_shift ignores reviewed_causes: only a confirmation or a correction removes it.
CREATE OR REPLACE VIEW unreviewed_time_entries AS
SELECT id, site_id, at AS occurred_at,
  (SELECT display_name FROM users WHERE id = user_id) AS title, NULL::uuid AS staff_id,
  get_unreviewed_causes(flags, reviewed_causes) || CASE WHEN is_long THEN ARRAY['long_shift'] END
    AS causes
FROM time_entries,
  LATERAL (
    SELECT has_long_gap
      OR (is_latest AND kind = 'in' AND count_shift_minutes(at, now()) > max_shift_minutes) AS is_long
  ) AS shift
WHERE has_unreviewed_flag OR is_long;

-- The review item of an entry that its own user deleted. The audit log has the entry's values.
CREATE TABLE deleted_time_entries (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  at timestamptz(3) NOT NULL,
  flags text[] NOT NULL DEFAULT '{own_change}',
  reviewed_causes text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX deleted_time_entries_site_index ON deleted_time_entries (site_id, at DESC, id DESC);
CREATE INDEX deleted_time_entries_user_index ON deleted_time_entries (user_id);

CREATE VIEW unreviewed_deleted_time_entries AS
SELECT id, site_id, at AS occurred_at,
  (SELECT display_name FROM users WHERE id = user_id) AS title, NULL::uuid AS staff_id,
  flags AS causes
FROM deleted_time_entries
WHERE reviewed_causes = '{}';

ANALYZE time_entries;
