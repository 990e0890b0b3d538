package export

import (
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/analytics"
	"tillory/server/internal/database"
	"tillory/server/internal/receipt"
	"tillory/server/internal/schema"
)

type reorderRow struct {
	schema.ReorderItem
	StoreName string `json:"storeName"`
	RowIndex  int    `json:"rowIndex"`
}

var reorderSheet = sheet{
	name: "Reorder",
	columns: []column{
		{"supplier", kindText, "items.supplier"},
		{"store", kindText, `items."storeName"`},
		{"product", kindText, "products.name"},
		skuColumn,
		barcodeColumn,
		{"unit", kindText, "products.unit"},
		{"order qty", kindNumber, `items."suggestedQty"`},
		{"cost", kindAmount, `nullif(items."unitCost", 0)`},
		{"total", kindAmount, `round(items."suggestedQty" * nullif(items."unitCost", 0))`},
		{"stock", kindNumber, "items.quantity"},
		{"min stock", kindNumber, "products.min_stock"},
		{"sold per day", kindNumber, `items."dailySales"`},
		{"days left", kindNumber, `items."daysLeft"`},
	},
	from: `jsonb_to_recordset(@rows) AS items (
		"rowIndex" integer, "storeName" text, "productId" uuid, supplier text, "suggestedQty" numeric,
		"unitCost" bigint, quantity numeric, "dailySales" numeric, "daysLeft" bigint
	)` + joinProduct(`items."productId"`),
	orderBy: `items."rowIndex"`,
}

// defineReorderSheets exports the list that the app shows at now, so the scope's dates do not apply.
func defineReorderSheets(tx *gorm.DB, principal access.Principal, scope analytics.Scope, now time.Time) ([]sheet, error) {
	rows := []reorderRow{}
	for _, store := range scope.Stores {
		items, err := receipt.BuildReorderList(tx, principal, store.ID, now)
		if err != nil {
			return nil, err
		}
		for _, item := range items {
			rows = append(rows, reorderRow{ReorderItem: item, StoreName: store.Name, RowIndex: len(rows)})
		}
	}
	result := reorderSheet
	result.args = database.Args{"rows": database.JSON(rows)}
	return []sheet{result}, nil
}
