package api_test

import (
	"bytes"
	"image"
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/api/openapi"
	"terang/server/internal/document"
	"terang/server/internal/report"
	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

func buildPaddedPDF(byteCount int) []byte {
	data := buildBloodTestPDF()
	return append(data, bytes.Repeat([]byte{'\n'}, byteCount-len(data))...)
}

func TestUploadOver20MBIsRefusedAndCreatesNoReport(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	draftID := reportclient.CreateDraft(t, member, 1)

	for _, byteCount := range []int{report.MaxFileBytes + 1, 25 << 20} {
		reportclient.SendFile(t, member, draftID, 0, buildPaddedPDF(byteCount), nil).
			RequireError(t, http.StatusRequestEntityTooLarge, "file_too_large")
	}

	assert.Empty(t, listReports(t, member))
	assert.Empty(t, server.ReadStoredFiles(t))
}

func TestUploadOfExactly20MBIsAccepted(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t, testserver.WithoutWorkers)

	reportID := reportclient.Submit(t, member, buildPaddedPDF(report.MaxFileBytes))

	assert.Equal(t, report.MaxFileBytes, reportclient.GetDetail(t, member, reportID).Files[0].ByteCount)
}

func TestUploadRefusesUnusableFileByItsContent(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	draftID := reportclient.CreateDraft(t, member, 1)
	oversizedImage := documentfixture.EncodePNG(image.NewGray(image.Rect(0, 0, document.MaxImageEdgePixels+1, 1)))

	for data, expectedCode := range map[string]openapi.ErrorCode{
		"":                     "unsupported_file_type",
		"Glucose 130 mg/dL":    "unsupported_file_type",
		"GIF89a\x01\x00":       "unsupported_file_type",
		string(oversizedImage): "image_too_large",
	} {
		reportclient.SendFile(t, member, draftID, 0, []byte(data), nil).RequireError(t, http.StatusUnprocessableEntity, expectedCode)
	}

	assert.Empty(t, listReports(t, member))
	assert.Empty(t, server.ReadStoredFiles(t))
}

func TestUploadRefusesMalformedForm(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	path := reportclient.BuildPath(reportclient.CreateDraft(t, member, 1), "files")

	for _, form := range []struct {
		fields           url.Values
		missingByteCount int
	}{
		{fields: url.Values{}},
		{fields: url.Values{"fileIndex": {"1"}}},
		{fields: url.Values{"fileIndex": {"first"}}},
		{fields: url.Values{"fileIndex": {"0"}, "file": {"second file"}}},
		{fields: url.Values{"fileIndex": {"0"}, "password": {string(make([]byte, 1025))}}},
		{fields: url.Values{"fileIndex": {"0"}}, missingByteCount: 500},
		{fields: url.Values{"fileIndex": {"0"}}, missingByteCount: 10},
	} {
		body, contentType := reportclient.EncodeForm(t, buildBloodTestPDF(), form.fields)
		request := member.NewRequest(t, http.MethodPost, path, contentType, bytes.NewReader(body[:len(body)-form.missingByteCount]))
		member.SendRequest(t, request).RequireError(t, http.StatusBadRequest, "invalid_request")
	}
}

func TestReportStaysADraftUntilItsLastFile(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t, testserver.WithoutWorkers)
	draftID := reportclient.CreateDraft(t, member, 2)

	afterFirst := testserver.Decode[openapi.Report](t, reportclient.SendFile(t, member, draftID, 1, buildBloodTestPDF(), nil))
	assert.Equal(t, openapi.ReportStatusUploading, afterFirst.Status)
	assert.Empty(t, listReports(t, member))

	afterLast := testserver.Decode[openapi.Report](t, reportclient.SendFile(t, member, draftID, 0, buildScreeningPDF(1), nil))
	assert.Equal(t, openapi.ReportStatusProcessing, afterLast.Status)
	assert.Equal(t, afterFirst.FileKeys[0], afterLast.FileKeys[1])
	assert.Len(t, listReports(t, member), 1)
}

func TestUploadReplacesTheFileWithTheSameIndex(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	draftID := reportclient.CreateDraft(t, member, 2)
	reportclient.SendFile(t, member, draftID, 0, buildScreeningPDF(9), nil).RequireStatus(t, http.StatusOK)

	draft := testserver.Decode[openapi.Report](t, reportclient.SendFile(t, member, draftID, 0, buildBloodTestPDF(), nil))

	waitForStoredFileCount(t, server, 1)
	assert.Equal(t, buildBloodTestPDF(), member.Send(t, http.MethodGet, "/files/"+draft.FileKeys[0], nil).Body)
}

func TestRepeatedUploadIsStoredAndExtractedOnce(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	draftID, data := reportclient.CreateDraft(t, member, 1), buildBloodTestPDF()
	sendFile := func() {
		assert.Equal(t, http.StatusOK, reportclient.SendFile(t, member, draftID, 0, data, nil).StatusCode)
	}

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(sendFile)
	}
	requests.Wait()
	detail := reportclient.WaitForExtraction(t, member, draftID)
	sendFile()

	waitForStoredFileCount(t, server, 1)
	assert.Equal(t, detail, reportclient.GetDetail(t, member, draftID))
	assert.Equal(t, 1, server.CountRows(t, "river_job", "kind = 'extract_report'"))
}

func TestFilesCannotChangeAfterTheDraft(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	reportID := reportclient.Submit(t, member, buildBloodTestPDF())

	reportclient.SendFile(t, member, reportID, 0, buildScreeningPDF(1), nil).RequireError(t, http.StatusConflict, "conflict")
}
