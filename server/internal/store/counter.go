package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Counter names a sequence that an organization has for itself.
type Counter string

// The counters.
const (
	CounterCatalogVersion Counter = "catalog_version"
	CounterOrderNumber    Counter = "order_number"
	CounterReceiptNumber  Counter = "receipt_number"
	CounterCountNumber    Counter = "count_number"
)

// IncrementCounter returns the counter's next value, starting at 1. The row stays
// locked until tx ends, so values become visible in ascending order.
func IncrementCounter(tx *gorm.DB, organizationID uuid.UUID, counter Counter) (int64, error) {
	var value int64
	err := tx.Raw(`
		INSERT INTO organization_counters (organization_id, name, value) VALUES (?, ?, 1)
		ON CONFLICT (organization_id, name) DO UPDATE SET value = organization_counters.value + 1
		RETURNING value`, organizationID, counter).Scan(&value).Error
	return value, err
}
