package receipt_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func getPurchasePrice(shop *test.Shop) int64 {
	return *test.Decode[schema.ProductPage](shop.Owner.Get("/products")).Items[0].PurchasePrice
}

func receiveAtCost(shop *test.Shop, productID uuid.UUID, unitCost int64) schema.Receipt {
	return shop.PostNewReceipt(shop.BuildReceiptScan(productID, money.One), buildSetLine(shop, productID, nil, &unitCost))
}

func TestPostingAddsTheScannedQuantityDespiteAMismatch(t *testing.T) {
	shop, milk := newShopWithMilk(t)

	posted := shop.PostNewReceipt(shop.BuildReceiptScan(milk.ID, 3*money.One), buildSetLine(shop, milk.ID, new(4*money.One), nil))

	require.Equal(t, schema.ReceiptStatusPosted, posted.Status)
	require.Equal(t, 3*money.One, shop.GetQuantity(shop.StoreID, milk.ID))
}

func TestParallelPostsMoveStockOnce(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	draft := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, 3*money.One))

	statuses := test.SendInParallel(6, func(int) test.Response { return shop.SendReceiptPosting(draft) })

	require.Equal(t, map[int]int{http.StatusOK: 6}, statuses)
	require.Equal(t, 3*money.One, shop.GetQuantity(shop.StoreID, milk.ID))
}

func TestPostingDropsLinesThatWereNeverScanned(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	tea := shop.AddProduct(test.BuildProduct("Tea", 300))

	posted := shop.PostNewReceipt(buildSetLine(shop, tea.ID, new(money.One), nil), shop.BuildReceiptScan(milk.ID, money.One))

	require.Len(t, posted.Lines, 1)
	require.Equal(t, "Milk", posted.Lines[0].Name)
}

func TestPostingAStaleVersionIsRefused(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	reviewed := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, money.One))
	shop.EditReceipt(reviewed.ID, shop.BuildReceiptScan(milk.ID, money.One))

	shop.SendReceiptPosting(reviewed).RequireError(http.StatusConflict, "stale_version")
}

func TestPostingADiscardedDraftIsRefused(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	discarded := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, money.One), buildDiscard(shop))

	shop.SendReceiptPosting(discarded).RequireError(http.StatusConflict, "draft_discarded")
}

func TestUnresolvedBarcodeBlocksPosting(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	draft := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, money.One), buildBarcodeScan(shop, "4006381333931"))

	refusal := shop.SendReceiptPosting(draft).RequireError(http.StatusUnprocessableEntity, "unresolved_barcodes")

	require.Equal(t, []any{"4006381333931"}, refusal.Details["barcodes"])
}

func TestDraftWithoutScansCannotBePosted(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	draft := shop.EditReceipt(uuid.New(), buildSetLine(shop, milk.ID, new(money.One), nil))

	shop.SendReceiptPosting(draft).RequireError(http.StatusUnprocessableEntity, "empty_draft")
}

func TestFractionOfAPieceCannotBePosted(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	draft := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, money.One/2))

	shop.SendReceiptPosting(draft).RequireError(http.StatusUnprocessableEntity, "fractional_quantity")
}

func TestPostingSyncsTheNewPurchasePrice(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	cursor := test.Decode[schema.ProductPage](shop.Owner.Get("/products")).Cursor

	receiveAtCost(shop, milk.ID, 120)

	require.EqualValues(t, 120, *test.Decode[schema.ProductPage](shop.Owner.Get("/products?cursor=" + cursor)).Items[0].PurchasePrice)
}

func TestUnknownCostKeepsThePurchasePrice(t *testing.T) {
	shop, milk := newShopWithMilk(t)

	receiveAtCost(shop, milk.ID, 0)

	require.EqualValues(t, 100, getPurchasePrice(shop))
}

func TestReversalUndoesStockAndPriceAndReturnsADraftWithTheLines(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	posted := receiveAtCost(shop, milk.ID, 120)

	draft := test.Decode[schema.Receipt](shop.SendReceiptReversal(posted.ID, uuid.New()))

	require.Equal(t, schema.ReceiptStatusDraft, draft.Status)
	require.Equal(t, posted.Lines, draft.Lines)
	require.Zero(t, shop.GetQuantity(shop.StoreID, milk.ID))
	require.EqualValues(t, 100, getPurchasePrice(shop))
}

func TestRetriedReversalMovesStockOnce(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	posted, draftID := receiveAtCost(shop, milk.ID, 120), uuid.New()

	statuses := test.SendInParallel(4, func(int) test.Response { return shop.SendReceiptReversal(posted.ID, draftID) })

	require.Equal(t, map[int]int{http.StatusOK: 4}, statuses)
	require.Zero(t, shop.GetQuantity(shop.StoreID, milk.ID))
}

func TestReversedReceiptCannotBeReversedIntoAnotherDraft(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	posted := receiveAtCost(shop, milk.ID, 120)
	shop.SendReceiptReversal(posted.ID, uuid.New()).RequireStatus(http.StatusOK)

	shop.SendReceiptReversal(posted.ID, uuid.New()).RequireError(http.StatusConflict, "receipt_not_posted")
}

func TestReversalIntoAnExistingReceiptIsAConflict(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	posted := receiveAtCost(shop, milk.ID, 120)

	shop.SendReceiptReversal(posted.ID, posted.ID).RequireError(http.StatusConflict, "id_conflict")
}

func TestReversalKeepsThePriceOfALaterReceipt(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	first := receiveAtCost(shop, milk.ID, 120)
	receiveAtCost(shop, milk.ID, 120)

	shop.SendReceiptReversal(first.ID, uuid.New()).RequireStatus(http.StatusOK)

	require.EqualValues(t, 120, getPurchasePrice(shop))
}

func TestReversalKeepsAPriceThatWasEditedSince(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	posted := receiveAtCost(shop, milk.ID, 120)
	shop.Owner.Put("/products/"+milk.ID.String(), test.BuildProduct("Milk", 260)).RequireStatus(http.StatusOK)

	shop.SendReceiptReversal(posted.ID, uuid.New()).RequireStatus(http.StatusOK)

	require.EqualValues(t, 130, getPurchasePrice(shop))
}

func TestReversingTwoReceiptsOldestFirstRestoresTheOriginalPrice(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	first, second := receiveAtCost(shop, milk.ID, 120), receiveAtCost(shop, milk.ID, 140)

	shop.SendReceiptReversal(first.ID, uuid.New()).RequireStatus(http.StatusOK)
	shop.SendReceiptReversal(second.ID, uuid.New()).RequireStatus(http.StatusOK)

	require.EqualValues(t, 100, getPurchasePrice(shop))
}
