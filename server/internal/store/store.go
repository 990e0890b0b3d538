package store

import (
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/schema"
)

// ListStores returns the principal's stores, oldest first. Only the owner sees their codes.
func ListStores(db *gorm.DB, principal access.Principal) ([]schema.Store, error) {
	stores := []schema.Store{}
	err := db.Raw(`
		SELECT stores.*, organizations.currency FROM stores
		JOIN organizations ON organizations.id = stores.organization_id
		WHERE stores.organization_id = ? AND stores.id IN ? ORDER BY stores.created_at, stores.id`,
		principal.OrganizationID, access.ListStoreIDs(principal.ListAssignedStores())).Scan(&stores).Error
	if !principal.HasPermission(schema.PermissionManageOrganization) {
		for index := range stores {
			stores[index].Code = ""
		}
	}
	return stores, err
}
