-- Up Migration

-- These tables have no foreign keys. A transaction writes them last, and a foreign key would lock
-- its site or user after that.

CREATE TABLE site_versions (
  site_id uuid PRIMARY KEY,
  version bigint NOT NULL
);

-- One row per transaction and site.
CREATE TABLE site_changes (
  site_id uuid NOT NULL,
  version bigint NOT NULL,
  -- Part of a cursor, because a restored database reuses versions.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Arrays of IDs, by collection name.
  record_ids jsonb NOT NULL,
  requires_snapshot boolean NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (site_id, version)
);

CREATE TABLE user_versions (
  user_id uuid PRIMARY KEY,
  version bigint NOT NULL
);

INSERT INTO site_versions (site_id, version) SELECT id, 1 FROM sites;
INSERT INTO site_changes (site_id, version, record_ids, requires_snapshot)
SELECT id, 1, '{}', true FROM sites;
