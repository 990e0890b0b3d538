// Package seed fills an empty development database with a connected shop and 60 days of trade.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/app"
	"tillory/server/internal/event"
	"tillory/server/internal/order"
	"tillory/server/internal/product"
	"tillory/server/internal/receipt"
	"tillory/server/internal/sale"
	"tillory/server/internal/shift"
)

// Run seeds the database when it has no organization, and prints the test logins.
func Run(ctx context.Context, server *app.App) error {
	db := server.Services.DB.WithContext(ctx)
	var hasOrganization bool
	if err := db.Raw("SELECT EXISTS (SELECT FROM organizations)").Scan(&hasOrganization).Error; err != nil {
		return err
	}
	if !hasOrganization {
		// One transaction, so that an interrupted start leaves no partial shop.
		err := db.Transaction(func(tx *gorm.DB) error { return createShop(ctx, tx, time.Now()) })
		if err != nil {
			return fmt.Errorf("seed the database: %w", err)
		}
	}
	_, err := fmt.Print(formatLogins())
	return err
}

// seeder first schedules the whole history, and then runs it in time order. The schedule's
// net stock changes give the opening stock from which each product ends at its intended level.
type seeder struct {
	tx       *gorm.DB
	source   *rand.ChaCha8
	random   *rand.Rand
	location *time.Location
	endTime  time.Time
	// simulatedTime is the clock of the services below, so that documents get past dates.
	simulatedTime time.Time

	products *product.Service
	sales    *sale.Service
	orders   *order.Service
	receipts *receipt.Service
	shifts   *shift.Service

	owner   access.Principal
	stores  []*seedStore
	catalog []catalogItem
	steps   []step
}

type step struct {
	scheduledAt time.Time
	run         func(ctx context.Context) error
}

func createShop(ctx context.Context, tx *gorm.DB, endTime time.Time) error {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	// A savepoint for each operation makes seeding ten times slower.
	tx = tx.Session(&gorm.Session{DisableNestedTransaction: true})
	source := rand.NewChaCha8([32]byte{})
	s := &seeder{tx: tx, source: source, random: rand.New(source), location: location, endTime: endTime.In(location)}
	s.simulatedTime = s.getTime(historyDayCount, 0)
	now, events := func() time.Time { return s.simulatedTime }, event.NewBus()
	s.products = product.NewService(tx, now, events, "")
	s.sales = sale.NewService(tx, now, events)
	s.orders = order.NewService(tx, now, events)
	s.receipts = receipt.NewService(tx, now, events)
	s.shifts = shift.NewService(tx, now, events)

	if err := s.createOrganization(); err != nil {
		return err
	}
	if err := s.createCatalog(ctx); err != nil {
		return err
	}
	s.scheduleOrders()
	for _, store := range s.stores {
		s.scheduleSales(store)
		s.scheduleReceipts(store)
		if err := s.createOpeningStock(store); err != nil {
			return err
		}
	}
	return s.runSteps(ctx)
}

func (s *seeder) schedule(scheduledAt time.Time, run func(ctx context.Context) error) {
	s.steps = append(s.steps, step{scheduledAt, run})
}

func (s *seeder) runSteps(ctx context.Context) error {
	slices.SortStableFunc(s.steps, func(a, b step) int { return a.scheduledAt.Compare(b.scheduledAt) })
	for _, step := range s.steps {
		s.simulatedTime = step.scheduledAt
		if err := step.run(ctx); err != nil {
			return fmt.Errorf("step at %s: %w", step.scheduledAt, err)
		}
	}
	return nil
}

// getTime returns the start of hour on the local day daysAgo days before endTime.
func (s *seeder) getTime(daysAgo, hour int) time.Time {
	year, month, day := s.endTime.Date()
	return time.Date(year, month, day-daysAgo, hour, 0, 0, 0, s.location)
}

func (s *seeder) generateID() uuid.UUID {
	return uuid.Must(uuid.NewRandomFromReader(s.source))
}

// pickWeightedIndex returns an index of weights with a probability in proportion to its weight.
func (s *seeder) pickWeightedIndex(weights []int) int {
	totalWeight := 0
	for _, weight := range weights {
		totalWeight += weight
	}
	index := 0
	for remainder := s.random.IntN(totalWeight); remainder >= weights[index]; index++ {
		remainder -= weights[index]
	}
	return index
}
