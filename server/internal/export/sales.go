package export

import (
	"slices"

	"gorm.io/gorm"

	"tillory/server/internal/analytics"
)

const hasTaxStatement = `
	SELECT EXISTS (SELECT FROM sales WHERE tax <> 0 AND ` + analytics.ScopeCondition + `)
		OR EXISTS (SELECT FROM refunds WHERE tax <> 0 AND ` + analytics.ScopeCondition + `)`

const (
	taxHeader     = "tax"
	taxRateHeader = "tax rate"
)

// defineSalesSheets leaves out every tax column and the tax sheet when the scope has no tax.
func defineSalesSheets(tx *gorm.DB, scope analytics.Scope) ([]sheet, error) {
	var hasTax bool
	if err := tx.Raw(hasTaxStatement, scope.BuildArgs()).Row().Scan(&hasTax); err != nil {
		return nil, err
	}
	if hasTax {
		return []sheet{saleLinesSheet, lineDetailsSheet, paymentsSheet, dailyTotalsSheet, taxSheet, refundsSheet, shiftsSheet}, nil
	}
	sheets := []sheet{saleLinesSheet, lineDetailsSheet, paymentsSheet, dailyTotalsSheet, refundsSheet, shiftsSheet}
	for index := range sheets {
		sheets[index].columns = slices.DeleteFunc(slices.Clone(sheets[index].columns), func(c column) bool {
			return c.header == taxHeader || c.header == taxRateHeader
		})
	}
	return sheets, nil
}

var saleLinesFrom = selectInScope("sales") + `
	JOIN (SELECT * FROM sale_lines WHERE ` + analytics.ScopeCondition + `) AS lines ON lines.sale_id = sales.id`

const saleLinesOrder = "sales.created_at, sales.id, lines.line_number"

var saleLinesSheet = sheet{
	name: "Sales",
	columns: []column{
		{"date", kindDateTime, "sales.created_at"},
		storeColumn,
		{"product", kindText, "lines.name"},
		{"qty", kindNumber, "lines.qty"},
		{"price", kindAmount, "lines.price"},
		{"method", kindText, "sales.method"},
	},
	from:    saleLinesFrom,
	orderBy: saleLinesOrder,
}

var lineDetailsSheet = sheet{
	name: "Line details",
	columns: []column{
		{"date", kindDateTime, "sales.created_at"},
		storeColumn,
		{"receipt number", kindSaleNumber, "sales.id"},
		{"product", kindText, "lines.name"},
		{"qty", kindNumber, "lines.qty"},
		{"price", kindAmount, "lines.price"},
		{"discount", kindAmount, "lines.discount"},
		{taxRateHeader, kindNumber, "lines.tax_rate"},
		{taxHeader, kindAmount, "lines.tax"},
		{"total", kindAmount, "lines.total"},
	},
	from:    saleLinesFrom,
	orderBy: saleLinesOrder,
}

var paymentsSheet = sheet{
	name: "Payments",
	columns: []column{
		{"date", kindDateTime, "sales.created_at"},
		storeColumn,
		{"receipt number", kindSaleNumber, "sales.id"},
		{"cashier", kindText, "cashier.display_name"},
		{"method", kindText, "sales.method"},
		{"cash", kindAmount, "sales.cash_amount"},
		{"card", kindAmount, "sales.card_amount"},
		{"discount", kindAmount, "sales.discount"},
		{taxHeader, kindAmount, "sales.tax"},
		{"total", kindAmount, "sales.total"},
	},
	from:    selectInScope("sales") + joinMember("cashier", "sales.cashier_membership_id"),
	orderBy: "sales.created_at, sales.id",
}

// The columns are defined as in Analytics: a refund counts on its own day, and tax is charged minus refunded.
var dailyTotalsSheet = sheet{
	name: "Daily totals",
	columns: []column{
		{"date", kindDate, "local_date"},
		{"sales", kindNumber, "coalesce(sold.sale_count, 0)"},
		{"cash", kindAmount, "coalesce(sold.cash, 0)"},
		{"card", kindAmount, "coalesce(sold.card, 0)"},
		{"turnover", kindAmount, "coalesce(sold.total, 0)"},
		{"refunds", kindAmount, "coalesce(refunded.total, 0)"},
		{"net", kindAmount, "coalesce(sold.total, 0) - coalesce(refunded.total, 0)"},
		{"discounts", kindAmount, "coalesce(sold.discount, 0)"},
		{taxHeader, kindAmount, "coalesce(sold.tax, 0) - coalesce(refunded.tax, 0)"},
	},
	from: `(
		SELECT local_date, count(*) AS sale_count, sum(cash_amount) AS cash, sum(card_amount) AS card,
			sum(total) AS total, sum(discount) AS discount, sum(tax) AS tax
		FROM sales WHERE ` + analytics.ScopeCondition + ` GROUP BY local_date
	) AS sold FULL JOIN (
		SELECT local_date, sum(total) AS total, sum(tax) AS tax FROM refunds WHERE ` + analytics.ScopeCondition + ` GROUP BY local_date
	) AS refunded USING (local_date)`,
	orderBy: "local_date",
}

