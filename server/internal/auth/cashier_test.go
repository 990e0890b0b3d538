package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

const (
	correctPIN = "482913"
	wrongPIN   = "000000"
)

// register is a store with one cashier, whose PIN is correctPIN.
type register struct {
	*test.Shop
	storeCode string
}

func newRegister(t *testing.T) register {
	shop := test.NewShop(t)
	shop.CreateCashier(correctPIN)
	return register{shop, shop.GetStoreCode()}
}

func (r register) sendPIN(pin, deviceToken string) test.Response {
	return r.Server.SendPIN(r.storeCode, pin, deviceToken)
}

func (r register) sendWrongPINs(attemptCount int, deviceToken string) {
	for range attemptCount {
		r.sendPIN(wrongPIN, deviceToken).RequireError(http.StatusUnauthorized, "invalid_pin")
	}
}

func (r register) obtainDeviceToken() string {
	return test.Decode[schema.CashierSessionToken](r.sendPIN(correctPIN, "")).DeviceToken
}

func (r register) replaceCode() register {
	r.storeCode = test.Decode[schema.Store](r.Owner.Post("/stores/"+r.StoreID.String()+"/code", nil)).Code
	return r
}

func TestPINSelectsItsCashier(t *testing.T) {
	register := newRegister(t)
	expected := register.CreateCashier("1234")

	me := register.SignInCashier("1234").GetMe()

	require.Equal(t, expected, *me.Membership)
	require.Nil(t, me.User)
}

func TestStoreCodeIsCaseInsensitive(t *testing.T) {
	register := newRegister(t)

	register.Server.SendPIN(strings.ToLower(register.storeCode), correctPIN, "").RequireStatus(http.StatusOK)
}

func TestPINOfAnotherStoreIsRefused(t *testing.T) {
	register := newRegister(t)
	harbourID := register.AddStore("Harbour", "UTC")
	register.Owner.Post("/memberships", test.BuildCashier(harbourID, "1234")).RequireStatus(http.StatusCreated)

	register.sendPIN("1234", "").RequireError(http.StatusUnauthorized, "invalid_pin")
}

func TestWrongPINReportsAttemptsLeft(t *testing.T) {
	register := newRegister(t)

	for _, expected := range []int{4, 3, 2, 1, 0} {
		refusal := register.sendPIN(wrongPIN, "").RequireError(http.StatusUnauthorized, "invalid_pin")
		require.EqualValues(t, expected, refusal.Details["attemptsLeft"])
	}
}

func TestFiveWrongPINsLockForFifteenMinutesFromTheLast(t *testing.T) {
	register := newRegister(t)
	register.sendWrongPINs(4, "")
	register.Server.Clock.Advance(14 * time.Minute)
	register.sendWrongPINs(1, "")
	register.Server.Clock.Advance(14 * time.Minute)

	refusal := register.sendPIN(correctPIN, "").RequireError(http.StatusLocked, "locked")
	require.EqualValues(t, 60, refusal.Details["retryAfterSeconds"])

	register.Server.Clock.Advance(time.Minute)
	register.sendPIN(correctPIN, "").RequireStatus(http.StatusOK)
}

func TestFailuresOlderThanFifteenMinutesDoNotCount(t *testing.T) {
	register := newRegister(t)
	register.sendWrongPINs(4, "")
	register.Server.Clock.Advance(15 * time.Minute)
	register.sendWrongPINs(1, "")

	register.sendPIN(correctPIN, "").RequireStatus(http.StatusOK)
}

func TestFiveOfFiftyParallelWrongPINsAreEvaluated(t *testing.T) {
	register := newRegister(t)

	statuses := test.SendInParallel(50, func(int) test.Response { return register.sendPIN(wrongPIN, "") })

	require.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusLocked: 45}, statuses)
}

