package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/auth"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
)

// Shop is a connected organization with one store, in EUR and Europe/Berlin.
type Shop struct {
	Server         *Server
	OrganizationID uuid.UUID
	StoreID        uuid.UUID
	Owner          Member
}

// Member is a signed-in member of a Shop.
type Member struct {
	*Client
	MembershipID uuid.UUID
}

// NextPhone returns a valid number that this server has not seen, from a range reserved for fiction.
func (s *Server) NextPhone() string {
	s.phoneCount++
	return fmt.Sprintf("+120255501%02d", s.phoneCount)
}

// RequestCode asks for a sign-in code and returns it as read from the SMS.
func (s *Server) RequestCode(phone string) string {
	s.t.Helper()
	s.NewClient("").Post("/auth/code", schema.CodeRequest{Phone: phone}).RequireStatus(http.StatusNoContent)
	return s.SMS.GetLastText(phone)[:6]
}

// SignIn signs phone in with a code.
func (s *Server) SignIn(phone string) *Client {
	s.t.Helper()
	response := s.NewClient("").Post("/auth/verify", schema.CodeVerification{Phone: phone, Code: s.RequestCode(phone)})
	return s.NewClient(Decode[schema.SessionToken](response).Token)
}

// BuildConnectionRequest returns a valid request.
func BuildConnectionRequest() schema.ConnectionRequestInput {
	return schema.ConnectionRequestInput{
		BusinessName: "Corner Market", StoreName: "Main Street", City: "Berlin", Currency: "EUR", TimeZone: "Europe/Berlin",
	}
}

// NewShop starts a server and connects a shop on it.
func NewShop(t testing.TB) *Shop {
	t.Helper()
	return NewServer(t).ConnectShop()
}

// ConnectShop signs up a new owner and approves their connection request.
func (s *Server) ConnectShop() *Shop {
	s.t.Helper()
	owner := s.createUserSession()
	request := Decode[schema.ConnectionRequest](owner.Post("/connection-requests", BuildConnectionRequest()))
	s.Exec("UPDATE connection_requests SET status = 'approved' WHERE id = ?", request.ID)
	me := owner.GetMe()
	return &Shop{Server: s, OrganizationID: me.Organization.ID, StoreID: me.Stores[0].ID, Owner: Member{owner, me.Membership.ID}}
}

// The fixtures below write rows directly, because hashing a code or PIN would dominate every test's time.

func (s *Server) createUser() uuid.UUID {
	userID := uuid.New()
	s.Exec("INSERT INTO users (id, phone, display_name) VALUES (?, ?, 'Test user')", userID, s.NextPhone())
	return userID
}

func (s *Server) createUserSession() *Client {
	return s.createSession(auth.Session{UserID: new(s.createUser())})
}

func (s *Server) createSession(session auth.Session) *Client {
	token, err := s.App.Services.Auth.CreateSession(s.DB, session)
	require.NoError(s.t, err)
	return s.NewClient(token)
}

// AddStore adds a store in timeZone and returns its id.
func (s *Shop) AddStore(name, timeZone string) uuid.UUID {
	storeID := uuid.New()
	s.Server.Exec("INSERT INTO stores (organization_id, id, name, city, time_zone) VALUES (?, ?, ?, '', ?)",
		s.OrganizationID, storeID, name, timeZone)
	return storeID
}

// AddMember returns a signed-in member who is assigned to storeID and named after role.
func (s *Shop) AddMember(role schema.Role, storeID uuid.UUID) Member {
	session := auth.Session{OrganizationID: &s.OrganizationID, MembershipID: new(uuid.New())}
	if role != schema.RoleCashier {
		session.UserID = new(s.Server.createUser())
	}
	s.Server.Exec(`
		INSERT INTO memberships (organization_id, id, user_id, role, display_name, phone)
		VALUES (?, ?, ?, ?, ?, (SELECT phone FROM users WHERE id = ?))`,
		s.OrganizationID, session.MembershipID, session.UserID, role, role, session.UserID)
	s.Server.Exec("INSERT INTO membership_stores VALUES (?, ?, ?)", s.OrganizationID, session.MembershipID, storeID)
	return Member{s.Server.createSession(session), *session.MembershipID}
}

// ChangeCurrency corrects the organization's currency, as the owner.
func (s *Shop) ChangeCurrency(currency string) Response {
	return s.Owner.Patch("/organization", schema.OrganizationUpdate{Currency: &currency})
}

// BuildProduct returns a valid product that is sold by the piece and costs half of salePrice.
func BuildProduct(name string, salePrice int64, barcodes ...string) schema.ProductInput {
	return schema.ProductInput{
		Name: name, Barcodes: append([]string{}, barcodes...), SalePrice: salePrice, PurchasePrice: salePrice / 2,
		Unit: schema.UnitPcs, Active: true,
	}
}

// AddProduct saves input under a new id.
func (s *Shop) AddProduct(input schema.ProductInput) schema.Product {
	s.Server.t.Helper()
	return Decode[schema.Product](s.Owner.Put("/products/"+uuid.NewString(), input))
}

// BuildLine returns a sale line of product at its current price.
func BuildLine(product schema.Product, qty money.Decimal) schema.SaleLineInput {
	return schema.SaleLineInput{ProductID: &product.ID, Qty: qty, Price: product.SalePrice}
}

// BuildSale returns a card sale of lines, made now in the shop's first store, with tax included in prices.
func (s *Shop) BuildSale(lines ...schema.SaleLineInput) schema.SaleInput {
	input := schema.SaleInput{
		ID: uuid.New(), StoreID: s.StoreID, Lines: lines, Method: schema.PaymentMethodCard,
		TaxIncluded: true, CreatedAt: s.Server.Clock.Now(),
	}
	for _, line := range lines {
		input.Total += money.MultiplyPrice(line.Qty, line.Price) - line.Discount
	}
	return input
}

// Sell posts input as the owner and returns the stored sale.
func (s *Shop) Sell(input schema.SaleInput) schema.Sale {
	s.Server.t.Helper()
	return Decode[schema.Sale](s.Owner.Post("/sales", input))
}

// GetQuantity returns the stock level of productID in storeID, as a phone would receive it.
func (s *Shop) GetQuantity(storeID, productID uuid.UUID) money.Decimal {
	s.Server.t.Helper()
	for _, level := range Decode[schema.StockPage](s.Owner.Get("/stock?storeId=" + storeID.String())).Items {
		if level.ProductID == productID {
			return level.Quantity
		}
	}
	return 0
}
