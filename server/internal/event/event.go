// Package event tells connected phones what changed. An event carries no data; the phone fetches it.
package event

import (
	"github.com/google/uuid"

	"tillory/server/internal/access"
	"tillory/server/internal/schema"
)

// Topic names the kind of data that changed.
type Topic string

// The topics, as sent to the app.
const (
	TopicAccount Topic = "account"
	TopicCatalog Topic = "catalog"
	TopicDrafts  Topic = "drafts"
	TopicOrders  Topic = "orders"
	TopicSales   Topic = "sales"
	TopicStock   Topic = "stock"

	// TopicReady says that earlier events may have been missed, so the app refetches everything.
	TopicReady Topic = "ready"
	// TopicHeartbeat shows that the socket is open: a phone's JavaScript cannot see ping frames.
	TopicHeartbeat Topic = "heartbeat"
)

// Event addresses one user when UserID is set, and otherwise an organization or one of its stores.
type Event struct {
	Topic          Topic     `json:"topic"`
	OrganizationID uuid.UUID `json:"organizationId,omitzero"`
	StoreID        uuid.UUID `json:"storeId,omitzero"`
	UserID         uuid.UUID `json:"userId,omitzero"`
}

var permissionsByTopic = map[Topic]schema.Permission{
	TopicCatalog: schema.PermissionViewProducts,
	TopicDrafts:  schema.PermissionReceive,
	TopicOrders:  schema.PermissionHandOverOrders,
	TopicSales:   schema.PermissionSell,
	TopicStock:   schema.PermissionViewStock,
}

// MayChangeAccess reports whether the receiver's session, role or stores may have changed.
func (e Event) MayChangeAccess() bool {
	return e.Topic == TopicAccount || e.Topic == TopicReady
}

// IsVisibleTo reports whether principal may read the data that e is about.
func (e Event) IsVisibleTo(principal access.Principal) bool {
	if e.StoreID != uuid.Nil {
		if _, err := principal.RequireStore(e.StoreID); err != nil {
			return false
		}
	}
	return e.MayChangeAccess() ||
		e.OrganizationID == principal.OrganizationID && principal.HasPermission(permissionsByTopic[e.Topic])
}
