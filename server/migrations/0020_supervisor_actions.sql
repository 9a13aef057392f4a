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

-- The supervisor who sent the change for an actor who had lost access.
ALTER TABLE audit_entries ADD COLUMN delegate_id uuid REFERENCES users;
CREATE INDEX audit_entries_delegate_index ON audit_entries (delegate_id)
  WHERE delegate_id IS NOT NULL;

ALTER TABLE users
  -- Null until the first sign-in.
  ADD COLUMN last_signed_in_at timestamptz(3),
  -- True from an admin's revocation of all of the user's tokens until the next sign-in.
  ADD COLUMN has_revoked_tokens boolean NOT NULL DEFAULT false;

-- An ended session has left no row, so any existing account may have signed in.
UPDATE users SET last_signed_in_at = '-infinity';

UPDATE users SET has_revoked_tokens = true
WHERE NOT EXISTS (SELECT FROM auth_tokens WHERE user_id = users.id)
  AND EXISTS (
    SELECT FROM audit_entries AS revocations
    WHERE record_id = users.id AND record_type = 'user'
      AND (action = 'reset_password' OR new_values @> '{"isActive": false}')
      AND NOT EXISTS (
        SELECT FROM audit_entries
        WHERE actor_id = users.id AND received_at > revocations.received_at));
