package product

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
	"tillory/server/internal/event"
	"tillory/server/internal/store"
)

// writeBatchSize bounds the size of one statement's JSON parameter.
const writeBatchSize = 2000

// Revision is the catalog version that one transaction writes.
type Revision struct {
	OrganizationID uuid.UUID
	Version        int64
	Time           time.Time
}

// LockCatalog increments the organization's catalog version, which serializes catalog
// writes until tx ends. A uniqueness check made after it therefore cannot race.
func LockCatalog(tx *gorm.DB, organizationID uuid.UUID, now time.Time) (Revision, error) {
	version, err := store.IncrementCounter(tx, organizationID, store.CounterCatalogVersion)
	return Revision{OrganizationID: organizationID, Version: version, Time: now}, err
}

const upsertProductsStatement = `
	INSERT INTO products (organization_id, version, updated_at, id, name, sku, barcodes, sale_price, purchase_price,
		unit, min_stock, active, category, tax_rate, tracks_stock, asks_price, photo_id, deleted)
	SELECT ?, ?, ?, id, name, sku, barcodes, sale_price, purchase_price,
		unit, min_stock, active, category, tax_rate, tracks_stock, asks_price, photo_id, deleted
	FROM jsonb_populate_recordset(NULL::products, ?)
	ON CONFLICT (organization_id, id) DO UPDATE SET
		version = excluded.version, updated_at = excluded.updated_at, name = excluded.name, sku = excluded.sku,
		barcodes = excluded.barcodes, sale_price = excluded.sale_price, purchase_price = excluded.purchase_price,
		unit = excluded.unit, min_stock = excluded.min_stock, active = excluded.active, category = excluded.category,
		tax_rate = excluded.tax_rate, tracks_stock = excluded.tracks_stock, asks_price = excluded.asks_price,
		photo_id = excluded.photo_id, deleted = excluded.deleted`

// WriteProducts creates or replaces products and their barcodes, and sets their Version and UpdatedAt.
// The caller passes each product once, with an SKU that no other product has, and publishes the event.
// Error code: duplicate_barcode.
func WriteProducts(tx *gorm.DB, revision Revision, products []*Product) error {
	for _, product := range products {
		product.Version, product.UpdatedAt = revision.Version, revision.Time
	}
	for batch := range slices.Chunk(products, writeBatchSize) {
		err := tx.Exec(upsertProductsStatement, revision.OrganizationID, revision.Version, revision.Time, database.JSON(batch)).Error
		if err != nil {
			return err
		}
	}
	if len(products) > writeBatchSize {
		// A lookup by id that was planned for few or no products of the organization scans all of them,
		// once for every barcode and stock movement. New statistics also invalidate the cached plans.
		if err := tx.Exec("ANALYZE products (organization_id, id)").Error; err != nil {
			return err
		}
	}
	return replaceBarcodes(tx, revision.OrganizationID, products)
}

// writeCatalog runs write in a transaction that has locked the catalog, and publishes the change.
func (s *Service) writeCatalog(ctx context.Context, organizationID uuid.UUID, write func(tx *gorm.DB, revision Revision) error) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		revision, err := LockCatalog(tx, organizationID, s.now())
		if err != nil {
			return err
		}
		return write(tx, revision)
	})
	if err == nil {
		s.events.Publish(event.Event{Topic: event.TopicCatalog, OrganizationID: organizationID})
	}
	return err
}
