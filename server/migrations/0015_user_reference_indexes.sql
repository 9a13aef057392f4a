-- Up Migration

-- Deleting a user checks every column that refers to users, which without an index scans its table.
CREATE INDEX audit_entries_actor_index ON audit_entries (actor_id);
CREATE INDEX visits_check_out_by_index ON visits (check_out_by) WHERE check_out_by IS NOT NULL;
CREATE INDEX patrol_sessions_ended_by_index ON patrol_sessions (ended_by);
CREATE INDEX patrol_scans_added_by_index ON patrol_scans (added_by) WHERE added_by IS NOT NULL;
CREATE INDEX incidents_reporter_index ON incidents (reporter_id);
CREATE INDEX incidents_closed_by_index ON incidents (closed_by);
CREATE INDEX watchlist_matches_guard_index ON watchlist_matches (guard_id);
CREATE INDEX roll_calls_guard_index ON roll_calls (guard_id);
