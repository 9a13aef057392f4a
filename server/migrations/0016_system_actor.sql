-- Up Migration

-- A job's audit rows have no user.
ALTER TABLE audit_entries ALTER actor_id DROP NOT NULL;
