package seed

import (
	"context"
	"fmt"
	"time"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

const orderStatusInterval = 25 * time.Minute

// The statuses that an order passes after it is placed.
var (
	toConfirmed = []schema.OrderStatus{schema.OrderStatusConfirmed}
	toReady     = []schema.OrderStatus{schema.OrderStatusConfirmed, schema.OrderStatusReady}
	toPickedUp  = []schema.OrderStatus{schema.OrderStatusConfirmed, schema.OrderStatusReady, schema.OrderStatusHandedOver}
	toDelivered = []schema.OrderStatus{schema.OrderStatusConfirmed, schema.OrderStatusHandedOver}
	toCancelled = []schema.OrderStatus{schema.OrderStatusCancelled}
)

type seedOrder struct {
	customerName string
	storeIndex   int
	hoursAgo     int
	isPickup     bool
	statuses     []schema.OrderStatus
}

var seedOrders = []seedOrder{
	{"Canal Street Café", 0, 216, true, toPickedUp},
	{"Little Acorns Daycare", 1, 168, false, toDelivered},
	{"Linden Guesthouse", 0, 120, false, toDelivered},
	{"Brickyard Studio", 0, 96, true, toCancelled},
	{"Eastside Rowing Club", 1, 72, true, toPickedUp},
	{"Parkview Dental", 0, 48, true, toPickedUp},
	{"Canal Street Café", 0, 24, true, toReady},
	{"Boathouse Bistro", 1, 20, true, toReady},
	{"Blue Door Bookshop", 0, 5, true, toReady},
	{"Linden Guesthouse", 0, 4, false, toConfirmed},
	{"Northlight Coworking", 0, 3, true, toConfirmed},
	{"Little Acorns Daycare", 1, 2, false, nil},
	{"Brickyard Studio", 0, 1, true, nil},
}

func (s *seeder) scheduleOrders() {
	for index, order := range seedOrders {
		store, changedAt := s.stores[order.storeIndex], s.endTime.Add(-time.Duration(order.hoursAgo)*time.Hour)
		input := schema.OrderInput{
			ID: s.generateID(), StoreID: store.id, IsPickup: order.isPickup,
			CustomerName: order.customerName, CustomerPhone: fmt.Sprintf("+120255501%d", 50+index),
		}
		var saleLines []schema.SaleLineInput
		for _, item := range s.pickItems(3 + s.random.IntN(4)) {
			line := s.generateLine(item)
			line.Qty = money.Decimal(2+s.random.IntN(5)) * money.One
			saleLines = append(saleLines, line)
			input.Lines = append(input.Lines, schema.OrderLineInput{ProductID: item.id, Qty: line.Qty, Price: line.Price})
		}
		s.schedule(changedAt, func(ctx context.Context) error {
			_, _, err := s.orders.CreateOrder(ctx, s.owner, input)
			return err
		})

		for _, status := range order.statuses {
			changedAt = changedAt.Add(orderStatusInterval)
			change := schema.OrderStatusChange{Status: status}
			if status == schema.OrderStatusHandedOver {
				store.recordSoldLines(saleLines, changedAt)
				// A pickup is paid at the register, and a delivery elsewhere.
				if order.isPickup {
					change.Sale = new(s.buildCardSale(store, saleLines, changedAt))
				}
			}
			s.schedule(changedAt, func(ctx context.Context) error {
				_, err := s.orders.ChangeOrderStatus(ctx, s.owner, input.ID, change)
				return err
			})
		}
	}
}
