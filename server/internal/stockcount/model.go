package stockcount

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/database"
	"tillory/server/internal/draft"
	"tillory/server/internal/schema"
)

type stockCount struct {
	draft.Header
	Scope schema.StockCountScope
}

// The JSON names are the column names, for jsonb_to_recordset. Name and Unit come from the product.
type stockCountLine struct {
	ProductID   uuid.UUID          `json:"product_id"`
	IsCounted   bool               `json:"is_counted"`
	CountedQty  schema.Quantity    `json:"counted_qty"`
	CountedAt   time.Time          `json:"counted_at"`
	ExpectedQty schema.QuantitySum `json:"expected_qty"`
	UnitCost    int64              `json:"unit_cost"`
	Name        string             `json:"-"`
	Unit        schema.Unit        `json:"-"`
}

// isListed is false for a product that a full count neither found nor expected.
func (l stockCountLine) isListed() bool {
	return l.IsCounted || l.ExpectedQty != 0
}

func loadCount(db *gorm.DB, organizationID, id uuid.UUID) (stockCount, error) {
	var stored stockCount
	err := db.Take(&stored, "organization_id = ? AND id = ?", organizationID, id).Error
	return stored, database.TranslateNotFound(err, "stock count", id)
}

func selectLines(db *gorm.DB, count stockCount) *gorm.DB {
	return db.Model(&stockCountLine{}).Where("organization_id = ? AND stock_count_id = ?", count.OrganizationID, count.ID)
}

// saveLines inserts lines. Of a line that exists, it updates only what posting computes.
func saveLines(tx *gorm.DB, count stockCount, lines []stockCountLine) error {
	if len(lines) == 0 {
		return nil
	}
	return tx.Exec(`
		INSERT INTO stock_count_lines (organization_id, stock_count_id, product_id, is_counted, counted_qty, counted_at, expected_qty, unit_cost)
		SELECT ?, ?, * FROM jsonb_to_recordset(?) AS line (
			product_id uuid, is_counted boolean, counted_qty numeric, counted_at timestamptz, expected_qty numeric, unit_cost bigint
		)
		ON CONFLICT (organization_id, stock_count_id, product_id)
		DO UPDATE SET expected_qty = excluded.expected_qty, unit_cost = excluded.unit_cost`, count.OrganizationID, count.ID, database.JSON(lines)).Error
}
