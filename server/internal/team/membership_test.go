package team_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

var deactivation = schema.MembershipUpdate{Active: new(false)}

func listMemberships(shop *test.Shop) []schema.Membership {
	return test.Decode[schema.MembershipList](shop.Owner.Get("/memberships")).Items
}

func TestTeamListsTheOwnerFirstAndDeactivatedMembersLast(t *testing.T) {
	shop := test.NewShop(t)
	shop.Server.ConnectShop()
	cashier, manager := shop.AddMember(schema.RoleCashier, shop.StoreID), shop.AddMember(schema.RoleManager, shop.StoreID)
	shop.UpdateMembership(cashier.MembershipID, deactivation).RequireStatus(http.StatusOK)

	var ids []uuid.UUID
	for _, membership := range listMemberships(shop) {
		ids = append(ids, membership.ID)
	}

	require.Equal(t, []uuid.UUID{shop.Owner.MembershipID, manager.MembershipID, cashier.MembershipID}, ids)
}

func TestInvalidMembershipIsRefused(t *testing.T) {
	shop := test.NewShop(t)
	oneStore, twoStores := []uuid.UUID{shop.StoreID}, []uuid.UUID{shop.StoreID, shop.AddStore("Harbour", "UTC")}

	for expectedCode, input := range map[string]schema.MembershipInput{
		"invalid_role":       {Role: schema.RoleOwner, StoreIDs: oneStore, Phone: phone},
		"pin_required":       {Role: schema.RoleCashier, StoreIDs: oneStore},
		"one_store_required": {Role: schema.RoleCashier, StoreIDs: twoStores, PIN: new("1234")},
		"pin_not_allowed":    {Role: schema.RoleManager, StoreIDs: oneStore, Phone: phone, PIN: new("1234")},
		"invalid_phone":      {Role: schema.RoleManager, StoreIDs: oneStore},
	} {
		input.DisplayName = "Deputy"
		shop.Owner.Post("/memberships", input).RequireError(http.StatusUnprocessableEntity, expectedCode)
	}
	require.Len(t, listMemberships(shop), 1)
}

func TestStoreOfAnotherOrganizationCannotBeAssigned(t *testing.T) {
	shop := test.NewShop(t)

	shop.Owner.Post("/memberships", test.BuildCashier(shop.Server.ConnectShop().StoreID, "1234")).RequireError(http.StatusNotFound, "not_found")
}

func TestOneOfParallelCashiersWithTheSamePINIsCreated(t *testing.T) {
	shop := test.NewShop(t)

	statuses := test.SendInParallel(4, func(int) test.Response {
		return shop.Owner.Post("/memberships", test.BuildCashier(shop.StoreID, "1234"))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, statuses)
}

func TestMovedCashierNeedsAPINThatIsUniqueInTheNewStore(t *testing.T) {
	shop := test.NewShop(t)
	shop.CreateCashier("1234")
	cashier := test.Decode[schema.Membership](shop.Owner.Post("/memberships", test.BuildCashier(shop.AddStore("Harbour", "UTC"), "1234")))
	move := func(pin *string) test.Response {
		return shop.UpdateMembership(cashier.ID, schema.MembershipUpdate{StoreIDs: &[]uuid.UUID{shop.StoreID}, PIN: pin})
	}

	move(nil).RequireError(http.StatusUnprocessableEntity, "pin_required")
	move(new("1234")).RequireError(http.StatusConflict, "duplicate_pin")
	move(new("5678")).RequireStatus(http.StatusOK)
	require.Equal(t, cashier.ID, shop.SignInCashier("5678").GetMe().Membership.ID)
}

func TestReactivatedCashierNeedsAUniquePIN(t *testing.T) {
	shop := test.NewShop(t)
	cashier := shop.CreateCashier("1234")
	shop.UpdateMembership(cashier.ID, deactivation).RequireStatus(http.StatusOK)
	shop.CreateCashier("1234")
	reactivate := func(pin *string) test.Response {
		return shop.UpdateMembership(cashier.ID, schema.MembershipUpdate{Active: new(true), PIN: pin})
	}

	reactivate(nil).RequireError(http.StatusUnprocessableEntity, "pin_required")
	reactivate(new("1234")).RequireError(http.StatusConflict, "duplicate_pin")
	reactivate(new("5678")).RequireStatus(http.StatusOK)
}

func TestRenamedCashierKeepsTheirPIN(t *testing.T) {
	shop := test.NewShop(t)
	cashier := shop.CreateCashier("1234")

	shop.UpdateMembership(cashier.ID, schema.MembershipUpdate{DisplayName: new("Jonas"), StoreIDs: &cashier.StoreIDs}).RequireStatus(http.StatusOK)

	require.Equal(t, "Jonas", shop.SignInCashier("1234").GetMe().Membership.DisplayName)
}

func TestNewPINRevokesTheCashiersSessions(t *testing.T) {
	shop := test.NewShop(t)
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)

	shop.UpdateMembership(cashier.MembershipID, schema.MembershipUpdate{PIN: new("5678")}).RequireStatus(http.StatusOK)

	cashier.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestRoleChangeAppliesToTheNextRequest(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)

	shop.UpdateMembership(manager.MembershipID, schema.MembershipUpdate{Role: new(schema.RoleStockClerk)}).RequireStatus(http.StatusOK)

	manager.Post("/sales", shop.BuildSale()).RequireError(http.StatusForbidden, "forbidden")
}

func TestManagerCannotBecomeOwnerOrCashierByAnEdit(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)

	for _, role := range []schema.Role{schema.RoleOwner, schema.RoleCashier} {
		shop.UpdateMembership(manager.MembershipID, schema.MembershipUpdate{Role: &role}).RequireError(http.StatusUnprocessableEntity, "invalid_role")
	}
}

func TestOwnerCannotBeDeactivated(t *testing.T) {
	shop := test.NewShop(t)

	shop.UpdateMembership(shop.Owner.MembershipID, deactivation).RequireError(http.StatusConflict, "owner_not_editable")
}

func TestDeactivatedMembersNextRequestIsRefused(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)

	shop.UpdateMembership(manager.MembershipID, deactivation).RequireStatus(http.StatusOK)

	manager.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestReactivationDoesNotRestoreSessions(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)
	shop.UpdateMembership(manager.MembershipID, deactivation).RequireStatus(http.StatusOK)

	shop.UpdateMembership(manager.MembershipID, schema.MembershipUpdate{Active: new(true)}).RequireStatus(http.StatusOK)

	manager.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestDeactivatedCashierCannotSignIn(t *testing.T) {
	shop := test.NewShop(t)
	shop.UpdateMembership(shop.CreateCashier("1234").ID, deactivation).RequireStatus(http.StatusOK)

	shop.Server.SendPIN(shop.GetStoreCode(), "1234", "").RequireError(http.StatusUnauthorized, "invalid_pin")
}

func TestColleagueSubmitsTheQueuedSaleOfADeactivatedCashier(t *testing.T) {
	shop := test.NewShop(t)
	seller := shop.AddMember(schema.RoleCashier, shop.StoreID)
	queued := shop.BuildSale(test.BuildLine(shop.AddProduct(test.BuildProduct("Milk", 250)), money.One))
	queued.CashierMembershipID = &seller.MembershipID
	shop.UpdateMembership(seller.MembershipID, deactivation).RequireStatus(http.StatusOK)
	shop.CreateCashier("1234")

	stored := test.Decode[schema.Sale](shop.SignInCashier("1234").Post("/sales", queued))

	require.Equal(t, seller.MembershipID, stored.CashierMembershipID)
}
