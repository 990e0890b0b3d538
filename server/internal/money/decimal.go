// Package money holds exact arithmetic: quantities, rates, line prices and currency exponents.
package money

import (
	"database/sql/driver"
	"fmt"
	"math"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
)

// Decimal is a quantity or percentage, counted in thousandths so that Go's
// integer operators are exact on it. JSON and SQL see its decimal value.
type Decimal int64

// One is the Decimal 1.000. Write a whole number n as n * One.
const One Decimal = 1000

// MaxQuantity is the maximum of the Quantity schema.
const MaxQuantity = 1_000_000*One - 1

const (
	fractionDigits = 3
	// Rescaling allocates in proportion to the exponent, so "1e-999999999" must be refused first.
	maxExponent = 30
)

// ParseDecimal parses text such as "1.238". It fails on more than three fraction digits.
func ParseDecimal(text string) (Decimal, error) {
	// As in String, whole numbers avoid the general conversion. PostgreSQL writes them with three zeros.
	if whole, err := strconv.ParseInt(strings.TrimSuffix(text, ".000"), 10, 32); err == nil {
		return Decimal(whole) * One, nil
	}
	parsed, err := decimal.NewFromString(text)
	if err != nil {
		return 0, fmt.Errorf("%q is not a decimal number", text)
	}
	if parsed.Exponent() > maxExponent || parsed.Exponent() < -maxExponent {
		return 0, fmt.Errorf("%q is out of range", text)
	}
	thousandths := parsed.Shift(fractionDigits)
	if !thousandths.IsInteger() {
		return 0, fmt.Errorf("%q has more than %d fraction digits", text, fractionDigits)
	}
	if thousandths.Abs().GreaterThan(decimal.NewFromInt(math.MaxInt64)) {
		return 0, fmt.Errorf("%q is out of range", text)
	}
	return Decimal(thousandths.IntPart()), nil
}

// IsWhole reports whether d has no fraction.
func (d Decimal) IsWhole() bool {
	return d%One == 0
}

// ToBigDecimal returns d for arithmetic whose result may not fit an int64.
func (d Decimal) ToBigDecimal() decimal.Decimal {
	return decimal.New(int64(d), -fractionDigits)
}

func (d Decimal) String() string {
	// Most quantities are whole, and the general conversion allocates big integers.
	if d.IsWhole() {
		return strconv.FormatInt(int64(d/One), 10)
	}
	return d.ToBigDecimal().String()
}

// MarshalJSON writes d as a JSON number.
func (d Decimal) MarshalJSON() ([]byte, error) {
	return []byte(d.String()), nil
}

// UnmarshalJSON reads a JSON number.
func (d *Decimal) UnmarshalJSON(data []byte) (err error) {
	*d, err = ParseDecimal(string(data))
	return err
}

// Value implements driver.Valuer for numeric columns.
func (d Decimal) Value() (driver.Value, error) {
	return d.String(), nil
}

// Scan implements sql.Scanner for numeric columns.
func (d *Decimal) Scan(source any) (err error) {
	*d, err = ParseDecimal(fmt.Sprint(source))
	return err
}
