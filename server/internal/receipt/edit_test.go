package receipt_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/event"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func newShopWithMilk(t *testing.T) (*test.Shop, schema.Product) {
	shop := test.NewShop(t)
	return shop, shop.AddProduct(test.BuildProduct("Milk", 200))
}

func buildHeader(shop *test.Shop, supplier, supplierDocNo string) schema.ReceiptOperation {
	operation := shop.BuildReceiptOperation(schema.ReceiptOperationTypeSetHeader)
	operation.Supplier, operation.SupplierDocNo = &supplier, &supplierDocNo
	return operation
}

func buildSetLine(shop *test.Shop, productID uuid.UUID, expectedQty *money.Decimal, unitCost *int64) schema.ReceiptOperation {
	operation := shop.BuildReceiptOperation(schema.ReceiptOperationTypeSetLine)
	operation.ProductID, operation.ExpectedQty, operation.UnitCost = &productID, expectedQty, unitCost
	return operation
}

func buildBarcodeScan(shop *test.Shop, barcode string) schema.ReceiptOperation {
	operation := shop.BuildReceiptOperation(schema.ReceiptOperationTypeAddQty)
	operation.Barcode, operation.QtyDelta = &barcode, new(money.One)
	return operation
}

func buildDiscard(shop *test.Shop) schema.ReceiptOperation {
	return shop.BuildReceiptOperation(schema.ReceiptOperationTypeDiscard)
}

func TestFirstBatchCreatesADraftAtThePurchasePrice(t *testing.T) {
	shop, milk := newShopWithMilk(t)

	draft := shop.EditReceipt(uuid.New(), buildHeader(shop, " Dairy ", "D-1"), shop.BuildReceiptScan(milk.ID, 3*money.One))

	require.Equal(t, schema.ReceiptStatusDraft, draft.Status)
	require.Equal(t, "Dairy", draft.Supplier)
	require.EqualValues(t, 300, draft.TotalCost)
	require.Equal(t, []schema.ReceiptLine{{ProductID: &milk.ID, Name: "Milk", Unit: schema.UnitPcs, ScannedQty: 3 * money.One, UnitCost: 100}}, draft.Lines)
}

func TestRepeatedOperationIsAppliedOnce(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	scan := shop.BuildReceiptScan(milk.ID, money.One)
	draft := shop.EditReceipt(uuid.New(), scan, scan)

	retried := shop.EditReceipt(draft.ID, scan)

	require.Equal(t, draft, retried)
	require.Equal(t, money.One, retried.Lines[0].ScannedQty)
}

func TestParallelScansOfANewDraftAddUp(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	id := uuid.New()

	statuses := test.SendInParallel(8, func(int) test.Response {
		return shop.SendReceiptOperations(id, shop.BuildReceiptScan(milk.ID, money.One))
	})

	require.Equal(t, map[int]int{http.StatusOK: 8}, statuses)
	require.Equal(t, 8*money.One, test.Decode[schema.Receipt](shop.Owner.Get("/receipts/" + id.String())).Lines[0].ScannedQty)
}

func TestDraftsCreatedInParallelGetDistinctNumbers(t *testing.T) {
	shop := test.NewShop(t)

	test.SendInParallel(2, func(int) test.Response {
		return shop.SendReceiptOperations(uuid.New(), buildHeader(shop, "Dairy", ""))
	})

	items := listReceipts(shop.Owner, "").Items
	require.Equal(t, []int{2, 1}, []int{items[0].Number, items[1].Number})
}

func TestScannedQuantityStopsAtZero(t *testing.T) {
	shop, milk := newShopWithMilk(t)

	draft := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, money.One), shop.BuildReceiptScan(milk.ID, -5*money.One))

	require.Zero(t, draft.Lines[0].ScannedQty)
}

func TestExpectedQuantityIsKeptUntilItIsCleared(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	draft := shop.EditReceipt(uuid.New(), buildSetLine(shop, milk.ID, new(4*money.One), nil), buildSetLine(shop, milk.ID, nil, new(int64(90))))
	require.Equal(t, new(4*money.One), draft.Lines[0].ExpectedQty)
	clearing := buildSetLine(shop, milk.ID, nil, nil)
	clearing.ClearsExpectedQty = true

	require.Nil(t, shop.EditReceipt(draft.ID, clearing).Lines[0].ExpectedQty)
}

