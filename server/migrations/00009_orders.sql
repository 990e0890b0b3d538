-- +goose Up
CREATE TABLE orders (
  organization_id uuid NOT NULL,
  id uuid NOT NULL,
  store_id uuid NOT NULL,
  number integer NOT NULL,
  customer_name text NOT NULL,
  customer_phone text NOT NULL,
  is_pickup boolean NOT NULL,
  tax_included boolean NOT NULL,
  total bigint NOT NULL,
  status text NOT NULL CHECK (status IN ('placed', 'confirmed', 'ready', 'handed_over', 'cancelled')),
  history jsonb NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  local_date date NOT NULL,
  status_changed_at timestamptz NOT NULL,
  handed_over_by uuid,
  handed_over_local_date date,
  -- NULL on an order that is handed over means that it was paid elsewhere.
  sale_id uuid,
  PRIMARY KEY (organization_id, id),
  UNIQUE (organization_id, number),
  FOREIGN KEY (organization_id, store_id) REFERENCES stores ON DELETE CASCADE,
  FOREIGN KEY (organization_id, created_by) REFERENCES memberships ON DELETE CASCADE,
  FOREIGN KEY (organization_id, handed_over_by) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON orders (organization_id, store_id, status, number);

CREATE TABLE order_lines (
  organization_id uuid NOT NULL,
  order_id uuid NOT NULL,
  line_number integer NOT NULL,
  product_id uuid NOT NULL,
  name text NOT NULL,
  unit text NOT NULL,
  qty numeric(15, 3) NOT NULL CHECK (qty > 0),
  price bigint NOT NULL,
  tax_rate numeric(6, 3) NOT NULL,
  total bigint NOT NULL,
  PRIMARY KEY (organization_id, order_id, line_number),
  FOREIGN KEY (organization_id, order_id) REFERENCES orders ON DELETE CASCADE,
  FOREIGN KEY (organization_id, product_id) REFERENCES products ON DELETE CASCADE
);
CREATE INDEX ON order_lines (organization_id, product_id);

ALTER TABLE sales ADD FOREIGN KEY (organization_id, order_id) REFERENCES orders ON DELETE CASCADE;
