-- Up Migration

-- The text that lost when a report was submitted twice, until its author restores or dismisses it.
CREATE TABLE replaced_report_texts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  report_id uuid NOT NULL REFERENCES daily_reports ON DELETE CASCADE,
  summary text NOT NULL,
  notes text,
  submitted_at timestamptz(3) NOT NULL
);
CREATE INDEX replaced_report_texts_report_index ON replaced_report_texts (report_id);
