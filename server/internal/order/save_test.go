package order_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func (s orderShop) buildUpdate(qty money.Decimal) schema.OrderUpdate {
	return schema.OrderUpdate{CustomerName: "Canal Bistro", Lines: []schema.OrderLineInput{{ProductID: s.chocolate.ID, Qty: qty, Price: 250}}}
}

func TestOrderTakesTaxFromProductAndOrganization(t *testing.T) {
	shop := newOrderShop(t)
	shop.Server.Exec("UPDATE organizations SET default_tax_rate = 20, tax_included = false")
	coffee := test.BuildProduct("Coffee", 990)
	coffee.TaxRate = new(5 * money.One)
	input := shop.buildOrder()
	input.Lines = append(input.Lines, schema.OrderLineInput{ProductID: shop.AddProduct(coffee).ID, Qty: money.One, Price: 990})

	placed := shop.placeOrder(input)

	require.False(t, placed.TaxIncluded)
	require.Equal(t, []int64{600, 1040, 1640}, []int64{placed.Lines[0].Total, placed.Lines[1].Total, placed.Total})
}

func TestRetryReturnsStoredOrder(t *testing.T) {
	shop := newOrderShop(t)
	input := shop.buildOrder()
	first := shop.placeOrder(input)

	retry := shop.Owner.Post("/orders", input).RequireStatus(http.StatusOK)

	require.Equal(t, first, test.Decode[schema.Order](retry))
}

func TestParallelPostsOfOneOrderUseOneNumber(t *testing.T) {
	shop := newOrderShop(t)
	input := shop.buildOrder()

	statuses := test.SendInParallel(6, func(int) test.Response { return shop.Owner.Post("/orders", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 5}, statuses)
	require.Equal(t, 2, shop.placeOrder(shop.buildOrder()).Number)
}

func TestOrderIDWithOtherContentIsRefused(t *testing.T) {
	shop := newOrderShop(t)
	input := shop.buildOrder()
	shop.placeOrder(input)
	input.Lines[0].Qty = money.One

	shop.Owner.Post("/orders", input).RequireError(http.StatusConflict, "id_conflict")
}

func TestInvalidOrderIsRefusedAndStoresNothing(t *testing.T) {
	shop := newOrderShop(t)
	cases := []struct {
		expectedCode string
		line         schema.OrderLineInput
	}{
		{"unknown_product", schema.OrderLineInput{ProductID: uuid.New(), Qty: money.One}},
		{"invalid_quantity", schema.OrderLineInput{ProductID: shop.chocolate.ID, Qty: 0}},
		{"invalid_quantity", schema.OrderLineInput{ProductID: shop.chocolate.ID, Qty: money.One / 2}},
		{"amount_too_large", schema.OrderLineInput{ProductID: shop.chocolate.ID, Qty: money.One, Price: money.MaxAmount}},
	}
	for _, testCase := range cases {
		input := shop.buildOrder()
		input.Lines = append(input.Lines, testCase.line)
		shop.Owner.Post("/orders", input).RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
	}

	require.Zero(t, shop.Server.CountRows("orders"))
}

func TestEditReplacesCustomerAndLines(t *testing.T) {
	shop := newOrderShop(t)
	confirmed := shop.placeOrder(shop.buildOrder(), schema.OrderStatusConfirmed)

	shop.Owner.Put(getPath(confirmed), shop.buildUpdate(3*money.One)).RequireStatus(http.StatusOK)

	edited := test.Decode[schema.Order](shop.Owner.Get(getPath(confirmed)))
	require.Equal(t, "Canal Bistro", edited.CustomerName)
	require.False(t, edited.IsPickup)
	require.Len(t, edited.Lines, 1)
	require.Equal(t, int64(750), edited.Total)
}

func TestReadyOrderCannotBeEdited(t *testing.T) {
	shop := newOrderShop(t)

	shop.Owner.Put(getPath(shop.placeReadyPickup()), shop.buildUpdate(money.One)).RequireError(http.StatusConflict, "order_not_editable")
}
