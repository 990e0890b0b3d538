package analytics

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

const productDaysStatement = `
	SELECT local_date, sum(qty) AS qty, sum(total) AS revenue FROM sale_lines
	WHERE product_id = @productID AND ` + ScopeCondition + ` GROUP BY local_date`

const productStockStatement = `
	SELECT stores.id AS store_id, stores.name, coalesce(quantity, 0) AS quantity
	FROM stores
	LEFT JOIN stock_levels ON stock_levels.organization_id = stores.organization_id AND store_id = stores.id AND product_id = @productID
	WHERE stores.organization_id = @organizationID AND stores.id = ANY(@storeIDs)
	ORDER BY stores.created_at, stores.id`

const productReceiptsStatement = `
	SELECT receipt_id, number, supplier, scanned_qty AS qty, unit_cost, posted_at
	FROM receipt_lines
	JOIN receipts ON receipts.organization_id = receipt_lines.organization_id AND receipts.id = receipt_id
	WHERE receipts.organization_id = @organizationID AND store_id = ANY(@storeIDs) AND product_id = @productID
		AND status = 'posted' AND scanned_qty > 0
	ORDER BY posted_at DESC, number DESC LIMIT 5`

// GetProductReport returns one product's sales in a date range, with its current stock and its last receipts of
// any date, to a caller with viewAnalytics. Error codes: invalid_range, forbidden, not_found, busy.
func (s *Service) GetProductReport(
	ctx context.Context, principal access.Principal, productID uuid.UUID, filter Filter,
) (report schema.ProductReport, err error) {
	scope, err := ResolveScope(principal, filter)
	if err != nil {
		return report, err
	}
	err = s.reports.ReadSnapshot(ctx, func(tx *gorm.DB) (err error) {
		report, err = readProductReport(tx, scope, productID)
		return err
	})
	return report, err
}

func readProductReport(tx *gorm.DB, scope Scope, productID uuid.UUID) (schema.ProductReport, error) {
	// A deleted product can be among the top products, so it has a report too.
	var product struct {
		Name        string
		Unit        schema.Unit
		TracksStock bool
	}
	err := tx.Table("products").Take(&product, "organization_id = ? AND id = ?", scope.OrganizationID, productID).Error
	if err != nil {
		return schema.ProductReport{}, database.TranslateNotFound(err, "product", productID)
	}
	report := schema.ProductReport{
		ProductID: productID, Name: product.Name, Unit: product.Unit,
		Stock: []schema.StoreQuantity{}, LastReceipts: []schema.ProductReceipt{},
	}
	args := scope.BuildArgs()
	args["productID"] = productID

	var days []struct {
		LocalDate database.Date
		Qty       schema.QuantitySum
		Revenue   int64
	}
	if err := tx.Raw(productDaysStatement, args).Scan(&days).Error; err != nil {
		return report, err
	}
	revenueByDate := map[database.Date]int64{}
	for _, day := range days {
		revenueByDate[day.LocalDate] = day.Revenue
		report.Qty += day.Qty
		report.Revenue += day.Revenue
	}
	report.DailyTurnover = scope.listDailyTurnover(revenueByDate)

	if product.TracksStock {
		if err := tx.Raw(productStockStatement, args).Scan(&report.Stock).Error; err != nil {
			return report, err
		}
	}
	err = tx.Raw(productReceiptsStatement, args).Scan(&report.LastReceipts).Error
	for index, receipt := range report.LastReceipts {
		report.LastReceipts[index].PostedAt = receipt.PostedAt.UTC()
	}
	return report, err
}
