package page

import (
	"cmp"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/report"
)

// flaggedSection is what a doctor should read first.
type flaggedSection struct {
	// Current holds adverse results that no later confirmed result supersedes, critical ones first.
	Current []flaggedResult
	// Superseded holds the latest adverse result of each other biomarker that has one.
	Superseded []supersededResult
	// UnconfirmedCount includes results that are not flagged, since a misreading can hide a flag.
	UnconfirmedCount int
}

type flaggedResult struct {
	resultView
	Change string
	Bar    *rangeBar
}

type supersededResult struct {
	resultView
	Latest resultView
}

func (b builder) buildFlaggedSection() flaggedSection {
	var section flaggedSection
	var current []*report.Result
	for _, marker := range b.history.ListBiomarkers() {
		results, superseded := b.selectAdverseResults(marker.Code)
		current = append(current, results...)
		if superseded != nil {
			section.Superseded = append(section.Superseded, *superseded)
		}
	}
	for _, shared := range b.history.Reports {
		current = append(current, slices.DeleteFunc(listUninterpretedLines(shared), isUnremarkable)...)
		section.UnconfirmedCount += shared.CountResults().NeedsReview
	}
	slices.SortStableFunc(current, func(a, b *report.Result) int { return cmp.Compare(rankResult(a), rankResult(b)) })
	for _, result := range current {
		section.Current = append(section.Current, b.buildFlaggedResult(result))
	}
	return section
}

// selectAdverseResults returns a superseded result only if the latest confirmed, dated result is not adverse.
func (b builder) selectAdverseResults(biomarkerCode string) (current []*report.Result, superseded *supersededResult) {
	results := b.history.ListResults(biomarkerCode)
	var latest *report.Result
	for _, result := range results {
		if _, isUsable := result.GetReading(); isUsable {
			latest = result
		}
	}
	for _, result := range slices.DeleteFunc(results, isUnremarkable) {
		if date := result.Report.Date; latest == nil || date == nil || !date.Before(*latest.Report.Date) {
			current = append(current, result)
		} else if !needsAttention(latest) {
			superseded = &supersededResult{resultView: b.buildResultView(result), Latest: b.buildResultView(latest)}
		}
	}
	return slices.CompactFunc(current, isDuplicate), superseded
}

func isUnremarkable(result *report.Result) bool { return !needsAttention(result) }

// isDuplicate detects one result in two uploads of the same report.
func isDuplicate(a, b *report.Result) bool {
	return formatReportDate(a.Report) == formatReportDate(b.Report) && a.NeedsReview() == b.NeedsReview() &&
		biomarker.FormatMeasurement(a.Measurement) == biomarker.FormatMeasurement(b.Measurement)
}

func rankResult(result *report.Result) int {
	switch {
	case result.Interpretation.IsCritical:
		return 0
	case !result.NeedsReview():
		return 1
	default:
		return 2
	}
}

func (b builder) buildFlaggedResult(result *report.Result) flaggedResult {
	item := flaggedResult{resultView: b.buildResultView(result)}
	var previousValue *float64
	if change, isFound := b.history.FindChange(result); isFound {
		item.Change, previousValue = describeChange(change), &change.PreviousValue
	}
	if value := result.Measurement.Value; value != nil && result.Interpretation.Flag.IsOutOfRange() && !result.NeedsReview() {
		item.Bar = buildRangeBar(result.Interpretation.Range, *value, previousValue)
	}
	return item
}

func describeChange(change report.Change) string {
	date := calendar.FormatDate(change.Previous.Date)
	origin := biomarker.FormatNumber(change.PreviousValue, change.Decimals) + " on " + date
	switch {
	case change.Difference > 0:
		return "Up from " + origin
	case change.Difference < 0:
		return "Down from " + origin
	default:
		return "Same as on " + date
	}
}
