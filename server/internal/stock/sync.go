package stock

import (
	"context"

	"github.com/google/uuid"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

type stockLevel struct {
	ProductID uuid.UUID
	Quantity  schema.QuantitySum
	Version   int64
}

// ListChanges returns the store's levels that changed after the cursor. It needs viewStock.
// Error code: invalid_cursor.
func (s *Service) ListChanges(ctx context.Context, principal access.Principal, params schema.ListStockParams) (schema.StockPage, error) {
	if _, err := principal.RequireStore(params.StoreID); err != nil {
		return schema.StockPage{}, err
	}
	db := s.db.WithContext(ctx)
	position, isReset, err := database.ResolveSyncCursor(db, params.Cursor)
	if err != nil {
		return schema.StockPage{}, err
	}

	var levels []stockLevel
	// "version > 0" selects the partial index.
	err = db.Select("product_id, quantity, version").
		Where("organization_id = ? AND store_id = ? AND version > 0 AND (version, product_id) > (?, ?)",
			principal.OrganizationID, params.StoreID, position.Version, position.ID).
		Order("version, product_id").Limit(database.SyncPageSize).Find(&levels).Error
	if err != nil {
		return schema.StockPage{}, err
	}

	page := schema.StockPage{
		Items:   make([]schema.StockLevel, len(levels)),
		HasMore: len(levels) == database.SyncPageSize,
		Reset:   isReset,
	}
	for index, level := range levels {
		page.Items[index] = schema.StockLevel{ProductID: level.ProductID, Quantity: level.Quantity}
		position.Version, position.ID = level.Version, level.ProductID
	}
	page.Cursor, err = database.EncodeCursor(position)
	return page, err
}