var refundLinesFrom = selectInScope("refunds") + `
	JOIN refund_lines ON refund_lines.organization_id = @organizationID AND refund_lines.refund_id = refunds.id
	JOIN sale_lines AS lines ON lines.organization_id = @organizationID
		AND lines.sale_id = refund_lines.sale_id AND lines.line_number = refund_lines.line_number`

var taxSheet = sheet{
	name: "Tax by rate",
	columns: []column{
		{taxRateHeader, kindNumber, "tax_rate"},
		{"sales without tax", kindAmount, "coalesce(sold.total - sold.tax, 0)"},
		{"tax charged", kindAmount, "coalesce(sold.tax, 0)"},
		{"refunds without tax", kindAmount, "coalesce(refunded.total - refunded.tax, 0)"},
		{"tax refunded", kindAmount, "coalesce(refunded.tax, 0)"},
		{taxHeader, kindAmount, "coalesce(sold.tax, 0) - coalesce(refunded.tax, 0)"},
	},
	from: `(
		SELECT tax_rate, sum(total) AS total, sum(tax) AS tax FROM sale_lines WHERE ` + analytics.ScopeCondition + ` GROUP BY tax_rate
	) AS sold FULL JOIN (
		SELECT tax_rate, sum(refund_lines.total) AS total, sum(refund_lines.tax) AS tax FROM ` + refundLinesFrom + ` GROUP BY tax_rate
	) AS refunded USING (tax_rate)`,
	orderBy: "tax_rate",
}

var refundsSheet = sheet{
	name: "Refunds",
	columns: []column{
		{"date", kindDateTime, "refunds.created_at"},
		storeColumn,
		{"receipt number", kindSaleNumber, "refunds.sale_id"},
		{"cashier", kindText, "cashier.display_name"},
		{"product", kindText, "lines.name"},
		{"qty", kindNumber, "refund_lines.qty"},
		{taxRateHeader, kindNumber, "lines.tax_rate"},
		{taxHeader, kindAmount, "refund_lines.tax"},
		{"total", kindAmount, "refund_lines.total"},
		{"method", kindText, "refunds.method"},
		{"returned to stock", kindText, "CASE WHEN refunds.returns_to_stock THEN 'yes' ELSE 'no' END"},
	},
	from:               refundLinesFrom + joinMember("cashier", "refunds.membership_id"),
	orderBy:            "refunds.created_at, refunds.id, refund_lines.line_number",
	isOmittedWhenEmpty: true,
}

var shiftsSheet = sheet{
	name: "Shifts",
	columns: []column{
		{"opened", kindDateTime, "opened_at"},
		{"closed", kindDateTime, "closed_at"},
		storeColumn,
		{"opened by", kindText, "opener.display_name"},
		{"closed by", kindText, "closer.display_name"},
		{"sales", kindNumber, "sale_count"},
		{"cash sales", kindAmount, "cash_sales"},
		{"card sales", kindAmount, "card_sales"},
		{"cash refunds", kindAmount, "cash_refunds"},
		{"card refunds", kindAmount, "card_refunds"},
		{"opening cash", kindAmount, "opening_cash"},
		{"cash in", kindAmount, "cash_in"},
		{"cash out", kindAmount, "cash_out"},
		{"expected cash", kindAmount, "expected_cash"},
		{"counted cash", kindAmount, "counted_cash"},
		{"difference", kindAmount, "counted_cash - expected_cash"},
	},
	from:               selectInScope("shift_reports") + joinMember("opener", "opened_by") + joinMember("closer", "closed_by"),
	orderBy:            "opened_at, shift_reports.id",
	isOmittedWhenEmpty: true,
}
