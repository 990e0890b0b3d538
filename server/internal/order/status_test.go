package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func TestStockFallsOnlyAtHandOver(t *testing.T) {
	shop := newOrderShop(t)
	ready := shop.placeReadyPickup()
	require.Zero(t, shop.getStock())

	postHandOver(shop.Owner, ready, nil).RequireStatus(http.StatusOK)

	require.Equal(t, -2*money.One, shop.getStock())
	require.Zero(t, shop.Server.CountRows("sales"))
}

func TestHistoryRecordsEachStatusOnce(t *testing.T) {
	shop := newOrderShop(t)
	placed := shop.placeOrder(shop.buildOrder())
	shop.Server.Clock.Advance(time.Hour)
	postStatus(shop.Owner, placed, schema.OrderStatusConfirmed).RequireStatus(http.StatusOK)

	retry := test.Decode[schema.Order](postStatus(shop.Owner, placed, schema.OrderStatusConfirmed))

	require.Equal(t, []schema.OrderStatusEvent{
		{Status: schema.OrderStatusPlaced, ChangedAt: placed.CreatedAt},
		{Status: schema.OrderStatusConfirmed, ChangedAt: shop.Server.Clock.Now()},
	}, retry.History)
}

func TestOrderWithoutPickupSkipsReady(t *testing.T) {
	shop := newOrderShop(t)
	input := shop.buildOrder()
	input.IsPickup = false

	confirmed := shop.placeOrder(input, schema.OrderStatusConfirmed)

	require.Equal(t, []schema.OrderStatus{schema.OrderStatusHandedOver, schema.OrderStatusCancelled}, confirmed.NextStatuses)
}

func TestPickupCannotSkipReady(t *testing.T) {
	shop := newOrderShop(t)
	confirmed := shop.placeOrder(shop.buildOrder(), schema.OrderStatusConfirmed)

	postHandOver(shop.Owner, confirmed, nil).RequireError(http.StatusConflict, "invalid_status_change")
}

func TestHandedOverOrderCannotBeCancelled(t *testing.T) {
	shop := newOrderShop(t)
	ready := shop.placeReadyPickup()
	postHandOver(shop.Owner, ready, nil).RequireStatus(http.StatusOK)

	postStatus(shop.Owner, ready, schema.OrderStatusCancelled).RequireError(http.StatusConflict, "invalid_status_change")
}

func TestHandOverWithPaymentStoresSaleAndDeductsStockOnce(t *testing.T) {
	shop := newOrderShop(t)
	shop.Server.Exec("UPDATE organizations SET default_tax_rate = 20, tax_included = false")
	ready := shop.placeReadyPickup()

	handedOver := test.Decode[schema.Order](postHandOver(shop.Owner, ready, shop.buildPayment(ready)))

	sold := test.Decode[schema.SaleDetail](shop.Owner.Get("/sales/" + handedOver.SaleID.String())).Sale
	require.Equal(t, ready.ID, *sold.OrderID)
	require.Equal(t, int64(600), sold.Total)
	require.Equal(t, -2*money.One, shop.getStock())
}

func TestParallelHandOversDeductStockOnce(t *testing.T) {
	shop := newOrderShop(t)
	ready := shop.placeReadyPickup()

	statuses := test.SendInParallel(8, func(int) test.Response { return postHandOver(shop.Owner, ready, nil) })

	require.Equal(t, map[int]int{http.StatusOK: 8}, statuses)
	require.Equal(t, -2*money.One, shop.getStock())
}

func TestParallelPaymentsStoreOneSale(t *testing.T) {
	shop := newOrderShop(t)
	ready := shop.placeReadyPickup()

	statuses := test.SendInParallel(8, func(int) test.Response { return postHandOver(shop.Owner, ready, shop.buildPayment(ready)) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, statuses)
	require.Equal(t, 1, shop.Server.CountRows("sales"))
	require.Equal(t, -2*money.One, shop.getStock())
}

func TestCashierRetryOfHandOverReturnsTheSameOrder(t *testing.T) {
	shop := newOrderShop(t)
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)
	paidHere, paidElsewhere := shop.placeReadyPickup(), shop.placeReadyPickup()
	payment := shop.buildPayment(paidHere)
	handOverBoth := func() []schema.Order {
		return []schema.Order{
			test.Decode[schema.Order](postHandOver(cashier, paidHere, payment)),
			test.Decode[schema.Order](postHandOver(cashier, paidElsewhere, nil)),
		}
	}
	expected := handOverBoth()
	shop.Server.Clock.Advance(time.Minute)

	require.Equal(t, expected, handOverBoth())
}

