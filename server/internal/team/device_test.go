package team_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

func TestOwnerSeesTheLatestStatusOfADevice(t *testing.T) {
	shop := test.NewShop(t)
	deviceID := uuid.New()
	path := "/devices/" + deviceID.String()
	shop.Owner.Put(path, schema.DeviceStatus{Name: "Pixel", StoreID: shop.StoreID, PendingCount: 3}).RequireStatus(http.StatusNoContent)
	shop.Server.Clock.Advance(time.Hour)
	shop.AddMember(schema.RoleCashier, shop.StoreID).
		Put(path, schema.DeviceStatus{Name: "Pixel", StoreID: shop.StoreID, FailedCount: 1}).RequireStatus(http.StatusNoContent)

	devices := test.Decode[schema.DeviceList](shop.Owner.Get("/devices")).Items

	require.Len(t, devices, 1)
	devices[0].SyncedAt = devices[0].SyncedAt.UTC()
	require.Equal(t, schema.Device{
		ID: deviceID, Name: "Pixel", StoreID: shop.StoreID, MemberName: "cashier", FailedCount: 1, SyncedAt: shop.Server.Clock.Now(),
	}, devices[0])
}

func TestDevicesOfAnotherOrganizationAreNotListed(t *testing.T) {
	shop := test.NewShop(t)
	shop.Owner.Put("/devices/"+uuid.NewString(), schema.DeviceStatus{StoreID: shop.StoreID}).RequireStatus(http.StatusNoContent)

	require.JSONEq(t, `{"items": []}`, string(shop.Server.ConnectShop().Owner.Get("/devices").Body))
}
