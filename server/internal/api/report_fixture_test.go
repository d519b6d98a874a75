package api_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/internal/calendar"
	"terang/server/internal/report"
	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
	"terang/server/test/reportfixture"
	"terang/server/test/testserver"
)

var bloodTestDate = calendar.NewDate(2026, time.March, 25)

// startReportServer returns a server on which another member already has an earlier report.
func startReportServer(tb testing.TB, options ...testserver.Option) (*testserver.Server, *testserver.Client) {
	tb.Helper()
	server := testserver.Start(tb, options...)
	otherUser, err := server.Accounts.CreateUser(server.DB, "email:other@example.com", "")
	require.NoError(tb, err)
	reportfixture.StoreReports(tb, server.DB, server.Keyring, otherUser.ID,
		reportfixture.NewReport(bloodTestDate.AddDate(0, -1, 0), reportfixture.NewRow("glucose", 85, "mg/dL")))
	return server, server.SignIn(tb, "member@example.com")
}

func describeBloodTest() documentfixture.LabReport {
	return documentfixture.LabReport{Date: bloodTestDate, PageCount: 2, Rows: []documentfixture.Row{
		{Name: "Glucose", Value: "130", Unit: "mg/dL", Range: "70 - 99", Flag: "H"},
		{Name: "Creatinine", Value: "0.90", Unit: "mg/dL", Range: "0.70 - 1.30"},
		{Name: "Sodium", Value: "139", Unit: "mmol/L", Range: "135 - 145"},
		{Name: "Potassium", Value: "4.3", Unit: "mmol/L", Range: "3.5 - 5.1"},
	}}
}

func buildBloodTestPDF() []byte {
	return documentfixture.BuildLabReportPDF(describeBloodTest())
}

func buildScreeningPDF(pageCount int) []byte {
	return documentfixture.BuildLabReportPDF(documentfixture.LabReport{
		Date: bloodTestDate, PageCount: pageCount, Rows: documentfixture.ListScreeningRows(),
	})
}

func storeReportWithRows(
	t *testing.T, server *testserver.Server, member *testserver.Client, date time.Time, rows ...report.Row,
) openapi.ReportDetail {
	t.Helper()
	stored := reportfixture.NewReport(date, rows...)
	reportfixture.StoreReports(t, server.DB, server.Keyring, member.User.ID, stored)
	return reportclient.GetDetail(t, member, stored.ID)
}

func listReports(t *testing.T, member *testserver.Client) []openapi.Report {
	t.Helper()
	return testserver.Get[openapi.ReportList](t, member, "/reports").Items
}

func buildRowPath(row openapi.ResultRow) string {
	return reportclient.BuildPath(row.ReportID, "rows", row.ID.String())
}

func waitForStoredFileCount(t *testing.T, server *testserver.Server, expectedCount int) {
	t.Helper()
	testserver.WaitUntil(t, "storage holds the expected files", func() bool { return len(server.ReadStoredFiles(t)) == expectedCount })
}

// disableStorage makes every storage operation fail until restore is called.
func disableStorage(t *testing.T, server *testserver.Server) (restore func()) {
	t.Helper()
	movedDirectory := filepath.Join(t.TempDir(), "storage")
	require.NoError(t, os.Rename(server.StorageDirectory, movedDirectory))
	require.NoError(t, os.WriteFile(server.StorageDirectory, nil, 0o600))
	return func() {
		require.NoError(t, os.Remove(server.StorageDirectory))
		require.NoError(t, os.Rename(movedDirectory, server.StorageDirectory))
	}
}
