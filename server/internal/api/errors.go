package api

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"tillory/server/internal/apperror"
	"tillory/server/internal/schema"
)

const (
	errorCodeKey = "errorCode"
	// statusClientClosedRequest is nginx's status for a request that nobody waits for. Only logs and metrics show it.
	statusClientClosedRequest = 499
	// A parser's or the validator's message can quote its whole input.
	maxMessageLength = 300
)

// renderError writes every error response. The text of an internal error is logged and not sent.
func renderError(c *gin.Context, err error) {
	ctx := c.Request.Context()
	refusal := classifyError(err)
	switch {
	case refusal != nil:
	case errors.Is(ctx.Err(), context.Canceled):
		refusal = apperror.New(statusClientClosedRequest, "cancelled", "the client closed the connection")
	case errors.Is(ctx.Err(), context.DeadlineExceeded):
		slog.WarnContext(ctx, "request timed out", "route", getRoute(c), "error", err)
		refusal = apperror.New(http.StatusServiceUnavailable, "busy", "the request timed out; retry it")
	default:
		slog.ErrorContext(ctx, "request failed", "route", getRoute(c), "error", err)
		refusal = apperror.New(http.StatusInternalServerError, "internal", "internal server error")
	}
	c.Set(errorCodeKey, refusal.Code)
	if c.Writer.Written() {
		// A download failed midway. Appended JSON could hide that it is shorter than its Content-Length.
		c.Abort()
		return
	}
	message := fmt.Sprintf("%.*s", maxMessageLength, refusal.Message)
	c.AbortWithStatusJSON(refusal.Status, schema.Error{Code: refusal.Code, Message: message, Details: refusal.Details})
}

func classifyError(err error) *apperror.Error {
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return refusal
	}
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	switch {
	case isPgError && pgError.Code == pgerrcode.LockNotAvailable:
		return apperror.New(http.StatusServiceUnavailable, "busy", "a lock timed out; retry the request")
	case isPgError && pgerrcode.IsDataException(pgError.Code):
		// The validator passes values that PostgreSQL cannot store, such as NUL and the year 0000.
		return apperror.New(http.StatusBadRequest, "invalid_request", "a value cannot be stored (SQLSTATE %s)", pgError.Code)
	default:
		return nil
	}
}

func renderMalformedRequest(c *gin.Context, err error) {
	renderError(c, apperror.New(http.StatusBadRequest, "invalid_request", "%s", err))
}

func renderPanic(c *gin.Context, recovered any) {
	renderError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