func TestCashierLearnsThatColleagueHandedOverFirst(t *testing.T) {
	shop := newOrderShop(t)
	ready := shop.placeReadyPickup()
	postHandOver(shop.Owner, ready, nil).RequireStatus(http.StatusOK)

	refusal := postHandOver(shop.AddMember(schema.RoleCashier, shop.StoreID), ready, nil).RequireError(http.StatusConflict, "invalid_status_change")

	require.Equal(t, "handed_over", refusal.Details["status"])
}

func TestPaymentThatDiffersFromOrderIsRefused(t *testing.T) {
	shop := newOrderShop(t)
	ready := shop.placeReadyPickup()
	for _, invalidate := range []func(*schema.SaleInput){
		func(payment *schema.SaleInput) { payment.StoreID = shop.AddStore("Harbour", "UTC") },
		func(payment *schema.SaleInput) { payment.Lines[0].Qty, payment.Lines[0].Price = money.One, 500 },
		func(payment *schema.SaleInput) { payment.Lines[0].Discount, payment.Total = 100, 400 },
		func(payment *schema.SaleInput) {
			payment.Lines[0].ProductID, payment.Lines[0].Barcode = nil, new("12345")
		},
	} {
		payment := shop.buildPayment(ready)
		invalidate(payment)
		postHandOver(shop.Owner, ready, payment).RequireError(http.StatusConflict, "sale_differs_from_order")
	}
}

func TestRefusedPaymentLeavesOrderReady(t *testing.T) {
	shop := newOrderShop(t)
	ready := shop.placeReadyPickup()
	payment := shop.buildPayment(ready)
	payment.Method, payment.Tendered = schema.PaymentMethodCash, new(int64(499))

	postHandOver(shop.Owner, ready, payment).RequireError(http.StatusUnprocessableEntity, "tendered_too_small")

	require.Equal(t, ready, test.Decode[schema.Order](shop.Owner.Get(getPath(ready))))
}

func TestStoredSaleCannotPayForOrder(t *testing.T) {
	shop := newOrderShop(t)
	ready := shop.placeReadyPickup()
	payment := shop.buildPayment(ready)
	shop.Sell(*payment)

	postHandOver(shop.Owner, ready, payment).RequireError(http.StatusConflict, "id_conflict")
}

func TestPaymentWithoutHandOverIsRefused(t *testing.T) {
	shop := newOrderShop(t)
	placed := shop.placeOrder(shop.buildOrder())
	change := schema.OrderStatusChange{Status: schema.OrderStatusConfirmed, Sale: shop.buildPayment(placed)}

	shop.Owner.Post(getPath(placed)+"/status", change).RequireError(http.StatusUnprocessableEntity, "unexpected_sale")
}

func TestCashierCannotCancel(t *testing.T) {
	shop := newOrderShop(t)
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)

	postStatus(cashier, shop.placeReadyPickup(), schema.OrderStatusCancelled).RequireError(http.StatusForbidden, "forbidden")
}

func TestCashierCannotHandOverOrderWithoutPickup(t *testing.T) {
	shop := newOrderShop(t)
	input := shop.buildOrder()
	input.IsPickup = false
	confirmed := shop.placeOrder(input, schema.OrderStatusConfirmed)

	postHandOver(shop.AddMember(schema.RoleCashier, shop.StoreID), confirmed, nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestCashierCannotHandOverInUnassignedStore(t *testing.T) {
	shop := newOrderShop(t)
	cashier := shop.AddMember(schema.RoleCashier, shop.AddStore("Harbour", "UTC"))

	postHandOver(cashier, shop.placeReadyPickup(), nil).RequireError(http.StatusForbidden, "forbidden")
}
