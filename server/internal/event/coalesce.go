package event

import (
	"maps"
	"slices"
	"sync"
)

// coalescingSet passes events to one consumer. Equal events are stored once,
// so a slow consumer neither blocks its producers nor grows the set without bound.
type coalescingSet struct {
	mutex  sync.Mutex
	events map[Event]struct{}
	// signal holds a value while there may be events to take.
	signal chan struct{}
}

func newCoalescingSet() *coalescingSet {
	return &coalescingSet{events: map[Event]struct{}{}, signal: make(chan struct{}, 1)}
}

func (s *coalescingSet) add(events ...Event) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, event := range events {
		s.events[event] = struct{}{}
	}
	select {
	case s.signal <- struct{}{}:
	default:
	}
}

func (s *coalescingSet) takeAll() []Event {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	events := slices.Collect(maps.Keys(s.events))
	clear(s.events)
	return events
}
