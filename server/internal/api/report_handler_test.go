package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"terang/server/internal/api/openapi"
	"terang/server/internal/calendar"
	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
	"terang/server/test/reportfixture"
	"terang/server/test/testserver"
)

func updateReport(t *testing.T, member *testserver.Client, detail openapi.ReportDetail, update testserver.Object) openapi.ReportDetail {
	t.Helper()
	return testserver.Patch[openapi.ReportDetail](t, member, reportclient.BuildPath(detail.ID), update)
}

func TestRenamedReportIsListedWithItsNewTitle(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)

	updateReport(t, member, storeReportWithRows(t, server, member, bloodTestDate), testserver.Object{"title": " 体检  <2026> "})

	assert.Equal(t, "体检 <2026>", listReports(t, member)[0].Title)
}

func TestBlankReportTitleIsRefused(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	path := reportclient.BuildPath(storeReportWithRows(t, server, member, bloodTestDate).ID)

	member.Send(t, http.MethodPatch, path, testserver.Object{"title": " "}).RequireError(t, http.StatusBadRequest, "invalid_request")
}

func TestOnlyADefaultTitleFollowsTheReportType(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	detail := storeReportWithRows(t, server, member, bloodTestDate)

	assert.Equal(t, "Medical check-up", updateReport(t, member, detail, testserver.Object{"type": "checkup"}).Title)
	updateReport(t, member, detail, testserver.Object{"title": "Polyclinic"})
	assert.Equal(t, "Polyclinic", updateReport(t, member, detail, testserver.Object{"type": "other"}).Title)
}

func TestReportDateMustBeFrom1900ToTodayInSingapore(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	path := reportclient.BuildPath(storeReportWithRows(t, server, member, bloodTestDate).ID)
	server.Clock.Advance(12 * time.Hour) // Midnight on 16 January in Singapore is still 15 January in UTC.

	for _, date := range []string{"2027-01-17", "1899-12-31"} {
		member.Send(t, http.MethodPost, "/reports", testserver.Object{"type": "blood", "fileCount": 1, "reportDate": date}).
			RequireError(t, http.StatusUnprocessableEntity, "invalid_date")
		member.Send(t, http.MethodPatch, path, testserver.Object{"reportDate": date}).
			RequireError(t, http.StatusUnprocessableEntity, "invalid_date")
	}
	member.Send(t, http.MethodPatch, path, testserver.Object{"reportDate": "2027-01-16"}).RequireStatus(t, http.StatusOK)
}

func TestReportTakesThePrintedDateAndNeverAssumesToday(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)

	for printedDate, expected := range map[time.Time]*types.Date{bloodTestDate: {Time: bloodTestDate}, {}: nil} {
		description := describeBloodTest()
		description.Date = printedDate
		assert.Equal(t, expected, reportclient.Upload(t, member, documentfixture.BuildLabReportPDF(description)).ReportDate)
	}
}

func TestPrintedDateIsSuggestedUntilTheMemberSettlesTheDate(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	draft := testserver.Post[openapi.Report](t, member, "/reports", testserver.Object{"type": "blood", "fileCount": 1, "reportDate": "2026-04-01"})
	reportclient.SendFile(t, member, draft.ID, 0, buildBloodTestPDF(), nil).RequireStatus(t, http.StatusOK)

	detail := reportclient.WaitForExtraction(t, member, draft.ID)

	assert.Equal(t, draft.ReportDate, detail.ReportDate)
	assert.Equal(t, &openapi.DateSuggestion{Date: types.Date{Time: bloodTestDate}, Reason: "printed_date"}, detail.DateSuggestion)
	assert.Nil(t, updateReport(t, member, detail, testserver.Object{"reportDate": "2026-04-01"}).DateSuggestion)
}

func TestRedatingAReportReversesItsChange(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	first := storeReportWithRows(t, server, member, bloodTestDate.AddDate(-1, 0, 0), reportfixture.NewRow("glucose", 90, "mg/dL"))
	second := storeReportWithRows(t, server, member, bloodTestDate, reportfixture.NewRow("glucose", 95, "mg/dL"))
	assert.Equal(t, "+5", second.Rows[0].Change.DisplayDifference)

	first = updateReport(t, member, first, testserver.Object{"reportDate": "2026-12-01"})

	assert.Equal(t, "−5", first.Rows[0].Change.DisplayDifference)
	assert.Nil(t, reportclient.GetDetail(t, member, second.ID).Rows[0].Change)
}

