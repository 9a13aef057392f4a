-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE DOMAIN vehicle_type AS text CHECK (VALUE IN ('car', 'motorcycle', 'truck', 'van', 'other'));

-- Immutable. A version outlives its rule, since an offline device may still name it.
CREATE TABLE parking_rule_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  vehicle_type vehicle_type NOT NULL,
  grace_minutes integer NOT NULL CHECK (grace_minutes >= 0),
  rate_per_hour_minor integer NOT NULL CHECK (rate_per_hour_minor >= 0),
  daily_cap_minor integer CHECK (daily_cap_minor >= 0),
  currency text NOT NULL,
  UNIQUE (site_id, id)
);

CREATE TABLE parking_rules (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  vehicle_type vehicle_type NOT NULL,
  version_id uuid NOT NULL,
  CONSTRAINT parking_rules_vehicle_type_unique UNIQUE (site_id, vehicle_type),
  FOREIGN KEY (site_id, version_id) REFERENCES parking_rule_versions (site_id, id) ON DELETE CASCADE
);

CREATE TABLE visitors (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  full_name text NOT NULL,
  phone text,
  email text,
  company text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (site_id, id)
);
CREATE INDEX visitors_list_index ON visitors (site_id, created_at DESC, id DESC);

CREATE TABLE visits (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites,
  visitor_id uuid NOT NULL,
  booking_code text,
  host_name text NOT NULL,
  purpose text NOT NULL,
  destination text NOT NULL,
  scheduled_at timestamptz(3),
  status text NOT NULL CHECK (status IN ('expected', 'on_site', 'completed', 'cancelled')),
  check_in_at timestamptz(3),
  check_in_by uuid REFERENCES users,
  check_out_at timestamptz(3),
  check_out_by uuid REFERENCES users,
  vehicle_plate text,
  vehicle_type vehicle_type,
  vehicle_colour text,
  parking_fee_minor bigint CHECK (parking_fee_minor >= 0),
  parking_currency text,
  parking_rule_version_id uuid,
  search_text text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  sort_timestamp timestamptz(3) NOT NULL
    GENERATED ALWAYS AS (coalesce(check_in_at, scheduled_at, created_at)) STORED,
  FOREIGN KEY (site_id, visitor_id) REFERENCES visitors (site_id, id),
  FOREIGN KEY (site_id, parking_rule_version_id) REFERENCES parking_rule_versions (site_id, id),
  CHECK ((status IN ('on_site', 'completed')) = (check_in_at IS NOT NULL)),
  CHECK ((status = 'completed') = (check_out_at IS NOT NULL)),
  CHECK ((status = 'completed') = (parking_fee_minor IS NOT NULL)),
  CHECK ((check_in_at IS NULL) = (check_in_by IS NULL)),
  CHECK ((check_out_at IS NULL) = (check_out_by IS NULL)),
  CHECK (check_out_at >= check_in_at),
  CHECK ((vehicle_plate IS NULL) = (vehicle_type IS NULL))
);
CREATE UNIQUE INDEX visits_booking_code_unique ON visits (site_id, upper(booking_code))
  WHERE booking_code IS NOT NULL;
CREATE INDEX visits_visitor_index ON visits (visitor_id, sort_timestamp DESC);
CREATE INDEX visits_list_index ON visits (site_id, sort_timestamp DESC, id DESC);
CREATE INDEX visits_open_index ON visits (site_id, status, sort_timestamp, id)
  WHERE status IN ('expected', 'on_site');

-- Trigrams serve neither 2 characters nor, under the C locale, non-Latin text. Bigrams serve both.
CREATE FUNCTION get_bigrams(input text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(SELECT substr(input, start, 2) FROM generate_series(1, length(input) - 1) AS start);

CREATE INDEX visits_search_trigram_index ON visits USING gin (search_text gin_trgm_ops)
  WHERE status IN ('completed', 'cancelled');
CREATE INDEX visits_search_bigram_index ON visits USING gin (get_bigrams(search_text))
  WHERE status IN ('completed', 'cancelled');
