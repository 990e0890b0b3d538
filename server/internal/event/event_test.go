package event_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/event"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

const closeInvalidSession = 4401

// listReceivedTopics publishes events, and returns the topics that reach socket. Events in one
// batch have no order, so it waits for two account events, of which the second is in a later batch.
func listReceivedTopics(shop *test.Shop, socket *test.Socket, events ...event.Event) []event.Topic {
	bus := shop.Server.App.Services.Events
	for _, change := range events {
		bus.Publish(change)
	}
	var topics []event.Topic
	for range 2 {
		bus.Publish(event.Event{Topic: event.TopicAccount, OrganizationID: shop.OrganizationID})
		_, messages := socket.ReadUntilTopic(event.TopicAccount)
		for _, message := range messages {
			topics = append(topics, message.Topic)
		}
	}
	return topics
}

func buildStoreEvents(organizationID, storeID uuid.UUID) []event.Event {
	var events []event.Event
	for _, topic := range []event.Topic{event.TopicStock, event.TopicOrders, event.TopicSales, event.TopicDrafts} {
		events = append(events, event.Event{Topic: topic, OrganizationID: organizationID, StoreID: storeID})
	}
	return events
}

func TestSaleReachesSocketOnAnotherInstance(t *testing.T) {
	shop := test.NewShop(t)
	product := shop.AddProduct(test.BuildProduct("Milk", 250))
	socket := shop.Server.StartSecondInstance().OpenSocket(shop.Owner.Token)

	shop.Sell(shop.BuildSale(test.BuildLine(product, money.One)))

	message, _ := socket.ReadUntilTopic(event.TopicStock)
	require.Equal(t, shop.StoreID, message.StoreID)
}

func TestCatalogEventHasNoStore(t *testing.T) {
	shop := test.NewShop(t)
	socket := shop.Server.OpenSocket(shop.AddMember(schema.RoleCashier, shop.StoreID).Token)

	shop.AddProduct(test.BuildProduct("Milk", 250))

	message, _ := socket.ReadUntilTopic(event.TopicCatalog)
	require.Zero(t, message.StoreID)
}

func TestRoleReceivesOnlyItsTopics(t *testing.T) {
	expectedTopicsByRole := map[schema.Role][]event.Topic{
		schema.RoleCashier:    {event.TopicOrders, event.TopicSales},
		schema.RoleStockClerk: {event.TopicStock, event.TopicDrafts},
		schema.RoleManager:    {event.TopicStock, event.TopicOrders, event.TopicSales, event.TopicDrafts},
	}
	for role, expectedTopics := range expectedTopicsByRole {
		t.Run(string(role), func(t *testing.T) {
			shop := test.NewShop(t)
			socket := shop.Server.OpenSocket(shop.AddMember(role, shop.StoreID).Token)

			topics := listReceivedTopics(shop, socket, buildStoreEvents(shop.OrganizationID, shop.StoreID)...)

			require.ElementsMatch(t, expectedTopics, topics)
		})
	}
}

func TestEventsOfUnassignedStoreAreNotSent(t *testing.T) {
	shop := test.NewShop(t)
	otherStoreID := shop.AddStore("Harbour", "Europe/Berlin")
	socket := shop.Server.OpenSocket(shop.AddMember(schema.RoleManager, shop.StoreID).Token)

	require.Empty(t, listReceivedTopics(shop, socket, buildStoreEvents(shop.OrganizationID, otherStoreID)...))
}

func TestEventsOfAnotherOrganizationAreNotSent(t *testing.T) {
	shop := test.NewShop(t)
	otherShop := shop.Server.ConnectShop()
	socket := shop.Server.OpenSocket(shop.Owner.Token)

	require.Empty(t, listReceivedTopics(shop, socket, event.Event{Topic: event.TopicCatalog, OrganizationID: otherShop.OrganizationID}))
}

