package team

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tillory/server/internal/access"
	"tillory/server/internal/schema"
)

// Reinstalling the app makes a new device id, so old rows accumulate.
const maxListedDevices = 1000

type device struct {
	OrganizationID uuid.UUID `gorm:"primaryKey"`
	ID             uuid.UUID `gorm:"primaryKey"`
	Name           string
	StoreID        uuid.UUID
	MembershipID   uuid.UUID
	PendingCount   int
	FailedCount    int
	SyncedAt       time.Time
}

// ReportDeviceStatus records that the phone with id has synced now. Every role may call it.
// Error codes: forbidden, not_found.
func (s *Service) ReportDeviceStatus(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.DeviceStatus) error {
	if _, err := principal.RequireStore(input.StoreID); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&device{
		OrganizationID: principal.OrganizationID,
		ID:             id,
		Name:           strings.TrimSpace(input.Name),
		StoreID:        input.StoreID,
		MembershipID:   principal.MembershipID,
		PendingCount:   input.PendingCount,
		FailedCount:    input.FailedCount,
		SyncedAt:       s.now(),
	}).Error
}

// ListDevices returns the organization's phones, most recently synced first. It needs manageTeam.
func (s *Service) ListDevices(ctx context.Context, principal access.Principal) (schema.DeviceList, error) {
	items := []schema.Device{}
	err := s.db.WithContext(ctx).Raw(`
		SELECT devices.*, memberships.display_name AS member_name FROM devices
		JOIN memberships ON memberships.organization_id = devices.organization_id AND memberships.id = devices.membership_id
		WHERE devices.organization_id = ? ORDER BY devices.synced_at DESC, devices.id LIMIT ?`,
		principal.OrganizationID, maxListedDevices).Scan(&items).Error
	return schema.DeviceList{Items: items}, err
}
