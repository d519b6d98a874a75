// Package identityprovider stands in for Apple and Google in development and tests. It is an OpenID Connect
// issuer on loopback, so its tokens go through the server's real verification.
package identityprovider

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"
	"github.com/oauth2-proxy/mockoidc"

	"terang/server/internal/auth"
)

const tokenLifetime = 10 * time.Minute

// Server issues ID tokens and serves the keys that verify them.
type Server struct {
	issuer *mockoidc.MockOIDC
	clock  clockwork.Clock
}

// TokenRequest describes the ID token to issue.
type TokenRequest struct {
	Provider auth.Provider `json:"provider" binding:"oneof=apple google"`
	Subject  string        `json:"subject" binding:"required"`
	Email    string        `json:"email"`
	// Nonce becomes the nonce claim unchanged, as at Apple and Google.
	Nonce string `json:"nonce"`
}

// Start serves the issuer on a free loopback port. The caller must call Close.
func Start(clock clockwork.Clock) (*Server, error) {
	issuer, err := mockoidc.Run()
	if err != nil {
		return nil, fmt.Errorf("start identity provider: %w", err)
	}
	// mockoidc caches the key id on first use, without a lock.
	if _, err := issuer.Keypair.KeyID(); err != nil {
		return nil, fmt.Errorf("compute key id: %w", err)
	}
	return &Server{issuer: issuer, clock: clock}, nil
}

// Close stops serving the keys.
func (s *Server) Close() error {
	return s.issuer.Server.Close()
}

// BuildProviderConfigs returns the configurations under which package auth trusts this issuer.
func (s *Server) BuildProviderConfigs() []auth.ProviderConfig {
	var configs []auth.ProviderConfig
	for _, provider := range []auth.Provider{auth.ProviderApple, auth.ProviderGoogle} {
		configs = append(configs, auth.ProviderConfig{
			Provider:  provider,
			IssuerURL: s.issuer.Issuer(),
			KeySetURL: s.issuer.JWKSEndpoint(),
			ClientIDs: []string{buildClientID(provider)},
		})
	}
	return configs
}

// BuildClaims returns the claims of a valid token for request.
func (s *Server) BuildClaims(request TokenRequest) jwt.MapClaims {
	claims := jwt.MapClaims{
		"iss":   s.issuer.Issuer(),
		"aud":   buildClientID(request.Provider),
		"sub":   request.Subject,
		"nonce": request.Nonce,
		"iat":   s.clock.Now().Unix(),
		"exp":   s.clock.Now().Add(tokenLifetime).Unix(),
	}
	if request.Email != "" {
		claims["email"], claims["email_verified"] = request.Email, true
	}
	return claims
}

// SignToken returns an ID token with claims.
func (s *Server) SignToken(claims jwt.MapClaims) (string, error) {
	return s.issuer.Keypair.SignJWT(claims)
}

func buildClientID(provider auth.Provider) string {
	return "terang-dev-" + string(provider)
}
