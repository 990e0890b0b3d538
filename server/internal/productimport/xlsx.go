package productimport

import (
	"archive/zip"
	"bytes"
	"errors"
	"strings"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/errgroup"

	"tillory/server/internal/apperror"
)

// readXLSX returns the first visible worksheet with a recognized header, or else the first that is not empty.
func readXLSX(content []byte) (table, error) {
	result, err := readWorkbook(content)
	if _, isRefusal := errors.AsType[*apperror.Error](err); err != nil && !isRefusal {
		return table{}, apperror.Invalid("damaged_file", "file is not a readable XLSX workbook: %s", err)
	}
	return result, err
}

func readWorkbook(content []byte) (result table, err error) {
	archive, err := openArchive(content)
	if err != nil {
		return table{}, err
	}
	sheets, err := listVisibleSheets(archive)
	if err != nil {
		return table{}, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnpackedBytes, RawCellValue: true})
	if err != nil {
		return table{}, err
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	bestRecognizedCount := -1
	for _, sheet := range sheets {
		candidate, err := readSheet(workbook, archive, sheet)
		if err != nil {
			return table{}, err
		}
		_, score := findHeader(candidate.records)
		if len(candidate.records) > 0 && score.recognizedCount > bestRecognizedCount {
			result, bestRecognizedCount = candidate, score.recognizedCount
		}
		// A cover sheet can contain one word that is also a header.
		if bestRecognizedCount > 1 {
			break
		}
	}
	return result, nil
}

// openArchive checks the declared sizes, which archive/zip enforces while it reads.
func openArchive(content []byte) (*zip.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, err
	}
	remainingBytes := uint64(maxUnpackedBytes)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return nil, newSizeError()
		}
		remainingBytes -= file.UncompressedSize64
	}
	return archive, nil
}

func readSheet(workbook *excelize.File, archive *zip.Reader, sheet sheetLocation) (table, error) {
	var numberCells map[int][]numberCell
	var scan errgroup.Group
	scan.Go(func() (err error) {
		numberCells, err = scanNumberCells(archive, sheet.path)
		return err
	})
	result, err := readRawValues(workbook, sheet.name)
	if err := errors.Join(err, scan.Wait()); err != nil {
		return table{}, err
	}

	formatsByStyle := map[int]numberFormat{}
	for _, record := range result.records {
		for _, number := range numberCells[record.number] {
			if record.getCell(number.index).text == "" {
				continue
			}
			if _, isCached := formatsByStyle[number.styleID]; !isCached {
				formatsByStyle[number.styleID] = getNumberFormat(workbook, number.styleID)
			}
			record.cells[number.index] = formatsByStyle[number.styleID].formatCell(record.cells[number.index].text)
		}
	}
	return result, nil
}

// readRawValues ignores number formats, which would round prices (1234.5 can display as 1,235).
func readRawValues(workbook *excelize.File, sheetName string) (result table, err error) {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return table{}, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	for rowNumber := 1; rows.Next(); rowNumber++ {
		texts, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return table{}, err
		}
		for _, text := range texts {
			if strings.ContainsAny(text, "\x00\uFFFD") {
				return table{}, apperror.Invalid("invalid_encoding", "row %d contains NUL or U+FFFD", rowNumber).WithDetail("row", rowNumber)
			}
		}
		if err := result.appendRow(rowNumber, texts); err != nil {
			return table{}, err
		}
	}
	return result, rows.Error()
}
