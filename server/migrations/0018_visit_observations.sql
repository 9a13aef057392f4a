-- Up Migration

ALTER TABLE visits
  -- The booking that a delayed check-in was for. It has no foreign key: that booking can be deleted.
  ADD COLUMN booking_id uuid,
  ADD COLUMN quoted_fee_minor bigint CHECK (quoted_fee_minor >= 0),
  ADD COLUMN quoted_currency text,
  ADD COLUMN flags text[] NOT NULL DEFAULT '{}';

CREATE INDEX visits_booking_index ON visits (booking_id) WHERE booking_id IS NOT NULL;

-- The check-ins that other gates recorded for the same stay.
CREATE TABLE merged_check_ins (
  visit_id uuid NOT NULL REFERENCES visits ON DELETE CASCADE,
  check_in_at timestamptz(3) NOT NULL,
  check_in_by uuid NOT NULL REFERENCES users
);
CREATE INDEX merged_check_ins_visit_index ON merged_check_ins (visit_id);

DROP INDEX visits_review_index;
CREATE INDEX visits_review_index ON visits (site_id, sort_timestamp DESC, id DESC)
WHERE NOT flags <@ reviewed_causes
  OR (access_control_status = 'failed' AND status || '_not_notified' <> ALL (reviewed_causes))
  OR (status = 'on_site' AND 'long_visit' <> ALL (reviewed_causes));

CREATE OR REPLACE VIEW unreviewed_visits AS
SELECT id, site_id, sort_timestamp AS occurred_at,
  (SELECT full_name FROM visitors WHERE id = visitor_id) AS title, check_in_by AS staff_id,
  get_unreviewed_causes(flags || ARRAY[
    CASE WHEN access_control_status = 'failed' THEN status || '_not_notified' END,
    CASE WHEN is_long THEN 'long_visit' END
  ], reviewed_causes) AS causes
FROM visits,
  LATERAL (SELECT status = 'on_site' AND check_in_at < now() - interval '12 hours' AS is_long) AS stay
WHERE NOT flags <@ reviewed_causes
  OR (access_control_status = 'failed' AND status || '_not_notified' <> ALL (reviewed_causes))
  OR (is_long AND 'long_visit' <> ALL (reviewed_causes));
