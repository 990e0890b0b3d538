package productimport

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
)

// hasStock reports whether the change can give an opening movement.
func (c *change) hasStock() bool {
	return c.row != nil && c.row.stock != nil && *c.row.stock != 0 && c.after.TracksStock
}

func (p *plan) hasStock() bool {
	return slices.ContainsFunc(p.changes, (*change).hasStock)
}

// listOpeningMovements returns the stock of the products that have no history in the document's store.
// A stock level exists from a product's first movement or count, so the levels tell which have one.
func (p *plan) listOpeningMovements(db *gorm.DB, document stock.Document, now time.Time) ([]stock.Movement, error) {
	var productIDs []uuid.UUID
	err := db.Table("stock_levels").Where("organization_id = ? AND store_id = ?", document.OrganizationID, document.StoreID).
		Pluck("product_id", &productIDs).Error
	if err != nil {
		return nil, err
	}
	hasHistory := make(map[uuid.UUID]bool, len(productIDs))
	for _, id := range productIDs {
		hasHistory[id] = true
	}

	var movements []stock.Movement
	for _, current := range p.changes {
		switch {
		case !current.hasStock() || hasHistory[current.after.ID]:
		case current.after.Unit == schema.UnitPcs && !current.row.stock.IsWhole():
			current.row.warn("fractional_stock", "", current.row.stock.String())
		default:
			movements = append(movements, stock.Movement{ProductID: current.after.ID, QuantityDelta: *current.row.stock, OccurredAt: now})
		}
	}
	return movements, nil
}
