package order_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/database"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func listNumbers(response test.Response) []int {
	numbers := []int{}
	for _, item := range test.Decode[schema.OrderPage](response).Items {
		numbers = append(numbers, item.Number)
	}
	return numbers
}

func TestListPagesNewestFirst(t *testing.T) {
	shop := newOrderShop(t)
	oldest := shop.placeOrder(shop.buildOrder())
	for range database.ListPageSize {
		shop.placeOrder(shop.buildOrder())
	}

	first := test.Decode[schema.OrderPage](shop.Owner.Get("/orders"))
	second := test.Decode[schema.OrderPage](shop.Owner.Get("/orders?cursor=" + first.NextCursor))

	require.Equal(t, database.ListPageSize+1, first.Items[0].Number)
	require.Equal(t, schema.OrderPage{Items: []schema.Order{oldest}}, second)
}

func TestListFiltersByStatus(t *testing.T) {
	shop := newOrderShop(t)
	shop.placeOrder(shop.buildOrder())
	shop.placeReadyPickup()
	shop.placeOrder(shop.buildOrder(), schema.OrderStatusCancelled)

	for status, expectedNumbers := range map[string][]int{"open": {2, 1}, "ready": {2}, "cancelled": {3}, "handed_over": {}} {
		require.Equal(t, expectedNumbers, listNumbers(shop.Owner.Get("/orders?status="+status)), status)
	}
}

func TestSearchMatchesNumberNameOrPhone(t *testing.T) {
	shop := newOrderShop(t)
	shop.placeOrder(shop.buildOrder())
	input := shop.buildOrder()
	input.CustomerName, input.CustomerPhone = "Canal Bistro", "+1 (202) 555-0147"
	shop.placeOrder(input)

	for search, expectedNumbers := range map[string][]int{"1": {1}, "#2": {2}, "ASTER": {1}, "202 5550": {2}, "%": {}, "99999999999": {}} {
		require.Equal(t, expectedNumbers, listNumbers(shop.Owner.Get("/orders?search="+url.QueryEscape(search))), search)
	}
}

func TestSearchStaysWithinTheOrganization(t *testing.T) {
	shop := newOrderShop(t)
	shop.placeOrder(shop.buildOrder())

	require.Empty(t, listNumbers(shop.Server.ConnectShop().Owner.Get("/orders?search=1")))
}

func TestCashierListsOnlyReadyPickupsOfTheirStore(t *testing.T) {
	shop := newOrderShop(t)
	ready := shop.placeReadyPickup()
	shop.placeOrder(shop.buildOrder())
	elsewhere := shop.buildOrder()
	elsewhere.StoreID = shop.AddStore("Harbour", "UTC")
	shop.placeOrder(elsewhere, schema.OrderStatusConfirmed, schema.OrderStatusReady)

	page := test.Decode[schema.OrderPage](shop.AddMember(schema.RoleCashier, shop.StoreID).Get("/orders"))

	ready.NextStatuses = []schema.OrderStatus{schema.OrderStatusHandedOver}
	require.Equal(t, []schema.Order{ready}, page.Items)
}

func TestCashierCannotReadOrderThatIsNotReady(t *testing.T) {
	shop := newOrderShop(t)
	placed := shop.placeOrder(shop.buildOrder())

	shop.AddMember(schema.RoleCashier, shop.StoreID).Get(getPath(placed)).RequireError(http.StatusForbidden, "forbidden")
}

func TestOrderOfAnotherOrganizationIsNotFound(t *testing.T) {
	shop := newOrderShop(t)

	shop.Server.ConnectShop().Owner.Get(getPath(shop.placeReadyPickup())).RequireError(http.StatusNotFound, "not_found")
}

func TestSummaryCountsEveryStore(t *testing.T) {
	shop := newOrderShop(t)
	emptyStoreID := shop.AddStore("Harbour", "UTC")
	shop.placeOrder(shop.buildOrder())
	shop.placeReadyPickup()
	shop.placeOrder(shop.buildOrder(), schema.OrderStatusCancelled)

	summary := test.Decode[schema.OrderSummary](shop.Owner.Get("/order-summary"))

	require.Equal(t, []schema.StoreOrderSummary{
		{StoreID: shop.StoreID, PlacedCount: 1, ReadyCount: 1, CancelledCount: 1, OpenTotal: 1000},
		{StoreID: emptyStoreID},
	}, summary.Items)
}
