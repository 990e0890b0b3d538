package sale

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

type refund struct {
	OrganizationID uuid.UUID
	ID             uuid.UUID
	SaleID         uuid.UUID
	StoreID        uuid.UUID
	MembershipID   uuid.UUID
	MemberName     string `gorm:"->"`
	Method         schema.RefundMethod
	Total          int64
	Tax            int64
	ReturnsToStock bool
	ShiftID        *uuid.UUID
	LocalDate      database.Date
	CreatedAt      time.Time
	Lines          []refundLine `gorm:"-"`
}

// The JSON names of refundLine are its column names, for jsonb_populate_recordset.
type refundLine struct {
	OrganizationID uuid.UUID       `json:"organization_id"`
	RefundID       uuid.UUID       `json:"refund_id"`
	SaleID         uuid.UUID       `json:"sale_id"`
	LineNumber     int             `json:"line_number"`
	Qty            schema.Quantity `json:"qty"`
	Total          int64           `json:"total"`
	Tax            int64           `json:"tax"`
}

// listRefunds returns the refunds of sold, oldest first, each with its lines by ascending number.
func listRefunds(db *gorm.DB, sold sale) ([]schema.Refund, error) {
	var rows []refund
	err := db.Raw(`
		SELECT refunds.*, display_name AS member_name FROM refunds
		JOIN memberships ON memberships.organization_id = refunds.organization_id AND memberships.id = membership_id
		WHERE refunds.organization_id = ? AND sale_id = ? ORDER BY refunds.created_at, refunds.id`,
		sold.OrganizationID, sold.ID).Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	var lines []refundLine
	err = db.Where("organization_id = ? AND sale_id = ?", sold.OrganizationID, sold.ID).Order("line_number").Find(&lines).Error
	if err != nil {
		return nil, err
	}

	linesByRefundID := map[uuid.UUID][]schema.RefundLine{}
	for _, line := range lines {
		linesByRefundID[line.RefundID] = append(linesByRefundID[line.RefundID], schema.RefundLine{
			LineNumber: line.LineNumber, Name: sold.Lines[line.LineNumber-1].Name, Qty: line.Qty, Total: line.Total,
		})
	}
	refunds := make([]schema.Refund, len(rows))
	for index, row := range rows {
		refunds[index] = schema.Refund{
			ID:             row.ID,
			SaleID:         row.SaleID,
			Lines:          linesByRefundID[row.ID],
			Total:          row.Total,
			Method:         row.Method,
			ReturnsToStock: row.ReturnsToStock,
			MemberName:     row.MemberName,
			CreatedAt:      row.CreatedAt.UTC(),
		}
	}
	return refunds, nil
}

// findRefund returns the refund of sold with id, or nil.
func findRefund(db *gorm.DB, sold sale, id uuid.UUID) (*schema.Refund, error) {
	refunds, err := listRefunds(db, sold)
	for _, stored := range refunds {
		if stored.ID == id {
			return &stored, nil
		}
	}
	return nil, err
}
