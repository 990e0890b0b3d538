package receipt

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/draft"
	"tillory/server/internal/event"
	"tillory/server/internal/money"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

var drafts = draft.Kind[schema.ReceiptOperation]{
	Table:         "receipts",
	NumberCounter: store.CounterReceiptNumber,
	Identify: func(operation schema.ReceiptOperation) (uuid.UUID, bool) {
		return operation.ID, operation.Type == schema.ReceiptOperationTypeDiscard
	},
	Insert: insertDraft,
	Edit:   editDraft,
}

// ApplyOperations creates or edits a draft, once for each operation id. Edits of a closed receipt
// go to its follow-up draft, which is then returned. It needs receive.
// Error codes: invalid_operation, unknown_product, invalid_quantity, amount_too_large, id_conflict.
func (s *Service) ApplyOperations(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.ReceiptOperations) (schema.Receipt, error) {
	batch := draft.Batch[schema.ReceiptOperation]{DocumentID: id, StoreID: input.StoreID, Operations: input.Operations}
	var editedID uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := convertQueuedCosts(tx, principal.OrganizationID, batch.Operations); err != nil {
			return err
		}
		editedID, err = drafts.ApplyBatch(tx, principal, batch, s.now())
		return err
	})
	if err != nil {
		return schema.Receipt{}, err
	}
	s.events.PublishToStore(principal.OrganizationID, input.StoreID, event.TopicDrafts)
	return s.GetReceipt(ctx, principal, editedID)
}

// insertDraft stores an empty draft. A follow-up belongs to the same delivery, so it inherits the supplier's document.
func insertDraft(tx *gorm.DB, header draft.Header) error {
	var preceding receipt
	if header.PrecedingID != nil {
		if err := tx.Take(&preceding, "organization_id = ? AND id = ?", header.OrganizationID, header.PrecedingID).Error; err != nil {
			return err
		}
	}
	return tx.Create(&receipt{Header: header, Supplier: preceding.Supplier, SupplierDocNo: preceding.SupplierDocNo}).Error
}

func editDraft(tx *gorm.DB, header draft.Header, operations []schema.ReceiptOperation, now time.Time) error {
	edited, err := loadReceipt(tx, header.OrganizationID, header.ID)
	if err != nil {
		return err
	}
	var productIDs []uuid.UUID
	for _, operation := range operations {
		if operation.ProductID != nil {
			productIDs = append(productIDs, *operation.ProductID)
		}
	}
	productsByID, err := product.LoadProducts(tx, header.OrganizationID, productIDs)
	if err != nil {
		return err
	}

	for _, operation := range operations {
		operation.OccurredAt = store.ClampDeviceTime(operation.OccurredAt, now)
		if operation.Type == schema.ReceiptOperationTypeSetHeader {
			edited.setHeader(operation)
		} else if err := edited.editLine(operation, productsByID); err != nil {
			return err
		}
	}
	var totalCost int64
	for _, line := range edited.Lines {
		// Checked after each line, so that the sum cannot overflow.
		totalCost += money.MultiplyPrice(line.ScannedQty, line.UnitCost)
		if err := money.CheckAmount(totalCost); err != nil {
			return err
		}
	}
	return saveReceipt(tx, edited)
}

func (r *receipt) setHeader(operation schema.ReceiptOperation) {
	if operation.Supplier != nil {
		r.Supplier = strings.TrimSpace(*operation.Supplier)
	}
	if operation.SupplierDocNo != nil {
		r.SupplierDocNo = strings.TrimSpace(*operation.SupplierDocNo)
	}
}

func (r *receipt) editLine(operation schema.ReceiptOperation, productsByID map[uuid.UUID]product.Product) error {
	var emptyLine receiptLine
	switch {
	case operation.ProductID != nil:
		emptyLine = receiptLine{ProductID: operation.ProductID, UnitCost: productsByID[*operation.ProductID].PurchasePrice}
	case operation.Barcode != nil:
		emptyLine = newBarcodeLine(*operation.Barcode)
	default:
		return draft.NewMissingFieldError(operation.ID, "productId or barcode")
	}

	switch operation.Type {
	case schema.ReceiptOperationTypeAddQty:
		return r.addQty(emptyLine, operation)
	case schema.ReceiptOperationTypeResolveBarcode:
		return r.resolveBarcode(emptyLine, operation)
	case schema.ReceiptOperationTypeSetLine:
		r.findOrAppendLine(emptyLine).setFields(operation)
	case schema.ReceiptOperationTypeRemoveLine:
		r.Lines = slices.DeleteFunc(r.Lines, emptyLine.hasSameItem)
	}
	return nil
}

func (r *receipt) addQty(emptyLine receiptLine, operation schema.ReceiptOperation) (err error) {
	if operation.QtyDelta == nil {
		return draft.NewMissingFieldError(operation.ID, "qtyDelta")
	}
	if *operation.QtyDelta > 0 && (r.ArrivedAt == nil || operation.OccurredAt.Before(*r.ArrivedAt)) {
		r.ArrivedAt = &operation.OccurredAt
	}
	line := r.findOrAppendLine(emptyLine)
	line.ScannedQty, err = draft.AddQuantity(line.ScannedQty, *operation.QtyDelta)
	return err
}

// resolveBarcode does nothing when the barcode has no line, because another phone may have resolved it first.
func (r *receipt) resolveBarcode(emptyLine receiptLine, operation schema.ReceiptOperation) (err error) {
	if operation.ProductID == nil || operation.Barcode == nil {
		return draft.NewMissingFieldError(operation.ID, "productId or barcode")
	}
	index := slices.IndexFunc(r.Lines, newBarcodeLine(*operation.Barcode).hasSameItem)
	if index < 0 {
		return nil
	}
	source := r.Lines[index]
	r.Lines = slices.Delete(r.Lines, index, index+1)

	target := r.findOrAppendLine(emptyLine)
	if source.UnitCost > 0 {
		target.UnitCost = source.UnitCost
	}
	if target.ExpectedQty == nil {
		target.ExpectedQty = source.ExpectedQty
	}
	target.ScannedQty, err = draft.AddQuantity(target.ScannedQty, source.ScannedQty)
	return err
}

// findOrAppendLine returns the line with the item of emptyLine, and appends emptyLine when there is none.
func (r *receipt) findOrAppendLine(emptyLine receiptLine) *receiptLine {
	if index := slices.IndexFunc(r.Lines, emptyLine.hasSameItem); index >= 0 {
		return &r.Lines[index]
	}
	r.Lines = append(r.Lines, emptyLine)
	return &r.Lines[len(r.Lines)-1]
}

func newBarcodeLine(barcode string) receiptLine {
	return receiptLine{Barcode: new(product.NormalizeBarcode(barcode))}
}

// hasSameItem reports whether both lines have the same product or the same unknown barcode.
func (l receiptLine) hasSameItem(other receiptLine) bool {
	if l.ProductID != nil {
		return other.ProductID != nil && *other.ProductID == *l.ProductID
	}
	return other.Barcode != nil && *other.Barcode == *l.Barcode
}

func (l *receiptLine) setFields(operation schema.ReceiptOperation) {
	if operation.ExpectedQty != nil || operation.ClearsExpectedQty {
		l.ExpectedQty = operation.ExpectedQty
	}
	if operation.UnitCost != nil {
		l.UnitCost = *operation.UnitCost
	}
}
