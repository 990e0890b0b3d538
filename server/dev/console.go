package main

import (
	"context"
	"fmt"

	"tillory/server/internal/mail"
	"tillory/server/internal/sms"
)

type consoleSMSSender struct{}

func (consoleSMSSender) Send(_ context.Context, message sms.Message) error {
	_, err := fmt.Printf("SMS to %s: %s\n", message.Phone, message.Text)
	return err
}

type consoleMailSender struct{}

func (consoleMailSender) Send(_ context.Context, message mail.Message) error {
	_, err := fmt.Printf("Mail to %s: %s\n%s\n", message.To, message.Subject, message.Text)
	return err
}
