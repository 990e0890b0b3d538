package sale_test

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func addWeighedProduct(shop *test.Shop, price int64) schema.Product {
	input := test.BuildProduct("Apples", price)
	input.Unit = schema.UnitKg
	return shop.AddProduct(input)
}

func newShopWithSale(t *testing.T, qty money.Decimal) (*test.Shop, schema.Sale) {
	shop, chocolate := newShopWithProduct(t)
	return shop, shop.Sell(shop.BuildSale(test.BuildLine(chocolate, qty)))
}

func buildRefund(qty money.Decimal) schema.RefundInput {
	return schema.RefundInput{
		ID: uuid.New(), Lines: []schema.RefundLineInput{{LineNumber: 1, Qty: qty}}, Method: schema.RefundMethodCash, ReturnsToStock: true,
	}
}

func postRefund(member test.Member, sold schema.Sale, input schema.RefundInput) test.Response {
	return member.Post("/sales/"+sold.ID.String()+"/refunds", input)
}

type refundAmounts struct{ Tax, Total int64 }

type refundVector struct {
	Name string
	Line struct {
		schema.SaleLineInput
		refundAmounts
		TaxIncluded bool
	}
	Refunds []struct {
		Qty      money.Decimal
		Expected refundAmounts
	}
}

func TestRefundsMatchTheSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../test/vectors/refunds.json")
	require.NoError(t, err)
	var vectors []refundVector
	require.NoError(t, json.Unmarshal(content, &vectors))
	shop := test.NewShop(t)
	apples := addWeighedProduct(shop, 380)

	for _, vector := range vectors {
		vector.Line.ProductID = &apples.ID
		input := shop.BuildSale(vector.Line.SaleLineInput)
		input.TaxIncluded, input.Total = vector.Line.TaxIncluded, vector.Line.Total
		sold := shop.Sell(input)
		require.Equal(t, vector.Line.Tax, sold.Lines[0].Tax, vector.Name)

		for _, step := range vector.Refunds {
			refunded := test.Decode[schema.Refund](postRefund(shop.Owner, sold, buildRefund(step.Qty)))
			actual := refundAmounts{Total: refunded.Total}
			require.NoError(t, shop.Server.DB.Raw("SELECT tax FROM refunds WHERE id = ?", refunded.ID).Scan(&actual.Tax).Error)
			require.Equal(t, step.Expected, actual, vector.Name)
		}
	}
}

func TestRefundReturnsGoodsToStock(t *testing.T) {
	shop, sold := newShopWithSale(t, 3*money.One)

	postRefund(shop.Owner, sold, buildRefund(money.One)).RequireStatus(http.StatusCreated)

	require.Equal(t, -2*money.One, shop.GetQuantity(shop.StoreID, *sold.Lines[0].ProductID))
}

func TestRefundOfDamagedGoodsLeavesStock(t *testing.T) {
	shop, sold := newShopWithSale(t, 3*money.One)
	input := buildRefund(money.One)
	input.ReturnsToStock = false

	postRefund(shop.Owner, sold, input).RequireStatus(http.StatusCreated)

	require.Equal(t, -3*money.One, shop.GetQuantity(shop.StoreID, *sold.Lines[0].ProductID))
}

func TestWholeSaleWithUnknownBarcodeIsRefunded(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	sold := shop.Sell(shop.BuildSale(test.BuildLine(chocolate, money.One), buildUnknownLine("12345", 199)))
	input := buildRefund(money.One)
	input.Lines = []schema.RefundLineInput{{LineNumber: 2, Qty: money.One}, {LineNumber: 1, Qty: money.One}}

	refunded := test.Decode[schema.Refund](postRefund(shop.Owner, sold, input))

	require.Equal(t, []schema.RefundLine{
		{LineNumber: 1, Name: "Dark chocolate", Qty: money.One, Total: 250},
		{LineNumber: 2, Name: "12345", Qty: money.One, Total: 199},
	}, refunded.Lines)
}

