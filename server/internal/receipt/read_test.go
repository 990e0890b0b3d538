package receipt_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/database"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func listReceipts(member test.Member, query string) schema.ReceiptPage {
	return test.Decode[schema.ReceiptPage](member.Get("/receipts?" + query))
}

func TestDocumentThatWasAlreadyReceivedIsAWarning(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	posted := shop.PostNewReceipt(buildHeader(shop, "Dairy", "D-1"), shop.BuildReceiptScan(milk.ID, money.One))

	draft := shop.EditReceipt(uuid.New(), buildHeader(shop, "dairy", "d-1"))

	require.Equal(t, []schema.ReceiptWarning{{Code: schema.ReceiptWarningCodeDuplicateDocument, ReceiptNumber: &posted.Number}}, draft.Warnings)
}

func TestDocumentOfAnUnassignedStoreIsNoWarning(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	shop.PostNewReceipt(buildHeader(shop, "Dairy", "D-1"), shop.BuildReceiptScan(milk.ID, money.One))
	harbourID := shop.AddStore("Harbour", "Europe/Berlin")
	batch := schema.ReceiptOperations{StoreID: harbourID, Operations: []schema.ReceiptOperation{buildHeader(shop, "Dairy", "D-1")}}

	response := shop.AddMember(schema.RoleManager, harbourID).Post("/receipts/"+uuid.NewString()+"/operations", batch)

	require.Empty(t, test.Decode[schema.Receipt](response).Warnings)
}

func TestEmptyDocumentNumberIsNoDuplicate(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	shop.PostNewReceipt(buildHeader(shop, "Dairy", ""), shop.BuildReceiptScan(milk.ID, money.One))

	require.Empty(t, shop.EditReceipt(uuid.New(), buildHeader(shop, "Dairy", "")).Warnings)
}

func TestCostFarFromThePurchasePriceIsAWarning(t *testing.T) {
	shop, milk := newShopWithMilk(t)

	for unitCost, expectedWarningCount := range map[int64]int{0: 0, 66: 1, 67: 0, 150: 0, 151: 1} {
		draft := shop.EditReceipt(uuid.New(), buildSetLine(shop, milk.ID, nil, &unitCost))
		require.Len(t, draft.Warnings, expectedWarningCount, "unitCost %d", unitCost)
	}
}

func TestListFiltersByStatusAndSummarizesLines(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	posted := shop.PostNewReceipt(shop.BuildReceiptScan(milk.ID, 3*money.One))
	shop.EditReceipt(uuid.New(), buildHeader(shop, "Dairy", ""))

	require.Equal(t, []schema.ReceiptSummary{{
		ID: posted.ID, StoreID: shop.StoreID, Number: 1, Status: schema.ReceiptStatusPosted,
		TotalCost: 300, LineCount: 1, CreatedAt: posted.CreatedAt, PostedAt: posted.PostedAt,
	}}, listReceipts(shop.Owner, "status=posted").Items)
}

func TestListOmitsDiscardedDrafts(t *testing.T) {
	shop := test.NewShop(t)
	shop.EditReceipt(uuid.New(), buildDiscard(shop))

	require.Equal(t, []schema.ReceiptSummary{}, listReceipts(shop.Owner, "").Items)
}

func TestListContinuesAfterItsCursor(t *testing.T) {
	shop := test.NewShop(t)
	for range database.ListPageSize + 1 {
		shop.EditReceipt(uuid.New(), buildHeader(shop, "Dairy", ""))
	}

	lastPage := listReceipts(shop.Owner, "cursor="+listReceipts(shop.Owner, "").NextCursor)

	require.Len(t, lastPage.Items, 1)
	require.Equal(t, 1, lastPage.Items[0].Number)
}

func TestReceiptOfAnUnassignedStoreIsForbidden(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	draft := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, money.One))
	clerk := shop.AddMember(schema.RoleStockClerk, shop.AddStore("Harbor", "UTC"))

	require.Empty(t, listReceipts(clerk, "").Items)
	clerk.Get("/receipts/"+draft.ID.String()).RequireError(http.StatusForbidden, "forbidden")
	clerk.Post("/receipts/"+draft.ID.String()+"/post", schema.DraftPosting{Version: draft.Version}).RequireError(http.StatusForbidden, "forbidden")
}

func TestReceiptOfAnotherOrganizationIsNotFound(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	draft := shop.EditReceipt(uuid.New(), shop.BuildReceiptScan(milk.ID, money.One))
	otherShop := shop.Server.ConnectShop()

	otherShop.Owner.Get("/receipts/"+draft.ID.String()).RequireError(http.StatusNotFound, "not_found")
	otherShop.SendReceiptPosting(draft).RequireError(http.StatusNotFound, "not_found")
}

func TestSuppliersAreListedOnceAndMostRecentFirst(t *testing.T) {
	shop := test.NewShop(t)
	for _, supplier := range []string{"dairy", "Bakery", "Dairy"} {
		shop.EditReceipt(uuid.New(), buildHeader(shop, supplier, ""))
	}

	require.Equal(t, []string{"Dairy", "Bakery"}, test.Decode[schema.SupplierList](shop.Owner.Get("/suppliers")).Items)
}
