package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/account"
	"terang/server/internal/report"
	"terang/server/test/reportclient"
	"terang/server/test/reportfixture"
	"terang/server/test/testserver"
)

func loadHistory(t *testing.T, server *testserver.Server, member *testserver.Client) *report.History {
	t.Helper()
	user, err := server.Accounts.GetUser(t.Context(), member.User.ID)
	require.NoError(t, err)
	history, err := server.Reports.LoadHistory(t.Context(), user)
	require.NoError(t, err)
	return history
}

func TestUnchangedHistoryIsDecryptedOnce(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	storeYearlyRows(t, server, member, newLDLRow(120))
	expected := loadHistory(t, server, member)

	assert.Same(t, expected, loadHistory(t, server, member))
}

func TestCachedHistoryIsReplacedAfterAChangeInAnotherProcess(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	peer := server.StartPeer(t)
	reports := storeYearlyRows(t, server, member, newLDLRow(120), newLDLRow(150))
	rowPath := reportclient.BuildPath(reports[0].ID, "rows", reports[0].Rows[0].ID.String())

	for name, applyChange := range map[string]func(){
		"edited row":     func() { testserver.Patch[any](t, member, rowPath, testserver.Object{"value": 130}) },
		"edited profile": func() { testserver.Patch[any](t, member, "/account", testserver.Object{"sexAtBirth": account.SexMale}) },
		"deleted report": func() { testserver.Delete(t, member, reportclient.BuildPath(reports[1].ID)) },
		"added report": func() {
			reportfixture.StoreReports(t, server.DB, server.Keyring, member.User.ID, reportfixture.NewReport(serverStartDate))
		},
	} {
		cached := loadHistory(t, peer, member)

		applyChange()

		assert.NotSame(t, cached, loadHistory(t, peer, member), name)
	}
}
