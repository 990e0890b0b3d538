package database

import (
	"encoding/base64"
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/apperror"
)

// ListPageSize is the number of items on a page of a document list.
const ListPageSize = 50

// SyncPageSize is the number of rows on a page of the catalog or of stock levels.
const SyncPageSize = 5000

// EncodeCursor returns the opaque form of position, which holds the sort key of a page's last row.
func EncodeCursor(position any) (string, error) {
	encoded, err := json.Marshal(position)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

// DecodeCursor reverses EncodeCursor. An empty cursor gives nil. Error code: invalid_cursor.
func DecodeCursor[Position any](cursor string) (position *Position, err error) {
	if cursor == "" {
		return nil, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(decoded, &position) != nil {
		return nil, apperror.Invalid("invalid_cursor", "cursor %q was not issued by this server", cursor)
	}
	return position, nil
}

// TrimPage takes the result of a query limited to ListPageSize+1 rows, and returns
// the page with the next page's cursor, which is empty on the last page.
func TrimPage[Row, Position any](rows []Row, getPosition func(Row) Position) ([]Row, string, error) {
	if len(rows) <= ListPageSize {
		return rows, "", nil
	}
	cursor, err := EncodeCursor(getPosition(rows[ListPageSize-1]))
	return rows[:ListPageSize], cursor, err
}

// SyncPosition is the last row that a phone has received. Many rows can share a Version, so ID breaks ties.
type SyncPosition struct {
	Epoch   uuid.UUID `json:"e"`
	Version int64     `json:"v"`
	ID      uuid.UUID `json:"i"`
}

// ResolveSyncCursor returns the position to read from. A cursor issued before
// a database restore starts over, with isReset true.
func ResolveSyncCursor(db *gorm.DB, cursor string) (position SyncPosition, isReset bool, err error) {
	decoded, err := DecodeCursor[SyncPosition](cursor)
	if err != nil {
		return position, false, err
	}
	if err := db.Raw("SELECT sync_epoch FROM sync_state").Row().Scan(&position.Epoch); err != nil {
		return position, false, err
	}
	if decoded != nil && decoded.Epoch == position.Epoch {
		return *decoded, false, nil
	}
	return position, decoded != nil, nil
}
