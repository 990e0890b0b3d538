package event

import (
	"sync"

	"github.com/google/uuid"
)

// Bus carries events from operations to subscriptions, on this and every other server instance.
// Every event passes through PostgreSQL, so local and remote delivery are one code path.
type Bus struct {
	outgoing *coalescingSet

	mutex sync.Mutex
	// The key is an organization's or a user's id.
	subscriptionsByAddressee map[uuid.UUID]map[*Subscription]struct{}

	stopped           chan struct{}
	openSubscriptions sync.WaitGroup
}

// NewBus returns a Bus that holds published events until Start is called.
func NewBus() *Bus {
	return &Bus{
		outgoing:                 newCoalescingSet(),
		subscriptionsByAddressee: map[uuid.UUID]map[*Subscription]struct{}{},
		stopped:                  make(chan struct{}),
	}
}

// Publish never blocks on I/O. Call it after the transaction has committed.
func (b *Bus) Publish(event Event) {
	b.outgoing.add(event)
}

// PublishToStore publishes one event for each of topics.
func (b *Bus) PublishToStore(organizationID, storeID uuid.UUID, topics ...Topic) {
	for _, topic := range topics {
		b.Publish(Event{Topic: topic, OrganizationID: organizationID, StoreID: storeID})
	}
}

// Stopped returns a channel that is closed when the Bus delivers no more events.
func (b *Bus) Stopped() <-chan struct{} {
	return b.stopped
}

func (b *Bus) deliver(event Event) {
	addressee := event.OrganizationID
	if event.UserID != uuid.Nil {
		addressee = event.UserID
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for subscription := range b.subscriptionsByAddressee[addressee] {
		subscription.pending.add(event)
	}
}

func (b *Bus) deliverToAll(event Event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, subscriptions := range b.subscriptionsByAddressee {
		for subscription := range subscriptions {
			subscription.pending.add(event)
		}
	}
}
