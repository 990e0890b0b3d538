package export

import (
	"database/sql"
	"errors"
	"fmt"
	"maps"
	"strings"

	"gorm.io/gorm"

	"tillory/server/internal/analytics"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

// table is a sheet measured on one snapshot. Both writers read their cells from it.
type table struct {
	sheet    sheet
	columns  []schema.ExportColumn
	rowCount int
	// query selects the rows. It runs when visitRows is called.
	query *gorm.DB
}

func (s sheet) buildArgs(scope analytics.Scope) database.Args {
	args := scope.BuildArgs()
	maps.Copy(args, s.args)
	return args
}

func (s sheet) checkRowCount(rowCount int) error {
	if rowCount <= maxSheetRowCount {
		return nil
	}
	return apperror.Invalid("export_too_large",
		"sheet %q has %d rows and Excel allows %d; request a shorter range or one store", s.name, rowCount, maxSheetRowCount).
		WithDetail("rowCount", rowCount).WithDetail("maxRowCount", maxSheetRowCount)
}

// countRows is much faster than measureSheets, because PostgreSQL skips the joins
// that only supply cells. Error code: export_too_large.
func countRows(tx *gorm.DB, sheets []sheet, scope analytics.Scope) (totalRowCount int, err error) {
	for _, sheet := range sheets {
		var rowCount int
		if err := tx.Raw("SELECT count(*) FROM "+sheet.from, sheet.buildArgs(scope)).Row().Scan(&rowCount); err != nil {
			return 0, fmt.Errorf("count the rows of sheet %q: %w", sheet.name, err)
		}
		if err := sheet.checkRowCount(rowCount); err != nil {
			return 0, err
		}
		totalRowCount += rowCount
	}
	return totalRowCount, nil
}

// measureSheets returns the tables to write. Their rows can be read only until tx ends.
func measureSheets(tx *gorm.DB, sheets []sheet, scope analytics.Scope) (tables []table, err error) {
	organization, err := store.GetOrganization(tx, scope.OrganizationID)
	if err != nil {
		return nil, err
	}
	for _, sheet := range sheets {
		measured, err := measureSheet(tx, sheet, scope, organization.CurrencyExponent)
		if err != nil {
			return nil, err
		}
		if measured.rowCount > 0 || !sheet.isOmittedWhenEmpty {
			tables = append(tables, measured)
		}
	}
	return tables, nil
}

// measureSheet counts the rows and fits the columns, since a streamed worksheet
// states its widths before its rows. Error code: export_too_large.
func measureSheet(tx *gorm.DB, sheet sheet, scope analytics.Scope, currencyExponent int) (table, error) {
	args := sheet.buildArgs(scope)
	var widthExpressions, valueExpressions []string
	for _, column := range sheet.columns {
		widthExpressions = append(widthExpressions, "coalesce("+column.buildWidthExpression()+", 0)")
		valueExpressions = append(valueExpressions, column.buildValueExpression(currencyExponent))
	}

	result := table{sheet: sheet}
	widths := make([]int, len(sheet.columns))
	measurement := fmt.Sprintf("SELECT count(*), %s FROM %s", strings.Join(widthExpressions, ", "), sheet.from)
	if err := tx.Raw(measurement, args).Row().Scan(append([]any{&result.rowCount}, listPointers(widths)...)...); err != nil {
		return table{}, fmt.Errorf("measure sheet %q: %w", sheet.name, err)
	}
	if err := sheet.checkRowCount(result.rowCount); err != nil {
		return table{}, err
	}

	for index, column := range sheet.columns {
		result.columns = append(result.columns, column.toSchema(widths[index], currencyExponent))
	}
	result.query = tx.Raw(fmt.Sprintf("SELECT %s FROM %s ORDER BY %s", strings.Join(valueExpressions, ", "), sheet.from, sheet.orderBy), args)
	return result, nil
}

// visitRows streams the rows to visit, which must not keep cells. A cell is
// a string, a float64, nil, or a time.Time whose UTC reading is the store's time.
func (t table) visitRows(visit func(cells []any) error) (err error) {
	var rows *sql.Rows
	if rows, err = t.query.Rows(); err != nil {
		return fmt.Errorf("read sheet %q: %w", t.sheet.name, err)
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	cells := make([]any, len(t.columns))
	destinations := listPointers(cells)
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return err
		}
		for index, column := range t.sheet.columns {
			if cells[index], err = column.toCell(cells[index]); err != nil {
				return err
			}
		}
		if err := visit(cells); err != nil {
			return err
		}
	}
	return rows.Err()
}

func listPointers[Value any](values []Value) []any {
	pointers := make([]any, len(values))
	for index := range values {
		pointers[index] = &values[index]
	}
	return pointers
}
