package system

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

// A requestBuilder creates fresh records and returns a request that succeeds when caller has access.
type requestBuilder func(f *fixture, caller test.Member) request

func buildEmptyRequest(*fixture, test.Member) request { return request{} }

func buildStoreRequest(f *fixture, _ test.Member) request { return request{query: f.buildStoreQuery()} }

func buildPeriodRequest(f *fixture, _ test.Member) request {
	return request{query: f.buildPeriodQuery()}
}

func buildExportRequest(f *fixture, _ test.Member) request {
	return request{pathValue: "sales", query: f.buildPeriodQuery()}
}

var accountRequestBuilders = map[string]requestBuilder{
	"GET /healthz": buildEmptyRequest,
	"POST /auth/code": func(f *fixture, _ test.Member) request {
		return request{body: schema.CodeRequest{Phone: f.generatePhone()}}
	},
	"POST /auth/verify": func(f *fixture, _ test.Member) request {
		phone := f.generatePhone()
		return request{body: schema.CodeVerification{Phone: phone, Code: f.Server.RequestCode(phone)}}
	},
	"POST /auth/cashier": func(f *fixture, _ test.Member) request {
		cashier := f.buildCashierInput()
		f.Owner.Post("/memberships", cashier).RequireStatus(http.StatusCreated)
		// A new code also clears the lock that earlier wrong PINs caused.
		store := test.Decode[schema.Store](f.Owner.Post("/stores/"+f.StoreID.String()+"/code", nil))
		return request{body: schema.CashierCredentials{StoreCode: store.Code, PIN: *cashier.PIN}}
	},
	"DELETE /auth/session": buildEmptyRequest,
	"GET /me":              buildEmptyRequest,
	"PATCH /me": func(*fixture, test.Member) request {
		return request{body: schema.UserUpdate{DisplayName: "Renamed"}}
	},
	"PUT /me/membership": func(_ *fixture, caller test.Member) request {
		return request{body: schema.MembershipSelection{MembershipID: caller.MembershipID}}
	},
	"POST /me/deletion": func(*fixture, test.Member) request {
		return request{body: schema.AccountDeletion{DeleteOrganizations: true}}
	},
	"POST /connection-requests": func(f *fixture, _ test.Member) request {
		f.Server.Exec("UPDATE connection_requests SET status = 'rejected', reject_reason = 'Duplicate' WHERE status = 'pending'")
		return request{body: test.BuildConnectionRequest()}
	},
	"POST /invitations/{id}/response": func(f *fixture, caller test.Member) request {
		return request{pathValue: f.inviteToNewShop(caller).String(), body: schema.InvitationResponse{Accepted: true}}
	},
	"PATCH /organization": func(*fixture, test.Member) request {
		return request{body: schema.OrganizationUpdate{Name: new("Renamed"), Currency: new("EUR"), DefaultTaxRate: new(7 * money.One)}}
	},
	"PUT /organization/owner": func(f *fixture, _ test.Member) request {
		return request{body: schema.MembershipSelection{MembershipID: f.AddMember(schema.RoleManager, f.StoreID).MembershipID}}
	},
	"PUT /stores/{id}": func(*fixture, test.Member) request {
		return request{pathValue: uuid.NewString(), body: schema.StoreInput{Name: "Harbour", City: "Hamburg", TimeZone: "Europe/Berlin"}}
	},
	"POST /stores/{id}/code": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.StoreID.String()}
	},
	"GET /memberships": buildEmptyRequest,
	"POST /memberships": func(f *fixture, _ test.Member) request {
		return request{body: schema.MembershipInput{
			Role: schema.RoleManager, DisplayName: "Manager", StoreIDs: []uuid.UUID{f.StoreID}, Phone: f.generatePhone(),
		}}
	},
	"PATCH /memberships/{id}": func(f *fixture, _ test.Member) request {
		cashier := f.AddMember(schema.RoleCashier, f.StoreID)
		return request{pathValue: cashier.MembershipID.String(), body: schema.MembershipUpdate{DisplayName: new("Renamed")}}
	},
	"GET /devices": buildEmptyRequest,
	"PUT /devices/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: uuid.NewString(), body: schema.DeviceStatus{Name: "Register", StoreID: f.StoreID}}
	},
}

