package spark

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/prose"
	"terang/server/internal/trend"
)

const (
	maximumStrengthCount = 3
	// consistencyBonus is earned for each report in range, up to maximumCountedReports.
	consistencyBonus      = 2
	maximumCountedReports = 5
)

// composePanelStrengths returns an insight for each of the panels that have been in range the longest.
func (d *derivation) composePanelStrengths() []Insight {
	var insights []Insight
	for _, panel := range groupFindings(d.findings, func(f *finding) string { return f.Biomarker.Panel.Code }) {
		if slices.ContainsFunc(panel, func(f *finding) bool { return f.isUsed }) {
			continue
		}
		dates := listDatesInRange(panel)
		if len(dates) == 0 {
			continue
		}
		current := slices.DeleteFunc(panel, func(f *finding) bool { return f.Date.Before(dates[len(dates)-1]) })
		hasQuantity := slices.ContainsFunc(current, func(f *finding) bool { return f.Interpretation.CanonicalValue != nil })
		isSubstantial := len(current) > 1 || len(dates) >= trend.RequiredReportCount
		if hasQuantity && isSubstantial && !slices.ContainsFunc(current, d.preventsStrength) {
			insights = append(insights, d.composePanelStrength(current, dates))
		}
	}
	d.sortByImportance(insights)
	return insights[:min(len(insights), maximumStrengthCount)]
}

// preventsStrength includes qualitative tests, since calling those a strength would rule a disease out.
func (d *derivation) preventsStrength(f *finding) bool {
	if !d.allowsReassurance(f) || f.Biomarker.CanonicalUnit == "" {
		return true
	}
	return f.trend != nil && (f.trend.Label == trend.LabelAttention || (f.trend.IsLastStepAdverse() && f.trend.IsLastStepLarge()))
}

// listDatesInRange returns, oldest first, the panel's report dates after its last result that was
// unconfirmed or not within range.
func listDatesInRange(panel []*finding) []time.Time {
	var dates []time.Time
	var exceptionDate time.Time
	for _, f := range panel {
		for _, result := range slices.Backward(f.results) {
			date := result.Report.Date
			if date == nil {
				continue
			}
			if !date.After(exceptionDate) {
				break
			}
			if result.NeedsReview() || result.Interpretation.Flag != biomarker.FlagNormal {
				exceptionDate = *date
			}
			dates = append(dates, *date)
		}
	}
	dates = slices.DeleteFunc(dates, func(date time.Time) bool { return !date.After(exceptionDate) })
	slices.SortFunc(dates, time.Time.Compare)
	return slices.CompactFunc(dates, time.Time.Equal)
}

func (d *derivation) composePanelStrength(panel []*finding, dates []time.Time) Insight {
	slices.SortStableFunc(panel, func(a, b *finding) int { return cmp.Compare(b.score, a.score) })
	first := panel[0]
	subject := prose.SelectForm(len(panel), first.Biomarker.SentenceName, first.Biomarker.Panel.SentenceName+" results")
	pastVerb := prose.SelectForm(len(panel), "was", "were")
	present := "are in range"
	body := fmt.Sprintf("Your %s %s within range on %s.", joinNames(panel), pastVerb, calendar.FormatDate(first.Date))
	if len(dates) > 1 {
		present = prose.SelectForm(len(panel), "has", "have") + " stayed in range"
		body += fmt.Sprintf(" That makes %d reports in a row, going back to %s.", len(dates), calendar.FormatDate(dates[0]))
	}
	evidence := citeNewestReadings(panel)
	return Insight{
		Kind:         KindStrength,
		Title:        "Your " + subject + " " + d.selectTense(first.Date, present, pastVerb+" in range"),
		Body:         body,
		Question:     composeQuestion(panel),
		Evidence:     evidence,
		EvidenceDate: first.Date,
		Source:       first.Biomarker.Panel.Source,
		Trend:        first.trend,
		Key:          buildKey("panel_strength", evidence),
		score:        scorePanelStrength + first.score + consistencyBonus*float64(min(len(dates), maximumCountedReports)),
	}
}
