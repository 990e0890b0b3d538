-- +goose Up
CREATE TABLE receipts (
  organization_id uuid NOT NULL,
  id uuid NOT NULL,
  store_id uuid NOT NULL,
  number integer NOT NULL,
  supplier text NOT NULL,
  supplier_doc_no text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'posted', 'reversed', 'discarded')),
  version bigint NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  -- The first scan, which is when the goods arrived and when their movements occur.
  arrived_at timestamptz,
  posted_at timestamptz,
  -- The catalog version at posting, which orders the receipts' purchase price changes.
  catalog_version bigint,
  -- The closed receipt that this one continues, and the one that receives this one's late operations.
  preceding_id uuid,
  follow_up_id uuid,
  PRIMARY KEY (organization_id, id),
  UNIQUE (organization_id, number),
  FOREIGN KEY (organization_id, store_id) REFERENCES stores ON DELETE CASCADE,
  FOREIGN KEY (organization_id, created_by) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON receipts (organization_id, store_id, number);
CREATE INDEX ON receipts (organization_id, lower(supplier_doc_no)) WHERE status = 'posted';

CREATE TABLE receipt_lines (
  organization_id uuid NOT NULL,
  receipt_id uuid NOT NULL,
  line_number integer NOT NULL,
  product_id uuid,
  -- Set instead of product_id while the barcode is unknown. Stored in normalized form.
  barcode text COLLATE "C",
  scanned_qty numeric(15, 3) NOT NULL CHECK (scanned_qty >= 0),
  expected_qty numeric(15, 3),
  unit_cost bigint NOT NULL,
  -- The purchase price that posting replaced with unit_cost, and that a reversal restores.
  previous_cost bigint,
  PRIMARY KEY (organization_id, receipt_id, line_number),
  FOREIGN KEY (organization_id, receipt_id) REFERENCES receipts ON DELETE CASCADE,
  FOREIGN KEY (organization_id, product_id) REFERENCES products ON DELETE CASCADE,
  CHECK ((product_id IS NULL) <> (barcode IS NULL))
);
CREATE INDEX ON receipt_lines (organization_id, product_id);

-- The ids of the operations that were applied to receipts and stock counts.
CREATE TABLE draft_operations (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (organization_id, id)
);
