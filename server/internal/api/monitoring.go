package api

import (
	"context"
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var (
	requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name: "tillory_http_request_duration_seconds",
		Help: "Time to answer a request.",
	}, []string{"route", "status"})
	openSocketCount = promauto.NewGauge(prometheus.GaugeOpts{
		Name: "tillory_open_sockets",
		Help: "Open event sockets.",
	})
)

type requestIDKey struct{}

// recordRequest assigns the request id, and writes the access log and the metrics.
// It logs the route's pattern only: a URL, header or body can hold a token or personal data.
func recordRequest(c *gin.Context) {
	startedAt, requestID := time.Now(), uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), requestIDKey{}, requestID))
	c.Next()

	route, status, duration := getRoute(c), c.Writer.Status(), time.Since(startedAt)
	requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
	attributes := []any{"route", route, "status", status, "duration_ms", duration.Milliseconds()}
	if principal, _ := findPrincipal(c); principal.OrganizationID != uuid.Nil {
		attributes = append(attributes, "organization_id", principal.OrganizationID)
	}
	if code := c.GetString(errorCodeKey); code != "" {
		attributes = append(attributes, "code", code)
	}
	slog.InfoContext(c.Request.Context(), "request", attributes...)
}

// getRoute returns the method and path pattern, such as "PUT /products/:id".
func getRoute(c *gin.Context) string {
	if c.FullPath() == "" {
		return "unmatched"
	}
	return c.Request.Method + " " + c.FullPath()
}

// RequestIDLogHandler adds request_id to each record that is logged with a request's context.
type RequestIDLogHandler struct {
	slog.Handler
}

// Handle implements slog.Handler.
func (h RequestIDLogHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, isRequest := ctx.Value(requestIDKey{}).(string); isRequest {
		record.AddAttrs(slog.String("request_id", requestID))
	}
	return h.Handler.Handle(ctx, record)
}

// WithAttrs implements slog.Handler.
func (h RequestIDLogHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return RequestIDLogHandler{h.Handler.WithAttrs(attributes)}
}

// WithGroup implements slog.Handler.
func (h RequestIDLogHandler) WithGroup(name string) slog.Handler {
	return RequestIDLogHandler{h.Handler.WithGroup(name)}
}
