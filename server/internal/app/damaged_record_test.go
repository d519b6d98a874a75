package app_test

import (
	"maps"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/memberfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

// flipCiphertextBit damages a report. A second call restores it.
func flipCiphertextBit(t *testing.T, server *testserver.Server, reportID uuid.UUID) {
	t.Helper()
	statement := "UPDATE reports SET ciphertext = set_byte(ciphertext, 20, get_byte(ciphertext, 20) # 1) WHERE id = ?"
	require.NoError(t, server.DB.Exec(statement, reportID).Error)
}

func startServerWithReport(t *testing.T) (*testserver.Server, *testserver.Client, openapi.ReportDetail) {
	t.Helper()
	server := testserver.Start(t)
	member := server.SignIn(t, "member@example.com")
	return server, member, reportclient.Upload(t, member, memberfixture.BuildReportPDF(""))
}

func TestReportWithRefusedCiphertextIsFailedAndEmpty(t *testing.T) {
	t.Parallel()
	server, member, intact := startServerWithReport(t)
	for name, ciphertextSQL := range map[string]string{
		"altered":                    "set_byte(ciphertext, 20, get_byte(ciphertext, 20) # 1)",
		"empty":                      "''",
		"unknown key id":             "set_byte(ciphertext, 0, 9)",
		"copied from another report": "(SELECT ciphertext FROM reports WHERE id = '" + intact.ID.String() + "')",
	} {
		t.Run(name, func(t *testing.T) {
			reportID := reportclient.Upload(t, member, memberfixture.BuildReportPDF("")).ID
			require.NoError(t, server.DB.Exec("UPDATE reports SET ciphertext = "+ciphertextSQL+" WHERE id = ?", reportID).Error)

			detail := reportclient.GetDetail(t, member, reportID)

			assert.Equal(t, openapi.ReportStatusFailed, detail.Status)
			assert.Equal(t, new(openapi.ReportDetailErrorCodeDamagedRecord), detail.ErrorCode)
			assert.Empty(t, detail.Rows)
			assert.Empty(t, detail.Files)
			assert.Contains(t, server.ReadLogs(), "decrypt reports row "+reportID.String())
		})
	}
}

func TestDamagedReportLeavesOtherRecordsReadable(t *testing.T) {
	t.Parallel()
	server, member, intact := startServerWithReport(t)
	memberfixture.CreateRecords(t, member)
	link := testserver.Get[openapi.ShareList](t, member, "/shares").Items[0]

	flipCiphertextBit(t, server, link.ReportIds[0])

	assert.Equal(t, intact.Rows, reportclient.GetDetail(t, member, intact.ID).Rows)
	for _, route := range []string{"/reports", "/trends/ldl_cholesterol", "/sparks", "/chat", "/export", "/s/" + path.Base(link.URL)} {
		assert.Equal(t, http.StatusOK, member.Send(t, http.MethodGet, route, nil).StatusCode, route)
	}
}

func TestDeletingDamagedReportRemovesOnlyItsFiles(t *testing.T) {
	t.Parallel()
	server, member, _ := startServerWithReport(t)
	expectedKeys := slices.Sorted(maps.Keys(server.ReadStoredFiles(t)))
	reportID := reportclient.Upload(t, member, memberfixture.BuildReportPDF("")).ID
	flipCiphertextBit(t, server, reportID)

	testserver.Delete(t, member, reportclient.BuildPath(reportID))

	assert.Len(t, testserver.Get[openapi.ReportList](t, member, "/reports").Items, 1)
	testserver.WaitUntil(t, "only the intact report's files remain", func() bool {
		return slices.Equal(expectedKeys, slices.Sorted(maps.Keys(server.ReadStoredFiles(t))))
	})
}

func TestDamagedReportIsNeverOverwritten(t *testing.T) {
	t.Parallel()
	server, member, expected := startServerWithReport(t)
	reportPath := reportclient.BuildPath(expected.ID)
	flipCiphertextBit(t, server, expected.ID)

	for _, response := range []testserver.Response{
		member.Send(t, http.MethodPatch, reportPath, testserver.Object{"title": "Renamed"}),
		member.Send(t, http.MethodPost, reportPath+"/retry", nil),
		member.Send(t, http.MethodPost, reportPath+"/rows", testserver.Object{"biomarkerCode": "sodium", "value": 140, "unit": "mmol/L"}),
	} {
		response.RequireError(t, http.StatusConflict, "conflict")
	}

	flipCiphertextBit(t, server, expected.ID)
	assert.Equal(t, expected, reportclient.GetDetail(t, member, expected.ID))
}

func TestDamagedPageImageIsRenderedAgain(t *testing.T) {
	t.Parallel()
	server, member, detail := startServerWithReport(t)
	pagePath := reportclient.BuildPath(detail.ID, "pages", "1")
	expectedImage := member.Send(t, http.MethodGet, pagePath, nil).Body
	imagePaths, err := filepath.Glob(filepath.Join(server.StorageDirectory, "*/*/*/page-*"))
	require.NoError(t, err)
	require.Len(t, imagePaths, 1)

	require.NoError(t, os.Truncate(imagePaths[0], 100))

	assert.Equal(t, expectedImage, member.Send(t, http.MethodGet, pagePath, nil).Body)
}
