package product

import (
	"context"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/schema"
)

const (
	// GS1 reserves 04 and 20–29 for use within a company, and scale labels take 20–29.
	internalBarcodePrefix = "04"
	internalSerialCount   = 10_000_000_000
)

// AssignInternalBarcodes gives an EAN-13 to each selected product without a barcode, and returns
// all selected products. It needs manageProducts.
// Error code: unknown_product.
func (s *Service) AssignInternalBarcodes(ctx context.Context, principal access.Principal, selection schema.ProductSelection) (schema.ProductList, error) {
	return s.writeSelection(ctx, principal, selection.ProductIDs, func(tx *gorm.DB, revision Revision, products []*Product) error {
		unlabeled := slices.DeleteFunc(slices.Clone(products), func(product *Product) bool { return len(product.Barcodes) > 0 })
		barcodes, err := generateUnusedBarcodes(tx, principal.OrganizationID, len(unlabeled))
		if err != nil {
			return err
		}
		for index, product := range unlabeled {
			product.Barcodes = []string{barcodes[index]}
		}
		return WriteProducts(tx, revision, unlabeled)
	})
}

// generateUnusedBarcodes draws random serials. The next free serial would be the one
// on the printed labels of the product that was deleted last.
func generateUnusedBarcodes(tx *gorm.DB, organizationID uuid.UUID, barcodeCount int) ([]string, error) {
	candidates := map[string]bool{}
	for {
		for len(candidates) < barcodeCount {
			candidates[AppendCheckDigit(fmt.Sprintf("%s%010d", internalBarcodePrefix, rand.Int64N(internalSerialCount)))] = true
		}
		barcodes := slices.Collect(maps.Keys(candidates))
		owner, err := findBarcodeOwner(tx, organizationID, barcodes)
		if err != nil || owner == nil {
			return barcodes, err
		}
		delete(candidates, owner.NormalizedBarcode)
	}
}

// AppendCheckDigit completes the first 12 digits of an EAN-13.
func AppendCheckDigit(digits string) string {
	weights := [2]int{1, 3}
	sum := 0
	for index, digit := range digits {
		sum += weights[index%2] * int(digit-'0')
	}
	return digits + strconv.Itoa((10-sum%10)%10)
}
