package cluster_test

import (
	"bytes"
	"io"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

var reportPDF = documentfixture.BuildLabReportPDF(documentfixture.LabReport{Rows: []documentfixture.Row{
	{Name: "Glucose", Value: "130", Unit: "mg/dL", Range: "70 - 99", Flag: "H"},
	{Name: "Creatinine", Value: "0.90", Unit: "mg/dL", Range: "0.70 - 1.30"},
	{Name: "Sodium", Value: "139", Unit: "mmol/L", Range: "135 - 145"},
}})

func newUploadRequest(t *testing.T, member *testserver.Client, reportID uuid.UUID, data []byte) *http.Request {
	t.Helper()
	body, contentType := reportclient.EncodeForm(t, data, url.Values{"fileIndex": {"0"}})
	return member.NewRequest(t, http.MethodPost, reportclient.BuildPath(reportID, "files"), contentType, bytes.NewReader(body))
}

// sendInBackground returns a channel that receives the transport error of request, or nil if it was answered.
func sendInBackground(request *http.Request) <-chan error {
	errs := make(chan error, 1)
	go func() {
		transport := &http.Transport{ExpectContinueTimeout: time.Hour}
		response, err := transport.RoundTrip(request)
		if err == nil {
			_ = response.Body.Close()
		}
		errs <- err
	}()
	return errs
}

// sendPartialBody returns once the server is reading the body of request, whose last byte is never sent.
func sendPartialBody(t *testing.T, request *http.Request) {
	t.Helper()
	body := request.Body
	reader, writer := io.Pipe()
	t.Cleanup(func() { _ = writer.Close() })
	request.Body = reader
	request.Header.Set("Expect", "100-continue")
	sendInBackground(request)
	_, err := io.CopyN(writer, body, request.ContentLength-1)
	require.NoError(t, err)
}

func listReports(t *testing.T, member *testserver.Client) []openapi.Report {
	t.Helper()
	return testserver.Get[openapi.ReportList](t, member, "/reports").Items
}

// requireOnlyReport waits for extraction, and fails unless member then has one report, with data and its rows once each.
func requireOnlyReport(t *testing.T, member *testserver.Client, reportID uuid.UUID, data []byte) {
	t.Helper()
	detail := reportclient.WaitForExtraction(t, member, reportID)
	require.Equal(t, openapi.ReportStatusReady, detail.Status)
	require.Len(t, detail.Rows, 3)
	require.Equal(t, new(130.0), reportclient.RequireRow(t, detail, "glucose").Value)
	require.Len(t, detail.FileKeys, 1)
	require.True(t, bytes.Equal(data, member.Send(t, http.MethodGet, "/files/"+detail.FileKeys[0], nil).Body), "stored file differs from data")
	require.Len(t, listReports(t, member), 1)
}
