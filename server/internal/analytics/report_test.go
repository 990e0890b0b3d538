package analytics_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

const todayQuery = "?from=" + today + "&to=" + today

func TestRangeWithoutSalesHasEmptyListsAndNoProfit(t *testing.T) {
	shop := test.NewShop(t)

	require.Equal(t, schema.Analytics{
		DailyTurnover: []schema.DailyTurnover{{Date: "2026-03-10"}, {Date: today}},
		TopByQuantity: []schema.TopProduct{},
		TopByRevenue:  []schema.TopProduct{},
		ByStore:       []schema.StoreTurnover{{StoreID: shop.StoreID, Name: "Main Street"}},
		ByCashier:     []schema.CashierTurnover{},
	}, shop.GetAnalytics("2026-03-10", today))
}

func TestCashTurnoverIsTheTotalAndNotTheAmountTendered(t *testing.T) {
	shop := test.NewShop(t)
	input := shop.BuildSale(test.BuildLine(shop.AddProduct(test.BuildProduct("Coffee", 700)), money.One))
	input.Method, input.Tendered = schema.PaymentMethodCash, new(int64(1000))
	shop.Sell(input)

	require.Equal(t, schema.TurnoverByMethod{Cash: 700}, shop.GetAnalytics(today, today).TurnoverByMethod)
}

func TestSplitPaymentCountsUnderBothMethods(t *testing.T) {
	shop, line := newShopWithLine(t)
	input := shop.BuildSale(line)
	input.Method, input.CardAmount, input.Tendered = schema.PaymentMethodSplit, new(int64(150)), new(int64(200))
	shop.Sell(input)

	require.Equal(t, schema.TurnoverByMethod{Cash: 100, Card: 150}, shop.GetAnalytics(today, today).TurnoverByMethod)
}

func TestSaleCountsOnTheStoresDayAndNotOnTheUTCDay(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.SellAt(shop.AddStore("Roma", "America/Mexico_City"), "2026-03-11T01:30:00Z", line)

	require.Equal(t, []schema.DailyTurnover{{Date: "2026-03-10", Turnover: 250}, {Date: today}},
		shop.GetAnalytics("2026-03-10", today).DailyTurnover)
}

func TestTwentyFiveHourDayIsOneEntry(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.Server.Clock.Set(time.Date(2026, time.November, 2, 12, 0, 0, 0, time.UTC))
	shop.Server.Exec("UPDATE sessions SET expires_at = '2027-01-01'")
	storeID := shop.AddStore("Brooklyn", "America/New_York")
	shop.SellAt(storeID, "2026-11-01T00:10:00-04:00", line)
	shop.SellAt(storeID, "2026-11-01T23:30:00-05:00", line)

	require.Equal(t, []schema.DailyTurnover{{Date: "2026-10-31"}, {Date: "2026-11-01", Turnover: 500}, {Date: "2026-11-02"}},
		shop.GetAnalytics("2026-10-31", "2026-11-02").DailyTurnover)
}

func TestPreviousTurnoverCoversThePrecedingPeriodOfEqualLength(t *testing.T) {
	shop, line := newShopWithLine(t)
	for _, date := range []string{"2026-03-07", "2026-03-08", "2026-03-09", "2026-03-10"} {
		shop.SellAt(shop.StoreID, date+"T12:00:00Z", line)
	}

	require.EqualValues(t, 500, shop.GetAnalytics("2026-03-10", today).PreviousTurnover)
}

func TestAverageSaleIsRoundedToTheMinorUnit(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.Sell(shop.BuildSale(line))
	shop.Sell(shop.BuildSale(line, line))
	shop.Sell(shop.BuildSale(line, line))

	require.EqualValues(t, 417, shop.GetAnalytics(today, today).AverageSale)
}

func TestTopProductsRankByQuantityWithTiesByRevenue(t *testing.T) {
	shop := test.NewShop(t)
	shop.Sell(shop.BuildSale(
		test.BuildLine(shop.AddProduct(test.BuildProduct("Wine", 900)), money.One),
		test.BuildLine(shop.AddProduct(test.BuildProduct("Gum", 50)), 2*money.One),
		test.BuildLine(shop.AddProduct(test.BuildProduct("Tea", 300)), 2*money.One),
	))

	report := shop.GetAnalytics(today, today)

	require.Equal(t, []string{"Tea", "Gum", "Wine"}, listNames(report.TopByQuantity))
	require.Equal(t, []string{"Wine", "Tea", "Gum"}, listNames(report.TopByRevenue))
}

func TestUnknownBarcodeIsTurnoverButNotATopProduct(t *testing.T) {
	shop := test.NewShop(t)
	shop.Sell(shop.BuildSale(schema.SaleLineInput{Barcode: new("4006381333931"), Qty: money.One, Price: 300}))

	report := shop.GetAnalytics(today, today)

	require.EqualValues(t, 300, report.Turnover)
	require.Empty(t, report.TopByQuantity)
}

