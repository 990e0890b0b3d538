package receipt_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func listReorderItems(shop *test.Shop) []schema.ReorderItem {
	return test.Decode[schema.ReorderList](shop.Owner.Get("/reorder-list?storeId=" + shop.StoreID.String())).Items
}

func addProductWithMinimum(shop *test.Shop, name string, minStock money.Decimal) schema.Product {
	input := test.BuildProduct(name, 200)
	input.MinStock = minStock
	return shop.AddProduct(input)
}

func TestReorderListRestoresTheMinimumOfAProductWithoutSales(t *testing.T) {
	shop := test.NewShop(t)
	milk := addProductWithMinimum(shop, "Milk", 5*money.One)
	addProductWithMinimum(shop, "Tea", 0)

	require.Equal(t, []schema.ReorderItem{{
		ProductID: milk.ID, Name: "Milk", Unit: schema.UnitPcs, MinStock: 5 * money.One, SuggestedQty: 5 * money.One, UnitCost: 100,
	}}, listReorderItems(shop))
}

func TestReorderListAveragesOnlyTheLastFourWeeks(t *testing.T) {
	shop := test.NewShop(t)
	milk := addProductWithMinimum(shop, "Milk", 0)
	oldSale := shop.BuildSale(test.BuildLine(milk, 100*money.One))
	oldSale.CreatedAt = oldSale.CreatedAt.Add(-29 * 24 * time.Hour)
	shop.Sell(oldSale)
	shop.Sell(shop.BuildSale(test.BuildLine(milk, 56*money.One)))

	require.Equal(t, 2*money.One, listReorderItems(shop)[0].DailySales)
}

func TestReorderListCoversTwoWeeksOfAProductThatRunsOut(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	shop.PostNewReceipt(buildHeader(shop, "Dairy", ""), shop.BuildReceiptScan(milk.ID, 26*money.One))
	shop.Sell(shop.BuildSale(test.BuildLine(milk, 20*money.One)))
	shop.Server.Clock.Advance(10 * 24 * time.Hour)

	require.Equal(t, []schema.ReorderItem{{
		ProductID: milk.ID, Name: "Milk", Unit: schema.UnitPcs, Supplier: "Dairy", UnitCost: 100,
		Quantity: 6 * money.One, DailySales: 2 * money.One, DaysLeft: new(3), SuggestedQty: 22 * money.One,
	}}, listReorderItems(shop))
}

func TestReorderListOmitsAProductWithEnoughStock(t *testing.T) {
	shop := test.NewShop(t)
	milk := shop.AddStockedProduct("Milk", 100*money.One)
	shop.Sell(shop.BuildSale(test.BuildLine(milk, 7*money.One)))

	require.Equal(t, []schema.ReorderItem{}, listReorderItems(shop))
}

func TestReorderListTakesTheSupplierOnlyFromAssignedStores(t *testing.T) {
	shop := test.NewShop(t)
	shop.PostDelivery(addProductWithMinimum(shop, "Milk", 5*money.One).ID, money.One)
	harbourID := shop.AddStore("Harbour", "Europe/Berlin")
	getSupplier := func(member test.Member) string {
		return test.Decode[schema.ReorderList](member.Get("/reorder-list?storeId=" + harbourID.String())).Items[0].Supplier
	}

	require.Equal(t, "Cocoa Ltd", getSupplier(shop.Owner))
	require.Empty(t, getSupplier(shop.AddMember(schema.RoleManager, harbourID)))
}
