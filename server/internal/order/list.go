package order

import (
	"context"
	"regexp"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

var openStatuses = []schema.OrderStatus{schema.OrderStatusPlaced, schema.OrderStatusConfirmed, schema.OrderStatusReady}

// GetOrder returns an order. It needs handOverOrders for a pickup that is ready,
// and manageOrders for any other. Error code: not_found.
func (s *Service) GetOrder(ctx context.Context, principal access.Principal, id uuid.UUID) (schema.Order, error) {
	stored, err := loadOrder(s.db.WithContext(ctx), principal, id)
	if err != nil {
		return schema.Order{}, err
	}
	if !stored.isReadyPickup() {
		if err := principal.RequirePermission(schema.PermissionManageOrders); err != nil {
			return schema.Order{}, err
		}
	}
	return stored.toSchema(principal), nil
}

// ListOrders returns a page of orders, newest first. It needs handOverOrders, and without
// manageOrders it returns only pickups that are ready. Error code: invalid_cursor.
func (s *Service) ListOrders(ctx context.Context, principal access.Principal, params schema.ListOrdersParams) (schema.OrderPage, error) {
	stores, err := principal.ResolveStoreFilter(params.StoreID)
	if err != nil {
		return schema.OrderPage{}, err
	}
	afterNumber, err := database.DecodeCursor[int32](params.Cursor)
	if err != nil {
		return schema.OrderPage{}, err
	}

	db := s.db.WithContext(ctx)
	query := db.Where("organization_id = ? AND store_id IN ?", principal.OrganizationID, access.ListStoreIDs(stores))
	if !principal.HasPermission(schema.PermissionManageOrders) {
		query = query.Where("is_pickup AND status = ?", schema.OrderStatusReady)
	}
	if params.Status != nil {
		query = query.Where("status IN ?", listFilterStatuses(*params.Status))
	}
	if search := strings.TrimSpace(params.Search); search != "" {
		query = query.Where(buildSearchCondition(db, search))
	}
	if afterNumber != nil {
		query = query.Where("number < ?", *afterNumber)
	}
	var orders []order
	if err := query.Order("number DESC").Limit(database.ListPageSize + 1).Find(&orders).Error; err != nil {
		return schema.OrderPage{}, err
	}
	orders, nextCursor, err := database.TrimPage(orders, func(row order) int { return row.Number })
	if err != nil {
		return schema.OrderPage{}, err
	}
	linesByOrderID, err := loadLinesByOrderID(db, principal.OrganizationID, orders)
	if err != nil {
		return schema.OrderPage{}, err
	}

	page := schema.OrderPage{Items: make([]schema.Order, len(orders)), NextCursor: nextCursor}
	for index, row := range orders {
		row.Lines = linesByOrderID[row.ID]
		page.Items[index] = row.toSchema(principal)
	}
	return page, nil
}

func listFilterStatuses(filter schema.OrderFilter) []schema.OrderStatus {
	if filter == schema.OrderFilterOpen {
		return openStatuses
	}
	return []schema.OrderStatus{schema.OrderStatus(filter)}
}

// Fewer digits occur in most phone numbers, so their matches would outnumber the order with that number.
const minPhoneSearchLength = 4

var (
	phonePattern    = regexp.MustCompile(`^[0-9+() ./-]+$`)
	nonDigitPattern = regexp.MustCompile(`\D`)
)

// buildSearchCondition matches the order's number, a part of the name, or a part of the phone's digits.
func buildSearchCondition(db *gorm.DB, search string) *gorm.DB {
	condition := db.Where("strpos(lower(customer_name), lower(?)) > 0", search)
	if number, err := strconv.ParseInt(strings.TrimPrefix(search, "#"), 10, 32); err == nil {
		condition = condition.Or("number = ?", number)
	}
	if digits := nonDigitPattern.ReplaceAllString(search, ""); phonePattern.MatchString(search) && len(digits) >= minPhoneSearchLength {
		condition = condition.Or(`strpos(regexp_replace(customer_phone, '\D', '', 'g'), ?) > 0`, digits)
	}
	return condition
}

func loadLinesByOrderID(db *gorm.DB, organizationID uuid.UUID, orders []order) (map[uuid.UUID][]orderLine, error) {
	ids := make([]uuid.UUID, len(orders))
	for index, row := range orders {
		ids[index] = row.ID
	}
	var lines []orderLine
	err := db.Where("organization_id = ? AND order_id IN ?", organizationID, ids).Order("line_number").Find(&lines).Error
	linesByOrderID := map[uuid.UUID][]orderLine{}
	for _, line := range lines {
		linesByOrderID[line.OrderID] = append(linesByOrderID[line.OrderID], line)
	}
	return linesByOrderID, err
}

// GetOrderSummary counts the orders of each assigned store by status, oldest store first. It needs manageOrders.
func (s *Service) GetOrderSummary(ctx context.Context, principal access.Principal) (schema.OrderSummary, error) {
	items := []schema.StoreOrderSummary{}
	err := s.db.WithContext(ctx).Raw(`
		SELECT stores.id AS store_id, counts.* FROM stores, LATERAL (
			SELECT count(*) FILTER (WHERE status = 'placed') AS placed_count,
				count(*) FILTER (WHERE status = 'confirmed') AS confirmed_count,
				count(*) FILTER (WHERE status = 'ready') AS ready_count,
				count(*) FILTER (WHERE status = 'handed_over') AS handed_over_count,
				count(*) FILTER (WHERE status = 'cancelled') AS cancelled_count,
				coalesce(sum(total) FILTER (WHERE status IN ?), 0)::bigint AS open_total
			FROM orders WHERE organization_id = stores.organization_id AND store_id = stores.id
		) AS counts
		WHERE stores.organization_id = ? AND stores.id IN ? ORDER BY stores.created_at, stores.id`,
		openStatuses, principal.OrganizationID, access.ListStoreIDs(principal.Stores)).Scan(&items).Error
	return schema.OrderSummary{Items: items}, err
}
