// Package auth signs people in, and resolves a session token to its principal.
package auth

import (
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/event"
	"tillory/server/internal/sms"
)

// Settings configures a Service.
type Settings struct {
	// TokenSecret signs session and device tokens.
	TokenSecret []byte
	// HourlyCodesPerAddress limits the sign-in codes that one client address may request.
	HourlyCodesPerAddress int
}

// Service holds the sign-in operations.
type Service struct {
	db        *gorm.DB
	now       func() time.Time
	events    *event.Bus
	smsSender sms.Sender
	settings  Settings
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, events *event.Bus, smsSender sms.Sender, settings Settings) *Service {
	return &Service{db: db, now: now, events: events, smsSender: smsSender, settings: settings}
}