func TestParallelRefundsOfOneUnitSucceedOnce(t *testing.T) {
	shop, sold := newShopWithSale(t, money.One)

	statuses := test.SendInParallel(8, func(int) test.Response { return postRefund(shop.Owner, sold, buildRefund(money.One)) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, statuses)
	require.Zero(t, shop.GetQuantity(shop.StoreID, *sold.Lines[0].ProductID))
}

func TestParallelPostsOfOneRefundStoreItOnce(t *testing.T) {
	shop, sold := newShopWithSale(t, 9*money.One)
	input := buildRefund(money.One)

	statuses := test.SendInParallel(8, func(int) test.Response { return postRefund(shop.Owner, sold, input) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 7}, statuses)
	require.Equal(t, -8*money.One, shop.GetQuantity(shop.StoreID, *sold.Lines[0].ProductID))
}

func TestRetryOfFullRefundReturnsStoredRefund(t *testing.T) {
	shop, sold := newShopWithSale(t, money.One)
	input := buildRefund(money.One)
	first := postRefund(shop.Owner, sold, input)

	retry := postRefund(shop.Owner, sold, input).RequireStatus(http.StatusOK)

	require.JSONEq(t, string(first.Body), string(retry.Body))
}

func TestRefundIDWithOtherContentIsRefused(t *testing.T) {
	shop, sold := newShopWithSale(t, 3*money.One)
	input := buildRefund(money.One)
	postRefund(shop.Owner, sold, input).RequireStatus(http.StatusCreated)
	input.Lines[0].Qty = 2 * money.One

	postRefund(shop.Owner, sold, input).RequireError(http.StatusConflict, "id_conflict")
}

func TestRefundIDOfAnotherSaleIsRefused(t *testing.T) {
	shop, sold := newShopWithSale(t, money.One)
	otherSale := shop.Sell(shop.BuildSale(buildUnknownLine("12345", 199)))
	input := buildRefund(money.One)
	postRefund(shop.Owner, sold, input).RequireStatus(http.StatusCreated)

	postRefund(shop.Owner, otherSale, input).RequireError(http.StatusConflict, "id_conflict")
}

func TestExcessiveRefundReportsTheRefundableQuantity(t *testing.T) {
	shop, sold := newShopWithSale(t, 3*money.One)
	postRefund(shop.Owner, sold, buildRefund(2*money.One)).RequireStatus(http.StatusCreated)

	refusal := postRefund(shop.Owner, sold, buildRefund(2*money.One)).RequireError(http.StatusConflict, "refund_exceeds_sale")

	require.Equal(t, map[string]any{"lineNumber": 1.0, "refundableQty": 1.0}, refusal.Details)
}

func TestInvalidRefundIsRefusedAndStoresNothing(t *testing.T) {
	shop, sold := newShopWithSale(t, 3*money.One)
	cases := []struct {
		expectedCode string
		lines        []schema.RefundLineInput
	}{
		{"invalid_quantity", []schema.RefundLineInput{{LineNumber: 1, Qty: 0}}},
		{"invalid_quantity", []schema.RefundLineInput{{LineNumber: 1, Qty: money.One / 2}}},
		{"unknown_line", []schema.RefundLineInput{{LineNumber: 0, Qty: money.One}}},
		{"unknown_line", []schema.RefundLineInput{{LineNumber: 2, Qty: money.One}}},
		{"duplicate_line", []schema.RefundLineInput{{LineNumber: 1, Qty: money.One}, {LineNumber: 1, Qty: money.One}}},
	}
	for _, testCase := range cases {
		input := buildRefund(money.One)
		input.Lines = testCase.lines
		postRefund(shop.Owner, sold, input).RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
	}

	require.Zero(t, shop.Server.CountRows("refunds"))
}

func TestCashierRefundsOnlyWhenAllowed(t *testing.T) {
	shop, sold := newShopWithSale(t, money.One)
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)
	postRefund(cashier, sold, buildRefund(money.One)).RequireError(http.StatusForbidden, "forbidden")

	shop.Server.Exec("UPDATE organizations SET cashiers_can_refund = true")

	postRefund(cashier, sold, buildRefund(money.One)).RequireStatus(http.StatusCreated)
}

func TestRefundInUnassignedStoreIsForbidden(t *testing.T) {
	shop, sold := newShopWithSale(t, money.One)
	manager := shop.AddMember(schema.RoleManager, shop.AddStore("Harbour", "UTC"))

	postRefund(manager, sold, buildRefund(money.One)).RequireError(http.StatusForbidden, "forbidden")
}

func TestRefundOfAnotherOrganizationsSaleIsNotFound(t *testing.T) {
	shop, sold := newShopWithSale(t, money.One)

	postRefund(shop.Server.ConnectShop().Owner, sold, buildRefund(money.One)).RequireError(http.StatusNotFound, "not_found")
}
