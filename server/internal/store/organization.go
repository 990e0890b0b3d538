package store

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

type organization struct {
	ID                  uuid.UUID
	Name                string
	Currency            string
	CurrencyExponent    int
	CashiersCanRefund   bool
	CashiersCanDiscount bool
	DefaultTaxRate      schema.TaxRate
	TaxIncluded         bool
	ScaleLabels         []schema.ScaleLabel `gorm:"serializer:json"`
	HasSales            bool                `gorm:"->"`
}

// GetOrganization returns the organization with its settings.
func GetOrganization(db *gorm.DB, organizationID uuid.UUID) (schema.Organization, error) {
	var row organization
	err := db.Select("*, EXISTS (SELECT FROM sales WHERE organization_id = organizations.id) AS has_sales").
		Take(&row, "id = ?", organizationID).Error
	return schema.Organization{
		ID:                  row.ID,
		Name:                row.Name,
		Currency:            row.Currency,
		CurrencyExponent:    row.CurrencyExponent,
		IsCurrencyLocked:    row.HasSales,
		CashiersCanRefund:   row.CashiersCanRefund,
		CashiersCanDiscount: row.CashiersCanDiscount,
		DefaultTaxRate:      row.DefaultTaxRate,
		TaxIncluded:         row.TaxIncluded,
		ScaleLabels:         row.ScaleLabels,
	}, err
}

// LockOrganization serializes changes to the organization's settings and team until tx ends.
// The lock does not conflict with foreign-key checks, so sales continue. Error code: not_found.
func LockOrganization(tx *gorm.DB, organizationID uuid.UUID) error {
	locking := tx.Exec("SELECT FROM organizations WHERE id = ? FOR NO KEY UPDATE", organizationID)
	if locking.Error == nil && locking.RowsAffected == 0 {
		return apperror.NotFound("organization", organizationID)
	}
	return locking.Error
}

// UpdateSettings stores the properties of input other than the currency inside tx.
// Error code: duplicate_scale_prefix.
func UpdateSettings(tx *gorm.DB, organizationID uuid.UUID, input schema.OrganizationUpdate) error {
	values := map[string]any{}
	if input.Name != nil {
		values["name"] = strings.TrimSpace(*input.Name)
	}
	if input.CashiersCanRefund != nil {
		values["cashiers_can_refund"] = *input.CashiersCanRefund
	}
	if input.CashiersCanDiscount != nil {
		values["cashiers_can_discount"] = *input.CashiersCanDiscount
	}
	if input.DefaultTaxRate != nil {
		values["default_tax_rate"] = *input.DefaultTaxRate
	}
	if input.TaxIncluded != nil {
		values["tax_included"] = *input.TaxIncluded
	}
	if input.ScaleLabels != nil {
		if err := checkScalePrefixesUnique(*input.ScaleLabels); err != nil {
			return err
		}
		values["scale_labels"] = database.JSON(*input.ScaleLabels)
	}
	return tx.Table("organizations").Where("id = ?", organizationID).Updates(values).Error
}

func checkScalePrefixesUnique(labels []schema.ScaleLabel) error {
	isUsedByPrefix := map[string]bool{}
	for _, label := range labels {
		if isUsedByPrefix[label.Prefix] {
			return apperror.Invalid("duplicate_scale_prefix", "scaleLabels has prefix %s twice", label.Prefix).
				WithDetail("prefix", label.Prefix)
		}
		isUsedByPrefix[label.Prefix] = true
	}
	return nil
}

// CheckCurrencyUnlocked returns currency_locked when the organization has a sale.
func CheckCurrencyUnlocked(current schema.Organization) error {
	if current.IsCurrencyLocked {
		return apperror.Conflict("currency_locked", "currency %s cannot change after the first sale", current.Currency)
	}
	return nil
}

// SetCurrency stores the currency inside tx, and blocks sales until tx ends. Error code: currency_locked.
func SetCurrency(tx *gorm.DB, organizationID uuid.UUID, currency string, exponent int) error {
	// A sale's foreign-key check holds a key-share lock on its store. FOR UPDATE waits for
	// that lock, so the next statement sees every sale that was in progress.
	err := tx.Exec("SELECT FROM stores WHERE organization_id = ? ORDER BY id FOR UPDATE", organizationID).Error
	if err != nil {
		return err
	}
	current, err := GetOrganization(tx, organizationID)
	if err != nil {
		return err
	}
	if err := CheckCurrencyUnlocked(current); err != nil {
		return err
	}
	return tx.Exec("UPDATE organizations SET currency = ?, currency_exponent = ? WHERE id = ?", currency, exponent, organizationID).Error
}

// DeleteOrganization deletes the organization inside tx. Foreign keys cascade to all of its data.
func DeleteOrganization(tx *gorm.DB, organizationID uuid.UUID) error {
	return tx.Delete(&organization{ID: organizationID}).Error
}
