package productimport

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/bojanz/currency"
	textcurrency "golang.org/x/text/currency"
)

// The cent sign names a subunit, not a currency.
var currencySymbolPattern = regexp.MustCompile(`[^\P{Sc}¢]`)

// getHeaderUnit returns the text in a header's last parentheses, such as "USD" for "Price (USD)", or "".
func getHeaderUnit(header string) string {
	start, end := strings.LastIndex(header, "("), strings.LastIndex(header, ")")
	if start < 0 || end < start {
		return ""
	}
	return strings.TrimSpace(header[start+1 : end])
}

// isOtherCurrency reports whether label is an ISO code or has a symbol that currencyCode cannot be written with.
func isOtherCurrency(label, currencyCode string) bool {
	if label == "" || strings.EqualFold(label, currencyCode) {
		return false
	}
	symbol := currencySymbolPattern.FindString(label)
	if symbol == "" {
		return currency.IsValid(strings.ToUpper(label))
	}
	// The narrow symbol is the one used at home: "$" for MXN, where the standard one is "MX$".
	unit, err := textcurrency.ParseISO(currencyCode)
	return err != nil || !strings.Contains(fmt.Sprint(textcurrency.NarrowSymbol(unit)), symbol)
}
