package product

import (
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
)

var upcAPattern = regexp.MustCompile(`^[0-9]{12}$`)

// NormalizeBarcode returns the form in which barcodes are compared:
// a UPC-A is the EAN-13 with the same digits after a 0.
func NormalizeBarcode(barcode string) string {
	if upcAPattern.MatchString(barcode) {
		return "0" + barcode
	}
	return barcode
}

// DeduplicateBarcodes keeps the first of the barcodes that have the same normalized form.
func DeduplicateBarcodes(barcodes []string) []string {
	unique := []string{}
	isSeen := map[string]bool{}
	for _, barcode := range barcodes {
		if normalized := NormalizeBarcode(barcode); !isSeen[normalized] {
			isSeen[normalized] = true
			unique = append(unique, barcode)
		}
	}
	return unique
}

// barcodeOwner is a normalized barcode with the name of the product that has it.
type barcodeOwner struct{ NormalizedBarcode, Name string }

// findBarcodeOwner returns the owner of one of normalizedBarcodes, or nil when all are unused.
func findBarcodeOwner(tx *gorm.DB, organizationID uuid.UUID, normalizedBarcodes []string) (*barcodeOwner, error) {
	var owners []barcodeOwner
	err := tx.Raw(`
		SELECT normalized_barcode,
			(SELECT name FROM products WHERE organization_id = product_barcodes.organization_id AND id = product_id)
		FROM product_barcodes WHERE organization_id = ? AND normalized_barcode = ANY (?) LIMIT 1`,
		organizationID, database.Array(normalizedBarcodes)).Scan(&owners).Error
	if err != nil || len(owners) == 0 {
		return nil, err
	}
	return &owners[0], nil
}

// replaceBarcodes makes product_barcodes match the Barcodes of products, or returns duplicate_barcode.
// It deletes before it inserts, so a barcode can move between two of the products.
func replaceBarcodes(tx *gorm.DB, organizationID uuid.UUID, products []*Product) error {
	var productIDs, ownerIDs []uuid.UUID
	var barcodes []string
	for _, product := range products {
		productIDs = append(productIDs, product.ID)
		for _, barcode := range product.Barcodes {
			ownerIDs, barcodes = append(ownerIDs, product.ID), append(barcodes, NormalizeBarcode(barcode))
		}
	}

	err := tx.Exec("DELETE FROM product_barcodes WHERE organization_id = ? AND product_id = ANY (?::uuid[])",
		organizationID, database.Array(productIDs)).Error
	if err != nil {
		return err
	}
	owner, err := findBarcodeOwner(tx, organizationID, barcodes)
	if err != nil {
		return err
	}
	if owner != nil {
		return apperror.Conflict("duplicate_barcode", "barcode %q belongs to another product", owner.NormalizedBarcode).
			WithDetail("productName", owner.Name)
	}
	return tx.Exec(`
		INSERT INTO product_barcodes (organization_id, product_id, normalized_barcode)
		SELECT ?, * FROM unnest(?::uuid[], ?::text[])`,
		organizationID, database.Array(ownerIDs), database.Array(barcodes)).Error
}
