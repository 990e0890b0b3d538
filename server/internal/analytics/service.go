// Package analytics reads sales figures. It writes nothing.
package analytics

import (
	"time"

	"gorm.io/gorm"
)

const maxConcurrentReports = 3

// Service holds the analytics operations.
type Service struct {
	db      *gorm.DB
	now     func() time.Time
	reports *Limiter
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now, reports: NewLimiter(db, maxConcurrentReports)}
}
