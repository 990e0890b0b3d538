package event

import "github.com/google/uuid"

// Subscription collects the events of one socket.
type Subscription struct {
	bus        *Bus
	pending    *coalescingSet
	addressees []uuid.UUID
}

// NewSubscription returns a Subscription that receives nothing until SetAddressees is called.
func (b *Bus) NewSubscription() *Subscription {
	b.openSubscriptions.Add(1)
	return &Subscription{bus: b, pending: newCoalescingSet()}
}

// SetAddressees replaces the ids of the organization and the user whose events s receives. It ignores uuid.Nil.
func (s *Subscription) SetAddressees(addressees ...uuid.UUID) {
	s.bus.mutex.Lock()
	defer s.bus.mutex.Unlock()
	index := s.bus.subscriptionsByAddressee
	for _, addressee := range s.addressees {
		delete(index[addressee], s)
		if len(index[addressee]) == 0 {
			delete(index, addressee)
		}
	}
	s.addressees = addressees
	for _, addressee := range addressees {
		if addressee == uuid.Nil {
			continue
		}
		if index[addressee] == nil {
			index[addressee] = map[*Subscription]struct{}{}
		}
		index[addressee][s] = struct{}{}
	}
}

// Close removes s from its Bus. Call it once.
func (s *Subscription) Close() {
	s.SetAddressees()
	s.bus.openSubscriptions.Done()
}

// Signal returns a channel that receives a value when TakeEvents may have events.
func (s *Subscription) Signal() <-chan struct{} {
	return s.pending.signal
}

// TakeEvents returns and removes the collected events, in no particular order.
func (s *Subscription) TakeEvents() []Event {
	return s.pending.takeAll()
}
