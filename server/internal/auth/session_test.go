package auth_test

import (
	"net/http"
	"testing"
	"time"

	"tillory/server/test"
)

const day = 24 * time.Hour

func TestSignOutRevokesTheToken(t *testing.T) {
	owner := test.NewShop(t).Owner
	owner.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	owner.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestIdleSessionExpires(t *testing.T) {
	shop := test.NewShop(t)
	shop.Server.Clock.Advance(91 * day)

	shop.Owner.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestSessionInUseIsRenewed(t *testing.T) {
	shop := test.NewShop(t)

	for range 3 {
		shop.Server.Clock.Advance(60 * day)
		shop.Owner.Get("/me").RequireStatus(http.StatusOK)
	}
}

func TestMissingTokenIsRefusedBeforeValidation(t *testing.T) {
	test.NewServer(t).NewClient("").Post("/sales", struct{}{}).RequireError(http.StatusUnauthorized, "invalid_session")
}
