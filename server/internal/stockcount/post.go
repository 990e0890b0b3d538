package stockcount

import (
	"bytes"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/draft"
	"tillory/server/internal/event"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
)

// PostCount corrects each level by the counted quantity minus the balance at the moment of counting.
// A retry returns the posted count. It needs manageStock.
// Error codes: stale_version, draft_discarded, empty_draft, fractional_quantity.
func (s *Service) PostCount(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.DraftPosting) (schema.StockCount, error) {
	var header draft.Header
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		header, err = drafts.Post(tx, principal, id, input.Version, s.now(), func() error { return applyCorrections(tx, principal, id) })
		return err
	})
	if err != nil {
		return schema.StockCount{}, err
	}
	s.events.PublishToStore(header.OrganizationID, header.StoreID, event.TopicDrafts, event.TopicStock)
	return s.GetCount(ctx, principal, id)
}

func applyCorrections(tx *gorm.DB, principal access.Principal, id uuid.UUID) error {
	count, err := loadCount(tx, principal.OrganizationID, id)
	if err != nil {
		return err
	}
	// Sales wait for the store's lock, so the lines are stored before it, and only those that change again after it.
	preliminaryLines, err := computeLines(tx, count)
	if err != nil {
		return err
	}
	if err := saveChangedLines(tx, count, preliminaryLines, nil); err != nil {
		return err
	}
	// The final balances are read under the store's lock. An offline sale that commits first
	// is part of them, and one that commits later sees counted_at and is offset.
	if _, err := stock.LockStore(tx, count.OrganizationID, count.StoreID); err != nil {
		return err
	}
	lines, err := computeLines(tx, count)
	if err != nil {
		return err
	}
	if !slices.ContainsFunc(lines, func(line stockCountLine) bool { return line.IsCounted }) {
		return apperror.Invalid("empty_draft", "stock count %s has no counted line", count.ID)
	}

	var listedProductIDs []uuid.UUID
	movements := make([]stock.Movement, len(lines))
	for index, line := range lines {
		if err := stock.CheckUnit(line.Name, line.Unit, line.CountedQty); err != nil {
			return err
		}
		if line.isListed() {
			listedProductIDs = append(listedProductIDs, line.ProductID)
		}
		movements[index] = stock.Movement{ProductID: line.ProductID, QuantityDelta: line.CountedQty - line.ExpectedQty, OccurredAt: line.CountedAt}
	}
	if err := saveChangedLines(tx, count, lines, indexByProductID(preliminaryLines)); err != nil {
		return err
	}
	err = selectLines(tx, count).
		Where("product_id NOT IN (SELECT unnest(CAST(? AS uuid[])))", database.Array(listedProductIDs)).Delete(&stockCountLine{}).Error
	if err != nil {
		return err
	}
	// Writing in index order takes a third less time.
	slices.SortFunc(movements, func(a, b stock.Movement) int { return bytes.Compare(a.ProductID[:], b.ProductID[:]) })
	return stock.ApplyMovements(tx, stock.NewDocument(principal, count.StoreID, schema.MovementKindCount, count.ID), movements)
}

// saveChangedLines stores the listed lines that differ from savedByProductID.
func saveChangedLines(tx *gorm.DB, count stockCount, lines []stockCountLine, savedByProductID map[uuid.UUID]stockCountLine) error {
	var changedLines []stockCountLine
	for _, line := range lines {
		if line.isListed() && line != savedByProductID[line.ProductID] {
			changedLines = append(changedLines, line)
		}
	}
	return saveLines(tx, count, changedLines)
}
