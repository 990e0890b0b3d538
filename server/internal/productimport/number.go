package productimport

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"
	"golang.org/x/text/unicode/norm"

	"tillory/server/internal/schema"
)

const maxNumberLength = 60

var (
	// The groups are the text before the digits, the digits with their separators, and the text after them.
	numberPartsPattern = regexp.MustCompile(`^(\D*?\pL\.|\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(\D*)$`)
	// Indian grouping has two digits in all groups but the last.
	pointNumberPattern = regexp.MustCompile(`^(\d*|[1-9]\d{0,2}([,' ]\d{2,3})*[,' ]\d{3})(\.\d+)?$`)
	commaNumberPattern = regexp.MustCompile(`^(\d*|[1-9]\d{0,2}([.' ]\d{3})+)(,\d+)?$`)

	signReplacer       = strings.NewReplacer("-", "", "+", "", "(", "", ")", "")
	pointGroupReplacer = strings.NewReplacer(",", "", "'", "", " ", "")
	commaGroupReplacer = strings.NewReplacer(".", "", "'", "", " ", "", ",", ".")
)

// number is a number as written in a cell.
type number struct {
	// digits has the digits with their decimal and group separators.
	digits     string
	isNegative bool
	// affix is the text around the digits, such as a currency sign or a unit.
	affix                string
	fitsPoint, fitsComma bool
}

// splitNumber reports false when source is not a number with either decimal separator.
func splitNumber(source cell) (number, bool) {
	if len(source.text) > maxNumberLength {
		return number{}, false
	}
	match := numberPartsPattern.FindStringSubmatch(normalizeDigits(source.text))
	if match == nil {
		return number{}, false
	}
	// "5,-" is a whole amount, whereas "5-" and "(5)" are negative.
	prefix, digits, suffix := match[1], match[2], strings.TrimPrefix(strings.TrimPrefix(match[3], ",-"), ".-")
	affix := prefix + suffix
	result := number{
		digits:     digits,
		isNegative: strings.Contains(affix, "-") || strings.Contains(prefix, "(") && strings.Contains(suffix, ")"),
		affix:      strings.Trim(signReplacer.Replace(affix), " .'"),
		fitsPoint:  pointNumberPattern.MatchString(digits),
		fitsComma:  !source.isNumber && commaNumberPattern.MatchString(digits),
	}
	return result, result.fitsPoint || result.fitsComma
}

// isAmbiguous reports whether the value depends on the decimal separator, as that of 1.234 does.
func (n number) isAmbiguous() bool {
	return n.fitsPoint && n.fitsComma && strings.ContainsAny(n.digits, ".,")
}

// toDecimal uses separator only for a number that fits both separators.
func (n number) toDecimal(separator schema.DecimalSeparator) decimal.Decimal {
	replacer := pointGroupReplacer
	if !n.fitsPoint || n.fitsComma && separator == schema.DecimalSeparatorComma {
		replacer = commaGroupReplacer
	}
	value := decimal.RequireFromString("0" + replacer.Replace(n.digits))
	if n.isNegative {
		return value.Neg()
	}
	return value
}

// detectDecimalSeparator returns the separator on which all unambiguous numbers agree, or "".
func detectDecimalSeparator(source *layout) schema.DecimalSeparator {
	var hasPoint, hasComma bool
	for _, role := range []role{roleSalePrice, rolePurchasePrice, roleStock, roleMinStock, roleTaxRate} {
		for _, column := range source.columnsByRole[role] {
			for _, record := range source.records {
				cell := record.getCell(column.index)
				if cell.isNumber || !strings.ContainsAny(cell.text, ".,٫") {
					continue
				}
				if parsed, isNumber := splitNumber(cell); isNumber {
					hasPoint, hasComma = hasPoint || !parsed.fitsComma, hasComma || !parsed.fitsPoint
				}
			}
		}
	}
	switch {
	case hasPoint == hasComma:
		return ""
	case hasPoint:
		return schema.DecimalSeparatorPoint
	default:
		return schema.DecimalSeparatorComma
	}
}

// The zero digits of Arabic, Persian, Devanagari, Bengali, Thai and Burmese. NFKC covers full-width digits.
var zeroDigits = []rune{'٠', '۰', '०', '০', '๐', '၀'}

// normalizeDigits returns text with ASCII digits, separators and minus signs.
func normalizeDigits(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character <= unicode.MaxASCII:
			return character
		case character == '−' || character == '–':
			return '-'
		case character == '’' || character == '٬':
			return '\''
		case character == '٫':
			return '.'
		case unicode.Is(unicode.Cf, character):
			return -1
		}
		for _, zero := range zeroDigits {
			if character >= zero && character <= zero+9 {
				return '0' + character - zero
			}
		}
		return character
	}, norm.NFKC.String(text))
}