func TestWeighedQuantityKeepsThreeDigits(t *testing.T) {
	shop := test.NewShop(t)
	input := test.BuildProduct("Apples", 380)
	input.Unit = schema.UnitKg
	apples := shop.AddProduct(input)
	shop.Sell(shop.BuildSale(test.BuildLine(apples, 1238)))

	require.Equal(t, []schema.TopProduct{{ProductID: apples.ID, Name: "Apples", Unit: schema.UnitKg, Qty: 1238, Revenue: 470}},
		shop.GetAnalytics(today, today).TopByQuantity)
}

func TestGrossProfitUsesTheCostAtTheTimeOfSale(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.Sell(shop.BuildSale(line))
	shop.Owner.Put("/products/"+line.ProductID.String(), test.BuildProduct("Dark chocolate", 400)).RequireStatus(http.StatusOK)

	require.Equal(t, new(int64(125)), shop.GetAnalytics(today, today).GrossProfit)
}

func TestGrossProfitExcludesTax(t *testing.T) {
	shop, line := newShopWithLine(t)
	line.TaxRate = 25 * money.One
	shop.Sell(shop.BuildSale(line))

	require.Equal(t, new(int64(75)), shop.GetAnalytics(today, today).GrossProfit)
}

func TestGrossProfitIsRoundedOnceForAllSales(t *testing.T) {
	shop := test.NewShop(t)
	input := test.BuildProduct("Cheese", 250)
	input.Unit = schema.UnitKg
	// Half a kilogram sells for 125 and costs 62.5.
	line := test.BuildLine(shop.AddProduct(input), money.One/2)
	shop.SellAt(shop.StoreID, "2026-03-10T12:00:00Z", line)
	shop.SellAt(shop.StoreID, "2026-03-11T12:00:00Z", line)

	require.Equal(t, new(int64(125)), shop.GetAnalytics("2026-03-10", "2026-03-11").GrossProfit)
}

func TestMissingCostIsNotCountedAsProfit(t *testing.T) {
	shop := test.NewShop(t)
	input := test.BuildProduct("Bread", 300)
	input.PurchasePrice = 0
	shop.Sell(shop.BuildSale(test.BuildLine(shop.AddProduct(input), money.One)))

	report := shop.GetAnalytics(today, today)

	require.Nil(t, report.GrossProfit)
	require.EqualValues(t, 300, report.RevenueWithoutCost)
}

func TestStoresAreListedByDescendingTurnover(t *testing.T) {
	shop, line := newShopWithLine(t)
	stationID := shop.AddStore("Station", "Europe/Berlin")
	shop.Sell(shop.BuildSale(line))
	shop.SellAt(stationID, today+"T09:00:00Z", line, line)

	require.Equal(t, []schema.StoreTurnover{
		{StoreID: stationID, Name: "Station", Turnover: 500, SaleCount: 1},
		{StoreID: shop.StoreID, Name: "Main Street", Turnover: 250, SaleCount: 1},
	}, shop.GetAnalytics(today, today).ByStore)
}

func TestDiscountsAndMarkedSalesAreReportedPerCashier(t *testing.T) {
	shop, line := newShopWithLine(t)
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)
	cashier.Post("/sales", shop.BuildSale(line)).RequireStatus(http.StatusCreated)
	line.Discount = 50
	cashier.Post("/sales", shop.BuildSale(line)).RequireStatus(http.StatusCreated)

	require.Equal(t, []schema.CashierTurnover{
		{MembershipID: cashier.MembershipID, Name: "cashier", Turnover: 450, SaleCount: 2, Discounts: 50, MarkedSaleCount: 1},
	}, shop.GetAnalytics(today, today).ByCashier)
}

func TestAnalyticsLeavesOutOtherOrganizations(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.Sell(shop.BuildSale(line))

	require.Zero(t, shop.Server.ConnectShop().GetAnalytics(today, today).Turnover)
}

func TestManagerCannotSeeAnUnassignedStore(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.AddStore("Harbour", "Europe/Berlin"))

	manager.Get("/analytics"+todayQuery+"&storeId="+shop.StoreID.String()).RequireError(http.StatusForbidden, "forbidden")
}

func TestRangeOfThreeYearsIsAccepted(t *testing.T) {
	require.Len(t, test.NewShop(t).GetAnalytics("2024-01-01", "2026-12-31").DailyTurnover, 1096)
}

func TestInvalidRangeIsRefused(t *testing.T) {
	shop := test.NewShop(t)
	for _, query := range []string{"from=2026-03-11&to=2026-03-10", "from=2024-01-01&to=2027-01-01"} {
		shop.Owner.Get("/analytics?"+query).RequireError(http.StatusUnprocessableEntity, "invalid_range")
	}
}

func TestOrderPaidElsewhereIsReportedBesideTurnover(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.HandOverPaidElsewhere(line)

	report := shop.GetAnalytics(today, today)

	require.Equal(t, []int64{0, 250, 250}, []int64{report.Turnover, report.PaidElsewhere, report.ByCashier[0].PaidElsewhere})
}
