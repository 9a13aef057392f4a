-- Up Migration

CREATE TABLE watchlist_entries (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  full_name text,
  phone text,
  email text,
  plate text,
  -- buildWatchlistKeys of the four columns above.
  match_keys text[] NOT NULL,
  reason text NOT NULL,
  expires_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(full_name, phone, email, plate) > 0)
);
CREATE INDEX watchlist_entries_list_index ON watchlist_entries (site_id, created_at DESC, id DESC);
-- Every check-in reads this index and few writes change it, so it has no pending list.
CREATE INDEX watchlist_entries_key_index ON watchlist_entries USING gin (match_keys)
  WITH (fastupdate = off);

-- One row per arrival that matched. It copies the entries' reasons, and entry_ids has no foreign
-- key, because a match outlives the edit or deletion of its entries.
CREATE TABLE watchlist_matches (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites,
  visitor_id uuid NOT NULL,
  visit_id uuid REFERENCES visits ON DELETE SET NULL,
  guard_id uuid NOT NULL REFERENCES users,
  occurred_at timestamptz(3) NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('turned_away', 'admitted')),
  -- The visitor was admitted despite an entry that the device did not report.
  is_flagged boolean NOT NULL,
  admission_reason text,
  entry_ids uuid[] NOT NULL,
  entry_reasons text[] NOT NULL,
  matched_fields text[] NOT NULL CHECK (matched_fields <@ '{fullName,phone,email,plate}'),
  -- Set only when the plate matched. A walk-in who is turned away has no visit to hold it.
  plate text,
  CONSTRAINT watchlist_matches_visitor_key
    FOREIGN KEY (site_id, visitor_id) REFERENCES visitors (site_id, id),
  CHECK (outcome = 'admitted' OR (NOT is_flagged AND admission_reason IS NULL))
);
CREATE INDEX watchlist_matches_list_index ON watchlist_matches (site_id, occurred_at DESC, id DESC);
CREATE INDEX watchlist_matches_visitor_index ON watchlist_matches (visitor_id);
CREATE INDEX watchlist_matches_visit_index ON watchlist_matches (visit_id, occurred_at DESC);
