package sale

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

const (
	unknownBarcodeLimit = 500
	popularProductLimit = 24
	popularityDayCount  = 14
)

// The name of an unknown line is its barcode as scanned, before normalization.
const unknownBarcodesQuery = `
	SELECT (array_agg(name ORDER BY created_at DESC))[1] AS barcode,
		(array_agg(price ORDER BY created_at DESC, line_number DESC))[1] AS last_price,
		count(DISTINCT sale_id) AS sale_count, max(created_at) AS last_sold_at
	FROM sale_lines AS lines JOIN sales ON sales.organization_id = lines.organization_id AND sales.id = sale_id
	WHERE lines.organization_id = ? AND lines.store_id IN ? AND lines.barcode IS NOT NULL
		AND NOT EXISTS (SELECT FROM product_barcodes WHERE organization_id = lines.organization_id AND normalized_barcode = lines.barcode)
	GROUP BY lines.barcode ORDER BY last_sold_at DESC, lines.barcode LIMIT ?`

// ListUnknownBarcodes returns the barcodes that were sold in assigned stores and still have
// no product, most recently sold first. It needs manageProducts.
func (s *Service) ListUnknownBarcodes(ctx context.Context, principal access.Principal) (schema.UnknownBarcodeList, error) {
	items := []schema.UnknownBarcode{}
	err := s.db.WithContext(ctx).Raw(unknownBarcodesQuery,
		principal.OrganizationID, access.ListStoreIDs(principal.Stores), unknownBarcodeLimit).Scan(&items).Error
	for index := range items {
		items[index].LastSoldAt = items[index].LastSoldAt.UTC()
	}
	return schema.UnknownBarcodeList{Items: items}, err
}

const popularProductsQuery = `
	SELECT id FROM (
		SELECT product_id, count(*) AS line_count FROM sale_lines
		WHERE organization_id = @organizationID AND store_id = @storeID AND local_date >= @firstDate GROUP BY product_id
	) AS sold
	JOIN products ON organization_id = @organizationID AND id = product_id
	WHERE active AND NOT deleted ORDER BY line_count DESC, name, id LIMIT @limit`

// ListPopularProducts returns the active products on the most sale lines of a store's recent days. It needs sell.
func (s *Service) ListPopularProducts(ctx context.Context, principal access.Principal, storeID uuid.UUID) (schema.ProductIDList, error) {
	saleStore, err := principal.RequireStore(storeID)
	if err != nil {
		return schema.ProductIDList{}, err
	}
	localNow, err := saleStore.ToLocalTime(s.now())
	if err != nil {
		return schema.ProductIDList{}, err
	}
	ids := []uuid.UUID{}
	err = s.db.WithContext(ctx).Raw(popularProductsQuery, database.Args{
		"organizationID": principal.OrganizationID,
		"storeID":        storeID,
		"firstDate":      localNow.AddDate(0, 0, 1-popularityDayCount).Format(time.DateOnly),
		"limit":          popularProductLimit,
	}).Scan(&ids).Error
	return schema.ProductIDList{Items: ids}, err
}
