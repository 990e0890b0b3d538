package receipt

import (
	"context"

	"github.com/google/uuid"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/money"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
)

const maxSupplierCount = 20

// GetReceipt returns a receipt with its lines and, while it is a draft, its warnings. It needs receive.
func (s *Service) GetReceipt(ctx context.Context, principal access.Principal, id uuid.UUID) (schema.Receipt, error) {
	db := s.db.WithContext(ctx)
	stored, err := loadReceipt(db, principal.OrganizationID, id)
	if err != nil {
		return schema.Receipt{}, err
	}
	if _, err := principal.RequireStore(stored.StoreID); err != nil {
		return schema.Receipt{}, err
	}
	productsByID, err := product.LoadProducts(db, principal.OrganizationID, stored.listProductIDs())
	if err != nil {
		return schema.Receipt{}, err
	}

	result := schema.Receipt{
		ID:            stored.ID,
		StoreID:       stored.StoreID,
		Number:        stored.Number,
		Supplier:      stored.Supplier,
		SupplierDocNo: stored.SupplierDocNo,
		Status:        schema.ReceiptStatus(stored.Status),
		Version:       stored.Version,
		CreatedAt:     stored.CreatedAt,
		PostedAt:      stored.PostedAt,
		Lines:         make([]schema.ReceiptLine, len(stored.Lines)),
	}
	for index, line := range stored.Lines {
		result.Lines[index] = line.toSchema(productsByID)
		result.TotalCost += money.MultiplyPrice(line.ScannedQty, line.UnitCost)
	}
	if result.CreatedByName, err = stored.LoadCreatorName(db); err != nil {
		return schema.Receipt{}, err
	}
	if stored.PrecedingID != nil {
		err := db.Raw("SELECT number FROM receipts WHERE organization_id = ? AND id = ? AND status <> 'discarded'",
			stored.OrganizationID, stored.PrecedingID).Scan(&result.PrecedingNumber).Error
		if err != nil {
			return schema.Receipt{}, err
		}
	}
	result.Warnings, err = listWarnings(db, principal, stored, productsByID)
	return result, err
}

const summaryColumns = `
	id, store_id, number, supplier, supplier_doc_no, status, created_at, posted_at,
	(SELECT count(*) FROM receipt_lines WHERE organization_id = receipts.organization_id AND receipt_id = receipts.id) AS line_count,
	(
		SELECT CAST(coalesce(sum(round(scanned_qty * unit_cost)), 0) AS bigint) FROM receipt_lines
		WHERE organization_id = receipts.organization_id AND receipt_id = receipts.id
	) AS total_cost`

// ListReceipts returns the receipts that are not discarded, newest first. It needs receive. Error code: invalid_cursor.
func (s *Service) ListReceipts(ctx context.Context, principal access.Principal, params schema.ListReceiptsParams) (schema.ReceiptPage, error) {
	query, err := drafts.SelectPage(s.db.WithContext(ctx), principal, params.StoreID, params.Cursor)
	if err != nil {
		return schema.ReceiptPage{}, err
	}
	if params.Status != nil {
		query = query.Where("status = ?", *params.Status)
	}
	summaries := []schema.ReceiptSummary{}
	if err := query.Select(summaryColumns).Find(&summaries).Error; err != nil {
		return schema.ReceiptPage{}, err
	}
	items, nextCursor, err := database.TrimPage(summaries, func(summary schema.ReceiptSummary) int { return summary.Number })
	return schema.ReceiptPage{Items: items, NextCursor: nextCursor}, err
}

// ListSuppliers returns the suppliers of the caller's stores, most recent first.
// Names that differ only in case are one supplier, in its latest spelling. It needs receive.
func (s *Service) ListSuppliers(ctx context.Context, principal access.Principal) (schema.SupplierList, error) {
	suppliers := []string{}
	err := s.db.WithContext(ctx).Raw(`
		SELECT (array_agg(supplier ORDER BY number DESC))[1] FROM receipts
		WHERE organization_id = ? AND store_id IN ? AND status <> 'discarded' AND supplier <> ''
		GROUP BY lower(supplier) ORDER BY max(number) DESC LIMIT ?`,
		principal.OrganizationID, access.ListStoreIDs(principal.Stores), maxSupplierCount).Scan(&suppliers).Error
	return schema.SupplierList{Items: suppliers}, err
}
