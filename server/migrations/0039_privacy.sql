-- Up Migration

ALTER TABLE sites
  ADD COLUMN visitor_retention_days integer CHECK (visitor_retention_days > 0),
  ADD COLUMN selfie_retention_days integer CHECK (selfie_retention_days > 0);

-- When the entry's selfie and position were erased.
ALTER TABLE time_entries ADD COLUMN erased_at timestamptz(3);
CREATE INDEX time_entries_retention_index ON time_entries (site_id, at) WHERE erased_at IS NULL;

CREATE INDEX audit_entries_erasable_deletion_index ON audit_entries (site_id, record_type)
WHERE action = 'delete' AND record_type IN ('visitor', 'time_entry', 'fee_collection');

CREATE INDEX visits_retention_index ON visits (visitor_id, check_out_at) WHERE status = 'completed';

-- The few rows of each large table that an erasure searches for mentions.
CREATE INDEX visits_free_text_index ON visits (site_id)
WHERE gate_note IS NOT NULL OR correction_reason IS NOT NULL;
CREATE INDEX time_entries_free_text_index ON time_entries (site_id)
WHERE override_reason IS NOT NULL OR correction_reason IS NOT NULL;
CREATE INDEX fee_collections_free_text_index ON fee_collections (site_id)
WHERE waiver_reason IS NOT NULL;
CREATE INDEX audit_entries_free_text_index ON audit_entries (site_id)
WHERE coalesce(reason, old_values ->> 'gateNote', old_values ->> 'overrideReason') IS NOT NULL;
-- Without it, the planner expects nearly every row to match, and ignores the index.
CREATE STATISTICS audit_entries_free_text_statistics
ON (coalesce(reason, old_values ->> 'gateNote', old_values ->> 'overrideReason')) FROM audit_entries;

-- buildPhoneKey of domain/phoneNumbers.js. It is empty for a number that is not ASCII.
CREATE FUNCTION get_phone_key(phone text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE WHEN octet_length(phone) > length(phone) THEN ''
    ELSE right(ltrim(regexp_replace(phone, '[xX#].*|\D', '', 'g'), '0'), 6) END
$$;
CREATE INDEX visitors_phone_index ON visitors (get_phone_key(phone)) WHERE phone IS NOT NULL;
CREATE INDEX visitors_email_index ON visitors (lower(email)) WHERE email IS NOT NULL;

-- An erasure clears request_hash, which could confirm a guessed name. The key then stands for any
-- request of its operation.
ALTER TABLE idempotency_keys
  ALTER COLUMN request_hash DROP NOT NULL,
  ADD COLUMN operation_id text;
CREATE INDEX idempotency_keys_record_index ON idempotency_keys (record_id)
WHERE request_hash IS NOT NULL;

WITH erased_visitors AS (SELECT id AS visitor_id FROM visitors WHERE erased_at IS NOT NULL)
UPDATE idempotency_keys SET request_hash = NULL
WHERE request_hash IS NOT NULL AND record_id IN (
  SELECT visitor_id FROM erased_visitors
  UNION ALL
  SELECT unnest(id || alias_ids) FROM visits JOIN erased_visitors USING (visitor_id)
  UNION ALL
  SELECT id FROM watchlist_matches JOIN erased_visitors USING (visitor_id)
  UNION ALL
  SELECT roll_call_id FROM roll_call_people WHERE full_name = 'Erased visitor'
  UNION ALL
  SELECT record_id FROM audit_entries
  JOIN erased_visitors ON visitor_id::text = old_values ->> 'visitorId'
  WHERE record_type = 'visit' AND action = 'delete'
  UNION ALL
  SELECT record_id FROM audit_entries
  WHERE record_type = 'watchlist_entry' AND new_values ->> 'reason' = 'Erased');

-- Earlier erasures left bookings open.
WITH cancelled_bookings AS (
  UPDATE visits SET status = 'cancelled', search_text = split_part(search_text, '|', 1)
  WHERE status = 'expected' AND visitor_id IN (SELECT id FROM visitors WHERE erased_at IS NOT NULL)
  RETURNING id, site_id)
INSERT INTO audit_entries (site_id, record_type, record_id, action, old_values, new_values)
SELECT site_id, 'visit', id, 'cancel', '{"status": "expected"}', '{"status": "cancelled"}'
FROM cancelled_bookings;

-- For the audit rows of a deleted site. Each keeps its actor, action and time. Only those about the
-- site itself, accounts and devices keep their values.
CREATE FUNCTION detach_audit_entries(entry_ids uuid[]) RETURNS void
LANGUAGE sql AS $$
  WITH erased_entries AS (
    UPDATE audit_entries
    SET site_id = NULL, reason = NULL,
      old_values = CASE WHEN old_values IS NOT NULL THEN '{}'::jsonb END,
      new_values = CASE WHEN new_values IS NOT NULL THEN '{}'::jsonb END
    WHERE id = ANY(entry_ids) AND record_type NOT IN ('site', 'user', 'device')
    RETURNING record_id)
  UPDATE idempotency_keys SET request_hash = NULL
  WHERE request_hash IS NOT NULL AND record_id IN (SELECT record_id FROM erased_entries);

  UPDATE audit_entries SET site_id = NULL WHERE id = ANY(entry_ids) AND site_id IS NOT NULL;
$$;

-- A later site can have the ID of a deleted one. It keeps the rows since that deletion.
SELECT detach_audit_entries(array_agg(entries.id))
FROM audit_entries AS deletions
JOIN audit_entries AS entries ON entries.site_id = deletions.site_id
WHERE deletions.record_type = 'site' AND deletions.action = 'delete'
  AND (entries.received_at <= deletions.received_at
    OR NOT EXISTS (SELECT FROM sites WHERE id = entries.site_id))
GROUP BY entries.site_id;

-- The planner has no statistics for the new columns and expressions yet.
ANALYZE audit_entries, time_entries, visitors, visits;
