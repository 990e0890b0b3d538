-- +goose Up
-- Analytics counts an order that was paid elsewhere on the day of its hand-over.
CREATE INDEX orders_paid_elsewhere_index ON orders (organization_id, store_id, handed_over_local_date)
  WHERE status = 'handed_over' AND sale_id IS NULL;

-- The export selects orders and shifts by the day on which they began.
CREATE INDEX orders_local_date_index ON orders (organization_id, store_id, local_date);
CREATE INDEX shifts_local_date_index ON shifts (organization_id, store_id, local_date);
