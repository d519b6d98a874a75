package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequests writes one line for each request. It logs the route's pattern, because a path can hold a share
// token or a biomarker code, and only the code of a client error, because its text can quote the request.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		defer func() {
			level, errorAttributes := describeRequestError(c)
			logger.LogAttrs(c.Request.Context(), level, "request", append([]slog.Attr{
				slog.String("method", c.Request.Method),
				slog.String("route", c.FullPath()),
				slog.Int("status", c.Writer.Status()),
				slog.Duration("duration", time.Since(startedAt)),
			}, errorAttributes...)...)
		}()
		c.Next()
	}
}

func describeRequestError(c *gin.Context) (slog.Level, []slog.Attr) {
	if len(c.Errors) == 0 {
		return slog.LevelInfo, nil
	}
	if c.Request.Context().Err() != nil {
		return slog.LevelInfo, []slog.Attr{slog.Bool("client_disconnected", true)}
	}
	err := c.Errors[0].Err
	coded := classifyError(err)
	if statusByKind[coded.Kind] < http.StatusInternalServerError {
		return slog.LevelInfo, []slog.Attr{slog.String("code", coded.Code)}
	}
	return slog.LevelError, []slog.Attr{slog.String("code", coded.Code), slog.String("error", err.Error())}
}

// recoverPanics answers a panic with a 500. Gin's own recovery would log the request's path and headers.
func recoverPanics(c *gin.Context) {
	defer func() {
		switch value := recover().(type) {
		case nil:
		case runtime.Error:
			writeError(c, fmt.Errorf("panic: %w\n%s", value, debug.Stack()))
		default:
			// Any other panic value could hold a member's data.
			writeError(c, fmt.Errorf("panic with a value of type %T\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}
