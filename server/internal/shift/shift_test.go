package shift_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/database"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

// register is a shop with a cashier who has opened a shift with 100.00.
type register struct {
	*test.Shop
	cashier test.Member
	shiftID uuid.UUID
	opening schema.ShiftOpening
	path    string
}

func newRegister(t *testing.T) register {
	shop := test.NewShop(t)
	r := register{Shop: shop, cashier: shop.AddMember(schema.RoleCashier, shop.StoreID), shiftID: uuid.New()}
	r.path = "/shifts/" + r.shiftID.String()
	r.opening = schema.ShiftOpening{StoreID: shop.StoreID, DeviceID: uuid.New(), OpeningCash: 10000, OpenedAt: shop.Server.Clock.Now()}
	r.cashier.Put(r.path, r.opening).RequireStatus(http.StatusNoContent)
	return r
}

func (r register) sellSplit(cashAmount, cardAmount int64) schema.Sale {
	input := r.BuildSale(schema.SaleLineInput{Barcode: new("12345"), Qty: 2 * money.One, Price: (cashAmount + cardAmount) / 2})
	input.Method, input.CardAmount, input.Tendered, input.ShiftID = schema.PaymentMethodSplit, &cardAmount, new(int64(5000)), &r.shiftID
	return r.Sell(input)
}

func (r register) refundOnePiece(sold schema.Sale, method schema.RefundMethod) {
	r.Owner.Post("/sales/"+sold.ID.String()+"/refunds", schema.RefundInput{
		ID: uuid.New(), Lines: []schema.RefundLineInput{{LineNumber: 1, Qty: money.One}}, Method: method, ShiftID: &r.shiftID,
	}).RequireStatus(http.StatusCreated)
}

func (r register) buildMovement(direction schema.CashDirection, amount int64) schema.CashMovement {
	return schema.CashMovement{ID: uuid.New(), Direction: direction, Amount: amount, OccurredAt: r.Server.Clock.Now(), MembershipID: &r.cashier.MembershipID}
}

func (r register) postMovement(movement schema.CashMovement) test.Response {
	return r.cashier.Post(r.path+"/cash-movements", movement)
}

func (r register) closeShift(countedCash int64) test.Response {
	return r.cashier.Post(r.path+"/close", schema.ShiftClosing{CountedCash: countedCash, ClosedAt: r.Server.Clock.Now()})
}

func (r register) getReport() schema.Shift {
	return test.Decode[schema.Shift](r.cashier.Get(r.path))
}

func TestReportAddsUpTheShift(t *testing.T) {
	r := newRegister(t)
	r.refundOnePiece(r.sellSplit(700, 300), schema.RefundMethodCash)
	r.refundOnePiece(r.sellSplit(200, 600), schema.RefundMethodCard)
	cashIn := r.buildMovement(schema.CashDirectionIn, 2000)
	r.Server.Clock.Advance(time.Hour)
	cashOut := r.buildMovement(schema.CashDirectionOut, 5000)
	r.postMovement(cashIn).RequireStatus(http.StatusNoContent)
	r.postMovement(cashOut).RequireStatus(http.StatusNoContent)

	r.closeShift(7350).RequireStatus(http.StatusNoContent)

	require.Equal(t, schema.Shift{
		ID: r.shiftID, StoreID: r.StoreID, OpenedByName: "cashier", OpenedAt: r.opening.OpenedAt, ClosedAt: new(r.Server.Clock.Now()),
		OpeningCash: 10000, SaleCount: 2, CashSales: 900, CardSales: 900, CashRefunds: 500, CardRefunds: 400, CashIn: 2000, CashOut: 5000,
		ExpectedCash: 7400, CountedCash: new(int64(7350)), Difference: new(int64(-50)), CashMovements: []schema.CashMovement{cashIn, cashOut},
	}, r.getReport())
}

func TestSaleThatSyncsAfterClosingBelongsToItsShift(t *testing.T) {
	r := newRegister(t)
	r.closeShift(10700).RequireStatus(http.StatusNoContent)

	r.sellSplit(700, 300)

	require.Zero(t, *r.getReport().Difference)
}

func TestRepeatedQueueChangesNothing(t *testing.T) {
	r := newRegister(t)
	movement := r.buildMovement(schema.CashDirectionOut, 500)
	r.postMovement(movement).RequireStatus(http.StatusNoContent)
	r.closeShift(9500).RequireStatus(http.StatusNoContent)
	expected := r.getReport()
	r.Server.Clock.Advance(time.Hour)

	r.cashier.Put(r.path, r.opening).RequireStatus(http.StatusNoContent)
	r.postMovement(movement).RequireStatus(http.StatusNoContent)
	r.closeShift(9500).RequireStatus(http.StatusNoContent)

	require.Equal(t, expected, r.getReport())
}

func TestShiftOpensWhileAnotherOfTheDeviceIsOpen(t *testing.T) {
	r := newRegister(t)

	r.cashier.Put("/shifts/"+uuid.NewString(), r.opening).RequireStatus(http.StatusNoContent)
}

