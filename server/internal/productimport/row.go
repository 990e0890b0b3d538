package productimport

import (
	"slices"

	"tillory/server/internal/money"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
)

const maxReportedValueLength = 100

// row is what one record says about a product. An empty or nil field leaves the product's value unchanged.
type row struct {
	number        int
	name          string
	sku           string
	barcodes      []string
	category      string
	unit          schema.Unit
	salePrice     *int64
	asksPrice     bool
	purchasePrice *int64
	stock         *money.Decimal
	minStock      *money.Decimal
	taxRate       *money.Decimal
	active        *bool
	tracksStock   *bool

	problems []schema.ImportProblem
	// match is the existing product that the row names.
	match *product.Product
}

// skip records a problem that keeps the row from being imported.
func (r *row) skip(code, header, value string) {
	r.warn(code, header, value)
	r.problems[len(r.problems)-1].IsRowSkipped = true
}

// warn records a problem despite which the row is imported.
func (r *row) warn(code, header, value string) {
	r.problems = append(r.problems, schema.ImportProblem{Row: r.number, Code: code, Column: truncateValue(header), Value: truncateValue(value)})
}

func (r *row) isSkipped() bool {
	return slices.ContainsFunc(r.problems, func(problem schema.ImportProblem) bool { return problem.IsRowSkipped })
}

// applyTo returns target with the row's values, except for barcodes, which rows can compete for.
func (r *row) applyTo(target product.Product) product.Product {
	assignUnlessEmpty(&target.Name, r.name)
	assignUnlessEmpty(&target.SKU, r.sku)
	assignUnlessEmpty(&target.Category, r.category)
	assignUnlessEmpty(&target.Unit, r.unit)
	assignUnlessEmpty(&target.TaxRate, r.taxRate)
	assignUnlessNil(&target.PurchasePrice, r.purchasePrice)
	assignUnlessNil(&target.MinStock, r.minStock)
	assignUnlessNil(&target.Active, r.active)
	assignUnlessNil(&target.TracksStock, r.tracksStock)
	// Our stock export shows the stored price of a product that asks for one, so only a new price ends the asking.
	if r.salePrice != nil && *r.salePrice != target.SalePrice {
		target.SalePrice, target.AsksPrice = *r.salePrice, false
	}
	target.AsksPrice = target.AsksPrice || r.asksPrice
	return target
}

func assignUnlessEmpty[Value comparable](target *Value, value Value) {
	var empty Value
	if value != empty {
		*target = value
	}
}

func assignUnlessNil[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}

func truncateValue(text string) string {
	if characters := []rune(text); len(characters) > maxReportedValueLength {
		return string(characters[:maxReportedValueLength]) + "…"
	}
	return text
}
