package spark

import (
	"slices"
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/explanation"
	"terang/server/internal/prose"
	"terang/server/internal/report"
)

// concernDays is how long after a report with a concern a good result still belongs to the same episode.
const concernDays = 90

// allowsReassurance reports whether f may appear in a strength or a positive trend.
func (d *derivation) allowsReassurance(f *finding) bool {
	return !f.Biomarker.IsTumourMarker && !f.Biomarker.IsSensitive && f.Date.After(d.concernDate.AddDate(0, 0, concernDays))
}

// confirmInRange returns the sentence that puts a change in proportion, or "" unless it holds for all of findings.
func (d *derivation) confirmInRange(findings ...*finding) string {
	if slices.ContainsFunc(findings, func(f *finding) bool {
		return f.Interpretation.Flag != biomarker.FlagNormal || !d.allowsReassurance(f)
	}) {
		return ""
	}
	return "The newer " + prose.SelectForm(len(findings), "result was", "results were") + " within range."
}

func findConcernDate(history *report.History) time.Time {
	for _, interpreted := range history.Reports {
		if len(interpreted.Narrative.FollowUps) == 0 && !slices.ContainsFunc(interpreted.Results, isConcern) {
			continue
		}
		if interpreted.Date == nil {
			return calendar.ConvertToDate(interpreted.CreatedAt)
		}
		return *interpreted.Date
	}
	return time.Time{}
}

// isConcern reports a result that is critical, or whose seriousness no range shows.
func isConcern(result report.Result) bool {
	if result.Biomarker == nil {
		return explanation.IsMarkedOnReport(result.Measurement)
	}
	return result.NeedsReview() || result.Biomarker.ClassifySeverity(result.Interpretation) >= biomarker.SeverityAbnormal
}
