package store

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/event"
	"tillory/server/internal/schema"
)

// Every request loads all stores of its organization.
const maxStoresPerOrganization = 500

const returningStore = `
	RETURNING *, (SELECT currency FROM organizations WHERE organizations.id = stores.organization_id)`

// ListStores returns the principal's stores, oldest first. Only the owner sees their codes.
func ListStores(db *gorm.DB, principal access.Principal) ([]schema.Store, error) {
	stores := []schema.Store{}
	err := db.Raw(`
		SELECT stores.*, organizations.currency FROM stores
		JOIN organizations ON organizations.id = stores.organization_id
		WHERE stores.organization_id = ? AND stores.id IN ? ORDER BY stores.created_at, stores.id`,
		principal.OrganizationID, access.ListStoreIDs(principal.Stores)).Scan(&stores).Error
	if !principal.HasPermission(schema.PermissionManageOrganization) {
		for index := range stores {
			stores[index].Code = ""
		}
	}
	return stores, err
}

// SaveStore creates or replaces the store with id. It needs manageOrganization.
// Error codes: invalid_time_zone, too_many_stores.
func (s *Service) SaveStore(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.StoreInput) (schema.Store, error) {
	if err := CheckTimeZone(input.TimeZone); err != nil {
		return schema.Store{}, err
	}
	if _, err := principal.RequireStore(id); err != nil && len(principal.OrganizationStoreIDs) >= maxStoresPerOrganization {
		return schema.Store{}, apperror.Invalid("too_many_stores", "an organization has at most %d stores", maxStoresPerOrganization)
	}
	var saved schema.Store
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO stores (organization_id, id, name, city, time_zone, shifts_enabled, created_at)
		VALUES (@organizationID, @id, @name, @city, @timeZone, @shiftsEnabled, @now)
		ON CONFLICT (organization_id, id) DO UPDATE SET
			name = excluded.name, city = excluded.city, time_zone = excluded.time_zone, shifts_enabled = excluded.shifts_enabled`+
		returningStore,
		database.Args{
			"organizationID": principal.OrganizationID, "id": id, "name": strings.TrimSpace(input.Name),
			"city": strings.TrimSpace(input.City), "timeZone": input.TimeZone, "shiftsEnabled": input.ShiftsEnabled, "now": s.now(),
		}).Scan(&saved).Error
	if err != nil {
		return schema.Store{}, err
	}
	s.events.Publish(event.Event{Topic: event.TopicAccount, OrganizationID: principal.OrganizationID})
	return saved, nil
}

// ReplaceStoreCode gives the store a new code. PIN locks and device tokens belong to the code,
// so they end with it; sessions remain. It needs manageOrganization. Error code: not_found.
func (s *Service) ReplaceStoreCode(ctx context.Context, principal access.Principal, id uuid.UUID) (schema.Store, error) {
	if _, err := principal.RequireStore(id); err != nil {
		return schema.Store{}, err
	}
	var saved schema.Store
	err := s.db.WithContext(ctx).Raw("UPDATE stores SET code = DEFAULT WHERE organization_id = ? AND id = ?"+returningStore,
		principal.OrganizationID, id).Scan(&saved).Error
	if err != nil {
		return schema.Store{}, err
	}
	s.events.Publish(event.Event{Topic: event.TopicAccount, OrganizationID: principal.OrganizationID})
	return saved, nil
}