var stockRequestBuilders = map[string]requestBuilder{
	"GET /products": buildEmptyRequest,
	"PATCH /products": func(f *fixture, _ test.Member) request {
		return request{body: schema.ProductBulkUpdate{ProductIDs: []uuid.UUID{f.addProduct().ID}, SalePriceChange: new(5 * money.One)}}
	},
	"PUT /products/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: uuid.NewString(), body: test.BuildProduct("Butter", 239, uuid.NewString())}
	},
	"DELETE /products/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.addProduct().ID.String()}
	},
	"POST /internal-barcodes": func(f *fixture, _ test.Member) request {
		return request{body: schema.ProductSelection{ProductIDs: []uuid.UUID{f.addProduct().ID}}}
	},
	"PUT /products/{id}/photo": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.product.ID.String(), file: f.buildPhoto()}
	},
	"DELETE /products/{id}/photo": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.addProductWithPhoto().ID.String()}
	},
	"GET /product-photos/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.addProductWithPhoto().PhotoID.String()}
	},
	"POST /product-imports": func(f *fixture, _ test.Member) request {
		file := fmt.Appendf(nil, "Name,SKU,Price,Stock\nRice,%s,2.99,5\n", uuid.New())
		return request{file: file, form: map[string]string{"storeId": f.StoreID.String(), "dryRun": "false", "options": "{}"}}
	},
	"GET /stock": buildStoreRequest,
	"GET /stock-movements": func(f *fixture, _ test.Member) request {
		return request{query: map[string]string{"storeId": f.StoreID.String(), "productId": f.product.ID.String()}}
	},
	"POST /stock-adjustments": func(f *fixture, _ test.Member) request {
		return request{body: schema.StockAdjustment{
			ID: uuid.New(), StoreID: f.StoreID, ProductID: f.product.ID, QtyDelta: -money.One, Reason: schema.AdjustmentReasonDamaged,
		}}
	},
	"POST /stock-transfers": func(f *fixture, _ test.Member) request {
		return request{body: schema.StockTransfer{
			ID: uuid.New(), FromStoreID: f.StoreID, ToStoreID: f.secondStoreID,
			Lines: []schema.QuantityLine{{ProductID: f.product.ID, Qty: money.One}},
		}}
	},
	"GET /stock-counts": buildStoreRequest,
	"GET /stock-counts/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.addCountDraft().ID.String()}
	},
	"POST /stock-counts/{id}/operations": func(f *fixture, _ test.Member) request {
		return request{pathValue: uuid.NewString(), body: f.buildCountOperations()}
	},
	"POST /stock-counts/{id}/post": func(f *fixture, _ test.Member) request {
		draft := f.addCountDraft()
		return request{pathValue: draft.ID.String(), body: schema.DraftPosting{Version: draft.Version}}
	},
	"GET /receipts": buildStoreRequest,
	"GET /receipts/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.addReceiptDraft().ID.String()}
	},
	"POST /receipts/{id}/operations": func(f *fixture, _ test.Member) request {
		return request{pathValue: uuid.NewString(), body: f.buildReceiptOperations()}
	},
	"POST /receipts/{id}/post": func(f *fixture, _ test.Member) request {
		draft := f.addReceiptDraft()
		return request{pathValue: draft.ID.String(), body: schema.DraftPosting{Version: draft.Version}}
	},
	"POST /receipts/{id}/reversal": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.addPostedReceipt().ID.String(), body: schema.ReceiptReversal{DraftID: uuid.New()}}
	},
	"GET /suppliers":    buildEmptyRequest,
	"GET /reorder-list": buildStoreRequest,
}

var salesRequestBuilders = map[string]requestBuilder{
	"POST /sales": func(f *fixture, _ test.Member) request {
		return request{body: f.buildSale()}
	},
	"GET /sales":       buildPeriodRequest,
	"GET /sale-lookup": buildStoreRequest,
	"GET /sales/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.Sell(f.buildSale()).ID.String()}
	},
	"POST /sales/{id}/refunds": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.Sell(f.buildSale()).ID.String(), body: schema.RefundInput{
			ID: uuid.New(), Lines: []schema.RefundLineInput{{LineNumber: 1, Qty: money.One}}, Method: schema.RefundMethodCard, ReturnsToStock: true,
		}}
	},
	"POST /discarded-sales": func(*fixture, test.Member) request {
		return request{body: schema.DiscardedSale{ID: uuid.New(), Payload: "{}", Reason: "total_mismatch"}}
	},
	"GET /unknown-barcodes": buildEmptyRequest,
	"GET /popular-products": buildStoreRequest,
	"GET /shifts":           buildStoreRequest,
	"GET /shifts/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.openShift()}
	},
	"PUT /shifts/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: uuid.NewString(), body: f.buildShiftOpening()}
	},
	"POST /shifts/{id}/cash-movements": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.openShift(), body: schema.CashMovement{
			ID: uuid.New(), Direction: schema.CashDirectionOut, Amount: 500, Note: "Stamps", OccurredAt: f.now(),
		}}
	},
	"POST /shifts/{id}/close": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.openShift(), body: schema.ShiftClosing{CountedCash: 10_000, ClosedAt: f.now()}}
	},
	"GET /orders": buildStoreRequest,
	"POST /orders": func(f *fixture, _ test.Member) request {
		return request{body: f.buildOrder()}
	},
	"GET /order-summary": buildEmptyRequest,
	"GET /orders/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.addOrder(schema.OrderStatusConfirmed, schema.OrderStatusReady)}
	},
	"PUT /orders/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.addOrder(), body: schema.OrderUpdate{CustomerName: "Renamed", Lines: f.buildOrder().Lines}}
	},
	"POST /orders/{id}/status": func(f *fixture, _ test.Member) request {
		return request{
			pathValue: f.addOrder(schema.OrderStatusConfirmed, schema.OrderStatusReady),
			body:      schema.OrderStatusChange{Status: schema.OrderStatusHandedOver, Sale: new(f.buildSale())},
		}
	},
	"GET /dashboard": buildStoreRequest,
	"GET /analytics": buildPeriodRequest,
	"GET /analytics/products/{id}": func(f *fixture, _ test.Member) request {
		return request{pathValue: f.product.ID.String(), query: f.buildPeriodQuery()}
	},
	"GET /exports/{dataSet}":      buildExportRequest,
	"GET /exports/{dataSet}/file": buildExportRequest,
}

func (f *fixture) buildValidRequest(route string, caller test.Member) request {
	f.t.Helper()
	for _, builders := range []map[string]requestBuilder{accountRequestBuilders, stockRequestBuilders, salesRequestBuilders} {
		if build, isFound := builders[route]; isFound {
			return build(f, caller)
		}
	}
	f.t.Fatalf("route %q has no requestBuilder", route)
	return request{}
}
