-- Up Migration

-- It has no file name, which could name a visitor.
CREATE TABLE booking_imports (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  booking_count integer NOT NULL,
  -- Null until the import is undone.
  removed_count integer
);
CREATE INDEX booking_imports_list_index ON booking_imports (site_id, created_at DESC, id DESC);
CREATE INDEX booking_imports_creator_index ON booking_imports (created_by);

CREATE TABLE imported_bookings (
  visit_id uuid PRIMARY KEY REFERENCES visits ON DELETE CASCADE,
  import_id uuid NOT NULL REFERENCES booking_imports ON DELETE CASCADE
);
CREATE INDEX imported_bookings_import_index ON imported_bookings (import_id);
