package receipt_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

func TestCostQueuedBeforeACurrencyCorrectionIsConverted(t *testing.T) {
	shop, milk := newShopWithMilk(t)
	queued := schema.ReceiptOperation{
		ID: uuid.New(), Type: schema.ReceiptOperationTypeSetLine, OccurredAt: shop.Server.Clock.Now(),
		ProductID: &milk.ID, UnitCost: new(int64(250)), CurrencyExponent: new(2),
	}
	shop.ChangeCurrency("KWD").RequireStatus(http.StatusOK)

	response := shop.Owner.Post("/receipts/"+uuid.NewString()+"/operations",
		schema.ReceiptOperations{StoreID: shop.StoreID, Operations: []schema.ReceiptOperation{queued}})

	require.Equal(t, int64(2500), test.Decode[schema.Receipt](response).Lines[0].UnitCost)
}
