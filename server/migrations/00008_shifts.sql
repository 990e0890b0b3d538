-- +goose Up
CREATE TABLE shifts (
  organization_id uuid NOT NULL,
  id uuid NOT NULL,
  store_id uuid NOT NULL,
  device_id uuid NOT NULL,
  opened_by uuid NOT NULL,
  opened_at timestamptz NOT NULL,
  local_date date NOT NULL,
  opening_cash bigint NOT NULL,
  closed_by uuid,
  closed_at timestamptz,
  counted_cash bigint,
  PRIMARY KEY (organization_id, id),
  FOREIGN KEY (organization_id, store_id) REFERENCES stores ON DELETE CASCADE,
  CONSTRAINT shifts_opened_by_fkey FOREIGN KEY (organization_id, opened_by) REFERENCES memberships ON DELETE CASCADE,
  CONSTRAINT shifts_closed_by_fkey FOREIGN KEY (organization_id, closed_by) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON shifts (organization_id, store_id, opened_at);

CREATE TABLE cash_movements (
  organization_id uuid NOT NULL,
  id uuid NOT NULL,
  shift_id uuid NOT NULL,
  direction text NOT NULL CHECK (direction IN ('in', 'out')),
  amount bigint NOT NULL CHECK (amount > 0),
  note text NOT NULL,
  membership_id uuid NOT NULL,
  occurred_at timestamptz NOT NULL,
  PRIMARY KEY (organization_id, id),
  FOREIGN KEY (organization_id, shift_id) REFERENCES shifts ON DELETE CASCADE,
  CONSTRAINT cash_movements_membership_fkey FOREIGN KEY (organization_id, membership_id)
    REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON cash_movements (organization_id, shift_id);

-- The one definition of a shift's figures, read by the shift report and the export.
CREATE VIEW shift_reports AS
SELECT shifts.*, sold.*, refunded.*, moved.*,
  opening_cash + cash_sales - cash_refunds + cash_in - cash_out AS expected_cash
FROM shifts,
LATERAL (
  SELECT count(*) AS sale_count,
    coalesce(sum(cash_amount), 0)::bigint AS cash_sales,
    coalesce(sum(card_amount), 0)::bigint AS card_sales
  FROM sales WHERE organization_id = shifts.organization_id AND shift_id = shifts.id
) AS sold,
LATERAL (
  SELECT coalesce(sum(total) FILTER (WHERE method = 'cash'), 0)::bigint AS cash_refunds,
    coalesce(sum(total) FILTER (WHERE method = 'card'), 0)::bigint AS card_refunds
  FROM refunds WHERE organization_id = shifts.organization_id AND shift_id = shifts.id
) AS refunded,
LATERAL (
  SELECT coalesce(sum(amount) FILTER (WHERE direction = 'in'), 0)::bigint AS cash_in,
    coalesce(sum(amount) FILTER (WHERE direction = 'out'), 0)::bigint AS cash_out
  FROM cash_movements WHERE organization_id = shifts.organization_id AND shift_id = shifts.id
) AS moved;
