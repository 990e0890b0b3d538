package stock

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

// Document is the cause of a set of movements in one store.
type Document struct {
	OrganizationID uuid.UUID
	StoreID        uuid.UUID
	Kind           schema.MovementKind
	ID             uuid.UUID
	MembershipID   uuid.UUID
}

// Movement is a signed change of one product's quantity. For offline work, OccurredAt precedes its arrival.
type Movement struct {
	ProductID     uuid.UUID            `json:"product_id"`
	QuantityDelta schema.QuantityDelta `json:"quantity_delta"`
	OccurredAt    time.Time            `json:"occurred_at"`
}

// Levels are summed by product, because an upsert fails when it names a row twice.
const applyMovementsStatement = `
	WITH movements AS (
		SELECT * FROM jsonb_to_recordset(@movements) AS movement (product_id uuid, quantity_delta numeric, occurred_at timestamptz)
		WHERE (SELECT tracks_stock FROM products WHERE organization_id = @organizationID AND id = movement.product_id)
	), levels AS (
		INSERT INTO stock_levels (organization_id, store_id, product_id, quantity, version)
		SELECT @organizationID, @storeID, product_id, sum(quantity_delta), @version FROM movements GROUP BY product_id
		ON CONFLICT (organization_id, store_id, product_id) DO UPDATE
			SET quantity = stock_levels.quantity + excluded.quantity, version = excluded.version
	)
	INSERT INTO stock_movements (organization_id, store_id, product_id, quantity_delta, kind, document_id, membership_id, occurred_at)
	SELECT @organizationID, @storeID, product_id, quantity_delta, @kind, @documentID, @membershipID, occurred_at FROM movements`

// ApplyMovements appends movements to the ledger and updates the levels, inside tx. It is the only
// writer of both, and it skips products that do not track stock. It locks the store's counter until
// tx ends and every sale of that store waits for it, so call it as late as possible.
func ApplyMovements(tx *gorm.DB, document Document, movements []Movement) error {
	if len(movements) == 0 {
		return nil
	}
	version, err := LockStore(tx, document.OrganizationID, document.StoreID)
	if err != nil {
		return err
	}
	return tx.Exec(applyMovementsStatement, database.Args{
		"organizationID": document.OrganizationID,
		"storeID":        document.StoreID,
		"kind":           document.Kind,
		"documentID":     document.ID,
		"membershipID":   document.MembershipID,
		"version":        version,
		"movements":      database.JSON(movements),
	}).Error
}

// LockStore increments and returns the store's stock version, which serializes its stock writes
// until tx ends. Call it before reading anything that decides a movement. The lock order is
// the document's row, then the catalog version, then stores by ascending id.
func LockStore(tx *gorm.DB, organizationID, storeID uuid.UUID) (int64, error) {
	var version int64
	err := tx.Raw(`
		INSERT INTO store_counters (organization_id, store_id, stock_version) VALUES (?, ?, 1)
		ON CONFLICT (organization_id, store_id) DO UPDATE SET stock_version = store_counters.stock_version + 1
		RETURNING stock_version`, organizationID, storeID).Scan(&version).Error
	return version, err
}
