package product

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/event"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

// Product is a row of the catalog. Other packages read it; only this one writes it.
type Product struct {
	OrganizationID uuid.UUID `gorm:"primaryKey"`
	ID             uuid.UUID `gorm:"primaryKey"`
	Name           string
	SKU            string
	Barcodes       []string `gorm:"serializer:json"`
	SalePrice      int64
	PurchasePrice  int64
	Unit           schema.Unit
	MinStock       schema.Quantity
	Active         bool
	Category       string
	TaxRate        *schema.TaxRate
	TracksStock    bool
	AsksPrice      bool
	PhotoID        *uuid.UUID `gorm:"->"`
	Deleted        bool
	Version        int64
	UpdatedAt      time.Time `gorm:"autoUpdateTime:false"`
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
	var rows []Product
	err := db.Raw("SELECT * FROM products WHERE organization_id = ? AND id = ANY (?::uuid[])",
		organizationID, database.Array(ids)).Scan(&rows).Error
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

// SaveProduct creates or replaces the product with id. It needs manageProducts.
// Error codes: duplicate_barcode, duplicate_sku.
func (s *Service) SaveProduct(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.ProductInput) (schema.Product, error) {
	product := Product{
		OrganizationID: principal.OrganizationID,
		ID:             id,
		Name:           strings.TrimSpace(input.Name),
		SKU:            strings.TrimSpace(input.SKU),
		Barcodes:       deduplicateBarcodes(input.Barcodes),
		SalePrice:      input.SalePrice,
		PurchasePrice:  input.PurchasePrice,
		Unit:           input.Unit,
		MinStock:       input.MinStock,
		Active:         input.Active,
		Category:       strings.TrimSpace(input.Category),
		TaxRate:        input.TaxRate,
		TracksStock:    input.TracksStock == nil || *input.TracksStock,
		AsksPrice:      input.AsksPrice,
		UpdatedAt:      s.now(),
	}
	err := s.writeCatalog(ctx, principal.OrganizationID, func(tx *gorm.DB, version int64) error {
		product.Version = version
		if err := checkSKUUnused(tx, product); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}, clause.Returning{}).Create(&product).Error; err != nil {
			return err
		}
		return replaceBarcodes(tx, product)
	})
	return product.toSchema(principal.HasPermission(schema.PermissionViewCosts)), err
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

// DeleteProduct hides the product and frees its SKU and barcodes. It needs manageProducts.
// Error codes: not_found, product_has_sales.
func (s *Service) DeleteProduct(ctx context.Context, principal access.Principal, id uuid.UUID) error {
	return s.writeCatalog(ctx, principal.OrganizationID, func(tx *gorm.DB, version int64) error {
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

		product.Deleted, product.Barcodes = true, []string{}
		product.Version, product.UpdatedAt = version, s.now()
		if err := tx.Save(&product).Error; err != nil {
			return err
		}
		return replaceBarcodes(tx, product)
	})
}

// writeCatalog runs write in a transaction that holds the organization's catalog version.
// That lock serializes catalog writes, so a uniqueness check inside write cannot race.
func (s *Service) writeCatalog(ctx context.Context, organizationID uuid.UUID, write func(tx *gorm.DB, version int64) error) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		version, err := store.IncrementCounter(tx, organizationID, store.CounterCatalogVersion)
		if err != nil {
			return err
		}
		return write(tx, version)
	})
	if err == nil {
		s.events.Publish(event.Event{Topic: event.TopicCatalog, OrganizationID: organizationID})
	}
	return err
}
