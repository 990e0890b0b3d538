package export

import (
	"fmt"

	"tillory/server/internal/analytics"
)

// selectInScope returns the FROM clause of the rows of tableName, which has a local_date, joined with their stores.
func selectInScope(tableName string) string {
	return fmt.Sprintf(`(SELECT * FROM %[1]s WHERE %[2]s) AS %[1]s
		JOIN stores ON stores.organization_id = @organizationID AND stores.id = %[1]s.store_id`, tableName, analytics.ScopeCondition)
}

// joinMember returns a clause that joins the membership in idColumn, which may be NULL, as alias.
func joinMember(alias, idColumn string) string {
	return fmt.Sprintf(" LEFT JOIN memberships AS %[1]s ON %[1]s.organization_id = @organizationID AND %[1]s.id = %[2]s ", alias, idColumn)
}

// joinProduct returns a clause that joins the product in idColumn.
func joinProduct(idColumn string) string {
	return fmt.Sprintf(" JOIN products ON products.organization_id = @organizationID AND products.id = %s ", idColumn)
}

// The instants at which the range starts and ends in the row's joined store. The end is exclusive.
const (
	rangeStart = `(CAST(CAST(@from AS date) AS timestamp) AT TIME ZONE stores.time_zone)`
	rangeEnd   = `(CAST(CAST(@to AS date) + 1 AS timestamp) AT TIME ZONE stores.time_zone)`
)

const storesInScope = `(SELECT * FROM stores WHERE organization_id = @organizationID AND id = ANY(@storeIDs)) AS stores`

var (
	storeColumn   = column{"store", kindText, "stores.name"}
	skuColumn     = column{"sku", kindText, "products.sku"}
	barcodeColumn = column{"barcode", kindText, `array_to_string(ARRAY(SELECT jsonb_array_elements_text(products.barcodes)), ', ')`}
)
