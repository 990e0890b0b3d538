package export_test

import (
	"testing"

	"tillory/server/internal/money"
	"tillory/server/test"
)

var dataSets = []string{"sales", "stock"}

// newTradingShop returns a shop with a row in every sheet.
func newTradingShop(t *testing.T) *test.Shop {
	shop, line := newShopWithLine(t)
	line.TaxRate = 19 * money.One
	shop.SellAt(shop.StoreID, "2026-03-02T00:30:17.9+01:00", line, test.BuildLine(shop.AddProduct(test.BuildProduct(" <Café> & 抹茶", 1999)), money.One))
	return shop
}
