package export

import (
	"archive/zip"
	"errors"
	"io"
	"os"
	"strconv"

	"github.com/xuri/excelize/v2"

	"tillory/server/internal/schema"
)

// File is a finished .xlsx file. Close deletes it.
type File struct {
	Size      int64
	temporary *os.File
}

func createTemporaryFile() (*File, error) {
	temporary, err := os.CreateTemp("", "tillory-export-*.xlsx")
	return &File{temporary: temporary}, err
}

// Read implements io.Reader.
func (f *File) Read(buffer []byte) (int, error) {
	return f.temporary.Read(buffer)
}

// Close implements io.Closer.
func (f *File) Close() error {
	return errors.Join(f.temporary.Close(), os.Remove(f.temporary.Name()))
}

// writeWorkbook writes one worksheet for each of tables, and rewinds the file.
func (f *File) writeWorkbook(tables []table) (err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()
	// By default, excelize assembles the whole archive in memory before it writes any of it.
	workbook.SetZipWriter(func(io.Writer) excelize.ZipWriter { return zip.NewWriter(f.temporary) })

	if err := workbook.SetSheetName(workbook.GetSheetName(0), tables[0].sheet.name); err != nil {
		return err
	}
	for _, table := range tables {
		if err := writeWorksheet(workbook, table); err != nil {
			return err
		}
	}
	if err := workbook.Write(io.Discard); err != nil {
		return err
	}
	if f.Size, err = f.temporary.Seek(0, io.SeekCurrent); err != nil {
		return err
	}
	_, err = f.temporary.Seek(0, io.SeekStart)
	return err
}

func writeWorksheet(workbook *excelize.File, table table) error {
	if _, err := workbook.NewSheet(table.sheet.name); err != nil {
		return err
	}
	stream, err := workbook.NewStreamWriter(table.sheet.name)
	if err != nil {
		return err
	}
	if err := writeHeader(workbook, stream, table); err != nil {
		return err
	}
	styleIDs := make([]int, len(table.columns))
	for index, column := range table.columns {
		style := excelize.Style{CustomNumFmt: &column.NumberFormat, Alignment: getAlignment(column)}
		if styleIDs[index], err = workbook.NewStyle(&style); err != nil {
			return err
		}
	}

	rowNumber := 1
	row := make([]any, len(table.columns))
	err = table.visitRows(func(cells []any) error {
		for index, cell := range cells {
			row[index] = excelize.Cell{StyleID: styleIDs[index], Value: cell}
		}
		rowNumber++
		return stream.SetRow("A"+strconv.Itoa(rowNumber), row)
	})
	if err != nil {
		return err
	}
	return stream.Flush()
}

// writeHeader sets the widths and writes the frozen first row.
func writeHeader(workbook *excelize.File, stream *excelize.StreamWriter, table table) error {
	font := excelize.Font{Bold: true, Family: "Calibri", Size: 11} // The family and size of the other cells.
	row := make([]any, len(table.columns))
	for index, column := range table.columns {
		if err := stream.SetColWidth(index+1, index+1, float64(column.Width)); err != nil {
			return err
		}
		styleID, err := workbook.NewStyle(&excelize.Style{Font: &font, Alignment: getAlignment(column)})
		if err != nil {
			return err
		}
		row[index] = excelize.Cell{StyleID: styleID, Value: column.Header}
	}
	if err := stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	return stream.SetRow("A1", row)
}

// getAlignment indents text, so that it does not touch a number in the preceding column.
func getAlignment(column schema.ExportColumn) *excelize.Alignment {
	switch column.Type {
	case schema.ExportCellTypeNumber:
		return &excelize.Alignment{Horizontal: "right"}
	case schema.ExportCellTypeDate:
		return &excelize.Alignment{Horizontal: "left"}
	default:
		return &excelize.Alignment{Horizontal: "left", Indent: 1}
	}
}