func TestEqualEventsCoalesce(t *testing.T) {
	shop := test.NewShop(t)
	socket := shop.Server.OpenSocket(shop.AddMember(schema.RoleManager, shop.StoreID).Token)
	bus := event.NewBus()
	for range 1000 {
		bus.PublishToStore(shop.OrganizationID, shop.StoreID, event.TopicStock)
	}

	stop, err := bus.Start(t.Context(), shop.Server.DB, shop.Server.DatabaseURL)
	require.NoError(t, err)
	stop()

	require.Equal(t, []event.Topic{event.TopicStock}, listReceivedTopics(shop, socket))
}

func TestAccountEventAppliesChangedRole(t *testing.T) {
	shop := test.NewShop(t)
	manager := shop.AddMember(schema.RoleManager, shop.StoreID)
	socket := shop.Server.OpenSocket(manager.Token)
	shop.Server.Exec("UPDATE memberships SET role = 'stock_clerk' WHERE id = ?", manager.MembershipID)
	listReceivedTopics(shop, socket)

	topics := listReceivedTopics(shop, socket, buildStoreEvents(shop.OrganizationID, shop.StoreID)...)

	require.ElementsMatch(t, []event.Topic{event.TopicStock, event.TopicDrafts}, topics)
}

func TestInvalidFirstMessageClosesSocket(t *testing.T) {
	server := test.NewServer(t)
	for _, firstMessage := range []any{map[string]any{"token": "wrong"}, map[string]any{"token": 1}, "text"} {
		require.Equal(t, closeInvalidSession, server.DialSocket(firstMessage).ReadCloseCode())
	}
}

func TestSignOutClosesSocketOnAnotherInstance(t *testing.T) {
	shop := test.NewShop(t)
	cashier := shop.AddMember(schema.RoleCashier, shop.StoreID)
	socket := shop.Server.StartSecondInstance().OpenSocket(cashier.Token)

	cashier.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	require.Equal(t, closeInvalidSession, socket.ReadCloseCode())
}

func TestDatabaseErrorDoesNotCloseSocketAsInvalidSession(t *testing.T) {
	shop := test.NewShop(t)
	shop.Server.Exec("ALTER TABLE sessions RENAME TO unavailable_sessions")

	closeCode := shop.Server.DialSocket(map[string]string{"token": shop.Owner.Token}).ReadCloseCode()

	require.Equal(t, 1013, closeCode)
}

func TestDecidingConnectionRequestSendsAccountEvent(t *testing.T) {
	for _, status := range []string{"approved", "rejected"} {
		t.Run(status, func(t *testing.T) {
			server := test.NewServer(t)
			user := server.SignIn(server.NextPhone())
			user.Post("/connection-requests", test.BuildConnectionRequest()).RequireStatus(http.StatusCreated)
			socket := server.OpenSocket(user.Token)

			server.Exec("UPDATE connection_requests SET status = ?, reject_reason = 'Duplicate'", status)

			require.Equal(t, event.TopicAccount, socket.ReadMessage().Topic)
		})
	}
}

func TestSocketJoinsOrganizationAfterApproval(t *testing.T) {
	server := test.NewServer(t)
	user := server.SignIn(server.NextPhone())
	user.Post("/connection-requests", test.BuildConnectionRequest()).RequireStatus(http.StatusCreated)
	socket := server.OpenSocket(user.Token)
	server.Exec("UPDATE connection_requests SET status = 'approved'")
	socket.ReadUntilTopic(event.TopicAccount)

	test.Decode[schema.Product](user.Put("/products/"+uuid.NewString(), test.BuildProduct("Milk", 250)))

	socket.ReadUntilTopic(event.TopicCatalog)
}

func TestListenerReconnectsAndSendsReady(t *testing.T) {
	shop := test.NewShop(t)
	socket := shop.Server.OpenSocket(shop.Owner.Token)

	shop.Server.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN events'")

	socket.ReadUntilTopic(event.TopicReady)
	shop.AddProduct(test.BuildProduct("Milk", 250))
	socket.ReadUntilTopic(event.TopicCatalog)
}

func TestPlainRequestToEventsIsRefused(t *testing.T) {
	test.NewServer(t).NewClient("").Get("/events").RequireError(http.StatusBadRequest, "invalid_request")
}
