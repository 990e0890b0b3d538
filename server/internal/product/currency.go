package product

import (
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/store"
)

// RescalePrices converts every price inside tx, under a new catalog version so that phones
// receive it. Error code: amount_too_large.
func RescalePrices(tx *gorm.DB, rescaling store.Rescaling, now time.Time) error {
	version, err := store.IncrementCounter(tx, rescaling.OrganizationID, store.CounterCatalogVersion)
	if err != nil {
		return err
	}
	err = tx.Exec("UPDATE products SET version = ?, updated_at = ? WHERE organization_id = ?", version, now, rescaling.OrganizationID).Error
	if err != nil {
		return err
	}
	return rescaling.RunUpdate(tx, `
		UPDATE products SET sale_price = round(sale_price * factor), purchase_price = round(purchase_price * factor)
		FROM rescaling WHERE organization_id = @organizationID
		RETURNING greatest(sale_price, purchase_price) AS amount`)
}
