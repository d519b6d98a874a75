package cluster_test

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/internal/config"
	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

// startWorkerWithFaultyTesseract returns a worker whose first Tesseract process runs faultCommand instead,
// after creating the file at markerPath.
func startWorkerWithFaultyTesseract(t *testing.T, c *cluster, faultCommand string) (worker *process, markerPath string) {
	t.Helper()
	scriptDirectory, err := filepath.Abs("testdata")
	require.NoError(t, err)
	markerPath = filepath.Join(t.TempDir(), "started")
	command := exec.Command(serverBinaryPath)
	command.Env = []string{"PATH=" + scriptDirectory + ":" + os.Getenv("PATH"), "FAULT_COMMAND=" + faultCommand, "MARKER_PATH=" + markerPath}
	return c.startCommand(t, config.RoleWorker, command), markerPath
}

func buildReportImage() []byte {
	return documentfixture.EncodePNG(documentfixture.RenderImage(reportPDF, 1600))
}

func TestOCRIsRepeatedAMinuteAfterSIGKILL(t *testing.T) {
	t.Parallel()
	c, image := newCluster(t), buildReportImage()
	member := c.signIn(t, c.startAPI(t))
	worker, markerPath := startWorkerWithFaultyTesseract(t, c, `while kill -0 "$PPID"; do sleep 1; done`)
	reportID := reportclient.Submit(t, member, image)
	testserver.WaitUntil(t, "OCR has started", func() bool {
		_, err := os.Stat(markerPath)
		return err == nil
	})

	worker.kill()
	c.advanceJobTime(t, time.Minute)

	c.startWorker(t)
	requireOnlyReport(t, member, reportID, image)
}

func TestOCRIsRepeatedAfterTesseractIsKilled(t *testing.T) {
	t.Parallel()
	c, image := newCluster(t), buildReportImage()
	member := c.signIn(t, c.startAPI(t))
	_, markerPath := startWorkerWithFaultyTesseract(t, c, "kill -KILL $$")

	reportID := reportclient.Submit(t, member, image)

	requireOnlyReport(t, member, reportID, image)
	assert.FileExists(t, markerPath)
}

func TestReportFailsWhenItsLastAttemptIsKilled(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	member := c.signIn(t, c.startAPI(t))
	reportID := reportclient.Submit(t, member, reportPDF)
	require.NoError(t, c.db.Exec("UPDATE river_job SET max_attempts = 1").Error)
	gate := c.bucket.addGate(http.MethodGet)
	worker := c.startWorker(t)
	gate.waitForRequest(t)

	worker.kill()
	c.advanceJobTime(t, time.Minute)

	c.startWorker(t)
	testserver.WaitUntil(t, "the report has failed", func() bool { return c.countRows(t, "reports", "status = 'failed'") == 1 })
	assert.Equal(t, new(openapi.ReportDetailErrorCodeProcessingFailed), reportclient.GetDetail(t, member, reportID).ErrorCode)
}

func TestSIGTERMDrainsRunningExtraction(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	member := c.signIn(t, c.startAPI(t))
	worker, gate := c.startWorker(t), c.bucket.addGate(http.MethodGet)
	reportID := reportclient.Submit(t, member, reportPDF)
	gate.waitForRequest(t)

	worker.sendSIGTERM(t)
	testserver.WaitUntil(t, "the worker is draining", func() bool { return strings.Contains(worker.readLog(t), `"msg":"draining"`) })
	gate.releaseResponse()

	worker.requireCleanExit(t)
	requireOnlyReport(t, member, reportID, reportPDF)
}

func TestExtractionOutlastsDroppedDatabaseConnections(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	member := c.signIn(t, c.startAPI(t))
	c.startWorker(t)
	gate := c.bucket.addGate(http.MethodGet)
	reportID := reportclient.Submit(t, member, reportPDF)
	workerName := gate.waitForRequest(t)

	result := c.db.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = ?`, workerName)
	require.NoError(t, result.Error)
	require.Positive(t, result.RowsAffected)
	gate.releaseResponse()

	requireOnlyReport(t, member, reportID, reportPDF)
}

func TestExtractionIsRepeatedAfterStorageHangs(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	member := c.signIn(t, c.startAPI(t))
	c.startWorker(t)
	gate := c.bucket.addGate(http.MethodGet)

	reportID := reportclient.Submit(t, member, reportPDF)
	gate.waitForRequest(t)

	requireOnlyReport(t, member, reportID, reportPDF)
}
