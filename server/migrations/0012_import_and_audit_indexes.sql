-- Up Migration

-- An import finds its earlier bookings by scheduled time, also after their check-in.
CREATE INDEX visits_scheduled_index ON visits (site_id, scheduled_at)
  WHERE scheduled_at IS NOT NULL;

-- An import finds a rescheduled booking by its former time.
CREATE INDEX audit_entries_rescheduled_index ON audit_entries (site_id, (old_values->>'scheduledAt'))
  WHERE record_type = 'visit' AND action = 'update';

-- An import finds returning visitors by search_text, which can exceed the size of a B-tree entry.
CREATE INDEX visitors_search_prefix_index ON visitors (site_id, left(search_text, 200));

CREATE INDEX audit_entries_record_type_index
  ON audit_entries (site_id, record_type, received_at DESC, id DESC);
