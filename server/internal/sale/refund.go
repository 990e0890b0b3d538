package sale

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/event"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
)

// CreateRefund refunds lines of a sale at the price paid, once for each id. A retry returns the
// stored refund with isCreated false. It needs refund.
// Error codes: not_found, unknown_line, duplicate_line, invalid_quantity, refund_exceeds_sale, id_conflict.
func (s *Service) CreateRefund(ctx context.Context, principal access.Principal, saleID uuid.UUID, input schema.RefundInput) (result schema.Refund, isCreated bool, err error) {
	input.Lines = slices.SortedFunc(slices.Values(input.Lines), func(a, b schema.RefundLineInput) int {
		return cmp.Compare(a.LineNumber, b.LineNumber)
	})
	var sold sale
	var stored *schema.Refund
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if sold, err = lockSale(tx, principal, saleID); err != nil {
			return err
		}
		if stored, err = findRefund(tx, sold, input.ID); err != nil || stored != nil {
			return err
		}
		refunded, err := buildRefund(principal, sold, input, s.now())
		if err != nil {
			return err
		}
		if err := insertRefund(tx, sold, refunded); err != nil {
			return err
		}
		isCreated = true
		stored, err = findRefund(tx, sold, input.ID)
		return err
	})
	if err != nil {
		return schema.Refund{}, false, err
	}
	if isCreated {
		s.events.PublishToStore(sold.OrganizationID, sold.StoreID, event.TopicSales, event.TopicStock)
	} else if !isSameRefund(*stored, input) {
		return schema.Refund{}, false, apperror.Conflict("id_conflict", "refund %s is stored with other content", input.ID)
	}
	return *stored, isCreated, nil
}

// lockSale serializes the refunds of a sale until tx ends, and returns it with current refunded quantities.
func lockSale(tx *gorm.DB, principal access.Principal, id uuid.UUID) (sale, error) {
	err := tx.Exec("SELECT FROM sales WHERE organization_id = ? AND id = ? FOR NO KEY UPDATE", principal.OrganizationID, id).Error
	if err != nil {
		return sale{}, err
	}
	sold, err := loadSale(tx, principal.OrganizationID, id)
	if err != nil {
		return sale{}, err
	}
	_, err = principal.RequireStore(sold.StoreID)
	return sold, err
}

func isSameRefund(stored schema.Refund, input schema.RefundInput) bool {
	return stored.Method == input.Method && stored.ReturnsToStock == input.ReturnsToStock &&
		slices.EqualFunc(stored.Lines, input.Lines, func(line schema.RefundLine, inputLine schema.RefundLineInput) bool {
			return line.LineNumber == inputLine.LineNumber && line.Qty == inputLine.Qty
		})
}

// buildRefund prices input, whose lines are sorted by number.
func buildRefund(principal access.Principal, sold sale, input schema.RefundInput, now time.Time) (refund, error) {
	saleStore, err := principal.RequireStore(sold.StoreID)
	if err != nil {
		return refund{}, err
	}
	localDate, err := saleStore.ToLocalDate(now)
	if err != nil {
		return refund{}, err
	}
	result := refund{
		OrganizationID: sold.OrganizationID,
		ID:             input.ID,
		SaleID:         sold.ID,
		StoreID:        sold.StoreID,
		MembershipID:   principal.MembershipID,
		Method:         input.Method,
		ReturnsToStock: input.ReturnsToStock,
		ShiftID:        input.ShiftID,
		LocalDate:      database.Date(localDate),
		CreatedAt:      now,
	}
	for index, line := range input.Lines {
		if line.LineNumber < 1 || line.LineNumber > len(sold.Lines) {
			return refund{}, apperror.Invalid("unknown_line", "sale %s has no line %d", sold.ID, line.LineNumber)
		}
		if index > 0 && line.LineNumber == input.Lines[index-1].LineNumber {
			return refund{}, apperror.Invalid("duplicate_line", "lineNumber %d appears more than once", line.LineNumber)
		}
		if err := result.addLine(sold.Lines[line.LineNumber-1], line.Qty); err != nil {
			return refund{}, err
		}
	}
	return result, nil
}

func (r *refund) addLine(soldLine saleLine, qty schema.Quantity) error {
	refundableQty := soldLine.Qty - soldLine.RefundedQty
	if qty > refundableQty {
		return apperror.Conflict("refund_exceeds_sale", "qty %s of line %d exceeds the refundable %s", qty, soldLine.LineNumber, refundableQty).
			WithDetail("lineNumber", soldLine.LineNumber).WithDetail("refundableQty", refundableQty)
	}
	// A weighed sale is stored in pcs when the product's unit changed before it synced, so a remainder is always refundable.
	if qty == 0 || (soldLine.Unit == schema.UnitPcs && !qty.IsWhole() && qty != refundableQty) {
		return apperror.Invalid("invalid_quantity", "qty %s of line %d is 0 or a fraction of a piece", qty, soldLine.LineNumber).
			WithDetail("lineNumber", soldLine.LineNumber)
	}
	line := refundLine{
		OrganizationID: r.OrganizationID,
		RefundID:       r.ID,
		SaleID:         r.SaleID,
		LineNumber:     soldLine.LineNumber,
		Qty:            qty,
		Total:          prorateRefund(soldLine.Total, soldLine, qty),
		Tax:            prorateRefund(soldLine.Tax, soldLine, qty),
	}
	r.Lines = append(r.Lines, line)
	r.Total += line.Total
	r.Tax += line.Tax
	return nil
}

// prorateRefund returns the part of amount that refunding qty more of soldLine pays back. It is a difference
// of cumulative shares, so partial refunds add up to amount exactly. See test/vectors/refunds.json.
func prorateRefund(amount int64, soldLine saleLine, qty schema.Quantity) int64 {
	before := money.Prorate(amount, int64(soldLine.RefundedQty), int64(soldLine.Qty))
	after := money.Prorate(amount, int64(soldLine.RefundedQty+qty), int64(soldLine.Qty))
	return after - before
}

const insertRefundLinesStatement = `
	WITH inserted AS (
		INSERT INTO refund_lines SELECT * FROM jsonb_populate_recordset(NULL::refund_lines, ?) RETURNING *
	)
	UPDATE sale_lines SET refunded_qty = refunded_qty + inserted.qty FROM inserted
	WHERE (sale_lines.organization_id, sale_lines.sale_id, sale_lines.line_number)
		= (inserted.organization_id, inserted.sale_id, inserted.line_number)`

func insertRefund(tx *gorm.DB, sold sale, refunded refund) error {
	err := tx.Create(&refunded).Error
	if database.IsViolation(err, "refunds_pkey") {
		return apperror.Conflict("id_conflict", "refund %s belongs to another sale", refunded.ID)
	}
	if err != nil {
		return err
	}
	if err := tx.Exec(insertRefundLinesStatement, database.JSON(refunded.Lines)).Error; err != nil {
		return err
	}
	if !refunded.ReturnsToStock {
		return nil
	}

	var movements []stock.Movement
	for _, line := range refunded.Lines {
		if productID := sold.Lines[line.LineNumber-1].ProductID; productID != nil {
			movements = append(movements, stock.Movement{ProductID: *productID, QuantityDelta: line.Qty, OccurredAt: refunded.CreatedAt})
		}
	}
	return stock.ApplyMovements(tx, stock.Document{
		OrganizationID: refunded.OrganizationID,
		StoreID:        refunded.StoreID,
		Kind:           schema.MovementKindRefund,
		ID:             refunded.ID,
		MembershipID:   refunded.MembershipID,
	}, movements)
}
