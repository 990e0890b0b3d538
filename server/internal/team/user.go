package team

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

// ListUserMemberships returns the memberships that the user can act in, oldest first.
func ListUserMemberships(db *gorm.DB, userID uuid.UUID) ([]schema.MembershipSummary, error) {
	summaries := []schema.MembershipSummary{}
	err := db.Raw(`
		SELECT memberships.id, memberships.organization_id, organizations.name AS organization_name, memberships.role
		FROM memberships JOIN organizations ON organizations.id = memberships.organization_id
		WHERE memberships.user_id = ? AND memberships.active AND memberships.status = 'accepted'
		ORDER BY memberships.created_at, memberships.id`, userID).Scan(&summaries).Error
	return summaries, err
}

// LockUserMembership returns the organization id of a membership that the user can act in,
// which stays active until tx ends. Error code: not_found.
func LockUserMembership(tx *gorm.DB, userID, id uuid.UUID) (uuid.UUID, error) {
	var row membership
	err := tx.Clauses(lockRows).Take(&row, "user_id = ? AND id = ? AND active AND status = 'accepted'", userID, id).Error
	return row.OrganizationID, database.TranslateNotFound(err, "membership", id)
}

// RenameUserMemberships copies a user's new display name to all of that user's memberships inside tx.
func RenameUserMemberships(tx *gorm.DB, userID uuid.UUID, displayName string) error {
	return tx.Model(&membership{}).Where("user_id = ?", userID).Update("display_name", displayName).Error
}

// AnonymizeMemberships deactivates user's memberships and invitations inside tx, and removes
// the person's name and phone from them. It deletes their devices, whose names often contain their own.
func AnonymizeMemberships(tx *gorm.DB, user schema.User) error {
	return tx.Exec(`
		WITH anonymized AS (
			UPDATE memberships SET user_id = NULL, phone = NULL, display_name = '', active = false, anonymized = true
			WHERE user_id = ? OR phone = ? RETURNING organization_id, id
		)
		DELETE FROM devices WHERE (organization_id, membership_id) IN (SELECT organization_id, id FROM anonymized)`,
		user.ID, user.Phone).Error
}
