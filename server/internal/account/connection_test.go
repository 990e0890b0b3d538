package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

func newPendingRequest(t *testing.T) (*test.Server, *test.Client) {
	server := test.NewServer(t)
	user := server.SignIn(server.NextPhone())
	user.Post("/connection-requests", test.BuildConnectionRequest()).RequireStatus(http.StatusCreated)
	return server, user
}

func TestApprovalConnectsTheExistingSession(t *testing.T) {
	server, user := newPendingRequest(t)

	server.Exec("UPDATE connection_requests SET status = 'approved'")

	me := user.GetMe()
	require.Equal(t, schema.RoleOwner, me.Membership.Role)
	require.Equal(t, "Corner Market", me.Organization.Name)
	require.Equal(t, "Main Street", me.Stores[0].Name)
}

func TestSecondPendingRequestIsRefused(t *testing.T) {
	_, user := newPendingRequest(t)

	user.Post("/connection-requests", test.BuildConnectionRequest()).RequireError(http.StatusConflict, "request_pending")
}

func TestRejectionShowsItsReason(t *testing.T) {
	server, user := newPendingRequest(t)

	server.Exec("UPDATE connection_requests SET status = 'rejected', reject_reason = 'Not a shop'")

	require.Equal(t, "Not a shop", user.GetMe().ConnectionRequest.RejectReason)
}

func TestRejectionNeedsAReason(t *testing.T) {
	server, _ := newPendingRequest(t)

	err := server.DB.Exec("UPDATE connection_requests SET status = 'rejected'").Error

	require.ErrorContains(t, err, "rejection_needs_reject_reason")
}

func TestRejectedRequestCanBeResubmitted(t *testing.T) {
	server, user := newPendingRequest(t)
	server.Exec("UPDATE connection_requests SET status = 'rejected', reject_reason = 'Not a shop'")

	user.Post("/connection-requests", test.BuildConnectionRequest()).RequireStatus(http.StatusCreated)

	require.Equal(t, schema.ConnectionRequestStatusPending, user.GetMe().ConnectionRequest.Status)
}

func TestDecisionIsFinal(t *testing.T) {
	server, _ := newPendingRequest(t)
	server.Exec("UPDATE connection_requests SET status = 'approved'")

	err := server.DB.Exec("UPDATE connection_requests SET status = 'pending'").Error

	require.ErrorContains(t, err, "already approved")
}

func TestAmbiguousTimeZoneIsRefused(t *testing.T) {
	owner := test.NewShop(t).Owner
	for _, timeZone := range []string{"Local", "CET", "Mars/Olympus"} {
		input := test.BuildConnectionRequest()
		input.TimeZone = timeZone
		owner.Post("/connection-requests", input).RequireError(http.StatusUnprocessableEntity, "invalid_time_zone")
	}
}
