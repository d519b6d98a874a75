package api_test

import (
	"image"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

func retryExtraction(t *testing.T, member *testserver.Client, reportID uuid.UUID) openapi.ReportDetail {
	t.Helper()
	retried := testserver.Post[openapi.Report](t, member, reportclient.BuildPath(reportID, "retry"), nil)
	require.Equal(t, openapi.ReportStatusProcessing, retried.Status)
	return reportclient.WaitForExtraction(t, member, reportID)
}

func buildBlankPNG() []byte {
	return documentfixture.EncodePNG(image.NewGray(image.Rect(0, 0, 300, 400)))
}

func TestTwoPagePDFPassesThroughProcessingToReadyWithHighGlucose(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	draftID := reportclient.CreateDraft(t, member, 1)

	uploaded := testserver.Decode[openapi.Report](t, reportclient.SendFile(t, member, draftID, 0, buildBloodTestPDF(), nil))
	detail := reportclient.WaitForExtraction(t, member, draftID)

	assert.Equal(t, openapi.ReportStatusProcessing, uploaded.Status)
	require.Equal(t, openapi.ReportStatusReady, detail.Status)
	assert.Equal(t, openapi.ResultCounts{InRange: 3, OutOfRange: 1}, detail.Counts)
	assert.Contains(t, *detail.Summary, "(130 mg/dL) was above the reference range")
	glucose := reportclient.RequireRow(t, detail, "glucose")
	assert.Equal(t, []*float64{new(130.0), new(70.0), new(99.0)}, []*float64{glucose.Value, glucose.RefLow, glucose.RefHigh})
	assert.Equal(t, openapi.FlagHigh, glucose.Flag)
	assert.Nil(t, glucose.Change, "the only earlier glucose is another member's")
}

func TestUnmappedLineMakesReportPartial(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	description := describeBloodTest()
	description.Rows = append(description.Rows, documentfixture.Row{Name: "Chromogranin A", Value: "61", Unit: "ng/mL", Range: "0 - 102"})

	detail := reportclient.Upload(t, member, documentfixture.BuildLabReportPDF(description))

	assert.Equal(t, openapi.ReportStatusPartial, detail.Status)
	assert.Equal(t, 1, detail.Counts.NotInterpreted)
}

func TestRadiologyReportIsReadyWithQuotedImpressionAndTerms(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)

	detail := reportclient.Upload(t, member, documentfixture.BuildProsePDF(
		"ULTRASOUND ABDOMEN", "Findings:", "No gallstones are seen.", "Impression:", "Mild fatty liver."))

	require.Equal(t, openapi.ReportStatusReady, detail.Status)
	assert.Empty(t, detail.Rows)
	assert.Equal(t, []openapi.Passage{{Text: "Mild fatty liver.", PageNumber: 1}}, detail.Narrative.Impressions)
	negationsByTerm := map[string]bool{}
	for _, term := range detail.Narrative.Terms {
		negationsByTerm[term.Term] = term.IsNegated
	}
	assert.Subset(t, negationsByTerm, map[string]bool{"Fatty liver": false, "Gallstone": true})
}

func TestUnusableDocumentFailsWithItsReasonAndStaysStored(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)

	for expectedCode, data := range map[openapi.ReportDetailErrorCode][]byte{
		"unreadable_document": buildBloodTestPDF()[:200],
		"unreadable_photo":    buildBlankPNG()[:60],
		"not_a_report": documentfixture.BuildProsePDF(
			"Notice to residents", "The lift in the east lobby will be serviced next week.",
			"Please use the stairs or the lift in the west lobby while the work goes on.", "Thank you for your understanding."),
	} {
		detail := reportclient.Upload(t, member, data)

		assert.Equal(t, openapi.ReportStatusFailed, detail.Status)
		assert.Equal(t, &expectedCode, detail.ErrorCode)
		assert.Nil(t, detail.Summary)
		stored := member.Send(t, http.MethodGet, "/files/"+detail.FileKeys[0], nil)
		assert.Equal(t, data, stored.Body)
		assert.Equal(t, http.DetectContentType(data), stored.Header.Get("Content-Type"))
	}
}

func TestRetryKeepsEditsAdditionsAndRemovals(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	detail := reportclient.Upload(t, member, buildBloodTestPDF())
	testserver.Patch[openapi.ResultRow](t, member, buildRowPath(reportclient.RequireRow(t, detail, "glucose")),
		testserver.Object{"value": 103, "biomarkerCode": "glucose_fasting"})
	testserver.Delete(t, member, buildRowPath(reportclient.RequireRow(t, detail, "sodium")))
	testserver.Post[openapi.ResultRow](t, member, reportclient.BuildPath(detail.ID, "rows"),
		testserver.Object{"biomarkerCode": "alt", "value": 28, "unit": "U/L"})
	expected := testserver.Patch[openapi.ReportDetail](t, member, reportclient.BuildPath(detail.ID),
		testserver.Object{"reportDate": "2026-02-01"})

	assert.Equal(t, expected, retryExtraction(t, member, detail.ID))
}

func TestRetryDuringProcessingAddsNoJob(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)
	reportID := reportclient.Submit(t, member, buildBloodTestPDF())

	testserver.Post[openapi.Report](t, member, reportclient.BuildPath(reportID, "retry"), nil)

	assert.Equal(t, 1, server.CountRows(t, "river_job", "kind = 'extract_report'"))
}

func TestDraftCannotBeRetried(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	path := reportclient.BuildPath(reportclient.CreateDraft(t, member, 1), "retry")

	member.Send(t, http.MethodPost, path, nil).RequireError(t, http.StatusConflict, "conflict")
}

func TestPhotosAndTextPDFsUseSeparateQueues(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t, testserver.WithoutWorkers)

	for expectedQueue, data := range map[string][]byte{"report_ocr": buildBlankPNG(), "report_text": buildBloodTestPDF()} {
		reportID := reportclient.Submit(t, member, data)
		assert.Equal(t, 1, server.CountRows(t, "river_job", "queue = ? AND args->>'reportId' = ?", expectedQueue, reportID.String()))
	}
}

func TestScannedPDFMovesToTheOCRQueue(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)

	detail := reportclient.Upload(t, member, documentfixture.BuildScannedPDF(buildBloodTestPDF()))

	assert.NotEmpty(t, detail.Rows)
	assert.Equal(t, 1, server.CountRows(t, "river_job", "queue = 'report_ocr' AND args->>'reportId' = ?", detail.ID.String()))
}
