package app_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/app"
	"tillory/server/test"
)

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	listener, _ := test.ListenOnLoopback(t)
	ctx, stop := context.WithCancel(t.Context())
	defer stop()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		stop()
		if request.Context().Err() == nil {
			writer.WriteHeader(http.StatusCreated)
		}
	})
	serveError := make(chan error)
	go func() { serveError <- app.ServeHTTP(ctx, listener, handler) }()

	test.AttachServer(t, "http://"+listener.Addr().String()).NewClient("").Get("/").RequireStatus(http.StatusCreated)

	require.NoError(t, <-serveError)
}
