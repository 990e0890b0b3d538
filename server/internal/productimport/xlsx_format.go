package productimport

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"
)

// Excel keeps 15 significant digits; further digits of a stored value are floating-point error.
const (
	excelPrecision     = 15
	smallestInexactInt = 1e15
	maxFractionDigits  = 10
)

// Quoted text, bracketed colors and currencies, and escaped characters of a format code.
var formatLiteralPattern = regexp.MustCompile(`"[^"]*"|\[[^\]]*\]|[\\_*].|(?i:general)`)

// numberFormat is the part of a cell's format that changes what its number means.
type numberFormat struct {
	isPercentage bool
	isDate       bool
	// paddedLength is the number of digits of a format such as 000000000000, which displays leading zeros.
	paddedLength int
}

func getNumberFormat(workbook *excelize.File, styleID int) numberFormat {
	style, err := workbook.GetStyle(styleID)
	if err != nil {
		// Spreadsheet programs display a cell with an undefined style in the General format.
		return numberFormat{}
	}
	if style.CustomNumFmt == nil {
		// The built-in formats of ECMA-376, part 1, section 18.8.30.
		return numberFormat{isPercentage: style.NumFmt == 9 || style.NumFmt == 10, isDate: style.NumFmt >= 14 && style.NumFmt <= 22}
	}
	code := strings.ToLower(formatLiteralPattern.ReplaceAllString(*style.CustomNumFmt, ""))
	format := numberFormat{
		isPercentage: strings.Contains(code, "%"),
		isDate:       strings.ContainsAny(code, "dmy") && !strings.ContainsAny(code, "0#"),
	}
	if strings.Trim(code, "0") == "" {
		format.paddedLength = len(code)
	}
	return format
}

// formatCell returns the cell for a numeric cell's raw value.
func (f numberFormat) formatCell(rawValue string) cell {
	value, err := strconv.ParseFloat(rawValue, 64)
	if err != nil || math.IsNaN(value) {
		return cell{text: rawValue}
	}
	if math.Abs(value) >= smallestInexactInt {
		// Digits are lost, so this must not pass for a barcode.
		return cell{text: strconv.FormatFloat(value, 'E', -1, 64)}
	}
	if date, err := excelize.ExcelDateToTime(value, false); f.isDate && err == nil {
		// Excel turns a typed 5.9 into 5 September, whose serial number must not pass for a price.
		return cell{text: date.Format(time.DateOnly)}
	}

	number := decimal.RequireFromString(strconv.FormatFloat(value, 'e', excelPrecision-1, 64)).Round(maxFractionDigits)
	if f.isPercentage {
		return cell{text: number.Shift(2).String() + "%", isNumber: true}
	}
	text := number.String()
	if number.IsInteger() && !number.IsNegative() {
		text = strings.Repeat("0", max(0, f.paddedLength-len(text))) + text
	}
	return cell{text: text, isNumber: true}
}
