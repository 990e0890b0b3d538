// Package account serves the signed-in person: profile, memberships, connection requests and
// account deletion. It also runs the organization changes that span several packages.
package account

import (
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/event"
)

// Service holds the account operations.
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
