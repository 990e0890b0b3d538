package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

func transferOwnership(shop *test.Shop, successorID uuid.UUID) test.Response {
	return shop.Owner.Put("/organization/owner", schema.MembershipSelection{MembershipID: successorID})
}

func TestUserSwitchesBetweenMemberships(t *testing.T) {
	shop := test.NewShop(t)
	invitation := shop.Server.ConnectShop().Invite(shop.Owner.GetMe().User.Phone)
	shop.Owner.RespondToInvitation(invitation.ID, true).RequireStatus(http.StatusOK)

	me := test.Decode[schema.Me](shop.Owner.Put("/me/membership", schema.MembershipSelection{MembershipID: shop.Owner.MembershipID}))

	require.Len(t, me.Memberships, 2)
	require.Equal(t, shop.OrganizationID, me.Organization.ID)
}

func TestMembershipSummaryNamesItsOrganization(t *testing.T) {
	shop := test.NewShop(t)

	require.Equal(t, shop.OrganizationID, shop.Owner.GetMe().Memberships[0].OrganizationID)
}

func TestMembershipOfAnotherUserCannotBeSelected(t *testing.T) {
	shop := test.NewShop(t)

	shop.AddMember(schema.RoleManager, shop.StoreID).
		Put("/me/membership", schema.MembershipSelection{MembershipID: shop.Owner.MembershipID}).RequireError(http.StatusNotFound, "not_found")
}

func TestDeactivatedMembershipCannotBeSelected(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)
	phone := manager.GetMe().User.Phone
	shop.UpdateMembership(manager.MembershipID, schema.MembershipUpdate{Active: new(false)}).RequireStatus(http.StatusOK)

	shop.Server.SignIn(phone).
		Put("/me/membership", schema.MembershipSelection{MembershipID: manager.MembershipID}).RequireError(http.StatusNotFound, "not_found")
}

func TestTransferMakesTheFormerOwnerAManagerOfEveryStore(t *testing.T) {
	shop := test.NewShop(t)
	successor := shop.AddMember(schema.RoleStockClerk, shop.AddStore("Harbour", "UTC"))

	me := test.Decode[schema.Me](transferOwnership(shop, successor.MembershipID))

	require.Equal(t, schema.RoleManager, me.Membership.Role)
	require.Len(t, me.Stores, 2)
	require.Equal(t, schema.RoleOwner, successor.GetMe().Membership.Role)
}

func TestSuccessorMustBeAnotherMemberWithAnAccount(t *testing.T) {
	shop := test.NewShop(t)
	cashier, invitation := shop.AddMember(schema.RoleCashier, shop.StoreID), shop.Invite(shop.Server.NextPhone())

	for _, id := range []uuid.UUID{shop.Owner.MembershipID, cashier.MembershipID, invitation.ID} {
		transferOwnership(shop, id).RequireError(http.StatusUnprocessableEntity, "invalid_successor")
	}
}

func TestOneOfTwoParallelTransfersSucceeds(t *testing.T) {
	shop := test.NewShop(t)
	successors := []test.Member{shop.AddMember(schema.RoleManager, shop.StoreID), shop.AddMember(schema.RoleManager, shop.StoreID)}

	statuses := test.SendInParallel(2, func(index int) test.Response { return transferOwnership(shop, successors[index].MembershipID) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusForbidden: 1}, statuses)
}
