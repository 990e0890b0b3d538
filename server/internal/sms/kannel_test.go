package sms_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/sms"
	"tillory/server/test"
)

func buildMessage(text string) sms.Message {
	return sms.Message{Phone: "+12025550101", Text: text, Validity: 10 * time.Minute}
}

func TestKannelDeliversText(t *testing.T) {
	kannel := test.StartKannel(t)

	require.NoError(t, kannel.Sender.Send(t.Context(), buildMessage("123456 is your Tillory code.")))

	kannel.Carrier.WaitForOutput(`<Tillory \+12025550101 text 123456 is your Tillory code\.>`)
}

func TestKannelKeepsAccents(t *testing.T) {
	kannel := test.StartKannel(t)

	require.NoError(t, kannel.Sender.Send(t.Context(), buildMessage("áő")))

	// The carrier prints UCS-2 bytes URL-encoded: U+00E1 and U+0151.
	kannel.Carrier.WaitForOutput(`ucs-2 %00%E1%01Q>`)
}

func TestKannelRefusalIsAnError(t *testing.T) {
	sender := test.StartKannel(t).Sender
	sender.Password = "wrong"

	require.ErrorContains(t, sender.Send(t.Context(), buildMessage("Hello")), "status 403")
}

func TestConnectionErrorContainsNoSecret(t *testing.T) {
	sender := sms.KannelSender{URL: fmt.Sprintf("http://127.0.0.1:%d/cgi-bin/sendsms", test.FindFreePort(t)), Password: "kannel-password"}

	err := sender.Send(t.Context(), buildMessage("654321"))

	require.Error(t, err)
	require.NotRegexp(t, "kannel-password|654321|2025550101", err.Error())
}
