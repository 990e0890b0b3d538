package product

import (
	"regexp"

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

func deduplicateBarcodes(barcodes []string) []string {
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

// replaceBarcodes makes product_barcodes match product.Barcodes, or returns duplicate_barcode.
func replaceBarcodes(tx *gorm.DB, product Product) error {
	normalized := make([]string, len(product.Barcodes))
	for index, barcode := range product.Barcodes {
		normalized[index] = NormalizeBarcode(barcode)
	}
	args := database.Args{"organizationID": product.OrganizationID, "productID": product.ID, "barcodes": database.Array(normalized)}

	err := tx.Exec("DELETE FROM product_barcodes WHERE organization_id = @organizationID AND product_id = @productID", args).Error
	if err != nil {
		return err
	}
	var owners []struct{ NormalizedBarcode, Name string }
	err = tx.Raw(`
		SELECT normalized_barcode, name FROM product_barcodes
		JOIN products ON products.organization_id = product_barcodes.organization_id AND products.id = product_id
		WHERE product_barcodes.organization_id = @organizationID AND normalized_barcode = ANY (@barcodes)`,
		args).Scan(&owners).Error
	if err != nil {
		return err
	}
	if len(owners) > 0 {
		return apperror.Conflict("duplicate_barcode", "barcode %q belongs to another product", owners[0].NormalizedBarcode).
			WithDetail("productName", owners[0].Name)
	}
	return tx.Exec(`
		INSERT INTO product_barcodes (organization_id, product_id, normalized_barcode)
		SELECT @organizationID, @productID, unnest(CAST(@barcodes AS text[]))`, args).Error
}
