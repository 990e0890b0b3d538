package test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/event"
)

// Timeout bounds a wait for something that a passing test receives at once.
const Timeout = 20 * time.Second

// Socket is a phone's connection to GET /events.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// SocketMessage is a message from the server.
type SocketMessage struct {
	Topic   event.Topic
	StoreID uuid.UUID
}

// DialSocket connects and sends firstMessage as JSON.
func (s *Server) DialSocket(firstMessage any) *Socket {
	s.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(s.URL, "http", "ws", 1)+"/events", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { require.NoError(s.t, connection.Close()) })
	require.NoError(s.t, connection.WriteJSON(firstMessage))
	return &Socket{connection: connection, t: s.t}
}

// OpenSocket returns a socket that has authenticated with token and received "ready".
func (s *Server) OpenSocket(token string) *Socket {
	s.t.Helper()
	socket := s.DialSocket(map[string]string{"token": token})
	require.Equal(s.t, event.TopicReady, socket.ReadMessage().Topic)
	return socket
}

// ReadMessage returns the next message.
func (s *Socket) ReadMessage() SocketMessage {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(Timeout)))
	var message SocketMessage
	require.NoError(s.t, s.connection.ReadJSON(&message))
	return message
}

// ReadUntilTopic returns the next message with topic, and the messages before it.
func (s *Socket) ReadUntilTopic(topic event.Topic) (match SocketMessage, preceding []SocketMessage) {
	s.t.Helper()
	for {
		message := s.ReadMessage()
		if message.Topic == topic {
			return message, preceding
		}
		preceding = append(preceding, message)
	}
}

// ReadCloseCode discards messages until the server closes the socket, and returns the close code.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(Timeout)))
	for {
		if _, _, err := s.connection.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}
