package seed

import (
	"time"

	"github.com/google/uuid"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

type seedStore struct {
	id             uuid.UUID
	deviceID       uuid.UUID
	name           string
	code           string
	hasShifts      bool
	dailySaleCount int
	sellerIDs      []uuid.UUID
	// changesByProductID holds the stock changes that the scheduled steps will make.
	changesByProductID map[uuid.UUID][]stockChange
}

type stockChange struct {
	delta      money.Decimal
	occurredAt time.Time
}

func (s *seedStore) isMainStreet() bool {
	return s.code == mainStreetCode
}

// getSellerID divides the day between the store's first and last seller.
func (s *seedStore) getSellerID(soldAt time.Time) uuid.UUID {
	const changeoverHour = 14
	if soldAt.Hour() < changeoverHour {
		return s.sellerIDs[0]
	}
	return s.sellerIDs[len(s.sellerIDs)-1]
}

func (s *seedStore) recordChange(productID uuid.UUID, delta money.Decimal, occurredAt time.Time) {
	s.changesByProductID[productID] = append(s.changesByProductID[productID], stockChange{delta, occurredAt})
}

func (s *seedStore) recordSoldLines(lines []schema.SaleLineInput, soldAt time.Time) {
	for _, line := range lines {
		s.recordChange(*line.ProductID, -line.Qty, soldAt)
	}
}

// getNetChange sums the product's changes up to and including endTime.
func (s *seedStore) getNetChange(productID uuid.UUID, endTime time.Time) money.Decimal {
	var netChange money.Decimal
	for _, change := range s.changesByProductID[productID] {
		if !change.occurredAt.After(endTime) {
			netChange += change.delta
		}
	}
	return netChange
}
