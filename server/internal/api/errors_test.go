package api

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"terang/server/internal/apperror"
	"terang/server/internal/database"
	"terang/server/internal/storage"
)

// serveTestRoute sends one request, whose path and query hold "secret", to handler.
func serveTestRoute(handler gin.HandlerFunc) (response *httptest.ResponseRecorder, log string) {
	var logOutput strings.Builder
	engine := gin.New()
	engine.GET("/files/:key", logRequests(slog.New(slog.NewTextHandler(&logOutput, nil))), recoverPanics, handler)
	response = httptest.NewRecorder()
	engine.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/files/secret?query=secret", nil))
	return response, logOutput.String()
}

func TestClassifyErrorRecognizesWrappedErrors(t *testing.T) {
	for err, expectedCode := range map[error]string{
		errRateLimited:                 "rate_limited",
		database.ErrNotFound:           "not_found",
		storage.ErrNotFound:            "not_found",
		storage.ErrUnavailable:         "service_unavailable",
		&pgconn.PgError{Code: "57P01"}: "service_unavailable",
		&pgconn.PgError{Code: "42P01"}: "internal_error",
	} {
		assert.Equal(t, expectedCode, classifyError(fmt.Errorf("wrapped: %w", err)).Code, err)
	}
}

func TestWriteErrorAddsDetailsToBody(t *testing.T) {
	err := apperror.New(apperror.Unprocessable, "too_many_pages", "over 10").WithDetails(map[string]any{"pageCount": 12})

	response, _ := serveTestRoute(func(c *gin.Context) { writeError(c, err) })

	assert.Equal(t, http.StatusUnprocessableEntity, response.Code)
	assert.JSONEq(t, `{"code": "too_many_pages", "message": "over 10", "pageCount": 12}`, response.Body.String())
}

func TestInternalErrorIsLoggedButNotSent(t *testing.T) {
	response, log := serveTestRoute(func(c *gin.Context) { writeError(c, errors.New("table is missing")) })

	assert.JSONEq(t, `{"code": "internal_error", "message": "internal server error"}`, response.Body.String())
	assert.Contains(t, log, "table is missing")
}

func TestErrorAfterFirstByteAbortsConnection(t *testing.T) {
	assert.PanicsWithValue(t, http.ErrAbortHandler, func() {
		serveTestRoute(func(c *gin.Context) {
			c.String(http.StatusOK, "start of an archive")
			writeError(c, storage.ErrUnavailable)
		})
	})
}

func TestRequestLogOmitsPathQueryAndClientErrorText(t *testing.T) {
	_, log := serveTestRoute(func(c *gin.Context) { writeInvalidRequest(c, errors.New("secret is not a number")) })

	assert.Contains(t, log, "route=/files/:key status=400")
	assert.NotContains(t, log, "secret")
}

func TestPanicIsLoggedWithStackButWithoutValue(t *testing.T) {
	response, log := serveTestRoute(func(*gin.Context) { panic("secret") })

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.Contains(t, log, "errors_test.go")
	assert.NotContains(t, log, "secret")
}
