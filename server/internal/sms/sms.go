// Package sms validates phone numbers and sends text messages.
package sms

import (
	"context"
	"time"

	"github.com/nyaruka/phonenumbers"

	"tillory/server/internal/apperror"
)

// Message is one SMS. The gateway drops it when it cannot be delivered within Validity.
type Message struct {
	Phone    string
	Text     string
	Validity time.Duration
}

// Sender hands a message to an SMS gateway.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// NormalizePhone returns the E.164 form of an international number, or invalid_phone.
func NormalizePhone(phone string) (string, error) {
	number, err := phonenumbers.Parse(phone, phonenumbers.UNKNOWN_REGION)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", apperror.Invalid("invalid_phone", "phone is not a valid number in international format")
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
