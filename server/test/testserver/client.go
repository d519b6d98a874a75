package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
)

// Client calls one server over HTTP, as a signed-in member if Token is set.
type Client struct {
	Token string
	User  openapi.User

	server *Server
}

// NewClient returns a client that sends token, which may be empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// RequestCode asks for a sign-in code and returns the one that was sent to email.
func (s *Server) RequestCode(tb testing.TB, email string) string {
	tb.Helper()
	Post[openapi.EmailCodeReceipt](tb, s.NewClient(""), "/auth/email/request", openapi.EmailCodeRequest{Email: email})
	code, isFound := s.Outbox.FindCode(email)
	require.True(tb, isFound, "no code was sent to %q", email)
	return code
}

// SignIn signs in by email code, which creates the account on first use.
func (s *Server) SignIn(tb testing.TB, email string) *Client {
	tb.Helper()
	verification := openapi.EmailCodeVerification{Email: email, Code: s.RequestCode(tb, email)}
	session := Post[openapi.Session](tb, s.NewClient(""), "/auth/email/verify", verification)
	return &Client{Token: session.Token, User: session.User, server: s}
}

// Send sends body as JSON, or no body if it is nil.
func (c *Client) Send(tb testing.TB, method, path string, body any) Response {
	tb.Helper()
	if body == nil {
		return c.SendRequest(tb, c.NewRequest(tb, method, path, "", nil))
	}
	encoded, err := json.Marshal(body)
	require.NoError(tb, err)
	return c.SendRequest(tb, c.NewRequest(tb, method, path, "application/json", bytes.NewReader(encoded)))
}

// NewRequest returns a request with the client's token, for a body or headers that Send cannot express.
func (c *Client) NewRequest(tb testing.TB, method, path, contentType string, body io.Reader) *http.Request {
	tb.Helper()
	request, err := http.NewRequestWithContext(tb.Context(), method, c.server.URL+path, body)
	require.NoError(tb, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// SendRequest reads the whole response. In a test, a JSON response must match openapi.yaml.
func (c *Client) SendRequest(tb testing.TB, request *http.Request) Response {
	tb.Helper()
	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(tb, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(tb, err)
	response := Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	if _, isBenchmark := tb.(*testing.B); !isBenchmark {
		require.NoError(tb, validateResponse(request, response), "%s %s", request.Method, request.URL.Path)
	}
	return response
}

// Get requires a successful GET and decodes its response.
func Get[Body any](tb testing.TB, client *Client, path string) Body {
	tb.Helper()
	return Decode[Body](tb, client.Send(tb, http.MethodGet, path, nil))
}

// Post requires a successful POST and decodes its response.
func Post[Body any](tb testing.TB, client *Client, path string, body any) Body {
	tb.Helper()
	return Decode[Body](tb, client.Send(tb, http.MethodPost, path, body))
}

// Patch requires a successful PATCH and decodes its response.
func Patch[Body any](tb testing.TB, client *Client, path string, body any) Body {
	tb.Helper()
	return Decode[Body](tb, client.Send(tb, http.MethodPatch, path, body))
}

// Delete requires a DELETE that answers 204.
func Delete(tb testing.TB, client *Client, path string) {
	tb.Helper()
	client.Send(tb, http.MethodDelete, path, nil).RequireStatus(tb, http.StatusNoContent)
}

// SendInParallel calls send from requestCount goroutines and counts the responses by status.
func SendInParallel(requestCount int, send func() Response) map[int]int {
	responses := make([]Response, requestCount)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = send() })
	}
	requests.Wait()
	statusCounts := map[int]int{}
	for _, response := range responses {
		statusCounts[response.StatusCode]++
	}
	return statusCounts
}
