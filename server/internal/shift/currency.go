package shift

import (
	"gorm.io/gorm"

	"tillory/server/internal/store"
)

// RescaleCash converts the cash counts and movements of every shift inside tx. Error code: amount_too_large.
func RescaleCash(tx *gorm.DB, rescaling store.Rescaling) error {
	err := rescaling.RunUpdate(tx, `
		UPDATE shifts SET opening_cash = round(opening_cash * factor), counted_cash = round(counted_cash * factor)
		FROM rescaling WHERE organization_id = @organizationID RETURNING greatest(opening_cash, counted_cash) AS amount`)
	if err != nil {
		return err
	}
	// A movement's amount must stay positive.
	return rescaling.RunUpdate(tx, `
		UPDATE cash_movements SET amount = greatest(round(amount * factor), 1)
		FROM rescaling WHERE organization_id = @organizationID RETURNING amount`)
}
