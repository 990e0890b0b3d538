-- +goose Up
-- Failed sales that a manager removed from a phone. The payload is text, because a corrupt record is not JSON.
CREATE TABLE discarded_sales (
  organization_id uuid NOT NULL,
  id uuid NOT NULL,
  payload text NOT NULL,
  reason text NOT NULL,
  discarded_by uuid NOT NULL,
  discarded_at timestamptz NOT NULL,
  PRIMARY KEY (organization_id, id),
  FOREIGN KEY (organization_id, discarded_by) REFERENCES memberships ON DELETE CASCADE
);