func TestSecondUploadOfAFileIsMarkedAsDuplicateUntilDismissed(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	description := describeBloodTest()
	description.Date = time.Time{}
	first := reportclient.Upload(t, member, documentfixture.BuildLabReportPDF(description))
	server.Clock.Advance(time.Minute)

	second := reportclient.Upload(t, member, documentfixture.BuildLabReportPDF(description))

	assert.Equal(t, &first.ID, second.DuplicateOfReportID)
	assert.Nil(t, reportclient.GetDetail(t, member, first.ID).DuplicateOfReportID)
	assert.Nil(t, updateReport(t, member, second, testserver.Object{"dismissWarnings": true}).DuplicateOfReportID)
}

func TestBirthDateWarningFollowsTheProfile(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	description := describeBloodTest()
	description.BirthDate = calendar.NewDate(1980, time.June, 21)
	reportID := reportclient.Upload(t, member, documentfixture.BuildLabReportPDF(description)).ID

	for birthDate, isExpected := range map[any]bool{nil: false, "1980-06-21": false, "1952-06-21": true} {
		testserver.Patch[openapi.User](t, member, "/account", testserver.Object{"dob": birthDate})
		assert.Equal(t, isExpected, reportclient.GetDetail(t, member, reportID).HasBirthDateMismatch, "dob %v", birthDate)
	}
}

func TestDeletingAReportRemovesOnlyItsFilesAndPageImages(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	kept, deleted := reportclient.Upload(t, member, buildScreeningPDF(1)), reportclient.Upload(t, member, buildBloodTestPDF())
	member.Send(t, http.MethodGet, reportclient.BuildPath(deleted.ID, "pages", "1?size=thumbnail"), nil).RequireStatus(t, http.StatusOK)

	testserver.Delete(t, member, reportclient.BuildPath(deleted.ID))

	member.Send(t, http.MethodGet, "/files/"+deleted.FileKeys[0], nil).RequireError(t, http.StatusNotFound, "not_found")
	waitForStoredFileCount(t, server, 1)
	member.Send(t, http.MethodGet, "/files/"+kept.FileKeys[0], nil).RequireStatus(t, http.StatusOK)
}

func TestAnotherMemberCanNeitherReadNorChangeAReport(t *testing.T) {
	t.Parallel()
	server, owner := startReportServer(t)
	detail := reportclient.Upload(t, owner, buildBloodTestPDF())
	reportPath, rowPath := reportclient.BuildPath(detail.ID), buildRowPath(reportclient.RequireRow(t, detail, "glucose"))
	otherMember := server.SignIn(t, "second@example.com")

	for _, request := range []struct {
		method, path string
		body         any
	}{
		{http.MethodGet, reportPath, nil},
		{http.MethodPatch, reportPath, testserver.Object{"title": "Renamed"}},
		{http.MethodDelete, reportPath, nil},
		{http.MethodPost, reportPath + "/retry", nil},
		{http.MethodGet, reportPath + "/pages/1", nil},
		{http.MethodGet, reportPath + "/rows", nil},
		{http.MethodPost, reportPath + "/rows", testserver.Object{"biomarkerCode": "alt", "value": 28}},
		{http.MethodPatch, rowPath, testserver.Object{"value": 90}},
		{http.MethodDelete, rowPath, nil},
		{http.MethodGet, "/files/" + detail.FileKeys[0], nil},
	} {
		otherMember.Send(t, request.method, request.path, request.body).RequireError(t, http.StatusNotFound, "not_found")
	}
	reportclient.SendFile(t, otherMember, detail.ID, 0, buildBloodTestPDF(), nil).RequireError(t, http.StatusNotFound, "not_found")

	assert.Empty(t, listReports(t, otherMember))
	assert.Equal(t, detail, reportclient.GetDetail(t, owner, detail.ID))
}
