package api

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tillory/server/internal/apperror"
)

const (
	kilobyte = 1 << 10
	megabyte = 1 << 20

	// A document of 5,000 lines, each with the longest text, is under 4 MB.
	defaultMaxBodyBytes = 5 * megabyte
	publicMaxBodyBytes  = 16 * kilobyte
	// multipartOverheadBytes leaves room for the part headers beside a file of the maximum size.
	multipartOverheadBytes = 16 * kilobyte

	defaultTimeout  = 30 * time.Second
	transferTimeout = 5 * time.Minute
	// The connection outlives the handler's deadline by this long, so that the timeout can be reported.
	errorWriteTimeout = 5 * time.Second
)

var maxBodyBytesByRoute = map[string]int64{
	"POST /product-imports":   20*megabyte + multipartOverheadBytes,
	"PUT /products/:id/photo": 5*megabyte + multipartOverheadBytes,
}

// transferRoutes move megabytes, possibly over a slow mobile connection.
var transferRoutes = map[string]bool{
	"POST /product-imports":      true,
	"PUT /products/:id/photo":    true,
	"GET /product-photos/:id":    true,
	"GET /exports/:dataSet":      true,
	"GET /exports/:dataSet/file": true,
}

// limitDuration must precede gzip, whose response writer hides the connection's deadlines.
func limitDuration(c *gin.Context) {
	deadline := time.Now().Add(defaultTimeout)
	if transferRoutes[getRoute(c)] {
		deadline = time.Now().Add(transferTimeout)
		controller := http.NewResponseController(c.Writer)
		err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline.Add(errorWriteTimeout)))
		if err != nil && !errors.Is(err, http.ErrNotSupported) {
			renderError(c, err)
			return
		}
	}
	ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// limitBodySize reads the body before the validator, which would report a failed read as a malformed request.
func limitBodySize(c *gin.Context) {
	maxBytes := getMaxBodyBytes(c)
	tooLarge := func() error {
		return apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", "the body exceeds %d bytes", maxBytes).
			WithDetail("maxBytes", maxBytes)
	}
	if c.Request.ContentLength == 0 {
		return
	}
	if c.Request.ContentLength > maxBytes {
		renderError(c, tooLarge())
		return
	}
	body, err := io.ReadAll(io.LimitReader(c.Request.Body, maxBytes+1))
	switch {
	case err != nil:
		// A phone retries a 408, whereas a 400 would mark its queued sale as failed.
		renderError(c, apperror.New(http.StatusRequestTimeout, "body_incomplete", "the body did not arrive completely"))
	case int64(len(body)) > maxBytes:
		renderError(c, tooLarge())
	default:
		c.Request.Body = io.NopCloser(bytes.NewReader(body))
	}
}

func getMaxBodyBytes(c *gin.Context) int64 {
	if _, isSignedIn := findPrincipal(c); !isSignedIn {
		return publicMaxBodyBytes
	}
	if maxBytes, hasOwnLimit := maxBodyBytesByRoute[getRoute(c)]; hasOwnLimit {
		return maxBytes
	}
	return defaultMaxBodyBytes
}

// NewHTTPServer returns a server for handler with the timeouts that limitDuration assumes.
func NewHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		MaxHeaderBytes:    16 * kilobyte,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       defaultTimeout,
		WriteTimeout:      defaultTimeout + errorWriteTimeout,
		IdleTimeout:       2 * time.Minute,
	}
}
