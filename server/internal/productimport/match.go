package productimport

import (
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"tillory/server/internal/product"
)

// maxComparedCandidateCount keeps matching linear when thousands of products share a name.
const maxComparedCandidateCount = 50

// catalog indexes the organization's products.
type catalog struct {
	bySKU     map[string]*product.Product
	byBarcode map[string]*product.Product
	// byName keeps the order of creation, which for imported products is the order of their rows.
	byName map[string][]*product.Product
}

// loadCandidates returns the products that rows can match or take a barcode from.
// A row without a SKU can match by its folded name, which needs the whole catalog.
func loadCandidates(db *gorm.DB, organizationID uuid.UUID, rows []*row) ([]product.Product, error) {
	var skus, barcodes []string
	for _, current := range rows {
		if current.sku == "" {
			return product.LoadCatalog(db, organizationID)
		}
		skus = append(skus, current.sku)
		for _, barcode := range current.barcodes {
			barcodes = append(barcodes, product.NormalizeBarcode(barcode))
		}
	}
	return product.LoadProductsByCode(db, organizationID, skus, barcodes)
}

func indexCatalog(products []product.Product) catalog {
	index := catalog{bySKU: map[string]*product.Product{}, byBarcode: map[string]*product.Product{}, byName: map[string][]*product.Product{}}
	for productIndex := range products {
		existing := &products[productIndex]
		index.bySKU[existing.SKU] = existing
		for _, barcode := range existing.Barcodes {
			index.byBarcode[product.NormalizeBarcode(barcode)] = existing
		}
		name := foldName(existing.Name)
		index.byName[name] = append(index.byName[name], existing)
	}
	return index
}

func foldName(name string) string {
	return strings.ToLower(strings.Join(strings.Fields(norm.NFC.String(name)), " "))
}

// matcher gives each product to at most one row, so two rows are never merged.
type matcher struct {
	catalog   catalog
	isMatched map[*product.Product]bool
}

// matchRows sets each row's match. A skipped row takes part, so that no other row takes its product.
func matchRows(rows []*row, index catalog) {
	m := matcher{catalog: index, isMatched: map[*product.Product]bool{}}
	unmatched := m.matchBySKU(rows)
	unmatched = m.matchByCandidates(unmatched, m.listByBarcode)
	unmatched = m.matchByCandidates(unmatched, m.listByName)
	for _, current := range unmatched {
		if len(m.listByName(current)) > 0 {
			current.skip("ambiguous_match", "", current.name)
		}
	}
}

// matchBySKU returns the rows that have no SKU.
func (m matcher) matchBySKU(rows []*row) (rowsWithoutSKU []*row) {
	isSeen := map[string]bool{}
	for _, current := range rows {
		switch {
		case current.sku == "":
			rowsWithoutSKU = append(rowsWithoutSKU, current)
		case isSeen[current.sku]:
			current.skip("duplicate_sku", "", current.sku)
		default:
			isSeen[current.sku] = true
			m.assignMatch(current, m.catalog.bySKU[current.sku])
		}
	}
	return rowsWithoutSKU
}

// matchByCandidates returns the rows that remain unmatched. A candidate that already has the row's
// values is taken first, which makes a second import of rows with a repeated name or barcode change
// nothing. Any other candidate is taken only when it is the row's only one and no other row has it.
func (m matcher) matchByCandidates(rows []*row, listCandidates func(*row) []*product.Product) []*row {
	hasMatch := func(current *row) bool { return current.match != nil }
	for _, current := range rows {
		for _, candidate := range listCandidates(current) {
			if reflect.DeepEqual(current.applyTo(*candidate), *candidate) {
				m.assignMatch(current, candidate)
				break
			}
		}
	}
	rows = slices.DeleteFunc(rows, hasMatch)

	rowCounts := map[*product.Product]int{}
	for _, current := range rows {
		for _, candidate := range listCandidates(current) {
			rowCounts[candidate]++
		}
	}
	for _, current := range rows {
		if candidates := listCandidates(current); len(candidates) == 1 && rowCounts[candidates[0]] == 1 {
			m.assignMatch(current, candidates[0])
		}
	}
	return slices.DeleteFunc(rows, hasMatch)
}

func (m matcher) assignMatch(current *row, existing *product.Product) {
	if existing != nil {
		current.match, m.isMatched[existing] = existing, true
	}
}

func (m matcher) listByBarcode(current *row) (candidates []*product.Product) {
	for _, barcode := range current.barcodes {
		owner := m.catalog.byBarcode[product.NormalizeBarcode(barcode)]
		if owner != nil && !m.isMatched[owner] && !slices.Contains(candidates, owner) {
			candidates = append(candidates, owner)
		}
	}
	return candidates
}

func (m matcher) listByName(current *row) (candidates []*product.Product) {
	name := foldName(current.name)
	namesakes := m.catalog.byName[name]
	// Rows mostly match in order, so dropping the matched prefix keeps later lookups short.
	for len(namesakes) > 0 && m.isMatched[namesakes[0]] {
		namesakes = namesakes[1:]
		m.catalog.byName[name] = namesakes
	}
	for _, namesake := range namesakes {
		if !m.isMatched[namesake] {
			if candidates = append(candidates, namesake); len(candidates) == maxComparedCandidateCount {
				break
			}
		}
	}
	return candidates
}
