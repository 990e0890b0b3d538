// Package api maps HTTP to the business operations. It is the only package that imports Gin.
package api

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"
	"gorm.io/gorm"

	"tillory/server"
	"tillory/server/internal/account"
	"tillory/server/internal/analytics"
	"tillory/server/internal/apperror"
	"tillory/server/internal/auth"
	"tillory/server/internal/event"
	"tillory/server/internal/export"
	"tillory/server/internal/order"
	"tillory/server/internal/product"
	"tillory/server/internal/productimport"
	"tillory/server/internal/receipt"
	"tillory/server/internal/sale"
	"tillory/server/internal/shift"
	"tillory/server/internal/stock"
	"tillory/server/internal/stockcount"
	"tillory/server/internal/store"
	"tillory/server/internal/team"
)

// Handler implements the generated StrictServerInterface, with one file for each business area.
type Handler struct {
	DB             *gorm.DB
	Events         *event.Bus
	Accounts       *account.Service
	Analytics      *analytics.Service
	Auth           *auth.Service
	Exports        *export.Service
	Orders         *order.Service
	ProductImports *productimport.Service
	Products       *product.Service
	Receipts       *receipt.Service
	Sales          *sale.Service
	Shifts         *shift.Service
	Stock          *stock.Service
	StockCounts    *stockcount.Service
	Stores         *store.Service
	Team           *team.Service
}

// Settings configures the router.
type Settings struct {
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies   []string
	SessionRateLimit RateLimit
	AddressRateLimit RateLimit
	SocketIntervals  SocketIntervals
}

// NewRouter returns the event socket and the routes of openapi.yaml.
// It fails when an operation has no valid x-permission.
func NewRouter(handler *Handler, settings Settings) (http.Handler, error) {
	spec, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	guard, err := newGuard(spec, handler.Auth)
	if err != nil {
		return nil, err
	}

	limitRate, err := newRateLimiter(settings)
	if err != nil {
		return nil, err
	}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	// Cancels a handler's context when the client disconnects.
	router.ContextWithFallback = true
	// A proxy that sets X-Forwarded-For may pass a client's X-Real-IP through.
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse the trusted proxies: %w", err)
	}
	recoverPanic := gin.CustomRecoveryWithWriter(nil, renderPanic)
	router.NoRoute(recordRequest, func(c *gin.Context) { renderError(c, apperror.NotFound("route", c.Request.URL.Path)) })
	router.GET("/events", recoverPanic, limitRate, func(c *gin.Context) { handler.serveEvents(c, settings.SocketIntervals) })

	// recoverPanic follows gzip, which would send status 200 while a panic passes through it.
	// The guard precedes the validator, which would answer 400 to a caller who deserves 401.
	operations := router.Group("",
		recordRequest, limitDuration, newCompressor(), recoverPanic, guard, limitRate, limitBodySize, newValidator(spec))
	strictHandler := NewStrictHandlerWithOptions(handler, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  renderMalformedRequest,
		HandlerErrorFunc:         renderError,
		ResponseErrorHandlerFunc: renderError,
	})
	RegisterHandlersWithOptions(operations, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { renderMalformedRequest(c, err) },
	})
	return router, nil
}

// newCompressor skips photos and workbooks: they are compressed already, and must keep their Content-Length.
func newCompressor() gin.HandlerFunc {
	return gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(2*kilobyte),
		gzip.WithExcludedPathsRegexs([]string{`^/product-photos/`, `^/exports/[^/]+/file$`}))
}

func newValidator(spec *openapi3.T) gin.HandlerFunc {
	return ginmiddleware.OapiRequestValidatorWithOptions(spec, &ginmiddleware.Options{
		Options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		ErrorHandler: func(c *gin.Context, message string, _ int) {
			renderMalformedRequest(c, errors.New(message))
		},
	})
}

// copyContext is needed because Gin reuses a context while database/sql may still be watching it.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func (h *Handler) CheckHealth(ctx context.Context, _ CheckHealthRequestObject) (CheckHealthResponseObject, error) {
	return CheckHealth200Response{}, h.DB.WithContext(ctx).Exec("SELECT 1").Error
}
