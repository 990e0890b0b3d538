// Package product owns the catalog.
package product

import (
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/event"
)

// Service holds the catalog operations.
type Service struct {
	db             *gorm.DB
	now            func() time.Time
	events         *event.Bus
	photoDirectory string
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, events *event.Bus, photoDirectory string) *Service {
	return &Service{db: db, now: now, events: events, photoDirectory: photoDirectory}
}
