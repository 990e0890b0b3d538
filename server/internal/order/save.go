package order

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/event"
	"tillory/server/internal/money"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

// CreateOrder places an order, once for each id. A retry returns the stored order with isCreated false.
// It needs manageOrders. Error codes: unknown_product, invalid_quantity, amount_too_large, id_conflict.
func (s *Service) CreateOrder(ctx context.Context, principal access.Principal, input schema.OrderInput) (result schema.Order, isCreated bool, err error) {
	db := s.db.WithContext(ctx)
	var placed order
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		if input.Lines, err = convertLines(tx, principal.OrganizationID, input.Lines, input.CurrencyExponent); err != nil {
			return err
		}
		if placed, err = buildOrder(tx, principal, input, s.now()); err != nil {
			return err
		}
		number, err := store.IncrementCounter(tx, principal.OrganizationID, store.CounterOrderNumber)
		if err != nil {
			return err
		}
		placed.Number = int(number)
		if err := tx.Create(&placed).Error; err != nil {
			return err
		}
		return insertLines(tx, placed.Lines)
	})
	if err == nil {
		s.events.PublishToStore(placed.OrganizationID, placed.StoreID, event.TopicOrders)
		return placed.toSchema(principal), true, nil
	}
	if !database.IsViolation(err, "orders_pkey") {
		return schema.Order{}, false, err
	}

	// The rollback has released the number, so a retry leaves no gap.
	stored, err := loadOrder(db, principal, input.ID)
	if err != nil {
		return schema.Order{}, false, err
	}
	if !hasSameContent(stored, placed) {
		return schema.Order{}, false, apperror.Conflict("id_conflict", "order %s is stored with other content", input.ID)
	}
	return stored.toSchema(principal), false, nil
}

// UpdateOrder replaces the customer and lines of an order that is placed or confirmed. It needs manageOrders.
// Error codes: not_found, order_not_editable, unknown_product, invalid_quantity, amount_too_large.
func (s *Service) UpdateOrder(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.OrderUpdate) (schema.Order, error) {
	var edited order
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if input.Lines, err = convertLines(tx, principal.OrganizationID, input.Lines, input.CurrencyExponent); err != nil {
			return err
		}
		if edited, err = lockOrder(tx, principal, id); err != nil {
			return err
		}
		if edited.Status != schema.OrderStatusPlaced && edited.Status != schema.OrderStatusConfirmed {
			return apperror.Conflict("order_not_editable", "order %s is %s", id, edited.Status).WithDetail("status", edited.Status)
		}
		if err := edited.setContent(tx, principal.Policy, input); err != nil {
			return err
		}
		if err := tx.Save(&edited).Error; err != nil {
			return err
		}
		if err := tx.Delete(&orderLine{}, "organization_id = ? AND order_id = ?", principal.OrganizationID, id).Error; err != nil {
			return err
		}
		return insertLines(tx, edited.Lines)
	})
	if err != nil {
		return schema.Order{}, err
	}
	s.events.PublishToStore(edited.OrganizationID, edited.StoreID, event.TopicOrders)
	return edited.toSchema(principal), nil
}

func buildOrder(db *gorm.DB, principal access.Principal, input schema.OrderInput, now time.Time) (order, error) {
	orderStore, err := principal.RequireStore(input.StoreID)
	if err != nil {
		return order{}, err
	}
	localDate, err := orderStore.ToLocalDate(now)
	if err != nil {
		return order{}, err
	}
	placed := order{
		OrganizationID: principal.OrganizationID,
		ID:             input.ID,
		StoreID:        input.StoreID,
		CreatedBy:      principal.MembershipID,
		LocalDate:      database.Date(localDate),
	}
	placed.setStatus(schema.OrderStatusPlaced, now)
	placed.CreatedAt = placed.StatusChangedAt
	err = placed.setContent(db, principal.Policy, schema.OrderUpdate{
		CustomerName: input.CustomerName, CustomerPhone: input.CustomerPhone, IsPickup: input.IsPickup, Lines: input.Lines,
	})
	return placed, err
}

// setContent replaces what a user can edit, and prices the lines with the current tax settings.
func (o *order) setContent(db *gorm.DB, policy access.Policy, input schema.OrderUpdate) error {
	productIDs := make([]uuid.UUID, len(input.Lines))
	for index, line := range input.Lines {
		productIDs[index] = line.ProductID
	}
	productsByID, err := product.LoadProducts(db, o.OrganizationID, productIDs)
	if err != nil {
		return err
	}

	o.CustomerName, o.CustomerPhone = strings.TrimSpace(input.CustomerName), strings.TrimSpace(input.CustomerPhone)
	o.IsPickup, o.TaxIncluded = input.IsPickup, policy.TaxIncluded
	o.Lines, o.Total = nil, 0
	for _, line := range input.Lines {
		if err := o.addLine(line, productsByID[line.ProductID], policy); err != nil {
			return err
		}
	}
	return money.CheckAmount(o.Total)
}

func (o *order) addLine(input schema.OrderLineInput, ordered product.Product, policy access.Policy) error {
	lineNumber := len(o.Lines) + 1
	if input.Qty == 0 || (ordered.Unit == schema.UnitPcs && !input.Qty.IsWhole()) {
		return apperror.Invalid("invalid_quantity", "qty %s of line %d is 0 or a fraction of a piece", input.Qty, lineNumber).
			WithDetail("lineNumber", lineNumber)
	}
	taxRate := ordered.GetTaxRate(policy)
	price, err := money.PriceLine(money.Line{Qty: input.Qty, Price: input.Price, TaxRate: taxRate}, o.TaxIncluded)
	if err != nil {
		return err
	}
	o.Lines = append(o.Lines, orderLine{
		OrganizationID: o.OrganizationID,
		OrderID:        o.ID,
		LineNumber:     lineNumber,
		ProductID:      ordered.ID,
		Name:           ordered.Name,
		Unit:           ordered.Unit,
		Qty:            input.Qty,
		Price:          input.Price,
		TaxRate:        taxRate,
		Total:          price.Total,
	})
	o.Total += price.Total
	return nil
}

func hasSameContent(a, b order) bool {
	return a.StoreID == b.StoreID && a.CustomerName == b.CustomerName && a.CustomerPhone == b.CustomerPhone && a.IsPickup == b.IsPickup &&
		slices.EqualFunc(a.Lines, b.Lines, func(a, b orderLine) bool {
			return a.ProductID == b.ProductID && a.Qty == b.Qty && a.Price == b.Price
		})
}

func insertLines(tx *gorm.DB, lines []orderLine) error {
	return tx.Exec("INSERT INTO order_lines SELECT * FROM jsonb_populate_recordset(NULL::order_lines, ?)", database.JSON(lines)).Error
}
