-- Up Migration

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
CREATE INDEX visits_status_index ON visits (site_id, status, sort_timestamp, id)
  WHERE status <> 'completed';

-- pg_trgm serves neither 2 characters nor, under the C locale, non-Latin text. Unlike an SQL
-- function, one in PL/pgSQL is not planned again for each write. It is not declared PARALLEL SAFE,
-- because starting a parallel worker takes longer than a search.
CREATE FUNCTION get_ngrams(prefix text, input text, gram_lengths integer[], step integer)
RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT COST 1000 AS $$
DECLARE
  gram_length integer;
  ngrams text[] := '{}';
BEGIN
  FOREACH gram_length IN ARRAY gram_lengths LOOP
    FOR start IN REVERSE length(input) - gram_length + 1 .. 1 BY step LOOP
      ngrams := array_append(ngrams, prefix || substr(input, start, gram_length));
    END LOOP;
  END LOOP;
  RETURN ngrams;
END;
$$;

CREATE FUNCTION get_search_period(sort_timestamp timestamptz) RETURNS timestamptz
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN date_bin('14 days', sort_timestamp, '1800-01-01Z');

-- Each key of the search index starts with this, so that a search reads only the periods that it
-- needs, of one site. Sites that share a prefix only cost each other time.
CREATE FUNCTION get_search_prefix(site_id uuid, sort_timestamp timestamptz) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN right(site_id::text, 4)
  || to_hex(date_part('day', get_search_period(sort_timestamp) - 'epoch')::integer);

-- A search reads the whole pending list once per period, so the list has the minimum size, in kB.
CREATE INDEX visits_search_index ON visits USING gin (
  get_ngrams(get_search_prefix(site_id, sort_timestamp), search_text COLLATE "C", '{1,2,3}', 1)
) WITH (gin_pending_list_limit = 64) WHERE status IN ('completed', 'cancelled');
