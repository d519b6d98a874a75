package auth_test

import (
	"crypto/sha256"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/dev/identityprovider"
	"terang/server/internal/auth"
	"terang/server/test/testserver"
)

func TestProviderEmailThatFoldsToAnotherAddressIsIgnored(t *testing.T) {
	const nonce = "0123456789abcdef"
	server := testserver.Start(t)
	member := server.SignIn(t, "kim@example.com")
	for _, email := range []string{"\u212Aim@example.com", "\uFF4Bim@example.com", "k\u200Bim@example.com"} {
		claims := server.IdentityProvider.BuildClaims(identityprovider.TokenRequest{
			Provider: auth.ProviderGoogle, Subject: email, Nonce: fmt.Sprintf("%x", sha256.Sum256([]byte(nonce))),
		})
		claims["email"], claims["email_verified"] = email, true
		idToken, err := server.IdentityProvider.SignToken(claims)
		require.NoError(t, err)

		session, err := server.Auth.SignInWithIDToken(t.Context(), auth.ProviderGoogle, idToken, nonce)

		require.NoError(t, err)
		assert.NotEqual(t, member.User.ID, session.User.ID, "%+q", email)
	}
}
