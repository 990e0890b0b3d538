// Package apperror defines the coded refusals that business operations return to API clients.
// Any other error is internal, and its text is logged but never sent.
package apperror

import (
	"fmt"
	"net/http"
)

// Error is a refusal. Code is stable and translated by the app; Message is for programmers.
type Error struct {
	Status  int
	Code    string
	Message string
	Details map[string]any
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// WithDetail adds a value that the app needs to explain the refusal, and returns e.
func (e *Error) WithDetail(key string, value any) *Error {
	if e.Details == nil {
		e.Details = map[string]any{}
	}
	e.Details[key] = value
	return e
}

// New returns a refusal with the given HTTP status.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, args...)}
}

// Unauthorized returns a 401 for missing or wrong credentials.
func Unauthorized(code, format string, args ...any) *Error {
	return New(http.StatusUnauthorized, code, format, args...)
}

// Forbidden returns a 403 for a missing permission or an unassigned store.
func Forbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, "forbidden", format, args...)
}

// NotFound returns a 404, which is also the answer for a record of another organization.
func NotFound(resource string, id any) *Error {
	return New(http.StatusNotFound, "not_found", "%s %v does not exist", resource, id)
}

// Conflict returns a 409 for a request that contradicts stored data.
func Conflict(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// Invalid returns a 422 for a well-formed request that breaks a business rule.
func Invalid(code, format string, args ...any) *Error {
	return New(http.StatusUnprocessableEntity, code, format, args...)
}
