-- +goose Up
-- An attempt is stored before its PIN is compared, and deleted if the PIN is correct.
-- Locks are computed from these rows. store_code is not a foreign key, because an unknown
-- code must lock like a known one; a replaced code therefore starts without attempts.
CREATE TABLE pin_attempts (
  id uuid PRIMARY KEY,
  store_code text NOT NULL,
  -- The nil UUID is the counter that all phones without a device token share.
  device_id uuid NOT NULL,
  is_pending boolean NOT NULL,
  attempted_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON pin_attempts (store_code, device_id, attempted_at);
