package system

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

// stockWorkload sends stock writes to a shop with two stores, and records their effect in a model.
// It is safe for concurrent use.
type stockWorkload struct {
	*fixture
	// failures receives refused requests. In a property test it is the rapid.T, which shrinks the case.
	failures require.TestingT
	storeIDs []uuid.UUID
	products []schema.Product
	model    *stockModel

	mutex sync.Mutex
	// followUps are the next steps of earlier operations, such as a refund, a posting or a hand-over.
	followUps []func(now time.Time)
}

// stockWrite is an operation with its indexes resolved.
type stockWrite struct {
	storeID, otherStoreID uuid.UUID
	lines                 []schema.QuantityLine
	now                   time.Time
	// occurredAt precedes now for work that was done offline.
	occurredAt time.Time
}

func newStockWorkload(t *testing.T, failures require.TestingT, server *test.Server) *stockWorkload {
	f := newFixture(t, server)
	w := &stockWorkload{fixture: f, failures: failures, storeIDs: []uuid.UUID{f.StoreID, f.secondStoreID}, model: newStockModel()}
	for index := range productCount {
		input := test.BuildProduct(fmt.Sprintf("Product %d", index), linePrice)
		input.SKU, input.Unit = input.Name, schema.UnitKg
		w.products = append(w.products, f.AddProduct(input))
	}
	return w
}

func (w *stockWorkload) requireSuccess(response test.Response) test.Response {
	require.Less(w.failures, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	return response
}

func (w *stockWorkload) post(path string, body any) test.Response {
	return w.requireSuccess(w.Owner.Post(path, body))
}

func (w *stockWorkload) addFollowUp(run func(now time.Time)) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.followUps = append(w.followUps, run)
}

// runFollowUp runs the follow-up at index, modulo their number, if there is one.
func (w *stockWorkload) runFollowUp(index int, now time.Time) {
	run := func(time.Time) {}
	w.mutex.Lock()
	if len(w.followUps) > 0 {
		index %= len(w.followUps)
		run = w.followUps[index]
		w.followUps = slices.Delete(w.followUps, index, index+1)
	}
	w.mutex.Unlock()
	run(now)
}

func (w *stockWorkload) recordLines(storeID uuid.UUID, lines []schema.QuantityLine, sign money.Decimal, occurredAt time.Time) {
	for _, line := range lines {
		w.model.recordChange(levelKey{storeID, line.ProductID}, sign*line.Qty, occurredAt)
	}
}

func (w *stockWorkload) buildSaleOf(write stockWrite) schema.SaleInput {
	var lines []schema.SaleLineInput
	for _, line := range write.lines {
		lines = append(lines, schema.SaleLineInput{ProductID: &line.ProductID, Qty: line.Qty, Price: linePrice})
	}
	sale := w.BuildSale(lines...)
	sale.StoreID = write.storeID
	return sale
}

func (w *stockWorkload) sellThenRefund(write stockWrite, returnsToStock bool) {
	sale := w.buildSaleOf(write)
	sale.CreatedAt = write.occurredAt
	w.post("/sales", sale)
	w.recordLines(write.storeID, write.lines, -1, write.occurredAt)

	w.addFollowUp(func(now time.Time) {
		w.post("/sales/"+sale.ID.String()+"/refunds", schema.RefundInput{
			ID: uuid.New(), Method: schema.RefundMethodCard, ReturnsToStock: returnsToStock,
			Lines: []schema.RefundLineInput{{LineNumber: 1, Qty: write.lines[0].Qty}},
		})
		if returnsToStock {
			w.recordLines(write.storeID, write.lines[:1], +1, now)
		}
	})
}

func (w *stockWorkload) receiveThenReverse(write stockWrite) {
	operations := []schema.ReceiptOperation{
		{ID: uuid.New(), Type: schema.ReceiptOperationTypeSetHeader, OccurredAt: write.occurredAt, Supplier: new("Dairy")},
	}
	for _, line := range write.lines {
		operations = append(operations, schema.ReceiptOperation{
			ID: uuid.New(), Type: schema.ReceiptOperationTypeAddQty, OccurredAt: write.occurredAt, ProductID: &line.ProductID, QtyDelta: &line.Qty,
		}, schema.ReceiptOperation{
			ID: uuid.New(), Type: schema.ReceiptOperationTypeSetLine, OccurredAt: write.occurredAt, ProductID: &line.ProductID, UnitCost: new(int64(90)),
		})
	}
	path := "/receipts/" + uuid.NewString()
	draft := test.Decode[schema.Receipt](w.post(path+"/operations", schema.ReceiptOperations{StoreID: write.storeID, Operations: operations}))

	w.addFollowUp(func(time.Time) {
		w.post(path+"/post", schema.DraftPosting{Version: draft.Version})
		w.recordLines(write.storeID, write.lines, +1, write.occurredAt)

		w.addFollowUp(func(time.Time) {
			w.post(path+"/reversal", schema.ReceiptReversal{DraftID: uuid.New()})
			w.recordLines(write.storeID, write.lines, -1, write.occurredAt)
		})
	})
}

