package order

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

type rescaledLine struct {
	OrderID     uuid.UUID     `json:"order_id"`
	LineNumber  int           `json:"line_number"`
	Price       int64         `json:"price"`
	Total       int64         `json:"total"`
	Qty         money.Decimal `json:"-"`
	TaxRate     money.Decimal `json:"-"`
	TaxIncluded bool          `json:"-"`
}

// RescaleAmounts converts the prices of every order inside tx. Totals are computed again from
// the rounded prices, so that the sale at hand-over matches them. Error code: amount_too_large.
func RescaleAmounts(tx *gorm.DB, rescaling store.Rescaling) error {
	err := tx.Exec("SELECT FROM orders WHERE organization_id = ? FOR NO KEY UPDATE", rescaling.OrganizationID).Error
	if err != nil {
		return err
	}
	lines := []rescaledLine{}
	err = tx.Raw(`
		SELECT order_lines.*, orders.tax_included FROM order_lines
		JOIN orders ON orders.organization_id = order_lines.organization_id AND orders.id = order_lines.order_id
		WHERE order_lines.organization_id = ?`, rescaling.OrganizationID).Scan(&lines).Error
	if err != nil {
		return err
	}
	for index, line := range lines {
		price := rescaling.ConvertAmount(line.Price)
		if err := money.CheckAmount(price); err != nil {
			return err
		}
		priced, err := money.PriceLine(money.Line{Qty: line.Qty, Price: price, TaxRate: line.TaxRate}, line.TaxIncluded)
		if err != nil {
			return err
		}
		lines[index].Price, lines[index].Total = price, priced.Total
	}

	err = tx.Exec(`
		UPDATE order_lines SET price = rescaled.price, total = rescaled.total
		FROM jsonb_populate_recordset(NULL::order_lines, ?) AS rescaled
		WHERE order_lines.organization_id = ? AND order_lines.order_id = rescaled.order_id AND order_lines.line_number = rescaled.line_number`,
		database.JSON(lines), rescaling.OrganizationID).Error
	if err != nil {
		return err
	}
	return rescaling.RunUpdate(tx, `
		UPDATE orders SET total = (SELECT sum(total) FROM order_lines WHERE organization_id = orders.organization_id AND order_id = orders.id)
		WHERE organization_id = @organizationID RETURNING total AS amount`)
}

// convertLines returns lines with their prices converted from sentExponent to the organization's currency.
// It must take tx's first lock. Error code: amount_too_large.
func convertLines(tx *gorm.DB, organizationID uuid.UUID, lines []schema.OrderLineInput, sentExponent *int) ([]schema.OrderLineInput, error) {
	rescaling, err := store.LockRescaling(tx, organizationID, sentExponent)
	if err != nil {
		return nil, err
	}
	converted := make([]schema.OrderLineInput, len(lines))
	for index, line := range lines {
		line.Price = rescaling.ConvertAmount(line.Price)
		if err := money.CheckAmount(line.Price); err != nil {
			return nil, err
		}
		converted[index] = line
	}
	return converted, nil
}
