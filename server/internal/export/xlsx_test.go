package export_test

import (
	"bytes"
	"net/http"
	"os"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func downloadWorkbook(t *testing.T, shop *test.Shop, dataSet string) *excelize.File {
	t.Helper()
	response := shop.Owner.Get("/exports/" + dataSet + "/file" + marchQuery).RequireStatus(http.StatusOK)
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	return workbook
}

// readCell returns a cell in its JSON form. Whether it is text is taken from the file, not from cellType.
func readCell(t *testing.T, workbook *excelize.File, sheetName, cellName string, cellType schema.ExportCellType) any {
	t.Helper()
	value, err := workbook.GetCellValue(sheetName, cellName, excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	storedType, err := workbook.GetCellType(sheetName, cellName)
	require.NoError(t, err)
	if storedType == excelize.CellTypeInlineString {
		return value
	}
	if value == "" {
		return nil
	}
	number, err := strconv.ParseFloat(value, 64)
	require.NoError(t, err)
	if cellType != schema.ExportCellTypeDate {
		return number
	}
	date, err := excelize.ExcelDateToTime(number, false)
	require.NoError(t, err)
	return date.Format("2006-01-02T15:04:05")
}

// readSheet returns what the file holds for a sheet. It takes only the name and the cell types from definition.
func readSheet(t *testing.T, workbook *excelize.File, definition schema.ExportSheet) schema.ExportSheet {
	t.Helper()
	displayedRows, err := workbook.GetRows(definition.Name)
	require.NoError(t, err)
	sheet := schema.ExportSheet{Name: definition.Name, Rows: make([][]any, len(displayedRows)-1)}
	for columnIndex, header := range displayedRows[0] {
		columnName, err := excelize.ColumnNumberToName(columnIndex + 1)
		require.NoError(t, err)
		width, err := workbook.GetColWidth(sheet.Name, columnName)
		require.NoError(t, err)
		column := definition.Columns[columnIndex]
		column.Header, column.Width = header, int(width)
		sheet.Columns = append(sheet.Columns, column)
		for rowIndex := range sheet.Rows {
			cell := readCell(t, workbook, sheet.Name, columnName+strconv.Itoa(rowIndex+2), column.Type)
			sheet.Rows[rowIndex] = append(sheet.Rows[rowIndex], cell)
		}
	}
	return sheet
}

func TestFileAndJSONHaveTheSameCells(t *testing.T) {
	shop := newTradingShop(t)
	for _, dataSet := range []string{"sales", "stock", "receipts", "orders", "movements", "reorder"} {
		sheets := *getExport(shop.Owner, dataSet+marchQuery).Sheets
		workbook := downloadWorkbook(t, shop, dataSet)

		require.Equal(t, len(sheets), workbook.SheetCount)
		for _, sheet := range sheets {
			require.NotEmpty(t, sheet.Rows, "sheet %q", sheet.Name)
			require.Equal(t, sheet, readSheet(t, workbook, sheet))
		}
	}
}

func TestDateCellShowsStoreTime(t *testing.T) {
	shop, line := newShopWithLine(t)
	shop.SellAt(shop.AddStore("Plaka", "Europe/Athens"), "2026-03-01T22:30:00Z", line)

	displayed, err := downloadWorkbook(t, shop, "sales").GetCellValue("Sales", "A2")

	require.NoError(t, err)
	require.Equal(t, "2026-03-02 00:30", displayed)
}

func TestBarcodeAndFormulaLikeNameStayText(t *testing.T) {
	shop := test.NewShop(t)
	shop.Sell(shop.BuildSale(test.BuildLine(shop.AddProduct(test.BuildProduct("=1+1", 100, "036000291452")), money.One)))

	workbook := downloadWorkbook(t, shop, "stock")

	require.Equal(t, "=1+1", readCell(t, workbook, "Stock", "A2", schema.ExportCellTypeText))
	require.Equal(t, "036000291452", readCell(t, workbook, "Stock", "C2", schema.ExportCellTypeText))
}

func TestHeaderIsFrozen(t *testing.T) {
	panes, err := downloadWorkbook(t, test.NewShop(t), "sales").GetPanes("Sales")

	require.NoError(t, err)
	require.True(t, panes.Freeze)
	require.Equal(t, 1, panes.YSplit)
}

func TestRefusedDownloadLeavesNoTemporaryFile(t *testing.T) {
	shop := test.NewShop(t)
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	shop.Owner.Get("/exports/sales/file?from=2026-03-02&to=2026-03-01").RequireStatus(http.StatusUnprocessableEntity)

	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	require.Empty(t, entries)
}
