package sale_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

// buildEuroSale returns a card sale that a phone queued while the currency was EUR.
func buildEuroSale(shop *test.Shop, lines ...schema.SaleLineInput) schema.SaleInput {
	input := shop.BuildSale(lines...)
	input.CurrencyExponent = new(2)
	return input
}

func TestSaleQueuedBeforeACurrencyChangeIsConverted(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := buildEuroSale(shop, test.BuildLine(chocolate, 2*money.One))
	input.Method, input.CardAmount, input.Tendered = schema.PaymentMethodSplit, new(int64(200)), new(int64(1000))
	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	sold := shop.Sell(input)

	require.Equal(t, []int64{2500, 5000, 2000, 3000, 7000},
		[]int64{sold.Lines[0].Price, sold.Total, sold.CardAmount, sold.CashAmount, *sold.Change})
}

func TestConvertedPriceIsNotMarked(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	shop.ChangeCurrency("JPY").RequireStatus(http.StatusOK)

	require.Empty(t, shop.Sell(buildEuroSale(shop, test.BuildLine(chocolate, money.One))).Marks)
}

func TestConvertedPaymentCoversTheSumOfTheRoundedLines(t *testing.T) {
	for _, method := range []schema.PaymentMethod{schema.PaymentMethodCard, schema.PaymentMethodCash} {
		t.Run(string(method), func(t *testing.T) {
			shop, chocolate := newShopWithProduct(t)
			input := buildEuroSale(shop, test.BuildLine(chocolate, money.One), test.BuildLine(chocolate, money.One))
			input.Method, input.Tendered = method, new(int64(500))
			shop.ChangeCurrency("JPY").RequireStatus(http.StatusOK)

			sold := shop.Sell(input)

			require.Equal(t, []int64{3, 3, 6, 6}, []int64{sold.Lines[0].Total, sold.Lines[1].Total, sold.Total, sold.CashAmount + sold.CardAmount})
		})
	}
}

func TestRetryOfAConvertedSaleReturnsTheStoredSale(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := buildEuroSale(shop, test.BuildLine(chocolate, money.One))
	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)
	sold := shop.Sell(input)

	require.Equal(t, sold, test.Decode[schema.Sale](shop.Owner.Post("/sales", input).RequireStatus(http.StatusOK)))
}

func TestFirstSaleWaitsForACurrencyChangeInProgress(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := buildEuroSale(shop, test.BuildLine(chocolate, money.One))
	changeTx := shop.Server.BeginTransaction("UPDATE organizations SET currency = 'KWD', currency_exponent = 3")

	response := shop.Server.SendBlockedRequest(changeTx, func() test.Response { return shop.Owner.Post("/sales", input) })

	require.EqualValues(t, 2500, test.Decode[schema.Sale](response).Total)
}
