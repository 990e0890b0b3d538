package api_test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/api"
	"tillory/server/internal/app"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

const megabyte = 1 << 20

// singleRequestLimit does not refill during a test.
var singleRequestLimit = api.RateLimit{PerSecond: 0.0001, Burst: 1}

func newServerWithSettings(t *testing.T, settings api.Settings) *test.Server {
	return test.NewServer(t, func(dependencies *app.Dependencies) { dependencies.HTTP = settings })
}

// serveRequest calls the router without a connection, so that the test sets the client address and the context.
func serveRequest(server *test.Server, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	server.App.Router.ServeHTTP(recorder, request)
	return recorder
}

func newSignedInRequest(client *test.Client, method, path string, body io.Reader) *http.Request {
	request := httptest.NewRequest(method, path, body)
	request.Header.Set("Authorization", "Bearer "+client.Token)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Accept-Encoding", "gzip")
	return request
}

func TestOversizedBodyIsRefused(t *testing.T) {
	shop := test.NewShop(t)
	cases := []struct {
		method, path string
		byteCount    int
	}{
		{http.MethodPost, "/auth/code", megabyte},
		{http.MethodPost, "/sales", 6 * megabyte},
		{http.MethodPut, "/products/" + uuid.NewString() + "/photo", 6 * megabyte},
		{http.MethodPost, "/product-imports", 21 * megabyte},
	}
	for _, c := range cases {
		response := serveRequest(shop.Server, newSignedInRequest(shop.Owner.Client, c.method, c.path, bytes.NewReader(make([]byte, c.byteCount))))

		require.Equal(t, http.StatusRequestEntityTooLarge, response.Code, c.path)
		require.Contains(t, response.Body.String(), "body_too_large")
	}
}

func TestOversizedBodyWithoutContentLengthIsRefused(t *testing.T) {
	shop := test.NewShop(t)
	request := newSignedInRequest(shop.Owner.Client, http.MethodPost, "/sales", bytes.NewReader(make([]byte, 6*megabyte)))
	request.ContentLength = -1

	require.Equal(t, http.StatusRequestEntityTooLarge, serveRequest(shop.Server, request).Code)
}

func TestInterruptedBodyGetsRetryableStatus(t *testing.T) {
	shop := test.NewShop(t)
	request := newSignedInRequest(shop.Owner.Client, http.MethodPost, "/sales", iotest.ErrReader(io.ErrUnexpectedEOF))

	require.Equal(t, http.StatusRequestTimeout, serveRequest(shop.Server, request).Code)
}

func TestSaleOfFiveThousandLinesIsAccepted(t *testing.T) {
	shop := test.NewShop(t)
	line := test.BuildLine(shop.AddProduct(test.BuildProduct("Milk", 250)), money.One)

	shop.Owner.Post("/sales", shop.BuildSale(slices.Repeat([]schema.SaleLineInput{line}, 5000)...)).RequireStatus(http.StatusCreated)
}

func TestRefusalDoesNotEchoLargeInput(t *testing.T) {
	shop := test.NewShop(t)

	response := shop.Owner.Put("/products/"+uuid.NewString(), map[string]int{strings.Repeat("x", megabyte): 1})

	require.Less(t, len(response.RequireStatus(http.StatusBadRequest).Body), 1000)
}

func TestRateLimitAppliesToEachSessionSeparately(t *testing.T) {
	shop := newServerWithSettings(t, api.Settings{SessionRateLimit: api.RateLimit{PerSecond: 0.0001, Burst: 2}}).ConnectShop()

	shop.Owner.Get("/me").RequireError(http.StatusTooManyRequests, "rate_limited")
	shop.AddMember(schema.RoleCashier, shop.StoreID).Get("/me").RequireStatus(http.StatusOK)
}

func TestHealthCheckHasNoRateLimit(t *testing.T) {
	client := newServerWithSettings(t, api.Settings{AddressRateLimit: singleRequestLimit}).NewClient("")
	client.Get("/healthz")

	client.Get("/healthz").RequireStatus(http.StatusOK)
}

func sendForwardedRequest(server *test.Server, clientAddress string) (status int) {
	request := httptest.NewRequest(http.MethodPost, "/auth/verify", nil)
	request.RemoteAddr = "192.0.2.1:40000"
	request.Header.Set("X-Forwarded-For", clientAddress)
	return serveRequest(server, request).Code
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	server := newServerWithSettings(t, api.Settings{AddressRateLimit: singleRequestLimit})
	sendForwardedRequest(server, "203.0.113.1")

	require.Equal(t, http.StatusTooManyRequests, sendForwardedRequest(server, "203.0.113.2"))
}

func TestForwardedAddressOfTrustedProxyIsUsed(t *testing.T) {
	server := newServerWithSettings(t, api.Settings{AddressRateLimit: singleRequestLimit, TrustedProxies: []string{"192.0.2.0/24"}})
	sendForwardedRequest(server, "203.0.113.1")

	require.Equal(t, http.StatusBadRequest, sendForwardedRequest(server, "203.0.113.2"))
}

func TestSmallResponseIsNotCompressed(t *testing.T) {
	shop := test.NewShop(t)

	response := serveRequest(shop.Server, newSignedInRequest(shop.Owner.Client, http.MethodGet, "/products", nil))

	require.Empty(t, response.Header().Get("Content-Encoding"))
}

func TestLargeResponseIsCompressed(t *testing.T) {
	shop := test.NewShop(t)
	for range 10 {
		shop.AddProduct(test.BuildProduct(strings.Repeat("x", 200), 250))
	}

	response := serveRequest(shop.Server, newSignedInRequest(shop.Owner.Client, http.MethodGet, "/products", nil))

	require.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
}

func TestCancelledRequestIsNotAnInternalError(t *testing.T) {
	server := test.NewServer(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	response := serveRequest(server, httptest.NewRequestWithContext(ctx, http.MethodGet, "/healthz", nil))

	require.Equal(t, 499, response.Code)
}

func TestSaleThatExceedsItsDeadlineGetsRetryableStatus(t *testing.T) {
	shop := test.NewShop(t)
	body, err := json.Marshal(shop.BuildSale(test.BuildLine(shop.AddProduct(test.BuildProduct("Milk", 250)), money.One)))
	require.NoError(t, err)
	shop.Server.BeginTransaction("LOCK TABLE sales")
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	response := serveRequest(shop.Server, newSignedInRequest(shop.Owner.Client, http.MethodPost, "/sales", bytes.NewReader(body)).WithContext(ctx))

	require.Equal(t, http.StatusServiceUnavailable, response.Code)
}

func TestPanicAnswersInternalErrorWithoutItsText(t *testing.T) {
	server := test.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Now = func() time.Time { panic("internal text") }
	})

	response := server.NewClient("").Post("/auth/code", schema.CodeRequest{Phone: server.NextPhone()})

	require.Equal(t, "internal server error", response.RequireError(http.StatusInternalServerError, "internal").Message)
}
