package receipt

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/draft"
	"tillory/server/internal/event"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
	"tillory/server/internal/store"
)

// PostReceipt adds the scanned quantities to stock and makes the lines' costs the purchase prices.
// It drops lines with a scanned quantity of 0. A retry returns the posted receipt. It needs receive.
// Error codes: stale_version, draft_discarded, empty_draft, unresolved_barcodes, fractional_quantity.
func (s *Service) PostReceipt(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.DraftPosting) (schema.Receipt, error) {
	now := s.now()
	var header draft.Header
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		header, err = drafts.Post(tx, principal, id, input.Version, now, func() error { return receiveGoods(tx, principal, id, now) })
		return err
	})
	if err != nil {
		return schema.Receipt{}, err
	}
	s.publishPostingEvents(header)
	return s.GetReceipt(ctx, principal, id)
}

// publishPostingEvents announces a committed posting or reversal.
func (s *Service) publishPostingEvents(header draft.Header) {
	s.events.PublishToStore(header.OrganizationID, header.StoreID, event.TopicDrafts, event.TopicStock)
	s.events.Publish(event.Event{Topic: event.TopicCatalog, OrganizationID: header.OrganizationID})
}

func receiveGoods(tx *gorm.DB, principal access.Principal, id uuid.UUID, now time.Time) error {
	posted, err := loadReceipt(tx, principal.OrganizationID, id)
	if err != nil {
		return err
	}
	posted.Lines = slices.DeleteFunc(posted.Lines, func(line receiptLine) bool { return line.ScannedQty == 0 })
	if err := posted.checkPostable(); err != nil {
		return err
	}

	// The catalog is locked before the purchase prices are read, so that previous_cost is the price being replaced.
	catalogVersion, err := store.IncrementCounter(tx, principal.OrganizationID, store.CounterCatalogVersion)
	if err != nil {
		return err
	}
	posted.CatalogVersion = &catalogVersion
	productsByID, err := product.LoadProducts(tx, principal.OrganizationID, posted.listProductIDs())
	if err != nil {
		return err
	}

	pricesByID := map[uuid.UUID]int64{}
	movements := make([]stock.Movement, len(posted.Lines))
	for index, line := range posted.Lines {
		received := productsByID[*line.ProductID]
		if err := stock.CheckUnit(received.Name, received.Unit, line.ScannedQty); err != nil {
			return err
		}
		if line.UnitCost > 0 {
			pricesByID[received.ID] = line.UnitCost
			posted.Lines[index].PreviousCost = &received.PurchasePrice
		}
		movements[index] = stock.Movement{ProductID: received.ID, QuantityDelta: line.ScannedQty, OccurredAt: *posted.ArrivedAt}
	}
	if err := saveReceipt(tx, posted); err != nil {
		return err
	}
	if err := product.SetPurchasePrices(tx, principal.OrganizationID, catalogVersion, pricesByID, now); err != nil {
		return err
	}
	return stock.ApplyMovements(tx, stock.NewDocument(principal, posted.StoreID, schema.MovementKindReceipt, id), movements)
}

func (r receipt) checkPostable() error {
	if len(r.Lines) == 0 {
		return apperror.Invalid("empty_draft", "receipt %s has no line with a scannedQty above 0", r.ID)
	}
	var barcodes []string
	for _, line := range r.Lines {
		if line.Barcode != nil {
			barcodes = append(barcodes, *line.Barcode)
		}
	}
	if len(barcodes) > 0 {
		return apperror.Invalid("unresolved_barcodes", "receipt %s has %d lines without a product", r.ID, len(barcodes)).
			WithDetail("barcodes", barcodes)
	}
	return nil
}
