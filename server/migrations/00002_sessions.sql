-- +goose Up
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  organization_id uuid,
  membership_id uuid,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (organization_id, membership_id) REFERENCES memberships MATCH FULL ON DELETE CASCADE,
  CHECK (user_id IS NOT NULL OR membership_id IS NOT NULL)
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (organization_id, membership_id);

CREATE TABLE sign_in_codes (
  phone text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Fixed-window counters. They are in PostgreSQL so that limits hold across server instances.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
