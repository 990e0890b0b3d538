package analytics

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

const (
	daysPerWeek       = 7
	dashboardTopCount = 5
)

// storeClock is the current day of one store. Stores in different time zones can be on different days.
type storeClock struct {
	StoreID      uuid.UUID        `json:"store_id"`
	Today        schema.LocalDate `json:"today"`
	LastWeekTime time.Time        `json:"last_week_time"`
}

const storeClocksTable = `jsonb_to_recordset(@clocks) AS clocks (store_id uuid, today date, last_week_time timestamptz)`

const dashboardDaysStatement = `
	SELECT days.* FROM ` + storeClocksTable + `, LATERAL (
		SELECT local_date, local_date = today AS is_today, count(*) AS sale_count, sum(total) AS turnover,
			coalesce(sum(total) FILTER (WHERE local_date = today - 7 AND created_at <= last_week_time), 0) AS last_week_turnover
		FROM sales
		WHERE organization_id = @organizationID AND store_id = clocks.store_id AND local_date BETWEEN today - 7 AND today
		GROUP BY local_date
	) AS days`

// Grouping inside the lateral subquery makes PostgreSQL look up each store's day in the index.
const dashboardTopProductsStatement = `
	SELECT sold.*, name, unit FROM (
		SELECT product_id, sum(qty) AS qty, sum(revenue) AS revenue FROM ` + storeClocksTable + `, LATERAL (
			SELECT product_id, sum(qty) AS qty, sum(total) AS revenue FROM sale_lines
			WHERE organization_id = @organizationID AND store_id = clocks.store_id AND local_date = today AND product_id IS NOT NULL
			GROUP BY product_id
		) AS sold_in_store
		GROUP BY product_id ORDER BY qty DESC, revenue DESC, product_id LIMIT @topCount
	) AS sold
	JOIN products ON organization_id = @organizationID AND id = product_id
	ORDER BY qty DESC, revenue DESC, product_id`

// GetDashboard returns today's figures to a caller with viewAnalytics. It reads only eight
// days, so it does not queue behind long reports. Error codes: forbidden, not_found.
func (s *Service) GetDashboard(ctx context.Context, principal access.Principal, storeID *uuid.UUID) (schema.Dashboard, error) {
	stores, err := principal.ResolveStoreFilter(storeID)
	if err != nil {
		return schema.Dashboard{}, err
	}
	clocks, latestDay, err := readStoreClocks(stores, s.now())
	if err != nil {
		return schema.Dashboard{}, err
	}

	dashboard := schema.Dashboard{TopProducts: []schema.TopProduct{}}
	var days []struct {
		LocalDate        database.Date
		IsToday          bool
		SaleCount        int
		Turnover         int64
		LastWeekTurnover int64
	}
	args := database.Args{"organizationID": principal.OrganizationID, "clocks": database.JSON(clocks), "topCount": dashboardTopCount}
	err = readSnapshot(ctx, s.db, func(tx *gorm.DB) error {
		if err := tx.Raw(dashboardDaysStatement, args).Scan(&days).Error; err != nil {
			return err
		}
		return tx.Raw(dashboardTopProductsStatement, args).Scan(&dashboard.TopProducts).Error
	})
	if err != nil {
		return schema.Dashboard{}, err
	}

	turnoverByDate := map[database.Date]int64{}
	for _, day := range days {
		turnoverByDate[day.LocalDate] += day.Turnover
		dashboard.LastWeekTurnover += day.LastWeekTurnover
		if day.IsToday {
			dashboard.Turnover += day.Turnover
			dashboard.SaleCount += day.SaleCount
		}
	}
	week := Scope{From: latestDay.AddDate(0, 0, 1-daysPerWeek), To: latestDay}
	dashboard.DailyTurnover = week.listDailyTurnover(turnoverByDate)
	return dashboard, nil
}

// readStoreClocks also returns the latest day that a store is on, or the UTC day when stores is empty.
func readStoreClocks(stores []access.Store, now time.Time) (clocks []storeClock, latestDay time.Time, err error) {
	clocks = make([]storeClock, len(stores))
	latestDate := now.UTC().Format(time.DateOnly)
	for index, store := range stores {
		localTime, err := store.ToLocalTime(now)
		if err != nil {
			return nil, time.Time{}, err
		}
		today := localTime.Format(time.DateOnly)
		clocks[index] = storeClock{StoreID: store.ID, Today: today, LastWeekTime: localTime.AddDate(0, 0, -daysPerWeek)}
		if index == 0 || today > latestDate {
			latestDate = today
		}
	}
	latestDay, err = time.Parse(time.DateOnly, latestDate)
	return clocks, latestDay, err
}
