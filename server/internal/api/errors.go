package api

import (
	"context"
	"errors"
	"maps"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"terang/server/internal/apperror"
	"terang/server/internal/database"
	"terang/server/internal/storage"
)

var (
	errNotFound    = apperror.New(apperror.NotFound, "not_found", "resource not found")
	errUnavailable = apperror.New(apperror.Unavailable, "service_unavailable", "a dependency is unavailable; retry later")
	errInternal    = apperror.New(apperror.Internal, "internal_error", "internal server error")
)

var statusByKind = map[apperror.Kind]int{
	apperror.Internal:        http.StatusInternalServerError,
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.Unprocessable:   http.StatusUnprocessableEntity,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

// classifyError returns the coded error that a client sees for err. It never exposes an uncoded error's text.
func classifyError(err error) *apperror.Error {
	coded, isCoded := errors.AsType[*apperror.Error](err)
	switch {
	case isCoded:
		return coded
	case errors.Is(err, database.ErrNotFound), errors.Is(err, storage.ErrNotFound):
		return errNotFound
	case database.IsUnavailable(err), errors.Is(err, storage.ErrUnavailable), errors.Is(err, context.DeadlineExceeded):
		return errUnavailable
	default:
		return errInternal
	}
}

// writeError ends the request with the response for err, and records err for the request log.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() {
		// Only a dropped connection can still tell the client that a streamed body is incomplete.
		panic(http.ErrAbortHandler)
	}
	for _, name := range []string{"Content-Type", "Content-Length", "Content-Disposition"} {
		c.Writer.Header().Del(name)
	}
	coded := classifyError(err)
	body := gin.H{"code": coded.Code, "message": coded.Message}
	maps.Copy(body, coded.Details)
	if coded.RetryAfter > 0 {
		seconds := int(math.Ceil(coded.RetryAfter.Seconds()))
		body["retryAfterSeconds"] = seconds
		c.Header("Retry-After", strconv.Itoa(seconds))
	}
	if isSharePage(c) {
		writeErrorPage(c, statusByKind[coded.Kind])
		return
	}
	c.AbortWithStatusJSON(statusByKind[coded.Kind], body)
}

func writeInvalidRequest(c *gin.Context, cause error) {
	writeError(c, apperror.New(apperror.Invalid, "invalid_request", cause.Error()))
}
