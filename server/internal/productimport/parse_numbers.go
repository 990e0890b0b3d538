package productimport

import (
	"strings"

	"github.com/shopspring/decimal"

	"tillory/server/internal/apperror"
	"tillory/server/internal/money"
)

const quantityFractionDigits = 3

// parseNumber returns the number in source and the text around it. It reports false for a blank or invalid cell.
func (p *rowParser) parseNumber(source value) (result decimal.Decimal, affix string, isValid bool) {
	if source.text == "" {
		return result, "", false
	}
	parsed, isNumber := splitNumber(source.cell)
	if !isNumber {
		p.skip("invalid_number", source)
		return result, "", false
	}
	if parsed.isAmbiguous() && p.separator == "" && p.err == nil {
		p.err = apperror.Invalid("ambiguous_number", "row %d: %q depends on the decimal separator; set options.decimalSeparator",
			p.row.number, source.text).
			WithDetail("row", p.row.number).WithDetail("column", source.header).WithDetail("value", source.text)
	}
	return parsed.toDecimal(p.separator), parsed.affix, true
}

// toInteger returns scaled if it is whole and within the limits, and otherwise skips the row.
func (p *rowParser) toInteger(source value, scaled decimal.Decimal, minimum, maximum int64) *int64 {
	switch {
	case scaled.LessThan(decimal.NewFromInt(minimum)) || scaled.GreaterThan(decimal.NewFromInt(maximum)):
		p.skip("number_out_of_range", source)
	case !scaled.IsInteger():
		p.skip("too_many_decimals", source)
	default:
		return new(scaled.IntPart())
	}
	return nil
}

// parseMinorUnits returns an amount in minor units, which may still have a fraction.
func (p *rowParser) parseMinorUnits(source value) (decimal.Decimal, bool) {
	amount, affix, isValid := p.parseNumber(source)
	if !isValid {
		return amount, false
	}
	switch {
	case isOtherCurrency(affix, p.organization.Currency) || isOtherCurrency(getHeaderUnit(source.header), p.organization.Currency):
		p.skip("other_currency", source)
	case affix == "" || strings.EqualFold(affix, p.organization.Currency) || currencySignPattern.MatchString(affix):
		return amount.Shift(int32(p.organization.CurrencyExponent)), true
	default:
		p.skip("invalid_number", source)
	}
	return amount, false
}

func (p *rowParser) parseSalePrice(source value) *int64 {
	amount, isValid := p.parseMinorUnits(source)
	if !isValid {
		return nil
	}
	return p.toInteger(source, amount, 0, money.MaxAmount)
}

// parsePurchasePrice rounds, because an average cost has more digits than the currency.
// It returns nil for 0, which means "unknown" and must not replace a known cost.
func (p *rowParser) parsePurchasePrice(source value) *int64 {
	amount, isValid := p.parseMinorUnits(source)
	if !isValid || amount.IsZero() {
		return nil
	}
	if !amount.IsInteger() {
		p.row.warn("cost_rounded", source.header, source.text)
	}
	return p.toInteger(source, amount.Round(0), 0, money.MaxAmount)
}

func (p *rowParser) parseQuantity(source value, minimum money.Decimal) *money.Decimal {
	quantity, affix, isValid := p.parseNumber(source)
	if !isValid {
		return nil
	}
	if _, isUnit := unitsByWord[foldWord(affix)]; affix != "" && !isUnit {
		p.skip("invalid_number", source)
		return nil
	}
	return (*money.Decimal)(p.toInteger(source, quantity.Shift(quantityFractionDigits), int64(minimum), int64(money.MaxQuantity)))
}

func (p *rowParser) parseTaxRate(source value) *money.Decimal {
	rate, affix, isValid := p.parseNumber(source)
	switch {
	case !isValid:
	case affix != "" && affix != "%":
		p.skip("invalid_number", source)
	case affix == "" && rate.IsPositive() && rate.LessThan(decimal.NewFromInt(1)):
		// 0.19 can be a fraction or a percentage.
		p.skip("ambiguous_tax_rate", source)
	default:
		return (*money.Decimal)(p.toInteger(source, rate.Shift(quantityFractionDigits), 0, int64(100*money.One)))
	}
	return nil
}
