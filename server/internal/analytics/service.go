// Package analytics reads sales figures. It writes nothing.
package analytics

import (
	"time"

	"gorm.io/gorm"
)

// Service holds the analytics operations.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}
