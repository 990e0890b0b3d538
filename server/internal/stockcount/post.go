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
	// Sales wait for the store's lock, so the lines are computed and stored before it.
	stockVersion, err := stock.LoadVersion(tx, count.OrganizationID, count.StoreID)
	if err != nil {
		return err
	}
	lines, err := computeLines(tx, count)
	if err != nil {
		return err
	}
	if err := checkLines(count, lines); err != nil {
		return err
	}
	if err := saveListedLines(tx, count, lines); err != nil {
		return err
	}

	// The balances that have changed since are read under the lock. An offline sale that commits
	// first is part of them, and one that commits later sees counted_at and is offset.
	if _, err := stock.LockStore(tx, count.OrganizationID, count.StoreID); err != nil {
		return err
	}
	changedLines, err := computeChangedLines(tx, count, stockVersion)
	if err != nil {
		return err
	}
	if err := saveListedLines(tx, count, changedLines); err != nil {
		return err
	}

	var listedProductIDs []uuid.UUID
	var movements []stock.Movement
	for _, line := range indexByProductID(slices.Concat(lines, changedLines)) {
		if line.isListed() {
			listedProductIDs = append(listedProductIDs, line.ProductID)
		}
		movements = append(movements, stock.Movement{ProductID: line.ProductID, QuantityDelta: line.CountedQty - line.ExpectedQty, OccurredAt: line.CountedAt})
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

func checkLines(count stockCount, lines []stockCountLine) error {
	if !slices.ContainsFunc(lines, func(line stockCountLine) bool { return line.IsCounted }) {
		return apperror.Invalid("empty_draft", "stock count %s has no counted line", count.ID)
	}
	for _, line := range lines {
		if err := stock.CheckUnit(line.Name, line.Unit, line.CountedQty); err != nil {
			return err
		}
	}
	return nil
}

func saveListedLines(tx *gorm.DB, count stockCount, lines []stockCountLine) error {
	return saveLines(tx, count, slices.DeleteFunc(slices.Clone(lines), func(line stockCountLine) bool { return !line.isListed() }))
}
