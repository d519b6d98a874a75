package page

import (
	"crypto/sha256"
	"encoding/base64"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/extraction"
	"terang/server/internal/report"
	"terang/server/internal/share"
	"terang/server/test/reportfixture"
)

func TestPolicyAllowsRenderedStylesheet(t *testing.T) {
	styles := regexp.MustCompile(`(?s)<style>(.*)</style>`).FindStringSubmatch(renderTestPage(t, share.Content{}))[1]

	digest := sha256.Sum256([]byte(styles))

	assert.Contains(t, ContentSecurityPolicy, "'sha256-"+base64.StdEncoding.EncodeToString(digest[:])+"'")
}

func TestPageEscapesMemberText(t *testing.T) {
	const markup = `"><em>text</em>`
	line := reportfixture.NewRow("", 2, markup, reportfixture.WithHighBound(1))
	line.RawName = markup
	shared := newYearlyReport(2026, line, reportfixture.NewTextRow("hbsag", markup, ""))
	shared.Title, shared.Narrative.Impressions = markup, []extraction.Passage{{Text: markup}}

	html := renderTestPage(t, share.Content{}, shared)

	assert.NotContains(t, html, "<em>")
	assert.Contains(t, html, "&lt;em&gt;text")
}

func TestPageMarksProvenanceOnlyWhereItApplies(t *testing.T) {
	edited, added := newLDLRow(3), newLDLRow(3)
	edited.EditCount = 1
	added.EditCount, added.PageNumber = 1, 0
	renderTableBody := func(row report.Row) string {
		return regexp.MustCompile(`(?s)<tbody>.*</tbody>`).FindString(renderTestPage(t, share.Content{}, newYearlyReport(2026, row)))
	}

	for mark, row := range map[string]report.Row{
		"Unconfirmed":   newLDLRow(3, reportfixture.WithPendingReview()),
		"Edited":        edited,
		"Added":         added,
		"general range": reportfixture.NewRow("ldl_cholesterol", 3, "mmol/L"),
	} {
		assert.Contains(t, renderTableBody(row), mark)
		assert.NotContains(t, renderTableBody(newLDLRow(3)), mark)
	}
}

func TestPageQuotesImpressionAndFollowUpBeforeTables(t *testing.T) {
	shared := newYearlyReport(2026, newLDLRow(3))
	shared.Narrative = report.Narrative{
		Impressions: []extraction.Passage{{Text: "Mild fatty liver."}}, FollowUps: []extraction.Passage{{Text: "Repeat in a year."}},
	}

	assert.Regexp(t, `(?s)Mild fatty liver\..*Repeat in a year\..*<table>`, renderTestPage(t, share.Content{}, shared))
}

func TestPageQuotesFindingsOnlyWithOriginals(t *testing.T) {
	const finding = "The liver is echogenic."
	shared := newYearlyReport(2026)
	shared.Narrative.Findings = []extraction.Passage{{Text: finding}}

	assert.Contains(t, renderTestPage(t, share.Content{IncludesOriginals: true}, shared), finding)
	assert.NotContains(t, renderTestPage(t, share.Content{}, shared), finding)
}

func TestPageWarnsThatUnreadReportLeavesResultsIncomplete(t *testing.T) {
	for _, status := range []report.Status{report.StatusProcessing, report.StatusFailed} {
		unread := newYearlyReport(2026)
		unread.Status = status

		assert.Contains(t, renderTestPage(t, share.Content{}, unread), "1 report has not been read", status)
	}
}

func TestPageWarnsOfBirthDateMismatch(t *testing.T) {
	history := reportfixture.BuildHistory(t, newYearlyReport(2026, newLDLRow(3)))
	history.Reports[0].HasBirthDateMismatch = true

	html, err := RenderReports(share.Share{}, history)

	require.NoError(t, err)
	assert.Contains(t, string(html), "It may be someone else’s report.")
}

func TestPageLinksEveryPageWithAtMostFourThumbnails(t *testing.T) {
	shared := newYearlyReport(2026)
	shared.Files = []report.File{{PageCount: 10}}

	html := renderTestPage(t, share.Content{IncludesOriginals: true}, shared)

	assert.Contains(t, html, "/pages/10")
	assert.Equal(t, 4, strings.Count(html, "size=thumbnail"))
}

func TestPageOmitsDamagedFile(t *testing.T) {
	shared := newYearlyReport(2026)
	shared.Files = []report.File{{PageCount: 0}}

	assert.NotContains(t, renderTestPage(t, share.Content{IncludesOriginals: true}, shared), "/files/")
}

func TestExpiryIsInSingaporeTime(t *testing.T) {
	opened := share.Share{ExpiresAt: time.Date(2027, time.January, 15, 17, 30, 0, 0, time.UTC)}

	assert.Equal(t, "16 Jan 2027, 1:30\u00a0am SGT", buildView(opened, reportfixture.BuildHistory(t)).Expiry)
}
