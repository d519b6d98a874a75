package api

import (
	"context"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"terang/server/internal/account"
	"terang/server/internal/auth"
)

type sessionContextKey struct{}

// requireSession authenticates every operation except those to which spec gives an empty security list.
func requireSession(spec *openapi3.T, sessions *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		if isPublicOperation(spec, c) {
			return
		}
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			writeError(c, auth.ErrInvalidSession)
			return
		}
		session, err := sessions.Authenticate(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), sessionContextKey{}, session))
	}
}

func isPublicOperation(spec *openapi3.T, c *gin.Context) bool {
	pathItem := spec.Paths.Value(c.FullPath())
	if pathItem == nil {
		return false
	}
	security := pathItem.GetOperation(c.Request.Method).Security
	return security != nil && len(*security) == 0
}

// getSession returns the request's session. It panics in a public operation.
func getSession(ctx context.Context) auth.Session {
	return ctx.Value(sessionContextKey{}).(auth.Session)
}

// getUser returns the signed-in user, to whom a handler must scope everything that it reads or writes.
func getUser(ctx context.Context) account.User {
	return getSession(ctx).User
}
