package cluster_test

import (
	"net/http"
	"os/exec"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/internal/database"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

func waitForPurge(t *testing.T, c *cluster) {
	t.Helper()
	testserver.WaitUntil(t, "no user, report or object remains", func() bool {
		return c.countRows(t, "users", "id IS NOT NULL")+c.countRows(t, "reports", "id IS NOT NULL")+c.bucket.countObjects(t) == 0
	})
}

func TestPurgeResumesAfterSIGKILL(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	member := c.signIn(t, c.startAPI(t))
	worker := c.startWorker(t)
	reportclient.Upload(t, member, reportPDF, reportPDF, reportPDF)
	gate := c.bucket.addGate(http.MethodDelete)
	testserver.Delete(t, member, "/account")
	gate.waitForRequest(t)

	worker.kill()
	require.Equal(t, 2, c.bucket.countObjects(t))
	c.advanceJobTime(t, database.DefaultJobTimeout)

	c.startWorker(t)
	waitForPurge(t, c)
}

func TestDeleteAccountsCommandPurgesListedAccounts(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	member := c.signIn(t, c.startAPI(t))
	worker := c.startWorker(t)
	reportclient.Upload(t, member, reportPDF)
	userID, unknownID := testserver.Get[openapi.User](t, member, "/account").ID.String(), uuid.NewString()
	command := exec.Command(serverBinaryPath, "delete-accounts")
	command.Env, command.Stdin = c.environment, strings.NewReader(unknownID+"\r\n\r\n"+userID+"\n")

	output, err := command.CombinedOutput()

	require.NoError(t, err, string(output))
	waitForPurge(t, c)
	assert.Contains(t, worker.readLog(t), `"msg":"purging account","user_id":"`+userID)
}
