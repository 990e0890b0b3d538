package productimport

import (
	"reflect"
	"slices"

	"github.com/google/uuid"

	"tillory/server/internal/product"
	"tillory/server/internal/schema"
)

const maxListedProductCount = 100

// change is the state that one product has after the import.
type change struct {
	// row is nil for a product that the file does not name, and that only loses a barcode.
	row *row
	// before is nil for a new product.
	before *product.Product
	after  product.Product
}

func (c *change) needsWrite() bool {
	return c.before == nil || !reflect.DeepEqual(*c.before, c.after)
}

// plan is what importing rows does to the catalog.
type plan struct {
	rows      []*row
	changes   []*change
	conflicts []schema.ImportBarcodeConflict
}

func buildPlan(rows []*row, products []product.Product, barcodeOwners []schema.ImportBarcodeOwner) *plan {
	index := indexCatalog(products)
	matchRows(rows, index)

	result := &plan{rows: rows}
	for _, current := range rows {
		checkCompleteness(current)
		if current.isSkipped() {
			continue
		}
		base := product.Product{Barcodes: []string{}, Unit: schema.UnitPcs, Active: true, TracksStock: true}
		if current.match != nil {
			base = *current.match
		} else {
			// Version 7 ids ascend in the order of the rows, which matching relies on.
			base.ID = uuid.Must(uuid.NewV7())
		}
		result.changes = append(result.changes, &change{row: current, before: current.match, after: current.applyTo(base)})
	}
	result.assignBarcodes(index, barcodeOwners)
	return result
}

// checkCompleteness skips a row that would not give a valid product.
func checkCompleteness(current *row) {
	barcodes := current.barcodes
	if current.match != nil {
		barcodes = product.DeduplicateBarcodes(slices.Concat(current.match.Barcodes, barcodes))
	}
	switch {
	case current.isSkipped():
	case len(barcodes) > maxBarcodeCount:
		current.skip("too_many_barcodes", "", current.name)
	case current.match == nil && current.name == "":
		current.skip("missing_name", "", "")
	case current.match == nil && current.salePrice == nil && !current.asksPrice:
		current.skip("missing_price", "", current.name)
	}
}

func (p *plan) listProductsToWrite() (products []*product.Product) {
	for _, current := range p.changes {
		if current.needsWrite() {
			// A copy, because writing sets the version, which needsWrite would take for a change.
			products = append(products, new(current.after))
		}
	}
	return products
}

// summarize adds the plan's counts, products and problems to result.
func (p *plan) summarize(result *schema.ProductImportResult) {
	result.BarcodeConflicts = append(result.BarcodeConflicts, p.conflicts...)
	for _, current := range p.rows {
		isSkipped := current.isSkipped()
		if isSkipped {
			result.SkippedCount++
		}
		for _, problem := range current.problems {
			// A warning says that the row is imported, so a skipped row omits its warnings.
			if problem.IsRowSkipped == isSkipped {
				result.Problems = append(result.Problems, problem)
			}
		}
	}
	for _, current := range p.changes {
		switch {
		case current.row == nil:
		case current.before == nil:
			result.CreateCount++
			result.Created = appendListed(result.Created, current)
		case current.needsWrite():
			result.UpdateCount++
			result.Updated = appendListed(result.Updated, current)
			result.PriceChanges = append(result.PriceChanges, current.listPriceChanges()...)
		default:
			result.UnchangedCount++
		}
	}
}

func appendListed(listed []schema.ImportProduct, current *change) []schema.ImportProduct {
	if len(listed) == maxListedProductCount {
		return listed
	}
	return append(listed, schema.ImportProduct{Row: current.row.number, Name: current.after.Name, SalePrice: current.after.SalePrice})
}

func (c *change) listPriceChanges() []schema.ImportPriceChange {
	prices := []schema.ImportPriceChange{
		{Row: c.row.number, Name: c.after.Name, Field: schema.ImportFieldSalePrice, OldPrice: c.before.SalePrice, NewPrice: c.after.SalePrice},
		{Row: c.row.number, Name: c.after.Name, Field: schema.ImportFieldPurchasePrice, OldPrice: c.before.PurchasePrice, NewPrice: c.after.PurchasePrice},
	}
	return slices.DeleteFunc(prices, func(price schema.ImportPriceChange) bool { return price.OldPrice == price.NewPrice })
}
