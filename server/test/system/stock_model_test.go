package system

import (
	"sync"
	"time"

	"github.com/google/uuid"

	"tillory/server/internal/money"
)

type levelKey struct{ storeID, productID uuid.UUID }

type timedQuantity struct {
	occurredAt time.Time
	quantity   money.Decimal
}

// stockModel states the stock rules without a ledger: a level is its latest count plus the changes
// that occurred after that count, in whatever order they reached the server.
type stockModel struct {
	mutex        sync.Mutex
	changes      map[levelKey][]timedQuantity
	latestCounts map[levelKey]timedQuantity
}

func newStockModel() *stockModel {
	return &stockModel{changes: map[levelKey][]timedQuantity{}, latestCounts: map[levelKey]timedQuantity{}}
}

func (m *stockModel) recordChange(key levelKey, delta money.Decimal, occurredAt time.Time) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.changes[key] = append(m.changes[key], timedQuantity{occurredAt, delta})
}

func (m *stockModel) recordCount(key levelKey, quantity money.Decimal, countedAt time.Time) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if countedAt.After(m.latestCounts[key].occurredAt) {
		m.latestCounts[key] = timedQuantity{countedAt, quantity}
	}
}

// recordOpeningStock changes only a level without history.
func (m *stockModel) recordOpeningStock(key levelKey, quantity money.Decimal, occurredAt time.Time) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if _, isCounted := m.latestCounts[key]; !isCounted && len(m.changes[key]) == 0 {
		m.changes[key] = []timedQuantity{{occurredAt, quantity}}
	}
}

func (m *stockModel) getQuantity(key levelKey) money.Decimal {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	count := m.latestCounts[key]
	quantity := count.quantity
	for _, change := range m.changes[key] {
		if change.occurredAt.After(count.occurredAt) {
			quantity += change.quantity
		}
	}
	return quantity
}
