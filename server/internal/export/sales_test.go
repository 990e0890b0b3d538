package export_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func TestFirstSheetHasOneRowPerSaleLineInSixColumns(t *testing.T) {
	shop, line := newShopWithLine(t)
	apples := test.BuildProduct("Apples", 380)
	apples.Unit = schema.UnitKg
	shop.Sell(shop.BuildSale(line, test.BuildLine(shop.AddProduct(apples), 1238)))

	sheet := (*getExport(shop.Owner, "sales"+marchQuery).Sheets)[0]

	require.Equal(t, []string{"date", "store", "product", "qty", "price", "method"}, listHeaders(sheet))
	require.Equal(t, [][]any{
		{now, "Main Street", "Dark chocolate", 1.0, 2.5, "card"},
		{now, "Main Street", "Apples", 1.238, 3.8, "card"},
	}, sheet.Rows)
}

func TestLineDetailsHaveReceiptNumberDiscountAndTax(t *testing.T) {
	shop, line := newShopWithLine(t)
	line.Discount, line.TaxRate = 50, 25*money.One
	sold := shop.Sell(shop.BuildSale(line))

	require.Equal(t, [][]any{{now, "Main Street", sold.Number, "Dark chocolate", 1.0, 2.5, 0.5, 25.0, 0.4, 2.0}},
		getSheet(t, shop, "sales", "Line details").Rows)
}

func TestSplitSaleIsOneRowWithBothPayments(t *testing.T) {
	shop, line := newShopWithLine(t)
	input := shop.BuildSale(line, line)
	input.Method, input.CardAmount, input.Tendered = schema.PaymentMethodSplit, new(int64(300)), new(int64(1000))
	sold := shop.Sell(input)

	require.Equal(t, [][]any{{now, "Main Street", sold.Number, "Test user", "split", 2.0, 3.0, 0.0, 5.0}},
		getSheet(t, shop, "sales", "Payments").Rows)
}

func TestTaxIsAbsentWhenNoSaleHasTax(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.Sell(shop.BuildSale(line))

	for _, sheet := range *getExport(shop.Owner, "sales"+marchQuery).Sheets {
		for _, header := range listHeaders(sheet) {
			require.NotContains(t, header, "tax", "sheet %q", sheet.Name)
		}
	}
}

func TestAmountsFollowTheCurrencyExponent(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.Sell(shop.BuildSale(line))
	const priceIndex = 4

	for exponent, expected := range map[int][]any{0: {250.0, "#,##0"}, 2: {2.5, "#,##0.00"}, 3: {0.25, "#,##0.000"}} {
		shop.Server.Exec("UPDATE organizations SET currency_exponent = ?", exponent)
		sheet := getSheet(t, shop, "sales", "Sales")
		require.Equal(t, expected, []any{sheet.Rows[0][priceIndex], sheet.Columns[priceIndex].NumberFormat})
	}
}

func TestColumnIsWiderThanItsLongestCell(t *testing.T) {
	shop := test.NewShop(t)
	const name, productIndex = "Organic dark chocolate with sea salt, 100 g", 2
	shop.Sell(shop.BuildSale(test.BuildLine(shop.AddProduct(test.BuildProduct(name, 250)), money.One)))

	require.Greater(t, getSheet(t, shop, "sales", "Sales").Columns[productIndex].Width, len(name))
}
