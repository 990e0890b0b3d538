package account_test

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/app"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

func deleteAccount(client *test.Client, deletesOrganizations bool) test.Response {
	return client.Post("/me/deletion", schema.AccountDeletion{DeleteOrganizations: deletesOrganizations})
}

// findTablesContaining returns the tables in which any column of any row contains text.
func findTablesContaining(t *testing.T, server *test.Server, text string) []string {
	var tables, matches []string
	require.NoError(t, server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)
	for _, table := range tables {
		var isFound bool
		query := fmt.Sprintf("SELECT EXISTS (SELECT FROM %q AS stored WHERE strpos(stored::text, ?) > 0)", table)
		require.NoError(t, server.DB.Raw(query, text).Scan(&isFound).Error)
		if isFound {
			matches = append(matches, table)
		}
	}
	return matches
}

func TestNoPhoneOrNameRemainsInAnyTable(t *testing.T) {
	const phone, name = "+12025550199", "Deputy manager"
	shop := test.NewShop(t)
	server, person := shop.Server, shop.Server.SignIn(phone)
	person.RespondToInvitation(shop.Invite(phone).ID, true).RequireStatus(http.StatusOK)
	person.RespondToInvitation(server.ConnectShop().Invite(phone).ID, false).RequireStatus(http.StatusOK)
	server.ConnectShop().Invite(phone)
	request := test.BuildConnectionRequest()
	request.Note = "Call " + name + " on " + phone
	person.Post("/connection-requests", request).RequireStatus(http.StatusCreated)
	person.Put("/devices/"+uuid.NewString(), schema.DeviceStatus{Name: name + "'s phone", StoreID: shop.StoreID}).RequireStatus(http.StatusNoContent)
	milk := shop.AddProduct(test.BuildProduct("Milk", 250))
	person.Post("/sales", shop.BuildSale(test.BuildLine(milk, money.One))).RequireStatus(http.StatusCreated)
	server.Clock.Advance(time.Minute)
	server.RequestCode(phone)
	require.Subset(t, findTablesContaining(t, server, phone), []string{"users", "memberships", "rate_limits", "sign_in_codes"})

	deleteAccount(person, false).RequireStatus(http.StatusNoContent)

	require.Empty(t, findTablesContaining(t, server, phone))
	require.Empty(t, findTablesContaining(t, server, name))
}

func TestDeletionRevokesEverySession(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)
	otherSession := shop.Server.SignIn(manager.GetMe().User.Phone)

	deleteAccount(manager.Client, false).RequireStatus(http.StatusNoContent)

	otherSession.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestSalesKeepTheMembershipOfADeletedAccount(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)
	sale := shop.BuildSale(test.BuildLine(shop.AddProduct(test.BuildProduct("Milk", 250)), money.One))
	manager.Post("/sales", sale).RequireStatus(http.StatusCreated)

	deleteAccount(manager.Client, false).RequireStatus(http.StatusNoContent)

	require.Contains(t, findTablesContaining(t, shop.Server, manager.MembershipID.String()), "sales")
}

func TestDeletedAccountCannotBeReactivated(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)
	deleteAccount(manager.Client, false).RequireStatus(http.StatusNoContent)

	shop.UpdateMembership(manager.MembershipID, schema.MembershipUpdate{Active: new(true)}).RequireError(http.StatusNotFound, "not_found")
}

func TestDeletedNumberSignsUpAsANewUser(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)
	deleted := manager.GetMe().User
	deleteAccount(manager.Client, false).RequireStatus(http.StatusNoContent)

	me := shop.Server.SignIn(deleted.Phone).GetMe()

	require.NotEqual(t, deleted.ID, me.User.ID)
	require.Empty(t, me.Memberships)
}

func TestOwnerMustConfirmDeletingTheOrganization(t *testing.T) {
	refusal := deleteAccount(test.NewShop(t).Owner.Client, false).RequireError(http.StatusConflict, "owns_organization")

	require.Equal(t, []any{"Corner Market"}, refusal.Details["organizationNames"])
}

func TestOrganizationSurvivesItsFormerOwner(t *testing.T) {
	shop := test.NewShop(t)
	successor := shop.AddMember(schema.RoleManager, shop.StoreID)
	transferOwnership(shop, successor.MembershipID).RequireStatus(http.StatusOK)

	deleteAccount(shop.Owner.Client, true).RequireStatus(http.StatusNoContent)

	require.Equal(t, shop.OrganizationID, successor.GetMe().Organization.ID)
}

func TestDeletingAnOrganizationRemovesAllOfItsRows(t *testing.T) {
	shop := test.NewShop(t)
	milk := shop.AddProduct(test.BuildProduct("Milk", 250, "4006381333931"))
	shop.Sell(shop.BuildSale(test.BuildLine(milk, money.One)))
	insertDocuments(shop, milk.ID)
	shop.AddMember(schema.RoleCashier, shop.StoreID)

	deleteAccount(shop.Owner.Client, true).RequireStatus(http.StatusNoContent)

	require.Empty(t, findTablesContaining(t, shop.Server, shop.OrganizationID.String()))
}

func TestOnlyTheOwnersDeletionRemovesProductPhotos(t *testing.T) {
	rootDirectory := t.TempDir()
	shop := test.NewServer(t, func(dependencies *app.Dependencies) { dependencies.PhotoDirectory = rootDirectory }).ConnectShop()
	photoDirectory := filepath.Join(rootDirectory, shop.OrganizationID.String())
	require.NoError(t, os.Mkdir(photoDirectory, 0o700))

	deleteAccount(shop.AddMember(schema.RoleManager, shop.StoreID).Client, true).RequireStatus(http.StatusNoContent)
	require.DirExists(t, photoDirectory)

	deleteAccount(shop.Owner.Client, true).RequireStatus(http.StatusNoContent)
	require.NoDirExists(t, photoDirectory)
}

func TestDeletingAnOrganizationLeavesOthers(t *testing.T) {
	shop := test.NewShop(t)

	deleteAccount(shop.Server.ConnectShop().Owner.Client, true).RequireStatus(http.StatusNoContent)

	require.Equal(t, shop.OrganizationID, shop.Owner.GetMe().Organization.ID)
}
