package stock

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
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

// NewDocument returns the Document for movements that principal causes.
func NewDocument(principal access.Principal, storeID uuid.UUID, kind schema.MovementKind, id uuid.UUID) Document {
	return Document{OrganizationID: principal.OrganizationID, StoreID: storeID, Kind: kind, ID: id, MembershipID: principal.MembershipID}
}

// Movement is a signed change of one product's quantity. For offline work, OccurredAt precedes its arrival.
type Movement struct {
	ProductID     uuid.UUID            `json:"product_id"`
	QuantityDelta schema.QuantityDelta `json:"quantity_delta"`
	OccurredAt    time.Time            `json:"occurred_at"`
}

// Levels are summed by product, because an upsert fails when it names a row twice. A level keeps
// its version when its quantity does not change, so that a full count does not resend every level.
const applyMovementsStatement = `
	WITH requested AS (
		SELECT movement.*, CAST(@kind AS text) AS kind, (
			SELECT counted_at FROM stock_levels
			WHERE organization_id = @organizationID AND store_id = @storeID AND product_id = movement.product_id
		) AS counted_at
		FROM jsonb_to_recordset(@movements) AS movement (product_id uuid, quantity_delta numeric, occurred_at timestamptz)
		WHERE (SELECT tracks_stock FROM products WHERE organization_id = @organizationID AND id = movement.product_id)
	), movements AS (
		SELECT product_id, quantity_delta, kind, occurred_at FROM requested
		UNION ALL
		SELECT product_id, -quantity_delta, 'count_offset', occurred_at FROM requested
		WHERE occurred_at < counted_at AND quantity_delta <> 0
	), levels AS (
		INSERT INTO stock_levels (organization_id, store_id, product_id, quantity, version, counted_at)
		SELECT @organizationID, @storeID, product_id, sum(quantity_delta), @version, max(occurred_at) FILTER (WHERE kind = 'count')
		FROM movements GROUP BY product_id
		ON CONFLICT (organization_id, store_id, product_id) DO UPDATE SET
			quantity = stock_levels.quantity + excluded.quantity,
			version = CASE WHEN excluded.quantity = 0 THEN stock_levels.version ELSE excluded.version END,
			counted_at = greatest(stock_levels.counted_at, excluded.counted_at)
	)
	INSERT INTO stock_movements (organization_id, store_id, product_id, quantity_delta, kind, document_id, membership_id, occurred_at)
	SELECT @organizationID, @storeID, product_id, quantity_delta, kind, @documentID, @membershipID, occurred_at FROM movements
	WHERE kind <> 'count' OR quantity_delta <> 0`

// ApplyMovements appends movements to the ledger and updates the levels, inside tx. It is the only
// writer of both, and it skips products that do not track stock. It locks the store's counter until
// tx ends and every sale of that store waits for it, so call it as late as possible.
//
// A movement of a count advances the level's counted_at; with a QuantityDelta of 0 it does nothing else.
// A movement that occurred before counted_at is already contained in the counted quantity, so it
// gets one opposite count_offset movement with the same document and time.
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
