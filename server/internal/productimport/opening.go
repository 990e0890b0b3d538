package productimport

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
)

// openingStock holds the movements of the products that have no history in a store.
type openingStock struct {
	ofNewProducts      []stock.Movement
	ofExistingProducts []stock.Movement
}

func (o *openingStock) countMovements() int {
	return len(o.ofNewProducts) + len(o.ofExistingProducts)
}

// hasStock reports whether the change can give an opening movement.
func (c *change) hasStock() bool {
	return c.row != nil && c.row.stock != nil && *c.row.stock != 0 && c.after.TracksStock
}

func (p *plan) loadOpeningStock(db *gorm.DB, document stock.Document, now time.Time) (*openingStock, error) {
	var existingIDs []uuid.UUID
	for _, current := range p.changes {
		if current.hasStock() && current.before != nil {
			existingIDs = append(existingIDs, current.after.ID)
		}
	}
	hasHistory, err := findHistories(db, document, existingIDs)
	if err != nil {
		return nil, err
	}

	opening := &openingStock{}
	for _, current := range p.changes {
		if !current.hasStock() || hasHistory[current.after.ID] {
			continue
		}
		movement := stock.Movement{ProductID: current.after.ID, QuantityDelta: *current.row.stock, OccurredAt: now}
		switch {
		case current.after.Unit == schema.UnitPcs && !movement.QuantityDelta.IsWhole():
			current.row.warn("fractional_stock", "", movement.QuantityDelta.String())
		case current.before == nil:
			opening.ofNewProducts = append(opening.ofNewProducts, movement)
		default:
			opening.ofExistingProducts = append(opening.ofExistingProducts, movement)
		}
	}
	return opening, nil
}

// findHistories returns the set of productIDs that have a history in the document's store.
// A stock level exists from a product's first movement or count, so the levels tell which have one.
func findHistories(db *gorm.DB, document stock.Document, productIDs []uuid.UUID) (map[uuid.UUID]bool, error) {
	var foundIDs []uuid.UUID
	err := db.Raw(`
		SELECT product_id FROM stock_levels
		WHERE organization_id = ? AND store_id = ? AND product_id IN (SELECT unnest(CAST(? AS uuid[])))`,
		document.OrganizationID, document.StoreID, database.Array(productIDs)).Scan(&foundIDs).Error
	hasHistory := make(map[uuid.UUID]bool, len(foundIDs))
	for _, id := range foundIDs {
		hasHistory[id] = true
	}
	return hasHistory, err
}

// applyMovements writes the opening stock, and drops the movement of a product that was sold since loadOpeningStock.
func (o *openingStock) applyMovements(tx *gorm.DB, document stock.Document) error {
	if err := stock.ApplyMovementsOfNewProducts(tx, document, o.ofNewProducts); err != nil || len(o.ofExistingProducts) == 0 {
		return err
	}

	if _, err := stock.LockStore(tx, document.OrganizationID, document.StoreID); err != nil {
		return err
	}
	productIDs := make([]uuid.UUID, len(o.ofExistingProducts))
	for index, movement := range o.ofExistingProducts {
		productIDs[index] = movement.ProductID
	}
	hasHistory, err := findHistories(tx, document, productIDs)
	if err != nil {
		return err
	}
	o.ofExistingProducts = slices.DeleteFunc(o.ofExistingProducts, func(movement stock.Movement) bool { return hasHistory[movement.ProductID] })
	return stock.ApplyMovements(tx, document, o.ofExistingProducts)
}
