package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/test/memberfixture"
	"terang/server/test/testserver"
)

func TestLogsTablesAndFilesHoldNoSecretInTheClear(t *testing.T) {
	server := testserver.Start(t)
	records := memberfixture.CreateRecords(t, server.SignIn(t, "member@example.com"))

	contentsBySource := server.DumpTables(t)
	contentsBySource["the log"] = server.ReadLogs()
	for key, data := range server.ReadStoredFiles(t) {
		contentsBySource[key] = key + string(data)
	}

	for source, content := range contentsBySource {
		for _, secret := range records.Secrets {
			assert.Zero(t, strings.Count(content, secret), "%s contains %q", source, secret)
		}
	}
}

func TestPendingSignInIsNeitherStoredNorLoggedInTheClear(t *testing.T) {
	server := testserver.Start(t)

	code := server.RequestCode(t, "member@example.com")

	// The fraction of a logged duration can be any six digits.
	assert.NotRegexp(t, `member@|[^.\w]`+code, server.DumpTables(t)["email_codes"]+server.ReadLogs())
}

func TestCiphertextCopiedFromAnotherMemberIsRefused(t *testing.T) {
	server := testserver.Start(t)
	member, other := server.SignIn(t, "member@example.com"), server.SignIn(t, "other@example.com")

	require.NoError(t, server.DB.Exec("UPDATE users SET ciphertext = (SELECT ciphertext FROM users WHERE id = ?)", other.User.ID).Error)

	member.Send(t, http.MethodGet, "/account", nil).RequireError(t, http.StatusInternalServerError, "internal_error")
}

func TestResponsesForbidCaching(t *testing.T) {
	member := testserver.Start(t).SignIn(t, "member@example.com")

	assert.Equal(t, "no-store", member.Send(t, http.MethodGet, "/account", nil).Header.Get("Cache-Control"))
}
