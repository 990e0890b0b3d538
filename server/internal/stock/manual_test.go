package stock_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func buildTransfer(fromStoreID, toStoreID, productID uuid.UUID, qty money.Decimal) schema.StockTransfer {
	return schema.StockTransfer{
		ID: uuid.New(), FromStoreID: fromStoreID, ToStoreID: toStoreID, Lines: []schema.QuantityLine{{ProductID: productID, Qty: qty}},
	}
}

func TestRetriedAdjustmentIsAppliedOnce(t *testing.T) {
	shop := test.NewShop(t)
	milk := shop.AddStockedProduct("Milk", 10*money.One)
	adjustment := shop.BuildAdjustment(milk.ID, -2*money.One)

	statuses := test.SendInParallel(4, func(int) test.Response { return shop.Owner.Post("/stock-adjustments", adjustment) })

	require.Equal(t, map[int]int{http.StatusNoContent: 4}, statuses)
	require.Equal(t, 8*money.One, shop.GetQuantity(shop.StoreID, milk.ID))
}

func TestAdjustmentIDWithOtherContentIsAConflict(t *testing.T) {
	shop := test.NewShop(t)
	adjustment := shop.BuildAdjustment(shop.AddProduct(test.BuildProduct("Milk", 200)).ID, money.One)
	shop.Owner.Post("/stock-adjustments", adjustment).RequireStatus(http.StatusNoContent)
	adjustment.QtyDelta = 2 * money.One

	shop.Owner.Post("/stock-adjustments", adjustment).RequireError(http.StatusConflict, "id_conflict")
}

func TestInvalidAdjustmentIsRefused(t *testing.T) {
	shop := test.NewShop(t)
	milk := shop.AddProduct(test.BuildProduct("Milk", 200))
	bag := test.BuildProduct("Bag", 10)
	bag.TracksStock = new(false)

	for code, adjustment := range map[string]schema.StockAdjustment{
		"invalid_quantity":    shop.BuildAdjustment(milk.ID, 0),
		"fractional_quantity": shop.BuildAdjustment(milk.ID, -money.One/2),
		"unknown_product":     shop.BuildAdjustment(uuid.New(), money.One),
		"stock_not_tracked":   shop.BuildAdjustment(shop.AddProduct(bag).ID, money.One),
	} {
		shop.Owner.Post("/stock-adjustments", adjustment).RequireError(http.StatusUnprocessableEntity, code)
	}
}

func TestRetriedTransferMovesStockOnce(t *testing.T) {
	shop := test.NewShop(t)
	milk, harborID := shop.AddStockedProduct("Milk", 10*money.One), shop.AddStore("Harbor", "UTC")
	transfer := buildTransfer(shop.StoreID, harborID, milk.ID, 3*money.One)

	statuses := test.SendInParallel(4, func(int) test.Response { return shop.Owner.Post("/stock-transfers", transfer) })

	require.Equal(t, map[int]int{http.StatusNoContent: 4}, statuses)
	require.Equal(t, 7*money.One, shop.GetQuantity(shop.StoreID, milk.ID))
	require.Equal(t, 3*money.One, shop.GetQuantity(harborID, milk.ID))
}

func TestOppositeTransfersDoNotDeadlock(t *testing.T) {
	shop := test.NewShop(t)
	milk := shop.AddStockedProduct("Milk", 10*money.One)
	storeIDs := []uuid.UUID{shop.StoreID, shop.AddStore("Harbor", "UTC")}

	statuses := test.SendInParallel(20, func(index int) test.Response {
		return shop.Owner.Post("/stock-transfers", buildTransfer(storeIDs[index%2], storeIDs[1-index%2], milk.ID, money.One))
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 20}, statuses)
}

func TestTransferWithinOneStoreIsRefused(t *testing.T) {
	shop := test.NewShop(t)
	transfer := buildTransfer(shop.StoreID, shop.StoreID, shop.AddStockedProduct("Milk", money.One).ID, money.One)

	shop.Owner.Post("/stock-transfers", transfer).RequireError(http.StatusUnprocessableEntity, "same_store")
}

func TestTransferToAnUnassignedStoreIsForbidden(t *testing.T) {
	shop := test.NewShop(t)
	transfer := buildTransfer(shop.StoreID, shop.AddStore("Harbor", "UTC"), shop.AddStockedProduct("Milk", money.One).ID, money.One)

	shop.AddMember(schema.RoleManager, shop.StoreID).Post("/stock-transfers", transfer).RequireError(http.StatusForbidden, "forbidden")
}
