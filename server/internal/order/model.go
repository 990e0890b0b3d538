package order

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

type order struct {
	OrganizationID      uuid.UUID `gorm:"primaryKey"`
	ID                  uuid.UUID `gorm:"primaryKey"`
	StoreID             uuid.UUID
	Number              int
	CustomerName        string
	CustomerPhone       string
	IsPickup            bool
	TaxIncluded         bool
	Total               int64
	Status              schema.OrderStatus
	History             []schema.OrderStatusEvent `gorm:"serializer:json"`
	CreatedBy           uuid.UUID
	CreatedAt           time.Time
	LocalDate           database.Date
	StatusChangedAt     time.Time
	HandedOverBy        *uuid.UUID
	HandedOverLocalDate *database.Date
	SaleID              *uuid.UUID
	Lines               []orderLine `gorm:"-"`
}

// The JSON names of orderLine are its column names, for jsonb_populate_recordset.
type orderLine struct {
	OrganizationID uuid.UUID       `json:"organization_id"`
	OrderID        uuid.UUID       `json:"order_id"`
	LineNumber     int             `json:"line_number"`
	ProductID      uuid.UUID       `json:"product_id"`
	Name           string          `json:"name"`
	Unit           schema.Unit     `json:"unit"`
	Qty            schema.Quantity `json:"qty"`
	Price          int64           `json:"price"`
	TaxRate        schema.TaxRate  `json:"tax_rate"`
	Total          int64           `json:"total"`
}

func (o *order) setStatus(status schema.OrderStatus, now time.Time) {
	// PostgreSQL keeps microseconds, and a retry must return the same time as the first response.
	changedAt := now.UTC().Truncate(time.Microsecond)
	o.Status, o.StatusChangedAt = status, changedAt
	o.History = append(o.History, schema.OrderStatusEvent{Status: status, ChangedAt: changedAt})
}

func (o *order) isReadyPickup() bool {
	return o.IsPickup && o.Status == schema.OrderStatusReady
}

// listNextStatuses returns the statuses that principal may set, the next step before cancellation.
func (o *order) listNextStatuses(principal access.Principal) []schema.OrderStatus {
	if !principal.HasPermission(schema.PermissionManageOrders) {
		if o.isReadyPickup() {
			return []schema.OrderStatus{schema.OrderStatusHandedOver}
		}
		return []schema.OrderStatus{}
	}
	switch {
	case o.Status == schema.OrderStatusPlaced:
		return []schema.OrderStatus{schema.OrderStatusConfirmed, schema.OrderStatusCancelled}
	case o.Status == schema.OrderStatusConfirmed && o.IsPickup:
		return []schema.OrderStatus{schema.OrderStatusReady, schema.OrderStatusCancelled}
	case o.Status == schema.OrderStatusConfirmed, o.Status == schema.OrderStatusReady:
		return []schema.OrderStatus{schema.OrderStatusHandedOver, schema.OrderStatusCancelled}
	default:
		return []schema.OrderStatus{}
	}
}

func (o *order) toSchema(principal access.Principal) schema.Order {
	result := schema.Order{
		ID:              o.ID,
		Number:          o.Number,
		StoreID:         o.StoreID,
		CustomerName:    o.CustomerName,
		CustomerPhone:   o.CustomerPhone,
		IsPickup:        o.IsPickup,
		Lines:           make([]schema.OrderLine, len(o.Lines)),
		TaxIncluded:     o.TaxIncluded,
		Total:           o.Total,
		Status:          o.Status,
		NextStatuses:    o.listNextStatuses(principal),
		History:         o.History,
		SaleID:          o.SaleID,
		CreatedAt:       o.CreatedAt.UTC(),
		StatusChangedAt: o.StatusChangedAt.UTC(),
	}
	for index, line := range o.Lines {
		result.Lines[index] = schema.OrderLine{
			ProductID: line.ProductID,
			Name:      line.Name,
			Unit:      line.Unit,
			Qty:       line.Qty,
			Price:     line.Price,
			TaxRate:   line.TaxRate,
			Total:     line.Total,
		}
	}
	return result
}

// loadOrder returns an order of an assigned store, with its lines.
func loadOrder(db *gorm.DB, principal access.Principal, id uuid.UUID) (order, error) {
	var stored order
	if err := db.Take(&stored, "organization_id = ? AND id = ?", principal.OrganizationID, id).Error; err != nil {
		return order{}, database.TranslateNotFound(err, "order", id)
	}
	if _, err := principal.RequireStore(stored.StoreID); err != nil {
		return order{}, err
	}
	err := db.Where("organization_id = ? AND order_id = ?", principal.OrganizationID, id).Order("line_number").Find(&stored.Lines).Error
	return stored, err
}

// lockOrder is loadOrder under the order's row lock, which serializes its changes until tx ends.
func lockOrder(tx *gorm.DB, principal access.Principal, id uuid.UUID) (order, error) {
	err := tx.Exec("SELECT FROM orders WHERE organization_id = ? AND id = ? FOR NO KEY UPDATE", principal.OrganizationID, id).Error
	if err != nil {
		return order{}, err
	}
	return loadOrder(tx, principal, id)
}
