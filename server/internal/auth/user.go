package auth

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillory/server/internal/database"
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

// LockUser returns the user with userID, and blocks new references to that user until tx ends.
// Error code: not_found.
func LockUser(tx *gorm.DB, userID uuid.UUID) (schema.User, error) {
	user, err := GetUser(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), userID)
	return user, database.TranslateNotFound(err, "user", userID)
}

// DeleteUser deletes user, with their sessions, connection requests, sign-in code and rate limits, inside tx.
func DeleteUser(tx *gorm.DB, user schema.User) error {
	if err := tx.Delete(&signInCode{Phone: user.Phone}).Error; err != nil {
		return err
	}
	err := tx.Exec("DELETE FROM rate_limits WHERE key IN (?, ?)", resendKeyPrefix+user.Phone, dailyKeyPrefix+user.Phone).Error
	if err != nil {
		return err
	}
	return tx.Delete(&user).Error
}
