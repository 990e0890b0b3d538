package stockcount_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/event"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

// fixture is a shop with 10 milk, whose clock advances a minute before every scan and sale.
type fixture struct {
	*test.Shop
	milk schema.Product
}

func newFixture(t *testing.T) fixture {
	shop := test.NewShop(t)
	return fixture{Shop: shop, milk: shop.AddStockedProduct("Milk", 10*money.One)}
}

func (f fixture) buildOperation(operationType schema.StockCountOperationType) schema.StockCountOperation {
	f.Server.Clock.Advance(time.Minute)
	return schema.StockCountOperation{ID: uuid.New(), Type: operationType, OccurredAt: f.Server.Clock.Now()}
}

func (f fixture) buildScan(product schema.Product, qty money.Decimal) schema.StockCountOperation {
	operation := f.buildOperation(schema.StockCountOperationTypeAddQty)
	operation.ProductID, operation.QtyDelta = &product.ID, &qty
	return operation
}

func (f fixture) buildFullScope() schema.StockCountOperation {
	operation := f.buildOperation(schema.StockCountOperationTypeSetHeader)
	operation.Scope = new(schema.StockCountScopeFull)
	return operation
}

func (f fixture) buildSaleOf(product schema.Product, qty money.Decimal) schema.SaleInput {
	f.Server.Clock.Advance(time.Minute)
	return f.BuildSale(test.BuildLine(product, qty))
}

func (f fixture) editCount(id uuid.UUID, operations ...schema.StockCountOperation) schema.StockCount {
	batch := schema.StockCountOperations{StoreID: f.StoreID, Operations: operations}
	return test.Decode[schema.StockCount](f.Owner.Post("/stock-counts/"+id.String()+"/operations", batch))
}

func (f fixture) sendPosting(draft schema.StockCount) test.Response {
	return f.Owner.Post("/stock-counts/"+draft.ID.String()+"/post", schema.DraftPosting{Version: draft.Version})
}

func (f fixture) postCount(draft schema.StockCount) schema.StockCount {
	return test.Decode[schema.StockCount](f.sendPosting(draft))
}

func (f fixture) postNewCount(operations ...schema.StockCountOperation) schema.StockCount {
	return f.postCount(f.editCount(uuid.New(), operations...))
}

func (f fixture) getMilkQuantity() money.Decimal {
	return f.GetQuantity(f.StoreID, f.milk.ID)
}

func TestReviewShowsTheDifferenceAndItsValue(t *testing.T) {
	shop := newFixture(t)

	draft := shop.editCount(uuid.New(), shop.buildScan(shop.milk, 7*money.One))

	require.EqualValues(t, -300, draft.DifferenceValue)
	require.Equal(t, []schema.StockCountLine{{
		ProductID: shop.milk.ID, Name: "Milk", Unit: schema.UnitPcs, IsCounted: true,
		CountedQty: 7 * money.One, ExpectedQty: 10 * money.One, DifferenceValue: -300,
	}}, draft.Lines)
}

func TestPostedCountKeepsTheReviewedDifferences(t *testing.T) {
	shop := newFixture(t)
	draft := shop.editCount(uuid.New(), shop.buildScan(shop.milk, 7*money.One))

	require.Equal(t, draft.Lines, shop.postCount(draft).Lines)
}

func TestCurrencyChangeConvertsTheValueOfAPostedCount(t *testing.T) {
	shop := newFixture(t)
	posted := shop.postNewCount(shop.buildScan(shop.milk, 7*money.One))

	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	require.EqualValues(t, -3000, test.Decode[schema.StockCount](shop.Owner.Get("/stock-counts/"+posted.ID.String())).DifferenceValue)
}

func TestParallelPostsCorrectOnce(t *testing.T) {
	shop := newFixture(t)
	draft := shop.editCount(uuid.New(), shop.buildScan(shop.milk, 7*money.One))

	statuses := test.SendInParallel(4, func(int) test.Response { return shop.sendPosting(draft) })

	require.Equal(t, map[int]int{http.StatusOK: 4}, statuses)
	require.Equal(t, 7*money.One, shop.getMilkQuantity())
}

