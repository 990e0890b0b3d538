package product

import (
	"context"

	"github.com/google/uuid"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

// ListChanges returns the products that changed after cursor. It needs viewProducts.
// Error code: invalid_cursor.
func (s *Service) ListChanges(ctx context.Context, principal access.Principal, cursor string) (schema.ProductPage, error) {
	db := s.db.WithContext(ctx)
	position, isReset, err := database.ResolveSyncCursor(db, cursor)
	if err != nil {
		return schema.ProductPage{}, err
	}

	// Deletions come from the same statement: a second one could skip a row committed in between.
	rows, err := queryProducts(db, "WHERE organization_id = ? AND (version, id) > (?, ?) ORDER BY version, id LIMIT ?",
		principal.OrganizationID, position.Version, position.ID, database.SyncPageSize)
	if err != nil {
		return schema.ProductPage{}, err
	}

	page := schema.ProductPage{
		Items:      make([]schema.Product, 0, len(rows)),
		DeletedIDs: []uuid.UUID{},
		HasMore:    len(rows) == database.SyncPageSize,
		Reset:      isReset,
	}
	includesCost := principal.HasPermission(schema.PermissionViewCosts)
	for _, row := range rows {
		if row.Deleted {
			page.DeletedIDs = append(page.DeletedIDs, row.ID)
		} else {
			page.Items = append(page.Items, row.toSchema(includesCost))
		}
		position.Version, position.ID = row.Version, row.ID
	}
	page.Cursor, err = database.EncodeCursor(position)
	return page, err
}
