-- Up Migration

CREATE TABLE site_notes (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  -- A pinned note is a standing order.
  is_pinned boolean NOT NULL,
  -- The supervisor who last pinned or reworded a standing order.
  issued_by uuid REFERENCES users,
  -- The time at which its author wrote it, which precedes its receipt when the device is offline.
  created_at timestamptz(3) NOT NULL,
  -- Incremented by each change of `text`.
  revision integer NOT NULL DEFAULT 1,
  edited_at timestamptz(3),
  edited_by uuid REFERENCES users,
  -- The order in which the site's notes got their current text on the server.
  sequence integer NOT NULL,
  UNIQUE (site_id, id),
  UNIQUE (site_id, sequence),
  CHECK ((edited_at IS NULL) = (edited_by IS NULL))
);
CREATE INDEX site_notes_list_index ON site_notes (site_id, created_at DESC, id DESC);
CREATE INDEX site_notes_pinned_index ON site_notes (site_id) WHERE is_pinned;
CREATE INDEX site_notes_author_index ON site_notes (author_id);
CREATE INDEX site_notes_edited_by_index ON site_notes (edited_by) WHERE edited_by IS NOT NULL;
CREATE INDEX site_notes_issued_by_index ON site_notes (issued_by) WHERE issued_by IS NOT NULL;

CREATE TABLE site_note_acknowledgements (
  site_id uuid NOT NULL,
  note_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  revision integer NOT NULL,
  acknowledged_at timestamptz(3) NOT NULL,
  PRIMARY KEY (note_id, user_id, revision),
  FOREIGN KEY (site_id, note_id) REFERENCES site_notes (site_id, id) ON DELETE CASCADE
);
CREATE INDEX site_note_acknowledgements_user_index ON site_note_acknowledgements (user_id);

CREATE TABLE site_log_markers (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The user has read every note up to this `sequence`, and the later `{id, revision}` in read_notes.
  read_sequence integer NOT NULL DEFAULT 0,
  read_notes jsonb NOT NULL DEFAULT '[]',
  PRIMARY KEY (site_id, user_id)
);
CREATE INDEX site_log_markers_user_index ON site_log_markers (user_id);
