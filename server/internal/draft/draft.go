// Package draft holds what receipts and stock counts share: numbering, idempotent
// operations, follow-up drafts and posting at a reviewed version.
package draft

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/store"
)

// The statuses that every kind of document has. A document in any status but StatusDraft is closed.
const (
	StatusDraft     = "draft"
	StatusPosted    = "posted"
	StatusDiscarded = "discarded"
)

// Header holds the columns that every kind of document has.
type Header struct {
	OrganizationID uuid.UUID `gorm:"primaryKey"`
	ID             uuid.UUID `gorm:"primaryKey"`
	StoreID        uuid.UUID
	Number         int
	Status         string
	Version        int64
	CreatedBy      uuid.UUID
	CreatedAt      time.Time
	PostedAt       *time.Time
	// PrecedingID is the closed document that this one continues.
	PrecedingID *uuid.UUID
	// FollowUpID is the document that receives the operations that arrive after this one was closed.
	FollowUpID *uuid.UUID
}

// LoadCreatorName returns the display name of the member who created the document.
func (h Header) LoadCreatorName(db *gorm.DB) (name string, err error) {
	err = db.Raw("SELECT display_name FROM memberships WHERE organization_id = ? AND id = ?", h.OrganizationID, h.CreatedBy).Scan(&name).Error
	return name, err
}

// Kind describes one kind of document, whose edits have the type Operation.
type Kind[Operation any] struct {
	Table         string
	NumberCounter store.Counter
	// Identify returns an operation's id and whether it discards the draft.
	Identify func(operation Operation) (id uuid.UUID, isDiscard bool)
	// Insert stores an empty draft.
	Insert func(tx *gorm.DB, header Header) error
	// Edit applies operations, none of which is a discard, to a locked draft.
	Edit func(tx *gorm.DB, header Header, operations []Operation, now time.Time) error
}

// Lock returns the document's header and locks its row until tx ends. Error codes: not_found, forbidden.
func (k Kind[Operation]) Lock(tx *gorm.DB, principal access.Principal, id uuid.UUID) (Header, error) {
	var header Header
	err := tx.Table(k.Table).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Take(&header, "organization_id = ? AND id = ?", principal.OrganizationID, id).Error
	if err != nil {
		return header, database.TranslateNotFound(err, "document", id)
	}
	_, err = principal.RequireStore(header.StoreID)
	return header, err
}

// Exists reports whether the organization has a document of this kind with id.
func (k Kind[Operation]) Exists(db *gorm.DB, organizationID, id uuid.UUID) (bool, error) {
	var rowCount int64
	err := db.Table(k.Table).Where("organization_id = ? AND id = ?", organizationID, id).Count(&rowCount).Error
	return rowCount > 0, err
}

// CreateFollowUp stores an empty draft with id that continues the closed and locked document preceding.
// It receives the late operations of preceding, unless an earlier follow-up already does.
func (k Kind[Operation]) CreateFollowUp(tx *gorm.DB, principal access.Principal, preceding Header, id uuid.UUID, now time.Time) (Header, error) {
	if preceding.FollowUpID == nil {
		if err := k.updateColumn(tx, preceding, "follow_up_id", id); err != nil {
			return Header{}, err
		}
	}
	return k.createDraft(tx, principal, Header{ID: id, StoreID: preceding.StoreID, PrecedingID: &preceding.ID, CreatedAt: now})
}

func (k Kind[Operation]) createDraft(tx *gorm.DB, principal access.Principal, header Header) (Header, error) {
	number, err := store.IncrementCounter(tx, principal.OrganizationID, k.NumberCounter)
	if err != nil {
		return Header{}, err
	}
	header.OrganizationID, header.CreatedBy = principal.OrganizationID, principal.MembershipID
	header.Number, header.Status = int(number), StatusDraft
	return header, k.Insert(tx, header)
}

// Post marks the draft as posted and calls applyEffects, unless it was posted before, so a retry changes nothing.
// It returns the header as it was before. Error codes: not_found, forbidden, draft_discarded, stale_version.
func (k Kind[Operation]) Post(tx *gorm.DB, principal access.Principal, id uuid.UUID, reviewedVersion int64, now time.Time, applyEffects func() error) (Header, error) {
	header, err := k.Lock(tx, principal, id)
	switch {
	case err != nil:
		return header, err
	case header.PostedAt != nil:
		return header, nil
	case header.Status == StatusDiscarded:
		return header, apperror.Conflict("draft_discarded", "draft %s is discarded", id)
	case header.Version != reviewedVersion:
		return header, apperror.Conflict("stale_version", "version is %d, but the draft is at version %d", reviewedVersion, header.Version)
	}
	if err := applyEffects(); err != nil {
		return header, err
	}
	return header, k.selectRow(tx, header).Updates(map[string]any{"status": StatusPosted, "posted_at": now}).Error
}

// SelectPage returns a query for the page after cursor of the documents in the caller's stores,
// newest first and without discarded ones. Pass its rows to database.TrimPage, with the number as position.
// Error codes: not_found, forbidden, invalid_cursor.
func (k Kind[Operation]) SelectPage(db *gorm.DB, principal access.Principal, storeID *uuid.UUID, cursor string) (*gorm.DB, error) {
	stores, err := principal.ResolveStoreFilter(storeID)
	if err != nil {
		return nil, err
	}
	lastNumber, err := database.DecodeCursor[int32](cursor)
	if err != nil {
		return nil, err
	}
	query := db.Table(k.Table).
		Where("organization_id = ? AND store_id IN ? AND status <> ?", principal.OrganizationID, access.ListStoreIDs(stores), StatusDiscarded).
		Order("number DESC").Limit(database.ListPageSize + 1)
	if lastNumber != nil {
		query = query.Where("number < ?", *lastNumber)
	}
	return query, nil
}

func (k Kind[Operation]) selectRow(tx *gorm.DB, header Header) *gorm.DB {
	return tx.Table(k.Table).Where("organization_id = ? AND id = ?", header.OrganizationID, header.ID)
}

func (k Kind[Operation]) updateColumn(tx *gorm.DB, header Header, column string, value any) error {
	return k.selectRow(tx, header).Update(column, value).Error
}
