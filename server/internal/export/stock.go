package export

// The headers are those that the product import recognizes. A cost of 0 is unknown, so it and the value are empty.
var stockSheet = sheet{
	name: "Stock",
	columns: []column{
		{"name", kindText, "products.name"},
		skuColumn,
		barcodeColumn,
		{"category", kindText, "products.category"},
		{"unit", kindText, "products.unit"},
		{"price", kindAmount, "products.sale_price"},
		{"cost", kindAmount, "nullif(products.purchase_price, 0)"},
		{"stock", kindNumber, "coalesce(balances.quantity, 0)"},
		{"min stock", kindNumber, "products.min_stock"},
		storeColumn,
		{"value", kindAmount, "round(coalesce(balances.quantity, 0) * nullif(products.purchase_price, 0))"},
	},
	from: storesInScope + `
		JOIN products ON products.organization_id = @organizationID AND products.tracks_stock AND NOT products.deleted
		LEFT JOIN (
			SELECT store_id, product_id, sum(quantity_delta) AS quantity FROM ` + storesInScope + `
			JOIN stock_movements ON stock_movements.organization_id = @organizationID AND store_id = stores.id AND occurred_at < ` + rangeEnd + `
			GROUP BY store_id, product_id
		) AS balances ON balances.store_id = stores.id AND balances.product_id = products.id`,
	orderBy: "stores.name, stores.id, lower(products.name), products.id",
}
