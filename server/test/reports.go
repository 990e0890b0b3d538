package test

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

// SellAt posts a card sale of lines that was made in storeID at createdAt, an RFC 3339 time not after the clock's.
func (s *Shop) SellAt(storeID uuid.UUID, createdAt string, lines ...schema.SaleLineInput) schema.Sale {
	s.Server.t.Helper()
	instant, err := time.Parse(time.RFC3339, createdAt)
	require.NoError(s.Server.t, err)
	input := s.BuildSale(lines...)
	input.StoreID, input.CreatedAt = storeID, instant
	return s.Sell(input)
}

// GetAnalytics returns the owner's figures of all stores, for the inclusive dates from and to.
func (s *Shop) GetAnalytics(from, to string) schema.Analytics {
	s.Server.t.Helper()
	return Decode[schema.Analytics](s.Owner.Get("/analytics?from=" + from + "&to=" + to))
}

// RefundFirstLine refunds one unit of the first line of sold, in cash, as the owner.
func (s *Shop) RefundFirstLine(sold schema.Sale, returnsToStock bool) {
	s.Server.t.Helper()
	s.Owner.Post("/sales/"+sold.ID.String()+"/refunds", schema.RefundInput{
		ID: uuid.New(), Lines: []schema.RefundLineInput{{LineNumber: 1, Qty: money.One}},
		Method: schema.RefundMethodCash, ReturnsToStock: returnsToStock,
	}).RequireStatus(http.StatusCreated)
}

// PostDelivery posts a receipt of qty of productID from the supplier "Cocoa Ltd", with its document number "0042".
func (s *Shop) PostDelivery(productID uuid.UUID, qty money.Decimal) schema.Receipt {
	s.Server.t.Helper()
	header := s.BuildReceiptOperation(schema.ReceiptOperationTypeSetHeader)
	header.Supplier, header.SupplierDocNo = new("Cocoa Ltd"), new("0042")
	return s.PostNewReceipt(header, s.BuildReceiptScan(productID, qty))
}

// ReverseDelivery reverses a posted receipt, which leaves a new draft.
func (s *Shop) ReverseDelivery(posted schema.Receipt) {
	s.Server.t.Helper()
	Decode[schema.Receipt](s.SendReceiptReversal(posted.ID, uuid.New()))
}

// HandOverPaidElsewhere places an order of line for the customer "Hotel Aster", and hands it over without a sale.
func (s *Shop) HandOverPaidElsewhere(line schema.SaleLineInput) {
	s.Server.t.Helper()
	order := Decode[schema.Order](s.Owner.Post("/orders", schema.OrderInput{
		ID: uuid.New(), StoreID: s.StoreID, CustomerName: "Hotel Aster",
		Lines: []schema.OrderLineInput{{ProductID: *line.ProductID, Qty: line.Qty, Price: line.Price}},
	}))
	for _, status := range []schema.OrderStatus{schema.OrderStatusConfirmed, schema.OrderStatusHandedOver} {
		s.Owner.Post("/orders/"+order.ID.String()+"/status", schema.OrderStatusChange{Status: status}).RequireStatus(http.StatusOK)
	}
}
