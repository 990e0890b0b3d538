package access

import (
	"slices"
	"sync"
	"time"
	_ "time/tzdata" // Store days must not depend on the host's time zone files.

	"github.com/google/uuid"

	"tillory/server/internal/apperror"
	"tillory/server/internal/schema"
)

// Principal is the caller of an operation, as stored in the database when the request arrived.
// A cashier has no UserID. A user without a store has only SessionID and UserID.
type Principal struct {
	SessionID      uuid.UUID
	UserID         uuid.UUID
	OrganizationID uuid.UUID
	MembershipID   uuid.UUID
	Role           schema.Role
	Policy         Policy
	// CurrencyExponent can change during the request unless IsCurrencyFinal, which holds from the first sale on.
	CurrencyExponent int
	IsCurrencyFinal  bool
	// Stores has the stores that the principal may use, oldest first.
	Stores []Store
	// OrganizationStoreIDs tells an unassigned store from an unknown one.
	OrganizationStoreIDs []uuid.UUID
}

// Store is a store of the principal's organization.
type Store struct {
	ID       uuid.UUID
	Name     string
	TimeZone string
}

// HasPermission reports whether the principal's role has permission.
func (p Principal) HasPermission(permission schema.Permission) bool {
	return slices.Contains(ListPermissions(p.Role, p.Policy), permission)
}

// RequirePermission returns forbidden unless the principal has permission.
func (p Principal) RequirePermission(permission schema.Permission) error {
	if !p.HasPermission(permission) {
		return apperror.Forbidden("role %q lacks permission %q", p.Role, permission)
	}
	return nil
}

// RequireUser returns forbidden for a cashier's session, which has no user.
func (p Principal) RequireUser() error {
	if p.UserID == uuid.Nil {
		return apperror.Forbidden("the session has no user")
	}
	return nil
}

// RequireStore returns the store, forbidden when it is not assigned to the principal, or not_found.
func (p Principal) RequireStore(storeID uuid.UUID) (Store, error) {
	index := slices.IndexFunc(p.Stores, func(store Store) bool { return store.ID == storeID })
	switch {
	case index >= 0:
		return p.Stores[index], nil
	case slices.Contains(p.OrganizationStoreIDs, storeID):
		return Store{}, apperror.Forbidden("store %s is not assigned to the caller", storeID)
	default:
		return Store{}, apperror.NotFound("store", storeID)
	}
}

// ResolveStoreFilter returns the one store that storeID names, or all assigned stores when it is nil.
func (p Principal) ResolveStoreFilter(storeID *uuid.UUID) ([]Store, error) {
	if storeID == nil {
		return p.Stores, nil
	}
	store, err := p.RequireStore(*storeID)
	return []Store{store}, err
}

// ListStoreIDs returns the ids of stores.
func ListStoreIDs(stores []Store) []uuid.UUID {
	ids := make([]uuid.UUID, len(stores))
	for index, store := range stores {
		ids[index] = store.ID
	}
	return ids
}

// time.LoadLocation parses the zone's data on every call.
var locationsByName sync.Map

// ToLocalTime returns instant in the store's time zone.
func (s Store) ToLocalTime(instant time.Time) (time.Time, error) {
	if location, isCached := locationsByName.Load(s.TimeZone); isCached {
		return instant.In(location.(*time.Location)), nil
	}
	location, err := time.LoadLocation(s.TimeZone)
	if err != nil {
		return time.Time{}, err
	}
	locationsByName.Store(s.TimeZone, location)
	return instant.In(location), nil
}

// ToLocalDate returns the store's calendar day at instant.
func (s Store) ToLocalDate(instant time.Time) (schema.LocalDate, error) {
	localTime, err := s.ToLocalTime(instant)
	return localTime.Format(time.DateOnly), err
}
