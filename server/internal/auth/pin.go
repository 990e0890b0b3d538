package auth

import (
	"slices"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
)

// Cashier is an active membership that signs in by PIN.
type Cashier struct {
	OrganizationID uuid.UUID
	MembershipID   uuid.UUID
	PINHash        string `gorm:"column:pin_hash"`
}

// HashPIN returns the bcrypt hash of pin.
func HashPIN(pin string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(pin), bcrypt.DefaultCost)
	return string(hash), err
}

// FindCashierByPIN returns the active cashier who has pin in the store with storeCode, or nil.
func FindCashierByPIN(db *gorm.DB, storeCode, pin string) (*Cashier, error) {
	var cashiers []Cashier
	err := db.Raw(`
		SELECT memberships.organization_id, memberships.id AS membership_id, memberships.pin_hash
		FROM stores
		JOIN membership_stores ON membership_stores.organization_id = stores.organization_id AND membership_stores.store_id = stores.id
		JOIN memberships ON memberships.organization_id = stores.organization_id AND memberships.id = membership_stores.membership_id
		WHERE stores.code = ? AND memberships.active AND memberships.pin_hash IS NOT NULL`, storeCode).Scan(&cashiers).Error
	if err != nil {
		return nil, err
	}
	if len(cashiers) == 0 {
		// Costs as much as one comparison, so that an unknown storeCode is not answered at once.
		_, err := HashPIN(pin)
		return nil, err
	}

	// Each hash has its own salt, so pin is compared with all of them.
	isMatch := make([]bool, len(cashiers))
	var group sync.WaitGroup
	for index, cashier := range cashiers {
		group.Go(func() { isMatch[index] = bcrypt.CompareHashAndPassword([]byte(cashier.PINHash), []byte(pin)) == nil })
	}
	group.Wait()
	if index := slices.Index(isMatch, true); index >= 0 {
		return &cashiers[index], nil
	}
	return nil, nil
}
