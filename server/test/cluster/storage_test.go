package cluster_test

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/config"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

func newClusterWithDirectory(t *testing.T) (c *cluster, storageDirectory string) {
	t.Helper()
	c, storageDirectory = newCluster(t), t.TempDir()
	c.environment = append(c.environment, "STORAGE_URL=file://"+storageDirectory)
	return c, storageDirectory
}

// startAPIWithFullDisk limits each file to one block, so that a write fails partway, as it does on a full disk.
// Another process must have started first, to cache PDFium's compiled code.
func startAPIWithFullDisk(t *testing.T, c *cluster) *process {
	t.Helper()
	return c.startCommand(t, config.RoleAPI, exec.Command("sh", "-c", `ulimit -f 1 && exec "$0"`, serverBinaryPath))
}

func sendRefusedFile(t *testing.T, member *testserver.Client) (reportID uuid.UUID) {
	t.Helper()
	reportID = reportclient.CreateDraft(t, member, 1)
	reportclient.SendFile(t, member, reportID, 0, reportPDF, nil).RequireError(t, http.StatusServiceUnavailable, "service_unavailable")
	return reportID
}

func TestUploadToFullDiskLeavesNoReportOrPartialFile(t *testing.T) {
	t.Parallel()
	c, storageDirectory := newClusterWithDirectory(t)
	member := c.signIn(t, c.startAPI(t))

	sendRefusedFile(t, startAPIWithFullDisk(t, c).newClient(member.Token))

	assert.Empty(t, listReports(t, member))
	filePaths, err := filepath.Glob(filepath.Join(storageDirectory, "*/*/*/*"))
	require.NoError(t, err)
	assert.Empty(t, filePaths)
}

func TestUploadToFullDiskSucceedsOnceThereIsSpace(t *testing.T) {
	t.Parallel()
	c, _ := newClusterWithDirectory(t)
	member := c.signIn(t, c.startAPI(t))
	reportID := sendRefusedFile(t, startAPIWithFullDisk(t, c).newClient(member.Token))

	reportclient.SendFile(t, member, reportID, 0, reportPDF, nil).RequireStatus(t, http.StatusOK)

	c.startWorker(t)
	requireOnlyReport(t, member, reportID, reportPDF)
}

func TestPageImageIsServedFromFullDiskWithoutCaching(t *testing.T) {
	t.Parallel()
	c, _ := newClusterWithDirectory(t)
	member := c.signIn(t, c.startAPI(t))
	pagePath := reportclient.BuildPath(reportclient.Submit(t, member, reportPDF), "pages", "1")
	api := startAPIWithFullDisk(t, c)

	response := api.newClient(member.Token).Send(t, http.MethodGet, pagePath, nil)

	response.RequireStatus(t, http.StatusOK)
	assert.Contains(t, api.readLog(t), "caching a page image failed")
}
