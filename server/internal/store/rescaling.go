package store

import (
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
	"tillory/server/internal/money"
)

// Rescaling converts an organization's amounts to the minor units of a currency with another exponent.
type Rescaling struct {
	OrganizationID uuid.UUID
	// ExponentDelta is the new exponent minus the old one.
	ExponentDelta int
}

// Only an organization without sales is locked, because the first sale makes the currency final.
const lockExponentQuery = `
	SELECT coalesce(
		(SELECT currency_exponent FROM organizations
			WHERE id = @id AND NOT EXISTS (SELECT FROM sales WHERE organization_id = @id) FOR SHARE),
		(SELECT currency_exponent FROM organizations WHERE id = @id))`

// LockCurrencyExponent returns the organization's exponent, and blocks a currency change until tx ends.
// It must take tx's first lock.
func LockCurrencyExponent(tx *gorm.DB, organizationID uuid.UUID) (int, error) {
	var exponent int
	err := tx.Raw(lockExponentQuery, database.Args{"id": organizationID}).Scan(&exponent).Error
	return exponent, err
}

// LockRescaling returns the conversion from sentExponent to the exponent of LockCurrencyExponent.
// A nil sentExponent converts and locks nothing.
func LockRescaling(tx *gorm.DB, organizationID uuid.UUID, sentExponent *int) (Rescaling, error) {
	if sentExponent == nil {
		return Rescaling{OrganizationID: organizationID}, nil
	}
	exponent, err := LockCurrencyExponent(tx, organizationID)
	return Rescaling{OrganizationID: organizationID, ExponentDelta: exponent - *sentExponent}, err
}

// ConvertAmount returns amount in the new minor units, rounded half away from zero.
func (r Rescaling) ConvertAmount(amount int64) int64 {
	if r.ExponentDelta < 0 {
		return money.Prorate(amount, 1, int64(math.Pow10(-r.ExponentDelta)))
	}
	return amount * int64(math.Pow10(r.ExponentDelta))
}

// RunUpdate runs an UPDATE statement inside tx. The statement filters by @organizationID, multiplies
// by the column factor of the relation rescaling, and returns each row's largest result as amount.
// Error code: amount_too_large.
func (r Rescaling) RunUpdate(tx *gorm.DB, statement string) error {
	var maxAmount int64
	err := tx.Raw(`
		WITH rescaling AS (SELECT power(10.0, CAST(@exponentDelta AS integer)) AS factor), updated AS (`+statement+`)
		SELECT coalesce(max(amount), 0) FROM updated`,
		database.Args{"organizationID": r.OrganizationID, "exponentDelta": r.ExponentDelta}).Scan(&maxAmount).Error
	if err != nil {
		return err
	}
	return money.CheckAmount(maxAmount)
}
