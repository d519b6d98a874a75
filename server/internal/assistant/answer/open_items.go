package answer

import (
	"fmt"
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
	"terang/server/internal/explanation"
	"terang/server/internal/prose"
	"terang/server/internal/report"
)

// addOpenItems keeps an overview from reassuring over what it leaves out: results awaiting review,
// lines that the lab flagged but that are not interpreted, undated results and follow-up advice.
func (c *composer) addOpenItems() {
	c.addOpenItemsOf(c.History.Reports)
}

// addOpenItemsOf is addOpenItems for reports, given newest first.
func (c *composer) addOpenItemsOf(reports []*report.Interpreted) {
	reports = filterItems(reports, func(interpreted *report.Interpreted) bool {
		return c.isInPeriod(interpreted) && len(listOpenItems(interpreted)) > 0
	})
	separator := newParagraph
	if len(reports) > 1 && !c.isEmpty() {
		c.addRemark(newParagraph, "Also worth knowing:")
		separator = listItem
	}
	for index, interpreted := range reports {
		text := fmt.Sprintf("Your %s has %s.", describeReport(interpreted), strings.Join(listOpenItems(interpreted), ", and "))
		if slices.ContainsFunc(interpreted.Results, isExcludedCriticalResult) {
			text += " One result " + possiblyCriticalPredicate
		} else if index >= maxListLength {
			continue
		}
		c.addPersonal(separator, text, citation.CiteReport(interpreted))
	}
}

// listOpenItems returns noun phrases that complete "Your report has …".
func listOpenItems(interpreted *report.Interpreted) []string {
	var items []string
	if len(interpreted.Narrative.FollowUps) > 0 {
		items = append(items, "follow-up advice to go through with your doctor")
	}
	if slices.ContainsFunc(interpreted.Results, isFlaggedLine) {
		items = append(items, "an out-of-range line to ask your doctor about")
	}
	switch unconfirmedCount := interpreted.CountResults().NeedsReview; {
	case interpreted.Date == nil && interpreted.Status.IsExtracted():
		items = append(items, "results that I can’t include until you add its date")
	case unconfirmedCount > 0:
		items = append(items, prose.SelectForm(unconfirmedCount,
			"a result that I can’t include until you confirm it", "results that I can’t include until you confirm them"))
	}
	return items
}

func isFlaggedLine(result report.Result) bool {
	return result.Biomarker == nil && explanation.IsMarkedOnReport(result.Measurement)
}

func isExcludedCriticalResult(result report.Result) bool {
	_, isUsable := result.GetReading()
	return !isUsable && result.Interpretation.IsCritical
}

// addSeriousResults lists the critical and abnormal readings that the draft does not cite yet.
func (c *composer) addSeriousResults(introduction string) {
	citations := c.listCitations()
	readings := filterItems(c.listAskedReadings(c.History.ListBiomarkers()), func(reading biomarker.Reading) bool {
		return isSerious(reading) && !slices.Contains(citations, c.citeReadings(reading)[0])
	})
	if len(readings) > 0 {
		c.addRemark(newParagraph, introduction)
		c.addReadingList(readings)
	}
}
