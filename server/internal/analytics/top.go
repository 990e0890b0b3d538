package analytics

import "tillory/server/internal/schema"

// topProducts holds both rankings, so that the largest table is read once.
type topProducts struct {
	ByQuantity []schema.TopProduct `gorm:"serializer:json"`
	ByRevenue  []schema.TopProduct `gorm:"serializer:json"`
}

const topProductObject = `jsonb_build_object('productId', product_id, 'name', name, 'unit', unit, 'qty', qty, 'revenue', revenue)`

const topProductsStatement = `
	WITH sold AS (
		SELECT product_id, sum(qty) AS qty, sum(total) AS revenue
		FROM sale_lines WHERE ` + ScopeCondition + ` AND product_id IS NOT NULL GROUP BY product_id
	), top_by_quantity AS (
		SELECT * FROM sold ORDER BY qty DESC, revenue DESC, product_id LIMIT 10
	), top_by_revenue AS (
		SELECT * FROM sold ORDER BY revenue DESC, qty DESC, product_id LIMIT 10
	)
	SELECT
		(SELECT coalesce(jsonb_agg(` + topProductObject + ` ORDER BY qty DESC, revenue DESC, product_id), '[]')
			FROM top_by_quantity JOIN products ON organization_id = @organizationID AND id = product_id) AS by_quantity,
		(SELECT coalesce(jsonb_agg(` + topProductObject + ` ORDER BY revenue DESC, qty DESC, product_id), '[]')
			FROM top_by_revenue JOIN products ON organization_id = @organizationID AND id = product_id) AS by_revenue`
