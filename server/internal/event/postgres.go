package event

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"tillory/server/internal/database"
)

const (
	// The trigger publish_connection_decision also notifies this channel.
	channelName = "events"
	// An instance notifies at most this often, however many sales it stores.
	notifyInterval = 100 * time.Millisecond
	retryInterval  = time.Second
	queryTimeout   = 5 * time.Second
)

// Start exchanges events with all instances through NOTIFY and LISTEN, which needs a connection
// of its own to databaseURL. The function stop sends the remaining events
// and waits until every Subscription is closed.
func (b *Bus) Start(ctx context.Context, db *gorm.DB, databaseURL string) (stop func(), err error) {
	connection, err := openListener(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	group.Go(func() { b.runNotifier(ctx, db) })
	group.Go(func() { b.runListener(ctx, connection, databaseURL) })
	return func() {
		cancel()
		group.Wait()
		close(b.stopped)
		b.openSubscriptions.Wait()
	}, nil
}

func (b *Bus) runNotifier(ctx context.Context, db *gorm.DB) {
	for isStopping := false; !isStopping; {
		select {
		case <-b.outgoing.signal:
		case <-ctx.Done():
			isStopping = true
		}
		delay := notifyInterval
		events := b.outgoing.takeAll()
		if err := sendNotifications(db, events); err != nil {
			slog.Warn("send event notifications", "error", err)
			b.outgoing.add(events...)
			delay = retryInterval
		}
		waitFor(ctx, delay)
	}
}

// sendNotifications takes no context, because it also runs during shutdown.
func sendNotifications(db *gorm.DB, events []Event) error {
	if len(events) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	return db.WithContext(ctx).Exec("SELECT pg_notify(?, event::text) FROM jsonb_array_elements(?) AS event",
		channelName, database.JSON(events)).Error
}

func (b *Bus) runListener(ctx context.Context, connection *pgx.Conn, databaseURL string) {
	for {
		err := errors.Join(b.receiveNotifications(ctx, connection), connection.Close(context.Background()))
		for err != nil {
			if !waitFor(ctx, retryInterval) {
				return
			}
			slog.Warn("reconnect the event listener", "error", err)
			connection, err = openListener(ctx, databaseURL)
		}
		// PostgreSQL does not keep the notifications that were sent while nobody listened.
		b.deliverToAll(Event{Topic: TopicReady})
	}
}

func openListener(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("connect the event listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return nil, errors.Join(err, connection.Close(ctx))
	}
	return connection, nil
}

// receiveNotifications returns when ctx is cancelled or the connection fails, always with an error.
func (b *Bus) receiveNotifications(ctx context.Context, connection *pgx.Conn) error {
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var event Event
		if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
			slog.Warn("decode an event notification", "error", err)
			continue
		}
		b.deliver(event)
	}
}

// waitFor reports whether duration passed before ctx was cancelled.
func waitFor(ctx context.Context, duration time.Duration) bool {
	select {
	case <-time.After(duration):
		return true
	case <-ctx.Done():
		return false
	}
}
