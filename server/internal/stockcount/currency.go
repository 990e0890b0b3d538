package stockcount

import (
	"gorm.io/gorm"

	"tillory/server/internal/store"
)

// RescaleCosts converts the costs that posted counts have stored inside tx. Error code: amount_too_large.
func RescaleCosts(tx *gorm.DB, rescaling store.Rescaling) error {
	// A posting in progress has read the old purchase prices, so its lines must be committed first.
	err := tx.Exec("SELECT FROM stock_counts WHERE organization_id = ? ORDER BY number FOR NO KEY UPDATE", rescaling.OrganizationID).Error
	if err != nil {
		return err
	}
	return rescaling.RunUpdate(tx, `
		UPDATE stock_count_lines SET unit_cost = round(unit_cost * factor)
		FROM rescaling WHERE organization_id = @organizationID RETURNING unit_cost AS amount`)
}
