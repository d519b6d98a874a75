package answer

import (
	"fmt"
	"slices"
	"strings"

	"terang/server/internal/assistant/question"
	"terang/server/internal/calendar"
	"terang/server/internal/citation"
	"terang/server/internal/prose"
	"terang/server/internal/report"
)

func (c *composer) listAskedReports() []*report.Interpreted {
	return c.listReportsInPeriod(func(interpreted *report.Interpreted) bool {
		return c.question.Topic != question.TopicResults || hasResults(interpreted)
	})
}

// composeReportSummary covers every report of the selected date, since a screening often yields several.
func (c *composer) composeReportSummary() {
	reports := selectByIntent(c, c.listAskedReports(), getReportDate)
	slices.SortStableFunc(reports, func(left, right *report.Interpreted) int { return len(right.Results) - len(left.Results) })
	for _, interpreted := range takeFirst(reports, maxListLength) {
		if !hasResults(interpreted) && hasNarrative(interpreted) {
			c.addConclusion(interpreted)
		} else {
			c.addReportSummary(interpreted)
		}
	}
	c.addOpenItemsOf(filterItems(c.History.Reports, isUndated))
}

func (c *composer) addReportSummary(interpreted *report.Interpreted) {
	citations := []citation.Citation{citation.CiteReport(interpreted)}
	for index := range interpreted.Results {
		if result := &interpreted.Results[index]; result.Interpretation.NeedsAttention && !result.NeedsReview() {
			citations = append(citations, c.citeResult(result))
		}
	}
	text := fmt.Sprintf("Your %s%s was on %s. %s",
		c.chooseQualifier(), describeReportType(interpreted), calendar.FormatDate(*interpreted.Date),
		interpreted.Summarize().Text)
	c.addPersonal(newParagraph, text, citations...)
}

func (c *composer) composeReportList() {
	reports := c.listAskedReports()
	if len(reports) == 0 {
		return
	}
	c.addRemark(newParagraph, "These are your reports, newest first:")
	for _, interpreted := range slices.Backward(takeLast(reports, maxListLength)) {
		c.addPersonal(listItem, prose.Capitalize(describeReport(interpreted))+".", citation.CiteReport(interpreted))
	}
	if len(reports) > maxListLength {
		c.addRemark(newParagraph, "You’ll find the earlier ones in your Locker.")
	}
	c.addOpenItemsOf(filterItems(c.History.Reports, isUndated))
}

// describeReport writes "blood test of 5 Mar 2026".
func describeReport(interpreted *report.Interpreted) string {
	if interpreted.Date == nil {
		return "undated " + describeReportType(interpreted)
	}
	return describeReportType(interpreted) + " of " + calendar.FormatDate(*interpreted.Date)
}

func describeReportType(interpreted *report.Interpreted) string {
	return strings.ToLower(interpreted.Type.GetName())
}

func isUndated(interpreted *report.Interpreted) bool {
	return interpreted.Date == nil
}

func hasResults(interpreted *report.Interpreted) bool {
	return len(interpreted.Results) > 0
}
