package test

import (
	"github.com/google/uuid"

	"tillory/server/internal/schema"
)

// GetMe returns the client's account.
func (c *Client) GetMe() schema.Me {
	c.server.t.Helper()
	return Decode[schema.Me](c.Get("/me"))
}

// GetStoreCode returns the code of the shop's first store.
func (s *Shop) GetStoreCode() string {
	s.Server.t.Helper()
	for _, store := range s.Owner.GetMe().Stores {
		if store.ID == s.StoreID {
			return store.Code
		}
	}
	return ""
}

// BuildCashier returns a valid input for a cashier of storeID.
func BuildCashier(storeID uuid.UUID, pin string) schema.MembershipInput {
	return schema.MembershipInput{Role: schema.RoleCashier, DisplayName: "Cashier " + pin, StoreIDs: []uuid.UUID{storeID}, PIN: &pin}
}

// CreateCashier adds a cashier with pin to the shop's first store.
func (s *Shop) CreateCashier(pin string) schema.Membership {
	s.Server.t.Helper()
	return Decode[schema.Membership](s.Owner.Post("/memberships", BuildCashier(s.StoreID, pin)))
}

// SendPIN attempts a cashier sign-in. deviceToken is empty for a phone that the store does not know.
func (s *Server) SendPIN(storeCode, pin, deviceToken string) Response {
	return s.NewClient("").Post("/auth/cashier", schema.CashierCredentials{StoreCode: storeCode, PIN: pin, DeviceToken: deviceToken})
}

// SignInCashier signs in to the shop's first store with pin.
func (s *Shop) SignInCashier(pin string) *Client {
	s.Server.t.Helper()
	return s.Server.NewClient(Decode[schema.CashierSessionToken](s.Server.SendPIN(s.GetStoreCode(), pin, "")).Token)
}

// BuildInvitation returns a valid input that invites phone as a manager of the shop's first store.
func (s *Shop) BuildInvitation(phone string) schema.MembershipInput {
	return schema.MembershipInput{Role: schema.RoleManager, DisplayName: "Deputy manager", StoreIDs: []uuid.UUID{s.StoreID}, Phone: phone}
}

// Invite posts BuildInvitation as the owner.
func (s *Shop) Invite(phone string) schema.Membership {
	s.Server.t.Helper()
	return Decode[schema.Membership](s.Owner.Post("/memberships", s.BuildInvitation(phone)))
}

// RespondToInvitation accepts or declines the invitation with id.
func (c *Client) RespondToInvitation(id uuid.UUID, isAccepted bool) Response {
	return c.Post("/invitations/"+id.String()+"/response", schema.InvitationResponse{Accepted: isAccepted})
}

// UpdateMembership sends input as the owner.
func (s *Shop) UpdateMembership(id uuid.UUID, input schema.MembershipUpdate) Response {
	return s.Owner.Patch("/memberships/"+id.String(), input)
}
