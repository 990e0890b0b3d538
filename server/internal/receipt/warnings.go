package receipt

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/draft"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
)

// A cost is unusual when it or the purchase price is more than this percentage of the other.
const unusualCostPercent = 150

// listWarnings returns what a member should check before posting. A closed receipt has no warnings.
func listWarnings(db *gorm.DB, principal access.Principal, stored receipt, productsByID map[uuid.UUID]product.Product) ([]schema.ReceiptWarning, error) {
	warnings := []schema.ReceiptWarning{}
	if stored.Status != draft.StatusDraft {
		return warnings, nil
	}

	// A follow-up shares the supplier's document with the receipt that it continues, which is no duplicate.
	var duplicateNumbers []int
	err := db.Raw(`
		SELECT number FROM receipts
		WHERE organization_id = ? AND store_id IN ? AND status = 'posted' AND lower(supplier_doc_no) = lower(nullif(?, ''))
			AND lower(supplier) = lower(?) AND id IS DISTINCT FROM ?
		ORDER BY number LIMIT 1`,
		stored.OrganizationID, access.ListStoreIDs(principal.Stores),
		stored.SupplierDocNo, stored.Supplier, stored.PrecedingID).Scan(&duplicateNumbers).Error
	if err != nil {
		return nil, err
	}
	if len(duplicateNumbers) > 0 {
		warnings = append(warnings, schema.ReceiptWarning{Code: schema.ReceiptWarningCodeDuplicateDocument, ReceiptNumber: &duplicateNumbers[0]})
	}

	for _, line := range stored.Lines {
		if line.ProductID == nil {
			continue
		}
		if lastCost := productsByID[*line.ProductID].PurchasePrice; isUnusualCost(line.UnitCost, lastCost) {
			warnings = append(warnings, schema.ReceiptWarning{Code: schema.ReceiptWarningCodeUnusualCost, ProductID: line.ProductID, LastCost: &lastCost})
		}
	}
	return warnings, nil
}

// isUnusualCost is false when either cost is 0, which means unknown.
func isUnusualCost(unitCost, lastCost int64) bool {
	lower, higher := min(unitCost, lastCost), max(unitCost, lastCost)
	return lower > 0 && higher*100 > lower*unusualCostPercent
}
