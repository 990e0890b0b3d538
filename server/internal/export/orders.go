package export

var orderStatusColumn = column{"status", kindText, "replace(orders.status, '_', ' ')"}

// An order counts on the day it was placed, whatever its status.
var orderLinesSheet = sheet{
	name: "Order lines",
	columns: []column{
		{"date", kindDateTime, "orders.created_at"},
		storeColumn,
		{"number", kindNumber, "orders.number"},
		{"customer", kindText, "orders.customer_name"},
		orderStatusColumn,
		{"product", kindText, "lines.name"},
		{"qty", kindNumber, "lines.qty"},
		{"price", kindAmount, "lines.price"},
		{"total", kindAmount, "lines.total"},
	},
	from: selectInScope("orders") + `
		JOIN order_lines AS lines ON lines.organization_id = @organizationID AND lines.order_id = orders.id`,
	orderBy: "orders.number, lines.line_number",
}

var ordersSheet = sheet{
	name: "Orders",
	columns: []column{
		{"date", kindDateTime, "orders.created_at"},
		storeColumn,
		{"number", kindNumber, "orders.number"},
		{"customer", kindText, "orders.customer_name"},
		{"phone", kindText, "orders.customer_phone"},
		{"pickup", kindText, "CASE WHEN orders.is_pickup THEN 'yes' ELSE 'no' END"},
		orderStatusColumn,
		{"status changed", kindDateTime, "orders.status_changed_at"},
		{"handed over by", kindText, "member.display_name"},
		{"payment", kindText, "CASE WHEN orders.sale_id IS NOT NULL THEN 'paid at checkout' WHEN orders.status = 'handed_over' THEN 'paid elsewhere' END"},
		{"receipt number", kindSaleNumber, "orders.sale_id"},
		{"total", kindAmount, "orders.total"},
	},
	from:    selectInScope("orders") + joinMember("member", "orders.handed_over_by"),
	orderBy: "orders.number",
}
