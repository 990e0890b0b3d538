// Package event tells connected phones what changed. An event carries no data; the phone fetches it.
package event

import "github.com/google/uuid"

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
)

// Event addresses one user when UserID is set, and otherwise an organization or one of its stores.
type Event struct {
	Topic          Topic     `json:"topic"`
	OrganizationID uuid.UUID `json:"organizationId,omitzero"`
	StoreID        uuid.UUID `json:"storeId,omitzero"`
	UserID         uuid.UUID `json:"userId,omitzero"`
}
