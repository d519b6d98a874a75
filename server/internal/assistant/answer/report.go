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
		return c.question.Topic != question.TopicResults || len(interpreted.Results) > 0
	})
}

func (c *composer) composeReportSummary() {
	for _, interpreted := range selectByIntent(c.listAskedReports(), c.question.Intent) {
		introduction := fmt.Sprintf("Here is your %s.", describeReport(interpreted))
		if interpreted.Date != nil {
			introduction = fmt.Sprintf("Your %s%s was on %s.",
				c.chooseQualifier(), describeReportType(interpreted), calendar.FormatDate(*interpreted.Date))
		}
		citations := []citation.Citation{citation.CiteReport(interpreted)}
		for index := range interpreted.Results {
			if result := &interpreted.Results[index]; result.Interpretation.NeedsAttention && !result.NeedsReview() {
				citations = append(citations, citation.CiteResult(result))
			}
		}
		c.addPersonal(newParagraph, introduction+" "+interpreted.Summarize().Text, citations...)
	}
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

func isExtracted(interpreted *report.Interpreted) bool {
	return interpreted.Status.IsExtracted()
}
