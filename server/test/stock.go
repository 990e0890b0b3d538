package test

import (
	"net/http"

	"github.com/google/uuid"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

// BuildAdjustment returns a correction of productID in the shop's first store.
func (s *Shop) BuildAdjustment(productID uuid.UUID, qtyDelta money.Decimal) schema.StockAdjustment {
	return schema.StockAdjustment{
		ID: uuid.New(), StoreID: s.StoreID, ProductID: productID, QtyDelta: qtyDelta, Reason: schema.AdjustmentReasonCorrection,
	}
}

// AddStockedProduct saves a product that sells at 2.00 and costs 1.00, with qty in the shop's first store.
func (s *Shop) AddStockedProduct(name string, qty money.Decimal) schema.Product {
	s.Server.t.Helper()
	product := s.AddProduct(BuildProduct(name, 200))
	s.Owner.Post("/stock-adjustments", s.BuildAdjustment(product.ID, qty)).RequireStatus(http.StatusNoContent)
	return product
}

// ListMovements returns the first page of the history of productID in storeID.
func (s *Shop) ListMovements(storeID, productID uuid.UUID) []schema.StockMovement {
	s.Server.t.Helper()
	return Decode[schema.StockMovementPage](s.Owner.Get("/stock-movements?storeId=" + storeID.String() + "&productId=" + productID.String())).Items
}

// BuildReceiptOperation returns an operation of operationType that occurs now and has no other field.
func (s *Shop) BuildReceiptOperation(operationType schema.ReceiptOperationType) schema.ReceiptOperation {
	return schema.ReceiptOperation{ID: uuid.New(), Type: operationType, OccurredAt: s.Server.Clock.Now()}
}

// BuildReceiptScan returns an operation that adds qty of productID to a receipt now.
func (s *Shop) BuildReceiptScan(productID uuid.UUID, qty money.Decimal) schema.ReceiptOperation {
	operation := s.BuildReceiptOperation(schema.ReceiptOperationTypeAddQty)
	operation.ProductID, operation.QtyDelta = &productID, &qty
	return operation
}

// SendReceiptOperations sends a batch for a receipt of the shop's first store, as the owner.
func (s *Shop) SendReceiptOperations(id uuid.UUID, operations ...schema.ReceiptOperation) Response {
	return s.Owner.Post("/receipts/"+id.String()+"/operations", schema.ReceiptOperations{StoreID: s.StoreID, Operations: operations})
}

// EditReceipt returns the result of a successful SendReceiptOperations.
func (s *Shop) EditReceipt(id uuid.UUID, operations ...schema.ReceiptOperation) schema.Receipt {
	s.Server.t.Helper()
	return Decode[schema.Receipt](s.SendReceiptOperations(id, operations...))
}

// SendReceiptPosting posts draft at its version, as the owner.
func (s *Shop) SendReceiptPosting(draft schema.Receipt) Response {
	return s.Owner.Post("/receipts/"+draft.ID.String()+"/post", schema.DraftPosting{Version: draft.Version})
}

// PostNewReceipt creates a receipt from operations and posts it.
func (s *Shop) PostNewReceipt(operations ...schema.ReceiptOperation) schema.Receipt {
	s.Server.t.Helper()
	return Decode[schema.Receipt](s.SendReceiptPosting(s.EditReceipt(uuid.New(), operations...)))
}

// SendReceiptReversal reverses the receipt with id into a draft with draftID, as the owner.
func (s *Shop) SendReceiptReversal(id, draftID uuid.UUID) Response {
	return s.Owner.Post("/receipts/"+id.String()+"/reversal", schema.ReceiptReversal{DraftID: draftID})
}
