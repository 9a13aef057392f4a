-- Up Migration

CREATE TABLE time_entries (
  id uuid PRIMARY KEY,
  -- Orders entries whose `at` is equal.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL REFERENCES sites,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('in', 'out')),
  at timestamptz(3) NOT NULL,
  -- Null for a clock-out that a supervisor added.
  device_at timestamptz(3),
  received_at timestamptz(3) NOT NULL DEFAULT now(),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision CHECK (accuracy_m >= 0),
  distance_m double precision CHECK (distance_m >= 0),
  flags text[] NOT NULL DEFAULT '{}' CHECK (flags <@ ARRAY[
    'outside_zone', 'low_accuracy', 'mock_location', 'no_position',
    'out_of_sequence', 'clock_skew', 'delayed_sync'
  ]),
  outside_zone boolean NOT NULL GENERATED ALWAYS AS ('outside_zone' = ANY (flags)) STORED,
  override_reason text,
  corrected_by uuid REFERENCES users,
  correction_reason text,
  -- True for each user's last entry. Written only by mark_latest_time_entry.
  is_latest boolean NOT NULL DEFAULT false,
  UNIQUE (site_id, id),
  CHECK (num_nulls(lat, lng, accuracy_m, distance_m) IN (0, 4)),
  CHECK ((corrected_by IS NULL) = (correction_reason IS NULL))
);
CREATE INDEX time_entries_user_index ON time_entries (user_id, at, sequence_number);
CREATE INDEX time_entries_list_index ON time_entries (site_id, at DESC, id DESC);
CREATE INDEX time_entries_site_user_index ON time_entries (site_id, user_id, at DESC, id DESC);
CREATE INDEX time_entries_flagged_index ON time_entries (site_id, at DESC, id DESC)
  WHERE flags <> '{}';
CREATE INDEX time_entries_corrector_index ON time_entries (corrected_by)
  WHERE corrected_by IS NOT NULL;
CREATE UNIQUE INDEX time_entries_latest_unique ON time_entries (user_id) WHERE is_latest;
CREATE INDEX time_entries_open_index ON time_entries (site_id, at) WHERE is_latest AND kind = 'in';

-- "No later entry exists" cannot be indexed, so it is stored: open shifts are polled by every device.
CREATE FUNCTION mark_latest_time_entry() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  entry_user_id uuid := coalesce(NEW.user_id, OLD.user_id);
  latest_entry_id uuid;
BEGIN
  PERFORM FROM users WHERE id = entry_user_id FOR NO KEY UPDATE;
  SELECT id INTO latest_entry_id FROM time_entries
  WHERE user_id = entry_user_id ORDER BY at DESC, sequence_number DESC LIMIT 1;

  UPDATE time_entries SET is_latest = false
  WHERE user_id = entry_user_id AND is_latest AND id <> latest_entry_id;
  UPDATE time_entries SET is_latest = true WHERE id = latest_entry_id AND NOT is_latest;
  RETURN NULL;
END;
$$;

CREATE TRIGGER time_entries_latest_trigger AFTER INSERT OR DELETE OR UPDATE OF at ON time_entries
FOR EACH ROW EXECUTE FUNCTION mark_latest_time_entry();

-- A shift is an "in" and the "out" that directly follows it for that user, at any site. It has the
-- ID and the site of its "in". With no such "out", ended_at is null: the shift is open if no entry
-- follows it, and otherwise its "out" is missing.
CREATE VIEW shifts AS
SELECT
  in_entry.id,
  in_entry.site_id,
  in_entry.user_id,
  in_entry.at AS started_at,
  next_entry.id AS out_entry_id,
  next_entry.at AS ended_at,
  -- Both times are truncated to the minute, so the duration agrees with the times that are shown.
  (floor(extract(epoch FROM next_entry.at) / 60) - floor(extract(epoch FROM in_entry.at) / 60))::int
    AS worked_minutes,
  in_entry.is_latest AS is_open
FROM time_entries in_entry
LEFT JOIN LATERAL (
  SELECT id, kind, at FROM time_entries
  WHERE user_id = in_entry.user_id
    AND (at, sequence_number) > (in_entry.at, in_entry.sequence_number)
  ORDER BY at, sequence_number
  LIMIT 1
) next_entry ON next_entry.kind = 'out'
WHERE in_entry.kind = 'in';
