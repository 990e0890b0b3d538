package analytics_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func requestProductReport(member test.Member, line schema.SaleLineInput) test.Response {
	return member.Get("/analytics/products/" + line.ProductID.String() + todayQuery)
}

func TestProductReportSumsThatProductInTheRange(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.SellAt(shop.StoreID, "2026-03-10T12:00:00Z", line)
	shop.Sell(shop.BuildSale(line, line, test.BuildLine(shop.AddProduct(test.BuildProduct("Tea", 300)), money.One)))

	report := test.Decode[schema.ProductReport](requestProductReport(shop.Owner, line))

	require.Equal(t, 2*money.One, report.Qty)
	require.EqualValues(t, 500, report.Revenue)
	require.Equal(t, []schema.DailyTurnover{{Date: today, Turnover: 500}}, report.DailyTurnover)
}

func TestProductReportListsStockInEveryStore(t *testing.T) {
	shop, line := newShopWithLine(t)
	harbourID := shop.AddStore("Harbour", "Europe/Berlin")
	shop.Sell(shop.BuildSale(line))

	require.Equal(t, []schema.StoreQuantity{
		{StoreID: shop.StoreID, Name: "Main Street", Quantity: -money.One},
		{StoreID: harbourID, Name: "Harbour"},
	}, test.Decode[schema.ProductReport](requestProductReport(shop.Owner, line)).Stock)
}

func TestLastReceiptsLeaveOutAReversedOne(t *testing.T) {
	shop, line := newShopWithLine(t)
	posted := shop.PostDelivery(*line.ProductID, 3*money.One)
	shop.ReverseDelivery(shop.PostDelivery(*line.ProductID, 30*money.One))

	require.Equal(t, []schema.ProductReceipt{
		{ReceiptID: posted.ID, Number: 1, Supplier: "Cocoa Ltd", Qty: 3 * money.One, UnitCost: 125, PostedAt: shop.Server.Clock.Now()},
	}, test.Decode[schema.ProductReport](requestProductReport(shop.Owner, line)).LastReceipts)
}

func TestProductOfAnotherOrganizationHasNoReport(t *testing.T) {
	shop, line := newShopWithLine(t)

	requestProductReport(shop.Server.ConnectShop().Owner, line).RequireError(http.StatusNotFound, "not_found")
}
