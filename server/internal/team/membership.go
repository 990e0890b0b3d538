package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/event"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

// A cashier has a PINHash while active, and never a UserID or Phone. Other roles
// have a Phone, and a UserID once they have accepted their invitation.
type membership struct {
	OrganizationID uuid.UUID `gorm:"primaryKey"`
	ID             uuid.UUID `gorm:"primaryKey"`
	UserID         *uuid.UUID
	Role           schema.Role
	DisplayName    string
	Status         schema.MembershipStatus
	Phone          *string
	PINHash        *string `gorm:"column:pin_hash"`
	Active         bool
	CreatedAt      time.Time
	StoreIDs       []uuid.UUID `gorm:"->;column:store_ids;serializer:json"`
}

func (m membership) toSchema() schema.Membership {
	result := schema.Membership{
		ID:          m.ID,
		Role:        m.Role,
		DisplayName: m.DisplayName,
		StoreIDs:    m.StoreIDs,
		Status:      m.Status,
		Active:      m.Active,
	}
	if m.Phone != nil {
		result.Phone = *m.Phone
	}
	return result
}

// queryMemberships selects the organization's memberships with their stores, except anonymized ones.
func queryMemberships(db *gorm.DB, organizationID uuid.UUID) *gorm.DB {
	return db.Select(`*, (
		SELECT coalesce(json_agg(stores.id ORDER BY stores.created_at, stores.id), '[]') FROM stores
		WHERE stores.organization_id = memberships.organization_id AND (memberships.role = 'owner' OR EXISTS (
			SELECT FROM membership_stores
			WHERE organization_id = stores.organization_id AND membership_id = memberships.id AND store_id = stores.id))
		) AS store_ids`).
		Where("organization_id = ? AND NOT anonymized", organizationID)
}

func loadMembership(db *gorm.DB, organizationID, id uuid.UUID) (membership, error) {
	var row membership
	err := queryMemberships(db, organizationID).Take(&row, "id = ?", id).Error
	return row, database.TranslateNotFound(err, "membership", id)
}

// lockRows keeps the invited person from answering between a read and a write. It does not block sales.
var lockRows = clause.Locking{Strength: "NO KEY UPDATE"}

// GetOwnMembership returns the membership that the principal acts in.
func GetOwnMembership(db *gorm.DB, principal access.Principal) (schema.Membership, error) {
	row, err := loadMembership(db, principal.OrganizationID, principal.MembershipID)
	return row.toSchema(), err
}

// ListMemberships returns the team and its invitations: the owner, then active members by name,
// then deactivated ones. It needs manageTeam.
func (s *Service) ListMemberships(ctx context.Context, principal access.Principal) (schema.MembershipList, error) {
	var rows []membership
	err := queryMemberships(s.db.WithContext(ctx), principal.OrganizationID).
		Order("role = 'owner' DESC, active DESC, lower(display_name), id").Find(&rows).Error
	items := make([]schema.Membership, len(rows))
	for index, row := range rows {
		items[index] = row.toSchema()
	}
	return schema.MembershipList{Items: items}, err
}

// writeMembership saves the membership that build returns, in a transaction that holds the
// organization's lock. That lock serializes team writes, so a uniqueness check inside build cannot race.
func (s *Service) writeMembership(ctx context.Context, organizationID uuid.UUID, build func(tx *gorm.DB) (membership, error)) (schema.Membership, error) {
	var saved membership
	var userIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := store.LockOrganization(tx, organizationID); err != nil {
			return err
		}
		row, err := build(tx)
		if err != nil {
			return err
		}
		if err := saveMembership(tx, row); err != nil {
			return err
		}
		if saved, err = loadMembership(tx, organizationID, row.ID); err != nil {
			return err
		}
		return tx.Table("users").Where("phone = ?", saved.Phone).Pluck("id", &userIDs).Error
	})
	if err != nil {
		return schema.Membership{}, err
	}
	s.events.Publish(event.Event{Topic: event.TopicAccount, OrganizationID: organizationID})
	// The person's session may act in another organization, or in none.
	for _, userID := range userIDs {
		s.events.Publish(event.Event{Topic: event.TopicAccount, UserID: userID})
	}
	return saved.toSchema(), nil
}

func saveMembership(tx *gorm.DB, row membership) error {
	// Writing an unchanged user_id or phone takes no key lock, so this does not block sales.
	if err := tx.Save(&row).Error; err != nil {
		return err
	}
	err := tx.Exec("DELETE FROM membership_stores WHERE organization_id = ? AND membership_id = ?", row.OrganizationID, row.ID).Error
	if err != nil || row.Role == schema.RoleOwner {
		return err
	}
	return tx.Exec(`
		INSERT INTO membership_stores (organization_id, membership_id, store_id)
		SELECT ?, ?, unnest(?::uuid[]) ON CONFLICT DO NOTHING`,
		row.OrganizationID, row.ID, database.Array(row.StoreIDs)).Error
}

func requireStores(principal access.Principal, storeIDs []uuid.UUID) error {
	for _, storeID := range storeIDs {
		if _, err := principal.RequireStore(storeID); err != nil {
			return err
		}
	}
	return nil
}
