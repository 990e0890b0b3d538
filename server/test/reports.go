package test

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
)

// SellAt posts a card sale of lines that was made in storeID at createdAt, an RFC 3339 time not after the clock's.
func (s *Shop) SellAt(storeID uuid.UUID, createdAt string, lines ...schema.SaleLineInput) schema.Sale {
	s.Server.t.Helper()
	instant, err := time.Parse(time.RFC3339, createdAt)
	require.NoError(s.Server.t, err)
	input := s.BuildSale(lines...)
	input.StoreID, input.CreatedAt = storeID, instant
	return s.Sell(input)
}

// GetAnalytics returns the owner's figures of all stores, for the inclusive dates from and to.
func (s *Shop) GetAnalytics(from, to string) schema.Analytics {
	s.Server.t.Helper()
	return Decode[schema.Analytics](s.Owner.Get("/analytics?from=" + from + "&to=" + to))
}
