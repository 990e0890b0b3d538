package export

import (
	"slices"
	"time"

	"tillory/server/internal/schema"
)

const jsonTimeLayout = "2006-01-02T15:04:05"

func buildJSONSheets(tables []table) ([]schema.ExportSheet, error) {
	sheets := make([]schema.ExportSheet, len(tables))
	for index, table := range tables {
		rows := make([][]any, 0, table.rowCount)
		err := table.visitRows(func(cells []any) error {
			rows = append(rows, buildJSONRow(cells))
			return nil
		})
		if err != nil {
			return nil, err
		}
		sheets[index] = schema.ExportSheet{Name: table.sheet.name, Columns: table.columns, Rows: rows}
	}
	return sheets, nil
}

func buildJSONRow(cells []any) []any {
	row := slices.Clone(cells)
	for index, cell := range row {
		if storeTime, isTime := cell.(time.Time); isTime {
			row[index] = storeTime.Format(jsonTimeLayout)
		}
	}
	return row
}
