package api_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/api/openapi"
	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
)

func buildLockedPDF(password string) []byte {
	description := describeBloodTest()
	description.Password = password
	return documentfixture.BuildLabReportPDF(description)
}

func TestPDFOverTenPagesIsRefusedWithItsPageCount(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	draftID := reportclient.CreateDraft(t, member, 1)

	for _, fields := range []url.Values{nil, {"pageNumbers": {"1,2,3,4,5,6,7,8,9,10,11"}}} {
		failure := reportclient.SendFile(t, member, draftID, 0, buildScreeningPDF(12), fields).
			RequireError(t, http.StatusUnprocessableEntity, "too_many_pages")
		assert.Equal(t, new(12), failure.PageCount)
	}
	assert.Empty(t, listReports(t, member))
}

func TestPageLimitCountsAllFilesOfAReport(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	draftID := reportclient.CreateDraft(t, member, 2)
	reportclient.SendFile(t, member, draftID, 0, buildScreeningPDF(9), nil).RequireStatus(t, http.StatusOK)

	reportclient.SendFile(t, member, draftID, 1, buildScreeningPDF(2), nil).RequireError(t, http.StatusUnprocessableEntity, "too_many_pages")
	reportclient.SendFile(t, member, draftID, 1, buildScreeningPDF(1), nil).RequireStatus(t, http.StatusOK)
}

func TestOnlyChosenPagesAreExtracted(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	data := documentfixture.BuildLabReportPDF(documentfixture.LabReport{PageCount: 12, Rows: documentfixture.ListScreeningRows()[:12]})

	for _, pageNumbers := range [][]string{{"1,10"}, {"10", "1"}, {"1, 10, 10"}} {
		draftID := reportclient.CreateDraft(t, member, 1)
		reportclient.SendFile(t, member, draftID, 0, data, url.Values{"pageNumbers": pageNumbers}).RequireStatus(t, http.StatusOK)

		detail := reportclient.WaitForExtraction(t, member, draftID)
		assert.Equal(t, 2, detail.PageCount)
		assert.Len(t, detail.Rows, 2)
		assert.Equal(t, new(2), reportclient.RequireRow(t, detail, "ldl_cholesterol").PageNumber)
	}
}

func TestUploadRefusesPageNumbersThatAreNotInTheFile(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	draftID := reportclient.CreateDraft(t, member, 1)

	for _, pageNumbers := range []string{"0", "1,3", "-1", "1-2", "one"} {
		reportclient.SendFile(t, member, draftID, 0, buildBloodTestPDF(), url.Values{"pageNumbers": {pageNumbers}}).
			RequireError(t, http.StatusUnprocessableEntity, "invalid_page_numbers")
	}
}

func TestLockedPDFIsRefusedWithoutItsPassword(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	draftID := reportclient.CreateDraft(t, member, 1)

	for password, expectedCode := range map[string]openapi.ErrorCode{"": "password_required", "wrong": "password_incorrect"} {
		reportclient.SendFile(t, member, draftID, 0, buildLockedPDF("secret-1980"), url.Values{"password": {password}}).
			RequireError(t, http.StatusUnprocessableEntity, expectedCode)
	}
}

func TestLockedPDFIsReadFromACopyAndKeptAsUploaded(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)
	draftID, data := reportclient.CreateDraft(t, member, 1), buildLockedPDF("secret-1980")

	reportclient.SendFile(t, member, draftID, 0, data, url.Values{"password": {"secret-1980"}}).RequireStatus(t, http.StatusOK)

	detail := reportclient.WaitForExtraction(t, member, draftID)
	assert.Len(t, detail.Rows, 4)
	member.Send(t, http.MethodGet, reportclient.BuildPath(draftID, "pages", "2"), nil).RequireStatus(t, http.StatusOK)
	assert.Equal(t, data, member.Send(t, http.MethodGet, "/files/"+detail.FileKeys[0], nil).Body)
}

func TestLockedPDFLeavesNoPasswordOrContentInTheClear(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	draftID := reportclient.CreateDraft(t, member, 1)
	reportclient.SendFile(t, member, draftID, 0, buildLockedPDF("secret-1980"), url.Values{"password": {"secret-1980"}}).
		RequireStatus(t, http.StatusOK)
	reportclient.WaitForExtraction(t, member, draftID)

	textsByLocation := server.DumpTables(t)
	textsByLocation["logs"] = server.ReadLogs()
	for key, data := range server.ReadStoredFiles(t) {
		textsByLocation[key] = string(data)
	}

	for location, text := range textsByLocation {
		assert.NotRegexp(t, `secret-1980|%PDF-|[Gg]lucose|mg/dL`, text, location)
	}
}
