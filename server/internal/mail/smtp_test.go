package mail_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/mail"
	"tillory/server/test"
)

func newSender(port int) mail.SMTPSender {
	return mail.SMTPSender{Host: "127.0.0.1", Port: port, From: "Tillory <server@example.com>"}
}

func TestMessageArrivesUnchanged(t *testing.T) {
	server := test.StartSMTPServer(t)
	message := mail.Message{To: test.OperatorAddress, Subject: "Café Győr", Text: "Árvíz = 1"}

	require.NoError(t, newSender(server.Port).Send(t.Context(), message))

	require.Equal(t, message, server.WaitForMessage())
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	server := test.StartSMTPServer(t)
	message := mail.Message{To: test.OperatorAddress, Subject: "Shop\r\nBcc: other@example.com", Text: "Text"}

	require.NoError(t, newSender(server.Port).Send(t.Context(), message))

	require.Equal(t, message, server.WaitForMessage())
}

func TestUnresponsiveServerTimesOut(t *testing.T) {
	_, port := test.ListenOnLoopback(t)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	require.Error(t, newSender(port).Send(ctx, mail.Message{To: test.OperatorAddress}))
}
