package export

import (
	"fmt"
	"math"
	"strings"

	"github.com/google/uuid"

	"tillory/server/internal/database"
	"tillory/server/internal/sale"
	"tillory/server/internal/schema"
)

// sheet is the one definition of a worksheet. It is a query in parts: the expressions of columns, from and orderBy.
type sheet struct {
	name    string
	columns []column
	// from may use the parameters of analytics.Scope.BuildArgs and of args.
	from               string
	orderBy            string
	args               database.Args
	isOmittedWhenEmpty bool
}

type column struct {
	header     string
	kind       columnKind
	expression string
}

// columnKind tells what a column's SQL expression holds.
type columnKind int

const (
	kindText       columnKind = iota // text, where '' is an empty cell
	kindSaleNumber                   // a sale's id, shown as the number on the customer's receipt
	kindNumber                       // a count, a quantity or a percentage
	kindAmount                       // money in minor units, shown in major units
	kindDate                         // a date
	kindDateTime                     // a timestamptz, shown in the time zone of the row's joined stores
)

const (
	dateFormat     = "yyyy-mm-dd"
	dateTimeFormat = "yyyy-mm-dd hh:mm"
	widthPadding   = 3
	maxColumnWidth = 60
)

// buildValueExpression returns the SQL of the cell, which scans as a string, a float64, a time.Time or nil.
func (c column) buildValueExpression(currencyExponent int) string {
	switch c.kind {
	case kindNumber:
		return fmt.Sprintf("CAST(%s AS float8)", c.expression)
	case kindAmount:
		// Both operands are exact, so the quotient is the float that Excel would read from the decimal text.
		return fmt.Sprintf("CAST(%s AS float8) / %.0f", c.expression, math.Pow10(currencyExponent))
	case kindDate:
		return c.expression
	case kindDateTime:
		return fmt.Sprintf("date_trunc('second', %s AT TIME ZONE stores.time_zone)", c.expression)
	default:
		return fmt.Sprintf("nullif(CAST(%s AS text), '')", c.expression)
	}
}

// buildWidthExpression returns the SQL aggregate that gives the width of the widest cell, in characters.
func (c column) buildWidthExpression() string {
	switch c.kind {
	case kindText:
		// A CJK character takes three bytes and is two characters wide.
		return fmt.Sprintf("greatest(max(length(%[1]s)), max(octet_length(%[1]s)) * 2 / 3)", c.expression)
	case kindNumber, kindAmount:
		// The largest magnitude, with room for a sign, the separators and a fraction.
		return fmt.Sprintf("length(CAST(CAST(max(abs(%s)) AS numeric(30)) AS text)) * 4 / 3 + 4", c.expression)
	case kindSaleNumber:
		return fmt.Sprint(len(sale.FormatNumber(uuid.Nil)) + widthPadding) // Capitals are wider than digits.
	case kindDate:
		return fmt.Sprint(len(dateFormat))
	default:
		return fmt.Sprint(len(dateTimeFormat))
	}
}

func (c column) toSchema(contentWidth, currencyExponent int) schema.ExportColumn {
	result := schema.ExportColumn{Header: c.header, Width: min(max(contentWidth, len(c.header))+widthPadding, maxColumnWidth)}
	switch c.kind {
	case kindNumber:
		// "0.###" would show a whole number with a trailing point.
		result.Type, result.NumberFormat = schema.ExportCellTypeNumber, "General"
	case kindAmount:
		result.Type = schema.ExportCellTypeNumber
		result.NumberFormat = strings.TrimSuffix("#,##0."+strings.Repeat("0", currencyExponent), ".")
	case kindDate:
		result.Type, result.NumberFormat = schema.ExportCellTypeDate, dateFormat
	case kindDateTime:
		result.Type, result.NumberFormat = schema.ExportCellTypeDate, dateTimeFormat
	default:
		result.Type, result.NumberFormat = schema.ExportCellTypeText, "@"
	}
	return result
}

// toCell converts a value that was scanned from buildValueExpression.
func (c column) toCell(value any) (any, error) {
	if id, isText := value.(string); isText && c.kind == kindSaleNumber {
		saleID, err := uuid.Parse(id)
		return sale.FormatNumber(saleID), err
	}
	return value, nil
}
