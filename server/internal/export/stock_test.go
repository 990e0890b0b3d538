package export_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

const stockIndex = 7

func TestStockHasTheImportsHeadersAndItsValue(t *testing.T) {
	shop := test.NewShop(t)
	input := test.BuildProduct("Tea", 300, "036000291452", "4006381333931")
	input.SKU, input.Category, input.MinStock = "007", "Drinks", 5*money.One
	shop.Sell(shop.BuildSale(test.BuildLine(shop.AddProduct(input), 2*money.One)))

	sheet := getSheet(t, shop, "stock", "Stock")

	require.Equal(t, []string{"name", "sku", "barcode", "category", "unit", "price", "cost", "stock", "min stock", "store", "value"}, listHeaders(sheet))
	require.Equal(t, [][]any{{"Tea", "007", "036000291452, 4006381333931", "Drinks", "pcs", 3.0, 1.5, -2.0, 5.0, "Main Street", -3.0}}, sheet.Rows)
}

func TestStockIsAsOfTheEndOfTheLastDayInStoreTime(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.SellAt(shop.StoreID, "2026-03-01T12:00:00+01:00", line)
	shop.SellAt(shop.StoreID, "2026-03-09T23:59:00+01:00", line)
	shop.SellAt(shop.StoreID, "2026-03-10T00:01:00+01:00", line)

	sheet := (*getExport(shop.Owner, "stock?from=2026-03-09&to=2026-03-09").Sheets)[0]

	require.Equal(t, -2.0, sheet.Rows[0][stockIndex])
}

func TestUnknownCostLeavesCostAndValueEmpty(t *testing.T) {
	shop := test.NewShop(t)
	input := test.BuildProduct("Bread", 300)
	input.PurchasePrice = 0
	shop.AddProduct(input)

	require.Equal(t, [][]any{{"Bread", nil, nil, nil, "pcs", 3.0, nil, 0.0, 0.0, "Main Street", nil}}, getSheet(t, shop, "stock", "Stock").Rows)
}

func TestProductThatDoesNotTrackStockIsLeftOut(t *testing.T) {
	shop := test.NewShop(t)
	input := test.BuildProduct("Gift wrapping", 100)
	input.TracksStock = new(false)
	shop.AddProduct(input)

	require.Equal(t, [][]any{}, getSheet(t, shop, "stock", "Stock").Rows)
}

func TestMovementBalanceIncludesMovementsBeforeTheRange(t *testing.T) {
	shop, line := newShopWithLine(t)
	sold := shop.Sell(shop.BuildSale(line))
	shop.SellAt(shop.StoreID, "2026-02-28T23:59:00+01:00", line, line)

	require.Equal(t, [][]any{{now, "Main Street", "Dark chocolate", nil, "sale", -1.0, -3.0, sold.Number, "Test user", nil, nil, nil}},
		getSheet(t, shop, "movements", "Movements").Rows)
}

func TestReorderExportHasTheSuggestionOfTheReorderList(t *testing.T) {
	shop := test.NewShop(t)
	input := test.BuildProduct("Tea", 200)
	input.MinStock = 5 * money.One
	shop.PostDelivery(shop.AddProduct(input).ID, money.One)
	list := test.Decode[schema.ReorderList](shop.Owner.Get("/reorder-list?storeId=" + shop.StoreID.String()))
	qty := float64(list.Items[0].SuggestedQty / money.One)

	require.Equal(t, [][]any{{"Cocoa Ltd", "Main Street", "Tea", nil, nil, "pcs", qty, 1.0, qty, 1.0, 5.0, 0.0, nil}},
		getSheet(t, shop, "reorder", "Reorder").Rows)
}

func TestStockFileImportsIntoAnotherShopUnchanged(t *testing.T) {
	source := test.NewShop(t)
	input := test.BuildProduct("=Apples", 199_999, "036000291452", "4006381333931")
	input.SKU, input.Category, input.Unit, input.MinStock = "007", "Fruit", schema.UnitKg, 2500
	source.PostDelivery(source.AddProduct(input).ID, 1238)
	file := test.File{ContentType: "application/octet-stream", Content: source.Owner.Get("/exports/stock/file" + marchQuery).Body}
	target := source.Server.ConnectShop()

	target.Owner.Upload(http.MethodPost, "/product-imports", file, map[string]string{"storeId": target.StoreID.String(), "dryRun": "false"}).
		RequireStatus(http.StatusOK)

	require.Equal(t, getSheet(t, source, "stock", "Stock"), getSheet(t, target, "stock", "Stock"))
}

func TestStockFileOfAllStoresImportsOneStoreAtATime(t *testing.T) {
	source, line := newShopWithLine(t)
	source.PostDelivery(*line.ProductID, 8*money.One)
	source.SellAt(source.AddStore("Harbour", "Europe/Berlin"), "2026-03-01T12:00:00+01:00", line)
	file := test.File{ContentType: "application/octet-stream", Content: source.Owner.Get("/exports/stock/file" + marchQuery).Body}
	target := source.Server.ConnectShop()

	for _, storeID := range []uuid.UUID{target.StoreID, target.AddStore("Harbour", "Europe/Berlin")} {
		target.Owner.Upload(http.MethodPost, "/product-imports", file, map[string]string{"storeId": storeID.String()}).RequireStatus(http.StatusOK)
	}

	require.Equal(t, getSheet(t, source, "stock", "Stock"), getSheet(t, target, "stock", "Stock"))
}
