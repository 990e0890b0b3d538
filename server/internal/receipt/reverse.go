package receipt

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/draft"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
	"tillory/server/internal/store"
)

// ReverseReceipt undoes a posted receipt's movements and purchase prices, and returns a new draft
// with its lines. A retry with the same draftId returns that draft. It needs manageStock.
// Error codes: receipt_not_posted, id_conflict.
func (s *Service) ReverseReceipt(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.ReceiptReversal) (schema.Receipt, error) {
	var header draft.Header
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if header, err = drafts.Lock(tx, principal, id); err != nil {
			return err
		}
		var existing receipt
		lookup := tx.Find(&existing, "organization_id = ? AND id = ?", principal.OrganizationID, input.DraftID)
		isReversed := header.Status == string(schema.ReceiptStatusReversed)
		switch {
		case lookup.Error != nil:
			return lookup.Error
		case isReversed && existing.PrecedingID != nil && *existing.PrecedingID == id:
			return nil
		case lookup.RowsAffected > 0:
			return apperror.Conflict("id_conflict", "draftId %s belongs to another receipt", input.DraftID)
		case header.Status != draft.StatusPosted:
			return apperror.Conflict("receipt_not_posted", "receipt %s has status %q", id, header.Status)
		}
		return reverseIntoDraft(tx, principal, id, input.DraftID, s.now())
	})
	if err != nil {
		return schema.Receipt{}, err
	}
	s.publishPostingEvents(header)
	return s.GetReceipt(ctx, principal, input.DraftID)
}

func reverseIntoDraft(tx *gorm.DB, principal access.Principal, id, draftID uuid.UUID, now time.Time) error {
	original, err := loadReceipt(tx, principal.OrganizationID, id)
	if err != nil {
		return err
	}
	header, err := drafts.CreateFollowUp(tx, principal, original.Header, draftID, now)
	if err != nil {
		return err
	}
	replacement := receipt{Header: header, Supplier: original.Supplier, SupplierDocNo: original.SupplierDocNo, ArrivedAt: original.ArrivedAt}
	for _, line := range original.Lines {
		line.PreviousCost = nil
		replacement.Lines = append(replacement.Lines, line)
	}
	if err := saveReceipt(tx, replacement); err != nil {
		return err
	}

	err = tx.Exec("UPDATE receipts SET status = 'reversed' WHERE organization_id = ? AND id = ?", original.OrganizationID, id).Error
	if err != nil {
		return err
	}
	if err := restorePurchasePrices(tx, original, now); err != nil {
		return err
	}

	// The reversal occurs when the receipt did, so that it is offset if a later count has already corrected the level.
	var movements []stock.Movement
	err = tx.Raw(`
		SELECT product_id, -quantity_delta AS quantity_delta, occurred_at FROM stock_movements
		WHERE organization_id = ? AND store_id = ? AND product_id = ANY (CAST(? AS uuid[])) AND occurred_at = ?
			AND document_id = ? AND kind = 'receipt'`,
		original.OrganizationID, original.StoreID, database.Array(original.listProductIDs()), original.ArrivedAt, id).Scan(&movements).Error
	if err != nil {
		return err
	}
	return stock.ApplyMovements(tx, stock.NewDocument(principal, original.StoreID, schema.MovementKindReceiptReversal, id), movements)
}

// A later receipt that replaced the reversed cost keeps its price and inherits the previous one,
// so that reversing it too does not restore the cost of a reversed receipt. The result is the
// prices to restore now: those that neither a later receipt nor an edit of the product has replaced.
const restorePricesStatement = `
	WITH reversed_lines AS (
		SELECT product_id, unit_cost, previous_cost, (
			SELECT receipts.id FROM receipt_lines AS later_line
			JOIN receipts ON receipts.organization_id = @organizationID AND receipts.id = later_line.receipt_id
			WHERE later_line.organization_id = @organizationID AND later_line.product_id = line.product_id
				AND later_line.previous_cost IS NOT NULL AND status = 'posted' AND catalog_version > @catalogVersion
			ORDER BY catalog_version LIMIT 1
		) AS next_receipt_id
		FROM receipt_lines AS line
		WHERE organization_id = @organizationID AND receipt_id = @receiptID AND previous_cost IS NOT NULL
	), inherited AS (
		UPDATE receipt_lines AS next_line SET previous_cost = reversed_lines.previous_cost FROM reversed_lines
		WHERE organization_id = @organizationID AND receipt_id = next_receipt_id
			AND next_line.product_id = reversed_lines.product_id AND next_line.previous_cost = reversed_lines.unit_cost
	)
	SELECT product_id, previous_cost FROM reversed_lines
	JOIN products ON organization_id = @organizationID AND id = product_id
	WHERE next_receipt_id IS NULL AND purchase_price = unit_cost`

func restorePurchasePrices(tx *gorm.DB, original receipt, now time.Time) error {
	catalogVersion, err := store.IncrementCounter(tx, original.OrganizationID, store.CounterCatalogVersion)
	if err != nil {
		return err
	}
	var lines []receiptLine
	err = tx.Raw(restorePricesStatement, database.Args{
		"organizationID": original.OrganizationID,
		"receiptID":      original.ID,
		"catalogVersion": original.CatalogVersion,
	}).Scan(&lines).Error
	if err != nil {
		return err
	}
	pricesByID := make(map[uuid.UUID]int64, len(lines))
	for _, line := range lines {
		pricesByID[*line.ProductID] = *line.PreviousCost
	}
	return product.SetPurchasePrices(tx, original.OrganizationID, catalogVersion, pricesByID, now)
}
