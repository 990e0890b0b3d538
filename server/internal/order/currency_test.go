package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func (s orderShop) buildEuroOrder() schema.OrderInput {
	input := s.buildOrder()
	input.CurrencyExponent = new(2)
	return input
}

func TestOrderEnteredBeforeACurrencyChangeIsConverted(t *testing.T) {
	shop := newOrderShop(t)
	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	placed := shop.placeOrder(shop.buildEuroOrder())

	require.Equal(t, []int64{2500, 5000}, []int64{placed.Lines[0].Price, placed.Total})
}

func TestEditEnteredBeforeACurrencyChangeIsConverted(t *testing.T) {
	shop := newOrderShop(t)
	placed := shop.placeOrder(shop.buildOrder())
	update := shop.buildUpdate(3 * money.One)
	update.CurrencyExponent = new(2)
	shop.ChangeCurrency("JPY").RequireStatus(http.StatusOK)

	edited := test.Decode[schema.Order](shop.Owner.Put(getPath(placed), update))

	require.Equal(t, []int64{3, 9}, []int64{edited.Lines[0].Price, edited.Total})
}

func TestRetryAfterACurrencyChangeReturnsTheConvertedOrder(t *testing.T) {
	shop := newOrderShop(t)
	input := shop.buildEuroOrder()
	shop.placeOrder(input)
	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	retry := shop.Owner.Post("/orders", input).RequireStatus(http.StatusOK)

	require.EqualValues(t, 5000, test.Decode[schema.Order](retry).Total)
}

func TestConvertedPriceAboveTheMaximumIsRefused(t *testing.T) {
	shop := newOrderShop(t)
	cheese := test.BuildProduct("Cheese", 380)
	cheese.Unit = schema.UnitKg
	input := shop.buildEuroOrder()
	// The quantity keeps the line's total below the maximum.
	input.Lines = []schema.OrderLineInput{{ProductID: shop.AddProduct(cheese).ID, Qty: money.One / 100, Price: money.MaxAmount}}
	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	shop.Owner.Post("/orders", input).RequireError(http.StatusUnprocessableEntity, "amount_too_large")
}
