package test

import (
	"fmt"
	"net"
	"os"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/sms"
)

const kannelConfigFormat = `
group = core
admin-port = %[1]d
admin-interface = 127.0.0.1
admin-password = admin-password
smsbox-port = %[2]d
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
our-host = 127.0.0.1
port = %[3]d

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = %[4]d

group = sendsms-user
username = tillory
password = kannel-password
max-messages = 3
concatenation = true
`

// Kannel is a gateway from the Debian packages kannel and kannel-extras, with a fake carrier.
type Kannel struct {
	Sender sms.KannelSender
	// Carrier prints each message that it receives as "<from to text content>".
	Carrier *Process
}

// StartKannel starts a gateway on loopback ports. It skips the test unless TEST_KANNEL is 1.
func StartKannel(t testing.TB) Kannel {
	t.Helper()
	if os.Getenv("TEST_KANNEL") != "1" {
		t.Skip("TEST_KANNEL is not 1")
	}
	adminPort, boxPort, carrierPort, sendPort := FindFreePort(t), FindFreePort(t), FindFreePort(t), FindFreePort(t)
	configPath := filepath.Join(t.TempDir(), "kannel.conf")
	require.NoError(t, os.WriteFile(configPath, fmt.Appendf(nil, kannelConfigFormat, adminPort, boxPort, carrierPort, sendPort), 0o600))

	StartProcess(t, nil, "/usr/sbin/bearerbox", configPath).WaitForOutput("Start-up done")
	waitForPort(t, boxPort)
	StartProcess(t, nil, "/usr/sbin/smsbox", configPath).WaitForOutput("Connected to bearerbox")
	waitForPort(t, sendPort)
	return Kannel{
		Sender: sms.KannelSender{
			URL: fmt.Sprintf("http://127.0.0.1:%d/cgi-bin/sendsms", sendPort), Username: "tillory", Password: "kannel-password", From: "Tillory",
		},
		Carrier: StartProcess(t, nil, "/usr/lib/kannel/test/fakesmsc", "-H", "127.0.0.1", "-r", strconv.Itoa(carrierPort), "-m", "0", "1 2 text nop"),
	}
}

func waitForPort(t testing.TB, port int) {
	t.Helper()
	require.Eventually(t, func() bool {
		connection, err := net.Dial("tcp", fmt.Sprintf("127.0.0.1:%d", port))
		return err == nil && connection.Close() == nil
	}, Timeout, pollInterval, "port %d accepts no connection", port)
}
