package stock

import (
	"context"
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/event"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

type stockAdjustment struct {
	OrganizationID uuid.UUID
	ID             uuid.UUID
	StoreID        uuid.UUID
	ProductID      uuid.UUID
	QtyDelta       schema.QuantityDelta
	Reason         schema.AdjustmentReason
	Note           string
}

type stockTransfer struct {
	OrganizationID uuid.UUID
	ID             uuid.UUID
	FromStoreID    uuid.UUID
	ToStoreID      uuid.UUID
	Lines          []schema.QuantityLine `gorm:"serializer:json"`
	Note           string
}

// AdjustStock changes a level by qtyDelta, once for each id. It needs manageStock.
// Error codes: unknown_product, stock_not_tracked, invalid_quantity, fractional_quantity, id_conflict.
func (s *Service) AdjustStock(ctx context.Context, principal access.Principal, input schema.StockAdjustment) error {
	if _, err := principal.RequireStore(input.StoreID); err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	lines := []schema.QuantityLine{{ProductID: input.ProductID, Qty: input.QtyDelta}}
	if err := checkLines(db, principal.OrganizationID, lines); err != nil {
		return err
	}
	err := db.Transaction(func(tx *gorm.DB) error {
		isCreated, err := insertOnce(tx, principal.OrganizationID, input.ID, stockAdjustment{
			OrganizationID: principal.OrganizationID,
			ID:             input.ID,
			StoreID:        input.StoreID,
			ProductID:      input.ProductID,
			QtyDelta:       input.QtyDelta,
			Reason:         input.Reason,
			Note:           strings.TrimSpace(input.Note),
		})
		if err != nil || !isCreated {
			return err
		}
		return ApplyMovements(tx, NewDocument(principal, input.StoreID, schema.MovementKindAdjustment, input.ID),
			[]Movement{{ProductID: input.ProductID, QuantityDelta: input.QtyDelta, OccurredAt: s.now()}})
	})
	if err == nil {
		s.events.PublishToStore(principal.OrganizationID, input.StoreID, event.TopicStock)
	}
	return err
}

// TransferStock moves the lines from one store to another, once for each id. The source may go negative.
// It needs manageStock in both stores.
// Error codes: same_store, unknown_product, stock_not_tracked, invalid_quantity, fractional_quantity, id_conflict.
func (s *Service) TransferStock(ctx context.Context, principal access.Principal, input schema.StockTransfer) error {
	if input.FromStoreID == input.ToStoreID {
		return apperror.Invalid("same_store", "fromStoreId and toStoreId are both %s", input.ToStoreID)
	}
	// Ascending ids are the lock order, which keeps opposite transfers from deadlocking.
	storeIDs := []uuid.UUID{input.FromStoreID, input.ToStoreID}
	slices.SortFunc(storeIDs, func(left, right uuid.UUID) int { return slices.Compare(left[:], right[:]) })
	for _, storeID := range storeIDs {
		if _, err := principal.RequireStore(storeID); err != nil {
			return err
		}
	}
	db := s.db.WithContext(ctx)
	if err := checkLines(db, principal.OrganizationID, input.Lines); err != nil {
		return err
	}

	err := db.Transaction(func(tx *gorm.DB) error {
		isCreated, err := insertOnce(tx, principal.OrganizationID, input.ID, stockTransfer{
			OrganizationID: principal.OrganizationID,
			ID:             input.ID,
			FromStoreID:    input.FromStoreID,
			ToStoreID:      input.ToStoreID,
			Lines:          input.Lines,
			Note:           strings.TrimSpace(input.Note),
		})
		if err != nil || !isCreated {
			return err
		}
		now := s.now()
		signsByStoreID := map[uuid.UUID]money.Decimal{input.FromStoreID: -1, input.ToStoreID: 1}
		for _, storeID := range storeIDs {
			movements := make([]Movement, len(input.Lines))
			for index, line := range input.Lines {
				movements[index] = Movement{ProductID: line.ProductID, QuantityDelta: signsByStoreID[storeID] * line.Qty, OccurredAt: now}
			}
			if err := ApplyMovements(tx, NewDocument(principal, storeID, schema.MovementKindTransfer, input.ID), movements); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	for _, storeID := range storeIDs {
		s.events.PublishToStore(principal.OrganizationID, storeID, event.TopicStock)
	}
	return nil
}

// insertOnce is database.InsertOnce for a row whose retry is equal in every column.
func insertOnce[Row any](tx *gorm.DB, organizationID, id uuid.UUID, row Row) (bool, error) {
	return database.InsertOnce(tx, organizationID, id, row, func(stored, row Row) bool { return reflect.DeepEqual(stored, row) })
}
