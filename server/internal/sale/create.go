package sale

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/event"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
	"tillory/server/internal/store"
)

// CreateSale stores a paid sale and deducts its stock, once for each id. A retry returns
// the stored sale with isCreated false. It needs sell.
// Error codes: total_mismatch, tendered_too_small, invalid_split, invalid_quantity, amount_too_large,
// discount_too_large, unknown_product, unknown_cashier, id_conflict.
func (s *Service) CreateSale(ctx context.Context, principal access.Principal, input schema.SaleInput) (result schema.Sale, isCreated bool, err error) {
	db := s.db.WithContext(ctx)
	var sold sale
	err = db.Transaction(func(tx *gorm.DB) error {
		rescaling, err := store.LockRescaling(tx, principal.OrganizationID, input.CurrencyExponent)
		if err != nil {
			return err
		}
		if sold, err = buildSale(tx, principal, input, rescaling, s.now()); err != nil {
			return err
		}
		isCreated, err = insertSale(tx, sold)
		return err
	})
	if err != nil {
		return schema.Sale{}, false, err
	}
	if isCreated {
		s.events.PublishToStore(sold.OrganizationID, sold.StoreID, event.TopicSales, event.TopicStock)
		return sold.toSchema(), true, nil
	}

	stored, err := loadSale(db, sold.OrganizationID, sold.ID)
	if err != nil {
		return schema.Sale{}, false, err
	}
	if stored.ContentHash != sold.ContentHash {
		return schema.Sale{}, false, apperror.Conflict("id_conflict", "sale %s is stored with other content", sold.ID)
	}
	return stored.toSchema(), false, nil
}

// CreateOrderSale stores the payment for an order and deducts its stock, inside tx, which holds
// the order's row lock. Its error codes are those of CreateSale; any stored id is an id_conflict.
func CreateOrderSale(tx *gorm.DB, principal access.Principal, orderID uuid.UUID, input schema.SaleInput, now time.Time) error {
	sold, err := buildSale(tx, principal, input, store.Rescaling{}, now)
	if err != nil {
		return err
	}
	sold.OrderID = &orderID
	isCreated, err := insertSale(tx, sold)
	if err == nil && !isCreated {
		return apperror.Conflict("id_conflict", "sale %s is stored and does not belong to order %s", sold.ID, orderID)
	}
	return err
}

// Round trips dominate the cost of a sale, so this one statement also sets the lock timeout,
// which keeps one busy store from filling the connection pool.
const insertSaleStatement = `
	WITH inserted AS (
		INSERT INTO sales SELECT * FROM jsonb_populate_record(NULL::sales, @sale)
		ON CONFLICT (organization_id, id) DO NOTHING RETURNING id
	), lines AS (
		INSERT INTO sale_lines SELECT * FROM jsonb_populate_recordset(NULL::sale_lines, @lines)
		WHERE EXISTS (SELECT FROM inserted)
	)
	SELECT set_config('lock_timeout', '3s', true) FROM inserted`

// insertSale writes the sale and its movements inside tx. It writes nothing and returns false when the id exists.
func insertSale(tx *gorm.DB, sold sale) (bool, error) {
	insertion := tx.Exec(insertSaleStatement, database.Args{"sale": database.JSON(sold), "lines": database.JSON(sold.Lines)})
	if database.IsViolation(insertion.Error, "sales_cashier_fkey") {
		return false, apperror.Invalid("unknown_cashier", "membership %s is not in this organization", sold.CashierMembershipID)
	}
	if insertion.Error != nil || insertion.RowsAffected == 0 {
		return false, insertion.Error
	}

	var movements []stock.Movement
	for _, line := range sold.Lines {
		if line.ProductID != nil {
			movements = append(movements, stock.Movement{ProductID: *line.ProductID, QuantityDelta: -line.Qty, OccurredAt: sold.CreatedAt})
		}
	}
	return true, stock.ApplyMovements(tx, stock.Document{
		OrganizationID: sold.OrganizationID,
		StoreID:        sold.StoreID,
		Kind:           schema.MovementKindSale,
		ID:             sold.ID,
		MembershipID:   sold.CashierMembershipID,
	}, movements)
}
