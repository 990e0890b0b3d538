package receipt

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

const (
	// Daily sales are averaged over salesWindowDays. A product with a shorter history in the
	// store is averaged over that history, but over at least minSalesWindowDays.
	salesWindowDays    = 28
	minSalesWindowDays = 7
	// A product is listed when it is below its minimum or runs out within leadTimeDays.
	leadTimeDays = 7
	// The suggested quantity restores the minimum and covers coverageDays of sales.
	coverageDays = 14
)

// Sales are read from the ledger, which also has refunds and orders that were paid elsewhere.
// A negative level counts as empty, because a shelf cannot hold less.
const reorderListQuery = `
	WITH candidates AS MATERIALIZED (
		SELECT products.id AS product_id, name, unit, min_stock, purchase_price AS unit_cost,
			coalesce(quantity, 0) AS quantity, greatest(quantity, 0) AS available_qty,
			coalesce((
				SELECT round(-sum(quantity_delta) / (
					SELECT greatest(extract(epoch FROM @now - greatest(min(occurred_at), @windowStart)) / 86400, @minSalesWindowDays)
					FROM stock_movements
					WHERE organization_id = @organizationID AND store_id = @storeID AND product_id = products.id
				), 3)
				FROM stock_movements
				WHERE organization_id = @organizationID AND store_id = @storeID AND product_id = products.id
					AND occurred_at >= @windowStart AND kind IN ('sale', 'order', 'refund')
				HAVING sum(quantity_delta) < 0
			), 0) AS daily_sales
		FROM products
		LEFT JOIN stock_levels ON stock_levels.organization_id = @organizationID AND store_id = @storeID AND product_id = products.id
		WHERE products.organization_id = @organizationID AND active AND tracks_stock AND NOT deleted
	)
	SELECT product_id, name, unit, min_stock, unit_cost, quantity, daily_sales,
		CAST(floor(available_qty / nullif(daily_sales, 0)) AS bigint) AS days_left,
		least(ceil(min_stock + daily_sales * @coverageDays - available_qty), 999999) AS suggested_qty,
		coalesce((
			SELECT supplier FROM receipt_lines
			JOIN receipts ON receipts.organization_id = @organizationID AND receipts.id = receipt_id
			WHERE receipt_lines.organization_id = @organizationID AND product_id = candidates.product_id
				AND store_id = ANY (@assignedStoreIDs) AND status = 'posted' AND supplier <> ''
			ORDER BY store_id = @storeID DESC, catalog_version DESC LIMIT 1
		), '') AS supplier
	FROM candidates
	WHERE available_qty < greatest(min_stock, daily_sales * @leadTimeDays)
	ORDER BY supplier, days_left, name, product_id`

// GetReorderList returns BuildReorderList for one of the caller's stores. It needs receive.
func (s *Service) GetReorderList(ctx context.Context, principal access.Principal, storeID uuid.UUID) (schema.ReorderList, error) {
	if _, err := principal.RequireStore(storeID); err != nil {
		return schema.ReorderList{}, err
	}
	items, err := BuildReorderList(s.db.WithContext(ctx), principal, storeID, s.now())
	return schema.ReorderList{Items: items}, err
}

// BuildReorderList returns the active products that the store should order, sorted by supplier and then
// by urgency. The supplier is the last one that delivered the product to this store, or else to any assigned store.
func BuildReorderList(db *gorm.DB, principal access.Principal, storeID uuid.UUID, now time.Time) ([]schema.ReorderItem, error) {
	items := []schema.ReorderItem{}
	err := db.Raw(reorderListQuery, database.Args{
		"organizationID":     principal.OrganizationID,
		"assignedStoreIDs":   database.Array(access.ListStoreIDs(principal.Stores)),
		"storeID":            storeID,
		"now":                now,
		"windowStart":        now.Add(-salesWindowDays * 24 * time.Hour),
		"minSalesWindowDays": minSalesWindowDays,
		"leadTimeDays":       leadTimeDays,
		"coverageDays":       coverageDays,
	}).Scan(&items).Error
	return items, err
}
