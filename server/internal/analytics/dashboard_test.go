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

// today is the date of the test clock.
const today = "2026-03-11"

// newShopWithLine returns a shop and a sale line of one piece at 2.50, which cost 1.25.
func newShopWithLine(t *testing.T) (*test.Shop, schema.SaleLineInput) {
	shop := test.NewShop(t)
	return shop, test.BuildLine(shop.AddProduct(test.BuildProduct("Dark chocolate", 250)), money.One)
}

func getDashboard(member test.Member) schema.Dashboard {
	return test.Decode[schema.Dashboard](member.Get("/dashboard"))
}

func listNames(products []schema.TopProduct) []string {
	names := make([]string, len(products))
	for index, product := range products {
		names[index] = product.Name
	}
	return names
}

func TestDashboardOfANewShopHasSevenEmptyDays(t *testing.T) {
	dashboard := getDashboard(test.NewShop(t).Owner)

	require.Len(t, dashboard.DailyTurnover, 7)
	require.Equal(t, schema.DailyTurnover{Date: today}, dashboard.DailyTurnover[6])
	require.Equal(t, []schema.TopProduct{}, dashboard.TopProducts)
}

func TestDashboardSeparatesTodayFromEarlierDays(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.SellAt(shop.StoreID, "2026-03-10T12:00:00Z", line)
	shop.Sell(shop.BuildSale(line, line))

	dashboard := getDashboard(shop.Owner)

	require.EqualValues(t, 500, dashboard.Turnover)
	require.Equal(t, 1, dashboard.SaleCount)
	require.Equal(t, []schema.DailyTurnover{{Date: "2026-03-10", Turnover: 250}, {Date: today, Turnover: 500}}, dashboard.DailyTurnover[5:])
}

func TestDashboardUsesEachStoresOwnDay(t *testing.T) {
	shop, line := newShopWithLine(t)
	aucklandID := shop.AddStore("Auckland", "Pacific/Auckland")
	shop.SellAt(aucklandID, "2026-03-11T23:00:00+13:00", line, line, line)
	shop.SellAt(aucklandID, "2026-03-12T00:30:00+13:00", line)
	shop.Sell(shop.BuildSale(line))

	require.EqualValues(t, 500, getDashboard(shop.Owner).Turnover)
}

func TestLastWeekTurnoverEndsAtTheSameLocalTimeAcrossAClockChange(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.Server.Clock.Set(time.Date(2026, time.March, 30, 10, 0, 0, 0, time.UTC)) // Noon in Berlin, in summer time.
	shop.SellAt(shop.StoreID, "2026-03-23T11:59:00+01:00", line)
	shop.SellAt(shop.StoreID, "2026-03-23T12:01:00+01:00", line, line)

	require.EqualValues(t, 250, getDashboard(shop.Owner).LastWeekTurnover)
}

func TestDashboardListsTodaysTopFiveByQuantity(t *testing.T) {
	shop := test.NewShop(t)
	for index, name := range []string{"A", "B", "C", "D", "E", "F"} {
		shop.Sell(shop.BuildSale(test.BuildLine(shop.AddProduct(test.BuildProduct(name, 100)), money.Decimal(index+1)*money.One)))
	}

	require.Equal(t, []string{"F", "E", "D", "C", "B"}, listNames(getDashboard(shop.Owner).TopProducts))
}

func TestManagersDashboardLeavesOutUnassignedStores(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.Sell(shop.BuildSale(line))
	manager := shop.AddMember(schema.RoleManager, shop.AddStore("Harbour", "Europe/Berlin"))

	require.Zero(t, getDashboard(manager).Turnover)
}

func TestCashierCannotSeeTheDashboard(t *testing.T) {
	shop := test.NewShop(t)

	shop.AddMember(schema.RoleCashier, shop.StoreID).Get("/dashboard").RequireError(http.StatusForbidden, "forbidden")
}
