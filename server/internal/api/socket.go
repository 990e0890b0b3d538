package api

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/auth"
	"tillory/server/internal/event"
)

const (
	closeInvalidSession = 4401

	maxSocketMessageBytes = 4096
	// socketTimeout limits the wait for the token, each write and each authentication.
	socketTimeout     = 10 * time.Second
	heartbeatInterval = 25 * time.Second
	pongTimeout       = 2*heartbeatInterval + socketTimeout
	// A session can also end without an event: by expiry, or by the operator's SQL.
	reauthenticationInterval = 5 * time.Minute
)

// SocketIntervals sets how often a socket sends a heartbeat and authenticates again. A zero field has its default.
type SocketIntervals struct {
	Heartbeat        time.Duration
	Reauthentication time.Duration
}

type socketMessage struct {
	Topic   event.Topic `json:"topic"`
	StoreID uuid.UUID   `json:"storeId,omitzero"`
}

// socket sends one phone its events. Only the goroutine of sendEvents writes to it.
type socket struct {
	connection   *websocket.Conn
	sessions     *auth.Service
	bus          *event.Bus
	subscription *event.Subscription
	token        string
	principal    access.Principal
}

func (h *Handler) serveEvents(c *gin.Context, intervals SocketIntervals) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  1024,
		WriteBufferSize: 1024,
		// The credential is a message and not a cookie, so another origin gains nothing. Android sends an Origin header.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(_ http.ResponseWriter, _ *http.Request, _ int, err error) { renderMalformedRequest(c, err) },
	}
	// Created before the upgrade, after which http.Server.Shutdown no longer waits for this handler.
	subscription := h.Events.NewSubscription()
	defer subscription.Close()
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer func() { _ = connection.Close() }()
	openSocketCount.Inc()
	defer openSocketCount.Dec()

	s := &socket{connection: connection, sessions: h.Auth, bus: h.Events, subscription: subscription}
	if err := s.readToken(); err != nil {
		return
	}

	ctx, cancel := context.WithCancel(c.Request.Context())
	defer cancel()
	go func() {
		defer cancel()
		s.readUntilClosed()
	}()
	closeCode := selectCloseCode(s.sendEvents(ctx, intervals))
	// The peer may already have disconnected.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketTimeout))
}

// selectCloseCode keeps closeInvalidSession for a refused token, so that a database outage signs nobody out.
func selectCloseCode(err error) int {
	if err == nil {
		return websocket.CloseGoingAway
	}
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal && refusal.Status == http.StatusUnauthorized {
		return closeInvalidSession
	}
	slog.Info("socket closed", "error", err)
	return websocket.CloseTryAgainLater
}

func (s *socket) readToken() error {
	s.connection.SetReadLimit(maxSocketMessageBytes)
	if err := s.connection.SetReadDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	_, content, err := s.connection.ReadMessage()
	if err != nil {
		return err
	}
	var credentials struct{ Token string }
	// A malformed message leaves the token empty, which authentication refuses.
	if json.Unmarshal(content, &credentials) == nil {
		s.token = credentials.Token
	}
	return nil
}

// readUntilClosed discards messages. Reading is what processes pong and close frames.
func (s *socket) readUntilClosed() {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.connection.NextReader()
	}
}

// sendEvents returns nil when the peer disconnects or the server stops.
func (s *socket) sendEvents(ctx context.Context, intervals SocketIntervals) error {
	heartbeats := time.Tick(cmp.Or(intervals.Heartbeat, heartbeatInterval))
	reauthentications := time.Tick(cmp.Or(intervals.Reauthentication, reauthenticationInterval))
	err := s.sendVisibleEvents(ctx, []event.Event{{Topic: event.TopicReady}})
	for err == nil {
		select {
		case <-s.subscription.Signal():
			err = s.sendVisibleEvents(ctx, s.subscription.TakeEvents())
		case <-heartbeats:
			err = s.sendHeartbeat()
		case <-reauthentications:
			err = s.authenticate(ctx)
		case <-s.bus.Stopped():
			return nil
		case <-ctx.Done():
			return nil
		}
	}
	return err
}

func (s *socket) sendVisibleEvents(ctx context.Context, events []event.Event) error {
	if slices.ContainsFunc(events, event.Event.MayChangeAccess) {
		if err := s.authenticate(ctx); err != nil {
			return err
		}
	}
	for _, change := range events {
		if !change.IsVisibleTo(s.principal) {
			continue
		}
		if err := s.writeMessage(socketMessage{Topic: change.Topic, StoreID: change.StoreID}); err != nil {
			return err
		}
	}
	return nil
}

// authenticate reloads the principal. After changing the subscription it loads the principal
// again, because a revocation between the query and the change reached no subscription.
func (s *socket) authenticate(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	for {
		principal, err := s.sessions.Authenticate(ctx, s.token)
		if err != nil {
			return err
		}
		isSubscribed := principal.OrganizationID == s.principal.OrganizationID && principal.UserID == s.principal.UserID
		s.principal = principal
		if isSubscribed {
			return nil
		}
		s.subscription.SetAddressees(principal.OrganizationID, principal.UserID)
	}
}

func (s *socket) sendHeartbeat() error {
	if err := s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	return s.writeMessage(socketMessage{Topic: event.TopicHeartbeat})
}

func (s *socket) writeMessage(message socketMessage) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(message)
}
