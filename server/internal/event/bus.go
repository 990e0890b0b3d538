package event

import (
	"sync"

	"github.com/google/uuid"
)

// Bus collects the events that have not been sent yet. Equal events coalesce.
type Bus struct {
	mutex   sync.Mutex
	pending map[Event]struct{}
}

// NewBus returns an empty Bus.
func NewBus() *Bus {
	return &Bus{pending: map[Event]struct{}{}}
}

// Publish never blocks on I/O. Call it after the transaction has committed.
func (b *Bus) Publish(event Event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.pending[event] = struct{}{}
}

// PublishToStore publishes one event for each of topics.
func (b *Bus) PublishToStore(organizationID, storeID uuid.UUID, topics ...Topic) {
	for _, topic := range topics {
		b.Publish(Event{Topic: topic, OrganizationID: organizationID, StoreID: storeID})
	}
}
