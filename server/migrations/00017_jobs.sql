-- +goose Up
-- Jobs that the queue has not accepted yet. There are no foreign keys: a handler skips a deleted record.
CREATE TABLE jobs (
  id uuid PRIMARY KEY,
  kind text NOT NULL,
  organization_id uuid,
  record_id uuid NOT NULL
);
