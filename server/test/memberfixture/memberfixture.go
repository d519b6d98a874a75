// Package memberfixture gives a member a record of every kind, for tests that span the features.
package memberfixture

import (
	"net/http"
	"net/url"
	"path"
	"testing"
	"time"

	"terang/server/internal/api/openapi"
	"terang/server/internal/calendar"
	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
	"terang/server/test/testserver"
)

const (
	birthDate   = "1980-02-29"
	condition   = "Bowel cancer"
	pdfPassword = "pdf-password"
	question    = "Is my cholesterol changing?"
	reportTitle = "Screening after surgery"
)

// Records describes what CreateRecords stored.
type Records struct {
	// Paths are GET routes that together read every record and file.
	Paths []string
	// Secrets are values that must not be stored or logged in the clear.
	Secrets []string
}

// CreateRecords stores the records through the API.
func CreateRecords(tb testing.TB, member *testserver.Client) Records {
	tb.Helper()
	testserver.Patch[any](tb, member, "/account", testserver.Object{"dob": birthDate})
	testserver.Post[any](tb, member, "/family", testserver.Object{"relation": "parent", "condition": condition})
	testserver.Post[any](tb, member, "/connections", testserver.Object{"provider": "oura"})
	testserver.Post[any](tb, member, "/metrics", testserver.Object{"items": []testserver.Object{
		{"date": "2027-01-14", "provider": "oura", "metric": "resting_hr", "value": 61.2345678},
	}})
	report := uploadLockedReport(tb, member)
	testserver.Post[any](tb, member, "/chat", testserver.Object{"text": question})
	link := testserver.Post[openapi.Share](tb, member, "/shares", testserver.Object{
		"reportIds": []any{report.ID}, "expiresInDays": 7, "includeOriginals": true,
	})
	shareToken := path.Base(link.URL)

	records := Records{
		Paths: []string{
			"/account", "/chat", "/family", "/metrics", "/sparks", "/trends/ldl_cholesterol",
			reportclient.BuildPath(report.ID), reportclient.BuildPath(report.ID, "pages", "1"), "/files/" + report.Files[0].Key,
			// Opening the page changes lastOpenedAt, so it precedes the list.
			"/s/" + shareToken, "/s/" + shareToken + "/files/" + report.Files[0].Key, "/shares", "/export",
		},
		Secrets: []string{
			member.Token, shareToken, *member.User.Email, birthDate, condition, question, "61.2345678",
			pdfPassword, reportTitle, "%PDF-", "LDL Cholesterol", "ldl_cholesterol", "mmol/L",
		},
	}
	// Reading also stores Sparks and page images.
	records.ReadAll(tb, member)
	return records
}

// ReadAll returns the response body of each path.
func (r Records) ReadAll(tb testing.TB, member *testserver.Client) map[string]string {
	tb.Helper()
	bodies := map[string]string{}
	for _, route := range r.Paths {
		response := member.Send(tb, http.MethodGet, route, nil)
		response.RequireStatus(tb, http.StatusOK)
		bodies[route] = string(response.Body)
	}
	return bodies
}

// BuildReportPDF returns a health screening, locked unless password is empty.
func BuildReportPDF(password string) []byte {
	return documentfixture.BuildLabReportPDF(documentfixture.LabReport{
		Date: calendar.NewDate(2026, time.December, 20), Rows: documentfixture.ListScreeningRows(), Password: password,
	})
}

func uploadLockedReport(tb testing.TB, member *testserver.Client) openapi.ReportDetail {
	tb.Helper()
	reportID := reportclient.CreateDraft(tb, member, 1)
	reportclient.SendFile(tb, member, reportID, 0, BuildReportPDF(pdfPassword), url.Values{"password": {pdfPassword}}).
		RequireStatus(tb, http.StatusOK)
	reportclient.WaitForExtraction(tb, member, reportID)
	return testserver.Patch[openapi.ReportDetail](tb, member, reportclient.BuildPath(reportID), testserver.Object{"title": reportTitle})
}
