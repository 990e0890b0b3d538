package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

const deliveryIntervalDays = 7

type supplier struct {
	name           string
	documentPrefix string
	categories     []string
}

var suppliers = []supplier{
	{"Havel Valley Produce", "HV", []string{"Fruit & vegetables", "Bakery"}},
	{"Meadowbrook Dairy & Deli", "MD", []string{"Dairy & eggs", "Meat & deli", "Frozen"}},
	{"Spree Beverages", "SB", []string{"Drinks", "Snacks & sweets"}},
	{"Northgate Wholesale", "NW", []string{"Pantry", "Breakfast", "Household", "Personal care", "Pets & flowers"}},
}

// scheduleReceipts must follow scheduleSales, because each weekly delivery replaces what was sold before it.
func (s *seeder) scheduleReceipts(store *seedStore) {
	for supplierIndex, supplier := range suppliers {
		for daysAgo := 50 + supplierIndex; daysAgo > 0; daysAgo -= deliveryIntervalDays {
			s.scheduleDelivery(store, supplier, s.getTime(daysAgo, openingHour-1))
		}
	}
	s.scheduleDraft(store, suppliers[len(suppliers)-1])
}

func (s *seeder) scheduleDelivery(store *seedStore, supplier supplier, arrivedAt time.Time) {
	input := s.buildReceiptHeader(store, supplier, arrivedAt)
	for _, item := range s.listItems(supplier) {
		qty := -store.getNetChange(item.id, arrivedAt) / money.One * money.One
		// An item that ends below its minimum has missed its latest deliveries.
		isMissed := store.isMainStreet() && item.finalStock < item.MinStock && arrivedAt.After(s.getTime(2*deliveryIntervalDays, 0))
		if qty < 2*money.One || isMissed {
			continue
		}
		input.Operations = append(input.Operations, s.buildReceiptLine(item, qty, qty, arrivedAt)...)
		store.recordChange(item.id, qty, arrivedAt)
	}
	receiptID := s.generateID()
	s.schedule(arrivedAt, func(ctx context.Context) error {
		draft, err := s.receipts.ApplyOperations(ctx, s.owner, receiptID, input)
		if err != nil {
			return err
		}
		_, err = s.receipts.PostReceipt(ctx, s.owner, receiptID, schema.DraftPosting{Version: draft.Version})
		return err
	})
}

// scheduleDraft leaves a delivery half checked: some lines match, one is short, and the rest are not scanned yet.
func (s *seeder) scheduleDraft(store *seedStore, supplier supplier) {
	const expectedQty = 12 * money.One
	arrivedAt := s.endTime.Add(-time.Hour)
	input, items := s.buildReceiptHeader(store, supplier, arrivedAt), s.listItems(supplier)
	for index, scannedQty := range []money.Decimal{expectedQty, expectedQty, 10 * money.One, expectedQty, 0, 0} {
		input.Operations = append(input.Operations, s.buildReceiptLine(items[index], scannedQty, expectedQty, arrivedAt)...)
	}
	receiptID := s.generateID()
	s.schedule(arrivedAt, func(ctx context.Context) error {
		_, err := s.receipts.ApplyOperations(ctx, s.owner, receiptID, input)
		return err
	})
}

func (s *seeder) listItems(supplier supplier) []catalogItem {
	return slices.DeleteFunc(slices.Clone(s.catalog), func(item catalogItem) bool {
		return !*item.TracksStock || !slices.Contains(supplier.categories, item.Category)
	})
}

func (s *seeder) buildReceiptHeader(store *seedStore, supplier supplier, arrivedAt time.Time) schema.ReceiptOperations {
	documentNumber := fmt.Sprintf("%s-%s-%03d", supplier.documentPrefix, arrivedAt.Format("0102"), s.random.IntN(1000))
	return schema.ReceiptOperations{StoreID: store.id, Operations: []schema.ReceiptOperation{{
		ID: s.generateID(), Type: schema.ReceiptOperationTypeSetHeader, OccurredAt: arrivedAt,
		Supplier: &supplier.name, SupplierDocNo: &documentNumber,
	}}}
}

func (s *seeder) buildReceiptLine(item catalogItem, scannedQty, expectedQty money.Decimal, arrivedAt time.Time) []schema.ReceiptOperation {
	return []schema.ReceiptOperation{{
		ID: s.generateID(), Type: schema.ReceiptOperationTypeSetLine, OccurredAt: arrivedAt,
		ProductID: &item.id, ExpectedQty: &expectedQty, UnitCost: &item.PurchasePrice,
	}, {
		ID: s.generateID(), Type: schema.ReceiptOperationTypeAddQty, OccurredAt: arrivedAt,
		ProductID: &item.id, QtyDelta: &scannedQty,
	}}
}