func TestSaleBetweenCountingAndPostingIsNotUndone(t *testing.T) {
	shop := newFixture(t)
	draft := shop.editCount(uuid.New(), shop.buildScan(shop.milk, 7*money.One))
	shop.Sell(shop.buildSaleOf(shop.milk, 2*money.One))

	shop.postCount(draft)

	require.Equal(t, 5*money.One, shop.getMilkQuantity())
}

func TestCorrectingALineKeepsItsMomentOfCounting(t *testing.T) {
	shop := newFixture(t)
	draft := shop.editCount(uuid.New(), shop.buildScan(shop.milk, 70*money.One))
	shop.Sell(shop.buildSaleOf(shop.milk, 2*money.One))

	shop.postCount(shop.editCount(draft.ID, shop.buildScan(shop.milk, -63*money.One)))

	require.Equal(t, 5*money.One, shop.getMilkQuantity())
}

func TestEarlierOfflineSaleIsOffsetAfterPosting(t *testing.T) {
	shop := newFixture(t)
	offlineSale := shop.buildSaleOf(shop.milk, 2*money.One)
	shop.postNewCount(shop.buildScan(shop.milk, 8*money.One))

	shop.Sell(offlineSale)

	require.Equal(t, 8*money.One, shop.getMilkQuantity())
	offset := shop.ListMovements(shop.StoreID, shop.milk.ID)[1]
	require.Equal(t, schema.MovementKindCountOffset, offset.Kind)
	require.Equal(t, offlineSale.ID, offset.DocumentID)
}

func TestCountWithoutADifferenceStillOffsetsAnEarlierSale(t *testing.T) {
	shop := newFixture(t)
	offlineSale := shop.buildSaleOf(shop.milk, 2*money.One)
	shop.postNewCount(shop.buildScan(shop.milk, 10*money.One))

	shop.Sell(offlineSale)

	require.Equal(t, 10*money.One, shop.getMilkQuantity())
}

func TestEarlierSalesThatRaceWithPostingAreSubtractedOnce(t *testing.T) {
	shop := newFixture(t)
	var offlineSales []schema.SaleInput
	for range 6 {
		offlineSales = append(offlineSales, shop.buildSaleOf(shop.milk, money.One))
	}
	draft := shop.editCount(uuid.New(), shop.buildScan(shop.milk, 4*money.One))

	test.SendInParallel(len(offlineSales)+1, func(index int) test.Response {
		if index == 0 {
			return shop.sendPosting(draft)
		}
		return shop.Owner.Post("/sales", offlineSales[index-1])
	})

	require.Equal(t, 4*money.One, shop.getMilkQuantity())
}

func TestOlderCountDoesNotOverrideANewerOne(t *testing.T) {
	shop := newFixture(t)
	older := shop.editCount(uuid.New(), shop.buildScan(shop.milk, 3*money.One))
	shop.postNewCount(shop.buildScan(shop.milk, 8*money.One))

	shop.postCount(older)

	require.Equal(t, 8*money.One, shop.getMilkQuantity())
}

func TestDeliveryThatWasCountedBeforeItsPostingIsAddedOnce(t *testing.T) {
	shop := newFixture(t)
	receipt := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(shop.milk.ID, 5*money.One))
	shop.postNewCount(shop.buildScan(shop.milk, 15*money.One))

	shop.SendReceiptPosting(receipt).RequireStatus(http.StatusOK)

	require.Equal(t, 15*money.One, shop.getMilkQuantity())
}

func TestReversingAReceiptThatACountCorrectedKeepsTheLevel(t *testing.T) {
	shop := newFixture(t)
	receipt := shop.PostNewReceipt(shop.BuildReceiptScan(shop.milk.ID, 50*money.One))
	shop.postNewCount(shop.buildScan(shop.milk, 10*money.One))

	shop.SendReceiptReversal(receipt.ID, uuid.New()).RequireStatus(http.StatusOK)

	require.Equal(t, 10*money.One, shop.getMilkQuantity())
}

