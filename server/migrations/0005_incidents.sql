-- Up Migration

CREATE TABLE incidents (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites,
  reporter_id uuid NOT NULL REFERENCES users,
  category text NOT NULL CHECK (category IN ('security', 'safety', 'property', 'other')),
  severity text NOT NULL CHECK (severity IN ('low', 'medium', 'high', 'critical')),
  location_text text,
  description text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  -- The time at which the reporter filed it, which precedes its receipt when the device is offline.
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  closed_at timestamptz(3),
  closed_by uuid REFERENCES users,
  UNIQUE (site_id, id),
  CHECK ((status = 'closed') = (closed_at IS NOT NULL)),
  CHECK ((closed_at IS NULL) = (closed_by IS NULL)),
  CHECK (closed_at >= created_at)
);
CREATE INDEX incidents_list_index ON incidents (site_id, created_at DESC, id DESC);
CREATE INDEX incidents_severity_index ON incidents (site_id, severity, created_at DESC, id DESC);
CREATE INDEX incidents_open_index ON incidents (site_id, created_at DESC, id DESC)
  WHERE status = 'open';
