package productimport_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
	"tillory/server/test"
)

const penFile = "Name,Price,Stock\nPen,2.50,10\n"

// importDuringSales imports penFile while two uncommitted sales of one soldProduct each hold the store's lock.
func (i *importer) importDuringSales(soldProduct schema.Product) {
	saleTx := i.Server.BeginTransaction("SELECT")
	for range 2 {
		document := stock.Document{OrganizationID: i.OrganizationID, StoreID: i.StoreID, Kind: schema.MovementKindSale, ID: uuid.New()}
		require.NoError(i.t, stock.ApplyMovements(saleTx, document, []stock.Movement{
			{ProductID: soldProduct.ID, QuantityDelta: -money.One, OccurredAt: i.Server.Clock.Now()},
		}))
	}
	test.Decode[schema.ProductImportResult](i.Server.SendBlockedRequest(saleTx, func() test.Response { return i.upload(penFile, false) }))
}

func (i *importer) listStockChanges(cursor string) schema.StockPage {
	return test.Decode[schema.StockPage](i.Owner.Get("/stock?storeId=" + i.StoreID.String() + "&cursor=" + cursor))
}

func TestStoreIsNotLockedWhileTheStockOfNewProductsIsWritten(t *testing.T) {
	shop := newImporter(t)
	ledgerTx := shop.Server.BeginTransaction("LOCK TABLE stock_movements IN SHARE MODE")
	responses := make(chan test.Response, 1)
	go func() { responses <- shop.upload(penFile, false) }()
	shop.Server.WaitUntilBlocked()

	_, err := stock.LockStore(ledgerTx, shop.OrganizationID, shop.StoreID)

	require.NoError(t, err)
	require.NoError(t, ledgerTx.Commit().Error)
	require.Equal(t, 1, test.Decode[schema.ProductImportResult](<-responses).OpeningStockCount)
}

func TestOpeningStockSyncsAfterTheSalesMadeDuringTheImport(t *testing.T) {
	shop := newImporter(t)
	tea := shop.AddProduct(test.BuildProduct("Tea", 200))

	shop.importDuringSales(tea)

	pen := shop.listProducts()[0]
	expected := []schema.StockLevel{{ProductID: tea.ID, Quantity: -2 * money.One}, {ProductID: pen.ID, Quantity: 10 * money.One}}
	require.Equal(t, expected, shop.listStockChanges("").Items)
}

func TestSaleAfterAnImportSyncsAfterItsOpeningStock(t *testing.T) {
	shop := newImporter(t)
	shop.importFile(penFile)
	cursor, pen := shop.listStockChanges("").Cursor, shop.listProducts()[0]

	shop.Sell(shop.BuildSale(test.BuildLine(pen, money.One)))

	require.Equal(t, []schema.StockLevel{{ProductID: pen.ID, Quantity: 9 * money.One}}, shop.listStockChanges(cursor).Items)
}

func TestProductThatIsFirstSoldDuringTheImportGetsNoOpeningStock(t *testing.T) {
	shop := newImporter(t)
	pen := shop.AddProduct(test.BuildProduct("Pen", 250))

	shop.importDuringSales(pen)

	require.Equal(t, -2*money.One, shop.GetQuantity(shop.StoreID, pen.ID))
}
