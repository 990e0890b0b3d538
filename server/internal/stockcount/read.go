package stockcount

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/draft"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

// GetCount returns a count with its differences: live ones for a draft, and
// those that were applied for a posted count. It needs countStock.
func (s *Service) GetCount(ctx context.Context, principal access.Principal, id uuid.UUID) (schema.StockCount, error) {
	db := s.db.WithContext(ctx)
	count, err := loadCount(db, principal.OrganizationID, id)
	if err != nil {
		return schema.StockCount{}, err
	}
	if _, err := principal.RequireStore(count.StoreID); err != nil {
		return schema.StockCount{}, err
	}
	listLines := computeLines
	if count.Status == draft.StatusPosted {
		listLines = loadPostedLines
	}
	lines, err := listLines(db, count)
	if err != nil {
		return schema.StockCount{}, err
	}

	result := schema.StockCount{
		ID:        count.ID,
		StoreID:   count.StoreID,
		Number:    count.Number,
		Scope:     count.Scope,
		Status:    schema.StockCountStatus(count.Status),
		Version:   count.Version,
		CreatedAt: count.CreatedAt,
		PostedAt:  count.PostedAt,
		Lines:     []schema.StockCountLine{},
	}
	for _, line := range lines {
		if !line.isListed() {
			continue
		}
		differenceValue := money.MultiplyPrice(line.CountedQty-line.ExpectedQty, line.UnitCost)
		result.DifferenceValue += differenceValue
		result.Lines = append(result.Lines, schema.StockCountLine{
			ProductID:       line.ProductID,
			Name:            line.Name,
			Unit:            line.Unit,
			IsCounted:       line.IsCounted,
			CountedQty:      line.CountedQty,
			ExpectedQty:     line.ExpectedQty,
			DifferenceValue: differenceValue,
		})
	}
	result.CreatedByName, err = count.LoadCreatorName(db)
	return result, err
}

// A full count adds every other product with a quantity of 0, at the time when its last line
// was started: only then is it known that the product was not found.
const countLinesQuery = `
	WITH counted AS (
		SELECT product_id, counted_qty, counted_at FROM stock_count_lines
		WHERE organization_id = @organizationID AND stock_count_id = @countID AND is_counted
	), lines AS (
		SELECT product_id, true AS is_counted, counted_qty, counted_at FROM counted
		UNION ALL
		SELECT id, false, 0, (SELECT coalesce(max(counted_at), @createdAt) FROM counted) FROM products
		WHERE @isFull AND organization_id = @organizationID AND NOT deleted AND id NOT IN (SELECT product_id FROM counted)
	)
	SELECT lines.*, name, unit, purchase_price AS unit_cost,
		coalesce(quantity, 0) - (
			SELECT coalesce(sum(quantity_delta), 0) FROM stock_movements
			WHERE organization_id = @organizationID AND store_id = @storeID AND product_id = lines.product_id
				AND occurred_at > lines.counted_at
		) AS expected_qty
	FROM lines
	JOIN products ON products.organization_id = @organizationID AND products.id = lines.product_id AND tracks_stock
	LEFT JOIN stock_levels AS level
		ON level.organization_id = @organizationID AND level.store_id = @storeID AND level.product_id = lines.product_id
`

// computeLines returns a draft's lines with the ledger's balances at the moment of counting.
// It leaves out products that do not track stock.
func computeLines(db *gorm.DB, count stockCount) (lines []stockCountLine, err error) {
	err = db.Raw(countLinesQuery+"ORDER BY is_counted DESC, lines.counted_at, name, lines.product_id", buildLineArgs(count)).Scan(&lines).Error
	return lines, err
}

// computeChangedLines returns those of computeLines whose level has changed since the store had stockVersion.
func computeChangedLines(db *gorm.DB, count stockCount, stockVersion int64) (lines []stockCountLine, err error) {
	args := buildLineArgs(count)
	args["stockVersion"] = stockVersion
	// "version > 0" selects the partial index.
	err = db.Raw(countLinesQuery+"WHERE level.version > 0 AND level.version > @stockVersion", args).Scan(&lines).Error
	return lines, err
}

func buildLineArgs(count stockCount) database.Args {
	return database.Args{
		"organizationID": count.OrganizationID,
		"storeID":        count.StoreID,
		"countID":        count.ID,
		"createdAt":      count.CreatedAt,
		"isFull":         count.Scope == schema.StockCountScopeFull,
	}
}

func loadPostedLines(db *gorm.DB, count stockCount) (lines []stockCountLine, err error) {
	err = db.Raw(`
		SELECT line.*, name, unit FROM stock_count_lines AS line
		JOIN products ON products.organization_id = line.organization_id AND products.id = product_id
		WHERE line.organization_id = ? AND stock_count_id = ?
		ORDER BY is_counted DESC, counted_at, name, product_id`, count.OrganizationID, count.ID).Scan(&lines).Error
	return lines, err
}

const summaryColumns = `
	id, store_id, number, scope, status, created_at, posted_at,
	(
		SELECT count(*) FROM stock_count_lines
		WHERE organization_id = stock_counts.organization_id AND stock_count_id = stock_counts.id AND is_counted
	) AS line_count`

// ListCounts returns the counts that are not discarded, newest first. It needs countStock. Error code: invalid_cursor.
func (s *Service) ListCounts(ctx context.Context, principal access.Principal, params schema.ListStockCountsParams) (schema.StockCountPage, error) {
	query, err := drafts.SelectPage(s.db.WithContext(ctx), principal, params.StoreID, params.Cursor)
	if err != nil {
		return schema.StockCountPage{}, err
	}
	summaries := []schema.StockCountSummary{}
	if err := query.Select(summaryColumns).Find(&summaries).Error; err != nil {
		return schema.StockCountPage{}, err
	}
	items, nextCursor, err := database.TrimPage(summaries, func(summary schema.StockCountSummary) int { return summary.Number })
	return schema.StockCountPage{Items: items, NextCursor: nextCursor}, err
}
