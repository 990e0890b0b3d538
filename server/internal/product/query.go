package product

import (
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
)

const selectProducts = `
	SELECT organization_id, id, name, sku, barcodes, sale_price, purchase_price, unit, min_stock, active,
		category, tax_rate, tracks_stock, asks_price, photo_id, deleted, version, updated_at
	FROM products `

// LoadCatalog returns the organization's products that are not deleted, by ascending id.
func LoadCatalog(db *gorm.DB, organizationID uuid.UUID) ([]Product, error) {
	return queryProducts(db, "WHERE organization_id = ? AND NOT deleted ORDER BY id", organizationID)
}

// LoadProductsByCode returns those of LoadCatalog that have one of skus or normalizedBarcodes.
func LoadProductsByCode(db *gorm.DB, organizationID uuid.UUID, skus, normalizedBarcodes []string) ([]Product, error) {
	return queryProducts(db, `
		WHERE organization_id = @organizationID AND id IN (
			SELECT id FROM products
			WHERE organization_id = @organizationID AND sku = ANY (@skus) AND sku <> '' AND NOT deleted
			UNION
			SELECT product_id FROM product_barcodes
			WHERE organization_id = @organizationID AND normalized_barcode = ANY (@barcodes)
		) ORDER BY id`,
		database.Args{"organizationID": organizationID, "skus": database.Array(skus), "barcodes": database.Array(normalizedBarcodes)})
}

// queryProducts returns the rows that clauses select. It serves every sale and the catalog
// download, where GORM's reflection would take a large share of the time.
func queryProducts(db *gorm.DB, clauses string, args ...any) (products []Product, err error) {
	rows, err := db.Raw(selectProducts+clauses, args...).Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	var row Product
	var barcodes []byte
	destinations := []any{
		&row.OrganizationID, &row.ID, &row.Name, &row.SKU, &barcodes, &row.SalePrice, &row.PurchasePrice, &row.Unit, &row.MinStock, &row.Active,
		&row.Category, &row.TaxRate, &row.TracksStock, &row.AsksPrice, &row.PhotoID, &row.Deleted, &row.Version, &row.UpdatedAt,
	}
	for rows.Next() {
		row = Product{}
		if err := rows.Scan(destinations...); err != nil {
			return nil, err
		}
		if err := json.Unmarshal(barcodes, &row.Barcodes); err != nil {
			return nil, err
		}
		products = append(products, row)
	}
	return products, rows.Err()
}
