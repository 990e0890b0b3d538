package sale

import (
	"context"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

const lookupLimit = 20

// historyPosition is the sort key of the history. The day comes first, so that the app can group by it.
type historyPosition struct {
	LocalDate database.Date `json:"d"`
	CreatedAt time.Time     `json:"t"`
	ID        uuid.UUID     `json:"i"`
}

const historyOrder = "local_date DESC, created_at DESC, id DESC"

type historyRow struct {
	Sale          sale `gorm:"embedded"`
	CashierName   string
	LineCount     int
	RefundedTotal int64
}

// ListSales returns a page of the sales in a date range, newest first. It needs viewAnalytics.
// Error codes: invalid_cursor, invalid_range.
func (s *Service) ListSales(ctx context.Context, principal access.Principal, params schema.ListSalesParams) (schema.SalePage, error) {
	stores, err := principal.ResolveStoreFilter(params.StoreID)
	if err != nil {
		return schema.SalePage{}, err
	}
	if params.From > params.To {
		return schema.SalePage{}, apperror.Invalid("invalid_range", "from %s is after to %s", params.From, params.To)
	}
	after, err := database.DecodeCursor[historyPosition](params.Cursor)
	if err != nil {
		return schema.SalePage{}, err
	}

	db := s.db.WithContext(ctx)
	matches := db.Table("sales").Where("organization_id = ? AND local_date BETWEEN ? AND ?", principal.OrganizationID, params.From, params.To)
	if params.IsMarked {
		matches = matches.Where("marks <> '[]'")
	}
	if params.CashierMembershipID != nil {
		matches = matches.Where("cashier_membership_id = ?", params.CashierMembershipID)
	}
	if after != nil {
		// Without the first condition, the index scan would start at params.To on every page.
		matches = matches.Where("local_date <= ? AND (local_date, created_at, id) < (?, ?, ?)",
			after.LocalDate, after.LocalDate, after.CreatedAt, after.ID)
	}
	rows, err := loadHistoryRows(db, selectNewestSales(db, matches, stores, database.ListPageSize+1))
	if err != nil {
		return schema.SalePage{}, err
	}
	rows, nextCursor, err := database.TrimPage(rows, func(row historyRow) historyPosition {
		return historyPosition{LocalDate: row.Sale.LocalDate, CreatedAt: row.Sale.CreatedAt, ID: row.Sale.ID}
	})
	return schema.SalePage{Items: toListItems(rows), NextCursor: nextCursor}, err
}

// FindSales returns the newest sales whose number starts with params.Number, ignoring
// dashes, spaces and letter case. It needs sell.
func (s *Service) FindSales(ctx context.Context, principal access.Principal, params schema.FindSalesParams) (schema.SalePage, error) {
	stores, err := principal.ResolveStoreFilter(params.StoreID)
	if err != nil {
		return schema.SalePage{}, err
	}
	db := s.db.WithContext(ctx)
	matches := db.Table("sales").Where("organization_id = ?", principal.OrganizationID)

	prefix := strings.NewReplacer("-", "", " ", "").Replace(params.Number)
	switch {
	case prefix == "":
		matches = selectNewestSales(db, matches, stores, lookupLimit)
	case hexadecimalPattern.MatchString(prefix):
		matches = matches.Where("id BETWEEN ? AND ? AND store_id IN ?", padID(prefix, "0"), padID(prefix, "f"), access.ListStoreIDs(stores)).
			Order(historyOrder).Limit(lookupLimit)
	default:
		return schema.SalePage{Items: []schema.SaleListItem{}}, nil
	}
	rows, err := loadHistoryRows(db, matches)
	return schema.SalePage{Items: toListItems(rows)}, err
}

var hexadecimalPattern = regexp.MustCompile(`^[0-9a-fA-F]{1,32}$`)

// padID extends prefix to the 32 digits of a UUID.
func padID(prefix, digit string) string {
	return prefix + strings.Repeat(digit, 32-len(prefix))
}

// GetSale returns a sale of an assigned store with its refunds. It needs sell. Error code: not_found.
func (s *Service) GetSale(ctx context.Context, principal access.Principal, id uuid.UUID) (schema.SaleDetail, error) {
	db := s.db.WithContext(ctx)
	sold, err := loadSale(db, principal.OrganizationID, id)
	if err != nil {
		return schema.SaleDetail{}, err
	}
	if _, err := principal.RequireStore(sold.StoreID); err != nil {
		return schema.SaleDetail{}, err
	}
	detail := schema.SaleDetail{Sale: sold.toSchema()}
	err = db.Raw("SELECT display_name FROM memberships WHERE organization_id = ? AND id = ?",
		sold.OrganizationID, sold.CashierMembershipID).Scan(&detail.CashierName).Error
	if err != nil {
		return schema.SaleDetail{}, err
	}
	detail.Refunds, err = listRefunds(db, sold)
	return detail, err
}

// selectNewestSales returns the query for the newest of matches in stores. The index is ordered
// within a store, so it reads limit rows of each store and sorts only those.
func selectNewestSales(db, matches *gorm.DB, stores []access.Store, limit int) *gorm.DB {
	newestOfStore := matches.Where("store_id = selected_store_id").Order(historyOrder).Limit(limit)
	return db.Table("unnest(CAST(? AS uuid[])) AS selected_store_id, LATERAL (?) AS newest",
		database.Array(access.ListStoreIDs(stores)), newestOfStore).Select("newest.*").Order(historyOrder).Limit(limit)
}

func loadHistoryRows(db, page *gorm.DB) ([]historyRow, error) {
	var rows []historyRow
	err := db.Raw(`
		SELECT page.*,
			(SELECT display_name FROM memberships
				WHERE organization_id = page.organization_id AND id = page.cashier_membership_id) AS cashier_name,
			(SELECT count(*) FROM sale_lines WHERE organization_id = page.organization_id AND sale_id = page.id) AS line_count,
			(SELECT coalesce(sum(total), 0)::bigint FROM refunds
				WHERE organization_id = page.organization_id AND sale_id = page.id) AS refunded_total
		FROM (?) AS page ORDER BY `+historyOrder, page).Scan(&rows).Error
	return rows, err
}

func toListItems(rows []historyRow) []schema.SaleListItem {
	items := make([]schema.SaleListItem, len(rows))
	for index, row := range rows {
		items[index] = schema.SaleListItem{
			ID:            row.Sale.ID,
			Number:        FormatNumber(row.Sale.ID),
			StoreID:       row.Sale.StoreID,
			Total:         row.Sale.Total,
			Method:        row.Sale.Method,
			Marks:         row.Sale.Marks,
			LocalDate:     string(row.Sale.LocalDate),
			CreatedAt:     row.Sale.CreatedAt.UTC(),
			CashierName:   row.CashierName,
			LineCount:     row.LineCount,
			RefundedTotal: row.RefundedTotal,
		}
	}
	return items
}
