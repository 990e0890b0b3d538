package system

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

// newQueryCounter counts the statements of the server's requests, without BEGIN and COMMIT.
func newQueryCounter(t *testing.T, server *test.Server) *atomic.Int64 {
	var queryCount atomic.Int64
	countQuery := func(db *gorm.DB) {
		// Fixtures pass no context, and the event notifier's is not that of a request.
		if db.Statement.Context.Value(http.ServerContextKey) != nil {
			queryCount.Add(1)
		}
	}
	callbacks := server.DB.Callback()
	for _, register := range []func(string, func(*gorm.DB)) error{
		callbacks.Create().Register, callbacks.Query().Register, callbacks.Update().Register,
		callbacks.Delete().Register, callbacks.Row().Register, callbacks.Raw().Register,
	} {
		require.NoError(t, register("count_query", countQuery))
	}
	return &queryCount
}

func buildSaleOfProducts(shop *test.Shop, products []schema.Product) schema.SaleInput {
	var lines []schema.SaleLineInput
	for _, product := range products {
		lines = append(lines, test.BuildLine(product, money.One))
	}
	sale := shop.BuildSale(lines...)
	sale.CurrencyExponent = new(2)
	return sale
}

func TestSaleTakesThreeQueries(t *testing.T) {
	shop := test.NewShop(t)
	queryCount := newQueryCounter(t, shop.Server)
	products := []schema.Product{shop.AddProduct(test.BuildProduct("Milk", 250))}
	// The first sale also locks the currency.
	shop.Sell(buildSaleOfProducts(shop, products))
	queryCount.Store(0)

	shop.Sell(buildSaleOfProducts(shop, products))

	require.EqualValues(t, 3, queryCount.Load())
}

// postDocuments sells, receives, counts, transfers and orders each of products, in one document of each kind.
func postDocuments(f *fixture, products []schema.Product) {
	f.Sell(buildSaleOfProducts(f.Shop, products))
	var scans []schema.ReceiptOperation
	count := schema.StockCountOperations{StoreID: f.StoreID}
	transfer := schema.StockTransfer{ID: uuid.New(), FromStoreID: f.StoreID, ToStoreID: f.secondStoreID}
	order := schema.OrderInput{ID: uuid.New(), StoreID: f.StoreID, CustomerName: "Canal Café"}
	for _, product := range products {
		scans = append(scans, f.BuildReceiptScan(product.ID, money.One))
		count.Operations = append(count.Operations, schema.StockCountOperation{
			ID: uuid.New(), Type: schema.StockCountOperationTypeAddQty, OccurredAt: f.now(), ProductID: &product.ID, QtyDelta: new(money.One),
		})
		transfer.Lines = append(transfer.Lines, schema.QuantityLine{ProductID: product.ID, Qty: money.One})
		order.Lines = append(order.Lines, schema.OrderLineInput{ProductID: product.ID, Qty: money.One, Price: product.SalePrice})
	}
	f.PostNewReceipt(scans...)
	draft := test.Decode[schema.StockCount](f.Owner.Post("/stock-counts/"+uuid.NewString()+"/operations", count))
	test.Decode[schema.StockCount](f.Owner.Post("/stock-counts/"+draft.ID.String()+"/post", schema.DraftPosting{Version: draft.Version}))
	f.Owner.Post("/stock-transfers", transfer).RequireStatus(http.StatusNoContent)
	test.Decode[schema.Order](f.Owner.Post("/orders", order))
}

func TestQueryCountDoesNotGrowWithTheLinesOfADocument(t *testing.T) {
	f := newFixture(t, test.NewServer(t))
	queryCount := newQueryCounter(t, f.Server)
	countQueries := func(lineCount int) int64 {
		products := make([]schema.Product, lineCount)
		for index := range products {
			products[index] = f.addProduct()
		}
		queryCount.Store(0)
		postDocuments(f, products)
		return queryCount.Load()
	}

	oneLineQueryCount := countQueries(1)

	require.LessOrEqual(t, countQueries(20), oneLineQueryCount)
}

func TestQueryCountDoesNotGrowWithTheRowsOfAList(t *testing.T) {
	f := newFixture(t, test.NewServer(t))
	queryCount := newQueryCounter(t, f.Server)
	countQueriesByRoute := func() map[string]int64 {
		postDocuments(f, []schema.Product{f.addProduct()})
		f.openShift()
		f.AddMember(schema.RoleCashier, f.StoreID)
		countsByRoute := map[string]int64{}
		for _, route := range []string{
			"GET /products", "GET /stock", "GET /receipts", "GET /stock-counts", "GET /reorder-list", "GET /sales", "GET /sale-lookup",
			"GET /shifts", "GET /orders", "GET /memberships", "GET /dashboard", "GET /analytics", "GET /exports/{dataSet}",
		} {
			queryCount.Store(0)
			f.buildValidRequest(route, f.Owner).send(f.Owner.Client, route).RequireStatus(http.StatusOK)
			countsByRoute[route] = queryCount.Load()
		}
		return countsByRoute
	}

	oneRowCounts := countQueriesByRoute()

	require.Equal(t, oneRowCounts, countQueriesByRoute())
}
