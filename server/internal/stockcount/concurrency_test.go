package stockcount_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
	"tillory/server/test"
)

// postDuringEarlierSale posts a count of operations while a sale of milk, made before them, holds the store's lock.
func postDuringEarlierSale(t *testing.T, shop fixture, soldQty money.Decimal, operations ...schema.StockCountOperation) schema.StockCount {
	draft := shop.editCount(uuid.New(), operations...)
	saleTx := shop.Server.BeginTransaction("SELECT")
	document := stock.Document{OrganizationID: shop.OrganizationID, StoreID: shop.StoreID, Kind: schema.MovementKindSale, ID: uuid.New()}
	require.NoError(t, stock.ApplyMovements(saleTx, document, []stock.Movement{
		{ProductID: shop.milk.ID, QuantityDelta: -soldQty, OccurredAt: operations[0].OccurredAt},
	}))
	return test.Decode[schema.StockCount](shop.Server.SendBlockedRequest(saleTx, func() test.Response { return shop.sendPosting(draft) }))
}

func TestEarlierSaleThatCommitsDuringPostingLowersTheExpectedQuantity(t *testing.T) {
	shop := newFixture(t)

	posted := postDuringEarlierSale(t, shop, 2*money.One, shop.buildScan(shop.milk, 7*money.One))

	require.Equal(t, 8*money.One, posted.Lines[0].ExpectedQty)
}

func TestProductThatSellsOutDuringPostingIsLeftOutOfAFullCount(t *testing.T) {
	shop := newFixture(t)
	bread := shop.AddStockedProduct("Bread", money.One)

	posted := postDuringEarlierSale(t, shop, 10*money.One, shop.buildFullScope(), shop.buildScan(bread, money.One))

	require.Len(t, posted.Lines, 1)
}
