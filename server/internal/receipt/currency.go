package receipt

import (
	"gorm.io/gorm"

	"tillory/server/internal/store"
)

// RescaleCosts converts the cost of every receipt line inside tx. Drafts get a new version,
// so one that was reviewed in the old currency is not posted. Error code: amount_too_large.
func RescaleCosts(tx *gorm.DB, rescaling store.Rescaling) error {
	// A reversal copies a posted receipt's costs and then needs the catalog version, so posted receipts are locked too.
	err := tx.Exec("SELECT FROM receipts WHERE organization_id = ? ORDER BY number FOR NO KEY UPDATE", rescaling.OrganizationID).Error
	if err != nil {
		return err
	}
	err = tx.Exec("UPDATE receipts SET version = version + 1 WHERE organization_id = ? AND status = 'draft'", rescaling.OrganizationID).Error
	if err != nil {
		return err
	}
	return rescaling.RunUpdate(tx, `
		UPDATE receipt_lines SET unit_cost = round(unit_cost * factor), previous_cost = round(previous_cost * factor)
		FROM rescaling WHERE organization_id = @organizationID RETURNING greatest(unit_cost, previous_cost) AS amount`)
}
