package answer

import (
	"fmt"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
	"terang/server/internal/report"
)

// addExcludedResults says when a biomarker's newest result is left out, without stating its value.
func (c *composer) addExcludedResults(codes []string) {
	for _, code := range codes {
		for _, result := range takeLast(c.History.ListResults(code), 1) {
			if _, isUsable := result.GetReading(); isUsable {
				continue
			}
			condition := "the report has a date"
			if result.NeedsReview() {
				condition = "you confirm it"
			}
			text := fmt.Sprintf("Your %s has a result for %s that I can’t use until %s.",
				describeReport(result.Report), result.Biomarker.SentenceName, condition)
			c.addPersonal(newParagraph, text, citation.CiteReport(result.Report))
		}
	}
}

// addAbsence says that the member has no result for any of codes, if that is so.
func (c *composer) addAbsence(codes []string) {
	marker, isKnown := c.Catalogue.FindBiomarker(codes[0])
	if isKnown && !slices.ContainsFunc(codes, func(code string) bool { return len(c.History.ListResults(code)) > 0 }) {
		c.addNotFound("a result for " + marker.SentenceName)
	}
}

func (c *composer) addNotFound(subject string) {
	for _, latest := range takeFirst(filterItems(c.History.Reports, isExtracted), 1) {
		text := fmt.Sprintf("I didn’t find %s in your reports, up to your %s.", subject, describeReport(latest))
		c.addPersonal(newParagraph, text, citation.CiteReport(latest))
	}
}

// addOpenItems keeps an overview from reassuring over what it leaves out: results awaiting review,
// lines that the lab flagged but that are not interpreted, undated results and follow-up advice.
func (c *composer) addOpenItems() {
	reports := c.listReportsInPeriod(func(interpreted *report.Interpreted) bool { return describeOpenItem(interpreted) != "" })
	for _, interpreted := range slices.Backward(takeLast(reports, maxExplainedCount)) {
		text := fmt.Sprintf("Your %s has %s.", describeReport(interpreted), describeOpenItem(interpreted))
		c.addPersonal(newParagraph, text, citation.CiteReport(interpreted))
	}
}

func describeOpenItem(interpreted *report.Interpreted) string {
	isFlaggedLine := func(result report.Result) bool {
		return result.Biomarker == nil && result.Measurement.PrintedFlag != biomarker.PrintedFlagNone
	}
	switch {
	case len(interpreted.Narrative.FollowUps) > 0:
		return "follow-up advice to go through with your doctor"
	case interpreted.CountResults().NeedsReview > 0:
		return "results that I can’t include until you confirm them"
	case slices.ContainsFunc(interpreted.Results, isFlaggedLine):
		return "a line that the lab flagged but I can’t interpret, so ask your doctor about it"
	case interpreted.Date == nil && len(interpreted.Results) > 0:
		return "results that I can’t include until you add its date"
	default:
		return ""
	}
}
