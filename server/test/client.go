package test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
)

// Client sends requests with one session's token.
type Client struct {
	Token  string
	server *Server
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that sends token, or no credentials when token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or no body when it is nil.
func (c *Client) Send(method, path string, body any) Response {
	if body == nil {
		return c.SendRaw(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendRaw(method, path, "application/json", encoded)
}

// SendRaw sends body as it is.
func (c *Client) SendRaw(method, path, contentType string, body []byte) Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer func() { require.NoError(t, response.Body.Close()) }()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: t}
}

// RequireStatus fails the test unless the response has expectedStatus, and returns the response.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is the expected refusal, and returns its body.
func (r Response) RequireError(expectedStatus int, expectedCode string) schema.Error {
	r.t.Helper()
	var body schema.Error
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(expectedStatus).Body, &body))
	require.Equal(r.t, expectedCode, body.Code, "message: %s", body.Message)
	return body
}

// Decode returns the body of a successful response.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// SendInParallel runs send requestCount times at once, and returns the number of responses with each status.
func SendInParallel(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}
