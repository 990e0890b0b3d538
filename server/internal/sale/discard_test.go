package sale_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

func TestDiscardedSaleIsRecordedOnce(t *testing.T) {
	shop := test.NewShop(t)
	input := schema.DiscardedSale{ID: uuid.New(), Payload: `{"total": 250}`, Reason: "total_mismatch"}

	shop.Owner.Post("/discarded-sales", input).RequireStatus(http.StatusNoContent)
	shop.Owner.Post("/discarded-sales", input).RequireStatus(http.StatusNoContent)

	var payloads []string
	require.NoError(t, shop.Server.DB.Table("discarded_sales").Pluck("payload", &payloads).Error)
	require.Equal(t, []string{input.Payload}, payloads)
}

func TestCorruptRecordCanBeDiscarded(t *testing.T) {
	input := schema.DiscardedSale{ID: uuid.New(), Payload: "{\"tot\x00\x00"}

	test.NewShop(t).Owner.Post("/discarded-sales", input).RequireStatus(http.StatusNoContent)
}

func TestCashierCannotDiscardSale(t *testing.T) {
	shop := test.NewShop(t)
	input := schema.DiscardedSale{ID: uuid.New(), Payload: "{}"}

	shop.AddMember(schema.RoleCashier, shop.StoreID).Post("/discarded-sales", input).RequireError(http.StatusForbidden, "forbidden")
}
