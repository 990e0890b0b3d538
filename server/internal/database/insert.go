package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillory/server/internal/apperror"
)

// InsertOnce inserts row, whose primary key is organizationID and id, and returns true. When that key exists,
// it returns false, with id_conflict unless isRetry accepts the stored row.
func InsertOnce[Row any](tx *gorm.DB, organizationID, id uuid.UUID, row Row, isRetry func(stored, row Row) bool) (bool, error) {
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if insertion.Error != nil || insertion.RowsAffected > 0 {
		return insertion.Error == nil, insertion.Error
	}
	var stored Row
	if err := tx.Take(&stored, "organization_id = ? AND id = ?", organizationID, id).Error; err != nil {
		return false, err
	}
	if !isRetry(stored, row) {
		return false, apperror.Conflict("id_conflict", "id %s is stored with other content", id)
	}
	return false, nil
}
