// Package reportclient uploads documents to a test server, as the app does.
package reportclient

import (
	"bytes"
	"maps"
	"mime/multipart"
	"net/http"
	"net/url"
	"path"
	"slices"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/testserver"
)

// BuildPath returns "/reports/<reportID>/<segments...>".
func BuildPath(reportID uuid.UUID, segments ...string) string {
	return path.Join("/reports", reportID.String(), path.Join(segments...))
}

// CreateDraft returns the id of a new blood test draft that takes its date from the document.
func CreateDraft(tb testing.TB, member *testserver.Client, fileCount int) uuid.UUID {
	tb.Helper()
	return testserver.Post[openapi.Report](tb, member, "/reports", testserver.Object{"type": "blood", "fileCount": fileCount}).ID
}

// EncodeForm returns a multipart body with data as its file, followed by fields.
func EncodeForm(tb testing.TB, data []byte, fields url.Values) (body []byte, contentType string) {
	tb.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	part, err := form.CreateFormFile("file", "report.pdf")
	require.NoError(tb, err)
	_, err = part.Write(data)
	require.NoError(tb, err)
	for name, values := range fields {
		for _, value := range values {
			require.NoError(tb, form.WriteField(name, value))
		}
	}
	require.NoError(tb, form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}

// SendFile uploads one file of a draft. extraFields may be nil.
func SendFile(
	tb testing.TB, member *testserver.Client, reportID uuid.UUID, fileIndex int, data []byte, extraFields url.Values,
) testserver.Response {
	tb.Helper()
	fields := url.Values{"fileIndex": {strconv.Itoa(fileIndex)}}
	maps.Copy(fields, extraFields)
	body, contentType := EncodeForm(tb, data, fields)
	return member.SendRequest(tb, member.NewRequest(tb, http.MethodPost, BuildPath(reportID, "files"), contentType, bytes.NewReader(body)))
}

// Submit creates a draft and uploads files to it, without waiting for extraction.
func Submit(tb testing.TB, member *testserver.Client, files ...[]byte) uuid.UUID {
	tb.Helper()
	reportID := CreateDraft(tb, member, len(files))
	for fileIndex, data := range files {
		SendFile(tb, member, reportID, fileIndex, data, nil).RequireStatus(tb, http.StatusOK)
	}
	return reportID
}

// WaitForExtraction returns the report once it has left status processing.
func WaitForExtraction(tb testing.TB, member *testserver.Client, reportID uuid.UUID) openapi.ReportDetail {
	tb.Helper()
	var detail openapi.ReportDetail
	testserver.WaitUntil(tb, "the report is extracted", func() bool {
		detail = GetDetail(tb, member, reportID)
		return detail.Status != openapi.ReportStatusProcessing
	})
	return detail
}

// Upload is Submit followed by WaitForExtraction.
func Upload(tb testing.TB, member *testserver.Client, files ...[]byte) openapi.ReportDetail {
	tb.Helper()
	return WaitForExtraction(tb, member, Submit(tb, member, files...))
}

// GetDetail returns a report with its rows.
func GetDetail(tb testing.TB, member *testserver.Client, reportID uuid.UUID) openapi.ReportDetail {
	tb.Helper()
	return testserver.Get[openapi.ReportDetail](tb, member, BuildPath(reportID))
}

// RequireRow returns the first row of detail with biomarkerCode.
func RequireRow(tb testing.TB, detail openapi.ReportDetail, biomarkerCode string) openapi.ResultRow {
	tb.Helper()
	index := slices.IndexFunc(detail.Rows, func(row openapi.ResultRow) bool {
		return row.BiomarkerCode != nil && *row.BiomarkerCode == biomarkerCode
	})
	require.GreaterOrEqual(tb, index, 0, "no row has biomarkerCode %q", biomarkerCode)
	return detail.Rows[index]
}
