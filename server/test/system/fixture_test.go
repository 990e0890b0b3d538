package system

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/auth"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

// fixture is a shop whose owner creates, in the first store, the records that a request needs.
type fixture struct {
	*test.Shop
	t             testing.TB
	secondStoreID uuid.UUID
	product       schema.Product
	uniqueCount   int
}

func newFixture(t testing.TB, server *test.Server) *fixture {
	shop := server.ConnectShop()
	return &fixture{
		Shop:          shop,
		t:             t,
		secondStoreID: shop.AddStore("Riverside", "Europe/Berlin"),
		product:       shop.AddProduct(test.BuildProduct("Milk", 250, "4006381333931")),
	}
}

func (f *fixture) now() time.Time {
	return f.Server.Clock.Now()
}

// generatePhone returns a new number from a range reserved for fiction.
func (f *fixture) generatePhone() string {
	areaCodes := []int{212, 213, 312, 415, 617}
	f.uniqueCount++
	return fmt.Sprintf("+1%d55501%02d", areaCodes[f.uniqueCount/100], f.uniqueCount%100)
}

func (f *fixture) generatePIN() string {
	f.uniqueCount++
	return fmt.Sprintf("73%04d", f.uniqueCount)
}

// signUpUser returns a user without an organization. It writes the rows, because hashing a code is slow.
func (f *fixture) signUpUser() *test.Client {
	userID := uuid.New()
	f.Server.Exec("INSERT INTO users (id, phone) VALUES (?, ?)", userID, f.generatePhone())
	token, err := f.Server.App.Services.Auth.CreateSession(f.Server.DB, auth.Session{UserID: &userID})
	require.NoError(f.t, err)
	return f.Server.NewClient(token)
}

func (f *fixture) buildStoreQuery() map[string]string {
	return map[string]string{"storeId": f.StoreID.String()}
}

func (f *fixture) buildPeriodQuery() map[string]string {
	return map[string]string{"storeId": f.StoreID.String(), "from": "2026-03-01", "to": "2026-03-31"}
}

func (f *fixture) addProduct() schema.Product {
	return f.AddProduct(test.BuildProduct("Bread", 300))
}

func (f *fixture) buildPhoto() []byte {
	var buffer bytes.Buffer
	require.NoError(f.t, jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	return buffer.Bytes()
}

func (f *fixture) addProductWithPhoto() schema.Product {
	upload := request{pathValue: f.addProduct().ID.String(), file: f.buildPhoto()}
	return test.Decode[schema.Product](upload.send(f.Owner.Client, "PUT /products/{id}/photo"))
}

func (f *fixture) buildCashierInput() schema.MembershipInput {
	return schema.MembershipInput{
		Role: schema.RoleCashier, DisplayName: "Cashier", StoreIDs: []uuid.UUID{f.StoreID}, PIN: new(f.generatePIN()),
	}
}

// inviteToNewShop returns the id of an invitation for the phone of caller, or for an unknown one when it has none.
func (f *fixture) inviteToNewShop(caller test.Member) uuid.UUID {
	phone := f.generatePhone()
	if response := caller.Get("/me"); response.Status == http.StatusOK {
		if user := test.Decode[schema.Me](response).User; user != nil {
			phone = user.Phone
		}
	}
	shop := f.Server.ConnectShop()
	input := schema.MembershipInput{Role: schema.RoleManager, DisplayName: "Manager", StoreIDs: []uuid.UUID{shop.StoreID}, Phone: phone}
	return test.Decode[schema.Membership](shop.Owner.Post("/memberships", input)).ID
}

func (f *fixture) buildSale() schema.SaleInput {
	return f.BuildSale(test.BuildLine(f.product, 2*money.One))
}

func (f *fixture) buildReceiptOperations() schema.ReceiptOperations {
	return schema.ReceiptOperations{StoreID: f.StoreID, Operations: []schema.ReceiptOperation{
		{ID: uuid.New(), Type: schema.ReceiptOperationTypeSetHeader, OccurredAt: f.now(), Supplier: new("Dairy"), SupplierDocNo: new("D-1")},
		{ID: uuid.New(), Type: schema.ReceiptOperationTypeAddQty, OccurredAt: f.now(), ProductID: &f.product.ID, QtyDelta: new(3 * money.One)},
		{
			ID: uuid.New(), Type: schema.ReceiptOperationTypeSetLine, OccurredAt: f.now(), ProductID: &f.product.ID,
			ExpectedQty: new(4 * money.One), UnitCost: new(int64(120)),
		},
	}}
}

func (f *fixture) addReceiptDraft() schema.Receipt {
	return test.Decode[schema.Receipt](f.Owner.Post("/receipts/"+uuid.NewString()+"/operations", f.buildReceiptOperations()))
}

func (f *fixture) addPostedReceipt() schema.Receipt {
	draft := f.addReceiptDraft()
	return test.Decode[schema.Receipt](f.Owner.Post("/receipts/"+draft.ID.String()+"/post", schema.DraftPosting{Version: draft.Version}))
}

func (f *fixture) buildCountOperations() schema.StockCountOperations {
	return schema.StockCountOperations{StoreID: f.StoreID, Operations: []schema.StockCountOperation{
		{ID: uuid.New(), Type: schema.StockCountOperationTypeSetHeader, OccurredAt: f.now(), Scope: new(schema.StockCountScopePartial)},
		{ID: uuid.New(), Type: schema.StockCountOperationTypeAddQty, OccurredAt: f.now(), ProductID: &f.product.ID, QtyDelta: new(3 * money.One)},
	}}
}

func (f *fixture) addCountDraft() schema.StockCount {
	return test.Decode[schema.StockCount](f.Owner.Post("/stock-counts/"+uuid.NewString()+"/operations", f.buildCountOperations()))
}

func (f *fixture) buildShiftOpening() schema.ShiftOpening {
	return schema.ShiftOpening{StoreID: f.StoreID, DeviceID: uuid.New(), OpeningCash: 10_000, OpenedAt: f.now()}
}

func (f *fixture) openShift() string {
	shiftID := uuid.NewString()
	f.Owner.Put("/shifts/"+shiftID, f.buildShiftOpening()).RequireStatus(http.StatusNoContent)
	return shiftID
}

func (f *fixture) buildOrder() schema.OrderInput {
	return schema.OrderInput{
		ID: uuid.New(), StoreID: f.StoreID, CustomerName: "Canal Café", CustomerPhone: "+12025550199", IsPickup: true,
		Lines: []schema.OrderLineInput{{ProductID: f.product.ID, Qty: 2 * money.One, Price: f.product.SalePrice}},
	}
}

// addOrder places a pickup order, advances it through statuses, and returns its id.
func (f *fixture) addOrder(statuses ...schema.OrderStatus) string {
	orderID := test.Decode[schema.Order](f.Owner.Post("/orders", f.buildOrder())).ID.String()
	for _, status := range statuses {
		f.Owner.Post("/orders/"+orderID+"/status", schema.OrderStatusChange{Status: status}).RequireStatus(http.StatusOK)
	}
	return orderID
}
