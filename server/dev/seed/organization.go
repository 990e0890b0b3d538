package seed

import (
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"tillory/server/internal/access"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

const (
	timeZone       = "Europe/Berlin"
	mainStreetCode = "K7M4QX"
)

// A login has a phone or, for a cashier of Main Street, a PIN. The numbers are reserved for fiction.
type login struct {
	name  string
	role  schema.Role
	phone string
	pin   string
}

var logins = []login{
	{name: "Owner", role: schema.RoleOwner, phone: "+12025550101"},
	{name: "Manager", role: schema.RoleManager, phone: "+12025550102"},
	{name: "Stock clerk", role: schema.RoleStockClerk, phone: "+12025550103"},
	{name: "Cashier 1", role: schema.RoleCashier, pin: "1111"},
	{name: "Cashier 2", role: schema.RoleCashier, pin: "2222"},
}

func formatLogins() string {
	text := "Test logins (sign-in codes appear in this log):\n"
	for _, login := range logins {
		credentials := login.phone
		if login.role == schema.RoleCashier {
			credentials = fmt.Sprintf("store code %s, PIN %s", mainStreetCode, login.pin)
		}
		text += fmt.Sprintf("  %-12s %s\n", login.name, credentials)
	}
	return text
}

// createOrganization writes rows directly, because the services choose store codes at random
// and create users only after an SMS.
func (s *seeder) createOrganization() error {
	organizationID := s.generateID()
	policy := access.Policy{DefaultTaxRate: 7 * money.One, TaxIncluded: true}
	s.owner = access.Principal{OrganizationID: organizationID, Role: schema.RoleOwner, Policy: policy}
	err := s.tx.Exec(`
		INSERT INTO organizations (id, name, currency, currency_exponent, default_tax_rate, tax_included, created_at)
		VALUES (?, 'Corner Market', 'EUR', 2, ?, ?, ?)`, organizationID, policy.DefaultTaxRate, policy.TaxIncluded, s.simulatedTime).Error
	if err != nil {
		return err
	}

	mainStreet := &seedStore{name: "Main Street", code: mainStreetCode, dailySaleCount: 24}
	riverside := &seedStore{name: "Riverside", code: "R3W8ZD", dailySaleCount: 12, hasShifts: true}
	s.stores = []*seedStore{mainStreet, riverside}
	for index, store := range s.stores {
		store.id, store.deviceID, store.changesByProductID = s.generateID(), s.generateID(), map[uuid.UUID][]stockChange{}
		s.owner.Stores = append(s.owner.Stores, access.Store{ID: store.id, Name: store.name, TimeZone: timeZone})
		err := s.tx.Exec(`
			INSERT INTO stores (organization_id, id, name, city, time_zone, code, shifts_enabled, created_at)
			VALUES (?, ?, ?, 'Berlin', ?, ?, ?, ?)`,
			organizationID, store.id, store.name, timeZone, store.code, store.hasShifts, s.getTime(historyDayCount, index)).Error
		if err != nil {
			return err
		}
	}

	for _, login := range logins {
		membershipID := s.generateID()
		if err := s.createMember(membershipID, login); err != nil {
			return err
		}
		switch login.role {
		case schema.RoleOwner:
			s.owner.MembershipID = membershipID
		case schema.RoleManager:
			riverside.sellerIDs = append(riverside.sellerIDs, membershipID)
		case schema.RoleCashier:
			mainStreet.sellerIDs = append(mainStreet.sellerIDs, membershipID)
		}
	}
	return nil
}

func (s *seeder) createMember(membershipID uuid.UUID, login login) error {
	var userID *uuid.UUID
	var pinHash []byte
	var err error
	if login.role == schema.RoleCashier {
		pinHash, err = bcrypt.GenerateFromPassword([]byte(login.pin), bcrypt.MinCost)
	} else {
		userID = new(s.generateID())
		err = s.tx.Exec("INSERT INTO users (id, phone, display_name) VALUES (?, ?, ?)", userID, login.phone, login.name).Error
	}
	if err != nil {
		return err
	}

	err = s.tx.Exec(`
		INSERT INTO memberships (organization_id, id, user_id, role, display_name, phone, pin_hash, created_at)
		VALUES (?, ?, ?, ?, ?, nullif(?, ''), nullif(?, ''), ?)`,
		s.owner.OrganizationID, membershipID, userID, login.role, login.name, login.phone, string(pinHash), s.simulatedTime).Error
	if err != nil || login.role == schema.RoleOwner {
		return err
	}
	return s.tx.Exec(`
		INSERT INTO membership_stores (organization_id, membership_id, store_id)
		SELECT organization_id, ?, id FROM stores WHERE code = ? OR ?`,
		membershipID, mainStreetCode, login.role != schema.RoleCashier).Error
}
