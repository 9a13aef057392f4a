-- Up Migration

CREATE TABLE sites (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  timezone text NOT NULL,
  geofence_lat double precision NOT NULL CHECK (geofence_lat BETWEEN -90 AND 90),
  geofence_lng double precision NOT NULL CHECK (geofence_lng BETWEEN -180 AND 180),
  geofence_radius_m integer NOT NULL CHECK (geofence_radius_m BETWEEN 50 AND 2000),
  access_control_ref text
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  display_name text NOT NULL,
  email text NOT NULL CONSTRAINT users_email_unique UNIQUE,
  role text NOT NULL CHECK (role IN ('guard', 'supervisor', 'admin')),
  password_hash text NOT NULL,
  is_active boolean NOT NULL DEFAULT true
);

CREATE TABLE site_memberships (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  PRIMARY KEY (user_id, site_id)
);
CREATE INDEX site_memberships_site_index ON site_memberships (site_id);

CREATE TABLE auth_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX auth_tokens_user_index ON auth_tokens (user_id);

-- The column names and order are those of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- site_id and record_id have no foreign key, because audit rows outlive deleted records.
CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid,
  actor_id uuid NOT NULL REFERENCES users,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  action text NOT NULL,
  reason text,
  old_values jsonb,
  new_values jsonb,
  received_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX audit_entries_site_index ON audit_entries (site_id, received_at DESC, id DESC);
CREATE INDEX audit_entries_record_index ON audit_entries (record_id);
