-- Up Migration

ALTER TABLE sites ADD COLUMN guards_collect_fees boolean NOT NULL DEFAULT false;

CREATE TABLE fee_collections (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  -- It has no foreign key: the money stays on record when the visit is deleted.
  visit_id uuid NOT NULL,
  guard_id uuid NOT NULL REFERENCES users,
  method text NOT NULL CHECK (method IN ('cash', 'card', 'waived')),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  currency text NOT NULL,
  waiver_reason text,
  collected_at timestamptz(3) NOT NULL,
  flags text[] NOT NULL DEFAULT '{}',
  reviewed_causes text[] NOT NULL DEFAULT '{}',
  CHECK ((method = 'waived') = (waiver_reason IS NOT NULL))
);
CREATE INDEX fee_collections_list_index ON fee_collections (site_id, collected_at DESC, id DESC);
CREATE INDEX fee_collections_visit_index ON fee_collections (visit_id);
CREATE INDEX fee_collections_guard_index ON fee_collections (guard_id, collected_at DESC);
CREATE INDEX fee_collections_review_index ON fee_collections (site_id, collected_at DESC, id DESC)
WHERE NOT flags <@ reviewed_causes;

CREATE VIEW unreviewed_fee_collections AS
SELECT id, site_id, collected_at AS occurred_at,
  coalesce((
    SELECT full_name FROM visits JOIN visitors ON visitors.id = visitor_id
    WHERE visits.id = visit_id AND visits.site_id = fee_collections.site_id
  ), 'Parking fee') AS title,
  guard_id AS staff_id, get_unreviewed_causes(flags, reviewed_causes) AS causes
FROM fee_collections
WHERE NOT flags <@ reviewed_causes;
