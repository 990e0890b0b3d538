package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"tillory/server/internal/api"
	"tillory/server/internal/job"
)

// shutdownTimeout is below the 30 seconds after which process supervisors commonly send SIGKILL.
const shutdownTimeout = 20 * time.Second

// Run serves Router on listener and runs the background work, until ctx is cancelled or a part fails.
// It then finishes the requests in progress, sends their events, and closes the sockets.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	db := a.dependencies.DB
	stopEvents, err := a.Services.Events.Start(ctx, db, a.dependencies.DatabaseURL)
	if err != nil {
		return err
	}
	defer stopEvents()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return ServeHTTP(ctx, listener, a.Router) })
	group.Go(func() error { return job.RunCron(ctx, db, a.dependencies.Now) })
	group.Go(func() error {
		job.RunDispatcher(ctx, db, a.dependencies.Queue)
		return nil
	})
	return group.Wait()
}

// ServeHTTP serves handler until ctx is cancelled, and then waits for the requests in progress.
func ServeHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := api.NewHTTPServer(handler)
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(err, server.Close())
	}
	return nil
}
