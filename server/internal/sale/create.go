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
	err = runWithRescaling(db, principal, input.CurrencyExponent, func(db *gorm.DB, rescaling store.Rescaling) (err error) {
		if sold, err = buildSale(db, principal, input, rescaling, s.now()); err != nil {
			return err
		}
		isCreated, err = insertSale(db, sold)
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

// runWithRescaling opens a transaction only when the amounts may need converting. It would add three round trips to every sale.
func runWithRescaling(db *gorm.DB, principal access.Principal, sentExponent *int, write func(*gorm.DB, store.Rescaling) error) error {
	if sentExponent == nil || principal.IsCurrencyFinal && *sentExponent == principal.CurrencyExponent {
		return write(db, store.Rescaling{})
	}
	return db.Transaction(func(tx *gorm.DB) error {
		rescaling, err := store.LockRescaling(tx, principal.OrganizationID, sentExponent)
		if err != nil {
			return err
		}
		return write(tx, rescaling)
	})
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

// insertSale writes the sale and applies its movements, like stock.ApplyMovements, in one statement,
// so it needs no transaction. It writes nothing and returns false when the id exists.
func insertSale(db *gorm.DB, sold sale) (isCreated bool, err error) {
	movements := []stock.Movement{}
	for _, line := range sold.Lines {
		if line.ProductID != nil {
			movements = append(movements, stock.Movement{ProductID: *line.ProductID, QuantityDelta: -line.Qty, OccurredAt: sold.CreatedAt})
		}
	}
	err = db.Raw("SELECT insert_sale(jsonb_populate_record(NULL::sales, ?), ?, ?)",
		database.JSON(sold), database.JSON(sold.Lines), database.JSON(movements)).Row().Scan(&isCreated)
	if database.IsViolation(err, "sales_cashier_fkey") {
		return false, apperror.Invalid("unknown_cashier", "membership %s is not in this organization", sold.CashierMembershipID)
	}
	return isCreated, err
}
