// Package shift owns register shifts and their cash movements.
package shift

import (
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/event"
)

// Service holds the shift operations.
type Service struct {
	db     *gorm.DB
	now    func() time.Time
	events *event.Bus
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, events *event.Bus) *Service {
	return &Service{db: db, now: now, events: events}
}
