package main

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

const (
	phone       = "+12025550142"
	tokenSecret = "0123456789abcdef0123456789abcdef"
)

// deployment is the built binary with real PostgreSQL, Redis and Kannel, and a local SMTP server.
type deployment struct {
	process *test.Process
	api     *test.Server
	metrics *test.Server
	kannel  test.Kannel
	smtp    *test.SMTPServer
}

func startDeployment(t *testing.T, redisURL string) deployment {
	d := deployment{kannel: test.StartKannel(t), smtp: test.StartSMTPServer(t)}
	binaryPath := filepath.Join(t.TempDir(), "server")
	output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput()
	require.NoError(t, err, "go build: %s", output)

	// The inherited environment has the PG* variables that complete the database URL.
	d.process = test.StartProcess(t, append(os.Environ(),
		"DATABASE_URL="+test.CreateDatabase(t), "DATABASE_POOL_SIZE=4",
		"REDIS_URL="+redisURL, "QUEUE_NAME="+uuid.NewString(),
		"TOKEN_SECRET="+tokenSecret, "PHOTO_DIRECTORY="+t.TempDir(), "LOG_LEVEL=debug",
		"LISTEN_HOST=127.0.0.1", "PORT=0", "METRICS_ADDRESS=127.0.0.1:0",
		"KANNEL_URL="+d.kannel.Sender.URL, "SMS_FROM="+d.kannel.Sender.From,
		"KANNEL_USERNAME="+d.kannel.Sender.Username, "KANNEL_PASSWORD="+d.kannel.Sender.Password,
		"SMTP_HOST=127.0.0.1", "SMTP_PORT="+strconv.Itoa(d.smtp.Port), "SMTP_USERNAME=",
		"MAIL_FROM=server@example.com", "OPERATOR_EMAIL="+test.OperatorAddress,
	), binaryPath)
	addresses := d.process.WaitForOutput(`"address":"(.+?)","metrics_address":"(.+?)"`)
	d.api, d.metrics = test.AttachServer(t, "http://"+addresses[1]), test.AttachServer(t, "http://"+addresses[2])
	return d
}

func (d deployment) signIn() (client *test.Client, code string) {
	anonymous := d.api.NewClient("")
	anonymous.Post("/auth/code", schema.CodeRequest{Phone: phone}).RequireStatus(http.StatusNoContent)
	code = d.kannel.Carrier.WaitForOutput(`\` + phone + ` text (\d{6})`)[1]
	session := test.Decode[schema.SessionToken](anonymous.Post("/auth/verify", schema.CodeVerification{Phone: phone, Code: code}))
	return d.api.NewClient(session.Token), code
}

func TestNewNumberSignsInAndItsConnectionRequestReachesTheOperator(t *testing.T) {
	d := startDeployment(t, test.GetRedisURL(t))
	user, _ := d.signIn()

	request := test.Decode[schema.ConnectionRequest](user.Post("/connection-requests", test.BuildConnectionRequest()))

	message := d.smtp.WaitForMessage()
	require.Equal(t, test.OperatorAddress, message.To)
	require.Contains(t, message.Text, request.ID.String())
}

func TestConnectionRequestIsAcceptedWhileRedisIsDown(t *testing.T) {
	d := startDeployment(t, fmt.Sprintf("redis://127.0.0.1:%d", test.FindFreePort(t)))
	user, _ := d.signIn()

	user.Post("/connection-requests", test.BuildConnectionRequest()).RequireStatus(http.StatusCreated)
}

func TestLogHasRequestIDsAndNoSecrets(t *testing.T) {
	d := startDeployment(t, test.GetRedisURL(t))
	user, code := d.signIn()

	requestID := user.Get("/me").Header.Get("X-Request-Id")

	d.process.WaitForOutput(`"route":"GET /me".*"request_id":"` + requestID + `"`)
	log := d.process.ReadOutput()
	require.NotRegexp(t, `\b`+code+`\b`, log)
	for _, secret := range []string{phone, user.Token, tokenSecret, d.kannel.Sender.Password} {
		require.NotContains(t, log, secret)
	}
}

func TestMetricsAreOnlyOnTheirOwnPort(t *testing.T) {
	d := startDeployment(t, test.GetRedisURL(t))

	d.api.NewClient("").Get("/metrics").RequireError(http.StatusNotFound, "not_found")

	require.Contains(t, string(d.metrics.NewClient("").Get("/metrics").Body), "tillory_open_sockets 0")
}

func TestSIGTERMClosesSocketsAndExitsWithoutError(t *testing.T) {
	d := startDeployment(t, test.GetRedisURL(t))
	user, _ := d.signIn()
	socket := d.api.OpenSocket(user.Token)

	require.NoError(t, d.process.Stop(syscall.SIGTERM))

	require.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}
