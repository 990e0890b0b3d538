// Package productimport reads products from CSV and XLSX files.
package productimport

import (
	"time"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"tillory/server/internal/event"
)

// maxConcurrentImportCount bounds memory, because an import holds its whole file and up to the whole catalog.
const maxConcurrentImportCount = 2

// Service holds the import operations.
type Service struct {
	db     *gorm.DB
	now    func() time.Time
	events *event.Bus
	slots  *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, events *event.Bus) *Service {
	return &Service{db: db, now: now, events: events, slots: semaphore.NewWeighted(maxConcurrentImportCount)}
}
