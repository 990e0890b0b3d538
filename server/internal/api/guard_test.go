package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/test"
)

func getStatusInOrganization(t *testing.T, shop *test.Shop, path string, organizationID uuid.UUID) int {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, shop.Server.URL+path, nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+shop.Owner.Token)
	request.Header.Set("X-Organization-Id", organizationID.String())
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestRequestForTheSessionsOrganizationIsAccepted(t *testing.T) {
	shop := test.NewShop(t)

	require.Equal(t, http.StatusOK, getStatusInOrganization(t, shop, "/products", shop.OrganizationID))
}

func TestRequestForAnotherOrganizationIsRefused(t *testing.T) {
	require.Equal(t, http.StatusForbidden, getStatusInOrganization(t, test.NewShop(t), "/products", uuid.New()))
}

func TestAccountIsReadableWithAStaleOrganization(t *testing.T) {
	require.Equal(t, http.StatusOK, getStatusInOrganization(t, test.NewShop(t), "/me", uuid.New()))
}
