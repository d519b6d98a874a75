package api_test

import (
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/internal/app"
	"terang/server/internal/document"
	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

var getBloodTestImage = sync.OnceValue(func() []byte {
	return documentfixture.EncodeJPEG(documentfixture.RenderImage(buildBloodTestPDF(), 1600))
})

func withTesseractPath(t *testing.T, path string) testserver.Option {
	t.Helper()
	reader := document.NewReader(document.Options{TesseractPath: path})
	t.Cleanup(reader.Close)
	return func(options *app.Options) { options.DocumentReader = reader }
}

func waitForJob(t *testing.T, server *testserver.Server, kind, condition string) {
	t.Helper()
	testserver.WaitUntil(t, "a "+kind+" job has "+condition, func() bool {
		return server.CountRows(t, "river_job", "kind = ? AND "+condition, kind) > 0
	})
}

func TestUploadCanBeRepeatedAfterStorageFailure(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	draftID := reportclient.CreateDraft(t, member, 1)
	restoreStorage := disableStorage(t, server)

	reportclient.SendFile(t, member, draftID, 0, buildBloodTestPDF(), nil).RequireError(t, http.StatusServiceUnavailable, "service_unavailable")
	assert.Empty(t, listReports(t, member))

	restoreStorage()
	reportclient.SendFile(t, member, draftID, 0, buildBloodTestPDF(), nil).RequireStatus(t, http.StatusOK)
	assert.Equal(t, openapi.ReportStatusReady, reportclient.WaitForExtraction(t, member, draftID).Status)
}

func TestExtractionOutlastsBriefStorageFailure(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	reportID := reportclient.Submit(t, member, buildBloodTestPDF())
	require.NoError(t, server.DB.Exec("UPDATE river_job SET state = 'pending'").Error)
	server.StartPeer(t)
	restoreStorage := disableStorage(t, server)
	require.NoError(t, server.DB.Exec("UPDATE river_job SET state = 'available' WHERE state = 'pending'").Error)

	waitForJob(t, server, "extract_report", "cardinality(errors) > 0")
	restoreStorage()

	assert.Equal(t, openapi.ReportStatusReady, reportclient.WaitForExtraction(t, member, reportID).Status)
}

func TestDeletionRemovesFilesOnceStorageIsBack(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	detail := reportclient.Upload(t, member, buildBloodTestPDF())
	restoreStorage := disableStorage(t, server)

	testserver.Delete(t, member, reportclient.BuildPath(detail.ID))
	assert.Empty(t, listReports(t, member))
	waitForJob(t, server, "delete_report_directory", "cardinality(errors) > 0")
	restoreStorage()

	waitForStoredFileCount(t, server, 0)
}

func TestReportDeletedWhileQueuedLeavesNothing(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	reportID := reportclient.Submit(t, member, buildBloodTestPDF())

	testserver.Delete(t, member, reportclient.BuildPath(reportID))
	server.StartPeer(t)

	waitForJob(t, server, "extract_report", "state = 'completed'")
	waitForStoredFileCount(t, server, 0)
	assert.Zero(t, server.CountRows(t, "reports", "user_id = ?", member.User.ID))
}

func TestReportDeletedDuringOCRLeavesNothing(t *testing.T) {
	t.Parallel()
	scriptPath := filepath.Join(t.TempDir(), "paused-tesseract")
	script := "#!/bin/sh\ntouch \"$0.started\"\nuntil [ -e \"$0.resumed\" ]; do sleep 0.05; done\nexec tesseract \"$@\"\n"
	require.NoError(t, os.WriteFile(scriptPath, []byte(script), 0o700))
	server, member := startReportServer(t, withTesseractPath(t, scriptPath))
	reportID := reportclient.Submit(t, member, getBloodTestImage())
	testserver.WaitUntil(t, "OCR has started", func() bool {
		_, err := os.Stat(scriptPath + ".started")
		return err == nil
	})

	testserver.Delete(t, member, reportclient.BuildPath(reportID))
	require.NoError(t, os.WriteFile(scriptPath+".resumed", nil, 0o600))

	waitForJob(t, server, "extract_report", "state = 'completed'")
	waitForStoredFileCount(t, server, 0)
	assert.Zero(t, server.CountRows(t, "reports", "user_id = ?", member.User.ID))
}

func TestReportFailsWithoutTesseractAndSucceedsOnRetry(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	brokenWorker := server.StartPeer(t, withTesseractPath(t, filepath.Join(t.TempDir(), "missing")))

	detail := reportclient.Upload(t, member, getBloodTestImage())
	assert.Equal(t, new(openapi.ReportDetailErrorCodeProcessingFailed), detail.ErrorCode)

	brokenWorker.Stop()
	server.StartPeer(t)
	detail = retryExtraction(t, member, detail.ID)
	assert.Nil(t, detail.ErrorCode)
	assert.Equal(t, new(130.0), reportclient.RequireRow(t, detail, "glucose").Value)
}

func TestOnlyReportWithoutALiveJobIsFailedAsOrphan(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	orphanID := reportclient.Submit(t, member, buildBloodTestPDF())
	require.NoError(t, server.DB.Exec("UPDATE river_job SET state = 'discarded', finalized_at = now()").Error)
	waitingID := reportclient.Submit(t, member, buildBloodTestPDF())
	require.NoError(t, server.DB.Exec("UPDATE river_job SET state = 'pending' WHERE state = 'available'").Error)

	server.StartPeer(t)
	waitForJob(t, server, "clean_up_reports", "state = 'completed'")

	assert.Equal(t, new(openapi.ReportDetailErrorCodeProcessingFailed), reportclient.GetDetail(t, member, orphanID).ErrorCode)
	assert.Equal(t, openapi.ReportStatusProcessing, reportclient.GetDetail(t, member, waitingID).Status)
}