func (w *stockWorkload) orderThenChangeStatus(write stockWrite, change schema.OrderStatusChange) {
	order := schema.OrderInput{ID: uuid.New(), StoreID: write.storeID, CustomerName: "Canal Café"}
	for _, line := range write.lines {
		order.Lines = append(order.Lines, schema.OrderLineInput{ProductID: line.ProductID, Qty: line.Qty, Price: linePrice})
	}
	statusPath := "/orders/" + order.ID.String() + "/status"
	w.post("/orders", order)
	w.post(statusPath, schema.OrderStatusChange{Status: schema.OrderStatusConfirmed})

	w.addFollowUp(func(now time.Time) {
		if change.Sale != nil {
			change.Sale.CreatedAt = now
		}
		w.post(statusPath, change)
		if change.Status == schema.OrderStatusHandedOver {
			w.recordLines(write.storeID, write.lines, -1, now)
		}
	})
}

func (w *stockWorkload) countThenPost(write stockWrite, scope schema.StockCountScope) {
	operations := []schema.StockCountOperation{
		{ID: uuid.New(), Type: schema.StockCountOperationTypeSetHeader, OccurredAt: write.occurredAt, Scope: &scope},
	}
	for _, line := range write.lines {
		operations = append(operations, schema.StockCountOperation{
			ID: uuid.New(), Type: schema.StockCountOperationTypeAddQty, OccurredAt: write.occurredAt, ProductID: &line.ProductID, QtyDelta: &line.Qty,
		})
	}
	path := "/stock-counts/" + uuid.NewString()
	draft := test.Decode[schema.StockCount](w.post(path+"/operations", schema.StockCountOperations{StoreID: write.storeID, Operations: operations}))

	w.addFollowUp(func(time.Time) {
		w.post(path+"/post", schema.DraftPosting{Version: draft.Version})
		for _, product := range w.products {
			key := levelKey{write.storeID, product.ID}
			if index := slices.IndexFunc(write.lines, func(line schema.QuantityLine) bool { return line.ProductID == product.ID }); index >= 0 {
				w.model.recordCount(key, write.lines[index].Qty, write.occurredAt)
			} else if scope == schema.StockCountScopeFull {
				w.model.recordCount(key, 0, write.occurredAt)
			}
		}
	})
}

func (w *stockWorkload) adjustStock(write stockWrite) {
	w.post("/stock-adjustments", schema.StockAdjustment{
		ID: uuid.New(), StoreID: write.storeID, ProductID: write.lines[0].ProductID, QtyDelta: -write.lines[0].Qty, Reason: schema.AdjustmentReasonLost,
	})
	w.recordLines(write.storeID, write.lines[:1], -1, write.now)
}

func (w *stockWorkload) transferStock(write stockWrite) {
	w.post("/stock-transfers", schema.StockTransfer{ID: uuid.New(), FromStoreID: write.storeID, ToStoreID: write.otherStoreID, Lines: write.lines})
	w.recordLines(write.storeID, write.lines, -1, write.now)
	w.recordLines(write.otherStoreID, write.lines, +1, write.now)
}

func (w *stockWorkload) importProducts(write stockWrite) {
	file := []byte("Name,SKU,Unit,Price,Stock\n")
	for _, line := range write.lines {
		product := w.products[slices.IndexFunc(w.products, func(product schema.Product) bool { return product.ID == line.ProductID })]
		// The price varies, so that the import also writes the product.
		file = fmt.Appendf(file, "%s,%s,kg,2.%02d,%s\n", product.Name, product.SKU, line.Qty%100, line.Qty)
	}
	upload := request{file: file, form: map[string]string{"storeId": write.storeID.String(), "options": `{"decimalSeparator":"point"}`}}
	w.requireSuccess(upload.send(w.Owner.Client, "POST /product-imports"))
	for _, line := range write.lines {
		w.model.recordOpeningStock(levelKey{write.storeID, line.ProductID}, line.Qty, write.now)
	}
}
