package seed

import (
	"context"

	"github.com/google/uuid"

	"tillory/server/internal/schema"
)

const (
	shiftDayCount = 14
	closingHour   = 21
	openingCash   = 15_000
)

// scheduleShift covers one past day with a closed shift, and returns its id.
func (s *seeder) scheduleShift(store *seedStore, daysAgo int) uuid.UUID {
	shiftID, sellerID := s.generateID(), &store.sellerIDs[0]
	opening := schema.ShiftOpening{
		StoreID: store.id, DeviceID: store.deviceID, OpeningCash: openingCash, OpenedAt: s.getTime(daysAgo, openingHour), MembershipID: sellerID,
	}
	s.schedule(opening.OpenedAt, func(ctx context.Context) error { return s.shifts.OpenShift(ctx, s.owner, shiftID, opening) })

	if daysAgo%5 == 2 {
		payout := schema.CashMovement{
			ID: s.generateID(), Direction: schema.CashDirectionOut, Amount: 2000, Note: "Window cleaning",
			OccurredAt: s.getTime(daysAgo, 11), MembershipID: sellerID,
		}
		s.schedule(payout.OccurredAt, func(ctx context.Context) error { return s.shifts.CreateCashMovement(ctx, s.owner, shiftID, payout) })
	}

	cashDifferences := []int64{0, 0, 0, 0, -50, 20, -200}
	closedAt, cashDifference := s.getTime(daysAgo, closingHour), cashDifferences[s.random.IntN(len(cashDifferences))]
	s.schedule(closedAt, func(ctx context.Context) error {
		report, err := s.shifts.GetShift(ctx, s.owner, shiftID)
		if err != nil {
			return err
		}
		closing := schema.ShiftClosing{CountedCash: report.ExpectedCash + cashDifference, ClosedAt: closedAt, MembershipID: sellerID}
		return s.shifts.CloseShift(ctx, s.owner, shiftID, closing)
	})
	return shiftID
}
