package store_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

var harbour = schema.StoreInput{Name: "Harbour", City: "Hamburg", TimeZone: "Europe/Berlin", ShiftsEnabled: true}

func TestNewStoreGetsACodeAndTheOrganizationsCurrency(t *testing.T) {
	shop := test.NewShop(t)

	created := test.Decode[schema.Store](shop.Owner.Put("/stores/"+uuid.NewString(), harbour))

	require.Len(t, created.Code, 6)
	require.Equal(t, "EUR", created.Currency)
	require.Contains(t, shop.Owner.GetMe().Stores, created)
}

func TestEditedStoreKeepsItsCode(t *testing.T) {
	shop := test.NewShop(t)
	expected := schema.Store{
		ID: shop.StoreID, Name: "Harbour", City: "Hamburg", TimeZone: "Europe/Berlin", ShiftsEnabled: true, Currency: "EUR", Code: shop.GetStoreCode(),
	}

	require.Equal(t, expected, test.Decode[schema.Store](shop.Owner.Put("/stores/"+shop.StoreID.String(), harbour)))
}

func TestStoreOfAnotherOrganizationIsNotOverwritten(t *testing.T) {
	shop := test.NewShop(t)

	shop.Server.ConnectShop().Owner.Put("/stores/"+shop.StoreID.String(), harbour)

	require.Equal(t, "Main Street", shop.Owner.GetMe().Stores[0].Name)
}

func TestUnknownTimeZoneIsRefused(t *testing.T) {
	test.NewShop(t).Owner.Put("/stores/"+uuid.NewString(), schema.StoreInput{Name: "Harbour", TimeZone: "CET"}).
		RequireError(http.StatusUnprocessableEntity, "invalid_time_zone")
}
