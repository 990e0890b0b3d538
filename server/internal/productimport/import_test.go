package productimport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func TestPreviewStoresNothingAndEqualsTheImport(t *testing.T) {
	shop := newImporter(t)
	content := readFixture(t, "loyverse.csv")

	preview := shop.previewFile(content)

	require.Zero(t, shop.Server.CountRows("products"))
	preview.IsApplied = true
	require.Equal(t, preview, shop.importFile(content))
}

func TestSecondImportChangesNothing(t *testing.T) {
	for name, content := range map[string]string{
		"with SKUs":         readFixture(t, "loyverse.csv"),
		"repeated names":    "Name,Price,Stock\nTea,1.00,0\nTea,2.00,4\nTea,1.00,5\n",
		"repeated barcodes": "Name,Barcode,Price\nCola,111,1.00\nCola,111,1.20\nCold cola,111,1.20\n",
	} {
		t.Run(name, func(t *testing.T) {
			shop := newImporter(t)
			shop.options.BarcodeOwners = []schema.ImportBarcodeOwner{{Barcode: "111", Row: new(3)}}
			first := shop.importFile(content)
			cursor := test.Decode[schema.ProductPage](shop.Owner.Get("/products")).Cursor

			second := shop.importFile(content)

			require.Equal(t, first.CreateCount, second.UnchangedCount)
			require.Zero(t, second.OpeningStockCount)
			require.Empty(t, test.Decode[schema.ProductPage](shop.Owner.Get("/products?cursor="+cursor)).Items)
		})
	}
}

func TestConcurrentImportsCreateEachProductOnce(t *testing.T) {
	shop := newImporter(t)
	content := readFixture(t, "own_sheet.csv")

	statuses := test.SendInParallel(3, func(int) test.Response { return shop.upload(content, false) })

	require.Equal(t, map[int]int{http.StatusOK: 3}, statuses)
	require.Equal(t, ownSheetCatalog, shop.describeCatalog())
}

func TestAbsentColumnAndBlankCellLeaveTheFieldUnchanged(t *testing.T) {
	shop := newImporter(t)
	shop.importFile(readFixture(t, "own_sheet.csv"))

	shop.importFile("SKU,Price,Cost\nAP-1,2.60,\n")

	require.Equal(t, "Apples|AP-1||[]|price 260|cost 110|17.25 kg|min 5", shop.describeCatalog()[0])
}

func TestPreviewListsEachPriceChange(t *testing.T) {
	shop := newImporter(t)
	shop.AddProduct(test.BuildProduct("Pen", 250))

	require.Equal(t, []schema.ImportPriceChange{
		{Row: 2, Name: "Pen", Field: schema.ImportFieldSalePrice, OldPrice: 250, NewPrice: 270},
		{Row: 2, Name: "Pen", Field: schema.ImportFieldPurchasePrice, OldPrice: 125, NewPrice: 130},
	}, shop.previewFile("Name,Price,Cost\nPen,2.70,1.30\n").PriceChanges)
}

func TestRowWithANewSKUDoesNotMatchByName(t *testing.T) {
	shop := newImporter(t)
	shop.AddProduct(test.BuildProduct("Pen", 250))

	require.Equal(t, 1, shop.importFile("Name,SKU,Price\nPen,PN-2,2.50\n").CreateCount)
}

func TestRowWithoutASKUMatchesByBarcodeBeforeName(t *testing.T) {
	shop := newImporter(t)
	shop.AddProduct(test.BuildProduct("Tissues", 250))
	shop.AddProduct(test.BuildProduct("Napkins", 100, "0036000291452"))

	result := shop.previewFile("Name,Barcode,Price\nTissues,036000291452,3.00\n")

	require.EqualValues(t, 100, result.PriceChanges[0].OldPrice)
}

func TestRowThatNamesSeveralProductsIsSkipped(t *testing.T) {
	shop := newImporter(t)
	shop.AddProduct(test.BuildProduct("Tea", 100))
	shop.AddProduct(test.BuildProduct("Tea", 200))

	require.Equal(t, []string{"2 ambiguous_match"}, describeProblems(shop.importFile("Name,Price\ntea,3.00\n")))
}

