-- Up Migration

-- The version and the counts are those of the device's last report.
CREATE TABLE devices (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  app_version text NOT NULL,
  unsent_count integer NOT NULL CHECK (unsent_count >= 0),
  rejected_count integer NOT NULL CHECK (rejected_count >= 0),
  last_contact_at timestamptz(3) NOT NULL,
  -- Set from a supervisor's sign-out of the device until its next report.
  signed_out_at timestamptz(3)
);

-- The sites that have been selected on a device, with the time of its last report from each.
CREATE TABLE device_sites (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  last_contact_at timestamptz(3) NOT NULL,
  PRIMARY KEY (device_id, site_id)
);
CREATE INDEX device_sites_site_index ON device_sites (site_id);

-- No foreign key, because a token is bound before its device's first report.
ALTER TABLE auth_tokens ADD COLUMN device_id uuid;
CREATE INDEX auth_tokens_device_index ON auth_tokens (device_id);
