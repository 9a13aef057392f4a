-- Up Migration

-- search_text holds buildVisitorSearchText of the name and phone number. last_used_at is the time
-- at which the visitor was created, last given a visit, or erased.
ALTER TABLE visitors
  ADD COLUMN search_text text NOT NULL DEFAULT '',
  ADD COLUMN last_used_at timestamptz(3) NOT NULL DEFAULT now(),
  ADD COLUMN erased_at timestamptz(3),
  ADD CHECK (erased_at IS NULL OR (num_nonnulls(phone, email, company) = 0 AND search_text = ''));

CREATE INDEX visitors_recent_index ON visitors (site_id, last_used_at DESC, id DESC);
-- Every search reads the whole pending list, whose default limit is 4 MB.
CREATE INDEX visitors_search_index ON visitors
  USING gin (get_ngrams(right(site_id::text, 4), search_text COLLATE "C", '{3}', 1))
  WITH (gin_pending_list_limit = 256);

-- Only its audit row still links a deleted visit to its visitor.
CREATE INDEX audit_entries_deleted_visit_index ON audit_entries ((old_values ->> 'visitorId'))
  WHERE record_type = 'visit' AND action = 'delete';
