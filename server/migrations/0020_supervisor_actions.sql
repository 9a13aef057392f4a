-- Up Migration

ALTER TABLE visits
  -- The fee that a supervisor set. Null when the parking rule decides it.
  ADD COLUMN fixed_fee_minor bigint CHECK (fixed_fee_minor = parking_fee_minor),
  -- The latest correction. The audit log has all of them.
  ADD COLUMN corrected_at timestamptz(3),
  ADD COLUMN corrected_by uuid REFERENCES users,
  ADD COLUMN correction_reason text,
  ADD CHECK (num_nulls(corrected_at, corrected_by, correction_reason) IN (0, 3));

CREATE INDEX visits_corrected_by_index ON visits (corrected_by) WHERE corrected_by IS NOT NULL;
