package api

import (
	"bytes"
	"errors"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"

	"terang/server/internal/apperror"
)

const (
	uploadRoute = "/reports/:id/files"
	// maxJSONBodyBytes is about twice the largest metric sync that openapi.yaml allows.
	maxJSONBodyBytes = 1 << 20
	// maxUploadBodyBytes bounds how much of an upload is read at all. Its handler applies the limit on a file.
	maxUploadBodyBytes = 64 << 20
)

var errRequestTooLarge = apperror.New(apperror.TooLarge, "request_too_large", "request body exceeds 1 MiB")

func limitBodySize(c *gin.Context) {
	if c.FullPath() == uploadRoute {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBodyBytes)
		c.Next()
		// A client that is cut off while sending reports a network error instead of the refusal.
		_, _ = io.Copy(io.Discard, c.Request.Body)
		return
	}
	// The body is read here because the validator would flatten a MaxBytesError to text.
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		writeError(c, errRequestTooLarge)
	} else if err != nil {
		writeInvalidRequest(c, errors.New("request body is incomplete"))
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
}

// validateRequests checks parameters and JSON bodies against spec. An upload is streamed to its handler instead.
func validateRequests(spec *openapi3.T) gin.HandlerFunc {
	validate := ginmiddleware.OapiRequestValidatorWithOptions(spec, &ginmiddleware.Options{
		Options:      openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		ErrorHandler: func(c *gin.Context, message string, _ int) { writeInvalidRequest(c, errors.New(message)) },
	})
	return func(c *gin.Context) {
		if c.FullPath() != uploadRoute {
			validate(c)
		}
	}
}
