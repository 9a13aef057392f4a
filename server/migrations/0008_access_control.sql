-- Up Migration

-- Two random UUIDs give 32 bytes with 244 cryptographically random bits, without pgcrypto.
ALTER TABLE sites ADD COLUMN access_control_secret bytea NOT NULL
  DEFAULT uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid());

-- The delivery status of the visit's latest event: its check-out, or else its check-in.
ALTER TABLE visits ADD COLUMN access_control_status text NOT NULL DEFAULT 'not_configured'
  CHECK (access_control_status IN ('not_configured', 'pending', 'notified', 'failed'));