func TestRemovingTheLastLineEmptiesTheDraft(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	draft := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, money.One))
	removal := shop.BuildReceiptOperation(schema.ReceiptOperationTypeRemoveLine)
	removal.ProductID = &milk.ID

	require.Equal(t, []schema.ReceiptLine{}, shop.EditReceipt(draft.ID, removal).Lines)
}

func TestResolvingABarcodeMergesBothOfItsFormsIntoTheProductLine(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	draft := shop.EditReceipt(uuid.New(),
		shop.BuildReceiptScan(milk.ID, money.One), buildBarcodeScan(shop, "036000291452"), buildBarcodeScan(shop, "0036000291452"))
	resolution := shop.BuildReceiptOperation(schema.ReceiptOperationTypeResolveBarcode)
	resolution.ProductID, resolution.Barcode = &milk.ID, new("036000291452")

	lines := shop.EditReceipt(draft.ID, resolution).Lines

	require.Len(t, lines, 1)
	require.Equal(t, 3*money.One, lines[0].ScannedQty)
}

func TestInvalidBatchStoresNothing(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	operationsByCode := map[string]schema.ReceiptOperation{
		"invalid_operation": shop.BuildReceiptOperation(schema.ReceiptOperationTypeAddQty),
		"unknown_product":   shop.BuildReceiptScan(uuid.New(), money.One),
		"invalid_quantity":  shop.BuildReceiptScan(milk.ID, 999_999*money.One),
		"amount_too_large":  buildSetLine(shop, milk.ID, nil, new(money.MaxAmount)),
	}
	for code, operation := range operationsByCode {
		shop.SendReceiptOperations(uuid.New(), shop.BuildReceiptScan(milk.ID, 2*money.One), operation).
			RequireError(http.StatusUnprocessableEntity, code)
	}

	require.Zero(t, shop.Server.CountRows("receipts"))
	require.Zero(t, shop.Server.CountRows("draft_operations"))
}

func TestBatchForAnotherStoreIsAConflict(t *testing.T) {
	shop := test.NewShop(t)
	draft := shop.EditReceipt(uuid.New(), buildHeader(shop, "Dairy", ""))
	shop.StoreID = shop.AddStore("Harbor", "UTC")

	shop.SendReceiptOperations(draft.ID, buildDiscard(shop)).RequireError(http.StatusConflict, "id_conflict")
}

func TestLateScansOpenOneFollowUpDraft(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	posted := shop.PostNewReceipt(buildHeader(shop, "Dairy", "D-1"), shop.BuildReceiptScan(milk.ID, 5*money.One))

	test.SendInParallel(4, func(int) test.Response {
		return shop.SendReceiptOperations(posted.ID, shop.BuildReceiptScan(milk.ID, money.One))
	})
	followUp := shop.EditReceipt(posted.ID, shop.BuildReceiptScan(milk.ID, money.One))

	require.Equal(t, 2, shop.Server.CountRows("receipts"))
	require.Equal(t, &posted.Number, followUp.PrecedingNumber)
	require.Equal(t, "D-1", followUp.SupplierDocNo)
	require.Equal(t, 5*money.One, followUp.Lines[0].ScannedQty)
	require.Empty(t, followUp.Warnings)
}

func TestRetriedBatchAfterPostingOpensNoFollowUp(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	scan := shop.BuildReceiptScan(milk.ID, money.One)
	posted := shop.PostNewReceipt(scan)

	require.Equal(t, posted, shop.EditReceipt(posted.ID, scan))
}

func TestScanAfterDiscardingOpensAFollowUp(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	discarded := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, 5*money.One), buildDiscard(shop))

	followUp := shop.EditReceipt(discarded.ID, shop.BuildReceiptScan(milk.ID, money.One))

	require.Equal(t, schema.ReceiptStatusDraft, followUp.Status)
	require.Nil(t, followUp.PrecedingNumber)
	require.Equal(t, money.One, followUp.Lines[0].ScannedQty)
}

func TestLateDiscardLeavesTheFollowUpOpen(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	posted := shop.PostNewReceipt(shop.BuildReceiptScan(milk.ID, money.One))
	followUp := shop.EditReceipt(posted.ID, shop.BuildReceiptScan(milk.ID, money.One))

	require.Equal(t, followUp, shop.EditReceipt(posted.ID, buildDiscard(shop)))
}

func TestEditIsAnnouncedToTheStore(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	socket := shop.Server.OpenSocket(shop.Owner.Token)

	shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, money.One))

	message, _ := socket.ReadUntilTopic(event.TopicDrafts)
	require.Equal(t, shop.StoreID, message.StoreID)
}
