package analytics_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func TestRefundReducesNetOnItsOwnDayAndLeavesTurnover(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.RefundFirstLine(shop.SellAt(shop.StoreID, "2026-03-10T12:00:00Z", line), true)

	saleDay, refundDay := shop.GetAnalytics("2026-03-10", "2026-03-10"), shop.GetAnalytics(today, today)

	require.Equal(t, []int64{250, 0, 250}, []int64{saleDay.Turnover, saleDay.Refunds, saleDay.Net})
	require.Equal(t, []int64{0, 250, -250}, []int64{refundDay.Turnover, refundDay.Refunds, refundDay.Net})
}

func TestRefundIsReportedForTheMemberWhoMadeIt(t *testing.T) {
	shop, line := newShopWithLine(t)
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)
	shop.RefundFirstLine(test.Decode[schema.Sale](cashier.Post("/sales", shop.BuildSale(line))), true)

	require.Equal(t, []schema.CashierTurnover{
		{MembershipID: cashier.MembershipID, Name: "cashier", Turnover: 250, SaleCount: 1},
		{MembershipID: shop.Owner.MembershipID, Name: "Test user", Refunds: 250},
	}, shop.GetAnalytics(today, today).ByCashier)
}

func TestTaxIsChargedMinusRefunded(t *testing.T) {
	shop, line := newShopWithLine(t)
	line.Qty, line.TaxRate = 3*money.One, 25*money.One
	shop.RefundFirstLine(shop.Sell(shop.BuildSale(line)), true)

	require.EqualValues(t, 100, shop.GetAnalytics(today, today).Tax)
}

func TestRefundToStockCancelsTheProfit(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.RefundFirstLine(shop.Sell(shop.BuildSale(line)), true)

	require.Equal(t, new(int64(0)), shop.GetAnalytics(today, today).GrossProfit)
}

func TestRefundOfAnEarlierSaleIsALossOnItsOwnDay(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.RefundFirstLine(shop.SellAt(shop.StoreID, "2026-03-10T12:00:00Z", line), true)

	require.Equal(t, new(int64(-125)), shop.GetAnalytics(today, today).GrossProfit)
}

func TestRefundWithoutReturnToStockLosesTheCost(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.RefundFirstLine(shop.Sell(shop.BuildSale(line)), false)

	require.Equal(t, new(int64(-125)), shop.GetAnalytics(today, today).GrossProfit)
}
