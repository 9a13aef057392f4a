-- Up Migration

-- A merged visitor's row remains as an alias, because queued actions and roll calls still name it.
-- An alias never refers to another alias.
ALTER TABLE visitors
  ADD COLUMN merged_into_id uuid,
  ADD CONSTRAINT visitors_merged_into_key
    FOREIGN KEY (site_id, merged_into_id) REFERENCES visitors (site_id, id);
CREATE INDEX visitors_merged_index ON visitors (merged_into_id) WHERE merged_into_id IS NOT NULL;

-- The IDs under which other gates registered the same stay. Their queues and badges still have them.
ALTER TABLE visits ADD COLUMN alias_ids uuid[] NOT NULL DEFAULT '{}';
CREATE INDEX visits_alias_index ON visits USING gin (alias_ids) WITH (fastupdate = off)
  WHERE alias_ids <> '{}';

-- A merged walk-in's own visit, in case a check-out shows that it was a separate stay.
ALTER TABLE merged_check_ins ADD COLUMN walk_in jsonb;

-- The first word of search_text is the visitor's whole name.
CREATE INDEX visits_on_site_name_index ON visits (site_id, split_part(search_text, ' ', 1))
  WHERE status = 'on_site';

-- check_in_at lets a date filter skip later stays without reading their rows.
CREATE INDEX visits_departure_index ON visits (site_id, check_out_at DESC, id DESC, check_in_at)
  WHERE check_out_at IS NOT NULL;
