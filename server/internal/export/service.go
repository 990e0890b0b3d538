// Package export defines the tables that are exported to Excel. It writes nothing.
package export

import (
	"time"

	"gorm.io/gorm"
)

// Service holds the export operations.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}
