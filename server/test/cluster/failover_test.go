package cluster_test

import (
	"net/http"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/api/openapi"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

// No process is restarted and no time is skipped, so the surviving worker takes up to a minute to recover the job.
func TestFlowsContinueAfterOneAPIAndOneWorkerAreKilled(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	killedAPI, survivingAPI := c.startAPI(t), c.startAPI(t)
	c.startWorker(t)
	c.startWorker(t)
	member := c.signIn(t, killedAPI)
	stream := reportclient.OpenEventStream(t, survivingAPI.url, member.Token)
	gate := c.bucket.addGate(http.MethodGet)
	reportID := reportclient.Submit(t, member, reportPDF)
	link := testserver.Post[openapi.Share](t, member, "/shares", testserver.Object{
		"reportIds": []any{reportID}, "expiresInDays": 1, "includeOriginals": true,
	})
	sharePath := "/s/" + path.Base(link.URL)

	c.processesByName[gate.waitForRequest(t)].kill()
	killedAPI.kill()

	member, recipient := survivingAPI.newClient(member.Token), survivingAPI.newClient("")
	t.Run("live status reports the recovered extraction", func(t *testing.T) {
		assert.Equal(t, openapi.ReportEvent{ReportID: reportID, Status: openapi.ReportStatusProcessing}, stream.ReadEvent(t))
		assert.Equal(t, openapi.ReportEvent{ReportID: reportID, Status: openapi.ReportStatusReady}, stream.ReadEvent(t))
	})
	t.Run("interrupted report is complete", func(t *testing.T) {
		requireOnlyReport(t, member, reportID, reportPDF)
	})
	t.Run("share shows results and original", func(t *testing.T) {
		fileKey := reportclient.GetDetail(t, member, reportID).FileKeys[0]
		assert.Contains(t, string(recipient.Send(t, http.MethodGet, sharePath, nil).Body), "Creatinine")
		assert.Equal(t, reportPDF, recipient.Send(t, http.MethodGet, sharePath+"/files/"+fileKey, nil).Body)
	})
	t.Run("share can be revoked", func(t *testing.T) {
		testserver.Delete(t, member, "/shares/"+link.ID.String())
		recipient.Send(t, http.MethodGet, sharePath, nil).RequireStatus(t, http.StatusNotFound)
	})
	t.Run("new upload is extracted", func(t *testing.T) {
		assert.Equal(t, openapi.ReportStatusReady, reportclient.Upload(t, member, reportPDF).Status)
	})
}
