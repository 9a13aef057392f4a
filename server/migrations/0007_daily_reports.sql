-- Up Migration

CREATE TABLE daily_reports (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites,
  guard_id uuid NOT NULL REFERENCES users,
  date date NOT NULL,
  summary text NOT NULL,
  notes text,
  submitted_at timestamptz(3) NOT NULL,
  UNIQUE (guard_id, site_id, date)
);
CREATE INDEX daily_reports_site_index ON daily_reports (site_id, date DESC, id DESC);
CREATE INDEX daily_reports_date_index ON daily_reports (date DESC, id DESC);

-- For the activity that a report shows.
CREATE INDEX visits_check_in_by_index ON visits (check_in_by, site_id, check_in_at)
  WHERE check_in_by IS NOT NULL;
