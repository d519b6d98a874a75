package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/dev/outbox"
	"terang/server/internal/mail"
)

func serveRequest(routes devRoutes, request *http.Request) *httptest.ResponseRecorder {
	production := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusOK) })
	response := httptest.NewRecorder()
	routes.wrapHandler(production).ServeHTTP(response, request)
	return response
}

func TestOutboxRouteReturnsCodeForAnySpellingOfEmail(t *testing.T) {
	routes := devRoutes{outbox: outbox.New(io.Discard)}
	require.NoError(t, routes.outbox.Send(t.Context(), mail.Message{To: "a@example.com", Text: "Your code is 012345"}))

	response := serveRequest(routes, httptest.NewRequest(http.MethodGet, "/dev/outbox?email=A@Example.com", nil))

	assert.JSONEq(t, `{"code": "012345"}`, response.Body.String())
}

func TestClockKeepsRunningAfterItIsSet(t *testing.T) {
	realClock := clockwork.NewFakeClock()
	routes := devRoutes{clock: &settableClock{Clock: realClock}}

	serveRequest(routes, httptest.NewRequest(http.MethodPut, "/dev/clock", strings.NewReader(`{"now": "2030-01-01T00:00:00Z"}`)))
	realClock.Advance(time.Minute)

	assert.Equal(t, "2030-01-01T00:01:00Z", routes.clock.Now().UTC().Format(time.RFC3339))
}

func TestCORSAllowsOnlyLocalOrigins(t *testing.T) {
	for origin, expectedStatus := range map[string]int{
		"http://localhost:8081":    http.StatusOK,
		"http://192.168.1.20:8081": http.StatusOK,
		"https://www.example.org":  http.StatusForbidden,
	} {
		request := httptest.NewRequest(http.MethodGet, "/config", nil)
		request.Header.Set("Origin", origin)

		assert.Equal(t, expectedStatus, serveRequest(devRoutes{}, request).Code, origin)
	}
}
