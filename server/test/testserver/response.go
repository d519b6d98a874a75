package testserver

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
)

// Object is a JSON object, for request bodies.
type Object = map[string]any

// Response is a completely read HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(tb testing.TB, expectedStatus int) {
	tb.Helper()
	require.Equal(tb, expectedStatus, r.StatusCode, "body: %.500s", r.Body)
}

// RequireError fails the test unless the response is the error with expectedStatus and expectedCode.
func (r Response) RequireError(tb testing.TB, expectedStatus int, expectedCode openapi.ErrorCode) openapi.Error {
	tb.Helper()
	r.RequireStatus(tb, expectedStatus)
	var body openapi.Error
	require.NoError(tb, json.Unmarshal(r.Body, &body))
	require.Equal(tb, expectedCode, body.Code, body.Message)
	return body
}

// Decode requires a 2xx status and decodes the JSON body.
func Decode[Body any](tb testing.TB, response Response) Body {
	tb.Helper()
	require.Less(tb, response.StatusCode, http.StatusMultipleChoices, "body: %.500s", response.Body)
	var body Body
	require.NoError(tb, json.Unmarshal(response.Body, &body))
	return body
}

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func validateResponse(request *http.Request, response Response) error {
	router, err := getSpecRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	_, isOutsideSpec := errors.AsType[*routers.RouteError](err)
	if isOutsideSpec || !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}
