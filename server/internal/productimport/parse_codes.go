package productimport

import (
	"regexp"
	"strings"

	"tillory/server/internal/product"
)

const upcALength = 12

var (
	// The pattern of the Barcode schema.
	barcodePattern = regexp.MustCompile(`^[!-~]([ -~]{0,46}[!-~])?$`)
	// A spreadsheet saves a long number as 4.00638E+12, and its last digits are lost.
	scientificPattern = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)
	// Exports keep a spreadsheet from reading a code as a number by writing '0123 or ="0123".
	textMarkerPattern = regexp.MustCompile(`^(?:'(.+)|="(.*)")$`)
	// A barcode that was formatted as a number: 4006381333931.00 or 4,006,381,333,931.
	formattedBarcodePattern = regexp.MustCompile(`^(\d{7,}|\d{1,3}(?:[.,' ]\d{3}){2,})(?:[.,]00?)?$`)
	// 10001.0 or 10,001. An SKU can really have this form, so it is not corrected.
	formattedSKUPattern = regexp.MustCompile(`^(\d{3,}[.,]00?|\d{1,3}(,\d{3})+)$`)
	// The digits as printed under the bars: 4 006381 333931.
	spacedBarcodePattern = regexp.MustCompile(`^\d{1,6}( \d{1,6})+$`)
	barcodeListPattern   = regexp.MustCompile(`^\d{8,}([ /]+\d{8,})+$`)
	nonDigitPattern      = regexp.MustCompile(`\D+`)
)

func removeTextMarker(text string) string {
	return textMarkerPattern.ReplaceAllString(text, "$1$2")
}

func (p *rowParser) parseSKU(source value) string {
	source.text = removeTextMarker(source.text)
	if scientificPattern.MatchString(source.text) {
		p.skip("sku_shortened", source)
	} else if formattedSKUPattern.MatchString(source.text) {
		p.row.warn("sku_formatted_as_number", source.header, source.text)
	}
	p.checkText(source, maxSKULength)
	return source.text
}

func (p *rowParser) parseBarcodes(sources []value) []string {
	var barcodes []string
	for _, source := range sources {
		for _, barcode := range splitBarcodes(normalizeDigits(removeTextMarker(source.text))) {
			switch {
			case scientificPattern.MatchString(barcode):
				p.skip("barcode_shortened", source)
			case formulaErrorPattern.MatchString(barcode):
				p.skip("formula_error", source)
			case !barcodePattern.MatchString(barcode):
				p.skip("invalid_barcode", source)
			default:
				if lacksLeadingZero(barcode) {
					p.row.warn("barcode_missing_zero", source.header, barcode)
				}
				barcodes = append(barcodes, barcode)
			}
		}
	}
	return product.DeduplicateBarcodes(barcodes)
}

// splitBarcodes returns the barcodes of one cell.
func splitBarcodes(text string) (barcodes []string) {
	if match := formattedBarcodePattern.FindStringSubmatch(text); match != nil {
		return []string{nonDigitPattern.ReplaceAllString(match[1], "")}
	}
	switch {
	case scientificPattern.MatchString(text):
		return []string{text}
	case spacedBarcodePattern.MatchString(text):
		return []string{strings.ReplaceAll(text, " ", "")}
	case barcodeListPattern.MatchString(text):
		return nonDigitPattern.Split(text, -1)
	}
	for part := range strings.FieldsFuncSeq(text, func(character rune) bool { return strings.ContainsRune(",;|\n", character) }) {
		// A 0 stands for "no barcode" in a numeric column.
		if barcode := strings.TrimSpace(part); barcode != "" && barcode != "0" {
			barcodes = append(barcodes, barcode)
		}
	}
	return barcodes
}

// lacksLeadingZero reports whether barcode would be a valid UPC-A with the zero that a spreadsheet drops.
// One in ten other codes of that length passes too, so the zero is not restored.
func lacksLeadingZero(barcode string) bool {
	if len(barcode) != upcALength-1 || nonDigitPattern.MatchString(barcode) {
		return false
	}
	ean13 := "00" + barcode
	return product.AppendCheckDigit(ean13[:len(ean13)-1]) == ean13
}
