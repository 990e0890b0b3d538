package product

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
)

// SetPurchasePrices stores the purchase prices inside tx, which must have incremented the catalog version to
// catalogVersion. The caller publishes event.TopicCatalog after the commit.
func SetPurchasePrices(tx *gorm.DB, organizationID uuid.UUID, catalogVersion int64, pricesByID map[uuid.UUID]int64, now time.Time) error {
	if len(pricesByID) == 0 {
		return nil
	}
	return tx.Exec(`
		UPDATE products SET purchase_price = CAST(price.value AS bigint), version = @version, updated_at = @now
		FROM jsonb_each_text(@prices) AS price
		WHERE organization_id = @organizationID AND id = CAST(price.key AS uuid) AND purchase_price <> CAST(price.value AS bigint)`,
		database.Args{"organizationID": organizationID, "version": catalogVersion, "now": now, "prices": database.JSON(pricesByID)}).Error
}
