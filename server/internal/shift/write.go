package shift

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/event"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

type shift struct {
	OrganizationID uuid.UUID `gorm:"primaryKey"`
	ID             uuid.UUID `gorm:"primaryKey"`
	StoreID        uuid.UUID
	DeviceID       uuid.UUID
	OpenedBy       uuid.UUID
	OpenedAt       time.Time
	LocalDate      database.Date
	OpeningCash    int64
	ClosedBy       *uuid.UUID
	ClosedAt       *time.Time
	CountedCash    *int64
}

type cashMovement struct {
	OrganizationID uuid.UUID
	ID             uuid.UUID
	ShiftID        uuid.UUID
	Direction      schema.CashDirection
	Amount         int64
	Note           string
	MembershipID   uuid.UUID
	OccurredAt     time.Time
}

// OpenShift stores a shift, once for each id. The phone has already opened it, perhaps days ago, so
// neither the store's setting nor another open shift of the device refuses it. It needs sell.
// Error codes: unknown_cashier, amount_too_large, id_conflict.
func (s *Service) OpenShift(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.ShiftOpening) error {
	shiftStore, err := principal.RequireStore(input.StoreID)
	if err != nil {
		return err
	}
	openedAt := store.ClampDeviceTime(input.OpenedAt, s.now())
	localDate, err := shiftStore.ToLocalDate(openedAt)
	if err != nil {
		return err
	}
	opened := shift{
		OrganizationID: principal.OrganizationID,
		ID:             id,
		StoreID:        input.StoreID,
		DeviceID:       input.DeviceID,
		OpenedBy:       resolveMembershipID(principal, input.MembershipID),
		OpenedAt:       openedAt,
		LocalDate:      database.Date(localDate),
	}
	return s.writeCash(ctx, opened, input.OpeningCash, input.CurrencyExponent, func(tx *gorm.DB, openingCash int64) error {
		opened.OpeningCash = openingCash
		_, err := database.InsertOnce(tx, principal.OrganizationID, id, opened, isSameOpening)
		return translateUnknownMember(err, "shifts_opened_by_fkey", opened.OpenedBy)
	})
}

func isSameOpening(a, b shift) bool {
	return a.StoreID == b.StoreID && a.DeviceID == b.DeviceID && a.OpeningCash == b.OpeningCash
}

// CreateCashMovement records cash put in or taken out, once for each id, also when it arrives
// after the shift's closing. It needs sell.
// Error codes: not_found, invalid_amount, amount_too_large, unknown_cashier, id_conflict.
func (s *Service) CreateCashMovement(ctx context.Context, principal access.Principal, shiftID uuid.UUID, input schema.CashMovement) error {
	parent, err := loadShift(s.db.WithContext(ctx), principal, shiftID)
	if err != nil {
		return err
	}
	if input.Amount == 0 {
		return apperror.Invalid("invalid_amount", "amount of cash movement %s is 0", input.ID)
	}
	movement := cashMovement{
		OrganizationID: principal.OrganizationID,
		ID:             input.ID,
		ShiftID:        shiftID,
		Direction:      input.Direction,
		Note:           strings.TrimSpace(input.Note),
		MembershipID:   resolveMembershipID(principal, input.MembershipID),
		OccurredAt:     clampToShift(input.OccurredAt, parent, s.now()),
	}
	return s.writeCash(ctx, parent, input.Amount, input.CurrencyExponent, func(tx *gorm.DB, amount int64) error {
		// A converted amount must stay positive, as in RescaleCash.
		movement.Amount = max(amount, 1)
		_, err := database.InsertOnce(tx, principal.OrganizationID, input.ID, movement, isSameMovement)
		return translateUnknownMember(err, "cash_movements_membership_fkey", movement.MembershipID)
	})
}

func isSameMovement(a, b cashMovement) bool {
	return a.ShiftID == b.ShiftID && a.Direction == b.Direction && a.Amount == b.Amount
}

// CloseShift records the closing count. Repeating the same count succeeds and changes nothing.
// It needs sell. Error codes: not_found, amount_too_large, unknown_cashier, shift_already_closed.
func (s *Service) CloseShift(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.ShiftClosing) error {
	stored, err := loadShift(s.db.WithContext(ctx), principal, id)
	if err != nil {
		return err
	}
	closedBy := resolveMembershipID(principal, input.MembershipID)
	return s.writeCash(ctx, stored, input.CountedCash, input.CurrencyExponent, func(tx *gorm.DB, countedCash int64) error {
		closing := tx.Exec(`
			UPDATE shifts SET closed_by = coalesce(closed_by, @closedBy), closed_at = coalesce(closed_at, @closedAt), counted_cash = @countedCash
			WHERE organization_id = @organizationID AND id = @id AND (closed_at IS NULL OR counted_cash = @countedCash)`,
			database.Args{
				"organizationID": principal.OrganizationID,
				"id":             id,
				"closedBy":       closedBy,
				"closedAt":       clampToShift(input.ClosedAt, stored, s.now()),
				"countedCash":    countedCash,
			})
		if closing.Error != nil {
			return translateUnknownMember(closing.Error, "shifts_closed_by_fkey", closedBy)
		}
		if closing.RowsAffected == 0 {
			return apperror.Conflict("shift_already_closed", "shift %s is closed with a countedCash other than %d", id, countedCash)
		}
		return nil
	})
}

// writeCash runs write in a transaction, with sentAmount converted from sentExponent to the
// organization's currency, and then publishes the change of target. Error code: amount_too_large.
func (s *Service) writeCash(ctx context.Context, target shift, sentAmount int64, sentExponent *int, write func(tx *gorm.DB, amount int64) error) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		rescaling, err := store.LockRescaling(tx, target.OrganizationID, sentExponent)
		if err != nil {
			return err
		}
		amount := rescaling.ConvertAmount(sentAmount)
		if err := money.CheckAmount(amount); err != nil {
			return err
		}
		return write(tx, amount)
	})
	if err != nil {
		return err
	}
	s.events.PublishToStore(target.OrganizationID, target.StoreID, event.TopicSales)
	return nil
}

// loadShift returns a shift of an assigned store.
func loadShift(db *gorm.DB, principal access.Principal, id uuid.UUID) (shift, error) {
	var stored shift
	if err := db.Take(&stored, "organization_id = ? AND id = ?", principal.OrganizationID, id).Error; err != nil {
		return shift{}, database.TranslateNotFound(err, "shift", id)
	}
	_, err := principal.RequireStore(stored.StoreID)
	return stored, err
}

// clampToShift keeps a time from a phone with a wrong clock between the shift's opening and now.
func clampToShift(deviceTime time.Time, parent shift, now time.Time) time.Time {
	if deviceTime.Before(parent.OpenedAt) {
		return parent.OpenedAt
	}
	return store.ClampDeviceTime(deviceTime, now)
}

// resolveMembershipID returns the member that a queued request names, or else the caller.
func resolveMembershipID(principal access.Principal, membershipID *uuid.UUID) uuid.UUID {
	if membershipID != nil {
		return *membershipID
	}
	return principal.MembershipID
}

func translateUnknownMember(err error, constraintName string, membershipID uuid.UUID) error {
	if database.IsViolation(err, constraintName) {
		return apperror.Invalid("unknown_cashier", "membership %s is not in this organization", membershipID)
	}
	return err
}
