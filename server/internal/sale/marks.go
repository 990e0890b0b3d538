package sale

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
)

// listMarks returns the ways in which the sale differs from the current catalog and policy.
func listMarks(db *gorm.DB, principal access.Principal, sold sale, productsByID map[uuid.UUID]product.Product) ([]schema.SaleMark, error) {
	marks := []schema.SaleMark{}
	for _, line := range sold.Lines {
		if line.ProductID == nil {
			marks = append(marks, schema.SaleMarkUnknownProduct)
			continue
		}
		current := productsByID[*line.ProductID]
		if !current.AsksPrice && line.Price != current.SalePrice {
			marks = append(marks, schema.SaleMarkPriceDiffers)
		}
		if line.TaxRate != current.GetTaxRate(principal.Policy) || (line.TaxRate > 0 && sold.TaxIncluded != principal.Policy.TaxIncluded) {
			marks = append(marks, schema.SaleMarkTaxDiffers)
		}
	}

	if sold.Discount > 0 {
		var sellerRole schema.Role
		err := db.Raw("SELECT role FROM memberships WHERE organization_id = ? AND id = ?",
			sold.OrganizationID, sold.CashierMembershipID).Scan(&sellerRole).Error
		if err != nil {
			return nil, err
		}
		if !slices.Contains(access.ListPermissions(sellerRole, principal.Policy), schema.PermissionDiscount) {
			marks = append(marks, schema.SaleMarkDiscountNotAllowed)
		}
	}
	slices.Sort(marks)
	return slices.Compact(marks), nil
}
