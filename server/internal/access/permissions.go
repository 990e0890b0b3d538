// Package access holds the permission table and the caller's store scope.
package access

import (
	"slices"

	"tillory/server/internal/schema"
)

var (
	cashierPermissions = []schema.Permission{
		schema.PermissionViewProducts,
		schema.PermissionSell,
		schema.PermissionHandOverOrders,
	}
	stockClerkPermissions = []schema.Permission{
		schema.PermissionViewProducts,
		schema.PermissionViewCosts,
		schema.PermissionViewStock,
		schema.PermissionReceive,
		schema.PermissionCountStock,
	}
	managerPermissions = slices.Concat(stockClerkPermissions, []schema.Permission{
		schema.PermissionManageProducts,
		schema.PermissionManageStock,
		schema.PermissionSell,
		schema.PermissionDiscount,
		schema.PermissionRefund,
		schema.PermissionManageSales,
		schema.PermissionHandOverOrders,
		schema.PermissionManageOrders,
		schema.PermissionViewAnalytics,
		schema.PermissionExport,
	})
	ownerPermissions = slices.Concat(managerPermissions, []schema.Permission{
		schema.PermissionManageTeam,
		schema.PermissionManageOrganization,
	})

	permissionsByRole = map[schema.Role][]schema.Permission{
		schema.RoleCashier:    cashierPermissions,
		schema.RoleStockClerk: stockClerkPermissions,
		schema.RoleManager:    managerPermissions,
		schema.RoleOwner:      ownerPermissions,
	}
)

// Policy holds the organization's settings that operations check on every request.
type Policy struct {
	CashiersCanRefund   bool
	CashiersCanDiscount bool
	DefaultTaxRate      schema.TaxRate
	TaxIncluded         bool
}

// ListPermissions returns what role may do under policy. An empty role may do nothing.
func ListPermissions(role schema.Role, policy Policy) []schema.Permission {
	permissions := append([]schema.Permission{}, permissionsByRole[role]...)
	if role == schema.RoleCashier && policy.CashiersCanRefund {
		permissions = append(permissions, schema.PermissionRefund)
	}
	if role == schema.RoleCashier && policy.CashiersCanDiscount {
		permissions = append(permissions, schema.PermissionDiscount)
	}
	return permissions
}
