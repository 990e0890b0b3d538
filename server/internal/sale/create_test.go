package sale_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func newShopWithProduct(t *testing.T) (*test.Shop, schema.Product) {
	shop := test.NewShop(t)
	return shop, shop.AddProduct(test.BuildProduct("Dark chocolate", 250))
}

func TestCashSaleReturnsChange(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := shop.BuildSale(test.BuildLine(chocolate, 2*money.One))
	input.Method, input.Tendered = schema.PaymentMethodCash, new(int64(1200))

	sold := shop.Sell(input)

	require.Equal(t, int64(500), sold.CashAmount)
	require.Equal(t, int64(700), *sold.Change)
}

func TestSplitSaleCountsEachPartUnderItsMethod(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := shop.BuildSale(test.BuildLine(chocolate, 2*money.One))
	input.Method, input.CardAmount, input.Tendered = schema.PaymentMethodSplit, new(int64(300)), new(int64(500))

	sold := shop.Sell(input)

	require.Equal(t, []int64{200, 300, 300}, []int64{sold.CashAmount, sold.CardAmount, *sold.Change})
}

func TestParallelPostsOfOneSaleStoreItOnce(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := shop.BuildSale(test.BuildLine(chocolate, 2*money.One))

	statuses := test.SendInParallel(8, func(int) test.Response { return shop.Owner.Post("/sales", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 7}, statuses)
	require.Equal(t, -2*money.One, shop.GetQuantity(shop.StoreID, chocolate.ID))
}

func TestRetryReturnsStoredSale(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := shop.BuildSale(test.BuildLine(chocolate, 1238))
	first := shop.Sell(input)

	retry := shop.Owner.Post("/sales", input).RequireStatus(http.StatusOK)

	require.Equal(t, first, test.Decode[schema.Sale](retry))
}

func TestReusedIDWithOtherContentIsRefused(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	first := shop.Sell(shop.BuildSale(test.BuildLine(chocolate, money.One)))
	other := shop.BuildSale(test.BuildLine(chocolate, 2*money.One))
	other.ID = first.ID

	shop.Owner.Post("/sales", other).RequireError(http.StatusConflict, "id_conflict")
}

func TestOneProductOnTwoLinesKeepsBoth(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)

	sold := shop.Sell(shop.BuildSale(test.BuildLine(chocolate, money.One), test.BuildLine(chocolate, 2*money.One)))

	require.Len(t, sold.Lines, 2)
	require.Equal(t, -3*money.One, shop.GetQuantity(shop.StoreID, chocolate.ID))
}

func TestSaleOfDeletedProductIsKept(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	shop.Owner.Delete("/products/" + chocolate.ID.String()).RequireStatus(http.StatusNoContent)

	sold := shop.Sell(shop.BuildSale(test.BuildLine(chocolate, money.One)))

	require.Equal(t, "Dark chocolate", sold.Lines[0].Name)
	require.Equal(t, int64(250), sold.Lines[0].Price)
}

func TestSaleAtOutdatedPriceIsKeptAndMarked(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	shop.Owner.Put("/products/"+chocolate.ID.String(), test.BuildProduct("Dark chocolate", 300)).RequireStatus(http.StatusOK)

	sold := shop.Sell(shop.BuildSale(test.BuildLine(chocolate, money.One)))

	require.Equal(t, []schema.SaleMark{schema.SaleMarkPriceDiffers}, sold.Marks)
}

func TestProductThatDoesNotTrackStockHasNoMovement(t *testing.T) {
	shop := test.NewShop(t)
	bag := test.BuildProduct("Paper bag", 20)
	bag.TracksStock = new(false)

	shop.Sell(shop.BuildSale(test.BuildLine(shop.AddProduct(bag), money.One)))

	require.Zero(t, shop.Server.CountRows("stock_movements"))
}

func TestLateSaleCountsOnTheDayItWasMade(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := shop.BuildSale(test.BuildLine(chocolate, money.One))
	input.StoreID = shop.AddStore("Centro", "America/Mexico_City")
	input.CreatedAt = time.Date(2026, time.March, 11, 1, 30, 0, 0, time.UTC)

	require.Equal(t, "2026-03-10", shop.Sell(input).LocalDate)
}

func TestFutureTimeBecomesTimeReceived(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := shop.BuildSale(test.BuildLine(chocolate, money.One))
	input.CreatedAt = input.CreatedAt.Add(48 * time.Hour)

	require.Equal(t, shop.Server.Clock.Now(), shop.Sell(input).CreatedAt)
}

func TestRetryOfFutureSaleIsComparedAsFirstSubmitted(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := shop.BuildSale(test.BuildLine(chocolate, money.One))
	input.CreatedAt = input.CreatedAt.Add(48 * time.Hour)
	shop.Sell(input)
	shop.Server.Clock.Advance(time.Hour)

	shop.Owner.Post("/sales", input).RequireStatus(http.StatusOK)
}

func TestInvalidSaleIsRefusedAndStoresNothing(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	cases := map[string]func(*schema.SaleInput){
		"total_mismatch":     func(input *schema.SaleInput) { input.Total++ },
		"invalid_quantity":   func(input *schema.SaleInput) { input.Lines[0].Qty = 0 },
		"discount_too_large": func(input *schema.SaleInput) { input.Lines[0].Discount = 501 },
		"amount_too_large":   func(input *schema.SaleInput) { input.Lines[0].Price = money.MaxAmount },
		"unknown_product":    func(input *schema.SaleInput) { input.Lines[0].ProductID = new(uuid.New()) },
		"unknown_cashier":    func(input *schema.SaleInput) { input.CashierMembershipID = new(uuid.New()) },
		"invalid_split":      func(input *schema.SaleInput) { input.Method = schema.PaymentMethodSplit },
		"tendered_too_small": func(input *schema.SaleInput) {
			input.Method, input.Tendered = schema.PaymentMethodCash, new(int64(499))
		},
	}
	for expectedCode, invalidate := range cases {
		input := shop.BuildSale(test.BuildLine(chocolate, 2*money.One))
		invalidate(&input)
		shop.Owner.Post("/sales", input).RequireError(http.StatusUnprocessableEntity, expectedCode)
	}

	require.Zero(t, shop.Server.CountRows("sales"))
}

func TestBarcodeAsTenderedAmountIsRefused(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	input := shop.BuildSale(test.BuildLine(chocolate, money.One))
	input.Method, input.Tendered = schema.PaymentMethodCash, new(int64(4006381333931))

	shop.Owner.Post("/sales", input).RequireError(http.StatusBadRequest, "invalid_request")
}
