package analytics

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

// activity is what one member sold, refunded and handed over in one store on one day.
// Every total and breakdown is a sum of these rows, so they cannot disagree.
type activity struct {
	LocalDate       database.Date
	StoreID         uuid.UUID
	MembershipID    uuid.UUID
	MemberName      string
	SaleCount       int
	MarkedSaleCount int
	Turnover        int64
	Cash            int64
	Discounts       int64
	Tax             int64
	Refunds         int64
	PaidElsewhere   int64
	// Profit is not valid when no line has a cost.
	Profit             decimal.NullDecimal
	RevenueWithoutCost int64
}

// A refund takes back the revenue of its lines. It recovers their cost only when the goods return to stock.
const activityStatement = `
	WITH sold AS (
		SELECT local_date, store_id, cashier_membership_id AS membership_id,
			count(*) AS sale_count, count(*) FILTER (WHERE marks <> '[]') AS marked_sale_count,
			sum(total) AS turnover, sum(cash_amount) AS cash, sum(discount) AS discounts, sum(tax) AS charged_tax,
			sum(profit) AS profit, sum(revenue_without_cost) AS revenue_without_cost
		FROM sales WHERE ` + ScopeCondition + ` GROUP BY 1, 2, 3
	), refunded AS (
		SELECT local_date, store_id, membership_id, sum(total) AS refunds, sum(tax) AS refunded_tax, sum((
			SELECT sum(refund_lines.total - refund_lines.tax - CASE WHEN returns_to_stock THEN refund_lines.qty * unit_cost ELSE 0 END)
			FROM refund_lines JOIN sale_lines USING (organization_id, sale_id, line_number)
			WHERE organization_id = refunds.organization_id AND refund_id = refunds.id AND unit_cost > 0
		)) AS refunded_profit
		FROM refunds WHERE ` + ScopeCondition + ` GROUP BY 1, 2, 3
	), handed_over AS (
		SELECT handed_over_local_date AS local_date, store_id, handed_over_by AS membership_id, sum(total) AS paid_elsewhere
		FROM orders
		WHERE organization_id = @organizationID AND store_id = ANY(@storeIDs) AND handed_over_local_date BETWEEN @from AND @to
			AND status = 'handed_over' AND sale_id IS NULL
		GROUP BY 1, 2, 3
	)
	SELECT local_date, store_id, membership_id, display_name AS member_name, sale_count, marked_sale_count, turnover,
		cash, discounts, coalesce(charged_tax, 0) - coalesce(refunded_tax, 0) AS tax, refunds, paid_elsewhere,
		coalesce(profit - refunded_profit, profit, -refunded_profit) AS profit, revenue_without_cost
	FROM sold
	FULL JOIN refunded USING (local_date, store_id, membership_id)
	FULL JOIN handed_over USING (local_date, store_id, membership_id)
	JOIN memberships ON organization_id = @organizationID AND id = membership_id`

const turnoverStatement = `SELECT coalesce(sum(total), 0) FROM sales WHERE ` + ScopeCondition

// GetAnalytics returns the figures of a date range to a caller with viewAnalytics. A refund counts
// on the day it was made. Error codes: invalid_range, forbidden, not_found, busy.
func (s *Service) GetAnalytics(ctx context.Context, principal access.Principal, filter Filter) (schema.Analytics, error) {
	scope, err := ResolveScope(principal, filter)
	if err != nil {
		return schema.Analytics{}, err
	}
	var (
		activities       []activity
		top              topProducts
		previousTurnover int64
	)
	err = s.reports.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		if err := tx.Raw(activityStatement, scope.BuildArgs()).Scan(&activities).Error; err != nil {
			return err
		}
		if err := tx.Raw(topProductsStatement, scope.BuildArgs()).Scan(&top).Error; err != nil {
			return err
		}
		return tx.Raw(turnoverStatement, scope.getPreviousPeriod().BuildArgs()).Scan(&previousTurnover).Error
	})
	if err != nil {
		return schema.Analytics{}, err
	}

	report := sumActivities(scope, activities)
	report.ByStore = sumByStore(scope.Stores, activities)
	report.ByCashier = sumByCashier(activities)
	report.PreviousTurnover = previousTurnover
	report.TopByQuantity, report.TopByRevenue = top.ByQuantity, top.ByRevenue
	report.GrossProfit = sumProfit(activities)
	return report, nil
}

