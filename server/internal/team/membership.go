package team

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/schema"
)

type membership struct {
	OrganizationID uuid.UUID `gorm:"primaryKey"`
	ID             uuid.UUID `gorm:"primaryKey"`
	UserID         *uuid.UUID
	Role           schema.Role
	DisplayName    string
	Status         schema.MembershipStatus
	Phone          *string
	Active         bool
}

// GetOwnMembership returns the membership that the principal acts in.
func GetOwnMembership(db *gorm.DB, principal access.Principal) (schema.Membership, error) {
	var row membership
	err := db.Take(&row, "organization_id = ? AND id = ?", principal.OrganizationID, principal.MembershipID).Error
	return schema.Membership{
		ID:          row.ID,
		Role:        row.Role,
		DisplayName: row.DisplayName,
		StoreIDs:    access.ListStoreIDs(principal.ListAssignedStores()),
		Status:      row.Status,
		Active:      row.Active,
	}, err
}

// RenameUserMemberships copies a user's new display name to all of that user's memberships inside tx.
func RenameUserMemberships(tx *gorm.DB, userID uuid.UUID, displayName string) error {
	return tx.Model(&membership{}).Where("user_id = ?", userID).Update("display_name", displayName).Error
}
