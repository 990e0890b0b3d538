package auth

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/schema"
)

// GetUser returns the user with userID.
func GetUser(db *gorm.DB, userID uuid.UUID) (schema.User, error) {
	var user schema.User
	err := db.Take(&user, "id = ?", userID).Error
	return user, err
}

// RenameUser sets the user's display name inside tx.
func RenameUser(tx *gorm.DB, userID uuid.UUID, displayName string) error {
	return tx.Model(&schema.User{ID: userID}).Update("display_name", displayName).Error
}
