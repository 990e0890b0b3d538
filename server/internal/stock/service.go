// Package stock owns the stock ledger and the levels derived from it.
package stock

import (
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/event"
)

// Service holds the stock operations.
type Service struct {
	db     *gorm.DB
	now    func() time.Time
	events *event.Bus
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, events *event.Bus) *Service {
	return &Service{db: db, now: now, events: events}
}