func TestImportKeepsTheBarcodesThatAProductHas(t *testing.T) {
	shop := newImporter(t)
	shop.AddProduct(test.BuildProduct("Pen", 250, "111"))

	shop.importFile("Name,Barcode\nPen,222\n")

	require.Equal(t, []string{"111", "222"}, shop.listProducts()[0].Barcodes)
}

func TestSharedBarcodeGoesToNeitherRowWithoutAChoice(t *testing.T) {
	shop := newImporter(t)

	result := shop.importFile("Name,Barcode,Price\nCola,111,1.00\nCold cola,111,1.20\n")

	require.Equal(t, []schema.ImportBarcodeConflict{{Barcode: "111", Candidates: []schema.ImportBarcodeCandidate{
		{Row: new(2), Name: "Cola", SalePrice: 100}, {Row: new(3), Name: "Cold cola", SalePrice: 120},
	}}}, result.BarcodeConflicts)
	require.Zero(t, shop.Server.CountRows("product_barcodes"))
}

const fileWithTakenBarcode = "Name,SKU,Barcode,Price\nPencil,PC-1," + barcode + ",1.00\n"

func TestExistingProductKeepsItsBarcodeWithoutAChoice(t *testing.T) {
	shop := newImporter(t)
	shop.AddProduct(test.BuildProduct("Pen", 250, barcode))

	shop.importFile(fileWithTakenBarcode)

	products := shop.listProducts()
	require.Equal(t, [][]string{{barcode}, {}}, [][]string{products[0].Barcodes, products[1].Barcodes})
}

func TestChosenRowTakesTheBarcodeFromAnExistingProduct(t *testing.T) {
	shop := newImporter(t)
	shop.AddProduct(test.BuildProduct("Pen", 250, barcode))
	shop.options.BarcodeOwners = []schema.ImportBarcodeOwner{{Barcode: barcode, Row: new(2)}}

	shop.importFile(fileWithTakenBarcode)

	products := shop.listProducts()
	require.Equal(t, [][]string{{}, {barcode}}, [][]string{products[0].Barcodes, products[1].Barcodes})
}

func TestSecondImportDoesNotUndoASale(t *testing.T) {
	shop := newImporter(t)
	content := "Name,Price,Stock\nPen,2.50,10\n"
	shop.importFile(content)
	pen := shop.listProducts()[0]
	shop.Sell(shop.BuildSale(test.BuildLine(pen, 3*money.One)))

	shop.importFile(content)

	require.Equal(t, 7*money.One, shop.GetQuantity(shop.StoreID, pen.ID))
}

func TestEachStoreGetsItsOwnOpeningStock(t *testing.T) {
	shop := newImporter(t)
	shop.importFile("Name,Price,Stock\nPen,2.50,10\n")
	shop.StoreID = shop.AddStore("Airport", "Europe/Berlin")

	shop.importFile("Name,Stock\nPen,4\n")

	require.Equal(t, 4*money.One, shop.GetQuantity(shop.StoreID, shop.listProducts()[0].ID))
}

func TestManagerCannotImportIntoAnUnassignedStore(t *testing.T) {
	shop := newImporter(t)
	shop.Owner = shop.AddMember(schema.RoleManager, shop.AddStore("Airport", "Europe/Berlin"))

	shop.upload("Name,Price\nPen,2.50\n", false).RequireError(http.StatusForbidden, "forbidden")
}

func TestImportDuringWhichTheCurrencyChangesIsRefused(t *testing.T) {
	shop := newImporter(t)
	changeTx := shop.Server.BeginTransaction(`
		WITH changed AS (UPDATE organizations SET currency = 'JPY', currency_exponent = 0 RETURNING id)
		INSERT INTO organization_counters SELECT id, 'catalog_version', 1 FROM changed`)

	response := shop.Server.SendBlockedRequest(changeTx, func() test.Response { return shop.upload("Name,Price\nTea,2.50", false) })

	response.RequireError(http.StatusServiceUnavailable, "busy")
}
