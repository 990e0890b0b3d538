-- +goose Up
-- The latest sync status of each phone, and the member who reported it.
CREATE TABLE devices (
  organization_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  store_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  pending_count integer NOT NULL,
  failed_count integer NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (organization_id, id),
  FOREIGN KEY (organization_id, store_id) REFERENCES stores ON DELETE CASCADE,
  FOREIGN KEY (organization_id, membership_id) REFERENCES memberships ON DELETE CASCADE
);
