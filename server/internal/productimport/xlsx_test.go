package productimport_test

import (
	"archive/zip"
	"bytes"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// buildWorkbook returns a workbook with one product, whose cell B2 has numberFormat.
func buildWorkbook(t *testing.T, header, values []any, numberFormat string) *excelize.File {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &header))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &values))
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Sheet1", "B2", "B2", styleID))
	return workbook
}

func buildPriceWorkbook(t *testing.T, price any, numberFormat string) *excelize.File {
	return buildWorkbook(t, []any{"Name", "Price"}, []any{"Oven", price}, numberFormat)
}

func encodeWorkbook(t testing.TB, workbook *excelize.File) string {
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestWorkbookPriceIsTheStoredValueNotTheDisplayedOne(t *testing.T) {
	result := newImporter(t).previewFile(encodeWorkbook(t, buildPriceWorkbook(t, 1234.5, "#,##0")))

	require.EqualValues(t, 123450, result.Created[0].SalePrice)
}

func TestWorkbookPriceLosesItsFloatingPointError(t *testing.T) {
	result := newImporter(t).previewFile(encodeWorkbook(t, buildPriceWorkbook(t, 3.3000000000000003, "General")))

	require.EqualValues(t, 330, result.Created[0].SalePrice)
}

func TestWorkbookBarcodeKeepsItsDisplayedLeadingZero(t *testing.T) {
	shop := newImporter(t)

	shop.importFile(encodeWorkbook(t, buildWorkbook(t, []any{"Name", "Barcode", "Price"}, []any{"Tissues", 36000291452, 2}, "000000000000")))

	require.Equal(t, []string{"036000291452"}, shop.listProducts()[0].Barcodes)
}

func TestWorkbookPercentageIsATaxRate(t *testing.T) {
	shop := newImporter(t)

	shop.importFile(encodeWorkbook(t, buildWorkbook(t, []any{"Name", "VAT", "Price"}, []any{"Tea", 0.075, 2}, "0.0%")))

	require.Equal(t, "7.5", shop.listProducts()[0].TaxRate.String())
}

func TestNumericCellIsNeverAmbiguous(t *testing.T) {
	shop := newImporter(t)

	shop.importFile(encodeWorkbook(t, buildWorkbook(t, []any{"Name", "Stock", "Price", "Unit"}, []any{"Rice", 1.234, "2,50", "kg"}, "General")))

	require.Equal(t, []string{"Rice|||[]|price 250|cost 0|1.234 kg|min 0"}, shop.describeCatalog())
}

func TestTextCellCanBeAmbiguous(t *testing.T) {
	newImporter(t).requireRefusal(encodeWorkbook(t, buildPriceWorkbook(t, "1.230", "@")), "ambiguous_number")
}

func TestDateCellIsNotAPrice(t *testing.T) {
	result := newImporter(t).previewFile(encodeWorkbook(t, buildPriceWorkbook(t, 46270, "d-mmm")))

	require.Equal(t, []string{"2 invalid_number"}, describeProblems(result))
}

func TestCoverSheetIsPassedOver(t *testing.T) {
	workbook := buildPriceWorkbook(t, 5, "General")
	_, err := workbook.NewSheet("Cover")
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellValue("Cover", "A1", "Inventory"))
	require.NoError(t, workbook.MoveSheet("Cover", "Sheet1"))

	require.Equal(t, 1, newImporter(t).previewFile(encodeWorkbook(t, workbook)).CreateCount)
}

func TestTruncatedWorksheetIsRefused(t *testing.T) {
	content := encodeWorkbook(t, buildPriceWorkbook(t, 5, "General"))
	archive, err := zip.NewReader(strings.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	var truncated bytes.Buffer
	writer := zip.NewWriter(&truncated)
	for _, file := range archive.File {
		source, err := file.Open()
		require.NoError(t, err)
		part, err := io.ReadAll(source)
		require.NoError(t, err)
		part, _, _ = bytes.Cut(part, []byte("</sheetData>"))
		target, err := writer.Create(file.Name)
		require.NoError(t, err)
		_, err = target.Write(part)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())

	newImporter(t).requireRefusal(truncated.String(), "damaged_file")
}

func TestWorkbookThatUnpacksBeyondTheLimitIsRefused(t *testing.T) {
	var content bytes.Buffer
	writer := zip.NewWriter(&content)
	_, err := writer.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: 1 << 30})
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	newImporter(t).upload(content.String(), true).RequireError(http.StatusRequestEntityTooLarge, "file_too_large")
}
