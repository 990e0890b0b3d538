package product_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func buildEuroProduct(salePrice int64) schema.ProductInput {
	input := test.BuildProduct("Pen", salePrice)
	input.PurchasePrice, input.CurrencyExponent = 120, new(2)
	return input
}

func TestProductEnteredBeforeACurrencyChangeIsConverted(t *testing.T) {
	shop := test.NewShop(t)
	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	saved := shop.AddProduct(buildEuroProduct(250))

	require.Equal(t, []int64{2500, 1200}, []int64{saved.SalePrice, *saved.PurchasePrice})
}

func TestConvertedPriceAboveTheMaximumIsRefused(t *testing.T) {
	shop := test.NewShop(t)
	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	shop.Owner.Put("/products/"+uuid.NewString(), buildEuroProduct(money.MaxAmount)).
		RequireError(http.StatusUnprocessableEntity, "amount_too_large")
}

func TestBulkPriceEnteredBeforeACurrencyChangeIsConverted(t *testing.T) {
	shop := test.NewShop(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250))
	shop.ChangeCurrency("JPY").RequireStatus(http.StatusOK)

	response := updateProducts(shop, schema.ProductBulkUpdate{SalePrice: new(int64(450)), CurrencyExponent: new(2)}, pen.ID)

	require.EqualValues(t, 5, test.Decode[schema.ProductList](response).Items[0].SalePrice)
}

func TestProductsSavedDuringACurrencyChangeAreConvertedOnce(t *testing.T) {
	const requestCount = 9
	shop := test.NewShop(t)

	statuses := test.SendInParallel(requestCount, func(index int) test.Response {
		if index == requestCount/2 {
			return shop.ChangeCurrency("KWD")
		}
		return shop.Owner.Put("/products/"+uuid.NewString(), buildEuroProduct(250))
	})

	require.Equal(t, map[int]int{http.StatusOK: requestCount}, statuses)
	var salePrices []int64
	require.NoError(t, shop.Server.DB.Raw("SELECT DISTINCT sale_price FROM products").Scan(&salePrices).Error)
	require.Equal(t, []int64{2500}, salePrices)
}
