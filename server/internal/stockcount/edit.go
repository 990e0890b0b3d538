package stockcount

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/draft"
	"tillory/server/internal/event"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

var drafts = draft.Kind[schema.StockCountOperation]{
	Table:         "stock_counts",
	NumberCounter: store.CounterCountNumber,
	Identify: func(operation schema.StockCountOperation) (uuid.UUID, bool) {
		return operation.ID, operation.Type == schema.StockCountOperationTypeDiscard
	},
	// A follow-up is partial too: it lacks the lines of the count that it continues.
	Insert: func(tx *gorm.DB, header draft.Header) error {
		return tx.Create(&stockCount{Header: header, Scope: schema.StockCountScopePartial}).Error
	},
	Edit: editDraft,
}

// ApplyOperations creates or edits a draft, once for each operation id. Edits of a closed count
// go to its follow-up draft, which is then returned. It needs countStock.
// Error codes: invalid_operation, unknown_product, invalid_quantity, id_conflict.
func (s *Service) ApplyOperations(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.StockCountOperations) (schema.StockCount, error) {
	batch := draft.Batch[schema.StockCountOperation]{DocumentID: id, StoreID: input.StoreID, Operations: input.Operations}
	var editedID uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		editedID, err = drafts.ApplyBatch(tx, principal, batch, s.now())
		return err
	})
	if err != nil {
		return schema.StockCount{}, err
	}
	s.events.PublishToStore(principal.OrganizationID, input.StoreID, event.TopicDrafts)
	return s.GetCount(ctx, principal, editedID)
}

// editor holds the part of a draft that a batch names, because a count can have thousands of lines.
type editor struct {
	count            stockCount
	linesByProductID map[uuid.UUID]stockCountLine
	// postedByProductID has what the counts that this draft continues have posted.
	postedByProductID map[uuid.UUID]stockCountLine
}

func editDraft(tx *gorm.DB, header draft.Header, operations []schema.StockCountOperation, now time.Time) error {
	var productIDs []uuid.UUID
	for _, operation := range operations {
		if operation.ProductID != nil {
			productIDs = append(productIDs, *operation.ProductID)
		}
	}
	if _, err := product.LoadProducts(tx, header.OrganizationID, productIDs); err != nil {
		return err
	}
	edited, err := loadEditor(tx, header, productIDs)
	if err != nil {
		return err
	}
	for _, operation := range operations {
		operation.OccurredAt = store.ClampDeviceTime(operation.OccurredAt, now)
		if err := edited.applyOperation(operation); err != nil {
			return err
		}
	}

	err = tx.Exec("UPDATE stock_counts SET scope = ? WHERE organization_id = ? AND id = ?", edited.count.Scope, header.OrganizationID, header.ID).Error
	if err != nil {
		return err
	}
	err = selectLines(tx, edited.count).Where("product_id = ANY (?)", database.Array(productIDs)).Delete(&stockCountLine{}).Error
	if err != nil {
		return err
	}
	return saveLines(tx, edited.count, slices.Collect(maps.Values(edited.linesByProductID)))
}

// For each product, the latest posted count in the chain that covers it. A full count covers
// a product without a line too: it counted 0 at the time that countLinesQuery describes.
const postedLinesQuery = `
	WITH RECURSIVE chain AS (
		SELECT * FROM stock_counts WHERE organization_id = @organizationID AND id = @precedingID
		UNION ALL
		SELECT earlier.* FROM chain
		JOIN stock_counts AS earlier ON earlier.organization_id = @organizationID AND earlier.id = chain.preceding_id
	), posted AS MATERIALIZED (
		SELECT id, number, scope, (
			SELECT max(counted_at) FROM stock_count_lines WHERE organization_id = @organizationID AND stock_count_id = chain.id
		) AS finished_at
		FROM chain WHERE status = 'posted'
	)
	SELECT DISTINCT ON (named.id) named.id AS product_id, coalesce(is_counted, false) AS is_counted,
		coalesce(counted_qty, 0) AS counted_qty, coalesce(counted_at, finished_at) AS counted_at
	FROM unnest(CAST(@productIDs AS uuid[])) AS named (id) CROSS JOIN posted
	LEFT JOIN stock_count_lines ON organization_id = @organizationID AND stock_count_id = posted.id AND product_id = named.id
	WHERE product_id IS NOT NULL OR scope = 'full'
	ORDER BY named.id, number DESC`

func loadEditor(tx *gorm.DB, header draft.Header, productIDs []uuid.UUID) (editor, error) {
	count, err := loadCount(tx, header.OrganizationID, header.ID)
	if err != nil {
		return editor{}, err
	}
	var lines, postedLines []stockCountLine
	if err := selectLines(tx, count).Where("product_id = ANY (?)", database.Array(productIDs)).Find(&lines).Error; err != nil {
		return editor{}, err
	}
	if header.PrecedingID != nil {
		err = tx.Raw(postedLinesQuery, database.Args{
			"organizationID": header.OrganizationID,
			"precedingID":    header.PrecedingID,
			"productIDs":     database.Array(productIDs),
		}).Scan(&postedLines).Error
	}
	return editor{count: count, linesByProductID: indexByProductID(lines), postedByProductID: indexByProductID(postedLines)}, err
}

func indexByProductID(lines []stockCountLine) map[uuid.UUID]stockCountLine {
	linesByProductID := make(map[uuid.UUID]stockCountLine, len(lines))
	for _, line := range lines {
		linesByProductID[line.ProductID] = line
	}
	return linesByProductID
}

func (e *editor) applyOperation(operation schema.StockCountOperation) error {
	if operation.Type == schema.StockCountOperationTypeSetHeader {
		if operation.Scope != nil {
			e.count.Scope = *operation.Scope
		}
		return nil
	}
	switch {
	case operation.ProductID == nil:
		return draft.NewMissingFieldError(operation.ID, "productId")
	case operation.Type == schema.StockCountOperationTypeRemoveLine:
		delete(e.linesByProductID, *operation.ProductID)
		return nil
	case operation.QtyDelta == nil:
		return draft.NewMissingFieldError(operation.ID, "qtyDelta")
	default:
		return e.addQty(*operation.ProductID, *operation.QtyDelta, operation.OccurredAt)
	}
}

// addQty dates a line by its first scan, so that correcting a typing error later does not undo the sales in between.
// In a follow-up, a line starts from the posted quantity and time, so that late scans add to it instead of replacing it.
func (e *editor) addQty(productID uuid.UUID, delta schema.QuantityDelta, occurredAt time.Time) (err error) {
	posted := e.postedByProductID[productID]
	line, exists := e.linesByProductID[productID]
	if !exists {
		line = stockCountLine{ProductID: productID, IsCounted: true, CountedQty: posted.CountedQty, CountedAt: occurredAt}
	}
	if occurredAt.Before(line.CountedAt) {
		line.CountedAt = occurredAt
	}
	// The ledger would offset a correction that is older than the posted one.
	if posted.IsCounted || line.CountedAt.Before(posted.CountedAt) {
		line.CountedAt = posted.CountedAt
	}
	line.CountedQty, err = draft.AddQuantity(line.CountedQty, delta)
	e.linesByProductID[productID] = line
	return err
}
