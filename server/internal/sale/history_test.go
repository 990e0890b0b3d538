package sale_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/database"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

const marchHistoryPath = "/sales?from=2026-03-01&to=2026-03-31"

func listSaleIDs(response test.Response) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, item := range test.Decode[schema.SalePage](response).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

// sellInStore sells one piece of sold, a minute after the previous sale.
func sellInStore(shop *test.Shop, storeID uuid.UUID, sold schema.Product) uuid.UUID {
	shop.Server.Clock.Advance(time.Minute)
	input := shop.BuildSale(test.BuildLine(sold, money.One))
	input.StoreID = storeID
	return shop.Sell(input).ID
}

func TestHistoryPagesThroughAllStoresNewestFirst(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	storeIDs := []uuid.UUID{shop.StoreID, shop.AddStore("Harbour", "UTC")}
	var expectedIDs []uuid.UUID
	for index := range database.ListPageSize + 3 {
		expectedIDs = append(expectedIDs, sellInStore(shop, storeIDs[index%2], chocolate))
	}
	slices.Reverse(expectedIDs)

	first := shop.Owner.Get(marchHistoryPath)
	second := shop.Owner.Get(marchHistoryPath + "&cursor=" + test.Decode[schema.SalePage](first).NextCursor)

	require.Equal(t, expectedIDs, append(listSaleIDs(first), listSaleIDs(second)...))
	require.Empty(t, test.Decode[schema.SalePage](second).NextCursor)
}

func TestHistoryItemSummarizesTheSale(t *testing.T) {
	shop, sold := newShopWithSale(t, 3*money.One)
	postRefund(shop.Owner, sold, buildRefund(money.One)).RequireStatus(http.StatusCreated)

	page := test.Decode[schema.SalePage](shop.Owner.Get(marchHistoryPath))

	require.Equal(t, []schema.SaleListItem{{
		ID: sold.ID, Number: sold.Number, StoreID: shop.StoreID, Total: 750, Method: schema.PaymentMethodCard, Marks: []schema.SaleMark{},
		LocalDate: "2026-03-11", CreatedAt: sold.CreatedAt, CashierName: "Test user", LineCount: 1, RefundedTotal: 250,
	}}, page.Items)
}

func TestHistoryOmitsDaysOutsideTheRange(t *testing.T) {
	shop, _ := newShopWithSale(t, money.One)

	require.JSONEq(t, `{"items": []}`, string(shop.Owner.Get("/sales?from=2026-03-01&to=2026-03-10").Body))
}

func TestHistoryFiltersMarkedSales(t *testing.T) {
	shop, _ := newShopWithSale(t, money.One)
	marked := shop.Sell(shop.BuildSale(buildUnknownLine("12345", 199)))

	require.Equal(t, []uuid.UUID{marked.ID}, listSaleIDs(shop.Owner.Get(marchHistoryPath+"&isMarked=true")))
}

func TestHistoryFiltersByCashier(t *testing.T) {
	shop, _ := newShopWithSale(t, money.One)
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)
	sold := test.Decode[schema.Sale](cashier.Post("/sales", shop.BuildSale(buildUnknownLine("12345", 199))))

	require.Equal(t, []uuid.UUID{sold.ID}, listSaleIDs(shop.Owner.Get(marchHistoryPath+"&cashierMembershipId="+cashier.MembershipID.String())))
}

func TestReversedHistoryRangeIsRefused(t *testing.T) {
	test.NewShop(t).Owner.Get("/sales?from=2026-03-02&to=2026-03-01").RequireError(http.StatusUnprocessableEntity, "invalid_range")
}

func TestSaleOfUnassignedStoreIsHidden(t *testing.T) {
	shop, sold := newShopWithSale(t, money.One)
	manager := shop.AddMember(schema.RoleManager, shop.AddStore("Harbour", "UTC"))

	for _, path := range []string{marchHistoryPath, "/sale-lookup", "/sale-lookup?number=" + sold.Number} {
		require.Empty(t, listSaleIDs(manager.Get(path)), path)
	}
	manager.Get("/sales/"+sold.ID.String()).RequireError(http.StatusForbidden, "forbidden")
}

func TestLookupFindsNumberInAnyNotation(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	saleID := uuid.MustParse("3f9a12c0-77b1-4000-8000-000000000000")
	for _, id := range []uuid.UUID{saleID, uuid.MustParse("3f9b0000-0000-4000-8000-000000000000")} {
		input := shop.BuildSale(test.BuildLine(chocolate, money.One))
		input.ID = id
		shop.Sell(input)
	}

	for _, number := range []string{"3F9A-12C0-77B1", "3f9a12c077b1", "3f9A 12", "3F9A"} {
		require.Equal(t, []uuid.UUID{saleID}, listSaleIDs(shop.Owner.Get("/sale-lookup?number="+url.QueryEscape(number))), number)
	}
}

func TestLookupOfOtherTextFindsNothing(t *testing.T) {
	shop, _ := newShopWithSale(t, money.One)

	require.Empty(t, listSaleIDs(shop.Owner.Get("/sale-lookup?number=milk")))
}

func TestLookupWithoutNumberReturnsTheLatestTwenty(t *testing.T) {
	shop, chocolate := newShopWithProduct(t)
	var latestID uuid.UUID
	for range 21 {
		latestID = sellInStore(shop, shop.StoreID, chocolate)
	}

	ids := listSaleIDs(shop.AddMember(schema.RoleCashier, shop.StoreID).Get("/sale-lookup"))

	require.Len(t, ids, 20)
	require.Equal(t, latestID, ids[0])
}

func TestSaleDetailShowsItsRefunds(t *testing.T) {
	shop, sold := newShopWithSale(t, 3*money.One)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)
	refunded := test.Decode[schema.Refund](postRefund(manager, sold, buildRefund(money.One)))

	detail := test.Decode[schema.SaleDetail](shop.Owner.Get("/sales/" + sold.ID.String()))

	require.Equal(t, []schema.Refund{refunded}, detail.Refunds)
	require.Equal(t, []string{"Test user", "manager"}, []string{detail.CashierName, detail.Refunds[0].MemberName})
	require.Equal(t, money.One, detail.Sale.Lines[0].RefundedQty)
}

func TestUnstorableHistoryParametersAreRefused(t *testing.T) {
	shop := test.NewShop(t)
	cursor, err := database.EncodeCursor(map[string]string{"d": "not a date"})
	require.NoError(t, err)

	for _, path := range []string{marchHistoryPath + "&cursor=" + cursor, "/sales?from=0000-01-01&to=2026-03-31"} {
		shop.Owner.Get(path).RequireError(http.StatusBadRequest, "invalid_request")
	}
}
