package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/api"
	"tillory/server/internal/event"
	"tillory/server/test"
)

func openSocketWithIntervals(t *testing.T, intervals api.SocketIntervals) (*test.Server, *test.Socket) {
	server := newServerWithSettings(t, api.Settings{SocketIntervals: intervals})
	return server, server.OpenSocket(server.ConnectShop().Owner.Token)
}

func TestIdleSocketReceivesHeartbeats(t *testing.T) {
	_, socket := openSocketWithIntervals(t, api.SocketIntervals{Heartbeat: 10 * time.Millisecond})

	socket.ReadUntilTopic(event.TopicHeartbeat)
	socket.ReadUntilTopic(event.TopicHeartbeat)
}

func TestSessionThatEndsWithoutAnEventClosesItsSocket(t *testing.T) {
	server, socket := openSocketWithIntervals(t, api.SocketIntervals{Reauthentication: 10 * time.Millisecond})

	server.Exec("DELETE FROM sessions")

	require.Equal(t, 4401, socket.ReadCloseCode())
}
