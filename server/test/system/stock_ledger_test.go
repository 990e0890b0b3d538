package system

import (
	"maps"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

const (
	// Few products, so that operations often meet on one level.
	productCount = 4
	linePrice    = 250
	// Delays are whole minutes, so the extra millisecond gives every operation a different time.
	operationInterval = time.Minute + time.Millisecond
	followUpKind      = "follow-up"
)

type operationLine struct {
	ProductIndex int
	Qty          money.Decimal
}

// An operation is a random stock write or, with followUpKind, the next step of an earlier one.
type operation struct {
	Kind          string
	StoreIndex    int
	Lines         []operationLine
	DelayMinutes  int
	FollowUpIndex int
}

var operationsByKind = map[string]func(*stockWorkload, stockWrite){
	"sale, refund to stock": func(w *stockWorkload, write stockWrite) { w.sellThenRefund(write, true) },
	"sale, refund as waste": func(w *stockWorkload, write stockWrite) { w.sellThenRefund(write, false) },
	"order, payment": func(w *stockWorkload, write stockWrite) {
		w.orderThenChangeStatus(write, schema.OrderStatusChange{Status: schema.OrderStatusHandedOver, Sale: new(w.buildSaleOf(write))})
	},
	"order, paid elsewhere": func(w *stockWorkload, write stockWrite) {
		w.orderThenChangeStatus(write, schema.OrderStatusChange{Status: schema.OrderStatusHandedOver})
	},
	"order, cancellation": func(w *stockWorkload, write stockWrite) {
		w.orderThenChangeStatus(write, schema.OrderStatusChange{Status: schema.OrderStatusCancelled})
	},
	"count, partial": func(w *stockWorkload, write stockWrite) { w.countThenPost(write, schema.StockCountScopePartial) },
	"count, full":    func(w *stockWorkload, write stockWrite) { w.countThenPost(write, schema.StockCountScopeFull) },
	"receipt":        (*stockWorkload).receiveThenReverse,
	"adjustment":     (*stockWorkload).adjustStock,
	"transfer":       (*stockWorkload).transferStock,
	"import":         (*stockWorkload).importProducts,
}

var operationKinds = slices.Sorted(maps.Keys(operationsByKind))

var lineGenerator = rapid.Custom(func(t *rapid.T) operationLine {
	return operationLine{
		ProductIndex: rapid.IntRange(0, productCount-1).Draw(t, "productIndex"),
		Qty:          money.Decimal(rapid.IntRange(1, 20_000).Draw(t, "thousandths")),
	}
})

var operationGenerator = rapid.Custom(func(t *rapid.T) operation {
	if rapid.Bool().Draw(t, "isFollowUp") {
		return operation{Kind: followUpKind, FollowUpIndex: rapid.IntRange(0, 9).Draw(t, "followUpIndex")}
	}
	return operation{
		Kind:         rapid.SampledFrom(operationKinds).Draw(t, "kind"),
		StoreIndex:   rapid.IntRange(0, 1).Draw(t, "storeIndex"),
		Lines:        rapid.SliceOfNDistinct(lineGenerator, 1, 3, func(line operationLine) int { return line.ProductIndex }).Draw(t, "lines"),
		DelayMinutes: rapid.IntRange(0, 30).Draw(t, "delayMinutes"),
	}
})

func (w *stockWorkload) applyOperation(operation operation) {
	w.Server.Clock.Advance(operationInterval)
	now := w.now()
	if operation.Kind == followUpKind {
		w.runFollowUp(operation.FollowUpIndex, now)
		return
	}
	write := stockWrite{
		storeID:      w.storeIDs[operation.StoreIndex],
		otherStoreID: w.storeIDs[1-operation.StoreIndex],
		now:          now,
		occurredAt:   now.Add(-time.Duration(operation.DelayMinutes) * time.Minute),
	}
	for _, line := range operation.Lines {
		write.lines = append(write.lines, schema.QuantityLine{ProductID: w.products[line.ProductIndex].ID, Qty: line.Qty})
	}
	operationsByKind[operation.Kind](w, write)
}

func (w *stockWorkload) requireLevelsEqualLedger() {
	var mismatches []map[string]any
	require.NoError(w.failures, w.Server.DB.Raw(`
		SELECT store_id, product_id, quantity, sum(quantity_delta) FROM stock_levels
		LEFT JOIN stock_movements USING (organization_id, store_id, product_id)
		WHERE organization_id = ?
		GROUP BY store_id, product_id, quantity HAVING quantity <> coalesce(sum(quantity_delta), 0)`,
		w.OrganizationID).Scan(&mismatches).Error)
	require.Empty(w.failures, mismatches, "levels that differ from the sum of their movements")
}

func (w *stockWorkload) requireLevelsEqualModel() {
	for storeIndex, storeID := range w.storeIDs {
		for _, product := range w.products {
			expected := w.model.getQuantity(levelKey{storeID, product.ID})
			require.Equal(w.failures, expected, w.GetQuantity(storeID, product.ID), "%s in store %d", product.Name, storeIndex)
		}
	}
}

func TestRandomStockWritesLeaveLevelsEqualToLedgerAndModel(t *testing.T) {
	server := test.NewServer(t)
	rapid.Check(t, func(rapidT *rapid.T) {
		workload := newStockWorkload(t, rapidT, server)

		rapidT.Repeat(map[string]func(*rapid.T){"operation": func(rapidT *rapid.T) {
			workload.applyOperation(operationGenerator.Draw(rapidT, "operation"))
		}})

		workload.requireLevelsEqualLedger()
		workload.requireLevelsEqualModel()
	})
}

// A deadlock would fail one request with a 500. The model does not apply, because the order of the writes is unknown.
func TestParallelStockWritesAllSucceedAndLeaveLevelsEqualToLedger(t *testing.T) {
	const workerCount, operationsPerWorker = 8, 20
	workload := newStockWorkload(t, t, test.NewServer(t))
	generator := rapid.SliceOfN(operationGenerator, operationsPerWorker, operationsPerWorker)

	// An even mix rarely runs one kind twice at once, so in each round most workers repeat the same kind.
	for roundIndex, repeatedKind := range operationKinds {
		var workers sync.WaitGroup
		for workerIndex := range workerCount {
			operations := generator.Example(roundIndex*workerCount + workerIndex)
			workers.Go(func() {
				for _, operation := range operations {
					if workerIndex%4 != 0 && operation.Kind != followUpKind {
						operation.Kind = repeatedKind
					}
					workload.applyOperation(operation)
				}
			})
		}
		workers.Wait()
	}

	workload.requireLevelsEqualLedger()
}
