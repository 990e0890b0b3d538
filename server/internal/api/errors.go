package api

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"tillory/server/internal/apperror"
	"tillory/server/internal/schema"
)

// renderError writes every error response. The text of an internal error is logged and not sent.
func renderError(c *gin.Context, err error) {
	refusal := classifyError(err)
	if refusal == nil {
		slog.ErrorContext(c.Request.Context(), "request failed", "route", c.FullPath(), "error", err)
		refusal = apperror.New(http.StatusInternalServerError, "internal", "internal server error")
	}
	c.AbortWithStatusJSON(refusal.Status, schema.Error{Code: refusal.Code, Message: refusal.Message, Details: refusal.Details})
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
	renderError(c, fmt.Errorf("panic: %v", recovered))
}
