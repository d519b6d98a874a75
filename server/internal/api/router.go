// Package api serves the HTTP API that openapi.yaml describes.
package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"

	"terang/server/internal/api/openapi"
	"terang/server/internal/auth"
	"terang/server/internal/config"
)

func init() {
	// Debug mode prints request paths, which can hold a share token.
	gin.SetMode(gin.ReleaseMode)
}

var loadSpec = sync.OnceValues(openapi.GetSpec)

// RouterOptions are the arguments of NewRouter.
type RouterOptions struct {
	Handlers       Handlers
	Auth           *auth.Service
	Logger         *slog.Logger
	TrustedProxies []string
	RateLimits     config.RateLimits
}

// NewRouter returns the handler of every route.
func NewRouter(options RouterOptions) (http.Handler, error) {
	spec, err := loadSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	engine.Use(logRequests(options.Logger), recoverPanics, setSecurityHeaders)
	engine.Use(limitClientAddresses(options.RateLimits)...)
	engine.NoRoute(func(c *gin.Context) { writeError(c, errNotFound) })
	engine.GET("/events", options.Handlers.StreamEvents)
	options.Handlers.registerSharePageRoutes(engine)

	// The validator buffers the body, so the session check and the size limit come first.
	operations := engine.Group("", requireSession(spec, options.Auth))
	operations.Use(limitBodySize)
	operations.Use(limitUsers(options.RateLimits)...)
	operations.Use(validateRequests(spec))
	registerOperations(operations, options.Handlers)
	return compressResponses(engine)
}

func registerOperations(router gin.IRouter, handlers Handlers) {
	server := openapi.NewStrictHandlerWithOptions(handlers,
		[]openapi.StrictMiddlewareFunc{copyContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeInvalidRequest,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	openapi.RegisterHandlersWithOptions(router, server, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeInvalidRequest(c, err) },
	})
}

// copyContext makes a handler's ctx safe to pass down. Gin reuses the original for a later request, while
// goroutines of database/sql may still be reading it.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("Strict-Transport-Security", "max-age=31536000")
	c.Header("X-Content-Type-Options", "nosniff")
}
