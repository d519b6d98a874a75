package answer

import (
	"fmt"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/citation"
	"terang/server/internal/explanation"
	"terang/server/internal/report"
)

// addNotices follows an adverse reading with the notice of a critical value, and keeps an old one from
// reading as current.
func (c *composer) addNotices(reading biomarker.Reading) {
	if !needsAttention(reading) || c.hidesName(reading.Biomarker) {
		return
	}
	if notice := explanation.ComposeCriticalNotice(reading.Interpretation); notice != "" {
		c.addPersonal(sameParagraph, notice, c.citeReadings(reading)...)
	}
	latest := biomarker.SelectNewestReading(c.History.ListReadings(reading.Biomarker.Code))
	switch isSuperseded := latest.Date.After(reading.Date); {
	case isSuperseded && reading.Interpretation.IsCritical:
		c.addPersonal(sameParagraph, "Your latest result was "+c.describeReading(latest)+".", c.citeReadings(latest)...)
	case !isSuperseded && !isSerious(reading) && explanation.IsOutdated(reading.Date, c.Today):
		c.addPersonal(sameParagraph, "That was a while ago, so it may not reflect your health today.", c.citeReadings(reading)...)
	}
}

// addExcludedResults names the results of codes that may be newer than the answer's, without stating their values.
func (c *composer) addExcludedResults(codes []string) {
	for _, code := range codes {
		results := filterItems(c.History.ListResults(code), func(result *report.Result) bool {
			return c.isInPeriod(result.Report)
		})
		for _, result := range slices.Backward(takeLast(results, maxExplainedCount)) {
			if _, isUsable := result.GetReading(); isUsable {
				break
			}
			c.addExcludedResult(result)
		}
	}
}

func (c *composer) addExcludedResult(result *report.Result) {
	condition := "you add the report’s date"
	if result.NeedsReview() {
		condition = "you confirm it"
	}
	text := fmt.Sprintf("Your %s has a result for %s that I can’t use until %s.",
		describeReport(result.Report), result.Biomarker.SentenceName, condition)
	if result.Interpretation.IsCritical {
		text += " It " + possiblyCriticalPredicate
	}
	c.addPersonal(newParagraph, text, citation.CiteReport(result.Report))
}

const possiblyCriticalPredicate = "may be far outside the usual range, so check it against your report now and, " +
	"if no doctor has seen it, contact one today."

// isInPeriod accepts every report for a time range that includes today, since filterByPeriod may answer that
// from an earlier one.
func (c *composer) isInPeriod(interpreted *report.Interpreted) bool {
	period, hasPeriod := c.question.MergePeriods()
	return !hasPeriod || period.Contains(c.Today) || interpreted.Date != nil && period.Contains(*interpreted.Date)
}

// addAbsence says that the member has no result for any of codes, if that is so.
func (c *composer) addAbsence(codes []string) {
	marker, isKnown := c.Catalogue.FindBiomarker(codes[0])
	if isKnown && !slices.ContainsFunc(codes, func(code string) bool { return len(c.History.ListResults(code)) > 0 }) {
		c.addNotFound("a result for " + marker.SentenceName)
	}
}

func (c *composer) addNotFound(subject string) {
	for _, latest := range takeLast(c.listDatedReports(), 1) {
		text := fmt.Sprintf("I didn’t find %s in your reports up to %s.", subject, calendar.FormatDate(*latest.Date))
		c.addPersonal(newParagraph, text, citation.CiteReport(latest))
	}
}
