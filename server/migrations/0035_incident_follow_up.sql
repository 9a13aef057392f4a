-- Up Migration

CREATE TABLE site_counters (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  name text NOT NULL,
  value integer NOT NULL,
  PRIMARY KEY (site_id, name)
);

-- The row stays locked until the commit, so the values commit in order and have no gaps.
CREATE FUNCTION increment_site_counter(counter_site_id uuid, counter_name text) RETURNS integer
LANGUAGE sql AS $$
  INSERT INTO site_counters VALUES (counter_site_id, counter_name, 1)
  ON CONFLICT (site_id, name) DO UPDATE SET value = site_counters.value + 1
  RETURNING value
$$;

ALTER TABLE incidents
  ADD COLUMN reference_number integer,
  ADD COLUMN occurred_at timestamptz(3),
  ADD COLUMN closing_note text,
  -- Set once the incident is critical or someone else adds to it, and never cleared.
  ADD COLUMN is_protected boolean NOT NULL DEFAULT false;

UPDATE incidents
SET reference_number = numbered.reference_number, occurred_at = created_at,
  is_protected = severity = 'critical' OR EXISTS (
    SELECT FROM audit_entries
    WHERE record_id = incidents.id AND (
      new_values->>'severity' = 'critical'
      OR (action IN ('update', 'add_photo') AND actor_id <> reporter_id)))
FROM (
  SELECT id, row_number() OVER (PARTITION BY site_id ORDER BY created_at, id) AS reference_number
  FROM incidents) AS numbered
WHERE numbered.id = incidents.id;

INSERT INTO site_counters
SELECT site_id, 'incidents', max(reference_number) FROM incidents GROUP BY site_id;

ALTER TABLE incidents
  ALTER COLUMN reference_number SET NOT NULL,
  ALTER COLUMN occurred_at SET NOT NULL,
  ADD UNIQUE (site_id, reference_number);

CREATE FUNCTION set_incident_defaults() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.reference_number := increment_site_counter(NEW.site_id, 'incidents');
  NEW.occurred_at := coalesce(NEW.occurred_at, NEW.created_at);
  RETURN NEW;
END
$$;

CREATE TRIGGER incidents_defaults_trigger BEFORE INSERT ON incidents
FOR EACH ROW EXECUTE FUNCTION set_incident_defaults();

CREATE TABLE incident_comments (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL,
  incident_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  -- The time at which its author wrote it, which precedes its receipt when the device is offline.
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (site_id, incident_id) REFERENCES incidents (site_id, id) ON DELETE CASCADE
);
CREATE INDEX incident_comments_incident_index ON incident_comments (incident_id, created_at);
CREATE INDEX incident_comments_author_index ON incident_comments (author_id);
