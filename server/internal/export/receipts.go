package export

// A receipt counts on the day it was posted. Drafts and reversed receipts have changed no stock.
const postedReceiptsFrom = storesInScope + `
	JOIN receipts ON receipts.organization_id = @organizationID AND receipts.store_id = stores.id
		AND receipts.status = 'posted' AND receipts.posted_at >= ` + rangeStart + ` AND receipts.posted_at < ` + rangeEnd

var receiptLinesSheet = sheet{
	name: "Receipt lines",
	columns: []column{
		{"date", kindDateTime, "receipts.posted_at"},
		storeColumn,
		{"number", kindNumber, "receipts.number"},
		{"supplier", kindText, "receipts.supplier"},
		{"supplier document", kindText, "receipts.supplier_doc_no"},
		{"product", kindText, "products.name"},
		skuColumn,
		barcodeColumn,
		{"qty", kindNumber, "lines.scanned_qty"},
		{"expected qty", kindNumber, "lines.expected_qty"},
		{"cost", kindAmount, "nullif(lines.unit_cost, 0)"},
		{"total", kindAmount, "round(lines.scanned_qty * nullif(lines.unit_cost, 0))"},
	},
	from: postedReceiptsFrom + `
		JOIN receipt_lines AS lines ON lines.organization_id = @organizationID AND lines.receipt_id = receipts.id` +
		joinProduct("lines.product_id"),
	orderBy: "receipts.posted_at, receipts.number, lines.line_number",
}

var receiptsSheet = sheet{
	name: "Receipts",
	columns: []column{
		{"date", kindDateTime, "receipts.posted_at"},
		storeColumn,
		{"number", kindNumber, "receipts.number"},
		{"supplier", kindText, "receipts.supplier"},
		{"supplier document", kindText, "receipts.supplier_doc_no"},
		{"created by", kindText, "creator.display_name"},
		{"lines", kindNumber, "totals.line_count"},
		{"total", kindAmount, "totals.total"},
	},
	from: postedReceiptsFrom + joinMember("creator", "receipts.created_by") + `, LATERAL (
		SELECT count(*) AS line_count, sum(round(scanned_qty * nullif(unit_cost, 0))) AS total
		FROM receipt_lines WHERE organization_id = @organizationID AND receipt_id = receipts.id
	) AS totals`,
	orderBy: "receipts.posted_at, receipts.number",
}
