package test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/mail"
)

// SMTPServer accepts mail on a loopback port.
type SMTPServer struct {
	Port     int
	messages chan []byte
	t        testing.TB
}

// ListenOnLoopback listens on a free port until the test ends.
func ListenOnLoopback(t testing.TB) (listener net.Listener, port int) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	// Whoever serves on the listener may have closed it.
	t.Cleanup(func() { _ = listener.Close() })
	return listener, listener.Addr().(*net.TCPAddr).Port
}

// StartSMTPServer starts a server that stops when the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener, port := ListenOnLoopback(t)
	messages := make(chan []byte, 10)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{messages}, nil }))
	// Serve returns when the listener is closed.
	go func() { _ = server.Serve(listener) }()
	return &SMTPServer{Port: port, messages: messages, t: t}
}

// WaitForMessage returns the next message, decoded.
func (s *SMTPServer) WaitForMessage() mail.Message {
	s.t.Helper()
	var content []byte
	select {
	case content = <-s.messages:
	case <-time.After(Timeout):
		s.t.Fatalf("no mail arrived within %s", Timeout)
	}
	message, err := netmail.ReadMessage(bytes.NewReader(content))
	require.NoError(s.t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(s.t, err)
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(s.t, err)
	return mail.Message{To: message.Header.Get("To"), Subject: subject, Text: string(bytes.TrimSpace(text))}
}

type smtpSession struct{ messages chan<- []byte }

func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }
func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- content
	return err
}
