-- Up Migration

CREATE TABLE recurring_passes (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  visitor_id uuid NOT NULL,
  host_name text NOT NULL,
  host_id uuid,
  purpose text NOT NULL,
  destination text NOT NULL,
  gate_note text,
  vehicle_plate text,
  vehicle_type vehicle_type,
  vehicle_colour text,
  first_date date NOT NULL,
  last_date date NOT NULL,
  -- ISO weekday numbers. Null means every day.
  weekdays smallint[] CHECK (weekdays <> '{}' AND weekdays <@ '{1,2,3,4,5,6,7}'),
  arrival_time time,
  group_name text,
  revoked_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT recurring_passes_visitor_key
    FOREIGN KEY (site_id, visitor_id) REFERENCES visitors (site_id, id),
  CONSTRAINT recurring_passes_date_order CHECK (first_date <= last_date),
  CHECK ((vehicle_plate IS NULL) = (vehicle_type IS NULL))
);
CREATE INDEX recurring_passes_list_index ON recurring_passes (site_id, last_date DESC, id DESC);
CREATE INDEX recurring_passes_visitor_index ON recurring_passes (visitor_id);

-- Only its audit row still links a deleted pass to its visitor.
CREATE INDEX audit_entries_deleted_pass_index ON audit_entries ((old_values ->> 'visitorId'))
  WHERE record_type = 'recurring_pass' AND action = 'delete';

-- It has no foreign key: an offline device can admit the holder of a pass that has been deleted.
ALTER TABLE visits ADD COLUMN recurring_pass_id uuid;
