package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"terang/server/internal/api/openapi"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

func TestDraftTitleDefaultsToTheNameOfItsType(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)

	draft := testserver.Post[openapi.Report](t, member, "/reports", testserver.Object{"type": "screening", "title": " ", "fileCount": 1})

	assert.Equal(t, "Health screening", draft.Title)
}

func TestRepeatedCreationReturnsTheFirstDraft(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	creation := testserver.Object{"requestId": uuid.New(), "type": "blood", "fileCount": 1}
	first := testserver.Post[openapi.Report](t, member, "/reports", creation)
	server.Clock.Advance(time.Minute)

	assert.Equal(t, first, testserver.Post[openapi.Report](t, member, "/reports", creation))
}

func TestDraftExpiresWithItsFilesAfterADay(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	expiredID := reportclient.CreateDraft(t, member, 2)
	reportclient.SendFile(t, member, expiredID, 0, buildBloodTestPDF(), nil).RequireStatus(t, http.StatusOK)
	server.Clock.Advance(time.Second)
	currentID := reportclient.CreateDraft(t, member, 1)
	server.Clock.Advance(24*time.Hour - time.Second)

	reportclient.SendFile(t, member, expiredID, 1, buildBloodTestPDF(), nil).RequireError(t, http.StatusNotFound, "not_found")
	server.StartPeer(t)

	waitForStoredFileCount(t, server, 0)
	assert.Zero(t, server.CountRows(t, "reports", "id = ?", expiredID))
	assert.Equal(t, openapi.ReportStatusUploading, reportclient.GetDetail(t, member, currentID).Status)
}

func TestRepeatedCreationReplacesAnExpiredDraft(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	creation := testserver.Object{"requestId": uuid.New(), "type": "blood", "fileCount": 1}
	testserver.Post[openapi.Report](t, member, "/reports", creation)
	server.Clock.Advance(25 * time.Hour)

	draft := testserver.Post[openapi.Report](t, member, "/reports", creation)

	reportclient.SendFile(t, member, draft.ID, 0, buildBloodTestPDF(), nil).RequireStatus(t, http.StatusOK)
}

func TestDeletionOfADraftKeepsTheFilesOfItsRecreation(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	creation := testserver.Object{"requestId": uuid.New(), "type": "blood", "fileCount": 1}
	testserver.Delete(t, member, reportclient.BuildPath(testserver.Post[openapi.Report](t, member, "/reports", creation).ID))
	draft := testserver.Post[openapi.Report](t, member, "/reports", creation)
	uploaded := testserver.Decode[openapi.Report](t, reportclient.SendFile(t, member, draft.ID, 0, buildBloodTestPDF(), nil))

	server.StartPeer(t)
	waitForJob(t, server, "delete_report_directory", "state = 'completed'")

	member.Send(t, http.MethodGet, "/files/"+uploaded.FileKeys[0], nil).RequireStatus(t, http.StatusOK)
}
