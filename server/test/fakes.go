package test

import (
	"context"
	"slices"
	"sync"
	"time"

	"tillory/server/internal/mail"
	"tillory/server/internal/sms"
)

// Clock is a time source that moves only when told to.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a Clock at noon UTC on Wednesday, 11 March 2026.
func NewClock() *Clock {
	return &Clock{now: time.Date(2026, time.March, 11, 12, 0, 0, 0, time.UTC)}
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// SMSRecorder is an sms.Sender that keeps the messages.
type SMSRecorder struct {
	mutex     sync.Mutex
	messages  []sms.Message
	sendError error
}

// Send records message, or returns the error given to FailWith.
func (r *SMSRecorder) Send(_ context.Context, message sms.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.sendError == nil {
		r.messages = append(r.messages, message)
	}
	return r.sendError
}

// FailWith makes Send return err until it is called with nil.
func (r *SMSRecorder) FailWith(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.sendError = err
}

// GetLastText returns the newest text sent to phone, or "".
func (r *SMSRecorder) GetLastText(phone string) string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	text := ""
	for _, message := range r.messages {
		if message.Phone == phone {
			text = message.Text
		}
	}
	return text
}

// MailRecorder is a mail.Sender that keeps the messages.
type MailRecorder struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send records message.
func (r *MailRecorder) Send(_ context.Context, message mail.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	return nil
}

// ListMessages returns the recorded messages, oldest first.
func (r *MailRecorder) ListMessages() []mail.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}
