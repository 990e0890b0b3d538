package receipt

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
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

// convertQueuedCosts converts, in place, the costs that a phone queued before a currency correction.
// Error code: amount_too_large.
func convertQueuedCosts(tx *gorm.DB, organizationID uuid.UUID, operations []schema.ReceiptOperation) error {
	exponent, err := store.LockCurrencyExponent(tx, organizationID)
	if err != nil {
		return err
	}
	for _, operation := range operations {
		if operation.UnitCost == nil || operation.CurrencyExponent == nil {
			continue
		}
		rescaling := store.Rescaling{ExponentDelta: exponent - *operation.CurrencyExponent}
		*operation.UnitCost = rescaling.ConvertAmount(*operation.UnitCost)
		if err := money.CheckAmount(*operation.UnitCost); err != nil {
			return err
		}
	}
	return nil
}
