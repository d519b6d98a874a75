package deletion_test

import (
	"errors"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"terang/server/internal/api/openapi"
	"terang/server/internal/auth"
	"terang/server/internal/deletion"
	"terang/server/internal/storage"
	"terang/server/test/memberfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

const email = "member@example.com"

func waitUntilPurged(t *testing.T, server *testserver.Server, userID uuid.UUID) {
	t.Helper()
	testserver.WaitUntil(t, "the user's row and directory are gone", func() bool {
		_, err := os.Stat(filepath.Join(server.StorageDirectory, userID.String()))
		return os.IsNotExist(err) && server.CountRows(t, "users", "id = ?", userID) == 0
	})
}

func runScheduledJobsNow(t *testing.T, server *testserver.Server) {
	t.Helper()
	require.NoError(t, server.DB.Exec("UPDATE river_job SET state = 'available', scheduled_at = now() WHERE state = 'scheduled'").Error)
}

func TestDeleteAccountRevokesEverySessionBeforePurge(t *testing.T) {
	server := testserver.Start(t, testserver.WithoutWorkers)
	phone, tablet := server.SignIn(t, email), server.SignIn(t, email)

	testserver.Delete(t, phone, "/account")

	for _, device := range []*testserver.Client{phone, tablet} {
		device.Send(t, http.MethodGet, "/account", nil).RequireError(t, http.StatusUnauthorized, "unauthorized")
	}
}

func TestSignInBeforePurgeStartsEmptyAccountThatSurvivesIt(t *testing.T) {
	server := testserver.Start(t, testserver.WithoutWorkers)
	deleted := server.SignIn(t, email)
	testserver.Post[any](t, deleted, "/family", testserver.Object{"relation": "parent", "condition": "Gout"})
	testserver.Delete(t, deleted, "/account")

	returning := server.SignIn(t, email)
	waitUntilPurged(t, server.StartPeer(t), deleted.User.ID)

	assert.Empty(t, testserver.Get[openapi.FamilyMemberList](t, returning, "/family").Items)
}

func TestDeleteAccountChangesNothingWhenRevokerFails(t *testing.T) {
	server := testserver.Start(t)
	member := server.SignIn(t, email)
	failRevocation := func(*gorm.DB, uuid.UUID) error { return errors.New("revocation failed") }
	service := deletion.NewService(server.DB, server.Jobs, server.Store, server.Clock, auth.RevokeUserAccess, failRevocation)

	require.Error(t, service.DeleteAccount(t.Context(), member.User.ID))

	assert.Equal(t, member.User, testserver.Get[openapi.User](t, member, "/account"))
}

func TestPurgeLeavesNoRowOrFile(t *testing.T) {
	server := testserver.Start(t)
	member := server.SignIn(t, email)
	memberfixture.CreateRecords(t, member)

	testserver.Delete(t, member, "/account")
	waitUntilPurged(t, server, member.User.ID)

	for tableName, rows := range server.DumpTables(t) {
		if rows != "" {
			assert.Regexp(t, "^(river|goose)_", tableName, "only the job queue and migrations may have rows")
		}
	}
	assert.Empty(t, server.ReadStoredFiles(t))
}

func TestPurgeKeepsOtherMembersRecords(t *testing.T) {
	server := testserver.Start(t)
	member, other := server.SignIn(t, email), server.SignIn(t, "other@example.com")
	memberfixture.CreateRecords(t, member)
	otherRecords := memberfixture.CreateRecords(t, other)
	expected := otherRecords.ReadAll(t, other)

	testserver.Delete(t, member, "/account")
	waitUntilPurged(t, server, member.User.ID)

	assert.Equal(t, expected, otherRecords.ReadAll(t, other))
}

func TestPurgeRemovesReportBeingProcessed(t *testing.T) {
	server := testserver.Start(t, testserver.WithoutWorkers)
	member := server.SignIn(t, email)
	reportclient.Submit(t, member, memberfixture.BuildReportPDF(""))
	testserver.Delete(t, member, "/account")

	server.StartPeer(t)
	testserver.WaitUntil(t, "extraction and the first purge are complete", func() bool {
		return server.CountRows(t, "river_job", "state NOT IN ('completed', 'scheduled')") == 0
	})

	assert.Zero(t, server.CountRows(t, "reports", "user_id = ?", member.User.ID))
	assert.Empty(t, server.ReadStoredFiles(t))
}

func TestSecondPurgeRemovesFileOfUploadInFlight(t *testing.T) {
	server := testserver.Start(t)
	member := server.SignIn(t, email)
	testserver.Delete(t, member, "/account")
	testserver.WaitUntil(t, "only the second purge is left", func() bool {
		return server.CountRows(t, "river_job", "kind = 'purge_account' AND state <> 'completed'") == 1
	})
	require.NoError(t, server.Store.WriteFile(t.Context(), storage.BuildKey(member.User.ID, "late"), []byte("upload")))

	runScheduledJobsNow(t, server)
	waitUntilPurged(t, server, member.User.ID)

	assert.Empty(t, server.ReadStoredFiles(t))
}

func TestPurgeIsRetriedAfterStorageFailure(t *testing.T) {
	server := testserver.Start(t)
	member := server.SignIn(t, email)
	require.NoError(t, server.Store.WriteFile(t.Context(), storage.BuildKey(member.User.ID, "file"), []byte("upload")))
	// A file in place of the directory fails every storage operation, whatever the test user's privileges.
	movedDirectory := filepath.Join(t.TempDir(), "moved")
	require.NoError(t, errors.Join(os.Rename(server.StorageDirectory, movedDirectory), os.WriteFile(server.StorageDirectory, nil, 0o600)))
	testserver.Delete(t, member, "/account")
	testserver.WaitUntil(t, "the purge has failed", func() bool {
		return server.CountRows(t, "river_job", "kind = 'purge_account' AND cardinality(errors) > 0") == 1
	})
	server.Stop()

	require.NoError(t, errors.Join(os.Remove(server.StorageDirectory), os.Rename(movedDirectory, server.StorageDirectory)))
	waitUntilPurged(t, server.StartPeer(t), member.User.ID)

	assert.Empty(t, server.ReadStoredFiles(t))
}
