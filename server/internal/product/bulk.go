package product

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

const hundredPercent = int64(100 * money.One)

// UpdateProducts applies update to all of its products or to none. It needs manageProducts.
// Error codes: amount_too_large, conflicting_changes, unknown_product.
func (s *Service) UpdateProducts(ctx context.Context, principal access.Principal, update schema.ProductBulkUpdate) (schema.ProductList, error) {
	if update.SalePrice != nil && update.SalePriceChange != nil {
		return schema.ProductList{}, apperror.Invalid("conflicting_changes", "salePrice and salePriceChange exclude each other")
	}
	if update.TaxRate != nil && update.UsesDefaultTaxRate {
		return schema.ProductList{}, apperror.Invalid("conflicting_changes", "taxRate and usesDefaultTaxRate exclude each other")
	}
	return s.writeSelection(ctx, principal, update.ProductIDs, func(tx *gorm.DB, revision Revision, products []*Product) error {
		if update.SalePrice != nil {
			if err := convertPrices(tx, revision, update.CurrencyExponent, update.SalePrice); err != nil {
				return err
			}
		}
		for _, product := range products {
			if err := product.applyUpdate(update); err != nil {
				return err
			}
		}
		return WriteProducts(tx, revision, products)
	})
}

func (p *Product) applyUpdate(update schema.ProductBulkUpdate) error {
	if update.SalePrice != nil {
		p.SalePrice = *update.SalePrice
	}
	if update.SalePriceChange != nil {
		p.SalePrice = money.Prorate(p.SalePrice, hundredPercent+int64(*update.SalePriceChange), hundredPercent)
	}
	if update.Category != nil {
		p.Category = strings.TrimSpace(*update.Category)
	}
	if update.TaxRate != nil || update.UsesDefaultTaxRate {
		p.TaxRate = update.TaxRate
	}
	if update.Active != nil {
		p.Active = *update.Active
	}
	return money.CheckAmount(p.SalePrice)
}

// writeSelection passes the products with ids to write, each once, and returns them as write left them.
// It omits deleted products, which a phone with an outdated catalog can still select.
func (s *Service) writeSelection(
	ctx context.Context, principal access.Principal, ids []uuid.UUID,
	write func(tx *gorm.DB, revision Revision, products []*Product) error,
) (schema.ProductList, error) {
	var products []*Product
	err := s.writeCatalog(ctx, principal.OrganizationID, func(tx *gorm.DB, revision Revision) error {
		productsByID, err := LoadProducts(tx, principal.OrganizationID, ids)
		if err != nil {
			return err
		}
		for _, id := range ids {
			if product, isPending := productsByID[id]; isPending && !product.Deleted {
				products = append(products, &product)
			}
			delete(productsByID, id)
		}
		return write(tx, revision, products)
	})

	list := schema.ProductList{Items: make([]schema.Product, len(products))}
	includesCost := principal.HasPermission(schema.PermissionViewCosts)
	for index, product := range products {
		list.Items[index] = product.toSchema(includesCost)
	}
	return list, err
}
