package analytics

import (
	"time"

	"github.com/google/uuid"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

const maxRangeYears = 3

// ScopeCondition is the SQL form of a Scope, for a table that has these three columns. It takes Scope.BuildArgs.
const ScopeCondition = `organization_id = @organizationID AND store_id = ANY(@storeIDs) AND local_date BETWEEN @from AND @to`

// Filter is the store and the inclusive dates that a request names. A nil StoreID means all assigned stores.
type Filter struct {
	StoreID *uuid.UUID
	From    schema.LocalDate
	To      schema.LocalDate
}

// Scope is a validated Filter. From and To are calendar days, held as midnight UTC.
type Scope struct {
	OrganizationID uuid.UUID
	Stores         []access.Store
	From           time.Time
	To             time.Time
}

// ResolveScope validates filter for principal. Error codes: invalid_range, forbidden, not_found.
func ResolveScope(principal access.Principal, filter Filter) (Scope, error) {
	from, fromError := time.Parse(time.DateOnly, filter.From)
	to, toError := time.Parse(time.DateOnly, filter.To)
	if fromError != nil || toError != nil || to.Before(from) || !to.Before(from.AddDate(maxRangeYears, 0, 0)) {
		return Scope{}, apperror.Invalid("invalid_range", "from %q and to %q must be dates in order, spanning at most %d years",
			filter.From, filter.To, maxRangeYears).WithDetail("maxYears", maxRangeYears)
	}
	stores, err := principal.ResolveStoreFilter(filter.StoreID)
	return Scope{OrganizationID: principal.OrganizationID, Stores: stores, From: from, To: to}, err
}

// BuildArgs returns the parameters @organizationID, @storeIDs, @from and @to.
func (s Scope) BuildArgs() database.Args {
	return database.Args{
		"organizationID": s.OrganizationID,
		"storeIDs":       database.Array(access.ListStoreIDs(s.Stores)),
		"from":           s.From.Format(time.DateOnly),
		"to":             s.To.Format(time.DateOnly),
	}
}

func (s Scope) countDays() int {
	return int(s.To.Sub(s.From)/(24*time.Hour)) + 1
}

// getPreviousPeriod returns the scope of equal length that ends the day before From.
func (s Scope) getPreviousPeriod() Scope {
	s.From, s.To = s.From.AddDate(0, 0, -s.countDays()), s.From.AddDate(0, 0, -1)
	return s
}

// listDailyTurnover returns an entry for every day of the scope, with 0 for a day without sales.
func (s Scope) listDailyTurnover(turnoverByDate map[database.Date]int64) []schema.DailyTurnover {
	days := make([]schema.DailyTurnover, s.countDays())
	for index := range days {
		date := s.From.AddDate(0, 0, index).Format(time.DateOnly)
		days[index] = schema.DailyTurnover{Date: date, Turnover: turnoverByDate[database.Date(date)]}
	}
	return days
}
