package export_test

import (
	"math"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

// openShift opens a shift with 100.00 in cash and returns its id.
func openShift(shop *test.Shop) uuid.UUID {
	opening := schema.ShiftOpening{DeviceID: uuid.New(), StoreID: shop.StoreID, OpenedAt: shop.Server.Clock.Now(), OpeningCash: 10_000}
	shiftID := uuid.New()
	shop.Owner.Put("/shifts/"+shiftID.String(), opening).RequireStatus(http.StatusNoContent)
	return shiftID
}

// newTradingShop returns a shop that has a row in every sheet of every data set.
func newTradingShop(t *testing.T) *test.Shop {
	shop, line := newShopWithLine(t)
	line.TaxRate, line.Discount = 19*money.One, 15
	matcha := test.BuildProduct("<Café> & 抹茶", 199_999)
	matcha.Unit, matcha.MinStock = schema.UnitKg, 5*money.One
	shop.SellAt(shop.StoreID, "2026-03-02T00:30:17.9+01:00", line, test.BuildLine(shop.AddProduct(matcha), 1238))
	split := shop.BuildSale(line, line)
	split.Method, split.CardAmount, split.Tendered = schema.PaymentMethodSplit, new(int64(300)), new(int64(500))
	split.ShiftID = new(openShift(shop))
	shop.RefundFirstLine(shop.Sell(split), true)
	shop.PostDelivery(*line.ProductID, 24*money.One)
	shop.HandOverPaidElsewhere(line)
	return shop
}

func TestDailyTotalsAddUpToAnalytics(t *testing.T) {
	shop := newTradingShop(t)
	report := shop.GetAnalytics("2026-03-01", "2026-03-31")

	sheet := getSheet(t, shop, "sales", "Daily totals")

	for header, expected := range map[string]int64{
		"cash": report.TurnoverByMethod.Cash, "card": report.TurnoverByMethod.Card, "turnover": report.Turnover,
		"refunds": report.Refunds, "net": report.Net, "discounts": report.Discounts, "tax": report.Tax,
	} {
		var sum int64
		for _, row := range sheet.Rows {
			sum += int64(math.Round(row[slices.Index(listHeaders(sheet), header)].(float64) * 100))
		}
		require.Equal(t, expected, sum, header)
	}
}

func TestTaxIsSummedByRateLessRefunds(t *testing.T) {
	shop, untaxed := newShopWithLine(t)
	taxed := untaxed
	taxed.Qty, taxed.TaxRate = 3*money.One, 25*money.One
	shop.RefundFirstLine(shop.Sell(shop.BuildSale(taxed, untaxed)), true)

	require.Equal(t, [][]any{{0.0, 2.5, 0.0, 0.0, 0.0, 0.0}, {25.0, 6.0, 1.5, 2.0, 0.5, 1.0}}, getSheet(t, shop, "sales", "Tax by rate").Rows)
}

func TestRefundNamesTheReceiptOfItsSale(t *testing.T) {
	shop, line := newShopWithLine(t)
	sold := shop.SellAt(shop.StoreID, "2026-02-20T12:00:00Z", line)
	shop.RefundFirstLine(sold, false)

	require.Equal(t, [][]any{{now, "Main Street", sold.Number, "Test user", "Dark chocolate", 1.0, 2.5, "cash", "no"}},
		getSheet(t, shop, "sales", "Refunds").Rows)
}

func TestClosedShiftShowsItsCashDifference(t *testing.T) {
	shop, line := newShopWithLine(t)
	input := shop.BuildSale(line)
	input.Method, input.Tendered, input.ShiftID = schema.PaymentMethodCash, new(int64(1000)), new(openShift(shop))
	shop.Sell(input)
	closing := schema.ShiftClosing{ClosedAt: shop.Server.Clock.Now(), CountedCash: 10_200}
	shop.Owner.Post("/shifts/"+input.ShiftID.String()+"/close", closing).RequireStatus(http.StatusNoContent)

	require.Equal(t, [][]any{{now, now, "Main Street", "Test user", "Test user", 1.0, 2.5, 0.0, 0.0, 0.0, 100.0, 0.0, 0.0, 102.5, 102.0, -0.5}},
		getSheet(t, shop, "sales", "Shifts").Rows)
}

func TestReversedReceiptAndItsDraftAreLeftOut(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.PostDelivery(*line.ProductID, 3*money.One)
	shop.ReverseDelivery(shop.PostDelivery(*line.ProductID, 30*money.One))

	require.Equal(t, [][]any{{now, "Main Street", 1.0, "Cocoa Ltd", "0042", "Dark chocolate", nil, "036000291452", 3.0, nil, 1.25, 3.75}},
		getSheet(t, shop, "receipts", "Receipt lines").Rows)
	require.Equal(t, [][]any{{now, "Main Street", 1.0, "Cocoa Ltd", "0042", "Test user", 1.0, 3.75}},
		getSheet(t, shop, "receipts", "Receipts").Rows)
}

func TestOrderShowsThatItWasPaidElsewhere(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.HandOverPaidElsewhere(line)

	require.Equal(t, [][]any{{now, "Main Street", 1.0, "Hotel Aster", nil, "no", "handed over", now, "Test user", "paid elsewhere", nil, 2.5}},
		getSheet(t, shop, "orders", "Orders").Rows)
}
