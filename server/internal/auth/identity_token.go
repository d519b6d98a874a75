package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"terang/server/internal/apperror"
)

const keySetTimeout = 10 * time.Second

var (
	errIdentityTokenInvalid = apperror.New(apperror.Invalid, "identity_token_invalid",
		"idToken has an invalid signature, issuer, audience, expiry, subject or nonce")
	errProviderUnavailable = apperror.New(apperror.Unavailable, "identity_provider_unavailable",
		"the identity provider is not configured or not reachable")
)

// ProviderConfig describes an OpenID Connect provider. KeySetURL replaces discovery, which would make
// start-up depend on the provider.
type ProviderConfig struct {
	Provider  Provider
	IssuerURL string
	KeySetURL string
	// ClientIDs are the accepted audiences.
	ClientIDs []string
}

// BuildProviderConfigs returns the configurations of Apple's and Google's own services.
func BuildProviderConfigs(appleClientIDs, googleClientIDs []string) []ProviderConfig {
	return []ProviderConfig{
		{ProviderApple, "https://appleid.apple.com", "https://appleid.apple.com/auth/keys", appleClientIDs},
		{ProviderGoogle, "https://accounts.google.com", "https://www.googleapis.com/oauth2/v3/certs", googleClientIDs},
	}
}

// ListProviders returns the providers whose ID tokens this server accepts.
func (s *Service) ListProviders() []Provider {
	return slices.Sorted(maps.Keys(s.verifiers))
}

// SignInWithIDToken exchanges an ID token for a session. The token's nonce claim must be the SHA-256 hex
// digest of nonce, so a token alone is not enough to sign in.
func (s *Service) SignInWithIDToken(ctx context.Context, provider Provider, idToken, nonce string) (Session, error) {
	verifier, isConfigured := s.verifiers[provider]
	if !isConfigured {
		return Session{}, errProviderUnavailable
	}
	verified, err := verifier.verifyToken(ctx, idToken, nonce)
	if err != nil {
		return Session{}, err
	}
	var session Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		session, err = s.signIn(tx, verified)
		return err
	})
	return session, err
}

type tokenVerifier struct {
	config   ProviderConfig
	verifier *oidc.IDTokenVerifier
}

func newTokenVerifier(config ProviderConfig, clock clockwork.Clock) *tokenVerifier {
	ctx := oidc.ClientContext(context.Background(), &http.Client{Timeout: keySetTimeout})
	keySet := oidc.NewRemoteKeySet(ctx, config.KeySetURL)
	// go-oidc takes one audience, and an app has a client id for each platform, so verifyToken checks it.
	verifier := oidc.NewVerifier(config.IssuerURL, keySet, &oidc.Config{SkipClientIDCheck: true, Now: clock.Now})
	return &tokenVerifier{config: config, verifier: verifier}
}

func (v *tokenVerifier) verifyToken(ctx context.Context, idToken, nonce string) (identity, error) {
	token, err := v.verifier.Verify(ctx, idToken)
	if err != nil {
		// go-oidc flattens its causes to text.
		if strings.HasPrefix(err.Error(), "failed to verify signature: fetching keys") {
			return identity{}, fmt.Errorf("%w: %w", errProviderUnavailable, err)
		}
		return identity{}, errIdentityTokenInvalid
	}
	hasAudience := slices.ContainsFunc(token.Audience, func(audience string) bool {
		return slices.Contains(v.config.ClientIDs, audience)
	})
	if !hasAudience || token.Subject == "" || token.Nonce != fmt.Sprintf("%x", sha256.Sum256([]byte(nonce))) {
		return identity{}, errIdentityTokenInvalid
	}
	return identity{provider: v.config.Provider, subject: token.Subject, email: getVerifiedEmail(token)}, nil
}

// getVerifiedEmail returns "" unless token has a valid address that the provider has verified.
func getVerifiedEmail(token *oidc.IDToken) string {
	var claims struct {
		Email string `json:"email"`
		// Apple sends either a boolean or a string.
		EmailVerified any `json:"email_verified"`
	}
	if token.Claims(&claims) != nil || fmt.Sprint(claims.EmailVerified) != "true" {
		return ""
	}
	// Normalization would fold a character such as U+212A KELVIN SIGN into the address of another mailbox.
	if hasNonASCII(claims.Email) {
		return ""
	}
	address, _ := NormalizeEmail(claims.Email)
	return address
}
