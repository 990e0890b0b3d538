package account_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

func TestRenamingAUserRenamesTheMembership(t *testing.T) {
	me := test.Decode[schema.Me](test.NewShop(t).Owner.Patch("/me", schema.UserUpdate{DisplayName: " New name "}))

	require.Equal(t, []string{"New name", "New name"}, []string{me.User.DisplayName, me.Membership.DisplayName})
}

func TestMemberSeesOnlyAssignedStores(t *testing.T) {
	shop := test.NewShop(t)
	harbourID := shop.AddStore("Harbour", "Europe/Berlin")

	me := shop.AddMember(schema.RoleManager, harbourID).GetMe()

	require.Len(t, me.Stores, 1)
	require.Equal(t, harbourID, me.Stores[0].ID)
}

func TestOnlyTheOwnerSeesStoreCodes(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)

	require.Len(t, shop.Owner.GetMe().Stores[0].Code, 6)
	require.Empty(t, manager.GetMe().Stores[0].Code)
}
