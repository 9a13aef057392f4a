-- Up Migration

CREATE TABLE hosts (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  full_name text NOT NULL,
  destination text,
  phone text,
  email text
);
CREATE INDEX hosts_list_index ON hosts (site_id, full_name, id);

ALTER TABLE visits
  -- It has no foreign key: an offline device can name a host that has been deleted since.
  ADD COLUMN host_id uuid,
  ADD COLUMN gate_note text;

CREATE TABLE host_contact_attempts (
  id uuid PRIMARY KEY,
  visit_id uuid NOT NULL REFERENCES visits ON DELETE CASCADE,
  guard_id uuid NOT NULL REFERENCES users,
  outcome text NOT NULL CHECK (outcome IN ('told', 'no_answer')),
  attempted_at timestamptz(3) NOT NULL
);
CREATE INDEX host_contact_attempts_visit_index ON host_contact_attempts (visit_id);
CREATE INDEX host_contact_attempts_guard_index ON host_contact_attempts (guard_id);
