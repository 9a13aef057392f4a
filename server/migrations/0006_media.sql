-- Up Migration

CREATE TABLE media (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL,
  incident_id uuid,
  time_entry_id uuid,
  path text NOT NULL GENERATED ALWAYS AS ('/media/' || id::text) STORED,
  upload_order bigint GENERATED ALWAYS AS IDENTITY,
  content bytea NOT NULL,
  thumbnail bytea NOT NULL,
  FOREIGN KEY (site_id, incident_id) REFERENCES incidents (site_id, id) ON DELETE CASCADE,
  FOREIGN KEY (site_id, time_entry_id) REFERENCES time_entries (site_id, id) ON DELETE CASCADE,
  CHECK (num_nonnulls(incident_id, time_entry_id) = 1)
);
CREATE INDEX media_incident_index ON media (incident_id, upload_order)
  WHERE incident_id IS NOT NULL;
CREATE UNIQUE INDEX media_time_entry_unique ON media (time_entry_id)
  WHERE time_entry_id IS NOT NULL;

-- Both columns hold JPEG, which TOAST cannot compress further.
ALTER TABLE media
  ALTER content SET STORAGE EXTERNAL,
  ALTER thumbnail SET STORAGE EXTERNAL;
