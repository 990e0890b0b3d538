package stock

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/apperror"
	"tillory/server/internal/money"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
)

// CheckUnit refuses a fractional qty of a product that is counted in pieces. Error code: fractional_quantity.
func CheckUnit(productName string, unit schema.Unit, qty money.Decimal) error {
	if unit == schema.UnitPcs && !qty.IsWhole() {
		return apperror.Invalid("fractional_quantity", "quantity %s is not whole, but the unit is pcs", qty).
			WithDetail("productName", productName)
	}
	return nil
}

// checkLines validates quantities that a member moves by hand.
// Error codes: unknown_product, stock_not_tracked, invalid_quantity, fractional_quantity.
func checkLines(db *gorm.DB, organizationID uuid.UUID, lines []schema.QuantityLine) error {
	productIDs := make([]uuid.UUID, len(lines))
	for index, line := range lines {
		productIDs[index] = line.ProductID
	}
	productsByID, err := product.LoadProducts(db, organizationID, productIDs)
	if err != nil {
		return err
	}
	for _, line := range lines {
		moved := productsByID[line.ProductID]
		if !moved.TracksStock {
			return apperror.Invalid("stock_not_tracked", "product %s does not track stock", moved.ID).WithDetail("productName", moved.Name)
		}
		if line.Qty == 0 {
			return apperror.Invalid("invalid_quantity", "the quantity of product %s is 0", moved.ID)
		}
		if err := CheckUnit(moved.Name, moved.Unit, line.Qty); err != nil {
			return err
		}
	}
	return nil
}
