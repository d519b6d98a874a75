package cluster_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

func killDuringRequestBody(t *testing.T, _ *cluster, api *process, upload *http.Request) {
	sendPartialBody(t, upload)
	api.kill()
}

func killDuringStorageWrite(t *testing.T, c *cluster, api *process, upload *http.Request) {
	gate := c.bucket.addGate(http.MethodPut)
	transportErrors := sendInBackground(upload)
	gate.waitForRequest(t)
	api.kill()
	require.Error(t, <-transportErrors)
}

func killBeforeCommit(t *testing.T, c *cluster, api *process, upload *http.Request) {
	// This lock admits SELECT FOR UPDATE and the job's INSERT, and blocks the UPDATE that ends the transaction.
	tx := c.db.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK reports IN SHARE MODE").Error)
	transportErrors := sendInBackground(upload)
	testserver.WaitUntil(t, "the UPDATE waits for the lock", func() bool {
		return c.countRows(t, "pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'UPDATE%'") > 0
	})
	api.kill()
	require.Error(t, <-transportErrors)
}

func TestUploadInterruptedBySIGKILLCanBeRepeated(t *testing.T) {
	t.Parallel()
	for name, killAPI := range map[string]func(*testing.T, *cluster, *process, *http.Request){
		"during request body":  killDuringRequestBody,
		"during storage write": killDuringStorageWrite,
		"before commit":        killBeforeCommit,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := newCluster(t)
			api := c.startAPI(t)
			member := c.signIn(t, api)
			reportID := reportclient.CreateDraft(t, member, 1)

			killAPI(t, c, api, newUploadRequest(t, member, reportID, reportPDF))

			member = c.startAPI(t).newClient(member.Token)
			require.Empty(t, listReports(t, member))
			require.Zero(t, c.countRows(t, "river_job", "kind = 'extract_report'"))
			reportclient.SendFile(t, member, reportID, 0, reportPDF, nil).RequireStatus(t, http.StatusOK)
			c.startWorker(t)
			requireOnlyReport(t, member, reportID, reportPDF)
		})
	}
}

func TestAcceptedUploadSurvivesSIGKILL(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	api := c.startAPI(t)
	member := c.signIn(t, api)
	reportID := reportclient.Submit(t, member, reportPDF)

	api.kill()

	c.startWorker(t)
	requireOnlyReport(t, c.startAPI(t).newClient(member.Token), reportID, reportPDF)
}
