-- +goose Up
-- Round trips dominate the cost of a sale, and each one under the store's lock also delays that store's
-- other sales. These functions let a sale be one statement. Packages stock and sale call and document them.

-- +goose StatementBegin
CREATE FUNCTION lock_store(locked_organization_id uuid, locked_store_id uuid, OUT new_version bigint) LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO store_counters (organization_id, store_id, stock_version) VALUES (locked_organization_id, locked_store_id, 1)
  ON CONFLICT (organization_id, store_id) DO UPDATE SET stock_version = store_counters.stock_version + 1
  RETURNING stock_version INTO new_version;
END $$;
-- +goose StatementEnd

CREATE TYPE stock_document AS (organization_id uuid, store_id uuid, kind text, id uuid, membership_id uuid);

-- +goose StatementBegin
-- Each statement of a function takes a new snapshot, so counted_at is read after the lock is granted.
-- Levels are summed by product, because an upsert fails when it names a row twice. A level keeps
-- its version when its quantity does not change, so that a full count does not resend every level.
-- With a reserved_version, the store is not locked: see stock.ApplyMovementsOfNewProducts.
CREATE FUNCTION apply_stock_movements(document stock_document, requested_movements jsonb, reserved_version bigint DEFAULT NULL)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  new_version bigint := coalesce(reserved_version, lock_store(document.organization_id, document.store_id));
BEGIN
  WITH requested AS (
    SELECT movement.*, document.kind, (
      SELECT counted_at FROM stock_levels
      WHERE organization_id = document.organization_id AND store_id = document.store_id AND product_id = movement.product_id
    ) AS counted_at
    FROM jsonb_to_recordset(requested_movements) AS movement (product_id uuid, quantity_delta numeric, occurred_at timestamptz)
    WHERE (SELECT tracks_stock FROM products WHERE organization_id = document.organization_id AND id = movement.product_id)
  ), movements AS (
    SELECT product_id, quantity_delta, kind, occurred_at FROM requested
    UNION ALL
    SELECT product_id, -quantity_delta, 'count_offset', occurred_at FROM requested
    WHERE occurred_at < counted_at AND quantity_delta <> 0
  ), levels AS (
    INSERT INTO stock_levels (organization_id, store_id, product_id, quantity, version, counted_at)
    SELECT document.organization_id, document.store_id, product_id, sum(quantity_delta), new_version,
      max(occurred_at) FILTER (WHERE kind = 'count')
    FROM movements GROUP BY product_id
    ON CONFLICT (organization_id, store_id, product_id) DO UPDATE SET
      quantity = stock_levels.quantity + excluded.quantity,
      version = CASE WHEN excluded.quantity = 0 THEN stock_levels.version ELSE excluded.version END,
      counted_at = greatest(stock_levels.counted_at, excluded.counted_at)
  )
  INSERT INTO stock_movements (organization_id, store_id, product_id, quantity_delta, kind, document_id, membership_id, occurred_at)
  SELECT document.organization_id, document.store_id, product_id, quantity_delta, kind, document.id, document.membership_id, occurred_at
  FROM movements WHERE kind <> 'count' OR quantity_delta <> 0;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
-- The lock timeout keeps one busy store from filling the connection pool.
CREATE FUNCTION insert_sale(sale sales, lines jsonb, movements jsonb) RETURNS boolean LANGUAGE plpgsql SET lock_timeout = '3s' AS $$
BEGIN
  INSERT INTO sales VALUES (sale.*) ON CONFLICT (organization_id, id) DO NOTHING;
  IF NOT FOUND THEN
    RETURN false;
  END IF;
  INSERT INTO sale_lines (organization_id, sale_id, store_id, local_date,
    line_number, product_id, barcode, name, unit, qty, price, unit_cost, discount, tax_rate, tax, total)
  SELECT sale.organization_id, sale.id, sale.store_id, sale.local_date,
    line_number, product_id, barcode, name, unit, qty, price, unit_cost, discount, tax_rate, tax, total
  FROM jsonb_populate_recordset(NULL::sale_lines, lines);
  IF movements <> '[]' THEN
    PERFORM apply_stock_movements((sale.organization_id, sale.store_id, 'sale', sale.id, sale.cashier_membership_id)::stock_document, movements);
  END IF;
  RETURN true;
END $$;
-- +goose StatementEnd
