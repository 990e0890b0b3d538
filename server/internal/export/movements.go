package export

// The balance follows the order in which movements occurred, so a product's last one equals the stock export.
// The opening quantity is computed back from the level, so that the history before the range is not read.
var movementsSheet = sheet{
	name: "Movements",
	columns: []column{
		{"date", kindDateTime, "movements.occurred_at"},
		storeColumn,
		{"product", kindText, "products.name"},
		skuColumn,
		{"type", kindText, "replace(movements.kind, '_', ' ')"},
		{"change", kindNumber, "movements.quantity_delta"},
		{"balance", kindNumber, "movements.balance"},
		{"document", kindText, "movements.document_number"},
		{"by", kindText, "movements.member_name"},
		{"reason", kindText, "movements.reason"},
		{"other store", kindText, "movements.other_store_name"},
		{"note", kindText, "movements.note"},
	},
	from: storesInScope + `, LATERAL (
		SELECT details.*, coalesce(opening.quantity, 0) + sum(quantity_delta) OVER (PARTITION BY product_id ORDER BY occurred_at, id) AS balance
		FROM stock_movement_details AS details
		LEFT JOIN (
			SELECT product_id, quantity - sum(quantity_delta) AS quantity
			FROM stock_movements JOIN stock_levels USING (organization_id, store_id, product_id)
			WHERE organization_id = @organizationID AND store_id = stores.id AND occurred_at >= ` + rangeStart + `
			GROUP BY product_id, quantity
		) AS opening USING (product_id)
		WHERE organization_id = @organizationID AND store_id = stores.id AND occurred_at >= ` + rangeStart + ` AND occurred_at < ` + rangeEnd + `
	) AS movements` + joinProduct("movements.product_id"),
	orderBy: "movements.occurred_at, movements.id",
}
