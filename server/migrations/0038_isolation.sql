-- Up Migration

-- The counters of USER_WRITE_LIMIT, in the layout of rate-limiter-flexible. The table is unlogged,
-- so counting a write waits for no disk flush. A database crash resets the counters.
CREATE UNLOGGED TABLE write_counts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The delivery state of a site's access-control link. A site has a row after its first failure.
CREATE TABLE access_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL UNIQUE REFERENCES sites ON DELETE CASCADE,
  -- The ID of a visit or an alert for each counted failure since the last delivered event.
  failed_record_ids uuid[] NOT NULL,
  is_down boolean NOT NULL DEFAULT false,
  last_down_at timestamptz(3),
  flags text[] NOT NULL DEFAULT '{}',
  reviewed_causes text[] NOT NULL DEFAULT '{}'
);

CREATE VIEW unreviewed_access_links AS
SELECT id, site_id, last_down_at AS occurred_at,
  CASE WHEN is_down THEN 'Access system is down' ELSE 'Access system was down' END AS title,
  NULL::uuid AS staff_id, get_unreviewed_causes(flags, reviewed_causes) AS causes
FROM access_links
WHERE NOT flags <@ reviewed_causes;
