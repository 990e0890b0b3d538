package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func TestAbsentSettingsKeepTheirValues(t *testing.T) {
	shop := test.NewShop(t)
	labels := []schema.ScaleLabel{{Prefix: "21", Content: schema.ScaleLabelContentWeight}}
	expected := *shop.Owner.GetMe().Organization
	expected.Name, expected.DefaultTaxRate, expected.TaxIncluded, expected.ScaleLabels = "Market", 19*money.One, false, labels
	shop.Owner.Patch("/organization", schema.OrganizationUpdate{
		Name: new("Market"), DefaultTaxRate: new(19 * money.One), TaxIncluded: new(false), ScaleLabels: &labels,
	}).RequireStatus(http.StatusOK)

	require.Equal(t, expected, test.Decode[schema.Organization](shop.Owner.Patch("/organization", schema.OrganizationUpdate{})))
}

func TestOwnerAllowsCashiersToRefundAndDiscount(t *testing.T) {
	shop := test.NewShop(t)
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)

	shop.Owner.Patch("/organization", schema.OrganizationUpdate{CashiersCanRefund: new(true), CashiersCanDiscount: new(true)}).RequireStatus(http.StatusOK)

	require.Subset(t, cashier.GetMe().Permissions, []schema.Permission{schema.PermissionRefund, schema.PermissionDiscount})
}

func TestRepeatedScalePrefixIsRefused(t *testing.T) {
	labels := []schema.ScaleLabel{{Prefix: "21", Content: schema.ScaleLabelContentWeight}, {Prefix: "21", Content: schema.ScaleLabelContentPrice}}

	test.NewShop(t).Owner.Patch("/organization", schema.OrganizationUpdate{ScaleLabels: &labels}).
		RequireError(http.StatusUnprocessableEntity, "duplicate_scale_prefix")
}
