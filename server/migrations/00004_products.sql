-- +goose Up
-- A deleted product keeps its row, because a sale of it may still be queued on a phone.
CREATE TABLE products (
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  sku text NOT NULL,
  barcodes jsonb NOT NULL,
  sale_price bigint NOT NULL CHECK (sale_price >= 0),
  purchase_price bigint NOT NULL CHECK (purchase_price >= 0),
  unit text NOT NULL CHECK (unit IN ('pcs', 'kg', 'l')),
  min_stock numeric(15, 3) NOT NULL CHECK (min_stock >= 0),
  active boolean NOT NULL,
  category text NOT NULL DEFAULT '',
  tax_rate numeric(6, 3) CHECK (tax_rate BETWEEN 0 AND 100),
  tracks_stock boolean NOT NULL DEFAULT true,
  asks_price boolean NOT NULL DEFAULT false,
  photo_id uuid,
  deleted boolean NOT NULL DEFAULT false,
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (organization_id, id)
);
CREATE INDEX ON products (organization_id, version, id);
-- Partial, so that changing a SKU does not take the row lock that conflicts with foreign-key checks.
CREATE UNIQUE INDEX products_sku_key ON products (organization_id, sku) WHERE sku <> '' AND NOT deleted;

-- Enforces uniqueness on the normalized form. products.barcodes keeps the form that the user entered.
CREATE TABLE product_barcodes (
  organization_id uuid NOT NULL,
  normalized_barcode text COLLATE "C" NOT NULL,
  product_id uuid NOT NULL,
  PRIMARY KEY (organization_id, normalized_barcode),
  FOREIGN KEY (organization_id, product_id) REFERENCES products ON DELETE CASCADE
);
CREATE INDEX ON product_barcodes (organization_id, product_id);
