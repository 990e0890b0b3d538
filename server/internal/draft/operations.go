package draft

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

// Batch is a phone's queued operations on one document.
type Batch[Operation any] struct {
	DocumentID uuid.UUID
	StoreID    uuid.UUID
	Operations []Operation
}

// ApplyBatch applies the operations that were not applied before, and creates the draft if it is missing.
// Edits of a closed document go to its follow-up draft. It returns the id of the last document of that chain.
// Error codes: not_found, forbidden, id_conflict, and those of Edit.
func (k Kind[Operation]) ApplyBatch(tx *gorm.DB, principal access.Principal, batch Batch[Operation], now time.Time) (uuid.UUID, error) {
	current, err := k.lockOrCreate(tx, principal, batch, now)
	for err == nil && current.FollowUpID != nil {
		current, err = k.Lock(tx, principal, *current.FollowUpID)
	}
	if err != nil {
		return uuid.Nil, err
	}
	pending, err := k.recordOperations(tx, principal.OrganizationID, batch.Operations)
	if err != nil {
		return uuid.Nil, err
	}

	for len(pending) > 0 {
		discardIndex := slices.IndexFunc(pending, k.isDiscard)
		if discardIndex < 0 {
			current, err = k.applyEdits(tx, principal, current, pending, now)
			return current.ID, err
		}
		if current, err = k.applyEdits(tx, principal, current, pending[:discardIndex], now); err != nil {
			return uuid.Nil, err
		}
		// A discard never passes to a follow-up, which may hold scans that its sender has not seen.
		if current.ID == batch.DocumentID && current.Status == StatusDraft {
			current.Status = StatusDiscarded
			if err := k.updateColumn(tx, current, "status", current.Status); err != nil {
				return uuid.Nil, err
			}
		}
		pending = pending[discardIndex+1:]
	}
	return current.ID, nil
}

func (k Kind[Operation]) isDiscard(operation Operation) bool {
	_, isDiscard := k.Identify(operation)
	return isDiscard
}

func (k Kind[Operation]) lockOrCreate(tx *gorm.DB, principal access.Principal, batch Batch[Operation], now time.Time) (Header, error) {
	if _, err := principal.RequireStore(batch.StoreID); err != nil {
		return Header{}, err
	}
	// A missing row cannot be locked, so an advisory lock on the id keeps parallel first batches from both creating it.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", batch.DocumentID.String()).Error; err != nil {
		return Header{}, err
	}
	exists, err := k.Exists(tx, principal.OrganizationID, batch.DocumentID)
	if err != nil {
		return Header{}, err
	}
	if !exists {
		return k.createDraft(tx, principal, Header{ID: batch.DocumentID, StoreID: batch.StoreID, CreatedAt: now})
	}
	header, err := k.Lock(tx, principal, batch.DocumentID)
	if err == nil && header.StoreID != batch.StoreID {
		err = apperror.Conflict("id_conflict", "document %s does not belong to storeId %s", header.ID, batch.StoreID)
	}
	return header, err
}

// recordOperations stores the operations' ids, and returns in order the operations whose id is new.
func (k Kind[Operation]) recordOperations(tx *gorm.DB, organizationID uuid.UUID, operations []Operation) ([]Operation, error) {
	ids := make([]uuid.UUID, len(operations))
	for index, operation := range operations {
		ids[index], _ = k.Identify(operation)
	}
	var inserted []struct{ ID uuid.UUID }
	err := tx.Raw(`
		INSERT INTO draft_operations (organization_id, id) SELECT ?, unnest(CAST(? AS uuid[]))
		ON CONFLICT DO NOTHING RETURNING id`, organizationID, database.Array(ids)).Scan(&inserted).Error
	if err != nil {
		return nil, err
	}

	isNew := make(map[uuid.UUID]bool, len(inserted))
	for _, row := range inserted {
		isNew[row.ID] = true
	}
	var newOperations []Operation
	for index, id := range ids {
		if isNew[id] {
			newOperations = append(newOperations, operations[index])
			// The batch itself may repeat an id.
			delete(isNew, id)
		}
	}
	return newOperations, nil
}

// applyEdits edits the document, or a new follow-up when it is closed, and returns the one that it edited.
func (k Kind[Operation]) applyEdits(tx *gorm.DB, principal access.Principal, header Header, edits []Operation, now time.Time) (Header, error) {
	if len(edits) == 0 {
		return header, nil
	}
	if header.Status != StatusDraft {
		followUp, err := k.CreateFollowUp(tx, principal, header, uuid.New(), now)
		if err != nil {
			return Header{}, err
		}
		header = followUp
	}
	if err := k.Edit(tx, header, edits, now); err != nil {
		return Header{}, err
	}
	header.Version++
	return header, k.updateColumn(tx, header, "version", header.Version)
}

// AddQuantity returns a line's qty after delta, stopping at 0. Error code: invalid_quantity.
func AddQuantity(qty schema.Quantity, delta schema.QuantityDelta) (schema.Quantity, error) {
	if qty+delta > money.MaxQuantity {
		return 0, apperror.Invalid("invalid_quantity", "qtyDelta %s raises the line's quantity %s above %s", delta, qty, money.MaxQuantity)
	}
	return max(qty+delta, 0), nil
}

// NewMissingFieldError returns invalid_operation for an operation that lacks a field that its type needs.
func NewMissingFieldError(operationID uuid.UUID, field string) error {
	return apperror.Invalid("invalid_operation", "operation %s lacks %s", operationID, field).WithDetail("operationId", operationID)
}
