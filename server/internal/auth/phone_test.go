package auth_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

const phone = "+12025550199"

func requestCode(server *test.Server, phone string) test.Response {
	return server.NewClient("").Post("/auth/code", schema.CodeRequest{Phone: phone})
}

func verifyCode(server *test.Server, code string) test.Response {
	return server.NewClient("").Post("/auth/verify", schema.CodeVerification{Phone: phone, Code: code})
}

func TestNewNumberGetsAUserWithoutAStore(t *testing.T) {
	me := test.NewServer(t).SignIn(phone).GetMe()

	require.Equal(t, phone, me.User.Phone)
	require.Nil(t, me.Organization)
}

func TestKnownNumberSignsInToItsStore(t *testing.T) {
	shop := test.NewShop(t)
	ownerPhone := shop.Owner.GetMe().User.Phone

	me := shop.Server.SignIn(ownerPhone).GetMe()

	require.Equal(t, shop.OrganizationID, me.Organization.ID)
}

func TestInvalidNumberIsRefused(t *testing.T) {
	requestCode(test.NewServer(t), "+1 202").RequireError(http.StatusUnprocessableEntity, "invalid_phone")
}

func TestCodeIsSingleUse(t *testing.T) {
	server := test.NewServer(t)
	code := server.RequestCode(phone)

	statuses := test.SendInParallel(4, func(int) test.Response { return verifyCode(server, code) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, statuses)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := test.NewServer(t)
	code := server.RequestCode(phone)
	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestCodeIsVoidAfterFiveWrongAttempts(t *testing.T) {
	server := test.NewServer(t)
	code := server.RequestCode(phone)
	for range 5 {
		verifyCode(server, "wrong").RequireError(http.StatusUnauthorized, "invalid_code")
	}

	verifyCode(server, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestFiveOfFiftyParallelWrongCodesAreEvaluated(t *testing.T) {
	server := test.NewServer(t)
	server.RequestCode(phone)

	test.SendInParallel(50, func(int) test.Response { return verifyCode(server, "wrong") })

	var attemptCount int
	require.NoError(t, server.DB.Raw("SELECT attempt_count FROM sign_in_codes").Scan(&attemptCount).Error)
	require.Equal(t, 5, attemptCount)
}

func TestResendWaitsSixtySeconds(t *testing.T) {
	server := test.NewServer(t)
	server.RequestCode(phone)
	server.Clock.Advance(45 * time.Second)

	refusal := requestCode(server, phone).RequireError(http.StatusTooManyRequests, "rate_limited")
	require.EqualValues(t, 15, refusal.Details["retryAfterSeconds"])

	server.Clock.Advance(15 * time.Second)
	requestCode(server, phone).RequireStatus(http.StatusNoContent)
}

func TestCodesAreLimitedPerClientAddress(t *testing.T) {
	server := test.NewServer(t)
	for range test.HourlyCodesPerAddress {
		server.RequestCode(server.NextPhone())
	}

	requestCode(server, phone).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestFailedSMSCanBeRetriedAtOnce(t *testing.T) {
	server := test.NewServer(t)
	server.SMS.FailWith(errors.New("connection refused"))
	requestCode(server, phone).RequireError(http.StatusServiceUnavailable, "sms_unavailable")
	server.SMS.FailWith(nil)

	requestCode(server, phone).RequireStatus(http.StatusNoContent)
}
