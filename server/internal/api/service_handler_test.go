package api_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/internal/app"
	"terang/server/internal/database"
	"terang/server/test/testserver"
)

func TestGetConfigListsOnlyProvidersWithClientIDs(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(options *app.Options) { options.IdentityProviders[0].ClientIDs = nil })

	assert.Equal(t, openapi.PublicConfig{
		DataProtectionContact: "privacy@example.com",
		DisclaimerVersion:     1,
		IdentityProviders:     []openapi.IdentityProvider{openapi.IdentityProviderGoogle},
	}, testserver.Get[openapi.PublicConfig](t, server.NewClient(""), "/config"))
}

func TestReadinessDependsOnStorage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	probe := server.NewClient("")
	probe.Send(t, http.MethodGet, "/readyz", nil).RequireStatus(t, http.StatusOK)

	require.NoError(t, os.Remove(server.StorageDirectory))

	probe.Send(t, http.MethodGet, "/readyz", nil).RequireError(t, http.StatusServiceUnavailable, "service_unavailable")
}

func TestServerWithoutDatabaseIsLiveButNotReady(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithoutWorkers)
	probe := server.NewClient("")

	require.NoError(t, database.Close(server.DB))

	probe.Send(t, http.MethodGet, "/healthz", nil).RequireStatus(t, http.StatusOK)
	probe.Send(t, http.MethodGet, "/readyz", nil).RequireError(t, http.StatusServiceUnavailable, "service_unavailable")
}
