package productimport

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"tillory/server/internal/apperror"
)

// Excelize's streaming reader reports neither a cell's type and style nor truncated XML, and its
// other methods load the whole worksheet into memory. This file reads those facts from the archive.

type sheetLocation struct{ name, path string }

// numberCell locates a numeric cell within its row.
type numberCell struct{ index, styleID int }

func listVisibleSheets(archive *zip.Reader) ([]sheetLocation, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			State          string `xml:"state,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Type   string `xml:"Type,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	err := errors.Join(
		unmarshalPart(archive, "xl/workbook.xml", &workbook),
		unmarshalPart(archive, "xl/_rels/workbook.xml.rels", &relationships))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.Invalid("unsupported_file", "file is a ZIP archive but not an XLSX workbook")
	}

	pathsByID := map[string]string{}
	for _, relationship := range relationships.Items {
		partPath, isAbsolute := strings.CutPrefix(relationship.Target, "/")
		if !isAbsolute {
			partPath = path.Join("xl", partPath)
		}
		// A chart can also be a sheet.
		if path.Base(relationship.Type) == "worksheet" {
			pathsByID[relationship.ID] = partPath
		}
	}
	var sheets []sheetLocation
	for _, sheet := range workbook.Sheets {
		if partPath := pathsByID[sheet.RelationshipID]; partPath != "" && (sheet.State == "" || sheet.State == "visible") {
			sheets = append(sheets, sheetLocation{name: sheet.Name, path: partPath})
		}
	}
	return sheets, err
}

func unmarshalPart(archive *zip.Reader, partPath string, target any) error {
	part, err := archive.Open(partPath)
	if err != nil {
		return err
	}
	return errors.Join(xml.NewDecoder(part).Decode(target), part.Close())
}

// scanNumberCells returns the numeric cells by row number. It fails on malformed or truncated XML.
func scanNumberCells(archive *zip.Reader, sheetPath string) (cellsByRow map[int][]numberCell, err error) {
	part, err := archive.Open(sheetPath)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, part.Close()) }()

	cellsByRow = map[int][]numberCell{}
	var rowNumber, columnNumber, styleID, valueCount int
	var isNumber bool
	for decoder := xml.NewDecoder(part); valueCount <= maxCellCount; {
		token, err := decoder.RawToken()
		if err != nil {
			return nil, fmt.Errorf("read %s to the end of its root element: %w", sheetPath, err)
		}
		if end, _ := token.(xml.EndElement); end.Name.Local == "worksheet" {
			return cellsByRow, nil
		}
		// A row or cell without the attribute r follows its predecessor.
		switch element, _ := token.(xml.StartElement); element.Name.Local {
		case "row":
			rowNumber, columnNumber = getIntAttribute(element, "r", rowNumber+1), 0
		case "c":
			columnNumber++
			if reference := getAttribute(element, "r"); reference != "" {
				if columnNumber, _, err = excelize.CellNameToCoordinates(reference); err != nil {
					return nil, err
				}
			}
			cellType := getAttribute(element, "t")
			isNumber, styleID = cellType == "" || cellType == "n", getIntAttribute(element, "s", 0)
		case "v":
			valueCount++
			if isNumber && columnNumber > 0 {
				cellsByRow[rowNumber] = append(cellsByRow[rowNumber], numberCell{index: columnNumber - 1, styleID: styleID})
			}
			isNumber = false
		}
	}
	return nil, newSizeError()
}

func getAttribute(element xml.StartElement, name string) string {
	for _, attribute := range element.Attr {
		if attribute.Name.Local == name {
			return attribute.Value
		}
	}
	return ""
}

func getIntAttribute(element xml.StartElement, name string, defaultValue int) int {
	if value, err := strconv.Atoi(getAttribute(element, name)); err == nil {
		return value
	}
	return defaultValue
}
