package api_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io"
	"io/fs"
	"net/http"
	"path"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
	"terang/server/test/memberfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

// downloadExport returns the content of each entry by path, and verifies its checksum.
func downloadExport(t *testing.T, member *testserver.Client) map[string][]byte {
	t.Helper()
	response := member.Send(t, http.MethodGet, "/export", nil)
	response.RequireStatus(t, http.StatusOK)
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	entries := map[string][]byte{}
	for _, file := range archive.File {
		entries[file.Name], err = fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
	}
	return entries
}

func decodeExportedItems(t *testing.T, data []byte, ignoredFields ...string) []testserver.Object {
	t.Helper()
	var items []testserver.Object
	require.NoError(t, json.Unmarshal(data, &items))
	for _, item := range items {
		for _, field := range ignoredFields {
			delete(item, field)
		}
	}
	return items
}

func TestExportHoldsEveryEntityAsAPIReturnsIt(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	memberfixture.CreateRecords(t, member)
	differingFields := []string{"filePaths", "impressions", "followUps", "findings", "explanation", "url"}

	entries := downloadExport(t, member)

	assert.JSONEq(t, string(member.Send(t, http.MethodGet, "/account", nil).Body), string(entries["data/account.json"]))
	for name, route := range map[string]string{
		"reports": "/reports", "result-rows": reportclient.BuildPath(listReports(t, member)[0].ID, "rows"), "family": "/family",
		"connections": "/connections", "metrics": "/metrics", "sparks": "/sparks", "chat": "/chat", "shares": "/shares",
	} {
		expected := decodeExportedItems(t, testserver.Get[struct{ Items json.RawMessage }](t, member, route).Items, differingFields...)
		require.NotEmpty(t, expected, name)
		assert.Equal(t, expected, decodeExportedItems(t, entries["data/"+name+".json"], differingFields...), name)
	}
}

func TestExportHoldsOriginalsOfReportsWithSameDateAndTitle(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	expected := map[any][]byte{}
	for _, pdf := range [][]byte{buildBloodTestPDF(), buildScreeningPDF(1)} {
		expected[reportclient.Upload(t, member, pdf).ID.String()] = pdf
	}

	entries := downloadExport(t, member)

	originalsByReportID := map[any][]byte{}
	for _, item := range decodeExportedItems(t, entries["data/reports.json"]) {
		originalsByReportID[item["id"]] = entries[item["filePaths"].([]any)[0].(string)]
	}
	assert.Equal(t, expected, originalsByReportID)
}

func TestExportKeepsLockedPDFAsUploaded(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	memberfixture.CreateRecords(t, member)
	expected := member.Send(t, http.MethodGet, "/files/"+listReports(t, member)[0].FileKeys[0], nil).Body

	assert.Equal(t, expected, downloadExport(t, member)["originals/2026-12-20-screening-after-surgery.pdf"])
}

func TestExportHoldsNoToken(t *testing.T) {
	t.Parallel()
	_, member, reportID := startShareServer(t)
	shareToken := path.Base(createShare(t, member, reportID).URL)

	for name, content := range downloadExport(t, member) {
		assert.NotContains(t, string(content), shareToken, name)
		assert.NotContains(t, string(content), member.Token, name)
	}
}

func TestExportOmitsDraftsAndOtherMembersReports(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	reportclient.SendFile(t, member, reportclient.CreateDraft(t, member, 2), 0, buildBloodTestPDF(), nil).RequireStatus(t, http.StatusOK)

	entries := downloadExport(t, member)

	assert.JSONEq(t, "[]", string(entries["data/reports.json"]))
	for name := range entries {
		assert.NotContains(t, name, "originals/")
	}
}

func TestExportHoldsLOINCNoticeBesideFHIRBundle(t *testing.T) {
	t.Parallel()
	_, member, _ := startShareServer(t)

	entries := downloadExport(t, member)

	assert.Contains(t, string(entries["fhir-bundle.json"]), "http://loinc.org")
	assert.Contains(t, string(entries["README.txt"]), biomarker.LOINCNotice)
}

func TestExportDeclaresFileNameAndLength(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	reportclient.Upload(t, member, buildBloodTestPDF())

	response := member.Send(t, http.MethodGet, "/export", nil)

	assert.Equal(t, "attachment; filename=terang-export-2027-01-15.zip", response.Header.Get("Content-Disposition"))
	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
}

func TestExportThatFailsMidwayIsNeitherCompleteResponseNorArchive(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	memberfixture.CreateRecords(t, member)
	defer disableStorage(t, server)()

	response, err := http.DefaultClient.Do(member.NewRequest(t, http.MethodGet, "/export", "", nil))
	require.NoError(t, err)
	defer response.Body.Close()
	received, err := io.ReadAll(response.Body)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	_, err = zip.NewReader(bytes.NewReader(received), int64(len(received)))
	assert.ErrorIs(t, err, zip.ErrFormat)
}
