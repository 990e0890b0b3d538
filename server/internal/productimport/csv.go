package productimport

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"math"
	"slices"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"tillory/server/internal/apperror"
)

const (
	// The comma is last, so it loses a tie: it also occurs in names and numbers.
	delimiters = "\t;|,"
	// delimiterSampleBytes is how much of the file decides its delimiter.
	delimiterSampleBytes = 64 << 10
)

func readCSV(content []byte) (table, error) {
	text, err := decodeText(content)
	if err != nil {
		return table{}, err
	}
	// Excel for Mac ends lines with a lone CR, which encoding/csv does not take for a line end.
	text = strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(text)

	delimiter := detectDelimiter(text[:min(len(text), delimiterSampleBytes)])
	if strings.Count(text, string(delimiter)) > maxCellCount {
		return table{}, newSizeError()
	}
	return parseCSV(text, delimiter, math.MaxInt)
}

// decodeText accepts UTF-8, and UTF-16 with a byte order mark.
func decodeText(content []byte) (string, error) {
	decoded, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), content)
	if err != nil || bytes.ContainsAny(decoded, "\x00\uFFFD") {
		return "", apperror.Invalid("invalid_encoding", "file is not valid text; save it as CSV UTF-8 or XLSX")
	}
	return string(decoded), nil
}

// detectDelimiter returns the delimiter that gives the most recognized headers, and then splits the most rows.
func detectDelimiter(sample string) (bestDelimiter rune) {
	var bestScore []int
	for _, delimiter := range delimiters {
		// A wrong delimiter or the cut at the end of sample can fail; the rows before that still count.
		head, _ := parseCSV(sample, delimiter, headerSearchRowCount)
		_, header := findHeader(head.records)
		splitRecords := slices.DeleteFunc(head.records, func(r record) bool { return len(r.cells) == 1 })
		if score := []int{header.recognizedCount, len(splitRecords)}; slices.Compare(score, bestScore) > 0 {
			bestDelimiter, bestScore = delimiter, score
		}
	}
	return bestDelimiter
}

// parseCSV reads up to maxRecordCount records. With an error, it returns the records before the malformed one.
func parseCSV(text string, delimiter rune, maxRecordCount int) (table, error) {
	reader := newCSVReader(text, delimiter)
	result := table{isDelimited: true}
	for rowNumber := 0; len(result.records) < maxRecordCount; {
		start := reader.InputOffset()
		texts, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		// The reader skips blank lines, which a spreadsheet numbers.
		consumed := text[start:reader.InputOffset()]
		source := strings.Trim(consumed, "\n")
		rowNumber += 1 + strings.Index(consumed, source)

		// A typed inch mark (12" pan) is a bare quote. Only its line is read with LazyQuotes,
		// because that mode lets an unclosed quote absorb all following rows.
		if errors.Is(err, csv.ErrBareQuote) {
			lineReader := newCSVReader(source, delimiter)
			lineReader.LazyQuotes = true
			texts, err = lineReader.Read()
		}
		if err != nil {
			return result, apperror.Invalid("malformed_csv", "row %d has an unbalanced quote", rowNumber).WithDetail("row", rowNumber)
		}
		if err := result.appendRow(rowNumber, texts); err != nil {
			return result, err
		}
	}
	return result, nil
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With tabs as delimiters, trimming would remove empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
