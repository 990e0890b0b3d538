package order_test

import (
	"testing"

	"github.com/google/uuid"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

// orderShop is a shop that sells one product at 2.50.
type orderShop struct {
	*test.Shop
	chocolate schema.Product
}

func newOrderShop(t *testing.T) orderShop {
	shop := test.NewShop(t)
	return orderShop{shop, shop.AddProduct(test.BuildProduct("Dark chocolate", 250))}
}

// buildOrder returns a pickup order of two pieces.
func (s orderShop) buildOrder() schema.OrderInput {
	return schema.OrderInput{
		ID: uuid.New(), StoreID: s.StoreID, CustomerName: "Hotel Aster", IsPickup: true,
		Lines: []schema.OrderLineInput{{ProductID: s.chocolate.ID, Qty: 2 * money.One, Price: 250}},
	}
}

// placeOrder creates input and moves it through statuses as the owner.
func (s orderShop) placeOrder(input schema.OrderInput, statuses ...schema.OrderStatus) schema.Order {
	placed := test.Decode[schema.Order](s.Owner.Post("/orders", input))
	for _, status := range statuses {
		placed = test.Decode[schema.Order](postStatus(s.Owner, placed, status))
	}
	return placed
}

func (s orderShop) placeReadyPickup() schema.Order {
	return s.placeOrder(s.buildOrder(), schema.OrderStatusConfirmed, schema.OrderStatusReady)
}

func (s orderShop) buildPayment(paid schema.Order) *schema.SaleInput {
	payment := s.BuildSale()
	payment.Total, payment.TaxIncluded = paid.Total, paid.TaxIncluded
	for _, line := range paid.Lines {
		payment.Lines = append(payment.Lines, schema.SaleLineInput{ProductID: &line.ProductID, Qty: line.Qty, Price: line.Price, TaxRate: line.TaxRate})
	}
	return &payment
}

func (s orderShop) getStock() money.Decimal {
	return s.GetQuantity(s.StoreID, s.chocolate.ID)
}

func getPath(target schema.Order) string {
	return "/orders/" + target.ID.String()
}

func postStatus(member test.Member, target schema.Order, status schema.OrderStatus) test.Response {
	return member.Post(getPath(target)+"/status", schema.OrderStatusChange{Status: status})
}

func postHandOver(member test.Member, target schema.Order, payment *schema.SaleInput) test.Response {
	return member.Post(getPath(target)+"/status", schema.OrderStatusChange{Status: schema.OrderStatusHandedOver, Sale: payment})
}
