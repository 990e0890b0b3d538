package analytics

import "tillory/server/internal/schema"

// lineFigures holds everything that comes from sale lines, so that the largest table is read once.
type lineFigures struct {
	TopByQuantity      []schema.TopProduct `gorm:"serializer:json"`
	TopByRevenue       []schema.TopProduct `gorm:"serializer:json"`
	GrossProfit        *int64
	RevenueWithoutCost int64
}

const topProductObject = `jsonb_build_object('productId', product_id, 'name', name, 'unit', unit, 'qty', qty, 'revenue', revenue)`

// A refund takes back the revenue of its lines. It recovers their cost only when the goods return to stock.
const lineFiguresStatement = `
	WITH sold AS (
		SELECT product_id, sum(qty) AS qty, sum(total) AS revenue,
			sum(total) FILTER (WHERE unit_cost = 0) AS revenue_without_cost,
			sum(total - tax) FILTER (WHERE unit_cost > 0) - sum(qty * unit_cost) AS profit
		FROM sale_lines WHERE ` + ScopeCondition + ` GROUP BY product_id
	), profits AS (
		SELECT profit FROM sold
		UNION ALL
		SELECT CASE WHEN returns_to_stock THEN refund_lines.qty * unit_cost ELSE 0 END - (refund_lines.total - refund_lines.tax)
		FROM (SELECT organization_id, id AS refund_id, returns_to_stock FROM refunds WHERE ` + ScopeCondition + `) AS refunds
		JOIN refund_lines USING (organization_id, refund_id)
		JOIN sale_lines USING (organization_id, sale_id, line_number)
		WHERE unit_cost > 0
	), top_by_quantity AS (
		SELECT * FROM sold WHERE product_id IS NOT NULL ORDER BY qty DESC, revenue DESC, product_id LIMIT 10
	), top_by_revenue AS (
		SELECT * FROM sold WHERE product_id IS NOT NULL ORDER BY revenue DESC, qty DESC, product_id LIMIT 10
	)
	SELECT
		(SELECT round(sum(profit)) FROM profits) AS gross_profit,
		(SELECT coalesce(sum(revenue_without_cost), 0) FROM sold) AS revenue_without_cost,
		(SELECT coalesce(jsonb_agg(` + topProductObject + ` ORDER BY qty DESC, revenue DESC, product_id), '[]')
			FROM top_by_quantity JOIN products ON organization_id = @organizationID AND id = product_id) AS top_by_quantity,
		(SELECT coalesce(jsonb_agg(` + topProductObject + ` ORDER BY revenue DESC, qty DESC, product_id), '[]')
			FROM top_by_revenue JOIN products ON organization_id = @organizationID AND id = product_id) AS top_by_revenue`
