package team_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

const phone = "+12025550199"

func TestInvitationGrantsNothingUntilAccepted(t *testing.T) {
	shop := test.NewShop(t)
	invitation := shop.Invite("+1 (202) 555-0199")

	me := shop.Server.SignIn(phone).GetMe()

	require.Nil(t, me.Organization)
	require.Empty(t, me.Memberships)
	require.Equal(t, []schema.Invitation{
		{ID: invitation.ID, OrganizationName: "Corner Market", Role: schema.RoleManager, StoreNames: []string{"Main Street"}},
	}, me.Invitations)
}

func TestInvitedPersonReceivesAnSMS(t *testing.T) {
	shop := test.NewShop(t)
	shop.Invite(phone)

	shop.Server.RunJobs()

	require.Contains(t, shop.Server.SMS.GetLastText(phone), "Corner Market")
}

func TestAcceptingSwitchesToTheMembership(t *testing.T) {
	shop := test.NewShop(t)
	invitation := shop.Invite(phone)

	me := test.Decode[schema.Me](shop.Server.SignIn(phone).RespondToInvitation(invitation.ID, true))

	require.Equal(t, invitation.ID, me.Membership.ID)
	require.Empty(t, me.Invitations)
}

func TestUserWithoutANameTakesTheInvitationsName(t *testing.T) {
	shop := test.NewShop(t)
	invitation := shop.Invite(phone)

	me := test.Decode[schema.Me](shop.Server.SignIn(phone).RespondToInvitation(invitation.ID, true))

	require.Equal(t, invitation.DisplayName, me.User.DisplayName)
}

func TestAcceptingCanBeRetried(t *testing.T) {
	shop := test.NewShop(t)
	invitation, invitee := shop.Invite(phone), shop.Server.SignIn(phone)
	invitee.RespondToInvitation(invitation.ID, true).RequireStatus(http.StatusOK)

	invitee.RespondToInvitation(invitation.ID, true).RequireStatus(http.StatusOK)
}

func TestAnotherUserCannotAccept(t *testing.T) {
	shop := test.NewShop(t)

	shop.Server.ConnectShop().Owner.RespondToInvitation(shop.Invite(phone).ID, true).RequireError(http.StatusNotFound, "not_found")
}

func TestWithdrawnInvitationCannotBeAccepted(t *testing.T) {
	shop := test.NewShop(t)
	invitation := shop.Invite(phone)
	shop.UpdateMembership(invitation.ID, deactivation).RequireStatus(http.StatusOK)

	shop.Server.SignIn(phone).RespondToInvitation(invitation.ID, true).RequireError(http.StatusNotFound, "not_found")
}

func TestOpenInvitationCannotBeRepeated(t *testing.T) {
	shop := test.NewShop(t)
	shop.Invite(phone)

	shop.Owner.Post("/memberships", shop.BuildInvitation(phone)).RequireError(http.StatusConflict, "already_member")
}

func TestPersonWhoDeclinedCanBeInvitedAgain(t *testing.T) {
	shop := test.NewShop(t)
	invitee := shop.Server.SignIn(phone)
	require.Empty(t, test.Decode[schema.Me](invitee.RespondToInvitation(shop.Invite(phone).ID, false)).Invitations)

	shop.Invite(phone)

	require.Len(t, invitee.GetMe().Invitations, 1)
}

func TestDeactivatedPersonIsInvitedAgainUnderTheSameMembership(t *testing.T) {
	shop := test.NewShop(t)
	clerk := shop.AddMember(schema.RoleStockClerk, shop.StoreID)
	clerkPhone := clerk.GetMe().User.Phone
	shop.UpdateMembership(clerk.MembershipID, deactivation).RequireStatus(http.StatusOK)

	shop.Invite(clerkPhone)

	me := shop.Server.SignIn(clerkPhone).GetMe()
	require.Nil(t, me.Membership)
	require.Equal(t, clerk.MembershipID, me.Invitations[0].ID)
}
