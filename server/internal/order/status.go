package order

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/event"
	"tillory/server/internal/sale"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
)

// ChangeOrderStatus advances or cancels an order. Hand-over deducts stock once, and stores change.Sale
// in the same transaction. A retry returns the order unchanged. It needs handOverOrders to hand over
// a pickup that is ready, and manageOrders for anything else.
// Error codes: not_found, invalid_status_change, unexpected_sale, sale_differs_from_order, and those of sale.CreateOrderSale.
func (s *Service) ChangeOrderStatus(ctx context.Context, principal access.Principal, id uuid.UUID, change schema.OrderStatusChange) (schema.Order, error) {
	isHandOver := change.Status == schema.OrderStatusHandedOver
	if change.Sale != nil && !isHandOver {
		return schema.Order{}, apperror.Invalid("unexpected_sale", "sale is not accepted with status %s", change.Status)
	}
	var changed order
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if changed, err = lockOrder(tx, principal, id); err != nil {
			return err
		}
		if !isHandOver || !changed.wasReadyPickup() {
			if err := principal.RequirePermission(schema.PermissionManageOrders); err != nil {
				return err
			}
		}
		if changed.isRetry(principal, change) {
			return nil
		}
		if !slices.Contains(changed.listNextStatuses(principal), change.Status) {
			return apperror.Conflict("invalid_status_change", "order %s is %s and cannot become %s", id, changed.Status, change.Status).
				WithDetail("status", changed.Status)
		}
		changed.setStatus(change.Status, s.now())
		if isHandOver {
			return changed.handOver(tx, principal, change.Sale)
		}
		return tx.Save(&changed).Error
	})
	if err != nil {
		return schema.Order{}, err
	}
	s.events.PublishToStore(changed.OrganizationID, changed.StoreID, event.TopicOrders)
	if isHandOver {
		s.events.PublishToStore(changed.OrganizationID, changed.StoreID, event.TopicSales, event.TopicStock)
	}
	return changed.toSchema(principal), nil
}

// wasReadyPickup reports whether a cashier has ever seen the order, and so may retry
// its hand-over or learn that it has been handed over or cancelled since.
func (o *order) wasReadyPickup() bool {
	return slices.ContainsFunc(o.History, func(past schema.OrderStatusEvent) bool { return past.Status == schema.OrderStatusReady })
}

// isRetry reports whether change has been applied already. Any other hand-over is not a
// retry, because its caller must not give out the goods or keep a payment.
func (o *order) isRetry(principal access.Principal, change schema.OrderStatusChange) bool {
	switch {
	case o.Status != change.Status:
		return false
	case o.Status != schema.OrderStatusHandedOver:
		return true
	case change.Sale != nil:
		return o.SaleID != nil && *o.SaleID == change.Sale.ID
	default:
		return o.SaleID == nil && *o.HandedOverBy == principal.MembershipID
	}
}

// handOver saves the order and deducts its stock: through the sale when there is a payment, and otherwise directly.
func (o *order) handOver(tx *gorm.DB, principal access.Principal, payment *schema.SaleInput) error {
	orderStore, err := principal.RequireStore(o.StoreID)
	if err != nil {
		return err
	}
	localDate, err := orderStore.ToLocalDate(o.StatusChangedAt)
	if err != nil {
		return err
	}
	o.HandedOverBy, o.HandedOverLocalDate = &principal.MembershipID, new(database.Date(localDate))
	if payment != nil {
		if !o.isPaidBy(*payment) {
			return apperror.Conflict("sale_differs_from_order", "the store, lines or total of sale %s differ from order %s", payment.ID, o.ID)
		}
		o.SaleID = &payment.ID
	}
	if err := tx.Save(o).Error; err != nil {
		return err
	}
	if payment != nil {
		return sale.CreateOrderSale(tx, principal, o.ID, *payment, o.StatusChangedAt)
	}

	movements := make([]stock.Movement, len(o.Lines))
	for index, line := range o.Lines {
		movements[index] = stock.Movement{ProductID: line.ProductID, QuantityDelta: -line.Qty, OccurredAt: o.StatusChangedAt}
	}
	return stock.ApplyMovements(tx, stock.NewDocument(principal, o.StoreID, schema.MovementKindOrder, o.ID), movements)
}

func (o *order) isPaidBy(payment schema.SaleInput) bool {
	return payment.StoreID == o.StoreID && payment.Total == o.Total &&
		slices.EqualFunc(o.Lines, payment.Lines, func(ordered orderLine, sold schema.SaleLineInput) bool {
			return sold.ProductID != nil && *sold.ProductID == ordered.ProductID && sold.Qty == ordered.Qty &&
				sold.Price == ordered.Price && sold.TaxRate == ordered.TaxRate && sold.Discount == 0
		})
}
