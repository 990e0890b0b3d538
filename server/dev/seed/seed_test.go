package seed

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

// Seeding takes seconds, so the subtests share one database.
func TestSeededShop(t *testing.T) {
	server := test.NewServer(t)
	// Five minutes after midnight in Berlin, long before the shop opens.
	server.Clock.Set(time.Date(2026, time.March, 10, 23, 5, 0, 0, time.UTC))
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error { return createShop(t.Context(), tx, server.Clock.Now()) }))
	queryCount := func(t *testing.T, query string, args ...any) (rowCount int) {
		require.NoError(t, server.DB.Raw(query, args...).Scan(&rowCount).Error)
		return rowCount
	}

	t.Run("each phone login has its role", func(t *testing.T) {
		for _, login := range logins {
			if login.phone != "" {
				assert.Equal(t, login.role, server.SignIn(login.phone).GetMe().Membership.Role)
			}
		}
	})

	t.Run("each PIN signs in its cashier", func(t *testing.T) {
		for _, login := range logins {
			if login.pin != "" {
				response := server.NewClient("").Post("/auth/cashier", schema.CashierCredentials{StoreCode: mainStreetCode, PIN: login.pin})
				cashier := server.NewClient(test.Decode[schema.CashierSessionToken](response).Token)
				assert.Equal(t, login.name, cashier.GetMe().Membership.DisplayName)
			}
		}
	})

	t.Run("orders exist in every status", func(t *testing.T) {
		assert.Equal(t, 5, queryCount(t, "SELECT count(DISTINCT status) FROM orders"))
	})

	t.Run("each store has a receipt draft", func(t *testing.T) {
		assert.Equal(t, 2, queryCount(t, "SELECT count(DISTINCT store_id) FROM receipts WHERE status = 'draft'"))
	})

	t.Run("no shift is left open", func(t *testing.T) {
		assert.Zero(t, queryCount(t, "SELECT count(*) FROM shifts WHERE closed_at IS NULL"))
	})

	t.Run("no opening stock is negative", func(t *testing.T) {
		assert.Zero(t, queryCount(t, "SELECT count(*) FROM stock_movements WHERE kind = 'opening' AND quantity_delta < 0"))
	})

	t.Run("sales cover 60 days including today", func(t *testing.T) {
		assert.Equal(t, 60, queryCount(t, "SELECT count(DISTINCT local_date) FROM sales WHERE local_date <= '2026-03-11'"))
	})

	t.Run("no sale is in the future", func(t *testing.T) {
		assert.Zero(t, queryCount(t, "SELECT count(*) FROM sales WHERE created_at > ?", server.Clock.Now()))
	})

	t.Run("one stock level is negative", func(t *testing.T) {
		assert.Equal(t, 1, queryCount(t, "SELECT count(*) FROM stock_levels WHERE quantity < 0"))
	})

	t.Run("ten stock levels are low but positive", func(t *testing.T) {
		assert.Equal(t, 10, queryCount(t, `
			SELECT count(*) FROM stock_levels JOIN products ON products.id = product_id WHERE quantity > 0 AND quantity < min_stock`))
	})

	t.Run("a second start adds nothing", func(t *testing.T) {
		saleCount := server.CountRows("sales")
		require.NoError(t, Run(t.Context(), server.App))
		assert.Equal(t, saleCount, server.CountRows("sales"))
	})
}
