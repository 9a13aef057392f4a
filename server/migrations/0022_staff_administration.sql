-- Up Migration

ALTER TABLE users
  ADD COLUMN work_phone text,
  ADD COLUMN employee_number text,
  ADD COLUMN is_password_temporary boolean NOT NULL DEFAULT false,
  ADD COLUMN is_organisation_admin boolean NOT NULL DEFAULT false,
  -- An account from the create-admin command is its own creator.
  ADD COLUMN creator_id uuid REFERENCES users,
  ADD CHECK (role = 'admin' OR NOT is_organisation_admin);

CREATE INDEX users_creator_index ON users (creator_id);

UPDATE users
SET creator_id = actor_id, is_organisation_admin = (actor_id = users.id AND role = 'admin')
FROM audit_entries
WHERE record_id = users.id AND record_type = 'user' AND action = 'create';
