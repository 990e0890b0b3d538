package productimport

import (
	"bytes"
	"net/http"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"tillory/server/internal/apperror"
)

const (
	maxFileBytes     = 20 << 20
	maxUnpackedBytes = 200 << 20
	maxRowCount      = 100_000
	maxCellCount     = 6_000_000
	maxColumnCount   = 1000
	// headerSearchRowCount is the number of leading non-empty rows among which the header must be.
	headerSearchRowCount = 30
)

var (
	zipSignature = []byte("PK\x03\x04")
	// The container of XLS files and of password-protected XLSX files.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")
)

type cell struct {
	text string
	// isNumber marks a numeric XLSX cell, whose decimal separator is always a point.
	isNumber bool
}

// record is a non-empty row of the file.
type record struct {
	// number is the row's number in a spreadsheet program.
	number int
	cells  []cell
}

func (r record) getCell(index int) cell {
	if index >= len(r.cells) {
		return cell{}
	}
	return r.cells[index]
}

// table is the content of a CSV file or of one worksheet.
type table struct {
	records     []record
	cellCount   int
	isDelimited bool
}

// readTable tells the format by content, because phones report unreliable names and media types.
func readTable(content []byte) (table, error) {
	switch {
	case len(content) > maxFileBytes:
		return table{}, newSizeError()
	case bytes.HasPrefix(content, zipSignature):
		return readXLSX(content)
	case bytes.HasPrefix(content, compoundFileSignature):
		return table{}, apperror.Invalid("unsupported_file", "file is an XLS or password-protected workbook")
	default:
		return readCSV(content)
	}
}

// appendRow adds the row unless it is empty, and enforces the size limits.
func (t *table) appendRow(number int, texts []string) error {
	if t.cellCount += len(texts); t.cellCount > maxCellCount {
		return newSizeError()
	}
	cells := make([]cell, len(texts))
	isEmpty := true
	for index, text := range texts {
		cells[index].text = norm.NFC.String(strings.TrimFunc(text, isInvisible))
		isEmpty = isEmpty && cells[index].text == ""
	}
	if !isEmpty {
		t.records = append(t.records, record{number: number, cells: cells})
	}
	if len(t.records) > maxRowCount+headerSearchRowCount {
		return newRowCountError()
	}
	return nil
}

func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}

func newSizeError() error {
	return apperror.New(http.StatusRequestEntityTooLarge, "file_too_large",
		"file exceeds %d bytes, %d unpacked bytes or %d cells", maxFileBytes, maxUnpackedBytes, maxCellCount).
		WithDetail("maxBytes", maxFileBytes)
}

func newRowCountError() error {
	return apperror.New(http.StatusRequestEntityTooLarge, "too_many_rows", "file has more than %d rows", maxRowCount).
		WithDetail("maxRows", maxRowCount)
}
