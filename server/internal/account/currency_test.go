package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func readAmounts(t *testing.T, shop *test.Shop, query string) []int64 {
	var amounts []int64
	require.NoError(t, shop.Server.DB.Raw(query).Scan(&amounts).Error)
	return amounts
}

// insertDocuments stores an order of 2 at 2.50, a draft receipt at a cost of 1.25, and a shift
// that opened with 100.00 and paid in 0.40.
func insertDocuments(shop *test.Shop, productID uuid.UUID) {
	args := map[string]any{
		"organization": shop.OrganizationID, "store": shop.StoreID, "member": shop.Owner.MembershipID,
		"product": productID, "id": uuid.New(), "now": shop.Server.Clock.Now(),
	}
	for _, statement := range []string{
		`INSERT INTO orders (organization_id, id, store_id, number, customer_name, customer_phone, is_pickup, tax_included,
			total, status, history, created_by, created_at, local_date, status_changed_at)
		VALUES (@organization, @id, @store, 1, 'Customer', '', true, true, 500, 'placed', '[]', @member, @now, '2026-03-11', @now)`,
		`INSERT INTO order_lines (organization_id, order_id, line_number, product_id, name, unit, qty, price, tax_rate, total)
		VALUES (@organization, @id, 1, @product, 'Milk', 'pcs', 2, 250, 0, 500)`,
		`INSERT INTO receipts (organization_id, id, store_id, number, supplier, supplier_doc_no, status, version, created_by, created_at)
		VALUES (@organization, @id, @store, 1, 'Dairy', '', 'draft', 1, @member, @now)`,
		`INSERT INTO receipt_lines (organization_id, receipt_id, line_number, product_id, scanned_qty, unit_cost)
		VALUES (@organization, @id, 1, @product, 3, 125)`,
		`INSERT INTO shifts (organization_id, id, store_id, device_id, opened_by, opened_at, local_date, opening_cash)
		VALUES (@organization, @id, @store, @id, @member, @now, '2026-03-11', 10000)`,
		`INSERT INTO cash_movements (organization_id, id, shift_id, direction, amount, note, membership_id, occurred_at)
		VALUES (@organization, @id, @id, 'in', 40, '', @member, @now)`,
	} {
		shop.Server.Exec(statement, args)
	}
}

func TestCurrencyChangeSyncsPricesInTheNewMinorUnits(t *testing.T) {
	shop := test.NewShop(t)
	shop.AddProduct(test.BuildProduct("Milk", 250))
	cursor := test.Decode[schema.ProductPage](shop.Owner.Get("/products")).Cursor

	require.Equal(t, 3, test.Decode[schema.Organization](shop.ChangeCurrency("KWD")).CurrencyExponent)

	changed := test.Decode[schema.ProductPage](shop.Owner.Get("/products?cursor=" + cursor)).Items[0]
	require.Equal(t, []int64{2500, 1250}, []int64{changed.SalePrice, *changed.PurchasePrice})
}

func TestCurrencyChangeConvertsDocuments(t *testing.T) {
	for currency, expected := range map[string][]int64{"KWD": {2500, 5000, 1250, 100000, 400}, "JPY": {3, 6, 1, 100, 1}} {
		t.Run(currency, func(t *testing.T) {
			shop := test.NewShop(t)
			insertDocuments(shop, shop.AddProduct(test.BuildProduct("Milk", 250)).ID)

			shop.ChangeCurrency(currency).RequireStatus(http.StatusOK)

			require.Equal(t, expected, readAmounts(t, shop, `
				SELECT unnest(ARRAY[price, orders.total, unit_cost, opening_cash, amount])
				FROM order_lines, orders, receipt_lines, shifts, cash_movements`))
		})
	}
}

