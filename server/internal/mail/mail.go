// Package mail sends plain-text mail.
package mail

import "context"

// Message is one mail.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender hands a message to a mail server.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
