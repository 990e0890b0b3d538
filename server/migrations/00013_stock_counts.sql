-- +goose Up
CREATE TABLE stock_counts (
  organization_id uuid NOT NULL,
  id uuid NOT NULL,
  store_id uuid NOT NULL,
  number integer NOT NULL,
  scope text NOT NULL CHECK (scope IN ('full', 'partial')),
  status text NOT NULL CHECK (status IN ('draft', 'posted', 'discarded')),
  version bigint NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  posted_at timestamptz,
  -- The closed count that this one continues, and the one that receives this one's late operations.
  preceding_id uuid,
  follow_up_id uuid,
  PRIMARY KEY (organization_id, id),
  UNIQUE (organization_id, number),
  FOREIGN KEY (organization_id, store_id) REFERENCES stores ON DELETE CASCADE,
  FOREIGN KEY (organization_id, created_by) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON stock_counts (organization_id, store_id, number);

CREATE TABLE stock_count_lines (
  organization_id uuid NOT NULL,
  stock_count_id uuid NOT NULL,
  product_id uuid NOT NULL,
  -- False on the lines that posting a full count adds for products that nobody counted.
  is_counted boolean NOT NULL,
  counted_qty numeric(15, 3) NOT NULL CHECK (counted_qty >= 0),
  -- The product's first scan.
  counted_at timestamptz NOT NULL,
  -- The balance at counted_at and the purchase price. Both are 0 until posting stores them.
  expected_qty numeric(18, 3) NOT NULL,
  unit_cost bigint NOT NULL,
  PRIMARY KEY (organization_id, stock_count_id, product_id),
  FOREIGN KEY (organization_id, stock_count_id) REFERENCES stock_counts ON DELETE CASCADE,
  FOREIGN KEY (organization_id, product_id) REFERENCES products ON DELETE CASCADE
);
CREATE INDEX ON stock_count_lines (organization_id, product_id);
