package mail

import (
	"context"
	"crypto/tls"
	"fmt"
	"io"
	"net"
	"net/smtp"
	"strconv"
	"time"

	"gopkg.in/gomail.v2"
)

const (
	smtpTimeout     = 20 * time.Second
	implicitTLSPort = 465
)

// SMTPSender is a Sender for an SMTP server. It uses TLS on port 465, and otherwise STARTTLS when offered.
// It sends Password only over TLS or to localhost.
type SMTPSender struct {
	Host     string
	Port     int
	Username string
	Password string
	From     string
}

// Send opens the connection itself, because gomail's Dialer has no read timeout and can block forever.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	content := gomail.NewMessage()
	content.SetHeader("From", s.From)
	content.SetHeader("To", message.To)
	content.SetHeader("Subject", message.Subject)
	content.SetBody("text/plain", message.Text)

	ctx, cancel := context.WithTimeout(ctx, smtpTimeout)
	defer cancel()
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(s.Host, strconv.Itoa(s.Port)))
	if err != nil {
		return fmt.Errorf("connect to the SMTP server: %w", err)
	}
	// Closing the connection also interrupts a blocked read or write.
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := s.openSession(connection)
	if err != nil {
		return fmt.Errorf("open an SMTP session: %w", err)
	}
	// An error after the server has accepted the message must not cause a retry.
	defer func() { _ = client.Quit() }()
	return gomail.Send(newSendFunc(client), content)
}

func (s SMTPSender) openSession(connection net.Conn) (*smtp.Client, error) {
	tlsConfig := &tls.Config{ServerName: s.Host}
	if s.Port == implicitTLSPort {
		connection = tls.Client(connection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.Host)
	if err != nil {
		return nil, err
	}
	if isOffered, _ := client.Extension("STARTTLS"); isOffered {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, err
		}
	}
	if s.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", s.Username, s.Password, s.Host))
}

func newSendFunc(client *smtp.Client) gomail.SendFunc {
	return func(from string, recipients []string, content io.WriterTo) error {
		if err := client.Mail(from); err != nil {
			return err
		}
		for _, recipient := range recipients {
			if err := client.Rcpt(recipient); err != nil {
				return err
			}
		}
		writer, err := client.Data()
		if err != nil {
			return err
		}
		if _, err := content.WriteTo(writer); err != nil {
			return err
		}
		return writer.Close()
	}
}
