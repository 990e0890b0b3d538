package stock

import (
	"context"
	"time"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

type movementPosition struct {
	OccurredAt time.Time `json:"t"`
	ID         int64     `json:"i"`
}

// A balance is the level minus every later movement: those on earlier pages and those above it on this one.
// One statement reads them all, so that a concurrent sale cannot shift the balances.
const listMovementsQuery = `
	SELECT id, kind, quantity_delta AS qty_delta, document_id, document_number, reason, note,
		other_store_name, member_name, occurred_at,
		(
			SELECT quantity FROM stock_levels
			WHERE organization_id = @organizationID AND store_id = @storeID AND product_id = @productID
		) - (
			SELECT coalesce(sum(quantity_delta), 0) FROM stock_movements
			WHERE organization_id = @organizationID AND store_id = @storeID AND product_id = @productID
				AND (occurred_at, id) >= (@occurredAt, @id)
		) - sum(quantity_delta) OVER (ORDER BY occurred_at DESC, id DESC) + quantity_delta AS balance
	FROM stock_movement_details
	WHERE organization_id = @organizationID AND store_id = @storeID AND product_id = @productID
		AND (occurred_at, id) < (@occurredAt, @id)
	ORDER BY occurred_at DESC, id DESC LIMIT @rowLimit`

// ListMovements returns a product's movements in one store, latest occurrence first,
// each with the balance after it. It needs viewStock. Error code: invalid_cursor.
func (s *Service) ListMovements(ctx context.Context, principal access.Principal, params schema.ListStockMovementsParams) (schema.StockMovementPage, error) {
	if _, err := principal.RequireStore(params.StoreID); err != nil {
		return schema.StockMovementPage{}, err
	}
	position, err := database.DecodeCursor[movementPosition](params.Cursor)
	if err != nil {
		return schema.StockMovementPage{}, err
	}
	args := database.Args{
		"organizationID": principal.OrganizationID,
		"storeID":        params.StoreID,
		"productID":      params.ProductID,
		"occurredAt":     "infinity",
		"id":             0,
		"rowLimit":       database.ListPageSize + 1,
	}
	if position != nil {
		args["occurredAt"], args["id"] = position.OccurredAt, position.ID
	}

	movements := []schema.StockMovement{}
	if err := s.db.WithContext(ctx).Raw(listMovementsQuery, args).Scan(&movements).Error; err != nil {
		return schema.StockMovementPage{}, err
	}
	items, nextCursor, err := database.TrimPage(movements, func(movement schema.StockMovement) movementPosition {
		return movementPosition{OccurredAt: movement.OccurredAt, ID: movement.ID}
	})
	return schema.StockMovementPage{Items: items, NextCursor: nextCursor}, err
}
