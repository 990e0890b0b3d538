package stock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/database"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func TestHistoryOrdersAnOfflineSaleByWhenItOccurred(t *testing.T) {
	shop := test.NewShop(t)
	milk := shop.AddStockedProduct("Milk", 10*money.One)
	shop.Server.Clock.Advance(time.Hour)
	offlineSale := shop.BuildSale(test.BuildLine(milk, 2*money.One))
	shop.Server.Clock.Advance(time.Hour)
	shop.PostNewReceipt(shop.BuildReceiptScan(milk.ID, 5*money.One))
	shop.Sell(offlineSale)

	var balances []money.Decimal
	for _, movement := range shop.ListMovements(shop.StoreID, milk.ID) {
		balances = append(balances, movement.Balance)
	}

	require.Equal(t, []money.Decimal{13 * money.One, 8 * money.One, 10 * money.One}, balances)
}

func TestBalanceContinuesOnTheNextPage(t *testing.T) {
	shop := test.NewShop(t)
	milk := shop.AddStockedProduct("Milk", 100*money.One)
	for range database.ListPageSize + 1 {
		shop.Sell(shop.BuildSale(test.BuildLine(milk, money.One)))
	}
	path := "/stock-movements?storeId=" + shop.StoreID.String() + "&productId=" + milk.ID.String()
	cursor := test.Decode[schema.StockMovementPage](shop.Owner.Get(path)).NextCursor

	items := test.Decode[schema.StockMovementPage](shop.Owner.Get(path + "&cursor=" + cursor)).Items

	require.Len(t, items, 2)
	require.Equal(t, []money.Decimal{99 * money.One, 100 * money.One}, []money.Decimal{items[0].Balance, items[1].Balance})
}

func TestHistoryShowsTheNumbersOfSalesAndReceipts(t *testing.T) {
	shop := test.NewShop(t)
	milk := shop.AddProduct(test.BuildProduct("Milk", 200))
	shop.PostNewReceipt(shop.BuildReceiptScan(milk.ID, money.One))
	sale := shop.Sell(shop.BuildSale(test.BuildLine(milk, money.One)))

	movements := shop.ListMovements(shop.StoreID, milk.ID)

	require.Equal(t, []string{sale.Number, "1"}, []string{movements[0].DocumentNumber, movements[1].DocumentNumber})
}

func TestHistoryShowsWhoAdjustedAndWhy(t *testing.T) {
	shop := test.NewShop(t)
	milk := shop.AddStockedProduct("Milk", 10*money.One)
	adjustment := shop.BuildAdjustment(milk.ID, -money.One)
	adjustment.Reason, adjustment.Note = schema.AdjustmentReasonDamaged, "Dropped"
	shop.AddMember(schema.RoleManager, shop.StoreID).Post("/stock-adjustments", adjustment).RequireStatus(http.StatusNoContent)

	movement := shop.ListMovements(shop.StoreID, milk.ID)[0]

	require.Equal(t, "manager", movement.MemberName)
	require.Equal(t, &adjustment.Reason, movement.Reason)
	require.Equal(t, "Dropped", movement.Note)
}

func TestHistoryShowsTheOtherStoreOfATransfer(t *testing.T) {
	shop := test.NewShop(t)
	milk, harborID := shop.AddStockedProduct("Milk", 10*money.One), shop.AddStore("Harbor", "UTC")
	shop.Owner.Post("/stock-transfers", buildTransfer(shop.StoreID, harborID, milk.ID, money.One)).RequireStatus(http.StatusNoContent)

	require.Equal(t, "Harbor", shop.ListMovements(shop.StoreID, milk.ID)[0].OtherStoreName)
	require.Equal(t, "Main Street", shop.ListMovements(harborID, milk.ID)[0].OtherStoreName)
}

func TestHistoryOfAProductWithoutMovementsIsEmpty(t *testing.T) {
	shop := test.NewShop(t)

	require.Equal(t, []schema.StockMovement{}, shop.ListMovements(shop.StoreID, shop.AddProduct(test.BuildProduct("Milk", 200)).ID))
}
