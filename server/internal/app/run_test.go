package app_test

import (
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/app"
	"terang/server/internal/config"
	"terang/server/test/testdatabase"
	"terang/server/test/testserver"
)

// writeCertificateFile saves httptest's certificate and key as one PEM file, and returns a client that trusts it.
func writeCertificateFile(t *testing.T) (path string, client *http.Client) {
	t.Helper()
	source := httptest.NewTLSServer(nil)
	t.Cleanup(source.Close)
	certificate := source.TLS.Certificates[0]
	key, err := x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)
	require.NoError(t, err)
	path = filepath.Join(t.TempDir(), "server.pem")
	require.NoError(t, os.WriteFile(path, slices.Concat(
		pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate.Certificate[0]}),
		pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key}),
	), 0o600))
	return path, source.Client()
}

func TestRunServesTLSWithCertificateFiles(t *testing.T) {
	path, client := writeCertificateFile(t)
	server := testserver.Start(t, func(options *app.Options) {
		options.Config.TLSCertificateFile, options.Config.TLSKeyFile = path, path
	})

	response, err := client.Get(strings.Replace(server.URL, "http", "https", 1) + "/healthz")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestWorkerRoleServesOnlyHealthChecks(t *testing.T) {
	worker := testserver.Start(t, func(options *app.Options) { options.Config.Role = config.RoleWorker }).NewClient("")

	worker.Send(t, http.MethodGet, "/readyz", nil).RequireStatus(t, http.StatusOK)
	worker.Send(t, http.MethodGet, "/config", nil).RequireStatus(t, http.StatusNotFound)
}

func TestServerRecoversFromDroppedDatabaseConnections(t *testing.T) {
	server := testserver.Start(t)
	member := server.SignIn(t, "member@example.com")

	dropConnections := `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`
	require.NoError(t, testdatabase.Connect(t, server.Config.DatabaseURL).Exec(dropConnections).Error)

	testserver.WaitUntil(t, "a request succeeds", func() bool {
		status := member.Send(t, http.MethodGet, "/account", nil).StatusCode
		require.Contains(t, []int{http.StatusOK, http.StatusServiceUnavailable}, status, "a 401 would sign the member out")
		return status == http.StatusOK
	})
}
