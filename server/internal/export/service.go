// Package export defines the tables that are exported to Excel. It writes nothing to the database.
package export

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/xuri/excelize/v2"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/analytics"
	"tillory/server/internal/apperror"
	"tillory/server/internal/schema"
)

const (
	maxConcurrentExports = 2
	// Above this, writing the file would freeze the phone.
	maxInlineRowCount = 10_000
	// Excel's limit, less the header.
	maxSheetRowCount = excelize.TotalRows - 1
)

// Service holds the export operations.
type Service struct {
	now     func() time.Time
	exports *analytics.Limiter
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{now: now, exports: analytics.NewLimiter(db, maxConcurrentExports)}
}

// GetExport returns the cells of dataSet to a caller with the export permission, or only their row count when it
// exceeds maxInlineRowCount. Error codes: invalid_range, export_too_large, forbidden, not_found, busy.
func (s *Service) GetExport(
	ctx context.Context, principal access.Principal, dataSet schema.ExportDataSet, filter analytics.Filter,
) (schema.Export, error) {
	result := schema.Export{FileName: fmt.Sprintf("tillory-%s-%s-%s.xlsx", dataSet, filter.From, filter.To)}
	err := s.readSheets(ctx, principal, dataSet, filter, func(tx *gorm.DB, sheets []sheet, scope analytics.Scope) (err error) {
		if result.RowCount, err = countRows(tx, sheets, scope); err != nil || result.RowCount > maxInlineRowCount {
			return err
		}
		tables, err := measureSheets(tx, sheets, scope)
		if err != nil {
			return err
		}
		jsonSheets, err := buildJSONSheets(tables)
		result.Sheets = &jsonSheets
		return err
	})
	return result, err
}

// CreateFile returns the same cells as GetExport in an .xlsx file, which the caller
// must close. It has the same permission and error codes.
func (s *Service) CreateFile(
	ctx context.Context, principal access.Principal, dataSet schema.ExportDataSet, filter analytics.Filter,
) (*File, error) {
	file, err := createTemporaryFile()
	if err != nil {
		return nil, err
	}
	err = s.readSheets(ctx, principal, dataSet, filter, func(tx *gorm.DB, sheets []sheet, scope analytics.Scope) error {
		tables, err := measureSheets(tx, sheets, scope)
		if err != nil {
			return err
		}
		return file.writeWorkbook(tables)
	})
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

// readSheets passes the sheets of dataSet to read, inside one snapshot.
func (s *Service) readSheets(
	ctx context.Context, principal access.Principal, dataSet schema.ExportDataSet, filter analytics.Filter,
	read func(tx *gorm.DB, sheets []sheet, scope analytics.Scope) error,
) error {
	scope, err := analytics.ResolveScope(principal, filter)
	if err != nil {
		return err
	}
	return s.exports.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		sheets, err := s.defineSheets(tx, principal, dataSet, scope)
		if err != nil {
			return err
		}
		return read(tx, sheets, scope)
	})
}

func (s *Service) defineSheets(tx *gorm.DB, principal access.Principal, dataSet schema.ExportDataSet, scope analytics.Scope) ([]sheet, error) {
	switch dataSet {
	case schema.ExportDataSetSales:
		return defineSalesSheets(tx, scope)
	case schema.ExportDataSetStock:
		return []sheet{stockSheet}, nil
	case schema.ExportDataSetReceipts:
		return []sheet{receiptLinesSheet, receiptsSheet}, nil
	case schema.ExportDataSetOrders:
		return []sheet{orderLinesSheet, ordersSheet}, nil
	case schema.ExportDataSetMovements:
		return []sheet{movementsSheet}, nil
	case schema.ExportDataSetReorder:
		return defineReorderSheets(tx, principal, scope, s.now())
	default:
		return nil, apperror.NotFound("data set", dataSet)
	}
}