func sumActivities(scope Scope, activities []activity) schema.Analytics {
	var report schema.Analytics
	turnoverByDate := map[database.Date]int64{}
	for _, row := range activities {
		turnoverByDate[row.LocalDate] += row.Turnover
		report.Turnover += row.Turnover
		report.TurnoverByMethod.Cash += row.Cash
		report.SaleCount += row.SaleCount
		report.Discounts += row.Discounts
		report.Tax += row.Tax
		report.Refunds += row.Refunds
		report.PaidElsewhere += row.PaidElsewhere
		report.RevenueWithoutCost += row.RevenueWithoutCost
	}
	report.DailyTurnover = scope.listDailyTurnover(turnoverByDate)
	report.TurnoverByMethod.Card = report.Turnover - report.TurnoverByMethod.Cash
	report.Net = report.Turnover - report.Refunds
	if report.SaleCount > 0 {
		report.AverageSale = money.Prorate(report.Turnover, 1, int64(report.SaleCount))
	}
	return report
}

// sumProfit rounds once, at the end. It returns nil when no line has a cost.
func sumProfit(activities []activity) *int64 {
	var profit decimal.NullDecimal
	for _, row := range activities {
		if row.Profit.Valid {
			profit = decimal.NewNullDecimal(profit.Decimal.Add(row.Profit.Decimal))
		}
	}
	if !profit.Valid {
		return nil
	}
	return new(profit.Decimal.Round(0).IntPart())
}

// sumByStore lists every store, also one without sales, by descending turnover.
func sumByStore(stores []access.Store, activities []activity) []schema.StoreTurnover {
	totals := make([]schema.StoreTurnover, len(stores))
	totalsByID := map[uuid.UUID]*schema.StoreTurnover{}
	for index, store := range stores {
		totals[index] = schema.StoreTurnover{StoreID: store.ID, Name: store.Name}
		totalsByID[store.ID] = &totals[index]
	}
	for _, row := range activities {
		totalsByID[row.StoreID].Turnover += row.Turnover
		totalsByID[row.StoreID].SaleCount += row.SaleCount
	}
	slices.SortStableFunc(totals, func(a, b schema.StoreTurnover) int {
		return cmp.Or(cmp.Compare(b.Turnover, a.Turnover), cmp.Compare(a.Name, b.Name))
	})
	return totals
}

// sumByCashier lists the members who have any activity, by descending turnover.
func sumByCashier(activities []activity) []schema.CashierTurnover {
	totals := []schema.CashierTurnover{}
	indexesByID := map[uuid.UUID]int{}
	for _, row := range activities {
		if _, isListed := indexesByID[row.MembershipID]; !isListed {
			indexesByID[row.MembershipID] = len(totals)
			totals = append(totals, schema.CashierTurnover{MembershipID: row.MembershipID, Name: row.MemberName})
		}
		total := &totals[indexesByID[row.MembershipID]]
		total.Turnover += row.Turnover
		total.SaleCount += row.SaleCount
		total.MarkedSaleCount += row.MarkedSaleCount
		total.Discounts += row.Discounts
		total.Refunds += row.Refunds
		total.PaidElsewhere += row.PaidElsewhere
	}
	slices.SortFunc(totals, func(a, b schema.CashierTurnover) int {
		return cmp.Or(cmp.Compare(b.Turnover, a.Turnover), cmp.Compare(a.Name, b.Name))
	})
	return totals
}
