package productimport

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/event"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
	"tillory/server/internal/stock"
	"tillory/server/internal/store"
)

// analyzeRowCount is the number of written rows from which the planner's statistics are refreshed.
const analyzeRowCount = 2000

// Request is an uploaded file with the user's choices.
type Request struct {
	Content  []byte
	StoreID  uuid.UUID
	IsDryRun bool
	Options  schema.ProductImportOptions
}

// parsedImport is a file that is ready to be compared with the catalog.
type parsedImport struct {
	rows          []*row
	barcodeOwners []schema.ImportBarcodeOwner
	// currency is the one in whose minor units the rows have their prices.
	currency string
	document stock.Document
}

// ImportProducts previews the file, or imports its valid rows in one transaction.
// It needs manageProducts and the store. docs/import.md describes the rules.
// Error codes: ambiguous_number, busy, damaged_file, empty_file, file_too_large, invalid_encoding, invalid_options,
// malformed_csv, missing_column, store_group_required, too_many_rows, unknown_store_group, unsupported_file.
func (s *Service) ImportProducts(ctx context.Context, principal access.Principal, request Request) (schema.ProductImportResult, error) {
	targetStore, err := principal.RequireStore(request.StoreID)
	if err != nil {
		return schema.ProductImportResult{}, err
	}
	if err := s.slots.Acquire(ctx, 1); err != nil {
		return schema.ProductImportResult{}, err
	}
	defer s.slots.Release(1)

	db := s.db.WithContext(ctx)
	organization, err := store.GetOrganization(db, principal.OrganizationID)
	if err != nil {
		return schema.ProductImportResult{}, err
	}
	rows, result, err := readRows(request, organization, targetStore.Name)
	if err != nil {
		return schema.ProductImportResult{}, err
	}

	parsed := parsedImport{rows: rows, barcodeOwners: request.Options.BarcodeOwners, currency: organization.Currency}
	parsed.document = stock.Document{
		OrganizationID: principal.OrganizationID, StoreID: request.StoreID,
		Kind: schema.MovementKindOpening, ID: uuid.New(), MembershipID: principal.MembershipID,
	}
	run := s.applyRows
	if request.IsDryRun {
		run = s.previewRows
	}
	importPlan, opening, err := run(db, parsed)
	if err != nil {
		return schema.ProductImportResult{}, err
	}
	importPlan.summarize(&result)
	result.OpeningStockCount, result.IsApplied = opening.countMovements(), !request.IsDryRun
	return result, nil
}

// readRows parses the file, and returns its rows and a result that describes its layout.
func readRows(request Request, organization schema.Organization, storeName string) ([]*row, schema.ProductImportResult, error) {
	if separator := request.Options.DecimalSeparator; separator != nil && !separator.Valid() {
		return nil, schema.ProductImportResult{}, apperror.Invalid("invalid_options", "decimalSeparator %q is unknown", *separator)
	}
	source, err := readTable(request.Content)
	if err != nil {
		return nil, schema.ProductImportResult{}, err
	}
	layout, err := buildLayout(source, request.Options, storeName)
	if err != nil {
		return nil, schema.ProductImportResult{}, err
	}
	result := schema.ProductImportResult{
		Columns: layout.describeColumns(), StoreGroups: layout.storeGroups, StoreGroup: layout.storeGroup,
		Created: []schema.ImportProduct{}, Updated: []schema.ImportProduct{}, PriceChanges: []schema.ImportPriceChange{},
		BarcodeConflicts: []schema.ImportBarcodeConflict{}, Problems: append([]schema.ImportProblem{}, layout.problems...),
	}

	// A preview succeeds without these choices, because the user needs its columns and groups to make them.
	hasIdentifier := layout.hasRole(roleName) || layout.hasRole(roleSKU) || layout.hasRole(roleBarcode)
	switch {
	case !hasIdentifier && request.IsDryRun:
		result.Problems = append(result.Problems, schema.ImportProblem{Row: layout.header.number, Code: "missing_column", IsRowSkipped: true})
		result.SkippedCount = len(layout.records)
		return nil, result, nil
	case !hasIdentifier:
		return nil, result, apperror.Invalid("missing_column", "no column is mapped to name, sku or barcode")
	case layout.isStoreGroupGuessed && !request.IsDryRun:
		return nil, result, apperror.Invalid("store_group_required", "file has several store groups; set options.storeGroup").
			WithDetail("storeGroups", layout.storeGroups)
	}
	rows, err := parseRows(layout, organization, request.Options.DecimalSeparator, source.isDelimited)
	return rows, result, err
}

func loadPlan(db *gorm.DB, parsed parsedImport) (*plan, error) {
	organizationID := parsed.document.OrganizationID
	organization, err := store.GetOrganization(db, organizationID)
	if err != nil {
		return nil, err
	}
	if organization.Currency != parsed.currency {
		return nil, apperror.New(http.StatusServiceUnavailable, "busy", "the currency changed during the import; retry the request")
	}
	products, err := loadCandidates(db, organizationID, parsed.rows)
	if err != nil {
		return nil, err
	}
	return buildPlan(parsed.rows, products, parsed.barcodeOwners), nil
}

func (s *Service) previewRows(db *gorm.DB, parsed parsedImport) (*plan, *openingStock, error) {
	importPlan, err := loadPlan(db, parsed)
	if err != nil {
		return nil, nil, err
	}
	opening, err := importPlan.loadOpeningStock(db, parsed.document, s.now())
	return importPlan, opening, err
}

func (s *Service) applyRows(db *gorm.DB, parsed parsedImport) (*plan, *openingStock, error) {
	document := parsed.document
	var importPlan *plan
	var products []*product.Product
	var opening *openingStock
	err := db.Transaction(func(tx *gorm.DB) error {
		revision, err := product.LockCatalog(tx, document.OrganizationID, s.now())
		if err != nil {
			return err
		}
		if importPlan, err = loadPlan(tx, parsed); err != nil {
			return err
		}
		products = importPlan.listProductsToWrite()
		if err := product.WriteProducts(tx, revision, products); err != nil {
			return err
		}
		if opening, err = importPlan.loadOpeningStock(tx, document, s.now()); err != nil {
			return err
		}
		return opening.applyMovements(tx, document)
	})
	if err != nil {
		return nil, nil, err
	}

	if len(products)+opening.countMovements() >= analyzeRowCount {
		go s.refreshStatistics()
	}
	if len(products) > 0 {
		s.events.Publish(event.Event{Topic: event.TopicCatalog, OrganizationID: document.OrganizationID})
	}
	if opening.countMovements() > 0 {
		s.events.Publish(event.Event{Topic: event.TopicStock, OrganizationID: document.OrganizationID, StoreID: document.StoreID})
	}
	return importPlan, opening, nil
}

// refreshStatistics runs after the import has committed, so the response neither waits for it nor fails with it.
func (s *Service) refreshStatistics() {
	if err := s.db.Exec("ANALYZE (SKIP_LOCKED) products, product_barcodes, stock_levels, stock_movements").Error; err != nil {
		slog.Warn("ANALYZE after an import failed", "error", err)
	}
}
