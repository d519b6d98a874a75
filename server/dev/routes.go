package main

import (
	"net"
	"net/http"
	_ "net/http/pprof" // Registers its handlers on http.DefaultServeMux.
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"terang/server/dev/identityprovider"
	"terang/server/dev/outbox"
	"terang/server/internal/config"
)

// devRoutes exposes the stand-ins under /dev.
type devRoutes struct {
	clock            *settableClock
	outbox           *outbox.Outbox
	identityProvider *identityprovider.Server
}

// wrapHandler adds the /dev routes, pprof, and CORS for the browser preview to the production handler.
func (d devRoutes) wrapHandler(production http.Handler) http.Handler {
	engine := gin.New()
	engine.Use(cors.New(cors.Config{
		AllowOriginFunc: isLocalOrigin,
		AllowMethods:    cors.DefaultConfig().AllowMethods,
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		ExposeHeaders:   []string{"Content-Disposition", "Retry-After"},
		MaxAge:          time.Hour,
	}))
	engine.GET("/dev/outbox", d.getCode)
	engine.PUT("/dev/clock", d.setClock)
	engine.POST("/dev/identity-token", d.issueIdentityToken)
	engine.GET("/debug/pprof/*profile", gin.WrapH(http.DefaultServeMux))
	engine.NoRoute(gin.WrapH(production))
	return engine
}

func (d devRoutes) getCode(c *gin.Context) {
	code, isFound := d.outbox.FindCode(c.Query("email"))
	if !isFound {
		c.JSON(http.StatusNotFound, gin.H{"code": "not_found", "message": "no code was sent to email"})
		return
	}
	c.JSON(http.StatusOK, gin.H{"code": code})
}

func (d devRoutes) setClock(c *gin.Context) {
	var request struct {
		Now time.Time `json:"now" binding:"required"`
	}
	if bindJSON(c, &request) {
		d.clock.SetTime(request.Now)
		c.JSON(http.StatusOK, request)
	}
}

func (d devRoutes) issueIdentityToken(c *gin.Context) {
	var request identityprovider.TokenRequest
	if !bindJSON(c, &request) {
		return
	}
	idToken, err := d.identityProvider.SignToken(d.identityProvider.BuildClaims(request))
	if err != nil {
		c.JSON(http.StatusInternalServerError, gin.H{"code": "internal_error", "message": err.Error()})
		return
	}
	c.JSON(http.StatusOK, gin.H{"idToken": idToken})
}

func bindJSON(c *gin.Context, request any) (isValid bool) {
	err := c.ShouldBindJSON(request)
	if err != nil {
		c.JSON(http.StatusBadRequest, gin.H{"code": "invalid_request", "message": err.Error()})
	}
	return err == nil
}

// isLocalOrigin keeps other websites in the developer's browser from reading the outbox.
func isLocalOrigin(origin string) bool {
	originURL, err := url.Parse(origin)
	return err == nil && (config.IsLoopbackHost(originURL.Hostname()) || net.ParseIP(originURL.Hostname()).IsPrivate())
}
