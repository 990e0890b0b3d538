package export_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

const (
	// today is the date of the test clock, and now is its time in the shop's store.
	today      = "2026-03-11"
	now        = "2026-03-11T13:00:00"
	marchQuery = "?from=2026-03-01&to=2026-03-31"
)

// newShopWithLine returns a shop and a sale line of one piece at 2.50, which cost 1.25.
func newShopWithLine(t *testing.T) (*test.Shop, schema.SaleLineInput) {
	shop := test.NewShop(t)
	return shop, test.BuildLine(shop.AddProduct(test.BuildProduct("Dark chocolate", 250, "036000291452")), money.One)
}

func getExport(member test.Member, path string) schema.Export {
	return test.Decode[schema.Export](member.Get("/exports/" + path))
}

// getSheet returns the sheet with sheetName from the owner's export of March.
func getSheet(t *testing.T, shop *test.Shop, dataSet, sheetName string) schema.ExportSheet {
	t.Helper()
	for _, sheet := range *getExport(shop.Owner, dataSet+marchQuery).Sheets {
		if sheet.Name == sheetName {
			return sheet
		}
	}
	require.FailNow(t, "missing sheet", "data set %q has no sheet %q", dataSet, sheetName)
	return schema.ExportSheet{}
}

func listHeaders(sheet schema.ExportSheet) []string {
	headers := make([]string, len(sheet.Columns))
	for index, column := range sheet.Columns {
		headers[index] = column.Header
	}
	return headers
}

// insertProducts adds productCount products directly, which is faster than the API.
func insertProducts(shop *test.Shop, productCount int) {
	shop.Server.Exec(`
		INSERT INTO products (organization_id, id, name, sku, barcodes, sale_price, purchase_price, unit, min_stock, active, version, updated_at)
		SELECT ?, gen_random_uuid(), 'Product', '', '[]', 100, 50, 'pcs', 0, true, 1, now() FROM generate_series(1, ?)`,
		shop.OrganizationID, productCount)
}

func TestCellsAreSentUpToTenThousandRows(t *testing.T) {
	shop := test.NewShop(t)
	insertProducts(shop, 10_000)

	require.Len(t, getSheet(t, shop, "stock", "Stock").Rows, 10_000)
}

func TestOnlyTheRowCountIsSentAboveTenThousandRows(t *testing.T) {
	shop := test.NewShop(t)
	insertProducts(shop, 10_001)

	require.Equal(t, schema.Export{FileName: "tillory-stock-2026-03-01-2026-03-31.xlsx", RowCount: 10_001},
		getExport(shop.Owner, "stock"+marchQuery))
}

func TestBothRoutesRefuseASheetBeyondExcelsRowLimit(t *testing.T) {
	shop := test.NewShop(t)
	insertProducts(shop, 8192)
	for range 127 {
		shop.AddStore("Branch", "UTC")
	}

	for _, path := range []string{"/exports/stock", "/exports/stock/file"} {
		refusal := shop.Owner.Get(path+marchQuery).RequireError(http.StatusUnprocessableEntity, "export_too_large")
		require.Equal(t, map[string]any{"rowCount": 1_048_576.0, "maxRowCount": 1_048_575.0}, refusal.Details)
	}
}

func TestRangeInReverseOrderIsRefused(t *testing.T) {
	test.NewShop(t).Owner.Get("/exports/sales?from=2026-03-02&to=2026-03-01").RequireError(http.StatusUnprocessableEntity, "invalid_range")
}

func TestCashierCannotExport(t *testing.T) {
	shop := test.NewShop(t)

	shop.AddMember(schema.RoleCashier, shop.StoreID).Get("/exports/sales"+marchQuery).RequireError(http.StatusForbidden, "forbidden")
}

func TestManagersExportLeavesOutUnassignedStores(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.Sell(shop.BuildSale(line))
	manager := shop.AddMember(schema.RoleManager, shop.AddStore("Harbour", "Europe/Berlin"))

	require.Zero(t, getExport(manager, "sales"+marchQuery).RowCount)
}
