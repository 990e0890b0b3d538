package database

import (
	"database/sql/driver"
	"encoding/json"
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"tillory/server/internal/apperror"
)

// Args holds the values of a statement's @named parameters.
type Args = map[string]any

// JSON passes value as one jsonb parameter. With jsonb_to_recordset, a single
// statement with a constant text then writes any number of rows.
func JSON(value any) driver.Valuer {
	return jsonParameter{value}
}

type jsonParameter struct{ value any }

func (p jsonParameter) Value() (driver.Value, error) {
	encoded, err := json.Marshal(p.value)
	return string(encoded), err
}

// IsViolation reports whether err is a violation of the named constraint or unique index.
func IsViolation(err error, constraintName string) bool {
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isPgError && pgError.ConstraintName == constraintName
}

// TranslateNotFound turns GORM's missing-record error into a 404 for resource, and returns any other err as is.
func TranslateNotFound(err error, resource string, id any) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NotFound(resource, id)
	}
	return err
}

// Array passes values as one array parameter, where GORM would expand a slice into a
// list of parameters. The statement text then stays constant, and pgx caches its plan.
func Array[Element any](values []Element) driver.Valuer {
	return pq.Array(append([]Element{}, values...))
}
