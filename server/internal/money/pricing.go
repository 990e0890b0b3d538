package money

import (
	"github.com/bojanz/currency"
	"github.com/shopspring/decimal"

	"tillory/server/internal/apperror"
)

// MaxAmount is the largest price or total in minor units, as in the Amount schema.
const MaxAmount int64 = 99_999_999_999

const hundredPercent = int64(100 * One)

// Line is what a line is charged at. Price and Discount are in minor units.
type Line struct {
	Qty      Decimal
	Price    int64
	Discount int64
	TaxRate  Decimal
}

// LinePrice is the result of pricing a Line. Total contains Tax.
type LinePrice struct {
	Tax   int64
	Total int64
}

// Prorate returns amount × numerator ÷ denominator, rounded half away from zero.
func Prorate(amount, numerator, denominator int64) int64 {
	product := decimal.NewFromInt(amount).Mul(decimal.NewFromInt(numerator))
	return product.DivRound(decimal.NewFromInt(denominator), 0).IntPart()
}

// MultiplyPrice returns qty × price in minor units.
func MultiplyPrice(qty Decimal, price int64) int64 {
	return Prorate(price, int64(qty), int64(One))
}

// PriceLine applies the discount and then the tax. The app's utils/pricing.js must
// agree with it; both are tested against test/vectors/pricing.json.
// Error codes: amount_too_large, discount_too_large.
func PriceLine(line Line, taxIncluded bool) (LinePrice, error) {
	subtotal := MultiplyPrice(line.Qty, line.Price)
	if err := CheckAmount(subtotal); err != nil {
		return LinePrice{}, err
	}
	if line.Discount > subtotal {
		return LinePrice{}, apperror.Invalid("discount_too_large",
			"discount %d exceeds the line's subtotal %d", line.Discount, subtotal)
	}

	discounted := subtotal - line.Discount
	rate := int64(line.TaxRate)
	if taxIncluded {
		return LinePrice{Tax: Prorate(discounted, rate, hundredPercent+rate), Total: discounted}, nil
	}
	tax := Prorate(discounted, rate, hundredPercent)
	return LinePrice{Tax: tax, Total: discounted + tax}, nil
}

// CheckAmount refuses a computed amount above MaxAmount with amount_too_large.
func CheckAmount(amount int64) error {
	if amount > MaxAmount {
		return apperror.Invalid("amount_too_large", "amount %d exceeds %d", amount, MaxAmount)
	}
	return nil
}

// GetCurrencyExponent returns the ISO 4217 exponent of currencyCode, or invalid_currency.
func GetCurrencyExponent(currencyCode string) (int, error) {
	digits, isKnown := currency.GetDigits(currencyCode)
	if !isKnown {
		return 0, apperror.Invalid("invalid_currency", "currency %q is not an ISO 4217 code", currencyCode)
	}
	return int(digits), nil
}
