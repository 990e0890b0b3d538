// Package order owns customer orders, from placement to hand-over.
package order

import (
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/event"
)

// Service holds the order operations.
type Service struct {
	db     *gorm.DB
	now    func() time.Time
	events *event.Bus
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, events *event.Bus) *Service {
	return &Service{db: db, now: now, events: events}
}