func TestPartialCountLeavesOtherProducts(t *testing.T) {
	shop := newFixture(t)

	shop.postNewCount(shop.buildScan(shop.AddStockedProduct("Tea", money.One), 0))

	require.Equal(t, 10*money.One, shop.getMilkQuantity())
}

func TestFullCountZeroesAndListsOnlyMissingProductsThatHadStock(t *testing.T) {
	shop := newFixture(t)
	shop.AddProduct(test.BuildProduct("Salt", 100))

	posted := shop.postNewCount(shop.buildFullScope(), shop.buildScan(shop.AddStockedProduct("Tea", money.One), money.One))

	require.Zero(t, shop.getMilkQuantity())
	require.Len(t, posted.Lines, 2)
	require.False(t, posted.Lines[1].IsCounted)
}

func TestFullCountOffsetsAnEarlierSaleOfAProductWithoutALevel(t *testing.T) {
	shop := newFixture(t)
	salt := shop.AddProduct(test.BuildProduct("Salt", 100))
	offlineSale := shop.buildSaleOf(salt, money.One)
	shop.postNewCount(shop.buildFullScope(), shop.buildScan(shop.milk, money.One))

	shop.Sell(offlineSale)

	require.Zero(t, shop.GetQuantity(shop.StoreID, salt.ID))
}

func TestCountWhoseOnlyLineWasRemovedCannotBePosted(t *testing.T) {
	shop := newFixture(t)
	draft := shop.editCount(uuid.New(), shop.buildFullScope(), shop.buildScan(shop.milk, money.One))
	removal := shop.buildOperation(schema.StockCountOperationTypeRemoveLine)
	removal.ProductID = &shop.milk.ID

	shop.sendPosting(shop.editCount(draft.ID, removal)).RequireError(http.StatusUnprocessableEntity, "empty_draft")
}

func TestLateScansAddToThePostedQuantity(t *testing.T) {
	shop := newFixture(t)
	lateScan := shop.buildScan(shop.milk, 2*money.One)
	posted := shop.postNewCount(shop.buildScan(shop.milk, 7*money.One))

	shop.postCount(shop.editCount(posted.ID, lateScan))

	require.Equal(t, 9*money.One, shop.getMilkQuantity())
}

func TestLateScanRestoresAProductThatAFullCountZeroed(t *testing.T) {
	shop := newFixture(t)
	tea := shop.AddStockedProduct("Tea", money.One)
	lateScan := shop.buildScan(shop.milk, 9*money.One)
	posted := shop.postNewCount(shop.buildFullScope(), shop.buildScan(tea, money.One))

	shop.postCount(shop.editCount(posted.ID, lateScan))

	require.Equal(t, 9*money.One, shop.getMilkQuantity())
	require.Equal(t, money.One, shop.GetQuantity(shop.StoreID, tea.ID))
}

func TestStockClerkCannotPostACount(t *testing.T) {
	shop := newFixture(t)
	shop.Owner = shop.AddMember(schema.RoleStockClerk, shop.StoreID)
	draft := shop.editCount(uuid.New(), shop.buildScan(shop.milk, money.One))

	shop.sendPosting(draft).RequireError(http.StatusForbidden, "forbidden")
}

func TestListSummarizesCounts(t *testing.T) {
	shop := newFixture(t)
	posted := shop.postNewCount(shop.buildScan(shop.milk, money.One))

	require.Equal(t, []schema.StockCountSummary{{
		ID: posted.ID, StoreID: shop.StoreID, Number: 1, Scope: schema.StockCountScopePartial,
		Status: schema.StockCountStatusPosted, LineCount: 1, CreatedAt: posted.CreatedAt, PostedAt: posted.PostedAt,
	}}, test.Decode[schema.StockCountPage](shop.Owner.Get("/stock-counts")).Items)
}

func TestEditIsAnnouncedToTheStore(t *testing.T) {
	shop := newFixture(t)
	socket := shop.Server.OpenSocket(shop.Owner.Token)

	shop.editCount(uuid.New(), shop.buildScan(shop.milk, money.One))

	message, _ := socket.ReadUntilTopic(event.TopicDrafts)
	require.Equal(t, shop.StoreID, message.StoreID)
}
