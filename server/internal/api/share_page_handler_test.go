package api_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/internal/config"
	"terang/server/test/documentfixture"
	"terang/server/test/reportclient"
	"terang/server/test/reportfixture"
	"terang/server/test/testserver"
)

func TestSharePageShowsResultsWithoutSession(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)

	assert.Regexp(t, `(?s)Flagged results.*LDL cholesterol.*4\.137`, readSharePage(t, server, createShare(t, member, reportID)))
}

func TestSharePageIsUnaffectedByUnsharedReports(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)
	link := createShare(t, member, reportID)
	expected := readSharePage(t, server, link)

	for _, yearOffset := range []int{-1, 0, 1} {
		storeReportWithRows(t, server, member, bloodTestDate.AddDate(yearOffset, 0, 0), reportfixture.NewRow("ldl_cholesterol", 2.5, "mmol/L"))
	}

	assert.Equal(t, expected, readSharePage(t, server, link))
}

func TestSharePageShowsNothingOfDeletedReport(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)
	deleted := storeReportWithRows(t, server, member, bloodTestDate.AddDate(-1, 0, 0), reportfixture.NewRow("ldl_cholesterol", 2.5, "mmol/L"))
	link := createShare(t, member, reportID, deleted.ID)

	testserver.Delete(t, member, reportclient.BuildPath(deleted.ID))

	assert.Equal(t, readSharePage(t, server, createShare(t, member, reportID)), readSharePage(t, server, link))
}

func TestShareExcludesNewReportWithDeletedReportsID(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)
	link := createShare(t, member, reportID)
	testserver.Delete(t, member, reportclient.BuildPath(reportID))

	replacement := reportfixture.NewReport(bloodTestDate)
	replacement.ID = reportID
	reportfixture.StoreReports(t, server.DB, server.Keyring, member.User.ID, replacement)

	assertLinkUnavailable(t, server, link, "")
}

func TestSharePageForbidsIndexingCachingAndReferrers(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)

	header := openShare(t, server, createShare(t, member, reportID), "").Header

	assert.Contains(t, header.Get("X-Robots-Tag"), "noindex")
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.Regexp(t, "^default-src 'none';.*frame-ancestors 'none'", header.Get("Content-Security-Policy"))
}

func TestEveryURLOnSharePageIsServedByItsOrigin(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	html := readSharePage(t, server, createShareWithOriginals(t, member, reportclient.Upload(t, member, buildBloodTestPDF()).ID))

	var contentTypes []string
	for _, match := range regexp.MustCompile(`(?:href="|src="|url\(')([^#"'][^"']*)`).FindAllStringSubmatch(html, -1) {
		require.Regexp(t, "^/(s|assets)/", match[1])
		response := server.NewClient("").Send(t, http.MethodGet, match[1], nil)
		response.RequireStatus(t, http.StatusOK)
		contentTypes = append(contentTypes, response.Header.Get("Content-Type"))
	}

	assert.Subset(t, contentTypes, []string{"font/woff2", "image/jpeg", "application/pdf"})
}

func TestInactiveLinkAndItsFilesAreUnavailable(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)

	for _, testCase := range []struct {
		name       string
		deactivate func(*testing.T, *openapi.Share)
	}{
		{"unknown token", func(_ *testing.T, link *openapi.Share) { link.URL += "A" }},
		{"expired", func(*testing.T, *openapi.Share) { server.Clock.Advance(24 * time.Hour) }},
		{"revoked", func(t *testing.T, link *openapi.Share) { testserver.Delete(t, member, "/shares/"+link.ID.String()) }},
		{"report deleted", func(t *testing.T, link *openapi.Share) {
			testserver.Delete(t, member, reportclient.BuildPath(link.ReportIds[0]))
		}},
		{"account deleted", func(t *testing.T, _ *openapi.Share) { testserver.Delete(t, member, "/account") }},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			detail := reportclient.Upload(t, member, buildBloodTestPDF())
			link := createShareWithOriginals(t, member, detail.ID)

			testCase.deactivate(t, &link)

			assertLinkUnavailable(t, server, link, append(listOriginalSubpaths(detail), "")...)
		})
	}
}

func TestShareWithoutOriginalsRefusesFilesAndPages(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	detail := reportclient.Upload(t, member, buildBloodTestPDF())

	link := createShare(t, member, detail.ID)

	assert.NotContains(t, readSharePage(t, server, link), `"/s/`)
	assertLinkUnavailable(t, server, link, listOriginalSubpaths(detail)...)
}

func TestShareRefusesOriginalsOfUnsharedReport(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)
	unshared := reportclient.Upload(t, member, buildBloodTestPDF())

	assertLinkUnavailable(t, server, createShareWithOriginals(t, member, reportID), listOriginalSubpaths(unshared)...)
}

func TestShareRefusesMalformedFileAndPagePaths(t *testing.T) {
	t.Parallel()
	server, member, reportID := startShareServer(t)

	assertLinkUnavailable(t, server, createShareWithOriginals(t, member, reportID),
		"/files/key", "/reports/id/pages/1", reportclient.BuildPath(reportID, "pages", "0"), reportclient.BuildPath(reportID, "pages", "one"))
}

func TestSharedFileIsUnlockedCopyOfChosenPages(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)
	pdf := documentfixture.BuildLabReportPDF(documentfixture.LabReport{PageCount: 12, Rows: documentfixture.ListScreeningRows(), Password: "secret"})
	reportID := reportclient.CreateDraft(t, member, 1)
	stored := testserver.Decode[openapi.Report](t,
		reportclient.SendFile(t, member, reportID, 0, pdf, url.Values{"password": {"secret"}, "pageNumbers": {"2,5"}}))

	response := openShare(t, server, createShareWithOriginals(t, member, reportID), "/files/"+stored.FileKeys[0])

	info, err := server.DocumentReader.InspectFile(t.Context(), response.Body, "")
	require.NoError(t, err)
	assert.Equal(t, 2, info.PageCount)
}

func TestRateLimitedVisitorIsAskedToReload(t *testing.T) {
	t.Parallel()
	visitor := startLimitedServer(t, config.RateLimits{SharePagesPerMinute: 1}).NewClient("")
	visitor.Send(t, http.MethodGet, "/s/token", nil)

	response := visitor.Send(t, http.MethodGet, "/s/token", nil)

	response.RequireStatus(t, http.StatusTooManyRequests)
	assert.Contains(t, string(response.Body), "reload the page")
}