func TestLateShiftKeepsItsTimeAndMember(t *testing.T) {
	r := newRegister(t)
	path := "/shifts/" + uuid.NewString()
	r.opening.OpenedAt, r.opening.MembershipID = r.opening.OpenedAt.AddDate(0, 0, -3), &r.cashier.MembershipID
	r.Server.Exec("UPDATE memberships SET active = false WHERE id = ?", r.cashier.MembershipID)

	r.Owner.Put(path, r.opening).RequireStatus(http.StatusNoContent)

	report := test.Decode[schema.Shift](r.Owner.Get(path))
	require.Equal(t, r.opening.OpenedAt, report.OpenedAt)
	require.Equal(t, "cashier", report.OpenedByName)
}

func TestShiftNeverClosesBeforeItOpened(t *testing.T) {
	r := newRegister(t)

	r.cashier.Post(r.path+"/close", schema.ShiftClosing{ClosedAt: r.opening.OpenedAt.Add(-time.Hour)}).RequireStatus(http.StatusNoContent)

	require.Equal(t, r.opening.OpenedAt, *r.getReport().ClosedAt)
}

func TestSecondClosingCountIsRefused(t *testing.T) {
	r := newRegister(t)
	r.closeShift(9000).RequireStatus(http.StatusNoContent)

	r.closeShift(10000).RequireError(http.StatusConflict, "shift_already_closed")
}

func TestShiftIDWithOtherContentIsRefused(t *testing.T) {
	r := newRegister(t)
	r.opening.OpeningCash++

	r.cashier.Put(r.path, r.opening).RequireError(http.StatusConflict, "id_conflict")
}

func TestCashMovementIDWithOtherContentIsRefused(t *testing.T) {
	r := newRegister(t)
	movement := r.buildMovement(schema.CashDirectionOut, 500)
	r.postMovement(movement).RequireStatus(http.StatusNoContent)
	movement.Amount++

	r.postMovement(movement).RequireError(http.StatusConflict, "id_conflict")
}

func TestCashMovementOfZeroIsRefused(t *testing.T) {
	r := newRegister(t)

	r.postMovement(r.buildMovement(schema.CashDirectionIn, 0)).RequireError(http.StatusUnprocessableEntity, "invalid_amount")
}

func TestUnknownMemberIsRefused(t *testing.T) {
	r := newRegister(t)
	unknownID := new(uuid.New())
	movement := r.buildMovement(schema.CashDirectionIn, 500)
	r.opening.MembershipID, movement.MembershipID = unknownID, unknownID

	for _, response := range []test.Response{
		r.cashier.Put("/shifts/"+uuid.NewString(), r.opening),
		r.postMovement(movement),
		r.cashier.Post(r.path+"/close", schema.ShiftClosing{ClosedAt: r.opening.OpenedAt, MembershipID: unknownID}),
	} {
		response.RequireError(http.StatusUnprocessableEntity, "unknown_cashier")
	}
}

func TestShiftOfUnassignedStoreIsForbidden(t *testing.T) {
	r := newRegister(t)
	r.cashier = r.AddMember(schema.RoleCashier, r.AddStore("Harbour", "UTC"))

	for _, response := range []test.Response{r.cashier.Get(r.path), r.postMovement(r.buildMovement(schema.CashDirectionIn, 500)), r.closeShift(0)} {
		response.RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestShiftOfAnotherOrganizationIsNotFound(t *testing.T) {
	r := newRegister(t)

	r.Server.ConnectShop().Owner.Get(r.path).RequireError(http.StatusNotFound, "not_found")
}

func TestListOmitsShiftsOfUnassignedStores(t *testing.T) {
	r := newRegister(t)
	manager := r.AddMember(schema.RoleManager, r.AddStore("Harbour", "UTC"))

	require.JSONEq(t, `{"items": []}`, string(manager.Get("/shifts").Body))
}

func TestListPagesNewestFirst(t *testing.T) {
	r := newRegister(t)
	for range database.ListPageSize {
		r.Server.Clock.Advance(time.Minute)
		r.opening.OpenedAt = r.Server.Clock.Now()
		r.cashier.Put("/shifts/"+uuid.NewString(), r.opening).RequireStatus(http.StatusNoContent)
	}

	first := test.Decode[schema.ShiftPage](r.Owner.Get("/shifts"))
	second := test.Decode[schema.ShiftPage](r.Owner.Get("/shifts?cursor=" + first.NextCursor))

	require.Equal(t, r.opening.OpenedAt, first.Items[0].OpenedAt)
	require.Equal(t, schema.ShiftPage{Items: []schema.Shift{r.getReport()}}, second)
}

func TestUnstorableOpeningTimeIsRefused(t *testing.T) {
	r := newRegister(t)
	r.opening.OpenedAt = time.Date(0, time.January, 1, 0, 0, 0, 0, time.UTC)

	r.cashier.Put("/shifts/"+uuid.NewString(), r.opening).RequireError(http.StatusBadRequest, "invalid_request")
}
