package sale

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

// The JSON names of sale and saleLine are their column names, for jsonb_populate_record.
type sale struct {
	OrganizationID        uuid.UUID            `json:"organization_id"`
	ID                    uuid.UUID            `json:"id"`
	StoreID               uuid.UUID            `json:"store_id"`
	CashierMembershipID   uuid.UUID            `json:"cashier_membership_id"`
	SubmitterMembershipID uuid.UUID            `json:"submitter_membership_id"`
	Method                schema.PaymentMethod `json:"method"`
	Total                 int64                `json:"total"`
	CashAmount            int64                `json:"cash_amount"`
	CardAmount            int64                `json:"card_amount"`
	Tendered              *int64               `json:"tendered"`
	Discount              int64                `json:"discount"`
	Tax                   int64                `json:"tax"`
	TaxIncluded           bool                 `json:"tax_included"`
	Profit                decimal.NullDecimal  `json:"profit"`
	RevenueWithoutCost    int64                `json:"revenue_without_cost"`
	Marks                 []schema.SaleMark    `json:"marks" gorm:"serializer:json"`
	ShiftID               *uuid.UUID           `json:"shift_id"`
	OrderID               *uuid.UUID           `json:"order_id"`
	ContentHash           string               `json:"content_hash"`
	LocalDate             database.Date        `json:"local_date"`
	CreatedAt             time.Time            `json:"created_at"`
	Lines                 []saleLine           `json:"-" gorm:"-"`
}

type saleLine struct {
	LineNumber  int             `json:"line_number"`
	ProductID   *uuid.UUID      `json:"product_id"`
	Barcode     *string         `json:"barcode"`
	Name        string          `json:"name"`
	Unit        schema.Unit     `json:"unit"`
	Qty         schema.Quantity `json:"qty"`
	Price       int64           `json:"price"`
	UnitCost    int64           `json:"unit_cost"`
	Discount    int64           `json:"discount"`
	TaxRate     schema.TaxRate  `json:"tax_rate"`
	Tax         int64           `json:"tax"`
	Total       int64           `json:"total"`
	RefundedQty schema.Quantity `json:"-"`
}

// FormatNumber returns the number on the customer's receipt, such as "3F9A-12C0-77B1".
// It is the start of the id, so a phone knows it offline and the primary key finds it.
func FormatNumber(saleID uuid.UUID) string {
	id := strings.ToUpper(saleID.String())
	return id[:4] + "-" + id[4:13]
}

func (s sale) toSchema() schema.Sale {
	result := schema.Sale{
		ID:                  s.ID,
		Number:              FormatNumber(s.ID),
		StoreID:             s.StoreID,
		CashierMembershipID: s.CashierMembershipID,
		Lines:               make([]schema.SaleLine, len(s.Lines)),
		Total:               s.Total,
		Method:              s.Method,
		CashAmount:          s.CashAmount,
		CardAmount:          s.CardAmount,
		Tendered:            s.Tendered,
		TaxIncluded:         s.TaxIncluded,
		Marks:               s.Marks,
		ShiftID:             s.ShiftID,
		OrderID:             s.OrderID,
		LocalDate:           string(s.LocalDate),
		CreatedAt:           s.CreatedAt.UTC(),
	}
	if s.Tendered != nil {
		result.Change = new(*s.Tendered - s.CashAmount)
	}
	for index, line := range s.Lines {
		result.Lines[index] = schema.SaleLine{
			LineNumber:  line.LineNumber,
			ProductID:   line.ProductID,
			Name:        line.Name,
			Unit:        line.Unit,
			Qty:         line.Qty,
			Price:       line.Price,
			Discount:    line.Discount,
			TaxRate:     line.TaxRate,
			Tax:         line.Tax,
			Total:       line.Total,
			RefundedQty: line.RefundedQty,
		}
	}
	return result
}

func loadSale(db *gorm.DB, organizationID, id uuid.UUID) (sale, error) {
	var stored sale
	if err := db.Take(&stored, "organization_id = ? AND id = ?", organizationID, id).Error; err != nil {
		return stored, database.TranslateNotFound(err, "sale", id)
	}
	err := db.Where("organization_id = ? AND sale_id = ?", organizationID, id).Order("line_number").Find(&stored.Lines).Error
	return stored, err
}
