package auth

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/apperror"
	"tillory/server/internal/schema"
)

// Each device token has its own attempts, so the number of tokens bounds a cashier's guesses at other PINs.
const dailyDeviceTokensPerStore = 10

// SignInCashier exchanges a store code and PIN for a session token. It is public.
// A wrong PIN identifies no cashier, so failures count against the device that input.DeviceToken
// names, or else against one counter for the store code. Error codes: invalid_pin, locked.
func (s *Service) SignInCashier(ctx context.Context, input schema.CashierCredentials) (schema.CashierSessionToken, error) {
	storeCode := strings.ToUpper(strings.TrimSpace(input.StoreCode))
	counter := pinCounter{storeCode: storeCode, deviceID: s.parseDeviceID(input.DeviceToken, storeCode)}
	reserved, err := s.beginAttempt(ctx, counter)
	if err != nil {
		return schema.CashierSessionToken{}, err
	}

	// A client that disconnects must not leave a correct PIN counted as a failure.
	db := s.db.WithContext(context.WithoutCancel(ctx))
	cashier, err := FindCashierByPIN(db, storeCode, input.PIN)
	if err != nil {
		return schema.CashierSessionToken{}, errors.Join(err, db.Delete(reserved.attempt).Error)
	}
	if cashier == nil {
		return schema.CashierSessionToken{}, failAttempt(db, reserved)
	}

	result := schema.CashierSessionToken{DeviceToken: input.DeviceToken}
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Delete(reserved.attempt).Error; err != nil {
			return err
		}
		if counter.deviceID == uuid.Nil {
			if result.DeviceToken, err = s.issueDeviceToken(tx, storeCode); err != nil {
				return err
			}
		}
		result.Token, err = s.CreateSession(tx, Session{OrganizationID: &cashier.OrganizationID, MembershipID: &cashier.MembershipID})
		return err
	})
	return result, err
}

// The audience contains the store code, so replacing the code invalidates the store's device tokens.
func buildDeviceAudience(storeCode string) string {
	return "device:" + storeCode
}

// parseDeviceID returns uuid.Nil unless deviceToken was issued for storeCode.
func (s *Service) parseDeviceID(deviceToken, storeCode string) uuid.UUID {
	claims, err := s.parseToken(deviceToken, buildDeviceAudience(storeCode))
	if err != nil {
		return uuid.Nil
	}
	return uuid.MustParse(claims.Subject)
}

// issueDeviceToken returns "" when the store has reached dailyDeviceTokensPerStore.
func (s *Service) issueDeviceToken(tx *gorm.DB, storeCode string) (string, error) {
	limit := RateLimit{Key: "device-token:" + storeCode, MaxCount: dailyDeviceTokensPerStore, Window: 24 * time.Hour}
	err := ConsumeRateLimit(tx, limit, s.now())
	if _, isLimited := errors.AsType[*apperror.Error](err); isLimited {
		return "", nil
	}
	if err != nil {
		return "", err
	}
	return s.signToken(jwt.RegisteredClaims{Subject: uuid.NewString(), Audience: jwt.ClaimStrings{buildDeviceAudience(storeCode)}})
}
