package product

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

// Product is a row of the catalog. Other packages read it; only this one writes it.
// The JSON names are the column names, for WriteProducts.
type Product struct {
	OrganizationID uuid.UUID       `gorm:"primaryKey" json:"-"`
	ID             uuid.UUID       `gorm:"primaryKey" json:"id"`
	Name           string          `json:"name"`
	SKU            string          `json:"sku"`
	Barcodes       []string        `gorm:"serializer:json" json:"barcodes"`
	SalePrice      int64           `json:"sale_price"`
	PurchasePrice  int64           `json:"purchase_price"`
	Unit           schema.Unit     `json:"unit"`
	MinStock       schema.Quantity `json:"min_stock"`
	Active         bool            `json:"active"`
	Category       string          `json:"category"`
	TaxRate        *schema.TaxRate `json:"tax_rate"`
	TracksStock    bool            `json:"tracks_stock"`
	AsksPrice      bool            `json:"asks_price"`
	PhotoID        *uuid.UUID      `json:"photo_id"`
	Deleted        bool            `json:"deleted"`
	Version        int64           `json:"-"`
	UpdatedAt      time.Time       `gorm:"autoUpdateTime:false" json:"-"`
}

// GetTaxRate returns the product's own rate, or else the organization's default.
func (p Product) GetTaxRate(policy access.Policy) schema.TaxRate {
	if p.TaxRate != nil {
		return *p.TaxRate
	}
	return policy.DefaultTaxRate
}

func (p Product) toSchema(includesCost bool) schema.Product {
	result := schema.Product{
		ID:          p.ID,
		Name:        p.Name,
		SKU:         p.SKU,
		Barcodes:    p.Barcodes,
		SalePrice:   p.SalePrice,
		Unit:        p.Unit,
		MinStock:    p.MinStock,
		Active:      p.Active,
		Category:    p.Category,
		TaxRate:     p.TaxRate,
		TracksStock: p.TracksStock,
		AsksPrice:   p.AsksPrice,
		PhotoID:     p.PhotoID,
		UpdatedAt:   p.UpdatedAt,
	}
	if includesCost {
		result.PurchasePrice = &p.PurchasePrice
	}
	return result
}

// LoadProducts returns the organization's products with the given ids, deleted ones included.
// Error code: unknown_product.
func LoadProducts(db *gorm.DB, organizationID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]Product, error) {
	// The subquery hides the array's length, for which PostgreSQL would otherwise plan each call anew.
	rows, err := queryProducts(db, "WHERE organization_id = ? AND id = ANY ((SELECT ?::uuid[])::uuid[])", organizationID, database.Array(ids))
	if err != nil {
		return nil, err
	}
	productsByID := make(map[uuid.UUID]Product, len(rows))
	for _, row := range rows {
		productsByID[row.ID] = row
	}
	for _, id := range ids {
		if _, isFound := productsByID[id]; !isFound {
			return nil, apperror.Invalid("unknown_product", "product %s does not exist", id)
		}
	}
	return productsByID, nil
}

// SaveProduct creates or replaces the product with id, and keeps its photo. It needs manageProducts.
// Error codes: amount_too_large, duplicate_barcode, duplicate_sku.
func (s *Service) SaveProduct(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.ProductInput) (schema.Product, error) {
	product := Product{
		OrganizationID: principal.OrganizationID,
		ID:             id,
		Name:           strings.TrimSpace(input.Name),
		SKU:            strings.TrimSpace(input.SKU),
		Barcodes:       DeduplicateBarcodes(input.Barcodes),
		SalePrice:      input.SalePrice,
		PurchasePrice:  input.PurchasePrice,
		Unit:           input.Unit,
		MinStock:       input.MinStock,
		Active:         input.Active,
		Category:       strings.TrimSpace(input.Category),
		TaxRate:        input.TaxRate,
		TracksStock:    input.TracksStock == nil || *input.TracksStock,
		AsksPrice:      input.AsksPrice,
	}
	err := s.writeCatalog(ctx, principal.OrganizationID, func(tx *gorm.DB, revision Revision) error {
		if err := convertPrices(tx, revision, input.CurrencyExponent, &product.SalePrice, &product.PurchasePrice); err != nil {
			return err
		}
		if err := checkSKUUnused(tx, product); err != nil {
			return err
		}
		var stored Product
		if err := tx.Find(&stored, "organization_id = ? AND id = ?", principal.OrganizationID, id).Error; err != nil {
			return err
		}
		product.PhotoID = stored.PhotoID
		return WriteProducts(tx, revision, []*Product{&product})
	})
	return product.toSchema(principal.HasPermission(schema.PermissionViewCosts)), err
}

// convertPrices converts prices, in place, from sentExponent to the organization's currency. A change of
// exponent needs the catalog lock that revision holds, so store.LockRescaling is unnecessary, and would deadlock with it.
// Error code: amount_too_large.
func convertPrices(tx *gorm.DB, revision Revision, sentExponent *int, prices ...*int64) error {
	if sentExponent == nil {
		return nil
	}
	organization, err := store.GetOrganization(tx, revision.OrganizationID)
	if err != nil {
		return err
	}
	rescaling := store.Rescaling{ExponentDelta: organization.CurrencyExponent - *sentExponent}
	for _, price := range prices {
		*price = rescaling.ConvertAmount(*price)
		if err := money.CheckAmount(*price); err != nil {
			return err
		}
	}
	return nil
}

func checkSKUUnused(tx *gorm.DB, product Product) error {
	var ownerNames []string
	err := tx.Model(&Product{}).
		Where("organization_id = ? AND sku = ? AND sku <> '' AND NOT deleted AND id <> ?", product.OrganizationID, product.SKU, product.ID).
		Pluck("name", &ownerNames).Error
	if err != nil || len(ownerNames) == 0 {
		return err
	}
	return apperror.Conflict("duplicate_sku", "sku %q belongs to another product", product.SKU).
		WithDetail("productName", ownerNames[0])
}

// DeleteProduct hides the product, frees its SKU and barcodes, and removes its photo. It needs manageProducts.
// Error codes: not_found, product_has_sales.
func (s *Service) DeleteProduct(ctx context.Context, principal access.Principal, id uuid.UUID) error {
	var photoID *uuid.UUID
	err := s.writeCatalog(ctx, principal.OrganizationID, func(tx *gorm.DB, revision Revision) error {
		var product Product
		if err := tx.Take(&product, "organization_id = ? AND id = ?", principal.OrganizationID, id).Error; err != nil {
			return database.TranslateNotFound(err, "product", id)
		}
		var hasSales bool
		err := tx.Raw("SELECT EXISTS (SELECT FROM sale_lines WHERE organization_id = ? AND product_id = ?)",
			principal.OrganizationID, id).Scan(&hasSales).Error
		if err != nil {
			return err
		}
		if hasSales {
			return apperror.Conflict("product_has_sales", "product %s has sales and can only be deactivated", id)
		}

		photoID = product.PhotoID
		product.Deleted, product.Barcodes, product.PhotoID = true, []string{}, nil
		return WriteProducts(tx, revision, []*Product{&product})
	})
	if err == nil {
		s.removePhotoFile(ctx, principal.OrganizationID, photoID)
	}
	return err
}
