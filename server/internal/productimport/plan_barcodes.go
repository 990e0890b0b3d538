package productimport

import (
	"slices"

	"tillory/server/internal/product"
	"tillory/server/internal/schema"
)

// claim is a barcode with the products that would have it.
type claim struct {
	// barcode is in the form of the first row that has it.
	barcode   string
	claimants []*change
	// owner is the claimant that has the barcode before the import, if any.
	owner *change
}

// assignBarcodes adds the rows' barcodes to their products. A barcode with several claimants
// goes to the one that the user chose; without a choice it stays with its owner, or with none.
func (p *plan) assignBarcodes(index catalog, choices []schema.ImportBarcodeOwner) {
	chosenRows := map[string]int{}
	for _, choice := range choices {
		if choice.Row != nil {
			chosenRows[product.NormalizeBarcode(choice.Barcode)] = *choice.Row
		}
	}
	for _, current := range p.listClaims(index) {
		if len(current.claimants) == 1 {
			current.transferTo(current.claimants[0])
			continue
		}
		chosenRow := chosenRows[product.NormalizeBarcode(current.barcode)]
		for _, claimant := range current.claimants {
			if claimant.row != nil && claimant.row.number == chosenRow {
				current.transferTo(claimant)
			}
		}
		p.conflicts = append(p.conflicts, current.toConflict())
	}
}

// listClaims returns the barcodes of the rows in order. It adds a change for each owner that no row names.
func (p *plan) listClaims(index catalog) (claims []*claim) {
	changesByProduct := map[*product.Product]*change{}
	for _, current := range p.changes {
		changesByProduct[current.before] = current
	}
	claimsByBarcode := map[string]*claim{}
	for _, current := range slices.Clone(p.changes) {
		for _, barcode := range current.row.barcodes {
			normalized := product.NormalizeBarcode(barcode)
			barcodeClaim := claimsByBarcode[normalized]
			if barcodeClaim == nil {
				barcodeClaim = &claim{barcode: barcode}
				if owner := index.byBarcode[normalized]; owner != nil {
					if changesByProduct[owner] == nil {
						changesByProduct[owner] = &change{before: owner, after: *owner}
						p.changes = append(p.changes, changesByProduct[owner])
					}
					barcodeClaim.owner = changesByProduct[owner]
					barcodeClaim.claimants = []*change{barcodeClaim.owner}
				}
				claimsByBarcode[normalized], claims = barcodeClaim, append(claims, barcodeClaim)
			}
			if current != barcodeClaim.owner {
				barcodeClaim.claimants = append(barcodeClaim.claimants, current)
			}
		}
	}
	return claims
}

// transferTo copies the barcode slices, which a change's before and after share.
func (c *claim) transferTo(newOwner *change) {
	if newOwner == c.owner {
		return
	}
	if c.owner != nil {
		c.owner.after.Barcodes = slices.DeleteFunc(slices.Clone(c.owner.after.Barcodes), func(barcode string) bool {
			return product.NormalizeBarcode(barcode) == product.NormalizeBarcode(c.barcode)
		})
	}
	newOwner.after.Barcodes = append(slices.Clone(newOwner.after.Barcodes), c.barcode)
	c.owner = newOwner
}

func (c *claim) toConflict() schema.ImportBarcodeConflict {
	conflict := schema.ImportBarcodeConflict{Barcode: c.barcode}
	for _, claimant := range c.claimants {
		candidate := schema.ImportBarcodeCandidate{Name: claimant.after.Name, SalePrice: claimant.after.SalePrice, IsOwner: claimant == c.owner}
		if claimant.row != nil {
			candidate.Row = &claimant.row.number
		}
		conflict.Candidates = append(conflict.Candidates, candidate)
	}
	return conflict
}
