package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

const (
	historyDayCount    = 60
	openingHour        = 8
	minSaleCountToday  = 4
	cashPercentage     = 42
	refundIntervalDays = 9
)

var (
	// Percentages of a store's dailySaleCount, from Sunday.
	weekdayPercentages = [7]int{55, 90, 85, 95, 105, 130, 145}
	// From openingHour, with peaks at lunch and after work.
	hourWeights = []int{5, 5, 6, 7, 10, 9, 5, 5, 8, 12, 11, 6}
	// From one line.
	lineCountWeights = []int{16, 22, 20, 15, 11, 7, 5, 4}
	// From one piece.
	pieceCountWeights = []int{72, 20, 5, 3}
)

func (s *seeder) scheduleSales(store *seedStore) {
	for daysAgo := historyDayCount - 1; daysAgo >= 0; daysAgo-- {
		var shiftID *uuid.UUID
		if store.hasShifts && daysAgo > 0 && daysAgo <= shiftDayCount {
			shiftID = new(s.scheduleShift(store, daysAgo))
		}
		for index, soldAt := range s.generateSaleTimes(store, daysAgo) {
			input := s.generateSale(store, soldAt)
			input.ShiftID = shiftID
			store.recordSoldLines(input.Lines, soldAt)
			s.schedule(soldAt, func(ctx context.Context) error {
				_, _, err := s.sales.CreateSale(ctx, s.owner, input)
				return err
			})
			if index == 0 && daysAgo%refundIntervalDays == 1 {
				s.scheduleRefund(store, input)
			}
		}
	}
}

// scheduleRefund takes back the first line of sold, shortly after the sale.
func (s *seeder) scheduleRefund(store *seedStore, sold schema.SaleInput) {
	line, refundedAt := sold.Lines[0], sold.CreatedAt.Add(20*time.Minute)
	input := schema.RefundInput{
		ID: s.generateID(), Lines: []schema.RefundLineInput{{LineNumber: 1, Qty: line.Qty}},
		Method: schema.RefundMethod(sold.Method), ReturnsToStock: true, ShiftID: sold.ShiftID,
	}
	store.recordChange(*line.ProductID, line.Qty, refundedAt)
	s.schedule(refundedAt, func(ctx context.Context) error {
		_, _, err := s.sales.CreateRefund(ctx, s.owner, sold.ID, input)
		return err
	})
}

func (s *seeder) generateSaleTimes(store *seedStore, daysAgo int) []time.Time {
	midnight := s.getTime(daysAgo, 0)
	var times []time.Time
	for range store.dailySaleCount * (weekdayPercentages[midnight.Weekday()] + s.random.IntN(21) - 10) / 100 {
		hour := s.getTime(daysAgo, openingHour+s.pickWeightedIndex(hourWeights))
		if soldAt := hour.Add(time.Duration(s.random.IntN(3600)) * time.Second); soldAt.Before(s.endTime) {
			times = append(times, soldAt)
		}
	}
	// Home shows today's figures, also to a developer who starts before the shop opens.
	for daysAgo == 0 && len(times) < minSaleCountToday {
		times = append(times, s.endTime.Add(-s.endTime.Sub(midnight)/time.Duration(2+s.random.IntN(20))))
	}
	return times
}

func (s *seeder) generateSale(store *seedStore, soldAt time.Time) schema.SaleInput {
	isDiscounted := s.random.IntN(40) == 0
	var lines []schema.SaleLineInput
	for _, item := range s.pickItems(1 + s.pickWeightedIndex(lineCountWeights)) {
		line := s.generateLine(item)
		if isDiscounted {
			line.Discount = money.MultiplyPrice(line.Qty, line.Price) / 10
		}
		lines = append(lines, line)
	}

	input := s.buildCardSale(store, lines, soldAt)
	if isDiscounted {
		// Cashiers may not give discounts.
		input.CashierMembershipID = &s.owner.MembershipID
	}
	if s.random.IntN(100) < cashPercentage {
		const banknote = 500
		input.Method, input.Tendered = schema.PaymentMethodCash, new((input.Total+banknote-1)/banknote*banknote)
	}
	return input
}

func (s *seeder) buildCardSale(store *seedStore, lines []schema.SaleLineInput, soldAt time.Time) schema.SaleInput {
	input := schema.SaleInput{
		ID: s.generateID(), StoreID: store.id, Lines: lines, Method: schema.PaymentMethodCard,
		TaxIncluded: s.owner.Policy.TaxIncluded, CreatedAt: soldAt, CashierMembershipID: new(store.getSellerID(soldAt)),
	}
	for _, line := range lines {
		input.Total += money.MultiplyPrice(line.Qty, line.Price) - line.Discount
	}
	return input
}

// pickItems returns itemCount different items, by popularity.
func (s *seeder) pickItems(itemCount int) []catalogItem {
	weights := make([]int, len(s.catalog))
	for index, item := range s.catalog {
		weights[index] = item.popularity
	}
	items := make([]catalogItem, itemCount)
	for itemIndex := range items {
		catalogIndex := s.pickWeightedIndex(weights)
		items[itemIndex], weights[catalogIndex] = s.catalog[catalogIndex], 0
	}
	return items
}

func (s *seeder) generateLine(item catalogItem) schema.SaleLineInput {
	line := schema.SaleLineInput{ProductID: &item.id, Price: item.SalePrice, TaxRate: s.owner.Policy.DefaultTaxRate}
	if item.TaxRate != nil {
		line.TaxRate = *item.TaxRate
	}
	if item.AsksPrice {
		line.Price = int64(500 + 250*s.random.IntN(5))
	}
	if item.Unit == schema.UnitKg {
		line.Qty = money.Decimal(200 + s.random.IntN(1000))
	} else {
		line.Qty = money.Decimal(1+s.pickWeightedIndex(pieceCountWeights)) * money.One
	}
	return line
}
