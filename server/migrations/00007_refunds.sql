-- +goose Up
CREATE TABLE refunds (
  organization_id uuid NOT NULL,
  id uuid NOT NULL,
  sale_id uuid NOT NULL,
  store_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  method text NOT NULL CHECK (method IN ('cash', 'card')),
  total bigint NOT NULL CHECK (total >= 0),
  tax bigint NOT NULL,
  returns_to_stock boolean NOT NULL,
  shift_id uuid,
  local_date date NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (organization_id, id),
  FOREIGN KEY (organization_id, sale_id) REFERENCES sales ON DELETE CASCADE,
  FOREIGN KEY (organization_id, store_id) REFERENCES stores ON DELETE CASCADE,
  FOREIGN KEY (organization_id, membership_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON refunds (organization_id, sale_id);
CREATE INDEX ON refunds (organization_id, store_id, local_date);
CREATE INDEX ON refunds (organization_id, shift_id) WHERE shift_id IS NOT NULL;

CREATE TABLE refund_lines (
  organization_id uuid NOT NULL,
  refund_id uuid NOT NULL,
  sale_id uuid NOT NULL,
  line_number integer NOT NULL,
  qty numeric(15, 3) NOT NULL CHECK (qty > 0),
  total bigint NOT NULL,
  tax bigint NOT NULL,
  PRIMARY KEY (organization_id, refund_id, line_number),
  FOREIGN KEY (organization_id, refund_id) REFERENCES refunds ON DELETE CASCADE,
  FOREIGN KEY (organization_id, sale_id, line_number) REFERENCES sale_lines ON DELETE CASCADE
);
CREATE INDEX ON refund_lines (organization_id, sale_id, line_number);