func TestReversalAfterACurrencyChangeRestoresTheConvertedPurchasePrice(t *testing.T) {
	shop := test.NewShop(t)
	milk := shop.AddProduct(test.BuildProduct("Milk", 200))
	costChange := shop.BuildReceiptOperation(schema.ReceiptOperationTypeSetLine)
	costChange.ProductID, costChange.UnitCost = &milk.ID, new(int64(120))
	posted := shop.PostNewReceipt(shop.BuildReceiptScan(milk.ID, money.One), costChange)
	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	shop.ReverseDelivery(posted)

	require.Equal(t, []int64{1000}, readAmounts(t, shop, "SELECT purchase_price FROM products"))
}

func TestCurrencyChangeConvertsTheCostOfAPostedReceipt(t *testing.T) {
	shop := test.NewShop(t)
	posted := shop.PostDelivery(shop.AddProduct(test.BuildProduct("Milk", 250)).ID, 2*money.One)

	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	require.EqualValues(t, 2500, test.Decode[schema.Receipt](shop.Owner.Get("/receipts/"+posted.ID.String())).TotalCost)
}

func TestDraftThatWasReviewedBeforeACurrencyChangeIsStale(t *testing.T) {
	shop := test.NewShop(t)
	draft := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(shop.AddProduct(test.BuildProduct("Milk", 250)).ID, money.One))

	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	shop.SendReceiptPosting(draft).RequireError(http.StatusConflict, "stale_version")
}

func TestCurrencyChangeLeavesOtherOrganizations(t *testing.T) {
	shop := test.NewShop(t)
	shop.AddProduct(test.BuildProduct("Milk", 250))

	shop.Server.ConnectShop().ChangeCurrency("JPY").RequireStatus(http.StatusOK)

	require.Equal(t, []int64{250}, readAmounts(t, shop, "SELECT sale_price FROM products"))
}

func TestCurrencyChangeThatOverflowsAPriceStoresNothing(t *testing.T) {
	shop := test.NewShop(t)
	shop.AddProduct(test.BuildProduct("Yacht", money.MaxAmount))

	shop.ChangeCurrency("KWD").RequireError(http.StatusUnprocessableEntity, "amount_too_large")

	require.Equal(t, []int64{money.MaxAmount}, readAmounts(t, shop, "SELECT sale_price FROM products"))
}

func TestCurrencyIsLockedAfterTheFirstSale(t *testing.T) {
	shop := test.NewShop(t)
	shop.Sell(shop.BuildSale(test.BuildLine(shop.AddProduct(test.BuildProduct("Milk", 250)), money.One)))

	shop.ChangeCurrency("USD").RequireError(http.StatusConflict, "currency_locked")
}

func TestCurrencyChangeWaitsForAFirstSaleInProgress(t *testing.T) {
	shop := test.NewShop(t)
	saleTx := shop.Server.BeginTransaction(`
		INSERT INTO sales (organization_id, id, store_id, cashier_membership_id, submitter_membership_id, method, total,
			cash_amount, card_amount, discount, tax, tax_included, marks, content_hash, local_date, created_at)
		VALUES (?, ?, ?, ?, ?, 'card', 250, 0, 250, 0, 0, true, '[]', '', '2026-03-11', ?)`,
		shop.OrganizationID, uuid.New(), shop.StoreID, shop.Owner.MembershipID, shop.Owner.MembershipID, shop.Server.Clock.Now())

	response := shop.Server.SendBlockedRequest(saleTx, func() test.Response { return shop.ChangeCurrency("JPY") })

	response.RequireError(http.StatusConflict, "currency_locked")
}

func TestCurrencyChangeWaitsForAReversalInProgress(t *testing.T) {
	shop := test.NewShop(t)
	shop.PostDelivery(shop.AddProduct(test.BuildProduct("Milk", 250)).ID, money.One)
	reversalTx := shop.Server.BeginTransaction("UPDATE receipts SET status = 'reversed'")

	shop.Server.SendBlockedRequest(reversalTx, func() test.Response { return shop.ChangeCurrency("KWD") }).RequireStatus(http.StatusOK)
}
