-- Up Migration

-- An evacuation's times and counts are derived from its roll calls.
CREATE TABLE evacuations (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  -- The row remains after a merge, because an offline device can still name it.
  merged_into_id uuid,
  UNIQUE (site_id, id),
  FOREIGN KEY (site_id, merged_into_id) REFERENCES evacuations (site_id, id)
);
CREATE INDEX evacuations_merged_index ON evacuations (merged_into_id)
  WHERE merged_into_id IS NOT NULL;

ALTER TABLE roll_calls
  ADD COLUMN evacuation_id uuid,
  ADD COLUMN assembly_point text,
  -- The time of the latest mark or withdrawal.
  ADD COLUMN last_marked_at timestamptz(3);

-- A roll call joins the evacuation that began at most 5 minutes before it, or begins one.
DO $$
DECLARE
  roll_call roll_calls;
  first_roll_call roll_calls;
BEGIN
  FOR roll_call IN SELECT * FROM roll_calls ORDER BY site_id, started_at, id LOOP
    IF roll_call.site_id IS DISTINCT FROM first_roll_call.site_id
      OR roll_call.started_at > first_roll_call.started_at + interval '5 minutes' THEN
      first_roll_call := roll_call;
      INSERT INTO evacuations (id, site_id) VALUES (roll_call.id, roll_call.site_id);
    END IF;
    UPDATE roll_calls
    SET evacuation_id = first_roll_call.id,
      last_marked_at = (SELECT max(safe_at) FROM roll_call_people WHERE roll_call_id = roll_call.id)
    WHERE id = roll_call.id;
  END LOOP;
END $$;

ALTER TABLE roll_calls
  ALTER COLUMN evacuation_id SET NOT NULL,
  ADD FOREIGN KEY (site_id, evacuation_id) REFERENCES evacuations (site_id, id);
CREATE INDEX roll_calls_evacuation_index ON roll_calls (evacuation_id);

ALTER TABLE roll_call_people
  -- Each row is a record of the change feed.
  ADD COLUMN id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  ADD COLUMN company text,
  ADD COLUMN host_name text,
  ADD COLUMN withdrawn_at timestamptz(3),
  DROP CONSTRAINT roll_call_people_kind_check,
  ADD CHECK (kind IN ('visitor', 'staff', 'unlisted'));
CREATE INDEX roll_call_people_unlisted_index ON roll_call_people (person_id)
  WHERE kind = 'unlisted';
