-- Up Migration

-- kind says when and how the match arose. is_name_inexact is true when the name was only similar.
ALTER TABLE watchlist_matches
  ADD COLUMN kind text NOT NULL DEFAULT 'arrival'
    CHECK (kind IN ('arrival', 'not_this_person', 'matched_after_edit', 'listed_on_site')),
  ADD COLUMN is_name_inexact boolean NOT NULL DEFAULT false,
  ADD CHECK (outcome = 'admitted' OR kind = 'arrival');

-- A possible match that a guard has dismissed needs no review.
CREATE FUNCTION get_match_causes(kind text, outcome text, is_flagged boolean) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
  WHEN kind = 'not_this_person' THEN '{}'
  WHEN kind <> 'arrival' THEN ARRAY[kind]
  WHEN is_flagged THEN '{admitted_unchecked}'
  ELSE ARRAY[outcome]
END;

DROP INDEX watchlist_matches_review_index;
CREATE INDEX watchlist_matches_review_index
ON watchlist_matches (site_id, occurred_at DESC, id DESC)
WHERE NOT (get_match_causes(kind, outcome, is_flagged) || flags) <@ reviewed_causes;

CREATE OR REPLACE VIEW unreviewed_watchlist_matches AS
SELECT id, site_id, occurred_at,
  (SELECT full_name FROM visitors WHERE id = visitor_id) AS title, guard_id AS staff_id,
  get_unreviewed_causes(all_causes, reviewed_causes) AS causes
FROM watchlist_matches,
  LATERAL (SELECT get_match_causes(kind, outcome, is_flagged) || flags AS all_causes) AS match
WHERE NOT all_causes <@ reviewed_causes;

-- "Not this person" holds for a visitor until the entry is edited.
ALTER TABLE watchlist_entries ADD COLUMN edited_at timestamptz(3) NOT NULL DEFAULT '-infinity';
CREATE INDEX watchlist_matches_dismissal_index ON watchlist_matches USING gin (entry_ids)
  WITH (fastupdate = off) WHERE kind = 'not_this_person';

-- The stored results of domain/ functions that the migrate command has yet to compute again.
CREATE TABLE stale_columns (name text PRIMARY KEY);
INSERT INTO stale_columns
VALUES ('visits.search_text'), ('visitors.search_text'), ('watchlist_entries.match_keys');