func TestParallelCorrectSignInsNeverLock(t *testing.T) {
	register := newRegister(t)

	statuses := test.SendInParallel(12, func(int) test.Response { return register.sendPIN(correctPIN, "") })

	require.Equal(t, map[int]int{http.StatusOK: 12}, statuses)
}

func TestSuccessLeavesEarlierFailures(t *testing.T) {
	register := newRegister(t)
	register.sendWrongPINs(4, "")
	register.sendPIN(correctPIN, "").RequireStatus(http.StatusOK)
	register.sendWrongPINs(1, "")

	register.sendPIN(correctPIN, "").RequireError(http.StatusLocked, "locked")
}

func TestUnknownPhoneDoesNotLockAKnownPhone(t *testing.T) {
	register := newRegister(t)
	deviceToken := register.obtainDeviceToken()
	register.sendWrongPINs(5, "")

	register.sendPIN(correctPIN, deviceToken).RequireStatus(http.StatusOK)
}

func TestKnownPhoneLocksOnlyItself(t *testing.T) {
	register := newRegister(t)
	lockedToken, otherToken := register.obtainDeviceToken(), register.obtainDeviceToken()
	register.sendWrongPINs(5, lockedToken)

	register.sendPIN(correctPIN, lockedToken).RequireError(http.StatusLocked, "locked")
	register.sendPIN(correctPIN, otherToken).RequireStatus(http.StatusOK)
	register.sendPIN(correctPIN, "").RequireStatus(http.StatusOK)
}

func TestKnownPhoneKeepsItsDeviceToken(t *testing.T) {
	register := newRegister(t)
	deviceToken := register.obtainDeviceToken()

	require.Equal(t, deviceToken, test.Decode[schema.CashierSessionToken](register.sendPIN(correctPIN, deviceToken)).DeviceToken)
}

func TestSessionTokenIsNotADeviceToken(t *testing.T) {
	register := newRegister(t)
	register.sendWrongPINs(5, "")

	register.sendPIN(correctPIN, register.Owner.Token).RequireError(http.StatusLocked, "locked")
}

func TestTwentyFailuresLockTheSharedCounterForADay(t *testing.T) {
	register := newRegister(t)
	for range 4 {
		register.sendWrongPINs(5, "")
		register.Server.Clock.Advance(time.Hour)
	}

	refusal := register.sendPIN(correctPIN, "").RequireError(http.StatusLocked, "locked")

	require.EqualValues(t, (23 * time.Hour).Seconds(), refusal.Details["retryAfterSeconds"])
}

func TestUnknownStoreCodeAnswersLikeAWrongPIN(t *testing.T) {
	register := newRegister(t)

	for range 6 {
		require.Equal(t, register.sendPIN(wrongPIN, "").Body, register.Server.SendPIN("000000", wrongPIN, "").Body)
	}
}

func TestStoreGetsTenDeviceTokensADay(t *testing.T) {
	register := newRegister(t)
	for range 10 {
		require.NotEmpty(t, register.obtainDeviceToken())
	}
	require.Empty(t, register.obtainDeviceToken())

	register.Server.Clock.Advance(24 * time.Hour)
	require.NotEmpty(t, register.obtainDeviceToken())
}

func TestReplacedCodeIsRefused(t *testing.T) {
	register := newRegister(t)
	register.replaceCode()

	register.sendPIN(correctPIN, "").RequireError(http.StatusUnauthorized, "invalid_pin")
}

func TestReplacingTheCodeClearsLocks(t *testing.T) {
	register := newRegister(t)
	register.sendWrongPINs(5, "")

	register.replaceCode().sendPIN(correctPIN, "").RequireStatus(http.StatusOK)
}

func TestReplacingTheCodeInvalidatesDeviceTokens(t *testing.T) {
	register := newRegister(t)
	deviceToken := register.obtainDeviceToken()
	register = register.replaceCode()
	register.sendWrongPINs(5, "")

	register.sendPIN(correctPIN, deviceToken).RequireError(http.StatusLocked, "locked")
}
