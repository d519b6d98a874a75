package api_test

import (
	"crypto/sha256"
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/dev/identityprovider"
	"terang/server/internal/api/openapi"
	"terang/server/internal/app"
	"terang/server/internal/auth"
	"terang/server/test/testserver"
)

const signInNonce = "0123456789abcdef"

// issueIDToken returns a valid token without an email, with its claims replaced by overrides.
func issueIDToken(t *testing.T, server *testserver.Server, provider auth.Provider, overrides jwt.MapClaims) string {
	t.Helper()
	claims := server.IdentityProvider.BuildClaims(identityprovider.TokenRequest{
		Provider: provider, Subject: "subject", Nonce: fmt.Sprintf("%x", sha256.Sum256([]byte(signInNonce))),
	})
	maps.Copy(claims, overrides)
	idToken, err := server.IdentityProvider.SignToken(claims)
	require.NoError(t, err)
	return idToken
}

func submitIDToken(t *testing.T, server *testserver.Server, provider auth.Provider, idToken string) testserver.Response {
	t.Helper()
	body := openapi.IdentityToken{IDToken: idToken, Nonce: signInNonce}
	return server.NewClient("").Send(t, http.MethodPost, "/auth/"+string(provider), body)
}

func signInWithProvider(t *testing.T, server *testserver.Server, provider auth.Provider, claims jwt.MapClaims) openapi.User {
	t.Helper()
	response := submitIDToken(t, server, provider, issueIDToken(t, server, provider, claims))
	member := server.NewClient(testserver.Decode[openapi.Session](t, response).Token)
	return testserver.Get[openapi.User](t, member, "/account")
}

func TestIdentityWithoutEmailReopensItsAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	user := signInWithProvider(t, server, auth.ProviderApple, nil)

	assert.Nil(t, user.Email)
	assert.Equal(t, user, signInWithProvider(t, server, auth.ProviderApple, nil))
}

func TestSameSubjectAtAnotherProviderIsAnotherAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	appleUser := signInWithProvider(t, server, auth.ProviderApple, nil)

	assert.NotEqual(t, appleUser.ID, signInWithProvider(t, server, auth.ProviderGoogle, nil).ID)
}

func TestVerifiedEmailLinksIdentityToExistingAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.SignIn(t, signInEmail)

	user := signInWithProvider(t, server, auth.ProviderGoogle, jwt.MapClaims{"email": "Member@Example.com", "email_verified": true})

	assert.Equal(t, member.User, user)
}

func TestUnverifiedEmailIsIgnored(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.SignIn(t, signInEmail)
	for _, claim := range []any{false, "false", nil} {
		claims := jwt.MapClaims{"sub": fmt.Sprintf("%#v", claim), "email": signInEmail, "email_verified": claim}

		user := signInWithProvider(t, server, auth.ProviderGoogle, claims)

		assert.NotEqual(t, member.User.ID, user.ID)
		assert.Nil(t, user.Email)
	}
}

func TestEmailCodeToAppleRelayAddressOpensSameAccount(t *testing.T) {
	t.Parallel()
	const relayAddress = "abc123@privaterelay.appleid.com"
	server := testserver.Start(t)

	user := signInWithProvider(t, server, auth.ProviderApple, jwt.MapClaims{"email": relayAddress, "email_verified": "true"})

	assert.Equal(t, user, server.SignIn(t, relayAddress).User)
}

func TestChangedProviderEmailDoesNotMergeAccounts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	emailUser, googleUser := server.SignIn(t, signInEmail).User, signInWithProvider(t, server, auth.ProviderGoogle, nil)

	user := signInWithProvider(t, server, auth.ProviderGoogle, jwt.MapClaims{"email": signInEmail, "email_verified": true})

	assert.Equal(t, googleUser, user)
	assert.Equal(t, emailUser, server.SignIn(t, signInEmail).User)
}

func TestParallelFirstSignInsCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	idToken := issueIDToken(t, server, auth.ProviderApple, nil)

	statusCounts := testserver.SendInParallel(10, func() testserver.Response {
		return submitIDToken(t, server, auth.ProviderApple, idToken)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10}, statusCounts)
	assert.Equal(t, 1, server.CountRows(t, "users", "deleted_at IS NULL"))
}

func TestIDTokenWithInvalidClaimIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for name, claims := range map[string]jwt.MapClaims{
		"another issuer":              {"iss": "https://issuer.example.com"},
		"another app's audience":      {"aud": "com.example.other"},
		"another provider's audience": {"aud": "terang-dev-google"},
		"expired":                     {"exp": testserver.StartTime.Unix() - 1},
		"unhashed nonce":              {"nonce": signInNonce},
		"no nonce":                    {"nonce": nil},
		"no subject":                  {"sub": nil},
	} {
		t.Run(name, func(t *testing.T) {
			response := submitIDToken(t, server, auth.ProviderApple, issueIDToken(t, server, auth.ProviderApple, claims))
			response.RequireError(t, http.StatusBadRequest, "identity_token_invalid")
		})
	}
}

func TestIDTokenWithAlteredPayloadIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	segments := strings.Split(issueIDToken(t, server, auth.ProviderApple, nil), ".")
	segments[1] = strings.Split(issueIDToken(t, server, auth.ProviderApple, jwt.MapClaims{"sub": "other"}), ".")[1]

	response := submitIDToken(t, server, auth.ProviderApple, strings.Join(segments, "."))

	response.RequireError(t, http.StatusBadRequest, "identity_token_invalid")
}

func TestUnreachableProviderIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(options *app.Options) { options.IdentityProviders[0].KeySetURL += "/missing" })

	response := submitIDToken(t, server, auth.ProviderApple, issueIDToken(t, server, auth.ProviderApple, nil))

	response.RequireError(t, http.StatusServiceUnavailable, "identity_provider_unavailable")
}

func TestUnconfiguredProviderIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(options *app.Options) { options.IdentityProviders = nil })

	response := submitIDToken(t, server, auth.ProviderApple, issueIDToken(t, server, auth.ProviderApple, nil))

	response.RequireError(t, http.StatusServiceUnavailable, "identity_provider_unavailable")
}
