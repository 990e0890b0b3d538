package sale_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func listPopularProductIDs(shop *test.Shop) []uuid.UUID {
	return test.Decode[schema.ProductIDList](shop.Owner.Get("/popular-products?storeId=" + shop.StoreID.String())).Items
}

func TestUnknownBarcodeIsListedWithItsLatestSale(t *testing.T) {
	shop := test.NewShop(t)
	shop.Sell(shop.BuildSale(buildUnknownLine("0036000291452", 199), buildUnknownLine("0036000291452", 199)))
	shop.Server.Clock.Advance(time.Hour)
	shop.Sell(shop.BuildSale(buildUnknownLine("036000291452", 149)))

	list := test.Decode[schema.UnknownBarcodeList](shop.Owner.Get("/unknown-barcodes"))

	require.Equal(t, []schema.UnknownBarcode{
		{Barcode: "036000291452", SaleCount: 2, LastPrice: 149, LastSoldAt: shop.Server.Clock.Now()},
	}, list.Items)
}

func TestBarcodeLeavesTheListOnceItHasProduct(t *testing.T) {
	shop := test.NewShop(t)
	shop.Sell(shop.BuildSale(buildUnknownLine("036000291452", 199)))

	shop.AddProduct(test.BuildProduct("Tissues", 199, "0036000291452"))

	require.JSONEq(t, `{"items": []}`, string(shop.Owner.Get("/unknown-barcodes").Body))
}

func TestPopularProductsAreRankedByHowOftenTheyAreSold(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	milk := shop.AddProduct(test.BuildProduct("Milk", 119))
	shop.Sell(shop.BuildSale(test.BuildLine(chocolate, 9*money.One), test.BuildLine(milk, money.One)))
	shop.Sell(shop.BuildSale(test.BuildLine(milk, money.One), buildUnknownLine("12345", 199)))

	require.Equal(t, []uuid.UUID{milk.ID, chocolate.ID}, listPopularProductIDs(shop))
}

func TestPopularProductsIgnoreOldSales(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := shop.BuildSale(test.BuildLine(chocolate, money.One))
	input.CreatedAt = input.CreatedAt.AddDate(0, 0, -14)
	shop.Sell(input)

	require.Equal(t, []uuid.UUID{}, listPopularProductIDs(shop))
}

func TestPopularProductsOmitInactiveProducts(t *testing.T) {
	shop, _ := newShopWithSale(t, money.One)
	shop.Server.Exec("UPDATE products SET active = false")

	require.Empty(t, listPopularProductIDs(shop))
}
