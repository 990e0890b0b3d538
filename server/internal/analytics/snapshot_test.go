package analytics_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tillory/server/internal/analytics"
)

func TestSnapshotDoesNotSeeASaleCommittedDuringIt(t *testing.T) {
	shop, line := newShopWithLine(t)
	var countBefore, countAfter int64

	err := analytics.NewLimiter(shop.Server.DB, 1).ReadSnapshot(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, tx.Table("sales").Count(&countBefore).Error)
		shop.Sell(shop.BuildSale(line))
		return tx.Table("sales").Count(&countAfter).Error
	})

	require.NoError(t, err)
	require.Equal(t, countBefore, countAfter)
}

func TestReadsBeyondAQuarterOfThePoolAreRefused(t *testing.T) {
	shop, _ := newShopWithLine(t)
	limiter := analytics.NewLimiter(shop.Server.DB, 10) // The test pool has four connections.

	err := limiter.ReadSnapshot(t.Context(), func(*gorm.DB) error {
		ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
		defer cancel()
		return limiter.ReadSnapshot(ctx, func(*gorm.DB) error { return nil })
	})

	require.ErrorContains(t, err, "busy")
}
