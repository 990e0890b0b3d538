package receipt

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
	"tillory/server/internal/draft"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
)

type receipt struct {
	draft.Header
	Supplier       string
	SupplierDocNo  string
	ArrivedAt      *time.Time
	CatalogVersion *int64
	Lines          []receiptLine `gorm:"-"`
}

// The JSON names are the column names, for jsonb_populate_recordset.
type receiptLine struct {
	OrganizationID uuid.UUID        `json:"organization_id"`
	ReceiptID      uuid.UUID        `json:"receipt_id"`
	LineNumber     int              `json:"line_number"`
	ProductID      *uuid.UUID       `json:"product_id"`
	Barcode        *string          `json:"barcode"`
	ScannedQty     schema.Quantity  `json:"scanned_qty"`
	ExpectedQty    *schema.Quantity `json:"expected_qty"`
	UnitCost       int64            `json:"unit_cost"`
	PreviousCost   *int64           `json:"previous_cost"`
}

// loadReceipt reads the version before the lines, so without a lock the version is never newer than they are.
func loadReceipt(db *gorm.DB, organizationID, id uuid.UUID) (receipt, error) {
	var stored receipt
	if err := db.Take(&stored, "organization_id = ? AND id = ?", organizationID, id).Error; err != nil {
		return stored, database.TranslateNotFound(err, "receipt", id)
	}
	err := db.Where("organization_id = ? AND receipt_id = ?", organizationID, id).Order("line_number").Find(&stored.Lines).Error
	return stored, err
}

// saveReceipt stores the columns that draft.Header lacks, and replaces the lines. The receipt must be locked.
func saveReceipt(tx *gorm.DB, edited receipt) error {
	err := tx.Select("supplier", "supplier_doc_no", "arrived_at", "catalog_version").
		Where("organization_id = ? AND id = ?", edited.OrganizationID, edited.ID).Updates(&edited).Error
	if err != nil {
		return err
	}
	err = tx.Exec("DELETE FROM receipt_lines WHERE organization_id = ? AND receipt_id = ?", edited.OrganizationID, edited.ID).Error
	if err != nil {
		return err
	}
	rows := make([]receiptLine, len(edited.Lines))
	for index, line := range edited.Lines {
		line.OrganizationID, line.ReceiptID, line.LineNumber = edited.OrganizationID, edited.ID, index+1
		rows[index] = line
	}
	return tx.Exec("INSERT INTO receipt_lines SELECT * FROM jsonb_populate_recordset(NULL::receipt_lines, ?)", database.JSON(rows)).Error
}

func (r receipt) listProductIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, line := range r.Lines {
		if line.ProductID != nil {
			ids = append(ids, *line.ProductID)
		}
	}
	return ids
}

func (l receiptLine) toSchema(productsByID map[uuid.UUID]product.Product) schema.ReceiptLine {
	result := schema.ReceiptLine{ProductID: l.ProductID, ScannedQty: l.ScannedQty, ExpectedQty: l.ExpectedQty, UnitCost: l.UnitCost}
	if l.ProductID == nil {
		result.Barcode, result.Name, result.Unit = *l.Barcode, *l.Barcode, schema.UnitPcs
	} else {
		result.Name, result.Unit = productsByID[*l.ProductID].Name, productsByID[*l.ProductID].Unit
	}
	return result
}
