package sale

import (
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

// convertAmounts converts a sale that was queued before a currency correction. Each line is
// rounded by itself, and the sale's sums follow from the lines. Error code: amount_too_large.
func (s *sale) convertAmounts(rescaling store.Rescaling) error {
	if rescaling.ExponentDelta == 0 {
		return nil
	}
	var maxAmount int64
	s.Discount, s.Tax, s.Total = 0, 0, 0
	for index := range s.Lines {
		line := &s.Lines[index]
		line.Price, line.Discount = rescaling.ConvertAmount(line.Price), rescaling.ConvertAmount(line.Discount)
		line.Tax, line.Total = rescaling.ConvertAmount(line.Tax), rescaling.ConvertAmount(line.Total)
		s.Discount += line.Discount
		s.Tax += line.Tax
		s.Total += line.Total
		maxAmount = max(maxAmount, line.Price, line.Discount, s.Total)
	}

	s.CardAmount = min(rescaling.ConvertAmount(s.CardAmount), s.Total)
	if s.Method == schema.PaymentMethodCard {
		s.CardAmount = s.Total
	}
	s.CashAmount = s.Total - s.CardAmount
	if s.Tendered != nil {
		s.Tendered = new(max(rescaling.ConvertAmount(*s.Tendered), s.CashAmount))
		maxAmount = max(maxAmount, *s.Tendered)
	}
	return money.CheckAmount(maxAmount)
}
