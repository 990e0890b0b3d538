package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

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
