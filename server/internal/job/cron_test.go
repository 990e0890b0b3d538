package job_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tillory/server/internal/job"
	"tillory/server/internal/money"
	"tillory/server/test"
)

func TestExpiredRowsAreDeleted(t *testing.T) {
	server := test.NewShop(t).Server
	server.RequestCode(server.NextPhone())

	require.NoError(t, job.DeleteExpiredRows(server.DB, server.Clock.Now().AddDate(1, 0, 0)))

	for _, table := range []string{"sessions", "sign_in_codes", "rate_limits"} {
		require.Zero(t, server.CountRows(table), table)
	}
}

func TestUnexpiredSessionIsKept(t *testing.T) {
	shop := test.NewShop(t)

	require.NoError(t, job.DeleteExpiredRows(shop.Server.DB, shop.Server.Clock.Now().Add(time.Hour)))

	shop.Owner.Get("/me").RequireStatus(http.StatusOK)
}

func TestEveryTableWithExpiresAtIsCleaned(t *testing.T) {
	var tables []string
	err := test.NewServer(t).DB.Raw(
		"SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'expires_at'").Scan(&tables).Error

	require.NoError(t, err)
	require.ElementsMatch(t, tables, job.ExpiringTables)
}

func TestJobIsSkippedWhileAnotherInstanceRunsIt(t *testing.T) {
	server := test.NewServer(t)
	secondInstance := server.StartSecondInstance()
	hasRunTwice := false

	err := job.RunExclusively(t.Context(), server.DB, "example", func(*gorm.DB) error {
		return job.RunExclusively(t.Context(), secondInstance.DB, "example", func(*gorm.DB) error {
			hasRunTwice = true
			return nil
		})
	})

	require.NoError(t, err)
	require.False(t, hasRunTwice)
}

func TestLedgerCheckFindsOnlyTheAlteredLevel(t *testing.T) {
	shop := test.NewShop(t)
	milk, bread := shop.AddProduct(test.BuildProduct("Milk", 250)), shop.AddProduct(test.BuildProduct("Bread", 300))
	shop.Sell(shop.BuildSale(test.BuildLine(milk, money.One), test.BuildLine(bread, money.One)))
	shop.Server.Exec("UPDATE stock_levels SET quantity = 7 WHERE product_id = ?", milk.ID)

	mismatches, err := job.FindLedgerMismatches(shop.Server.DB)

	require.NoError(t, err)
	require.Equal(t, []job.LedgerMismatch{{OrganizationID: shop.OrganizationID, StoreID: shop.StoreID, ProductID: milk.ID}}, mismatches)
}
