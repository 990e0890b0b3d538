package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	"net/http"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillory/server/internal/apperror"
	"tillory/server/internal/schema"
	"tillory/server/internal/sms"
)

const (
	codeLifetime       = 10 * time.Minute
	codeResendInterval = time.Minute
	dailyCodesPerPhone = 10
	maxCodeAttempts    = 5

	// The rate limit keys that end in a phone number, which DeleteUser removes.
	resendKeyPrefix = "code-resend:"
	dailyKeyPrefix  = "code-daily:"
)

type signInCode struct {
	Phone        string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// SendCode sends a new sign-in code to phone, which replaces any earlier one. It is public.
// Error codes: invalid_phone, rate_limited, sms_unavailable.
func (s *Service) SendCode(ctx context.Context, phone, clientAddress string) error {
	phone, err := sms.NormalizePhone(phone)
	if err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	resendLimit := RateLimit{Key: resendKeyPrefix + phone, MaxCount: 1, Window: codeResendInterval}
	limits := []RateLimit{
		{Key: "code-address:" + clientAddress, MaxCount: s.settings.HourlyCodesPerAddress, Window: time.Hour},
		resendLimit,
		{Key: dailyKeyPrefix + phone, MaxCount: dailyCodesPerPhone, Window: 24 * time.Hour},
	}
	// One transaction, so that a refused request counts against no limit.
	err = db.Transaction(func(tx *gorm.DB) error {
		for _, limit := range limits {
			if err := ConsumeRateLimit(tx, limit, s.now()); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}

	code, err := s.replaceCode(db, phone)
	if err != nil {
		return err
	}
	message := sms.Message{Phone: phone, Text: code + " is your Tillory code.", Validity: codeLifetime}
	if err := s.smsSender.Send(ctx, message); err != nil {
		slog.ErrorContext(ctx, "send sign-in code", "error", err)
		// No code was sent, so the user need not wait for the resend interval.
		return errors.Join(
			apperror.New(http.StatusServiceUnavailable, "sms_unavailable", "the SMS gateway did not accept the message"),
			db.Exec("DELETE FROM rate_limits WHERE key = ?", resendLimit.Key).Error)
	}
	return nil
}

func (s *Service) replaceCode(db *gorm.DB, phone string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", number)
	hash, err := bcrypt.GenerateFromPassword([]byte(code), bcrypt.DefaultCost)
	if err != nil {
		return "", err
	}
	row := signInCode{Phone: phone, CodeHash: string(hash), ExpiresAt: s.now().Add(codeLifetime)}
	return code, db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// VerifyCode uses up the sign-in code and returns a session token. A new number
// gets a user. It is public. Error codes: invalid_phone, invalid_code.
func (s *Service) VerifyCode(ctx context.Context, input schema.CodeVerification) (schema.SessionToken, error) {
	phone, err := sms.NormalizePhone(input.Phone)
	if err != nil {
		return schema.SessionToken{}, err
	}
	db := s.db.WithContext(ctx)
	invalidCode := apperror.Unauthorized("invalid_code", "the code is wrong, used or expired")

	// The attempt is counted before the comparison, so parallel requests share maxCodeAttempts.
	var stored signInCode
	attempt := db.Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE phone = ? AND expires_at > ? AND attempt_count < ? RETURNING *`,
		phone, s.now(), maxCodeAttempts).Scan(&stored)
	if attempt.Error != nil {
		return schema.SessionToken{}, attempt.Error
	}
	if attempt.RowsAffected == 0 || bcrypt.CompareHashAndPassword([]byte(stored.CodeHash), []byte(input.Code)) != nil {
		return schema.SessionToken{}, invalidCode
	}

	var token string
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		deletion := tx.Where("code_hash = ?", stored.CodeHash).Delete(&stored)
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return invalidCode
		}
		token, err = s.signInUser(tx, phone)
		return err
	})
	return schema.SessionToken{Token: token}, err
}

// signInUser opens a session in the user's newest active membership, if there is one.
func (s *Service) signInUser(tx *gorm.DB, phone string) (string, error) {
	var userID uuid.UUID
	err := tx.Raw(`
		INSERT INTO users (phone, created_at) VALUES (?, ?)
		ON CONFLICT (phone) DO UPDATE SET created_at = users.created_at RETURNING id`,
		phone, s.now()).Row().Scan(&userID)
	if err != nil {
		return "", err
	}
	session := Session{UserID: &userID}
	err = tx.Raw(`
		SELECT user_id, organization_id, id AS membership_id FROM memberships
		WHERE user_id = ? AND active AND status = 'accepted' ORDER BY created_at DESC LIMIT 1`,
		userID).Scan(&session).Error
	if err != nil {
		return "", err
	}
	return s.CreateSession(tx, session)
}
