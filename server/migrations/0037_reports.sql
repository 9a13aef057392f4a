-- Up Migration

-- The name and logo on reports.
CREATE TABLE organisation (
  id uuid PRIMARY KEY,
  name text,
  logo bytea
);
CREATE UNIQUE INDEX organisation_single_row ON organisation ((true));
INSERT INTO organisation (id) VALUES (gen_random_uuid());

CREATE INDEX alerts_period_index ON alerts (site_id, raised_at);

-- The first term of search_text is the whole name. A site summary looks up the phrases of its texts.
CREATE INDEX visitors_name_index ON visitors (split_part(search_text COLLATE "C", ' ', 2), site_id);
