-- +goose Up
-- Each movement with its member and document, for a product's history and the export.
-- Documents are joined by id alone, because a count_offset names the document that it offsets.
-- The number of a sale, which a refund shares, has the format of sale.FormatNumber.
CREATE VIEW stock_movement_details AS
SELECT
  movement.*,
  coalesce(member.display_name, '') AS member_name,
  coalesce(
    CAST(coalesce(receipt.number, stock_count.number, customer_order.number) AS text),
    upper(overlay(left(CAST(coalesce(sale.id, refund.sale_id) AS text), 13) PLACING '-' FROM 5 FOR 0)),
    ''
  ) AS document_number,
  adjustment.reason,
  coalesce(adjustment.note, transfer.note, '') AS note,
  coalesce(other_store.name, '') AS other_store_name
FROM stock_movements AS movement
LEFT JOIN memberships AS member
  ON (member.organization_id, member.id) = (movement.organization_id, movement.membership_id)
LEFT JOIN sales AS sale
  ON (sale.organization_id, sale.id) = (movement.organization_id, movement.document_id)
LEFT JOIN refunds AS refund
  ON (refund.organization_id, refund.id) = (movement.organization_id, movement.document_id)
LEFT JOIN orders AS customer_order
  ON (customer_order.organization_id, customer_order.id) = (movement.organization_id, movement.document_id)
LEFT JOIN receipts AS receipt
  ON (receipt.organization_id, receipt.id) = (movement.organization_id, movement.document_id)
LEFT JOIN stock_counts AS stock_count
  ON (stock_count.organization_id, stock_count.id) = (movement.organization_id, movement.document_id)
LEFT JOIN stock_adjustments AS adjustment
  ON (adjustment.organization_id, adjustment.id) = (movement.organization_id, movement.document_id)
LEFT JOIN stock_transfers AS transfer
  ON (transfer.organization_id, transfer.id) = (movement.organization_id, movement.document_id)
LEFT JOIN stores AS other_store
  ON other_store.organization_id = movement.organization_id
  AND other_store.id = CASE movement.store_id WHEN transfer.from_store_id THEN transfer.to_store_id ELSE transfer.from_store_id END;
