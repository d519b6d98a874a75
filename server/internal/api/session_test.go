package api_test

import (
	"net/http"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/test/testserver"
)

const sessionIdleTimeout = 90 * 24 * time.Hour

func getAccountStatus(t *testing.T, member *testserver.Client) int {
	t.Helper()
	return member.Send(t, http.MethodGet, "/account", nil).StatusCode
}

func TestEveryRouteRequiresSessionUnlessListedAsPublic(t *testing.T) {
	t.Parallel()
	publicPaths := []string{
		"/healthz", "/readyz", "/config", "/events",
		"/auth/email/request", "/auth/email/verify", "/auth/apple", "/auth/google",
		"/s/{token}", "/s/{token}/files/{key}", "/s/{token}/reports/{id}/pages/{pageNumber}",
	}
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	anonymous := testserver.Start(t).NewClient("")
	parameterPattern := regexp.MustCompile(`{\w+}`)

	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				response := anonymous.Send(t, method, parameterPattern.ReplaceAllString(path, uuid.NewString()), nil)
				if slices.Contains(publicPaths, path) {
					assert.Contains(t, []int{http.StatusOK, http.StatusBadRequest, http.StatusNotFound}, response.StatusCode)
				} else {
					response.RequireError(t, http.StatusUnauthorized, "unauthorized")
				}
			})
		}
	}
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone, tablet := server.SignIn(t, signInEmail), server.SignIn(t, signInEmail)

	phone.Send(t, http.MethodPost, "/auth/signout", nil).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, phone))
	assert.Equal(t, http.StatusOK, getAccountStatus(t, tablet))
}

func TestSessionTokenRequiresServerSignature(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	token, _, err := jwt.NewParser().ParseUnverified(server.SignIn(t, signInEmail).Token, jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another key"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		forged, err := jwt.NewWithClaims(method, token.Claims).SignedString(key)
		require.NoError(t, err)
		assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, server.NewClient(forged)), method.Alg())
	}
}

func TestSessionExpiresAfterNinetyDaysWithoutUse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithoutWorkers)
	member := server.SignIn(t, signInEmail)

	server.Clock.Advance(sessionIdleTimeout)

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, member))
}

func TestSessionUsePostponesExpiry(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.SignIn(t, signInEmail)

	for range 2 {
		server.Clock.Advance(sessionIdleTimeout - time.Second)
		assert.Equal(t, http.StatusOK, getAccountStatus(t, member))
	}
}

func TestSessionUseWithinAnHourWritesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.SignIn(t, signInEmail)
	server.Clock.Advance(59 * time.Minute)

	require.Equal(t, http.StatusOK, getAccountStatus(t, member))

	assert.Equal(t, 1, server.CountRows(t, "sessions", "last_used_at = ?", testserver.StartTime))
}

func TestCleanupDeletesOnlyExpiredCredentials(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignIn(t, signInEmail)
	server.RequestCode(t, "abandoned@example.com")
	server.Clock.Advance(sessionIdleTimeout)
	member := server.SignIn(t, signInEmail)

	require.NoError(t, server.Auth.DeleteExpiredCredentials(t.Context()))

	assert.Empty(t, server.DumpTables(t)["email_codes"])
	assert.Equal(t, 1, server.CountRows(t, "sessions", "user_id = ?", member.User.ID))
	assert.Equal(t, http.StatusOK, getAccountStatus(t, member))
}
